import { resolve } from 'node:path';
import { Option } from 'commander';
import { hasDatabase, openDatabase, openExisting, openPostgres } from '../db/open.js';
import { finishErasures } from '../domain/erasure/erasures.js';
import { Refusal } from '../refusal.js';
import { warn } from './terminal.js';

/** @import {Command} from 'commander' */

const POSTGRES_URL = /^postgres(ql)?:\/\//i;

export const dataOption = () =>
  new Option('--data <dir>', 'the data folder').env('CHECKIN_DATA').default('./data');

export const databaseOption = () =>
  new Option('--database <url>', 'use this PostgreSQL database, not the data folder').env(
    'CHECKIN_DATABASE_URL',
  );

/**
 * Errors quote what was typed, which may be a database's address in the wrong place.
 * @param {string} text
 */
export const hidePasswords = (text) =>
  text
    .replace(/(postgres(?:ql)?:\/+[^:\s]*:).*@/gi, '$1***@')
    .replace(/([?&]password=)[^&\s]*/gi, '$1***');

/** @param {string} copy */
const onMigrated = (copy) =>
  warn(
    `The database has been upgraded. It is kept as it was in ${copy}: delete that once all is well.`,
  );

/** @param {Command} command */
export function dataFolder(command) {
  const { data } = command.optsWithGlobals();
  if (POSTGRES_URL.test(data))
    throw new Error('--data is a folder. For PostgreSQL, use --database.');
  return resolve(data || './data');
}

/**
 * @param {string} dir
 * @param {{create?: boolean, asItIs?: boolean}} [options] Without `create`, a mistyped folder is an error.
 */
export async function openFolder(dir, { create = false, asItIs } = {}) {
  if (!create && !hasDatabase(dir)) {
    throw new Error(
      `There is no data in ${dir}. Name the data folder with --data, or begin with "checkin org add".`,
    );
  }
  return (create ? openDatabase : openExisting)(dir, { asItIs, onMigrated }).catch((error) => {
    throw new Error(`Cannot open the data folder ${dir}. ${error.message}`, { cause: error });
  });
}

/**
 * @param {string} url It is never printed, as it may hold a password.
 * @param {{dir: string, asItIs?: boolean}} options
 */
export async function openAddress(url, options) {
  if (!POSTGRES_URL.test(url)) {
    throw new Error('A database address has the form postgres://user@host:5432/name.');
  }
  return openPostgres(url, { ...options, onMigrated }).catch((error) => {
    const { message, code } = error.cause ?? error;
    throw new Error(`Cannot open the PostgreSQL database. ${message || code}`, { cause: error });
  });
}

/**
 * Makes a command's action that has the database open while it runs.
 * @param {(db: import('../db/connection.js').Database, ...args: any[]) => Promise<void>} action
 *   After the database, it gets the command's arguments and then its options.
 * @param {{create?: boolean, otherwise?: (dir: string) => void, asItIs?: boolean,
 *   erases?: 'event' | 'account'}} [options] Where
 *   the data folder has no database, `create` makes one, and `otherwise` runs in place of the action.
 *   With `asItIs`, an older database is not migrated. With `erases`, it is no error that the record
 *   is gone if an interrupted erasure of that kind has only now been finished.
 */
export function withDatabase(action, { create, otherwise, asItIs, erases } = {}) {
  return async (/** @type {any[]} */ ...args) => {
    const { database: url } = args.at(-1).optsWithGlobals();
    const dir = dataFolder(args.at(-1));
    if (otherwise && !url && !hasDatabase(dir)) return otherwise(dir);
    const db = await (url
      ? openAddress(url, { dir, asItIs })
      : openFolder(dir, { create, asItIs }));
    try {
      await action(db, ...args);
      // What fails here, as in a read-only folder, stays recorded for the next command or server.
      if (!asItIs && !create) await finishErasures(db).catch(() => {});
    } catch (error) {
      const isGone = erases && error instanceof Refusal && error.kind === 'not_found';
      if (!isGone || !(await finishErasures(db)).includes(erases)) throw error;
      warn(`The erasure of an ${erases} had been interrupted, and is now finished.`);
    } finally {
      await db.close();
    }
  };
}
