import { createEventList } from './eventList.js';
import { EMPTY_HEAD, readLists } from './pages.js';

/** @import {ListedTicket} from '../../../../rules/api.js' */
/** @typedef {{eventId: string, takenAt: string, count: number, isSaved: boolean}} ListSummary */

/**
 * The tickets of each event at which the user has an open or coming door. They stay out of Redux,
 * where one update of a large list costs tens of milliseconds.
 * @param {Parameters<typeof createEventList>[0]} services
 */
export function createTicketList(services) {
  /** @type {Map<string, import('./eventList.js').EventList>} */
  const lists = new Map();
  /** @type {Set<(eventId: string, codes: string[]) => void>} */
  const listeners = new Set();

  /** @param {Parameters<typeof createEventList>[1]} stored */
  function open(stored) {
    const { eventId } = stored;
    const tell = (/** @type {string[]} */ codes) =>
      listeners.forEach((hear) => hear(eventId, codes));
    lists.set(eventId, createEventList(services, stored, tell));
  }

  return {
    async load() {
      for (const stored of await readLists(services.storage)) open(stored);
    },

    /**
     * Makes room for these events' tickets, and erases those of all others.
     * @param {string[]} eventIds
     * @returns {string[]} The events whose lists it has erased.
     */
    keepOnly(eventIds) {
      const others = [...lists.keys()].filter((eventId) => !eventIds.includes(eventId));
      for (const eventId of others) {
        lists.get(eventId)?.erase();
        lists.delete(eventId);
      }
      for (const eventId of eventIds) {
        if (!lists.has(eventId)) open({ eventId, head: EMPTY_HEAD, pages: [] });
      }
      return others;
    },

    /** @param {string} eventId */
    of: (eventId) => lists.get(eventId),

    /**
     * @param {string} eventId
     * @param {string} code
     */
    get: (eventId, code) => lists.get(eventId)?.contents.get(code),

    /**
     * @param {string} eventId
     * @param {ListedTicket | undefined} listed
     */
    learn: (eventId, listed) => listed && lists.get(eventId)?.learn(listed),

    /**
     * When the list was last known to be current. Nothing until a whole one has come.
     * @param {string} eventId
     */
    takenAt: (eventId) => lists.get(eventId)?.contents.takenAt ?? undefined,

    /**
     * Whether the list in hand is not of the server's present timeline.
     * @param {string} eventId
     */
    isOutdated(eventId) {
      const contents = lists.get(eventId)?.contents;
      return !!contents?.takenAt && !contents.cursor;
    },

    cursors: () => [...lists.values()].flatMap(({ contents }) => contents.cursor ?? []),

    /** @returns {ListSummary[]} Of the lists that are whole. */
    summaries: () =>
      [...lists].flatMap(([eventId, { contents, isFailing }]) => {
        const { takenAt, tickets } = contents;
        return takenAt ? { eventId, takenAt, count: tickets.size, isSaved: !isFailing() } : [];
      }),

    /** @param {(eventId: string, codes: string[]) => void} listener Hears which tickets changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** @typedef {ReturnType<typeof createTicketList>} TicketList */
