#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { dataOption } from './commands/dataFolder.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

const program = new Command('checkin')
  .description('Sets events up, serves their doors, and hands the scans back.')
  .version(version)
  .addOption(dataOption())
  .configureHelp({ showGlobalOptions: true });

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
