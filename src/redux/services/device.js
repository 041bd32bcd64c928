import 'react-native-get-random-values';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { v4 as uuid } from 'uuid';
import { systemClock } from './clock.js';
import { openDisk } from './disk';
import { createFeedback } from './feedback';
import { keychain } from './keychain';
import { listenToRoom } from './socket.js';

/**
 * The real phone or browser. Modules imported without an extension have a `.web.js` twin.
 * @returns {import('./index.js').Device}
 */
export function createDevice() {
  // Only the radio matters: a venue network needs no internet, and no outside host is called.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  return {
    clock: systemClock,
    disk: openDisk('checkin'),
    feedback: createFeedback(),
    keychain,
    listenToRoom,
    newId: uuid,
    watchRadio: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    watchForeground: (onChange) =>
      AppState.addEventListener('change', (state) => onChange(state === 'active')),
  };
}
