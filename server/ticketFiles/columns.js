import { parseCode } from '../../rules/ticketCode.js';
import { listSome, quote } from '../wording.js';
import { withoutAddresses } from './addresses.js';
import { FIELDS } from './answers.js';
import { headedBy, sampleOf } from './headers.js';
import { asColumn, choice, Problem } from './problems.js';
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
 * @property {Column[]} checkInList Where a row's check-in was made.
 * @property {Column[]} entries Those of this command's own export.
 * @property {Column[]} ignored
 * @property {Column[]} unread
 */

const STATUS_ROLES = ['status', 'validIf', 'paidIf', 'voidIf', 'refundedIf', 'revokedIf'];
const NOTE_ROLES = ['note', 'table', 'seatName', 'seat', 'seating', 'attention', 'doorText'];
const BUYER_CHOICES = ['buyer', 'buyerFirst buyerLast'];
/** The holder comes before the buyer. */
const NAME_CHOICES = [
  ...['holder', 'holderFirst holderLast', 'first last', 'name last', 'first name', 'name'],
  ...['person', 'last', 'first', ...BUYER_CHOICES],
];
const TYPE_CHOICES = ['ticketType', 'tier', 'product', 'type', 'ticket'];

/**
 * @param {Column[]} all
 * @param {import('./answers.js').Answers} answers
 * @param {import('./problems.js').Problems} problems
 * @returns {Mapping}
 */
export function mapColumns(all, { named, ignored: ignoredNames, values, only = [] }, problems) {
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
    const mayRepeat = field === 'status' || field === 'checkedInAt';
    const columns = named[field]?.filter(Boolean).flatMap((name) => find(name, mayRepeat));
    chosen[field] = columns?.map((column) => ({ ...column, named: true }));
  }

  const taken = Object.values(chosen).flatMap((columns) => columns ?? []);
  const ignored = without(
    ignoredNames.flatMap((name) => find(name, true)),
    taken,
  );
  const free = without(all, ignored);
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
    const known = named[field]?.includes('') ? [] : withRole(...roles);
    return [...without(known, chosen[field] ?? []), ...(chosen[field] ?? [])];
  };

  const checkedInAt = namedAndKnown('checkedInAt', ['checkedIn', 'checkInOrSlot']);
  const status = namedAndKnown('status', STATUS_ROLES);
  const valued = free.filter((column) => values.some(({ header }) => header === column.header));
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
    entries: withRole('entries'),
    checkInList: checkedInAt.length > 0 ? withRole('checkInList').slice(0, 1) : [],
  };
  if (read.date.length === 1) read.date.push(...withRole('endDate').slice(0, 1));
  const sorting = only.flatMap(({ header }) => find(header, false));
  return { ...read, ignored, unread: without(free, [...Object.values(read).flat(2), ...sorting]) };
}

/** @param {Column[]} columns */
const headersText = (columns) =>
  `The headers are ${listSome(columns, ({ header }) => quote(header), 60)}.`;

/**
 * A column as a question shows it, with a few of its cells.
 * @param {Row[]} rows
 * @param {Column} column
 */
export const withCells = (rows, column) =>
  `${quote(column.header)}, which holds ${sampleOf(rows, column, 3).map(quote).join(', ')}`;

/**
 * Asks which column has the codes, unless there is exactly one or all codes are to be made.
 * @param {import('./ticketRow.js').Sheet} sheet Its mapping is left with one such column at most.
 */
export function settleCode({ rows, columns, mapping, answers, problems, memory }) {
  const { code } = mapping;
  if (answers.named.code || code.length === 1 || (code.length === 0 && answers.makeCodes)) return;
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
  const candidates = code.length ? code : [...mapping.unread, ...mapping.order];
  const choices = candidates
    .filter((column) => sampleOf(rows, column, 3).some((text) => parseCode(withoutAddresses(text))))
    .map((column) => choice(withCells(rows, column), asColumn('code', column.header)));
  if (code.length === 0) {
    choices.unshift(choice('None: make a code for each guest', ['--make-codes']));
  }
  problems.ask(new Problem('Which column has what the barcodes hold?', choices, { listed }));
  mapping.code = [];
}

/**
 * Asks which columns have the names. Guests who are to be given codes cannot do without.
 * @param {import('./ticketRow.js').Sheet} sheet
 */
export function askForNames({ rows, mapping, answers, problems, earlier }) {
  const isWordy = (/** @type {string} */ text) =>
    /^\p{L}[^@]*$/u.test(text) && answerOf(text) === undefined && !standingOf(text);
  const candidates = mapping.unread.filter((column) => sampleOf(rows, column, 5).some(isWordy));
  const choices = candidates.map((column) =>
    choice(withCells(rows, column), asColumn('holderName', column.header)),
  );
  const which = "Which column has the guests' names, or their first part?";

  if (mapping.holderName.flat().length > 0) {
    if (earlier || !answers.named.holderName || choices.length === 0) return;
    const more = 'Is more of the name, such as the surname, in another column?';
    problems.ask(new Problem(more, [...choices, choice('No')], { only: 'followUp' }));
  } else if (answers.makeCodes || (mapping.code.length === 0 && !answers.named.code)) {
    const listed = [
      `${answers.makeCodes ? 'A' : 'With --make-codes, a'} guest needs a name. Name its column, ` +
        'or one for each part of it, with --column "holderName=Header".',
      ...choices.map(({ label }) => label),
    ].join('\n  ');
    if (mapping.code.length === 0) problems.ask(new Problem(which, choices, { listed }));
    else if (choices.length > 0) problems.ask(new Problem(which, choices, { only: 'terminal' }));
  } else if (!answers.named.holderName && choices.length > 0) {
    const none = choice('None', asColumn('holderName', ''));
    problems.ask(new Problem(which, [...choices, none], { only: 'terminal' }));
  }
}

/**
 * @param {Column[]} columns
 * @param {Column[]} others
 */
const without = (columns, others) =>
  columns.filter(({ index }) => !others.some((other) => other.index === index));
