import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../src/redux/flows/account.js';
import { deleteMyData, endSession, signInAgain, signOut } from '../../src/redux/flows/leave.js';
import { codeTyped } from '../../src/redux/scan/pacing.js';
import { syncNow } from '../../src/redux/flows/sync.js';
import { serverOrigin } from '../../src/redux/forms.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { selectConflicts, selectHistory } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { SERVER, storeQueue } from '../support/phone.js';
import { guests, openVenue } from '../support/venue.js';

const DAY = 24 * 3_600_000;

async function withQueuedScan(role) {
  const venue = await openVenue({ tickets: guests(100) });
  const phone = await venue.openDoor({ user: venue[role] });
  phone.setRadio(false);
  await phone.scan('GUEST-99');
  return { venue, phone };
}

test('a server address is HTTPS unless it is this device', () => {
  const origins = {
    ' Door.Example.org/ ': 'https://door.example.org',
    'https://192.0.2.7:8443': 'https://192.0.2.7:8443',
    'localhost:3000': 'http://localhost:3000',
    'http://[::1]:3000': 'http://[::1]:3000',
    'http://door.example.org': null,
    'http://localhost@door.example.org': null,
    'http://localhost.example.org': null,
    'ftp://door.example.org': null,
  };
  for (const [text, origin] of Object.entries(origins)) assert.equal(serverOrigin(text), origin);
});

test('a token stays in the keychain and goes only to the server that issued it', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const { token } = phone.credentials;
  assert.ok(![...phone.disk.values.values()].join().includes(token));
  await phone.do(signOut());
  const form = { email: venue.lead.email, password: venue.password };
  assert.equal(await phone.do(signIn({ ...form, server: 'http://other.test' })), 'insecure');
  await phone.do(signIn({ ...form, server: 'other.test' }));
  const carrying = phone.requests.filter(({ authorization }) => authorization?.includes(token));
  assert.deepEqual(new Set(carrying.map(({ server }) => server)), new Set([SERVER]));
  const headers = { authorization: `Bearer ${token}` };
  assert.equal((await venue.inject({ url: '/sessions', headers })).statusCode, 401);
});

test('unsent scans keep a scanner from leaving, even one who confirms', async () => {
  const { phone } = await withQueuedScan('scanner');
  for (const leave of [endSession, signOut, deleteMyData]) {
    assert.equal(await phone.do(leave({ confirmed: true })), 'blocked');
  }
  await phone.reconnect();
  assert.equal(await phone.do(endSession()), 'done');
  assert.deepEqual([phone.state.sessions.active, phone.stored('list:')], [null, []]);
});

test("a lead may leave after confirming, and the scans upload at that lead's next sign-in", async () => {
  const { venue, phone } = await withQueuedScan('lead');
  assert.equal(await phone.do(signOut()), 'blocked');
  assert.equal(await phone.do(deleteMyData()), 'blocked');
  assert.equal(await phone.do(signOut({ confirmed: true })), 'done');
  assert.deepEqual([phone.credentials, phone.stored('list:')], [null, []]);

  phone.setRadio(true);
  await phone.start();
  await phone.signIn(venue.scanner);
  assert.deepEqual([phone.queueSize, selectHistory(phone.state), await venue.scans()], [0, [], []]);
  await phone.do(signOut());
  await phone.signIn(venue.lead);
  assert.ok((await venue.ticket('GUEST-99')).checkedInAt);
});

test("an upload under way never goes on with the next user's token", async () => {
  const { venue, phone } = await withQueuedScan('lead');
  storeQueue(phone.disk, phone.rows[0], 60);
  await phone.start();
  phone.fail('/batch', { replyDelay: 2000 });
  phone.setRadio(true);
  await phone.do(signOut({ confirmed: true }));
  await phone.signIn(venue.scanner);
  await venue.time.advance(70_000);
  assert.deepEqual(new Set(phone.rows.map(syncStateOf)), new Set(['pending']));
  assert.deepEqual(new Set((await venue.scans()).map((s) => s.userId)), new Set([venue.lead.id]));
});

test('an expired token leaves the door and keeps the queue for the next sign-in', async () => {
  const { venue, phone } = await withQueuedScan('scanner');
  venue.time.skip(15 * DAY);
  await phone.reconnect();
  for (const restart of [false, true]) {
    if (restart) await phone.start();
    const { account, sessions: door } = phone.state;
    assert.deepEqual([account.expired, door.active, phone.queueSize], [true, null, 1]);
  }
  await phone.do(signInAgain());
  await phone.signIn(venue.scanner);
  assert.ok((await venue.ticket('GUEST-99')).checkedInAt);
});

test('scans go 7 days after their session closes, unless they are unsent', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  await venue.closeAt(venue.mainDoor, venue.time.now() + 1000);
  await phone.do(syncNow());
  phone.setRadio(false);
  await phone.scan('GUEST-2');
  const storedAfter = async (duration) => {
    phone.kill();
    venue.time.skip(duration);
    await phone.start();
    return [phone.stored('scan:').length, phone.rows.map(({ code }) => code).sort()];
  };
  assert.deepEqual(await storedAfter(7 * DAY), [2, ['GUEST-1', 'GUEST-2']]);
  assert.deepEqual(await storedAfter(2000), [1, ['GUEST-2']]);
});

test('Delete my data wipes the phone only once the server has agreed', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.fail('/me', FAULTS.portal);
  assert.equal(await phone.do(deleteMyData()), 'unreachable');
  assert.equal(phone.stored('scan:').length, 1);
  await phone.reconnect();
  assert.equal(await phone.do(deleteMyData()), 'done');
  assert.doesNotMatch([...phone.disk.values.values()].join(), /GUEST|Guest|example\.com|Scanner/);
  assert.equal(phone.credentials, null);
  assert.equal(await phone.signIn(venue.scanner), 'wrong_password');
  assert.ok((await venue.ticket('GUEST-1')).checkedInAt);
});

test('a deletion whose reply is lost wipes the phone once the token is refused', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.fail('/me', FAULTS.replyLost);
  assert.equal(await phone.do(deleteMyData()), 'unreachable');
  await phone.start();
  await venue.time.advance(1000);
  assert.deepEqual([phone.state.account.user, phone.stored('scan:')], [null, []]);
});

test('a deletion that never arrived wipes nothing when the token runs out later', async () => {
  const venue = await openVenue({ closesAt: Date.parse('2099-01-01') });
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  phone.fail('/me', FAULTS.noRoute);
  await phone.do(deleteMyData());
  await phone.reconnect();
  venue.time.skip(15 * DAY);
  await phone.reconnect();
  assert.deepEqual([phone.state.account.expired, phone.stored('scan:').length], [true, 1]);
});

for (const [name, leave] of Object.entries({ endSession, signOut, deleteMyData })) {
  test(`${name} waits for a scan that is still being decided`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    phone.network = () => FAULTS.replyLost;
    phone.dispatch(codeTyped('GUEST-1'));
    await venue.time.advance(1500);
    assert.equal(await phone.do(leave()), 'blocked');
    assert.equal(phone.cards[0].result, 'provisional');
  });
}

test('a conflict found after the 7 days stays on the banner', async () => {
  const { venue, phone } = await withQueuedScan('scanner');
  await venue.setStatus('GUEST-99', 'refunded');
  venue.time.skip(8 * DAY);
  await phone.reconnect();
  await phone.start();
  assert.equal(selectConflicts(phone.state).length, 1);
});
