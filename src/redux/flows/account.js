import { serverOrigin } from '../forms.js';
import { selectIsLead, selectOwnScans, selectQueueSize } from '../selectors.js';
import { signedIn, signedOut } from '../slices/account.js';
import { sessionEnded } from '../slices/door.js';
import { scansRemoved } from '../slices/scans.js';
import { ask, forgetToken, readClock } from './ask.js';
import { retryNow } from './sync.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

/** @typedef {'wrong_password' | 'inactive' | 'throttled' | 'unreachable' | 'insecure' | 'not_saved'} SignInProblem */

/** @type {Record<import('../services/api.js').Failure, SignInProblem>} */
const SIGN_IN_PROBLEMS = {
  unauthorized: 'wrong_password',
  forbidden: 'unreachable',
  throttled: 'throttled',
  unreachable: 'unreachable',
};

/**
 * @param {{server: string, email: string, password: string}} form
 * @returns {Thunk<Promise<SignInProblem | null>>}
 */
export const signIn =
  (form) =>
  async (dispatch, _, { connect, keychain, runtime }) => {
    const server = serverOrigin(form.server);
    if (!server) return 'insecure';
    const { email, password } = form;
    const reply = await connect({ server }).login({ email: email.trim(), password });
    if (!reply.ok) return SIGN_IN_PROBLEMS[reply.failure];
    const { token, user } = reply.data;
    if (!token) return 'inactive';
    try {
      await keychain.save({ server, token, userId: user.id });
    } catch {
      return 'not_saved';
    }
    runtime.api = connect({ server, token });
    dispatch(readClock());
    dispatch(signedIn({ server, user }));
    dispatch(retryNow());
    return null;
  };

/**
 * Whether the user may leave now. Unsent scans hold everyone back but a lead who has confirmed.
 * @param {import('../store.js').State} state
 * @param {boolean} confirmed
 */
const mayLeave = (state, confirmed) =>
  selectQueueSize(state) === 0 || (confirmed && selectIsLead(state));

/**
 * Leaves the session on this phone only. Unsent scans go on syncing.
 * @param {{confirmed?: boolean}} [options]
 * @returns {Thunk<'done' | 'blocked'>}
 */
export const endSession =
  ({ confirmed = false } = {}) =>
  (dispatch, getState) => {
    if (!mayLeave(getState(), confirmed)) return 'blocked';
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
  async (dispatch, getState, { runtime }) => {
    if (!mayLeave(getState(), confirmed)) return 'blocked';
    // Not awaited: signing out works with no network, and the token then runs out by itself.
    runtime.api?.logout();
    await dispatch(leaveAccount());
    return 'done';
  };

/**
 * Not even a lead may do this with unsent scans: without the account they could never upload.
 * @returns {Thunk<Promise<'done' | 'blocked' | 'unreachable' | 'expired'>>}
 */
export const deleteMyData =
  () =>
  async (dispatch, getState, { scanLog }) => {
    if (!mayLeave(getState(), false)) return 'blocked';
    const reply = await dispatch(ask((api) => api.deleteAccount()));
    if (!reply.ok) return getState().account.expired ? 'expired' : 'unreachable';
    const scans = selectOwnScans(getState());
    scanLog.remove(scans);
    dispatch(scansRemoved(scans));
    await dispatch(leaveAccount());
    return 'done';
  };
