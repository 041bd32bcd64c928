/** The parts of the state that outlive the app. */
import { onChange } from '../listeners.js';
import { selectScanCursors } from '../scan/selectors.js';
import { connectionRestored } from '../slices/connection.js';
import { listsChanged } from '../slices/lists.js';
import { sessionsRestored } from '../slices/sessions.js';
import { readClock } from './ask.js';
import { leaveSessionIfOver } from './sessions.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

const PREFIX = 'state:';
const SESSIONS = `${PREFIX}door`;
const CONNECTION = `${PREFIX}connection`;
const SAVE_RETRY = 2000;

/**
 * Writes the selected value whenever it changes, and again until the disk has taken it.
 * @param {string} key
 * @param {(state: import('../store.js').State) => object} select
 * @returns {Thunk}
 */
export const keepSaved =
  (key, select) =>
  (dispatch, getState, { clock, storage }) => {
    let cancelRetry = () => {};
    async function save() {
      const saved = await storage.write([[key, select(getState())]]);
      cancelRetry();
      if (!saved) cancelRetry = clock.after(SAVE_RETRY, save);
    }
    dispatch(onChange(select, save));
  };

/** @returns {Thunk} */
export const keepSessionsSaved = () => (dispatch) => {
  dispatch(
    keepSaved(SESSIONS, ({ sessions: { assignments, active, lost, lastSessionId } }) => ({
      sessions: assignments,
      active: active?.session.id === lost?.sessionId ? null : active,
      lost,
      lastSessionId,
    })),
  );
  dispatch(
    keepSaved(CONNECTION, ({ connection: { clockOffset, lastSyncAt } }) => ({
      clockOffset,
      lastSyncAt,
    })),
  );
};

/**
 * Loads the clock, the sessions and the ticket lists. Call it once the scans are loaded and the
 * link is open, if it is to be. It throws if the disk cannot be read.
 * @returns {Thunk<Promise<void>>}
 */
export const loadSaved =
  () =>
  async (dispatch, getState, { link, seen, serverClock, storage, ticketList }) => {
    const [saved] = await Promise.all([
      storage.read([SESSIONS, CONNECTION]),
      seen.load(),
      ticketList.load(),
    ]);
    [...ticketList.cursors(), ...selectScanCursors(getState())].forEach(seen.note);

    const connection = saved.get(CONNECTION) ?? {};
    serverClock.restore(connection.clockOffset ?? 0);
    dispatch(connectionRestored(connection));
    dispatch(readClock());

    if (!link.api) return;
    const { sessions: assignments = null, ...chosen } = saved.get(SESSIONS) ?? {};
    dispatch(
      sessionsRestored({ assignments, lastSessionId: chosen.active?.session.id, ...chosen }),
    );
    dispatch(listsChanged(ticketList.summaries()));
    dispatch(leaveSessionIfOver());
  };
