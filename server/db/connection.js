import { AsyncLocalStorage } from 'node:async_hooks';
import { groupCommits } from './commits.js';
import { watchWrites } from './writeHealth.js';

/** @import {Queries} from './queries.js' */
/** @import {Transact} from './engines/engine.js' */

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
 * @property {<Item, T>(work: (tx: Transaction, items: Item[]) => Promise<T[]>, item: Item) => Promise<T>} together
 *   As `transaction`, but the items that share a commit and a `work` go to one call of it, which
 *   gives a result for each.
 * @property {Transact} readTransaction One consistent view, with no write lock.
 */

/**
 * @typedef {object} Upkeep
 * @property {import('./engines/engine.js').Engine} engine For migrating, copying and vacuuming.
 * @property {() => Promise<void>} checkWritable Free until a write fails. From then on it tries one
 *   of its own, and throws until that works.
 * @property {() => Promise<void>} probeWrite Throws unless a write works now, or has just worked.
 * @property {() => Promise<void>} close
 */

/** @typedef {Queries & Transactions & Upkeep} Database */

/** Refuses a call on `db` from inside a transaction, since it would wait for that transaction for ever. */
function createNestingGuard() {
  /** @type {AsyncLocalStorage<{isOpen: boolean}>} */
  const current = new AsyncLocalStorage();
  let open = 0;
  return {
    /**
     * @param {Transact} transact
     * @returns {Transact}
     */
    around: (transact) => (work) =>
      transact(async (tx) => {
        const transaction = { isOpen: true };
        open++;
        try {
          return await current.run(transaction, work, tx);
        } finally {
          transaction.isOpen = false;
          // While the storage is enabled, it slows every promise in the process.
          if (--open === 0) current.disable();
        }
      }),
    /**
     * @template {(...args: any[]) => Promise<any>} F
     * @param {F} call
     */
    outside: (call) =>
      /** @type {F} */ (
        (...args) =>
          current.getStore()?.isOpen
            ? Promise.reject(new Error('Inside a transaction, use its `tx` and not `db`.'))
            : call(...args)
      ),
  };
}

/**
 * @param {import('./engines/engine.js').Engine} engine
 * @returns {Database}
 */
export function connect(engine) {
  const { around, outside } = createNestingGuard();
  const write = around(engine.write);
  const commits = groupCommits((work) =>
    write(work).catch((error) => {
      health.noteFailure(error);
      throw error;
    }),
  );
  const together = outside(commits.add);
  /** @type {Transactions['transaction']} */
  const transaction = (work) => together(async (tx) => [await work(tx)], null);
  const health = watchWrites(engine, transaction);
  /** @type {Promise<void> | undefined} */
  let closed;

  return {
    engine,
    get: outside(engine.get),
    all: outside(engine.all),
    run: (sql, ...values) => transaction((tx) => tx.run(sql, ...values)),
    exec: (sql) => transaction((tx) => tx.exec(sql)),
    transaction,
    together,
    readTransaction: outside(around(engine.read)),
    checkWritable: health.checkWritable,
    probeWrite: health.probeWrite,
    close: outside(() => (closed ??= commits.finished().then(engine.close))),
  };
}
