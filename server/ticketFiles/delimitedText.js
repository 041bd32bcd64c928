import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader } from './columns.js';
import { HEADER_SEARCH_ROWS, MAX_ROWS, tooManyRows } from './limits.js';
import { quote } from './wording.js';

/** @typedef {import('./columns.js').Row} Row */

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const HAS_CONTENT = /[^\s,;|]/;
/** A spreadsheet may pad a list with empty rows, and some programs double every line break. */
const MAX_ROWS_WITH_EMPTY = 3 * MAX_ROWS;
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
export function readDelimitedText(bytes, { named, encoding: namedEncoding }) {
  const encoding =
    namedEncoding ??
    chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length }).encoding;
  if (!encoding) return null;
  if (!iconv.encodingExists(encoding)) {
    throw new Error(`${quote(encoding)} is no known encoding. Try one such as windows-1250.`);
  }
  const text = iconv.decode(bytes, encoding).replace(/\r{0,2}\n|\r/g, '\n');
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH), named);

  const { rows, badQuoteRow } = parseRows(text, delimiter);
  if (badQuoteRow) {
    throw new Error(
      `Row ${badQuoteRow} has a quotation mark (") that is not closed at the end of its cell. ` +
        'Close or remove it. Inside a quoted cell, write it twice ("").',
    );
  }
  return { rows, delimiter, source: `${encoding} text` };
}

/**
 * The one that gives the best header. Counting delimiters is misled by a title or a lone column.
 * @param {string} sample
 * @param {import('./columns.js').NamedColumns} named
 */
function chooseDelimiter(sample, named) {
  const trials = DELIMITERS.map((delimiter) => {
    const { rows } = parseRows(sample, delimiter);
    const header = findHeader(rows, named);
    const width = header?.row.cells.length;
    const fitting = rows.filter(({ cells }) => cells.length === width).length;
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
 * @param {string} text
 * @param {string} delimiter
 */
function parseRows(text, delimiter) {
  /** @type {Row[]} */
  const rows = [];
  let number = 0;
  let badQuoteRow = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step(/** @type {Papa.ParseStepResult<string[]>} */ { data: cells, errors }) {
      number++;
      if (errors.length > 0) badQuoteRow ||= number;
      if (cells.some((cell) => HAS_CONTENT.test(cell))) rows.push({ number, cells });
      if (rows.length > MAX_ROWS + HEADER_SEARCH_ROWS || number > MAX_ROWS_WITH_EMPTY) {
        throw tooManyRows();
      }
    },
  });
  return { rows, badQuoteRow };
}
