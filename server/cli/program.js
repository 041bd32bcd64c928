import { readFileSync } from 'node:fs';
import { Command, CommanderError } from 'commander';
import { addBackupCommand } from './backup.js';
import { addConnectCommands } from './connect.js';
import { databaseOption, dataOption, hidePasswords } from './dataFolder.js';
import { addDemoCommand } from './demo.js';
import { addEventCommands } from './event.js';
import { addExportCommand } from './export.js';
import { addImportCommand } from './import.js';
import { addInviteCommand } from './invite.js';
import { addKeyCommands } from './key.js';
import { addListCommand } from './list.js';
import { addMoveCommand } from './move.js';
import { addOrgCommands } from './org.js';
import { addServeCommand } from './serve.js';
import { addSessionCommands } from './session.js';
import { addStaffCommands } from './staff.js';
import { plain, warn } from './terminal.js';
import { addTicketCommands } from './ticket.js';

const { version } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url), 'utf8'),
);

function makeProgram() {
  const program = new Command('checkin')
    .description('Sets events up, serves their doors, and hands the scans back.')
    .version(version)
    .addOption(dataOption())
    .addOption(databaseOption())
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ outputError: (text, write) => write(plain(hidePasswords(text))) })
    .exitOverride();

  addOrgCommands(program);
  addEventCommands(program);
  addSessionCommands(program);
  addStaffCommands(program);
  addInviteCommand(program);
  addKeyCommands(program);
  addConnectCommands(program);
  addImportCommand(program);
  addTicketCommands(program);
  addExportCommand(program);
  addListCommand(program);
  addBackupCommand(program);
  addMoveCommand(program);
  addServeCommand(program);
  addDemoCommand(program);
  return program;
}

/**
 * Runs one command, and prints why if it fails.
 * @param {string[]} args What was typed after "checkin".
 * @returns {Promise<number>} The exit status.
 */
export async function runCommand(args) {
  try {
    await makeProgram().parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help, its version or its complaint.
    if (error instanceof CommanderError) return error.exitCode;
    warn(hidePasswords(`error: ${error instanceof Error ? error.message : error}`));
    return 1;
  }
}
