import { namesOtherEvent, parseCode } from '../../../rules/ticketCode.js';
import { isGreen, verdict } from '../../../rules/verdict.js';
import { isPending, toRequest, withAnswer } from './row.js';
import { selectQueueLevel, selectScansOfTicket } from './selectors.js';
import { selectAssignment, selectList, selectOnline, statusOf } from '../selectors.js';
import { checkStarted } from '../slices/scans.js';
import { ask } from '../flows/ask.js';
import { findMissedAdmission, judge } from './judge.js';
import { learnFrom } from '../flows/live.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('./row.js').Scan} Scan */
/** @typedef {{text: string, door: import('../../../rules/api.js').Assignment, userId: string}} Presentation */
/**
 * With a problem the door gets no verdict, and there is a row only if the server may have one.
 * @typedef {{scan: Scan, problem?: undefined} | {scan: Scan | null, problem: import('../slices/scans.js').Problem}} Decision
 */

/**
 * @param {Presentation} presentation
 * @param {string} code
 * @returns {Thunk<Scan>}
 */
const newScan =
  ({ text, door: { session, event }, userId }, code) =>
  (_, getState, { newId, serverClock }) => ({
    id: newId(),
    userId,
    deviceId: getState().account.deviceId,
    sessionId: session.id,
    eventId: event.id,
    doorLabel: session.doorLabel,
    timezone: event.timezone,
    closesAt: session.closesAt,
    rawCode: code && text.trim(),
    code,
    scannedAt: new Date(serverClock.now()).toISOString(),
    mode: selectOnline(getState()) ? 'online' : 'offline',
    outcome: null,
    serverOutcome: null,
  });

/**
 * @param {Scan} scan
 * @param {{asked?: boolean, wasUnused?: boolean}} [request] The validate call that went unanswered.
 * @returns {Thunk<Decision>}
 */
const decideOnPhone =
  (scan, { asked = false, wasUnused = false } = {}) =>
  (_, getState, { serverClock, ticketList }) => {
    const state = getState();
    const door = selectAssignment(state);
    let listed = ticketList.get(scan.eventId, scan.code);
    // A list that arrived during the request may show this very scan's check-in.
    if (wasUnused && listed && !listed.scanId) listed = { ...listed, checkedInAt: null };
    const judged = judge(scan, {
      hasAccess:
        door?.session.id === scan.sessionId && statusOf(door, serverClock.now()) !== 'closed',
      listed,
      earlier: selectScansOfTicket(state, scan),
    });
    if (judged.outcome === 'unknown' && !selectList(state)) {
      return { scan: asked ? scan : null, problem: 'no_list' };
    }
    if (selectQueueLevel(state) === 'full' && (asked || !selectOnline(state))) {
      return { scan: asked ? scan : null, problem: 'queue_full' };
    }
    return { scan: judged };
  };

/**
 * @param {Scan} scan Already on disk.
 * @param {boolean} wasUnused
 * @returns {Thunk<Promise<Decision>>}
 */
const decideOnServer = (scan, wasUnused) => async (dispatch, getState) => {
  const reply = await dispatch(ask((api) => api.validate(toRequest(scan))));
  if (!reply.ok) {
    return reply.failure === 'unauthorized' || reply.failure === 'forbidden'
      ? { scan: { ...scan, outcome: 'session_closed', local: true } }
      : dispatch(decideOnPhone(scan, { asked: true, wasUnused }));
  }
  const { outcome, ticket, firstScan } = reply.data;
  const answered = withAnswer({ ...scan, outcome }, { serverOutcome: outcome, ticket, firstScan });
  dispatch(learnFrom(answered));
  const missed =
    outcome === 'duplicate' &&
    findMissedAdmission(selectScansOfTicket(getState(), scan), firstScan?.scanId);
  if (!missed) return { scan: answered };
  // Queued like any provisional green, so that the server learns what the door showed.
  return { scan: { ...answered, outcome: 'provisional', serverOutcome: null } };
};

/**
 * Decides one presented code. The scan is on disk before its request, and again before any green.
 * @param {Presentation} presentation
 * @returns {Thunk<Promise<Decision>>}
 */
export const decide =
  (presentation) =>
  async (dispatch, getState, { scanLog, ticketList }) => {
    const parsed = parseCode(presentation.text);
    const scan = dispatch(newScan(presentation, parsed?.code ?? ''));
    const { eventId } = scan;
    const atDoor = selectAssignment(getState())?.session.id === scan.sessionId;

    if (!parsed || namesOtherEvent(parsed, eventId) || !atDoor) {
      const { outcome } = verdict({ parsed, eventId, hasAccess: atDoor, at: 0 });
      const refused = { ...scan, outcome, local: true };
      scanLog.save([refused]);
      return { scan: refused };
    }

    const listed = ticketList.get(eventId, scan.code);
    // The server has not heard of an unsent admission, and would admit the ticket again.
    const asking =
      scan.mode === 'online' &&
      !selectScansOfTicket(getState(), scan).some((row) => isGreen(row.outcome) && isPending(row));
    if (asking) {
      dispatch(checkStarted());
      if (!(await scanLog.save([scan]))) return { scan: null, problem: 'not_saved' };
    }
    const decision = asking
      ? await dispatch(decideOnServer(scan, listed !== undefined && !listed.checkedInAt))
      : dispatch(decideOnPhone(scan));
    if (decision.problem) return decision;

    const green = isGreen(decision.scan.outcome);
    const saved = await scanLog.save([{ ...decision.scan, unconfirmed: green }]);
    return saved || !green ? decision : { scan: asking ? scan : null, problem: 'not_saved' };
  };
