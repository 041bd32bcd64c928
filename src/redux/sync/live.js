/** Keeps the ticket lists and the socket in step with the user's sessions. */
import { historyAdopted, otherHistoryMet, selectOnline } from '../connection/state.js';
import { catchUp, catchUpAll, pollAfter } from '../list/follow.js';
import { selectFeeds, selectKeptEventIds } from '../list/selectors.js';
import { listsChanged } from '../list/state.js';
import { addListener, onChange } from '../listeners.js';
import { reconcileScans, resendScans } from '../scan/reconcile.js';
import { versionAt } from '../services/tickets/eventList.js';
import { retryNow, syncNow, syncSoon } from './loop.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/**
 * Takes a push that follows on from the list's cursor, and pulls whatever it leaves out.
 * @param {string} eventId
 * @param {import('../../../rules/api.js').ChangesEvent} push
 * @returns {Thunk<Promise<void>>}
 */
const hearPush =
  (eventId, push) =>
  async (dispatch, _, { runtime, seen, ticketList }) => {
    const list = ticketList.of(eventId);
    if (!list?.contents.cursor) return;
    const fits = push.after <= versionAt(list.contents.cursor);
    if (fits) {
      seen.note(push.cursor);
      dispatch(reconcileScans(eventId, list.advance(push)));
    }

    if (fits && !push.more) return dispatch(pollAfter(eventId));
    await dispatch(catchUp(eventId));
    // The server's last word to a socket that it puts out of the room.
    if (versionAt(push.cursor) === 0) runtime.room?.join();
  };

/** @returns {Thunk} */
const openSocket =
  () =>
  (dispatch, getState, { link, listenToRoom, runtime, seen }) => {
    const [feed] = selectFeeds(getState());
    runtime.room?.close();
    runtime.room = null;
    if (!feed || !link.api) return;
    runtime.room = listenToRoom({
      server: link.api.server,
      token: link.api.token,
      sessionId: feed.sessionId,
      seenCursors: seen.cursors,
      onConnect() {
        if (!selectOnline(getState())) dispatch(syncNow());
        else if (!getState().lists.downloads[feed.eventId]) dispatch(catchUp(feed.eventId));
      },
      onChanges: (push) => dispatch(hearPush(feed.eventId, push)),
    });
  };

/**
 * The server has been restored. The old cursors are forgotten last, so until the phone's scans are
 * safely queued again, every request is refused and the phone decides from its old list.
 * @param {string[]} eventIds
 * @returns {Thunk<Promise<void>>}
 */
const adoptHistory =
  (eventIds) =>
  async (dispatch, _, { runtime, seen, ticketList }) => {
    for (const eventId of eventIds) runtime.feedOf(eventId).attempt?.abort();
    const saved = await Promise.all([
      dispatch(resendScans(eventIds)),
      ...eventIds.map((eventId) => ticketList.of(eventId)?.outdate() ?? true),
    ]);
    if (!saved.every(Boolean)) return dispatch(syncSoon());
    seen.forget(eventIds);
    dispatch(historyAdopted());
    dispatch(retryNow());
  };

/** @returns {Thunk} */
export const followLists =
  () =>
  (dispatch, getState, { runtime, ticketList }) => {
    const tellStore = () => dispatch(listsChanged(ticketList.summaries()));
    ticketList.subscribe(tellStore);
    dispatch(
      onChange(selectKeptEventIds, (eventIds) => {
        runtime.keepFeeds(eventIds);
        ticketList.keepOnly(eventIds);
        tellStore();
      }),
    );
    dispatch(
      onChange(
        (state) => selectFeeds(state)[0]?.sessionId,
        () => {
          dispatch(openSocket());
          if (selectOnline(getState())) dispatch(catchUpAll());
        },
      ),
    );
    dispatch(onChange(selectOnline, (online) => online && dispatch(catchUpAll({ afresh: true }))));
    // A socket can outlast an outage unawares. A new one tells when the network is back.
    dispatch(
      onChange(
        ({ connection }) => !connection.online && connection.backoffs > 1,
        (isCutOff) => isCutOff && dispatch(openSocket()),
      ),
    );
    // Whether the phone is offline is for the sync to find out.
    dispatch(
      onChange(
        (state) => selectFeeds(state).some(({ eventId }) => state.lists.failures[eventId]),
        (isFailing) => isFailing && dispatch(syncSoon()),
      ),
    );
    dispatch(
      addListener({
        actionCreator: otherHistoryMet,
        async effect({ payload }, listener) {
          listener.unsubscribe();
          await dispatch(adoptHistory(payload));
          listener.subscribe();
        },
      }),
    );
  };
