import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */

/**
 * What decides whether a user may scan at a door.
 * @typedef {{assignmentId: string, revokedAt: number | null, eventId: string, doorLabel: string,
 *   opensAt: number, closesAt: number, orgActive: number}} Door
 */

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
 * @param {Queries} db
 * @param {string} userId
 * @param {string} sessionId
 * @returns {Promise<Door | null>} Null unless the user holds or held this assignment.
 */
export function findDoor(db, userId, sessionId) {
  return db.get(
    `SELECT a.id AS assignment_id, a.revoked_at, s.event_id, s.door_label, s.opens_at, s.closes_at,
       o.active AS org_active
     FROM assignments a
     JOIN users u ON u.id = a.user_id
     JOIN sessions s ON s.id = a.session_id
     JOIN events e ON e.id = s.event_id AND e.org_id = u.org_id
     JOIN orgs o ON o.id = e.org_id
     WHERE a.user_id = ? AND a.session_id = ?`,
    userId,
    sessionId,
  );
}

/**
 * @param {Queries} db
 * @param {Door} door
 * @param {number} time
 */
export async function wasRevokedAt(db, { assignmentId, revokedAt }, time) {
  if (revokedAt !== null && time >= revokedAt) return true;
  const gap = await db.get(
    'SELECT 1 AS found FROM past_revocations WHERE assignment_id = ? AND revoked_at <= ? AND restored_at > ?',
    ...[assignmentId, time, time],
  );
  return gap !== null;
}

/**
 * A user's assignments that are not revoked, with their sessions and events.
 * @param {Queries} db
 * @param {string} userId
 * @returns {Promise<({id: string, isLead: number, sessionId: string} &
 *   Omit<import('./sessions.js').Session & import('./events.js').Event, 'id'>)[]>}
 */
export function listAssignmentsOf(db, userId) {
  return db.all(
    `SELECT a.id, a.is_lead, a.session_id, s.event_id, s.door_label, s.opens_at, s.closes_at,
       e.org_id, e.name, e.venue_label, e.starts_at, e.ends_at, e.timezone
     FROM assignments a
     JOIN users u ON u.id = a.user_id
     JOIN sessions s ON s.id = a.session_id
     JOIN events e ON e.id = s.event_id AND e.org_id = u.org_id
     WHERE a.user_id = ? AND a.revoked_at IS NULL
     ORDER BY s.opens_at, e.name, s.door_label, s.id`,
    userId,
  );
}

// Superseded by server/domain.
/**
 * Assigns a user to a session, changes their role there, or gives revoked access back.
 * @param {import('./connection.js').Database} db
 * @param {{userId: string, sessionId: string, isLead?: boolean}} assignment
 * @param {number} now
 * @returns {Promise<string>} The assignment's id.
 */
export function assign(db, { userId, sessionId, isLead = false }, now) {
  return db.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO past_revocations (assignment_id, revoked_at, restored_at)
       SELECT id, revoked_at, ? FROM assignments
       WHERE user_id = ? AND session_id = ? AND revoked_at IS NOT NULL`,
      ...[now, userId, sessionId],
    );
    const { id } = await tx.get(
      `INSERT INTO assignments (id, user_id, session_id, is_lead) VALUES (?, ?, ?, ?)
       ON CONFLICT (user_id, session_id) DO UPDATE SET is_lead = excluded.is_lead, revoked_at = NULL
       RETURNING id`,
      ...[randomUUID(), userId, sessionId, Number(isLead)],
    );
    return id;
  });
}

/**
 * Revoking twice keeps the first time.
 * @param {Queries} db
 * @param {{userId: string, sessionId: string}} assignment
 * @param {number} now
 * @returns {Promise<boolean>} False when there is no such assignment.
 */
export async function revoke(db, { userId, sessionId }, now) {
  const changed = await db.run(
    'UPDATE assignments SET revoked_at = COALESCE(revoked_at, ?) WHERE user_id = ? AND session_id = ?',
    ...[now, userId, sessionId],
  );
  return changed === 1;
}
