/** Records for tests, and ways to read them back. */
import { randomUUID } from 'node:crypto';
import { issueToken } from '../../server/domain/access.js';
import { assign } from '../../server/db/assignments.js';
import { addEvent } from '../../server/db/events.js';
import { addOrg, setOrgActive } from '../../server/db/orgs.js';
import { addSession } from '../../server/db/sessions.js';
import { addTicket } from '../../server/db/tickets.js';
import { addUser } from '../../server/db/users.js';
import { hashPassword } from '../../server/domain/passwords.js';

export const PASSWORD = 'open the doors';

const HOUR = 60 * 60 * 1000;
const CHEAP_SCRYPT = { N: 2, r: 1, p: 1 };

/** @typedef {import('../../server/db/connection.js').Database} Database */

/**
 * Adds a user whose password is PASSWORD, assigned to the given sessions.
 * @param {Database} db
 * @param {{orgId: string, name?: string, sessionIds?: string[], isLead?: boolean, now?: number}} staff
 * @returns {Promise<{id: string, email: string, displayName: string}>}
 */
export async function seedStaff(db, staff) {
  const { orgId, name = 'Sam Scanner', sessionIds = [], isLead, now = Date.now() } = staff;
  const email = `staff-${randomUUID().slice(0, 8)}@example.com`;
  const passwordHash = await hashPassword(PASSWORD, CHEAP_SCRYPT);
  const id = await addUser(db, { orgId, email, displayName: name, passwordHash });
  await Promise.all(
    sessionIds.map((sessionId) => assign(db, { userId: id, sessionId, isLead }, now)),
  );
  return { id, email, displayName: name };
}

/**
 * Adds an organization and an event with two doors, open from two hours ago until twelve hours on.
 * `scanner` and `lead` are assigned to both; `inactive` belongs to another, inactive, organizer.
 * @param {Database} db
 * @param {object} [options]
 * @param {import('../../server/db/tickets.js').NewTicket[]} [options.tickets] Each is
 *   `{code, holderName?, ticketType?, status?, checkedInAt?}`, with the time in epoch milliseconds.
 * @param {string} [options.name]
 * @param {string | null} [options.venueLabel]
 * @param {string} [options.timezone]
 * @param {number} [options.now]
 * @param {number} [options.opensAt]
 * @param {number} [options.closesAt]
 * @returns `{orgId, eventId, name, mainDoor, sideDoor, scanner, lead, inactive, password}`. A door is
 *   its session id, and each of the staff is `{id, email, displayName}`.
 */
export async function seedEvent(db, options = {}) {
  const {
    tickets = [],
    name = 'Spring Gala',
    venueLabel = 'Town Hall',
    timezone = 'UTC',
  } = options;
  const { now = Date.now(), opensAt = now - 2 * HOUR, closesAt = now + 12 * HOUR } = options;

  const records = await db.transaction(async (tx) => {
    const orgId = await addOrg(tx, `Organizer ${randomUUID().slice(0, 8)}`);
    const inactiveOrgId = await addOrg(tx, `Lapsed ${randomUUID().slice(0, 8)}`);
    await setOrgActive(tx, inactiveOrgId, false);
    const times = { startsAt: opensAt, endsAt: closesAt };
    const eventId = await addEvent(tx, { orgId, name, venueLabel, timezone, ...times });
    const mainDoor = await addSession(tx, { eventId, doorLabel: 'Main door', opensAt, closesAt });
    const sideDoor = await addSession(tx, { eventId, doorLabel: 'Side door', opensAt, closesAt });
    for (const ticket of tickets) await addTicket(tx, eventId, ticket, now);
    return { orgId, inactiveOrgId, eventId, mainDoor, sideDoor };
  });

  const { inactiveOrgId, ...ids } = records;
  const atBothDoors = { orgId: ids.orgId, sessionIds: [ids.mainDoor, ids.sideDoor], now };
  const [scanner, lead, inactive] = await Promise.all([
    seedStaff(db, atBothDoors),
    seedStaff(db, { ...atBothDoors, name: 'Lee Lead', isLead: true }),
    seedStaff(db, { orgId: inactiveOrgId, name: 'Ina Inactive' }),
  ]);
  return { ...ids, name, scanner, lead, inactive, password: PASSWORD };
}

/**
 * A bearer token, without signing in.
 * @param {Database} db
 * @param {{id: string}} user
 */
export const mintToken = (db, user, now = Date.now()) => issueToken(db, user, now);

/**
 * A ticket's row, in camelCase with times in epoch milliseconds, or null.
 * @param {Database} db
 */
export const readTicket = (db, eventId, code) =>
  db.get('SELECT * FROM tickets WHERE event_id = ? AND code = ?', eventId, code);

/** @param {Database} db */
export const readTickets = (db, eventId) =>
  db.all('SELECT * FROM tickets WHERE event_id = ? ORDER BY code', eventId);

/**
 * An event's scans, in the order in which they reached the server.
 * @param {Database} db
 * @returns {Promise<import('../../server/db/scans.js').Scan[]>}
 */
export const readScans = (db, eventId) =>
  db.all(
    `SELECT scans.* FROM scans JOIN sessions ON sessions.id = scans.session_id
     WHERE sessions.event_id = ? ORDER BY scans.rowid`,
    eventId,
  );
