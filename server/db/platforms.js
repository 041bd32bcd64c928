import { inserter, inSlices, marks, replacing } from './placeholders.js';
import { snakeCase } from './queries.js';

/** @import {Queries} from './queries.js' */

/**
 * @typedef {object} Connection
 * @property {string} eventId
 * @property {string} platform
 * @property {string} address Names the platform's event, so that connecting again finds this one.
 * @property {string | null} token Null once it is disconnected.
 * @property {any} place Where the platform's event is. This and the next two are stored as JSON.
 * @property {any} setUp What the platform last said of the event and its lists.
 * @property {any} reading How far the platform's tickets have been read.
 * @property {number} written The doors' entries have gone to the platform up to this version.
 * @property {number} triedAt When the last exchange began.
 * @property {number} heardAt When the platform's changes were last read to their end.
 * @property {number | null} silentSince What doors are told.
 * @property {number} failures How many reads in a row have failed.
 * @property {string | null} failure Why the last exchange failed.
 * @property {string | null} holder The one exchange that may run.
 * @property {number} heldUntil
 */

/**
 * An entry with its ticket's code, and its id at the platform.
 * @typedef {Omit<import('./entries.js').Entry, 'doorLabel' | 'people'> & {version: number, code: string, ref: string | null}} LinkedEntry
 */

/**
 * An entry or an undo that the platform does not have, or a ticket of the platform's that no door can read.
 * @typedef {object} Problem
 * @property {string} id
 * @property {'entry' | 'undo' | 'ticket'} kind
 * @property {string} reason
 * @property {string | null} ref
 * @property {number} [failures] How many times it has been set aside.
 * @property {number | null} [retryAt] When to send it again. Without it, the platform's no is final.
 */

const JSON_FIELDS = ['place', 'setUp', 'reading'];
const ENTRY =
  'e.id, e.version, e.checkpoint, e.direction, e.at, e.session_id, e.undone_at, t.code, t.ref';
const UNSENT = 'e.event_id = ? AND e.version > ? AND e.session_id IS NOT NULL';

/**
 * @param {any} row
 * @returns {Connection | null}
 */
function toConnection(row) {
  if (row) for (const field of JSON_FIELDS) row[field] = JSON.parse(row[field]);
  return row;
}

