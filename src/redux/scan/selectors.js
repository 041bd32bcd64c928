import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { conflictOf } from '../../../rules/conflict.js';
import { parseCursor } from '../../../rules/cursor.js';
import { QUEUE_LIMIT, QUEUE_WARNING, UNDO_WINDOW } from '../../../rules/limits.js';
import { selectNow } from '../connection/state.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { codeSchema } from '../forms.js';
import { isPending, isUnderWay, isUnsent } from './life.js';
import { holdsAdmission, isUnsentAdmission, oldestFirst } from './row.js';
import { bucketOf, findRow } from './rowsState.js';

/** @typedef {import('../store.js').State} State */
/** @typedef {import('./row.js').Scan} Scan */

/** @param {State} state */
const selectBuckets = (state) => state.scans.buckets;
/** @param {State} state */
const selectUserId = (state) => state.account.user?.id;

/** @param {Scan} scan */
export const isOpenConflict = (scan) => !scan.dismissed && conflictOf(scan) !== null;

/**
 * Guests who may still be outside come first, then the newest.
 * @param {Scan} a
 * @param {Scan} b
 */
export const urgentFirst = (a, b) => urgency(b) - urgency(a) || oldestFirst(b, a);

/** @param {Scan} scan */
const urgency = (scan) => (conflictOf(scan) !== 'turned_away' ? 0 : scan.letInSince ? 1 : 2);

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
        if (scan.verdict && isOpenConflict(scan)) rows.conflicts.push(scan);
        if (scan.state === 'queued') queued += 1;
        else if (scan.state === 'resending') resending += 1;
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
 * Scans that are sent again take no new room, so they never stop a door.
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
  [selectTotals, selectAssignments, (/** @type {State} */ state) => state.scans.declined],
  ({ colleagues }, assignments, declined) => {
    if (colleagues.length === 0) return [];
    const events = new Set(assignments?.map(({ event }) => event.id));
    const skipped = new Set(declined);
    return colleagues.flat().filter(({ id, eventId }) => events.has(eventId) && !skipped.has(id));
  },
);

/**
 * All that an upload would send now, oldest first.
 * @param {State} state
 */
export const selectUploads = (state) =>
  [...selectDeliverable(state), ...selectSummaries(state).flatMap(({ unsent }) => unsent)].sort(
    oldestFirst,
  );

/** @param {State} state */
export const selectHasUnsent = (state) =>
  selectTotals(state).unsent > 0 || selectDeliverable(state).length > 0;

/** The greens that the server has yet to hear of, whoever gave them. */
export const selectUnsentAdmissions = createSelector([selectSummaries], (summaries) =>
  summaries
    .flatMap(({ unsent, colleagues }) => [...unsent, ...colleagues])
    .filter(isUnsentAdmission),
);

/** The conflicts that the banner counts. */
export const selectConflicts = createSelector([selectTotals], ({ conflicts }) =>
  conflicts.slice().sort(urgentFirst),
);

/**
 * For each event, the newest place in its history that holds a scan of this phone.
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
  return (
    !!scan && holdsAdmission(scan) && selectNow(state) - Date.parse(scan.scannedAt) < UNDO_WINDOW
  );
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
    (/** @type {State} */ state) => state.scanner.seenAgain,
    (/** @type {State} */ state) => selectAssignment(state)?.session.id,
    selectUserId,
  ],
  (scan, seenAgain, sessionId, userId) =>
    scan && scan.sessionId === sessionId && scan.userId === userId ? { scan, seenAgain } : null,
);

/** The rule for a typed code, which knows the event's barcode template. */
export const selectCodeSchema = createSelector(
  [(/** @type {State} */ state) => selectAssignment(state)?.event.barcode],
  (template) => codeSchema(template),
);
