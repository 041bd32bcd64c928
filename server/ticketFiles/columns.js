/** Which column gives which field, and the questions about the two that no ticket does without. */
import { parseCode } from '../../rules/ticketCode.js';
import { listSome, quote } from '../wording.js';
import { allAbout, ANY, asColumn, FIELDS, headersFor, MAKE_CODES } from './answers.js';
import { headedBy, sampleOf } from './headers.js';
import { choice } from './problems.js';
import { isStatusMeaning, YES_AND_NO } from './statuses.js';
import { answerOf, standingOf } from './vocabulary.js';

/** @import {Answer, Field} from './answers.js' */
/** @import {Column, Row} from './headers.js' */
/** @import {Sheet} from './readTicketFile.js' */

export const WHICH_CODE = 'Which column has what the barcodes hold?';

const NOTE_ROLES = ['note', 'table', 'seatName', 'seat', 'seating', 'attention', 'doorText'];
const BUYER_CHOICES = ['buyer', 'buyerFirst buyerLast'];
/** The holder comes before the buyer. */
const NAME_CHOICES = [
  ...['holder', 'holderFirst holderLast', 'first last', 'name last', 'first name', 'name'],
  ...['person', 'last', 'first', ...BUYER_CHOICES],
];
const TYPE_CHOICES = ['ticketType', 'tier', 'product', 'type', 'ticket'];
/** A date, an amount or a phone number. */
const NO_CODE = /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}(T|$)|^\d+[.,]\d\d$|^\+\d+$/;

/** @type {(columns: Column[], others: Column[]) => Column[]} */
const without = (columns, others) =>
  columns.filter(({ index }) => !others.some((other) => other.index === index));

/** @param {Column[]} columns */
const headersText = (columns) =>
  `The headers are ${listSome(columns, ({ header }) => quote(header), 60)}.`;

/**
 * The names and the type each have several choices of columns, of which a row uses the first that it fills.
 * @param {Column[]} all
 * @param {Answer[]} answers
 * @param {import('./problems.js').Problems} problems
 */
export function mapColumns(all, answers, problems) {
  /** @type {(name: string, mayRepeat: boolean) => Column[]} */
  function find(name, mayRepeat) {
    const matches = headedBy(all, name);
    if (matches.length === 1 || (mayRepeat && matches.length > 0)) return matches;
    const fault = matches.length ? 'More than one column is' : 'No column is';
    problems.ask(`${fault} headed ${quote(name)}. ${headersText(all)}`);
    return [];
  }
  /** @type {Partial<Record<Field, Column[]>>} */
  const chosen = {};
  for (const field of FIELDS) {
    chosen[field] = headersFor(answers, field)
      ?.flatMap((name) => (name ? find(name, field !== 'code') : []))
      .map((column) => ({ ...column, named: true }));
  }

  const taken = Object.values(chosen).flatMap((columns) => columns ?? []);
  const ignoredNames = headersFor(answers, 'nothing') ?? [];
  const dropped = ignoredNames.flatMap((name) => (name === ANY ? [] : find(name, true)));
  const free = without(all, dropped);
  // Showing a column on the card does not stop it from saying "cancelled".
  const alsoKnown = [chosen.note, chosen.order, chosen.buyerName].flatMap((some) => some ?? []);
  const untaken = without(free, without(taken, alsoKnown));
  const withRole = (/** @type {string[]} */ ...roles) =>
    untaken.filter(({ role = '' }) => roles.includes(role));
  /** @type {(field: Field, table: string[]) => Column[][]} */
  function choicesOf(field, table) {
    const choices = chosen[field] ? [chosen[field]] : [];
    for (const roles of chosen[field] ? [] : table) {
      const parts = roles.split(' ').map((role) => withRole(role)[0]);
      if (parts.every((part) => part && !choices.flat().includes(part))) choices.push(parts);
    }
    return choices;
  }
  /** @type {(field: Field, roles: string[]) => Column[]} */
  const namedAndKnown = (field, roles) => {
    const known = headersFor(answers, field)?.includes('') ? [] : withRole(...roles);
    return [...without(known, chosen[field] ?? []), ...(chosen[field] ?? [])];
  };

  const checkedInAt = namedAndKnown('checkedInAt', ['checkedIn', 'checkInOrSlot']);
  const status = namedAndKnown('status', ['status', ...Object.keys(YES_AND_NO)]);
  const values = allAbout(answers, 'value').filter(({ is }) => isStatusMeaning(is));
  const valued = free.filter((column) => values.some(({ of }) => of === column.header));
  const read = {
    /** None when it is unknown, or when all codes are made. */
    code: chosen.code ?? withRole(withRole('code').length > 0 ? 'code' : 'otherCode'),
    holderName: choicesOf('holderName', NAME_CHOICES),
    ticketType: choicesOf('ticketType', TYPE_CHOICES),
    buyerName: choicesOf('buyerName', BUYER_CHOICES),
    status: [...status, ...without(valued, [...status, ...checkedInAt])],
    checkedInAt,
    note: namedAndKnown('note', withRole('seat')[0] ? [...NOTE_ROLES, 'seatPart'] : NOTE_ROLES),
    validFrom: chosen.validFrom ?? withRole('validFrom'),
    validUntil: chosen.validUntil ?? withRole('validUntil'),
    /** Its start, and perhaps its end. */
    date: chosen.date ?? withRole('startDate').slice(0, 1),
    partySize: chosen.partySize ?? (chosen.companions ? [] : withRole('party').slice(0, 1)),
    companions: chosen.companions ?? [],
    order: chosen.order ?? withRole('order').slice(0, 1),
    otherName: chosen.otherName ?? withRole('otherName'),
    slipGroup: chosen.slipGroup ?? [],
    attention: withRole('attention', 'flag'),
    /** Where a row's check-in was made. */
    checkInList: checkedInAt.length > 0 ? withRole('checkInList').slice(0, 1) : [],
    // This command's own export has every entry, and a finer status.
    entries: withRole('entries'),
    reason: withRole('reason'),
  };
  if (read.date.length === 1) read.date.push(...withRole('endDate').slice(0, 1));
  const sorting = allAbout(answers, 'only').flatMap(({ of }) => find(of, false));
  const rest = without(free, [...Object.values(read).flat(2), ...sorting]);
  const ignored = without(dropped, taken);
  return ignoredNames.includes(ANY)
    ? { ...read, ignored: [...ignored, ...rest], unread: /** @type {Column[]} */ ([]) }
    : { ...read, ignored, unread: rest };
}

