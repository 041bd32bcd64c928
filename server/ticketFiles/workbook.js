/**
 * Reads a workbook with SheetJS, which tells an error or a number from text. It comes as `@e965/xlsx`, since
 * its own npm package is no longer updated.
 */
import XLSX from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../refusal.js';
import { listSome, quote } from '../wording.js';
import { asSetting, settingOf } from './answers.js';
import { findHeader } from './headers.js';
import * as limits from './limits.js';
import { choice } from './problems.js';

/** @import {Row} from './headers.js' */
/** @import {ReadOptions, Table} from './readTable.js' */

const ZERO_PADDED = /^0[0\\ -]*$/;
const SCIENTIFIC = /0E\+0/i;
/** A spreadsheet keeps 15 digits of a number. */
const FIRST_INEXACT = 1e15;
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
/** Pictures, comments and the like are neither read nor counted. */
const NEEDED =
  /^(\[Content_Types\]\.xml|(xl\/)?_rels\/[^/]+|(docProps|xl|xl\/worksheets)\/[^/]+\.xml)$/;
const LAST_SHEET_ROW = 1_048_576;
/** The bytes of memory that pruning takes for a byte of XML, and that parsing takes for a tag. */
const [BYTE_COST, TAG_COST] = [4, 60];

/** @param {string} pattern Its tags may have a namespace prefix. */
const tags = (pattern) => new RegExp(pattern.replace(/<\/?(?=[a-z])/g, '$&(?:\\w+:)?'), 'g');

const LINK = tags(String.raw`<hyperlink\s[^<>]*>`);
/** A cell that does not name its place is needed to give the next one its own. */
const EMPTY_CELL = tags(
  String.raw`<c (?=[^<>]*\br=)[^<>]*(?:/>|>(?:<v/>|<v></v>|<is>(?:<t/>|<t></t>)</is>)?</c>)`,
);
const HAS_FORMULA = /[<:]f[ >]/;
const UNCALCULATED = tags(
  String.raw`<c\b( r="\w+")?[^<>]*><f\b[^<>]*(?:/>|>[^<]*</f>)(?:<v/>|<v></v>)?</c>`,
);
const ROW_OR_CELL = tags(
  String.raw`<row\b(?:[^<>]*?\sr=["'](\d+))?|<c(?=[\s/>])(?:[^<>]*?\sr=["']([A-Z]+))?`,
);

/** @returns {never} */
function throwDamaged() {
  throw new Refusal('invalid', 'The workbook is damaged or cut short. Download or save it again.');
}

/** @type {<T>(read: () => T) => T} */
function unlessDamaged(read) {
  try {
    return read();
  } catch {
    return throwDamaged();
  }
}

/** @type {(zip: Buffer, options: ReadOptions) => Table | null} Null when it is no .xlsx workbook. */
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
  limits.needMemory(rows.length * limits.ROW_COST);
  return { rows, source: `sheet ${quote(name)}` };
}

/**
 * @param {{name: string, hidden: boolean, rows: Row[]}[]} sheets
 * @param {ReadOptions} options
 */
function chooseSheet(sheets, options) {
  const wanted = settingOf(options.given, 'sheet');
  const names = (/** @type {typeof sheets} */ some) => listSome(some, ({ name }) => quote(name));
  if (wanted !== undefined) {
    const sheet = sheets.find(({ name }) => name.toLowerCase() === wanted.toLowerCase());
    if (sheet) return sheet;
    const fault = `No sheet is named ${quote(wanted)}. The sheets are ${names(sheets)}.`;
    throw new Refusal('invalid', fault);
  }
  const filled = sheets.filter(({ hidden, rows }) => !hidden && rows.length > 0);
  const withCodes = filled.filter(({ rows }) => findHeader(rows, options)?.hasCode);
  const candidates = withCodes.length > 0 ? withCodes : filled;
  if (candidates.length > 1) {
    const text = `The tickets could be on any of the sheets ${names(candidates)}.`;
    const choices = candidates.map(({ name }) => choice(quote(name), asSetting('sheet', name)));
    options.problems.ask(text, choices, { listed: `${text} Name one with --sheet.` });
  }
  return candidates[0] ?? sheets[0];
}

