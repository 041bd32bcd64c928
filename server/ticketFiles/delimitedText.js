import { isAscii } from 'node:buffer';
import { Readable } from 'node:stream';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../refusal.js';
import { count, quote } from '../wording.js';
import { settingOf } from './answers.js';
import { findHeader } from './headers.js';
import * as limits from './limits.js';

/** @import {Row} from './headers.js' */

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const HAS_CONTENT = /[^\s,;|]/;
/** A spreadsheet may pad a list with empty rows, and some programs double every line break. */
const MAX_ROWS_WITH_EMPTY = 3 * limits.MAX_ROWS;
/** A spreadsheet pads each row out to its last formatted column, which may be the 16,384th. */
const PADDING = new RegExp(
  [...',;\t'].map((mark) => `${mark}(?<!${mark}{2})${mark}{${limits.MAX_COLUMNS},}`).join('|'),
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
 * @param {import('./readTable.js').ReadOptions} clues
 * @returns {Promise<import('./readTable.js').Table | null>} Null when the bytes are not text.
 */
export async function readDelimitedText(bytes, clues) {
  const encoding =
    settingOf(clues.given, 'encoding') ??
    chardet.detect(tellingPart(bytes), { includeEncodings: ENCODINGS }).encoding;
  if (!encoding) return null;
  if (!iconv.encodingExists(encoding)) {
    const unknown = `${quote(encoding)} is no known encoding. Try one such as windows-1250.`;
    throw new Refusal('invalid', unknown);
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
    const piece = decoder.write(bytes.subarray(start, start + PIECE));
    const text = held + piece + ((isLast && decoder.end()) || '');
    // The next piece may have the rest of a line end.
    held = isLast ? '' : (/\r+$/.exec(text.slice(-2))?.[0] ?? '');
    yield text
      .slice(0, text.length - held.length)
      .replace(/\r\r?\n|\r/g, '\n')
      .replace(PADDING, (run) => run[0].repeat(limits.MAX_COLUMNS));
  }
}

/** @param {Buffer} bytes A long list may have its first accent near its end. */
function tellingPart(bytes) {
  let start = 0;
  while (start < bytes.length && isAscii(bytes.subarray(start, start + SAMPLE_LENGTH))) {
    start += SAMPLE_LENGTH;
  }
  return start < bytes.length ? bytes.subarray(start) : bytes;
}

/**
 * The one that gives the best header. Counting delimiters is misled by a title or a lone column.
 * @type {(sample: string, clues: import('./headers.js').Clues) => string}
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

/** @type {(data: string[], number: number) => Row | undefined} Nothing for an empty row. */
function rowOf(data, number) {
  const cells = data.slice(0, data.findLastIndex((cell) => cell.trim()) + 1);
  const width = Math.min(data.length, limits.MAX_COLUMNS);
  return cells.some((cell) => HAS_CONTENT.test(cell)) ? { number, cells, width } : undefined;
}

/**
 * Stops at the first row that is past a limit.
 * @type {(pieces: Iterable<string>, delimiter: string) => Promise<Row[]>}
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
    if (number > MAX_ROWS_WITH_EMPTY) throw limits.pastLimit('rows');
    if (!row) return;
    if (row.cells.length > limits.MAX_COLUMNS) throw limits.tooWide(`row ${number}`);
    if (rows.push(row) > limits.MAX_ROWS + limits.HEADER_SEARCH_ROWS)
      throw limits.pastLimit('rows');
    if ((cells += row.cells.length) > limits.MAX_CELLS) throw limits.pastLimit('cells');
    memory += row.cells.reduce(
      (sum, cell) => sum + (cell ? CELL_COST + cell.length : 8),
      limits.ROW_COST,
    );
    limits.needMemory(memory);
  }

  function* bounded() {
    for (const piece of pieces) {
      if ((unparsed += piece.length) > limits.MAX_ROW_LENGTH + PIECE) {
        throw new Refusal(
          'invalid',
          `Row ${number + 1} is longer than ${count(limits.MAX_ROW_LENGTH, 'character')}. ` +
            'It may have a quotation mark (") that is never closed.',
        );
      }
      yield piece;
    }
  }

  const stream = Readable.from(bounded(), { highWaterMark: 0 });
  return new Promise((resolve, reject) => {
    stream.on('error', reject);
    const complete = () => resolve(rows);
    Papa.parse(stream, { ...PARSING, delimiter, step, complete, error: reject });
  }).finally(() => stream.destroy());
}
