/** Keeps an event's tickets ready for the doors' search, so that each query reads only what has changed. */
import { oneAtATime } from '../../../rules/oneAtATime.js';
import { bestMatches, prepareForSearch } from '../../../rules/search.js';
import { listChangedTickets, NO_ENTRIES } from '../../db/tickets.js';
import { headOf } from '../timeline/cursors.js';
import { pauseForDoors } from '../timeline/versions.js';
import { everyTicket } from './tickets.js';

/** @import {Database} from '../../db/connection.js' */

const PAGE_SIZE = 1000;
/** An index that nobody has used for this long is dropped, and its names with it. */
const IDLE = 10 * 60 * 1000;

/** @type {WeakMap<Database, Map<string, ReturnType<typeof newIndex>>>} By event. */
const indexes = new WeakMap();

/**
 * @param {Database} db
 * @param {string} eventId
 * @param {() => void} drop
 */
function newIndex(db, eventId, drop) {
  /** @type {(import('../../../rules/search.js').Prepared & {code: string})[]} */
  const tickets = [];
  /** @type {Map<string, number>} */
  const places = new Map();
  /** @type {number | undefined} */
  let after;

  /** @param {import('../../db/tickets.js').Ticket[]} page */
  function take(page) {
    for (const ticket of page) {
      const { code } = ticket;
      const place = places.get(code) ?? tickets.length;
      places.set(code, place);
      tickets[place] = Object.assign(prepareForSearch(ticket), { code });
    }
  }

  async function catchUp() {
    const { version } = await headOf(db, eventId);
    if (after === undefined)
      for await (const page of everyTicket(db, eventId, NO_ENTRIES)) take(page);
    after ??= version;
    while (after < version) {
      /** @type {number} */
      const upTo = Math.min(after + PAGE_SIZE, version);
      const span = { after, upTo, limit: PAGE_SIZE, scope: NO_ENTRIES };
      take(await listChangedTickets(db, eventId, span));
      after = upTo;
      if (after < version) await pauseForDoors();
    }
  }
  return { tickets, catchUp: oneAtATime(catchUp).run, idle: setTimeout(drop, IDLE).unref() };
}

/**
 * @param {Database} db
 * @param {string} eventId
 * @param {string} query
 * @param {number} limit
 * @returns {Promise<string[]>} The best match first.
 */
export async function searchCodes(db, eventId, query, limit) {
  const byEvent = indexes.get(db) ?? new Map();
  /** @type {ReturnType<typeof newIndex>} */
  const index = byEvent.get(eventId) ?? newIndex(db, eventId, () => byEvent.delete(eventId));
  indexes.set(db, byEvent.set(eventId, index));
  index.idle.refresh();
  await index.catchUp();
  return bestMatches(index.tickets, query, limit).map(({ code }) => code);
}
