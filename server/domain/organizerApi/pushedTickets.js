import { setImmediate } from 'node:timers/promises';
import { cached } from '../../cached.js';
import { findTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { checkLabel } from '../text.js';
import {
  applyTickets,
  requireWellFormed,
  TICKETS_PER_TRANSACTION,
} from '../tickets/ticketSource.js';
import { isNow, parseTime, parseValidFrom, parseValidUntil } from '../times.js';

/** @import {SourceTicket} from '../tickets/ticketNews.js' */
/** @import {Event} from '../../db/events.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/**
 * @typedef {{id: string, at?: string, checkpoint?: string | null, direction?: 'in' | 'out',
 *   people?: number, isUndone?: boolean}} PushedEntry
 */
/**
 * @typedef {{code: string, status?: SourceTicket['status'], partySize?: number | null,
 *   reason?: string | null, attention?: boolean, entries?: PushedEntry[]} & Partial<Record<'holderName' | 'ticketType' | 'note' | 'buyerName'
 *   | 'order' | 'validFrom' | 'validUntil', string | null>>} PushedTicket
 */

/** A batch is one transaction, so it applies whole or not at all. */
export const PUSH_LIMIT = TICKETS_PER_TRANSACTION;
export const PUSH_ENTRY_LIMIT = 5000;
const READ_AT_A_TIME = 100;

/**
 * Applies a platform's batch, or refuses all of it and names each bad item.
 * @param {import('../../db/connection.js').Database} db
 * @param {Event} event
 * @param {(PushedTicket | Refusal)[]} items A refusal stands for an item of the wrong shape.
 * @param {() => number} now
 */
export async function pushTickets(db, event, items, now) {
  const reader = ticketReader(event, now());
  /** @type {{index: number, message: string}[]} */
  const problems = [];
  /**
   * Reading times is slow, so doors are answered on the way.
   * @template {{index: number}} T, R
   * @param {T[]} list
   * @param {(one: T) => R} read
   */
  async function readEach(list, read) {
    const results = [];
    for (const [place, one] of list.entries()) {
      if (place % READ_AT_A_TIME === READ_AT_A_TIME - 1) await setImmediate();
      try {
        results.push(read(one));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        problems.push({ index: one.index, message: error.message });
      }
    }
    return results;
  }

  const read = await readEach(
    items.map((item, index) => ({ item, index })),
    reader.read,
  );
  const timed = read.filter(({ item }) => item.validFrom || item.validUntil);
  const found = await findTickets(
    db,
    event.id,
    timed.map(({ ticket }) => ticket.code),
    { scope: { since: now(), from: now() } },
  );
  const stored = new Map(found.map((ticket) => [ticket.code, ticket]));
  const tickets = await readEach(read, ({ item, ticket }) => ({
    ...ticket,
    ...reader.readValidity(item, stored.get(ticket.code)),
  }));
  problems.sort((a, b) => a.index - b.index);
  if (problems.length > 0) {
    const faults = problems.map(({ index, message }) => `tickets[${index}]: ${message}`);
    throw new Refusal('invalid', `No ticket was saved. ${faults.join(' ')}`, { problems });
  }
  return applyTickets(db, event.id, tickets, { source: 'platform', now });
}

/**
 * @param {Event} event
 * @param {number} now
 */
function ticketReader(event, now) {
  const { id: eventId, timezone } = event;
  const readTime = timeReader((text, stored) => parseTime(text, timezone, now, stored));
  const readFrom = timeReader((text, stored) => parseValidFrom(text, event, now, stored));
  const readUntil = timeReader((text, stored) => parseValidUntil(text, event, now, stored));
  /** @type {Map<string, number>} */
  const places = new Map();

  /**
   * @param {PushedEntry} entry
   * @returns {import('../tickets/ticketSource.js').SourceEntry}
   */
  const readEntry = ({ id, at, checkpoint, direction = 'in', people, isUndone }) => ({
    id: checkLabel(id, "An entry's id"),
    at: readTime(at) ?? undefined,
    checkpoint: checkpoint ? checkLabel(checkpoint, "A checkpoint's name") : '',
    direction,
    people,
    isUndone,
  });

  return {
    /** @param {{item: PushedTicket | Refusal, index: number}} place */
    read({ item, index }) {
      if (item instanceof Refusal) throw item;
      const given = {
        code: item.code,
        // A ticket that was read from here may be sent back as it is.
        status: item.status === 'void' && item.reason === 'unpaid' ? item.reason : item.status,
        attention: item.attention === undefined ? undefined : Number(item.attention),
        holderName: emptyIfNull(item.holderName),
        ticketType: emptyIfNull(item.ticketType),
        note: emptyIfNull(item.note),
        buyerName: emptyIfNull(item.buyerName),
        order: emptyIfNull(item.order),
        partySize: item.partySize === null ? 1 : item.partySize,
        entries: item.entries?.map(readEntry),
      };
      const ticket = requireWellFormed(given, eventId);
      const earlier = places.get(ticket.code);
      if (earlier !== undefined)
        throw new Refusal('invalid', `Its code is also that of tickets[${earlier}].`);
      places.set(ticket.code, index);
      return { item, ticket, index };
    },

    /**
     * A time that comes alone must fit the other one, as it is stored.
     * @param {PushedTicket} item
     * @param {Ticket} [stored]
     */
    readValidity(item, stored) {
      const validFrom = readFrom(item.validFrom, stored?.validFrom);
      const validUntil = readUntil(item.validUntil, stored?.validUntil);
      const from = validFrom === undefined ? stored?.validFrom : validFrom;
      const until = validUntil === undefined ? stored?.validUntil : validUntil;
      if ((from ?? -Infinity) <= (until ?? Infinity)) return { validFrom, validUntil };
      throw new Refusal('invalid', 'A ticket cannot expire before it becomes valid.');
    },
  };
}

/** @param {string | null} [text] */
const emptyIfNull = (text) => (text === null ? '' : text);

/**
 * Many tickets share a few times, and reading one in a time zone is slow.
 * @param {(text: string, stored?: number | null) => number} parse
 */
function timeReader(parse) {
  const parseOnce = cached((/** @type {string} */ text) => parse(text));
  return (
    /** @type {string | null | undefined} */ text,
    /** @type {number | null} */ stored = null,
  ) => {
    if (!text) return text === undefined ? undefined : null;
    return isNow(text) ? parse(text, stored) : parseOnce(text);
  };
}
