/** For a lead: the conflicts of the other phones at their doors. */
import { createSelector } from '@reduxjs/toolkit';
import { conflictOf } from '../../../rules/conflict.js';
import { selectOnline } from '../connection/state.js';
import { selectAssignment, selectAssignments, selectCountedAssignment } from '../door/selectors.js';
import { loadSessionConflicts, refreshSessions } from '../door/sessions.js';
import { othersConflictsFetched } from './historyState.js';
import { selectOwnScans } from './selectors.js';

/** @import {State, Thunk} from '../store.js' */
/** @import {Assignment, SessionConflict} from '../../../rules/api.js' */
/** @typedef {SessionConflict & {sessionId: string, doorLabel: string, timezone: string}} OthersConflict */

const ROUND = 3000;

/** @param {State} state */
const selectFetched = (state) => state.history.others;

/** The doors that the user leads and that have not closed, and those whose counts they look at. */
const selectWatched = createSelector(
  [
    selectAssignments,
    (/** @type {State} */ state) => selectCountedAssignment(state)?.session.id,
    (/** @type {State} */ state) => state.history.sessionId,
  ],
  (held, countedId, askedId) =>
    (held ?? []).filter(
      ({ isLead, session: { id, status } }) =>
        isLead && (status !== 'closed' || id === countedId || id === askedId),
    ),
);

const selectTroubled = createSelector([selectWatched], (watched) =>
  watched.filter(({ counts }) => counts?.conflict),
);

/** Within a door, guests who may have been turned away come first, and then the newest. */
export const selectOthersConflicts = createSelector(
  [selectTroubled, selectFetched],
  /** @returns {OthersConflict[]} */
  (troubled, fetched) =>
    troubled.flatMap(({ session: { id: sessionId, doorLabel }, event: { timezone } }) =>
      (fetched[sessionId]?.conflicts ?? []).map((one) => ({
        ...one,
        sessionId,
        doorLabel,
        timezone,
      })),
    ),
);

/**
 * @param {State} state
 * @returns {'loading' | 'failed' | 'current'}
 */
export function selectOthersProgress(state) {
  if (!selectOnline(state) && selectWatched(state).length > 0) return 'failed';
  const fetched = selectTroubled(state).map(({ session }) => selectFetched(state)[session.id]);
  if (fetched.some((one) => one?.failed)) return 'failed';
  return fetched.some((one) => !one) ? 'loading' : 'current';
}

/**
 * Whether the server has stopped listing a conflict. Losing its door says nothing either way.
 * @param {State} state
 * @param {OthersConflict} conflict
 */
export function selectIsSettled(state, { scanId, sessionId }) {
  const counts = selectAssignments(state)?.find(({ session }) => session.id === sessionId)?.counts;
  const listed = selectFetched(state)[sessionId]?.conflicts;
  return counts?.conflict === 0 || listed?.every((one) => one.scanId !== scanId) === true;
}

/** Guests whom another phone may have turned away, at a door where they could still get in. */
export const selectTurnedAwayElsewhere = createSelector(
  [selectOthersConflicts, selectTroubled],
  (conflicts, troubled) =>
    conflicts.filter(
      ({ conflict, sessionId }) =>
        conflict === 'turned_away' &&
        troubled.some(({ session }) => session.id === sessionId && session.status !== 'closed'),
    ),
);

/**
 * How many more such guests the phone knows of only by their number, as after a restart offline.
 * @param {State} state
 */
export function selectTurnedAwayUnnamed(state) {
  let count = 0;
  for (const { session, turnedAway } of selectTroubled(state)) {
    if (!turnedAway || session.status === 'closed') continue;
    if (selectFetched(state)[session.id]?.conflicts) continue;
    const own = selectOwnScans(state).filter(
      (scan) => scan.sessionId === session.id && conflictOf(scan) === 'turned_away',
    );
    count += Math.max(0, turnedAway - own.length);
  }
  return count;
}

/**
 * @param {string} sessionId
 * @returns {Thunk<Promise<boolean>>} Whether the server answered.
 */
const fetchConflicts = (sessionId) => async (dispatch, getState) => {
  const all = await dispatch(loadSessionConflicts(sessionId));
  const own = new Set(selectOwnScans(getState()).map(({ id }) => id));
  const conflicts = all && all.filter(({ scanId }) => !own.has(scanId));
  dispatch(othersConflictsFetched({ sessionId, conflicts }));
  return all !== null;
};

/**
 * Fetches a lead's counts and conflicts now, without waiting for the next round.
 * @returns {Thunk<Promise<void>>}
 */
export const refreshOthersConflicts = () => async (dispatch, getState) => {
  if (!selectOnline(getState()) || selectWatched(getState()).length === 0) return;
  await dispatch(refreshSessions());
  const troubled = selectTroubled(getState());
  await Promise.all(troubled.map(({ session }) => dispatch(fetchConflicts(session.id))));
};

/**
 * Keeps a lead's counts fresh, and the conflicts behind them. A busy door's list is pushed and never
 * polled, so it brings no counts. The conflicts are fetched again whenever any count has moved,
 * since one may have been settled and another raised.
 * @returns {Thunk<() => void>} Stops it.
 */
export const followOthersConflicts =
  () =>
  (dispatch, getState, { clock }) => {
    /** @type {Map<string, Assignment>} The counts that each door's conflicts were fetched for. */
    const fetchedFor = new Map();
    let cancel = () => {};
    let isStopped = false;

    async function round() {
      if (selectOnline(getState()) && selectWatched(getState()).length > 0) {
        if (selectAssignment(getState())) await dispatch(refreshSessions());
        for (const held of selectTroubled(getState())) {
          const { id } = held.session;
          if (fetchedFor.get(id) === held) continue;
          if (await dispatch(fetchConflicts(id))) fetchedFor.set(id, held);
        }
      }
      if (!isStopped) cancel = clock.after(ROUND, round);
    }
    round();
    return () => {
      isStopped = true;
      cancel();
    };
  };
