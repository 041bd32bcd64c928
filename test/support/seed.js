/** Records for tests, and ways to read them back. */
import { randomUUID } from 'node:crypto';
import { uploadScans } from '../../server/domain/checkIn/uploads.js';
import { addEvent } from '../../server/domain/events/events.js';
import { addOrg, setOrgActive } from '../../server/domain/events/orgs.js';
import { addSession } from '../../server/domain/events/sessions.js';
import { assign } from '../../server/domain/people/assignments.js';
import { hashPassword } from '../../server/domain/people/passwords.js';
import { addStaff } from '../../server/domain/people/staff.js';
import { issueToken } from '../../server/domain/people/tokens.js';
import { addTickets } from '../../server/domain/tickets/tickets.js';

export const PASSWORD = 'open the doors';

const HOUR = 60 * 60 * 1000;
const CHEAP_SCRYPT = { N: 2, r: 1, p: 1 };

/** @typedef {import('../../server/db/connection.js').Database} Database */
/** @typedef {{admits?: string[], checkpoint?: string, exit?: boolean, reentry?: boolean, opensAt?: number, closesAt?: number}} DoorRules */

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
  const id = await addStaff(db, { orgId, email, displayName: name, passwordHash });
  await Promise.all(
    sessionIds.map((sessionId) => assign(db, { userId: id, sessionId, isLead }, now)),
  );
  return { id, email, displayName: name };
}

/**
 * @param {Database} db
 * @param {string} eventId
 * @param {import('../../server/domain/tickets/tickets.js').NewTicket[]} tickets Each is `{code, holderName?,
 *   ticketType?, status?, note?, validFrom?, validUntil?, checkedInAt?}`, with times in epoch
 *   milliseconds.
 */
export const seedTickets = (db, eventId, tickets, now = Date.now()) =>
  addTickets(db, eventId, tickets, now);

/**
 * Adds an organization and an event with two doors, open from two hours ago until twelve hours on.
 * `scanner` and `lead` are assigned to both; `inactive` belongs to another, inactive, organizer.
 * @param {Database} db
 * @param {object} [options]
 * @param {Parameters<typeof seedTickets>[2]} [options.tickets]
 * @param {string} [options.name]
 * @param {string | null} [options.venueLabel]
 * @param {string} [options.timezone]
 * @param {string} [options.barcode]
 * @param {boolean} [options.daily]
 * @param {{main?: DoorRules, side?: DoorRules}} [options.doors]
 * @param {string} [options.orgId] An organization that is already there.
 * @param {number} [options.now]
 * @param {number} [options.opensAt]
 * @param {number} [options.closesAt]
 * @returns `{orgId, eventId, name, mainDoor, sideDoor, scanner, lead, inactive, password, opensAt,
 *   closesAt}`. A door is its session id, and each of the staff is `{id, email, displayName}`.
 */
export async function seedEvent(db, options = {}) {
  const { tickets = [], doors, barcode, daily } = options;
  const { name = 'Spring Gala', venueLabel = 'Town Hall', timezone = 'UTC' } = options;
  const { now = Date.now(), opensAt = now - 2 * HOUR, closesAt = now + 12 * HOUR } = options;

  const [orgId, inactiveOrgId] = await Promise.all([
    options.orgId ?? addOrg(db, `Organizer ${randomUUID().slice(0, 8)}`),
    addOrg(db, `Lapsed ${randomUUID().slice(0, 8)}`),
  ]);
  const times = { startsAt: opensAt, endsAt: closesAt };
  const [eventId] = await Promise.all([
    addEvent(db, { orgId, name, venueLabel, timezone, barcode, daily, ...times }),
    setOrgActive(db, inactiveOrgId, false),
  ]);
  const [mainDoor, sideDoor] = await Promise.all([
    addSession(db, { eventId, doorLabel: 'Main door', opensAt, closesAt, ...doors?.main }),
    addSession(db, { eventId, doorLabel: 'Side door', opensAt, closesAt, ...doors?.side }),
    seedTickets(db, eventId, tickets, now),
  ]);

  const atBothDoors = { orgId, sessionIds: [mainDoor, sideDoor], now };
  const [scanner, lead, inactive] = await Promise.all([
    seedStaff(db, atBothDoors),
    seedStaff(db, { ...atBothDoors, name: 'Lee Lead', isLead: true }),
    seedStaff(db, { orgId: inactiveOrgId, name: 'Ina Inactive' }),
  ]);
  const staff = { scanner, lead, inactive, password: PASSWORD };
  return { orgId, eventId, name, mainDoor, sideDoor, opensAt, closesAt, ...staff };
}

