import { isDeepStrictEqual } from 'node:util';
import { OWN_EXPORT } from '../domain/tickets/fileBlocks.js';
import { Refusal } from '../refusal.js';
import { isMadeCode } from '../domain/tickets/madeCodes.js';
import { addressIndex } from './addresses.js';
import {
  allAbout,
  ANY,
  asColumn,
  headersFor,
  MAKE_CODES,
  OTHER_EVENT,
  settingOf,
  withAnswers,
} from './answers.js';
import { isStatusMeaning } from './cellWords.js';
import { oneForEachCheckpoint } from './checkIns.js';
import { columnTable, isTimestamp } from './columnTable.js';
import { askForNames, mapColumns, settleCode } from './columns.js';
import { isTicketExport, refuseGarbledExport } from './csvExport.js';
import {
  askAboutRepeats,
  ofThisEvent,
  rowMemory,
  withoutFootnotes,
  withoutRemarks,
} from './guestRows.js';
import { columnsOf, findHeader, hashOf, headedBy, textAt } from './headers.js';
import { MAX_ROWS, tooManyRows } from './limits.js';
import { choice, Problem } from './problems.js';
import { shapeChecker } from './rowShape.js';
import { ticketReader } from './ticketRow.js';
import { wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Answer} from './answers.js' */
/** @import {Sheet} from './ticketRow.js' */
/** @import {ImportMemory, KnownList} from '../domain/tickets/importMemory.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

/**
 * @typedef {Pick<Sheet, 'event' | 'checkpoints' | 'now' | 'memory' | 'problems'>
 *   & {given: Answer[], onProgress?: (checked: number, total: number) => void}} ReadOptions
 */
/** @typedef {ReturnType<typeof readTicketList>} TicketList */

const REPEATED = new Problem(
  'These codes are given more than once. Keep one row for each ticket or, if this is not the ' +
    'column of ticket codes, choose the right one.',
);
/** @type {Record<string, string>} The columns of this command's export that other files do not have. */
const OWN_ROLES = {
  note: 'note',
  othername: 'otherName',
  entries: 'entries',
  reason: 'reason',
  attention: 'flag',
};
const FOR_PEOPLE_ONLY = ['doorlabel', 'checkpoints', 'inside', 'came'];
/** Answers about these hold for one import. */
const NOT_REMEMBERED = ['row', 'missing', 'yes', 'sheet', 'encoding'];

/**
 * What helps to find a file's header.
 * @param {Pick<ReadOptions, 'given' | 'memory'>} options
 * @returns {import('./headers.js').Clues}
 */
export const cluesOf = ({ given, memory }) => ({
  given,
  knownHashes: new Set(memory.lists.keys()),
});

/**
 * Reads and checks a whole table. Its tickets may be used only if it has no `problems`.
 * @param {import('./readTable.js').Table} table
 * @param {ReadOptions} options
 */
