import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupOf } from '../../rules/conflict.js';
import { endSession, signOut } from '../../src/redux/account/leave.js';
import { refreshSessions } from '../../src/redux/door/sessions.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { FAULTS } from '../support/fakeDevice.js';
import { openVenue } from '../support/venue.js';

const HOUR = 3_600_000;

test('verdicts agree online and offline for every ticket state, on a second try too', async () => {
  const tickets = ['valid', 'refunded', 'revoked', 'void'].flatMap((status) => [
    { code: `${status}-unused`, status },
    { code: `${status}-used`, status, checkedInAt: 1000 },
  ]);
  const results = {};
  for (const radio of [true, false]) {
    const venue = await openVenue({ tickets });
    const phone = await venue.openDoor();
    phone.setRadio(radio);
    const texts = [
      ...tickets.map(({ code }) => code),
      'valid-unsold',
      `EV:${venue.eventId.toUpperCase()}|valid-unused`,
      'EV:other|valid-unused',
    ];
    for (const text of [...texts, ...texts]) await phone.scan(text);
    results[radio] = phone.cards.map(({ result }) => result);
  }
  const rest = 'duplicate refunded refunded revoked revoked revoked revoked unknown duplicate';
  const expected = (first) => `${first} ${rest} wrong_event duplicate ${rest} wrong_event`;
  assert.equal(results.true.join(' '), expected('admitted'));
  assert.equal(results.false.join(' '), expected('provisional'));
});

test("a read that is no ticket, or another event's, makes no call and goes up later, unqueued", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.fail('/batch', FAULTS.noRoute);
  const card = await phone.scan('@\n\x1e\rANSI 636000 DCSLICENCEHOLDER');
  assert.deepEqual([card.result, card.eventName], ['unknown', 'Spring Gala']);
  assert.equal(await phone.result('EV:another|GUEST-1'), 'wrong_event');
  assert.deepEqual(phone.rows.map(syncStateOf), ['local', 'local']);
  assert.deepEqual([phone.sent('/validate'), phone.queueSize], [[], 0]);
  assert.equal(await phone.do(endSession), 'done');
  await phone.reconnect();
  assert.deepEqual(phone.rows.map(syncStateOf), ['synced', 'synced']);
  const recorded = (await venue.scans()).map(({ outcome }) => outcome);
  assert.deepEqual(recorded.sort(), ['unknown', 'wrong_event']);
  assert.doesNotMatch([...phone.disk.values.values()].join(), /LICENCEHOLDER/);
});

test('a scan is on disk before its request and before its green card', async () => {
  const phone = await (await openVenue()).openDoor();
  const seen = [];
  phone.network = ({ body }) => {
    if (body?.scanId) seen.push(phone.disk.values.has(`scan:${body.scanId}`));
    return FAULTS.noRoute;
  };
  phone.play = () => seen.push(JSON.parse(phone.disk.values.get(phone.stored('scan:')[0])).outcome);
  await phone.scan('GUEST-1');
  assert.deepEqual(seen, [true, 'provisional']);
});

for (const radio of [true, false]) {
  test(`a scan that cannot be saved is not green ${radio ? 'online' : 'offline'}`, async () => {
    const venue = await openVenue();
    const phone = await venue.openDoor();
    phone.setRadio(radio);
    phone.diskFails = () => true;
    assert.equal(await phone.result('GUEST-1'), 'not_saved');
    phone.diskFails = () => false;
    await phone.reconnect();
    assert.equal(await phone.result('GUEST-1'), 'admitted');
  });
}

test("this phone's unsent admission is a duplicate, whoever made it", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ user: venue.lead });
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  await phone.do(signOut, { confirmed: true });
  phone.setRadio(true);
  phone.fail('/batch', FAULTS.serverError);
  await phone.signIn(venue.scanner);
  await phone.choose(venue.sideDoor);
  const card = await phone.scan('GUEST-1');
  assert.deepEqual([card.result, card.firstScan.doorLabel], ['duplicate', 'Main door']);
  assert.deepEqual(phone.sent('/validate'), []);
});

test('every online answer is known offline afterwards, also after a restart', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ hears: () => false });
  await venue.setStatus('GUEST-1', 'refunded');
  await venue.sell({ code: 'SOLD-LATE', holderName: 'Late Buyer' });
  await (await venue.openDoor({ door: venue.sideDoor })).scan('GUEST-2');
  for (const code of ['GUEST-1', 'SOLD-LATE', 'GUEST-2']) await phone.scan(code);
  phone.setRadio(false);
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'refunded');
  const late = await phone.scan('SOLD-LATE');
  assert.deepEqual([late.result, late.holderName], ['duplicate', 'Late Buyer']);
  assert.equal((await phone.scan('GUEST-2')).firstScan.doorLabel, 'Side door');
});

test('a name that does not resolve gives a provisional admit, with nothing to switch', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = () => FAULTS.noRoute;
  assert.equal(await phone.result('GUEST-1'), 'provisional');
  phone.network = () => undefined;
  await venue.time.advance(2000);
  assert.equal(phone.queueSize, 0);
  assert.equal(await phone.result('GUEST-2'), 'admitted');
});

test('only the first guest of an outage waits 3 s', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.network = () => FAULTS.requestLost;
  const began = venue.time.now();
  for (const code of ['GUEST-1', 'GUEST-2', 'GUEST-3']) await phone.scan(code);
  assert.deepEqual(
    phone.cards.map(({ at }) => at - began),
    [3000, 3000, 3000],
  );
});

test('doors that admit 3 and 2 and see one duplicate have admitted 5', async () => {
  const venue = await openVenue();
  const main = await venue.openDoor({ user: venue.lead });
  const side = await venue.openDoor({ door: venue.sideDoor });
  side.network = () => FAULTS.replyLost;
  for (const code of ['GUEST-1', 'GUEST-2', 'GUEST-3']) await main.scan(code);
  for (const code of ['GUEST-4', 'GUEST-5', 'GUEST-1']) await side.scan(code);
  await side.reconnect();
  await main.do(refreshSessions);
  assert.deepEqual(
    main.state.sessions.assignments.map(({ counts }) => counts),
    [
      { admitted: 3, duplicate: 0, rejected: 0, conflict: 0 },
      { admitted: 2, duplicate: 1, rejected: 0, conflict: 0 },
    ],
  );
  assert.deepEqual(side.rows.map(groupOf).sort(), ['admitted', 'admitted', 'duplicate']);
});

test('offline, a door closes on time and leaves the ticket unused', async () => {
  const venue = await openVenue();
  await venue.closeAt(venue.mainDoor, venue.time.now() + HOUR / 2);
  const phone = await venue.openDoor({ clockError: -5 * HOUR });
  phone.setRadio(false);
  await venue.time.advance(HOUR / 2);
  assert.equal(await phone.result('GUEST-1'), 'session_closed');
  assert.equal(phone.state.sessions.active, null);
  await phone.reconnect();
  assert.equal((await venue.ticket('GUEST-1')).checkedInAt, null);
});

test("scans carry the server's time through a wrong clock, a restart, a jump and sleep", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ clockError: 400 * HOUR });
  phone.setRadio(false);
  const error = async (code) =>
    Date.parse((await phone.scan(code)).scan.scannedAt) - venue.time.now();
  await phone.start();
  assert.equal(await error('GUEST-1'), 0);
  phone.clockError = -90 * HOUR;
  assert.equal(await error('GUEST-2'), 0);
  phone.setForeground(false);
  venue.time.skip(HOUR);
  phone.timeAsleep += HOUR;
  phone.setForeground(true);
  assert.equal(await error('GUEST-3'), 0);
});
