import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf, groupOf } from '../../rules/conflict.js';
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { signOut } from '../../src/redux/account/leave.js';
import { selectCanUndo } from '../../src/redux/scan/selectors.js';
import { undoScan } from '../../src/redux/scan/writer.js';
import { openVenue } from '../support/venue.js';

async function afterAdmitting({ radio = true } = {}) {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(radio);
  const { scanId } = await phone.scan('GUEST-1');
  return { venue, phone, scanId };
}

const isIn = async (venue) => (await venue.ticket('GUEST-1')).checkedInAt !== null;

test('an undone admission leaves the ticket unused at every door, offline too', async () => {
  const { venue, phone, scanId } = await afterAdmitting();
  const other = await venue.openDoor({ door: venue.sideDoor });
  assert.equal(selectCanUndo(phone.state, scanId), true);
  assert.equal(await phone.do(undoScan, scanId), 'done');
  await venue.time.advance(0);
  assert.deepEqual(
    [phone.rows.map(groupOf), selectCanUndo(phone.state, scanId)],
    [['undone'], false],
  );
  for (const door of [phone, other]) {
    door.setRadio(false);
    await door.start();
    assert.equal(await door.result('GUEST-1'), 'provisional');
    assert.equal(await door.result('GUEST-1'), 'duplicate');
  }
});

for (const radio of [true, false]) {
  test(`an undo with no network is queued, and the holder gets in, first scan online: ${radio}`, async () => {
    const { venue, phone, scanId } = await afterAdmitting({ radio });
    phone.setRadio(false);
    assert.equal(await phone.do(undoScan, scanId), 'done');
    await phone.start();
    assert.equal(phone.queueSize, 1);
    const holder = await phone.scan('GUEST-1');
    assert.equal(holder.result, 'provisional');
    await venue.time.advance(3_600_000);
    await phone.reconnect();
    assert.deepEqual(
      (await venue.ticket('GUEST-1')).entries.map(({ id }) => id),
      [holder.scanId],
    );
    assert.deepEqual([phone.queueSize, phone.rows.map(conflictOf)], [0, [null, null]]);
  });
}

test('an undo that is made while its scan is uploading is not lost', async () => {
  const { venue, phone, scanId } = await afterAdmitting({ radio: false });
  phone.fail('/batch', { replyDelay: 1000 });
  phone.setRadio(true);
  await venue.time.advance(500);
  await phone.do(undoScan, scanId);
  await venue.time.advance(3000);
  assert.deepEqual([await isIn(venue), phone.rows.map(groupOf)], [false, ['undone']]);
});

test("undoing a mis-scan leaves the real holder's entry, and settles that conflict on its phone", async () => {
  const venue = await openVenue();
  const [a, b] = [await venue.openDoor(), await venue.openDoor({ door: venue.sideDoor })];
  b.setRadio(false);
  const { scanId } = await a.scan('GUEST-1');
  await b.scan('GUEST-1');
  await b.reconnect();
  assert.deepEqual(b.rows.map(conflictOf), ['let_in']);
  await a.do(undoScan, scanId);
  await venue.time.advance(100);
  assert.deepEqual(b.rows.map(conflictOf), [null]);
  a.setRadio(false);
  assert.equal(await a.result('GUEST-1'), 'duplicate');
});

test("undo is refused after ten minutes, for a refusal, and for a colleague's scan", async () => {
  const { venue, phone, scanId } = await afterAdmitting();
  assert.equal(await phone.do(undoScan, (await phone.scan('GUEST-1')).scanId), 'refused');
  await phone.do(signOut);
  await phone.signIn(venue.lead);
  assert.equal(await phone.do(undoScan, scanId), 'refused');
  await phone.do(signOut);
  venue.time.skip(10 * 60_000 + 1);
  await phone.signIn(venue.scanner);
  assert.equal(selectCanUndo(phone.state, scanId), false);
  assert.equal(await phone.do(undoScan, scanId), 'too_late');
  assert.equal(await isIn(venue), true);
});

test("the organizer's undo reaches the phone's row and its offline verdict", async () => {
  const { venue, phone } = await afterAdmitting();
  await undoEntries(venue.db, { eventId: venue.eventId, code: 'GUEST-1' }, venue.time.now());
  await venue.time.advance(100);
  phone.setRadio(false);
  assert.deepEqual(phone.rows.map(groupOf), ['undone']);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

for (const backedUp of ['before', 'after']) {
  test(`a restore from ${backedUp} the scan does not bring an undone check-in back`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    const before = await venue.backUp();
    const { scanId } = await phone.scan('GUEST-1');
    const after = await venue.backUp();
    await phone.do(undoScan, scanId);
    await venue.restore({ before, after }[backedUp]);
    await venue.time.advance(10_000);
    assert.deepEqual([await isIn(venue), (await venue.scans()).length], [false, 1]);
    assert.equal(await phone.result('GUEST-1'), 'admitted');
  });
}

test('after a restore, a green that followed an undo is no conflict, whoever resends first', async () => {
  const { venue, phone, scanId } = await afterAdmitting();
  const other = await venue.openDoor({ door: venue.sideDoor });
  const backup = await venue.backUp();
  await phone.do(undoScan, scanId);
  await venue.time.advance(0);
  await other.scan('GUEST-1');
  phone.setRadio(false);
  await venue.restore(backup);
  await venue.time.advance(10_000);
  assert.deepEqual(other.rows.map(conflictOf), [null]);
  await phone.reconnect();
  await venue.time.advance(10_000);
  assert.deepEqual(other.rows.map(conflictOf), [null]);
});

test('an organizer’s undo that a phone has heard of outlives a restore', async () => {
  const { venue, phone } = await afterAdmitting();
  const backup = await venue.backUp();
  venue.time.skip(20 * 60_000);
  await undoEntries(venue.db, { eventId: venue.eventId, code: 'GUEST-1' }, venue.time.now());
  await venue.time.advance(100);
  await venue.restore(backup);
  await venue.time.advance(10_000);
  assert.deepEqual([await isIn(venue), phone.rows.map(groupOf)], [false, ['undone']]);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});
