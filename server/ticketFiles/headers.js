import { createHash } from 'node:crypto';
import { headersFor } from './answers.js';
import { HEADER_SEARCH_ROWS } from './limits.js';
import { vocabulary, wordKey } from './vocabulary.js';

/**
 * Numbered as a spreadsheet shows it. `cells` ends with the last filled one, and in a text file
 * `width` counts the empty ones after it too.
 * @typedef {{number: number, cells: string[], width: number}} Row
 */
/** @typedef {{index: number, header: string, role?: string, named?: boolean}} Column */
/** @typedef {Pick<import('./readTicketFile.js').Setting, 'given' | 'memory'>} Clues They help to find a header. */

/**
 * English only: under other headers the import asks. An order's number or a row's id is never
 * taken for the code, since a barcode does not hold it.
 */
const ROLE_BY_HEADER = vocabulary([
  ['code', 'Code, Ticket code, Secret, Ticket secret, Public ID, QR, QR code, Check-in code'],
  ['code', 'Barcode, Barcode #, Barcode no., Barcode value, Ticket barcode, Attendee barcode'],
  ['otherCode', 'QR code URL, Security code'],
  ['holder', 'Holder, Holder name, Ticket holder, Ticket holder name, Attendee name, Guest name'],
  ['holderFirst', 'Attendee first name, Attendee name: Given name, Guest first name'],
  ['holderLast', 'Attendee last name, Attendee name: Family name, Guest last name'],
  ['first', 'First name, Given name, Forename, First'],
  ['last', 'Last name, Family name, Surname, Last'],
  ['name', 'Name, Full name'],
  ['person', 'Attendee, Guest, Participant'],
  ['buyer', 'Buyer, Buyer name, Customer name, Purchaser name, Invoice address name'],
  ['buyer', 'Booked by, Ordered by, Purchased by, Purchaser, Billing name'],
  ['otherName', 'Attendee name: Latin transcription, Latin transcription'],
  ['order', 'Order, Order #, Order no., Order ID, Order code, Order reference, Booking reference'],
  ['buyerFirst', 'Buyer first name, Customer first name, Purchaser first name'],
  ['buyerLast', 'Buyer last name, Customer last name, Purchaser last name'],
  ['ticketType', 'Ticket type'],
  ['tier', 'Ticket class, Ticket tier, Ticket category'],
  ['product', 'Product, Product name, Ticket name, Item'],
  ['type', 'Type, Category, Tier'],
  ['ticket', 'Ticket'],
  ['status', 'Status, Ticket status, Attendee status, Order status'],
  ['status', 'Registration status, Booking status, Guest status, Approval status'],
  ['status', 'Ticket state, Order state'],
  ['validIf', 'Valid, Active, Attending, RSVP, RSVP status'],
  ['paidIf', 'Paid, Payment status'],
  ['voidIf', 'Cancelled, Canceled, Cancelled at, Canceled at, Cancellation date, Void, Voided'],
  ['refundedIf', 'Refunded, Refunded at, Refund date'],
  ['revokedIf', 'Revoked, Blocked'],
  ['checkedIn', 'Checked in, Checked in at, Checked in on, Check ins, Check-in status'],
  ['checkedIn', 'Checked in date, Is checked in, Scanned, Scanned at, Attended'],
  ['checkInOrSlot', 'Check in, Check-in time, Check-in date'],
  ['checkInList', 'Check-in list, Checkpoint'],
  ['event', 'Event, Event name, Event title, Event ID, Event slug'],
  ['validFrom', 'Valid from'],
  ['validUntil', 'Valid until, Valid to, Valid through'],
  ['startDate', 'Start date, Event start date, Event start, Event date, Performance date'],
  ['endDate', 'End date, Event end date, Event end'],
  ['table', 'Table, Table #, Table no., Table name'],
  ['seatName', 'Seat name'],
  ['seat', 'Seat, Seat #, Seat no., Seat row, Seat zone'],
  ['seatPart', 'Section, Row'],
  ['seating', 'Seating location 1, Seating location 2, Seating location 3'],
  ['party', 'Party size, Group size'],
  ['quantity', 'Quantity, Qty, Ticket quantity, Tickets, Number of tickets, No. of tickets, Seats'],
  ['quantity', 'Guests, Number of guests, No. of guests, Guest count, Attendees, Headcount, Party'],
  ['quantity', 'People, Number of people, No. of people, Persons, Pax, Admits'],
  ['companions', 'Plus ones, Additional guests, Extra guests, Companions'],
  ['doorText', 'Check-in text'],
  ['attention', 'Requires special attention'],
  ['other', 'Checked out, Automatically checked in, Notes'],
  ['contact', 'Email, Email address, QR image'],
  ['timestamp', 'Timestamp, Completion time, Last modified time, Submitted at, Submission date'],
]);

