import { createContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { watchForBurst } from './burst.js';

/**
 * Where a reader's scan goes when it lands outside the code field. Null with no door to scan at.
 * @typedef {{scan: (text: string, line: string) => void, isRecognised: (text: string) => boolean}} Reader
 */
export const ReaderContext = createContext(/** @type {Reader | null} */ (null));

/**
 * Watches one field for a reader's keys.
 * @param {() => void} onPause Called at the pause after them.
 */
export function useBurst(onPause) {
  const latest = useRef(onPause);
  useEffect(() => {
    latest.current = onPause;
  });
  const [burst] = useState(() => {
    const watch = watchForBurst(() => latest.current());
    /** @type {number | undefined} */
    let pressedAt;
    return {
      ...watch,
      /**
       * A browser knows when a key went down, however late a busy page hears of it.
       * @param {{timeStamp: number}} event
       */
      pressed({ timeStamp }) {
        if (Platform.OS === 'web') pressedAt = timeStamp;
      },
      /** @param {string} line */
      typed(line) {
        watch.typed(line, pressedAt);
        pressedAt = undefined;
      },
      /** @param {string} [held] */
      reset(held) {
        watch.reset(held);
        pressedAt = undefined;
      },
    };
  });
  useEffect(() => () => burst.reset(), [burst]);
  return burst;
}
