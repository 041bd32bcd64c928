/** Brings ticket lists up to date: a download the first time, and from then on the changes. */
import { ask } from '../connection/ask.js';
import { selectOnline } from '../connection/state.js';
import { whyLostBy } from '../door/lostAccess.js';
import { accessRefused, assignmentHeard } from '../door/state.js';
import { onChange, until } from '../listeners.js';
import { selectDeciding, selectAllScans, selectScansOfCode } from '../scan/selectors.js';
import { noteListNews } from '../scan/writer.js';
import { versionAt } from '../services/tickets/eventList.js';
import { selectFollowed, selectKeptEventIds } from './selectors.js';
import { catchUpEnded, downloadEnded, downloadProgressed, listsChanged } from './state.js';

/** @import {Failed} from '../services/http.js' */
/** @import {EventList} from '../services/tickets/eventList.js' */
/** @import {Thunk} from '../store.js' */
/** @typedef {{eventId: string, sessionId: string, list: EventList, signal: AbortSignal}} Job */

/** With a dead socket, this is how long a change can go unheard. */
const POLL_INTERVAL = 3000;
/** Pages back to back would keep the phone too busy to scan at its usual speed. */
const PAGE_GAP = 30;

/**
 * @param {Job} job
 * @returns {Thunk<Promise<Failed | null>>}
 */
const download =
  ({ eventId, sessionId, list, signal }) =>
  async (dispatch, getState) => {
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
    // After a restore the list's news counts only now that all of it is of the new timeline.
    dispatch(noteListNews(selectAllScans(getState())));
    if (!signal.aborted) await list.saveNow((saved) => report({ saved }));
    dispatch(downloadEnded({ eventId, failed: false }));
    return null;
  };

/**
 * @param {Job} job
 * @param {boolean} patient
 * @returns {Thunk<Promise<Failed | null>>}
 */
const pull =
  ({ sessionId, list, signal }, patient) =>
  async (dispatch, _, { clock, serverClock }) => {
    while (list.contents.cursor && !signal.aborted) {
      const { cursor } = list.contents;
      const askedAt = clock.monotonic();
      const reply = await dispatch(
        ask((api) => api.changes(sessionId, cursor, { signal, patient }), { isProbe: false }),
      );
      if (!reply.ok) return reply;
      if (signal.aborted) break;
      list.advance(reply.data);
      dispatch(
        assignmentHeard({ assignment: reply.data.assignment, askedAt, now: serverClock.now() }),
      );
      if (!reply.data.more) break;
      patient = true;
      await new Promise((resolve) => clock.after(PAGE_GAP, () => resolve(null)));
      // A guest who is waiting for a card goes before the next page of an import.
      await dispatch(until((state) => !selectDeciding(state)));
    }
    return null;
  };

/**
 * @param {string} eventId
 * @returns {Thunk<import('../services/loop.js').Loop>}
 */
const loopOf =
  (eventId) =>
  (dispatch, _, { runtime }) =>
    runtime.loopOf(eventId, (signal) => dispatch(attempt(eventId, signal)));

/**
 * Only the first list is polled, and only online. The others catch up with each sync.
 * @param {string} eventId
 * @returns {Thunk}
 */
const poll = (eventId) => (dispatch, getState) => {
  const isFirst = selectFollowed(getState())[0]?.eventId === eventId;
  if (isFirst && selectOnline(getState())) dispatch(catchUp(eventId));
};

/**
 * One attempt. Neither call takes the phone offline: a door whose list lags still scans online.
 * @param {string} eventId
 * @param {AbortSignal} signal
 * @returns {Thunk<Promise<void>>}
 */
const attempt =
  (eventId, signal) =>
  async (dispatch, getState, { clock, runtime, ticketList }) => {
    const list = ticketList.of(eventId);
    const sessionId = selectFollowed(getState()).find((one) => one.eventId === eventId)?.sessionId;
    const wantsDownload = runtime.downloadsWanted.delete(eventId) || !list?.contents.cursor;
    if (!list || !sessionId) return;
    const job = { eventId, sessionId, list, signal };
    const askedAt = clock.monotonic();
    const failures = getState().lists.failures[eventId]?.count ?? 0;
    const patient = wantsDownload || failures > 0 || !selectOnline(getState());
    const failed =
      (wantsDownload && (await dispatch(download(job)))) || (await dispatch(pull(job, patient)));
    if (signal.aborted) return;

    if (failed?.failure === 'forbidden') {
      dispatch(
        accessRefused({ sessionId, why: (failed.code && whyLostBy(failed)) ?? null, askedAt }),
      );
    }
    const loop = dispatch(loopOf(eventId));
    const again = () => dispatch(poll(eventId));
    if (failed) loop.backOff(failures, again);
    else loop.after(Math.max(0, askedAt + POLL_INTERVAL - clock.monotonic()), again);
    dispatch(catchUpEnded({ eventId, failed }));
  };

/**
 * Resolves once an attempt that began after this call has ended, however it went.
 * @param {string} eventId
 * @returns {Thunk<Promise<void>>}
 */
export const catchUp = (eventId) => (dispatch) => dispatch(loopOf(eventId)).run();

/**
 * @param {{afresh?: boolean}} [options] Whether a request under way may be hanging on a network
 *   that has gone. A download is left to its own timer.
 * @returns {Thunk}
 */
export const catchUpAll =
  ({ afresh = false } = {}) =>
  (dispatch, getState) => {
    for (const { eventId } of selectFollowed(getState())) {
      if (getState().lists.downloads[eventId]) continue;
      if (afresh) dispatch(loopOf(eventId)).abort();
      dispatch(catchUp(eventId));
    }
  };

/**
 * Takes a push that follows on from the list's cursor, and pulls whatever it leaves out. A list
 * with no cursor is waiting for its download.
 * @param {string} eventId
 * @param {import('../../../rules/api.js').ChangesEvent} push
 * @returns {Thunk<Promise<void>>}
 */
export const hearPush =
  (eventId, push) =>
  async (dispatch, _, { runtime, seenCursors, ticketList }) => {
    runtime.serverHeard();
    const list = ticketList.of(eventId);
    if (!list?.contents.cursor) return;
    const fits = push.after <= versionAt(list.contents.cursor);
    if (fits) {
      seenCursors.note(push.cursor);
      list.advance(push);
    }
    if (fits && !push.more) {
      return dispatch(loopOf(eventId)).after(POLL_INTERVAL, () => dispatch(poll(eventId)));
    }
    await dispatch(catchUp(eventId));
    // The server's last word to a socket that it puts out of the room has this cursor.
    if (versionAt(push.cursor) === 0) runtime.room?.join();
  };

/**
 * Keeps a list for each event at which the user has a door, and tells the store and the rows of it.
 * @returns {Thunk}
 */
export const followLists =
  () =>
  (dispatch, getState, { runtime, ticketList }) => {
    const tellStore = () => dispatch(listsChanged(ticketList.summaries()));
    ticketList.subscribe((eventId, codes) => {
      tellStore();
      dispatch(noteListNews(codes.flatMap((code) => selectScansOfCode(getState(), eventId, code))));
    });
    dispatch(
      onChange(selectKeptEventIds, (eventIds) => {
        for (const erased of ticketList.keepOnly(eventIds)) runtime.loops.get(erased)?.abort();
        tellStore();
      }),
    );
    dispatch(onChange(selectOnline, (online) => online && dispatch(catchUpAll({ afresh: true }))));
  };
