import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { checkInReader } from './checkIns.js';
import { DESTROYED, findRounded, looksDestroyed, readCode, unwrapFormula } from './codes.js';
import { unguard } from './csvExport.js';
import { Problem } from './problems.js';
import { isRefusal, maybeStatusReader, statusFrom, statusReader } from './statuses.js';

/** @typedef {import('./columns.js').Row} Row */
/** @typedef {import('./columns.js').Column} Column */

/**
 * Null stands for what the file does not say.
 * @typedef {object} ListedTicket
 * @property {number} rowNumber
 * @property {string} code
 * @property {string | null} holderName
 * @property {string | null} ticketType
 * @property {import('../../rules/verdict.js').TicketStatus | null} status
 * @property {number | import('./checkIns.js').Undated | null} checkedInAt
 */

/**
 * @typedef {object} RowContext
 * @property {import('./columns.js').Mapping} mapping
 * @property {{id: string, timezone: string}} event
 * @property {number} now
 * @property {boolean} ownExport
 * @property {boolean} statusIsNamed Other status columns then count only when they refuse.
 * @property {import('./problems.js').Problems} problems
 */

const CONTROL_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const TOO_LONG = new Problem(
  `A name or ticket type has at most ${LABEL_MAX_LENGTH} characters. Shorten these.`,
);

/**
 * @param {Row} row
 * @param {Column} column
 */
export const textAt = ({ cells }, { index }) => cells[index]?.trim() ?? '';

/**
 * Makes the function that reads one row. It adds what is wrong to `problems`.
 * @param {Row[]} rows All that it will be given: some cells are judged by their column.
 * @param {RowContext} context
 * @returns {(row: Row) => ListedTicket | null}
 */
export function ticketReader(rows, { mapping, event, now, ownExport, statusIsNamed, problems }) {
  const rounded = findRounded(rows.map((row) => textAt(row, mapping.code)));
  const protectedText = (/** @type {string} */ text) => (ownExport ? unguard : unwrapFormula)(text);

  /**
   * @template T
   * @param {Column} column
   * @param {(text: string) => T | Problem} read
   * @returns {(row: Row) => T | null}
   */
  const cellReader = (column, read) => (row) => {
    const text = textAt(row, column);
    const value = read(text);
    if (!(value instanceof Problem)) return value;
    problems.add(value, row.number, text);
    return null;
  };

  const codeOf = cellReader(mapping.code, (text) => {
    const exact = protectedText(text);
    if (exact === undefined && (looksDestroyed(text) || rounded.has(text))) return DESTROYED;
    return readCode(exact ?? text, event.id);
  });

  const standingReaders = mapping.status.map((column) => {
    const read = remembered(statusReader(column, rows));
    if (!statusIsNamed || column.named) return cellReader(column, read);
    return cellReader(column, (text) => (isRefusal(read(text)) ? read(text) : 'unstated'));
  });

  for (const column of mapping.maybeStatus) {
    standingReaders.push(cellReader(column, remembered(maybeStatusReader(column))));
  }

  const checkInReaders = mapping.checkedInAt.map((column) =>
    cellReader(column, remembered(checkInReader(column, { timezone: event.timezone, now }))),
  );

  /**
   * @param {Row} row
   * @param {Column[]} columns
   */
  function labelOf(row, columns) {
    const label = columns
      .map((column) => textAt(row, column))
      .map((text) => protectedText(text) ?? text)
      .join(' ')
      .replace(CONTROL_CHARACTERS, ' ')
      .trim();
    if (label.length > LABEL_MAX_LENGTH) problems.add(TOO_LONG, row.number, label);
    return label || null;
  }

  return (row) => {
    const code = codeOf(row);
    const standings = standingReaders.map((read) => read(row) ?? 'unstated');
    const checkIns = checkInReaders.map((read) => read(row));
    const undated = checkIns.includes('undated') || standings.includes('checkedIn');
    const holderName = labelOf(row, mapping.holderName);
    const ticketType = labelOf(row, mapping.ticketType);
    if (code === null) return null;
    return {
      rowNumber: row.number,
      code,
      holderName,
      ticketType,
      status: statusFrom(standings),
      checkedInAt: checkIns.find((at) => typeof at === 'number') ?? (undated ? 'undated' : null),
    };
  };
}

/**
 * A column of a million statuses or times has few different ones.
 * @template T
 * @param {(text: string) => T} read
 * @returns {(text: string) => T}
 */
function remembered(read) {
  const known = new Map();
  return (text) => (known.has(text) ? known : known.set(text, read(text))).get(text);
}
