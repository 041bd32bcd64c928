import { ask, readClock } from '../connection/ask.js';
import { onChange } from '../listeners.js';
import { selectAssignment, statusOf } from './selectors.js';
import {
  accessRefused,
  closingTimePassed,
  lostSessionLeft,
  organizerWentInactive,
  sessionsLoaded,
  sessionsFailed,
} from './state.js';

/** @import {Store} from '../store.js' */

/** How long Scan stays up once access has gone, so that a guest who is mid-scan gets a card. */
const LEAVE_DELAY = 5000;

/**
 * Loads the user's sessions, with a lead's counts, and leaves a door that is no longer theirs.
 * @param {Store} store
 * @param {import('../services/api.js').CallOptions} [options]
 * @returns {Promise<boolean>} Whether the server answered.
 */
export async function refreshSessions(store, { signal, patient = false } = {}) {
  const { dispatch, getState, clock, link, serverClock } = store;
  const { api } = link;
  const askedAt = clock.monotonic();
  patient ||= !selectAssignment(getState());
  const reply = await ask(store, ({ sessions }) => sessions({ patient, signal }));
  if (!api || api !== link.api) return false;
  readClock(store);
  const now = serverClock.now();
  if (reply.ok) dispatch(sessionsLoaded({ assignments: reply.data, askedAt, now }));
  else
    dispatch(
      reply.failure === 'forbidden' ? organizerWentInactive() : sessionsFailed(reply.failure),
    );
  return reply.ok || reply.failure === 'forbidden';
}

/**
 * Leaves a door whose closing time has passed with no word from the server.
 * @param {Store} store
 */
export function leaveSessionIfOver(store) {
  const { dispatch, getState, serverClock } = store;
  const assignment = selectAssignment(getState());
  if (!assignment || statusOf(assignment, serverClock.now()) !== 'closed') return;
  readClock(store);
  if (!getState().sessions.lost) dispatch(closingTimePassed(assignment.session.id));
  dispatch(lostSessionLeft());
}

/**
 * Leaves a door at which a scan has been refused, and finds out where the user stands.
 * @param {Store} store
 * @param {string[]} sessionIds
 * @param {import('./state.js').WhyLost} [why]
 */
export function loseAccess(store, sessionIds, why = null) {
  const { dispatch, getState, clock } = store;
  const { active, opening } = getState().sessions;
  const chosen = sessionIds.filter((id) => [active, opening].some((one) => one?.session.id === id));
  if (chosen.length === 0) return;
  // A door that has closed only by the phone's clock keeps its list, since its hours may have been extended.
  leaveSessionIfOver(store);
  for (const sessionId of chosen) {
    if (getState().sessions.lost?.sessionId === sessionId) continue;
    dispatch(accessRefused({ sessionId, why, askedAt: clock.monotonic() }));
  }
  dispatch(lostSessionLeft());
  refreshSessions(store);
}

/**
 * Leaves the active door a moment after access to it has gone, and asks where the user stands.
 * @param {Store} store
 */
export function followAccess(store) {
  const { dispatch, clock } = store;
  let cancel = () => {};
  async function leave() {
    await refreshSessions(store);
    dispatch(lostSessionLeft());
  }
  onChange(
    store,
    ({ sessions: { active, lost } }) =>
      lost && lost.sessionId === active?.session.id && lost.sessionId,
    (sessionId) => {
      cancel();
      if (sessionId) cancel = clock.after(LEAVE_DELAY, leave);
    },
  );
}
