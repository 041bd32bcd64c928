import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectConnection, selectList, selectListIsStale } from '../../src/redux/list/selectors.js';
import { retryNow, syncNow } from '../../src/redux/sync/loop.js';
import { FAULTS } from '../support/fakeDevice.js';
import { breakWrites } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const MINUTE = 60_000;
const isPull = ({ url }) => url.includes('/changes');

/** The card that a phone gives once it has shown Online and then lost its network. */
function scanOffline(phone, code) {
  assert.equal(phone.state.connection.online, true);
  phone.setRadio(false);
  return phone.scan(code);
}

const SOCKETS = {
  'a live socket, at once': { settings: {}, within: 0 },
  'a silently dead socket, within 3 s': { settings: { hears: () => false }, within: 3000 },
  'a swallowed upgrade, within 3 s': {
    settings: { network: ({ url }) => (url === '/socket.io' ? FAULTS.requestLost : undefined) },
    within: 3000,
  },
};
const NEWS = {
  'a refund': [(venue) => venue.setStatus('GUEST-1', 'refunded'), 'GUEST-1', 'refunded', 'Guest 1'],
  'a sale': [
    (venue) => venue.sell({ code: 'SOLD-LATE', holderName: 'Lea Late' }),
    'SOLD-LATE',
    'provisional',
    'Lea Late',
  ],
  "another door's admission": [
    (_, side) => side.scan('GUEST-1'),
    'GUEST-1',
    'duplicate',
    'Guest 1',
  ],
};
for (const [socket, { settings, within }] of Object.entries(SOCKETS)) {
  for (const [news, [happen, code, ...expected]] of Object.entries(NEWS)) {
    test(`an offline door knows of ${news} over ${socket}, also after a restart`, async () => {
      const venue = await openVenue();
      const side = await venue.openDoor({ door: venue.sideDoor });
      const phone = await venue.openDoor(settings);
      await happen(venue, side);
      await venue.time.advance(within);
      assert.equal(phone.state.connection.online, true);
      phone.setRadio(false);
      await phone.start();
      const { result, holderName } = await phone.scan(code);
      assert.deepEqual([result, holderName], expected);
    });
  }

  test(`a door goes on offline after its hours were extended, heard over ${socket}`, async () => {
    const venue = await openVenue();
    await venue.closeAt(venue.mainDoor, venue.time.now() + MINUTE);
    const phone = await venue.openDoor(settings);
    await venue.closeAt(venue.mainDoor, venue.time.now() + 60 * MINUTE);
    await venue.time.advance(within);
    phone.setRadio(false);
    await venue.time.advance(2 * MINUTE);
    assert.equal(await phone.result('GUEST-1'), 'provisional');
  });

  test(`a door's new ticket types hold offline, heard over ${socket}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor(settings);
    await venue.setDoor(venue.mainDoor, { admits: ['VIP'] });
    await venue.time.advance(within);
    assert.equal((await scanOffline(phone, 'GUEST-1')).reason, 'wrong_door');
  });

  test(`a revoked scanner gives no green offline, heard over ${socket}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor(settings);
    await venue.revoke(venue.scanner, venue.mainDoor);
    await venue.time.advance(within);
    assert.equal((await scanOffline(phone, 'GUEST-1')).result, 'session_closed');
  });
}

const GAPS = {
  'a dropout': { begin: (phone) => phone.setRadio(false), end: (phone) => phone.setRadio(true) },
  'an app restart': { begin: (phone) => phone.kill(), end: (phone) => phone.start() },
  'a server restart': {
    begin: (_, venue) => venue.restartServer(),
    end: (_, venue) => venue.time.advance(3000),
  },
};
for (const [name, { begin, end }] of Object.entries(GAPS)) {
  test(`admissions during and just after ${name} are duplicates offline`, async () => {
    const venue = await openVenue();
    const side = await venue.openDoor({ door: venue.sideDoor });
    const phone = await venue.openDoor();
    await begin(phone, venue);
    await side.scan('GUEST-1');
    await end(phone, venue);
    await side.scan('GUEST-2');
    assert.equal((await scanOffline(phone, 'GUEST-1')).result, 'duplicate');
    assert.equal(await phone.result('GUEST-2'), 'duplicate');
  });
}

