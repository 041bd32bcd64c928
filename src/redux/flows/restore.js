import { accountRestored, storageFailed } from '../slices/account.js';
import { connectionRestored } from '../slices/connection.js';
import { sessionsRestored } from '../slices/sessions.js';
import { scansChanged } from '../slices/scans.js';
import { readClock } from './ask.js';
import { leaveSessionIfOver } from './sessions.js';

/** @typedef {import('../store.js').State} State */

const PREFIX = 'state:';

/**
 * The parts of the state that outlive the app, by storage key.
 * @type {Record<string, (state: State) => object>}
 */
export const SAVED_STATE = {
  [`${PREFIX}account`]: ({ account: { deviceId, server, user, deletionAsked } }) => ({
    deviceId,
    server,
    user,
    deletionAsked,
  }),
  [`${PREFIX}door`]: ({ sessions: { assignments, active } }) => ({ sessions: assignments, active }),
  [`${PREFIX}connection`]: ({ connection: { clockOffset, lastSyncAt } }) => ({
    clockOffset,
    lastSyncAt,
  }),
};

/**
 * Loads everything that is stored, with no network.
 * @returns {import('../store.js').Thunk<Promise<boolean>>} Whether it could.
 */
export const restore = () => async (dispatch, _, extra) => {
  const { connect, keychain, newId, runtime, scanLog, serverClock, storage, ticketList } = extra;
  try {
    if (!(await storage.open())) {
      dispatch(storageFailed('too_new'));
      return false;
    }
    const [saved, scans, list, credentials] = await Promise.all([
      storage.readAll(PREFIX),
      scanLog.load(),
      ticketList.load(),
      keychain.load().catch((error) => {
        // One failure must not cost the door its list. A second means that the token is gone.
        if (runtime.keychainFailed) return null;
        runtime.keychainFailed = true;
        throw error;
      }),
    ]);
    const account = { deviceId: newId(), server: '', user: null, ...saved.get(`${PREFIX}account`) };
    const connection = saved.get(`${PREFIX}connection`) ?? {};
    const door = (account.user && saved.get(`${PREFIX}door`)) ?? {};
    if (credentials && credentials.userId === account.user?.id) runtime.api = connect(credentials);
    const active = (runtime.api && door.active) ?? null;

    serverClock.restore(connection.clockOffset ?? 0);
    dispatch(connectionRestored(connection));
    dispatch(readClock());
    dispatch(scansChanged(scans));
    dispatch(
      sessionsRestored({ assignments: door.sessions ?? null, active, list: active && list }),
    );
    dispatch(leaveSessionIfOver());
    dispatch(accountRestored({ ...account, expired: account.user !== null && !runtime.api }));
    return true;
  } catch {
    dispatch(storageFailed('unreadable'));
    return false;
  }
};
