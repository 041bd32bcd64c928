/** Reads one row as a ticket. */
import { createHash } from 'node:crypto';
import { PARTY_LIMIT } from '../../rules/limits.js';
import { publicStatus } from '../../rules/verdict.js';
import { checkTicket, withoutInvisible } from '../domain/tickets/ticketSource.js';
import { addressIndex, withoutAddresses } from './addresses.js';
import { checkInPlacer } from './checkIns.js';
import { DESTROYED, findRounded, looksDestroyed, unwrapFormula } from './codes.js';
import { unguard } from './csvExport.js';
import { textAt } from './headers.js';
import { noteReader, WHOLE_NUMBER_TAIL } from './notes.js';
import { partyReader } from './party.js';
import { Problem } from './problems.js';
import { statusReaders } from './statuses.js';
import { validityReader } from './validity.js';
import { answerOf, isBlank, REFUSALS } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

/** Lets the rest of a row be checked before its code is made. */
const CODE_TO_COME = 'to-come';
const ROW_WORDS = ['guest', 'new', 'skip'];
const OWN_ENTRY = /^(\S+Z) (in|out) ([1-9]\d*) ?(.*)$/;

const NO_ADDRESSES = 'These codes are e-mail addresses, which must not go to phones.';
const ADDRESS_AS_CODE = new Problem(NO_ADDRESSES, [], {
  listed: `${NO_ADDRESSES} Name another column with --column "code=Header", or leave this one out with --ignore and add --make-codes.`,
});
const NO_ENTRY =
  'Under "entries", write each on a line of its own, as in 2027-06-12T19:30:00Z in 2.';

/** @param {string} text */
const isTicked = (text) => !isBlank(text) && answerOf(text) !== false;

/** @param {string} address Format 2 stored this with no key. It is still taken first, to find those guests. */
const digestOf = (address) =>
  createHash('sha256').update(address.trim().toLowerCase()).digest('base64url').slice(0, 12);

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
 * Makes the function that reads one row. A row with no code gets an empty one, and a row with a
 * fault gives null and adds it to the sheet's problems.
 * @param {import('./readTicketFile.js').Sheet} sheet
 * @param {string} list Which of the event's lists the file is.
 * @returns {(row: Row) => SourceTicket | null}
 */
export function ticketReader(sheet, list) {
  const { rows, mapping, event, isOwnExport, problems, makesCodes, rowMemory } = sheet;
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
      const label = parts.map((column) => cellOf(row, column)).join(' ');
      if (label.trim()) return label;
    }
  };
  const readers = statusReaders(sheet);
  const checkInsOf = checkInPlacer(sheet);
  const partyOf = partyReader(sheet);
  const validityOf = validityReader(sheet);
  const noteOf =
    isOwnExport && mapping.note.length === 1
      ? (/** @type {Row} */ row) => cellOf(row, mapping.note[0])
      : noteReader(mapping.note, cellOf);

  /** @type {(row: Row) => string | null} Null when it cannot be used. */
  function codeOf(row) {
    const cell = codeColumn ? textAt(row, codeColumn) : '';
    const text = isOwnExport ? cell : withoutInvisible(cell).trim();
    const exact = exactText(text);
    const isDestroyed = exact === undefined && (looksDestroyed(text) || rounded.has(text));
    const fault = text && !withoutAddresses(text) ? ADDRESS_AS_CODE : isDestroyed && DESTROYED;
    if (fault) problems.add(fault, row.number, text);
    return fault ? null : (exact ?? text);
  }

  /** @param {Row} row */
  function orderOf(row) {
    const order = labelOf(row, [mapping.order]);
    if (!order || isOwnExport) return order;
    const whole = order.replace(WHOLE_NUMBER_TAIL, '');
    return /^\d[.,]\d+E\+\d+$/i.test(whole) ? undefined : whole;
  }

  /** @type {(row: Row) => import('../domain/tickets/fileCheckIns.js').CheckIn[]} */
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
   * @type {(row: Row) => Partial<SourceTicket>}
   */
  function guestOf(row) {
    const isNamed = mapping.holderName.flat().some((column) => textAt(row, column));
    if (!isNamed || !makesCodes) return { code: '' };
    const address = row.cells[addressIndex(row)];
    const answer = rowMemory.given.get(row.number);
    return {
      code: answer && !ROW_WORDS.includes(answer) ? answer : '',
      guest: `${address ? sheet.memory.hash(digestOf(address)) : ''}.${rowMemory.hashOf(row)}`,
      isNew:
        answer === 'new' ? 'surely' : rowMemory.ofEveryRow.has('new') ? 'unlessKnown' : undefined,
    };
  }

  return (row) => {
    const code = codeOf(row);
    const readings = readers.map((read) => read(row));
    const entries = ownEntriesOf(row);
    const checkIns = entries.some(({ checkpoint }) => !checkpoint)
      ? entries
      : [...entries, ...checkInsOf(row, readings)];
    const places = readings.flatMap((marks) => (Array.isArray(marks) && marks[0].places) || [])[0];
    const { validFrom, validUntil } = validityOf(row);
    // A refusal in any column outweighs the others.
    const refusal = REFUSALS.find((status) => readings.includes(status));
    const statuses = readings.slice(0, mapping.status.length);
    const isValid = statuses.includes('valid') || statuses.includes('checkedIn');
    const people = partyOf(row, Boolean(refusal) || readings.includes(undefined));
    /** @type {SourceTicket} */
    const listed = {
      code: code || CODE_TO_COME,
      list,
      row: row.number,
      holderName: labelOf(row, mapping.holderName),
      ticketType: labelOf(row, mapping.ticketType),
      status: refusal ?? (people === 0 ? 'void' : isValid ? 'valid' : undefined),
      isCleared:
        readings.includes('cleared') &&
        !statuses.some((is, place) => is === 'unstated' && mapping.status[place].role === 'status'),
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
    const ticket = checkTicket(listed, event.id);
    if (typeof ticket === 'string') {
      problems.add(ticket, row.number, code || (listed.holderName ?? ''));
      return null;
    }
    const reason = mapping.reason[0] && textAt(row, mapping.reason[0]);
    if ((reason === 'unpaid' || reason === 'replaced') && publicStatus(reason).status === refusal)
      ticket.status = reason;
    if (code === '') return Object.assign(ticket, guestOf(row));
    return code === null ? null : ticket;
  };
}
