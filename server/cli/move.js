import { copyRecords } from '../db/copy.js';
import { dataFolder, openAddress, openFolder } from './dataFolder.js';
import { print } from './terminal.js';

/** @param {import('commander').Command} program */
export function addMoveCommand(program) {
  program
    .command('move')
    .description("copy the data folder's records into an empty PostgreSQL database, and check them")
    .argument('<url>', 'such as postgres://checkin@db.example.org/checkin')
    .addHelpText('after', '\nStop the server first. The data folder is left as it is.')
    .action(async (url, _options, command) => {
      const source = await openFolder(dataFolder(command));
      try {
        const target = await openAddress(url, { dir: dataFolder(command) });
        const rows = await copyRecords(source, target).finally(target.close);
        print(
          `Copied and checked. Events: ${rows.events}, tickets: ${rows.tickets}, scans: ${rows.scans}.`,
        );
        print(
          'From now on, give every command that address in CHECKIN_DATABASE_URL or --database.',
        );
      } finally {
        await source.close();
      }
    });
}
