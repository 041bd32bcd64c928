import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut } from '../../src/redux/account/leave.js';
import { refreshSnapshot } from '../../src/redux/list/opening.js';
import { selectList } from '../../src/redux/list/selectors.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { openVenue } from '../support/venue.js';

const THREE = ['GUEST-1', 'GUEST-2', 'GUEST-3'];

const checkedIn = async (venue) =>
  (await venue.tickets()).filter((ticket) => ticket.checkedInAt).map(({ code }) => code);

/** A phone that has admitted three guests since the backup. */
async function afterBackup(settings) {
  const venue = await openVenue();
  const phone = await venue.openDoor(settings);
  const backup = await venue.backUp();
  for (const code of THREE) await phone.scan(code);
  return { venue, phone, backup };
}

test('an idle phone sends its scans again after a restore, and fetches a new list', async () => {
  const { venue, phone, backup } = await afterBackup();
  await venue.sell({ code: 'SOLD-SINCE' });
  await venue.setStatus('GUEST-4', 'refunded');
  await venue.restore(backup);
  await venue.time.advance(3000);
  assert.deepEqual(await checkedIn(venue), THREE);
  assert.deepEqual([phone.queueSize, selectConflicts(phone.state)], [0, []]);
  phone.setRadio(false);
  await phone.start();
  assert.equal(selectList(phone.state).count, 10);
  assert.equal(await phone.result('SOLD-SINCE'), 'unknown');
  assert.equal(await phone.result('GUEST-4'), 'provisional');
  assert.equal(await phone.result('GUEST-1'), 'duplicate');
});

test('a restore is noticed though the feed had not caught up, and the server has moved past', async () => {
  const network = ({ url }) => (/changes|socket/.test(url) ? FAULTS.noRoute : undefined);
  const { venue, phone, backup } = await afterBackup({ network });
  phone.kill();
  await venue.restore(backup);
  for (let n = 0; n < 20; n += 1) await venue.sell({ code: `SOLD-${n}` });
  await phone.start();
  await venue.time.advance(0);
  assert.deepEqual(await checkedIn(venue), THREE);
});

test('the first scan after a restore gives no second green, also while the new list fails', async () => {
  const { venue, phone, backup } = await afterBackup();
  const side = await venue.openDoor({ door: venue.sideDoor });
  for (const code of ['GUEST-4', 'GUEST-6']) await side.scan(code);
  side.kill();
  await venue.restore(backup);
  phone.fail('/snapshot', FAULTS.serverError);
  for (const code of ['GUEST-1', 'GUEST-4', 'GUEST-2']) {
    assert.equal(await phone.result(code), 'duplicate');
  }
  await phone.start();
  assert.equal(await phone.result('GUEST-6'), 'duplicate');
  assert.equal(await phone.result('GUEST-5'), 'admitted');
});

test('a colleague who signs in later delivers the lost scans', async () => {
  const { venue, phone, backup } = await afterBackup();
  await phone.do(signOut());
  await venue.restore(backup);
  await phone.start();
  await phone.signIn(venue.lead);
  await venue.time.advance(3000);
  assert.deepEqual(await checkedIn(venue), THREE);
});

test('a phone that is killed at any step of this loses nothing, and keeps no old fact', async () => {
  for (let steps = 1, finished = false; !finished; steps += 1) {
    const { venue, phone, backup } = await afterBackup();
    await venue.setStatus('GUEST-4', 'refunded');
    await venue.restore(backup);
    let left = steps;
    phone.onStep = (name) => name.endsWith('done') && --left === 0 && phone.kill();
    await venue.time.advance(3000);
    finished = phone.alive;
    phone.onStep = () => {};
    await phone.start();
    await venue.time.advance(0);
    assert.deepEqual(await checkedIn(venue), THREE, `killed at step ${steps}`);
    phone.setRadio(false);
    assert.equal(await phone.result('GUEST-4'), 'provisional', `killed at step ${steps}`);
  }
});

test('with a full disk the phone keeps its old place until the scans are queued again', async () => {
  const { venue, phone, backup } = await afterBackup();
  await venue.restore(backup);
  phone.diskFails = (method) => method === 'setMany';
  phone.requests.length = 0;
  await venue.time.advance(60_000);
  assert.ok(phone.requests.length < 40, `${phone.requests.length} requests`);
  phone.diskFails = () => false;
  await phone.start();
  await venue.time.advance(0);
  assert.deepEqual(await checkedIn(venue), THREE);
});

test('a slow list from before the restore is not taken for one of the new history', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  const backup = await venue.backUp();
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.time.advance(0);
  phone.fail('/snapshot', { replyDelay: 15_000 });
  phone.dispatch(refreshSnapshot());
  await venue.restore(backup);
  await phone.reconnect();
  await venue.time.advance(20_000);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});