/**
 * Adds a further door to a seeded event, with the same hours and staff as the others.
 * @param {Database} db
 * @param {Awaited<ReturnType<typeof seedEvent>>} event
 * @param {DoorRules & {doorLabel: string}} rules
 * @returns {Promise<string>} Its session id.
 */
export async function seedDoor(db, { eventId, opensAt, closesAt, scanner, lead }, rules) {
  const sessionId = await addSession(db, { eventId, opensAt, closesAt, ...rules });
  await assign(db, { userId: scanner.id, sessionId }, opensAt);
  await assign(db, { userId: lead.id, sessionId, isLead: true }, opensAt);
  return sessionId;
}

/**
 * Uploads any number of scans as a seeded event's scanner, by default provisional, at the main door
 * and made now.
 * @param {Database} db
 * @param {Awaited<ReturnType<typeof seedEvent>>} event
 * @param {({rawCode: string} & Partial<import('../../rules/api.js').BatchItem>)[]} items
 */
export function seedScans(db, { orgId, mainDoor, scanner }, items, now = Date.now()) {
  const usual = { sessionId: mainDoor, deviceId: 'phone', scannedAt: new Date(now).toISOString() };
  const scans = items.map((item) => ({ scanId: randomUUID(), ...usual, ...item }));
  return uploadScans(db, { userId: scanner.id, orgId }, scans, { now: () => now });
}

/**
 * A bearer token, without signing in.
 * @param {Database} db
 * @param {{id: string}} user
 */
export const mintToken = (db, user, now = Date.now()) =>
  db.transaction((tx) => issueToken(tx, user.id, now));

/** @param {Database} db */
async function selectTickets(db, condition, ...values) {
  const [tickets, all] = await Promise.all([
    db.all(`SELECT * FROM tickets t WHERE ${condition} ORDER BY code`, ...values),
    db.all(
      `SELECT e.* FROM tickets t JOIN entries e ON e.ticket_id = t.id WHERE ${condition}
       ORDER BY e.at, e.version`,
      ...values,
    ),
  ]);
  const byTicket = new Map(tickets.map(({ id }) => [id, []]));
  for (const entry of all) byTicket.get(entry.ticketId)?.push(entry);
  return tickets.map((ticket) => {
    const log = byTicket.get(ticket.id);
    const entries = log.filter(({ undoneAt }) => undoneAt === null);
    const main = entries.find(({ checkpoint, direction }) => !checkpoint && direction === 'in');
    return {
      ...ticket,
      version: Math.max(ticket.version, ...log.map(({ version }) => version)),
      log,
      entries,
      checkedInAt: main?.at ?? null,
      checkedInSessionId: main?.sessionId ?? null,
      checkedInScanId: main?.sessionId ? main.id : null,
    };
  });
}

/**
 * A ticket's row, in camelCase with times in epoch milliseconds, or null. It has all its entries
 * as `log`, the standing ones as `entries`, and the first way in at the main checkpoint as
 * `checkedInAt`, `…SessionId` and `…ScanId`.
 * @param {Database} db
 */
export const readTicket = async (db, eventId, code) =>
  (await selectTickets(db, 't.event_id = ? AND t.code = ?', eventId, code))[0] ?? null;

/** @param {Database} db */
export const readTickets = (db, eventId) => selectTickets(db, 't.event_id = ?', eventId);

/**
 * An event's scans, in the order of their last changes. `checkedIn` is 1 for one whose entry
 * stands.
 * @param {Database} db
 * @returns {Promise<(import('../../server/db/scans.js').Scan & {checkedIn: number})[]>}
 */
export const readScans = (db, eventId) =>
  db.all(
    `SELECT s.*, CASE WHEN e.id = s.id THEN 1 ELSE 0 END AS checked_in FROM scans s
     LEFT JOIN entries e ON e.ticket_id = s.ticket_id AND e.id = s.id AND e.undone_at IS NULL
     WHERE s.event_id = ? ORDER BY s.version`,
    eventId,
  );
