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
