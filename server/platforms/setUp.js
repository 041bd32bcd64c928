/** Keeps an event and its doors in line with the platform's. Only news is applied, so the organizer's own changes stay. */
import { isDeepStrictEqual } from 'node:util';
import { DateTime, IANAZone } from 'luxon';
import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { isSameLabel } from '../../rules/verdict.js';
import { findSession } from '../db/sessions.js';
import { changeEvent } from '../domain/events/events.js';
import { usualHours, writeSession } from '../domain/events/sessions.js';
import { spellCheckpoint } from '../domain/ledger/checkpoints.js';
import { oneLine } from '../domain/text.js';
import { requireEvent } from '../domain/timeline/setUpChanges.js';

/** @import {List, SetUp} from './adapters.js' */

/**
 * What the platform last said, and what each list became. A list that goes keeps its place.
 * @typedef {SetUp & {places: Record<string, {checkpoint: string, sessionId: string | null}>}} KnownSetUp
 */

/** As many as a door can name. */
const TYPES_LIMIT = 100;
/** An event that names no end lasts until this hour of the next morning. */
const CLOSING_HOUR = 6;

/**
 * Cuts a platform's text to a length, so that no ticket is lost to a long name.
 * @param {string} text
 * @param {number} length
 */
export const cut = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…`;

/**
 * @param {string} text
 * @param {string} [suffix] Tells it from another of the same name.
 */
export const asLabel = (text, suffix = '') =>
  `${cut(oneLine(text), LABEL_MAX_LENGTH - ((suffix && suffix.length + 1) || 0))} ${suffix}`.trim();

/** @param {SetUp} setUp */
export function eventFields({ event }) {
  const timezone = IANAZone.isValidZone(event.timezone) ? event.timezone : 'UTC';
  const morning = DateTime.fromMillis(event.startsAt, { zone: timezone })
    .plus({ days: 1 })
    .startOf('day')
    .set({ hour: CLOSING_HOUR });
  const endsAt = event.endsAt && event.endsAt > event.startsAt ? event.endsAt : morning.toMillis();
  return { ...event, name: event.name || 'Event', endsAt, timezone };
}

/** @param {List} list */
export const obstaclesOf = ({ obstacles, admits }) =>
  admits.length > TYPES_LIMIT ? [...obstacles, `over ${TYPES_LIMIT} products`] : obstacles;

/**
 * @param {SetUp} setUp
 * @param {List} list
 * @param {import('../db/events.js').Event} event
 */
const doorFields = ({ admissionAt }, { name, admits, reentry }, event) => ({
  doorLabel: name || 'Door',
  admits: admits.length > TYPES_LIMIT ? [] : admits,
  reentry,
  opensAt: Math.min(admissionAt ?? Infinity, usualHours(event).opensAt),
});

/**
 * @template {Record<string, unknown>} T
 * @param {T} before
 * @param {T} after
 */
const newsIn = (before, after) =>
  /** @type {Partial<T>} */ (
    Object.fromEntries(
      Object.entries(after).filter(([name, value]) => !isDeepStrictEqual(value, before[name])),
    )
  );

/**
 * The list that the event's own counts follow: the first that becomes a door for every ticket.
 * @param {List[]} lists
 * @param {(list: List) => boolean} getsDoor
 */
function mainList(lists, getsDoor) {
  const doors = lists.some(getsDoor) ? lists.filter(getsDoor) : lists;
  return doors.find(({ admits }) => admits.length === 0) ?? doors[0];
}

/**
 * @param {import('../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {{last: KnownSetUp | null, said: SetUp, takesAll?: boolean}} setUps With `takesAll`, lists
 *   that a door cannot follow get one too.
 * @returns {Promise<KnownSetUp>}
 */
export async function followSetUp(tx, eventId, { last, said, takesAll = false }) {
  let event = await requireEvent(tx, eventId);
  const news = last ? newsIn(eventFields(last), eventFields(said)) : {};
  if (Object.keys(news).length > 0) {
    const { startsAt, endsAt } = eventFields(said);
    const isInOrder = (news.startsAt ?? event.startsAt) < (news.endsAt ?? event.endsAt);
    event = await changeEvent(tx, eventId, isInOrder ? news : { ...news, startsAt, endsAt });
  }

  const places = structuredClone(last?.places ?? {});
  const getsDoor = (/** @type {List} */ list) => takesAll || obstaclesOf(list).length === 0;
  const main = Object.keys(places).length === 0 ? mainList(said.lists, getsDoor) : undefined;
  for (const list of said.lists) {
    if (!places[list.id]) {
      const isTaken = Object.values(places).some(({ checkpoint }) =>
        isSameLabel(checkpoint, list.name),
      );
      const name = isTaken || !list.name ? asLabel(list.name, `#${list.id}`) : list.name;
      const checkpoint = list === main ? '' : await spellCheckpoint(tx, eventId, name);
      places[list.id] = { checkpoint, sessionId: null };
    }
    const place = places[list.id];
    const fields = doorFields(said, list, event);
    const session = place.sessionId ? await findSession(tx, place.sessionId) : null;
    if (session) {
      const lastList = last?.lists.find(({ id }) => id === list.id);
      const changes = last && lastList ? newsIn(doorFields(last, lastList, event), fields) : fields;
      if (session.exit) delete changes.reentry;
      if ((changes.opensAt ?? -Infinity) >= session.closesAt) delete changes.opensAt;
      if (Object.keys(changes).length > 0) await writeSession(tx, { event, session }, changes);
    } else if (getsDoor(list)) {
      const door = { ...fields, checkpoint: place.checkpoint };
      place.sessionId = (await writeSession(tx, { event, session: null }, door)).id;
    }
  }
  return { ...said, places };
}
