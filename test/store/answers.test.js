import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf } from '../../rules/conflict.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { isPending, TRANSITIONS } from '../../src/redux/scan/life.js';
import { closeCard, codeTyped } from '../../src/redux/scan/pacing.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { selectCard } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { openVenue } from '../support/venue.js';

test('every move leads to a state, and only its event’s deletion deletes a pending scan', () => {
  for (const [state, moves] of Object.entries(TRANSITIONS)) {
    for (const [move, next] of Object.entries(moves)) {
      assert.ok(next in TRANSITIONS);
      assert.ok(next !== 'gone' || !isPending({ state }) || move === 'eventDeleted');
    }
  }
});

test("an offline Unknown has the list's time, and is a conflict if the ticket was valid", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const listTime = new Date(venue.time.now()).toISOString();
  phone.setRadio(false);
  await venue.time.advance(60_000);
  await venue.sell(
    { code: 'SOLD-LATE', holderName: 'Late Buyer', ticketType: 'VIP' },
    { code: 'PAID-BACK', status: 'refunded' },
  );
  for (const code of ['SOLD-LATE', 'PAID-BACK', 'NO-SUCH']) {
    const card = await phone.scan(code);
    assert.deepEqual([card.result, card.listTakenAt], ['unknown', listTime]);
    await venue.time.advance(1);
  }
  await phone.reconnect();
  assert.deepEqual(
    phone.rows.map((row) => [row.outcome, row.verdict, conflictOf(row)]),
    [
      ['unknown', 'admitted', 'turned_away'],
      ['unknown', 'refunded', null],
      ['unknown', 'unknown', null],
    ],
  );
  assert.deepEqual([phone.rows[0].holderName, phone.rows[0].ticketType], ['Late Buyer', 'VIP']);
  assert.equal(await phone.result('SOLD-LATE'), 'admitted');
});

test('a door that admitted first but offline keeps both times', async () => {
  const venue = await openVenue();
  const first = await venue.openDoor();
  first.setRadio(false);
  await first.scan('GUEST-1');
  await venue.time.advance(60_000);
  await (await venue.openDoor({ door: venue.sideDoor })).scan('GUEST-1');
  await first.reconnect();
  const [{ scannedAt, firstScan }] = first.rows;
  assert.equal(Date.parse(firstScan.scannedAt) - Date.parse(scannedAt), 60_000);
});

test('an answer that cannot be saved is saved once the disk works again', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  phone.diskFails = () => true;
  await phone.reconnect();
  phone.diskFails = () => false;
  await venue.time.advance(2000);
  phone.radio = false;
  await phone.start();
  assert.deepEqual(phone.rows.map(syncStateOf), ['synced']);
});

test('after a restore, answered scans count at this door until they have been sent again', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const backup = await venue.backUp();
  for (const code of ['GUEST-1', 'GUEST-1', 'NO-SUCH']) await phone.scan(code);
  await venue.restore(backup);
  phone.fail('/receipts', FAULTS.serverError);
  await venue.time.advance(10_000);
  await phone.start();
  await venue.time.advance(10_000);
  assert.deepEqual(phone.rows.map(syncStateOf), ['pending', 'pending', 'pending']);
  assert.equal(await phone.result('GUEST-1'), 'duplicate');

  await phone.reconnect();
  assert.deepEqual(new Set(phone.rows.map(syncStateOf)), new Set(['synced']));
  assert.deepEqual(
    (await venue.scans()).map((scan) => `${scan.outcome} ${scan.mode} ${scan.checkedIn}`).sort(),
    ['admitted online 1', 'duplicate offline 0', 'duplicate online 0', 'unknown online 0'],
  );
});

const SHUT_OUTS = {
  signed_out: (venue) => setPassword(venue.db, venue.scanner.id, 'another hash'),
  organizer_inactive: (venue) => setOrgActive(venue.db, venue.orgId, false),
  access_revoked: (venue) => venue.revoke(venue.scanner, venue.mainDoor),
  door_closed: (venue) => venue.closeAt(venue.mainDoor),
};
for (const [reason, shutOut] of Object.entries(SHUT_OUTS)) {
  test(`a scan that was not checked says why, as does the code behind it: ${reason}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor({ hears: () => false });
    await shutOut(venue);
    for (const code of ['GUEST-1', 'GUEST-2']) phone.call(codeTyped, code);
    await venue.time.advance(10_000);
    assert.deepEqual(
      phone.cards.map((card) => `${card.result} ${card.reason}`),
      Array(2).fill(`session_closed ${reason}`),
    );
    assert.deepEqual([phone.state.sessions.active, phone.queueSize], [null, 0]);
    assert.equal(selectCard(phone.state).reason, reason);
    assert.deepEqual(phone.rows.map(conflictOf), [null, null]);
    assert.equal((await venue.ticket('GUEST-1')).checkedInAt, null);
  });
}

test('a typed code left waiting over a change of door says so, and the new door goes on', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  for (const code of ['NO-SUCH', 'GUEST-1']) phone.call(codeTyped, code);
  await venue.time.advance(100);
  await phone.choose(venue.sideDoor);
  await venue.time.advance(2000);
  assert.deepEqual([phone.cards[1].reason, phone.rows.length], ['door_changed', 1]);
  phone.call(closeCard);
  assert.equal(await phone.result('GUEST-1'), 'admitted');
});

test('a green for a sale that a restore lost is no conflict, and counts once the sale is back', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const backup = await venue.backUp();
  const push = () =>
    applyTickets(venue.db, venue.eventId, [{ code: 'SOLD-LATE' }], {
      source: 'platform',
      now: venue.time.now,
    });
  await push();
  await phone.scan('SOLD-LATE');
  await venue.restore(backup);
  await venue.time.advance(10_000);
  assert.deepEqual(phone.rows.map(conflictOf), [null]);
  await push();
  await venue.time.advance(5000);
  assert.deepEqual(phone.rows.map(conflictOf), [null]);
  assert.equal(await phone.result('SOLD-LATE'), 'duplicate');
});
