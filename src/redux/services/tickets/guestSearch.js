import { fold, foldName, wordsOf } from './searchText.js';

/**
 * A ticket, prepared for the search.
 * @typedef {object} Guest
 * @property {string} code
 * @property {string} name Folded.
 * @property {string} text The folded name and code. It also gives the order of the results.
 * @property {'in' | 'awaited' | null} standing Null when the door would not let the ticket in.
 */

/** How long tickets are prepared before a scan gets its turn, in milliseconds. */
const SLICE = 4;
/** Sorts tickets with no name after all others. */
const NO_NAME = '\uffff';
/** A shorter word would be found in too many codes by chance. */
const SHORTEST_CODE_PART = 3;

/**
 * The guests of one event as one door sees them. A search is one pass over their prepared text.
 * @param {{ticketList: import('./ticketList.js').TicketList, clock: import('../clock.js').Clock}} services
 * @param {string} eventId
 * @param {(code: string) => Guest['standing']} standingOf
 * @param {() => void} onCaughtUp Called whenever every ticket that has changed is prepared.
 */
export function createGuestSearch({ ticketList, clock }, eventId, standingOf, onCaughtUp) {
  /** @type {Map<string, Guest>} */
  const guests = new Map();
  /** @type {Iterator<string>[]} The codes that have yet to be prepared. */
  const waiting = [];
  /** @type {(() => void) | null} */
  let cancelWork = null;
  const totals = { in: 0, awaited: 0 };

  /** @param {string} code */
  function prepare(code) {
    const before = guests.get(code)?.standing;
    if (before) totals[before] -= 1;
    const ticket = ticketList.get(eventId, code);
    if (!ticket) return void guests.delete(code);
    const [name, standing] = [foldName(ticket.holderName), standingOf(code)];
    guests.set(code, { code, name, text: `${name || NO_NAME}\t${fold(code)}`, standing });
    if (standing) totals[standing] += 1;
  }

  function work() {
    for (const end = clock.monotonic() + SLICE; waiting.length > 0 && clock.monotonic() < end;) {
      const next = waiting[0].next();
      if (next.done) waiting.shift();
      else prepare(next.value);
    }
    cancelWork = waiting.length > 0 ? clock.after(0, work) : null;
    if (!cancelWork) onCaughtUp();
  }

  /** @param {{values: () => Iterator<string>}} codes Their tickets, or this phone's scans of them, have changed. */
  function review(codes) {
    waiting.push(codes.values());
    cancelWork ??= clock.after(0, work);
  }

  review([...(ticketList.of(eventId)?.contents.tickets.keys() ?? [])]);
  const unsubscribe = ticketList.subscribe((changedEventId, codes) => {
    if (changedEventId === eventId && codes.length > 0) review(codes);
  });

  return {
    review,
    /** Of the valid tickets that the door lets in. */
    count: () => ({ inside: totals.in, expected: totals.in + totals.awaited }),

    /**
     * @param {{query: string, notArrivedOnly: boolean, limit: number}} request
     * @returns {string[]} Codes, by name.
     */
    find({ query, notArrivedOnly, limit }) {
      const words = wordsOf(query);
      if (words.length === 0 && query.trim()) return [];
      /** @type {Guest[]} */
      let first = [];
      let bar = NO_NAME + NO_NAME;
      const keepFirst = () => first.sort((a, b) => (a.text < b.text ? -1 : 1)).slice(0, limit);
      for (const guest of guests.values()) {
        if (guest.text >= bar || (notArrivedOnly && guest.standing !== 'awaited')) continue;
        let found = 0;
        for (; found < words.length; found += 1) {
          const word = words[found];
          if (!(word.length < SHORTEST_CODE_PART ? guest.name : guest.text).includes(word)) break;
        }
        if (found < words.length || first.push(guest) < 2 * limit) continue;
        first = keepFirst();
        bar = first[limit - 1].text;
      }
      return keepFirst().map(({ code }) => code);
    },

    close() {
      unsubscribe();
      cancelWork?.();
    },
  };
}

/** @typedef {ReturnType<typeof createGuestSearch>} GuestSearch */
