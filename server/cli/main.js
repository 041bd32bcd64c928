#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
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

const program = new Command('checkin')
  .description('Sets events up, serves their doors, and hands the scans back.')
  .version(version)
  .addOption(dataOption())
  .addOption(databaseOption())
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (text, write) => write(plain(hidePasswords(text))) });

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

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') console.error(`error: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

try {
  await program.parseAsync();
} catch (error) {
  warn(hidePasswords(`error: ${error instanceof Error ? error.message : error}`));
  process.exitCode = 1;
}
