import { createSelector } from '@reduxjs/toolkit';
import { LIST_LEAD_TIME, LIST_RETENTION, SNAPSHOT_STALE_AFTER } from '../../../rules/limits.js';
import { LAST_RESULT_ONLY, selectNow, selectOnline } from '../connection/state.js';
import { selectAssignment, selectAssignments, statusOf } from '../door/selectors.js';

/** @import {State} from '../store.js' */

/** @param {State} state */
const selectChosen = ({ sessions }) => sessions.opening ?? sessions.active;

/** The doors whose guests the phone may name: until a day after each has closed. */
export const selectRecentDoors = createSelector(
  [selectAssignments, selectNow],
  (held, now) =>
    (held ?? []).filter(({ session }) => now < Date.parse(session.closesAt) + LIST_RETENTION),
  LAST_RESULT_ONLY,
);

/** The events whose tickets the phone may hold: those with a recent door that the server has not called closed. */
export const selectKeptEventIds = createSelector([selectRecentDoors], (doors) => [
  ...new Set(
    doors.filter(({ session }) => session.status !== 'closed').map(({ event }) => event.id),
  ),
]);

/** For this long after closing time, hours may well be extended, and late uploads still come in. */
const JUST_CLOSED = 60 * 60_000;

/**
 * The events of which the phone takes news, each with the door to ask through. The one at hand comes
 * first, then the others by opening time. `hasList`: its tickets can be fetched. `isLive`: it is polled.
 */
export const selectFollowed = createSelector(
  [selectAssignments, ({ sessions }) => sessions.active ?? sessions.opening, selectNow],
  (held, chosen, now) => {
    const doors = (held ?? [])
      .filter(({ session }) => now >= Date.parse(session.opensAt) - LIST_LEAD_TIME)
      .map((assignment) => {
        const { id, isLead, session, event } = assignment;
        const [opensAt, closesAt] = [session.opensAt, session.closesAt].map(Date.parse);
        const isChosen = id === chosen?.id;
        const hasList =
          session.status !== 'closed' && (isChosen || statusOf(assignment, now) !== 'closed');
        const rank = !hasList ? Number.MAX_SAFE_INTEGER : isChosen ? 0 : opensAt;
        const isLive = opensAt <= now && now < closesAt + JUST_CLOSED;
        return { eventId: event.id, sessionId: session.id, hasList, isLive, isLead, rank };
      })
      .sort((a, b) => a.rank - b.rank);

    /** @type {Map<string, (typeof doors)[number]>} */
    const events = new Map();
    for (const door of doors) {
      const first = events.get(door.eventId) ?? {
        ...door,
        isLive: events.size === 0 && door.hasList,
      };
      first.isLive ||= door.isLive;
      first.isLead ||= door.isLead;
      events.set(door.eventId, first);
    }
    return [...events.values()];
  },
  LAST_RESULT_ONLY,
);

/**
 * @param {State} state
 * @param {string} eventId
 */
export const selectFollowedEvent = (state, eventId) =>
  selectFollowed(state).find((one) => one.eventId === eventId);

/**
 * @param {State} state
 * @param {string | undefined} eventId
 */
export const selectListOf = (state, eventId = '') => state.lists.held[eventId] ?? null;

/**
 * Whether a door's ticket list is on the phone's disk, or why not.
 * @param {State} state
 * @param {import('../../../rules/api.js').Assignment} assignment
 */
export function selectListReadiness(state, { session, event }) {
  const list = selectListOf(state, event.id);
  if (state.lists.downloads[event.id]) return 'coming';
  if (list) return list.isSaved ? 'stored' : 'not_saved';
  if (selectNow(state) < Date.parse(session.opensAt) - LIST_LEAD_TIME) return 'too_early';
  return selectOnline(state) && !state.lists.failures[event.id] ? 'coming' : 'unreachable';
}

/** @param {State} state */
export const selectList = (state) => selectListOf(state, selectAssignment(state)?.event.id);

/** @param {State} state */
export function selectListIsStale(state) {
  const list = selectList(state);
  return list !== null && selectNow(state) - Date.parse(list.takenAt) > SNAPSHOT_STALE_AFTER;
}

/** The download for the chosen session. Downloads for other events are not shown. */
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

const OUT_OF_REACH = ['no_network', 'timeout', 'not_our_server'];

export const selectConnection = createSelector(
  [
    selectOnline,
    (/** @type {State} */ state) => state.connection.syncing,
    (/** @type {State} */ state) => state.connection.lastSyncAt,
    (/** @type {State} */ state) =>
      state.connection.failure ??
      state.lists.failures[selectChosen(state)?.event.id ?? '']?.cause ??
      null,
  ],
  (online, syncing, lastSyncAt, failure) => {
    // Some calls get through and others do not.
    const isUnsteady = online && OUT_OF_REACH.includes(failure ?? '');
    return {
      online,
      syncing,
      lastSyncAt,
      failure: isUnsteady ? /** @type {const} */ ('unsteady') : failure,
    };
  },
  LAST_RESULT_ONLY,
);
