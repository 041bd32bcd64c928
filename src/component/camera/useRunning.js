import { useEffect, useEffectEvent } from 'react';

/**
 * Reports when a camera starts and stops giving frames. Unmounting stops it.
 * @param {boolean} running
 * @param {(running: boolean) => void} [onRunning]
 */
export function useRunning(running, onRunning) {
  const report = useEffectEvent((/** @type {boolean} */ now) => onRunning?.(now));
  useEffect(() => {
    if (!running) return;
    report(true);
    return () => report(false);
  }, [running]);
}
