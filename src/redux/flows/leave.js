import { isPending } from '../scan/row.js';
import { selectAllScans, selectOwnScans, selectQueueSize } from '../scan/selectors.js';
import { selectIsLead } from '../selectors.js';
import { deletionUnanswered, signedOut } from '../slices/account.js';
import { sessionEnded } from '../slices/sessions.js';
import { scansChanged, scansRemoved } from '../slices/scans.js';
import { ask, forgetToken } from './ask.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

const SCANNER_POLL = 50;

/**
 * Whether the user may leave. Unsent scans hold everyone back but a lead who has confirmed. Codes
 * that still await their card are decided first, since they may join the queue.
 * @param {boolean} confirmed
 * @returns {Thunk<Promise<boolean>>}
 */
const mayLeave =
  (confirmed) =>
  async (_, getState, { clock, runtime: { scanner } }) => {
    while (scanner.deciding || scanner.typed.length > 0) {
      await new Promise((resolve) => clock.after(SCANNER_POLL, () => resolve(null)));
    }
    return selectQueueSize(getState()) === 0 || (confirmed && selectIsLead(getState()));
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
 * Goes to the sign-in screen. The user's scans stay, and upload when they next sign in here.
 * @returns {Thunk<Promise<void>>}
 */
const leaveAccount =
  () =>
  async (dispatch, _, { storage }) => {
    await dispatch(forgetToken());
    dispatch(signedOut());
    await storage.settled();
  };

/**
 * Offered once the token has expired. Unlike signing out, unsent scans do not block it.
 * @returns {Thunk<Promise<void>>}
 */
export const signInAgain = () => async (dispatch, getState) => {
  if (getState().account.expired) await dispatch(leaveAccount());
};

/**
 * @param {{confirmed?: boolean}} [options]
 * @returns {Thunk<Promise<'done' | 'blocked'>>}
 */
export const signOut =
  ({ confirmed = false } = {}) =>
  async (dispatch, _, { runtime }) => {
    if (!(await dispatch(mayLeave(confirmed)))) return 'blocked';
    // Not awaited: signing out works with no network, and the token then runs out by itself.
    runtime.api?.logout();
    await dispatch(leaveAccount());
    return 'done';
  };

/**
 * Removes the user and their scans from this phone, once the account is gone from the server.
 * @returns {Thunk<Promise<void>>}
 */
export const wipeUser =
  () =>
  async (dispatch, getState, { scanLog }) => {
    const scans = selectOwnScans(getState()).filter((scan) => !isPending(scan));
    dispatch(scansRemoved(scans));
    // Or another user's missed admission would be owed its one green again.
    const spent = new Set(scans.map((scan) => scan.readmits));
    const readmitted = selectAllScans(getState())
      .filter(({ id }) => spent.has(id))
      .map((scan) => ({ ...scan, readmitted: true }));
    dispatch(scansChanged(readmitted));
    scanLog.save(readmitted);
    scanLog.remove(scans);
    await dispatch(leaveAccount());
  };

/**
 * Not even a lead may do this with unsent scans: without the account they could never upload.
 * @returns {Thunk<Promise<'done' | 'blocked' | 'unreachable' | 'expired'>>}
 */
export const deleteMyData = () => async (dispatch, getState) => {
  if (!(await dispatch(mayLeave(false)))) return 'blocked';
  const reply = await dispatch(ask((api) => api.deleteAccount()));
  if (reply.ok) {
    await dispatch(wipeUser());
    return 'done';
  }
  if (getState().account.expired) return 'expired';
  dispatch(deletionUnanswered());
  return 'unreachable';
};
