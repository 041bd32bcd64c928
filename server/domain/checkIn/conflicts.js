import { listDisputedScans } from '../../db/scanReports.js';
import { listTallies } from '../../db/tallies.js';
import { findTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { requireAssignment } from '../people/access.js';
import { conflictOfStored } from './counts.js';

/** More than a lead can follow up, and few enough that no door waits while they are read. */
const CONFLICT_LIMIT = 1000;

/**
 * A session's conflicts from all phones, for a lead, also once the door has closed. Guests who may
 * have been turned away come first, and then the newest.
 * @param {import('../../db/queries.js').Queries} db
 * @param {string} userId
 * @param {string} sessionId
 */
export async function sessionConflicts(db, userId, sessionId) {
  const access = await requireAssignment(db, userId, sessionId);
  if (!access.isLead) throw new Refusal('forbidden', 'Only a lead can see these conflicts.');

  const conflicts = [];
  for (const kind of await listTallies(db, access.sessionId)) {
    const conflict = conflictOfStored(kind);
    if (!conflict) continue;
    const scans = await listDisputedScans(db, kind, CONFLICT_LIMIT);
    conflicts.push(...scans.map((scan) => ({ scan, conflict })));
  }
  const isLetIn = (/** @type {{conflict: string}} */ { conflict }) => Number(conflict === 'let_in');
  const first = conflicts
    .sort((a, b) => isLetIn(a) - isLetIn(b) || b.scan.scannedAt - a.scan.scannedAt)
    .slice(0, CONFLICT_LIMIT);

  const codes = first.flatMap(({ scan }) => scan.code ?? []);
  const tickets = new Map((await findTickets(db, access.eventId, codes)).map((t) => [t.id, t]));
  return first.map((found) => ({ ...found, ticket: tickets.get(found.scan.ticketId ?? '') }));
}
