import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from '../connection/user.js';
import { sessionEntered } from '../door/state.js';

/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */
/** @typedef {'all' | 'admitted' | 'rejected' | 'duplicate' | 'conflicts'} HistoryFilter */

/** @type {{filter: HistoryFilter, query: string}} */
const initialState = { filter: 'all', query: '' };

/** What History is narrowed to. It outlives a change of tab, but not of door or user. */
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
    conflictsOpened: () => ({ filter: /** @type {const} */ ('conflicts'), query: '' }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, () => initialState).addCase(sessionEntered, () => initialState),
});

export const { historyFiltered, historySearched, conflictsOpened } = history.actions;
