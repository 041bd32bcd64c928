import { pipeline } from 'node:stream/promises';
import { scanPages } from '../domain/reports/scans.js';
import { resolveEvent } from '../domain/events/lookUp.js';
import { ticketPages } from '../domain/reports/tickets.js';
import { csvChunks, SCAN_COLUMNS, TICKET_COLUMNS } from '../ticketFiles/csvExport.js';
import { withDatabase } from './dataFolder.js';
import { checkOutput, writeOutput } from './outputFile.js';

/**
 * @type {{name: string, description: string, columns: string[],
 *   pages: (...args: Parameters<typeof ticketPages>) => AsyncIterable<Record<string, unknown>[]>}[]}
 */
const EXPORTS = [
  {
    name: 'tickets',
    description: "print an event's tickets, which import back as they are",
    columns: TICKET_COLUMNS,
    pages: ticketPages,
  },
  {
    name: 'scans',
    description: "print an event's scans, oldest first, conflicts included",
    columns: SCAN_COLUMNS,
    pages: (db, event) => scanPages(db, event.id),
  },
];

/** @param {import('commander').Command} program */
export function addExportCommand(program) {
  const group = program.command('export').description('print tickets or scans as CSV');
  for (const { name, description, columns, pages } of EXPORTS) {
    group
      .command(`${name} <event>`)
      .description(description)
      .option('--output <file>', 'write this file instead, which no shell can garble')
      .action(
        withDatabase(async (db, eventName, { output }) => {
          const event = await resolveEvent(db, eventName);
          const chunks = csvChunks(columns, pages(db, event, Date.now()));
          if (output === undefined) return pipeline(chunks, process.stdout, { end: false });
          await checkOutput(output, /\.(csv|txt)$/i);
          await writeOutput(output, chunks);
        }),
      );
  }
}
