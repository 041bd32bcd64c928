/** The parts of the state that outlive the app. */
import { tokenRefused } from './account/leave.js';
import { readClock } from './connection/ask.js';
import { connectionRestored } from './connection/state.js';
import { accountRestored, storageFailed, tokenExpired } from './connection/user.js';
import { selectAssignments } from './door/selectors.js';
import { leaveSessionIfOver } from './door/sessions.js';
import { sessionsRestored } from './door/state.js';
import { listsChanged } from './list/state.js';
import { addListener, onChange } from './listeners.js';
import { reconcileScans } from './scan/reconcile.js';
import { accessChanged } from './scan/rowsState.js';
import { selectHasUnsent, selectScanCursors } from './scan/selectors.js';
import { loadScans } from './scan/writer.js';
import { migrate } from './services/migrations.js';
import { syncSoon } from './sync/loop.js';

/**
 * @template [T=void]
 * @typedef {import('./store.js').Thunk<T>} Thunk
 */

const PREFIX = 'state:';
const SESSIONS = `${PREFIX}door`;
const CONNECTION = `${PREFIX}connection`;
const SAVE_RETRY = 2000;

/**
 * Writes the selected value whenever it changes, and again until the disk has taken it.
 * @param {string} key
 * @param {(state: import('./store.js').State) => object} select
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

const ACCOUNT_KEY = 'state:account';

/**
 * One failure must not cost the door its sign-in. A second means that the token is gone.
 * @returns {Thunk<Promise<import('./services/tokens.js').Credentials | null>>}
 */
const loadCredentials =
  () =>
  (_, getState, { tokens }) =>
    tokens.load().catch((error) => {
      if (getState().account.storage === 'unreadable') return null;
      throw error;
    });

/**
 * Loads everything that is stored, with no network.
 * @returns {Thunk<Promise<boolean>>} Whether it could.
 */
export const restore =
  () =>
  async (dispatch, getState, { link, newId, storage }) => {
    try {
      if (!(await migrate(storage))) {
        dispatch(storageFailed('too_new'));
        return false;
      }
      const [saved, credentials] = await Promise.all([
        storage.read([ACCOUNT_KEY]),
        dispatch(loadCredentials()),
      ]);
      const stored = saved.get(ACCOUNT_KEY) ?? {};
      const { deviceId = newId(), server = '', user = null, farewell = null } = stored;
      await dispatch(loadScans());
      // A token that was left behind is only ever used for the user who is stored.
      if (credentials && credentials.userId === user?.id) link.open(credentials);
      await dispatch(loadSaved());
      // The app can die with an undo saved in the list, but not yet in its row.
      for (const eventId of Object.keys(getState().lists.held)) dispatch(reconcileScans(eventId));
      const expired = user !== null && !link.api;
      dispatch(accountRestored({ deviceId, server, user, farewell, expired }));
      return true;
    } catch {
      dispatch(storageFailed('unreadable'));
      return false;
    }
  };

/**
 * Starts the background work for the account and the rows.
 * @returns {Thunk}
 */
export const startScans = () => (dispatch) => {
  dispatch(
    keepSaved(ACCOUNT_KEY, ({ account: { deviceId, server, user, farewell } }) => ({
      deviceId,
      server,
      user,
      farewell,
    })),
  );
  dispatch(
    addListener({
      actionCreator: tokenExpired,
      effect: ({ payload }) => dispatch(tokenRefused(payload)),
    }),
  );
  dispatch(
    onChange(
      (state) => selectAssignments(state)?.map(({ id }) => id),
      () => dispatch(accessChanged()),
    ),
  );
  dispatch(onChange(selectHasUnsent, (hasUnsent) => hasUnsent && dispatch(syncSoon())));
};
