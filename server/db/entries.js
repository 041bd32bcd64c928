import { inserter } from './placeholders.js';

/** @typedef {import('./queries.js').Queries} Queries */
/**
 * @typedef {{eventId: string, version: number, ticketId: string, checkpoint: string,
 *   sessionId: string | null, scanId: string | null, checkedInAt: number}} NewAdmission
 */
/** @typedef {{ticketId: string, checkpoint: string}} Place */

/**
 * The database keeps out one whose ticket already has a standing admission at that checkpoint.
 * @type {(tx: Queries, admissions: NewAdmission[]) => Promise<number>} How many went in.
 */
export const addAdmissions = inserter(
  'admissions',
  ['eventId', 'version', 'ticketId', 'checkpoint', 'sessionId', 'scanId', 'checkedInAt'],
  'ON CONFLICT DO NOTHING',
);

const STANDING = 'ticket_id = ? AND checkpoint = ? AND undone_at IS NULL';

/**
 * @param {Queries} tx
 * @param {Place} place
 * @param {string} scanId
 */
export async function markReadmitted(tx, { ticketId, checkpoint }, scanId) {
  await tx.run(
    `UPDATE admissions SET readmitted_by = ? WHERE ${STANDING}`,
    ...[scanId, ticketId, checkpoint],
  );
}

/**
 * @param {Queries} tx
 * @param {Place} place
 * @param {{undoneAt: number, undoneBy: string | null}} undo
 */
export async function markUndone(tx, { ticketId, checkpoint }, { undoneAt, undoneBy }) {
  await tx.run(
    `UPDATE admissions SET undone_at = ?, undone_by = ? WHERE ${STANDING}`,
    ...[undoneAt, undoneBy, ticketId, checkpoint],
  );
}

/**
 * @param {Queries} db
 * @param {string} ticketId
 * @returns {Promise<{checkpoint: string, checkedInAt: number, doorLabel: string | null,
 *   undoneAt: number, undoneBy: string | null, undoneByName: string | null}[]>}
 */
export function listUndone(db, ticketId) {
  return db.all(
    `SELECT a.checkpoint, a.checked_in_at, s.door_label, a.undone_at, a.undone_by,
       u.display_name AS undone_by_name
     FROM admissions a
     LEFT JOIN sessions s ON s.id = a.session_id
     LEFT JOIN users u ON u.id = a.undone_by
     WHERE a.ticket_id = ? AND a.undone_at IS NOT NULL ORDER BY a.undone_at`,
    ticketId,
  );
}

/**
 * @typedef {{ticketId: string, code: string, checkedInAt: number, sessionId: string,
 *   doorLabel: string, scanId: string, checkpoint: string}} Checkin
 */

/**
 * The admissions that doors made between two versions, and that still stand.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number}} versions
 * @returns {Promise<Checkin[]>}
 */
export function listCheckins(db, eventId, { after, upTo }) {
  return db.all(
    `SELECT a.ticket_id, t.code, a.checked_in_at, a.session_id, s.door_label, a.scan_id, a.checkpoint
     FROM admissions a JOIN tickets t ON t.id = a.ticket_id JOIN sessions s ON s.id = a.session_id
     WHERE a.event_id = ? AND a.version > ? AND a.version <= ? AND a.undone_at IS NULL
     ORDER BY a.version`,
    ...[eventId, after, upTo],
  );
}

/**
 * How many valid tickets are in, at each checkpoint that has let any in.
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<{checkpoint: string, validIn: number}[]>}
 */
export function countAdmitted(db, eventId) {
  return db.all(
    `SELECT a.checkpoint, COUNT(*) AS valid_in FROM admissions a JOIN tickets t ON t.id = a.ticket_id
     WHERE a.event_id = ? AND a.undone_at IS NULL AND t.status = 'valid'
     GROUP BY a.checkpoint ORDER BY a.checkpoint`,
    eventId,
  );
}
