import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { QUEUE_LIMIT, QUEUE_WARNING, SNAPSHOT_STALE_AFTER } from '../../rules/limits.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { isPending, oldestFirst, syncStateOf } from './scanRow.js';
import { bucketOf } from './slices/scans.js';

/** @typedef {import('./store.js').State} State */
/** @typedef {import('./scanRow.js').Scan} Scan */

/** @param {State} state */
const selectBuckets = (state) => state.scans.buckets;
/** @param {State} state */
const selectUser = (state) => state.account.user;
/** @param {State} state */
export const selectDoor = (state) => state.door.active;
/** @param {State} state */
export const selectOnline = (state) => state.connection.online;
/** @param {State} state */
export const selectNow = (state) => state.connection.now;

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
  [selectSummaries, (/** @type {State} */ state) => selectDoor(state)?.session.id],
  (summaries, sessionId) =>
    summaries
      .flatMap(({ own }) => own)
      .filter((scan) => !sessionId || scan.sessionId === sessionId || isOpenConflict(scan))
      .sort(oldestFirst)
      .reverse(),
);

/**
 * The stored snapshot, if it is of the active session's event.
 * @param {State} state
 */
export const selectList = ({ door }) =>
  door.active && door.list?.eventId === door.active.event.id ? door.list : null;

/** @param {State} state */
export function selectListIsStale(state) {
  const list = selectList(state);
  return list !== null && selectNow(state) - Date.parse(list.takenAt) > SNAPSHOT_STALE_AFTER;
}

/**
 * @param {import('../../rules/api.js').Assignment} door
 * @param {number} now
 */
export const statusOf = ({ session }, now) =>
  sessionStatus(Date.parse(session.opensAt), Date.parse(session.closesAt), now);

/**
 * Whether the user may leave with unsent scans: a lead of the active session or, with none
 * active, of any.
 * @param {State} state
 */
export const selectIsLead = ({ door }) =>
  door.active?.isLead ?? door.sessions?.some(({ isLead }) => isLead) ?? false;
