import { inserter, replacing } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/**
 * @typedef {import('../../rules/entries.js').Entry & {sessionId: string | null, recordedAt?: number}} Entry
 */
/** @typedef {Omit<Entry, 'reentry'> & {reentry: number, eventId: string, version: number, ticketId: string, undoneBy: string | null, recordedAt: number}} EntryRow */

/**
 * Adds entries. Of one that is stored already, only its undo is taken.
 * @type {(tx: Queries, entries: EntryRow[]) => Promise<number>}
 */
export const saveEntries = inserter(
  'entries',
  [
    'id',
    'eventId',
    'version',
    'ticketId',
    'checkpoint',
    'direction',
    'people',
    'reentry',
    'at',
    'sessionId',
    'undoneAt',
    'undoneBy',
    'recordedAt',
  ],
  replacing('ticket_id, at, id', ['version', 'undoneAt', 'undoneBy']),
);

/**
 * @param {Queries} db
 * @param {string} ticketId
 * @returns {Promise<{id: string, undoneBy: string | null, undoneByName: string | null}[]>}
 */
export function listUndoers(db, ticketId) {
  return db.all(
    `SELECT e.id, e.undone_by, u.display_name AS undone_by_name
     FROM entries e LEFT JOIN users u ON u.id = e.undone_by
     WHERE e.ticket_id = ? AND e.undone_at IS NOT NULL`,
    ticketId,
  );
}

/**
 * @typedef {{ticketId: string, code: string, checkedInAt: number, sessionId: string,
 *   doorLabel: string, scanId: string, checkpoint: string}} Checkin
 */

/**
 * The ways in that doors made between two versions, and that still stand. A green that the server
 * found to be a duplicate is left out.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number}} versions
 * @returns {Promise<Checkin[]>}
 */
export function listCheckins(db, eventId, { after, upTo }) {
  return db.all(
    `SELECT e.ticket_id, t.code, e.at AS checked_in_at, e.session_id, s.door_label, e.id AS scan_id, e.checkpoint
     FROM entries e JOIN tickets t ON t.id = e.ticket_id JOIN sessions s ON s.id = e.session_id
     JOIN scans made ON made.id = e.id AND made.verdict <> 'duplicate'
     WHERE e.event_id = ? AND e.version > ? AND e.version <= ? AND e.undone_at IS NULL
       AND e.direction = 'in'
     ORDER BY e.version`,
    ...[eventId, after, upTo],
  );
}

/**
 * Hands a ticket's entries, and the scans that made them, to another ticket.
 * @param {Queries} tx
 * @param {string} fromId
 * @param {{id: string, code: string}} to
 */
export async function moveEntries(tx, fromId, { id, code }) {
  await tx.run(
    'UPDATE scans SET ticket_id = ?, code = ? WHERE id IN (SELECT id FROM entries WHERE ticket_id = ? AND session_id IS NOT NULL)',
    ...[id, code, fromId],
  );
  await tx.run('UPDATE entries SET ticket_id = ? WHERE ticket_id = ?', id, fromId);
}
