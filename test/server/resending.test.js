/** What phones send to a server that was restored, and so lacks scans that it once answered. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCursor, parseCursor } from '../../rules/cursor.js';
import { addTickets, setTicket } from '../../server/domain/tickets/tickets.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { ADA, BOB, CY, iso, MINUTE, startApp } from './harness.js';

const { db, clock, now, night } = await startApp();
const online = (scan, outcome, undoneAt) => ({
  ...scan,
  outcome,
  resent: { mode: 'online', undoneAt },
});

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

test('resent greens check in again, at their own times and as the door showed them', async () => {
  const { main, scans, tickets } = await night([ADA, BOB]);
  const first = online(main.scan(ADA.code), 'admitted');
  const second = main.scan(BOB.code, { resent: { mode: 'offline' } });
  clock.time += MINUTE;
  await main.upload(first, second);
  const stored = await scans();
  assert.deepEqual(
    stored.map(({ outcome, verdict, mode }) => [outcome, verdict, mode]),
    [
      ['admitted', 'admitted', 'online'],
      ['provisional', 'admitted', 'offline'],
    ],
  );
  assert.deepEqual(
    (await tickets()).map(({ checkedInAt }) => iso(checkedInAt)),
    [first.scannedAt, second.scannedAt],
  );
  await main.upload(first, second);
  assert.deepEqual(await scans(), stored);
});

test('a refusal that is resent before what it rested on is no conflict', async () => {
  const { side, sideDoor, counts } = await night();
  const [, , voided] = await side.upload(
    online(side.scan(ADA.code), 'duplicate'),
    side.scan(BOB.code, { outcome: 'duplicate', resent: { mode: 'offline' } }),
    online(side.scan(CY.code, { reason: 'void' }), 'revoked'),
  );
  assert.deepEqual([voided.verdict, voided.reason], ['revoked', 'void']);
  const expected = { admitted: 0, duplicate: 2, rejected: 1, conflict: 0 };
  assert.deepEqual((await counts(sideDoor)).counts, expected);
});

for (const backupHasScan of [false, true]) {
  for (const order of ['undo, next guest', 'next guest, undo']) {
    const backup = backupHasScan ? 'between a scan and its undo' : 'before both';
    test(`with a backup from ${backup}, resending ${order} leaves the next guest in`, async () => {
      const { main, side, scanner, sideDoor, scans, ticket, counts } = await night();
      const mistake = main.scan(ADA.code);
      if (backupHasScan) await main.validate(mistake);
      clock.time += MINUTE;
      const undoneAt = now();
      clock.time += MINUTE;
      const next = side.scan(ADA.code);
      clock.time += 30 * MINUTE;

      const resends = {
        undo: () => main.upload(online(mistake, 'admitted', iso(undoneAt))),
        'next guest': () => side.upload(online(next, 'admitted')),
      };
      for (const step of [...order.split(', '), 'undo']) await resends[step]();

      assert.equal((await ticket(ADA.code)).checkedInScanId, next.scanId);
      const undone = (await scans()).find(({ id }) => id === mistake.scanId);
      assert.deepEqual([undone.undoneAt, undone.undoneBy], [undoneAt, scanner.id]);
      const none = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
      assert.deepEqual((await counts()).counts, none);
      assert.deepEqual((await counts(sideDoor)).counts, { ...none, admitted: 1 });
    });
  }
}

test('an undo and the scan after it, resent in one batch, are both answered as before', async () => {
  const { main, ticket } = await night();
  const [mistake, next] = [main.scan(ADA.code), main.scan(ADA.code)];
  const results = await main.upload(
    online(mistake, 'admitted', iso(now())),
    online(next, 'admitted'),
  );
  assert.deepEqual(
    results.map(({ verdict, undoneAt }) => [verdict, undoneAt]),
    [
      ['admitted', iso(now())],
      ['admitted', undefined],
    ],
  );
  assert.equal((await ticket(ADA.code)).checkedInScanId, next.scanId);
});

for (const [way, sell] of Object.entries({
  platform: (eventId) => applyTickets(db, eventId, [ADA, BOB], { source: 'platform', now }),
  command: (eventId) => addTickets(db, eventId, [ADA, BOB], now()),
})) {
  test(`a lost sale that the ${way} repeats is used if its guest was let in`, async () => {
    const { main, eventId, counts } = await night([]);
    const green = online(main.scan(ADA.code), 'admitted');
    await main.upload(green, main.scan(ADA.code), main.scan(BOB.code, { outcome: 'unknown' }));
    await sell(eventId);

    assert.deepEqual((await counts()).counts, {
      admitted: 1,
      duplicate: 0,
      rejected: 1,
      conflict: 1,
    });
    const { outcome, firstScan } = (await main.validate(ADA.code)).body;
    assert.deepEqual([outcome, firstScan.scanId], ['duplicate', green.scanId]);
    assert.equal((await main.validate(BOB.code)).body.outcome, 'admitted');
  });
}

test('a guest whom a server admitted stays in, though the backup has their ticket as unpaid', async () => {
  const { main, eventId } = await night([{ ...ADA, status: 'void' }]);
  const [{ verdict }] = await main.upload(online(main.scan(ADA.code), 'admitted'));
  await setTicket(db, { eventId, code: ADA.code, status: 'valid' }, now());
  assert.deepEqual(
    [verdict, (await main.validate(ADA.code)).body.outcome],
    ['admitted', 'duplicate'],
  );
});
