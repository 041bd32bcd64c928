import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { endSession, signOut } from '../../src/redux/account/leave.js';
import {
  selectAssignment,
  selectAssignments,
  selectCountedAssignment,
  selectLostSession,
  statusOf,
} from '../../src/redux/door/selectors.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import { chooseSession } from '../../src/redux/list/opening.js';
import { selectListOf } from '../../src/redux/list/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { createPhone } from '../support/phone.js';
import { seedEvent } from '../support/seed.js';
import { openVenue } from '../support/venue.js';

const HOUR = 3_600_000;
const hasList = (phone) => phone.stored('list:').length > 0;

/** Lets hours pass with the app closed. */
async function restartAfter(venue, phone, duration) {
  phone.kill();
  venue.time.skip(duration);
  await phone.start();
}

test('a phone fetches the list by itself three days before opening, and starts with no network', async () => {
  const venue = await openVenue();
  const [opensAt, closesAt] = [73, 78].map((hours) => venue.time.now() + hours * HOUR);
  for (const door of [venue.mainDoor, venue.sideDoor]) {
    await venue.setDoor(door, { opensAt, closesAt });
  }
  const phone = createPhone(venue);
  await phone.start();
  await phone.signIn(venue.scanner);
  assert.deepEqual(phone.sent('/snapshot'), []);
  await restartAfter(venue, phone, HOUR - 60_000);
  await venue.time.advance(75_000);
  assert.equal(selectListOf(phone.state, venue.eventId).count, 10);
  phone.setRadio(false);
  await restartAfter(venue, phone, 72 * HOUR);
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

test('a door that is put off for days reads as scheduled, not as closed', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.do(endSession);
  const [opensAt, closesAt] = [48, 50].map((hours) => venue.time.now() + hours * HOUR);
  for (const door of [venue.mainDoor, venue.sideDoor]) {
    await venue.setDoor(door, { opensAt, closesAt });
  }
  await venue.time.advance(3000);
  assert.deepEqual(
    selectAssignments(phone.state).map((assignment) => statusOf(assignment, venue.time.now())),
    ['scheduled', 'scheduled'],
  );
});

test('after End session the list is still followed, and serves another door offline', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.do(endSession);
  await venue.setStatus('GUEST-2', 'refunded');
  await venue.time.advance(0);
  phone.setRadio(false);
  await phone.start();
  await phone.choose(venue.sideDoor);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
  assert.equal(await phone.result('GUEST-2'), 'refunded');
});

test('a closing time passed offline leaves the list for the next door', async () => {
  const venue = await openVenue();
  await venue.closeAt(venue.mainDoor, venue.time.now() + 60_000);
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await venue.time.advance(60_000);
  assert.equal(await phone.result('GUEST-1'), 'session_closed');
  assert.equal(selectLostSession(phone.state).why, 'door_closed');
  await phone.choose(venue.sideDoor);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

test('with no word from the server, the list goes a day after the last door closes', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await restartAfter(venue, phone, 36 * HOUR - 60_000);
  assert.deepEqual([selectAssignment(phone.state), hasList(phone)], [null, true]);
  await venue.time.advance(70_000);
  assert.equal(hasList(phone), false);
});

test('signing out removes the list', async () => {
  const phone = await (await openVenue()).openDoor();
  assert.equal(hasList(phone), true);
  await phone.do(signOut);
  assert.equal(hasList(phone), false);
});

const LOSSES = {
  door_closed: (venue, door) => venue.closeAt(door),
  access_revoked: (venue, door) => venue.revoke(venue.scanner, door),
  organizer_inactive: (venue) => setOrgActive(venue.db, venue.orgId, false),
  signed_out: (venue) => setPassword(venue.db, venue.scanner.id, 'another hash'),
};
for (const [why, lose] of Object.entries(LOSSES)) {
  test(`an idle phone leaves its door for ${why}, and the list goes with the last door`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    await lose(venue, venue.mainDoor);
    await venue.time.advance(8000);
    assert.equal(selectAssignment(phone.state), null);
    const lost = { sessionId: venue.mainDoor, eventId: venue.eventId, doorLabel: 'Main door', why };
    assert.deepEqual(selectLostSession(phone.state), lost);
    assert.equal(hasList(phone), why === 'door_closed' || why === 'access_revoked');
    await lose(venue, venue.sideDoor);
    await venue.time.advance(3000);
    assert.equal(hasList(phone), false);
  });
}

test('a guest who is scanned just after a revocation gets a card', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await venue.revoke(venue.scanner, venue.mainDoor);
  await venue.time.advance(4000);
  assert.equal(await phone.result('GUEST-1'), 'session_closed');
  assert.equal(selectAssignment(phone.state), null);
});

