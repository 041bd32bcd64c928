import { REQUEST_TIMEOUT } from '../../../rules/limits.js';
import { clockRead, connectionLost, restoreNoticed, serverAnswered } from './state.js';
import { tokenExpired } from './user.js';

/** @import {Thunk} from '../store.js' */
/** @import {Reply} from '../services/api.js' */

/** @returns {Thunk} */
export const readClock =
  () =>
  (dispatch, _, { serverClock }) => {
    dispatch(clockRead({ now: serverClock.now(), clockOffset: serverClock.offset() }));
  };

/**
 * @param {any} data Any good reply's.
 * @returns {unknown[]}
 */
const cursorsIn = (data) => [data, ...(data?.results ?? [])].map((answer) => answer?.cursor);

/**
 * Makes one call as the signed-in user, and notes what it shows about the connection, the token
 * and the server's timeline.
 * @template T
 * @param {(api: import('../services/api.js').Api) => Promise<Reply<T>>} call
 * @param {{isProbe?: boolean}} [options] Whether the call settles if the phone is online.
 * @returns {Thunk<Promise<Reply<T>>>}
 */
export const ask =
  (call, { isProbe = true } = {}) =>
  async (dispatch, getState, { clock, link, runtime, seenCursors }) => {
    const { api } = link;
    const { restoreSteps } = getState().connection;
    const sentAt = clock.monotonic();
    const reply = api && (await call(api));
    // A reply that outlives its sign-in, or the timeline that it is of, says nothing of the present.
    if (!reply || api !== link.api || restoreSteps !== getState().connection.restoreSteps) {
      return { ok: false, failure: 'unreachable' };
    }
    const failed = reply.ok ? null : reply;
    if (reply.ok) {
      cursorsIn(reply.data).forEach(seenCursors.note);
      seenCursors.save();
      runtime.serverHeard();
    }
    if (failed?.eventIds) dispatch(restoreNoticed(failed.eventIds));
    if (failed?.cause && (isProbe || failed.cause === 'cannot_write')) {
      dispatch(connectionLost(failed.cause));
    } else if (isProbe && failed?.failure !== 'unreachable') {
      // A network too slow for a guest's answer is no reason to go online.
      const inTime = clock.monotonic() - sentAt <= REQUEST_TIMEOUT;
      dispatch(inTime ? serverAnswered() : connectionLost('timeout'));
    }
    if (failed?.failure === 'unauthorized') {
      link.close();
      dispatch(tokenExpired(failed.code === 'account_deleted' ? failed.code : 'signed_out'));
    }
    return reply;
  };
