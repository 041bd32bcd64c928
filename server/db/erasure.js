import { randomUUID } from 'node:crypto';
import { inSlices, marks } from './placeholders.js';

/** @import {Queries} from './queries.js' */

/** Each has an index by event and version. Scans come first, as they name the others. */
export const RECORD_TABLES = /** @type {const} */ (['scans', 'entries', 'tickets', 'commits']);

/**
 * Deletes an event's oldest rows of one table.
 * @param {Queries} tx
 * @param {(typeof RECORD_TABLES)[number]} table
 * @param {string} eventId
 * @param {number} limit
 * @returns {Promise<number>} How many there were.
 */
export function deleteRecords(tx, table, eventId, limit) {
  return tx.run(
    `DELETE FROM ${table} WHERE event_id = ? AND version <= (SELECT MAX(version) FROM
       (SELECT version FROM ${table} WHERE event_id = ? ORDER BY version LIMIT ?) oldest)`,
    ...[eventId, eventId, limit],
  );
}

/**
 * Erases the codes of an event's oldest tickets from the scans that rejected them at the
 * organization's other events.
 * @param {Queries} tx
 * @param {string} eventId
 * @param {number} limit
 */
export async function eraseCodesElsewhere(tx, eventId, limit) {
  await tx.run(
    `UPDATE scans SET code = NULL WHERE ticket_id IS NULL
       AND code IN (SELECT code FROM tickets WHERE event_id = ? ORDER BY version LIMIT ?)
       AND EXISTS (SELECT 1 FROM events e, events deleted
         WHERE e.id = scans.event_id AND deleted.id = ? AND deleted.org_id = e.org_id)
       AND NOT EXISTS (SELECT 1 FROM tickets t WHERE t.event_id = scans.event_id AND t.code = scans.code)`,
    ...[eventId, limit, eventId],
  );
}

/**
 * @param {Queries} db
 * @param {string} userId
 * @param {number} limit
 * @returns {Promise<{id: string, eventId: string}[]>} Scans that the user made, delivered or undid.
 */
export function listScansNaming(db, userId, limit) {
  return db.all(
    `SELECT id, event_id FROM scans WHERE user_id = ?
     UNION ALL SELECT id, event_id FROM scans WHERE delivered_by = ?
     UNION ALL SELECT id, event_id FROM scans WHERE undone_by = ? LIMIT ?`,
    ...[userId, userId, userId, limit],
  );
}

/**
 * Leaves a scan with nothing of one user.
 * @param {Queries} tx
 * @param {{id: string, version: number}} scan
 * @param {string} userId
 */
export function anonymiseScan(tx, { id, version }, userId) {
  return tx.run(
    `UPDATE scans SET version = ?, user_id = NULLIF(user_id, ?),
       device_id = CASE WHEN user_id = ? THEN NULL ELSE device_id END,
       delivered_by = REPLACE(delivered_by, ?, ''), undone_by = REPLACE(undone_by, ?, '')
     WHERE id = ?`,
    ...[version, userId, userId, userId, userId, id],
  );
}

/** @type {(tx: Queries, userId: string) => Promise<number>} */
export const anonymiseEntries = (tx, userId) =>
  tx.run("UPDATE entries SET undone_by = '' WHERE undone_by = ?", userId);

/** @type {(tx: Queries, id: string) => Promise<number>} Of an event or an account. */
export const noteDeletion = (tx, id) =>
  tx.run('INSERT INTO deletions (id) VALUES (?) ON CONFLICT DO NOTHING', id);

/**
 * @param {Queries} db
 * @param {string[]} ids Of events and accounts.
 * @returns {Promise<string[]>} Those that are deleted, and the erased tickets of those events.
 */
export async function findErased(db, ids) {
  const rows = await inSlices(ids, (slice) =>
    db.all(
      `SELECT id FROM deletions WHERE id IN (${marks(slice.length)})
       UNION ALL SELECT id FROM tickets WHERE erased = 1 AND event_id IN (${marks(slice.length)})`,
      ...[...slice, ...slice],
    ),
  );
  return rows.map(({ id }) => id);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} ref
 * @returns {Promise<string[]>} The codes that a platform's ticket has, or has had.
 */
export async function listCodesOfRef(db, eventId, ref) {
  const sql = 'SELECT code FROM tickets WHERE event_id = ? AND ? IN (ref, former_ref)';
  return (await db.all(sql, eventId, ref)).map(({ code }) => code);
}

/**
 * Gives a ticket's scans new versions, so that a platform that follows them gets them again.
 * @param {Queries} tx
 * @param {{id: string, version: number}[]} scans
 */
export const reversionScans = (tx, scans) =>
  Promise.all(
    scans.map(({ id, version }) =>
      tx.run('UPDATE scans SET version = ? WHERE id = ?', version, id),
    ),
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} ticketIds
 * @returns {Promise<{id: string}[]>} It reads all of the event's scans.
 */
export function listScansOfTickets(db, eventId, ticketIds) {
  return inSlices(ticketIds, (slice) =>
    db.all(
      `SELECT id FROM scans WHERE event_id = ? AND ticket_id IN (${marks(slice.length)})`,
      eventId,
      ...slice,
    ),
  );
}

/** @typedef {{id: string, kind: 'event' | 'account' | 'vacuum'}} Erasure */

/** @type {(tx: Queries, erasure: Erasure) => Promise<number>} */
export const addUnfinished = (tx, { id, kind }) =>
  tx.run(
    'INSERT INTO unfinished_erasures (id, kind) VALUES (?, ?) ON CONFLICT DO NOTHING',
    id,
    kind,
  );

/**
 * Records that deleted text still has to be vacuumed out of the files.
 * @param {Queries} tx The one that deletes the text, so that an interruption cannot lose the record.
 */
export const oweVacuum = (tx) => addUnfinished(tx, { id: randomUUID(), kind: 'vacuum' });

/** @type {(db: Queries) => Promise<Erasure[]>} */
export const listUnfinished = (db) => db.all('SELECT id, kind FROM unfinished_erasures');

/** @type {(tx: Queries, ids: string[]) => Promise<unknown>} */
export const deleteUnfinished = (tx, ids) =>
  inSlices(ids, (slice) =>
    tx.run(`DELETE FROM unfinished_erasures WHERE id IN (${marks(slice.length)})`, ...slice),
  );

/**
 * Whether a guest has lately gone through a door. An undo also takes a new version, so the last few
 * entries of each open event are looked at.
 * @param {Queries} db
 * @param {{since: number, now: number}} span
 */
export async function hasRecentEntries(db, { since, now }) {
  const sql = `SELECT 1 AS found FROM sessions s WHERE s.opens_at <= ? AND s.closes_at > ? AND ? < (
    SELECT MAX(recorded_at) FROM
      (SELECT recorded_at FROM entries WHERE event_id = s.event_id ORDER BY version DESC LIMIT 20) newest) LIMIT 1`;
  return (await db.get(sql, now, since, since)) !== null;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} order
 * @returns {Promise<string[]>} It reads all of the event's tickets.
 */
export async function listCodesOfOrder(db, eventId, order) {
  const sql = 'SELECT code FROM tickets WHERE event_id = ? AND order_number = ?';
  return (await db.all(sql, eventId, order)).map(({ code }) => code);
}

/** @type {(db: Queries, id: string) => Promise<boolean>} Of an event or an account. */
export const isDeleted = async (db, id) =>
  (await db.get('SELECT id FROM deletions WHERE id = ?', id)) !== null;
