import { serverOrigin } from '../connection/address.js';
import { readClock } from '../connection/ask.js';
import { signedIn } from '../connection/user.js';
import { until } from '../listeners.js';
import { selectScannerBusy } from '../scan/selectors.js';
import { sleep } from '../services/clock.js';
import { retryNow } from '../sync/loop.js';
import { endRetiredTokens } from './leave.js';

/** @import {Api} from '../services/api.js' */
/** @import {Store} from '../store.js' */

/**
 * @typedef {'wrong_password' | 'inactive' | 'locked_out' | 'busy' | 'unreachable' | 'insecure'
 *   | 'not_saved' | 'invite_invalid' | 'invite_used' | 'invite_ended' | 'invite_cancelled'
 *   | 'unsent_scans' | 'refused' | 'server_error'} SignInProblem
 */

/**
 * By the reply's code or, with none, by its kind of failure or its cause.
 * @type {Record<string, SignInProblem | undefined>}
 */
const PROBLEMS = {
  unauthorized: 'wrong_password',
  throttled: 'locked_out',
  refused: 'refused',
  forbidden: 'refused',
  server_error: 'server_error',
  cannot_write: 'server_error',
  busy: 'busy',
  organizer_inactive: 'inactive',
  invite_invalid: 'invite_invalid',
  invite_used: 'invite_used',
  invite_ended: 'invite_ended',
};

/** @param {import('../services/http.js').Failed} reply */
export const problemOf = ({ code, failure, cause }) =>
  PROBLEMS[code ?? ''] ?? PROBLEMS[failure] ?? PROBLEMS[cause ?? ''] ?? 'unreachable';

/** A whole team signs in at once, so a busy server is asked again before the user is told. */
const BUSY_RETRIES = 3;
const LONGEST_BUSY_WAIT = 10;

/**
 * Signs in as whoever the call answers with, in place of anyone who is signed in.
 * @param {Store} store
 * @param {string} address
 * @param {(api: Api) => ReturnType<Api['login']>} call
 * @returns {Promise<SignInProblem | null>}
 */
export async function signInWith(store, address, call) {
  const { dispatch, clock, link, serverClock, tokens } = store;
  const server = serverOrigin(address);
  if (!server) return 'insecure';
  let reply = await call(link.to({ server }));
  for (let tries = 0; tries < BUSY_RETRIES && !reply.ok && reply.code === 'busy'; tries += 1) {
    const seconds = Math.min(reply.retryAfter ?? 1, LONGEST_BUSY_WAIT);
    await sleep(clock, seconds * 1000);
    reply = await call(link.to({ server }));
  }
  if (!reply.ok) return problemOf(reply);
  const { token, user } = reply.data;
  if (!token) return 'inactive';

  await until(store, (state) => !selectScannerBusy(state) && !state.account.deleted);
  const kept = await tokens.keep(
    { server, token, userId: user.id, orgId: user.orgId },
    serverClock.now(),
  );
  if (!kept) return 'not_saved';
  link.open({ server, token, orgId: user.orgId });
  store.runtime.knownVersions.clear();
  readClock(store);
  dispatch(signedIn({ server, user }));
  retryNow(store);
  endRetiredTokens(store);
  return null;
}

/**
 * @param {Store} store
 * @param {{server: string, email: string, password: string}} form
 */
export const signIn = (store, { server, email, password }) =>
  signInWith(store, server, (api) => api.login({ email: email.trim(), password }));
