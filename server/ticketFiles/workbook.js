import XLSX from '@e965/xlsx';
import { unzipSync } from 'fflate';
import { findHeader } from './columns.js';
import { HEADER_SEARCH_ROWS, MAX_BYTES, MAX_ROWS, tooLarge, tooManyRows } from './limits.js';
import { listSome, quote } from './wording.js';

/** @typedef {import('./columns.js').Row} Row */

const WORKSHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
const ZERO_PADDED = /^0[0\\ -]*$/;
const SCIENTIFIC = /0E\+0/i;
/** A spreadsheet keeps 15 digits of a number. */
const FIRST_INEXACT = 1e15;

/**
 * @param {Buffer} bytes A zip archive.
 * @param {import('./readTable.js').ReadOptions} options
 * @returns {import('./readTable.js').Table | null} Null when it is no readable .xlsx workbook.
 */
export function readWorkbook(bytes, options) {
  if (!isWorkbookWithinLimits(bytes)) return null;
  const book = unlessDamaged(() =>
    XLSX.read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      // With these, a formula that was never calculated is not taken for an empty cell.
      sheetStubs: true,
      cellFormula: true,
    }),
  );
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const sheets = book.SheetNames.map((name, index) => ({
    name,
    hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
    rows: rowsOf(book.Sheets[name] ?? throwDamaged(), date1904),
  }));
  const { name, rows } = chooseSheet(sheets, options);
  return { rows, source: `sheet ${quote(name)}` };
}

/** @returns {never} */
function throwDamaged() {
  throw new Error('The workbook is damaged or cut short. Download or save it again.');
}

/**
 * @template T
 * @param {() => T} read
 */
function unlessDamaged(read) {
  try {
    return read();
  } catch {
    return throwDamaged();
  }
}

/**
 * Parsing a workbook takes many times as long as measuring it.
 * @param {Buffer} bytes
 */
function isWorkbookWithinLimits(bytes) {
  let size = 0;
  const worksheets = unlessDamaged(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        (size += originalSize) <= MAX_BYTES && WORKSHEET_PART.test(name),
    }),
  );
  if (size > MAX_BYTES) throw tooLarge();

  for (const part of Object.values(worksheets)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
    let rows = 0;
    for (let at = xml.indexOf('</row>'); at !== -1; at = xml.indexOf('</row>', at + 1)) rows++;
    if (rows > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
  }
  return Object.keys(worksheets).length > 0;
}

/**
 * @param {{name: string, hidden: boolean, rows: Row[]}[]} sheets
 * @param {import('./readTable.js').ReadOptions} options
 */
function chooseSheet(sheets, { named, sheet: wanted }) {
  const names = (/** @type {typeof sheets} */ some) => listSome(some, ({ name }) => quote(name));
  if (wanted !== undefined) {
    const sheet = sheets.find(({ name }) => name.toLowerCase() === wanted.toLowerCase());
    if (sheet) return sheet;
    throw new Error(`No sheet is named ${quote(wanted)}. The sheets are ${names(sheets)}.`);
  }
  const filled = sheets.filter(({ hidden, rows }) => !hidden && rows.length > 0);
  const withCodes = filled.filter(({ rows }) => findHeader(rows, named)?.hasCode);
  const candidates = withCodes.length > 0 ? withCodes : filled;
  if (candidates.length > 1) {
    throw new Error(
      `The tickets could be on any of the sheets ${names(candidates)}. Name one with --sheet.`,
    );
  }
  return candidates[0] ?? sheets[0];
}

/**
 * @param {XLSX.WorkSheet} sheet
 * @param {boolean} date1904
 * @returns {Row[]}
 */
function rowsOf(sheet, date1904) {
  /** @type {XLSX.CellObject[][]} */
  const grid = sheet['!data'] ?? [];
  // A status merged down over an order's tickets holds for each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    for (const row of grid.slice(start.r + 1, end.r + 1)) {
      if (row) row[start.c] = grid[start.r]?.[start.c];
    }
  }
  return grid.flatMap((row, index) => {
    const cells = Array.from(row ?? [], (cell) => (cell ? textOf(cell, date1904) : ''));
    return cells.some((cell) => cell.trim()) ? [{ number: index + 1, cells }] : [];
  });
}

/**
 * A cell that cannot be an exact code comes out in a form that is refused as one.
 * @param {XLSX.CellObject} cell
 * @param {boolean} date1904
 */
function textOf({ t: type, v: value, z: format = '', f: formula }, date1904) {
  if (type === 'z' || value === undefined) return formula ? '#VALUE!' : '';
  if (type === 'e') return XLSX.utils.format_cell({ t: type, v: value }) || '#VALUE!';
  if (typeof value !== 'number') return String(value);
  if (XLSX.SSF.is_date(format)) return XLSX.SSF.format('yyyy-mm-dd hh:mm:ss', value, { date1904 });
  if (Math.abs(value) >= FIRST_INEXACT || SCIENTIFIC.test(String(format))) {
    return value.toExponential().toUpperCase();
  }
  return ZERO_PADDED.test(String(format)) ? XLSX.SSF.format(format, value) : String(value);
}
