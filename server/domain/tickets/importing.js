/** The one way to import a file, for the command and the organizer's page. */
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../refusal.js';
import { pauseForDoors } from '../timeline/versions.js';
import { importLock, rememberLists } from './importMemory.js';
import { applyTickets } from './ticketSource.js';

/** @import {Database} from '../../db/connection.js' */
/** @typedef {{step: 'Checked' | 'Saved', done: number, total: number}} Progress */
/** @typedef {ReturnType<typeof storeOf>} Store */

/**
 * @typedef {object} Job
 * @property {import('../../db/events.js').Event} event
 * @property {Uint8Array} bytes
 * @property {import('../../ticketFiles/answers.js').Answer[]} [answers]
 * @property {boolean} [confirms] A new kind of list with no codes asks for its table, even if all columns are known.
 * @property {boolean} [dryRun]
 * @property {'csv' | 'xlsx' | 'zip'} [output] Gives the file's rows back with their codes. An archive has their pictures too.
 * @property {string} [pictureFolder] Where the caller will put the pictures that those rows name.
 * @property {boolean} [replacesFile] The output will be written over the imported file.
 */
/** @typedef {{onProgress?: (progress: Progress) => void, onWait?: () => void}} Listeners */

/**
 * @typedef {object} ImportResult
 * @property {boolean} isImported
 * @property {boolean} asksColumns The table of columns needs confirming, which may settle some questions.
 * @property {import('../../ticketFiles/answers.js').TableColumn[]} columns
 * @property {import('../../ticketFiles/problems.js').Question[]} questions
 * @property {import('../../ticketFiles/importReport.js').Report} [report] What was done, or what a dry run would do.
 * @property {string} text The report or the refusal, with the command's options.
 * @property {{bytes: Uint8Array, rows: number, pictures: Map<string, string>}} [output] `pictures` has codes by path.
 */

/**
 * Imports a file, unless it leaves doubt or this is a dry run. It keeps nothing between calls.
 * @param {Database} db
 * @param {Job['event']} event
 * @param {Uint8Array} bytes CSV, TSV or .xlsx.
 * @param {Omit<Job, 'event' | 'bytes'> & Listeners & {mayBlock?: boolean}} [options] A process
 *   that answers no doors may block, and saves starting a thread.
 * @returns {Promise<ImportResult>}
 */
export async function importTickets(
  db,
  event,
  bytes,
  { onProgress, onWait, mayBlock, ...options } = {},
) {
  const lock = importLock(db, event.id);
  const store = storeOf(db, event.id, lock, { onProgress, onWait });
  const run = mayBlock ? (await import('./importRun.js')).runImport : runInWorker;
  return run(store, { ...options, event, bytes }).finally(lock.release);
}

/**
 * All that an import asks of the process that has the database.
 * @param {Database} db
 * @param {string} eventId
 * @param {ReturnType<typeof importLock>} lock
 * @param {Listeners} listeners
 */
function storeOf(db, eventId, lock, { onProgress, onWait }) {
  /** @param {() => Promise<unknown>} work */
  async function write(work) {
    try {
      await lock.renew();
      await work();
    } catch (error) {
      const { message } = /** @type {Error} */ (error);
      throw new Refusal(
        'unavailable',
        `The import stopped part-way. Run it again to finish. (${message})`,
      );
    }
    await pauseForDoors();
  }
  return {
    get: db.get,
    all: db.all,
    lock: () => lock.take(onWait),
    remember: (/** @type {import('./importMemory.js').KnownList[]} */ lists) =>
      write(() => db.transaction((tx) => rememberLists(tx, eventId, lists))),
    save: (/** @type {import('./ticketNews.js').SourceTicket[]} */ tickets) =>
      write(() => applyTickets(db, eventId, tickets, { now: Date.now, source: 'file' })),
    tell: (/** @type {Progress} */ progress) => void onProgress?.(progress),
  };
}

/**
 * Reading a large file takes seconds in one piece, for which no door may wait.
 * @param {Store} store
 * @param {Job} job
 * @returns {Promise<ImportResult>}
 */
function runInWorker(store, job) {
  const worker = new Worker(new URL('./importWorker.js', import.meta.url), { workerData: job });
  return new Promise((resolve, reject) => {
    worker.on('error', reject);
    worker.on('message', async ({ call, values, result, refusal }) => {
      if (result) return resolve(result);
      if (refusal) return reject(new Refusal(refusal.kind, refusal.message));
      try {
        const reply = await Object(store)[call](...values);
        if (call !== 'tell') worker.postMessage(reply);
      } catch (error) {
        reject(error);
      }
    });
  }).finally(() => worker.terminate());
}
