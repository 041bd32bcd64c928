import { createSlice, original } from '@reduxjs/toolkit';
import { signedIn, signedOut, tokenExpired } from '../connection/user.js';
import { statusOf } from './selectors.js';

/** @import {Assignment} from '../../../rules/api.js' */
/** @import {PayloadAction as Action} from '@reduxjs/toolkit' */

/** @typedef {import('./lostAccess.js').WhyLost | null} WhyLost */
/** @typedef {{sessionId: string, eventId?: string, doorLabel: string, why: WhyLost, isDeleted?: boolean}} LostSession */

/**
 * @typedef {object} SessionsState
 * @property {Assignment[] | null} assignments Null until the server has been asked.
 * @property {'unreachable' | 'refused' | 'inactive' | null} sessionsProblem
 * @property {Assignment | null} active
 * @property {Assignment | null} opening Chosen, and waiting for its event's ticket list.
 * @property {LostSession | null} lost The session at which the user can no longer scan. It may
 *   still be the active one, which then gives no green. `why` is null until the server has said.
 * @property {string | null} lastSessionId The one that is or was last active.
 * @property {Record<string, number>} askedAt When each assignment in hand was asked for, so that a
 *   slow reply does not overwrite a later one.
 */

/** @type {SessionsState} */
const initialState = {
  assignments: null,
  sessionsProblem: null,
  active: null,
  opening: null,
  lost: null,
  lastSessionId: null,
  askedAt: {},
};

/**
 * @param {SessionsState} state
 * @param {string | undefined} sessionId
 */
const find = (state, sessionId) =>
  state.assignments?.find(({ session }) => session.id === sessionId);

/**
 * @param {SessionsState} state
 * @param {string} sessionId
 * @param {WhyLost} why
 */
function noteLoss(state, sessionId, why) {
  const chosen = [state.active, state.opening].find((held) => held?.session.id === sessionId);
  const known = state.lost?.sessionId === sessionId ? state.lost : null;
  const door = chosen
    ? { ...known, eventId: chosen.event.id, doorLabel: chosen.session.doorLabel }
    : known;
  if (door) state.lost = { ...door, sessionId, why: why ?? known?.why ?? null };
  if (state.opening?.session.id === sessionId) state.opening = null;
}

/**
 * Brings the chosen sessions into line with the assignments.
 * @param {SessionsState} state
 * @param {number} now A door that is open at this time counts as open, even if a slow reply has it as scheduled.
 */
function reconcile(state, now) {
  for (const id of [state.lost?.sessionId, state.opening?.session.id, state.active?.session.id]) {
    const held = find(state, id);
    if (!id) continue;
    const isOpen = held?.session.status === 'open' || (held && statusOf(held, now) === 'open');
    if (!isOpen) noteLoss(state, id, held ? 'door_closed' : 'access_revoked');
    else if (state.lost?.sessionId === id) state.lost = null;
  }
  state.active &&= find(state, state.active.session.id) ?? state.active;
  state.opening &&= find(state, state.opening.session.id) ?? null;
}

/** @param {SessionsState} state */
function leaveIfLost(state) {
  if (state.lost?.sessionId === state.active?.session.id) state.active = null;
}

/**
 * Picks the newer of an assignment in a reply and the one in the state. If they are equal it keeps the state's,
 * so that nothing is drawn again.
 * @param {SessionsState} state
 * @param {Assignment} heard
 * @param {number} askedAt
 */
function newer(state, heard, askedAt) {
  const { id } = heard.session;
  const held = find(state, id);
  if (askedAt < state.askedAt[id]) return held;
  state.askedAt[id] = askedAt;
  return held && JSON.stringify(original(held)) === JSON.stringify(heard) ? held : heard;
}

/** @typedef {{assignments: Assignment[], eventId?: string, askedAt: number, now: number}} Heard All of the user's assignments, or only those of `eventId`. */

/** @param {Assignment} assignment */
const sortKey = ({ session, event }) =>
  [session.opensAt, event.name, session.doorLabel, session.id].join('\n');

