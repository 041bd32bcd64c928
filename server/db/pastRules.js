import { inserter, inSlices, marks } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/** @typedef {{recordId: string, until: number, rules: string}} PastRules `rules` is JSON. */

/**
 * If a record changes twice in one millisecond, its rules from before the first change are kept.
 * @type {(tx: Queries, rows: (PastRules & {eventId: string})[]) => Promise<number>}
 */
export const addPastRules = inserter(
  'past_rules',
  ['eventId', 'recordId', 'until', 'rules'],
  'ON CONFLICT DO NOTHING',
);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} recordIds Of tickets and sessions.
 * @returns {Promise<PastRules[]>} Each record's, oldest first.
 */
export function findPastRules(db, eventId, recordIds) {
  return inSlices([...new Set(recordIds)], (slice) =>
    db.all(
      `SELECT record_id, until, rules FROM past_rules
       WHERE event_id = ? AND record_id IN (${marks(slice.length)}) ORDER BY record_id, until`,
      ...[eventId, ...slice],
    ),
  );
}
