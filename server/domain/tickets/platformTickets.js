import { Refusal } from '../../refusal.js';
import { parseDeadline, parseTime } from '../times.js';
import { applyTickets, requireWellFormed, TICKETS_PER_TRANSACTION } from './ticketSource.js';

/** @import {SourceTicket} from './ticketNews.js' */
/** @import {Event} from '../../db/events.js' */
/**
 * @typedef {{code: string, holderName?: string | null, ticketType?: string | null, note?: string | null,
 *   status?: SourceTicket['status'], validFrom?: string | null, validUntil?: string | null}} PushedTicket
 */

/** A batch is one transaction, so it applies whole or not at all. */
export const PUSH_LIMIT = TICKETS_PER_TRANSACTION;

/**
 * Applies a platform's batch, or refuses all of it and names each bad item.
 * @param {import('../../db/connection.js').Database} db
 * @param {Event} event
 * @param {(PushedTicket | Refusal)[]} items A refusal stands for an item of the wrong shape.
 * @param {() => number} now
 */
export function pushTickets(db, event, items, now) {
  const read = ticketReader(event, now());
  /** @type {{index: number, message: string}[]} */
  const problems = [];
  const tickets = items.flatMap((item, index) => {
    try {
      if (item instanceof Refusal) throw item;
      return read(item, index);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ index, message: error.message });
      return [];
    }
  });
  if (problems.length > 0) {
    const faults = problems.map(({ index, message }) => `tickets[${index}]: ${message}`);
    throw new Refusal('invalid', `No ticket was saved. ${faults.join(' ')}`, { problems });
  }
  return applyTickets(db, event.id, tickets, { source: 'platform', now });
}

/**
 * @param {Event} event
 * @param {number} now
 * @returns {(item: PushedTicket, index: number) => SourceTicket}
 */
function ticketReader({ id: eventId, timezone }, now) {
  const readFrom = timeReader((text) => parseTime(text, timezone, now));
  const readUntil = timeReader((text) => parseDeadline(text, timezone, now));
  /** @type {Map<string, number>} */
  const places = new Map();
  return ({ code, status, holderName, ticketType, note, validFrom, validUntil }, index) => {
    const said = {
      code,
      status,
      holderName: emptyIfNull(holderName),
      ticketType: emptyIfNull(ticketType),
      note: emptyIfNull(note),
      validFrom: readFrom(validFrom),
      validUntil: readUntil(validUntil),
    };
    const ticket = requireWellFormed(said, eventId);
    const earlier = places.get(ticket.code);
    if (earlier !== undefined)
      throw new Refusal('invalid', `Its code is also that of tickets[${earlier}].`);
    places.set(ticket.code, index);
    return ticket;
  };
}

/** @param {string | null} [text] */
const emptyIfNull = (text) => (text === null ? '' : text);

/**
 * Many tickets share a few times, and reading one in a time zone is slow.
 * @param {(text: string) => number} parse
 */
function timeReader(parse) {
  /** @type {Map<string, number>} */
  const known = new Map();
  return (/** @type {string | null | undefined} */ text) => {
    if (!text) return text === undefined ? undefined : null;
    return known.get(text) ?? known.set(text, parse(text)).get(text);
  };
}
