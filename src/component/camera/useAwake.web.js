import { useEffect, useState } from 'react';
import { useForeground } from './useForeground.js';

const GESTURES = ['click', 'keydown', 'touchend'];
/** So that a system which takes the lock straight back is not asked in a loop. */
const ASK_AGAIN_AFTER = 1000;

const isForbidden = () =>
  navigator.permissions.query({ name: 'screen-wake-lock' }).then(
    ({ state }) => state === 'denied',
    () => false,
  );

/**
 * Keeps the screen on while `active`. Safari grants a page its first lock only during a gesture, and
 * any browser takes the lock away when the page is hidden or the battery runs low.
 * @param {boolean} active
 * @returns {boolean} Whether that waits for a tap.
 */
export function useAwake(active) {
  const wanted = useForeground() && active;
  const [needsTap, setNeedsTap] = useState(false);

  useEffect(() => {
    if (!wanted || !navigator.wakeLock) return;
    const unwanted = new AbortController();
    const { signal } = unwanted;
    let asked = false;

    /** @param {Event} [gesture] */
    async function ask(gesture) {
      if (asked || signal.aborted) return;
      asked = true;
      const lock = await navigator.wakeLock.request('screen').catch(() => null);
      // A refusal during a gesture has some other cause, which more taps would not mend.
      const tapWouldHelp = !lock && !gesture && !(await isForbidden());
      if (signal.aborted) return lock?.release();
      setNeedsTap(tapWouldHelp);
      asked = lock !== null;
      if (!lock) return;
      signal.addEventListener('abort', () => lock.release());
      lock.addEventListener('release', () => {
        asked = false;
        setTimeout(() => ask(), ASK_AGAIN_AFTER);
      });
    }

    for (const name of GESTURES) window.addEventListener(name, ask, { capture: true, signal });
    ask();
    return () => unwanted.abort();
  }, [wanted]);

  return wanted && needsTap;
}
