import { serverOrigin } from '../forms.js';
import { signedIn } from '../slices/account.js';
import { readClock } from './ask.js';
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
