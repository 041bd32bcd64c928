/** From a table and the organizer's answers to tickets, problems, and what the event will remember. */
import { isDeepStrictEqual } from 'node:util';
import { OWN_EXPORT } from '../domain/tickets/fileBlocks.js';
import { isMadeCode } from '../domain/tickets/madeCodes.js';
import { Refusal } from '../refusal.js';
import { ANY, asColumn, headersFor, MAKE_CODES, OTHER_EVENT, withAnswers } from './answers.js';
import { oneForEachCheckpoint } from './checkIns.js';
import { columnTable, isTimestamp } from './columnTable.js';
import { askForNames, mapColumns, settleCode } from './columns.js';
import { isTicketExport, refuseGarbledExport } from './csvExport.js';
import * as guestRows from './guestRows.js';
import { allColumnsOf, findHeader, hashOf, headedBy, keysOf, textAt } from './headers.js';
import { MAX_ROWS, pastLimit } from './limits.js';
import { choice } from './problems.js';
import { withoutMisshapen } from './rowShape.js';
import { isStatusMeaning } from './statuses.js';
import { ticketReader } from './ticketRow.js';

/** @import {Answer} from './answers.js' */
/** @import {Table} from './readTable.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

/**
 * @typedef {object} Setting
 * @property {Answer[]} given
 * @property {import('../domain/tickets/importMemory.js').ImportMemory} memory
 * @property {{id: string, timezone: string, startsAt: number, endsAt: number, daily: boolean}} event
 * @property {string[]} checkpoints Those of the event's doors. Empty text is the main one.
 * @property {number} now
 * @property {import('./problems.js').Problems} problems
 */
/** @typedef {ReturnType<typeof sheetOf>} Sheet */
/** @typedef {ReturnType<typeof readTicketList>} TicketList */

const REPEATED =
  'These codes are given more than once. Keep one row for each ticket or, if this is not the ' +
  'column of ticket codes, choose the right one.';
/** Answers about these hold for one import. */
const NOT_REMEMBERED = ['row', 'missing', 'yes', 'sheet', 'encoding'];

/**
 * All that is known of a file before its rows are read.
 * @param {Table} table
 * @param {Setting} setting
 */
function sheetOf(table, setting) {
  const { given, memory, problems } = setting;
  const header = findHeader(table.rows, setting)?.row;
  if (!header) throw new Refusal('invalid', 'The file is empty. Export the ticket list again.');
  const rows = table.rows.slice(table.rows.indexOf(header) + 1);
  if (rows.length > MAX_ROWS) throw pastLimit('rows');
  const isOwnExport = isTicketExport(header.cells);
  if (isOwnExport) refuseGarbledExport(table);

  const columns = allColumnsOf(header, rows, isOwnExport);
  const earlier = memory.lists.get(hashOf(header))?.answers;
  const spelled = given.map((answer) => underHeader(answer, columns));
  const answers = withAnswers(earlier ?? [], spelled);
  const mapping = mapColumns(columns, answers, problems);
  if (isOwnExport) mapping.holderName.splice(1);
  const makesCodes = answers.some(({ about }) => about === 'makeCodes');
  const [code] = mapping.code;
  const codes = code && makesCodes ? rows.map((row) => textAt(row, code)) : [];
  const ownCodes = codes.filter((text) => text && !isMadeCode(text)).length;
  /** @type {Answer[]} */
  const learnt = [];
  return {
    ...{ ...setting, table, header, columns, mapping, answers, makesCodes, isOwnExport },
    /** All that may be tickets: some cells are judged by the rest of their column. */
    rows,
    /** The answers about the last file with these headers. */
    earlier,
    /** What follows from the answers and this file, to be remembered with them. */
    learnt,
    /** It has no codes of its own. */
    isGuestList: code ? makesCodes && ownCodes * 2 <= rows.length : !headersFor(answers, 'code'),
    rowMemory: guestRows.rowMemory({ rows, header, hash: memory.hash, answers, learnt }),
  };
}

/**
 * Gives an answer its header as the file spells it. In "Header:word", both may have colons of their own.
 * @type {(answer: Answer, columns: import('./headers.js').Column[]) => Answer}
 */
function underHeader(answer, columns) {
  const { about, of, word = '' } = answer;
  if (about === 'only') return { ...answer, of: headedBy(columns, of ?? '')[0]?.header ?? of };
  for (const { index } of about === 'value' && !of ? word.matchAll(/:/g) : []) {
    const [column] = headedBy(columns, word.slice(0, index));
    if (column) return { ...answer, of: column.header, word: word.slice(index + 1) };
  }
  return answer;
}

/**
 * Reads and checks a whole table. Its tickets may be used only if it has no `problems`.
 * @param {Table} table
 * @param {Setting} setting
 * @param {(checked: number, total: number) => void} [onProgress]
 */
