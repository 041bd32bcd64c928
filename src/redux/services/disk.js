import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * @param {string} name
 * @returns {import('./storage.js').Disk}
 */
export const openDisk = (name) => createAsyncStorage(name);
