/** The parts of the state that outlive the app: loading them, and keeping them saved. */
import { readClock } from './connection/ask.js';
import { connectionLoaded } from './connection/state.js';
import { accountLoaded, storageFailed } from './connection/user.js';
import { leaveSessionIfOver } from './door/sessions.js';
import { doorLoaded } from './door/state.js';
import { listsChanged } from './list/state.js';
import { onChange } from './listeners.js';
import { selectAllScans, selectScanCursors } from './scan/selectors.js';
import { forgetErasedNames, loadScans } from './scan/writer.js';
import { migrate } from './services/migrations.js';
import { SAVE_RETRY } from './services/storage.js';

/** @import {Store} from './store.js' */

const ACCOUNT = 'state:account';
const DOOR = 'state:door';
const CONNECTION = 'state:connection';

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
 * @param {Store} store
 */
export function keepSaved(store) {
  const { getState, clock, storage } = store;
  for (const [key, select] of Object.entries(SAVED)) {
    let cancelRetry = () => {};
    async function save() {
      const saved = await storage.write([[key, select(getState())]]);
      cancelRetry();
      if (!saved) cancelRetry = clock.after(SAVE_RETRY, save);
    }
    onChange(store, select, save);
  }
}

/**
 * A keychain that fails once must not cost the door its sign-in. If it fails on the next try too,
 * the token is taken to be gone.
 * @param {Store} store
 * @returns {Promise<import('./services/tokens.js').Credentials | null>}
 */
const loadCredentials = ({ getState, tokens }) =>
  tokens.load().catch((error) => {
    if (getState().account.storage === 'unreadable') return null;
    throw error;
  });

/**
 * @param {Store} store
 * @returns {Promise<void>} It throws if the disk cannot be read.
 */
async function loadAll(store) {
  const { dispatch, getState, link, newId, seenCursors, serverClock, storage, ticketList } = store;
  const [saved, credentials] = await Promise.all([
    storage.read(Object.keys(SAVED)),
    loadCredentials(store),
    seenCursors.load(),
    ticketList.load(),
    store.rolls.load(),
  ]);
  await loadScans(store);
  // The app can die with an erasure saved in the list, but not yet in its row.
  forgetErasedNames(store, selectAllScans(getState()));
  [...ticketList.cursors(), ...selectScanCursors(getState())].forEach(seenCursors.note);

  const connection = saved.get(CONNECTION) ?? {};
  const heard = ticketList.summaries().map(({ takenAt }) => Date.parse(takenAt));
  serverClock.load(connection.clockOffset ?? 0, heard);
  dispatch(connectionLoaded(connection));
  readClock(store);

  const {
    deviceId = newId(),
    language = null,
    server = '',
    user = null,
    farewell = null,
  } = saved.get(ACCOUNT) ?? {};
  // A token that was left behind is only ever used for the user who is stored.
  if (credentials && credentials.userId === user?.id) {
    link.open({ ...credentials, orgId: user.orgId });
    const { sessions: assignments = null, ...chosen } = saved.get(DOOR) ?? {};
    dispatch(doorLoaded({ assignments, lastSessionId: chosen.active?.session.id, ...chosen }));
    dispatch(listsChanged(ticketList.summaries()));
    leaveSessionIfOver(store);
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
}

/**
 * Loads everything that is stored, with no network.
 * @param {Store} store
 * @returns {Promise<boolean>} Whether it could.
 */
export async function loadStored(store) {
  const { dispatch, storage } = store;
  try {
    const isKnownFormat = await migrate(storage);
    if (isKnownFormat) await loadAll(store);
    else dispatch(storageFailed('too_new'));
    return isKnownFormat;
  } catch {
    dispatch(storageFailed('unreadable'));
    return false;
  }
}
