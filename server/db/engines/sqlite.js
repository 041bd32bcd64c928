import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CannotWriteError,
  DatabaseBusyError,
  DISK_FAILING,
  DISK_FULL,
  LOCK_PATIENCE,
  READ_ONLY,
  transactionOver,
} from './engine.js';
import { sqliteQueries } from './sqliteQueries.js';

/** @import {EngineQueries} from './engine.js' */

const LOCK_RETRY = 2;
const WAIT_WHEN_BUSY = 'PRAGMA busy_timeout = 5000';

const SETTINGS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On macOS a plain fsync leaves the data in the drive's cache.
  'fullfsync = ON',
  'secure_delete = FAST',
  // Check-ins touch pages all over a big event. Keep those in memory, and copy them back seldom.
  'cache_size = -48000',
  'wal_autocheckpoint = 10000',
  // Or each write of many rows would spill its statement journal to a file.
  'temp_store = MEMORY',
];

/** @type {Record<string, string>} */
const CANNOT_WRITE = {
  FULL: DISK_FULL,
  IOERR: DISK_FAILING,
  CANTOPEN: DISK_FAILING,
  READONLY: READ_ONLY,
};

/** @param {unknown} error */
function explain(error) {
  if (!(error instanceof Sqlite.SqliteError)) return error;
  const kind = error.code.split('_')[1];
  if (kind === 'BUSY') return new DatabaseBusyError();
  return kind in CANNOT_WRITE ? new CannotWriteError(CANNOT_WRITE[kind], error) : error;
}

/**
 * @template T
 * @param {() => Promise<T>} attempt
 */
async function whenUnlocked(attempt) {
  for (const deadline = performance.now() + LOCK_PATIENCE; ; await setTimeout(LOCK_RETRY)) {
    try {
      return await attempt();
    } catch (thrown) {
      const error = explain(thrown);
      if (!(error instanceof DatabaseBusyError) || performance.now() > deadline) throw error;
    }
  }
}

/**
 * @param {string | Buffer} file Its path, or its bytes for a copy in memory.
 * @returns {import('./engine.js').Engine}
 */
export function sqliteEngine(file) {
  const sqlite = new Sqlite(file);
  try {
    for (const setting of SETTINGS) sqlite.pragma(setting);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  const queries = sqliteQueries(sqlite);
  const alone = queries(() => {});

  /** @type {Promise<unknown> | null} */
  let openTransaction = null;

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
   * @param {(tx: EngineQueries) => Promise<T>} work
   */
  const transact = (begin, work) =>
    whenFree(async () => {
      begin();
      // A full disk rolls back by itself, after which each statement would commit on its own.
      const tx = queries(() => {
        if (openTransaction !== ended || !sqlite.inTransaction) throw transactionOver();
      });
      const done = Promise.resolve(tx)
        .then(work)
        .then((result) => (sqlite.exec('COMMIT'), result))
        .finally(() => {
          openTransaction = null;
          if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
        });
      const ended = done.catch(() => {});
      openTransaction = ended;
      return done;
    });

  /** SQLite's own wait for the lock would stop the event loop, so this fails at once instead. */
  function takeWriteLock() {
    try {
      sqlite.exec('PRAGMA busy_timeout = 0; BEGIN IMMEDIATE');
    } finally {
      sqlite.exec(WAIT_WHEN_BUSY);
    }
  }

  /** @type {import('./engine.js').Transact} */
  const write = (work) => whenUnlocked(() => transact(takeWriteLock, work));

  /**
   * For work whose scratch data may be as large as the database. It is set between transactions.
   * @template T
   * @param {() => Promise<T>} work
   */
  async function withScratchOnDisk(work) {
    await whenFree(() => alone.exec('PRAGMA temp_store = FILE'));
    return work().finally(() => whenFree(() => alone.exec('PRAGMA temp_store = MEMORY')));
  }

  return {
    name: 'sqlite',
    get: (sql, ...values) => whenFree(() => alone.get(sql, ...values)),
    all: (sql, ...values) => whenFree(() => alone.all(sql, ...values)),
    read: (work) => transact(() => sqlite.exec('BEGIN'), work),
    write,
    async load(work) {
      sqlite.pragma('foreign_keys = OFF');
      return write(async (tx) => {
        const result = await work(tx);
        const orphan = await tx.get('PRAGMA foreign_key_check');
        if (orphan) throw new Error(`A row of ${orphan.table} has lost its ${orphan.parent}.`);
        return result;
      }).finally(() => sqlite.pragma('foreign_keys = ON'));
    },
    alter: (work) => withScratchOnDisk(() => write(work)),
    async scrub() {
      // Deleting zeroes a row, but not the stale copies that page splits have left elsewhere.
      await withScratchOnDisk(() => whenUnlocked(() => whenFree(() => alone.exec('VACUUM'))));
      await whenUnlocked(async () => {
        const { busy } = await whenFree(() => alone.get('PRAGMA wal_checkpoint(TRUNCATE)'));
        if (busy) throw new DatabaseBusyError();
      });
    },
    // In one step: a copy made in several starts over whenever a door writes.
    copyToFile: (target) => whenFree(() => sqlite.backup(target, { progress: () => 0x7fffffff })),
    close: () => whenFree(async () => void sqlite.close()),
  };
}
