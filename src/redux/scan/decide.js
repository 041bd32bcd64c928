import { namesOtherEvent } from '../../../rules/ticketCode.js';
import { isGreen } from '../../../rules/verdict.js';
import { ask } from '../connection/ask.js';
import { selectOnline } from '../connection/state.js';
import { whyLostBy, whyNotChecked } from '../door/lostAccess.js';
import { selectAssignment, selectMayScan } from '../door/selectors.js';
import { judge, lookUp, partyFacts } from './judge.js';
import { isUnsentEntry } from './row.js';
import { checkStarted } from './scannerState.js';
import { selectQueueLevel, selectScansOfTicket } from './selectors.js';
import { fromAnswer, toRequest } from './wire.js';
import { writeScans } from './writer.js';

/** @import {Scan} from './row.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {Thunk} from '../store.js' */
/**
 * What the card will say. With a problem there is a row only if the server may have one.
 * @typedef {{result: import('./card.js').Card['result'], reason?: Scan['reason'], scan?: Scan}} Decision
 */

/** @type {Partial<Scan>} */
const NO_VERDICT = {
  outcome: null,
  mode: 'offline',
  serverOutcome: undefined,
  verdict: undefined,
};

/**
 * @param {Presentation & {people?: number}} presentation
 * @returns {Thunk<Scan>}
 */
const newScan =
  ({ text, parsed, source, people, assignment: { session, event }, userId }) =>
  (_, getState, { newId, serverClock, ticketList }) => ({
    state: 'new',
    id: newId(),
    userId,
    deviceId: getState().account.deviceId,
    sessionId: session.id,
    eventId: event.id,
    doorLabel: session.doorLabel,
    checkpoint: session.checkpoint,
    direction: session.exit ? 'out' : undefined,
    people: people === 1 ? undefined : people,
    timezone: event.timezone,
    closesAt: session.closesAt,
    rawCode: parsed ? text : '',
    code: parsed?.code ?? '',
    ticketId:
      parsed && !namesOtherEvent(parsed, event.id)
        ? ticketList.get(event.id, parsed.code)?.ticketId
        : undefined,
    scannedAt: new Date(serverClock.now()).toISOString(),
    source,
    mode: selectOnline(getState()) ? 'online' : 'offline',
    outcome: null,
  });

/**
 * Ends with no verdict. A scan that the server was asked about is queued, to learn what it did.
 * @param {Scan} scan
 * @param {import('./card.js').Problem} problem
 * @returns {Thunk<Decision>}
 */
const giveUp = (scan, problem) => (dispatch) => {
  if (scan.state === 'new') return { result: problem };
  dispatch(writeScans([{ scan, move: 'decided', facts: NO_VERDICT }]));
  return { result: problem, scan };
};

/**
 * Writes the verdict down. A green that cannot be saved is not given.
 * @param {Scan} scan
 * @param {import('./life.js').Move} move
 * @param {Partial<Scan> & {outcome: import('../../../rules/verdict.js').Outcome}} facts
 * @returns {Thunk<Promise<Decision>>}
 */
const conclude = (scan, move, facts) => async (dispatch) => {
  const saved = await dispatch(writeScans([{ scan, move, facts }]));
  const written = { ...scan, ...facts, state: /** @type {const} */ ('showing') };
  if (saved || !isGreen(facts.outcome)) {
    return { result: facts.outcome, reason: facts.reason, scan: written };
  }
  const asked = scan.state !== 'new';
  dispatch(
    writeScans([{ scan: written, move: asked ? 'notSaved' : 'withdrawn', facts: NO_VERDICT }]),
  );
  return { result: 'not_saved', scan: asked ? scan : undefined };
};

/**
 * @param {Scan} scan New, or `asking` when the server has not answered.
 * @returns {Thunk<Promise<Decision> | Decision>}
 */