test('the notice goes once the door is open to the user again, and pushes resume', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await venue.revoke(venue.scanner, venue.mainDoor);
  await venue.time.advance(8000);
  await venue.assign(venue.scanner, venue.mainDoor);
  await phone.do(refreshSessions);
  assert.equal(selectLostSession(phone.state), null);
  await phone.choose(venue.mainDoor);
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(0);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
});

test('a revocation that is taken back within moments leaves the phone at its door', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await venue.revoke(venue.scanner, venue.mainDoor);
  await venue.time.advance(1000);
  await venue.assign(venue.scanner, venue.mainDoor);
  await venue.time.advance(10_000);
  assert.equal(await phone.result('GUEST-1'), 'admitted');
});

test("a slow reply does not bring back a door's old hours", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.fail('/sessions', { replyDelay: 2000 });
  const slow = phone.call(refreshSessions);
  await venue.time.advance(500);
  const closesAt = venue.closesAt + HOUR;
  await venue.closeAt(venue.mainDoor, closesAt);
  await venue.time.finish(slow);
  assert.equal(Date.parse(selectAssignment(phone.state).session.closesAt), closesAt);
});

test("a lead's counts are seconds old, also after the door has closed", async () => {
  const venue = await openVenue();
  const lead = await venue.openDoor({ user: venue.lead });
  const phone = await venue.openDoor();
  const shown = () => selectCountedAssignment(lead.state).shown;
  for (const code of ['GUEST-1', 'GUEST-1', 'NO-SUCH-CODE']) await phone.scan(code);
  await venue.time.advance(3000);
  assert.deepEqual(shown(), { admitted: 1, duplicate: 1, rejected: 1 });

  phone.setRadio(false);
  await phone.scan('GUEST-2');
  await venue.time.advance(1000);
  await venue.closeAt(venue.mainDoor);
  await venue.time.advance(10_000);
  await phone.reconnect();
  await venue.time.advance(3000);
  assert.deepEqual([selectAssignment(lead.state), shown().admitted], [null, 2]);
  assert.equal(selectCountedAssignment(phone.state), null);

  phone.kill();
  await venue.time.advance(2 * HOUR);
  lead.requests.length = 0;
  await venue.closeAt(venue.sideDoor, venue.time.now() - 2 * HOUR);
  await venue.time.advance(HOUR);
  assert.ok(lead.requests.length < 200, 'an event that is over is not polled');
});

test("longer hours at the user's other door arrive within seconds", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const closesAt = venue.closesAt + HOUR;
  await venue.closeAt(venue.sideDoor, closesAt);
  await venue.time.advance(1000);
  const { session } = phone.state.sessions.assignments.find(
    (one) => one.session.id === venue.sideDoor,
  );
  assert.equal(Date.parse(session.closesAt), closesAt);
});

test("a refund at the user's second event arrives within seconds", async () => {
  const venue = await openVenue();
  const { db, orgId, time } = venue;
  const second = await seedEvent(db, { orgId, tickets: [{ code: 'SECOND-1' }], now: time.now() });
  await venue.assign(venue.scanner, second.mainDoor);
  const phone = await venue.openDoor();
  await time.advance(5000);
  await setTicket(
    db,
    { eventId: second.eventId, code: 'SECOND-1', status: 'refunded' },
    time.now(),
  );
  await time.advance(3000);
  phone.setRadio(false);
  await phone.choose(second.mainDoor);
  assert.equal(await phone.result('SECOND-1'), 'refunded');
});

test('a reply that still says "scheduled" does not close a door that has just opened', async () => {
  const { time } = await openVenue();
  const venue = await openVenue({ opensAt: time.now() + 20_000 });
  const phone = createPhone(venue);
  await phone.start();
  await phone.signIn(venue.scanner);
  await time.advance(19_000);
  phone.fail('/sessions', { replyDelay: 2000 });
  phone.call(refreshSessions);
  await time.advance(1500);
  await phone.choose(venue.mainDoor);
  // The slow reply is the newest that the phone has of the side door.
  phone.network = () => FAULTS.requestLost;
  phone.call(
    chooseSession,
    phone.state.sessions.assignments.find(({ session }) => session.id === venue.sideDoor),
  );
  await time.advance(1000);
  assert.deepEqual(
    [selectAssignment(phone.state)?.session.id, selectLostSession(phone.state)],
    [venue.sideDoor, null],
  );
});

test('hours that are extended after closing time arrive within seconds', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  for (const door of [venue.mainDoor, venue.sideDoor]) await venue.closeAt(door);
  await venue.time.advance(20_000);
  await venue.closeAt(venue.mainDoor, venue.time.now() + 60_000);
  await venue.time.advance(3000);
  assert.equal(selectLostSession(phone.state), null);
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result('GUEST-1'), 'admitted');
});
