/** @import {Queries} from './queries.js' */
/**
 * @typedef {{id: string, eventId: string, ref: string | null, doorLabel: string, opensAt: number,
 *   closesAt: number, admits: string[], checkpoint: string}} Session
 */

const COLUMNS = 'id, event_id, ref, door_label, opens_at, closes_at, admits, checkpoint';
const IN_ORDER = 'ORDER BY opens_at, door_label, id';

/**
 * @param {any} row
 * @returns {Session}
 */
const toSession = (row) => ({ ...row, admits: JSON.parse(row.admits) });

/**
 * @param {Queries} tx
 * @param {Session} session
 */
export async function saveSession(tx, session) {
  const { id, eventId, ref, doorLabel, opensAt, closesAt, admits, checkpoint } = session;
  await tx.run(
    `INSERT INTO sessions (${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET door_label = excluded.door_label, opens_at = excluded.opens_at,
       closes_at = excluded.closes_at, admits = excluded.admits, checkpoint = excluded.checkpoint`,
    ...[id, eventId, ref, doorLabel, opensAt, closesAt, JSON.stringify(admits), checkpoint],
  );
}

/**
 * @param {Queries} db
 * @param {string} id
 */
export async function findSession(db, id) {
  const row = await db.get(`SELECT ${COLUMNS} FROM sessions WHERE id = ?`, id);
  return row ? toSession(row) : null;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} ref
 */
export async function findSessionByRef(db, eventId, ref) {
  const sql = `SELECT ${COLUMNS} FROM sessions WHERE event_id = ? AND ref = ?`;
  const row = await db.get(sql, eventId, ref);
  return row ? toSession(row) : null;
}

/** @param {Queries} db */
export async function listSessions(db) {
  return (await db.all(`SELECT ${COLUMNS} FROM sessions ${IN_ORDER}`)).map(toSession);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 */
export async function listSessionsOf(db, eventId) {
  const sql = `SELECT ${COLUMNS} FROM sessions WHERE event_id = ? ${IN_ORDER}`;
  return (await db.all(sql, eventId)).map(toSession);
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
 * The types that a door of this event could admit.
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>}
 */
export async function listTicketTypes(db, eventId) {
  const rows = await db.all('SELECT DISTINCT ticket_type FROM tickets WHERE event_id = ?', eventId);
  return rows.map(({ ticketType }) => ticketType);
}
