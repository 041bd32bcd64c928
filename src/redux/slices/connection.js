import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './account.js';

/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/**
 * @typedef {object} ConnectionState
 * @property {boolean} online The last call got a reply of the API, and the radio has stayed up.
 * @property {boolean} syncing
 * @property {number | null} lastSyncAt When the server last had every scan.
 * @property {number} now The server's time, a few seconds old at most.
 * @property {number} clockOffset How far the server is ahead of the phone's date.
 */

/** @type {ConnectionState} */
const initialState = { online: false, syncing: false, lastSyncAt: null, now: 0, clockOffset: 0 };

export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    /** @param {Action<Partial<ConnectionState>>} action */
    connectionRestored: (state, action) => ({ ...state, ...action.payload }),
    serverAnswered(state) {
      state.online = true;
    },
    connectionLost(state) {
      state.online = false;
    },
    syncStarted(state) {
      state.syncing = true;
    },
    /** @param {Action<{syncedAt: number | null}>} action */
    syncEnded(state, action) {
      state.syncing = false;
      state.lastSyncAt = action.payload.syncedAt ?? state.lastSyncAt;
    },
    /** @param {Action<{now: number, clockOffset: number}>} action */
    clockRead(state, action) {
      const { now, clockOffset } = action.payload;
      state.now = now;
      // The offset is stored whenever it changes, and jitter is not worth a write.
      if (Math.abs(clockOffset - state.clockOffset) > 250) {
        state.clockOffset = clockOffset;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => ({ ...state, online: true, lastSyncAt: null })),
});

export const {
  connectionRestored,
  serverAnswered,
  connectionLost,
  syncStarted,
  syncEnded,
  clockRead,
} = connection.actions;
