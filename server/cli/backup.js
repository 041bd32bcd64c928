import { rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { DATABASE_FILE } from '../db/open.js';
import { withDatabase } from './dataFolder.js';

/** @param {import('commander').Command} program */
export function addBackupCommand(program) {
  program
    .command('backup')
    .description('copy all the data into one file, also while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .addHelpText(
      'after',
      `\nTo restore, put the file in an empty folder as ${DATABASE_FILE}, and serve that with --data.`,
    )
    .action(
      withDatabase(async (db, name) => {
        const file = resolve(name);
        createPrivateFile(file);
        await db.backup(file).catch((error) => {
          rmSync(file, { force: true });
          throw error;
        });
      }),
    );
}

/** @param {string} file */
function createPrivateFile(file) {
  try {
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
  } catch (error) {
    const exists = /** @type {NodeJS.ErrnoException} */ (error).code === 'EEXIST';
    const reason = exists ? 'it already exists' : 'its folder is missing or not writable';
    throw new Error(`Cannot write ${file}: ${reason}.`, { cause: error });
  }
}
