import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptInvitation } from '../../src/redux/account/invitations.js';
import { listSessionsOf } from '../../server/db/sessions.js';
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { invite } from '../../server/domain/people/invitations.js';
import { scanPages } from '../../server/domain/reports/scans.js';
import { deleteMyData, signOut } from '../../src/redux/account/leave.js';
import { selectIsOtherDatabase } from '../../src/redux/connection/state.js';
import { refreshSnapshot } from '../../src/redux/list/opening.js';
import { selectList } from '../../src/redux/list/selectors.js';
import { selectHistory } from '../../src/redux/scan/history.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { FAULTS } from '../support/fakeDevice.js';
import { createPhone, SERVER } from '../support/phone.js';
import { seedDoor } from '../support/seed.js';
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
  await phone.do(signOut);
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
  phone.call(refreshSnapshot);
  await venue.restore(backup);
  await phone.reconnect();
  await venue.time.advance(20_000);
  phone.setRadio(false);
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});

/** What the organizer reads of each scan, which a restore must not change. */
async function recordOf({ db, eventId }) {
  const rows = [];
  for await (const page of scanPages(db, eventId)) rows.push(...page);
  return rows.map(({ version, ...row }) => row).sort((a, b) => a.scanId.localeCompare(b.scanId));
}

/** Each backs up, makes a change that the restore will lose, and gives the backup and the door to work. */
const LOST_SET_UP = {
  async 'a return from revocation'(venue) {
    await venue.revoke(venue.scanner, venue.sideDoor);
    await venue.time.advance(1000);
    const backup = await venue.backUp();
    await venue.assign(venue.scanner, venue.sideDoor);
    return { backup, door: venue.sideDoor };
  },
  async 'a checkpoint'(venue) {
    const backup = await venue.backUp();
    await venue.setDoor(venue.sideDoor, { checkpoint: 'Lounge' });
    return { backup, door: venue.sideDoor };
  },
  async 'an exit'(venue) {
    const backup = await venue.backUp();
    await venue.setDoor(venue.sideDoor, { exit: true });
    return { backup, door: venue.sideDoor };
  },
  async 'a door'(venue) {
    const backup = await venue.backUp();
    return {
      backup,
      door: await seedDoor(venue.db, venue, { doorLabel: 'Garden', checkpoint: 'Lawn' }),
    };
  },
};

for (const [lost, change] of Object.entries(LOST_SET_UP)) {
  for (const isAnswered of [true, false]) {
    test(`${isAnswered ? 'answered' : 'queued'} scans arrive where they were made, though a restore has lost ${lost}`, async () => {
      const venue = await openVenue();
      const phone = await venue.openDoor();
      const { backup, door } = await change(venue);
      await phone.reconnect();
      await phone.choose(door);
      phone.setRadio(isAnswered);
      for (const code of THREE) await phone.scan(code);
      const before = await recordOf(venue);
      await venue.restore(backup);
      phone.setRadio(true);
      await venue.time.advance(10_000);

      const { checkpoint = '', direction = 'in' } = phone.rows[0];
      const entries = (await venue.tickets()).flatMap((ticket) => ticket.entries);
      assert.deepEqual(
        entries.map((one) => [one.sessionId, one.checkpoint, one.direction]),
        Array(3).fill([door, checkpoint, direction]),
      );
      assert.deepEqual(phone.rows.map(syncStateOf), ['synced', 'synced', 'synced']);
      if (isAnswered) assert.deepEqual(await recordOf(venue), before);
      assert.equal((await listSessionsOf(venue.db, venue.eventId)).length, 2);
    });
  }
}

const AFTERWARDS = {
  'closing time': async (venue) => {
    venue.time.skip(13 * 3_600_000);
  },
  'a sign-out': (_, phone) => phone.do(signOut),
};

for (const [when, wait] of Object.entries(AFTERWARDS)) {
  test(`after ${when}, scans come back whole and by themselves`, async () => {
    const { venue, phone, backup } = await afterBackup();
    const before = await recordOf(venue);
    phone.setRadio(false);
    await wait(venue, phone);
    phone.setRadio(true);
    await venue.time.advance(5000);
    await venue.restore(backup);
    await venue.time.advance(61_000);
    assert.deepEqual(await recordOf(venue), before);
    assert.deepEqual(phone.rows.map(syncStateOf), ['synced', 'synced', 'synced']);
  });
}

