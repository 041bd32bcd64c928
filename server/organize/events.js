/** Making, changing, copying and deleting events. */
import { sessionStatus } from '../../rules/sessionStatus.js';
import { deleteEvent } from '../domain/erasure/erasures.js';
import { findEventTraps } from '../domain/events/doorTraps.js';
import { addEvent, checkEnd, copyEvent, setEvent } from '../domain/events/events.js';
import { PAGE_PATH } from '../domain/events/organizers.js';
import { addSession } from '../domain/events/sessions.js';
import { parseTimezone } from '../domain/events/timezones.js';
import { doorsOf, eventsOf, readTeam } from '../domain/reports/organization.js';
import { countSlips } from '../domain/reports/slips.js';
import { formatTime, parseTime } from '../domain/times.js';
import { describePlatform } from '../platforms/status.js';
import { count } from '../wording.js';
import { readField } from './pages.js';

/** @import {Pages, Visit} from './pages.js' */

const FIRST_DOOR = 'Main door';
const ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

/** @type {(time: number, timezone: string) => string} As a browser's field for a date and time has it. */
export const fieldTime = (time, timezone) => formatTime(time, timezone).replace(' ', 'T');

/**
 * A field has no seconds and no offset, so a time that was left alone is kept exactly.
 * @type {(visit: Visit, name: string, timezone: string, stored?: number) => number}
 */
export const readTime = (visit, name, timezone, stored) =>
  readField(visit, name, (text) =>
    stored !== undefined && text === fieldTime(stored, timezone)
      ? stored
      : parseTime(text, timezone, visit.now),
  );

/** @param {string} [timezone] One that the list may have under an older name. */
const zonesWith = (timezone = 'UTC') =>
  [...new Set([...ZONES, timezone])].sort().map((zone) => [zone, zone.replaceAll('_', ' ')]);

/** @param {Visit} visit */
function readEvent(visit) {
  const timezone = readField(visit, 'timezone', parseTimezone);
  const startsAt = readTime(visit, 'starts', timezone, visit.event?.startsAt);
  const endsAt = readTime(visit, 'ends', timezone, visit.event?.endsAt);
  readField(visit, 'ends', () => checkEnd({ startsAt, endsAt }));
  return {
    name: visit.text('name'),
    venueLabel: visit.text('venue').trim(),
    timezone,
    startsAt,
    endsAt,
    daily: visit.form.has('daily'),
    barcode: visit.text('barcode').trim(),
  };
}

/** @param {Pages} pages */
export function eventListPages({ page }) {
  page('/', 'events', async ({ db, organizer, now }) => {
    const events = await eventsOf(db, organizer.orgId);
    return {
      coming: events.filter(({ endsAt }) => now < endsAt),
      past: events.filter(({ endsAt }) => now >= endsAt).reverse(),
    };
  });

  page(
    '/new-event',
    'eventForm',
    async ({ db, organizer }) => {
      const timezone = (await eventsOf(db, organizer.orgId)).at(-1)?.timezone;
      return { zones: [['', 'Choose a time zone'], ...zonesWith(timezone)], values: { timezone } };
    },
    async (visit) => {
      const { db, organizer } = visit;
      const eventId = await addEvent(db, { ...readEvent(visit), orgId: organizer.orgId });
      await addSession(db, { eventId, doorLabel: FIRST_DOOR });
      return { to: `${PAGE_PATH}/events/${eventId}`, notice: 'The event is made, with one door.' };
    },
  );
}

/**
 * @param {Pages} pages
 * @param {import('./uploads.js').Uploads} uploads
 */
export function eventPages({ page, question }, uploads) {
  page('/', 'event', async ({ db, event, platform, now }) => ({
    doors: (await doorsOf(db, event.id)).map((door) => ({
      ...door,
      status: sessionStatus(door.opensAt, door.closesAt, now),
    })),
    slips: await countSlips(db, event.id),
    team: await readTeam(db, event, now),
    connection: describePlatform(platform, event.timezone),
  }));

  page(
    '/edit',
    'eventForm',
    ({ event: { name, venueLabel, startsAt, endsAt, timezone, daily, barcode } }) => {
      const [starts, ends] = [startsAt, endsAt].map((time) => fieldTime(time, timezone));
      const values = { name, venue: venueLabel, starts, ends, timezone, daily, barcode };
      return { zones: zonesWith(timezone), values };
    },
    async (visit) => {
      const { db, event, base, now } = visit;
      const changed = await setEvent(db, event.id, readEvent(visit));
      const warnings = await findEventTraps(db, event, changed, now);
      return { to: base, notice: 'The event is saved.', warnings };
    },
  );

  page(
    '/copy',
    'eventCopy',
    ({ event }) => ({ values: { name: event.name } }),
    async (visit) => {
      const { db, event, now } = visit;
      const copy = {
        name: visit.text('name'),
        startsAt: readTime(visit, 'starts', event.timezone),
      };
      const { id } = await copyEvent(db, event.id, copy, now);
      return {
        to: `${PAGE_PATH}/events/${id}`,
        notice: 'This is the copy. It has no tickets yet.',
      };
    },
  );

  question(
    '/delete',
    async ({ db, event, base, now }) => {
      const { valid } = await countSlips(db, event.id);
      const phones = (await readTeam(db, event, now)).people.flatMap((person) => person.phones);
      const unsent = phones.reduce((sum, phone) => sum + phone.unsent, 0);
      return {
        title: `Delete ${event.name}?`,
        text: `This erases its doors, its guests with their ${count(valid, 'valid ticket')}, its scans and the volunteers who were invited only to it, for good. First download what you need from Attendance.`,
        warnings: unsent > 0 ? [`Phones still hold ${count(unsent, 'unsent scan')}.`] : [],
        yes: 'Delete event',
        back: base,
      };
    },
    async ({ db, event }) => {
      uploads.drop(event.id);
      await deleteEvent(db, event.id);
      return { to: PAGE_PATH, notice: `${event.name} is deleted.` };
    },
  );
}
