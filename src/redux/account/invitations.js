import { ask } from '../connection/ask.js';
import { invitationHeld } from '../connection/user.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { refreshSessions } from '../door/sessions.js';
import { catchUpAll } from '../list/follow.js';
import { chooseSession } from '../list/opening.js';
import { selectSyncableCount } from '../scan/selectors.js';
import { syncNow } from '../sync/loop.js';
import { scannerIdle } from './leave.js';
import { enter, problemOf } from './signIn.js';

/** @import {Invitation} from '../connection/invitation.js' */
/** @import {Offer} from '../services/api.js' */
/** @import {Thunk} from '../store.js' */
/** @import {SignInProblem} from './signIn.js' */

/** @type {Record<Exclude<Offer['state'], 'open' | 'yours'>, SignInProblem>} */
const PROBLEMS = {
  invalid: 'invite_invalid',
  used: 'invite_used',
  cancelled: 'invite_cancelled',
  ended: 'invite_ended',
  inactive: 'inactive',
};

/**
 * Asks what an invitation offers. One that this account has already taken is put away.
 * @param {Invitation} invitation
 * @returns {Thunk<Promise<Extract<Offer, {state: 'open'}> | SignInProblem | null>>}
 */
export const lookAtInvitation =
  ({ server, invite }) =>
  async (dispatch, _, { link }) => {
    if (!invite) return 'invite_invalid';
    const api = link.api?.server === server ? link.api : link.to({ server });
    const reply = await api.lookAtInvite(invite);
    if (!reply.ok) return 'unreachable';
    const offer = reply.data;
    if (offer.state === 'open') return offer;
    if (offer.state !== 'yours') return PROBLEMS[offer.state];
    await dispatch(arrive(invite, []));
    return null;
  };

/**
 * Adds an invitation's doors to the account that is signed in, or makes an account for them. After
 * `unreachable` the same invitation still works.
 * @param {Invitation & {displayName?: string}} form
 * @returns {Thunk<Promise<SignInProblem | null>>}
 */
export const acceptInvitation =
  ({ server, invite, displayName = '' }) =>
  async (dispatch, _, { link }) => {
    const offer = link.api ? await dispatch(lookAtInvitation({ server, invite })) : undefined;
    if (offer === null || typeof offer === 'string') return offer;
    const problem = await dispatch(
      offer?.joins ? join(invite) : enterAsNew({ server, invite }, displayName.trim()),
    );
    if (!problem)
      await dispatch(
        arrive(
          invite,
          offer?.doors.map(({ sessionId }) => sessionId),
        ),
      );
    return problem;
  };

/**
 * @param {string} invite
 * @returns {Thunk<Promise<SignInProblem | null>>}
 */
const join = (invite) => async (dispatch) => {
  const reply = await dispatch(ask((api) => api.invite({ invite }), { isProbe: false }));
  if (reply.ok) return null;
  return reply.failure === 'unauthorized' ? 'unreachable' : problemOf(reply);
};

/**
 * Whoever is signed in here is of another organizer, so the new account could not deliver their scans.
 * @param {Invitation} invitation
 * @param {string} displayName
 * @returns {Thunk<Promise<SignInProblem | null>>}
 */
const enterAsNew =
  ({ server, invite }, displayName) =>
  async (dispatch, getState, { link }) => {
    const hasQueue = () => link.api !== null && selectSyncableCount(getState()) > 0;
    await dispatch(scannerIdle());
    if (hasQueue()) await dispatch(syncNow());
    if (hasQueue()) return 'unsent_scans';
    return dispatch(enter(server, (api) => api.invite({ invite, displayName })));
  };

/**
 * Fetches the new doors and their lists. If just one of them is open, that is where the user goes.
 * @param {string} invite
 * @param {string[]} [sessionIds] By default, all of the account's.
 * @returns {Thunk<Promise<void>>}
 */
const arrive =
  (invite, sessionIds) =>
  async (dispatch, getState, { tokens }) => {
    await Promise.all([tokens.noteTaken(invite), dispatch(refreshSessions())]);
    const open = (selectAssignments(getState()) ?? []).filter(
      ({ session }) => session.status === 'open' && (sessionIds?.includes(session.id) ?? true),
    );
    const chosen = open.length === 1 ? dispatch(chooseSession(open[0])) : null;
    dispatch(catchUpAll());
    // Or the next guest would be scanned at the door that the user is leaving.
    if (selectAssignment(getState())) await chosen;
    if (getState().account.invitation?.invite === invite) dispatch(invitationHeld(null));
  };
