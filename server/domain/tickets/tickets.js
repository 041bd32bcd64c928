import { CODE_RULE, namesOtherEvent, readCodes } from '../../../rules/ticketCode.js';
import { verdict } from '../../../rules/verdict.js';
import { addAdmissions, listUndone } from '../../db/entries.js';
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets, insertTickets, newTicketId, updateTicket } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { lockEvent } from '../changes/versions.js';
import { admitEarlierGreens } from '../checkIn/lateAdmissions.js';

/** @typedef {import('../../db/connection.js').Database} Database */
/** @typedef {import('../../db/queries.js').Queries} Queries */
/** @typedef {import('../../db/tickets.js').Ticket} Ticket */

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
 * The ticket that a door would find for a code or for the whole text of a barcode.
 * @param {Queries} db
 * @param {{id: string, name: string, barcode: string | null}} event
 * @param {string} text
 */
export async function resolveTicket(db, event, text) {
  const reading = readCodes(text, event.barcode);
  if (reading.length === 0) throw new Refusal('invalid', CODE_RULE);
  if (namesOtherEvent(reading[0], event.id)) {
    throw new Refusal('invalid', 'That code names another event.');
  }
  const codes = reading.map(({ code }) => code);
  const found = await findTickets(db, event.id, codes);
  const ticket = found.find(({ code }) => code === codes[0]) ?? found[0];
  if (ticket) return ticket;
  throw new Refusal('not_found', `${event.name} has no ticket with the code "${codes.at(-1)}".`);
}

/**
 * A ticket as the verdict reads it.
 * @param {Ticket} ticket
 * @param {string} checkpoint
 * @returns {import('../../../rules/verdict.js').TicketAtDoor}
 */
export function atCheckpoint(ticket, checkpoint) {
  const { status, ticketType, validFrom, validUntil } = ticket;
  const isUsed = admissionAt(ticket, checkpoint) !== undefined;
  return { status, ticketType, validFrom, validUntil, isUsed };
}

/**
 * A ticket's undone check-ins, and what each door would say to it if it were open. Nothing is spent.
 * @param {Queries} db
 * @param {string} eventId
 * @param {Ticket} ticket
 * @param {number} at
 */
export async function inspectTicket(db, eventId, ticket, at) {
  const scan = { parsed: { code: ticket.code, eventId: null }, eventId, hasAccess: true, at };
  const sessions = (await listSessionsOf(db, eventId)).map((session) => ({
    ...session,
    ruling: verdict({
      ...scan,
      admits: session.admits,
      ticket: atCheckpoint(ticket, session.checkpoint),
    }),
  }));
  return { sessions, undone: await listUndone(db, ticket.id) };
}

/**
 * Adds tickets that are known to be well formed, and gives their ids.
 * @param {Database} db
 * @param {string} eventId
 * @param {NewTicket[]} tickets
 * @param {number} now
 */
export function addTickets(db, eventId, tickets, now) {
  return db.transaction(async (tx) => {
    const { nextVersion } = await lockEvent(tx, eventId);
    const [taken] = await findTickets(
      tx,
      eventId,
      tickets.map(({ code }) => code),
    );
    if (taken) {
      throw new Refusal(
        'conflict',
        `The event already has a ticket with the code "${taken.code}".`,
      );
    }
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
    await admitEarlierGreens(tx, eventId, rows);
    return rows.map(({ id }) => id);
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
    await updateTicket(tx, { id: ticket.id, status, version: nextVersion() }, now);
  });
}
