import { createMemoryDisk } from '../support/memoryDisk.js';

export const createHardware = () => ({
  disk: createMemoryDisk(),
  keychain: new Map(),
  languages: ['en-GB'],
  connected: true,
  onRadio: () => {},
  cameraAllowed: true,
  cameras: [
    { id: 'wide', position: 'back', hasTorch: true, physicalDevices: [] },
    { id: 'selfie', position: 'front', hasTorch: false, physicalDevices: [] },
  ],
  torch: 'off',
  tooHot: false,
});

/** The fake native modules act on `hardware.current`, the phone that was switched on last. */
export const hardware = { current: createHardware(), tones: [], haptics: [], awake: 0 };
