import { Refusal } from '../../refusal.js';

/** @import {Queries, Value} from '../queries.js' */

/**
 * `pages` gives the rows of a query that may not fit in memory, as arrays of cells.
 * @typedef {Queries & {pages: (sql: string, size: number) => AsyncIterable<Value[][]>}} EngineQueries
 */
/** @typedef {<T>(work: (tx: EngineQueries) => Promise<T>) => Promise<T>} Transact */

/**
 * All that differs between SQLite and PostgreSQL.
 * @typedef {object} Engine
 * @property {'sqlite' | 'postgres'} name
 * @property {Queries['get']} get A lone read, as is `all`.
 * @property {Queries['all']} all
 * @property {Transact} read One consistent view.
 * @property {Transact} write One writer at a time, among all processes. It resolves once on disk.
 * @property {Transact} load A write that fills tables in any order: references are checked last.
 * @property {Transact} alter A write whose `exec` takes migrations.
 * @property {() => Promise<void>} emptyLog Clears deleted rows out of the log, and holds no door up.
 * @property {() => Promise<void>} vacuum Clears the last traces of deleted rows out of the files.
 * @property {() => Promise<number>} vacuumBytes How much a vacuum rewrites while writes have to wait.
 * @property {(file: string) => Promise<unknown>} [copyToFile] Faster than copying row by row.
 * @property {() => Promise<void>} close
 */

export const LOCK_TIMEOUT = 30_000;

export class DatabaseBusyError extends Refusal {
  constructor() {
    const message = 'Another program is keeping the database locked. Try again in a moment.';
    super('unavailable', message, { code: 'busy', retryAfter: 1 });
  }
}

export class CannotWriteError extends Refusal {
  /**
   * @param {string} reason Doors read it, so it names no host or file.
   * @param {unknown} cause
   */
  constructor(reason, cause) {
    super('unavailable', `Nothing can be saved: ${reason}.`, { code: 'cannot_write' });
    this.cause = cause;
  }
}

export const DISK_FULL = "the database's disk is full";
export const DISK_FAILING = "the database's disk is full or failing";
export const READ_ONLY = 'the database is read-only';

export const transactionOver = () => new Error('A query came after the end of its transaction.');
