import { BACKOFF_FIRST, BACKOFF_LONGEST } from '../../../rules/limits.js';
import { selectQueueSize } from '../scan/selectors.js';
import { selectList, selectOnline } from '../selectors.js';
import { syncEnded, syncStarted } from '../slices/connection.js';
import { refreshSessions, refreshSnapshot } from './sessions.js';
import { uploadQueue } from '../scan/upload.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/** How often an idle phone checks that the server is there and its door still open. */
const HEARTBEAT = 60_000;
/** After this many failures uploads wait longer, or an always slow network would never drain. */
const PATIENT_AFTER = 3;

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
    sync.patient ||= sync.failures >= PATIENT_AFTER;
  };

/** @returns {Thunk<Promise<void>>} */
const runSync =
  () =>
  async (dispatch, getState, { runtime, serverClock }) => {
    const { sync } = runtime;
    dispatch(syncStarted());
    const hadQueue = selectQueueSize(getState()) > 0;
    let uploaded;
    let healthy;
    do {
      sync.runAgain = false;
      sync.attempt = new AbortController();
      const { signal } = sync.attempt;
      uploaded = await dispatch(uploadQueue({ signal, patient: sync.patient }));
      // The probe runs even after a failed upload, which alone must not keep the door offline.
      if (!signal.aborted) await dispatch(refreshSessions(signal));
      healthy = uploaded && selectOnline(getState());
    } while (runtime.api && (sync.runAgain || (healthy && selectQueueSize(getState()) > 0)));
    sync.running = null;
    const synced = runtime.api && (healthy || (uploaded && hadQueue));
    dispatch(syncEnded({ syncedAt: synced ? serverClock.now() : null }));

    if (!runtime.api) return;
    if (healthy) {
      sync.failures = 0;
      sync.patient = false;
      dispatch(syncAfter(HEARTBEAT));
      // The server drops a socket that loses access, however briefly.
      runtime.room?.join();
      if (!selectList(getState()) && getState().sessions.downloadProblem !== 'not_saved') {
        dispatch(refreshSnapshot());
      }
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

/**
 * Another call has found the server again, so unsent scans need not sit out the backoff.
 * @returns {Thunk}
 */
export const syncOnReturn =
  () =>
  (dispatch, getState, { runtime: { sync } }) => {
    if (!sync.running && selectQueueSize(getState()) > 0) dispatch(syncAfter(0));
  };
