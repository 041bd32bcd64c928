const KEY = 'checkin.token';

/**
 * A browser has no keychain. Its storage is private to the server's origin.
 * @type {import('./tokens.js').Keychain}
 */
export const keychain = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  save: async (entry) => localStorage.setItem(KEY, JSON.stringify(entry)),
  clear: async () => localStorage.removeItem(KEY),
};
