import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('../../../rules/api.js').StaffUser} StaffUser */
/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/**
 * @typedef {object} AccountState
 * @property {'loading' | 'ready' | 'unreadable' | 'too_new'} storage
 * @property {string} deviceId
 * @property {string} server The last address that was signed in to.
 * @property {StaffUser | null} user
 * @property {boolean} expired The token is gone, but the user and their queue are kept.
 * @property {boolean} [deletionAsked] A request to delete the account went unanswered. If the token
 *   is now refused, it was carried out.
 */

/** @type {AccountState} */
const initialState = { storage: 'loading', deviceId: '', server: '', user: null, expired: false };

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** @param {Action<Omit<AccountState, 'storage'>>} action */
    accountRestored: (_, action) => ({
      ...action.payload,
      storage: /** @type {const} */ ('ready'),
    }),
    /** @param {Action<'unreadable' | 'too_new'>} action */
    storageFailed(state, action) {
      state.storage = action.payload;
    },
    /** @param {Action<{server: string, user: StaffUser}>} action */
    signedIn: (state, action) => ({
      ...state,
      ...action.payload,
      expired: false,
      deletionAsked: false,
    }),
    tokenExpired: (state) => ({ ...state, expired: true }),
    signedOut: (state) => ({ ...state, user: null, expired: false, deletionAsked: false }),
    deletionUnanswered: (state) => ({ ...state, deletionAsked: true }),
    accountFound(state) {
      state.deletionAsked &&= false;
    },
  },
});

export const {
  accountRestored,
  storageFailed,
  signedIn,
  tokenExpired,
  signedOut,
  deletionUnanswered,
  accountFound,
} = account.actions;
