import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('../../rules/verdict.js').TicketStatus} TicketStatus */

/**
 * @typedef {object} Ticket
 * @property {string} id
 * @property {string} holderName
 * @property {string} ticketType
 * @property {TicketStatus} status
 * @property {number | null} checkedInAt
 * @property {string | null} checkedInScanId
 * @property {string | null} doorLabel The door that checked it in.
 */

/**
 * @typedef {{code: string, holderName?: string, ticketType?: string, status?: TicketStatus,
 *   checkedInAt?: number | null}} NewTicket
 */

const ID_PREFIX = randomUUID().slice(0, -8);
let idsMade = 0;

/**
 * A UUID that is random for this process and ends in a counter. Ticket ids are no secret, and
 * wholly random ones do not compress: they would add 1.7 MB to a snapshot of 100,000 tickets.
 */
function newTicketId() {
  return ID_PREFIX + (idsMade++).toString(16).padStart(8, '0');
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {NewTicket} ticket
 * @param {number} now
 */
export async function addTicket(db, eventId, ticket, now) {
  const { code, holderName = '', ticketType = '', status = 'valid', checkedInAt = null } = ticket;
  const id = newTicketId();
  await db.run(
    `INSERT INTO tickets (id, event_id, code, holder_name, ticket_type, status, checked_in_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[id, eventId, code, holderName, ticketType, status, checkedInAt, now],
  );
  return id;
}

const SELECT_TICKET = `
  SELECT t.id, t.holder_name, t.ticket_type, t.status, t.checked_in_at, t.checked_in_scan_id, s.door_label
  FROM tickets t LEFT JOIN sessions s ON s.id = t.checked_in_session_id`;
const TICKET_BY_CODE = `${SELECT_TICKET} WHERE t.event_id = ? AND t.code = ?`;
const TICKET_BY_ID = `${SELECT_TICKET} WHERE t.id = ?`;

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} code
 * @returns {Promise<Ticket | null>}
 */
export function findTicket(db, eventId, code) {
  return db.get(TICKET_BY_CODE, eventId, code);
}

/**
 * @param {Queries} db
 * @param {string} id
 * @returns {Promise<Ticket | null>}
 */
export function findTicketById(db, id) {
  return db.get(TICKET_BY_ID, id);
}

/**
 * @param {Queries} db
 * @param {string} id
 * @param {{sessionId: string, scanId: string, checkedInAt: number}} checkin
 * @param {number} now
 * @returns {Promise<boolean>} False when the ticket is no longer valid and unused.
 */
export async function markCheckedIn(db, id, { sessionId, scanId, checkedInAt }, now) {
  const changed = await db.run(
    `UPDATE tickets
     SET checked_in_at = ?, checked_in_session_id = ?, checked_in_scan_id = ?, updated_at = ?
     WHERE id = ? AND status = 'valid' AND checked_in_at IS NULL`,
    ...[checkedInAt, sessionId, scanId, now, id],
  );
  return changed === 1;
}

/**
 * @param {Queries} db
 * @param {{eventId: string, code: string, status: TicketStatus}} ticket
 * @param {number} now
 * @returns {Promise<boolean>} False when the event has no such ticket.
 */
export async function setTicketStatus(db, { eventId, code, status }, now) {
  const changed = await db.run(
    'UPDATE tickets SET status = ?, updated_at = ? WHERE event_id = ? AND code = ?',
    ...[status, now, eventId, code],
  );
  return changed === 1;
}

/**
 * The next tickets of an event, in the order of their codes.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{afterCode: string, limit: number}} page
 * @returns {Promise<{code: string, ticketId: string, status: TicketStatus, checkedInAt: number | null,
 *   holderName: string, ticketType: string, doorLabel: string | null}[]>}
 */
export function listTickets(db, eventId, { afterCode, limit }) {
  return db.all(
    `SELECT t.code, t.id AS ticket_id, t.status, t.checked_in_at, t.holder_name, t.ticket_type, s.door_label
     FROM tickets t LEFT JOIN sessions s ON s.id = t.checked_in_session_id
     WHERE t.event_id = ? AND t.code > ? ORDER BY t.code LIMIT ?`,
    ...[eventId, afterCode, limit],
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<{tickets: number, checkedIn: number}>}
 */
export function countTickets(db, eventId) {
  return db.get(
    'SELECT COUNT(*) AS tickets, COUNT(checked_in_at) AS checked_in FROM tickets WHERE event_id = ?',
    eventId,
  );
}
