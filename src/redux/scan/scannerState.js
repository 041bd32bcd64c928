import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../connection/user.js';
import { downloadStarted, sessionEntered } from '../door/state.js';

/** @import {Card} from './card.js' */
/** @import {Presentation} from './presentation.js' */
/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/**
 * @typedef {object} ScannerState
 * @property {'ready' | 'deciding' | 'checking' | 'holding'} phase While `checking` the server is
 *   being asked. While `holding` a card has not had its time yet.
 * @property {Presentation | null} current The code that is being decided, or was last.
 * @property {Presentation[]} waiting Typed and chosen codes, which are never dropped.
 * @property {Card | null} card
 * @property {{id: string, code: string} | null} last Names the row behind the last card.
 * @property {'still' | 'again' | null} inView The last card's code is in front of the camera.
 */

/** @type {ScannerState} */
const initialState = {
  phase: 'ready',
  current: null,
  waiting: [],
  card: null,
  last: null,
  inView: null,
};

/** @param {ScannerState} state */
function dropClosedCard(state) {
  if (state.card?.result === 'session_closed') state.card = null;
}

export const scanner = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    /** @param {Action<Presentation>} action */
    codeLinedUp(state, action) {
      state.waiting.push(action.payload);
    },
    /** @param {Action<Presentation>} action */
    decisionStarted(state, action) {
      if (state.waiting[0]?.key === action.payload.key) state.waiting.shift();
      state.phase = 'deciding';
      state.current = action.payload;
      state.inView = null;
    },
    checkStarted(state) {
      // The last guest's green must not stand in for the next one's answer.
      state.card = null;
      state.phase = 'checking';
    },
    /** @param {Action<Pick<ScannerState, 'card' | 'last'>>} action */
    cardShown: (state, action) => ({ ...state, ...action.payload, phase: 'holding' }),
    holdEnded(state) {
      state.phase = 'ready';
    },
    cardClosed(state) {
      state.card = null;
      if (state.phase === 'holding') state.phase = 'ready';
    },
    /** @param {Action<ScannerState['inView']>} action */
    lastCodeInView(state, action) {
      state.inView = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(downloadStarted, dropClosedCard)
      .addCase(sessionEntered, dropClosedCard)
      .addCase(signedIn, dropClosedCard)
      .addCase(signedOut, () => initialState),
});

export const {
  codeLinedUp,
  decisionStarted,
  checkStarted,
  cardShown,
  holdEnded,
  cardClosed,
  lastCodeInView,
} = scanner.actions;