/** @param {Partial<Connection>} fields */
const toValues = (fields) =>
  Object.entries(fields).map(([name, value]) =>
    JSON_FIELDS.includes(name) ? JSON.stringify(value) : value,
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 */
export const findConnection = async (db, eventId) =>
  toConnection(await db.get('SELECT * FROM platform_connections WHERE event_id = ?', eventId));

/**
 * @param {Queries} db
 * @param {string} address
 */
export const findConnectionAt = async (db, address) =>
  toConnection(await db.get('SELECT * FROM platform_connections WHERE address = ?', address));

/**
 * @param {Queries} tx
 * @param {Partial<Connection>} fields
 */
export function insertConnection(tx, fields) {
  const columns = Object.keys(fields).map(snakeCase);
  return tx.run(
    `INSERT INTO platform_connections (${columns}) VALUES (${marks(columns.length)})`,
    ...toValues(fields),
  );
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {Partial<Connection>} fields
 * @param {string} [holder] Changes nothing unless this exchange still holds the connection.
 * @returns {Promise<boolean>} Whether it was changed.
 */
export async function updateConnection(tx, eventId, fields, holder) {
  const changes = Object.keys(fields).map((name) => `${snakeCase(name)} = ?`);
  const sql = `UPDATE platform_connections SET ${changes} WHERE event_id = ?`;
  const values = [...toValues(fields), eventId];
  return (
    (await (holder ? tx.run(`${sql} AND holder = ?`, ...values, holder) : tx.run(sql, ...values))) >
    0
  );
}

/**
 * @typedef {Pick<Connection, 'eventId' | 'platform' | 'triedAt' | 'heardAt' | 'silentSince' | 'failures'
 *   | 'failure' | 'heldUntil' | 'reading' | 'written'> & {version: number, opensAt: number | null}} Schedule
 *   `version` is the event's, and `opensAt` that of its first door that has not closed.
 */

/**
 * What decides when each connected event has its next exchange.
 * @param {Queries} db
 * @param {number} now
 * @returns {Promise<Schedule[]>}
 */
export async function listSchedules(db, now) {
  const rows = await db.all(
    `SELECT c.event_id, platform, tried_at, heard_at, silent_since, failures, failure, held_until,
       reading, written, v.version,
       (SELECT MIN(opens_at) FROM sessions s WHERE s.event_id = c.event_id AND closes_at > ?) AS opens_at
     FROM platform_connections c JOIN events v ON v.id = c.event_id WHERE token IS NOT NULL`,
    now,
  );
  return rows.map((row) => ({ ...row, reading: JSON.parse(row.reading) }));
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<number | null>} Since when the event has had no word from its platform.
 */
export async function platformSilentSince(db, eventId) {
  const sql = 'SELECT silent_since FROM platform_connections WHERE event_id = ?';
  return (await db.get(sql, eventId))?.silentSince ?? null;
}

/**
 * Tickets by the platform's ids, each with all its entries.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} refs
 */
export async function findLinkedTickets(db, eventId, refs) {
  const slices = await inSlices(refs, (slice) =>
    db.all(
      `SELECT ${ENTRY} FROM tickets t LEFT JOIN entries e ON e.ticket_id = t.id
       WHERE t.event_id = ? AND t.ref IN (${marks(slice.length)})`,
      ...[eventId, ...slice],
    ),
  );
  /** @type {Map<string, {code: string, entries: LinkedEntry[]}>} */
  const tickets = new Map();
  for (const entry of slices.flat()) {
    if (!tickets.has(entry.ref)) tickets.set(entry.ref, { code: entry.code, entries: [] });
    if (entry.id !== null) tickets.get(entry.ref)?.entries.push(entry);
  }
  return tickets;
}

/**
 * The doors' entries that were made or undone after a version, in that order.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, limit: number}} page
 * @returns {Promise<LinkedEntry[]>}
 */
export const listUnsentEntries = (db, eventId, { after, limit }) =>
  db.all(
    `SELECT ${ENTRY} FROM entries e JOIN tickets t ON t.id = e.ticket_id
     WHERE ${UNSENT} ORDER BY e.version LIMIT ?`,
    ...[eventId, after, limit],
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} after
 * @returns {Promise<number>}
 */
export const countUnsentEntries = async (db, eventId, after) =>
  (await db.get(`SELECT COUNT(*) AS unsent FROM entries e WHERE ${UNSENT}`, eventId, after)).unsent;

const PROBLEM_NEWS = ['kind', 'reason', 'failures', 'retryAt'];
const putProblems = inserter(
  'platform_problems',
  ['eventId', 'id', 'ref', ...PROBLEM_NEWS],
  replacing('event_id, id', PROBLEM_NEWS),
);

/** @type {(tx: Queries, problems: (Problem & {eventId: string})[]) => Promise<number>} */
export const saveProblems = (tx, problems) =>
  putProblems(
    tx,
    problems.map((problem) => ({ failures: 0, retryAt: null, ...problem })),
  );

/**
 * The entries that were set aside, and whose next try is due.
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns {Promise<LinkedEntry[]>}
 */
export const listDueEntries = (db, eventId, now) =>
  db.all(
    `SELECT ${ENTRY} FROM platform_problems p JOIN scans s ON s.id = p.id
     JOIN tickets t ON t.id = s.ticket_id JOIN entries e ON e.ticket_id = t.id AND e.id = p.id
     WHERE p.event_id = ? AND p.retry_at <= ? ORDER BY p.retry_at, e.version`,
    ...[eventId, now],
  );

/** @type {(tx: Queries, eventId: string) => Promise<number>} */
export const makeRetriesDue = (tx, eventId) =>
  tx.run('UPDATE platform_problems SET retry_at = 0 WHERE event_id = ? AND retry_at > 0', eventId);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} ids
 * @returns {Promise<Map<string, Problem>>}
 */
export async function findProblems(db, eventId, ids) {
  const slices = await inSlices(ids, (slice) =>
    db.all(
      `SELECT * FROM platform_problems WHERE event_id = ? AND id IN (${marks(slice.length)})`,
      ...[eventId, ...slice],
    ),
  );
  return new Map(slices.flat().map((problem) => [problem.id, problem]));
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} id
 */
export const deleteProblem = (tx, eventId, id) =>
  tx.run('DELETE FROM platform_problems WHERE event_id = ? AND id = ?', eventId, id);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<(Problem & {order: string | null})[]>}
 */
export const listProblems = (db, eventId) =>
  db.all(
    `SELECT r.id, r.kind, r.reason, r.ref, t.order_number FROM platform_problems r
     LEFT JOIN tickets t ON t.event_id = r.event_id AND t.ref = r.ref
     WHERE r.event_id = ? ORDER BY r.kind, r.reason, r.ref`,
    eventId,
  );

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
