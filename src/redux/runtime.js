import { createView } from './scan/view.js';
import { createLoop } from './services/loop.js';

/** @import {Loop} from './services/loop.js' */

/**
 * What one store's flows share that is not state: timers and work in progress.
 * @param {import('./services/clock.js').Clock} clock
 */
export function createRuntime(clock) {
  /** @type {Map<string, Loop>} The sync's, and each event's under its id. */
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
    /** @type {Map<string, number>} By event: the version up to which scans and conflicts have been heard of. */
    known: new Map(),
    restore: {
      /** Goes up when a restore is noticed, and again once it is dealt with. */
      steps: 0,
      isUnderWay: false,
      /** @type {(eventIds: string[]) => void} */
      recover: () => {},
    },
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
