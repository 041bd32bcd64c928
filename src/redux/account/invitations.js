import { ask } from '../connection/ask.js';
import { invitationHeld } from '../connection/user.js';
import { selectAssignment, selectAssignments } from '../door/selectors.js';
import { refreshSessions } from '../door/sessions.js';
import { catchUpAll } from '../list/follow.js';
import { chooseSession } from '../list/opening.js';
import { oldestFirst } from '../scan/row.js';
import { selectAllScans, selectSyncableCount } from '../scan/selectors.js';
import { syncNow } from '../sync/loop.js';
import { scannerIdle } from './leave.js';
import { problemOf, signInWith } from './signIn.js';

/** @import {Invitation} from '../connection/invitation.js' */
/** @import {Offer} from '../../../rules/api.js' */
/** @import {Store} from '../store.js' */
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
 * @param {Store} store
 * @param {Invitation} invitation
 * @returns {Promise<Extract<Offer, {state: 'open'}> | SignInProblem | null>}
 */
export async function lookAtInvitation(store, { server, invite }) {
  const { link } = store;
  if (!invite) return 'invite_invalid';
  const api = link.api?.server === server ? link.api : link.to({ server });
  const reply = await api.lookAtInvite(invite);
  if (!reply.ok) return 'unreachable';
  const offer = reply.data;
  if (offer.state === 'open') return offer;
  if (offer.state !== 'yours') return PROBLEMS[offer.state];
  await openInvitedDoors(store, invite, { sessionIds: [] });
  return null;
}

/**
 * Adds an invitation's doors to the account that is signed in, or makes an account for them. After
 * `unreachable` the same invitation still works.
 * @param {Store} store
 * @param {Invitation & {displayName?: string}} form
 * @returns {Promise<SignInProblem | null>}
 */
export async function acceptInvitation(store, { server, invite, displayName = '' }) {
  const { link } = store;
  const offer = link.api ? await lookAtInvitation(store, { server, invite }) : undefined;
  if (offer === null || typeof offer === 'string') return offer;
  const problem = await (offer?.joins
    ? addToAccount(store, invite)
    : signInAsNew(store, { server, invite }, displayName.trim()));
  const sessionIds = offer?.doors.map(({ sessionId }) => sessionId);
  if (!problem) await openInvitedDoors(store, invite, { sessionIds, hasJoined: offer?.joins });
  return problem;
}

/**
 * @param {Store} store
 * @param {string} invite
 * @returns {Promise<SignInProblem | null>}
 */
async function addToAccount(store, invite) {
  const reply = await ask(store, (api) => api.invite({ invite }), { isProbe: false });
  if (reply.ok) return null;
  return reply.failure === 'unauthorized' ? 'unreachable' : problemOf(reply);
}

/**
 * Makes a new account and signs in to it. Anyone who is signed in here works for another organizer, so their
 * scans must be sent first: the new account could not deliver them.
 * @param {Store} store
 * @param {Invitation} invitation
 * @param {string} displayName
 * @returns {Promise<SignInProblem | null>}
 */
async function signInAsNew(store, { server, invite }, displayName) {
  const { getState, link } = store;
  const hasQueue = () => link.api !== null && selectSyncableCount(getState()) > 0;
  await scannerIdle(store);
  if (hasQueue()) await syncNow(store);
  if (hasQueue()) return 'unsent_scans';
  const doorReceipt = selectAllScans(store.getState()).sort(oldestFirst).at(-1)?.doorReceipt;
  return signInWith(store, server, (api) => api.invite({ invite, displayName, doorReceipt }));
}

/**
 * Fetches the new doors and their lists. If just one of them is open, that is where the user goes, unless
 * they are scanning at another. A user who has added doors and is not moved to one gets a confirmation.
 * @param {Store} store
 * @param {string} invite
 * @param {{sessionIds?: string[], hasJoined?: boolean}} taken With no ids, all of the account's doors.
 */
async function openInvitedDoors(store, invite, { sessionIds, hasJoined }) {
  const { dispatch, getState, tokens } = store;
  await Promise.all([tokens.noteTaken(invite), refreshSessions(store)]);
  const open = (selectAssignments(getState()) ?? []).filter(
    ({ session }) => session.status === 'open' && (sessionIds?.includes(session.id) ?? true),
  );
  const only = open.length === 1 ? open[0] : undefined;
  const goes = only && !selectAssignment(getState());
  if (goes) chooseSession(store, only);
  catchUpAll(store);
  const { invitation } = getState().account;
  if (invitation?.invite !== invite) return;
  const added = { openSessionId: only?.session.id };
  dispatch(invitationHeld(hasJoined && !goes ? { ...invitation, added } : null));
}
