import { randomUUID } from 'node:crypto';
import { inserter, inSlices, marks } from './placeholders.js';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('../../rules/verdict.js').TicketStatus} TicketStatus */

/**
 * @typedef {object} TicketFields
 * @property {string} id
 * @property {string} code
 * @property {number} version
 * @property {TicketStatus} status
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} note
 * @property {number | null} validFrom
 * @property {number | null} validUntil
 */

/**
 * @typedef {{checkpoint: string, checkedInAt: number, scanId: string | null, sessionId: string | null,
 *   doorLabel: string | null, readmittedBy: string | null}} StandingAdmission
 */
/** @typedef {TicketFields & {admissions: StandingAdmission[]}} Ticket */

const ID_PREFIX = randomUUID().slice(0, -8);
let idsMade = 0;

/**
 * A UUID that is random for this process and ends in a counter. Ticket ids are no secret, and
 * wholly random ones do not compress: they would add 1.7 MB to a snapshot of 100,000 tickets.
 */
export function newTicketId() {
  return ID_PREFIX + (idsMade++).toString(16).padStart(8, '0');
}

/** @type {(tx: Queries, tickets: (TicketFields & {eventId: string, updatedAt: number})[]) => Promise<number>} */
export const insertTickets = inserter('tickets', [
  'id',
  'eventId',
  'code',
  'version',
  'status',
  'holderName',
  'ticketType',
  'note',
  'validFrom',
  'validUntil',
  'updatedAt',
]);

/**
 * One statement, so that a ticket's version and its admissions are of the same moment.
 * @param {string} tickets
 */
const withAdmissions = (tickets) => `
  SELECT t.id, t.code, t.version, t.status, t.holder_name, t.ticket_type, t.note, t.valid_from,
    t.valid_until, a.version AS admitted_version, a.checkpoint, a.checked_in_at, a.scan_id,
    a.session_id, a.readmitted_by, s.door_label
  FROM ${tickets} t
  LEFT JOIN admissions a ON a.ticket_id = t.id AND a.undone_at IS NULL
  LEFT JOIN sessions s ON s.id = a.session_id`;

const WHOLE_TICKETS = withAdmissions('tickets');
const PAGE_BY_CODE = `${withAdmissions(
  '(SELECT * FROM tickets WHERE event_id = ? AND code > ? ORDER BY code LIMIT ?)',
)} ORDER BY t.code`;
const IN_SPAN = 'event_id = ? AND version > ? AND version <= ?';
const TOUCHED_IN_SPAN = `${WHOLE_TICKETS} WHERE t.id IN (
  SELECT id FROM tickets WHERE ${IN_SPAN} UNION ALL SELECT ticket_id FROM admissions WHERE ${IN_SPAN})`;
const VERSIONS_A_SPAN = 1000;

/**
 * A check-in leaves the ticket's row alone, which halves the pages that it writes. So a ticket's
 * version is the highest of its row's and its standing admissions'.
 * @param {(TicketFields & StandingAdmission & {admittedVersion: number})[]} rows One for each
 *   admission, or one with none.
 */
function toTickets(rows) {
  /** @type {Map<string, Ticket>} */
  const tickets = new Map();
  for (const row of rows) {
    const { id, code, version, status, holderName, ticketType, note, validFrom, validUntil } = row;
    const ticket = tickets.get(id) ?? {
      id,
      code,
      version,
      status,
      holderName,
      ticketType,
      note,
      validFrom,
      validUntil,
      admissions: [],
    };
    tickets.set(id, ticket);
    if (row.checkpoint === null) continue;
    const { checkpoint, checkedInAt, scanId, sessionId, doorLabel, readmittedBy } = row;
    ticket.version = Math.max(ticket.version, row.admittedVersion);
    ticket.admissions.push({ checkpoint, checkedInAt, scanId, sessionId, doorLabel, readmittedBy });
    ticket.admissions.sort((a, b) => a.checkedInAt - b.checkedInAt);
  }
  return [...tickets.values()];
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} codes
 */
export async function findTickets(db, eventId, codes) {
  const slices = await inSlices([...new Set(codes)], (slice) =>
    db.all(
      `${WHOLE_TICKETS} WHERE t.event_id = ? AND t.code IN (${marks(slice.length)})`,
      ...[eventId, ...slice],
    ),
  );
  return slices.flatMap(toTickets);
}

/**
 * The next tickets of an event, in the order of their codes.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{afterCode: string, limit: number}} page
 */
export async function listTickets(db, eventId, { afterCode, limit }) {
  return toTickets(await db.all(PAGE_BY_CODE, eventId, afterCode, limit));
}

/**
 * The tickets whose last change lies between two versions, in the order of those changes.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number, limit: number}} page
 */
export async function listChangedTickets(db, eventId, { after, upTo, limit }) {
  /** @type {Ticket[]} */
  const changed = [];
  for (let from = after; from < upTo && changed.length < limit; from += VERSIONS_A_SPAN) {
    const to = Math.min(from + VERSIONS_A_SPAN, upTo);
    const touched = toTickets(await db.all(TOUCHED_IN_SPAN, eventId, from, to, eventId, from, to));
    changed.push(...touched.filter(({ version }) => version <= to));
  }
  return changed.sort((a, b) => a.version - b.version).slice(0, limit);
}

/**
 * Which of some codes are tickets of an organization's other events.
 * @param {Queries} db
 * @param {{orgId: string, eventId: string}} event
 * @param {string[]} codes
 * @returns {Promise<string[]>}
 */
export async function findCodesElsewhere(db, { orgId, eventId }, codes) {
  const slices = await inSlices(codes, (slice) =>
    db.all(
      `SELECT code FROM tickets WHERE code IN (${marks(slice.length)})
       AND event_id IN (SELECT id FROM events WHERE org_id = ? AND id <> ?)`,
      ...[...slice, orgId, eventId],
    ),
  );
  return slices.flat().map(({ code }) => code);
}

/**
 * @param {Queries} tx
 * @param {Pick<Ticket, 'id' | 'status' | 'version'>} ticket
 * @param {number} now
 */
export async function updateTicket(tx, { id, status, version }, now) {
  await tx.run(
    'UPDATE tickets SET status = ?, version = ?, updated_at = ? WHERE id = ?',
    ...[status, version, now, id],
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<{tickets: number, valid: number}>}
 */
export function countTickets(db, eventId) {
  return db.get(
    `SELECT COUNT(*) AS tickets, COUNT(CASE WHEN status = 'valid' THEN 1 END) AS valid
     FROM tickets WHERE event_id = ?`,
    eventId,
  );
}
