import { REQUEST_TIMEOUT } from '../../../rules/limits.js';
import { clockRead, connectionLost, serverAnswered } from './state.js';
import { tokenExpired } from './user.js';

/** @import {Store} from '../store.js' */
/** @import {Reply} from '../services/http.js' */

const STOPS_EVERY_CALL = ['cannot_write', 'other_database'];

/** @param {Store} store */
export function readClock({ dispatch, serverClock }) {
  dispatch(clockRead({ now: serverClock.now(), clockOffset: serverClock.offset() }));
}

/**
 * @param {any} data Any good reply's.
 * @returns {unknown[]}
 */
const cursorsIn = (data) => [data, ...(data?.results ?? [])].map((answer) => answer?.cursor);

/**
 * Makes one call as the signed-in user, and notes what it shows about the connection, the token
 * and the server's timeline.
 * @template T
 * @param {Store} store
 * @param {(api: import('../services/api.js').Api) => Promise<Reply<T>>} call
 * @param {{isProbe?: boolean, needsSignIn?: boolean}} [options] `isProbe`: the call settles whether the
 *   phone is online.
 * @returns {Promise<Reply<T>>}
 */
export async function ask(store, call, { isProbe = true, needsSignIn = true } = {}) {
  const { dispatch, clock, link, runtime, seenCursors } = store;
  const { server } = store.getState().account;
  const [signedIn, generation, sentAt] = [link.api, runtime.restore.generation, clock.monotonic()];
  const api = signedIn ?? (needsSignIn || !server ? null : link.to({ server }));
  const reply = api && (await call(api));
  // Drop the reply if the sign-in has changed, or a restore was noticed, while it was on its way.
  if (!reply || signedIn !== link.api || generation !== runtime.restore.generation) {
    return { ok: false, failure: 'unreachable' };
  }

  const failed = reply.ok ? null : reply;
  if (reply.ok) {
    cursorsIn(reply.data).forEach(seenCursors.note);
    seenCursors.save();
    runtime.serverHeard();
  }
  if (failed?.cause && (isProbe || STOPS_EVERY_CALL.includes(failed.cause))) {
    dispatch(connectionLost(failed.cause));
  } else if (isProbe && failed?.failure !== 'unreachable') {
    // A network too slow for a guest's answer is no reason to go online.
    const inTime = clock.monotonic() - sentAt <= REQUEST_TIMEOUT;
    dispatch(inTime ? serverAnswered() : connectionLost('timeout'));
  }
  if (failed?.eventIds) runtime.restore.recover(failed.eventIds);
  if (failed?.failure === 'unauthorized') {
    link.close();
    dispatch(tokenExpired(failed.code === 'account_deleted' ? failed.code : 'signed_out'));
  }
  return reply;
}
