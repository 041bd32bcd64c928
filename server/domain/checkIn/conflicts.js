import { listConflicts } from '../../db/scanReports.js';
import { findTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { requireAssignment } from '../people/access.js';

/** More than a lead can follow up, and few enough that no door waits while they are read. */
export const CONFLICT_LIMIT = 1000;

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

  const scans = await listConflicts(db, access.sessionId, CONFLICT_LIMIT);
  const codes = scans.flatMap(({ code }) => code ?? []);
  const tickets = new Map((await findTickets(db, access.eventId, codes)).map((t) => [t.id, t]));
  return scans.map((scan) => ({ scan, ticket: tickets.get(scan.ticketId ?? '') }));
}
