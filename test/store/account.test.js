import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invite } from '../../server/domain/people/invitations.js';
import { acceptInvitation } from '../../src/redux/account/invitations.js';
import { deleteMyData, endSession, signInAgain, signOut } from '../../src/redux/account/leave.js';
import { signIn } from '../../src/redux/account/signIn.js';
import { serverOrigin } from '../../src/redux/connection/address.js';
import { parseInvitation } from '../../src/redux/connection/invitation.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import { codeTyped } from '../../src/redux/scan/pacing.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { syncNow } from '../../src/redux/sync/loop.js';
import { FAULTS } from '../support/fakeDevice.js';
import { createPhone, SERVER } from '../support/phone.js';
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
  await phone.do(signOut);
  const form = { email: venue.lead.email, password: venue.password };
  assert.equal(await phone.do(signIn, { ...form, server: 'http://other.test' }), 'insecure');
  await phone.do(signIn, { ...form, server: 'other.test' });
  const carrying = phone.requests.filter(({ authorization }) => authorization?.includes(token));
  assert.deepEqual(new Set(carrying.map(({ server }) => server)), new Set([SERVER]));
  const headers = { authorization: `Bearer ${token}` };
  assert.equal((await venue.inject({ url: '/sessions', headers })).statusCode, 401);
});

test('unsent scans keep a scanner from leaving, even one who confirms', async () => {
  const { phone } = await withQueuedScan('scanner');
  for (const leave of [endSession, signOut, deleteMyData]) {
    assert.equal(await phone.do(leave, { confirmed: true }), 'blocked');
  }
  await phone.reconnect();
  assert.equal(await phone.do(endSession), 'done');
  assert.equal(phone.state.sessions.active, null);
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
  await phone.do(signInAgain);
  await phone.signIn(venue.scanner);
  assert.ok((await venue.ticket('GUEST-99')).checkedInAt);
});

test('scans go 7 days after their session closes, unless they are unsent', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  await venue.closeAt(venue.mainDoor, venue.time.now() + 1000);
  await phone.do(syncNow);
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

for (const [name, leave] of Object.entries({ endSession, signOut, deleteMyData })) {
  test(`${name} waits for a scan that is still being decided`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    phone.network = () => FAULTS.replyLost;
    phone.call(codeTyped, 'GUEST-1');
    await venue.time.advance(1500);
    assert.equal(await phone.do(leave), 'blocked');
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

/** The status that the server gives a token. */
const statusFor = async (venue, token) =>
  (await venue.inject({ url: '/sessions', headers: { authorization: `Bearer ${token}` } }))
    .statusCode;

test('a token signed out with no network ends once the phone reconnects, after a restart too', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const { token } = phone.credentials;
  phone.setRadio(false);
  assert.equal(await phone.do(signOut), 'done');
  await phone.start();
  assert.deepEqual([phone.state.account.user, await statusFor(venue, token)], [null, 200]);
  phone.setRadio(true);
  await venue.time.advance(100);
  assert.deepEqual([phone.credentials, await statusFor(venue, token)], [null, 401]);
});

test("a logout that the network swallows is tried again, and spares the next user's token", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const { token } = phone.credentials;
  phone.fail('/logout', FAULTS.portal);
  await phone.do(signOut);
  await phone.signIn(venue.lead);
  phone.network = () => undefined;
  await venue.time.advance(60_000);
  assert.equal(await statusFor(venue, token), 401);
  assert.equal(await statusFor(venue, phone.credentials.token), 200);
});

async function signedOutPhone() {
  const venue = await openVenue();
  const phone = createPhone(venue);
  await phone.start();
  return { venue, phone };
}

test('a busy server is asked again, and a lock-out is told apart from it', async () => {
  const { venue, phone } = await signedOutPhone();
  const headers = { 'x-server-time': new Date(venue.time.now()).toISOString(), 'retry-after': '2' };
  const busy = { reply: { status: 503, headers, data: '{"message":"Busy.","code":"busy"}' } };
  phone.fail('/login', busy);
  assert.equal(await phone.signIn(venue.scanner), 'busy');
  venue.time.after(3000, () => phone.fail('/login', undefined));
  assert.equal(await phone.signIn(venue.scanner), null);

  const guess = { server: SERVER, email: venue.lead.email, password: 'a wrong guess' };
  const problems = new Set();
  for (let n = 0; n < 12; n += 1) problems.add(await phone.do(signIn, guess));
  assert.deepEqual([...problems], ['wrong_password', 'locked_out']);
});

test('an invitation link gives its server and secret, and is HTTPS unless it is this device', () => {
  const read = (text) => Object.values(parseInvitation(text) ?? {}).join(' ');
  assert.equal(read(' https://Door.test:8443/#invite=aB-_9\n'), 'https://door.test:8443 aB-_9');
  assert.equal(read('https://door.test/?utm_source=chat#invite=aB'), 'https://door.test aB');
  assert.equal(read('Yours is (https://door.test/#invite=aB). See you!'), 'https://door.test aB');
  assert.equal(read('http://localhost:3000/#invite=aB'), 'http://localhost:3000 aB');
  for (const text of ['http://door.test/#invite=aB', 'https://door.test/#invite=', 'GUEST-1']) {
    assert.equal(parseInvitation(text), null);
  }
});

test('an invitation survives a lost reply, leads straight to its door and works once', async () => {
  const { venue, phone } = await signedOutPhone();
  const [secret] = await invite(venue.db, { sessionIds: [venue.sideDoor] }, venue.time.now());
  const form = { server: SERVER, invite: secret, displayName: ' Val Volunteer ' };
  phone.fail('/invite', FAULTS.replyLost);
  assert.equal(await phone.do(acceptInvitation, form), 'unreachable');
  phone.fail('/invite', undefined);
  assert.equal(await phone.do(acceptInvitation, form), null);
  await venue.time.until(() => phone.state.sessions.active);
  assert.equal((await phone.scan('GUEST-1')).scan.doorLabel, 'Side door');
  assert.equal(phone.state.account.user.displayName, 'Val Volunteer');

  const other = await venue.openDoor();
  assert.equal(await other.do(acceptInvitation, form), 'invite_used');
  assert.equal(await other.do(acceptInvitation, { ...form, invite: 'nope' }), 'invite_invalid');
  assert.equal(await other.result('GUEST-2'), 'admitted');
});

test("the last user's late 401 does not sign the next one out", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.fail('/sessions', { requestDelay: 2000 });
  phone.call(refreshSessions);
  await venue.time.advance(0);
  phone.network = () => undefined;
  await phone.do(signOut);
  await phone.signIn(venue.lead);
  const statuses = [];
  phone.onHeard = ({ status }) => statuses.push(status);
  await venue.time.advance(2500);
  assert.deepEqual([statuses.includes(401), phone.state.account.expired], [true, false]);
});
