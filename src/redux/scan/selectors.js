import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { conflictOf } from '../../../rules/conflict.js';
import { parseCursor } from '../../../rules/cursor.js';
import { isInUndoWindow, QUEUE_LIMIT, QUEUE_WARNING } from '../../../rules/limits.js';
import { selectIsOtherDatabase, selectNow } from '../connection/state.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { isPending, isUnderWay, isUnsent } from './life.js';
import { holdsEntry, oldestFirst } from './row.js';
import { bucketOf, findRow } from './rowsState.js';

/** @import {State} from '../store.js' */
/** @import {Scan} from './row.js' */

/** @param {State} state */
const selectBuckets = (state) => state.scans.buckets;
/** @param {State} state */
const selectUserId = (state) => state.account.user?.id;

/** @param {Scan} scan */
export const isOnBanner = (scan) => !scan.dismissed && conflictOf(scan) !== null;

/**
 * Guests who may still be outside come first, then the newest.
 * @param {Scan} a
 * @param {Scan} b
 */
export const urgentFirst = (a, b) => urgency(b) - urgency(a) || oldestFirst(b, a);

/** @param {Scan} scan */
const urgency = (scan) => Number(conflictOf(scan) === 'turned_away');

const summarise = weakMapMemoize(
  /**
   * @param {Scan[]} bucket
   * @param {string | undefined} userId
   */
  (bucket, userId) => {
    /** @type {Record<'own' | 'conflicts' | 'unsent' | 'colleagues', Scan[]>} */
    const rows = { own: [], conflicts: [], unsent: [], colleagues: [] };
    let queued = 0;
    let resending = 0;
    for (const scan of bucket) {
      if (scan.userId !== userId) {
        if (isUnsent(scan)) rows.colleagues.push(scan);
      } else if (!isUnderWay(scan)) {
        rows.own.push(scan);
        if (isUnsent(scan)) rows.unsent.push(scan);
        if (conflictOf(scan)) rows.conflicts.push(scan);
        if (scan.state === 'queued') queued += 1;
        else if (isPending(scan)) resending += 1;
      }
    }
    return { ...rows, queued, resending };
  },
);

const selectSummaries = createSelector([selectBuckets, selectUserId], (buckets, userId) =>
  buckets.map((bucket) => summarise(bucket, userId)),
);

const selectTotals = createSelector([selectSummaries], (summaries) => {
  let queued = 0;
  let resending = 0;
  let unsent = 0;
  /** @type {Scan[]} */
  const conflicts = [];
  /** @type {Scan[][]} */
  const colleagues = [];
  for (const summary of summaries) {
    queued += summary.queued;
    resending += summary.resending;
    unsent += summary.unsent.length;
    if (summary.conflicts.length > 0) conflicts.push(...summary.conflicts);
    if (summary.colleagues.length > 0) colleagues.push(summary.colleagues);
  }
  return { queued, resending, unsent, conflicts, colleagues };
});

/**
 * Every scan on this phone, whoever made it.
 * @param {State} state
 */
export const selectAllScans = (state) => selectBuckets(state).flat();

export const selectOwnScans = createSelector([selectSummaries], (summaries) =>
  summaries.flatMap(({ own }) => own),
);

/**
 * This phone's scans of one code, whoever made them.
 * @param {State} state
 * @param {string} eventId
 * @param {string} code
 */
export const selectScansOfCode = (state, eventId, code) =>
  selectBuckets(state)[bucketOf(code)].filter(
    (scan) => scan.code === code && scan.eventId === eventId,
  );

/**
 * This phone's other scans of a scan's ticket at its checkpoint, whoever made them.
 * @param {State} state
 * @param {Scan} scan
 */
export const selectScansOfTicket = (state, { id, eventId, code, checkpoint }) =>
  selectScansOfCode(state, eventId, code).filter(
    (scan) => scan.checkpoint === checkpoint && scan.id !== id,
  );

/**
 * @param {State} state
 * @param {string} id
 */
export const selectScan = (state, id) => selectOwnScans(state).find((scan) => scan.id === id);

/**
 * The user's own pending scans, of all sessions.
 * @param {State} state
 */
export const selectQueueSize = (state) =>
  selectTotals(state).queued + selectTotals(state).resending;

