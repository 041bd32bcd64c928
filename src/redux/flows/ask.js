import { REQUEST_TIMEOUT } from '../../../rules/limits.js';
import { tokenExpired } from '../slices/account.js';
import { clockRead, connectionLost, serverAnswered } from '../slices/connection.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/**
 * @template T
 * @typedef {import('../services/api.js').Reply<T>} Reply
 */

/** @returns {Thunk} */
export const readClock =
  () =>
  (dispatch, _, { serverClock }) => {
    dispatch(clockRead({ now: serverClock.now(), clockOffset: serverClock.offset() }));
  };

/** @returns {Thunk<Promise<void>>} */
export const forgetToken =
  () =>
  async (_dispatch, _getState, { keychain, runtime }) => {
    runtime.api = null;
    // A token left behind is harmless: it is only ever used for the user who is stored.
    await keychain.clear().catch(() => {});
  };

/**
 * Makes one call as the signed-in user, and notes what it shows about the connection and the token.
 * @template T
 * @param {(api: import('../services/api.js').Api) => Promise<Reply<T>>} call
 * @param {{isProbe?: boolean}} [options] Whether a failed or slow call takes the door offline.
 * @returns {Thunk<Promise<Reply<T>>>}
 */
export const ask =
  (call, { isProbe = true } = {}) =>
  async (dispatch, _, { clock, runtime }) => {
    const { api } = runtime;
    const sentAt = clock.monotonic();
    const reply = api && (await call(api));
    // A reply that outlives its sign-in says nothing about the present one.
    if (!reply || api !== runtime.api) return { ok: false, failure: 'unreachable' };
    const failure = reply.ok ? null : reply.failure;
    // A network too slow for a guest's answer is no reason to go online.
    const inTime = clock.monotonic() - sentAt <= REQUEST_TIMEOUT;
    if (inTime && failure !== 'unreachable' && failure !== 'throttled') dispatch(serverAnswered());
    else if (isProbe) dispatch(connectionLost());
    if (failure === 'unauthorized') {
      dispatch(forgetToken());
      dispatch(tokenExpired());
    }
    return reply;
  };
