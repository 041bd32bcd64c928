import { createHash } from 'node:crypto';
import { PARTY_LIMIT } from '../../rules/limits.js';
import { publicStatus } from '../../rules/verdict.js';
import { checkTicket, withoutInvisible } from '../domain/tickets/ticketSource.js';
import { addressIndex, withoutAddresses } from './addresses.js';
import { readWords } from './cellWords.js';
import { checkInPlacer } from './checkIns.js';
import { DESTROYED, findRounded, looksDestroyed, unwrapFormula } from './codes.js';
import { unguard } from './csvExport.js';
import { textAt } from './headers.js';
import { noteReader, WHOLE_NUMBER_TAIL } from './notes.js';
import { partyReader } from './party.js';
import { Problem } from './problems.js';
import { answerOf, isRefusal, standingOf, statusFrom } from './statuses.js';
import { validityReader } from './validity.js';

/** @import {Answer} from './answers.js' */
/** @import {Column, Row} from './headers.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

/**
 * @typedef {object} Sheet
 * @property {Row[]} rows All that may be tickets: some cells are judged by their column.
 * @property {Column[]} columns
 * @property {import('./columns.js').Mapping} mapping
 * @property {Answer[]} answers
 * @property {Answer[]} [earlier] Those of the last file with these headers.
 * @property {Answer[]} learnt What follows from the answers and this file, to be remembered with them.
 * @property {boolean} makesCodes
 * @property {boolean} isGuestList It has no codes of its own.
 * @property {(row: Row, isGuestUnlessKnown: boolean) => string | undefined} saidOfRow `guest` or `skip`.
 * @property {Record<string, string>} rowAnswers What `--row` says, by the row's number, or whole if it has a star.
 * @property {(row: Row) => string} rowHash
 * @property {import('../domain/tickets/importMemory.js').ImportMemory} memory
 * @property {{id: string, timezone: string, startsAt: number, endsAt: number, daily: boolean}} event
 * @property {string[]} checkpoints Those of the event's doors. Empty text is the main one.
 * @property {number} now
 * @property {boolean} isOwnExport
 * @property {import('./problems.js').Problems} problems
 */

/** Lets the rest of a row be checked before its code is made. */
const CODE_TO_COME = 'to-come';
const ROW_WORDS = ['guest', 'new', 'skip'];
const OWN_ENTRY = /^(\S+Z) (in|out) ([1-9]\d*) ?(.*)$/;

const NO_ADDRESSES = 'These codes are e-mail addresses, which must not go to phones.';
const ADDRESS_AS_CODE = new Problem(NO_ADDRESSES, [], {
  listed: `${NO_ADDRESSES} Name another column with --column "code=Header", or leave this one out with --ignore and add --make-codes.`,
});
/** @param {string} text */
const isTicked = (text) => standingOf(text) !== 'unstated' && answerOf(text) !== false;
const NO_ENTRY = new Problem(
  'Under "entries", write each on a line of its own, as in 2027-06-12T19:30:00Z in 2.',
);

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
 * @param {string} list Which of the event's lists the file is.
 */
