import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'checkin.token';

/** @type {import('./tokens.js').Keychain} */
export const keychain = {
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },
  async save(entry) {
    await setGenericPassword('checkin', JSON.stringify(entry), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
