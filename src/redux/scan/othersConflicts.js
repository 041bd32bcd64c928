/** For a lead: the conflicts of the other phones at their doors, open or closed. */
import { createSelector } from '@reduxjs/toolkit';
import { conflictOf } from '../../../rules/conflict.js';
import { selectOnline } from '../connection/state.js';
import { selectAssignments, selectLeadsSession } from '../door/selectors.js';
import { othersConflictsHeard } from './historyState.js';
import { selectOwnScans } from './selectors.js';

/** @import {State, Store} from '../store.js' */
/** @import {SessionConflict} from '../../../rules/api.js' */
/** @typedef {SessionConflict & {doorLabel: string, timezone: string, isDoorClosed: boolean}} OthersConflict */

/** @param {State} state */
const selectOthersByEvent = (state) => state.history.others;

const selectLed = createSelector([selectAssignments], (held) =>
  (held ?? []).filter(({ isLead }) => isLead),
);

/**
 * @param {Store} store
 * @param {string} eventId
 * @param {SessionConflict[]} all Of every phone, at the doors that the user leads.
 */
export function takeConflicts({ dispatch, getState }, eventId, all) {
  const own = new Set(all.length > 0 ? selectOwnScans(getState()).map(({ id }) => id) : []);
  dispatch(
    othersConflictsHeard({ eventId, conflicts: all.filter(({ scanId }) => !own.has(scanId)) }),
  );
}

/** Within a door, guests who may have been turned away come first, and then the newest. */
export const selectOthersConflicts = createSelector(
  [selectLed, selectOthersByEvent],
  /** @returns {OthersConflict[]} */
  (led, heard) =>
    led.flatMap(({ session: { id, doorLabel, status }, event }) =>
      (heard[event.id] ?? [])
        .filter(({ sessionId }) => sessionId === id)
        .map((one) => ({
          ...one,
          doorLabel,
          timezone: event.timezone,
          isDoorClosed: status === 'closed',
        })),
    ),
);

/**
 * @param {State} state
 * @returns {'loading' | 'failed' | 'current'}
 */
export function selectOthersProgress(state) {
  const led = selectLed(state);
  if (led.some(({ event }) => !selectOnline(state) || state.lists.failures[event.id]))
    return 'failed';
  return led.some(({ event, counts }) => counts?.conflict && !selectOthersByEvent(state)[event.id])
    ? 'loading'
    : 'current';
}

/**
 * Whether the server has stopped listing a conflict. False if the user no longer leads its door, and so cannot know.
 * @param {State} state
 * @param {OthersConflict} conflict
 */
export const selectIsSettled = (state, { scanId, sessionId }) =>
  selectLeadsSession(state, sessionId) &&
  selectOthersConflicts(state).every((one) => one.scanId !== scanId);

/** Guests whom another phone may have turned away, at a door where they could still get in. */
export const selectTurnedAwayElsewhere = createSelector([selectOthersConflicts], (conflicts) =>
  conflicts.filter(({ conflict, isDoorClosed }) => conflict === 'turned_away' && !isDoorClosed),
);

/**
 * How many more such guests the phone knows of only by their number, as after a restart offline.
 * @param {State} state
 */
export function selectTurnedAwayUnnamed(state) {
  let count = 0;
  for (const { session, event, turnedAway } of selectLed(state)) {
    if (!turnedAway || session.status === 'closed' || selectOthersByEvent(state)[event.id])
      continue;
    const own = selectOwnScans(state).filter(
      (scan) => scan.sessionId === session.id && conflictOf(scan) === 'turned_away',
    );
    count += Math.max(0, turnedAway - own.length);
  }
  return count;
}
