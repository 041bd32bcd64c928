import { sessionStatus } from '../../../rules/sessionStatus.js';
import { selectNow } from '../connection/state.js';

/** @import {State} from '../store.js' */
/** @import {Assignment} from '../../../rules/api.js' */

/** @param {State} state */
export const selectAssignment = (state) => state.sessions.active;
/** @param {State} state */
export const selectAssignments = (state) => state.sessions.assignments;
/** @param {State} state */
export const selectSessionsProblem = (state) => state.sessions.sessionsProblem;

/**
 * By the clock, unless the server has said that the door is closed.
 * @param {Assignment} assignment
 * @param {number} now
 */
export const statusOf = ({ session }, now) =>
  session.status === 'closed'
    ? 'closed'
    : sessionStatus(Date.parse(session.opensAt), Date.parse(session.closesAt), now);

/**
 * The session that the user had to leave, for as long as it is not open to them.
 * @param {State} state
 */
export function selectLostSession(state) {
  const { lost, active, assignments } = state.sessions;
  const held = assignments?.find(({ session }) => session.id === lost?.sessionId);
  return !active && held && statusOf(held, selectNow(state)) === 'open' ? null : lost;
}

/**
 * Whether the phone may admit a guest at a session, as far as it has heard.
 * @param {State} state
 * @param {string} sessionId
 * @param {number} now
 */
export const selectMayScan = ({ sessions: { active, lost } }, sessionId, now) =>
  active?.session.id === sessionId &&
  lost?.sessionId !== sessionId &&
  statusOf(active, now) !== 'closed';

/**
 * Whether the user may leave with unsent scans: a lead of the active session or, with none
 * active, of any.
 * @param {State} state
 */
export const selectIsLead = ({ sessions }) =>
  sessions.active?.isLead ?? sessions.assignments?.some(({ isLead }) => isLead) ?? false;

/**
 * @param {State} state
 * @param {string | undefined} sessionId
 */
export const selectLeadsSession = (state, sessionId) =>
  !!selectAssignments(state)?.some(({ isLead, session }) => isLead && session.id === sessionId);

/**
 * The assignment whose counts a lead sees: the active one, else the one last left.
 * @param {State} state
 */
export function selectCountedAssignment({ sessions: { active, assignments, lastSessionId } }) {
  const held = active ?? assignments?.find(({ session }) => session.id === lastSessionId);
  return held?.isLead ? held : null;
}

/**
 * Whether guests leave the active door's checkpoint unseen, so that nobody knows who is inside.
 * @param {State} state
 */
export function selectIsCameOnly(state) {
  const assignment = selectAssignment(state);
  return !!assignment?.event.cameOnly?.includes(assignment.session.checkpoint ?? '');
}
