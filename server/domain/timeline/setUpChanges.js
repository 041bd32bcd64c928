/** What the changes to organizations, events, doors and staff have in common. */
import { isDeepStrictEqual } from 'node:util';
import { findEvent } from '../../db/events.js';
import { findSession } from '../../db/sessions.js';
import { Refusal } from '../../refusal.js';
import { timelineOf } from './versions.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Queries} from '../../db/queries.js' */

/**
 * @template T
 * @param {T | null} record
 * @param {string} kind
 */
export function existing(record, kind) {
  if (!record) throw new Refusal('not_found', `There is no such ${kind}.`);
  return record;
}

/**
 * A field that is absent from `changes` stays as it is.
 * @template {object} T
 * @param {T} record
 * @param {NoInfer<Partial<T>>} changes
 * @returns {T}
 */
export const withChanges = (record, changes) => ({
  ...record,
  ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
});

/**
 * Saves a record of an event's set-up and tells its doors, unless it is stored so already.
 * @template T
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{before: T | null, after: T, save: (tx: Transaction, record: T) => Promise<void>}} change
 */
export async function saveIfChanged(tx, eventId, { before, after, save }) {
  if (isDeepStrictEqual(before, after)) return after;
  await save(tx, after);
  (await timelineOf(tx, eventId)).announce();
  return after;
}

/**
 * Tells the doors of several events that access has changed. An id may come more than once.
 * @param {Transaction} tx
 * @param {string[]} eventIds
 */
export async function notifyDoors(tx, eventIds) {
  for (const eventId of new Set(eventIds)) (await timelineOf(tx, eventId)).announce();
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 */
export const requireEvent = async (tx, eventId) => existing(await findEvent(tx, eventId), 'event');

/**
 * @param {Queries} tx
 * @param {string} sessionId
 */
export async function requireSession(tx, sessionId) {
  const session = existing(await findSession(tx, sessionId), 'session');
  return { session, event: await requireEvent(tx, session.eventId) };
}