export function readTicketList(table, options) {
  const { given, onProgress, ...setting } = options;
  const { memory, problems } = setting;
  const { rows, source, delimiter } = table;
  const header = findHeader(rows, cluesOf(options))?.row;
  if (!header) throw new Refusal('invalid', 'The file is empty. Export the ticket list again.');
  const body = rows.slice(rows.indexOf(header) + 1);
  if (body.length > MAX_ROWS) throw tooManyRows();

  const headed = columnsOf(header);
  const headersHash = hashOf(headed);
  const earlier = memory.lists.get(headersHash)?.answers;
  const isOwnExport = isTicketExport(header.cells);
  if (isOwnExport) refuseGarbledExport(table);
  const columns = isOwnExport ? ownColumns(headed) : [...headed, ...unheaded(header, body)];
  const answers = withAnswers(
    earlier ?? [],
    given.map((answer) => underHeader(answer, columns)),
  );
  const mapping = mapColumns(columns, answers, problems);
  if (isOwnExport) mapping.holderName.length = Math.min(mapping.holderName.length, 1);

  const makesCodes = Boolean(settingOf(answers, 'makeCodes'));
  const rowAnswers = Object.fromEntries(
    allAbout(answers, 'row').map(({ of, is }) => [of === ANY ? `${of}=${is}` : of, is]),
  );
  /** @type {Answer[]} */
  const learnt = [];
  const rowsSaid = { rows: body, answers, rowAnswers, learnt, rowHash: rowHasher(headed, memory) };
  /** @type {Sheet} */
  const sheet = {
    ...{ ...setting, ...rowsSaid, columns, mapping, earlier, isOwnExport, makesCodes },
    isGuestList: lacksOwnCodes(body, mapping, answers, makesCodes),
    saidOfRow: rowMemory(rowsSaid),
  };
  const mayHaveCodes = settleCode(sheet);
  const mayHaveNames = askForNames(sheet);
  const [codeColumn] = mapping.code;
  const hasCode = (/** @type {Row} */ row) => Boolean(codeColumn && textAt(row, codeColumn));

  if (!isOwnExport) sheet.rows = withoutRemarks(body, header, codeColumn, makesCodes);
  const entries = (sheet.rows = withoutFootnotes(sheet));
  const ownRows = (sheet.rows = ofThisEvent(sheet));
  if (codeColumn && !makesCodes) sheet.rows = ownRows.filter(hasCode);
  const known = knownList(sheet, headed);
  const { width } = header;
  const checkShape = delimiter ? shapeChecker(entries, { width, delimiter, mapping }) : undefined;
  const { ticketOf, values } = ticketReader(sheet, known.list);

  const isOwn = new Uint8Array((body.at(-1)?.number ?? 0) + 1);
  for (const { number } of ownRows) isOwn[number] = 1;
  const gathered = gatherer(sheet);
  /** @type {Map<number, SourceTicket>} */
  const ticketByRow = new Map();
  const narrowRows = [];
  let hasAllCodes = Boolean(codeColumn || makesCodes);
  for (const [index, row] of entries.entries()) {
    onProgress?.(index + 1, entries.length);
    const misshapen = checkShape?.(row);
    if (misshapen) problems.add(misshapen, row.number, row.cells.join(delimiter));
    else if (!isOwn[row.number] || (codeColumn && !makesCodes && !hasCode(row))) continue;
    const ticket = misshapen ? null : ticketOf(row);
    hasAllCodes &&= ticket !== null;
    if (!ticket || !(ticket.code || (makesCodes && ticket.guest))) continue;
    ticketByRow.set(row.number, gathered.add(ticket));
    if (delimiter && row.width < width) narrowRows.push(row.number);
  }
  const tickets = gathered.finish();
  const tableColumns = columnTable(sheet, mayHaveNames);
  const isForm =
    sheet.isGuestList &&
    [...mapping.unread, ...mapping.ignored].some((column) => isTimestamp(column, ownRows));
  if (sheet.isGuestList) askAboutRepeats(sheet, isForm);
  if (tickets.length === 0 && problems.isEmpty) problems.ask(noTickets(makesCodes, body));

  const otherEventRows = new Set(entries.filter((row) => !isOwn[row.number]));
  const kept = otherEventRows.size > 0 ? body.filter((row) => !otherEventRows.has(row)) : body;
  const addressed =
    tickets.some(({ guest }) => guest) && ownRows.find((row) => addressIndex(row) >= 0);
  return {
    ...{ source, mapping, earlier, problems, tickets, narrowRows, ticketByRow },
    ...{ table, header, rows: kept, isOwnExport, makesCodes, tableColumns, mayHaveCodes },
    isGuestList: sheet.isGuestList,
    known: { ...known, answers: toRemember(sheet, values) },
    hasAllCodes: hasAllCodes && tickets.length > 0,
    skippedRows: kept.filter((row) => !ticketByRow.has(row.number)).map((row) => row.number),
    otherEventRows: otherEventRows.size,
    addressColumn: addressed
      ? columns.find(({ index }) => index === addressIndex(addressed))
      : undefined,
  };
}

/**
 * Gives an answer its header as the file spells it. In "Header:word", both may have colons of their own.
 * @param {Answer} answer
 * @param {Column[]} columns
 * @returns {Answer}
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
 * @param {Row[]} rows
 * @param {import('./columns.js').Mapping} mapping
 * @param {Answer[]} answers
 * @param {boolean} makesCodes
 */
function lacksOwnCodes(rows, { code: [column] }, answers, makesCodes) {
  if (!column) return !headersFor(answers, 'code');
  const isOwn = (/** @type {string} */ code) => code && !isMadeCode(code);
  return makesCodes && rows.filter((row) => isOwn(textAt(row, column))).length * 2 <= rows.length;
}

/**
 * A star for "all other columns" or "all other events" is kept as those that this file has. One
 * that is filled only later is then still asked about.
 * @param {Sheet} sheet
 * @param {Answer[]} statuses Its words' meanings, each with its header.
 */
