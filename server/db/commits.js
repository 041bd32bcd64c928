import { setImmediate } from 'node:timers/promises';
import { oneAtATime } from '../../rules/oneAtATime.js';
import { CannotWriteError, DatabaseBusyError } from './engines/engine.js';

/** @import {Transaction} from './connection.js' */
/** @typedef {(tx: Transaction, items: any[]) => Promise<any[]>} Work */
/** @typedef {{work: Work, item: unknown, resolve: (result: any) => void, reject: (error: unknown) => void}} Job */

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
  /** @type {Map<Job, unknown>} */
  const results = new Map();
  for (const job of group) {
    if (results.has(job)) continue;
    const alike = group.filter(({ work }) => work === job.work);
    const done = await job.work(
      tx,
      alike.map(({ item }) => item),
    );
    alike.forEach((one, index) => results.set(one, done[index]));
  }
  for (const work of closing) await work();
  return results;
}

/**
 * Lets the transactions that arrive together share one commit, and so one flush to disk.
 * @param {import('./engines/engine.js').Transact} write
 */
export function groupCommits(write) {
  /** @type {Job[]} */
  let waiting = [];

  /** @param {Job[]} group */
  async function commit(group) {
    try {
      const results = await write((tx) => runGroup(tx, group));
      for (const job of group) job.resolve(results.get(job));
    } catch (error) {
      // A commit whose connection was lost may have gone through, so it is not run again.
      const isEngineFailure =
        error instanceof CannotWriteError || error instanceof DatabaseBusyError;
      if (isEngineFailure || group.length === 1) group.forEach((job) => job.reject(error));
      else for (const job of group) await commit([job]);
    }
  }

  /** Lets the group grow while transactions keep arriving. A lone one waits for no timer. */
  async function gather() {
    for (let size = 0; waiting.length > size && size < LARGE_GROUP; await setImmediate()) {
      size = waiting.length;
    }
  }

  const writer = oneAtATime(async () => {
    await gather();
    const group = waiting;
    waiting = [];
    if (group.length > 0) await commit(group);
  });

  return {
    /** @type {import('./connection.js').Transactions['together']} */
    add: (work, item) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, item, resolve, reject });
        writer.run();
      }),
    /** Resolves once all that has been added is committed or has failed. */
    finished: writer.run,
  };
}
