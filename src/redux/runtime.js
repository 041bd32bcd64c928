import { createView } from './scan/view.js';
import { createLoop } from './services/loop.js';

/** @import {Loop} from './services/loop.js' */

/**
 * What one store's flows share that is not state: timers and work in progress.
 * @param {import('./services/clock.js').Clock} clock
 */
export function createRuntime(clock) {
  /** @type {Map<string, Loop>} The sync loop under `sync`, and each event's loop under the event's id. */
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
    knownVersions: new Map(),
    restore: {
      /** Goes up when a restore is noticed, and again once it is dealt with. Replies from before either are dropped. */
      generation: 0,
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
