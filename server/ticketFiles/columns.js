import { HEADER_SEARCH_ROWS } from './limits.js';
import { listSome, quote, vocabulary, wordKey } from './wording.js';

export const FIELDS = /** @type {const} */ ([
  'code',
  'holderName',
  'ticketType',
  'status',
  'checkedInAt',
]);

/** @typedef {(typeof FIELDS)[number]} Field */
/** @typedef {Partial<Record<Field, string[]>>} NamedColumns The headers given with --column. */
/** @typedef {{number: number, cells: string[]}} Row Numbered as a spreadsheet shows it. */
/** @typedef {{index: number, header: string, role?: string, named?: boolean}} Column */

/**
 * @typedef {object} Mapping
 * @property {Column} code
 * @property {Column[]} holderName The parts of the name, in order.
 * @property {Column[]} ticketType
 * @property {Column[]} status
 * @property {Column[]} checkedInAt
 * @property {Column[]} maybeStatus Not read, but asked about if they say such a thing as "cancelled".
 */

/** Order numbers, row ids and the like are left out on purpose: a ticket does not show them. */
const ROLE_BY_HEADER = vocabulary([
  ['code', 'Code, Ticket code, Secret, Ticket secret, Public ID, QR, QR code, Check-in code'],
  ['code', 'Barcode, Barcode #, Barcode no., Barcode value, Ticket barcode, Attendee barcode'],
  ['holder', 'Holder, Holder name, Ticket holder, Ticket holder name, Attendee name, Guest name'],
  ['holderFirst', 'Attendee first name, Attendee name: Given name, Guest first name'],
  ['holderLast', 'Attendee last name, Attendee name: Family name, Guest last name'],
  ['first', 'First name, Given name, Forename, First'],
  ['last', 'Last name, Family name, Surname, Last'],
  ['name', 'Name, Full name'],
  ['person', 'Attendee, Guest, Participant'],
  ['ticketType', 'Ticket type, Ticket class, Ticket tier, Ticket category'],
  ['product', 'Product, Product name, Ticket name, Item'],
  ['type', 'Type, Category, Tier'],
  ['status', 'Status, Ticket status, Attendee status, Order status, Payment status'],
  ['status', 'Registration status, Booking status, Guest status, RSVP, RSVP status'],
  ['validIf', 'Valid, Active, Attending'],
  ['paidIf', 'Paid'],
  ['voidIf', 'Cancelled, Canceled, Cancelled at, Canceled at, Cancellation date, Void, Voided'],
  ['refundedIf', 'Refunded, Refunded at, Refund date'],
  ['revokedIf', 'Revoked, Blocked'],
  ['checkIn', 'Checked in, Checked in at, Check in, Check ins, Check-in time, Check-in date'],
  ['checkIn', 'Check-in status, Checked in on, Scanned, Scanned at, Attended'],
]);

const STATUS_ROLES = ['status', 'validIf', 'paidIf', 'voidIf', 'refundedIf', 'revokedIf'];
const STATUS_LIKE = /status|state$|rsvp|attendance/;

/** The first of these that a file has in full is used: the holder comes before the buyer. */
const NAME_CHOICES = [
  ['holder'],
  ['holderFirst', 'holderLast'],
  ['first', 'last'],
  ['name', 'last'],
  ['first', 'name'],
  ['name'],
  ['person'],
  ['last'],
  ['first'],
];
const TYPE_CHOICES = [['ticketType'], ['product'], ['type']];

/**
 * The row that is most like a header. Titles and notes may come before it.
 * @param {Row[]} rows
 * @param {NamedColumns} named
 * @returns {{row: Row, hasCode: boolean, score: number} | undefined}
 */
export function findHeader(rows, named) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const columns = columnsOf(row);
    const hasCode = codeColumns(columns, named).length > 0;
    const known = new Set(columns.filter(({ role }) => role).map(({ header }) => header)).size;
    // A code column that the user named settles it. Width only settles a tie.
    const forCode = Number(hasCode) * (named.code ? ROLE_BY_HEADER.size : 1);
    const score = known + forCode + columns.length / (columns.length + 1);
    return { row, hasCode, score };
  });
  return candidates.sort((a, b) => b.score - a.score)[0];
}

/**
 * @param {Row} header
 * @param {NamedColumns} named
 * @returns {Mapping}
 */
export function mapColumns(header, named) {
  const all = columnsOf(header);
  const headers = `The headers are ${listSome(all, (column) => quote(column.header), 60)}.`;

  /** @param {Field} field */
  const namedFor = (field) =>
    named[field]?.filter(Boolean).map((name) => {
      const matches = headedBy(all, name);
      if (matches.length === 1) return matches[0];
      const fault = matches.length ? 'More than one column is' : 'No column is';
      throw new Error(`${fault} headed ${quote(name)}. ${headers}`);
    });

  const taken = FIELDS.flatMap((field) => namedFor(field) ?? []);
  const free = all.filter((column) => !taken.includes(column));
  const withRole = (/** @type {string[]} */ roles) =>
    free.filter(({ role = '' }) => roles.includes(role));
  const firstOf = (/** @type {string[][]} */ choices) =>
    choices
      .map((roles) => roles.map((role) => withRole([role])[0]))
      .find((parts) => parts.every(Boolean)) ?? [];

  const codes = namedFor('code') ?? withRole(['code']);
  if (codes.length !== 1) {
    const doubt = codes.length
      ? `The ticket code could be in ${codes.map((code) => quote(code.header)).join(' or ')}.`
      : 'Cannot tell which column is the ticket code.';
    throw new Error(
      `${doubt} ${headers}\nName the one that the barcodes hold with --column "code=Header".`,
    );
  }

  return {
    code: codes[0],
    holderName: namedFor('holderName') ?? firstOf(NAME_CHOICES),
    ticketType: namedFor('ticketType') ?? firstOf(TYPE_CHOICES),
    // Naming a status column does not silence another that says "cancelled".
    status: [
      ...(namedFor('status') ?? []).map((column) => ({
        ...column,
        named: true,
        role: STATUS_ROLES.find((role) => role === column.role) ?? 'status',
      })),
      ...withRole(STATUS_ROLES),
    ],
    checkedInAt: namedFor('checkedInAt') ?? withRole(['checkIn']),
    maybeStatus: named.status
      ? []
      : free.filter(({ role, header }) => !role && STATUS_LIKE.test(wordKey(header))),
  };
}

/**
 * @param {Row} row
 * @returns {Column[]}
 */
function columnsOf({ cells }) {
  return cells
    .map((cell, index) => ({ index, header: cell.trim(), role: ROLE_BY_HEADER.get(wordKey(cell)) }))
    .filter(({ header }) => header);
}

/**
 * @param {Column[]} columns
 * @param {NamedColumns} named
 */
function codeColumns(columns, { code }) {
  return code ? headedBy(columns, code[0]) : columns.filter(({ role }) => role === 'code');
}

/**
 * @param {Column[]} columns
 * @param {string} name
 */
function headedBy(columns, name) {
  const exact = columns.filter(({ header }) => header === name);
  const key = wordKey(name);
  return exact.length > 0 || !key ? exact : columns.filter(({ header }) => wordKey(header) === key);
}
