import { TOKEN_LIFETIME } from '../../../rules/limits.js';
import { ask } from '../connection/ask.js';
import { deletionEnded, deletionStarted, signedOut, tokenExpired } from '../connection/user.js';
import { selectIsLead } from '../door/selectors.js';
import { sessionEnded } from '../door/state.js';
import { addListener, until } from '../listeners.js';
import { isPending } from '../scan/life.js';
import { selectOwnScans, selectScannerBusy, selectSyncableCount } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';

/** @import {Thunk} from '../store.js' */

/** Codes that still await their card are decided first, since they may join the queue. */
export const scannerIdle = () => until((state) => !selectScannerBusy(state));

/**
 * Whether the user may leave. Scans that a sync can deliver hold everyone back but a lead who has
 * confirmed.
 * @param {boolean} confirmed
 * @returns {Thunk<Promise<boolean>>}
 */
const mayLeave = (confirmed) => async (dispatch, getState) => {
  await dispatch(scannerIdle());
  return selectSyncableCount(getState()) === 0 || (confirmed && selectIsLead(getState()));
};

/**
 * Leaves the session on this phone only. Unsent scans go on syncing.
 * @param {{confirmed?: boolean}} [options]
 * @returns {Thunk<Promise<'done' | 'blocked'>>}
 */
export const endSession =
  ({ confirmed = false } = {}) =>
  async (dispatch) => {
    if (!(await dispatch(mayLeave(confirmed)))) return 'blocked';
    dispatch(sessionEnded());
    return 'done';
  };

/**
 * Ends, at their servers, the tokens of users who have signed out.
 * @returns {Thunk<Promise<void>>}
 */
export const endRetiredTokens =
  () =>
  async (_dispatch, _getState, { link, serverClock, tokens }) => {
    for (const retired of tokens.retired()) {
      const reply = await link.to(retired).logout();
      const ranOut = serverClock.now() - retired.at > TOKEN_LIFETIME;
      if (reply.ok || reply.failure === 'unauthorized' || ranOut) await tokens.forget(retired);
    }
  };

/**
 * It works with no network. The user's scans stay, and go up with the next user of their event.
 * @param {{confirmed?: boolean}} [options]
 * @returns {Thunk<Promise<'done' | 'blocked'>>}
 */
export const signOut =
  ({ confirmed = false } = {}) =>
  async (dispatch, _, { link, serverClock, storage, tokens }) => {
    if (!(await dispatch(mayLeave(confirmed)))) return 'blocked';
    link.close();
    const retired = tokens.retire(serverClock.now());
    dispatch(signedOut(null));
    await Promise.all([retired, storage.settled()]);
    dispatch(endRetiredTokens());
    return 'done';
  };

/**
 * Offered once the token has expired. Unlike signing out, unsent scans do not block it.
 * @returns {Thunk<Promise<void>>}
 */
export const signInAgain =
  () =>
  async (dispatch, getState, { storage }) => {
    await dispatch(scannerIdle());
    const { expired, deleted } = getState().account;
    if (expired && !deleted) dispatch(signedOut(null));
    await storage.settled();
  };

/**
 * Removes the user and their scans from this phone. Pending scans stay until a colleague has
 * delivered them: those guests are inside. The token goes last, so that an app which dies halfway
 * is told of the deletion again.
 * @param {import('../connection/user.js').Farewell} farewell
 * @returns {Thunk<Promise<void>>}
 */
const wipeUser =
  (farewell) =>
  async (dispatch, getState, { storage, tokens }) => {
    await dispatch(scannerIdle());
    await dispatch(
      writeScans(
        selectOwnScans(getState()).map((scan) =>
          isPending(scan) ? { scan, facts: { disowned: true } } : { scan, move: 'removed' },
        ),
      ),
    );
    const dropped = tokens.drop();
    dispatch(signedOut(farewell));
    await Promise.all([dropped, storage.settled()]);
  };

/**
 * Only the server's own word that the account is deleted wipes the phone, never a plain 401.
 * @returns {Thunk}
 */
export const followToken =
  () =>
  (dispatch, _, { tokens }) => {
    dispatch(
      addListener({
        actionCreator: tokenExpired,
        async effect({ payload }) {
          await (payload === 'account_deleted' ? dispatch(wipeUser(payload)) : tokens.drop());
        },
      }),
    );
  };

/**
 * For a user whose token has expired, and who therefore cannot ask the server for anything.
 * @returns {Thunk<Promise<void>>}
 */
export const removeMyData = () => async (dispatch, getState) => {
  if (getState().account.expired) await dispatch(wipeUser('data_removed'));
};

/**
 * Not even a lead may do this with unsent scans. After `unreachable` the account may be gone all
 * the same, and the next reply of the server then wipes the phone.
 * @returns {Thunk<Promise<'done' | 'blocked' | 'unreachable' | 'expired'>>}
 */
export const deleteMyData =
  () =>
  async (dispatch, getState, { link, storage }) => {
    dispatch(deletionStarted());
    const allowed = await dispatch(mayLeave(false));
    const reply = allowed ? await dispatch(ask((api) => api.deleteAccount())) : null;
    if (reply?.ok) {
      link.close();
      dispatch(tokenExpired('account_deleted'));
    }
    await dispatch(until(({ account }) => !account.deleted));
    dispatch(deletionEnded());
    await storage.settled();
    const { expired, farewell } = getState().account;
    if (farewell === 'account_deleted') return 'done';
    if (!allowed) return 'blocked';
    return expired ? 'expired' : 'unreachable';
  };