/**
 * Scans that are only being sent again do not count towards the limit, so they never stop a door.
 * @param {State} state
 * @returns {'ok' | 'nearly_full' | 'full'}
 */
export function selectQueueLevel(state) {
  const { queued } = selectTotals(state);
  if (queued >= QUEUE_LIMIT) return 'full';
  return queued >= QUEUE_WARNING ? 'nearly_full' : 'ok';
}

/** Pending scans that someone other than the present user left on this phone. */
export const selectStrandedCount = createSelector([selectTotals], ({ colleagues }) =>
  colleagues.reduce((count, scans) => count + scans.filter(isPending).length, 0),
);

/** Colleagues' unsent scans of the user's events. */
const selectDeliverable = createSelector(
  [selectTotals, selectAssignments],
  ({ colleagues }, held) => {
    const events = new Set(held?.map(({ event }) => event.id));
    return colleagues.flat().filter(({ eventId }) => events.has(eventId));
  },
);

/**
 * All that an upload would send now, oldest first.
 * @param {State} state
 */
export function selectUploads(state) {
  const own = selectSummaries(state).flatMap(({ unsent }) => unsent);
  return [...selectDeliverable(state), ...own].sort(oldestFirst);
}

/** The unsent scans that the server would not take from this user, when it was last asked. */
const selectRefused = createSelector([(/** @type {State} */ state) => state.scans], (scans) =>
  scans.refused.flatMap((key) => findRow(scans, key) ?? []).filter(isUnsent),
);

/** The user's own pending scans among them. No sync will empty the queue of these. */
export const selectOwnRefused = createSelector([selectRefused, selectUserId], (scans, userId) =>
  scans.filter((scan) => scan.userId === userId && isPending(scan)),
);

/**
 * How many scans hold the user back from leaving. Those that no sync can deliver do not.
 * @param {State} state
 */
export const selectSyncableCount = (state) =>
  selectIsOtherDatabase(state) ? 0 : selectQueueSize(state) - selectOwnRefused(state).length;

/**
 * Whether a sync has anything new to send.
 * @param {State} state
 */
export const selectHasUnsent = (state) =>
  selectTotals(state).unsent + selectDeliverable(state).length > selectRefused(state).length;

/** The conflicts that the banner counts. */
export const selectConflicts = createSelector([selectTotals], ({ conflicts }) =>
  conflicts.filter(isOnBanner).sort(urgentFirst),
);

/**
 * For each event, the newest place in its timeline that holds a scan of this phone.
 * @param {State} state
 */
export function selectScanCursors(state) {
  /** @type {Map<string, {cursor: string, version: number}>} */
  const newest = new Map();
  for (const { state: life, eventId, cursor = '' } of selectAllScans(state)) {
    const version = (life === 'answered' && parseCursor(cursor)?.version) || 0;
    if (version > (newest.get(eventId)?.version ?? 0)) newest.set(eventId, { cursor, version });
  }
  return [...newest.values()].map(({ cursor }) => cursor);
}

/**
 * @param {State} state
 * @param {string} id
 */
export function selectCanUndo(state, id) {
  const scan = selectScan(state, id);
  return !!scan && holdsEntry(scan) && isInUndoWindow(Date.parse(scan.scannedAt), selectNow(state));
}

/** @param {State} state */
export const selectCard = (state) => state.scanner.card;
/** @param {State} state */
export const selectChecking = (state) => state.scanner.phase === 'checking';
/** @param {State} state */
export const selectDeciding = (state) =>
  state.scanner.phase === 'deciding' || selectChecking(state);
/**
 * A code still awaits its card.
 * @param {State} state
 */
export const selectScannerBusy = (state) =>
  selectDeciding(state) || state.scanner.waiting.length > 0;

/** The last scan at the active door, and whether its code is in front of the camera. */
export const selectLastScan = createSelector(
  [
    (/** @type {State} */ { scans, scanner }) => scanner.last && findRow(scans, scanner.last),
    (/** @type {State} */ state) => state.scanner.inView,
    (/** @type {State} */ state) => selectAssignment(state)?.session.id,
    selectUserId,
  ],
  (scan, inView, sessionId, userId) =>
    scan && scan.sessionId === sessionId && scan.userId === userId ? { scan, inView } : null,
);
