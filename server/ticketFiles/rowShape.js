/** Checks that each row of delimited text has its cells under the right headers. */
import { parseCode } from '../../rules/ticketCode.js';
import { standingOf } from './vocabulary.js';

/** @import {Row} from './headers.js' */

const TOO_WIDE =
  'These rows have more cells than the header, so their columns may have shifted. Put ' +
  'quotation marks around a cell that holds the separator, or remove the extra cells.';
const TOO_NARROW =
  'These rows have fewer cells than the header, so a cell is missing or the file is cut short. ' +
  'Add the missing cells, or download the file again.';
const SWALLOWED =
  'A stray quotation mark (") in these rows joins the following rows into one cell. Remove it.';

/** Excel decides for 16 rows at a time whether to write empty last cells. */
const blockOf = (/** @type {Row} */ row) => Math.floor((row.number - 1) / 16);
const isStatus = (text = '') => (standingOf(text) ?? 'unstated') !== 'unstated';
const mayBeCode = (text = '') => !text || (!/\s/.test(text.trim()) && parseCode(text) !== null);

/** @type {(sheet: import('./readTicketFile.js').Sheet, delimiter: string) => Row[]} */
export function withoutMisshapen({ rows, header: { width }, mapping, problems }, delimiter) {
  const [[code], [status]] = [mapping.code, mapping.status];
  const narrowRows = rows.filter((row) => row.width < width).length;
  // Some programs end each row with a separator, and some leave empty last cells out.
  const allEndInSeparator = rows.every((row) => row.width === width + 1);
  const blocksWithEmptyEnds = new Set(
    rows.filter((row) => row.width === width && row.cells.length < width).map(blockOf),
  );

  /** @param {Row} row A narrow one. It may lack more than empty last cells. */
  function lacksCell(row) {
    const { cells } = row;
    const aloneAtEnd = rows.length > 1 && narrowRows === 1 && row === rows.at(-1);
    const cutInCode = aloneAtEnd && row.width === code?.index + 1;
    const statusSlipped =
      status && isStatus(cells[status.index - 1]) && !isStatus(cells[status.index]);
    return blocksWithEmptyEnds.has(blockOf(row)) || cutInCode || statusSlipped;
  }

  /** @param {Row} row A cell of several lines may read as the end of its row and the start of others. */
  function swallowsRows({ cells, width: ownWidth }) {
    if (!cells.some((cell) => cell.includes('\n'))) return false;
    const unquoted =
      cells.map((cell) => (cell.includes('\n') ? cell : '')).join(delimiter) +
      delimiter.repeat(ownWidth - cells.length);
    const [first, ...others] = unquoted.split('\n').map((line) => line.split(delimiter));
    const whole = others.filter((line) => line.length === width);
    return first.length === width && whole.some((line) => mayBeCode(line[code?.index ?? 0]));
  }

  return rows.filter((row) => {
    const fault =
      ((row.cells.length > width || (row.width > width && !allEndInSeparator)) && TOO_WIDE) ||
      (row.width < width && lacksCell(row) && TOO_NARROW) ||
      (swallowsRows(row) && SWALLOWED);
    if (fault) problems.add(fault, row.number, row.cells.join(delimiter));
    return !fault;
  });
}
