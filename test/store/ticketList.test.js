import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSession } from '../../server/db/sessions.js';
import { addEvent } from '../../server/db/events.js';
import { endSession } from '../../src/redux/flows/leave.js';
import { chooseSession, refreshSnapshot } from '../../src/redux/flows/sessions.js';
import { syncNow } from '../../src/redux/flows/sync.js';
import { selectList, selectListIsStale } from '../../src/redux/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { guests, openVenue } from '../support/venue.js';

const MINUTE = 60_000;
const failSnapshot = ({ url }) => (url.endsWith('/snapshot') ? FAULTS.serverError : undefined);

test("another door's check-in is a duplicate here offline, also after a restart", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await (await venue.openDoor({ door: venue.sideDoor })).scan('GUEST-1');
  phone.setRadio(false);
  await phone.start();
  const { result, holderName, firstScan } = await phone.scan('GUEST-1');
  assert.deepEqual(
    [result, holderName, firstScan.doorLabel],
    ['duplicate', 'Guest 1', 'Side door'],
  );
});

test('a refresh keeps unsent admissions and what was heard while it downloaded', async () => {
  const venue = await openVenue();
  const side = await venue.openDoor({ door: venue.sideDoor });
  const phone = await venue.openDoor();
  await venue.setStatus('GUEST-3', 'refunded');
  phone.network = ({ url }) => (url.endsWith('/snapshot') ? { replyDelay: 9000 } : FAULTS.noRoute);
  await phone.scan('GUEST-1');
  const refresh = phone.dispatch(refreshSnapshot());
  await venue.time.advance(1000);
  await side.scan('GUEST-2');
  await venue.time.finish(refresh);
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'duplicate');
  assert.equal(await phone.result('GUEST-2'), 'duplicate');
  assert.equal(await phone.result('GUEST-3'), 'refunded');
});

test('a refresh replaces older answers, so a refund that was taken back admits', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await venue.setStatus('GUEST-1', 'refunded');
  await phone.scan('GUEST-1');
  await venue.setStatus('GUEST-1', 'valid');
  await phone.do(refreshSnapshot());
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

test('a refresh works while uploads fail', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = ({ url }) => (url.startsWith('/scans') ? FAULTS.serverError : undefined);
  await phone.scan('GUEST-1');
  await venue.sell({ code: 'SOLD-LATE' });
  await venue.time.advance(10_000);
  await phone.do(refreshSnapshot());
  assert.deepEqual([selectList(phone.state).count, phone.queueSize], [11, 1]);
});

test('after a failed download the stored list is used, at another door of the event too', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = failSnapshot;
  await phone.choose(venue.sideDoor);
  phone.setRadio(false);
  const { result, scan } = await phone.scan('GUEST-1');
  assert.deepEqual([result, scan.doorLabel], ['provisional', 'Side door']);
});

test('with no list a door scans online only, until a download gets through', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ network: failSnapshot });
  assert.equal(await phone.result('GUEST-1'), 'admitted');
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-2'), 'no_list');
  assert.equal(phone.queueSize, 0);
  await phone.reconnect();
  await venue.time.advance(0);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-2'), 'provisional');
});

test('a refresh cut off at any write leaves one whole list and no stray pages', async () => {
  const venue = await openVenue({ tickets: guests(1200) });
  const phone = await venue.openDoor();
  const keyCount = phone.stored('list:').length;
  for (let steps = 1; steps <= 10; steps += 1) {
    let left = steps;
    phone.onStep = (name) => name.includes('Many') && --left === 0 && phone.kill();
    phone.dispatch(refreshSnapshot());
    await venue.time.advance(100);
    phone.onStep = () => {};
    phone.setRadio(false);
    await phone.start();
    assert.equal(await phone.result(`GUEST-${steps * 99}`), 'provisional');
    assert.equal(phone.stored('list:').length, keyCount);
    await phone.reconnect();
    await phone.do(refreshSnapshot());
  }
});

test('a list that arrives after the session was ended is not kept', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.fail('/snapshot', { replyDelay: 5000 });
  phone.dispatch(refreshSnapshot());
  await venue.time.advance(1000);
  phone.dispatch(endSession());
  await venue.time.advance(9000);
  assert.deepEqual([phone.state.sessions.active, phone.stored('list:')], [null, []]);
});

test("a list is stale after 30 minutes by the server's clock, until refreshed", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ clockError: 600 * MINUTE });
  await venue.time.advance(30 * MINUTE);
  assert.equal(selectListIsStale(phone.state), false);
  await venue.time.advance(10_000);
  assert.equal(selectListIsStale(phone.state), true);
  await phone.do(refreshSnapshot());
  assert.equal(selectListIsStale(phone.state), false);
});

const assignmentAt = (phone, sessionId) =>
  phone.state.sessions.assignments.find(({ session }) => session.id === sessionId);

test('another door of the event opens at once, however the network hangs', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = () => FAULTS.requestLost;
  phone.dispatch(chooseSession(assignmentAt(phone, venue.sideDoor)));
  assert.equal(phone.state.sessions.active.session.doorLabel, 'Side door');
});

test("a tap on another event's door can be taken back while its list downloads", async () => {
  const venue = await openVenue();
  const [opensAt, closesAt] = [venue.time.now(), venue.time.now() + 60 * MINUTE];
  const fair = { orgId: venue.orgId, name: 'Fair', venueLabel: null, timezone: 'UTC' };
  const eventId = await addEvent(venue.db, { ...fair, startsAt: opensAt, endsAt: closesAt });
  const gate = await addSession(venue.db, { eventId, doorLabel: 'Gate', opensAt, closesAt });
  const phone = await venue.openDoor();
  await venue.assign(venue.scanner, gate);
  await phone.do(syncNow());
  phone.fail('/snapshot', { replyDelay: 2500 });
  phone.dispatch(chooseSession(assignmentAt(phone, gate)));
  await venue.time.advance(1000);
  await phone.choose(venue.mainDoor);
  await venue.time.advance(9000);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

test('a list that does not fit on the disk is not downloaded again and again', async () => {
  const venue = await openVenue();
  const diskFails = (_, entries) => Object.keys(entries ?? {})[0]?.startsWith('list:page');
  const phone = await venue.openDoor({ diskFails });
  await venue.time.advance(10 * MINUTE);
  assert.equal(phone.sent('/snapshot').length, 1);
  assert.equal(phone.state.sessions.downloadProblem, 'not_saved');
});

test('the list is removed from an idle offline phone once its door has closed', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await venue.time.advance(13 * 60 * MINUTE);
  assert.deepEqual([phone.state.sessions.active, phone.stored('list:')], [null, []]);
});
