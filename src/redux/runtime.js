import { createView } from './scan/view.js';
import { createLoop } from './services/loop.js';

/** @import {Loop} from './services/loop.js' */

/**
 * What one store's flows share that is not state: timers and work in progress.
 * @param {import('./services/clock.js').Clock} clock
 */
export function createRuntime(clock) {
  /** @type {Map<string, Loop>} The sync's, and each ticket list's under its event's id. */
  const loops = new Map();
  return {
    started: false,
    loops,
    /**
     * @param {string} name
     * @param {Parameters<typeof createLoop>[1]} job
     */
    loopOf(name, job) {
      const loop = loops.get(name) ?? createLoop(clock, job);
      loops.set(name, loop);
      return loop;
    },
    /** Any sign of the server ends every backoff. */
    serverHeard: () => loops.forEach((loop) => loop.endBackoff()),
    /** @type {Set<string>} The events whose whole list is to be fetched again. */
    downloadsWanted: new Set(),
    scanner: {
      view: createView(clock),
      /** @type {(() => void)[]} */
      cardTimers: [],
      cancelNextLook: () => {},
    },
    /** @type {ReturnType<import('./services/index.js').Device['listenToRoom']> | null} */
    room: null,
    /** @type {import('./services/tickets/guestSearch.js').GuestSearch | null} */
    search: null,
  };
}

/** @typedef {ReturnType<typeof createRuntime>} Runtime */
