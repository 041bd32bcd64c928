/** Brings ticket lists up to date: a download the first time, and from then on the changes. */
import { ask } from '../connection/ask.js';
import { selectOnline } from '../connection/state.js';
import { accessRefused, assignmentHeard } from '../door/state.js';
import { until } from '../listeners.js';
import { reconcileScans } from '../scan/reconcile.js';
import { selectDeciding } from '../scan/selectors.js';
import { backoffDelay } from '../services/backoff.js';
import { selectFeeds } from './selectors.js';
import { catchUpEnded, downloadEnded, downloadProgressed } from './state.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('../services/http.js').Failed} Failed */
/** @typedef {import('../services/tickets/eventList.js').EventList} EventList */
/** @typedef {{eventId: string, sessionId: string, list: EventList, signal: AbortSignal}} Job */

/** With a dead socket, this is how long a change can go unheard. */
const POLL_INTERVAL = 3000;
/** Pages back to back would keep the phone too busy to scan at its usual speed. */
const PAGE_GAP = 30;
const REFUSALS = /** @type {const} */ (['door_closed', 'no_access', 'organizer_inactive']);

/**
 * @param {Job} job
 * @returns {Thunk<Promise<Failed | null>>}
 */
const download =
  ({ eventId, sessionId, list, signal }) =>
  async (dispatch) => {
    /** @param {Partial<import('./state.js').Progress>} progress */
    const report = (progress) =>
      signal.aborted || dispatch(downloadProgressed({ eventId, ...progress }));
    report({});
    const onProgress = (/** @type {number} */ bytes) => report({ bytes: bytes || null });
    const reply = await dispatch(
      ask((api) => api.snapshot(sessionId, { signal, onProgress }), { isProbe: false }),
    );
    if (!reply.ok) {
      dispatch(downloadEnded({ eventId, failed: reply.cause !== undefined }));
      return reply;
    }
    await list.takeSnapshot(reply.data, signal);
    if (!signal.aborted) await list.saveNow((saved) => report({ saved }));
    dispatch(downloadEnded({ eventId, failed: false }));
    dispatch(reconcileScans(eventId));
    return null;
  };

/**
 * @param {Job} job
 * @param {boolean} patient
 * @returns {Thunk<Promise<Failed | null>>}
 */
const pull =
  ({ eventId, sessionId, list, signal }, patient) =>
  async (dispatch, _, { clock }) => {
    while (list.contents.cursor && !signal.aborted) {
      const { cursor } = list.contents;
      const askedAt = clock.monotonic();
      const reply = await dispatch(
        ask((api) => api.changes(sessionId, cursor, { signal, patient }), { isProbe: false }),
      );
      if (!reply.ok) return reply;
      if (signal.aborted) break;
      dispatch(reconcileScans(eventId, list.advance(reply.data)));
      dispatch(assignmentHeard({ assignment: reply.data.assignment, askedAt }));
      if (!reply.data.more) break;
      patient = true;
      await new Promise((resolve) => clock.after(PAGE_GAP, () => resolve(null)));
      // A guest who is waiting for a card goes before the next page of an import.
      await dispatch(until((state) => !selectDeciding(state)));
    }
    return null;
  };

/**
 * Asks again after a while. Only the first feed is polled; the others catch up with each sync.
 * @param {string} eventId
 * @param {number} [delay]
 * @returns {Thunk}
 */
export const pollAfter =
  (eventId, delay = POLL_INTERVAL) =>
  (dispatch, getState, { clock, runtime }) => {
    const feed = runtime.feedOf(eventId);
    feed.cancelWait();
    feed.cancelWait = clock.after(delay, () => {
      const isFollowed = selectFeeds(getState())[0]?.eventId === eventId;
      if (isFollowed && selectOnline(getState())) dispatch(catchUp(eventId));
    });
  };

/**
 * One attempt. Neither call takes the phone offline: a door whose list lags still scans online.
 * @param {string} eventId
 * @returns {Thunk<Promise<void>>}
 */
const attempt =
  (eventId) =>
  async (dispatch, getState, { clock, runtime, ticketList }) => {
    const feed = runtime.feedOf(eventId);
    const list = ticketList.of(eventId);
    const sessionId = selectFeeds(getState()).find((one) => one.eventId === eventId)?.sessionId;
    const wantsDownload = feed.wantsDownload || !list?.contents.cursor;
    Object.assign(feed, { runAgain: false, wantsDownload: false });
    if (!list || !sessionId) return;
    feed.attempt = new AbortController();
    const job = { eventId, sessionId, list, signal: feed.attempt.signal };
    const askedAt = clock.monotonic();
    const patient = wantsDownload || feed.failures > 0 || !selectOnline(getState());
    const failed =
      (wantsDownload && (await dispatch(download(job)))) || (await dispatch(pull(job, patient)));
    if (job.signal.aborted) return;

    if (failed?.failure === 'forbidden') {
      const why = REFUSALS.find((code) => code === failed.code) ?? null;
      dispatch(accessRefused({ sessionId, why, askedAt }));
    }
    const cause = failed?.failure === 'refused' ? 'server_error' : failed?.cause;
    const backoff = backoffDelay(feed.failures);
    feed.failures = failed ? feed.failures + 1 : 0;
    const untilPoll = Math.max(0, askedAt + POLL_INTERVAL - clock.monotonic());
    dispatch(pollAfter(eventId, failed ? backoff : untilPoll));
    dispatch(catchUpEnded({ eventId, cause }));
  };

/**
 * Resolves once an attempt that began after this call has ended, however it went.
 * @param {string} eventId
 * @param {{download?: boolean}} [options] Whether to fetch the whole list even with one in hand.
 * @returns {Thunk<Promise<void>>}
 */
export const catchUp =
  (eventId, { download = false } = {}) =>
  (dispatch, _, { runtime }) => {
    const feed = runtime.feedOf(eventId);
    feed.runAgain = true;
    feed.wantsDownload ||= download;
    feed.running ??= (async () => {
      // Begun a moment later, so that what an attempt dispatches finds it running.
      await null;
      while (feed.runAgain) await dispatch(attempt(eventId));
      feed.running = null;
    })();
    return feed.running;
  };

/**
 * @param {{afresh?: boolean}} [options] Whether a request under way may be hanging on a network
 *   that has gone. A download is left to its own timer.
 * @returns {Thunk}
 */
export const catchUpAll =
  ({ afresh = false } = {}) =>
  (dispatch, getState, { runtime }) => {
    for (const { eventId } of selectFeeds(getState())) {
      if (getState().lists.downloads[eventId]) continue;
      if (afresh) runtime.feedOf(eventId).attempt?.abort();
      dispatch(catchUp(eventId));
    }
  };
