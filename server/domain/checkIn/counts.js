import { occupancy } from '../../../rules/entries.js';
import { listConflicts } from '../../db/scanReports.js';
import { listTallies } from '../../db/tallies.js';
import { countTickets, findTickets, listEnteredTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { requireAssignment } from '../people/access.js';

/** @import {Queries} from '../../db/queries.js' */

/**
 * A session's scans from all phones, at a cost that does not grow with their number. In `counts`
 * a conflict is only that, and `shown` goes by the card alone. An undone green is in no group.
 * @param {Queries} db
 * @param {string} sessionId
 */
export async function countsOf(db, sessionId) {
  const counts = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
  const shown = { admitted: 0, duplicate: 0, rejected: 0 };
  for (const { kind, isConflict, scans } of await listTallies(db, sessionId)) {
    if (kind === 'undone') continue;
    counts[isConflict ? 'conflict' : kind] += scans;
    shown[kind] += scans;
  }
  return { counts, shown };
}

/**
 * An event's tickets, and how many valid ones are in at each checkpoint that has let any in.
 * @param {Queries} db
 * @param {string} eventId
 */
export async function countGuests(db, eventId) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const { entries } of await listEnteredTickets(db, eventId)) {
    for (const checkpoint of new Set(entries.map((entry) => entry.checkpoint))) {
      const { inside } = occupancy(entries, checkpoint, 1);
      if (inside > 0) counts.set(checkpoint, (counts.get(checkpoint) ?? 0) + inside);
    }
  }
  const checkpoints = [...counts].sort().map(([checkpoint, validIn]) => ({ checkpoint, validIn }));
  return { ...(await countTickets(db, eventId)), checkpoints };
}

/** More than a lead can follow up, and few enough that no door waits while they are read. */
export const CONFLICT_LIMIT = 1000;

/**
 * A session's conflicts from all phones, for a lead, also once the door has closed. Guests who may
 * have been turned away come first, and then the newest.
 * @param {Queries} db
 * @param {string} userId
 * @param {string} sessionId
 */
export async function sessionConflicts(db, userId, sessionId) {
  const access = await requireAssignment(db, userId, sessionId);
  if (!access.isLead) throw new Refusal('forbidden', 'Only a lead can see these conflicts.');

  const scans = await listConflicts(db, access.sessionId, CONFLICT_LIMIT);
  const codes = scans.flatMap(({ code }) => code ?? []);
  const tickets = new Map((await findTickets(db, access.eventId, codes)).map((t) => [t.id, t]));
  return scans.map((scan) => ({ scan, ticket: tickets.get(scan.ticketId ?? '') }));
}
