import { pipeline } from 'node:stream/promises';
import { scanPages } from '../domain/checkIn/scanReports.js';
import { resolveEvent } from '../domain/events/lookUp.js';
import { ticketPages } from '../domain/tickets/ticketReports.js';
import { csvChunks, SCAN_COLUMNS, TICKET_COLUMNS } from '../ticketFiles/csvExport.js';
import { withDatabase } from './dataFolder.js';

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
    pages: scanPages,
  },
];

/** @param {import('commander').Command} program */
export function addExportCommand(program) {
  const group = program.command('export').description('print tickets or scans as CSV');
  for (const { name, description, columns, pages } of EXPORTS) {
    group
      .command(`${name} <event>`)
      .description(description)
      .action(
        withDatabase(async (db, eventName) => {
          const event = await resolveEvent(db, eventName);
          await pipeline(csvChunks(columns, pages(db, event.id)), process.stdout, { end: false });
        }),
      );
  }
}
