import { pipeline } from 'node:stream/promises';
import { resolveEvent } from '../domain/events/lookUp.js';
import { exportCsv, EXPORTS } from '../domain/reports/exports.js';
import { withDatabase } from './dataFolder.js';
import { checkOutput, writeOutput } from './outputFile.js';

/** @param {import('commander').Command} program */
export function addExportCommand(program) {
  const group = program.command('export').description('print attendance, tickets or scans as CSV');
  for (const [name, { description }] of Object.entries(EXPORTS)) {
    group
      .command(`${name} <event>`)
      .description(`print ${description}`)
      .option('--output <file>', 'write this file instead, which no shell can garble')
      .action(
        withDatabase(async (db, eventName, { output }) => {
          const chunks = exportCsv(db, await resolveEvent(db, eventName), name, Date.now());
          if (output === undefined) return pipeline(chunks, process.stdout, { end: false });
          await checkOutput(output, /\.(csv|txt)$/i);
          await writeOutput(output, chunks);
        }),
      );
  }
}
