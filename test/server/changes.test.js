import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parseCursor } from '../../rules/cursor.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { revoke } from '../../server/domain/people/assignments.js';
import {
  breakWrites,
  makeTempDir,
  removeDir,
  spawnListening,
  SQLITE_ONLY,
  startServer,
} from '../support/server.js';
import {
  ADA,
  BOB,
  client,
  connectSocket,
  CY,
  HOUR,
  iso,
  manyTickets,
  startApp,
} from './harness.js';

const { app, db, url, now, night, stranger } = await startApp({ onError: () => {} });

const changes = (phone, sessionId, cursor, headers) =>
  phone.call('GET', `/sessions/${sessionId}/changes?after=${cursor}`, undefined, headers);
const cursorOf = async (phone) => (await phone.snapshot()).body.cursor;
const codes = ({ tickets }) => tickets.map(({ code }) => code);

async function follow(t, server, token, sessionId, seen) {
  const { socket } = await connectSocket(t, server, token);
  const pushes = [];
  socket.on('changes', (push) => pushes.push(push));
  const { ok } = await socket.emitWithAck('join', { sessionId, feed: true, seen });
  async function until(isIt) {
    while (!pushes.some(isIt)) await once(socket, 'changes');
    return pushes.find(isIt);
  }
  return { ok, pushes, until };
}

test('changes give each ticket that changed once, as it is now, and then nothing', async () => {
  const { main, side, mainDoor } = await night();
  const { cursor, tickets } = (await main.snapshot()).body;
  await side.validate(BOB.code);
  await side.validate(BOB.code);
  await side.validate('NO-SUCH-TICKET');

  const { body } = await changes(main, mainDoor, cursor);
  assert.deepEqual([codes(body), body.more, body.takenAt], [[BOB.code], false, iso(now())]);
  assert.equal(body.tickets[0].doorLabel, 'Side door');
  assert.ok(body.tickets[0].version > Math.max(...tickets.map(({ version }) => version)));
  const again = (await changes(main, mainDoor, body.cursor)).body;
  assert.deepEqual([again.tickets, again.cursor], [[], body.cursor]);
});

test('many changes come in pages that miss nothing and repeat nothing', async () => {
  const tickets = manyTickets(2500);
  const { main, mainDoor, eventId } = await night(tickets);
  const heard = [];
  for (let page = { cursor: `${eventId}.0.0`, more: true }; page.more;) {
    page = (await changes(main, mainDoor, page.cursor)).body;
    assert.ok(page.tickets.length <= 1000);
    heard.push(...codes(page));
  }
  assert.deepEqual(heard.sort(), codes({ tickets }));
});

test("changes carry the door's own hours and a lead's counts, and say why access ended", async () => {
  const { main, side, scanner, mainDoor, sideDoor } = await night();
  const cursor = await cursorOf(main);
  await setSession(db, sideDoor, { closesAt: now() + 20 * HOUR }, now());
  await side.validate(ADA.code);
  const { assignment } = (await changes(side, sideDoor, cursor)).body;
  assert.deepEqual(
    [assignment.session.closesAt, assignment.shown.admitted],
    [iso(now() + 20 * HOUR), 1],
  );

  await setSession(db, sideDoor, { closesAt: now() }, now());
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  const refusals = [await changes(side, sideDoor, cursor), await changes(main, mainDoor, cursor)];
  assert.deepEqual(
    refusals.map(({ status, body }) => `${status} ${body.code}`),
    ['403 door_closed', '403 no_access'],
  );
});

test('the list can be fetched and followed from three days before the door opens', async (t) => {
  for (const [hours, status] of [
    [72, 200],
    [72.01, 403],
  ]) {
    const opensAt = now() + hours * HOUR;
    const { main, mainDoor } = await night([ADA], { opensAt, closesAt: opensAt + HOUR });
    assert.equal((await main.snapshot()).status, status);
    assert.equal((await follow(t, url, main.token, mainDoor)).ok, status === 200);
    assert.equal((await main.validate(ADA.code)).body.outcome, 'session_closed');
  }
});

test("a cursor that is made up, ahead, or another event's is gone", async () => {
  const [{ main, mainDoor, eventId }, other] = [await night(), await night()];
  const { version, stamp } = parseCursor(await cursorOf(main));
  const cursors = ['7', '%00', `${eventId}.${version}.x`, `${eventId}.${version + 1}.${stamp}`];
  for (const cursor of [...cursors, await cursorOf(other.main)]) {
    const { status, body } = await changes(main, mainDoor, cursor);
    assert.deepEqual([status, body.code], [410, 'other_history'], cursor);
  }
  const foreign = { 'x-seen': `${other.eventId}.99.x, nonsense` };
  assert.equal((await main.call('GET', '/sessions', undefined, foreign)).status, 200);
});

