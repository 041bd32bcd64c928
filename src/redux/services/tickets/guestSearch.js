import { addHeadcounts } from '../../../../rules/headcount.js';
import { bestMatches, prepareForSearch } from '../../../../rules/search.js';

/** @import {ListedTicket} from '../../../../rules/api.js' */

/**
 * How a ticket stands at a door. The numbers are people.
 * @typedef {object} Standing
 * @property {number} expected None if the door could not admit the ticket today.
 * @property {number} came Of those.
 * @property {number} inside At the door's checkpoint, expected or not.
 * @property {import('../../../../rules/headcount.js').Headcount[]} headcounts
 */
/** @typedef {import('../../../../rules/search.js').Prepared & {code: string, standing: Standing}} Guest */
/** @typedef {keyof typeof FILTERS} GuestFilter */

/** How long tickets are prepared before a scan gets its turn, in milliseconds. */
const SLICE = 4;

const FILTERS = {
  everyone: undefined,
  'not-arrived': (/** @type {Guest} */ { standing }) => standing.came < standing.expected,
  inside: (/** @type {Guest} */ { standing }) => standing.inside > 0,
};

/**
 * The guests of one event as one door sees them. A search is one pass over their prepared text.
 * @param {{ticketList: import('./ticketList.js').TicketList, clock: import('../clock.js').Clock}} services
 * @param {string} eventId
 * @param {(listed: ListedTicket) => Standing} standingOf
 * @param {() => void} onCaughtUp Called whenever every ticket that has changed is prepared.
 */
export function createGuestSearch({ ticketList, clock }, eventId, standingOf, onCaughtUp) {
  /** @type {Guest[]} An array, since a pass over a map costs twice as much with no JIT. */
  const guests = [];
  /** @type {Map<string, number>} Each code's place in it. */
  const places = new Map();
  /** @type {Iterator<string>[]} The codes that have yet to be prepared. */
  const waiting = [];
  /** @type {(() => void) | null} */
  let cancelWork = null;
  const totals = { came: 0, expected: 0 };
  /** @type {Map<string, import('../../../../rules/headcount.js').Headcount>} */
  const checkpoints = new Map();

  /**
   * @param {Standing} standing
   * @param {1 | -1} sign
   */
  function tally({ expected, came, headcounts }, sign) {
    totals.expected += sign * expected;
    totals.came += sign * came;
    addHeadcounts(checkpoints, headcounts, sign);
  }

  /** @param {string} code */
  function remove(code) {
    const place = places.get(code);
    if (place === undefined) return;
    tally(guests[place].standing, -1);
    guests[place] = guests[guests.length - 1];
    places.set(guests[place].code, place);
    guests.pop();
    places.delete(code);
  }

  /** @param {string} code */
  function prepare(code) {
    remove(code);
    const listed = ticketList.get(eventId, code);
    if (!listed) return;
    const standing = standingOf(listed);
    places.set(code, guests.length);
    guests.push(Object.assign(prepareForSearch(listed), { code, standing }));
    tally(standing, 1);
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

  const reviewAll = () => review([...(ticketList.of(eventId)?.contents.tickets.keys() ?? [])]);
  reviewAll();
  const unsubscribe = ticketList.subscribe((changedEventId, codes) => {
    if (changedEventId === eventId && codes.length > 0) review(codes);
  });

  return {
    review,
    reviewAll,
    /** In people. `came` is of those expected, and `checkpoints` has everyone at each one. */
    count: () => ({ ...totals, checkpoints: new Map(checkpoints) }),

    /**
     * @param {{query: string, filter: GuestFilter, limit: number, exempt?: string[]}} request The
     *   filter does not hide the guests whose codes are in `exempt`.
     * @returns {string[]} Codes, the best match first.
     */
    find({ query, filter, limit, exempt = [] }) {
      const passes = FILTERS[filter];
      const isWanted =
        passes && ((/** @type {Guest} */ guest) => passes(guest) || exempt.includes(guest.code));
      return bestMatches(guests, query, limit, isWanted).map(({ code }) => code);
    },

    close() {
      unsubscribe();
      cancelWork?.();
    },
  };
}

/** @typedef {ReturnType<typeof createGuestSearch>} GuestSearch */
