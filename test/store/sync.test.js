import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import { selectConnection } from '../../src/redux/list/selectors.js';
import { dismissConflicts } from '../../src/redux/scan/history.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import {
  selectConflicts,
  selectQueueLevel,
  selectSyncableCount,
} from '../../src/redux/scan/selectors.js';
import { retryNow, syncNow } from '../../src/redux/sync/loop.js';
import { FAULTS } from '../support/fakeDevice.js';
import { storeQueue } from '../support/phone.js';
import { guests, openVenue } from '../support/venue.js';

/** A phone that has admitted the given guests with no network. */
async function offlineWith(codes, options) {
  const venue = await openVenue(options);
  const phone = await venue.openDoor();
  phone.setRadio(false);
  for (const code of codes) {
    await phone.scan(code);
    await venue.time.advance(10);
  }
  return { venue, phone };
}

const checkedIn = async (venue) =>
  (await venue.tickets()).filter((ticket) => ticket.checkedInAt).map(({ code }) => code);

test('an idle phone probes after 2, 4, 8 … 60 s, and a forced retry starts over', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const gapsOver = async (duration) => {
    phone.requests.length = 0;
    const times = [venue.time.now()];
    await venue.time.advance(duration);
    times.push(...phone.requests.map(({ at }) => at));
    return times.slice(1).map((at, n) => (at - times[n]) / 1000);
  };
  phone.setRadio(false);
  assert.deepEqual(await gapsOver(200_000), [2, 4, 8, 16, 32, 60, 60]);
  await phone.do(retryNow);
  assert.deepEqual(await gapsOver(7000), [2, 4]);
});

const WAKE_UPS = {
  'the radio coming back': (phone) => phone.setRadio(true),
  'returning to the foreground': (phone) => phone.setForeground(true),
  'Sync now': (phone) => phone.call(syncNow),
};
test('the queue uploads as soon as any call finds the server again', async () => {
  const { venue, phone } = await offlineWith(['GUEST-1']);
  await venue.time.advance(125_000);
  phone.radio = true;
  await phone.do(refreshSessions);
  await venue.time.advance(0);
  assert.equal(phone.queueSize, 0);
});

for (const [name, wake] of Object.entries(WAKE_UPS)) {
  test(`${name} cuts the wait short`, async () => {
    const { venue, phone } = await offlineWith(['GUEST-1']);
    await venue.time.advance(70_000);
    phone.radio = true;
    wake(phone);
    await venue.time.advance(0);
    assert.equal(phone.queueSize, 0);
    assert.equal(phone.state.connection.lastSyncAt, venue.time.now());
  });

  test(`${name} does not wait for a request that hangs`, async () => {
    const { venue, phone } = await offlineWith(['GUEST-1']);
    Object.assign(phone, { radio: true, network: () => FAULTS.requestLost });
    await venue.time.until(() => phone.state.connection.syncing);
    phone.network = () => undefined;
    wake(phone);
    await venue.time.advance(0);
    assert.deepEqual([phone.queueSize, phone.state.connection.online], [0, true]);
  });
}

test('a network that always takes 5 s drains the queue, and keeps no guest waiting', async () => {
  const { venue, phone } = await offlineWith(['GUEST-199'], { tickets: guests(200) });
  storeQueue(phone.disk, phone.rows[0], 150);
  phone.network = () => ({ replyDelay: 5000 });
  phone.radio = true;
  await phone.start();
  await venue.time.until(() => phone.queueSize < 151);
  assert.equal(await phone.result('GUEST-198'), 'provisional');
  assert.deepEqual(phone.sent('/validate'), []);
  await phone.do(retryNow);
  assert.equal(phone.queueSize, 0);
  assert.equal(phone.state.connection.lastSyncAt, venue.time.now());
  assert.equal((await checkedIn(venue)).length, 152);
});

test('on such a network staff can still sign in and open a door', async () => {
  const phone = await (await openVenue()).openDoor({ network: () => ({ replyDelay: 5000 }) });
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

const { requestLate, replyLate, ...FAILURES } = FAULTS;
for (const [name, fault] of Object.entries(FAILURES)) {
  test(`${name} leaves the scan pending, the door open and the phone offline`, async () => {
    const { venue, phone } = await offlineWith(['GUEST-1']);
    phone.network = () => fault;
    phone.setRadio(true);
    await venue.time.advance(30_000);
    assert.deepEqual([phone.queueSize, phone.state.connection.online], [1, false]);
    assert.ok(phone.state.sessions.active);
    await phone.reconnect();
    assert.deepEqual(phone.rows.map(syncStateOf), ['synced']);
    assert.equal((await venue.scans()).length, 1);
  });
}

test('answers are matched by scan id, and a scan with none is sent again', async () => {
  const { venue, phone } = await offlineWith(['GUEST-1', 'GUEST-2', 'GUEST-3']);
  await (await venue.openDoor({ door: venue.sideDoor })).scan('GUEST-1');
  const edit = ({ results: [one, , three], ...rest }) => ({ ...rest, results: [three, null, one] });
  phone.fail('/batch', { edit });
  phone.radio = true;
  await phone.do(syncNow);
  assert.deepEqual(phone.rows.map(syncStateOf), ['conflict', 'pending', 'synced']);
  phone.network = () => undefined;
  await venue.time.advance(60_000);
  assert.equal(phone.queueSize, 0);
});

const DAMAGE = {
  'a broken time': (json) => JSON.stringify({ ...JSON.parse(json), scannedAt: 'yesterday' }),
  'a broken code': (json) => JSON.stringify({ ...JSON.parse(json), rawCode: 7, code: 7 }),
  'only an id': (json) => JSON.stringify({ id: 'x', userId: JSON.parse(json).userId }),
  'cut-off text': (json) => json.slice(0, 40),
};
for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`a queue of valid, malformed, valid drains: ${name}`, async () => {
    const { venue, phone } = await offlineWith(['GUEST-1', 'GUEST-2', 'GUEST-3']);
    const key = `scan:${phone.rows[1].id}`;
    phone.disk.values.set(key, damage(phone.disk.values.get(key)));
    await phone.start();
    await phone.reconnect();
    assert.equal(selectSyncableCount(phone.state), 0);
    assert.deepEqual(await checkedIn(venue), ['GUEST-1', 'GUEST-3']);
  });
}

