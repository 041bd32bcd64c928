import Papa from 'papaparse';
import { plainExcept } from '../domain/text.js';
import { looksDestroyed } from './codes.js';
import { wordKey } from './wording.js';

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
];

/** Without it, Excel reads UTF-8 in the local code page. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

const FORMULA_OR_GUARD = /^[\t\r]|^\s*[=+\-@＝＋－＠']/;
/** Excel shows, and saves, a longer whole number as 1.23E+11. */
const SAFE_NUMBER = /^(0|[1-9]\d{0,10})$/;
const NUMBER_OR_DATE =
  /^(?=.*\d)([\d\s.,:/()%$€£+-]|(?<=\d)e(?=[+-]?\d)|[ap]m$|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)+$/i;

/**
 * Whether a spreadsheet would run the text, or change it. An apostrophe in front prevents both.
 * @param {string} text
 */
function needsGuard(text) {
  if (FORMULA_OR_GUARD.test(text) || looksDestroyed(text)) return true;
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
 * @param {string} text A cell of an export.
 * @returns {string | undefined} The text behind the guard, if there is one.
 */
export function unguard(text) {
  return text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1) : undefined;
}

/** @param {unknown} value */
function toCell(value) {
  if (!value) return '';
  const text = plainExcept(String(value), '\t\n\r');
  return needsGuard(text) ? `'${text}` : text;
}

/**
 * @param {string[]} columns
 * @param {AsyncIterable<Record<string, unknown>[]>} pages
 */
export async function* csvChunks(columns, pages) {
  yield BYTE_ORDER_MARK + columns.join(',') + NEWLINE;
  for await (const page of pages) {
    const rows = page.map((record) => columns.map((column) => toCell(record[column])));
    // Some spreadsheets also split at semicolons and tabs, which could start a formula.
    yield Papa.unparse(rows, { newline: NEWLINE, quotes: (cell) => /[;\t]/.test(cell) }) + NEWLINE;
  }
}
