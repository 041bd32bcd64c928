/** Chooses the rows that are this event's tickets, and asks about those that may not be. */
import { listSome, LONGEST_LIST, quote } from '../wording.js';
import { columnsOf, sampleOf, textAt } from './headers.js';
import { choice, Problem } from './problems.js';
import { wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Sheet} from './ticketRow.js' */

const TOTAL = /^(grand |sub)?totals?(:.*)?$/i;
const PROSE = /[\d:*©!]|(\S+ ){4}/;
const LONGEST_FOOTNOTE = 3;

/**
 * Leaves out totals, lines of prose and repeated headers, which reports and joined files have.
 * @param {Row[]} rows
 * @param {Row} header
 * @param {Column | undefined} codeColumn
 * @param {boolean | undefined} makeCodes
 */
export function withoutRemarks(rows, header, codeColumn, makeCodes) {
  const key = codeColumn ?? columnsOf(header)[0];
  const entries = rows.filter(
    (row) => !TOTAL.test(row.cells[0].trim()) && textAt(row, key) !== key.header,
  );
  const standsAlone = (/** @type {Row} */ { cells }) => header.width > 1 && cells.length === 1;
  if (!codeColumn) return entries;
  if (codeColumn.index > 0) return makeCodes ? entries : entries.filter((row) => !standsAlone(row));
  const hasSpace = (/** @type {Row} */ row) => textAt(row, codeColumn).includes(' ');
  const codesHaveSpaces = entries.some((row) => hasSpace(row) && !standsAlone(row));
  return codesHaveSpaces ? entries : entries.filter((row) => !(standsAlone(row) && hasSpace(row)));
}

/**
 * The rows of this event, where a file may have several.
 * @param {Sheet} sheet
 */
export function ofThisEvent({ rows, columns, mapping, answers, problems }) {
  const { only = [] } = answers;
  const sorting = columns.filter((column) => only.some(({ header }) => header === column.header));
  const wanted = new Set(only.map(({ header, word }) => `${header}\n${wordKey(word)}`));
  const own = rows.filter((row) =>
    sorting.every((column) => wanted.has(`${column.header}\n${wordKey(textAt(row, column))}`)),
  );
  const eventsUnder = (/** @type {Column} */ column) => sampleOf(rows, column, 3 * LONGEST_LIST);
  const mixed = mapping.unread.filter(
    (column) => column.role === 'event' && new Set(eventsUnder(column).map(wordKey)).size > 1,
  );
  const [open] = own.length === 0 && rows.length > 0 ? sorting : only.length === 0 ? mixed : [];
  if (!open) return own;

  const { header } = open;
  const events = eventsUnder(open);
  /** @type {import('./problems.js').Option[]} */
  const ignored = [...new Set([open, ...mixed])].map((column) => ['--ignore', column.header]);
  problems.ask(
    new Problem(`Column ${quote(header)} has ${listSome(events, quote, 4)}. Which is this event?`, [
      ...events.map((name) => choice(`Only ${quote(name)}`, ['--only', `${header}=${name}`])),
      choice('Every ticket is for this event', ...ignored),
    ]),
  );
  return rows;
}

/** @param {Row} row */
const filledCells = ({ cells }) => cells.filter((cell) => cell.trim());

/**
 * The rows that do not look like the guests around them. With made codes, only that tells a
 * footnote or a heading from a guest.
 * @param {Row[]} rows
 * @returns {Row[]}
 */
function oddRows(rows) {
  const sizes = rows.map((row) => filledCells(row).length);
  const isProse = (/** @type {Row} */ row) => PROSE.test(filledCells(row)[0]);
  const areNamesPlain = rows.filter(isProse).length * 2 <= rows.length;
  const isFull = !sizes.includes(2) && sizes.filter((size) => size > 2).length * 2 >= sizes.length;
  const usualSize = sizes.toSorted((a, b) => b - a)[Math.floor((sizes.length - 1) / 2)];
  const steps = rows.slice(1).map((row, index) => row.number - rows[index].number);
  const usualStep = steps.length > 1 ? steps.reduce((a, b) => Math.min(a, b)) : 1;
  const lastGap = steps.findLastIndex((step) => step > usualStep) + 1;
  const footer = lastGap > 0 && rows.length - lastGap <= LONGEST_FOOTNOTE ? lastGap : rows.length;

  return rows.filter((row, index) => {
    const isWordy = areNamesPlain && isProse(row);
    if (index >= footer) return isWordy || sizes[index] === 1 || sizes[index] < usualSize;
    const isLast = index >= rows.length - LONGEST_FOOTNOTE;
    if (sizes[index] > 1) return isLast && isWordy && sizes[index] < usualSize;
    return isFull || (usualSize > 1 ? isProse(row) : isWordy && isLast);
  });
}

/**
 * Leaves out the rows that the organizer has said are no guests, and asks about other odd ones.
 * @param {Sheet} sheet Its answers gain what is said of its rows now, by their hashes.
 */
export function withoutFootnotes({ rows, mapping, answers, problems, rowAnswers, rowHash }) {
  const [codeColumn] = mapping.code;
  const { rows: known = {} } = answers;
  const mayMakeCodes = answers.makeCodes || (!codeColumn && !answers.named.code);
  const odd = new Set(mayMakeCodes ? oddRows(rows) : []);
  const hasKnown = Object.values(known).includes('skip');
  return rows.filter((row) => {
    const said = rowAnswers[row.number];
    const isOdd = odd.has(row) && !(codeColumn && textAt(row, codeColumn));
    if (said === 'skip') known[rowHash(row)] = 'skip';
    else if (said && (isOdd || hasKnown)) known[rowHash(row)] = 'guest';
    if (!said && !isOdd && !hasKnown) return true;

    if (isOdd && rowAnswers['*=guest']) known[rowHash(row)] ??= 'guest';
    const answer = known[rowHash(row)];
    if (answer || !isOdd) return answer !== 'skip';
    const text = `Is row ${row.number} a guest? It has only ${listSome(filledCells(row), quote, 3)}.`;
    problems.ask(
      new Problem(text, [
        choice('No, leave it out', ['--row', `${row.number}=skip`]),
        choice('Yes', ['--row', `${row.number}=guest`]),
        ...(odd.size > 1 ? [choice('Yes, as is every such row', ['--row', '*=guest'])] : []),
      ]),
    );
    return false;
  });
}
