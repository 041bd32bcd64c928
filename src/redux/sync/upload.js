import { BATCH_SIZE } from '../../../rules/limits.js';
import { OUTCOMES } from '../../../rules/verdict.js';
import { ask } from '../connection/ask.js';
import { scansUnanswered } from '../connection/state.js';
import { loseAccess } from '../door/sessions.js';
import { takeAnswers } from '../scan/answers.js';
import { awaitsHandBack, oldestFirst } from '../scan/row.js';
import { findRow, uploadEnded } from '../scan/rowsState.js';
import { selectAllScans, selectUploads } from '../scan/selectors.js';
import { toUpload } from '../scan/wire.js';
import { inChunks } from '../services/storage.js';

/** @import {Scan} from '../scan/row.js' */
/** @import {Store} from '../store.js' */

/**
 * Hands the server the receipts of the scans that a restore may have lost, whoever made them and whether
 * or not anyone is signed in. One that it cannot place goes on to `uploadQueue`.
 * @param {Store} store
 * @param {import('../services/api.js').CallOptions} options
 * @returns {Promise<boolean>} Whether the server answered.
 */
export async function handBackScans(store, options) {
  const lost = selectAllScans(store.getState()).filter(awaitsHandBack).sort(oldestFirst);
  for (const batch of inChunks(lost, BATCH_SIZE)) {
    const items = batch.map(({ receipt = '', doorReceipt }) => ({ receipt, doorReceipt }));
    const reply = await ask(store, (api) => api.handBack(items, options), {
      isProbe: false,
      needsSignIn: false,
    });
    if (!reply.ok) return false;
    const answers = reply.data.results.flatMap((result, place) => {
      const row =
        result?.scanId === batch[place].id && findRow(store.getState().scans, batch[place]);
      return row ? { row, result, isDelivered: row.state === 'lost' } : [];
    });
    await takeAnswers(store, answers);
  }
  return true;
}

/**
 * A scan that the server refuses stays as it is, and is sent again with every sync.
 * @param {Store} store
 * @param {Scan[]} batch As it was sent.
 * @param {import('../../../rules/api.js').ScanResult[]} results
 * @returns {Promise<{refused: Scan[], unanswered: Scan[]}>}
 */
async function takeResults(store, batch, results) {
  const byId = new Map(results.map((result) => [result?.scanId, result]));
  /** @type {Parameters<typeof takeAnswers>[1]} */
  const answers = [];
  const [refused, unanswered] = [/** @type {Scan[]} */ ([]), /** @type {Scan[]} */ ([])];
  for (const scan of batch) {
    const [result, row] = [byId.get(scan.id), findRow(store.getState().scans, scan)];
    if (!result || !OUTCOMES.includes(result.serverOutcome)) unanswered.push(scan);
    else if (result.refused) refused.push(scan);
    // A scan that was undone meanwhile has to go again.
    else if (row)
      answers.push({
        row,
        result,
        isDelivered: row.undoneAt === scan.undoneAt || !!result.undoneAt,
      });
  }
  await takeAnswers(store, answers);
  return { refused, unanswered };
}

/**
 * Uploads the queue as it stands. Sending an id twice is harmless, so rows need no in-flight mark.
 * @param {Store} store
 * @param {import('../services/api.js').CallOptions} options
 * @returns {Promise<boolean>} Whether every scan was answered.
 */
export async function uploadQueue(store, options) {
  const { dispatch, getState, link } = store;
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
    const reply = await ask(store, ({ batch: send }) => send(items, options));
    if (!reply.ok && reply.failure === 'refused') dispatch(scansUnanswered());
    if (!reply.ok) return false;
    const answered = takeResults(store, batch, reply.data.results);
    if (reply.data.closedSessionIds.length > 0) loseAccess(store, reply.data.closedSessionIds);
    const left = await answered;
    refused.push(...left.refused.map(({ id, code }) => ({ id, code })));
    complete &&= left.unanswered.length === 0;
  }
  if (api === link.api) dispatch(uploadEnded(refused));
  if (!complete) dispatch(scansUnanswered());
  return complete;
}
