import { inserter, replacing } from './placeholders.js';
import { snakeCase } from './queries.js';

/** @import {Queries} from './queries.js' */
/**
 * @typedef {{id: string, eventId: string, ref: string | null, doorLabel: string, opensAt: number,
 *   closesAt: number, admits: string[], checkpoint: string, exit: boolean, reentry: boolean,
 *   policy?: import('../../rules/policy.js').Policy}} Session `policy` is its checkpoint's, and is only read.
 */

const FIELDS = /** @type {const} */ ([
  'eventId',
  'ref',
  'doorLabel',
  'opensAt',
  'closesAt',
  'admits',
  'checkpoint',
  'exit',
  'reentry',
]);
/** The column for a query of `sessions s`. */
export const POLICY = `(SELECT policy FROM checkpoint_policies p
  WHERE p.event_id = s.event_id AND p.checkpoint = s.checkpoint) AS policy`;
const SESSIONS = `SELECT id, ${FIELDS.map(snakeCase)}, ${POLICY} FROM sessions s`;
const IN_ORDER = 'ORDER BY opens_at, door_label, id';
const putSessions = inserter('sessions', ['id', ...FIELDS], replacing('id', FIELDS));

/**
 * @param {any} row
 * @returns {Session}
 */
export const toSession = ({ policy, ...row }) =>
  Object.assign(row, policy && { policy: JSON.parse(policy) }, {
    admits: JSON.parse(row.admits),
    exit: row.exit === 1,
    reentry: row.reentry === 1,
  });

/**
 * @param {Queries} tx
 * @param {Session} session
 */
export async function saveSession(tx, { admits, exit, reentry, ...session }) {
  const rules = { admits: JSON.stringify(admits), exit: Number(exit), reentry: Number(reentry) };
  await putSessions(tx, [{ ...session, ...rules }]);
}

/**
 * Adds a door that no list shows and nobody can be given, for its scans to name.
 * @param {Queries} tx
 * @param {Session} session
 */
export async function insertRecoveredSession(tx, session) {
  await saveSession(tx, session);
  await tx.run('UPDATE sessions SET is_recovered = 1 WHERE id = ?', session.id);
}

/**
 * @param {Queries} db
 * @param {string} id
 */
export async function findSession(db, id) {
  const row = await db.get(`${SESSIONS} WHERE id = ?`, id);
  return row ? toSession(row) : null;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} ref
 */
export async function findSessionByRef(db, eventId, ref) {
  const sql = `${SESSIONS} WHERE event_id = ? AND ref = ?`;
  const row = await db.get(sql, eventId, ref);
  return row ? toSession(row) : null;
}

/** @param {Queries} db */
export async function listSessions(db) {
  return (await db.all(`${SESSIONS} WHERE is_recovered = 0 ${IN_ORDER}`)).map(toSession);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {{withRecovered?: boolean}} [which]
 */
export async function listSessionsOf(db, eventId, { withRecovered = false } = {}) {
  const sql = `${SESSIONS} WHERE event_id = ? AND is_recovered <= ? ${IN_ORDER}`;
  return (await db.all(sql, eventId, Number(withRecovered))).map(toSession);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>}
 */
export async function listCheckpoints(db, eventId) {
  const rows = await db.all('SELECT name FROM checkpoints WHERE event_id = ?', eventId);
  return rows.map(({ name }) => name);
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} name
 */
export async function insertCheckpoint(tx, eventId, name) {
  await tx.run('INSERT INTO checkpoints (event_id, name) VALUES (?, ?)', eventId, name);
}

/**
 * @param {Queries} db
 * @param {string} ticketId
 * @returns {Promise<Map<string, import('../../rules/policy.js').Policy>>} Its event's, by checkpoint.
 */
export async function findPoliciesFor(db, ticketId) {
  const rows = await db.all(
    'SELECT p.* FROM tickets t JOIN checkpoint_policies p ON p.event_id = t.event_id WHERE t.id = ?',
    ticketId,
  );
  return new Map(rows.map(({ checkpoint, policy }) => [checkpoint, JSON.parse(policy)]));
}

/** @type {(tx: Queries, rows: {eventId: string, checkpoint: string, policy: string}[]) => Promise<number>} */
export const savePolicies = inserter(
  'checkpoint_policies',
  ['eventId', 'checkpoint', 'policy'],
  replacing('event_id, checkpoint', ['policy']),
);

/**
 * The types that a door of this event could admit.
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>}
 */
export async function listTicketTypes(db, eventId) {
  const rows = await db.all('SELECT DISTINCT ticket_type FROM tickets WHERE event_id = ?', eventId);
  return rows.map(({ ticketType }) => ticketType);
}
