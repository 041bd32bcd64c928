import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf } from '../../rules/conflict.js';
import { deleteMyData, signOut } from '../../src/redux/account/leave.js';
import { findGuests } from '../../src/redux/list/guests.js';
import { refreshSnapshot } from '../../src/redux/list/opening.js';
import { codeTyped } from '../../src/redux/scan/pacing.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { openVenue } from '../support/venue.js';

const DAY = 24 * 3_600_000;
const LATE = { code: 'SOLD-LATE', holderName: 'Late Buyer' };

/** Sells a ticket that the phone's list does not hear of, and whose validate call meets a fault. */
async function sellUnheard(venue, phone, fault) {
  phone.hears = () => false;
  phone.network = ({ url }) => (url.endsWith('/validate') ? fault : FAULTS.requestLost);
  await venue.sell(LATE);
}

for (const hears of [false, true]) {
  test(`a timeout after the commit is green with no conflict, own check-in heard: ${hears}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor({ hears: () => hears });
    phone.fail('/validate', FAULTS.replyLate);
    assert.equal(await phone.result('GUEST-1'), 'provisional');
    await phone.reconnect();
    assert.deepEqual(phone.rows.map(syncStateOf), ['synced']);
    assert.deepEqual(
      (await venue.scans()).map(({ id, serverOutcome }) => [id, serverOutcome]),
      [[phone.rows[0].id, 'admitted']],
    );
  });
}

test('a list that arrives during a slow request does not turn its guest away', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  phone.fail('/validate', FAULTS.replyLate);
  phone.call(codeTyped, 'GUEST-1');
  await venue.time.advance(1000);
  await phone.do(refreshSnapshot);
  await venue.time.advance(2000);
  assert.equal(phone.cards[0].result, 'provisional');
});

for (const radio of [true, false]) {
  test(`a new ticket answered at 3.1 s is flagged, then green once, radio on: ${radio}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    await sellUnheard(venue, phone, FAULTS.replyLate);
    assert.equal(await phone.result(LATE.code), 'unknown');
    await phone.reconnect();
    const [conflict] = selectConflicts(phone.state);
    assert.deepEqual([conflict.outcome, conflict.holderName], ['unknown', 'Late Buyer']);
    await venue.time.advance(0);
    const [found] = phone.call(findGuests, { query: 'late', limit: 1 }).guests;
    assert.deepEqual([found.entry, found.ruling.outcome], [null, 'admitted']);

    phone.setRadio(radio);
    const card = await phone.scan(LATE.code);
    assert.deepEqual(
      [card.result, card.holderName],
      [radio ? 'admitted' : 'provisional', 'Late Buyer'],
    );
    assert.deepEqual(selectConflicts(phone.state), []);
    await phone.start();
    assert.equal(await phone.result(LATE.code), 'duplicate');
    await phone.reconnect();
    assert.deepEqual(selectConflicts(phone.state), []);
    assert.deepEqual(
      (await venue.ticket(LATE.code)).entries.map(({ id }) => id),
      [card.scanId],
    );
  });
}

test('a turned-away guest is green once even before the first scan has uploaded', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await sellUnheard(venue, phone, FAULTS.replyLate);
  await phone.scan(LATE.code);
  phone.fail('/batch', FAULTS.serverError);
  await venue.time.advance(2000);
  assert.equal(await phone.result(LATE.code), 'provisional');
  assert.equal(await phone.result(LATE.code), 'duplicate');
});

/** A phone whose door refused the late buyer, although the server admitted them. */
async function afterTurningAway() {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await sellUnheard(venue, phone, FAULTS.replyLate);
  await phone.scan(LATE.code);
  await phone.reconnect();
  return { venue, phone };
}

const CHANGES = {
  refunded: (venue) => venue.setStatus(LATE.code, 'refunded'),
  session_closed: (venue) => venue.revoke(venue.scanner, venue.mainDoor),
};
for (const [result, change] of Object.entries(CHANGES)) {
  test(`a turned-away guest's second try can still be ${result}`, async () => {
    const { venue, phone } = await afterTurningAway();
    await change(venue);
    assert.equal(await phone.result(LATE.code), result);
  });
}

test('the one green stays spent when the user who gave it deletes their data', async () => {
  const { venue, phone } = await afterTurningAway();
  await phone.do(signOut);
  await phone.signIn(venue.lead);
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result(LATE.code), 'admitted');
  await phone.reconnect();
  assert.equal(await phone.do(deleteMyData), 'done');
  await phone.start();
  await phone.signIn(venue.scanner);
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result(LATE.code), 'duplicate');
});

