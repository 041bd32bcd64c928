import { createMemoryDisk } from '../support/memoryDisk.js';

export const createHardware = () => ({
  disk: createMemoryDisk(),
  keychain: new Map(),
  connected: true,
  onRadio: () => {},
  cameraAllowed: true,
});

/** The fake native modules act on `hardware.current`, the phone that was switched on last. */
export const hardware = { current: createHardware(), tones: [], haptics: [], awake: 0 };
