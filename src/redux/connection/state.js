import { createSlice, lruMemoize } from '@reduxjs/toolkit';
import { signedIn } from './user.js';

/** @import {Cause} from '../services/http.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */

/**
 * @typedef {object} ConnectionState
 * @property {boolean} online The last call got this server's reply in time, the radio has stayed
 *   up, and the server can write.
 * @property {boolean} serverCannotWrite Such a server still answers reads, so only a good health check clears this.
 * @property {boolean} syncing
 * @property {number} backoffs How many waits there have been since the last good sync.
 * @property {boolean} patient Calls get a longer timeout, so that the queue also empties on a network that is always slow.
 * @property {Cause | 'unanswered' | null} failure What went wrong since the last good sync.
 * @property {number | null} lastSyncAt When the server last had every scan.
 * @property {number} now The server's time, a few seconds old at most.
 * @property {number} clockOffset How far the server is ahead of the phone's date.
 */

const PATIENT_AFTER = 3;

/** @type {ConnectionState} */
const initialState = {
  online: false,
  serverCannotWrite: false,
  syncing: false,
  backoffs: 0,
  patient: false,
  failure: null,
  lastSyncAt: null,
  now: 0,
  clockOffset: 0,
};

export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    /** @param {Action<Partial<ConnectionState>>} action */
    connectionLoaded: (state, action) => ({ ...state, ...action.payload }),
    serverAnswered(state) {
      state.online = !state.serverCannotWrite;
    },
    /** @param {Action<Cause>} action */
    connectionLost(state, action) {
      state.online = false;
      state.failure = action.payload;
      state.serverCannotWrite ||= action.payload === 'cannot_write';
    },
    /** The server was reached, but left scans unanswered. This replaces any earlier failure. */
    scansUnanswered(state) {
      state.failure = 'unanswered';
    },
    serverRecovered(state) {
      state.serverCannotWrite = false;
    },
    syncStarted(state) {
      state.syncing = true;
    },
    /** @param {Action<{healthy: boolean, syncedAt: number | null}>} action */
    syncEnded(state, action) {
      const { healthy, syncedAt } = action.payload;
      state.syncing = false;
      state.lastSyncAt = syncedAt ?? state.lastSyncAt;
      if (healthy) Object.assign(state, { backoffs: 0, patient: false });
      state.failure = healthy ? null : (state.failure ?? 'unanswered');
    },
    backedOff(state) {
      state.backoffs += 1;
      state.patient ||= state.backoffs >= PATIENT_AFTER;
    },
    backoffReset(state) {
      state.backoffs = 0;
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
    builder.addCase(signedIn, (state) => ({
      ...state,
      online: true,
      serverCannotWrite: false,
      failure: null,
      lastSyncAt: null,
    })),
});

export const {
  connectionLoaded,
  scansUnanswered,
  serverAnswered,
  connectionLost,
  serverRecovered,
  syncStarted,
  syncEnded,
  backedOff,
  backoffReset,
  clockRead,
} = connection.actions;

/** @param {{connection: ConnectionState}} state */
export const selectOnline = (state) => state.connection.online;
/** @param {{connection: ConnectionState}} state */
export const selectNow = (state) => state.connection.now;

/**
 * The server is running on another database, which knows nothing of this phone.
 * @param {{connection: ConnectionState}} state
 */
export const selectIsOtherDatabase = (state) => state.connection.failure === 'other_database';

/** For a selector that takes a time. By default it would keep a result for every time that it is given. */
export const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };
