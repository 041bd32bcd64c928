import { resolve } from 'node:path';
import { Option } from 'commander';
import { hasDatabase, openDatabase } from '../db/open.js';

export const dataOption = () =>
  new Option('--data <dir>', 'the data folder').env('CHECKIN_DATA').default('./data');

/** @param {import('commander').Command} command */
export const dataFolder = (command) => resolve(command.optsWithGlobals().data || './data');

/**
 * Makes a command's action that has the database open while it runs.
 * @param {(db: import('../db/connection.js').Database, ...args: any[]) => Promise<void>} action
 *   After the database, it gets the command's arguments and then its options.
 * @param {{create?: boolean}} [options] Without `create`, a mistyped folder is an error.
 */
export function withDatabase(action, { create = false } = {}) {
  return async (/** @type {any[]} */ ...args) => {
    const dir = dataFolder(args.at(-1));
    if (!create && !hasDatabase(dir)) {
      throw new Error(
        `There is no data in ${dir}. Name the data folder with --data, or begin with "checkin org add".`,
      );
    }
    const db = await openDatabase(dir).catch((error) => {
      throw new Error(`Cannot open the data folder ${dir}. ${error.message}`, { cause: error });
    });
    try {
      await action(db, ...args);
    } finally {
      await db.close();
    }
  };
}
