import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEvent } from '../../server/db/events.js';
import { findSession } from '../../server/db/sessions.js';
import { findDoorTraps, findEventTraps } from '../../server/domain/events/doorTraps.js';
import { setEvent } from '../../server/domain/events/events.js';
import { addSession, setSession } from '../../server/domain/events/sessions.js';
import { HOUR, startApp } from './harness.js';

const { db, now, night } = await startApp();

test('an exit stays open two hours after the end, and follows the event', async () => {
  const { eventId, closesAt: endsAt } = await night();
  const closing = async (id) => ((await findSession(db, id)).closesAt - endsAt) / HOUR;
  const exit = await addSession(db, { eventId, doorLabel: 'Out', exit: true });
  const own = await addSession(db, {
    eventId,
    doorLabel: 'Own',
    exit: true,
    closesAt: endsAt - HOUR,
  });
  assert.equal(await closing(exit), 2);
  await setEvent(db, eventId, { endsAt: endsAt + HOUR });
  assert.deepEqual([await closing(exit), await closing(own)], [3, -1]);
  await setSession(db, exit, { exit: false });
  assert.equal(await closing(exit), 1);
});

test('an exit at the main checkpoint with no entrance there is warned of', async () => {
  const doors = { main: { checkpoint: 'Hall' }, side: { exit: true } };
  const { eventId, sideDoor } = await night([], { doors });
  const [warning] = await findDoorTraps(db, await findEvent(db, eventId), sideDoor);
  assert.match(warning, /No entrance counts/);
});

test('a change of time zone warns in mid-event, and not before it', async () => {
  const { eventId } = await night([], { daily: true });
  const before = await findEvent(db, eventId);
  const after = await setEvent(db, eventId, { timezone: 'Asia/Tokyo' });
  assert.match(
    (await findEventTraps(db, before, after, now()))[0],
    /under way.*in Asia.Tokyo.*06:00 there/,
  );
  assert.deepEqual(await findEventTraps(db, before, after, now() - 24 * HOUR), []);
});

test("a ticket's dates keep their meaning when the event becomes daily, and again after", async () => {
  const at = (time) => Date.parse(`2031-05-${time}+02:00`);
  const tickets = [
    { code: 'A-DATES', validFrom: at('17T00:00'), validUntil: at('19T00:00') - 1 },
    { code: 'B-SLOT', validFrom: at('18T00:00'), validUntil: at('18T02:00') },
    { code: 'C-FROM', validFrom: at('18T00:00') },
    { code: 'D-SATURDAY', validFrom: at('17T06:00'), validUntil: at('18T06:00') - 1 },
  ];
  const event = await night(tickets, { timezone: 'Europe/Berlin' });
  const validity = async () => (await event.tickets()).map((t) => [t.validFrom, t.validUntil]);
  const before = await validity();
  await setEvent(db, event.eventId, { daily: true });
  assert.deepEqual(await validity(), [
    [at('17T06:00'), at('19T06:00') - 1],
    before[1],
    [at('18T06:00'), null],
    before[3],
  ]);
  await setEvent(db, event.eventId, { daily: false });
  assert.deepEqual(await validity(), before);
});
