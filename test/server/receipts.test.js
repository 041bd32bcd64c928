/** What phones hand back to a server that was restored, and so lacks scans that it once answered. */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { formatCursor, parseCursor } from '../../rules/cursor.js';
import { backUp } from '../../server/db/backup.js';
import { DATABASE_FILE, openDatabase } from '../../server/db/open.js';
import { findUserById } from '../../server/db/users.js';
import { deleteAccount, deleteEvent } from '../../server/domain/erasure/erasures.js';
import { addTickets, setTicket } from '../../server/domain/tickets/tickets.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { buildApp } from '../../server/http/app.js';
import { readScans, readTicket } from '../support/seed.js';
import { makeTempDir, removeDir } from '../support/server.js';
import { ADA, BOB, client, CY, MINUTE, startApp } from './harness.js';

const { db, clock, now, night } = await startApp();

/** A night, and a second server on a backup of how it began. */
async function withBackup(t, tickets, options) {
  const event = await night(tickets, options);
  const dir = makeTempDir();
  await backUp(db, join(dir, DATABASE_FILE));
  const copy = await openDatabase(dir);
  const app = buildApp({ db: copy, now });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await copy.close();
    removeDir(dir);
  });
  const doors = (await event.main.sessions()).body;
  const doorReceipt = doors.find(({ session }) => session.id === event.mainDoor).doorReceipt;
  const restored = {
    db: copy,
    side: client(url, { token: event.side.token, sessionId: event.sideDoor, now }),
    scans: () => readScans(copy, event.eventId),
    ticket: (code) => readTicket(copy, event.eventId, code),
    async handBack(...answers) {
      const scans = answers.map(({ receipt }) => ({ receipt, doorReceipt }));
      return (await client(url).call('POST', '/scans/receipts', { scans })).body.results;
    },
  };
  /** Scans a minute after the last scan. */
  const show = async (phone, item) => ((clock.time += MINUTE), (await phone.validate(item)).body);
  return { ...event, restored, show, doorReceipt };
}

const facts = (scans) =>
  scans.map(({ version, ticketId, ...scan }) => scan).sort((a, b) => a.id.localeCompare(b.id));

test('a phone that has seen another history changes nothing until it starts again', async () => {
  const { main, eventId, scans } = await night();
  const scan = main.scan(ADA.code);
  const { cursor } = (await main.validate(scan)).body;
  const calls = [
    ['/scans/validate', main.scan(BOB.code)],
    ['/scans/batch', { scans: [main.scan(CY.code)] }],
    [`/scans/${scan.scanId}/undo`, {}],
  ];
  const before = await scans();
  const lost = formatCursor({ ...parseCursor(cursor), stamp: 'elsewhere' });
  for (const [path, sent] of calls) {
    const { status, body } = await main.call('POST', path, sent, { 'x-seen': lost });
    assert.deepEqual([status, body.code, body.eventIds], [410, 'other_history', [eventId]]);
  }
  assert.deepEqual(await scans(), before);
  for (const [path, sent] of calls) {
    assert.equal((await main.call('POST', path, sent, { 'x-seen': cursor })).status, 200);
  }
});

test('scans come back as they were in any order, whatever the backup says of their tickets', async (t) => {
  const tickets = [{ ...ADA, status: 'void' }, BOB, CY];
  const { main, side, eventId, scans, restored, show } = await withBackup(t, tickets, {
    doors: { side: { exit: true } },
  });
  await setTicket(db, { eventId, code: ADA.code, status: 'valid', partySize: 2 }, now());
  await setTicket(db, { eventId, code: CY.code, status: 'refunded' }, now());
  const answers = [];
  for (const phone of [main, main, main, side, main]) {
    answers.push(await show(phone, phone.scan(ADA.code, { people: 1 })));
  }
  answers.push(await show(main, CY.code), ...(await main.upload(main.scan(CY.code))));

  for (const answer of answers.toReversed()) await restored.handBack(answer);
  assert.deepEqual(facts(await restored.scans()), facts(await scans()));
  const once = await restored.scans();
  await restored.handBack(...answers);
  assert.deepEqual(await restored.scans(), once);
});

test('an undo comes back with its scan, and an older receipt does not take it away', async (t) => {
  const { main, side, restored, show } = await withBackup(t);
  const mistake = main.scan(ADA.code);
  const green = await show(main, mistake);
  const undone = (await main.undo(mistake)).body;
  const next = side.scan(ADA.code);
  for (const answer of [await show(side, next), green, undone, green])
    await restored.handBack(answer);
  assert.deepEqual(
    (await restored.ticket(ADA.code)).entries.map(({ id }) => id),
    [next.scanId],
  );
  assert.deepEqual(
    (await restored.scans()).filter(({ conflict }) => conflict),
    [],
  );
});

