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
 * @property {Record<string, SessionConflict[] | undefined>} others For a lead: other phones' conflicts, by
 *   event. They are never stored on the phone.
 */

/** @type {Omit<HistoryState, 'others'>} */
const UNFILTERED = { filter: 'all', query: '' };
/** @type {HistoryState} */
const initialState = { ...UNFILTERED, others: {} };

/** What History is narrowed to outlives a change of tab, but not of door or user. */
export const history = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** @param {Action<HistoryFilter>} action */
    historyFiltered(state, action) {
      state.filter = action.payload;
    },
    /** @param {Action<string>} action */
    historySearched(state, action) {
      state.query = action.payload;
    },
    conflictsOpened: (state) => ({
      ...state,
      filter: /** @type {const} */ ('conflicts'),
      query: '',
    }),
    /** @param {Action<{eventId: string, conflicts: SessionConflict[]}>} action */
    othersConflictsHeard(state, action) {
      state.others[action.payload.eventId] = action.payload.conflicts;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, () => initialState)
      .addCase(sessionEntered, (state) => ({ ...state, ...UNFILTERED })),
});

export const { historyFiltered, historySearched, conflictsOpened, othersConflictsHeard } =
  history.actions;