test('the first commit wins, and the conflict stays up until dismissed, across restarts', async () => {
  const { venue, phone } = await offlineWith(['GUEST-1']);
  await (await venue.openDoor({ door: venue.sideDoor })).scan('GUEST-1');
  await venue.setStatus('GUEST-2', 'refunded');
  await venue.time.advance(1000);
  await phone.scan('GUEST-2');
  await phone.reconnect();
  await phone.start();
  assert.deepEqual(
    selectConflicts(phone.state).map((scan) => [scan.holderName, scan.outcome, scan.serverOutcome]),
    [
      ['Guest 2', 'provisional', 'refunded'],
      ['Guest 1', 'provisional', 'duplicate'],
    ],
  );
  assert.equal(phone.queueSize, 0);
  await phone.do(
    dismissConflicts,
    phone.rows.map(({ id }) => id),
  );
  await phone.start();
  assert.deepEqual(selectConflicts(phone.state), []);
  assert.deepEqual(phone.rows.map(syncStateOf), ['conflict', 'conflict']);
});

const LOSSES_OF_ACCESS = {
  'the door has closed': (venue, door) => venue.closeAt(door),
  'the assignment is revoked': (venue, door) => venue.revoke(venue.scanner, door),
  'the organizer is inactive': (venue) => setOrgActive(venue.db, venue.orgId, false),
};
for (const [name, loseAccess] of Object.entries(LOSSES_OF_ACCESS)) {
  test(`guests already inside are checked in after ${name}, and the list is removed`, async () => {
    const { venue, phone } = await offlineWith(['GUEST-1']);
    for (const door of [venue.mainDoor, venue.sideDoor]) await loseAccess(venue, door);
    await phone.reconnect();
    assert.deepEqual(await checkedIn(venue), ['GUEST-1']);
    assert.equal(phone.state.sessions.active, null);
    assert.deepEqual(phone.stored('list:'), []);
  });
}

test('a start with a closed session stored reaches Sessions, and the queue still syncs', async () => {
  const { venue, phone } = await offlineWith(['GUEST-1']);
  phone.kill();
  venue.time.skip(37 * 3_600_000);
  await phone.start();
  assert.deepEqual([phone.state.sessions.active, phone.stored('list:')], [null, []]);
  phone.radio = true;
  await venue.time.advance(2000);
  assert.deepEqual(await checkedIn(venue), ['GUEST-1']);
});

test('100,000 tickets and a full queue save, reload and sync', async () => {
  const { venue, phone } = await offlineWith(['GUEST-99999'], { tickets: guests(100_000) });
  const [template] = phone.rows;
  const restartWith = async (count) => (storeQueue(phone.disk, template, count), phone.start());
  await restartWith(4498);
  assert.equal(selectQueueLevel(phone.state), 'ok');
  await phone.scan('GUEST-99998');
  assert.equal(selectQueueLevel(phone.state), 'nearly_full');
  await restartWith(4997);
  assert.equal(await phone.result('GUEST-99997'), 'provisional');
  assert.equal(await phone.result('GUEST-99996'), 'queue_full');
  assert.equal(phone.queueSize, 5000);

  phone.fail('/batch', FAULTS.serverError);
  phone.radio = true;
  await phone.do(syncNow);
  assert.equal(await phone.result('GUEST-99996'), 'admitted');

  phone.requests.length = 0;
  await phone.reconnect();
  const batches = phone.sent('/batch').map(({ body }) => body.scans);
  const times = batches.flat().map(({ scannedAt }) => scannedAt);
  assert.deepEqual(new Set(batches.map(({ length }) => length)), new Set([50]));
  assert.deepEqual(times, times.toSorted());
  assert.equal((await checkedIn(venue)).length, 5001);
  await phone.start();
  assert.equal(phone.queueSize, 0);
});

test('the state of the connection is not kept in memory for every sync there has been', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const [earlier, first] = [phone.state, selectConnection(phone.state)];
  await venue.time.advance(1000);
  await phone.reconnect();
  assert.ok(selectConnection(phone.state).lastSyncAt > first.lastSyncAt);
  assert.notEqual(selectConnection(earlier), first);
});