/** Types a code and restarts the app, which dies at the given call to the device. */
async function dieAt(step, phone, venue) {
  phone.onStep = (name) => name === step && phone.kill();
  phone.call(codeTyped, 'GUEST-1');
  await venue.time.until(() => !phone.alive);
  phone.onStep = () => {};
  await phone.start();
  await phone.reconnect();
  assert.deepEqual(phone.cards, []);
}

test('an app that dies after the server admitted flags the guest and admits them once', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await dieAt('/scans/validate done', phone, venue);
  assert.deepEqual(selectConflicts(phone.state).map(conflictOf), ['turned_away']);
  assert.equal(await phone.result('GUEST-1'), 'admitted');
  assert.equal(await phone.result('GUEST-1'), 'duplicate');
});

test('a guest rescanned offline after such a death is not accused of a duplicate', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  phone.onStep = (name) => name === '/scans/validate done' && phone.kill();
  phone.call(codeTyped, 'GUEST-1');
  await venue.time.advance(100);
  phone.radio = false;
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'provisional');
  await phone.reconnect();
  assert.deepEqual(phone.rows.map(syncStateOf), ['synced', 'synced']);
});

test('an app that dies before its request leaves the ticket unused', async () => {
  const venue = await openVenue();
  await dieAt('/scans/validate', await venue.openDoor(), venue);
  assert.equal((await venue.scans()).length, 1);
  assert.equal((await venue.ticket('GUEST-1')).checkedInAt, null);
});

test('an app that dies between saving a green and showing it flags the guest', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await dieAt('setMany done', phone, venue);
  assert.deepEqual(selectConflicts(phone.state).map(conflictOf), ['turned_away']);
});

test('an upload checks nothing in that the door refused', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await sellUnheard(venue, phone, FAULTS.requestLate);
  assert.equal(await phone.result(LATE.code), 'unknown');
  await phone.reconnect();
  await venue.time.advance(5000);
  assert.equal((await venue.ticket(LATE.code)).checkedInAt, null);
  assert.equal(await phone.result(LATE.code), 'admitted');
});

test('a guest who got in on their second try is a duplicate at a later session, after the purge', async () => {
  const { venue, phone } = await afterTurningAway();
  assert.equal(await phone.result(LATE.code), 'admitted');
  await venue.closeAt(venue.sideDoor, venue.time.now() + 10 * DAY);
  await venue.closeAt(venue.mainDoor, venue.time.now() + 1000);
  await phone.reconnect();
  phone.kill();
  venue.time.skip(8 * DAY);
  await phone.start();
  await phone.reconnect();
  assert.deepEqual(phone.rows.map(syncStateOf), []);
  await phone.choose(venue.sideDoor);
  assert.equal(await phone.result(LATE.code), 'duplicate');
  phone.setRadio(false);
  assert.equal(await phone.result(LATE.code), 'duplicate');
});

test('a replayed answer does not hide a refund that the list has heard of', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = ({ url }) => (url.startsWith('/scans') ? FAULTS.replyLost : undefined);
  await phone.scan('GUEST-1');
  await venue.setStatus('GUEST-1', 'refunded');
  await phone.do(refreshSnapshot);
  await phone.reconnect();
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
});

const MISHAPS = {
  'a lost reply': () => afterTurningAway(),
  'a lost reply and a second try': async () => {
    const { venue, phone } = await afterTurningAway();
    await phone.scan(LATE.code);
    return { venue, phone };
  },
  'a second try before either has uploaded': async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor({ hears: () => false });
    phone.onStep = (name) => name === '/scans/validate done' && phone.kill();
    phone.call(codeTyped, 'GUEST-1');
    await venue.time.advance(100);
    phone.radio = false;
    await phone.start();
    await phone.scan('GUEST-1');
    return { venue, phone };
  },
  'a death between saving an online green and showing it': async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    const isGreenSaved = () => [...phone.disk.values.values()].join().includes('showingAnswered');
    phone.onStep = () => isGreenSaved() && phone.kill();
    phone.call(codeTyped, 'GUEST-1');
    await venue.time.until(() => !phone.alive);
    phone.onStep = () => {};
    await phone.start();
    assert.equal(await phone.result('GUEST-1'), 'duplicate');
    return { venue, phone };
  },
};
for (const [name, arrange] of Object.entries(MISHAPS)) {
  const open = name.includes('second try') ? [] : ['turned_away'];
  test(`${name} leaves ${open.length} conflict on the phone and in the lead's count`, async () => {
    const { venue, phone } = await arrange();
    await phone.reconnect();
    const lead = await venue.openDoor({ user: venue.lead });
    assert.deepEqual(selectConflicts(phone.state).map(conflictOf), open);
    assert.equal(lead.state.sessions.active.counts.conflict, open.length);
  });
}