export function ticketReader(sheet, list) {
  const { rows, mapping, event, isOwnExport, problems, makesCodes, rowAnswers } = sheet;
  const [codeColumn] = mapping.code;
  const rounded = findRounded(codeColumn ? rows.map((row) => textAt(row, codeColumn)) : []);
  const exactText = isOwnExport ? unguard : unescaped;

  /** @type {(row: Row, column: Column) => string} */
  const cellOf = (row, column) => {
    const text = textAt(row, column);
    return withoutAddresses(exactText(text) ?? text);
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
  const checkInsOf = checkInPlacer(sheet);
  const partyOf = partyReader(sheet);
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
    if (withoutAddresses(text) === '' && text) {
      problems.add(ADDRESS_AS_CODE, row.number, text);
      return null;
    }
    const exact = exactText(text);
    if (exact !== undefined || !(looksDestroyed(text) || rounded.has(text))) return exact ?? text;
    problems.add(DESTROYED, row.number, text);
    return null;
  }

  /** @param {Row} row */
  function orderOf(row) {
    const order = labelOf(row, [mapping.order]);
    if (!order || isOwnExport) return order;
    const whole = order.replace(WHOLE_NUMBER_TAIL, '');
    return /^\d[.,]\d+E\+\d+$/i.test(whole) ? undefined : whole;
  }

  /**
   * @param {Row} row
   * @returns {import('../domain/tickets/fileCheckIns.js').CheckIn[]}
   */
  function ownEntriesOf(row) {
    const lines = mapping.entries.flatMap((column) => textAt(row, column).split('\n'));
    return lines.filter(Boolean).flatMap((line) => {
      const [, time = '', way, people, checkpoint] = OWN_ENTRY.exec(line) ?? [];
      const at = Date.parse(time);
      const direction = way === 'out' ? 'out' : 'in';
      if (at > 0 && Number(people) <= PARTY_LIMIT)
        return { at, direction, people: Number(people), checkpoint };
      problems.add(NO_ENTRY, row.number, line);
      return [];
    });
  }

  /**
   * What lets a later import find this row's guest again, and what the organizer has said of them.
   * @param {Row} row
   * @returns {Partial<SourceTicket>}
   */
  function guestOf(row) {
    const isNamed = mapping.holderName.flat().some((column) => textAt(row, column));
    if (!isNamed || !makesCodes) return { code: '' };
    const address = row.cells[addressIndex(row)];
    const said = rowAnswers[row.number];
    return {
      code: said && !ROW_WORDS.includes(said) ? said : '',
      guest: `${address ? sheet.memory.hash(digestOf(address)) : ''}.${sheet.rowHash(row)}`,
      isNew: said === 'new' ? 'surely' : rowAnswers['*=new'] ? 'unlessKnown' : undefined,
    };
  }

  /**
   * @param {Row} row
   * @returns {SourceTicket | null} With an empty code when the row has none.
   */
  function ticketOf(row) {
    const code = codeOf(row);
    const readings = readingsOf(row);
    const entries = ownEntriesOf(row);
    const checkIns = entries.some(({ checkpoint }) => !checkpoint)
      ? entries
      : [...entries, ...checkInsOf(row, readings)];
    const places = readings.flatMap((marks) => (Array.isArray(marks) && marks[0].places) || [])[0];
    const { validFrom, validUntil } = validityOf(row);
    const status = statusFrom(readings, mapping.status.length);
    const isRefused = isRefusal(status);
    const people = partyOf(
      row,
      isRefused || readings.some((reading) => reading instanceof Problem),
    );
    /** @type {SourceTicket} */
    const said = {
      code: code || CODE_TO_COME,
      list,
      row: row.number,
      holderName: labelOf(row, mapping.holderName),
      ticketType: labelOf(row, mapping.ticketType),
      status: people === 0 && !isRefused ? 'void' : status,
      isCleared:
        readings.includes('cleared') &&
        !mapping.status.some(
          ({ role }, index) => role === 'status' && readings[index] === 'unstated',
        ),
      checkIns: checkIns.length > 0 ? checkIns : undefined,
      note: noteOf(row),
      validFrom,
      validUntil,
      partySize: people || places,
      buyerName: labelOf(row, mapping.buyerName),
      order: orderOf(row),
      otherName: labelOf(row, [mapping.otherName]),
      slipGroup: labelOf(row, [mapping.slipGroup]),
      attention: mapping.attention[0] && Number(isTicked(textAt(row, mapping.attention[0]))),
    };
    const ticket = checkTicket(said, event.id);
    if (typeof ticket === 'string') {
      problems.add(new Problem(ticket), row.number, code || (said.holderName ?? ''));
      return null;
    }
    const reason = mapping.reason[0] && textAt(row, mapping.reason[0]);
    if ((reason === 'unpaid' || reason === 'replaced') && publicStatus(reason).status === status)
      ticket.status = reason;
    if (code === '') return Object.assign(ticket, guestOf(row));
    return code === null ? null : ticket;
  }
  return { ticketOf, values };
}

/**
 * Format 2 stored this with no key. It is still taken first, so that those guests are found again.
 * @param {string} address
 */
const digestOf = (address) =>
  createHash('sha256').update(address.trim().toLowerCase()).digest('base64url').slice(0, 12);
