import { addAdmissions, listUndone } from '../db/admissions.js';
import { findTickets, insertTickets, newTicketId, updateTicketStatus } from '../db/tickets.js';
import { Refusal } from './refusal.js';
import { lockEvent } from './versions.js';

/** @typedef {import('../db/connection.js').Database} Database */
/** @typedef {import('../db/queries.js').Queries} Queries */
/** @typedef {import('../db/tickets.js').Ticket} Ticket */

/**
 * @typedef {{code: string, checkedInAt?: number | null} &
 *   Partial<Omit<Ticket, 'id' | 'version' | 'admissions'>>} NewTicket
 */

/**
 * @param {Ticket} ticket
 * @param {string} checkpoint Empty for the event's main one.
 */
export const admissionAt = (ticket, checkpoint) =>
  ticket.admissions.find((admission) => admission.checkpoint === checkpoint);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} code
 */
export async function requireTicket(db, eventId, code) {
  const [ticket] = await findTickets(db, eventId, [code]);
  if (ticket) return ticket;
  throw new Refusal('not_found', `The event has no ticket with the code "${code}".`);
}

/**
 * A ticket with the check-ins of it that were undone.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} code
 */
export async function ticketHistory(db, eventId, code) {
  const ticket = await requireTicket(db, eventId, code);
  return { ...ticket, undone: await listUndone(db, ticket.id) };
}

/**
 * Adds tickets whose codes are new to the event and known to be well formed.
 * @param {Database} db
 * @param {string} eventId
 * @param {NewTicket[]} tickets
 * @param {number} now
 */
export function addTickets(db, eventId, tickets, now) {
  return db.transaction(async (tx) => {
    const { nextVersion } = await lockEvent(tx, eventId);
    const rows = tickets.map((ticket) => ({
      id: newTicketId(),
      eventId,
      code: ticket.code,
      version: nextVersion(),
      status: ticket.status ?? 'valid',
      holderName: ticket.holderName ?? '',
      ticketType: ticket.ticketType ?? '',
      note: ticket.note ?? '',
      validFrom: ticket.validFrom ?? null,
      validUntil: ticket.validUntil ?? null,
      updatedAt: now,
      checkedInAt: ticket.checkedInAt ?? null,
    }));
    const noDoor = { eventId, checkpoint: '', sessionId: null, scanId: null };
    const admissions = rows.flatMap(({ id, version, checkedInAt }) =>
      checkedInAt === null ? [] : { ...noDoor, ticketId: id, version, checkedInAt },
    );
    await insertTickets(tx, rows);
    await addAdmissions(tx, admissions);
  });
}

/**
 * A check-in that the ticket has stays.
 * @param {Database} db
 * @param {{eventId: string, code: string, status: Ticket['status']}} change
 * @param {number} now
 */
export function setTicketStatus(db, { eventId, code, status }, now) {
  return db.transaction(async (tx) => {
    const { nextVersion } = await lockEvent(tx, eventId);
    const ticket = await requireTicket(tx, eventId, code);
    if (ticket.status === status) return;
    await updateTicketStatus(tx, { id: ticket.id, status, version: nextVersion() }, now);
  });
}
