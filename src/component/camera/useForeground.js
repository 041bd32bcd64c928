import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** @param {() => void} onChange */
function subscribe(onChange) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** Whether the app, or its browser tab, is in view. */
export const useForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
