import { createScanner } from './scan/scanner.js';

/** One request or loop at a time, with a note of whether another is wanted after it. */
const createLoop = () => ({
  /** @type {Promise<void> | null} */
  running: null,
  /** @type {AbortController | null} */
  attempt: null,
  runAgain: false,
  cancelWait: () => {},
});

const createFeed = () => ({ ...createLoop(), wantsDownload: false, failures: 0 });

/** What one store's flows share that is not state: timers and work in progress. */
export function createRuntime() {
  /** @type {Map<string, ReturnType<typeof createFeed>>} */
  const feeds = new Map();
  return {
    started: false,
    scanner: createScanner(),
    sync: { ...createLoop(), patient: false },
    /** @type {ReturnType<import('./services/index.js').Device['listenToRoom']> | null} */
    room: null,
    /** @type {import('./services/tickets/guestSearch.js').GuestSearch | null} */
    search: null,
    /** @param {string} eventId */
    feedOf(eventId) {
      const feed = feeds.get(eventId) ?? createFeed();
      feeds.set(eventId, feed);
      return feed;
    },
    /** @param {string[]} eventIds Requests for the lists of all others are given up. */
    keepFeeds(eventIds) {
      for (const [eventId, feed] of feeds) if (!eventIds.includes(eventId)) feed.attempt?.abort();
    },
  };
}

/** @typedef {ReturnType<typeof createRuntime>} Runtime */
