import { ask } from '../connection/ask.js';
import {
  backedOff,
  backoffReset,
  selectOnline,
  serverRecovered,
  syncEnded,
  syncStarted,
} from '../connection/state.js';
import { refreshSessions } from '../door/sessions.js';
import { catchUpAll } from '../list/follow.js';
import { selectHasUnsent, selectQueueSize } from '../scan/selectors.js';
import { backoffDelay } from '../services/backoff.js';
import { uploadQueue } from './upload.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/** How often an idle phone loads its sessions, and brings every list up to date. */
const HEARTBEAT = 60_000;
/** After this many failures calls wait longer, or an always slow network would never drain. */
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
  (dispatch, getState, { runtime: { sync } }) => {
    const { backoffs } = getState().connection;
    sync.patient ||= backoffs + 1 >= PATIENT_AFTER;
    dispatch(syncAfter(backoffDelay(backoffs)));
    dispatch(backedOff());
  };

/**
 * Finds out whether the server is there, and takes its news if so.
 * @param {import('../services/api.js').CallOptions} options
 * @returns {Thunk<Promise<void>>}
 */
const probe = (options) => async (dispatch, getState) => {
  if (getState().connection.serverCannotWrite) {
    const reply = await dispatch(ask(({ health }) => health(options)));
    if (!reply.ok) return;
    dispatch(serverRecovered());
  }
  if (await dispatch(refreshSessions(options))) dispatch(catchUpAll());
};

/** @returns {Thunk<Promise<void>>} */
const runSync =
  () =>
  async (dispatch, getState, { link, runtime, serverClock }) => {
    const { sync } = runtime;
    dispatch(syncStarted());
    const hadQueue = selectQueueSize(getState()) > 0;
    let uploaded;
    let healthy;
    do {
      sync.runAgain = false;
      sync.attempt = new AbortController();
      const options = { signal: sync.attempt.signal, patient: sync.patient };
      uploaded = await dispatch(uploadQueue(options));
      // The probe runs even after a failed upload, which alone must not keep the door offline.
      if (!options.signal.aborted) await dispatch(probe(options));
      healthy = uploaded && selectOnline(getState());
    } while (link.api && (sync.runAgain || (healthy && selectHasUnsent(getState()))));

    sync.running = null;
    const synced = link.api && (healthy || (uploaded && hadQueue));
    dispatch(syncEnded({ healthy, syncedAt: synced ? serverClock.now() : null }));

    if (!link.api) return;
    if (!healthy) return dispatch(backOff());
    sync.patient = false;
    dispatch(syncAfter(HEARTBEAT));
    // The server puts out a socket that loses access, however briefly.
    runtime.room?.join();
  };

/**
 * Cuts the wait short. Resolves when the attempt has ended, however it went.
 * @returns {Thunk<Promise<void>>}
 */
export const syncNow =
  () =>
  async (dispatch, getState, { link, runtime: { sync } }) => {
    if (!link.api) return;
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
export const retryNow = () => (dispatch) => {
  dispatch(backoffReset());
  return dispatch(syncNow());
};

/**
 * Wakes an idle loop for a new scan or a lost connection. One that is backing off keeps its pace.
 * @returns {Thunk}
 */
export const syncSoon =
  () =>
  (dispatch, getState, { runtime: { sync } }) => {
    if (sync.running || getState().connection.backoffs > 0) return;
    dispatch(selectOnline(getState()) ? syncAfter(0) : backOff());
  };

/**
 * Another call has found the server again, so the rest need not sit out the backoff.
 * @returns {Thunk}
 */
export const syncOnReturn =
  () =>
  (dispatch, _, { runtime: { sync } }) => {
    if (!sync.running) dispatch(syncAfter(0));
  };
