import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut } from '../../src/redux/account/leave.js';
import { chooseSession, refreshSnapshot } from '../../src/redux/list/opening.js';
import {
  selectDownload,
  selectDownloadProblem,
  selectList,
} from '../../src/redux/list/selectors.js';
import { syncNow } from '../../src/redux/sync/loop.js';
import { FAULTS } from '../support/fakeDevice.js';
import { createPhone } from '../support/phone.js';
import { seedEvent } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const MINUTE = 60_000;
const failSnapshot = ({ url }) => (url.endsWith('/snapshot') ? FAULTS.serverError : undefined);

test('a refresh keeps unsent admissions and what was heard while it downloaded', async () => {
  const venue = await openVenue();
  const side = await venue.openDoor({ door: venue.sideDoor });
  const phone = await venue.openDoor();
  await venue.setStatus('GUEST-3', 'refunded');
  phone.network = ({ url }) => (url.endsWith('/snapshot') ? { replyDelay: 9000 } : FAULTS.noRoute);
  await phone.scan('GUEST-1');
  const refresh = phone.call(refreshSnapshot);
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
  await phone.do(refreshSnapshot);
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
  await phone.do(refreshSnapshot);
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

const assignmentAt = (phone, sessionId) =>
  phone.state.sessions.assignments.find(({ session }) => session.id === sessionId);

test('with no list, a ticket that this phone has let in still expires', async () => {
  const venue = await openVenue({ tickets: [] });
  await venue.sell({ code: 'SLOT-01', validUntil: venue.time.now() + 60_000 });
  const phone = await venue.openDoor({ network: failSnapshot });
  assert.equal(await phone.result('SLOT-01'), 'admitted');
  await phone.do(signOut, { confirmed: true });
  await phone.signIn(venue.scanner);
  await phone.do(chooseSession, assignmentAt(phone, venue.mainDoor));
  phone.setRadio(false);
  await venue.time.advance(2 * MINUTE);
  assert.equal(await phone.result('SLOT-01'), 'wrong_event');
});

test('with no list, a pass that this phone has let in stays refunded once the server has said so', async () => {
  const venue = await openVenue({ doors: { main: { reentry: true } } });
  const phone = await venue.openDoor({ network: failSnapshot });
  assert.equal(await phone.result('GUEST-1'), 'admitted');
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(MINUTE);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
  await phone.do(signOut, { confirmed: true });
  await phone.signIn(venue.scanner);
  await phone.do(chooseSession, assignmentAt(phone, venue.mainDoor));
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
});

test('another door of the event opens at once, however the network hangs', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = () => FAULTS.requestLost;
  phone.call(chooseSession, assignmentAt(phone, venue.sideDoor));
  assert.equal(phone.state.sessions.active.session.doorLabel, 'Side door');
});

/** A phone at the main door whose user has just been given a door of another event. */
async function tapOtherEvent(snapshotFault) {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  const now = venue.time.now();
  const fair = await seedEvent(venue.db, { orgId: venue.orgId, tickets: guests(3), now });
  await venue.assign(venue.scanner, fair.mainDoor);
  phone.fail('/snapshot', snapshotFault);
  await phone.do(syncNow);
  const chosen = phone.call(chooseSession, assignmentAt(phone, fair.mainDoor));
  return { venue, phone, fair, chosen };
}

test("another event's door opens when its list has come, and both lists are kept", async () => {
  const { venue, phone, fair, chosen } = await tapOtherEvent({ replyDelay: 2500 });
  assert.equal(selectDownload(phone.state).sessionId, fair.mainDoor);
  await venue.time.finish(chosen);
  assert.equal(phone.sent(`${fair.mainDoor}/snapshot`).length, 1);
  phone.setRadio(false);
  await phone.start();
  assert.equal(await phone.result('GUEST-5'), 'unknown');
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result('GUEST-5'), 'provisional');
});

test("an answer that comes while another event's list downloads is kept when that is cancelled", async () => {
  const { venue, phone } = await tapOtherEvent({ replyDelay: 2500 });
  await venue.setStatus('GUEST-1', 'refunded');
  assert.equal(await phone.result('GUEST-1'), 'refunded');
  await phone.choose(venue.mainDoor);
  phone.setRadio(false);
  await venue.time.advance(9000);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
  assert.equal(await phone.result('GUEST-5'), 'provisional');
});

