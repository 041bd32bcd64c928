import { createSlice, original } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './account.js';
import { sessionEntered, downloadStarted } from './sessions.js';

/** @typedef {import('../scan/row.js').Scan} Scan */
/**
 * @template T
 * @typedef {import('@reduxjs/toolkit').PayloadAction<T>} Action
 */

/**
 * Why a code got no verdict.
 * @typedef {'not_saved' | 'no_list' | 'queue_full'} Problem
 */

/**
 * @typedef {object} Card
 * @property {string} id
 * @property {import('../../../rules/verdict.js').Outcome | Problem} result
 * @property {string} eventName
 * @property {string} timezone
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 */

/**
 * Rows are spread over buckets by their code. A scan then copies and searches one short bucket,
 * so it costs the same with a full queue as with none.
 * @typedef {object} ScansState
 * @property {Scan[][]} buckets
 * @property {Card | null} card
 * @property {boolean} checking The server is being asked about a code.
 */

const BUCKETS = 128;

/** @param {string} text */
export function bucketOf(text) {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (hash * 31 + text.charCodeAt(i)) % 1_000_003;
  return hash % BUCKETS;
}

/**
 * Works on the plain state, since a draft would wrap every row that it passes.
 * @param {ScansState} draft
 * @param {Scan[]} scans
 * @param {{remove?: boolean}} [options]
 */
function replaceRows(draft, scans, { remove = false } = {}) {
  const state = original(draft) ?? draft;
  const buckets = state.buckets.slice();
  for (const scan of scans) {
    const index = bucketOf(scan.code || scan.id);
    if (buckets[index] === state.buckets[index]) buckets[index] = buckets[index].slice();
    const rows = buckets[index];
    const found = rows.findIndex((row) => row.id === scan.id);
    if (!remove) rows[found < 0 ? rows.length : found] = scan;
    else if (found >= 0) rows.splice(found, 1);
  }
  return { ...state, buckets };
}

/** @type {ScansState} */
const initialState = {
  buckets: Array.from({ length: BUCKETS }, () => []),
  card: null,
  checking: false,
};

/** @param {ScansState} state */
function dropClosedCard(state) {
  if (state.card?.result === 'session_closed') state.card = null;
}

export const scans = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    checkStarted(state) {
      // The last guest's green must not stand in for the next one's answer.
      state.card = null;
      state.checking = true;
    },
    /** @param {Action<{scan: Scan | null, card: Card}>} action */
    scanDecided: (state, action) => ({
      ...replaceRows(state, action.payload.scan ? [action.payload.scan] : []),
      card: action.payload.card,
      checking: false,
    }),
    cardClosed(state) {
      state.card = null;
    },
    /** @param {Action<Scan[]>} action */
    scansChanged: (state, action) => replaceRows(state, action.payload),
    /** @param {Action<Scan[]>} action */
    scansRemoved: (state, action) => replaceRows(state, action.payload, { remove: true }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(downloadStarted, dropClosedCard)
      .addCase(sessionEntered, dropClosedCard)
      .addCase(signedIn, dropClosedCard)
      .addCase(signedOut, dropClosedCard),
});

export const { checkStarted, scanDecided, cardClosed, scansChanged, scansRemoved } = scans.actions;
