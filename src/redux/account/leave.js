import { addListener } from '@reduxjs/toolkit';
import { TOKEN_LIFETIME } from '../../../rules/limits.js';
import { ask } from '../connection/ask.js';
import { deletionEnded, deletionStarted, signedOut, tokenExpired } from '../connection/user.js';
import { selectIsLead } from '../door/selectors.js';
import { sessionEnded } from '../door/state.js';
import { until } from '../listeners.js';
import { isPending } from '../scan/life.js';
import { selectOwnScans, selectScannerBusy, selectSyncableCount } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';

/** @import {Store} from '../store.js' */

/**
 * Codes that still await their card are decided first, since they may join the queue.
 * @param {Store} store
 */
export const scannerIdle = (store) => until(store, (state) => !selectScannerBusy(state));

/**
 * Whether the user may leave. While there are scans that a sync can deliver, only a lead who has
 * confirmed may.
 * @param {Store} store
 * @param {boolean} confirmed
 * @returns {Promise<boolean>}
 */
async function mayLeave(store, confirmed) {
  await scannerIdle(store);
  return (
    selectSyncableCount(store.getState()) === 0 || (confirmed && selectIsLead(store.getState()))
  );
}

/**
 * Leaves the session on this phone only. Unsent scans go on syncing.
 * @param {Store} store
 * @param {{confirmed?: boolean}} [options]
 * @returns {Promise<'done' | 'blocked'>}
 */
export async function endSession(store, { confirmed = false } = {}) {
  if (!(await mayLeave(store, confirmed))) return 'blocked';
  store.dispatch(sessionEnded());
  return 'done';
}

/**
 * Ends, at their servers, the tokens of users who have signed out.
 * @param {Store} store
 */
export async function endRetiredTokens({ link, serverClock, tokens }) {
  for (const retired of tokens.retired()) {
    const reply = await link.to(retired).logout();
    const ranOut = serverClock.now() - retired.at > TOKEN_LIFETIME;
    if (reply.ok || reply.failure === 'unauthorized' || ranOut) await tokens.forget(retired);
  }
}

/**
 * It works with no network. The user's scans stay, and go up with the next user of their event.
 * @param {Store} store
 * @param {{confirmed?: boolean}} [options]
 * @returns {Promise<'done' | 'blocked'>}
 */
export async function signOut(store, { confirmed = false } = {}) {
  const { dispatch, link, serverClock, storage, tokens } = store;
  if (!(await mayLeave(store, confirmed))) return 'blocked';
  link.close();
  const retired = tokens.retire(serverClock.now());
  dispatch(signedOut(null));
  await Promise.all([retired, storage.settled()]);
  endRetiredTokens(store);
  return 'done';
}

/**
 * Offered once the token has expired. Unlike signing out, unsent scans do not block it.
 * @param {Store} store
 */
export async function signInAgain(store) {
  const { dispatch, getState, storage } = store;
  await scannerIdle(store);
  const { expired, deleted } = getState().account;
  if (expired && !deleted) dispatch(signedOut(null));
  await storage.settled();
}

/**
 * Removes the user and their scans from this phone. Pending scans stay until a colleague has
 * delivered them: those guests are inside. The token goes last, so that an app which dies halfway
 * is told of the deletion again.
 * @param {Store} store
 * @param {import('../connection/user.js').Farewell} farewell
 */
async function wipeUser(store, farewell) {
  const { dispatch, getState, storage, tokens } = store;
  await scannerIdle(store);
  await writeScans(
    store,
    selectOwnScans(getState()).map((scan) =>
      isPending(scan) ? { scan, facts: { disowned: true } } : { scan, move: 'removed' },
    ),
  );
  const dropped = tokens.drop();
  dispatch(signedOut(farewell));
  await Promise.all([dropped, storage.settled()]);
}

/**
 * Drops a token that has expired. The phone is wiped only if the server says that the account is deleted, and
 * never on a plain 401.
 * @param {Store} store
 */
export function followToken(store) {
  store.dispatch(
    addListener({
      actionCreator: tokenExpired,
      async effect({ payload }) {
        await (payload === 'account_deleted' ? wipeUser(store, payload) : store.tokens.drop());
      },
    }),
  );
}

/**
 * For a user whose token has expired, and who therefore cannot ask the server for anything.
 * @param {Store} store
 */
export async function removeMyData(store) {
  if (store.getState().account.expired) await wipeUser(store, 'data_removed');
}

/**
 * Not even a lead may do this with unsent scans. After `unreachable` the account may be gone all
 * the same, and the next reply of the server then wipes the phone.
 * @param {Store} store
 * @returns {Promise<'done' | 'blocked' | 'unreachable' | 'expired'>}
 */
export async function deleteMyData(store) {
  const { dispatch, getState, link, storage } = store;
  dispatch(deletionStarted());
  const allowed = await mayLeave(store, false);
  const reply = allowed ? await ask(store, (api) => api.deleteAccount()) : null;
  if (reply?.ok) {
    link.close();
    dispatch(tokenExpired('account_deleted'));
  }
  await until(store, ({ account }) => !account.deleted);
  dispatch(deletionEnded());
  await storage.settled();
  const { expired, farewell } = getState().account;
  if (farewell === 'account_deleted') return 'done';
  if (!allowed) return 'blocked';
  return expired ? 'expired' : 'unreachable';
}
