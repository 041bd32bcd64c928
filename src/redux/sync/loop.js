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
import { selectHasUnsent, selectQueueSize } from '../scan/selectors.js';
import { askForErasures } from './erasures.js';
import { handBackScans, uploadQueue } from './upload.js';

/** @import {Store} from '../store.js' */

/** How often an idle phone loads its sessions, and catches up on every event. */
const HEARTBEAT = 60_000;

/**
 * @param {Store} store
 * @returns {import('../services/loop.js').Loop}
 */
function syncLoop(store) {
  const { runtime } = store;
  return runtime.loopOf('sync', (signal) => runSync(store, signal));
}

/** @param {Store} store */
function backOff(store) {
  const { dispatch, getState } = store;
  syncLoop(store).backOff(getState().connection.backoffs);
  dispatch(backedOff());
}

/**
 * Finds out whether the server is there, and takes its news if so.
 * @param {Store} store
 * @param {import('../services/api.js').CallOptions} options
 */
async function probe(store, options) {
  const { dispatch, getState } = store;
  if (getState().connection.serverCannotWrite) {
    const reply = await ask(store, ({ health }) => health(options));
    if (!reply.ok) return false;
    dispatch(serverRecovered());
  }
  const isThere = await refreshSessions(store, options);
  if (isThere) catchUpAll(store);
  return isThere;
}

/**
 * @param {Store} store
 * @param {AbortSignal} signal
 */
async function runSync(store, signal) {
  const { dispatch, getState, link, runtime, serverClock } = store;
  const loop = syncLoop(store);
  // Every call would be refused, and the recovery ends with a sync of its own.
  if (runtime.restore.isUnderWay) return;
  if (!link.api) {
    await handBackScans(store, { signal, patient: true });
    await askForErasures(store);
    return void (
      getState().connection.syncing && dispatch(syncEnded({ healthy: false, syncedAt: null }))
    );
  }

  dispatch(syncStarted());
  const hadQueue = selectQueueSize(getState()) > 0;
  const options = { signal, patient: getState().connection.patient };
  let uploaded = false;
  let healthy = false;
  for (let more = true; link.api && more; more = healthy && selectHasUnsent(getState())) {
    uploaded = (await handBackScans(store, options)) && (await uploadQueue(store, options));
    // The probe runs even after a failed upload, which alone must not keep the door offline.
    const isThere = !signal.aborted && (await probe(store, options));
    healthy = uploaded && isThere && selectOnline(getState());
  }
  if (loop.hasNext()) return;
  if (selectOnline(getState())) askForErasures(store);

  const synced = link.api && (healthy || (uploaded && hadQueue));
  dispatch(syncEnded({ healthy, syncedAt: synced ? serverClock.now() : null }));
  if (!link.api) return;
  if (!healthy) return backOff(store);
  loop.after(HEARTBEAT);
  // The server puts out a socket that loses access, however briefly.
  runtime.room?.join();
}

/**
 * Cuts the wait short. Resolves when the attempt has ended, however it went.
 * @param {Store} store
 */
export async function syncNow(store) {
  const loop = syncLoop(store);
  // Offline, a request under way is most likely hanging on a network that has gone.
  if (!selectOnline(store.getState())) loop.abort();
  await loop.run();
}

/**
 * Like `syncNow`, and the backoff starts again from 2 s.
 * @param {Store} store
 */
export function retryNow(store) {
  store.dispatch(backoffReset());
  return syncNow(store);
}

/**
 * Wakes an idle loop for a new scan or a lost connection. One that is backing off keeps its pace.
 * @param {Store} store
 */
function syncSoon(store) {
  const loop = syncLoop(store);
  if (loop.isBusy() || store.getState().connection.backoffs > 0) return;
  if (selectOnline(store.getState())) loop.after(0);
  else backOff(store);
}

/**
 * Syncs whenever there is a reason to.
 * @param {Store} store
 */
export function followSync(store) {
  const loop = syncLoop(store);
  /** @param {unknown} isNeeded */
  const wake = (isNeeded) => isNeeded && syncSoon(store);
  onChange(
    store,
    (state) => selectAssignments(state)?.map(({ id }) => id),
    () => store.dispatch(accessChanged()),
  );
  onChange(store, selectHasUnsent, wake);
  // A door may have been lost because its event was deleted, so ask.
  onChange(
    store,
    ({ sessions }) => sessions.lost?.why === 'access_revoked',
    (isGone) => isGone && askForErasures(store),
  );
  // When a list cannot be fetched, it is for the sync to find out whether the phone is offline.
  onChange(
    store,
    (state) => selectFollowed(state).some(({ eventId }) => state.lists.failures[eventId]?.cause),
    wake,
  );
  // When another call has found the server again, the queue need not sit out its backoff.
  onChange(store, selectOnline, (online) => (online ? loop.isBusy() || loop.after(0) : wake(true)));
}

/**
 * A lead marks a conflict of their door as followed up, for every phone.
 * @param {Store} store
 * @param {string} scanId
 * @returns {Promise<import('../services/http.js').Failure | null>} Null if the server took that.
 */
export async function settleConflict(store, scanId) {
  const reply = await ask(store, (api) => api.settle(scanId), { isProbe: false });
  if (!reply.ok) return reply.failure;
  await catchUpAll(store);
  return null;
}
