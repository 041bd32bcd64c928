import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEvent } from '../../server/db/events.js';
import { readOverview } from '../../server/domain/reports/overview.js';
import { changeGuest } from '../../server/domain/tickets/guests.js';
import { seedScans } from '../support/server.js';
import { startApp } from './harness.js';
import { organizerOf } from './pageVisitor.js';

const server = await startApp();
const { db, clock, now } = server;

const at = (day, time) => Date.parse(`2031-06-${day}T${time}Z`);
const [THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [12, 13, 14, 15];

/** Ada and Bob are for Friday, Cy's party of three is for Saturday, and Dee is for both nights. */
async function twoNights(daily) {
  clock.time = at(THURSDAY, '21:00');
  const tickets = ['Ada', 'Bob', 'Cy', 'Dee'].map((holderName) => ({
    code: `TICKET-${holderName}`,
    holderName,
    partySize: holderName === 'Cy' ? 3 : 1,
  }));
  const night = await server.night(tickets, {
    daily,
    opensAt: at(FRIDAY, '19:00'),
    closesAt: at(SATURDAY, '23:00'),
    doors: { main: { closesAt: at(FRIDAY, '23:00') }, side: { opensAt: at(SATURDAY, '19:00') } },
  });
  const event = await findEvent(db, night.eventId);
  for (const [name, day] of Object.entries({ Ada: FRIDAY, Bob: FRIDAY, Cy: SATURDAY })) {
    await changeGuest(db, event, `TICKET-${name}`, { day: `2031-06-${day}` }, now());
  }
  const { get } = await organizerOf(server, night.orgId);
  return {
    admit: (name) => seedScans(db, night, [{ rawCode: `TICKET-${name}` }], now()),
    page: async () => (await get(`/organize/events/${event.id}/attendance?list=missing`)).text,
    /** As `checkin list` has it for a door, by the rule that the app counts by. */
    async awaitedAt(door) {
      const events = (await readOverview(db, { now: now() })).flatMap((org) => org.events);
      const { expected, came } = events
        .flatMap(({ sessions }) => sessions)
        .find(({ id }) => id === night[door]);
      return expected - came;
    },
  };
}

for (const daily of [false, true]) {
  test(`on each night the page expects whom that night's door does, daily: ${daily}`, async () => {
    const { admit, page, awaitedAt } = await twoNights(daily);

    clock.time = at(FRIDAY, '20:00');
    await admit('Ada');
    assert.equal(await awaitedAt('mainDoor'), 2);
    assert.match(await page(), /Not arrived 2 .*leaves out 3 seats.* Bob 1 Dee 1 Print/);

    clock.time = at(SATURDAY, '20:00');
    assert.equal(await awaitedAt('sideDoor'), 4);
    assert.match(await page(), /Not arrived 4 .* Cy 3 of 3 Dee 1 Print/);
  });
}

test('before and after an event that is not daily, the page counts all its nights', async () => {
  const { admit, page } = await twoNights(false);
  assert.match(await page(), /Not arrived 6 Not arrived Name/);
  clock.time = at(FRIDAY, '20:00');
  await admit('Ada');
  clock.time = at(SUNDAY, '10:00');
  assert.match(await page(), /Came 1 .*Not arrived 5 Not arrived Name/);
});

test('on the evening before a daily event, the page expects the guests of its first day', async () => {
  const { page } = await twoNights(true);
  assert.match(await page(), /Not arrived 3 .* Ada 1 Bob 1 Dee 1 Print/);
});
