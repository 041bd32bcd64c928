import { constants } from 'node:os';
import { resolve } from 'node:path';
import { backUp } from '../db/backup.js';
import { DATABASE_FILE } from '../db/open.js';
import { withDatabase } from './dataFolder.js';

/** @param {import('commander').Command} program */
export function addBackupCommand(program) {
  program
    .command('backup')
    .description('copy all the data into one checked file, also while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .addHelpText(
      'after',
      `\nTo restore, put the file in an empty folder as ${DATABASE_FILE}, and serve that with --data.` +
        '\nFrom there, "checkin move" restores it to PostgreSQL.',
    )
    .action(
      withDatabase(
        async (db, name) => {
          // A signal would skip the exit handler that removes the unfinished copy.
          for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
            process.once(signal, () => process.exit(128 + constants.signals[signal]));
          }
          await backUp(db, resolve(name));
        },
        { asItIs: true },
      ),
    );
}
