/**
 * An upload may arrive hours after its scan. So that a scan which was right when it was made is no
 * conflict, each change to a ticket or a door keeps what a verdict read there until then.
 */
import { addPastRules, findPastRules } from '../../db/pastRules.js';

/** @import {Queries} from '../../db/queries.js' */

/** Of a ticket, and then of a door. */
const JUDGED_FIELDS = [
  'status',
  'ticketType',
  'validFrom',
  'validUntil',
  'partySize',
  'platformFacts',
  'admits',
  'exit',
  'reentry',
];

/**
 * @template {{id: string}} T
 * @param {Queries} tx
 * @param {string} eventId
 * @param {{before?: T | null, after: T}[]} changes Of tickets or of sessions.
 * @param {number} now
 */
export function keepPastRules(tx, eventId, changes, now) {
  const rows = changes.flatMap(({ before, after }) => {
    const rules = before && JSON.stringify(before, JUDGED_FIELDS);
    if (!rules || rules === JSON.stringify(after, JUDGED_FIELDS)) return [];
    return { eventId, recordId: after.id, until: now, rules };
  });
  return addPastRules(tx, rows);
}

/** @param {string} checkpoint Its past policies are kept under this id. */
export const policyId = (checkpoint) => `policy ${checkpoint}`;

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string[]} recordIds
 * @returns {Promise<(recordId: string, at: number) => object>} It gives the fields in which a
 *   ticket or a session may have differed at that time.
 */
export async function readPastRules(tx, eventId, recordIds) {
  const rows = await findPastRules(tx, eventId, recordIds);
  return (recordId, at) =>
    JSON.parse(rows.find((row) => row.recordId === recordId && at < row.until)?.rules ?? '{}');
}

/**
 * @param {Queries} tx
 * @param {{eventId: string, sessionId: string}} door
 */
export async function wasEverExit(tx, { eventId, sessionId }) {
  return (await findPastRules(tx, eventId, [sessionId])).some(
    ({ rules }) => JSON.parse(rules).exit,
  );
}