function toRemember({ answers, learnt, mapping, rows }, statuses) {
  const filled = () => mapping.ignored.filter((column) => rows.some((row) => textAt(row, column)));
  const kept = answers.flatMap((answer) => {
    const { about, of, word, is } = answer;
    if (about === 'column' && of === ANY)
      return filled().map(({ header }) => asColumn('nothing', header));
    const isReplaced =
      about === 'value' && (isStatusMeaning(is) || (word === ANY && is === OTHER_EVENT));
    return isReplaced || NOT_REMEMBERED.includes(about) ? [] : answer;
  });
  const subjectOf = (/** @type {Answer} */ { about, of, word, is }) =>
    [about, of, word, about === 'column' ? is : ''].join('\n');
  const all = [...kept, ...statuses, ...learnt];
  return [...new Map(all.map((answer) => [subjectOf(answer), answer])).values()];
}

/**
 * Collects each ticket once. A file with a row for each scan has several rows for a guest who is
 * in, which agree in all but their check-ins.
 * @param {Sheet} sheet
 */
function gatherer({ problems }) {
  /** @type {SourceTicket[]} */
  const tickets = [];
  /** @type {Map<string, SourceTicket>} */
  const byCode = new Map();
  /** @type {[first: SourceTicket, again: SourceTicket][]} */
  const repeats = [];
  const withoutScan = (/** @type {SourceTicket} */ ticket) => ({
    ...ticket,
    ...{ row: 0, checkIns: null, status: ticket.status ?? 'valid' },
  });

  return {
    add(/** @type {SourceTicket} */ ticket) {
      const first = byCode.get(ticket.code);
      if (!first) {
        if (ticket.code) byCode.set(ticket.code, ticket);
        tickets.push(ticket);
        return ticket;
      }
      repeats.push([first, ticket]);
      if (ticket.checkIns)
        first.checkIns = oneForEachCheckpoint([...(first.checkIns ?? []), ...ticket.checkIns]);
      return first;
    },
    finish() {
      for (const [first, again] of repeats) {
        if (first.checkIns && isDeepStrictEqual(withoutScan(first), withoutScan(again))) continue;
        problems.add(REPEATED, again.row ?? 0, again.code, `as in row ${first.row}`);
      }
      // The usual check-in has a short form, which is also what earlier versions remembered.
      for (const ticket of tickets) {
        const [only, other] = ticket.checkIns ?? [];
        if (!only || other || only.checkpoint || only.people || only.day) continue;
        Object.assign(ticket, { checkedInAt: only.at, checkIns: undefined });
      }
      return tickets;
    },
  };
}

/**
 * Files are one list if they have the same headers, or if they have the same columns of statuses
 * and one only has more columns than the other.
 * @param {Sheet} sheet
 * @param {Column[]} headed
 * @returns {Omit<KnownList, 'answers'>}
 */
function knownList({ memory, mapping, isOwnExport }, headed) {
  const keysOf = (/** @type {Column[]} */ some) => some.map(({ header }) => wordKey(header)).sort();
  const [all, status] = [keysOf(headed), keysOf(mapping.status)];
  const headersHash = hashOf(headed);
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

/**
 * The hash is the same for the same cells, in any order of columns.
 * @param {Column[]} headed
 * @param {ImportMemory} memory
 */
function rowHasher(headed, { hash }) {
  const inOrder = headed.toSorted((a, b) => (wordKey(a.header) < wordKey(b.header) ? -1 : 1));
  return (/** @type {Row} */ row) =>
    hash(
      inOrder
        .map((column) => textAt(row, column))
        .filter(Boolean)
        .join('\n'),
    );
}

/**
 * @param {boolean} makesCodes
 * @param {Row[]} body
 */
function noTickets(makesCodes, body) {
  if (body.length === 0) return new Problem('The file has no tickets below its header.');
  if (makesCodes) return new Problem('The file has no tickets: a guest needs a name.');
  return new Problem('The file has no tickets: no row has a code.', [
    choice('Give each guest one', MAKE_CODES),
  ]);
}

/** @param {Column[]} columns */
const ownColumns = (columns) =>
  columns
    .filter(({ header }) => !FOR_PEOPLE_ONLY.includes(wordKey(header)))
    .map((column) => ({ ...column, role: OWN_ROLES[wordKey(column.header)] ?? column.role }));

/**
 * Someone may have written "cancelled" beside the list.
 * @param {Row} header
 * @param {Row[]} body
 * @returns {Column[]}
 */
function unheaded(header, body) {
  const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return Array.from({ length: width }, (_, index) => ({ index, header: `Column ${index + 1}` }))
    .filter((column) => !textAt(header, column) && body.some((row) => textAt(row, column)))
    .map((column) => ({ ...column, role: 'other' }));
}
