import { setImmediate } from 'node:timers/promises';
import { CannotWriteError, DatabaseBusyError } from './engines/engine.js';

/** @typedef {import('./connection.js').Transaction} Transaction */
/** @typedef {{work: (tx: Transaction) => Promise<any>, resolve: (result: any) => void, reject: (error: unknown) => void}} Job */

const LARGE_GROUP = 100;

/**
 * @param {import('./queries.js').Queries} queries
 * @param {Job[]} group
 */
async function runGroup(queries, group) {
  const values = new Map();
  /** @type {(() => Promise<unknown>)[]} */
  const closing = [];
  /** @type {Transaction} */
  const tx = {
    ...queries,
    once: (key, make) => values.get(key) ?? values.set(key, make()).get(key),
    beforeCommit: (work) => void closing.push(work),
  };
  const results = [];
  for (const job of group) results.push(await job.work(tx));
  for (const work of closing) await work();
  return results;
}

/**
 * Lets the transactions that arrive together share one commit, and so one flush to disk.
 * @param {import('./engines/engine.js').Transact} write
 */
export function groupCommits(write) {
  /** @type {Promise<void> | null} */
  let writing = null;
  /** @type {Job[]} */
  let waiting = [];

  /** @param {Job[]} group */
  async function commit(group) {
    try {
      const results = await write((tx) => runGroup(tx, group));
      group.forEach((job, index) => job.resolve(results[index]));
    } catch (error) {
      // A commit whose connection was lost may have gone through, so it is not run again.
      const isEngines = error instanceof CannotWriteError || error instanceof DatabaseBusyError;
      if (isEngines || group.length === 1) group.forEach((job) => job.reject(error));
      else for (const job of group) await commit([job]);
    }
  }

  /** Lets the group grow while transactions keep arriving. A lone one waits for no timer. */
  async function gather() {
    for (let size = 0; waiting.length > size && size < LARGE_GROUP; await setImmediate()) {
      size = waiting.length;
    }
  }

  async function commitWaiting() {
    while (waiting.length > 0) {
      await gather();
      const group = waiting;
      waiting = [];
      await commit(group);
    }
    writing = null;
  }

  return {
    /** @type {import('./connection.js').Transactions['transaction']} */
    add: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        writing ??= commitWaiting();
      }),
    finished: () => writing,
  };
}
