import { namesOtherEvent } from '../../../rules/ticketCode.js';
import { isGreen } from '../../../rules/verdict.js';
import { ask } from '../connection/ask.js';
import { selectOnline } from '../connection/state.js';
import { whyLostBy, whyNotChecked } from '../door/lostAccess.js';
import { selectAssignment, selectMayScan } from '../door/selectors.js';
import { judge, lookUp, partyFacts, placeOf } from './judge.js';
import { isUnsentEntry } from './row.js';
import { checkStarted } from './scannerState.js';
import { selectQueueLevel, selectScansOfTicket } from './selectors.js';
import { fromAnswer, toRequest } from './wire.js';
import { writeScans } from './writer.js';

/** @import {Scan} from './row.js' */
/** @import {Presentation} from './presentation.js' */
/** @import {Store} from '../store.js' */
/**
 * What the card will say. If the result is a problem, `scan` is there only when the server may have recorded it.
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
 * @param {Store} store
 * @param {Presentation & {people?: number}} presentation
 * @returns {Scan}
 */
function newScan(store, { text, parsed, source, people, assignment, userId }) {
  const { getState, newId, serverClock, ticketList } = store;
  const { session, event, doorReceipt } = assignment;
  const { code, checkpoint } = placeOf(store, session, parsed?.code ?? '');
  return {
    state: 'new',
    id: newId(),
    userId,
    deviceId: getState().account.deviceId,
    sessionId: session.id,
    eventId: event.id,
    doorLabel: session.doorLabel,
    checkpoint,
    direction: session.exit ? 'out' : undefined,
    reentry: session.reentry,
    people: people === 1 ? undefined : people,
    timezone: event.timezone,
    closesAt: session.closesAt,
    doorReceipt,
    rawCode: parsed ? text : '',
    code,
    ticketId:
      parsed && !namesOtherEvent(parsed, event.id)
        ? ticketList.get(event.id, code)?.ticketId
        : undefined,
    scannedAt: new Date(serverClock.now()).toISOString(),
    source,
    mode: selectOnline(getState()) ? 'online' : 'offline',
    outcome: null,
  };
}

/**
 * Ends with no verdict. A scan that the server was asked about is queued, to learn what it did.
 * @param {Store} store
 * @param {Scan} scan
 * @param {import('./card.js').Problem} problem
 * @returns {Decision}
 */
function endWithoutVerdict(store, scan, problem) {
  if (scan.state === 'new') return { result: problem };
  writeScans(store, [{ scan, move: 'decided', facts: NO_VERDICT }]);
  return { result: problem, scan };
}

/**
 * Writes the verdict down. A green that cannot be saved is not given.
 * @param {Store} store
 * @param {Scan} scan
 * @param {import('./life.js').Move} move
 * @param {Partial<Scan> & {outcome: import('../../../rules/verdict.js').Outcome}} facts
 * @returns {Promise<Decision>}
 */
async function saveVerdict(store, scan, move, facts) {
  const saved = await writeScans(store, [{ scan, move, facts }]);
  const written = { ...scan, ...facts, state: /** @type {const} */ ('showing') };
  if (saved || !isGreen(facts.outcome)) {
    return { result: facts.outcome, reason: facts.reason, scan: written };
  }
  const asked = scan.state !== 'new';
  writeScans(store, [{ scan: written, move: asked ? 'notSaved' : 'withdrawn', facts: NO_VERDICT }]);
  return { result: 'not_saved', scan: asked ? scan : undefined };
}

/**
 * @param {Store} store
 * @param {Scan} scan New, or `asking` when the server has not answered.
 * @returns {Promise<Decision> | Decision}
 */
function decideOnPhone(store, scan) {
  const { getState, serverClock, ticketList } = store;
  const state = getState();
  const asked = scan.state !== 'new';
  if (!selectMayScan(state, scan.sessionId, Date.parse(scan.scannedAt))) {
    const reason = whyNotChecked(state, scan, serverClock.now());
    if (!asked && reason === 'door_changed') return { result: 'session_closed', reason };
    const move = asked ? 'decided' : 'turnedDown';
    return saveVerdict(store, scan, move, { mode: 'offline', outcome: 'session_closed', reason });
  }
  const judged = judge(store, scan);
  if (judged.outcome === 'unknown') {
    judged.listTakenAt = ticketList.takenAt(scan.eventId);
    if (!judged.listTakenAt) return endWithoutVerdict(store, scan, 'no_list');
  }
  if (selectQueueLevel(state) === 'full' && (asked || !selectOnline(state))) {
    return endWithoutVerdict(store, scan, 'queue_full');
  }
  const move = isGreen(judged.outcome) ? 'greenSaved' : 'decided';
  return saveVerdict(store, scan, move, { ...judged, mode: 'offline' });
}

