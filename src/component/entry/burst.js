import { CODE_MIN_LENGTH } from '../../../rules/limits.js';

/** Milliseconds a key. A reader takes up to about 30, and no person keeps under 50 for a code. */
const SLOWEST_READER = 50;
/** Longer than a Bluetooth reader's hiccups, and shorter than aiming it at the next ticket. */
export const PAUSE = 160;
/** When a busy app runs the timer late, keys that waited with it get this long to arrive first. */
const GRACE = 40;

/**
 * Tells a barcode reader's keys from a person's by their pace, for readers that send no Enter.
 * @param {() => void} onEnd Called at the pause after a reader's keys.
 */
export function watchForBurst(onEnd) {
  /** The last character of each change since a pause. A paste is one change, and so no burst. */
  let keys = '';
  let length = 0;
  /** Where in the line those keys begin. */
  let start = 0;
  let firstAt = 0;
  let lastAt = 0;
  /** When the last key reached the app, which a busy one hears well after it was pressed. */
  let heardAt = -Infinity;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  const isBurst = () =>
    keys.length >= CODE_MIN_LENGTH &&
    lastAt - firstAt <= (keys.length - 1) * SLOWEST_READER &&
    // A key that is held down repeats as fast.
    new Set(keys).size > 1;

  /** @param {string} [held] What the field is left with. */
  function reset(held = '') {
    clearTimeout(timer);
    keys = '';
    length = held.length;
  }

  return {
    isBurst,
    isQuiet: () => performance.now() - heardAt > PAUSE,
    reset,
    /** @param {string} line Gives the reader's part of it, without what a person had typed before. */
    scanIn: (line) => line.slice(start),
    /**
     * @param {string} line All that has been typed, after each change.
     * @param {number} [now] When the key was pressed, if that is known.
     */
    typed(line, now = performance.now()) {
      const grew = line.length > length;
      // A burst that is still open after a gap was held up by the app, not by the reader.
      if (isBurst()) firstAt += Math.max(0, now - lastAt - SLOWEST_READER);
      else if (now - lastAt > PAUSE) keys = '';
      if (!keys) [firstAt, start] = [now, length];
      keys = grew ? keys + line.slice(-1) : '';
      length = line.length;
      lastAt = now;
      heardAt = performance.now();
      clearTimeout(timer);
      if (isBurst()) timer = setTimeout(() => (timer = setTimeout(onEnd, GRACE)), PAUSE);
    },
  };
}
