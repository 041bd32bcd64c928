import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../connection/user.js';
import { downloadStarted, sessionEntered } from '../door/state.js';
import { isGreenCard } from './card.js';

/** @import {Card} from './card.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */

/**
 * A ticket on a choice.
 * @typedef {object} Offer
 * @property {Presentation} presentation
 * @property {Card} [card] Its latest green, or else its latest card.
 * @property {boolean} [unasked] It was scanned as a lone ticket, before its page came into view.
 */

/**
 * A question for the volunteer: which tickets of a page, or how many of one ticket's party. Nothing
 * is spent until it is answered.
 * @typedef {object} Choice
 * @property {string} id
 * @property {'page' | 'party'} kind
 * @property {Offer[]} offers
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
/** @typedef {Turns & import('./view.js').Hints} ScannerState */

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
 * A ticket's turn has come. It leaves the waiting line, and any earlier "how many?" of it goes.
 * @param {ScannerState} state
 * @param {Presentation} presentation
 */
function beginTurn(state, presentation) {
  if (state.waiting[0]?.key === presentation.key) state.waiting.shift();
  state.choices = state.choices.filter(
    (choice) => choice.kind === 'page' || !offerOf(choice, presentation),
  );
}

export const scanner = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    /** @param {Action<Presentation>} action */
    codeAddedToWaiting(state, action) {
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
        // A Duplicate must not take the row's Undo away.
        if (!offer || (isGreenCard(offer.card ?? null) && !isGreenCard(state.card))) continue;
        if (offer.card) offer.unasked = false;
        offer.card = action.payload.card;
      }
    },
    holdEnded(state) {
      state.phase = 'ready';
    },
    cardClosed(state) {
      state.card = null;
      if (state.phase === 'holding') state.phase = 'ready';
    },
    /** @param {Action<{id: string, offers: Offer[]}>} action Choices that share a ticket with the page are merged into it. */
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
      state.choices = [...state.choices.filter((choice) => !overlaps(choice)), { ...page, offers }];
    },
    /** @param {Action<string>} action The offer's key. */
    offerKept(state, action) {
      for (const offer of state.choices.flatMap(({ offers }) => offers)) {
        if (offer.presentation.key === action.payload) offer.unasked = false;
      }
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
      state.waiting.push(...action.payload);
    },
    /** Closes "How many?", which must not stay under another family's rows. One that came from a reader stays,
     * since a reader's keys change the search too. */
    searchChanged(state) {
      state.choices = state.choices.filter(
        ({ kind, offers }) => kind === 'page' || offers[0].presentation.source === 'typed',
      );
    },
    /** @param {Action<string>} action The choice's id. */
    choiceClosed(state, action) {
      state.choices = state.choices.filter(({ id }) => id !== action.payload);
    },
    /** @param {Action<import('./view.js').Hints>} action */
    hintsChanged: (state, action) => ({ ...state, ...action.payload }),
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
  codeAddedToWaiting,
  decisionStarted,
  checkStarted,
  cardShown,
  holdEnded,
  cardClosed,
  pageOffered,
  offerKept,
  partyAsked,
  choiceMade,
  searchChanged,
  choiceClosed,
  hintsChanged,
} = scanner.actions;