test('a green that the restored server has given meanwhile is the conflict', async (t) => {
  const { main, restored, show } = await withBackup(t);
  const first = await show(main, ADA.code);
  const second = restored.side.scan(ADA.code);
  assert.equal((await show(restored.side, second)).outcome, 'admitted');
  assert.equal((await restored.handBack(first))[0].verdict, 'admitted');
  const conflicts = (await restored.scans()).filter(({ conflict }) => conflict);
  assert.deepEqual(
    conflicts.map(({ id, verdict }) => [id, verdict]),
    [[second.scanId, 'duplicate']],
  );
});

test('a conflict that comes back before the green that caused it stays a conflict', async (t) => {
  const { main, side, restored, show } = await withBackup(t, [ADA], {
    doors: { side: { exit: true } },
  });
  const first = await show(main, ADA.code);
  clock.time += MINUTE;
  const second = main.scan(ADA.code);
  const wayOut = await show(side, ADA.code);
  const [conflict] = await main.upload(second);
  for (const answer of [conflict, wayOut, first]) await restored.handBack(answer);
  const conflicts = (await restored.scans()).filter((scan) => scan.conflict);
  assert.deepEqual(
    conflicts.map(({ id }) => id),
    [second.scanId],
  );
});

test('a settled green is a conflict again when it turns out to be the second', async (t) => {
  const { main, eventId, restored, show } = await withBackup(t);
  const first = await show(main, ADA.code);
  const setStatus = (status) => setTicket(restored.db, { eventId, code: ADA.code, status }, now());
  await setStatus('refunded');
  clock.time += MINUTE;
  const second = restored.side.scan(ADA.code);
  await restored.side.upload(second);
  await setStatus('valid');
  const [settled] = await restored.side.upload(second);
  assert.ok(settled.settledAt);

  for (const answer of [first, settled]) {
    await restored.handBack(answer);
    const conflicts = (await restored.scans()).filter(({ conflict }) => conflict);
    assert.deepEqual(
      conflicts.map(({ id, verdict }) => [id, verdict]),
      [[second.scanId, 'duplicate']],
    );
  }
});

for (const [way, sell] of Object.entries({
  platform: (to, eventId) => applyTickets(to, eventId, [ADA, BOB], { source: 'platform', now }),
  command: (to, eventId) => addTickets(to, eventId, [ADA, BOB], now()),
})) {
  test(`a lost sale that the ${way} repeats is used if its guest was let in`, async (t) => {
    const { main, eventId, restored, show } = await withBackup(t, []);
    await sell(db, eventId);
    const green = main.scan(ADA.code);
    const answer = await show(main, green);
    const { side } = restored;
    clock.time += MINUTE;
    await side.upload(side.scan(ADA.code), side.scan(BOB.code, { outcome: 'unknown' }));
    await restored.handBack(answer);
    await sell(restored.db, eventId);

    const conflicts = (await restored.scans()).filter(({ conflict }) => conflict);
    assert.deepEqual(
      conflicts.map(({ outcome, verdict }) => [outcome, verdict]),
      [['provisional', 'duplicate']],
    );
    const { outcome, firstScan } = await show(side, ADA.code);
    assert.deepEqual([outcome, firstScan.scanId], ['duplicate', green.scanId]);
    assert.equal((await show(side, BOB.code)).outcome, 'admitted');
  });
}

test('a receipt cannot be read, altered or made up, and a claim without one is judged', async (t) => {
  const { main, restored, show, doorReceipt } = await withBackup(t, [
    ADA,
    { ...BOB, status: 'refunded' },
  ]);
  const { receipt } = await show(main, ADA.code);
  const bytes = Buffer.from(receipt, 'base64url');
  assert.doesNotMatch(bytes + Buffer.from(doorReceipt, 'base64url'), /TICKET|Scanner|example/);
  const altered = [0, 20, bytes.length - 1].map((at) =>
    bytes.map((byte, n) => (n === at ? byte ^ 1 : byte)).toString('base64url'),
  );
  const results = await restored.handBack(
    ...[...altered, doorReceipt, 'x'].map((text) => ({ receipt: text })),
  );
  assert.deepEqual(
    [results.map(({ refused }) => refused), await restored.scans()],
    [Array(5).fill(true), []],
  );

  const claim = restored.side.scan(BOB.code, { outcome: 'admitted', resent: { mode: 'online' } });
  assert.equal((await restored.side.upload(claim))[0].verdict, 'refunded');
});

test('a receipt brings back no deleted account or event, and its answer names nobody', async (t) => {
  const { main, scanner, eventId, restored, show } = await withBackup(t);
  const answers = [await show(main, ADA.code), await show(main, BOB.code)];
  await deleteAccount(restored.db, scanner.id);
  assert.doesNotMatch(JSON.stringify(await restored.handBack(answers[0])), /Lovelace|TICKET/);
  const [{ userId, deviceId, checkedIn }] = await restored.scans();
  assert.deepEqual(
    [userId, deviceId, checkedIn, await findUserById(restored.db, scanner.id)],
    [null, null, 1, null],
  );

  await deleteEvent(restored.db, eventId);
  assert.deepEqual(
    [(await restored.handBack(answers[1]))[0].refused, await restored.scans()],
    [true, []],
  );
});
