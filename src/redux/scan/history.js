import { createSelector } from '@reduxjs/toolkit';
import { conflictOf, groupOf } from '../../../rules/conflict.js';
import { SCAN_RETENTION } from '../../../rules/limits.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { foldName, wordsOf } from '../services/tickets/searchText.js';
import { isPending } from './life.js';
import { oldestFirst } from './row.js';
import {
  isOnBanner,
  selectAllScans,
  selectConflicts,
  selectOwnScans,
  urgentFirst,
} from './selectors.js';
import { writeScans } from './writer.js';

export { conflictsOpened, historyFiltered, historySearched } from './historyState.js';

/** @import {State, Thunk} from '../store.js' */

/** @param {State} state */
export const selectHistoryView = (state) => state.history;
/** @param {State} state */
const selectSessionId = (state) => selectAssignment(state)?.session.id;

/**
 * Newest first: the active session's scans, and those of other doors that the queue's count or
 * the conflict banner points to. With no active session, all of the user's.
 */
export const selectHistory = createSelector([selectOwnScans, selectSessionId], (scans, sessionId) =>
  scans
    .filter(
      (scan) => !sessionId || scan.sessionId === sessionId || isPending(scan) || isOnBanner(scan),
    )
    .sort(oldestFirst)
    .reverse(),
);

/** @typedef {{holderName?: string, ticketType?: string, note?: string, code?: string}} Searchable */

/** @type {WeakMap<Searchable, string>} */
const searchTexts = new WeakMap();

/**
 * Whether a row has every word of a query, in any order, case or accents.
 * @param {string} query
 * @returns {(row: Searchable) => boolean}
 */
export function matcherOf(query) {
  const words = wordsOf(query);
  return (row) =>
    words.every((word) => {
      const { holderName, ticketType, note, code } = row;
      const text = searchTexts.get(row) ?? foldName([holderName, ticketType, note, code].join(' '));
      searchTexts.set(row, text);
      return text.includes(word);
    });
}

const selectFiltered = createSelector(
  [selectHistory, selectOwnScans, (/** @type {State} */ state) => state.history.filter],
  (history, scans, filter) => {
    if (filter === 'conflicts') return scans.filter((scan) => conflictOf(scan)).sort(urgentFirst);
    return filter === 'all' ? history : history.filter((scan) => groupOf(scan) === filter);
  },
);

/** History under its filter and search. Conflicts are those of all the user's doors. */
export const selectListedHistory = createSelector(
  [selectFiltered, (/** @type {State} */ state) => state.history.query],
  (scans, query) => scans.filter(matcherOf(query)),
);

/** Whether rows need their door's label. */
export const selectHistoryMixesDoors = createSelector(
  [selectFiltered, selectSessionId],
  (scans, sessionId) => scans.some((scan) => scan.sessionId !== (sessionId ?? scans[0].sessionId)),
);

/**
 * Takes conflicts off the banner. They stay conflicts in History.
 * @param {string[]} ids
 * @returns {Thunk<Promise<boolean>>}
 */
export const dismissConflicts = (ids) => (dispatch, getState) =>
  dispatch(
    writeScans(
      selectConflicts(getState())
        .filter(({ id }) => ids.includes(id))
        .map((scan) => ({ scan, facts: { dismissed: true } })),
    ),
  );

/**
 * Deletes every user's scans 7 days after their session closed, except those that the conflict
 * banner is showing. A pending scan has no move that removes it.
 * @returns {Thunk<Promise<boolean>>}
 */
export const purgeOldScans =
  () =>
  (dispatch, getState, { serverClock }) => {
    const assignments = selectAssignments(getState()) ?? [];
    const closings = new Map(assignments.map(({ session }) => [session.id, session.closesAt]));
    const cutoff = new Date(serverClock.now() - SCAN_RETENTION).toISOString();
    const onBanner = new Set(selectConflicts(getState()));
    const old = selectAllScans(getState()).filter(
      (scan) =>
        scan.disowned ||
        (!onBanner.has(scan) && (closings.get(scan.sessionId) ?? scan.closesAt) < cutoff),
    );
    return dispatch(writeScans(old.map((scan) => ({ scan, move: 'removed' }))));
  };
