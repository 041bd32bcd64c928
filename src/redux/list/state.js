import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../connection/user.js';

/** @import {ListSummary} from '../services/tickets/ticketList.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */

/**
 * @typedef {object} Progress
 * @property {number | null} bytes Received so far. The total is unknown: the list is streamed.
 * @property {number | null} saved The share that is on disk, from 0 to 1, once it has all arrived.
 */

/**
 * What the screens say about the ticket lists, each by its event's id. The tickets themselves are
 * in the `ticketList` service.
 * @typedef {object} ListsState
 * @property {Record<string, ListSummary | undefined>} held
 * @property {Record<string, Progress | undefined>} downloads
 * @property {Record<string, boolean | undefined>} failedDownloads
 * @property {Record<string, {cause?: import('../services/http.js').Cause, count: number} | undefined>} failures
 *   Why a list could not be brought up to date, and how many times in a row.
 * @property {number} searchRevision Changes with the guest search's tickets. 0 while there is none.
 */

/** @type {ListsState} */
const initialState = {
  held: {},
  downloads: {},
  failedDownloads: {},
  failures: {},
  searchRevision: 0,
};

export const lists = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    /** @param {Action<ListSummary[]>} action */
    listsChanged(state, action) {
      state.held = Object.fromEntries(action.payload.map((list) => [list.eventId, list]));
    },
    searchUpdated(state) {
      state.searchRevision += 1;
    },
    searchDropped(state) {
      state.searchRevision = 0;
    },
    /** @param {Action<{eventId: string} & Partial<Progress>>} action */
    downloadProgressed(state, action) {
      const { eventId, ...progress } = action.payload;
      state.downloads[eventId] = {
        bytes: null,
        saved: null,
        ...state.downloads[eventId],
        ...progress,
      };
    },
    /** @param {Action<{eventId: string, failed: boolean}>} action */
    downloadEnded(state, action) {
      const { eventId, failed } = action.payload;
      state.downloads[eventId] = undefined;
      state.failedDownloads[eventId] = failed;
    },
    /** @param {Action<{eventId: string, failed: import('../services/http.js').Failed | null}>} action */
    catchUpEnded(state, action) {
      const { eventId, failed } = action.payload;
      const cause = failed?.failure === 'refused' ? 'server_error' : failed?.cause;
      const count = (state.failures[eventId]?.count ?? 0) + 1;
      state.failures[eventId] = failed ? { cause, count } : undefined;
      state.failedDownloads[eventId] &&= cause !== undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => ({ ...initialState, held: state.held }))
      .addCase(signedOut, () => initialState),
});

export const {
  listsChanged,
  searchUpdated,
  searchDropped,
  downloadProgressed,
  downloadEnded,
  catchUpEnded,
} = lists.actions;
