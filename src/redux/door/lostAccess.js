/** The true reason for a "not checked" card. The spec gives them all one outcome, `session_closed`. */
import { selectAssignments, selectLostSession, statusOf } from './selectors.js';

/** @typedef {import('../scan/row.js').Unchecked} Unchecked */

/** @type {Record<string, Unchecked | undefined>} */
const BY_CAUSE = {
  signed_out: 'signed_out',
  organizer_inactive: 'organizer_inactive',
  no_access: 'access_revoked',
  door_closed: 'door_closed',
};

/**
 * @param {{failure: string, code?: string}} reply
 * @returns {Unchecked | undefined} Nothing when the failure says nothing about access.
 */
export function whyRefused({ failure, code = '' }) {
  if (failure === 'unauthorized') return 'signed_out';
  return failure === 'forbidden' ? (BY_CAUSE[code] ?? 'access_revoked') : undefined;
}

/**
 * @param {import('../store.js').State} state
 * @param {{sessionId: string, userId: string}} scan At a door where the phone may not decide.
 * @param {number} now
 * @returns {Unchecked | undefined} Nothing when the server has shut the door without saying why.
 */
export function whyNotChecked(state, { sessionId, userId }, now) {
  if (state.account.expired || state.account.user?.id !== userId) return 'signed_out';
  const lost = selectLostSession(state);
  if (lost?.sessionId === sessionId && lost.why) return BY_CAUSE[lost.why];
  const assignment = selectAssignments(state)?.find(({ session }) => session.id === sessionId);
  if (!assignment) return 'access_revoked';
  if (statusOf(assignment, now) !== 'open') return 'door_closed';
  return lost?.sessionId === sessionId ? undefined : 'door_changed';
}

/**
 * What a card's reason says of the door, in the words of `loseAccess`.
 * @param {import('../scan/row.js').Scan['reason']} reason
 */
export const causeOf = (reason) =>
  /** @type {const} */ (['organizer_inactive', 'no_access', 'door_closed', 'signed_out']).find(
    (cause) => BY_CAUSE[cause] === reason,
  );
