import { unzipSync, zipSync } from 'fflate';
import {
  HEADER_SEARCH_ROWS,
  MAX_BYTES,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  needMemory,
  tooLarge,
  tooManyCells,
  tooManyRows,
  tooWide,
} from './limits.js';
import { Refusal } from '../refusal.js';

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
export function throwDamaged() {
  throw new Refusal('invalid', 'The workbook is damaged or cut short. Download or save it again.');
}

/**
 * @template T
 * @param {() => T} read
 */
export function unlessDamaged(read) {
  try {
    return read();
  } catch {
    return throwDamaged();
  }
}

/**
 * The parser makes an object for each formatted empty cell and each cell under a link, which a
 * tiny file can have billions of. So it gets a copy without them, once that is within the limits.
 * @param {Buffer} bytes A zip archive.
 * @returns {Buffer | null} Null when it is no .xlsx workbook.
 */
export function onlyValues(bytes) {
  let size = 0;
  // A filter that takes nothing only reads the archive's index.
  const measuring = (/** @type {import('fflate').UnzipFileInfo} */ { name, originalSize }) => {
    if (NEEDED.test(name)) size += originalSize;
    return false;
  };
  unlessDamaged(() => unzipSync(bytes, { filter: measuring }));
  if (size > MAX_BYTES) throw tooLarge();
  needMemory(size * BYTE_COST);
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
    if ((cells += measure(xml)) > MAX_CELLS) throw tooManyCells();
    parts[name] = Buffer.from(xml, 'latin1');
  }
  if (worksheets.length === 0) return null;
  needMemory(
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
      if (rowNumber > LAST_SHEET_ROW) throw tooManyRows();
      column = 0;
      continue;
    }
    if (column === 0 && ++rows > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
    const next = letters ? columnNumber(letters) : column + 1;
    if (next > MAX_COLUMNS)
      throw tooWide(letters ? `cell ${letters}${rowNumber}` : `row ${rowNumber}`);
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

/** @param {string} letters */
function columnNumber(letters) {
  let number = 0;
  for (let at = 0; at < letters.length; at++) number = number * 26 + letters.charCodeAt(at) - 64;
  return number;
}
