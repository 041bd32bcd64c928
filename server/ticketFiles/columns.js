import { FIELDS } from './answers.js';
import { headedBy } from './headers.js';
import { listSome, quote } from './wording.js';

/** @import {Column} from './headers.js' */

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
 * @property {Column[]} ignored
 * @property {Column[]} unread
 */

const STATUS_ROLES = ['status', 'validIf', 'paidIf', 'voidIf', 'refundedIf', 'revokedIf'];
const NOTE_ROLES = ['note', 'table', 'seatName', 'seat', 'seating', 'party', 'attention'];
/** The holder comes before the buyer. */
const NAME_CHOICES = [
  ...['holder', 'holderFirst holderLast', 'first last', 'name last', 'first name', 'name'],
  ...['person', 'last', 'first', 'buyer', 'buyerFirst buyerLast'],
];
const TYPE_CHOICES = ['ticketType', 'tier', 'product', 'type', 'ticket'];

/**
 * @param {Column[]} all
 * @param {import('./answers.js').Answers} answers
 * @param {import('./problems.js').Problems} problems
 * @returns {Mapping}
 */
export function mapColumns(all, { named, ignored: ignoredNames, values, makeCodes }, problems) {
  const headers = `The headers are ${listSome(all, (column) => quote(column.header), 60)}.`;

  /**
   * @param {string} name
   * @param {boolean} mayRepeat
   */
  function find(name, mayRepeat) {
    const matches = headedBy(all, name);
    if (matches.length === 1 || (mayRepeat && matches.length > 0)) return matches;
    const fault = matches.length ? 'More than one column is' : 'No column is';
    problems.ask(`${fault} headed ${quote(name)}. ${headers}`);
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
  const untaken = without(free, without(taken, chosen.note ?? []));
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

  let code = chosen.code ?? withRole(withRole('code').length > 0 ? 'code' : 'otherCode');
  if (!named.code && code.length !== 1 && (code.length > 1 || !makeCodes)) {
    const doubt = code.length
      ? `The ticket code could be in ${code.map(({ header }) => quote(header)).join(' or ')}.`
      : 'Cannot tell which column is the ticket code.';
    problems.ask(
      `${doubt} ${headers}\n  Name the one that the barcodes hold with --column "code=Header".` +
        (code.length ? '' : '\n  If these guests have no barcodes at all, add --make-codes.'),
    );
    code = [];
  }

  const checkedInAt = namedAndKnown('checkedInAt', ['checkedIn', 'checkInOrSlot']);
  const status = namedAndKnown('status', STATUS_ROLES);
  const valued = free.filter((column) => values.some(({ header }) => header === column.header));
  const hasSeats = withRole('seat').length > 0;
  const [start] = withRole('startDate');
  const read = {
    code,
    holderName: chosen.holderName ? [chosen.holderName] : choices(NAME_CHOICES),
    ticketType: chosen.ticketType ? [chosen.ticketType] : choices(TYPE_CHOICES),
    status: [...status, ...without(valued, [...status, ...checkedInAt])],
    checkedInAt,
    note: namedAndKnown('note', hasSeats ? [...NOTE_ROLES, 'seatPart'] : NOTE_ROLES),
    validFrom: chosen.validFrom ?? withRole('validFrom'),
    validUntil: chosen.validUntil ?? withRole('validUntil'),
    date: chosen.date ?? (start ? [start] : []),
  };
  if (read.date.length === 1) read.date.push(...withRole('endDate').slice(0, 1));
  return { ...read, ignored, unread: without(free, Object.values(read).flat(2)) };
}

/**
 * @param {Column[]} columns
 * @param {Column[]} others
 */
const without = (columns, others) =>
  columns.filter(({ index }) => !others.some((other) => other.index === index));
