import { conflictOf, groupOf } from '../../../rules/conflict.js';
import { countAdmitted } from '../../db/entries.js';
import { listTallies } from '../../db/tallies.js';
import { countTickets } from '../../db/tickets.js';

/** @typedef {import('../../db/queries.js').Queries} Queries */

/** @param {Pick<import('../../db/scans.js').Scan, 'outcome' | 'verdict' | 'unconfirmed'> | import('../../db/tallies.js').Tally} scan */
export const conflictOfStored = ({ outcome, verdict, unconfirmed }) =>
  conflictOf({ outcome, verdict: verdict || null, unconfirmed: unconfirmed === 1 });

/**
 * A session's scans from all phones, at a cost that does not grow with their number. In `counts`
 * a conflict is only that, and `shown` goes by the card alone. An undone green is in no group.
 * @param {Queries} db
 * @param {string} sessionId
 */
export async function countsOf(db, sessionId) {
  const counts = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
  const shown = { admitted: 0, duplicate: 0, rejected: 0 };
  for (const tally of await listTallies(db, sessionId)) {
    const group = groupOf({ outcome: tally.outcome, undoneAt: tally.undone });
    const counted = conflictOfStored(tally) ? 'conflict' : group;
    if (counted !== 'undone') counts[counted] += tally.scans;
    if (group !== 'undone') shown[group] += tally.scans;
  }
  return { counts, shown };
}

/**
 * @param {Queries} db
 * @param {string} eventId
 */
export async function countGuests(db, eventId) {
  return { ...(await countTickets(db, eventId)), checkpoints: await countAdmitted(db, eventId) };
}
