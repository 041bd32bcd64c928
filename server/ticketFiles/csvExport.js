import Papa from 'papaparse';
import { plainExcept } from '../domain/text.js';
import { Refusal } from '../refusal.js';
import { looksDestroyed } from './codes.js';
import { wordKey } from './vocabulary.js';

export const TICKET_COLUMNS = [
  'code',
  'holderName',
  'ticketType',
  'status',
  'checkedInAt',
  'doorLabel',
  'note',
  'validFrom',
  'validUntil',
  'checkpoints',
  'partySize',
  'buyerName',
  'order',
  'otherName',
  'inside',
  'entries',
  'reason',
  'attention',
  'came',
];
export const SCAN_COLUMNS = [
  'scanId',
  'scannedAt',
  'doorLabel',
  'staff',
  'code',
  'holderName',
  'outcome',
  'serverOutcome',
  'mode',
  'verdict',
  'reason',
  'conflict',
  'source',
  'checkpoint',
  'deliveredBy',
  'undoneAt',
  'undoneBy',
  'settledAt',
  'direction',
  'people',
  'letIn',
];

/** Without it, Excel reads UTF-8 in the local code page. */
export const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

export const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** What UTF-8 becomes when it is read in a code page of DOS or of Western Windows. */
const GARBLED = /[\u2500-\u259f]|[ÃÐÑ][\u00a0-\u00bf]/;
/** Excel shows, and saves, a longer whole number as 1.23E+11. */
const SAFE_NUMBER = /^(0|[1-9]\d{0,10})$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)([\d\s.,:/()%$€£+-]|(?<=\d)e(?=[+-]?\d)|[ap]m$|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)+$/i;

/**
 * Whether a spreadsheet would run the text, or change it. An apostrophe in front prevents both.
 * @param {string} text
 */
function needsGuard(text) {
  if (FORMULA.test(text) || /^\s*'/.test(text) || looksDestroyed(text)) return true;
  return NUMBER_OR_DATE.test(text) && !SAFE_NUMBER.test(text);
}

/**
 * Only in this command's own export is a leading apostrophe a guard, and not part of the text.
 * No ticketing platform has a `doorLabel` column.
 * @param {string[]} headers
 */
export const isTicketExport = (headers) =>
  headers.some((header) => wordKey(header) === 'doorlabel');

/**
 * Windows PowerShell 5 reads a command's output in the console's code page, and `>` saves it as
 * UTF-16. The byte order mark then turns into letters, and so does every accent.
 * @param {import('./readTable.js').Table} table An export of this command.
 */
export function refuseGarbledExport({ rows, source }) {
  const isGarbled = (/** @type {{cells: string[]}} */ { cells }) => GARBLED.test(cells.join());
  const hasMark = /^[^ -~]+c?ode$/.test(rows[0].cells[0]);
  if (!hasMark && !(/^utf-16/i.test(source) && rows.some(isGarbled))) return;
  throw new Refusal(
    'invalid',
    'This export was garbled as it was saved, as by > in Windows PowerShell. ' +
      'Export it again with --output tickets.csv.',
  );
}

/**
 * @param {string} text A cell of an export.
 * @returns {string | undefined} The text behind the guard, if there is one.
 */
export function unguard(text) {
  return text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1) : undefined;
}

/** @param {unknown} value A number is a count, which needs no guard. */
function toCell(value) {
  // Papa passes over a null faster than over an empty text.
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  const text = plainExcept(String(value), '\t\n\r');
  return needsGuard(text) ? `'${text}` : text;
}

/**
 * @param {string[]} columns
 * @param {AsyncIterable<Record<string, unknown>[]>} pages
 * @param {string[]} [headers]
 */
export async function* csvChunks(columns, pages, headers = columns) {
  yield BYTE_ORDER_MARK + headers.join(',') + NEWLINE;
  for await (const page of pages) {
    const rows = page.map((record) => columns.map((column) => toCell(record[column])));
    yield csvLines(rows);
  }
}

/**
 * @param {unknown[][]} rows
 * @param {string} [delimiter]
 */
export function csvLines(rows, delimiter = ',') {
  // Some spreadsheets split at other separators too, which could start a formula.
  const quotes = (/** @type {unknown} */ cell) => typeof cell === 'string' && /[,;\t]/.test(cell);
  return Papa.unparse(rows, { delimiter, newline: NEWLINE, quotes }) + NEWLINE;
}
