/**
 * Any sign of the server cuts a backoff to its first step. That step stays, so that a stream of pushes cannot
 * make a phone repeat a failing download without pause.
 */
import { BACKOFF_FIRST, BACKOFF_LONGEST } from '../../../rules/limits.js';
import { oneAtATime } from '../../../rules/oneAtATime.js';

/** @param {number} earlierWaits */
export const backoffDelay = (earlierWaits) =>
  Math.min(BACKOFF_FIRST * 2 ** earlierWaits, BACKOFF_LONGEST);

/**
 * A job that talks to the server, one run at a time, with a timer for its next run.
 * @param {import('./clock.js').Clock} clock
 * @param {(signal: AbortSignal) => Promise<void>} job
 */
export function createLoop(clock, job) {
  let attempt = new AbortController();
  let cancelWait = () => {};
  /** @type {{run: () => void, earliest: number} | null} The backoff that is being waited out. */
  let backoff = null;
  let heardSinceStart = false;

  const runs = oneAtATime(() => {
    stopWaiting();
    heardSinceStart = false;
    attempt = new AbortController();
    return job(attempt.signal);
  });

  function stopWaiting() {
    cancelWait();
    backoff = null;
  }

  /**
   * @param {number} delay
   * @param {() => void} [run] In place of the next run.
   */
  function after(delay, run = runs.run) {
    stopWaiting();
    cancelWait = clock.after(delay, run);
  }

  return {
    ...runs,
    after,
    /** Gives up the run that is under way. */
    abort: () => attempt.abort(),
    /**
     * @param {number} earlierWaits
     * @param {() => void} [run]
     */
    backOff(earlierWaits, run = runs.run) {
      after(backoffDelay(heardSinceStart ? 0 : earlierWaits), run);
      backoff = { run, earliest: clock.monotonic() + BACKOFF_FIRST };
    },
    /** The server has given a sign of life, so only a backoff's first step is still waited out. */
    endBackoff() {
      heardSinceStart = true;
      if (backoff) after(Math.max(0, backoff.earliest - clock.monotonic()), backoff.run);
    },
  };
}

/** @typedef {ReturnType<typeof createLoop>} Loop */
