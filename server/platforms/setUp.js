/** Keeps an event and its doors in line with the platform's. Only what changed there is applied, so the organizer's own changes stay. */
import { isDeepStrictEqual } from 'node:util';
import { DateTime, IANAZone } from 'luxon';
import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { isSameLabel } from '../../rules/verdict.js';
import { addPastRules } from '../db/pastRules.js';
import { listFoldedCodes } from '../db/platformRecords.js';
import { findSession, savePolicies } from '../db/sessions.js';
import { findTickets } from '../db/tickets.js';
import { changeEvent } from '../domain/events/events.js';
import { usualHours, writeSession } from '../domain/events/sessions.js';
import { spellCheckpoint } from '../domain/ledger/checkpoints.js';
import { policyId } from '../domain/ledger/pastRules.js';
import { oneLine } from '../domain/text.js';
import { rewriteTickets } from '../domain/tickets/tickets.js';
import { requireEvent, notifyDoors } from '../domain/timeline/setUpChanges.js';

/** @import {Transaction} from '../db/connection.js' */
/** @import {Policy} from '../../rules/policy.js' */
/** @import {List, SetUp} from './adapters.js' */

/**
 * What the platform last said, and what each list became. A list that goes keeps its place.
 * @typedef {SetUp & {places: Record<string, {checkpoint: string, sessionId: string | null, policy?: Policy}>}} KnownSetUp
 */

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

/** @param {Pick<SetUp, 'event'>} setUp */
export function eventFields({ event }) {
  const timezone = IANAZone.isValidZone(event.timezone) ? event.timezone : 'UTC';
  const morning = DateTime.fromMillis(event.startsAt, { zone: timezone })
    .plus({ days: 1 })
    .startOf('day')
    .set({ hour: CLOSING_HOUR });
  const endsAt = event.endsAt && event.endsAt > event.startsAt ? event.endsAt : morning.toMillis();
  return { ...event, name: event.name || 'Event', endsAt, timezone };
}

/**
 * @param {SetUp} setUp
 * @param {List} list
 * @param {import('../db/events.js').Event} event
 */
const doorFields = ({ admissionAt }, { name, admits, reentry }, event) => ({
  doorLabel: name || 'Door',
  admits,
  reentry,
  opensAt: Math.min(admissionAt ?? Infinity, usualHours(event).opensAt),
});

/**
 * @template {Record<string, unknown>} T
 * @param {T} before
 * @param {T} after
 */
const changedFields = (before, after) =>
  /** @type {Partial<T>} */ (
    Object.fromEntries(
      Object.entries(after).filter(([name, value]) => !isDeepStrictEqual(value, before[name])),
    )
  );

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{checkpoint: string, policy?: Policy}} before
 * @param {Policy} policy
 */
async function changePolicy(tx, eventId, before, policy) {
  const [{ checkpoint }, now] = [before, Date.now()];
  if (before.policy) {
    const rules = JSON.stringify({ policy: before.policy });
    await addPastRules(tx, [{ eventId, recordId: policyId(checkpoint), until: now, rules }]);
  }
  await savePolicies(tx, [{ eventId, checkpoint, policy: JSON.stringify(policy) }]);
  await notifyDoors(tx, [eventId]);
  // A summary keeps only what the rules count, so writing its ticket makes it anew.
  const folded = await findTickets(tx, eventId, await listFoldedCodes(tx, eventId));
  await rewriteTickets(tx, eventId, folded, now);
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{last: KnownSetUp | null, reported: SetUp}} setUps
 * @returns {Promise<KnownSetUp>}
 */
export async function followSetUp(tx, eventId, { last, reported }) {
  let event = await requireEvent(tx, eventId);
  const changed = last ? changedFields(eventFields(last), eventFields(reported)) : {};
  if (Object.keys(changed).length > 0) {
    const { startsAt, endsAt } = eventFields(reported);
    const isInOrder = (changed.startsAt ?? event.startsAt) < (changed.endsAt ?? event.endsAt);
    event = await changeEvent(tx, eventId, isInOrder ? changed : { ...changed, startsAt, endsAt });
  }

  const places = structuredClone(last?.places ?? {});
  // The event's own counts follow its first list for every ticket.
  const main =
    Object.keys(places).length === 0 &&
    (reported.lists.find(({ admits }) => admits.length === 0) ?? reported.lists[0]);
  for (const list of reported.lists) {
    if (!places[list.id]) {
      const isTaken = Object.values(places).some(({ checkpoint }) =>
        isSameLabel(checkpoint, list.name),
      );
      const name = isTaken || !list.name ? asLabel(list.name, `#${list.id}`) : list.name;
      const checkpoint = list === main ? '' : await spellCheckpoint(tx, eventId, name);
      places[list.id] = { checkpoint, sessionId: null };
    }
    const place = places[list.id];
    const fields = doorFields(reported, list, event);
    const session = place.sessionId ? await findSession(tx, place.sessionId) : null;
    const lastList = last?.lists.find(({ id }) => id === list.id);
    const policy = list.policy && {
      ...list.policy,
      ...(place.checkpoint === '' && reported.lists.length > 1 && { exitsFollow: true }),
    };
    if (!isDeepStrictEqual(policy, place.policy)) {
      await changePolicy(tx, eventId, place, policy ?? {});
      place.policy = policy;
    }
    if (session) {
      const changes =
        last && lastList ? changedFields(doorFields(last, lastList, event), fields) : fields;
      if (session.exit) delete changes.reentry;
      if ((changes.opensAt ?? -Infinity) >= session.closesAt) delete changes.opensAt;
      if (Object.keys(changes).length > 0) await writeSession(tx, { event, session }, changes);
    } else {
      const door = { ...fields, checkpoint: place.checkpoint };
      place.sessionId = (await writeSession(tx, { event, session: null }, door)).id;
    }
  }
  return { ...reported, places };
}
