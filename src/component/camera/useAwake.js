import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect } from 'react';

/**
 * Keeps the screen on while `active`.
 * @param {boolean} active
 * @returns {boolean} Whether that waits for a tap, as it may in a browser.
 */
export function useAwake(active) {
  useEffect(() => {
    if (!active) return;
    activateKeepAwake();
    return deactivateKeepAwake;
  }, [active]);
  return false;
}