test("when the Wi-Fi comes back, another door's queue is known here within a socket's retry", async () => {
  const venue = await openVenue();
  const side = await venue.openDoor({ door: venue.sideDoor });
  const phone = await venue.openDoor();
  for (const door of [side, phone]) door.network = () => FAULTS.requestLost;
  for (const code of ['GUEST-1', 'GUEST-2']) await side.scan(code);
  await venue.time.advance(5 * MINUTE);
  assert.equal(phone.state.connection.online, false);
  await side.reconnect();
  phone.network = () => undefined;
  await venue.time.advance(3000);
  assert.equal((await scanOffline(phone, 'GUEST-1')).result, 'duplicate');
  assert.equal(await phone.result('GUEST-2'), 'duplicate');
});

test('a push that follows a lost one makes the phone ask for both', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.hears = () => false;
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(0);
  phone.hears = () => phone.radio;
  await venue.setStatus('GUEST-2', 'refunded');
  await venue.time.advance(0);
  assert.equal((await scanOffline(phone, 'GUEST-1')).result, 'refunded');
});

test('a large import arrives by pages, with no new download', async () => {
  const venue = await openVenue({ tickets: [] });
  const phone = await venue.openDoor();
  await venue.sell(...guests(6000));
  await venue.time.advance(200);
  assert.deepEqual([selectList(phone.state).count, phone.sent('/snapshot').length], [6000, 1]);
  phone.setRadio(false);
  await phone.start();
  assert.equal(await phone.result('GUEST-5999'), 'provisional');
});

test('a door that hears pushes does not also poll', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.requests.length = 0;
  for (const { code } of guests(10)) {
    await venue.setStatus(code, 'refunded');
    await venue.time.advance(2000);
  }
  assert.deepEqual(phone.requests.filter(isPull), []);
});

test("the list is stale 30 minutes after it was last current, by the server's clock", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ clockError: 600 * MINUTE });
  await venue.time.advance(31 * MINUTE);
  assert.equal(selectListIsStale(phone.state), false);
  phone.setRadio(false);
  await phone.start();
  await venue.time.advance(29 * MINUTE);
  assert.equal(selectListIsStale(phone.state), false);
  await venue.time.advance(MINUTE + 10_000);
  assert.equal(selectListIsStale(phone.state), true);
  await phone.reconnect();
  assert.equal(selectListIsStale(phone.state), false);
});

test('a door whose changes fail stays online, says why, and backs off', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = (request) => (isPull(request) ? FAULTS.serverError : undefined);
  phone.requests.length = 0;
  await venue.time.advance(2 * MINUTE);
  const { online, failure } = selectConnection(phone.state);
  assert.deepEqual([online, failure], [true, 'server_error']);
  assert.ok(phone.requests.length < 15, `${phone.requests.length} requests`);
  await phone.reconnect();
  assert.equal(selectConnection(phone.state).failure, null);
});

test('a network that is too slow to be online still brings the changes', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ network: () => ({ replyDelay: 5000 }) });
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(2 * MINUTE);
  assert.equal(phone.state.connection.online, false);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
});

const CAUSES = {
  noRoute: 'no_network',
  requestLost: 'timeout',
  portal: 'not_our_server',
  gatewaySignIn: 'not_our_server',
  serverError: 'server_error',
  tooMany: 'busy',
};
for (const [fault, cause] of Object.entries(CAUSES)) {
  test(`an idle door notices ${fault}, and gives ${cause} as the reason`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    phone.network = () => FAULTS[fault];
    await venue.time.advance(9000);
    const { online, failure } = selectConnection(phone.state);
    assert.deepEqual([online, failure], [false, cause]);
    assert.equal(await phone.result('GUEST-1'), 'provisional');
    await phone.reconnect();
    assert.equal(selectConnection(phone.state).failure, null);
  });
}

test('a server that cannot write means Offline, steadily, until it can', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const mend = await breakWrites(venue.db);
  try {
    assert.equal(await phone.result('GUEST-1'), 'provisional');
    phone.onStep = () => assert.equal(phone.state.connection.online, false);
    await venue.time.advance(3 * MINUTE);
    await phone.do(retryNow);
    assert.equal(selectConnection(phone.state).failure, 'cannot_write');
    assert.equal(await phone.result('GUEST-2'), 'provisional');
    assert.equal(phone.sent('/validate').length, 1);
  } finally {
    phone.onStep = () => {};
    await mend();
    venue.serverErrors.length = 0;
  }
  await phone.do(syncNow);
  assert.deepEqual([phone.state.connection.online, phone.queueSize], [true, 0]);
});

test('a list whose changes fail for 30 minutes is stale, though the phone is online', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  phone.network = ({ url }) => (url.includes('/changes') ? FAULTS.serverError : undefined);
  await venue.time.advance(31 * 60_000);
  assert.deepEqual([phone.state.connection.online, selectListIsStale(phone.state)], [true, true]);
});
