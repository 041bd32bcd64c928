import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Papa from 'papaparse';
import { LIST_LEAD_TIME } from '../../rules/limits.js';
import { DATABASE_FILE } from '../../server/db/open.js';
import { invite } from '../../server/domain/people/invitations.js';
import { recentPhones } from '../../server/domain/people/phones.js';
import { acceptInvitation } from '../../src/redux/account/invitations.js';
import { signOut } from '../../src/redux/account/leave.js';
import { offerInvitation } from '../../src/redux/connection/invitation.js';
import { selectListReadiness } from '../../src/redux/list/selectors.js';
import { choosePeople } from '../../src/redux/scan/choices.js';
import { codeTyped } from '../../src/redux/scan/pacing.js';
import { FAULTS } from '../support/fakeDevice.js';
import { createPhone, SERVER } from '../support/phone.js';
import { makeTempDir, removeDir, seedDoor, seedEvent, spawnCheckin } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const secretFor = async ({ db, time }, ...sessionIds) =>
  (await invite(db, { sessionIds }, time.now()))[0];
const accept = (phone, secret) =>
  phone.do(acceptInvitation, { server: SERVER, invite: secret, displayName: 'Val Volunteer' });
const evening = ({ time }, days) => ({
  opensAt: time.now() + days * DAY,
  closesAt: time.now() + days * DAY + 4 * HOUR,
});
const readiness = ({ state }) =>
  state.sessions.assignments.map((held) => selectListReadiness(state, held));

async function newPhone(venue) {
  const phone = createPhone(venue);
  await phone.start();
  return phone;
}

/** Closes the app, and opens it again at a later time. */
async function reopenAt(venue, phone, time) {
  phone.kill();
  await venue.time.advance(time - venue.time.now());
  await phone.start();
}

for (const sundayIs of ['the same event', 'another event']) {
  test(`two invitations on Friday cover an offline weekend, when Sunday is ${sundayIs}`, async (t) => {
    const venue = await openVenue();
    const { db, orgId } = venue;
    const [first, second] = [evening(venue, 1), evening(venue, 2)];
    const saturday = await seedEvent(db, { orgId, tickets: guests(4), ...first });
    const sunday =
      sundayIs === 'the same event'
        ? {
            ...saturday,
            sideDoor: await seedDoor(db, saturday, { doorLabel: 'Side door', ...second }),
          }
        : await seedEvent(db, { orgId, tickets: guests(4), ...second });

    const phone = await newPhone(venue);
    assert.equal(await accept(phone, await secretFor(venue, saturday.mainDoor)), null);
    assert.equal(await accept(phone, await secretFor(venue, sunday.sideDoor)), null);
    await venue.time.advance(2000);
    assert.deepEqual(readiness(phone), ['stored', 'stored']);

    phone.setRadio(false);
    await reopenAt(venue, phone, first.opensAt + HOUR);
    await phone.choose(saturday.mainDoor);
    for (const code of ['GUEST-0', 'GUEST-1'])
      assert.equal(await phone.result(code), 'provisional');
    await reopenAt(venue, phone, second.opensAt + HOUR);
    await phone.choose(sunday.sideDoor);
    for (const code of ['GUEST-2', 'GUEST-3'])
      assert.equal(await phone.result(code), 'provisional');

    await reopenAt(venue, phone, second.closesAt + 12 * HOUR);
    await phone.reconnect();
    assert.equal(phone.queueSize, 0);

    const dir = makeTempDir();
    t.after(() => removeDir(dir));
    copyFileSync(await venue.backUp(), join(dir, DATABASE_FILE));
    const rows = [];
    for (const eventId of new Set([saturday.eventId, sunday.eventId])) {
      const { stdout } = await spawnCheckin(['--data', dir, 'export', 'scans', eventId]).exited;
      rows.push(...Papa.parse(stdout, { header: true, skipEmptyLines: true }).data);
    }
    assert.deepEqual(
      rows
        .map(({ code, doorLabel, staff, serverOutcome }) => [code, doorLabel, staff, serverOutcome])
        .sort(),
      ['Main door', 'Main door', 'Side door', 'Side door'].map((door, n) => [
        `GUEST-${n}`,
        door,
        'Val Volunteer',
        'admitted',
      ]),
    );
  });
}

test('an invitation of the same organizer keeps the sign-in and its queue, and moves nobody who is scanning', async () => {
  const venue = await openVenue();
  const other = await seedEvent(venue.db, { orgId: venue.orgId, now: venue.time.now() });
  const phone = await venue.openDoor();
  const { token } = phone.credentials;
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  phone.fail('/batch', FAULTS.serverError);
  phone.setRadio(true);
  assert.equal(await accept(phone, await secretFor(venue, other.sideDoor)), null);
  assert.deepEqual([phone.credentials.token, phone.queueSize], [token, 1]);
  assert.equal(phone.state.sessions.active.session.id, venue.mainDoor);
  assert.ok(phone.state.sessions.assignments.some(({ session }) => session.id === other.sideDoor));
  await phone.reconnect();
  assert.equal((await venue.scans())[0].userId, venue.scanner.id);
});

