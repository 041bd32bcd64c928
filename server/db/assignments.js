/** @import {Queries} from './queries.js' */

/**
 * @typedef {{id: string, userId: string, sessionId: string, isLead: number,
 *   revokedAt: number | null}} Assignment
 */

/**
 * @param {Queries} db
 * @param {{userId: string, sessionId: string}} pair
 * @returns {Promise<Assignment | null>}
 */
export function findAssignment(db, { userId, sessionId }) {
  return db.get(
    'SELECT id, user_id, session_id, is_lead, revoked_at FROM assignments WHERE user_id = ? AND session_id = ?',
    ...[userId, sessionId],
  );
}

/**
 * @param {Queries} tx
 * @param {Assignment} assignment
 */
export async function saveAssignment(tx, { id, userId, sessionId, isLead, revokedAt }) {
  await tx.run(
    `INSERT INTO assignments (id, user_id, session_id, is_lead, revoked_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET is_lead = excluded.is_lead, revoked_at = excluded.revoked_at`,
    ...[id, userId, sessionId, isLead, revokedAt],
  );
}

/**
 * @param {Queries} tx
 * @param {Assignment} assignment One that is revoked.
 * @param {number} restoredAt
 */
export async function insertPastRevocation(tx, { id, revokedAt }, restoredAt) {
  await tx.run(
    'INSERT INTO past_revocations (assignment_id, revoked_at, restored_at) VALUES (?, ?, ?)',
    ...[id, revokedAt, restoredAt],
  );
}

/**
 * Everyone who holds or held an assignment at the event.
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<(Assignment & {email: string, invited: number})[]>}
 */
export function listAssignmentsAt(db, eventId) {
  return db.all(
    `SELECT a.id, a.user_id, a.session_id, a.is_lead, a.revoked_at, u.email, u.invited
     FROM sessions s JOIN assignments a ON a.session_id = s.id JOIN users u ON u.id = a.user_id
     WHERE s.event_id = ? ORDER BY u.email`,
    eventId,
  );
}

/**
 * @param {Queries} db
 * @param {number} now
 * @returns {Promise<string[]>} The users who hold an assignment at a door that has not closed.
 */
export async function listUserIdsOnDuty(db, now) {
  const rows = await db.all(
    `SELECT DISTINCT a.user_id FROM assignments a JOIN sessions s ON s.id = a.session_id
     WHERE a.revoked_at IS NULL AND s.closes_at > ?`,
    now,
  );
  return rows.map(({ userId }) => userId);
}

/**
 * @param {Queries} db
 * @param {string} userId
 * @returns {Promise<string[]>} The events where the user holds or held an assignment.
 */
export async function listEventIdsOfUser(db, userId) {
  const rows = await db.all(
    'SELECT DISTINCT s.event_id FROM assignments a JOIN sessions s ON s.id = a.session_id WHERE a.user_id = ?',
    userId,
  );
  return rows.map(({ eventId }) => eventId);
}

/**
 * @typedef {Assignment & {doorLabel: string, closesAt: number, eventId: string, eventName: string}} AssignmentAtDoor
 */

/**
 * @param {Queries} db
 * @param {string} userId
 * @returns {Promise<AssignmentAtDoor[]>} Every assignment that the user holds or held, with its door.
 */
export function listAssignmentsOf(db, userId) {
  return db.all(
    `SELECT a.id, a.user_id, a.session_id, a.is_lead, a.revoked_at, s.door_label, s.closes_at,
       s.event_id, e.name AS event_name
     FROM assignments a JOIN sessions s ON s.id = a.session_id JOIN events e ON e.id = s.event_id
     WHERE a.user_id = ? ORDER BY s.opens_at, s.door_label`,
    userId,
  );
}

/**
 * @param {Queries} db
 * @param {string} id An assignment's.
 * @returns {Promise<number | null>} The role that the platform last gave, or null if it has not given this door.
 */
export async function findPlatformIsLead(db, id) {
  return (await db.get('SELECT platform_is_lead FROM assignments WHERE id = ?', id)).platformIsLead;
}

/**
 * @param {Queries} tx
 * @param {{userId: string, sessionId: string}} pair
 * @param {number | null} isLead
 */
export async function savePlatformIsLead(tx, { userId, sessionId }, isLead) {
  const sql = 'UPDATE assignments SET platform_is_lead = ? WHERE user_id = ? AND session_id = ?';
  await tx.run(sql, isLead, userId, sessionId);
}

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {number} now
 * @returns {Promise<string[]>} The organization's doors that have not closed, in the order of their opening.
 */
export async function listOpenSessionIds(db, orgId, now) {
  const rows = await db.all(
    `SELECT s.id FROM sessions s JOIN events e ON e.id = s.event_id
     WHERE e.org_id = ? AND s.closes_at > ? AND s.is_recovered = 0 ORDER BY s.opens_at, s.door_label`,
    ...[orgId, now],
  );
  return rows.map(({ id }) => id);
}
