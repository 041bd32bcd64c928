import { createHash } from 'node:crypto';
import { checkTicket, withoutInvisible } from '../domain/tickets/ticketSource.js';
import { readWords } from './cellWords.js';
import { DESTROYED, findRounded, looksDestroyed, unwrapFormula } from './codes.js';
import { unguard } from './csvExport.js';
import { textAt } from './headers.js';
import { noteReader } from './notes.js';
import { Problem } from './problems.js';
import { statusFrom } from './statuses.js';
import { validityReader } from './validity.js';

/** @import {Column, Row} from './headers.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

/**
 * @typedef {object} Sheet
 * @property {Row[]} rows All that may be tickets: some cells are judged by their column.
 * @property {Column[]} columns
 * @property {import('./columns.js').Mapping} mapping
 * @property {import('./answers.js').Answers} answers
 * @property {{id: string, timezone: string, startsAt: number, endsAt: number}} event
 * @property {number} now
 * @property {boolean} isOwnExport
 * @property {boolean} isRepeat The event has imported a file with these headers before.
 * @property {import('./problems.js').Problems} problems
 */

/** Lets the rest of a row be checked before its code is made. */
const CODE_TO_COME = 'to-come';
const ADDRESS = /^[^\s@]+@[^\s@]+$/;

/**
 * The text that an exporter has kept a spreadsheet from running or changing. pretix also guards a
 * leading | or %, and in any cell that it guards, writes | as \|.
 * @param {string} text
 */
function unescaped(text) {
  if (text[0] === '=') return unwrapFormula(text);
  const guarded = /^'(\\\||[|%])/.test(text) ? text.slice(1) : unguard(text);
  return guarded?.replaceAll('\\|', '|');
}

/**
 * Makes the function that reads one row. It adds what is wrong to the sheet's problems.
 * @param {Sheet} sheet
 */
export function ticketReader(sheet) {
  const { rows, mapping, event, isOwnExport, problems } = sheet;
  const [codeColumn] = mapping.code;
  const rounded = findRounded(codeColumn ? rows.map((row) => textAt(row, codeColumn)) : []);
  const exactText = isOwnExport ? unguard : unescaped;

  /** @type {(row: Row, column: Column) => string} */
  const cellOf = (row, column) => {
    const text = textAt(row, column);
    return exactText(text) ?? text;
  };
  /** @type {(row: Row, choices: Column[][]) => string | undefined} */
  const labelOf = (row, choices) => {
    for (const parts of choices) {
      const label =
        parts.length === 1
          ? cellOf(row, parts[0])
          : parts.map((column) => cellOf(row, column)).join(' ');
      if (label.trim()) return label;
    }
  };
  const { readingsOf, values } = readWords(sheet);
  const validityOf = validityReader(sheet);
  const noteOf =
    isOwnExport && mapping.note.length === 1
      ? (/** @type {Row} */ row) => cellOf(row, mapping.note[0])
      : noteReader(mapping.note, cellOf);

  /**
   * @param {Row} row
   * @returns {string | null} Empty when the row has none, and null when it is destroyed.
   */
  function codeOf(row) {
    const cell = codeColumn ? textAt(row, codeColumn) : '';
    const text = isOwnExport ? cell : withoutInvisible(cell).trim();
    const exact = exactText(text);
    if (exact !== undefined || !(looksDestroyed(text) || rounded.has(text))) return exact ?? text;
    problems.add(DESTROYED, row.number, text);
    return null;
  }

  /**
   * @param {Row} row
   * @returns {SourceTicket | null} With an empty code when the row has none.
   */
  function ticketOf(row) {
    const code = codeOf(row);
    const readings = readingsOf(row);
    const time = readings.find((reading) => typeof reading === 'number');
    const { validFrom, validUntil } = validityOf(row);
    /** @type {SourceTicket} */
    const said = {
      code: code || CODE_TO_COME,
      holderName: labelOf(row, mapping.holderName),
      ticketType: labelOf(row, mapping.ticketType),
      status: statusFrom(readings, mapping.status.length),
      checkedInAt: time ?? (readings.includes('checkedIn') ? 'undated' : undefined),
      note: noteOf(row),
      validFrom,
      validUntil,
    };
    const ticket = checkTicket(said, event.id);
    if (typeof ticket === 'string') {
      problems.add(new Problem(ticket), row.number, code || (said.holderName ?? ''));
      return null;
    }
    if (code === '') return { ...ticket, code, guest: addressHash(row) };
    return code === null ? null : ticket;
  }
  return { ticketOf, values };
}

/** @param {Row} row */
function addressHash({ cells }) {
  const address = cells.find((cell) => ADDRESS.test(cell.trim()));
  if (!address) return '';
  return createHash('sha256').update(address.trim().toLowerCase()).digest('base64url').slice(0, 12);
}
