import { parseCode } from '../../rules/ticketCode.js';
import { listSome, quote } from '../wording.js';
import { allAbout, ANY, asColumn, FIELDS, headersFor, MAKE_CODES } from './answers.js';
import { isStatusMeaning } from './cellWords.js';
import { headedBy, sampleOf } from './headers.js';
import { choice, Problem } from './problems.js';
import { answerOf, standingOf } from './statuses.js';

/** @import {Column, Row} from './headers.js' */

/**
 * @typedef {object} Mapping
 * @property {Column[]} code None when it is unknown, or when all codes are made.
 * @property {Column[][]} holderName The first that a row fills is used. Each is a name in parts.
 * @property {Column[][]} ticketType
 * @property {Column[]} status
 * @property {Column[]} checkedInAt
 * @property {Column[]} note
 * @property {Column[]} validFrom
 * @property {Column[]} validUntil
 * @property {Column[]} date Its start, and perhaps its end.
 * @property {Column[]} partySize
 * @property {Column[]} companions How many come with the guest.
 * @property {Column[][]} buyerName
 * @property {Column[]} order
 * @property {Column[]} otherName
 * @property {Column[]} slipGroup
 * @property {Column[]} attention
 * @property {Column[]} checkInList Where a row's check-in was made.
 * @property {Column[]} entries Those of this command's own export.
 * @property {Column[]} reason That export's finer status.
 * @property {Column[]} ignored
 * @property {Column[]} unread
 */

export const WHICH_CODE = 'Which column has what the barcodes hold?';

const STATUS_ROLES = ['status', 'validIf', 'paidIf', 'voidIf', 'refundedIf', 'revokedIf'];
const NOTE_ROLES = ['note', 'table', 'seatName', 'seat', 'seating', 'attention', 'doorText'];
const BUYER_CHOICES = ['buyer', 'buyerFirst buyerLast'];
/** The holder comes before the buyer. */
const NAME_CHOICES = [
  ...['holder', 'holderFirst holderLast', 'first last', 'name last', 'first name', 'name'],
  ...['person', 'last', 'first', ...BUYER_CHOICES],
];
/** A date, an amount or a phone number. */
const NO_CODE = /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}(T|$)|^\d+[.,]\d\d$|^\+\d+$/;
const TYPE_CHOICES = ['ticketType', 'tier', 'product', 'type', 'ticket'];

/**
 * @param {Column[]} all
 * @param {import('./answers.js').Answer[]} answers
 * @param {import('./problems.js').Problems} problems
 * @returns {Mapping}
 */
