import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { addSession, setSession } from '../../server/domain/events/sessions.js';
import { assign, revoke } from '../../server/domain/people/assignments.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { mintToken } from '../support/server.js';
import { ADA, BOB, connectSocket, CY, HOUR, manyTickets, startApp } from './harness.js';

const { db, url, clock, now, night } = await startApp();
const codes = (checkins) => checkins.map(({ code }) => code);

async function listen(t, token, sessionId, options) {
  const door = await connectSocket(t, url, token, options);
  assert.deepEqual(await door.join(sessionId), { ok: true });
  return door;
}

test("a check-in reaches the event's other doors, and no other event's", async (t) => {
  const [gala, other] = [await night(), await night()];
  const side = await listen(t, gala.side.token, gala.sideDoor);
  const elsewhere = await listen(t, other.main.token, other.mainDoor);

  const scan = gala.main.scan(`EV:${gala.eventId}|${ADA.code}`);
  const { ticket } = (await gala.main.validate(scan)).body;
  assert.deepEqual(await side.hear(1), [
    {
      ticketId: ticket.id,
      code: ADA.code,
      checkedInAt: ticket.checkedInAt,
      sessionId: gala.mainDoor,
      doorLabel: 'Main door',
      scanId: scan.scanId,
    },
  ]);
  assert.deepEqual(await elsewhere.leaveAndDrain(), []);
});

for (const transport of ['websocket', 'polling']) {
  test(`each uploaded check-in is heard once and in order, by ${transport}`, async (t) => {
    const tickets = manyTickets(50);
    const { main, side, sideDoor } = await night([...tickets, ADA, BOB]);
    const door = await listen(t, side.token, sideDoor, { transports: [transport] });
    const queue = tickets.map(({ code }) => main.scan(code));
    await main.batch(...queue);
    await main.batch(...queue);
    await main.batch(main.scan(tickets[0].code), main.scan(BOB.code, { outcome: 'unknown' }));
    await main.validate(ADA.code);
    assert.deepEqual(codes(await door.hear(51)), codes([...tickets, ADA]));
  });
}

test('a second join leaves the first event', async (t) => {
  const gala = await night();
  const second = await night();
  await db.run('UPDATE events SET org_id = ? WHERE id = ?', gala.orgId, second.eventId);
  await assign(db, { userId: gala.scanner.id, sessionId: second.mainDoor }, now());

  const door = await listen(t, gala.main.token, gala.mainDoor);
  await door.join(second.mainDoor);
  await gala.side.validate(ADA.code);
  await gala.main.validate(gala.main.scan(BOB.code, { sessionId: second.mainDoor }));
  assert.deepEqual(codes(await door.hear(1)), [BOB.code]);
});

test('a malformed join is refused, and does the server no harm', async (t) => {
  const { main, mainDoor } = await night();
  const { socket, join } = await connectSocket(t, url, main.token);
  socket.emit('join').emit('join', null, 'not a callback');
  for (const message of [null, 7, 'text', [], { sessionId: { id: mainDoor } }]) {
    assert.deepEqual(await socket.emitWithAck('join', message), { ok: false });
  }
  assert.deepEqual(await join(mainDoor), { ok: true });
  await assert.rejects(connectSocket(t, url, { not: 'text' }), /Sign in again/);
});

const ENDINGS = {
  'is revoked': ({ scanner, mainDoor }) =>
    revoke(db, { userId: scanner.id, sessionId: mainDoor }, now()),
  'is closed': ({ mainDoor }) => setSession(db, mainDoor, { closesAt: now() }, now()),
  'signs out': ({ main }) => main.call('POST', '/auth/logout'),
  'gets a new password': ({ scanner }) => setPassword(db, scanner.id, 'another hash'),
  'deletes its account': ({ main }) => main.call('DELETE', '/me'),
  'loses its organizer': ({ orgId }) => setOrgActive(db, orgId, false),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a door that ${ending} hears nothing more`, async (t) => {
    const event = await night();
    const door = await listen(t, event.main.token, event.mainDoor);
    await event.side.validate(ADA.code);
    await door.hear(1);

    await end(event);
    const { results } = (await event.side.batch(event.side.scan(BOB.code))).body;
    assert.equal(results[0].serverOutcome, 'admitted');
    assert.deepEqual(codes(await door.leaveAndDrain()), [ADA.code]);
  });
}

test('a door stops hearing when its token or its hours run out, and the rest go on', async (t) => {
  const { main, side, scanner, eventId, mainDoor, sideDoor } = await night();
  const hours = { opensAt: now(), closesAt: now() + HOUR };
  const early = await addSession(db, { eventId, doorLabel: 'Early door', ...hours });
  await assign(db, { userId: scanner.id, sessionId: early }, now());
  const oldToken = await mintToken(db, scanner, now() - TOKEN_LIFETIME + HOUR);
  const ending = [await listen(t, oldToken, mainDoor), await listen(t, main.token, early)];
  const staying = await listen(t, side.token, sideDoor);

  clock.time += HOUR;
  await side.validate(CY.code);
  assert.deepEqual(codes(await staying.hear(1)), [CY.code]);
  for (const door of ending) assert.deepEqual(await door.leaveAndDrain(), []);
});
