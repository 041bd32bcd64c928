import { parseCode } from '../../rules/ticketCode.js';
import { Problem } from './problems.js';
import { standingOf } from './statuses.js';

/** @import {Row} from './headers.js' */

const TOO_WIDE = new Problem(
  'These rows have more cells than the header, so their columns may have shifted. Put ' +
    'quotation marks around a cell that holds the separator, or remove the extra cells.',
);
const TOO_NARROW = new Problem(
  'These rows have fewer cells than the header, so a cell is missing or the file is cut short. ' +
    'Add the missing cells, or download the file again.',
);
const SWALLOWED = new Problem(
  'A stray quotation mark (") in these rows joins the following rows into one cell. Remove it.',
);

/** Excel decides for 16 rows at a time whether to write empty last cells. */
const blockOf = (/** @type {Row} */ row) => Math.floor((row.number - 1) / 16);
const isStatus = (text = '') => (standingOf(text) ?? 'unstated') !== 'unstated';

/**
 * Makes the check that a row of delimited text has its cells under the right headers.
 * @param {Row[]} rows Those below the header.
 * @param {{width: number, delimiter: string, mapping: import('./columns.js').Mapping}} table
 * @returns {(row: Row) => Problem | undefined}
 */
export function shapeChecker(rows, { width, delimiter, mapping }) {
  const codeIndex = mapping.code[0]?.index ?? 0;
  const narrowRows = rows.filter((row) => row.width < width).length;
  // Some programs end each row with a separator, and some leave empty last cells out.
  const allEndInSeparator = rows.every((row) => row.width === width + 1);
  const blocksWithEmptyEnds = new Set(
    rows.filter((row) => row.width === width && row.cells.length < width).map(blockOf),
  );

  /**
   * Whether a narrow row lacks more than empty last cells.
   * @param {Row} row
   */
  function lacksCell(row) {
    const { cells } = row;
    const aloneAtEnd = rows.length > 1 && narrowRows === 1 && row === rows.at(-1);
    const cutInCode = aloneAtEnd && mapping.code.length > 0 && row.width === codeIndex + 1;
    const [status] = mapping.status;
    const statusSlipped =
      status && isStatus(cells[status.index - 1]) && !isStatus(cells[status.index]);
    return blocksWithEmptyEnds.has(blockOf(row)) || cutInCode || statusSlipped;
  }

  /**
   * Whether a cell of several lines reads as the end of its own row and the start of others.
   * @param {Row} row
   */
  function swallowsRows({ cells, width: ownWidth }) {
    if (!cells.some((cell) => cell.includes('\n'))) return false;
    const unquoted =
      cells.map((cell) => (cell.includes('\n') ? cell : '')).join(delimiter) +
      delimiter.repeat(ownWidth - cells.length);
    const [first, ...others] = unquoted.split('\n').map((line) => line.split(delimiter));
    const fits = (/** @type {string[]} */ line) =>
      line.length === width && (!line[codeIndex] || isOneWordCode(line[codeIndex]));
    return first.length === width && others.some(fits);
  }

  return (row) => {
    const { cells } = row;
    if (cells.length > width || (row.width > width && !allEndInSeparator)) return TOO_WIDE;
    if (row.width < width && lacksCell(row)) return TOO_NARROW;
    return swallowsRows(row) ? SWALLOWED : undefined;
  };
}

/** @param {string} text */
const isOneWordCode = (text) => !/\s/.test(text.trim()) && parseCode(text) !== null;