export function readTicketList(table, setting, onProgress) {
  const sheet = sheetOf(table, setting);
  const { rows: body, mapping, makesCodes, isGuestList, problems } = sheet;
  const mayHaveCodes = settleCode(sheet);
  const mayHaveNames = askForNames(sheet);
  const hasCodes = mapping.code.length > 0;

  if (!sheet.isOwnExport) sheet.rows = guestRows.withoutRemarks(sheet);
  const entries = (sheet.rows = guestRows.withoutFootnotes(sheet));
  if (table.delimiter) sheet.rows = withoutMisshapen(sheet, table.delimiter);
  const ofOtherEvents = new Set(sheet.rows);
  sheet.rows = guestRows.ofThisEvent(sheet);
  for (const row of sheet.rows) ofOtherEvents.delete(row);
  const areWellShaped = sheet.rows.length + ofOtherEvents.size === entries.length;
  if (hasCodes && !makesCodes) sheet.rows = sheet.rows.filter((r) => guestRows.hasCode(r, sheet));

  const known = knownList(sheet);
  const ticketOf = ticketReader(sheet, known.list);
  const read = sheet.rows.map((row, index) => {
    onProgress?.(index + 1, sheet.rows.length);
    return ticketOf(row);
  });
  const ticketByRow = mergeRepeats(read, sheet);
  const tickets = [...new Set(ticketByRow.values())];
  const tableColumns = columnTable(sheet, mayHaveNames);
  if (isGuestList) {
    const isForm = [...mapping.unread, ...mapping.ignored].some((c) => isTimestamp(c, sheet.rows));
    guestRows.askAboutRepeats(sheet, isForm);
  }
  if (tickets.length === 0 && problems.isEmpty) {
    if (body.length === 0) problems.ask('The file has no tickets below its header.');
    else if (makesCodes) problems.ask('The file has no tickets: a guest needs a name.');
    else {
      const makeThem = choice('Give each guest one', MAKE_CODES);
      problems.ask('The file has no tickets: no row has a code.', [makeThem]);
    }
  }
  return {
    ...{ ...sheet, tickets, ticketByRow, tableColumns, mayHaveCodes },
    /** All below the header, but for other events'. */
    rows: body.filter((row) => !ofOtherEvents.has(row)),
    otherEventRows: ofOtherEvents.size,
    known: { ...known, answers: toRemember(sheet) },
    /** Only then is it known which tickets the file lacks. */
    hasAllCodes: tickets.length > 0 && areWellShaped && !read.includes(null),
  };
}

/**
 * A file with a row for each scan has several rows for a guest who is in, which agree in all but
 * their check-ins. They become one ticket, and any other repeated code is a fault.
 * @type {(read: (SourceTicket | null)[], sheet: Sheet) => Map<number, SourceTicket>} By row.
 */
function mergeRepeats(read, { problems }) {
  const [byCode, byRow] = [new Map(), new Map()];
  const repeats = [];
  for (const ticket of read) {
    if (!ticket?.code && !ticket?.guest) continue;
    const first = byCode.get(ticket.code) ?? ticket;
    if (ticket.code) byCode.set(ticket.code, first);
    byRow.set(ticket.row, first);
    if (first === ticket) continue;
    repeats.push([first, ticket]);
    if (ticket.checkIns)
      first.checkIns = oneForEachCheckpoint([...(first.checkIns ?? []), ...ticket.checkIns]);
  }
  for (const pair of repeats) {
    const [a, b] = pair.map((t) => ({ ...t, row: 0, checkIns: 0, status: t.status ?? 'valid' }));
    const [first, again] = pair;
    if (first.checkIns && isDeepStrictEqual(a, b)) continue;
    problems.add(REPEATED, again.row, again.code, `as in row ${first.row}`);
  }
  // The usual check-in has a short form, which is also what earlier formats remembered.
  for (const ticket of byRow.values()) {
    const [only, other] = ticket.checkIns ?? [];
    if (!only || other || only.checkpoint || only.people || only.day) continue;
    Object.assign(ticket, { checkedInAt: only.at, checkIns: undefined });
  }
  return byRow;
}

/**
 * A star for "all other columns" or "all other events" is kept as those that this file has. One
 * that is filled only later is then still asked about.
 * @param {Sheet} sheet
 */
function toRemember({ answers, learnt, mapping, rows }) {
  const filled = () => mapping.ignored.filter((column) => rows.some((row) => textAt(row, column)));
  const kept = answers.flatMap((answer) => {
    const { about, of, word, is } = answer;
    if (about === 'column' && of === ANY) return filled().map((c) => asColumn('nothing', c.header));
    const isLearnt =
      about === 'value' && (isStatusMeaning(is) || (word === ANY && is === OTHER_EVENT));
    return isLearnt || NOT_REMEMBERED.includes(about) ? [] : answer;
  });
  const subjectOf = (/** @type {Answer} */ { about, of, word, is }) =>
    [about, of, word, about === 'column' ? is : ''].join('\n');
  return [...new Map([...kept, ...learnt].map((answer) => [subjectOf(answer), answer])).values()];
}

/**
 * Files are one list if they have the same headers, or if they have the same columns of statuses
 * and one only has more columns than the other.
 * @param {Sheet} sheet
 */
function knownList({ memory, header, mapping, isOwnExport }) {
  const [all, status] = [keysOf(header.cells), keysOf(mapping.status.map((c) => c.header))];
  const headersHash = hashOf(header);
  const same = memory.lists.get(headersHash);
  const kin = [...memory.lists.values()].find(
    ({ headers, list }) =>
      list !== OWN_EXPORT &&
      status.length > 0 &&
      isDeepStrictEqual(headers?.status, status) &&
      (headers?.all.every((key) => all.includes(key)) ||
        all.every((key) => headers?.all.includes(key))),
  );
  const list = isOwnExport ? OWN_EXPORT : ((same ?? kin)?.list ?? headersHash.slice(0, 8));
  return { headersHash, list, headers: { all, status }, changes: same?.changes ?? null };
}
