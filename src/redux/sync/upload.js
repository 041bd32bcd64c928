import { BATCH_SIZE } from '../../../rules/limits.js';
import { isGreen, OUTCOMES } from '../../../rules/verdict.js';
import { ask } from '../connection/ask.js';
import { scansUnanswered } from '../connection/state.js';
import { loseAccess } from '../door/sessions.js';
import { isUnsent } from '../scan/life.js';
import { learnFrom, reconcileScans } from '../scan/reconcile.js';
import { deliveryDeclined, findRow } from '../scan/rowsState.js';
import { selectScansOfTicket, selectUploads } from '../scan/selectors.js';
import { fromAnswer, toUpload } from '../scan/wire.js';
import { writeScans } from '../scan/writer.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('../store.js').State} State */
/** @typedef {import('../scan/row.js').Scan} Scan */
/** @typedef {import('../../../rules/api.js').BatchResult} BatchResult */

/**
 * The refusals that came before a green. One of them may have checked the ticket in.
 * @param {State} state
 * @param {Scan} scan
 */
const refusalsBefore = (state, scan) =>
  isGreen(scan.outcome) && !scan.readmits
    ? selectScansOfTicket(state, scan).filter(({ letInSince }) => letInSince)
    : [];

/**
 * Takes the next batch off the queue. A green waits for the answer to a refusal that came before
 * it: if that one used the ticket up, the green is its guest's second try and no duplicate.
 * @param {State} state
 * @param {Scan[]} queue Newest first.
 */
function takeBatch(state, queue) {
  /** @type {Scan[]} */
  const batch = [];
  while (queue.length > 0 && batch.length < BATCH_SIZE) {
    const scan = findRow(state.scans, queue[queue.length - 1]);
    const refusals = scan ? refusalsBefore(state, scan) : [];
    if (refusals.some((refusal) => batch.includes(refusal))) break;
    queue.pop();
    if (!scan || !isUnsent(scan)) continue;
    const missed = refusals.find((row) => row.serverOutcome === 'admitted' && !row.undoneAt);
    batch.push(missed ? { ...scan, readmits: missed.id } : scan);
  }
  return batch;
}

/**
 * @param {Scan} scan As it was sent.
 * @param {BatchResult} answer
 * @returns {Partial<Scan>}
 */
function factsFrom(scan, answer) {
  // Nothing was stored, so a guest who was let in has no ticket that the server knows of.
  if (answer.refused) return scan.verdict ? {} : { serverOutcome: 'unknown', verdict: 'unknown' };
  if (!isGreen(scan.outcome)) return fromAnswer(answer);
  const readmitted = answer.serverOutcome === 'duplicate' && answer.verdict === 'admitted';
  const readmits = readmitted ? scan.readmits : undefined;
  return { ...fromAnswer(answer), firstScan: answer.firstScan, readmits };
}

/**
 * @param {Scan[]} batch
 * @param {BatchResult[]} results
 * @returns {Thunk<Promise<boolean>>} Whether every scan was answered.
 */
const takeAnswers = (batch, results) => async (dispatch, getState) => {
  const answers = new Map(results.map((result) => [result?.scanId, result]));
  /** @type {import('../scan/writer.js').Change[]} */
  const changes = [];
  const declined = [];
  for (const scan of batch) {
    const answer = answers.get(scan.id);
    if (!answer || !OUTCOMES.includes(answer.serverOutcome)) continue;
    dispatch(learnFrom(scan, answer));
    if (answer.refused && scan.userId !== getState().account.user?.id) declined.push(scan.id);
    else changes.push({ scan, move: 'answered', facts: factsFrom(scan, answer) });
  }
  if (declined.length > 0) dispatch(deliveryDeclined(declined));
  const saved = dispatch(writeScans(changes));
  // The list may have heard of an undo while this answer was on its way.
  for (const { scan } of changes) dispatch(reconcileScans(scan.eventId, [scan.code]));
  const disowned = changes.filter(({ scan }) => findRow(getState().scans, scan)?.disowned);
  dispatch(writeScans(disowned.map(({ scan }) => ({ scan, move: 'removed' }))));
  await saved;
  return changes.length + declined.length === batch.length;
};

/**
 * Uploads the queue as it stands. Sending an id twice is harmless, so rows need no in-flight mark.
 * @param {import('../services/api.js').CallOptions} options
 * @returns {Thunk<Promise<boolean>>} Whether every scan was answered.
 */
export const uploadQueue =
  (options) =>
  async (dispatch, getState, { link }) => {
    const { api } = link;
    const senderId = getState().account.user?.id;
    const queue = selectUploads(getState()).reverse();
    let complete = true;
    while (queue.length > 0) {
      if (api !== link.api || options.signal?.aborted) return false;
      const batch = takeBatch(getState(), queue);
      if (batch.length === 0) break;
      const items = batch.map((scan) => toUpload(scan, senderId));
      const reply = await dispatch(ask(({ batch: send }) => send(items, options)));
      if (!reply.ok && reply.failure === 'refused') dispatch(scansUnanswered());
      if (!reply.ok) return false;
      const answered = dispatch(takeAnswers(batch, reply.data.results));
      if (reply.data.closedSessionIds.length > 0) dispatch(loseAccess(reply.data.closedSessionIds));
      complete = (await answered) && complete;
    }
    if (!complete) dispatch(scansUnanswered());
    return complete;
  };
