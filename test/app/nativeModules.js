/** Native modules, faked at the package boundary so that the app's own adapters run. */
import { hardware as mockHardware } from './hardware.js';

jest.mock('react-native-get-random-values', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockHardware.current.disk,
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    const phone = mockHardware.current;
    // A venue's network often has no internet.
    phone.onRadio = () => listener({ isConnected: phone.connected, isInternetReachable: false });
    phone.onRadio();
    return () => {};
  },
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => mockHardware.current.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, options) =>
    mockHardware.current.keychain.set(options.service, { username, password, ...options }),
  resetGenericPassword: async ({ service }) => mockHardware.current.keychain.delete(service),
}));

jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: (events) => mockHardware.haptics.push(JSON.stringify(events)),
}));

jest.mock('react-native-sound', () => {
  function Sound(file) {
    return { play: () => mockHardware.tones.push(file), release() {} };
  }
  return Object.assign(Sound, { setCategory() {} });
});

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => void (mockHardware.awake += 1),
  deactivateKeepAwake: () => void (mockHardware.awake -= 1),
}));

jest.mock('react-native-vision-camera', () => ({
  Camera({ ref, ...props }) {
    const { createElement, useEffect, useEffectEvent, useImperativeHandle } = require('react');
    const phone = mockHardware.current;
    async function setTorchMode(mode) {
      if (phone.tooHot && mode === 'on') throw new Error('The torch is unavailable.');
      phone.torch = mode;
    }
    useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
    const tell = useEffectEvent((running) => props[running ? 'onStarted' : 'onStopped']());
    useEffect(() => tell(props.isActive), [props.isActive]);
    return createElement('NativeCamera', props);
  },
  useCameraDevices: () => mockHardware.current.cameras,
  useCameraDevice: (side) => mockHardware.current.cameras.find(({ position }) => position === side),
  useCameraPermission: () => ({
    hasPermission: mockHardware.current.cameraAllowed,
    canRequestPermission: false,
    requestPermission: async () => false,
  }),
}));

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));

// Hermes has no plural rules of its own.
delete Intl.PluralRules;

// Jest has no `require.context`, which is Metro's.
jest.mock('../../src/component/language/bundled.js', () => ({
  CATALOGUE_FILES: Object.fromEntries(
    require('node:fs')
      .readdirSync('languages')
      .filter((file) => file.endsWith('.json'))
      .map((file) => [`./${file}`, require(`../../languages/${file}`)]),
  ),
}));

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: { get: (key) => ({ AppleLanguages: mockHardware.current.languages })[key] },
}));
