import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { QUEUE_LIMIT, QUEUE_WARNING } from '../../../rules/limits.js';
import { selectAssignment, selectUser } from '../selectors.js';
import { bucketOf } from '../slices/scans.js';
import { isPending, oldestFirst, syncStateOf } from './row.js';

/** @typedef {import('../store.js').State} State */
/** @typedef {import('./row.js').Scan} Scan */

/** @param {State} state */
const selectBuckets = (state) => state.scans.buckets;

/** @param {Scan} scan */
const isOpenConflict = (scan) => !scan.dismissed && syncStateOf(scan) === 'conflict';

const summarise = weakMapMemoize(
  /**
   * @param {Scan[]} bucket
   * @param {State['account']['user']} user
   */
  (bucket, user) => {
    const own = bucket.filter((scan) => scan.userId === user?.id);
    return { own, pending: own.filter(isPending), conflicts: own.filter(isOpenConflict) };
  },
);

const selectSummaries = createSelector([selectBuckets, selectUser], (buckets, user) =>
  buckets.map((bucket) => summarise(bucket, user)),
);

/**
 * Every scan on this phone, whoever made it.
 * @param {State} state
 */
export const selectAllScans = (state) => selectBuckets(state).flat();

/** @param {State} state */
export const selectOwnScans = (state) => selectSummaries(state).flatMap(({ own }) => own);

/**
 * This phone's scans of one ticket, whoever made them.
 * @param {State} state
 * @param {{eventId: string, code: string}} ticket
 */
export const selectScansOfTicket = (state, { eventId, code }) =>
  selectBuckets(state)[bucketOf(code)].filter(
    (scan) => scan.code === code && scan.eventId === eventId,
  );

/**
 * @param {State} state
 * @param {string} id
 */
export const selectScan = (state, id) => selectOwnScans(state).find((scan) => scan.id === id);

export const selectQueueSize = createSelector([selectSummaries], (summaries) =>
  summaries.reduce((size, { pending }) => size + pending.length, 0),
);

/**
 * The user's unsent scans of all sessions, oldest first.
 * @param {State} state
 */
export const selectQueue = (state) =>
  selectSummaries(state)
    .flatMap(({ pending }) => pending)
    .sort(oldestFirst);

/**
 * @param {State} state
 * @returns {'ok' | 'nearly_full' | 'full'}
 */
export function selectQueueLevel(state) {
  const size = selectQueueSize(state);
  if (size >= QUEUE_LIMIT) return 'full';
  return size >= QUEUE_WARNING ? 'nearly_full' : 'ok';
}

/** The conflicts that the banner shows, oldest first. */
export const selectConflicts = createSelector([selectSummaries], (summaries) =>
  summaries.flatMap(({ conflicts }) => conflicts).sort(oldestFirst),
);

/**
 * Newest first: the active session's scans, and any conflict that the banner points to. With no
 * active session, all of the user's.
 */
export const selectHistory = createSelector(
  [selectSummaries, (/** @type {State} */ state) => selectAssignment(state)?.session.id],
  (summaries, sessionId) =>
    summaries
      .flatMap(({ own }) => own)
      .filter((scan) => !sessionId || scan.sessionId === sessionId || isOpenConflict(scan))
      .sort(oldestFirst)
      .reverse(),
);
