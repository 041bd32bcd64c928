import { Refusal } from '../refusal.js';
import { MAX_BYTES, pastLimit } from './limits.js';

/**
 * @typedef {object} Table
 * @property {import('./headers.js').Row[]} rows Those that are not empty.
 * @property {string} source What was read, in words.
 * @property {string} [delimiter] For text, where cells can slip out of their columns.
 */
/** @typedef {Pick<import('./readTicketFile.js').Setting, 'given' | 'memory' | 'problems'>} ReadOptions */

/**
 * Reads CSV, TSV or .xlsx. The content decides, since downloads are often misnamed.
 * @type {(bytes: Buffer, options: ReadOptions) => Promise<Table>}
 */
export async function readTable(bytes, options) {
  if (bytes.length > MAX_BYTES) throw pastLimit('bytes');
  if (bytes.length === 0) return { rows: [], source: 'nothing' };

  // The readers load slowly, and no other command needs them.
  const table =
    bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? (await import('./workbook.js')).readWorkbook(bytes, options)
      : await (await import('./delimitedText.js')).readDelimitedText(bytes, options);
  if (table) return table;
  throw new Refusal(
    'invalid',
    'The file is not CSV, TSV or .xlsx. Old .xls, .ods, Numbers, PDF, zip and password-protected ' +
      'files cannot be read: export or save the list as CSV or .xlsx.',
  );
}
