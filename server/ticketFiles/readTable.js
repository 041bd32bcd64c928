import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { MAX_BYTES, tooLarge } from './limits.js';

/**
 * @typedef {object} Table
 * @property {import('./headers.js').Row[]} rows Those that are not empty.
 * @property {string} source What was read, in words.
 * @property {string} [delimiter] For text, where cells can slip out of their columns.
 */
/** @typedef {import('./headers.js').Clues & {sheet?: string, encoding?: string}} ReadOptions */

/** @type {Record<string, string>} */
const REASON_BY_ERROR = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'you have no permission to read it',
};

/**
 * Makes the function that reads a file, which it does once however many questions follow.
 * @param {string} path
 * @returns {(options: ReadOptions) => Promise<Table>}
 */
export function tableReader(path) {
  /** @type {Buffer | undefined} */
  let bytes;
  /** @type {{table: Table, sheet?: string} | undefined} */
  let last;
  return async (options) => {
    if (last && last.sheet === options.sheet) return last.table;
    bytes ??= await readBytes(path);
    last = { table: await readTable(bytes, options), sheet: options.sheet };
    return last.table;
  };
}

/**
 * Reads CSV, TSV or .xlsx. The content decides, since downloads are often misnamed.
 * @param {Buffer} bytes
 * @param {ReadOptions} options
 * @returns {Promise<Table>}
 */
async function readTable(bytes, options) {
  if (bytes.length === 0) return { rows: [], source: 'nothing' };

  // The readers load slowly, and no other command needs them.
  const table =
    bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? (await import('./workbook.js')).readWorkbook(bytes, options)
      : await (await import('./delimitedText.js')).readDelimitedText(bytes, options);
  if (table) return table;
  throw new Error(
    'The file is not CSV, TSV or .xlsx. Old .xls, .ods, Numbers, PDF, zip and password-protected ' +
      'files cannot be read: export or save the list as CSV or .xlsx.',
  );
}

/** @param {string} path */
async function readBytes(path) {
  const explain = (/** @type {NodeJS.ErrnoException} */ error) => {
    throw new Error(`Cannot read ${path}: ${REASON_BY_ERROR[error.code ?? ''] ?? error.message}.`);
  };
  const file = await stat(path).catch(explain);
  if (file.size > MAX_BYTES) throw tooLarge();
  // A pipe has no size, so its read has a bound of its own. That way takes thrice the memory.
  const reading = file.isFile()
    ? readFile(path)
    : buffer(createReadStream(path, { end: MAX_BYTES }));
  const bytes = await reading.catch(explain);
  if (bytes.length > MAX_BYTES) throw tooLarge();
  return bytes;
}
