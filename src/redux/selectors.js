import { SNAPSHOT_STALE_AFTER } from '../../rules/limits.js';
import { sessionStatus } from '../../rules/sessionStatus.js';

/** @typedef {import('./store.js').State} State */

/** @param {State} state */
export const selectUser = (state) => state.account.user;
/** @param {State} state */
export const selectAssignment = (state) => state.sessions.active;
/** @param {State} state */
export const selectOnline = (state) => state.connection.online;
/** @param {State} state */
export const selectNow = (state) => state.connection.now;

/**
 * The stored snapshot, if it is of the active session's event.
 * @param {State} state
 */
export const selectList = ({ sessions }) =>
  sessions.active && sessions.list?.eventId === sessions.active.event.id ? sessions.list : null;

/** @param {State} state */
export function selectListIsStale(state) {
  const list = selectList(state);
  return list !== null && selectNow(state) - Date.parse(list.takenAt) > SNAPSHOT_STALE_AFTER;
}

/**
 * @param {import('../../rules/api.js').Assignment} door
 * @param {number} now
 */
export const statusOf = ({ session }, now) =>
  sessionStatus(Date.parse(session.opensAt), Date.parse(session.closesAt), now);

/**
 * Whether the user may leave with unsent scans: a lead of the active session or, with none
 * active, of any.
 * @param {State} state
 */
export const selectIsLead = ({ sessions }) =>
  sessions.active?.isLead ?? sessions.assignments?.some(({ isLead }) => isLead) ?? false;
