import { inserter, replacing } from './placeholders.js';
import { snakeCase } from './queries.js';

/** @import {Queries} from './queries.js' */
/**
 * @typedef {{id: string, orgId: string, ref: string | null, name: string, venueLabel: string | null,
 *   startsAt: number, endsAt: number, timezone: string, barcode: string | null, daily: boolean}} Event
 */

const FIELDS = /** @type {const} */ ([
  'orgId',
  'ref',
  'name',
  'venueLabel',
  'startsAt',
  'endsAt',
  'timezone',
  'barcode',
  'daily',
]);
const COLUMNS = `id, ${FIELDS.map(snakeCase)}`;
const IN_ORDER = 'ORDER BY starts_at, name, id';
const putEvents = inserter('events', ['id', ...FIELDS], replacing('id', FIELDS));

/**
 * @param {any} row
 * @returns {Event}
 */
const toEvent = (row) => row && { ...row, daily: row.daily === 1 };

/**
 * @param {Queries} tx
 * @param {Event} event
 */
export async function saveEvent(tx, event) {
  await putEvents(tx, [{ ...event, daily: Number(event.daily) }]);
}

/**
 * @param {Queries} db
 * @param {string} id
 * @returns {Promise<Event | null>}
 */
export function findEvent(db, id) {
  return db.get(`SELECT ${COLUMNS} FROM events WHERE id = ?`, id).then(toEvent);
}

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {string} ref
 * @returns {Promise<Event | null>}
 */
export function findEventByRef(db, orgId, ref) {
  return db
    .get(`SELECT ${COLUMNS} FROM events WHERE org_id = ? AND ref = ?`, orgId, ref)
    .then(toEvent);
}

/** @type {(db: Queries) => Promise<Event[]>} Of every organization. */
export const listEvents = async (db) =>
  (await db.all(`SELECT ${COLUMNS} FROM events ${IN_ORDER}`)).map(toEvent);

/** @type {(db: Queries, orgId: string) => Promise<Event[]>} */
export const listEventsOf = async (db, orgId) =>
  (await db.all(`SELECT ${COLUMNS} FROM events WHERE org_id = ? ${IN_ORDER}`, orgId)).map(toEvent);

/**
 * Deletes the assignments and invitations of an event's doors.
 * @param {Queries} tx
 * @param {string} id
 */
export async function deleteDoorAccess(tx, id) {
  const ofEvent = 'session_id IN (SELECT id FROM sessions WHERE event_id = ?)';
  await tx.run(`DELETE FROM assignments WHERE ${ofEvent}`, id);
  await tx.run(`DELETE FROM invitations WHERE ${ofEvent}`, id);
}

/**
 * Its tickets and scans must be gone.
 * @param {Queries} tx
 * @param {string} id
 */
export async function deleteEventRows(tx, id) {
  await deleteDoorAccess(tx, id);
  await tx.run('DELETE FROM sessions WHERE event_id = ?', id);
  await tx.run('DELETE FROM events WHERE id = ?', id);
}

/**
 * @param {Queries} db
 * @param {string} id
 * @returns {Promise<string[]>} Of the tickets with a validity that no platform has given them.
 */
export async function listDatedCodes(db, id) {
  const sql = `SELECT code FROM tickets
    WHERE event_id = ? AND ref IS NULL AND (valid_from IS NOT NULL OR valid_until IS NOT NULL)`;
  return (await db.all(sql, id)).map(({ code }) => code);
}