test('a lost reply to joining loses nothing, and with several doors open none is guessed', async () => {
  const venue = await openVenue();
  const phone = await newPhone(venue);
  await accept(phone, await secretFor(venue, venue.mainDoor, venue.sideDoor));
  assert.equal(phone.state.sessions.active ?? phone.state.sessions.opening, null);

  const next = await seedEvent(venue.db, { orgId: venue.orgId, ...evening(venue, 1) });
  const secret = await secretFor(venue, next.mainDoor);
  phone.fail('/invite', FAULTS.replyLost);
  assert.equal(await accept(phone, secret), 'unreachable');
  assert.equal(await accept(phone, secret), null);
  assert.equal(phone.state.sessions.assignments.length, 3);
});

test("another organizer's invitation waits for the queue, and then ends the old sign-in", async () => {
  const venue = await openVenue();
  const secret = await secretFor(
    venue,
    (await seedEvent(venue.db, { now: venue.time.now() })).mainDoor,
  );
  const phone = await venue.openDoor();
  const headers = { authorization: `Bearer ${phone.credentials.token}` };
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  phone.fail('/batch', FAULTS.serverError);
  phone.setRadio(true);
  assert.equal(await accept(phone, secret), 'unsent_scans');
  assert.equal(phone.state.account.user.id, venue.scanner.id);

  phone.fail('/batch', undefined);
  assert.equal(await accept(phone, secret), null);
  await venue.time.advance(100);
  assert.equal(phone.state.account.user.displayName, 'Val Volunteer');
  assert.equal((await venue.scans()).length, 1);
  assert.equal((await venue.inject({ method: 'get', url: '/sessions', headers })).statusCode, 401);
});

test("one's own link is not offered again, after a restart with no network too, until one signs out", async () => {
  const venue = await openVenue();
  const phone = await newPhone(venue);
  const secret = await secretFor(venue, venue.mainDoor);
  await accept(phone, secret);
  phone.setRadio(false);
  await phone.start();
  const offered = () => (
    phone.call(offerInvitation, `${SERVER}/#invite=${secret}.`),
    phone.state.account.invitation
  );
  assert.equal(offered(), null);
  await phone.do(signOut);
  assert.deepEqual(offered(), { server: SERVER, invite: secret });
});

test('a door says why its list is missing until it is on the disk', async () => {
  const venue = await openVenue();
  const hours = evening(venue, 4);
  const { mainDoor } = await seedEvent(venue.db, { tickets: guests(2), ...hours });
  const phone = await newPhone(venue);
  await accept(phone, await secretFor(venue, mainDoor));
  const settled = async () => (await venue.time.advance(5000), readiness(phone)[0]);
  assert.equal(await settled(), 'too_early');

  phone.setRadio(false);
  await reopenAt(venue, phone, hours.opensAt - LIST_LEAD_TIME);
  assert.equal(await settled(), 'unreachable');
  phone.diskFails = (method) => method === 'setMany';
  await phone.reconnect();
  assert.equal(await settled(), 'not_saved');
  phone.diskFails = () => false;
  await venue.time.advance(60_000);
  assert.equal(await settled(), 'stored');
});

test('the server hears how many scans a phone holds, and when it holds none', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  async function held() {
    await venue.time.advance(1000);
    await venue.db.transaction(async () => {});
    const phones = await recentPhones(venue.db, venue.time.now());
    return phones.find(({ id }) => id === phone.state.account.deviceId)?.unsent;
  }
  phone.setRadio(false);
  for (const code of ['GUEST-1', 'GUEST-2']) await phone.scan(code);
  phone.fail('/batch', FAULTS.serverError);
  phone.setRadio(true);
  assert.equal(await held(), 2);
  await phone.reconnect();
  assert.equal(await held(), 0);
});

test('a phone counts its own scans once, also when the server has folded them', async () => {
  const venue = await openVenue({ tickets: [{ code: 'SCHOOL-CLASS', partySize: 20 }] });
  const phone = await venue.openDoor();
  async function admitOne() {
    phone.call(codeTyped, 'SCHOOL-CLASS');
    phone.call(choosePeople, 1);
    await venue.time.advance(3000);
  }
  for (let n = 0; n < 18; n += 1) await admitOne();
  phone.setRadio(false);
  for (let n = 0; n < 3; n += 1) await admitOne();
  assert.deepEqual(
    phone.cards.slice(-4).map(({ result, inside }) => [result, inside]),
    [
      ['admitted', 18],
      ['provisional', 19],
      ['provisional', 20],
      ['duplicate', 20],
    ],
  );
});
