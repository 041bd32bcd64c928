/**
 * Folding keeps a scan equally fast however often its ticket has been used. The record keeps every entry, but
 * doors read only the newest few, and one summary of the older ones at each checkpoint.
 */
import { dayAround } from '../../../rules/days.js';
import { checkpointsIn } from '../../../rules/entries.js';
import { summarise } from '../../../rules/policy.js';
import { entriesAt, partyAt } from '../../../rules/verdict.js';
import { findPoliciesFor } from '../../db/sessions.js';
import { ALL_ENTRIES, saveFold } from '../../db/tickets.js';

/** @import {Entry, Scope, Ticket} from '../../db/tickets.js' */
/** @typedef {{daily: boolean | number, timezone: string}} Days How an event counts its entries. */

const MOST_UNFOLDED = 12;
const KEPT_UNFOLDED = 6;

/**
 * What a door needs of a ticket to judge it at some time or later. In a daily event, earlier days
 * do not count.
 * @param {Days} event
 * @param {number} at
 * @returns {Scope}
 */
export const scopeAt = ({ daily, timezone }, at) => ({
  since: daily ? dayAround(at, timezone).from : ALL_ENTRIES.since,
  from: at,
});

/**
 * What a door needs for the scans that are still to come, which follow every entry.
 * @type {typeof scopeAt}
 */
export const presentScope = (event, now) => ({
  ...scopeAt(event, now),
  from: Number.MAX_SAFE_INTEGER,
});

/**
 * Whether a ticket has so many entries, or has had, that a change to it calls for `foldEntries`.
 * @param {Pick<Ticket, 'entries' | 'foldedUntil'>} ticket
 * @param {Scope} scope In which it was read.
 */
export const needsFolding = ({ entries, foldedUntil }, { from }) =>
  entries.filter(({ folds }) => !folds).length > MOST_UNFOLDED ||
  (foldedUntil ?? -Infinity) >= from;

/**
 * Folds a ticket's older entries, both in the object and in the database.
 * @param {import('../../db/queries.js').Queries} tx
 * @param {Ticket} ticket
 * @param {{daily: boolean, timezone: string}} days
 */
export async function foldEntries(tx, ticket, days) {
  const policies = await findPoliciesFor(tx, ticket.id);
  const times = ticket.entries.map(({ at }) => at).sort((a, b) => b - a);
  const until = times[KEPT_UNFOLDED] ?? -Infinity;
  const older = ticket.entries.filter(({ at }) => at <= until);

  const summaries = checkpointsIn(older).flatMap((checkpoint) => {
    const door = { ...days, checkpoint };
    const { inside, came, entries } = partyAt({ ...ticket, entries: older }, door, until);
    const waysIn = entries.filter(({ direction }) => direction === 'in');
    if (waysIn.length === 0) return [];
    const policy = policies.get(checkpoint);
    const folds = {
      ...(policy?.logic && { spans: summarise(ticket, policy, entries) }),
      came,
      entries: countEntries(older, door, until),
      waysIn: waysIn.reduce((sum, entry) => sum + (entry.folds?.waysIn ?? 1), 0),
    };
    return { .../** @type {Entry} */ (waysIn[0]), people: inside, folds };
  });
  ticket.entries = [...summaries, ...ticket.entries.filter(({ at }) => at > until)];
  ticket.foldedUntil = older.length > 0 ? until : null;
  return saveFold(tx, ticket, summaries);
}

/**
 * How many entries count at a door at some time, or did until they were undone.
 * @param {Entry[]} entries
 * @param {import('../../../rules/verdict.js').DoorRules} door
 * @param {number} at
 */
export const countEntries = (entries, door, at) =>
  entriesAt(
    entries.map((entry) => ({ ...entry, undoneAt: null })),
    door,
    at,
  ).reduce((sum, { folds }) => sum + (folds?.entries ?? 1), 0);

/**
 * How many entries of its checkpoint and day were in the record when one was made.
 * @param {Pick<Ticket, 'entries'>} ticket
 * @param {Pick<Entry, 'id' | 'at' | 'recordedAt'>} entry
 * @param {import('../../../rules/verdict.js').DoorRules} door
 */
export function countRecordedBefore({ entries }, { id, at, recordedAt = Infinity }, door) {
  const earlier = entries.filter((one) => one.id !== id && (one.recordedAt ?? 0) <= recordedAt);
  return countEntries(earlier, door, at);
}
