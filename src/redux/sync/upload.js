import { BATCH_SIZE } from '../../../rules/limits.js';
import { OUTCOMES } from '../../../rules/verdict.js';
import { ask } from '../connection/ask.js';
import { scansUnanswered } from '../connection/state.js';
import { loseAccess } from '../door/sessions.js';
import { isUnsent } from '../scan/life.js';
import { findRow, uploadEnded } from '../scan/rowsState.js';
import { selectUploads } from '../scan/selectors.js';
import { fromAnswer, toUpload } from '../scan/wire.js';
import { writeScans } from '../scan/writer.js';
import { inChunks } from '../services/storage.js';

/** @import {Scan} from '../scan/row.js' */
/** @import {Thunk} from '../store.js' */

/**
 * A scan that the server refuses, as when a restore has lost its maker's assignment, stays as it is
 * and is sent again with every sync.
 * @param {Scan[]} batch As it was sent.
 * @param {import('../../../rules/api.js').BatchResult[]} results
 * @returns {Thunk<Promise<{refused: Scan[], unanswered: Scan[]}>>}
 */
const takeAnswers =
  (batch, results) =>
  async (dispatch, getState, { ticketList }) => {
    const answers = new Map(results.map((result) => [result?.scanId, result]));
    /** @type {import('../scan/writer.js').Change[]} */
    const changes = [];
    const [refused, unanswered] = [/** @type {Scan[]} */ ([]), /** @type {Scan[]} */ ([])];
    for (const scan of batch) {
      const answer = answers.get(scan.id);
      if (!answer || !OUTCOMES.includes(answer.serverOutcome)) unanswered.push(scan);
      else if (answer.refused) refused.push(scan);
      else {
        ticketList.learn(scan.eventId, answer.listed);
        const row = findRow(getState().scans, scan);
        // A scan that was undone meanwhile has to go again.
        const isAsSent = row?.undoneAt === scan.undoneAt || answer.undoneAt;
        const isNews = row && (isUnsent(row) || answer.settledAt || answer.verdict !== row.verdict);
        if (isAsSent && isNews) changes.push({ scan, move: 'answered', facts: fromAnswer(answer) });
      }
    }
    const saved = dispatch(writeScans(changes));
    const disowned = changes.filter(({ scan }) => findRow(getState().scans, scan)?.disowned);
    dispatch(writeScans(disowned.map(({ scan }) => ({ scan, move: 'removed' }))));
    await saved;
    return { refused, unanswered };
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
    const queue = selectUploads(getState());
    const refused = [];
    let complete = true;
    for (const next of inChunks(queue, BATCH_SIZE)) {
      if (api !== link.api || options.signal?.aborted) return false;
      const { scans } = getState();
      const batch = next.flatMap((old) => findRow(scans, old) ?? []);
      const items = batch.map((scan) => toUpload(scan, senderId));
      const reply = await dispatch(ask(({ batch: send }) => send(items, options)));
      if (!reply.ok && reply.failure === 'refused') dispatch(scansUnanswered());
      if (!reply.ok) return false;
      const answered = dispatch(takeAnswers(batch, reply.data.results));
      if (reply.data.closedSessionIds.length > 0) dispatch(loseAccess(reply.data.closedSessionIds));
      const left = await answered;
      refused.push(...left.refused.map(({ id, code }) => ({ id, code })));
      complete &&= left.unanswered.length === 0;
    }
    if (api === link.api) dispatch(uploadEnded(refused));
    if (!complete) dispatch(scansUnanswered());
    return complete;
  };
