import { mergeAnswers, NO_ANSWERS, withHeader } from './answers.js';
import { mapColumns } from './columns.js';
import { isTicketExport } from './csvExport.js';
import { columnsOf, findHeader, hashOf, textAt } from './headers.js';
import { MAX_ROWS, tooManyRows } from './limits.js';
import { Problem, Problems } from './problems.js';
import { readTable } from './readTable.js';
import { shapeChecker } from './rowShape.js';
import { ticketReader } from './ticketRow.js';
import { askAboutUnread } from './unreadColumns.js';
import { wordKey } from './wording.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Answers} from './answers.js' */

/**
 * @typedef {object} ReadOptions
 * @property {import('./ticketRow.js').Sheet['event']} event
 * @property {number} now
 * @property {Answers} given
 * @property {Map<string, Answers>} remembered By the hash of their headers.
 * @property {string} [sheet]
 * @property {string} [encoding]
 * @property {(checked: number, total: number) => void} [onProgress]
 */
/** @typedef {Awaited<ReturnType<typeof readTicketList>>} TicketList */

const TOTAL = /^(grand |sub)?totals?(:.*)?$/i;
const REPEATED = new Problem(
  'These codes are given more than once. Keep one row for each ticket or, if this is not the ' +
    'column of ticket codes, name the right one with --column.',
);

/**
 * Reads and checks a whole file. Its tickets may be used only if it has no `problems`.
 * @param {string} path
 * @param {ReadOptions} options
 */
export async function readTicketList(path, options) {
  const { event, now, given, remembered, onProgress, ...choices } = options;
  const clues = { named: given.named, knownHashes: new Set(remembered.keys()) };
  const { rows, source, delimiter } = await readTable(path, { ...clues, ...choices });
  const header = findHeader(rows, clues)?.row;
  if (!header) throw new Error('The file is empty. Export the ticket list again.');
  const body = rows.slice(rows.indexOf(header) + 1);
  if (body.length > MAX_ROWS) throw tooManyRows();

  const headed = columnsOf(header);
  const headersHash = hashOf(headed);
  const earlier = remembered.get(headersHash);
  const isOwnExport = isTicketExport(header.cells);
  const columns = isOwnExport ? ownColumns(headed) : [...headed, ...unheaded(header, body)];
  const answers = mergeAnswers(earlier ?? NO_ANSWERS, {
    ...given,
    values: given.values.map((value) => withHeader(value, columns)),
  });
  const problems = new Problems();
  const mapping = mapColumns(columns, answers, problems);
  const [codeColumn] = mapping.code;
  const hasCode = (/** @type {Row} */ row) => Boolean(codeColumn && textAt(row, codeColumn));

  const entries = isOwnExport ? body : withoutRemarks(body, header, codeColumn, answers);
  const listed = codeColumn && !answers.makeCodes ? entries.filter(hasCode) : entries;
  const isRepeat = earlier !== undefined;
  const sheet = {
    rows: listed,
    columns,
    mapping,
    answers,
    event,
    now,
    isOwnExport,
    isRepeat,
    problems,
  };
  const { width } = header;
  const checkShape = delimiter ? shapeChecker(entries, { width, delimiter, mapping }) : undefined;
  const { ticketOf, values } = ticketReader(sheet);

  /** @type {import('../domain/tickets/ticketNews.js').SourceTicket[]} */
  const tickets = [];
  /** @type {Map<string, number>} */
  const rowByCode = new Map();
  const isRead = new Uint8Array((body.at(-1)?.number ?? 0) + 1);
  const narrowRows = [];
  let hasAllCodes = Boolean(codeColumn || answers.makeCodes);
  for (const [index, row] of entries.entries()) {
    onProgress?.(index + 1, entries.length);
    const misshapen = checkShape?.(row);
    if (misshapen) problems.add(misshapen, row.number, row.cells.join(delimiter));
    else if (codeColumn && !answers.makeCodes && !hasCode(row)) continue;
    const ticket = misshapen ? null : ticketOf(row);
    hasAllCodes &&= ticket !== null;
    if (!ticket || !(ticket.code || (answers.makeCodes && ticket.holderName))) continue;

    const first = rowByCode.get(ticket.code);
    if (first) problems.add(REPEATED, row.number, ticket.code, `as in row ${first}`);
    else tickets.push(ticket);
    if (ticket.code && !first) rowByCode.set(ticket.code, row.number);
    isRead[row.number] = 1;
    if (delimiter && row.width < width) narrowRows.push(row.number);
  }
  askAboutUnread(sheet);
  if (tickets.length === 0 && problems.isEmpty) problems.ask(noTickets(answers, body));

  return {
    source,
    mapping,
    headersHash,
    answers: { ...answers, values },
    earlier,
    problems,
    tickets,
    hasAllCodes: hasAllCodes && tickets.length > 0,
    skippedRows: body.filter((row) => !isRead[row.number]).map((row) => row.number),
    narrowRows,
  };
}

/**
 * @param {Answers} answers
 * @param {Row[]} body
 */
function noTickets({ makeCodes }, body) {
  if (body.length === 0) return 'The file has no tickets below its header.';
  return makeCodes
    ? 'The file has no tickets: a guest needs a name. Name its column with --column "holderName=Header".'
    : 'The file has no tickets: no row has a code. To give each guest one, add --make-codes.';
}

/**
 * This command's export has its notes ready-made, and its doors and checkpoints are for people.
 * @param {Column[]} columns
 */
const ownColumns = (columns) =>
  columns
    .filter(({ header }) => !['doorlabel', 'checkpoints'].includes(wordKey(header)))
    .map((column) => (wordKey(column.header) === 'note' ? { ...column, role: 'note' } : column));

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

/**
 * Leaves out totals, lines of prose and repeated headers, which reports and joined files have.
 * @param {Row[]} rows
 * @param {Row} header
 * @param {Column | undefined} codeColumn
 * @param {Answers} answers
 */
function withoutRemarks(rows, header, codeColumn, { makeCodes }) {
  const key = codeColumn ?? columnsOf(header)[0];
  const entries = rows.filter(
    (row) => !TOTAL.test(row.cells[0].trim()) && textAt(row, key) !== key.header,
  );
  const standsAlone = (/** @type {Row} */ { cells }) => header.width > 1 && cells.length === 1;
  if (!codeColumn || codeColumn.index > 0) {
    return makeCodes ? entries : entries.filter((row) => !standsAlone(row));
  }
  const hasSpace = (/** @type {Row} */ row) => textAt(row, codeColumn).includes(' ');
  const codesHaveSpaces = entries.some((row) => hasSpace(row) && !standsAlone(row));
  return codesHaveSpaces ? entries : entries.filter((row) => !(standsAlone(row) && hasSpace(row)));
}
