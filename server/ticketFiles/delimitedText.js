import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader } from './headers.js';
import {
  HEADER_SEARCH_ROWS,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  tooManyCells,
  tooManyRows,
  tooWide,
} from './limits.js';
import { quote } from './wording.js';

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

/** Other Latin code pages are left out: on a list of names they are mistaken for cp1252. */
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['cp1252', 'cp1251', 'cp932', 'cp949', 'gb18030'],
];

/**
 * @param {Buffer} bytes
 * @param {import('./readTable.js').ReadOptions} options
 * @returns {import('./readTable.js').Table | null} Null when the bytes are not text.
 */
export function readDelimitedText(bytes, { encoding: namedEncoding, ...clues }) {
  const encoding =
    namedEncoding ?? chardet.detect(tellingPart(bytes), { includeEncodings: ENCODINGS }).encoding;
  if (!encoding) return null;
  if (!iconv.encodingExists(encoding)) {
    throw new Error(`${quote(encoding)} is no known encoding. Try one such as windows-1250.`);
  }
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\r?\n|\r/g, '\n')
    .replace(PADDING, (run) => run[0].repeat(MAX_COLUMNS));
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH), clues);
  if (text.length > MAX_CELLS && countCells(text, delimiter) > MAX_CELLS) throw tooManyCells();

  const { rows, badQuoteRow, wideRow } = parseRows(text, delimiter);
  if (wideRow) throw tooWide(`row ${wideRow}`);
  if (badQuoteRow) {
    throw new Error(
      `Row ${badQuoteRow} has a quotation mark (") that is not closed at the end of its cell. ` +
        'Close or remove it. Inside a quoted cell, write it twice ("").',
    );
  }
  return { rows, delimiter, source: `${encoding} text` };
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
    const { rows } = parseRows(sample, delimiter);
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
 * Measures a file before parsing it takes the memory. Empty cells at a line's end do not count.
 * @param {string} text
 * @param {string} delimiter
 */
function countCells(text, delimiter) {
  const [mark, quotation, newline] = [delimiter, '"', '\n'].map((char) => char.charCodeAt(0));
  let cells = 0;
  for (let at = 0, empty = 1; at < text.length && cells <= MAX_CELLS; at++) {
    const char = text.charCodeAt(at);
    if (char === mark) empty++;
    else if (char === newline) empty = 1;
    else if (char !== quotation) {
      cells += empty;
      empty = 0;
    }
  }
  return cells;
}

/**
 * @param {string} text
 * @param {string} delimiter
 */
function parseRows(text, delimiter) {
  /** @type {Row[]} */
  const rows = [];
  let number = 0;
  let badQuoteRow = 0;
  let wideRow = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step(/** @type {Papa.ParseStepResult<string[]>} */ { data, errors }, parser) {
      number++;
      if (errors.length > 0) badQuoteRow ||= number;
      const filled = data.findLastIndex((cell) => cell.trim()) + 1;
      if (filled > MAX_COLUMNS) {
        wideRow = number;
        parser.abort();
      }
      const cells = data.slice(0, Math.min(filled, MAX_COLUMNS));
      const width = Math.min(data.length, MAX_COLUMNS);
      if (cells.some((cell) => HAS_CONTENT.test(cell))) rows.push({ number, cells, width });
      if (rows.length > MAX_ROWS + HEADER_SEARCH_ROWS || number > MAX_ROWS_WITH_EMPTY) {
        throw tooManyRows();
      }
    },
  });
  return { rows, badQuoteRow, wideRow };
}
