/**
 * Recovery from a server's restore. Every call carries the newest cursors that the phone has heard,
 * and a server that never reached one of them names its event. The phone then queues that event's
 * scans again, and decides from its old list until a new one has come.
 */
import { restoreHandled, restoreNoticed } from '../connection/state.js';
import { addListener } from '../listeners.js';
import { selectAllScans } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';
import { retryNow, syncSoon } from './loop.js';

/** @import {Thunk} from '../store.js' */

/**
 * The old cursors are forgotten last. So until the scans are safely queued again, the server goes
 * on refusing every call, also after a crash.
 * @param {string[]} eventIds
 * @returns {Thunk<Promise<void>>}
 */
const recover =
  (eventIds) =>
  async (dispatch, getState, { runtime, seenCursors, ticketList }) => {
    for (const eventId of eventIds) runtime.loops.get(eventId)?.abort();
    const lost = selectAllScans(getState()).filter(({ eventId }) => eventIds.includes(eventId));
    const saved = await Promise.all([
      dispatch(
        writeScans(
          lost.map((scan) => ({ scan, move: 'serverRestored', facts: { cursor: undefined } })),
        ),
      ),
      ...eventIds.map((eventId) => ticketList.of(eventId)?.outdate() ?? true),
    ]);
    if (!saved.every(Boolean)) return dispatch(syncSoon());
    seenCursors.forget(eventIds);
    dispatch(restoreHandled());
    dispatch(retryNow());
  };

/** @returns {Thunk} */
export const followRestores = () => (dispatch) => {
  dispatch(
    addListener({
      actionCreator: restoreNoticed,
      async effect({ payload }, listener) {
        listener.unsubscribe();
        await dispatch(recover(payload));
        listener.subscribe();
      },
    }),
  );
};
