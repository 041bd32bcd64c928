import { BACKOFF_FIRST, BACKOFF_LONGEST, BATCH_SIZE } from '../../../rules/limits.js';
import { toRequest, withAnswer } from '../scanRow.js';
import { selectList, selectOnline, selectQueue, selectQueueSize } from '../selectors.js';
import { isOutcome } from '../services/api.js';
import { inChunks } from '../services/storage.js';
import { syncEnded, syncStarted } from '../slices/connection.js';
import { doorsClosed } from '../slices/door.js';
import { scansChanged } from '../slices/scans.js';
import { ask } from './ask.js';
import { refreshSessions, refreshSnapshot } from './door.js';
import { learnFrom } from './live.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/** How often an idle phone checks that the server is there and its door still open. */
const HEARTBEAT = 60_000;
const PATIENT_AFTER = 3;

/**
 * Uploads the queue as it stands. Sending an id twice is harmless, so rows need no in-flight mark.
 * @param {AbortSignal} signal
 * @returns {Thunk<Promise<boolean>>} Whether every scan was answered.
 */
const uploadQueue =
  (signal) =>
  async (dispatch, getState, { runtime, scanLog }) => {
    const { api } = runtime;
    // Or a network that always takes over 3 s would never drain the queue.
    const patient = runtime.sync.failures >= PATIENT_AFTER;
    let complete = true;
    for (const batch of inChunks(selectQueue(getState()), BATCH_SIZE)) {
      if (api !== runtime.api || signal.aborted) return false;
      // A scan that was shown no verdict must not check its ticket in.
      const items = batch.map((scan) => ({
        ...toRequest(scan),
        outcome: scan.outcome ?? 'unknown',
      }));
      const reply = await dispatch(ask(({ batch: send }) => send(items, { patient, signal })));
      if (!reply.ok) return false;
      const answers = new Map(reply.data.results.map((result) => [result?.scanId, result]));
      const answered = batch.flatMap((scan) => {
        const answer = answers.get(scan.id);
        return answer && isOutcome(answer.serverOutcome) ? [withAnswer(scan, answer)] : [];
      });
      complete &&= answered.length === batch.length;
      for (const scan of answered) {
        // The server only echoes an offline refusal, which is no news.
        if (scan.serverOutcome !== scan.outcome) dispatch(learnFrom(scan));
      }
      dispatch(scansChanged(answered));
      dispatch(doorsClosed(reply.data.closedSessionIds));
      // If this fails, the rows are sent again after a restart and get the same answers.
      await scanLog.save(answered);
    }
    return complete;
  };

/**
 * @param {number} delay
 * @returns {Thunk}
 */
const syncAfter =
  (delay) =>
  (dispatch, _, { clock, runtime: { sync } }) => {
    sync.cancelWait();
    sync.cancelWait = clock.after(delay, () => dispatch(syncNow()));
  };

/** @returns {Thunk} */
const backOff =
  () =>
  (dispatch, _, { runtime: { sync } }) => {
    dispatch(syncAfter(Math.min(BACKOFF_FIRST * 2 ** sync.failures, BACKOFF_LONGEST)));
    sync.failures += 1;
  };

/** @returns {Thunk<Promise<void>>} */
const runSync =
  () =>
  async (dispatch, getState, { runtime, serverClock }) => {
    const { sync } = runtime;
    dispatch(syncStarted());
    let healthy;
    do {
      sync.runAgain = false;
      sync.attempt = new AbortController();
      const { signal } = sync.attempt;
      const uploaded = await dispatch(uploadQueue(signal));
      // The probe runs even after a failed upload, which alone must not keep the door offline.
      if (!signal.aborted) await dispatch(refreshSessions(signal));
      healthy = uploaded && selectOnline(getState());
    } while (runtime.api && (sync.runAgain || (healthy && selectQueueSize(getState()) > 0)));
    sync.running = null;
    dispatch(syncEnded({ syncedAt: healthy && runtime.api ? serverClock.now() : null }));

    if (!runtime.api) return;
    if (healthy) {
      sync.failures = 0;
      dispatch(syncAfter(HEARTBEAT));
      if (!selectList(getState())) dispatch(refreshSnapshot());
    } else {
      dispatch(backOff());
    }
  };

/**
 * Cuts the wait short. Resolves when the attempt has ended, however it went.
 * @returns {Thunk<Promise<void>>}
 */
export const syncNow =
  () =>
  async (dispatch, getState, { runtime }) => {
    const { sync } = runtime;
    if (!runtime.api) return;
    sync.cancelWait();
    if (sync.running) sync.runAgain = true;
    // Offline, a request under way is most likely hanging on a network that has gone.
    if (!selectOnline(getState())) sync.attempt?.abort();
    sync.running ??= dispatch(runSync());
    await sync.running;
  };

/**
 * Like `syncNow`, and the backoff starts again from 2 s.
 * @returns {Thunk<Promise<void>>}
 */
export const retryNow =
  () =>
  (dispatch, _, { runtime }) => {
    runtime.sync.failures = 0;
    return dispatch(syncNow());
  };

/**
 * Wakes an idle loop for a new scan or a lost connection. One that is backing off keeps its pace.
 * @returns {Thunk}
 */
export const syncSoon =
  () =>
  (dispatch, getState, { runtime: { sync } }) => {
    if (sync.running || sync.failures > 0) return;
    dispatch(selectOnline(getState()) ? syncAfter(0) : backOff());
  };