/**
 * @param {SessionsState} state
 * @param {Heard} heard
 */
function takeAssignments(state, { assignments, eventId, askedAt, now }) {
  const next = assignments.flatMap((heard) => newer(state, heard, askedAt) ?? []);
  const heardIds = new Set(assignments.map(({ session }) => session.id));
  for (const held of state.assignments ?? []) {
    const { id } = held.session;
    if (heardIds.has(id)) continue;
    if ((eventId && held.event.id !== eventId) || askedAt < state.askedAt[id]) next.push(held);
    else state.askedAt[id] = askedAt;
  }
  next.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const before = state.assignments;
  if (before?.length !== next.length || next.some((one, index) => one !== before[index])) {
    state.assignments = next;
  }
  reconcile(state, now);
}

/**
 * @param {SessionsState} state
 * @param {WhyLost} why
 */
function loseAll(state, why) {
  const chosen = state.active ?? state.opening;
  if (chosen) noteLoss(state, chosen.session.id, why);
  else if (state.lost) state.lost.why = why;
  Object.assign(state, { assignments: [], active: null, opening: null });
}

export const sessions = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    /** @param {Action<Partial<SessionsState>>} action */
    doorLoaded: (state, action) => ({ ...state, ...action.payload }),
    /** @param {Action<Heard>} action */
    sessionsLoaded(state, action) {
      takeAssignments(state, action.payload);
      state.sessionsProblem = null;
      leaveIfLost(state);
    },
    /** @param {Action<Heard>} action */
    eventDoorsHeard: (state, action) => takeAssignments(state, action.payload),
    /** @param {Action<import('../services/http.js').Failure>} action */
    sessionsFailed(state, action) {
      state.sessionsProblem = action.payload === 'refused' ? 'refused' : 'unreachable';
    },
    organizerWentInactive(state) {
      loseAll(state, 'organizer_inactive');
      state.sessionsProblem = 'inactive';
    },
    /** @param {Action<Assignment>} action */
    downloadStarted(state, action) {
      state.opening = action.payload;
    },
    choiceTakenBack(state) {
      state.opening = null;
    },
    /** @param {Action<Assignment>} action */
    sessionEntered(state, action) {
      const lastSessionId = action.payload.session.id;
      Object.assign(state, { active: action.payload, opening: null, lost: null, lastSessionId });
    },
    /** @param {Action<{sessionId: string, why: WhyLost, askedAt: number}>} action The server has refused a call for this session. */
    accessRefused(state, action) {
      const { sessionId, why, askedAt } = action.payload;
      const held = find(state, sessionId);
      if (askedAt < state.askedAt[sessionId]) return;
      state.askedAt[sessionId] = askedAt;
      noteLoss(state, sessionId, why);
      // Until the sessions are loaded again, this keeps it from being chosen with no network.
      if (why === 'access_revoked')
        state.assignments &&= state.assignments.filter((one) => one !== held);
      else if (held) held.session.status = 'closed';
    },
    /** @param {Action<string>} action The session's id. Only the clock says so, and not the server. */
    closingTimePassed(state, action) {
      noteLoss(state, action.payload, 'door_closed');
    },
    lostEventDeleted(state) {
      if (state.lost) state.lost.isDeleted = true;
    },
    lostSessionLeft: leaveIfLost,
    sessionEnded: (state) => ({ ...state, active: null, opening: null }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(tokenExpired, (state) => loseAll(state, 'signed_out'))
      .addCase(signedIn, () => initialState)
      .addCase(signedOut, () => initialState),
});

export const {
  doorLoaded,
  sessionsLoaded,
  eventDoorsHeard,
  sessionsFailed,
  organizerWentInactive,
  downloadStarted,
  choiceTakenBack,
  sessionEntered,
  accessRefused,
  closingTimePassed,
  lostEventDeleted,
  lostSessionLeft,
  sessionEnded,
} = sessions.actions;
