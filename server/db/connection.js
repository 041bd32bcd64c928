import { setImmediate, setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { cachedQueries } from './queries.js';

const LARGE_GROUP = 100;
const LOCK_RETRY = 2;
const LOCK_PATIENCE = 30_000;
const WAIT_WHEN_BUSY = 'PRAGMA busy_timeout = 5000';

/** @typedef {import('./queries.js').Queries} Queries */

/**
 * @typedef {object} CommitScope
 * @property {<T>(key: string, make: () => Promise<T>) => Promise<T>} once One value for each key,
 *   shared by all the work of a commit.
 * @property {(work: () => Promise<unknown>) => void} beforeCommit
 */
/** @typedef {Queries & CommitScope} Transaction */

/**
 * @typedef {object} Transactions
 * @property {<T>(work: (tx: Transaction) => Promise<T>) => Promise<T>} transaction Holds the write lock
 *   and resolves once the work is on disk. Transactions that arrive together share one commit, and
 *   are run again if one of them fails. So `work` does nothing but query, and only through `tx`.
 * @property {<T>(work: (tx: Queries) => Promise<T>) => Promise<T>} readTransaction One consistent
 *   view, with no write lock. It may write to temporary tables.
 * @property {(file: string) => Promise<void>} backup
 * @property {() => Promise<void>} close
 */

/** @typedef {Queries & Transactions} Database */
/** @typedef {{work: (tx: Transaction) => Promise<any>, resolve: (result: any) => void, reject: (error: unknown) => void}} Job */

export class DatabaseBusyError extends Error {
  message = 'Another program is keeping the database locked. Try again in a moment.';
}

/**
 * @param {string} file
 * @returns {Database}
 */
export function connect(file) {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma('journal_mode = WAL');
    // Unlike the journal mode, this is not kept in the file.
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('secure_delete = FAST');
    // Check-ins touch pages all over a big event. Keep those in memory, and copy them back seldom.
    sqlite.pragma('cache_size = -48000');
    sqlite.pragma('wal_autocheckpoint = 10000');
  } catch (error) {
    sqlite.close();
    throw error;
  }
  const tx = cachedQueries(sqlite);

  /** @type {Promise<unknown> | null} */
  let openTransaction = null;
  /** @type {Promise<void> | null} */
  let writing = null;
  /** @type {Job[]} */
  let waiting = [];

  /**
   * Keeps other callers from seeing, or becoming part of, a transaction that is not theirs.
   * @template T
   * @param {() => Promise<T>} use
   * @returns {Promise<T>}
   */
  const whenFree = (use) => (openTransaction ? openTransaction.then(() => whenFree(use)) : use());

  /**
   * @template T
   * @param {() => void} begin
   * @param {(tx: Queries) => Promise<T>} work
   */
  const transact = (begin, work) =>
    whenFree(async () => {
      begin();
      const done = Promise.resolve(tx)
        .then(work)
        .then((result) => (sqlite.exec('COMMIT'), result))
        .finally(() => {
          openTransaction = null;
          if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
        });
      openTransaction = done.catch(() => {});
      return done;
    });

  /** SQLite's own wait for the lock would stop the event loop, so this fails at once instead. */
  function takeWriteLock() {
    try {
      sqlite.exec('PRAGMA busy_timeout = 0; BEGIN IMMEDIATE');
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      throw busy ? new DatabaseBusyError() : error;
    } finally {
      sqlite.exec(WAIT_WHEN_BUSY);
    }
  }

  /** @param {Job[]} group */
  async function commit(group) {
    const deadline = performance.now() + LOCK_PATIENCE;
    for (;;) {
      try {
        const results = await transact(takeWriteLock, async () => {
          const done = [];
          const values = new Map();
          /** @type {(() => Promise<unknown>)[]} */
          const closing = [];
          /** @type {Transaction} */
          const scope = {
            ...tx,
            once: (key, make) => values.get(key) ?? values.set(key, make()).get(key),
            beforeCommit: (work) => void closing.push(work),
          };
          for (const job of group) done.push(await job.work(scope));
          for (const work of closing) await work();
          return done;
        });
        return group.forEach((job, index) => job.resolve(results[index]));
      } catch (error) {
        const busy = error instanceof DatabaseBusyError;
        if (busy && performance.now() < deadline) {
          await setTimeout(LOCK_RETRY);
        } else if (busy || group.length === 1) {
          return group.forEach((job) => job.reject(error));
        } else {
          for (const job of group) await commit([job]);
          return;
        }
      }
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

  /** @type {Transactions['transaction']} */
  const transaction = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      writing ??= commitWaiting();
    });

  return {
    get: (sql, ...values) => whenFree(() => tx.get(sql, ...values)),
    all: (sql, ...values) => whenFree(() => tx.all(sql, ...values)),
    run: (sql, ...values) => transaction(() => tx.run(sql, ...values)),
    exec: (sql) => transaction(() => tx.exec(sql)),
    transaction,
    readTransaction: (work) => transact(() => sqlite.exec('BEGIN'), work),
    async backup(target) {
      // In one step: a copy made in several starts over whenever a door writes.
      await sqlite.backup(target, { progress: () => 0x7fffffff });
    },
    async close() {
      await writing;
      await whenFree(async () => sqlite.close());
    },
  };
}
