/** Why a user can no longer scan at a door. The spec gives every cause one outcome, `session_closed`. */
import { selectAssignments, selectLostSession, statusOf } from './selectors.js';

/** @typedef {'door_closed' | 'access_revoked' | 'signed_out' | 'organizer_inactive'} WhyLost */

/**
 * @param {{failure: string, code?: string}} reply
 * @returns {WhyLost | undefined} Nothing when the failure says nothing about access.
 */
export function whyLostBy({ failure, code }) {
  if (failure === 'unauthorized') return 'signed_out';
  if (failure !== 'forbidden') return undefined;
  return code === 'door_closed' || code === 'organizer_inactive' ? code : 'access_revoked';
}

/**
 * The reason for a "not checked" card.
 * @param {import('../store.js').State} state
 * @param {{sessionId: string, userId: string}} scan At a door where the phone may not decide.
 * @param {number} now
 * @returns {WhyLost | 'door_changed' | undefined} Nothing when the server has not said why.
 */
export function whyNotChecked(state, { sessionId, userId }, now) {
  if (state.account.expired || state.account.user?.id !== userId) return 'signed_out';
  const lost = selectLostSession(state);
  if (lost?.sessionId === sessionId && lost.why) return lost.why;
  const assignment = selectAssignments(state)?.find(({ session }) => session.id === sessionId);
  if (!assignment) return 'access_revoked';
  if (statusOf(assignment, now) !== 'open') return 'door_closed';
  return lost?.sessionId === sessionId ? undefined : 'door_changed';
}
