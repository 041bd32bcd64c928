import { findHeader, mapColumns } from './columns.js';
import { isTicketExport } from './csvExport.js';
import { MAX_ROWS, tooManyRows } from './limits.js';
import { Problem, Problems } from './problems.js';
import { readTable } from './readTable.js';
import { shapeChecker } from './rowShape.js';
import { textAt, ticketReader } from './ticketRow.js';
import { quote } from './wording.js';

/** @typedef {import('./columns.js').Row} Row */

/**
 * @typedef {object} TicketList
 * @property {string} source
 * @property {import('./columns.js').Mapping} mapping
 * @property {Map<string, import('./ticketRow.js').ListedTicket>} tickets By code.
 * @property {number[]} skippedRows Those with no code.
 * @property {number[]} narrowRows Those read as if their missing last cells were empty.
 */

const TOTAL = /^(grand |sub)?totals?(:.*)?$/i;
const REPEATED = new Problem(
  'These codes are given more than once. Keep one row for each ticket or, if this is not the ' +
    'column of ticket codes, name the right one with --column.',
);

/**
 * Reads and checks a whole file, so that a fault in its last row stops the import of its first.
 * @param {string} path
 * @param {import('./readTable.js').ReadOptions & {event: {id: string, timezone: string}, now: number,
 *   onProgress?: (checked: number, total: number) => void}} options
 * @returns {Promise<TicketList>}
 */
export async function readTicketList(path, { event, now, onProgress, ...options }) {
  const { rows, source, delimiter } = await readTable(path, options);
  const header = findHeader(rows, options.named)?.row;
  if (!header) throw new Error('The file is empty. Export the ticket list again.');
  const mapping = mapColumns(header, options.named);
  const body = rows.slice(rows.indexOf(header) + 1);
  if (body.length > MAX_ROWS) throw tooManyRows();

  const width = header.cells.length;
  const ownExport = isTicketExport(header.cells);
  const entries = ownExport ? body : withoutRemarks(body, mapping.code, width);
  const problems = new Problems();
  const checkShape = delimiter ? shapeChecker(entries, { width, delimiter, mapping }) : undefined;
  const statusIsNamed = Boolean(options.named.status);
  const readRow = ticketReader(entries, {
    mapping,
    event,
    now,
    ownExport,
    statusIsNamed,
    problems,
  });

  /** @type {TicketList['tickets']} */
  const tickets = new Map();
  const readRows = new Set();
  const narrowRows = [];
  for (const [index, row] of entries.entries()) {
    onProgress?.(index + 1, entries.length);
    const misshapen = checkShape?.(row);
    if (misshapen) problems.add(misshapen, row.number, row.cells.join(delimiter));
    const ticket = !misshapen && textAt(row, mapping.code) && readRow(row);
    if (!ticket) continue;

    const earlier = tickets.get(ticket.code);
    if (earlier) problems.add(REPEATED, row.number, ticket.code, `as in row ${earlier.rowNumber}`);
    else tickets.set(ticket.code, ticket);
    readRows.add(row);
    if (delimiter && row.cells.length < width) narrowRows.push(row.number);
  }
  problems.throwIfAny();

  if (tickets.size === 0) {
    throw new Error(`The file has no tickets: no code stands under ${quote(mapping.code.header)}.`);
  }
  const skippedRows = body.filter((row) => !readRows.has(row)).map((row) => row.number);
  return { source, mapping, tickets, skippedRows, narrowRows };
}

/**
 * Leaves out totals, lines of prose and repeated headers, which reports and joined files have.
 * @param {Row[]} rows
 * @param {import('./columns.js').Column} codeColumn
 * @param {number} width
 */
function withoutRemarks(rows, codeColumn, width) {
  const standsAlone = (/** @type {Row} */ { cells }) =>
    width > 1 && cells.every((cell, index) => index === 0 || !cell.trim());
  const hasSpace = (/** @type {Row} */ row) => textAt(row, codeColumn).includes(' ');
  const entries = rows.filter(
    (row) => !TOTAL.test(row.cells[0].trim()) && textAt(row, codeColumn) !== codeColumn.header,
  );
  if (codeColumn.index > 0) return entries.filter((row) => !standsAlone(row));
  const codesHaveSpaces = entries.some((row) => hasSpace(row) && !standsAlone(row));
  return codesHaveSpaces ? entries : entries.filter((row) => !(standsAlone(row) && hasSpace(row)));
}
