/**
 * Reads a workbook with SheetJS, which tells an error or a number from text. It comes as `@e965/xlsx`, since
 * its own npm package is no longer updated.
 */
import XLSX from '@e965/xlsx';
import { Refusal } from '../refusal.js';
import { listSome, quote } from '../wording.js';
import { findHeader } from './headers.js';
import { MAX_CELLS, MAX_COLUMNS, needMemory, ROW_COST, tooManyCells } from './limits.js';
import { choice, Problem } from './problems.js';
import { onlyValues, throwDamaged, unlessDamaged } from './workbookParts.js';

/** @import {Row} from './headers.js' */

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
  const pruned = onlyValues(bytes);
  if (!pruned) return null;
  const only = { cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
  const book = unlessDamaged(() => XLSX.read(pruned, { dense: true, ...only }));
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const sheets = book.SheetNames.map((name, index) => ({
    name,
    hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
    rows: rowsOf(book.Sheets[name] ?? throwDamaged(), date1904),
  }));
  const { name, rows } = chooseSheet(sheets, options);
  needMemory(rows.length * ROW_COST);
  return { rows, source: `sheet ${quote(name)}` };
}

/**
 * @param {{name: string, hidden: boolean, rows: Row[]}[]} sheets
 * @param {import('./readTable.js').ReadOptions} options
 */
function chooseSheet(sheets, { sheet: wanted, problems, ...clues }) {
  const names = (/** @type {typeof sheets} */ some) => listSome(some, ({ name }) => quote(name));
  if (wanted !== undefined) {
    const sheet = sheets.find(({ name }) => name.toLowerCase() === wanted.toLowerCase());
    if (sheet) return sheet;
    throw new Refusal(
      'invalid',
      `No sheet is named ${quote(wanted)}. The sheets are ${names(sheets)}.`,
    );
  }
  const filled = sheets.filter(({ hidden, rows }) => !hidden && rows.length > 0);
  const withCodes = filled.filter(({ rows }) => findHeader(rows, clues)?.hasCode);
  const candidates = withCodes.length > 0 ? withCodes : filled;
  if (candidates.length > 1) {
    const text = `The tickets could be on any of the sheets ${names(candidates)}.`;
    const choices = candidates.map(({ name }) => choice(quote(name), { about: 'sheet', is: name }));
    problems.ask(new Problem(text, choices, { listed: `${text} Name one with --sheet.` }));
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
  let merged = 0;
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const cell = start.c < MAX_COLUMNS ? grid[start.r]?.[start.c] : undefined;
    for (let index = start.r + 1; cell && index <= end.r && index < grid.length; index++) {
      if ((merged += start.c + 1) > MAX_CELLS) throw tooManyCells();
      if (grid[index]) grid[index][start.c] = cell;
    }
  }
  return grid.flatMap((row, index) => {
    const cells = Array.from(row ?? [], (cell) => (cell ? textOf(cell, date1904) : ''));
    cells.length = cells.findLastIndex((cell) => cell.trim()) + 1;
    return cells.length > 0 ? [{ number: index + 1, cells, width: cells.length }] : [];
  });
}

/**
 * A cell that cannot be an exact code comes out in a form that is refused as one.
 * @param {XLSX.CellObject} cell
 * @param {boolean} date1904
 */
function textOf({ t: type, v: value, z: format = '' }, date1904) {
  if (type === 'e') return XLSX.utils.format_cell({ t: type, v: value }) || '#VALUE!';
  if (typeof value !== 'number') return String(value ?? '');
  if (XLSX.SSF.is_date(format)) {
    const isDay = Number.isInteger(value) && !/h/i.test(String(format));
    const form = value < 1 ? 'hh:mm:ss' : isDay ? 'dd-mmm-yyyy' : 'yyyy-mm-dd hh:mm:ss';
    return XLSX.SSF.format(form, value, { date1904 }) || '#VALUE!';
  }
  if (Math.abs(value) >= FIRST_INEXACT || SCIENTIFIC.test(String(format))) {
    return value.toExponential().toUpperCase();
  }
  return ZERO_PADDED.test(String(format)) ? XLSX.SSF.format(format, value) : String(value);
}
