/** The socket makes news fast, and shows when the network is back. Nothing depends on it. */
import { selectOnline } from '../connection/state.js';
import { catchUp, catchUpAll, hearPush } from '../list/follow.js';
import { selectFollowed } from '../list/selectors.js';
import { onChange } from '../listeners.js';
import { syncNow } from './loop.js';

/** @import {Thunk} from '../store.js' */

/** @returns {Thunk} */
const openSocket =
  () =>
  (dispatch, getState, { link, listenToRoom, runtime, seenCursors }) => {
    const [followed] = selectFollowed(getState());
    runtime.room?.close();
    runtime.room = null;
    if (!followed || !link.api) return;
    const { eventId, sessionId } = followed;
    runtime.room = listenToRoom({
      server: link.api.server,
      token: link.api.token,
      sessionId,
      seenCursors: seenCursors.all,
      onConnect() {
        runtime.serverHeard();
        if (!selectOnline(getState())) dispatch(syncNow());
        else if (!getState().lists.downloads[eventId]) dispatch(catchUp(eventId));
      },
      onChanges: (push) => dispatch(hearPush(eventId, push)),
    });
  };

/**
 * Keeps one socket open, to the event at hand.
 * @returns {Thunk}
 */
export const followSocket = () => (dispatch, getState) => {
  dispatch(
    onChange(
      (state) => selectFollowed(state)[0]?.sessionId,
      () => {
        dispatch(openSocket());
        if (selectOnline(getState())) dispatch(catchUpAll());
      },
    ),
  );
  // A socket can outlast an outage unawares. A new one tells when the network is back.
  dispatch(
    onChange(
      ({ connection }) => !connection.online && connection.backoffs > 1,
      (isCutOff) => isCutOff && dispatch(openSocket()),
    ),
  );
};
