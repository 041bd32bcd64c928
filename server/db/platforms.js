/** Connections to ticketing platforms, the events that they serve, and their allowances of calls. */
import { inserter, marks, replacing } from './placeholders.js';
import { snakeCase } from './queries.js';

/** @import {Queries} from './queries.js' */

/**
 * To one event, to a whole series, or to an organizer, which gets a further connection for each of its events.
 * @typedef {object} Connection
 * @property {string} id Its event's, if it has only the one.
 * @property {string} orgId
 * @property {string | null} eventId Null for a series or an organizer, which outlive their events.
 * @property {string | null} parentId The organizer's connection that made this one.
 * @property {string} platform
 * @property {string} address Names what is connected, so that connecting again finds this one.
 * @property {string | null} token Null once it is disconnected.
 * @property {any} place Where that is at the platform. This and the next three are stored as JSON.
 * @property {any} shop What the platform last said that holds for all the connection's events.
 * @property {any} reading How far the platform's tickets have been read.
 * @property {string[]} made The dates or events that it has made here. One that is deleted here stays so.
 * @property {number} triedAt When the last exchange began.
 * @property {number} heardAt When the platform's changes were last read to their end.
 * @property {number | null} silentSince Since when doors are told that the platform has not answered.
 * @property {number} failures How many reads in a row have failed.
 * @property {string | null} failure Why the last exchange failed.
 * @property {string | null} holder The id of the exchange that has locked the connection.
 * @property {number} heldUntil
 */

/**
 * @typedef {object} LinkedEvent
 * @property {string} eventId
 * @property {string} connectionId
 * @property {string} dateId Which date of a connected series it is. Empty for any other event.
 * @property {any} setUp What the platform last said of it and its lists.
 * @property {number} written The doors' entries have gone to the platform up to this version.
 * @property {number} version The event's.
 * @property {number} endsAt The event's.
 */

const JSON_FIELDS = ['place', 'shop', 'reading', 'made', 'setUp'];
const LINKED = `SELECT l.*, e.version, e.ends_at FROM platform_events l JOIN events e ON e.id = l.event_id`;

/** @type {(row: any) => any} */
function fromRow(row) {
  for (const field of JSON_FIELDS) if (row?.[field]) row[field] = JSON.parse(row[field]);
  return row;
}

/** @param {object} fields */
const toValues = (fields) =>
  Object.entries(fields).map(([name, value]) =>
    JSON_FIELDS.includes(name) ? JSON.stringify(value) : value,
  );

/** @type {(tx: Queries, table: string, fields: object) => Promise<number>} */
function insert(tx, table, fields) {
  const columns = Object.keys(fields).map(snakeCase);
  const sql = `INSERT INTO ${table} (${columns}) VALUES (${marks(columns.length)})`;
  return tx.run(sql, ...toValues(fields));
}

/** @type {(tx: Queries, table: string, fields: object, where: object) => Promise<boolean>} */
async function update(tx, table, fields, where) {
  const pairs = (/** @type {object} */ some) =>
    Object.keys(some).map((name) => `${snakeCase(name)} = ?`);
  const sql = `UPDATE ${table} SET ${pairs(fields)} WHERE ${pairs(where).join(' AND ')}`;
  return (await tx.run(sql, ...toValues(fields), ...Object.values(where))) > 0;
}

/** @type {(db: Queries, id: string) => Promise<Connection | null>} */
export const findConnection = async (db, id) =>
  fromRow(await db.get('SELECT * FROM platform_connections WHERE id = ?', id));

/** @type {(db: Queries, address: string) => Promise<Connection | null>} */
export const findConnectionAt = async (db, address) =>
  fromRow(await db.get('SELECT * FROM platform_connections WHERE address = ?', address));

/** @type {(db: Queries) => Promise<Connection[]>} */
export const listConnections = async (db) =>
  (await db.all('SELECT * FROM platform_connections ORDER BY address')).map(fromRow);

/** @type {(tx: Queries, fields: Partial<Connection>) => Promise<number>} */
export const insertConnection = (tx, fields) => insert(tx, 'platform_connections', fields);

