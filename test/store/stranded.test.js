import assert from 'node:assert/strict';
import { test } from 'node:test';
import { undoScan } from '../../src/redux/scan/writer.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { deleteMyData, removeMyData, signOut } from '../../src/redux/account/leave.js';
import { selectAccount } from '../../src/redux/connection/user.js';
import { selectHistory } from '../../src/redux/scan/history.js';
import { selectStrandedCount } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { storeQueue } from '../support/phone.js';
import { seedEvent } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const DAY = 24 * 3_600_000;

/** A lead's phone with one scan synced and one queued. */
async function withQueuedScan() {
  const venue = await openVenue({ tickets: guests(100) });
  const phone = await venue.openDoor({ user: venue.lead });
  await phone.scan('GUEST-98');
  phone.setRadio(false);
  await phone.scan('GUEST-99');
  return { venue, phone };
}

test('scans that a lead leaves behind are counted, then delivered by a colleague as theirs', async () => {
  const { venue, phone } = await withQueuedScan();
  assert.equal(await phone.do(signOut), 'blocked');
  assert.equal(await phone.do(deleteMyData), 'blocked');
  assert.equal(await phone.do(signOut, { confirmed: true }), 'done');
  await phone.start();
  assert.deepEqual([selectStrandedCount(phone.state), phone.stored('list:')], [1, []]);

  phone.setRadio(true);
  await phone.signIn(venue.scanner);
  assert.deepEqual([selectStrandedCount(phone.state), selectHistory(phone.state)], [0, []]);
  const { userId, deliveredBy, checkedIn } = (await venue.scans()).at(-1);
  assert.deepEqual([userId, deliveredBy, checkedIn], [venue.lead.id, venue.scanner.id, 1]);
});

for (const isDeleted of [false, true]) {
  test(`an undo that a lead leaves behind arrives with a colleague${isDeleted ? ', though the lead is deleted' : ''}`, async () => {
    const { venue, phone } = await withQueuedScan();
    await phone.do(undoScan, phone.cards[0].scanId);
    await phone.do(signOut, { confirmed: true });
    if (isDeleted) await deleteAccount(venue.db, venue.lead.id);
    phone.setRadio(true);
    await phone.signIn(venue.scanner);
    await phone.choose(venue.mainDoor);
    assert.equal(await phone.result('GUEST-98'), 'admitted');
  });
}

test("someone of another event does not send a colleague's scans, which go on waiting", async () => {
  const { venue, phone } = await withQueuedScan();
  await phone.do(signOut, { confirmed: true });
  phone.setRadio(true);
  const before = phone.sent('/batch').length;
  await phone.signIn((await seedEvent(venue.db, { now: venue.time.now() })).scanner);
  assert.deepEqual([selectStrandedCount(phone.state), phone.sent('/batch').length], [1, before]);
  assert.equal(await phone.do(signOut), 'done');
});

test('a delivery that the server refuses stays pending, and is tried again with new access', async () => {
  const { venue, phone } = await withQueuedScan();
  await phone.do(signOut, { confirmed: true });
  phone.setRadio(true);
  phone.fail('/batch', { requestDelay: 1000 });
  const doors = [venue.mainDoor, venue.sideDoor];
  venue.time.after(500, () =>
    venue.time.hold(Promise.all(doors.map((door) => venue.revoke(venue.scanner, door)))),
  );
  await phone.signIn(venue.scanner);
  assert.equal(selectStrandedCount(phone.state), 1);
  await venue.assign(venue.scanner, venue.sideDoor);
  await phone.reconnect();
  assert.equal(selectStrandedCount(phone.state), 0);
});

test("an upload under way never passes its scans off as the next user's", async () => {
  const { venue, phone } = await withQueuedScan();
  storeQueue(
    phone.disk,
    phone.rows.find(({ state }) => state === 'queued'),
    60,
  );
  await phone.start();
  phone.fail('/batch', { replyDelay: 2000 });
  phone.setRadio(true);
  await phone.do(signOut, { confirmed: true });
  await phone.signIn(venue.scanner);
  await venue.time.advance(70_000);
  const makers = (await venue.scans()).map(({ userId }) => userId);
  assert.deepEqual(makers, Array(62).fill(venue.lead.id));
});

