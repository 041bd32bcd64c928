import { csvChunks, SCAN_COLUMNS, TICKET_COLUMNS } from '../../ticketFiles/csvExport.js';
import { attendanceOf } from './attendance.js';
import { scanPages } from './scans.js';
import { inPages } from './sorting.js';
import { ticketPages } from './tickets.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Event} from '../../db/events.js' */

/**
 * @type {Record<string, {description: string, columns: string[], headers?: string[],
 *   pages: (db: Queries, event: Event, now: number) => AsyncIterable<Record<string, unknown>[]>}>}
 */
export const EXPORTS = {
  attendance: {
    description: 'who came and when, by name, for people to read',
    columns: ['name', 'seats', 'came', 'arrived', 'type', 'status'],
    headers: ['Name', 'Seats', 'Came', 'Arrived', 'Ticket type', 'Status'],
    async *pages(db, event, now) {
      yield* inPages(await attendanceOf(db, event, now), 2000);
    },
  },
  tickets: {
    description: "the event's tickets, which import back as they are",
    columns: TICKET_COLUMNS,
    pages: ticketPages,
  },
  scans: {
    description: "the event's scans, oldest first, conflicts included",
    columns: SCAN_COLUMNS,
    pages: (db, event) => scanPages(db, event.id),
  },
};

/**
 * @param {Queries} db
 * @param {Event} event
 * @param {string} name One of `EXPORTS`.
 * @param {number} now
 */
export function exportCsv(db, event, name, now) {
  const { columns, headers, pages } = EXPORTS[name];
  return csvChunks(columns, pages(db, event, now), headers);
}
