import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCursor } from '../../rules/cursor.js';
import { UNDO_WINDOW } from '../../rules/limits.js';
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { ADA, BOB, CY, iso, MINUTE, startApp } from './harness.js';

const { db, clock, now, night } = await startApp();
const refusal = ({ status, body }) => [status, body.code];

async function admit(door, code) {
  const scan = door.scan(code);
  assert.equal((await door.validate(scan)).body.outcome, 'admitted');
  return scan;
}

test('an undo frees the ticket at every door, and is recorded with who and when', async () => {
  const { main, side, scanner, scans, ticket, counts } = await night();
  const scan = await admit(main, ADA.code);
  const { version } = await ticket(ADA.code);
  clock.time += MINUTE;

  const { undoneAt, listed, cursor } = (await main.undo(scan)).body;
  assert.deepEqual([undoneAt, listed.checkedInAt], [iso(now()), null]);
  assert.ok(version < listed.version && listed.version <= parseCursor(cursor).version);
  const [stored] = await scans();
  assert.deepEqual(
    [stored.outcome, stored.undoneAt, stored.undoneBy],
    ['admitted', now(), scanner.id],
  );
  assert.deepEqual((await counts()).shown, { admitted: 0, duplicate: 0, rejected: 0 });
  await admit(side, ADA.code);
});

test("undoing again, however late, answers the same and spares the next guest's check-in", async () => {
  const { main, side, ticket } = await night();
  const scan = await admit(main, ADA.code);
  const { undoneAt } = (await main.undo(scan)).body;
  const next = await admit(side, ADA.code);
  clock.time += 2 * UNDO_WINDOW;
  const { status, body } = await main.undo(scan);
  assert.deepEqual([status, body.undoneAt], [200, undoneAt]);
  assert.equal((await ticket(ADA.code)).checkedInScanId, next.scanId);
});

test('no replay of an undone scan checks it in again', async () => {
  const { main, ticket } = await night();
  const scan = await admit(main, ADA.code);
  const { undoneAt } = (await main.undo(scan)).body;
  const replies = [
    (await main.validate(scan)).body,
    ...(await main.upload({ ...scan, outcome: 'admitted', resent: { mode: 'online' } }, scan)),
  ];
  assert.deepEqual(
    replies.map((reply) => reply.undoneAt),
    Array(3).fill(undoneAt),
  );
  assert.equal((await ticket(ADA.code)).checkedInAt, null);
});

test('an undo is allowed for ten minutes from the scan, even if the door has closed', async () => {
  const { main, ticket } = await night([ADA, BOB], { closesAt: now() + MINUTE });
  const [first, second] = [await admit(main, ADA.code), await admit(main, BOB.code)];
  clock.time += UNDO_WINDOW;
  assert.equal((await main.undo(first)).status, 200);
  clock.time += 1;
  assert.deepEqual(refusal(await main.undo(second)), [409, 'undo_too_late']);
  assert.equal((await ticket(BOB.code)).checkedInScanId, second.scanId);
});

test("nobody undoes another's scan: not a lead, not by a duplicate and not by an upload", async () => {
  const { main, side, scanner, ticket } = await night();
  const scan = await admit(main, ADA.code);
  assert.deepEqual(refusal(await side.undo(scan)), [404, 'undo_refused']);
  assert.deepEqual(refusal(await side.undo({ scanId: 'no such scan' })), [404, 'undo_refused']);

  const duplicate = side.scan(ADA.code);
  await side.validate(duplicate);
  assert.deepEqual(refusal(await side.undo(duplicate)), [409, 'undo_refused']);

  const resent = { mode: 'online', undoneAt: iso(now()) };
  const claimed = { outcome: 'admitted', deviceId: 'phone-2', resent };
  await side.upload({ ...scan, ...claimed, madeBy: scanner.id }, side.scan(ADA.code, claimed));
  assert.equal((await ticket(ADA.code)).checkedInScanId, scan.scanId);
});

test('a revoked scanner cannot undo, and an upload does not stretch the ten minutes', async () => {
  const { main, side, scanner, mainDoor, tickets } = await night([ADA, BOB]);
  const [revoked, late] = [await admit(main, ADA.code), await admit(side, BOB.code)];
  const undoneNow = () => ({
    outcome: 'admitted',
    resent: { mode: 'online', undoneAt: iso(now()) },
  });
  clock.time += MINUTE;
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  assert.deepEqual(refusal(await main.undo(revoked)), [403, 'no_access']);
  await main.upload({ ...revoked, ...undoneNow() });
  clock.time += UNDO_WINDOW;
  await side.upload({ ...late, ...undoneNow() });
  assert.deepEqual(
    (await tickets()).map(({ checkedInScanId }) => checkedInScanId),
    [revoked.scanId, late.scanId],
  );
});

test('an undo is uploaded like a scan, however late it arrives, by its maker or from its phone', async () => {
  const { main, side, scanner, tickets } = await night();
  const [own, delivered, forged] = [
    await admit(main, ADA.code),
    await admit(main, BOB.code),
    await admit(main, CY.code),
  ];
  const undo = { outcome: 'admitted', resent: { mode: 'online' }, undoneAt: iso(now()) };
  const asColleague = { ...undo, madeBy: scanner.id };
  clock.time += 2 * UNDO_WINDOW;
  await main.upload({ ...own, ...undo });
  await side.upload(
    { ...delivered, ...asColleague },
    { ...forged, ...asColleague, deviceId: 'another' },
  );
  const standing = async () => (await tickets()).map(({ checkedInScanId }) => checkedInScanId);
  assert.deepEqual(await standing(), [null, null, forged.scanId]);

  // A deleted account's scan names no phone, and only its door's receipt stands for that.
  await deleteAccount(db, scanner.id);
  await side.upload(
    { ...forged, ...asColleague },
    { ...forged, madeBy: scanner.id, outcome: 'unknown' },
  );
  assert.deepEqual(await standing(), [null, null, forged.scanId]);
});

test('the organizer undoes one entry by its id, or all at a checkpoint', async () => {
  const { main, eventId, ticket } = await night();
  const scans = [1, 2, 3].map(() => main.scan(ADA.code));
  await main.upload(...scans);
  await undoEntries(db, { eventId, code: ADA.code, entryId: scans[1].scanId }, now());
  assert.deepEqual(
    (await ticket(ADA.code)).entries.map(({ id }) => id),
    [scans[0].scanId, scans[2].scanId],
  );
  await undoEntries(db, { eventId, code: ADA.code }, now());
  await admit(main, ADA.code);
});

test('an undo leaves the entries at other checkpoints', async () => {
  const { main, side } = await night([ADA], { doors: { side: { checkpoint: 'Sunday' } } });
  const saturday = await admit(main, ADA.code);
  const { listed } = (await side.undo(await admit(side, ADA.code))).body;
  assert.deepEqual(
    listed.log.flatMap(({ id, undoneAt }) => (undoneAt ? [] : id)),
    [saturday.scanId],
  );
});