/**
 * @param {Store} store
 * @param {Scan} scan
 * @returns {Promise<Decision>}
 */
async function decideOnServer(store, scan) {
  const { ticketList } = store;
  const reply = await ask(store, (api) => api.validate(toRequest(scan)));
  if (!reply.ok) {
    const reason = whyLostBy(reply);
    if (!reason) return decideOnPhone(store, scan);
    return saveVerdict(store, scan, 'turnedDown', { outcome: 'session_closed', reason });
  }
  const { outcome, reason, listed } = reply.data;
  ticketList.learn(scan.eventId, listed);
  // The duplicate may be caused by this phone's earlier scan, whose reply was lost and whose guest was
  // turned away. Then the guest may enter.
  const own = outcome === 'duplicate' && listed && judge(store, scan, listed);
  if (own && isGreen(own.outcome)) {
    return saveVerdict(store, scan, 'greenSaved', { ...own, mode: 'offline' });
  }
  const answer = fromAnswer({ ...reply.data, serverOutcome: outcome, verdict: outcome });
  const why = reason ?? (outcome === 'session_closed' ? 'door_closed' : undefined);
  const move = isGreen(outcome) ? 'admitted' : 'answered';
  // The server may have known of an add-on, or of a way in, that this phone had not heard of.
  const entry = listed?.log?.find(({ id }) => id === scan.id);
  const place = entry && { code: listed?.code ?? '', checkpoint: entry.checkpoint || undefined };
  const known = listed && lookUp(store, { ...scan, ...place }, listed);
  const failure = reason === 'rule' && listed && judge(store, scan, listed).failure;
  const party = known && partyFacts(known.ticket, known.door, scan, isGreen(outcome));
  // The door may have turned into an exit, or back, since this phone last heard.
  const { direction } = reply.data;
  return saveVerdict(store, scan, move, {
    ...answer,
    ...place,
    ...party,
    ...(failure && { failure }),
    direction,
    outcome,
    reason: why,
  });
}

/**
 * The server would misjudge a ticket whose entries it has not all heard of: this phone's unsent
 * greens and undos or, just after a restore, entries that only the old list has.
 * @param {Store} store
 * @param {Scan} scan
 * @returns {boolean}
 */
function serverMayLackEntries(store, scan) {
  const { getState, ticketList } = store;
  const isAhead = selectScansOfTicket(getState(), scan).some(isUnsentEntry);
  if (!isAhead && !ticketList.isOutdated(scan.eventId)) return false;
  const { outcome } = judge(store, scan);
  return outcome !== 'unknown' && (isAhead || outcome !== 'provisional');
}

/**
 * Decides one presented code. The scan is on disk before its request, and again before any green.
 * @param {Store} store
 * @param {Presentation} presentation
 * @returns {Promise<Decision>}
 */
export async function decide(store, presentation) {
  const { dispatch, getState } = store;
  const { parsed } = presentation;
  const scan = newScan(store, presentation);
  if (!parsed || namesOtherEvent(parsed, scan.eventId)) {
    return saveVerdict(store, scan, 'turnedDown', { outcome: parsed ? 'wrong_event' : 'unknown' });
  }
  const atDoor = selectAssignment(getState())?.session.id === scan.sessionId;
  if (!atDoor || scan.mode === 'offline' || serverMayLackEntries(store, scan)) {
    return decideOnPhone(store, scan);
  }
  dispatch(checkStarted());
  const saved = await writeScans(store, [{ scan, move: 'asked' }]);
  /** @type {Scan} */
  const asking = { ...scan, state: 'asking' };
  if (saved) return decideOnServer(store, asking);
  writeScans(store, [{ scan: asking, move: 'withdrawn' }]);
  return { result: 'not_saved' };
}
