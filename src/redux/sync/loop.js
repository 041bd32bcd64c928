import { conflictOf } from '../../../rules/conflict.js';
import { ask } from '../connection/ask.js';
import {
  backedOff,
  backoffReset,
  selectOnline,
  serverRecovered,
  syncEnded,
  syncStarted,
} from '../connection/state.js';
import { selectAssignments } from '../door/selectors.js';
import { refreshSessions } from '../door/sessions.js';
import { catchUpAll } from '../list/follow.js';
import { selectFollowed } from '../list/selectors.js';
import { onChange } from '../listeners.js';
import { accessChanged } from '../scan/rowsState.js';
import { selectHasUnsent, selectQueueSize, selectScansOfCode } from '../scan/selectors.js';
import { askForErasures } from './erasures.js';
import { uploadQueue } from './upload.js';

/** @import {Thunk} from '../store.js' */

/** How often an idle phone loads its sessions, and brings every list up to date. */
const HEARTBEAT = 60_000;

/** @returns {Thunk<import('../services/loop.js').Loop>} */
const syncLoop =
  () =>
  (dispatch, _, { runtime }) =>
    runtime.loopOf('sync', (signal) => dispatch(runSync(signal)));

/** @returns {Thunk} */
const backOff = () => (dispatch, getState) => {
  dispatch(syncLoop()).backOff(getState().connection.backoffs);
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

/**
 * @param {AbortSignal} signal
 * @returns {Thunk<Promise<void>>}
 */
const runSync =
  (signal) =>
  async (dispatch, getState, { link, runtime, serverClock }) => {
    const loop = dispatch(syncLoop());
    if (link.api) dispatch(syncStarted());
    const hadQueue = selectQueueSize(getState()) > 0;
    const options = { signal, patient: getState().connection.patient };
    let uploaded = false;
    let healthy = false;
    for (let more = true; link.api && more; more = healthy && selectHasUnsent(getState())) {
      uploaded = await dispatch(uploadQueue(options));
      // The probe runs even after a failed upload, which alone must not keep the door offline.
      if (!signal.aborted) await dispatch(probe(options));
      healthy = uploaded && selectOnline(getState());
    }
    if (loop.hasNext()) return;
    if (selectOnline(getState())) dispatch(askForErasures());

    const synced = link.api && (healthy || (uploaded && hadQueue));
    dispatch(syncEnded({ healthy, syncedAt: synced ? serverClock.now() : null }));
    if (!link.api) return;
    if (!healthy) return dispatch(backOff());
    loop.after(HEARTBEAT);
    // The server puts out a socket that loses access, however briefly.
    runtime.room?.join();
  };

/**
 * Cuts the wait short. Resolves when the attempt has ended, however it went.
 * @returns {Thunk<Promise<void>>}
 */
export const syncNow =
  () =>
  async (dispatch, getState, { link }) => {
    if (!link.api) return;
    const loop = dispatch(syncLoop());
    // Offline, a request under way is most likely hanging on a network that has gone.
    if (!selectOnline(getState())) loop.abort();
    await loop.run();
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
export const syncSoon = () => (dispatch, getState) => {
  const loop = dispatch(syncLoop());
  if (loop.isBusy() || getState().connection.backoffs > 0) return;
  if (selectOnline(getState())) loop.after(0);
  else dispatch(backOff());
};

/**
 * Syncs whenever there is a reason to.
 * @returns {Thunk}
 */
export const followSync =
  () =>
  (dispatch, getState, { ticketList }) => {
    const loop = dispatch(syncLoop());
    /** @param {unknown} isNeeded */
    const wake = (isNeeded) => isNeeded && dispatch(syncSoon());
    dispatch(
      onChange(
        (state) => selectAssignments(state)?.map(({ id }) => id),
        () => dispatch(accessChanged()),
      ),
    );
    dispatch(onChange(selectHasUnsent, wake));
    // When a list cannot be fetched, it is for the sync to find out whether the phone is offline.
    dispatch(
      onChange(
        (state) =>
          selectFollowed(state).some(({ eventId }) => state.lists.failures[eventId]?.cause),
        wake,
      ),
    );
    // When another call has found the server again, the queue need not sit out its backoff.
    dispatch(
      onChange(selectOnline, (online) => (online ? loop.isBusy() || loop.after(0) : wake(true))),
    );
    // A change to a ticket may have settled its conflicts.
    ticketList.subscribe((eventId, codes) => {
      const scans = codes.flatMap((code) => selectScansOfCode(getState(), eventId, code));
      if (selectOnline(getState()) && scans.some((scan) => conflictOf(scan))) loop.run();
    });
  };

/**
 * A lead marks a conflict of their door as followed up, for every phone.
 * @param {string} scanId
 * @returns {Thunk<Promise<boolean>>} Whether the server took that.
 */
export const settleConflict = (scanId) => async (dispatch) => {
  const reply = await dispatch(ask((api) => api.settle(scanId), { isProbe: false }));
  if (reply.ok) await dispatch(syncNow());
  return reply.ok;
};
