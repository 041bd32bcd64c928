import { createSelector } from '@reduxjs/toolkit';
import { LIST_LEAD_TIME, LIST_RETENTION, SNAPSHOT_STALE_AFTER } from '../../rules/limits.js';
import { sessionStatus } from '../../rules/sessionStatus.js';

/** @typedef {import('./store.js').State} State */
/** @typedef {import('../../rules/api.js').Assignment} Assignment */

/** @param {State} state */
export const selectUser = (state) => state.account.user;
/** @param {State} state */
export const selectAssignment = (state) => state.sessions.active;
/** @param {State} state */
export const selectAssignments = (state) => state.sessions.assignments;
/** @param {State} state */
export const selectSessionsProblem = (state) => state.sessions.sessionsProblem;
/** @param {State} state */
export const selectOnline = (state) => state.connection.online;
/** @param {State} state */
export const selectNow = (state) => state.connection.now;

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
 * The assignment whose counts a lead sees: the active one, else the one last left.
 * @param {State} state
 */
export function selectCountedAssignment({ sessions: { active, assignments, lastSessionId } }) {
  const held = active ?? assignments?.find(({ session }) => session.id === lastSessionId);
  return held?.isLead ? held : null;
}

/** @param {State} state */
const selectChosen = ({ sessions }) => sessions.opening ?? sessions.active;

/** The events whose tickets the phone may hold. With no word from the server, closing is by the clock. */
export const selectKeptEventIds = createSelector([selectAssignments, selectNow], (held, now) => [
  ...new Set(
    (held ?? [])
      .filter(({ session }) => session.status !== 'closed')
      .filter(({ session }) => now < Date.parse(session.closesAt) + LIST_RETENTION)
      .map(({ event }) => event.id),
  ),
]);

/**
 * For each event whose tickets can be fetched now, the assignment to ask through. The active one
 * comes first, then the others by opening time.
 */
export const selectFeeds = createSelector(
  [selectAssignments, ({ sessions }) => sessions.active ?? sessions.opening, selectNow],
  (held, chosen, now) =>
    (held ?? [])
      .filter(
        (assignment) => statusOf(assignment, now) !== 'closed' || assignment.id === chosen?.id,
      )
      .filter(({ session }) => session.status !== 'closed')
      .filter(({ session }) => now >= Date.parse(session.opensAt) - LIST_LEAD_TIME)
      .map((assignment) => ({
        eventId: assignment.event.id,
        sessionId: assignment.session.id,
        rank: assignment.id === chosen?.id ? 0 : Date.parse(assignment.session.opensAt),
      }))
      .sort((a, b) => a.rank - b.rank)
      .filter((feed, index, all) => all.findIndex((one) => one.eventId === feed.eventId) === index),
);

/**
 * @param {State} state
 * @param {string | undefined} eventId
 */
export const selectListOf = (state, eventId = '') => state.lists.held[eventId] ?? null;

/** @param {State} state */
export const selectList = (state) => selectListOf(state, selectAssignment(state)?.event.id);

/** @param {State} state */
export function selectListIsStale(state) {
  const list = selectList(state);
  if (!list || selectOnline(state)) return false;
  return selectNow(state) - Date.parse(list.takenAt) > SNAPSHOT_STALE_AFTER;
}

/** The download for the chosen session. Those for other events go unmentioned. */
export const selectDownload = createSelector(
  [
    (/** @type {State} */ state) => selectChosen(state)?.session.id,
    (/** @type {State} */ state) => state.lists.downloads[selectChosen(state)?.event.id ?? ''],
  ],
  (sessionId, progress) => (sessionId && progress ? { sessionId, ...progress } : null),
);

/** @param {State} state */
export function selectDownloadProblem(state) {
  const hasFailed = state.lists.failedDownloads[selectAssignment(state)?.event.id ?? ''];
  if (selectList(state)?.isSaved === false) return 'not_saved';
  return hasFailed ? 'unreachable' : null;
}

export const selectConnection = createSelector(
  [
    selectOnline,
    (/** @type {State} */ state) => state.connection.syncing,
    (/** @type {State} */ state) => state.connection.lastSyncAt,
    (/** @type {State} */ state) =>
      state.connection.failure ?? state.lists.failures[selectChosen(state)?.event.id ?? ''] ?? null,
  ],
  (online, syncing, lastSyncAt, failure) => ({ online, syncing, lastSyncAt, failure }),
);
