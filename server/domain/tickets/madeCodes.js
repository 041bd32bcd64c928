import { randomInt } from 'node:crypto';
import { readWord } from './ticketNews.js';

/** @import {SourceTicket} from './ticketNews.js' */
/** @typedef {Pick<SourceTicket, 'holderName' | 'ticketType' | 'note' | 'status' | 'guest'>} Guest */

/** No two look alike, and with no vowels they spell nothing. */
const SYMBOLS = '23456789BCDFGHJKMNPQRSTVWXZ';
const LENGTH = 10;

const newCode = () =>
  `G-${Array.from({ length: LENGTH }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join('')}`;

/** @param {Guest} guest */
const nameOf = ({ holderName }) =>
  (holderName ?? '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
/** @param {Guest} guest */
const identityOf = (guest) => `${nameOf(guest)}\n${guest.guest}`;
/** @param {Guest} guest */
const detailsOf = (guest) => `${identityOf(guest)}\n${guest.ticketType ?? ''}\n${guest.note ?? ''}`;

/**
 * From the surest match to the loosest, each as the keys of a stored guest and of a listed one.
 * The last two are for an e-mail address that has been added or removed.
 * @type {[(stored: Guest) => string, (listed: Guest) => string][]}
 */
const MATCHES = [
  [(g) => `${detailsOf(g)}\n${g.status}`, (g) => `${detailsOf(g)}\n${g.status ?? 'valid'}`],
  [detailsOf, detailsOf],
  [identityOf, identityOf],
  [identityOf, (g) => `${nameOf(g)}\n`],
  [(g) => `${nameOf(g)}\n`, identityOf],
];

/**
 * Fills in each empty code: with the one that was made for that guest before, else a new one.
 * @param {SourceTicket[]} tickets
 * @param {Map<string, import('../../db/ticketImport.js').FileWord>} stored By code.
 * @returns {Set<string>} The new codes.
 */
export function giveCodes(tickets, stored) {
  let waiting = tickets.filter(({ code }) => !code);
  if (waiting.length === 0) return new Set();
  const listed = new Set(tickets.map(({ code }) => code));
  let free = [...stored.values()]
    .filter(({ code }) => !listed.has(code))
    .map((ticket) => ({ ...readWord(ticket.said), code: ticket.code, id: ticket.id }))
    .filter(({ guest }) => guest !== null)
    // Ids count up, so namesakes who are otherwise alike keep their order.
    .sort((a, b) => (a.id < b.id ? 1 : -1));

  for (const [storedKey, listedKey] of MATCHES) {
    /** @type {Map<string, string[]>} */
    const codesByKey = new Map();
    for (const guest of free) {
      const key = storedKey(guest);
      if (!codesByKey.get(key)?.push(guest.code)) codesByKey.set(key, [guest.code]);
    }
    for (const ticket of waiting) ticket.code = codesByKey.get(listedKey(ticket))?.pop() ?? '';
    const given = new Set(waiting.map(({ code }) => code));
    free = free.filter(({ code }) => !given.has(code));
    waiting = waiting.filter(({ code }) => !code);
  }
  return new Set(waiting.map((ticket) => (ticket.code = newCode())));
}
