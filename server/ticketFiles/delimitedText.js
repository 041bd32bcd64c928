import { isAscii } from 'node:buffer';
import { Readable } from 'node:stream';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../refusal.js';
import { count, quote } from '../wording.js';
import { findHeader } from './headers.js';
import {
  HEADER_SEARCH_ROWS,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROW_LENGTH,
  MAX_ROWS,
  needMemory,
  ROW_COST,
  tooManyCells,
  tooManyRows,
  tooWide,
} from './limits.js';

/** @import {Row} from './headers.js' */

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const HAS_CONTENT = /[^\s,;|]/;
/** A spreadsheet may pad a list with empty rows, and some programs double every line break. */
const MAX_ROWS_WITH_EMPTY = 3 * MAX_ROWS;
/** A spreadsheet pads each row out to its last formatted column, which may be the 16,384th. */
const PADDING = new RegExp(
  [...',;\t'].map((mark) => `${mark}(?<!${mark}{2})${mark}{${MAX_COLUMNS},}`).join('|'),
  'g',
);
const SAMPLE_LENGTH = 100_000;
/** In bytes. A file is decoded piece by piece, so that only its filled cells take memory. */
const PIECE = 512 * 1024;
/** The bytes of memory that a filled cell takes besides its text. */
const CELL_COST = 24;
const PARSING = { newline: /** @type {const} */ ('\n') };

/** Other Latin code pages are left out: on a list of names they are mistaken for cp1252. */
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['cp1252', 'cp1251', 'cp932', 'cp949', 'gb18030'],
];

/**
 * @param {Buffer} bytes
 * @param {import('./readTable.js').ReadOptions} options
 * @returns {Promise<import('./readTable.js').Table | null>} Null when the bytes are not text.
 */
export async function readDelimitedText(bytes, { encoding: namedEncoding, ...clues }) {
  const encoding =
    namedEncoding ?? chardet.detect(tellingPart(bytes), { includeEncodings: ENCODINGS }).encoding;
  if (!encoding) return null;
  if (!iconv.encodingExists(encoding)) {
    throw new Refusal(
      'invalid',
      `${quote(encoding)} is no known encoding. Try one such as windows-1250.`,
    );
  }
  const [sample = ''] = piecesOf(bytes, encoding);
  const delimiter = chooseDelimiter(sample.slice(0, SAMPLE_LENGTH), clues);
  const rows = await parseRows(piecesOf(bytes, encoding), delimiter);
  return { rows, delimiter, source: `${encoding} text` };
}

/**
 * The text, with one kind of line end.
 * @param {Buffer} bytes
 * @param {string} encoding
 */
function* piecesOf(bytes, encoding) {
  const decoder = iconv.getDecoder(/** @type {import('iconv-lite').Encoding} */ (encoding));
  let held = '';
  for (let start = 0; start < bytes.length; start += PIECE) {
    const isLast = start + PIECE >= bytes.length;
    const text =
      held +
      decoder.write(bytes.subarray(start, start + PIECE)) +
      ((isLast && decoder.end()) || '');
    // The next piece may have the rest of a line end.
    held = isLast ? '' : (/\r+$/.exec(text.slice(-2))?.[0] ?? '');
    yield text
      .slice(0, text.length - held.length)
      .replace(/\r\r?\n|\r/g, '\n')
      .replace(PADDING, (run) => run[0].repeat(MAX_COLUMNS));
  }
}

/**
 * A long list may have its first accent near its end.
 * @param {Buffer} bytes
 */
function tellingPart(bytes) {
  let start = 0;
  while (start < bytes.length && isAscii(bytes.subarray(start, start + SAMPLE_LENGTH))) {
    start += SAMPLE_LENGTH;
  }
  return start < bytes.length ? bytes.subarray(start) : bytes;
}

/**
 * The one that gives the best header. Counting delimiters is misled by a title or a lone column.
 * @param {string} sample
 * @param {import('./headers.js').Clues} clues
 */
function chooseDelimiter(sample, clues) {
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(sample, { ...PARSING, delimiter });
    if (sample.length === SAMPLE_LENGTH && data.length > 1) data.pop();
    const rows = data.flatMap((cells, index) => rowOf(cells, index + 1) ?? []);
    const header = findHeader(rows, clues);
    const width = header?.row.width;
    const fitting = rows.filter((row) => row.width === width).length;
    return { delimiter, score: header?.score ?? 0, fitting };
  });
  const bySpacing = (/** @type {string} */ delimiter) => Number(sample.includes(`${delimiter}"`));
  trials.sort(
    (a, b) =>
      b.score - a.score || b.fitting - a.fitting || bySpacing(b.delimiter) - bySpacing(a.delimiter),
  );
  return trials[0].delimiter;
}

/**
 * @param {string[]} data
 * @param {number} number
 * @returns {Row | undefined} Nothing for an empty row.
 */
function rowOf(data, number) {
  const cells = data.slice(0, data.findLastIndex((cell) => cell.trim()) + 1);
  const width = Math.min(data.length, MAX_COLUMNS);
  return cells.some((cell) => HAS_CONTENT.test(cell)) ? { number, cells, width } : undefined;
}

/**
 * Stops at the first row that is past a limit.
 * @param {Iterable<string>} pieces
 * @param {string} delimiter
 * @returns {Promise<Row[]>}
 */
function parseRows(pieces, delimiter) {
  /** @type {Row[]} */
  const rows = [];
  let [number, cells, memory, unparsed] = [0, 0, 0, 0];

  /** @param {Papa.ParseStepResult<string[]>} result */
  function step({ data, errors }) {
    unparsed = 0;
    const row = rowOf(data, ++number);
    if (errors.length > 0) {
      throw new Refusal(
        'invalid',
        `Row ${number} has a quotation mark (") that is not closed at the end of its cell. ` +
          'Close or remove it. Inside a quoted cell, write it twice ("").',
      );
    }
    if (number > MAX_ROWS_WITH_EMPTY) throw tooManyRows();
    if (!row) return;
    if (row.cells.length > MAX_COLUMNS) throw tooWide(`row ${number}`);
    if (rows.push(row) > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
    if ((cells += row.cells.length) > MAX_CELLS) throw tooManyCells();
    memory += row.cells.reduce((sum, cell) => sum + (cell ? CELL_COST + cell.length : 8), ROW_COST);
    needMemory(memory);
  }

  function* bounded() {
    for (const piece of pieces) {
      if ((unparsed += piece.length) > MAX_ROW_LENGTH + PIECE) {
        throw new Refusal(
          'invalid',
          `Row ${number + 1} is longer than ${count(MAX_ROW_LENGTH, 'character')}. ` +
            'It may have a quotation mark (") that is never closed.',
        );
      }
      yield piece;
    }
  }

  const stream = Readable.from(bounded(), { highWaterMark: 0 });
  return new Promise((resolve, reject) => {
    stream.on('error', reject);
    Papa.parse(stream, {
      ...PARSING,
      delimiter,
      step,
      complete: () => resolve(rows),
      error: reject,
    });
  }).finally(() => stream.destroy());
}
