/** The one way to import a file, for the command and the organizer's page. */
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../refusal.js';
import { pauseForDoors } from '../timeline/versions.js';
import { importLock, rememberLists } from './importMemory.js';
import { applyTickets } from './ticketSource.js';

/** @import {Database} from '../../db/connection.js' */
/** @import {ImportResult, Job} from './importRun.js' */
/** @typedef {{step: 'Checked' | 'Saved', done: number, total: number}} Progress */
/** @typedef {{onProgress?: (progress: Progress) => void, onWait?: () => void}} Listeners */
/** @typedef {ReturnType<typeof storeOf>} Store */

/**
 * Imports a file, unless it leaves doubt or this is a dry run. It keeps nothing between calls.
 * @param {Database} db
 * @param {Job['event']} event
 * @param {Uint8Array} bytes CSV, TSV or .xlsx.
 * @param {Omit<Job, 'event' | 'bytes'> & Listeners & {mayBlock?: boolean}} [options] A process
 *   that answers no doors may block, and saves starting a thread.
 * @returns {Promise<ImportResult>}
 */
export async function importTickets(db, event, bytes, { onProgress, onWait, ...options } = {}) {
  const store = storeOf(db, event.id, { onProgress, onWait });
  const run = options.mayBlock ? (await import('./importRun.js')).runImport : runInWorker;
  return run(store, { ...options, event, bytes }).finally(store.release);
}

/**
 * All that an import asks of the process that has the database.
 * @param {Database} db
 * @param {string} eventId
 * @param {Listeners} listeners
 */
function storeOf(db, eventId, { onProgress, onWait }) {
  const { take, renew, release } = importLock(db, eventId);
  /** @param {() => Promise<unknown>} work */
  const write = (work) =>
    renew()
      .then(work)
      .then(pauseForDoors, ({ message }) => {
        const advice = `The import stopped part-way. Run it again to finish. (${message})`;
        throw new Refusal('unavailable', advice);
      });
  return {
    ...{ get: db.get, all: db.all, lock: () => take(onWait), release },
    remember: (/** @type {import('./importMemory.js').KnownList[]} */ lists) =>
      write(() => db.transaction((tx) => rememberLists(tx, eventId, lists))),
    save: (/** @type {import('./ticketNews.js').SourceTicket[]} */ tickets) =>
      write(() => applyTickets(db, eventId, tickets, { now: Date.now, source: 'file' })),
    tell: (/** @type {Progress} */ progress) => void onProgress?.(progress),
  };
}

/**
 * Reading a large file takes seconds in one piece, for which no door may wait.
 * @type {(store: Store, job: Job) => Promise<ImportResult>}
 */
function runInWorker(store, job) {
  const worker = new Worker(new URL('./importWorker.js', import.meta.url), { workerData: job });
  return new Promise((resolve, reject) => {
    worker.on('error', reject).on('message', ({ call, values, progress, result, refusal }) => {
      if (progress) store.tell(progress);
      if (result) resolve(result);
      if (refusal) reject(new Refusal(refusal.kind, refusal.message));
      const reply = call && Object(store)[call](...values);
      reply?.then((/** @type {unknown} */ value) => worker.postMessage(value), reject);
    });
  }).finally(() => worker.terminate());
}