/** @type {(field: Field, rows: Row[], columns: Column[]) => import('./problems.js').Choice[]} */
const choicesFor = (field, rows, columns) =>
  columns.map((column) => {
    const cells = sampleOf(rows, column, 3).map(quote).join(', ');
    return choice(`${quote(column.header)}, which holds ${cells}`, asColumn(field, column.header));
  });

/**
 * Asks which column has the codes, unless there is exactly one or all codes are to be made.
 * @param {Sheet} sheet Its mapping is left with one such column at most.
 * @returns {boolean} Whether that is open although a column looks like codes. It must then be answered first.
 */
export function settleCode({ rows, columns, mapping, answers, makesCodes, problems, memory }) {
  const { code } = mapping;
  if (code.length === 1 || (code.length === 0 && (makesCodes || headersFor(answers, 'code'))))
    return false;
  const doubt = code.length
    ? `The ticket code could be in ${code.map(({ header }) => quote(header)).join(' or ')}.`
    : 'Cannot tell which column is the ticket code.';
  const advice = [`${doubt} ${headersText(columns)}`];
  advice.push('Name the one that the barcodes hold with --column "code=Header".');
  if (code.length === 0) advice.push('If these guests have no barcodes at all, add --make-codes.');
  if (memory.lists.size > 0)
    advice.push(
      'If the file lacks tickets of an earlier import, add --missing void or --missing keep.',
    );
  const isCode = (/** @type {string} */ text) =>
    parseCode(text) !== null && /^(?=.*\d)[^\s@]+$|^[a-z]{12,}$/.test(text) && !NO_CODE.test(text);
  const hasCodes = (/** @type {Column} */ column) => sampleOf(rows, column, 3).some(isCode);
  const candidates = code.length ? code : [...mapping.unread, ...mapping.order].filter(hasCodes);
  const choices = choicesFor('code', rows, candidates);
  if (code.length === 0) choices.push(choice('None: make a code for each guest', MAKE_CODES));
  problems.ask(WHICH_CODE, choices, { listed: advice.join('\n  ') });
  mapping.code = [];
  return candidates.length > 0;
}

/**
 * Asks which column has the names, if none was found. Only tickets with their own codes can do without.
 * @type {(sheet: Sheet) => Column[]} It gives those that could.
 */
export function askForNames({ rows, mapping, answers, makesCodes, isGuestList, problems }) {
  const isWordy = (/** @type {string} */ text) =>
    /^(?=\p{L})[^@\d]{2,}$/u.test(text) && answerOf(text) === undefined && !standingOf(text);
  const hasNames = mapping.holderName.flat().some((column) => sampleOf(rows, column, 1)[0]);
  if (hasNames || rows.length === 0 || (!isGuestList && headersFor(answers, 'holderName')))
    return [];
  const candidates = [...mapping.unread, ...(isGuestList ? mapping.ignored : [])].filter(
    (column) => !column.role && sampleOf(rows, column, 5).some(isWordy),
  );
  const choices = choicesFor('holderName', rows, candidates);
  const text = choices[0]
    ? "Which column has the guests' names?"
    : 'No column has the names of guests.';
  const advice =
    `${makesCodes ? 'A' : 'With --make-codes, a'} guest needs a name. Name its column, ` +
    'or one for each part of it, with --column "holderName=Header".';
  const listed = [advice, ...choices.map(({ label }) => label)].join('\n  ');
  if (isGuestList) problems.ask(text, choices, { listed });
  else if (choices[0]) problems.ask(text, [...choices, choice('None', asColumn('holderName', ''))]);
  return candidates;
}
