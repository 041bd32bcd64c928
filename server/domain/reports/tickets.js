/** An event's tickets as the organizer reads them in an export. */
import { checkpointsIn, firstWayIn } from '../../../rules/entries.js';
import { partyAt, publicStatus } from '../../../rules/verdict.js';
import { everyTicket } from '../tickets/tickets.js';
import { countingTime, isoTime, isoTimeOrNull } from '../times.js';

/**
 * @param {import('../../db/tickets.js').Ticket} ticket
 * @param {import('../../db/events.js').Event} event
 * @param {number} at Its day is the one that a daily event counts.
 */
function reportTicket(ticket, { daily, timezone }, at) {
  const { inside, came } = partyAt(ticket, { daily, timezone }, at);
  const { status, reason } = publicStatus(ticket.status);
  const main = firstWayIn(ticket.entries, '');
  return {
    code: ticket.code,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
    status,
    reason,
    checkedInAt: isoTimeOrNull(main?.at ?? null),
    doorLabel: main?.doorLabel ?? null,
    note: ticket.note,
    validFrom: isoTimeOrNull(ticket.validFrom),
    validUntil: isoTimeOrNull(ticket.validUntil),
    checkpoints: namedWaysIn(ticket.entries)
      .map(({ checkpoint, at }) => `${checkpoint} ${isoTime(at)}`)
      .join('\n'),
    partySize: ticket.partySize,
    buyerName: ticket.buyerName,
    order: ticket.order,
    otherName: ticket.otherName,
    inside,
    came,
    attention: ticket.attention === 1,
    entries: ticket.entries
      .filter(({ undoneAt }) => undoneAt === null)
      .sort((a, b) => a.at - b.at)
      .map(({ at, direction, people, checkpoint }) =>
        `${isoTime(at)} ${direction} ${people} ${checkpoint}`.trim(),
      )
      .join('\n'),
  };
}

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {number} now
 */
export async function* ticketPages(db, event, now) {
  const at = countingTime(event, now);
  for await (const page of everyTicket(db, event.id)) {
    yield page.map((ticket) => reportTicket(ticket, event, at));
  }
}

/** @param {import('../../db/tickets.js').Entry[]} entries The result has the first way in at each checkpoint but the main one. */
const namedWaysIn = (entries) =>
  checkpointsIn(entries).flatMap(
    (checkpoint) => (checkpoint && firstWayIn(entries, checkpoint)) || [],
  );