test('a following socket gets changes that join up, and is told to ask when its door changes', async (t) => {
  const { main, side, scanner, mainDoor } = await night();
  const { version } = parseCursor(await cursorOf(main));
  const door = await follow(t, url, main.token, mainDoor);
  await side.validate(ADA.code);
  const first = await door.until((push) => codes(push).includes(ADA.code));
  assert.deepEqual([first.after, first.more], [version, false]);

  await setSession(db, mainDoor, { closesAt: now() + HOUR }, now());
  assert.equal((await door.until(({ more }) => more)).after, parseCursor(first.cursor).version);

  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  await side.validate(BOB.code);
  await app.feed.look();
  assert.equal((await door.until(({ after }) => after === 0)).more, true);
  assert.deepEqual(door.pushes.flatMap(codes), [ADA.code]);
});

test('doors hear the command, and every check-in of a second server', async (t) => {
  const server = await startServer();
  const second = await spawnListening(['serve', '--port', '0', '--data', server.dataDir]);
  t.after(() => second.stop().then(server.stop));
  const tickets = manyTickets(50);
  const event = await server.addEvent({ tickets: [...tickets, ADA] });
  const token = await server.token(event.scanner);
  const following = await follow(t, second.url, token, event.sideDoor);
  const listening = await connectSocket(t, second.url, token);
  await listening.join(event.sideDoor);

  const main = client(server.url, { token, sessionId: event.mainDoor });
  await Promise.all(tickets.map(({ code }) => main.validate(code)));
  assert.deepEqual(codes({ tickets: await listening.hear(50) }).sort(), codes({ tickets }));
  await server.checkin('ticket', 'set', event.eventId, ADA.code, '--status', 'refunded');
  await following.until((push) => push.tickets.some(({ status }) => status === 'refunded'));
});

test(
  'a restored database knows a cursor that it never gave, even once it is further on',
  SQLITE_ONLY,
  async (t) => {
    const server = await startServer();
    const [saved, restoredDir] = [join(server.dataDir, 'saved.db'), makeTempDir()];
    const event = await server.addEvent({ tickets: [ADA, BOB, CY] });
    const phone = { token: await server.token(event.scanner), sessionId: event.mainDoor };
    const before = await cursorOf(client(server.url, phone));
    await server.checkin('backup', saved);
    const { cursor: lost } = (await client(server.url, phone).validate(ADA.code)).body;
    copyFileSync(saved, join(restoredDir, 'checkin.db'));
    await server.stop();

    const restored = await spawnListening(['serve', '--port', '0', '--data', restoredDir]);
    t.after(() => restored.stop().then(() => removeDir(restoredDir)));
    const main = client(restored.url, phone);
    for (const { code } of [BOB, CY]) await main.validate(code);
    assert.equal((await changes(main, event.mainDoor, before)).status, 200);
    assert.equal((await changes(main, event.mainDoor, lost)).status, 410);
    const session = `/sessions/${event.mainDoor}`;
    for (const path of ['/sessions', `${session}/snapshot`, `${session}/changes?after=${before}`]) {
      const { status, body } = await main.call('GET', path, undefined, { 'x-seen': lost });
      assert.deepEqual([status, body.eventIds], [410, [event.eventId]], path);
    }
    assert.equal((await follow(t, restored.url, phone.token, event.mainDoor, lost)).ok, false);
  },
);

test('a database that goes back under a running server drops its followers', async (t) => {
  const { main, side, mainDoor, eventId } = await night();
  const door = await follow(t, url, main.token, mainDoor);
  await side.validate(ADA.code);
  await door.until((push) => codes(push).includes(ADA.code));
  await db.transaction(async (tx) => {
    await tx.run("UPDATE commits SET stamp = 'other' WHERE event_id = ?", eventId);
    await tx.run("UPDATE events SET stamp = 'other' WHERE id = ?", eventId);
  });
  await side.validate(BOB.code);
  await door.until(({ after, more }) => after === 0 && more);
  assert.deepEqual(door.pushes.flatMap(codes), [ADA.code]);
});

test('a server that cannot write fails its health check and its doors, until it can', async () => {
  const { main, mainDoor } = await night();
  const cursor = await cursorOf(main);
  const ask = async () => [
    await main.validate(ADA.code),
    await stranger.call('GET', '/health'),
    await main.sessions(),
    await changes(main, mainDoor, cursor),
  ];
  const mend = await breakWrites(db);
  const refusals = await ask();
  await mend();
  for (const { status, body } of refusals)
    assert.deepEqual([status, body.code], [503, 'cannot_write']);
  assert.deepEqual(
    (await ask()).map(({ status }) => status),
    [200, 204, 200, 200],
  );
});