const WAYS_TO_WIPE = {
  account_deleted: async (venue, phone) => {
    await deleteAccount(venue.db, venue.lead.id);
    await phone.reconnect();
  },
  data_removed: async (venue, phone) => {
    await setPassword(venue.db, venue.lead.id, 'another hash');
    await phone.reconnect();
    await deleteAccount(venue.db, venue.lead.id);
    await phone.do(removeMyData);
  },
};
for (const [farewell, wipe] of Object.entries(WAYS_TO_WIPE)) {
  test(`a deleted user's second phone keeps only their queue, until delivered: ${farewell}`, async () => {
    const { venue, phone } = await withQueuedScan();
    await wipe(venue, phone);
    await phone.start();
    assert.equal(selectAccount(phone.state).farewell, farewell);
    assert.deepEqual([phone.rows.length, selectStrandedCount(phone.state)], [1, 1]);
    assert.doesNotMatch([...phone.disk.values.values()].join(), /Lee Lead|example\.com|GUEST-98/);
    await phone.signIn(venue.scanner);
    assert.ok((await venue.ticket('GUEST-99')).checkedInAt);
    assert.deepEqual(phone.stored('scan:'), []);
  });
}

test('Delete my data wipes the phone only once the server has agreed', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.fail('/me', FAULTS.portal);
  assert.equal(await phone.do(deleteMyData), 'unreachable');
  assert.equal(phone.stored('scan:').length, 1);
  await phone.reconnect();
  assert.equal(await phone.do(deleteMyData), 'done');
  assert.doesNotMatch([...phone.disk.values.values()].join(), /GUEST|Guest|example\.com|Scanner/);
  assert.equal(phone.credentials, null);
  assert.equal(await phone.signIn(venue.scanner), 'wrong_password');
  assert.ok((await venue.ticket('GUEST-1')).checkedInAt);
});

test('a deletion whose reply is lost wipes the phone once the token is refused', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.network = ({ url }) => (url === '/me' ? FAULTS.replyLost : FAULTS.requestLost);
  assert.equal(await phone.do(deleteMyData), 'unreachable');
  phone.network = () => undefined;
  await phone.start();
  await venue.time.advance(1000);
  assert.deepEqual([phone.state.account.user, phone.stored('scan:')], [null, []]);
});

test('a deletion that never arrived wipes nothing when the token runs out later', async () => {
  const venue = await openVenue({ closesAt: Date.parse('2099-01-01') });
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.fail('/me', FAULTS.noRoute);
  await phone.do(deleteMyData);
  await phone.reconnect();
  venue.time.skip(15 * DAY);
  await phone.reconnect();
  assert.deepEqual([phone.state.account.expired, phone.stored('scan:').length], [true, 1]);
});

test('a password reset after a failed deletion wipes nothing', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.setRadio(false);
  assert.equal(await phone.do(deleteMyData), 'unreachable');
  await setPassword(venue.db, venue.scanner.id, 'another hash');
  await phone.reconnect();
  const { expired, farewell } = selectAccount(phone.state);
  assert.deepEqual([expired, farewell, phone.stored('scan:').length], [true, null, 1]);
});

test('a deletion is under way from its confirmation, and a second try confirms a lost first', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  phone.network = ({ url }) => (url === '/me' ? FAULTS.replyLost : FAULTS.requestLost);
  const first = phone.call(deleteMyData);
  assert.equal(selectAccount(phone.state).deleting, true);
  assert.equal(await venue.time.finish(first), 'unreachable');
  assert.equal(selectAccount(phone.state).deleting, false);
  phone.network = () => undefined;
  assert.equal(await phone.do(deleteMyData), 'done');
  assert.equal(selectAccount(phone.state).farewell, 'account_deleted');
});
