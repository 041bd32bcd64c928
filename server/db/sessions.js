import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {{id: string, eventId: string, doorLabel: string, opensAt: number, closesAt: number}} Session */

/**
 * @param {Queries} db
 * @param {Omit<Session, 'id'>} session
 */
export async function addSession(db, { eventId, doorLabel, opensAt, closesAt }) {
  const id = randomUUID();
  await db.run(
    'INSERT INTO sessions (id, event_id, door_label, opens_at, closes_at) VALUES (?, ?, ?, ?, ?)',
    ...[id, eventId, doorLabel, opensAt, closesAt],
  );
  return id;
}

/**
 * @param {Queries} db
 * @param {string} id
 * @param {{opensAt?: number, closesAt?: number}} times One that is left out stays as it is.
 */
export async function setSessionTimes(db, id, { opensAt, closesAt }) {
  await db.run(
    `UPDATE sessions SET opens_at = COALESCE(?, opens_at), closes_at = COALESCE(?, closes_at)
     WHERE id = ?`,
    ...[opensAt ?? null, closesAt ?? null, id],
  );
}

/**
 * @param {Queries} db
 * @returns {Promise<(Session & {orgId: string, eventName: string, timezone: string})[]>}
 */
export function listSessions(db) {
  return db.all(
    `SELECT s.*, e.org_id, e.name AS event_name, e.timezone
     FROM sessions s JOIN events e ON e.id = s.event_id
     ORDER BY s.opens_at, s.door_label, s.id`,
  );
}
