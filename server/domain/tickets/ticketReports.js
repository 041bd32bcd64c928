/** An event's tickets as the organizer reads them in an export. */
import { listTickets } from '../../db/tickets.js';
import { isoTime, isoTimeOrNull } from '../times.js';
import { admissionAt } from './tickets.js';

const PAGE_SIZE = 2000;

/** @param {import('../../db/tickets.js').Ticket} ticket */
function reportTicket(ticket) {
  const main = admissionAt(ticket, '');
  return {
    code: ticket.code,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
    status: ticket.status,
    checkedInAt: isoTimeOrNull(main?.checkedInAt ?? null),
    doorLabel: main?.doorLabel ?? null,
    note: ticket.note,
    validFrom: isoTimeOrNull(ticket.validFrom),
    validUntil: isoTimeOrNull(ticket.validUntil),
    checkpoints: ticket.admissions
      .filter((admission) => admission !== main)
      .map(({ checkpoint, checkedInAt }) => `${checkpoint} ${isoTime(checkedInAt)}`)
      .join('\n'),
  };
}

/**
 * In the order of their codes.
 * @param {import('../../db/queries.js').Queries} db
 * @param {string} eventId
 */
export async function* ticketPages(db, eventId) {
  for (let afterCode = ''; ;) {
    const page = await listTickets(db, eventId, { afterCode, limit: PAGE_SIZE });
    if (page.length === 0) return;
    yield page.map(reportTicket);
    afterCode = page[page.length - 1].code;
  }
}
