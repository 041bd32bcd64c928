/** The page of slips that an organizer prints and hands out. */
import { countPrintable, markPrinted, NO_ENTRIES } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { quote, STATUS_LABELS } from '../../wording.js';
import { daysOf } from '../tickets/days.js';
import { everyTicket, resolveTicket } from '../tickets/tickets.js';
import { compareNames, inPages, sortGently } from './sorting.js';

/** @import {Database} from '../../db/connection.js' */
/** @import {Event} from '../../db/events.js' */

/** At most about 50 ms of work, with the longest codes. Then doors are answered. */
const SLIPS_A_STEP = 125;

export { countPrintable as countSlips };

/**
 * The valid tickets whose guest is not erased, by their groups and names.
 * @param {Database} db
 * @param {Event} event
 * @param {boolean} [changed]
 */
async function slipsOf(db, event, changed) {
  const tickets = [];
  for await (const page of everyTicket(db, event.id, NO_ENTRIES)) {
    tickets.push(
      ...page.filter((t) => t.status === 'valid' && !t.erased && !(changed && t.printed)),
    );
  }
  if (tickets.length === 0) {
    const which = changed ? 'that is new or changed since the last printing' : 'to print';
    throw new Refusal('not_found', `${event.name} has no valid ticket ${which}.`);
  }
  return sortGently(
    tickets,
    (a, b) =>
      (a.slipGroup === b.slipGroup ? 0 : compareNames(a.slipGroup, b.slipGroup)) ||
      compareNames(a.holderName, b.holderName),
  );
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {string[]} codes
 */
async function namedSlips(db, event, codes) {
  const tickets = await Promise.all(codes.map((code) => resolveTicket(db, event, code)));
  const refused = tickets.find(({ status }) => status !== 'valid');
  if (!refused) return [...new Map(tickets.map((ticket) => [ticket.code, ticket])).values()];
  const status = STATUS_LABELS[refused.status].toLowerCase();
  throw new Refusal(
    'conflict',
    `The ticket ${quote(refused.code)} is ${status}, so no door would admit it.`,
  );
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {{codes?: string[], changed?: boolean, language?: string, onProgress?: (done: number, total: number) => void}} which By default, all.
 * @returns The slips count as printed once `html` has been read to its end.
 */
export async function printSlips(db, event, { codes, changed, language, onProgress }) {
  // These load slowly, and no other command needs them.
  const { wordsToPrint } = await import('../../pages/languages.js');
  const { ticketSheet } = await import('../../pages/ticketSheet.js');
  const sheet = ticketSheet(event, daysOf(event), wordsToPrint(language));
  const tickets = await (codes ? namedSlips(db, event, codes) : slipsOf(db, event, changed));
  const version = tickets.reduce((latest, ticket) => Math.max(latest, ticket.version), 0);

  async function* html() {
    yield sheet.start;
    let done = 0;
    for await (const page of inPages(tickets, SLIPS_A_STEP)) {
      yield page.map(sheet.slipOf).join('');
      done += page.length;
      onProgress?.(done, tickets.length);
    }
    yield sheet.end;
    const ids = tickets.filter(({ printed }) => !printed).map(({ id }) => id);
    for await (const page of inPages(ids, 1000)) {
      await db.transaction((tx) => markPrinted(tx, page, version));
    }
  }
  return { count: tickets.length, html: html() };
}
