/** The socket makes news fast, and shows when the network is back. Nothing depends on it. */
import { selectOnline } from '../connection/state.js';
import { catchUp, applyPush } from '../list/follow.js';
import { selectFollowed } from '../list/selectors.js';
import { onChange } from '../listeners.js';
import { syncNow } from './loop.js';

/** @import {Store} from '../store.js' */

/** @param {Store} store */
function openSocket(store) {
  const { getState, link, listenToRoom, runtime, seenCursors } = store;
  const [followed] = selectFollowed(getState());
  runtime.room?.close();
  runtime.room = null;
  if (!followed?.hasList || !link.api) return;
  const { eventId, sessionId } = followed;
  runtime.room = listenToRoom({
    server: link.api.server,
    token: link.api.token,
    sessionId,
    seenCursors: seenCursors.all,
    onConnect() {
      runtime.serverHeard();
      if (!selectOnline(getState())) syncNow(store);
      else if (!getState().lists.downloads[eventId]) catchUp(store, eventId);
    },
    onChanges: (push) => applyPush(store, eventId, push),
  });
}

/**
 * Keeps one socket open, to the event at hand.
 * @param {Store} store
 */
export function followSocket(store) {
  onChange(
    store,
    (state) => selectFollowed(state).find(({ hasList }) => hasList)?.sessionId,
    () => openSocket(store),
  );
  // A socket may not notice an outage. A new one reports its connection as soon as the network is back.
  onChange(
    store,
    ({ connection }) => !connection.online && connection.backoffs > 1,
    (isCutOff) => isCutOff && openSocket(store),
  );
}
