import { closeSync, fsyncSync, openSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { oneAtATime } from '../../../rules/oneAtATime.js';
import {
  CannotWriteError,
  DatabaseBusyError,
  DISK_FAILING,
  DISK_FULL,
  LOCK_TIMEOUT,
  READ_ONLY,
  transactionOver,
} from './engine.js';
import { sqliteQueries } from './sqliteQueries.js';

/** @import {EngineQueries} from './engine.js' */

const LOCK_RETRY = 2;
const FILE_SIZE = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
const PAGES_PER_FLUSH = 8192;
const WAIT_WHEN_BUSY = 'PRAGMA busy_timeout = 5000';

const SETTINGS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On macOS a plain fsync leaves the data in the drive's cache.
  'fullfsync = ON',
  'secure_delete = ON',
  // Check-ins touch pages all over a big event. Keep those in memory, and copy them back seldom.
  'cache_size = -48000',
  'wal_autocheckpoint = 10000',
  // Otherwise each write of many rows would spill its statement journal to a file.
  'temp_store = MEMORY',
];

/** @type {Record<string, string>} */
const CANNOT_WRITE = {
  FULL: DISK_FULL,
  IOERR: DISK_FAILING,
  CANTOPEN: DISK_FAILING,
  READONLY: READ_ONLY,
};

/** @param {any} error */
function explain(error) {
  // The error is known by its name, since the driver keeps the class of whoever first loaded it, as in a test runner.
  if (error?.name !== 'SqliteError') return error;
  const kind = error.code.split('_')[1];
  if (kind === 'BUSY') return new DatabaseBusyError();
  return kind in CANNOT_WRITE ? new CannotWriteError(CANNOT_WRITE[kind], error) : error;
}

/**
 * @template T
 * @param {() => Promise<T>} attempt
 */
async function whenUnlocked(attempt) {
  for (const deadline = performance.now() + LOCK_TIMEOUT; ; await setTimeout(LOCK_RETRY)) {
    try {
      return await attempt();
    } catch (thrown) {
      const error = explain(thrown);
      if (!(error instanceof DatabaseBusyError) || performance.now() > deadline) throw error;
    }
  }
}

/** @param {string | Buffer} file */
function openFile(file) {
  try {
    return new Sqlite(file);
  } catch (cause) {
    if (!/bindings file|NODE_MODULE_VERSION|did not self-register/.test(String(cause))) throw cause;
    throw new Error(
      "SQLite's binary is missing, or is for another version of Node. Where checkin is installed, run " +
        '"npm pkg set allowScripts.better-sqlite3=true --json" and "npm rebuild better-sqlite3".',
      { cause },
    );
  }
}

/**
 * @param {string | Buffer} file Its path, or its bytes for a copy in memory.
 * @returns {import('./engine.js').Engine}
 */
export function sqliteEngine(file) {
  const sqlite = openFile(file);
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

  /**
   * SQLite's own wait for a lock would stop the event loop, so the work fails at once instead.
   * @template T
   * @param {() => T} work
   */
  function withoutWaiting(work) {
    sqlite.exec('PRAGMA busy_timeout = 0');
    try {
      return work();
    } finally {
      sqlite.exec(WAIT_WHEN_BUSY);
    }
  }

  const takeWriteLock = () => withoutWaiting(() => sqlite.exec('BEGIN IMMEDIATE'));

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

  /** It fails while the log is in use. Only the second step holds the write lock, with little left to copy. */
  const tryEmptyingLog = () =>
    withoutWaiting(() => {
      sqlite.pragma('wal_checkpoint(PASSIVE)');
      return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
    });

  const emptyLog = () =>
    whenUnlocked(() =>
      whenFree(async () => {
        if (!tryEmptyingLog()) throw new DatabaseBusyError();
      }),
    );

  /** `secure_delete` misses the copies that stay in a page when SQLite moves rows between pages. */
  const vacuums = oneAtATime(async () => {
    const rewrite = () => whenFree(async () => withoutWaiting(() => sqlite.exec('VACUUM')));
    await withScratchOnDisk(() => whenUnlocked(rewrite));
    await emptyLog();
  });

  /**
   * Flushes as it goes, since the doors' commits would wait behind one large flush. Outside a
   * transaction, such a copy would start over whenever a door writes.
   * @param {string} target
   */
  async function copyToFile(target) {
    const copy = openSync(target, 'r+');
    const progress = () => (fsyncSync(copy), PAGES_PER_FLUSH);
    const holdView = () => sqlite.exec('BEGIN; SELECT 1 FROM sqlite_schema LIMIT 1');
    await transact(holdView, () => sqlite.backup(target, { progress })).finally(() =>
      closeSync(copy),
    );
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
    async alter(work) {
      const result = await withScratchOnDisk(() => write(work));
      // The log may now be as large as the database, and cutting it later would hold a door up.
      await whenFree(async () => tryEmptyingLog());
      return result;
    },
    emptyLog,
    vacuum: vacuums.run,
    vacuumBytes: async () => (await whenFree(() => alone.get(FILE_SIZE))).bytes,
    copyToFile,
    close: () => whenFree(async () => void sqlite.close()),
  };
}