const decideOnPhone =
  (scan) =>
  (dispatch, getState, { serverClock, ticketList }) => {
    const state = getState();
    const asked = scan.state !== 'new';
    if (!selectMayScan(state, scan.sessionId, Date.parse(scan.scannedAt))) {
      const reason = whyNotChecked(state, scan, serverClock.now());
      if (!asked && reason === 'door_changed') return { result: 'session_closed', reason };
      const move = asked ? 'decided' : 'turnedDown';
      return dispatch(conclude(scan, move, { mode: 'offline', outcome: 'session_closed', reason }));
    }
    const judged = dispatch(judge(scan));
    if (judged.outcome === 'unknown') {
      judged.listTakenAt = ticketList.takenAt(scan.eventId);
      if (!judged.listTakenAt) return dispatch(giveUp(scan, 'no_list'));
    }
    if (selectQueueLevel(state) === 'full' && (asked || !selectOnline(state))) {
      return dispatch(giveUp(scan, 'queue_full'));
    }
    const move = isGreen(judged.outcome) ? 'greenSaved' : 'decided';
    return dispatch(conclude(scan, move, { ...judged, mode: 'offline' }));
  };

/**
 * @param {Scan} scan
 * @returns {Thunk<Promise<Decision>>}
 */
const decideOnServer =
  (scan) =>
  async (dispatch, _, { ticketList }) => {
    const reply = await dispatch(ask((api) => api.validate(toRequest(scan))));
    if (!reply.ok) {
      const reason = whyLostBy(reply);
      if (!reason) return dispatch(decideOnPhone(scan));
      return dispatch(conclude(scan, 'turnedDown', { outcome: 'session_closed', reason }));
    }
    const { outcome, reason, listed } = reply.data;
    ticketList.learn(scan.eventId, listed);
    // The entry in the way may be this phone's own, for a guest whom a lost reply turned away.
    const own = outcome === 'duplicate' && listed && dispatch(judge(scan, listed));
    if (own && isGreen(own.outcome)) {
      return dispatch(conclude(scan, 'greenSaved', { ...own, mode: 'offline' }));
    }
    const answer = fromAnswer({ ...reply.data, serverOutcome: outcome, verdict: outcome });
    const why = reason ?? (outcome === 'session_closed' ? 'door_closed' : undefined);
    const move = isGreen(outcome) ? 'admitted' : 'answered';
    const known = listed && dispatch(lookUp(scan, listed));
    const party = known && partyFacts(known.ticket, known.door, scan, isGreen(outcome));
    // The door may have turned into an exit, or back, since this phone last heard.
    const { direction } = reply.data;
    return dispatch(conclude(scan, move, { ...answer, ...party, direction, outcome, reason: why }));
  };

/**
 * The server would misjudge a ticket whose entries it has not all heard of: this phone's unsent
 * greens and undos or, just after a restore, entries that only the old list has.
 * @param {Scan} scan
 * @returns {Thunk<boolean>}
 */
const phoneKnowsBetter =
  (scan) =>
  (dispatch, getState, { ticketList }) => {
    const isAhead = selectScansOfTicket(getState(), scan).some(isUnsentEntry);
    if (!isAhead && !ticketList.isOutdated(scan.eventId)) return false;
    const { outcome } = dispatch(judge(scan));
    return outcome !== 'unknown' && (isAhead || outcome !== 'provisional');
  };

/**
 * Decides one presented code. The scan is on disk before its request, and again before any green.
 * @param {Presentation} presentation
 * @returns {Thunk<Promise<Decision>>}
 */
export const decide = (presentation) => async (dispatch, getState) => {
  const { parsed } = presentation;
  const scan = dispatch(newScan(presentation));
  if (!parsed || namesOtherEvent(parsed, scan.eventId)) {
    return dispatch(conclude(scan, 'turnedDown', { outcome: parsed ? 'wrong_event' : 'unknown' }));
  }
  const atDoor = selectAssignment(getState())?.session.id === scan.sessionId;
  if (!atDoor || scan.mode === 'offline' || dispatch(phoneKnowsBetter(scan))) {
    return dispatch(decideOnPhone(scan));
  }
  dispatch(checkStarted());
  const saved = await dispatch(writeScans([{ scan, move: 'asked' }]));
  /** @type {Scan} */
  const asking = { ...scan, state: 'asking' };
  if (saved) return dispatch(decideOnServer(asking));
  dispatch(writeScans([{ scan: asking, move: 'withdrawn' }]));
  return { result: 'not_saved' };
};
