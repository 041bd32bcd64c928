#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addBackupCommand } from './commands/backup.js';
import { dataOption } from './commands/dataFolder.js';
import { addDemoCommand } from './commands/demo.js';
import { addEventCommands } from './commands/event.js';
import { addExportCommand } from './commands/export.js';
import { addImportCommand } from './commands/import.js';
import { addListCommand } from './commands/list.js';
import { addOrgCommands } from './commands/org.js';
import { addServeCommand } from './commands/serve.js';
import { addSessionCommands } from './commands/session.js';
import { addStaffCommands } from './commands/staff.js';
import { addTicketCommands } from './commands/ticket.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

const program = new Command('checkin')
  .description('Sets events up, serves their doors, and hands the scans back.')
  .version(version)
  .addOption(dataOption())
  .configureHelp({ showGlobalOptions: true });

addOrgCommands(program);
addEventCommands(program);
addSessionCommands(program);
addStaffCommands(program);
addImportCommand(program);
addTicketCommands(program);
addExportCommand(program);
addListCommand(program);
addBackupCommand(program);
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
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