/**
 * @param {Queries} tx
 * @param {string} id
 * @param {Partial<Connection>} fields
 * @param {string} [holder] Changes nothing unless this exchange still holds the connection.
 * @returns {Promise<boolean>} Whether it was changed.
 */
export const updateConnection = (tx, id, fields, holder) =>
  update(tx, 'platform_connections', fields, { id, ...(holder && { holder }) });

/** @type {(tx: Queries, id: string) => Promise<number>} */
export const deleteConnection = (tx, id) =>
  tx.run('DELETE FROM platform_connections WHERE id = ?', id);

/** @type {(db: Queries, eventId: string) => Promise<LinkedEvent | null>} */
export const findLinkedEvent = async (db, eventId) =>
  fromRow(await db.get(`${LINKED} WHERE l.event_id = ?`, eventId));

/** @type {(db: Queries, connectionId: string) => Promise<LinkedEvent[]>} */
export const listLinkedEvents = async (db, connectionId) =>
  (await db.all(`${LINKED} WHERE connection_id = ? ORDER BY e.starts_at, e.id`, connectionId)).map(
    fromRow,
  );

/** @type {(tx: Queries, fields: Partial<LinkedEvent>) => Promise<number>} */
export const insertLinkedEvent = (tx, fields) => insert(tx, 'platform_events', fields);

/** @type {(tx: Queries, eventId: string, fields: Partial<LinkedEvent>) => Promise<boolean>} */
export const updateLinkedEvent = (tx, eventId, fields) =>
  update(tx, 'platform_events', fields, { eventId });

/**
 * @typedef {Omit<Connection, 'orgId' | 'parentId' | 'shop' | 'made' | 'holder'>
 *   & {ahead: number | null, endsAt: number | null, opensAt: number | null, closesAt: number | null}} Schedule
 *   `ahead` is how far one of its events' versions is past what has been sent. `opensAt` is of its first
 *   door that has not closed, and the other two are the latest.
 */

/**
 * What decides when each connection has its next exchange.
 * @param {Queries} db
 * @param {number} now
 * @returns {Promise<Schedule[]>} Those that have waited longest come first.
 */
export async function listSchedules(db, now) {
  /** @type {(table: string, key: string) => string} */
  const joined = (table, key) =>
    `FROM platform_events l JOIN ${table} ON ${key} = l.event_id WHERE l.connection_id = c.id`;
  const [events, doors] = [joined('events e', 'e.id'), joined('sessions s', 's.event_id')];
  const rows = await db.all(
    `SELECT id, event_id, address, platform, token, place, tried_at, heard_at, silent_since, failures, failure,
       held_until, reading,
       (SELECT MAX(e.version - l.written) ${events}) AS ahead,
       (SELECT MAX(ends_at) ${events}) AS ends_at,
       (SELECT MIN(opens_at) ${doors} AND closes_at > ?) AS opens_at,
       (SELECT MAX(closes_at) ${doors}) AS closes_at
     FROM platform_connections c WHERE token IS NOT NULL ORDER BY tried_at`,
    now,
  );
  return rows.map(fromRow);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<number | null>} Since when the event's platform has not answered.
 */
export async function platformSilentSince(db, eventId) {
  const sql = `SELECT silent_since FROM platform_events l
    JOIN platform_connections c ON c.id = l.connection_id WHERE l.event_id = ?`;
  return (await db.get(sql, eventId))?.silentSince ?? null;
}

/** @typedef {{account: string, spentUntil: number, pausedUntil: number}} Allowance */

/**
 * @param {Queries} db
 * @param {string} account
 * @returns {Promise<Allowance | null>}
 */
export const findAllowance = (db, account) =>
  db.get('SELECT * FROM platform_allowances WHERE account = ?', account);

/** @type {(tx: Queries, allowances: Allowance[]) => Promise<number>} */
export const saveAllowances = inserter(
  'platform_allowances',
  ['account', 'spentUntil', 'pausedUntil'],
  replacing('account', ['spentUntil', 'pausedUntil']),
);
