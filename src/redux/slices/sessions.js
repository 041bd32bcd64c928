import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut, tokenExpired } from './account.js';

/** @typedef {import('../../../rules/api.js').Assignment} Assignment */
/** @typedef {import('../services/tickets/ticketList.js').ListHead} ListHead */
/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/** @typedef {'unreachable' | 'not_saved'} DownloadProblem */

/**
 * @typedef {object} Download
 * @property {Assignment} door
 * @property {number} bytes Received so far. The total is unknown, since the list is compressed.
 * @property {number | null} saved The share that is on disk, from 0 to 1, once it has all arrived.
 */

/**
 * @typedef {object} SessionsState
 * @property {Assignment[] | null} assignments Null until the server has been asked.
 * @property {'unreachable' | 'inactive' | null} sessionsProblem
 * @property {Assignment | null} active
 * @property {string | null} closedDoor The label of the door that was just closed or taken away.
 * @property {ListHead | null} list
 * @property {Download | null} download
 * @property {DownloadProblem | null} downloadProblem
 */

/** @type {SessionsState} */
const initialState = {
  assignments: null,
  sessionsProblem: null,
  active: null,
  closedDoor: null,
  list: null,
  download: null,
  downloadProblem: null,
};

const NO_DOOR = { active: null, list: null, download: null, downloadProblem: null };

/**
 * @param {SessionsState} state
 * @param {(door: Assignment) => boolean} isClosed
 */
function leaveIfClosed(state, isClosed) {
  if (state.download && isClosed(state.download.door)) {
    state.closedDoor = state.download.door.session.doorLabel;
    state.download = null;
  }
  if (state.active && isClosed(state.active)) {
    state.closedDoor = state.active.session.doorLabel;
    state.active = null;
  }
  if (!state.active && !state.download) Object.assign(state, NO_DOOR);
}

export const sessions = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    /** @param {Action<Partial<SessionsState>>} action */
    sessionsRestored: (state, action) => ({ ...state, ...action.payload }),
    /** @param {Action<Assignment[]>} action */
    sessionsLoaded(state, action) {
      const assignments = action.payload;
      /** @param {Assignment} old */
      const current = (old) => assignments.find(({ session }) => session.id === old.session.id);
      state.assignments = assignments;
      state.sessionsProblem = null;
      leaveIfClosed(state, (old) => current(old)?.session.status !== 'open');
      state.active &&= current(state.active) ?? null;
    },
    sessionsUnreachable(state) {
      state.sessionsProblem = 'unreachable';
    },
    organizerWentInactive(state) {
      Object.assign(state, NO_DOOR, { assignments: [], sessionsProblem: 'inactive' });
    },
    /** @param {Action<Assignment>} action */
    sessionEntered(state, action) {
      state.active = action.payload;
      state.closedDoor = null;
    },
    /** @param {Action<string[]>} action The ids of the sessions. */
    sessionsClosed(state, action) {
      leaveIfClosed(state, ({ session }) => action.payload.includes(session.id));
    },
    sessionEnded: (state) => ({ ...state, ...NO_DOOR }),
    /** @param {Action<Assignment>} action */
    downloadStarted(state, action) {
      state.download = { door: action.payload, bytes: 0, saved: null };
      state.downloadProblem = null;
    },
    downloadCancelled(state) {
      state.download = null;
    },
    /** @param {Action<Partial<Download>>} action */
    downloadProgressed(state, action) {
      if (state.download) Object.assign(state.download, action.payload);
    },
    /** @param {Action<{list?: ListHead, problem?: DownloadProblem}>} action Either way, the door opens. */
    downloadEnded(state, action) {
      const { list, problem = null } = action.payload;
      if (!state.download) return;
      if (state.download.door.session.id !== state.active?.session.id) {
        state.active = state.download.door;
        state.closedDoor = null;
      }
      state.download = null;
      state.downloadProblem = problem;
      state.list = list ?? state.list;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(tokenExpired, (state) => ({ ...state, ...NO_DOOR }))
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, () => initialState),
});

export const {
  sessionsRestored,
  sessionsLoaded,
  sessionsUnreachable,
  organizerWentInactive,
  sessionEntered,
  sessionsClosed,
  sessionEnded,
  downloadStarted,
  downloadCancelled,
  downloadProgressed,
  downloadEnded,
} = sessions.actions;