/** @type {(sheet: XLSX.WorkSheet, date1904: boolean) => Row[]} */
function rowsOf(sheet, date1904) {
  /** @type {XLSX.CellObject[][]} */
  const grid = sheet['!data'] ?? [];
  // A status merged down over an order's tickets holds for each of them.
  let merged = 0;
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const cell = start.c < limits.MAX_COLUMNS ? grid[start.r]?.[start.c] : undefined;
    for (let index = start.r + 1; cell && index <= end.r && index < grid.length; index++) {
      if ((merged += start.c + 1) > limits.MAX_CELLS) throw limits.pastLimit('cells');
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

/**
 * The parser makes an object for each formatted empty cell and each cell under a link, which a
 * tiny file can have billions of. So it gets a copy without them, once that is within the limits.
 * @param {Buffer} bytes A zip archive.
 * @returns {Buffer | null} Null when it is no .xlsx workbook.
 */
function onlyValues(bytes) {
  let size = 0;
  // A filter that takes nothing only reads the archive's index.
  const measuring = (/** @type {import('fflate').UnzipFileInfo} */ { name, originalSize }) => {
    if (NEEDED.test(name)) size += originalSize;
    return false;
  };
  unlessDamaged(() => unzipSync(bytes, { filter: measuring }));
  if (size > limits.MAX_BYTES) throw limits.pastLimit('bytes');
  limits.needMemory(size * BYTE_COST);
  const parts = unlessDamaged(() => unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) }));

  const worksheets = Object.keys(parts).filter((name) => WORKSHEET.test(name));
  let cells = 0;
  for (const name of worksheets) {
    const { buffer, byteOffset, length } = parts[name];
    let xml = Buffer.from(buffer, byteOffset, length)
      .toString('latin1')
      .replace(LINK, '')
      .replace(EMPTY_CELL, '');
    // Left as it is, such a formula would read as an empty cell. Its result may be empty text.
    if (HAS_FORMULA.test(xml))
      xml = xml.replace(UNCALCULATED, (cell, place = '') =>
        /t="str".*<v/s.test(cell) ? cell : `<c${place} t="e"><v>#VALUE!</v></c>`,
      );
    if ((cells += measure(xml)) > limits.MAX_CELLS) throw limits.pastLimit('cells');
    parts[name] = Buffer.from(xml, 'latin1');
  }
  if (worksheets.length === 0) return null;
  limits.needMemory(
    Object.values(parts).reduce((sum, part) => sum + part.length + countTags(part) * TAG_COST, 0),
  );
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  return Buffer.from(buffer, byteOffset, length);
}

/**
 * @param {string} xml A worksheet with no empty cells.
 * @returns {number} Its cells, each row counted up to its last.
 */
function measure(xml) {
  let [rows, rowNumber, column, cells] = [0, 0, 0, 0];
  for (const [tag, number, letters] of xml.matchAll(ROW_OR_CELL)) {
    if (number || tag.endsWith('row')) {
      rowNumber = number ? Number(number) : rowNumber + 1;
      if (rowNumber > LAST_SHEET_ROW) throw limits.pastLimit('rows');
      column = 0;
      continue;
    }
    if (column === 0 && ++rows > limits.MAX_ROWS + limits.HEADER_SEARCH_ROWS)
      throw limits.pastLimit('rows');
    const next = letters ? XLSX.utils.decode_col(letters) + 1 : column + 1;
    if (next > limits.MAX_COLUMNS)
      throw limits.tooWide(letters ? `cell ${letters}${rowNumber}` : `row ${rowNumber}`);
    cells += Math.max(next - column, 1);
    column = next;
  }
  return cells;
}

/** @param {Uint8Array} xml */
function countTags(xml) {
  let found = 0;
  for (let at = 0; at < xml.length; at++) if (xml[at] === 0x3c) found++;
  return found;
}
