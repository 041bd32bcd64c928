import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../connection/user.js';
import { sessionEntered } from '../door/state.js';

/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */
/** @import {SessionConflict} from '../../../rules/api.js' */
/** @typedef {'all' | 'admitted' | 'rejected' | 'duplicate' | 'left' | 'conflicts'} HistoryFilter */

/**
 * @typedef {object} HistoryState
 * @property {HistoryFilter} filter
 * @property {string} query
 * @property {string | null} sessionId The one door whose conflicts a lead has asked for.
 * @property {Record<string, {conflicts: SessionConflict[] | null, failed: boolean}>} others For a
 *   lead: other phones' conflicts by session, as last fetched. They are never stored on the phone.
 */

/** @type {Omit<HistoryState, 'others'>} */
const WHOLE_VIEW = { filter: 'all', query: '', sessionId: null };
/** @type {HistoryState} */
const initialState = { ...WHOLE_VIEW, others: {} };

/** What History is narrowed to outlives a change of tab, but not of door or user. */
export const history = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** @param {Action<HistoryFilter>} action */
    historyFiltered(state, action) {
      state.filter = action.payload;
      state.sessionId = null;
    },
    /** @param {Action<string>} action */
    historySearched(state, action) {
      state.query = action.payload;
    },
    /** @param {Action<string | undefined>} action A session's id, for its conflicts alone. */
    conflictsOpened(state, action) {
      Object.assign(state, { filter: 'conflicts', query: '', sessionId: action.payload ?? null });
    },
    /** @param {Action<{sessionId: string, conflicts: SessionConflict[] | null}>} action Null if the call failed. */
    othersConflictsFetched(state, action) {
      const { sessionId, conflicts } = action.payload;
      const before = state.others[sessionId]?.conflicts ?? null;
      state.others[sessionId] = { conflicts: conflicts ?? before, failed: !conflicts };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, () => initialState)
      .addCase(sessionEntered, (state) => ({ ...state, ...WHOLE_VIEW })),
});

export const { historyFiltered, historySearched, conflictsOpened, othersConflictsFetched } =
  history.actions;