test('a volunteer who joined since the backup gets their name, History and banner back', async () => {
  const venue = await openVenue();
  const { time } = venue;
  const [secret] = await invite(venue.db, { sessionIds: [venue.mainDoor] }, time.now());
  const backup = await venue.backUp();
  const phone = createPhone(venue);
  await phone.start();
  const join = () =>
    phone.do(acceptInvitation, { server: SERVER, invite: secret, displayName: 'Kim' });
  await join();
  await time.advance(1000);
  await phone.scan('GUEST-1');
  phone.setRadio(false);
  await venue.setStatus('GUEST-2', 'refunded');
  await time.advance(1000);
  await phone.scan('GUEST-2');
  await phone.reconnect();
  const before = await recordOf(venue);

  await venue.restore(backup);
  await time.advance(5000);
  assert.deepEqual([phone.state.account.expired, phone.queueSize], [true, 0]);
  assert.deepEqual(await recordOf(venue), before);
  assert.equal(await join(), null);
  await time.advance(5000);
  assert.deepEqual(
    [selectHistory(phone.state).length, selectConflicts(phone.state).length],
    [2, 1],
  );
});

test('another database ends no sign-in, and the door works offline meanwhile', async () => {
  const { venue, phone } = await afterBackup();
  const back = await venue.serveEmptyFolder();
  assert.equal(await phone.result('GUEST-4'), 'provisional');
  await venue.time.advance(20_000);
  assert.deepEqual(
    [phone.state.account.expired, selectIsOtherDatabase(phone.state)],
    [false, true],
  );
  assert.equal(await phone.result('GUEST-1'), 'duplicate');

  back();
  await venue.time.advance(60_000);
  assert.deepEqual(
    [await checkedIn(venue), phone.state.connection.failure],
    [[...THREE, 'GUEST-4'], null],
  );
});

test('where the other database is meant, anyone can sign out, and their scans are kept', async () => {
  const { venue, phone } = await afterBackup();
  const back = await venue.serveEmptyFolder();
  await phone.scan('GUEST-4');
  assert.equal(await phone.do(signOut), 'done');
  back();
  assert.equal(phone.stored('scan:').length, 4);
});

test('Delete my data wipes no scan that a restored server has yet to ask for', async () => {
  const { venue, phone, backup } = await afterBackup();
  await venue.restore(backup);
  await phone.do(deleteMyData);
  await venue.time.advance(3000);
  assert.deepEqual(await checkedIn(venue), THREE);
});

test("a right Duplicate during a restore is settled when the first door's scans arrive", async () => {
  const venue = await openVenue();
  const [phone, side] = [await venue.openDoor(), await venue.openDoor({ door: venue.sideDoor })];
  const backup = await venue.backUp();
  await phone.scan('GUEST-1');
  await venue.time.advance(0);
  for (const door of [phone, side]) door.setRadio(false);
  await venue.restore(backup);
  assert.equal(await side.result('GUEST-1'), 'duplicate');
  await side.reconnect();
  await venue.time.advance(3000);
  assert.equal(selectConflicts(side.state).length, 1);
  await phone.reconnect();
  await venue.time.advance(3000);
  assert.deepEqual(selectConflicts(side.state), []);
});

test('a push ends the backoff of a list that has no cursor', async () => {
  const { venue, phone, backup } = await afterBackup();
  phone.fail('/snapshot', FAULTS.noRoute);
  await venue.restore(backup);
  await venue.time.advance(100_000);
  phone.network = () => undefined;
  await venue.sell({ code: 'SOLD-SINCE' });
  await venue.time.advance(2000);
  phone.setRadio(false);
  assert.equal(await phone.result('SOLD-SINCE'), 'provisional');
});

test('a ticket that a restore has lost does not get in offline for having been scanned out', async () => {
  const venue = await openVenue({ doors: { side: { exit: true } } });
  const phone = await venue.openDoor({ door: venue.sideDoor });
  const backup = await venue.backUp();
  await venue.sell({ code: 'REFUNDED-1', status: 'refunded' });
  assert.equal(await phone.result('REFUNDED-1'), 'admitted');
  await venue.restore(backup);
  await venue.time.advance(20_000);
  phone.setRadio(false);
  await phone.choose(venue.mainDoor);
  assert.equal(await phone.result('REFUNDED-1'), 'unknown');
});

test("an organizer's undo reaches History also when it comes with the list that follows a restore", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  await phone.scan('GUEST-1');
  const backup = await venue.backUp();
  await phone.scan('GUEST-2');
  await venue.restore(backup);
  phone.network = ({ url }) => (url.includes('/snapshot') ? FAULTS.noRoute : undefined);
  await venue.time.advance(20_000);
  await undoEntries(venue.db, { eventId: venue.eventId, code: 'GUEST-1' }, venue.time.now());
  await phone.reconnect();
  await venue.time.advance(60_000);
  assert.deepEqual(
    phone.rows.map(({ undoneAt }) => !!undoneAt),
    [true, false],
  );
});
