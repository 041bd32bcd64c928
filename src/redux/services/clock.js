/**
 * Phone dates are wrong, and jump. A date that is moved far forward while the app sleeps still closes an
 * offline door, until it reconnects.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} wall The phone's date and time, which may be wrong or jump.
 * @property {() => number} monotonic For intervals. It may stand still while the phone sleeps.
 * @property {(delay: number, run: () => void) => () => void} after Returns a function that cancels.
 */

/** @type {Clock} */
export const systemClock = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  after(delay, run) {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};

/** @type {(clock: Clock, delay: number) => Promise<void>} */
export const sleep = (clock, delay) => new Promise((resolve) => clock.after(delay, resolve));

/**
 * The server's time as last heard. It runs on the monotonic clock, so a change of the phone's
 * date does not move it; only time spent asleep or switched off is taken from the phone's date.
 * @param {Clock} clock
 */
export function createServerClock(clock) {
  let origin = clock.wall() - clock.monotonic();
  /** @type {number | null} */
  let offsetAtPause = null;

  const now = () => Math.round(origin + clock.monotonic());
  const offset = () => offsetAtPause ?? now() - clock.wall();
  /** @param {number} time */
  const set = (time) => {
    origin = time - clock.monotonic();
  };

  return {
    now,
    /** How far the server is ahead of the phone's date. */
    offset,
    /**
     * @param {number} savedOffset
     * @param {number[]} heard Times that the server has given. A date that was put back since
     *   must not lead to an earlier day, on which a daily pass would be unused.
     */
    load: (savedOffset, heard) => set(Math.max(clock.wall() + savedOffset, ...heard)),
    /**
     * @param {number} time The time on a reply.
     * @param {number} roundTrip The reply is at most this old, so the clock is left alone if it is within that range.
     */
    heard(time, roundTrip) {
      if (now() < time || now() > time + roundTrip) set(time);
      if (offsetAtPause !== null) offsetAtPause = now() - clock.wall();
    },
    pause() {
      offsetAtPause = offset();
    },
    resume() {
      set(Math.max(now(), clock.wall() + offset()));
      offsetAtPause = null;
    },
  };
}

/** @typedef {ReturnType<typeof createServerClock>} ServerClock */