export function mapColumns(all, answers, problems) {
  /**
   * @param {string} name
   * @param {boolean} mayRepeat
   */
  function find(name, mayRepeat) {
    const matches = headedBy(all, name);
    if (matches.length === 1 || (mayRepeat && matches.length > 0)) return matches;
    const fault = matches.length ? 'More than one column is' : 'No column is';
    problems.ask(new Problem(`${fault} headed ${quote(name)}. ${headersText(all)}`));
    return [];
  }
  /** @type {Partial<Record<import('./answers.js').Field, Column[]>>} */
  const chosen = {};
  for (const field of FIELDS) {
    const columns = headersFor(answers, field)
      ?.filter(Boolean)
      .flatMap((name) => find(name, field !== 'code'));
    chosen[field] = columns?.map((column) => ({ ...column, named: true }));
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
  const choices = (/** @type {string[]} */ table) =>
    table
      .map((roles) => roles.split(' ').map((role) => withRole(role)[0]))
      .filter((parts) => parts.every(Boolean))
      .reduce(
        (kept, parts) =>
          kept.flat().some((used) => parts.includes(used)) ? kept : [...kept, parts],
        /** @type {Column[][]} */ ([]),
      );
  /** @type {(field: import('./answers.js').Field, roles: string[]) => Column[]} */
  const namedAndKnown = (field, roles) => {
    const known = headersFor(answers, field)?.includes('') ? [] : withRole(...roles);
    return [...without(known, chosen[field] ?? []), ...(chosen[field] ?? [])];
  };

  const checkedInAt = namedAndKnown('checkedInAt', ['checkedIn', 'checkInOrSlot']);
  const status = namedAndKnown('status', STATUS_ROLES);
  const values = allAbout(answers, 'value').filter(({ is }) => isStatusMeaning(is));
  const valued = free.filter((column) => values.some(({ of }) => of === column.header));
  const hasSeats = withRole('seat').length > 0;
  const [start] = withRole('startDate');
  const read = {
    code: chosen.code ?? withRole(withRole('code').length > 0 ? 'code' : 'otherCode'),
    holderName: chosen.holderName ? [chosen.holderName] : choices(NAME_CHOICES),
    ticketType: chosen.ticketType ? [chosen.ticketType] : choices(TYPE_CHOICES),
    status: [...status, ...without(valued, [...status, ...checkedInAt])],
    checkedInAt,
    note: namedAndKnown('note', hasSeats ? [...NOTE_ROLES, 'seatPart'] : NOTE_ROLES),
    validFrom: chosen.validFrom ?? withRole('validFrom'),
    validUntil: chosen.validUntil ?? withRole('validUntil'),
    date: chosen.date ?? (start ? [start] : []),
    partySize: chosen.partySize ?? (chosen.companions ? [] : withRole('party').slice(0, 1)),
    companions: chosen.companions ?? [],
    buyerName: chosen.buyerName ? [chosen.buyerName] : choices(BUYER_CHOICES),
    order: chosen.order ?? withRole('order').slice(0, 1),
    otherName: chosen.otherName ?? withRole('otherName'),
    slipGroup: chosen.slipGroup ?? [],
    attention: withRole('attention', 'flag'),
    entries: withRole('entries'),
    reason: withRole('reason'),
    checkInList: checkedInAt.length > 0 ? withRole('checkInList').slice(0, 1) : [],
  };
  if (read.date.length === 1) read.date.push(...withRole('endDate').slice(0, 1));
  const sorting = allAbout(answers, 'only').flatMap(({ of }) => find(of, false));
  const rest = without(free, [...Object.values(read).flat(2), ...sorting]);
  const ignored = without(dropped, taken);
  return ignoredNames.includes(ANY)
    ? { ...read, ignored: [...ignored, ...rest], unread: [] }
    : { ...read, ignored, unread: rest };
}

/** @param {Column[]} columns */
const headersText = (columns) =>
  `The headers are ${listSome(columns, ({ header }) => quote(header), 60)}.`;

/**
 * A column as a question shows it, with a few of its cells.
 * @param {Row[]} rows
 * @param {Column} column
 */
const withCells = (rows, column) =>
  `${quote(column.header)}, which holds ${sampleOf(rows, column, 3).map(quote).join(', ')}`;

/**
 * Asks which column has the codes, unless there is exactly one or all codes are to be made.
 * @param {import('./ticketRow.js').Sheet} sheet Its mapping is left with one such column at most.
 * @returns {boolean} Whether that is open although a column looks like codes. It must then be answered first.
 */
export function settleCode({ rows, columns, mapping, answers, makesCodes, problems, memory }) {
  const { code } = mapping;
  if (code.length === 1 || (code.length === 0 && (makesCodes || headersFor(answers, 'code'))))
    return false;
  const doubt = code.length
    ? `The ticket code could be in ${code.map(({ header }) => quote(header)).join(' or ')}.`
    : 'Cannot tell which column is the ticket code.';
  const listed = [
    `${doubt} ${headersText(columns)}`,
    'Name the one that the barcodes hold with --column "code=Header".',
    ...(code.length ? [] : ['If these guests have no barcodes at all, add --make-codes.']),
    ...(memory.lists.size > 0
      ? ['If the file lacks tickets of an earlier import, add --missing void or --missing keep.']
      : []),
  ].join('\n  ');
  const isCode = (/** @type {string} */ text) =>
    parseCode(text) !== null && /^(?=.*\d)[^\s@]+$|^[a-z]{12,}$/.test(text) && !NO_CODE.test(text);
  const hasCodes = (/** @type {Column} */ column) => sampleOf(rows, column, 3).some(isCode);
  const candidates = code.length ? code : [...mapping.unread, ...mapping.order].filter(hasCodes);
  const choices = candidates.map((column) =>
    choice(withCells(rows, column), asColumn('code', column.header)),
  );
  if (code.length === 0) choices.push(choice('None: make a code for each guest', MAKE_CODES));
  problems.ask(new Problem(WHICH_CODE, choices, { listed }));
  mapping.code = [];
  return candidates.length > 0;
}

/**
 * Asks which column has the names, if none was found. Only tickets with their own codes can do without.
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {Column[]} Those that could.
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
  const choices = candidates.map((column) =>
    choice(withCells(rows, column), asColumn('holderName', column.header)),
  );
  const which = "Which column has the guests' names?";
  if (isGuestList) {
    const listed = [
      `${makesCodes ? 'A' : 'With --make-codes, a'} guest needs a name. Name its column, ` +
        'or one for each part of it, with --column "holderName=Header".',
      ...choices.map(({ label }) => label),
    ].join('\n  ');
    problems.ask(
      new Problem(choices[0] ? which : 'No column has the names of guests.', choices, { listed }),
    );
  } else if (choices.length > 0) {
    problems.ask(new Problem(which, [...choices, choice('None', asColumn('holderName', ''))]));
  }
  return candidates;
}

/**
 * @param {Column[]} columns
 * @param {Column[]} others
 */
const without = (columns, others) =>
  columns.filter(({ index }) => !others.some((other) => other.index === index));
