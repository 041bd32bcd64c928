import { useEffect } from 'react';

/** Keeps the screen on while the caller is mounted, where the browser allows it. */
export function useScreenAwake() {
  useEffect(() => {
    const lock = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
      lock?.then((held) => held?.release());
    };
  }, []);
}
