import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */
/**
 * @typedef {{id: string, orgId: string, name: string, venueLabel: string | null, startsAt: number,
 *   endsAt: number, timezone: string}} Event
 */

/**
 * @param {Queries} db
 * @param {Omit<Event, 'id'>} event
 */
export async function addEvent(db, { orgId, name, venueLabel, startsAt, endsAt, timezone }) {
  const id = randomUUID();
  await db.run(
    `INSERT INTO events (id, org_id, name, venue_label, starts_at, ends_at, timezone)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    ...[id, orgId, name, venueLabel, startsAt, endsAt, timezone],
  );
  return id;
}

/**
 * @param {Queries} db
 * @returns {Promise<Event[]>}
 */
export function listEvents(db) {
  return db.all('SELECT * FROM events ORDER BY starts_at, name, id');
}
