import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../connection/user.js';
import { downloadStarted, sessionEntered } from '../door/state.js';
import { isGreenCard } from './card.js';

/** @import {Card} from './card.js' */
/** @import {Presentation} from './presentation.js' */
/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/**
 * A ticket on a choice, with its latest card if it has had one.
 * @typedef {{presentation: Presentation, card?: Card}} Offer
 */

/**
 * A question for the volunteer: which tickets of a page, or how many of one ticket's party. Nothing
 * is spent until it is answered.
 * @typedef {object} Choice
 * @property {string} id
 * @property {'page' | 'party'} kind
 * @property {Offer[]} offers
 * @property {boolean} [answered] Some of the page has been chosen, so the next guest may replace it.
 */

/**
 * @typedef {object} Turns
 * @property {'ready' | 'deciding' | 'checking' | 'holding'} phase While `checking` the server is
 *   being asked. While `holding` a card has not had its time yet.
 * @property {Presentation | null} current The code that is being decided, or was last.
 * @property {Presentation[]} waiting Typed and chosen codes, which are never dropped.
 * @property {Card | null} card
 * @property {{id: string, code: string} | null} last Names the row behind the last card.
 * @property {Choice[]} choices The last is on screen. The others come back, so none is lost.
 */
/** @typedef {Turns & import('./view.js').Signs} ScannerState */

/** @type {ScannerState} */
const initialState = {
  phase: 'ready',
  current: null,
  waiting: [],
  card: null,
  last: null,
  choices: [],
  inView: null,
  cue: null,
};

/**
 * @param {Choice | undefined} choice
 * @param {Presentation | null} presentation
 */
export const offerOf = (choice, presentation) =>
  choice?.offers.find((offer) => offer.presentation.key === presentation?.key);

/** @param {ScannerState} state */
function dropClosedCard(state) {
  if (state.card?.result === 'session_closed') state.card = null;
}

/**
 * A ticket's turn has come. Pages that the volunteer has dealt with make way, unless it is theirs.
 * @param {ScannerState} state
 * @param {Presentation} presentation
 */
function beginTurn(state, presentation) {
  if (state.waiting[0]?.key === presentation.key) state.waiting.shift();
  state.choices = state.choices.filter((choice) =>
    offerOf(choice, presentation)
      ? choice.kind === 'page'
      : !(choice.answered && presentation.isListed),
  );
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
      beginTurn(state, action.payload);
      state.phase = 'deciding';
      state.current = action.payload;
      state.inView = null;
    },
    checkStarted(state) {
      // The last guest's green must not stand in for the next one's answer.
      state.card = null;
      state.phase = 'checking';
    },
    /** @param {Action<{card: Card, last: ScannerState['last']}>} action */
    cardShown(state, action) {
      Object.assign(state, action.payload, { phase: 'holding' });
      for (const choice of state.choices) {
        const offer = offerOf(choice, state.current);
        if (offer) offer.card = action.payload.card;
      }
    },
    holdEnded(state) {
      state.phase = 'ready';
    },
    cardClosed(state) {
      state.card = null;
      if (state.phase === 'holding') state.phase = 'ready';
    },
    /** A page whose tickets have all had their green goes with the last card. */
    cardTimedOut(state) {
      const page = state.choices.at(-1);
      const isDone = page?.offers.every(({ card }) => isGreenCard(card ?? null));
      if (isDone && page?.kind === 'page' && offerOf(page, state.current)) state.choices.pop();
    },
    /** @param {Action<{id: string, offers: Offer[]}>} action It takes in the choices that it overlaps. */
    pageOffered(state, action) {
      const page = { ...action.payload, kind: /** @type {const} */ ('page') };
      const overlaps = (/** @type {Choice} */ choice) =>
        choice.offers.some(({ presentation }) => offerOf(page, presentation));
      const earlier = state.choices.filter(overlaps).flatMap(({ offers }) => offers);
      // Rows keep their places, so that none moves under a finger.
      const offers = [...earlier, ...page.offers].filter(
        ({ presentation }, place, all) =>
          all.findIndex((offer) => offer.presentation.key === presentation.key) === place,
      );
      const others = state.choices.filter((choice) => !overlaps(choice) && !choice.answered);
      Object.assign(state, { choices: [...others, { ...page, offers }], card: null });
      state.phase = 'ready';
    },
    /** @param {Action<{id: string, presentation: Presentation}>} action */
    partyAsked(state, action) {
      const { id, presentation } = action.payload;
      beginTurn(state, presentation);
      state.choices.push({ id, kind: 'party', offers: [{ presentation }] });
      state.card = null;
      state.phase = 'ready';
    },
    /** @param {Action<Presentation[]>} action */
    choiceMade(state, action) {
      if (state.choices.at(-1)?.kind === 'party') state.choices.pop();
      for (const choice of state.choices) {
        if (action.payload.some((chosen) => offerOf(choice, chosen))) choice.answered = true;
      }
      state.waiting.push(...action.payload);
    },
    /** "How many?" must not stay under another family's rows. A reader's keys change the search too. */
    searchChanged(state) {
      state.choices = state.choices.filter(
        ({ kind, offers }) => kind === 'page' || offers[0].presentation.source === 'typed',
      );
    },
    choiceClosed(state) {
      state.choices.pop();
    },
    /** @param {Action<import('./view.js').Signs>} action */
    signsChanged: (state, action) => ({ ...state, ...action.payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(downloadStarted, dropClosedCard)
      .addCase(sessionEntered, (state) => {
        dropClosedCard(state);
        state.choices = [];
      })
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
  cardTimedOut,
  pageOffered,
  partyAsked,
  choiceMade,
  searchChanged,
  choiceClosed,
  signsChanged,
} = scanner.actions;
