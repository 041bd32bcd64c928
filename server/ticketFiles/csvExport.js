import Papa from 'papaparse';
import { looksDestroyed } from './codes.js';
import { wordKey } from './wording.js';

export const TICKET_COLUMNS = [
  'code',
  'holderName',
  'ticketType',
  'status',
  'checkedInAt',
  'doorLabel',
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
 * No ticketing platform has its last column.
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

/** @param {string | number | null} value A number is a time, in epoch milliseconds. */
function toCell(value) {
  if (typeof value === 'number') return new Date(value).toISOString();
  return value && needsGuard(value) ? `'${value}` : (value ?? '');
}

/**
 * @param {string[]} columns
 * @param {AsyncIterable<Record<string, string | number | null>[]>} pages
 */
export async function* csvChunks(columns, pages) {
  yield BYTE_ORDER_MARK + columns.join(',') + NEWLINE;
  for await (const page of pages) {
    const rows = page.map((record) => columns.map((column) => toCell(record[column])));
    // Some spreadsheets also split at semicolons and tabs, which could start a formula.
    yield Papa.unparse(rows, { newline: NEWLINE, quotes: (cell) => /[;\t]/.test(cell) }) + NEWLINE;
  }
}