/** @type {Record<string, string>} The columns of this command's export that other files do not have. */
const OWN_ROLES = {
  note: 'note',
  othername: 'otherName',
  entries: 'entries',
  reason: 'reason',
  attention: 'flag',
};
const FOR_PEOPLE_ONLY = ['doorlabel', 'checkpoints', 'inside', 'came'];

/** @type {(row: Row, column: Column) => string} */
export const textAt = ({ cells }, { index }) => cells[index]?.trim() ?? '';

/** @type {(rows: Row[], column: Column) => string[]} Each different cell of a column. */
export const textsOf = (rows, column) => [...new Set(rows.map((row) => textAt(row, column)))];

/**
 * The first few different cells of a column that are not empty.
 * @type {(rows: Row[], column: Column, limit: number) => string[]}
 */
export function sampleOf(rows, column, limit) {
  const texts = new Set();
  for (const row of rows) {
    const text = textAt(row, column);
    if (text && texts.add(text).size === limit) break;
  }
  return [...texts];
}

/** @type {(header: Row) => Column[]} */
export const columnsOf = ({ cells }) =>
  cells
    .map((cell, index) => ({ index, header: cell.trim(), role: ROLE_BY_HEADER.get(wordKey(cell)) }))
    .filter(({ header }) => header);

/**
 * With those that have no header, as someone may have written "cancelled" beside the list.
 * @type {(header: Row, rows: Row[], isOwnExport: boolean) => Column[]}
 */
export function allColumnsOf(header, rows, isOwnExport) {
  if (isOwnExport) {
    return columnsOf(header)
      .filter((column) => !FOR_PEOPLE_ONLY.includes(wordKey(column.header)))
      .map((column) => ({ ...column, role: OWN_ROLES[wordKey(column.header)] ?? column.role }));
  }
  const length = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const unheaded = Array.from({ length }, (_, index) => ({ index, header: `Column ${index + 1}` }))
    .filter((column) => !textAt(header, column) && rows.some((row) => textAt(row, column)))
    .map((column) => ({ ...column, role: 'other' }));
  return [...columnsOf(header), ...unheaded];
}

/** @param {string[]} headers */
export const keysOf = (headers) =>
  headers.flatMap((one) => (one.trim() ? wordKey(one) : [])).sort();

/** @param {{cells: string[]}} header It is the same for the same headers, in any order or spelling. */
export const hashOf = ({ cells }) =>
  createHash('sha256').update(keysOf(cells).join('\n')).digest('base64url');

/** @type {(columns: Column[], name: string) => Column[]} */
export function headedBy(columns, name) {
  const exact = columns.filter(({ header }) => header === name);
  const key = wordKey(name);
  return exact.length > 0 || !key ? exact : columns.filter(({ header }) => wordKey(header) === key);
}

/**
 * The row that is most like a header. Titles and notes may come before it.
 * @type {(rows: Row[], clues: Clues) => {row: Row, hasCode: boolean, score: number} | undefined}
 */
export function findHeader(rows, { given, memory }) {
  const code = headersFor(given, 'code');
  const wanted = code ?? headersFor(given, 'holderName') ?? [];
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const columns = columnsOf(row);
    const isSettled =
      memory.lists.has(hashOf(row)) || wanted.some((name) => headedBy(columns, name).length > 0);
    const hasCode = isSettled || (!code && columns.some(({ role }) => role === 'code'));
    const known = new Set(columns.filter(({ role }) => role).map(({ header }) => header)).size;
    // Headers in an unread language have only this to show: many cells, and none with a digit.
    const wordy = columns.some(({ header }) => /[\d@]/.test(header)) ? 0 : columns.length;
    const forCode = isSettled ? ROLE_BY_HEADER.size : Number(hasCode);
    const tie = columns.length / (columns.length + 1);
    return { row, hasCode, score: known + forCode + Math.min(wordy, 3) / 2 + tie };
  });
  return candidates.sort((a, b) => b.score - a.score)[0];
}
