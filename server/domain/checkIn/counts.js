import { occupancy } from '../../../rules/entries.js';
import { findNamedScans, listConflicts } from '../../db/scanReports.js';
import { findScans } from '../../db/scans.js';
import { listTallies } from '../../db/tallies.js';
import { countTickets, findTickets, listEnteredTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { noAccess, requireAssignment } from '../people/access.js';
import { plainText } from '../text.js';
import { openLedger } from './ledger.js';

/** @import {Queries} from '../../db/queries.js' */

/**
 * A session's scans from all phones, at a cost that does not grow with their number. In `counts`
 * a conflict is only that, and `shown` goes by the card alone. An undone green is in no group.
 * @param {Queries} db
 * @param {string} sessionId
 */
export async function countsOf(db, sessionId) {
  /** @type {import('../../../rules/api.js').Tally & {conflict: number}} */
  const counts = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
  /** @type {import('../../../rules/api.js').Tally} */
  const shown = { admitted: 0, duplicate: 0, rejected: 0 };
  let turnedAway = 0;
  for (const { kind, conflict, scans, people } of await listTallies(db, sessionId)) {
    if (kind === 'undone' || scans === 0) continue;
    const amount = kind === 'admitted' || kind === 'left' ? people : scans;
    shown[kind] = (shown[kind] ?? 0) + amount;
    if (conflict) counts.conflict += scans;
    else counts[kind] = (counts[kind] ?? 0) + amount;
    if (conflict === 'turned_away') turnedAway += scans;
  }
  return { counts, shown, ...(turnedAway > 0 && { turnedAway }) };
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
  const access = await requireLead(db, userId, sessionId);
  const scans = await listConflicts(db, access.sessionId, CONFLICT_LIMIT);
  const codes = scans.flatMap(({ code }) => code ?? []);
  const tickets = new Map((await findTickets(db, access.eventId, codes)).map((t) => [t.id, t]));
  const entryIds = [...tickets.values()].flatMap(({ entries }) => entries.map(({ id }) => id));
  const staffOf = new Map((await findNamedScans(db, entryIds)).map(({ id, staff }) => [id, staff]));
  return scans.map((scan) => {
    const door = { ...access, checkpoint: scan.checkpoint };
    return { scan, ticket: tickets.get(scan.ticketId ?? ''), door, staffOf };
  });
}

/**
 * A lead marks a conflict at their door as followed up. Asking again changes nothing.
 * @param {import('../../db/connection.js').Database} db
 * @param {string} userId
 * @param {string} scanId
 * @param {number} now
 */
export const markSettled = (db, userId, scanId, now) =>
  db.transaction(async (tx) => {
    const [scan] = await findScans(tx, [plainText(scanId)]);
    if (!scan) throw noAccess();
    await requireLead(tx, userId, scan.sessionId);
    if (!scan.conflict) return;
    const ledger = await openLedger(tx, scan.eventId, { scanIds: [scan.id], now });
    ledger.markSettled(scan);
    await ledger.save();
  });

/** @type {typeof requireAssignment} */
async function requireLead(db, userId, sessionId) {
  const access = await requireAssignment(db, userId, sessionId);
  if (!access.isLead) throw new Refusal('forbidden', 'Only a lead can follow these conflicts up.');
  return access;
}
