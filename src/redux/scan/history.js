import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { conflictOf, groupOf } from '../../../rules/conflict.js';
import { SCAN_RETENTION } from '../../../rules/limits.js';
import { matcherFor, prepareForSearch } from '../../../rules/search.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { isPending } from './life.js';
import { selectOthersConflicts } from './othersConflicts.js';
import { oldestFirst } from './row.js';
import {
  isOnBanner,
  selectAllScans,
  selectConflicts,
  selectOwnScans,
  urgentFirst,
} from './selectors.js';
import { writeScans } from './writer.js';

/** @import {State, Store} from '../store.js' */

/** @param {State} state */
export const selectHistoryView = (state) => state.history;
/** @param {State} state */
const selectSessionId = (state) => selectAssignment(state)?.session.id;

/** @param {State} state */
const selectQuery = (state) => state.history.query;

/**
 * Newest first: the active session's scans, and those of other doors that the queue's count or
 * the conflict banner points to. In a search, or with no active session, all of the user's.
 */
export const selectHistory = createSelector(
  [
    selectOwnScans,
    (/** @type {State} */ state) => !selectQuery(state).trim() && selectSessionId(state),
  ],
  (scans, sessionId) =>
    scans
      .filter(
        (scan) => !sessionId || scan.sessionId === sessionId || isPending(scan) || isOnBanner(scan),
      )
      .sort(oldestFirst)
      .reverse(),
);

/** @param {State} state */
export const selectHistoryHasExits = (state) =>
  !!selectAssignment(state)?.session.exit ||
  state.history.filter === 'left' ||
  selectHistory(state).some(({ direction }) => direction === 'out');

const prepared = weakMapMemoize(prepareForSearch);

const selectFiltered = createSelector(
  [selectHistory, selectOwnScans, (/** @type {State} */ state) => state.history.filter],
  (history, scans, filter) => {
    if (filter === 'all') return history;
    if (filter !== 'conflicts') return history.filter((scan) => groupOf(scan) === filter);
    return scans.filter((scan) => conflictOf(scan)).sort(urgentFirst);
  },
);

/** History under its filter and search. Conflicts are those of all the user's doors. */
export const selectListedHistory = createSelector([selectFiltered, selectQuery], (scans, query) => {
  if (!query.trim()) return scans;
  const matches = matcherFor(query);
  return scans.filter((scan) => matches(prepared(scan)));
});

/** Other phones' conflicts that History lists. Of their codes a lead has only the endings. */
export const selectListedOthers = createSelector(
  [selectOthersConflicts, selectHistoryView],
  (conflicts, { filter, query }) => {
    if (filter !== 'conflicts') return [];
    const matches = matcherFor(query);
    const typed = query.trim().toLowerCase();
    return conflicts.filter(
      (one) =>
        !typed ||
        (!!one.codeEnd && typed.endsWith(one.codeEnd.toLowerCase())) ||
        matches(prepareForSearch({ ...one, code: one.codeEnd })),
    );
  },
);

/** Whether rows need their door's label. */
export const selectHistoryMixesDoors = createSelector(
  [
    selectListedHistory,
    selectListedOthers,
    selectSessionId,
    (/** @type {State} */ state) => !!selectQuery(state).trim(),
  ],
  (own, others, activeId, isNarrowed) => {
    const rows = [...own, ...others];
    const usual = activeId ?? (isNarrowed ? null : rows[0]?.sessionId);
    return rows.some(({ sessionId }) => sessionId !== usual);
  },
);

/**
 * Takes conflicts off the banner. They stay conflicts in History.
 * @param {Store} store
 * @param {string[]} ids
 * @returns {Promise<boolean>}
 */
export const dismissConflicts = (store, ids) =>
  writeScans(
    store,
    selectConflicts(store.getState())
      .filter(({ id }) => ids.includes(id))
      .map((scan) => ({ scan, facts: { dismissed: true } })),
  );

/**
 * Deletes every user's scans 7 days after their session closed, except those that the conflict
 * banner is showing. A pending scan has no move that removes it.
 * @param {Store} store
 * @returns {Promise<boolean>}
 */
export function purgeOldScans(store) {
  const { getState, serverClock } = store;
  const assignments = selectAssignments(getState()) ?? [];
  const closings = new Map(assignments.map(({ session }) => [session.id, session.closesAt]));
  const cutoff = new Date(serverClock.now() - SCAN_RETENTION).toISOString();
  const onBanner = new Set(selectConflicts(getState()));
  const old = selectAllScans(getState()).filter(
    (scan) =>
      scan.disowned ||
      (!onBanner.has(scan) && (closings.get(scan.sessionId) ?? scan.closesAt) < cutoff),
  );
  return writeScans(
    store,
    old.map((scan) => ({ scan, move: 'removed' })),
  );
}
