/** An event's tickets as the organizer reads them in an export. */
import { firstWayIn, namedWaysIn } from '../../../rules/entries.js';
import { listTickets } from '../../db/tickets.js';
import { isoTime, isoTimeOrNull } from '../times.js';

const PAGE_SIZE = 2000;

/** @param {import('../../db/tickets.js').Ticket} ticket */
function reportTicket(ticket) {
  const main = firstWayIn(ticket.entries, '');
  return {
    code: ticket.code,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
    status: ticket.status,
    checkedInAt: isoTimeOrNull(main?.at ?? null),
    doorLabel: main?.doorLabel ?? null,
    note: ticket.note,
    validFrom: isoTimeOrNull(ticket.validFrom),
    validUntil: isoTimeOrNull(ticket.validUntil),
    checkpoints: namedWaysIn(ticket.entries)
      .map(({ checkpoint, at }) => `${checkpoint} ${isoTime(at)}`)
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
