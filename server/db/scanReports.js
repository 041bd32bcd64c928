/** Scans with the names that people read them by. */
import { inSlices, marks } from './placeholders.js';

/** @import {Queries} from './queries.js' */

/**
 * @typedef {import('./scans.js').Scan & {doorLabel: string, staff: string | null,
 *   staffEmail: string | null, deliveredByName: string | null, undoneByName: string | null,
 *   holderName: string | null, ticketType: string | null}} NamedScan
 */

const NAMED_SCANS = `
  SELECT s.*, d.door_label, u.display_name AS staff, u.email AS staff_email,
    deliverer.display_name AS delivered_by_name, undoer.display_name AS undone_by_name,
    t.holder_name, t.ticket_type
  FROM scans s
  JOIN sessions d ON d.id = s.session_id
  LEFT JOIN users u ON u.id = s.user_id
  LEFT JOIN users deliverer ON deliverer.id = s.delivered_by
  LEFT JOIN users undoer ON undoer.id = s.undone_by
  LEFT JOIN tickets t ON t.id = s.ticket_id`;

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number, limit: number}} page
 * @returns {Promise<NamedScan[]>} In the order of their last changes.
 */
export function listChangedScans(db, eventId, { after, upTo, limit }) {
  return db.all(
    `${NAMED_SCANS} WHERE s.event_id = ? AND s.version > ? AND s.version <= ?
     ORDER BY s.version LIMIT ?`,
    ...[eventId, after, upTo, limit],
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>} Oldest first.
 */
export async function listScanIds(db, eventId) {
  const sql = 'SELECT id FROM scans WHERE event_id = ? ORDER BY scanned_at, version';
  return (await db.all(sql, eventId)).map(({ id }) => id);
}

/**
 * @param {Queries} db
 * @param {string[]} ids
 * @returns {Promise<NamedScan[]>} In the order of the ids.
 */
export async function findNamedScans(db, ids) {
  const rows = await inSlices(ids, (slice) =>
    db.all(`${NAMED_SCANS} WHERE s.id IN (${marks(slice.length)})`, ...slice),
  );
  const byId = new Map(rows.map((scan) => [scan.id, scan]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/**
 * Guests who may have been turned away come first, and then the newest.
 * @param {Queries} db
 * @param {string} sessionId
 * @param {number} limit
 * @returns {Promise<NamedScan[]>}
 */
export function listConflicts(db, sessionId, limit) {
  return db.all(
    `${NAMED_SCANS} WHERE s.session_id = ? AND s.conflict IS NOT NULL
     ORDER BY s.conflict DESC, s.scanned_at DESC LIMIT ?`,
    ...[sessionId, limit],
  );
}

/** More than a lead can follow up, and few enough that no door waits while they are read. */
export const CONFLICT_LIMIT = 1000;
