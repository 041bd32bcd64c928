import { ask, readClock } from '../connection/ask.js';
import { selectNow, selectOnline } from '../connection/state.js';
import { addListener, onChange } from '../listeners.js';
import {
  selectAssignment,
  selectAssignments,
  selectCountedAssignment,
  statusOf,
} from './selectors.js';
import {
  accessRefused,
  closingTimePassed,
  lostSessionLeft,
  organizerWentInactive,
  sessionsLoaded,
  sessionsUnreachable,
} from './state.js';

/** @import {Thunk} from '../store.js' */

/** How long Scan stays up once access has gone, so that a guest who is mid-scan gets a card. */
const LEAVE_DELAY = 5000;
const REFRESH_INTERVAL = 3000;
/** For this long after closing time, the organizer may well extend a door's hours. */
const JUST_CLOSED = 60 * 60_000;

/**
 * Loads the user's sessions, with a lead's counts, and leaves a door that is no longer theirs.
 * @param {import('../services/api.js').CallOptions} [options]
 * @returns {Thunk<Promise<boolean>>} Whether the server answered.
 */
export const refreshSessions =
  ({ signal, patient = false } = {}) =>
  async (dispatch, getState, { clock, link, serverClock }) => {
    const { api } = link;
    const askedAt = clock.monotonic();
    patient ||= !selectAssignment(getState());
    const reply = await dispatch(ask(({ sessions }) => sessions({ patient, signal })));
    if (!api || api !== link.api) return false;
    dispatch(readClock());
    const now = serverClock.now();
    if (reply.ok) dispatch(sessionsLoaded({ assignments: reply.data, askedAt, now }));
    else dispatch(reply.failure === 'forbidden' ? organizerWentInactive() : sessionsUnreachable());
    return reply.ok || reply.failure === 'forbidden';
  };

/**
 * Leaves a door whose closing time has passed with no word from the server.
 * @returns {Thunk}
 */
export const leaveSessionIfOver =
  () =>
  (dispatch, getState, { serverClock }) => {
    const assignment = selectAssignment(getState());
    if (!assignment || statusOf(assignment, serverClock.now()) !== 'closed') return;
    dispatch(readClock());
    if (!getState().sessions.lost) dispatch(closingTimePassed(assignment.session.id));
    dispatch(lostSessionLeft());
  };

/**
 * Leaves a door at which a scan has been refused, and finds out where the user stands.
 * @param {string[]} sessionIds
 * @param {import('./state.js').WhyLost} [why]
 * @returns {Thunk}
 */
export const loseAccess =
  (sessionIds, why = null) =>
  (dispatch, getState, { clock }) => {
    const { active, opening } = getState().sessions;
    const chosen = sessionIds.filter((id) =>
      [active, opening].some((one) => one?.session.id === id),
    );
    if (chosen.length === 0) return;
    // By the phone's clock alone, the list is kept: the door's hours may have been extended.
    dispatch(leaveSessionIfOver());
    for (const sessionId of chosen) {
      if (getState().sessions.lost?.sessionId === sessionId) continue;
      dispatch(accessRefused({ sessionId, why, askedAt: clock.monotonic() }));
    }
    dispatch(lostSessionLeft());
    dispatch(refreshSessions());
  };

/**
 * When a list's download says that a door is no longer the user's, asks where they stand: at once, or a
 * moment later if it is the active one, which is then left.
 * @returns {Thunk}
 */
export const followAccess =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(
      addListener({
        actionCreator: accessRefused,
        effect({ payload: { sessionId } }) {
          if (sessionId !== selectAssignment(getState())?.session.id) dispatch(refreshSessions());
        },
      }),
    );
    let cancel = () => {};
    async function leave() {
      await dispatch(refreshSessions());
      dispatch(lostSessionLeft());
    }
    dispatch(
      onChange(
        ({ sessions: { active, lost } }) =>
          lost && lost.sessionId === active?.session.id && lost.sessionId,
        (sessionId) => {
          cancel();
          if (sessionId) cancel = clock.after(LEAVE_DELAY, leave);
        },
      ),
    );
  };

/**
 * Loads the sessions every few seconds, whenever the phone is online and the state wants it.
 * @param {(state: import('../store.js').State) => unknown} isWanted
 * @returns {Thunk<() => void>} Stops it.
 */
const keepRefreshing =
  (isWanted) =>
  (dispatch, getState, { clock }) => {
    let cancel = () => {};
    function again() {
      cancel = clock.after(REFRESH_INTERVAL, again);
      if (selectOnline(getState()) && isWanted(getState())) dispatch(refreshSessions());
    }
    again();
    return () => cancel();
  };

/** Keeps a lead's counts fresh. */
export const followCounts = () => keepRefreshing(selectCountedAssignment);

/** A closed door is told nothing by its socket or its list, so a phone that has no other asks. */
export const followClosedDoors = () =>
  keepRefreshing(
    (state) =>
      !selectAssignment(state) &&
      selectAssignments(state)?.some(
        ({ session }) =>
          session.status === 'closed' &&
          selectNow(state) < Date.parse(session.closesAt) + JUST_CLOSED,
      ),
  );

/**
 * For a lead: the conflicts of all phones at a session.
 * @param {string} sessionId
 * @returns {Thunk<Promise<import('../../../rules/api.js').SessionConflict[] | null>>}
 */
export const loadSessionConflicts = (sessionId) => async (dispatch) => {
  const reply = await dispatch(ask((api) => api.conflicts(sessionId), { isProbe: false }));
  return reply.ok ? reply.data.conflicts : null;
};
