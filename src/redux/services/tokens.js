import { oneAtATime } from '../../../rules/oneAtATime.js';

/**
 * `invitations` has the secrets of those that this sign-in has taken.
 * @typedef {{server: string, token: string, userId: string, orgId?: string, invitations?: string[]}} Credentials
 */
/**
 * The token of a user who has signed out, kept only to end it at its server.
 * @typedef {{server: string, token: string, orgId?: string, at: number}} Retired
 */
/** @typedef {Partial<Credentials> & {retired?: Retired[]}} KeychainEntry */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<KeychainEntry | null>} load
 * @property {(entry: KeychainEntry) => Promise<void>} save
 * @property {() => Promise<void>} clear
 */

/**
 * What the keychain holds. Changes reach it one at a time, and each resolves to whether it did.
 * @param {Keychain} keychain
 */
export function createTokens(keychain) {
  /** @type {Credentials | null} */
  let current = null;
  /** @type {Retired[]} */
  let retired = [];
  const save = oneAtATime(() => {
    const entry = retired.length > 0 ? { ...current, retired } : current;
    return (entry ? keychain.save(entry) : keychain.clear()).then(
      () => true,
      () => false,
    );
  }).run;

  /** @param {number} at */
  function retireCurrent(at) {
    if (current)
      retired = [
        ...retired,
        { server: current.server, token: current.token, orgId: current.orgId, at },
      ];
    current = null;
  }

  return {
    async load() {
      const { server, token, userId, retired: ended = [], ...rest } = (await keychain.load()) ?? {};
      current = server && token && userId ? { server, token, userId, ...rest } : null;
      retired = ended;
      return current;
    },
    /**
     * Keeps a new sign-in's token, and retires the one before it. If it fails, nothing has changed.
     * @param {Credentials} credentials
     * @param {number} now
     */
    async keep(credentials, now) {
      const before = { current, retired };
      retireCurrent(now);
      current = credentials;
      if (await save()) return true;
      ({ current, retired } = before);
      return false;
    },
    /** @param {string} invite */
    noteTaken(invite) {
      current &&= { ...current, invitations: [...(current.invitations ?? []), invite] };
      return save();
    },
    /** @param {string} invite */
    hasTaken: (invite) => current?.invitations?.includes(invite) ?? false,
    /** @param {number} now */
    retire(now) {
      retireCurrent(now);
      return save();
    },
    /** For a token that the server has already ended. */
    drop() {
      current = null;
      return save();
    },
    retired: () => retired,
    /** @param {Retired} ended */
    forget(ended) {
      retired = retired.filter(({ token }) => token !== ended.token);
      return save();
    },
  };
}
