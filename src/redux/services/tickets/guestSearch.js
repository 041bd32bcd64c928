import { isSameLabel } from '../../../../rules/verdict.js';
import { entryAt } from './entries.js';
import { createNameIndex } from './nameIndex.js';
import { fold, foldName, wordsOf } from './searchText.js';

/** @typedef {import('./nameIndex.js').Line & {isExpected: boolean}} Guest */
/** @typedef {{checkpoint?: string, admits?: string[]}} DoorRules */

/** How long the index is worked on before a scan gets its turn, in milliseconds. */
const SLICE = 4;
/** Sorts tickets with no name after all others. */
const NO_NAME = '\uffff';

/**
 * The guests of one event as one door sees them. It follows the list, a slice at a time.
 * @param {{ticketList: import('./ticketList.js').TicketList, clock: import('../clock.js').Clock}} services
 * @param {string} eventId
 * @param {DoorRules} rules
 * @param {() => void} onCaughtUp Called whenever the index has caught up with the list.
 */
export function createGuestSearch(
  { ticketList, clock },
  eventId,
  { checkpoint, admits = [] },
  onCaughtUp,
) {
  const index = createNameIndex();
  /** @type {Map<string, Guest>} */
  const guests = new Map();
  /** @type {Iterator<string>[]} The codes that the index has yet to look at. */
  const waiting = [];
  /** @type {(() => void) | null} */
  let cancelWork = null;
  const totals = { expected: 0, awaited: 0 };

  /**
   * @param {Guest} guest
   * @param {number} sign
   */
  function count({ isExpected, isAwaited }, sign) {
    totals.expected += sign * +isExpected;
    totals.awaited += sign * +isAwaited;
  }

  /** @param {string} code */
  function review(code) {
    const ticket = ticketList.get(eventId, code);
    const name = ticket && foldName(ticket.holderName);
    let guest = guests.get(code);
    if (guest) count(guest, -1);
    if (guest && guest.name !== name) {
      index.remove(guest);
      guests.delete(code);
      guest = undefined;
    }
    if (!ticket || name === undefined) return;
    const isExpected =
      ticket.status === 'valid' &&
      (admits.length === 0 || admits.some((type) => isSameLabel(type, ticket.ticketType)));
    const isAwaited = isExpected && !entryAt(ticket, checkpoint);
    if (guest) {
      guest.isExpected = isExpected;
      index.setAwaited(guest, isAwaited);
    } else {
      guest = { code, name, text: `${name || NO_NAME}\t${fold(code)}`, isExpected, isAwaited };
      guests.set(code, guest);
      index.add(guest);
    }
    count(guest, 1);
  }

  /** Returns false when nothing was left to do. */
  function step() {
    if (waiting.length === 0) return index.sealOne();
    const next = waiting[0].next();
    if (next.done) waiting.shift();
    else review(next.value);
    return true;
  }

  function work() {
    const end = clock.monotonic() + SLICE;
    const wasBehind = waiting.length > 0;
    let isBusy;
    do isBusy = step();
    while (isBusy && clock.monotonic() < end);
    cancelWork = isBusy ? clock.after(0, work) : null;
    if (wasBehind && waiting.length === 0) onCaughtUp();
  }

  /** @param {Iterator<string>} codes */
  function add(codes) {
    waiting.push(codes);
    cancelWork ??= clock.after(0, work);
  }

  add(ticketList.of(eventId)?.contents.tickets.keys() ?? [].values());
  const unsubscribe = ticketList.subscribe((changedEventId, codes) => {
    if (changedEventId === eventId && codes.length > 0) add(codes.values());
  });

  return {
    /**
     * @param {Iterable<string>} alsoIn Codes that the list does not yet show as checked in.
     * @returns {{inside: number, expected: number}} Of the valid tickets that the door lets in.
     */
    count(alsoIn) {
      let inside = totals.expected - totals.awaited;
      for (const code of alsoIn) if (guests.get(code)?.isAwaited) inside += 1;
      return { inside, expected: totals.expected };
    },

    /**
     * @param {{query: string, notArrivedOnly: boolean, limit: number}} request
     * @param {{has: (code: string) => boolean}} alsoIn
     * @returns {string[]} Codes, by name.
     */
    find({ query, notArrivedOnly, limit }, alsoIn) {
      /** @type {string[]} */
      const codes = [];
      const words = wordsOf(query);
      if (words.length === 0 && query.trim()) return codes;
      index.find({ words, awaitedOnly: notArrivedOnly }, ({ code }) => {
        if (!notArrivedOnly || !alsoIn.has(code)) codes.push(code);
        return codes.length < limit;
      });
      return codes;
    },

    close() {
      unsubscribe();
      cancelWork?.();
    },
  };
}

/** @typedef {ReturnType<typeof createGuestSearch>} GuestSearch */
