const KEY = 'checkin.token';

/**
 * A browser has no keychain. Its storage is private to the server's origin.
 * @type {import('./index.js').Keychain}
 */
export const keychain = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  save: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
