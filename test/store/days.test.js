/** A festival of three days, in which a phone and the organizer must count alike. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEvent } from '../../server/db/events.js';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { countGuests as countOnServer } from '../../server/domain/reports/guestCounts.js';
import { ticketPages } from '../../server/domain/reports/tickets.js';
import { signOut } from '../../src/redux/account/leave.js';
import { selectAssignments } from '../../src/redux/door/selectors.js';
import { countGuests } from '../../src/redux/list/guests.js';
import { whoIsInside } from '../../src/redux/list/roll.js';
import { seedDoor, seedScans } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

test('a phone, the list and the export have the same figures at 23:50, at 00:30 and next noon', async () => {
  const { time } = await openVenue();
  const saturday = new Date(time.now()).setUTCHours(30, 0, 0, 0);
  const forDay = (n) => ({
    validFrom: saturday + n * DAY,
    validUntil: saturday + (n + 1) * DAY - 1,
  });
  const hours = { opensAt: saturday - DAY, closesAt: saturday + 2 * DAY };
  const venue = await openVenue({
    ...hours,
    daily: true,
    doors: { side: { exit: true } },
    tickets: [
      { code: 'FRIDAY-1', ...forDay(-1) },
      { code: 'SATURDAY-1', ...forDay(0) },
      { code: 'SATURDAY-2', ...forDay(0) },
      { code: 'SUNDAY-1', ...forDay(1) },
      { code: 'FAMILY-1', partySize: 4 },
    ],
  });
  const lounge = { ...hours, doorLabel: 'Lounge', checkpoint: 'Lounge', reentry: true };
  const loungeId = await seedDoor(venue.db, venue, lounge);
  const pass = (rawCode, sessionId, people) =>
    seedScans(venue.db, venue, [{ rawCode, sessionId, people }], time.now());
  let phone;
  async function goTo(hoursAfterSix) {
    phone?.kill();
    await time.advance(saturday + hoursAfterSix * HOUR - time.now());
    phone = await venue.openDoor();
  }
  async function figures() {
    await time.advance(4000);
    const event = await findEvent(venue.db, venue.eventId);
    const doors = [hours, { ...hours, exit: true }, lounge];
    const server = await countOnServer(venue.db, event, doors, time.now());
    const { came, expected, checkpoints } = phone.call(countGuests);
    assert.deepEqual([server.doors[0].came, server.expected], [came, expected]);
    const inside = checkpoints.get('')?.inside ?? 0;
    assert.deepEqual(server.checkpoints, [
      { checkpoint: '', came, inside },
      ...(checkpoints.has('Lounge') ? [{ ...checkpoints.get('Lounge'), inside: null }] : []),
    ]);
    const exported = { came: 0, inside: 0 };
    for await (const page of ticketPages(venue.db, event, time.now()))
      for (const row of page)
        for (const column of ['came', 'inside']) exported[column] += row[column];
    assert.deepEqual(exported, { came, inside });
    return { came, expected, inside, lounge: checkpoints.get('Lounge')?.came };
  }

  await goTo(17 + 50 / 60);
  await phone.scan('SATURDAY-1');
  await pass('FAMILY-1', venue.mainDoor, 3);
  for (let visits = 0; visits < 4; visits += 1) await pass('FAMILY-1', loungeId, 1);
  await pass('SATURDAY-1', venue.sideDoor);
  assert.deepEqual(await figures(), { came: 4, expected: 6, inside: 3, lounge: 1 });

  await goTo(18.5);
  assert.deepEqual(await figures(), { came: 4, expected: 6, inside: 3, lounge: 1 });
  assert.equal((await phone.scan('SUNDAY-1')).reason, 'not_yet_valid');
  assert.equal(await phone.result('SATURDAY-1'), 'admitted');
  assert.deepEqual(await figures(), { came: 4, expected: 6, inside: 4, lounge: 1 });

  await goTo(30);
  assert.deepEqual(await figures(), { came: 0, expected: 5, inside: 0, lounge: undefined });
  assert.equal((await phone.scan('SATURDAY-2')).reason, 'expired');
  assert.equal(await phone.result('SUNDAY-1'), 'admitted');
  assert.deepEqual(await figures(), { came: 1, expected: 5, inside: 1, lounge: undefined });
});

async function closedVenue({ online }) {
  const { time } = await openVenue();
  const venue = await openVenue({
    closesAt: time.now() + 60_000,
    doors: { side: { exit: true } },
    tickets: [...guests(3), { code: 'FAMILY-1', holderName: 'A Family', partySize: 4 }],
  });
  const scans = [
    { rawCode: 'FAMILY-1', sessionId: venue.mainDoor, people: 3 },
    { rawCode: 'GUEST-0', sessionId: venue.mainDoor },
    { rawCode: 'GUEST-1', sessionId: venue.mainDoor },
    { rawCode: 'GUEST-0', sessionId: venue.sideDoor },
  ];
  for (const scan of scans) await seedScans(venue.db, venue, [scan], time.now());
  const phone = await venue.openDoor();
  phone.setRadio(online);
  await time.advance(120_000);
  const names = () =>
    phone
      .call(whoIsInside, selectAssignments(phone.state)[0])
      ?.guests.map(({ holderName, people }) => `${holderName} ${people}`);
  return { venue, phone, names };
}

for (const online of [true, false]) {
  test(`a phone that was ${online ? 'online' : 'offline'} at closing time names who is inside, for a day`, async () => {
    const { venue, phone, names } = await closedVenue({ online });
    phone.setRadio(false);
    await phone.start();
    assert.deepEqual(names(), ['A Family 3', 'Guest 1 1']);
    if (online) assert.doesNotMatch([...phone.disk.values.values()].join(), /GUEST-|FAMILY-/);
    phone.kill();
    await venue.time.advance(DAY);
    await phone.start();
    await venue.time.advance(0);
    assert.deepEqual([names(), phone.stored('roll:')], [undefined, []]);
  });
}

test('those names go with an erasure, and with the sign-in', async () => {
  const { venue, phone, names } = await closedVenue({ online: true });
  await eraseTicket(venue.db, { eventId: venue.eventId, code: 'GUEST-1' }, venue.time.now());
  await venue.time.advance(120_000);
  assert.deepEqual(names(), [' 1', 'A Family 3']);
  assert.doesNotMatch([...phone.disk.values.values()].join(), /Guest 1/);
  await phone.do(signOut);
  assert.deepEqual(phone.stored('roll:'), []);
});
