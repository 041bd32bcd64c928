/** The parts of the state that outlive the app: loading them, and keeping them saved. */
import { readClock } from './connection/ask.js';
import { connectionLoaded } from './connection/state.js';
import { accountLoaded, storageFailed } from './connection/user.js';
import { leaveSessionIfOver } from './door/sessions.js';
import { doorLoaded } from './door/state.js';
import { listsChanged } from './list/state.js';
import { onChange } from './listeners.js';
import { selectAllScans, selectScanCursors } from './scan/selectors.js';
import { loadScans, noteListNews } from './scan/writer.js';
import { migrate } from './services/migrations.js';

/** @import {Thunk} from './store.js' */

const ACCOUNT = 'state:account';
const DOOR = 'state:door';
const CONNECTION = 'state:connection';
const SAVE_RETRY = 2000;

/** @type {Record<string, (state: import('./store.js').State) => object>} */
const SAVED = {
  [DOOR]: ({ sessions: { assignments, active, lost, lastSessionId } }) => ({
    sessions: assignments,
    active: active?.session.id === lost?.sessionId ? null : active,
    lost,
    lastSessionId,
  }),
  [CONNECTION]: ({ connection: { clockOffset, lastSyncAt } }) => ({ clockOffset, lastSyncAt }),
  [ACCOUNT]: ({ account: { deviceId, language, server, user, farewell } }) => ({
    deviceId,
    language,
    server,
    user,
    farewell,
  }),
};

/**
 * Writes each part whenever it changes, and again until the disk has taken it.
 * @returns {Thunk}
 */
export const keepSaved =
  () =>
  (dispatch, getState, { clock, storage }) => {
    for (const [key, select] of Object.entries(SAVED)) {
      let cancelRetry = () => {};
      async function save() {
        const saved = await storage.write([[key, select(getState())]]);
        cancelRetry();
        if (!saved) cancelRetry = clock.after(SAVE_RETRY, save);
      }
      dispatch(onChange(select, save));
    }
  };

/**
 * A keychain that fails once must not cost the door its sign-in. If it fails on the next try too,
 * the token is taken to be gone.
 * @returns {Thunk<Promise<import('./services/tokens.js').Credentials | null>>}
 */
const loadCredentials =
  () =>
  (_, getState, { tokens }) =>
    tokens.load().catch((error) => {
      if (getState().account.storage === 'unreadable') return null;
      throw error;
    });

/** @returns {Thunk<Promise<void>>} It throws if the disk cannot be read. */
const loadAll =
  () =>
  async (dispatch, getState, { link, newId, seenCursors, serverClock, storage, ticketList }) => {
    const [saved, credentials] = await Promise.all([
      storage.read(Object.keys(SAVED)),
      dispatch(loadCredentials()),
      seenCursors.load(),
      ticketList.load(),
    ]);
    await dispatch(loadScans());
    // The app can die with an undo saved in the list, but not yet in its row.
    dispatch(noteListNews(selectAllScans(getState())));
    [...ticketList.cursors(), ...selectScanCursors(getState())].forEach(seenCursors.note);

    const connection = saved.get(CONNECTION) ?? {};
    const heard = ticketList.summaries().map(({ takenAt }) => Date.parse(takenAt));
    serverClock.load(connection.clockOffset ?? 0, heard);
    dispatch(connectionLoaded(connection));
    dispatch(readClock());

    const {
      deviceId = newId(),
      language = null,
      server = '',
      user = null,
      farewell = null,
    } = saved.get(ACCOUNT) ?? {};
    // A token that was left behind is only ever used for the user who is stored.
    if (credentials && credentials.userId === user?.id) {
      link.open(credentials);
      const { sessions: assignments = null, ...chosen } = saved.get(DOOR) ?? {};
      dispatch(doorLoaded({ assignments, lastSessionId: chosen.active?.session.id, ...chosen }));
      dispatch(listsChanged(ticketList.summaries()));
      dispatch(leaveSessionIfOver());
    }
    dispatch(
      accountLoaded({
        deviceId,
        language,
        server,
        user,
        farewell,
        expired: user !== null && !link.api,
      }),
    );
  };

/**
 * Loads everything that is stored, with no network.
 * @returns {Thunk<Promise<boolean>>} Whether it could.
 */
export const loadStored =
  () =>
  async (dispatch, _, { storage }) => {
    try {
      const isKnownFormat = await migrate(storage);
      if (isKnownFormat) await dispatch(loadAll());
      else dispatch(storageFailed('too_new'));
      return isKnownFormat;
    } catch {
      dispatch(storageFailed('unreadable'));
      return false;
    }
  };
