import { BATCH_SIZE } from '../../../rules/limits.js';
import { isGreen } from '../../../rules/verdict.js';
import { toRequest, withAnswer } from './row.js';
import { selectQueue, selectScansOfTicket } from './selectors.js';
import { isOutcome } from '../services/api.js';
import { inChunks } from '../services/storage.js';
import { sessionsClosed } from '../slices/sessions.js';
import { scansChanged } from '../slices/scans.js';
import { ask } from '../flows/ask.js';
import { learnFrom } from '../flows/live.js';

/** @typedef {import('./row.js').Scan} Scan */

/**
 * A green that lost only to this phone's own missed admission let the right guest in.
 * @param {import('../store.js').State} state
 * @param {Scan} scan
 * @returns {Scan}
 */
function noteReadmission(state, scan) {
  if (!isGreen(scan.outcome) || scan.serverOutcome !== 'duplicate') return scan;
  const first = selectScansOfTicket(state, scan).find(({ id }) => id === scan.firstScan?.scanId);
  return first && !isGreen(first.outcome) ? { ...scan, readmits: first.id } : scan;
}

/**
 * Uploads the queue as it stands. Sending an id twice is harmless, so rows need no in-flight mark.
 * @param {import('../services/api.js').CallOptions} options
 * @returns {import('../store.js').Thunk<Promise<boolean>>} Whether every scan was answered.
 */
export const uploadQueue =
  (options) =>
  async (dispatch, getState, { runtime, scanLog }) => {
    const { api } = runtime;
    let complete = true;
    for (const batch of inChunks(selectQueue(getState()), BATCH_SIZE)) {
      if (api !== runtime.api || options.signal?.aborted) return false;
      // A scan that was shown no verdict must not check its ticket in.
      const items = batch.map((scan) => ({
        ...toRequest(scan),
        outcome: scan.outcome ?? 'unknown',
      }));
      const reply = await dispatch(ask(({ batch: send }) => send(items, options)));
      if (!reply.ok) return false;
      const answers = new Map(reply.data.results.map((result) => [result?.scanId, result]));
      const answered = batch.flatMap((scan) => {
        const answer = answers.get(scan.id);
        if (!answer || !isOutcome(answer.serverOutcome)) return [];
        return [noteReadmission(getState(), withAnswer(scan, answer))];
      });
      complete &&= answered.length === batch.length;
      for (const scan of answered) {
        // The server only echoes an offline refusal, which is no news.
        if (scan.serverOutcome !== scan.outcome) dispatch(learnFrom(scan));
      }
      dispatch(scansChanged(answered));
      dispatch(sessionsClosed(reply.data.closedSessionIds));
      // If this fails, the rows are sent again after a restart and get the same answers.
      await scanLog.save(answered);
    }
    return complete;
  };