test("the active door is still followed while another event's list downloads", async () => {
  const { venue, phone } = await tapOtherEvent({ replyDelay: 15_000 });
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(3000);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'refunded');
});

test('a choice that is taken back at any write of its download leaves the old list', async () => {
  for (let writes = 1; writes <= 6; writes += 1) {
    const { venue, phone } = await tapOtherEvent({ replyDelay: 100 });
    let left = writes;
    phone.onStep = (name) => {
      if (name !== 'setMany' || --left !== 0) return;
      phone.call(chooseSession, assignmentAt(phone, venue.mainDoor));
    };
    await venue.time.advance(200);
    phone.onStep = () => {};
    phone.setRadio(false);
    await phone.start();
    await phone.choose(venue.mainDoor);
    assert.equal(await phone.result('GUEST-5'), 'provisional');
  }
});

test('an old answer that an upload replays does not hide a later refund', async () => {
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

test('a slow refresh that lacks a check-in heard meanwhile does not drop it', async () => {
  const venue = await openVenue();
  const side = await venue.openDoor({ door: venue.sideDoor });
  const phone = await venue.openDoor();
  phone.fail('/snapshot', { replyDelay: 2000 });
  const refresh = phone.call(refreshSnapshot);
  await venue.time.advance(1000);
  await side.scan('GUEST-1');
  phone.setRadio(false);
  await venue.time.finish(refresh);
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'duplicate');
});

test('a refresh cut off at any write leaves the old or the new list, and no stray pages', async () => {
  for (let steps = 1, finished = false; !finished; steps += 1) {
    const venue = await openVenue({ tickets: guests(300) });
    const phone = await venue.openDoor({ hears: () => false });
    const keyCount = phone.stored('list:').length;
    await venue.sell(...guests(900).slice(300));
    let left = steps;
    phone.onStep = (name) => name.includes('Many') && --left === 0 && phone.kill();
    phone.call(refreshSnapshot);
    await venue.time.advance(100);
    finished = phone.alive;
    phone.onStep = () => {};
    phone.setRadio(false);
    await phone.start();
    const { count } = selectList(phone.state);
    assert.ok(count === 900 || (count === 300 && phone.stored('list:').length === keyCount));
    assert.equal(await phone.result('GUEST-299'), 'provisional');
    await phone.reconnect();
    assert.equal(selectList(phone.state).count, 900);
  }
});

test('a list that arrives or is being saved as the user signs out is not kept', async () => {
  const venue = await openVenue({ tickets: guests(3000) });
  for (let wait = 0; wait < 200; wait += 20) {
    const phone = createPhone(venue);
    await phone.start();
    phone.latency = () => 5;
    await phone.signIn(venue.scanner);
    await venue.time.advance(wait);
    await phone.do(signOut);
    await venue.time.advance(1000);
    assert.deepEqual(phone.stored('list:'), []);
  }
});

test('a list that does not fit on the disk serves from memory, and is saved when it can be', async () => {
  const venue = await openVenue({ tickets: guests(600) });
  const diskFails = (method, entries) =>
    method === 'setMany' && /^list:.*:2$/.test(Object.keys(entries)[0]);
  const phone = await venue.openDoor({ diskFails });
  await venue.time.advance(2 * MINUTE);
  assert.deepEqual([phone.sent('/snapshot').length, phone.stored('list:')], [1, []]);
  assert.equal(selectDownloadProblem(phone.state), 'not_saved');
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
  phone.diskFails = () => false;
  await venue.time.advance(MINUTE);
  assert.equal(selectDownloadProblem(phone.state), null);
  await phone.start();
  assert.equal(await phone.result('GUEST-599'), 'provisional');
});

test('a refresh that brings nothing new ends, and the list is still followed after it', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.do(refreshSnapshot);
  await phone.scan('GUEST-1');
  assert.equal(selectDownload(phone.state), null);
  phone.setRadio(false);
  await venue.setStatus('GUEST-2', 'refunded');
  await phone.reconnect();
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-2'), 'refunded');
});
