import { createSlice } from '@reduxjs/toolkit';

/** @import {StaffUser} from '../../../rules/api.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */
/** @typedef {'account_deleted' | 'data_removed'} Farewell */

/**
 * @typedef {object} AccountState
 * @property {'loading' | 'ready' | 'unreadable' | 'too_new'} storage
 * @property {string} deviceId
 * @property {string | null} language The one that was chosen on this phone. It outlasts any user.
 * @property {string} server The last address that was signed in to.
 * @property {StaffUser | null} user
 * @property {boolean} expired The token is gone, but the user and their queue are kept.
 * @property {boolean} deleting A deletion is under way, and can no longer be called off.
 * @property {boolean} deleted The server has said that the account is gone, and the phone is wiping.
 * @property {Farewell | null} farewell What became of the last user's data.
 * @property {import('./invitation.js').Invitation | null} invitation The one that is on offer.
 */

/** @type {AccountState} */
const initialState = {
  storage: 'loading',
  deviceId: '',
  language: null,
  server: '',
  user: null,
  expired: false,
  deleting: false,
  deleted: false,
  farewell: null,
  invitation: null,
};

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** @param {Action<Partial<AccountState>>} action */
    accountLoaded: (state, action) => ({
      ...state,
      ...action.payload,
      storage: /** @type {const} */ ('ready'),
    }),
    /** @param {Action<'unreadable' | 'too_new'>} action */
    storageFailed(state, action) {
      state.storage = action.payload;
    },
    /** @param {Action<{server: string, user: StaffUser}>} action */
    signedIn: (state, action) => ({ ...state, ...action.payload, expired: false, farewell: null }),
    /** @param {Action<import('../../../rules/api.js').ErrorCode | undefined>} action */
    tokenExpired(state, action) {
      state.expired = true;
      state.deleted ||= action.payload === 'account_deleted';
    },
    /** @param {Action<Farewell | null>} action */
    signedOut: (state, action) => ({
      ...state,
      user: null,
      expired: false,
      deleted: false,
      farewell: action.payload,
    }),
    /** @param {Action<string | null>} action */
    languageChosen(state, action) {
      state.language = action.payload;
    },
    /** @param {Action<AccountState['invitation']>} action */
    invitationHeld(state, action) {
      state.invitation = action.payload;
    },
    deletionStarted(state) {
      state.deleting = true;
    },
    deletionEnded(state) {
      state.deleting = false;
    },
  },
});

export const {
  accountLoaded,
  storageFailed,
  signedIn,
  tokenExpired,
  signedOut,
  languageChosen,
  invitationHeld,
  deletionStarted,
  deletionEnded,
} = account.actions;

/** @param {{account: AccountState}} state */
export const selectAccount = (state) => state.account;
/** @param {{account: AccountState}} state */
export const selectUser = (state) => state.account.user;

/**
 * The invitation whose screen shows.
 * @param {{account: AccountState}} state
 */
export const selectInvitation = ({ account: { invitation, user } }) =>
  invitation?.awaitsSignIn && !user ? null : invitation;
