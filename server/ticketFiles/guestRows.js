/** Chooses the rows that are this event's tickets, and asks about those that may not be. */
import { listSome, LONGEST_LIST, quote } from '../wording.js';
import { addressIndex } from './addresses.js';
import { allAbout, ANY, asColumn, asOnly, asRow, asValue, OTHER_EVENT } from './answers.js';
import { meaningsUnder } from './cellWords.js';
import { columnsOf, sampleOf, textAt } from './headers.js';
import { choice, Problem } from './problems.js';
import { wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Sheet} from './readTicketFile.js' */

const TOTAL = /^(grand |sub)?totals?(:.*)?$/i;
const PROSE = /[\d:*©!]|(\S+ ){4}/;
const LONGEST_FOOTNOTE = 3;

/** @param {Row} row */
const filledCells = ({ cells }) => cells.filter((cell) => cell.trim());

/**
 * Leaves out totals, lines of prose and repeated headers, which reports and joined files have.
 * @param {Sheet} sheet
 */
export function withoutRemarks({ rows, header, mapping, makesCodes }) {
  const [code] = mapping.code;
  const key = code ?? columnsOf(header)[0];
  const entries = rows.filter(
    (row) => !TOTAL.test(row.cells[0].trim()) && textAt(row, key) !== key.header,
  );
  const standsAlone = (/** @type {Row} */ { cells }) => header.width > 1 && cells.length === 1;
  if (!code) return entries;
  if (code.index > 0) return makesCodes ? entries : entries.filter((row) => !standsAlone(row));
  const hasSpace = (/** @type {Row} */ row) => textAt(row, code).includes(' ');
  const codesHaveSpaces = entries.some((row) => hasSpace(row) && !standsAlone(row));
  return codesHaveSpaces ? entries : entries.filter((row) => !(standsAlone(row) && hasSpace(row)));
}

/**
 * The rows of this event, where a file may have several.
 * @param {Sheet} sheet
 */
export function ofThisEvent(sheet) {
  const { rows, columns, mapping, answers, problems } = sheet;
  const only = allAbout(answers, 'only');
  const sorting = columns.filter((column) => only.some(({ of }) => of === column.header));
  const wanted = new Set(only.map(({ of, word }) => `${of}\n${wordKey(word)}`));
  const own = rows.filter((row) =>
    sorting.every((column) => wanted.has(`${column.header}\n${wordKey(textAt(row, column))}`)),
  );
  const eventsUnder = (/** @type {Column} */ column) => sampleOf(rows, column, 3 * LONGEST_LIST);
  const mixed = mapping.unread.filter(
    (column) => column.role === 'event' && new Set(eventsUnder(column).map(wordKey)).size > 1,
  );
  const [open] = own.length === 0 && rows.length > 0 ? sorting : only.length === 0 ? mixed : [];
  if (!open && sheet.isGuestList) for (const column of sorting) askAboutNewWords(column, sheet);
  if (!open) return own;

  const [{ header }, events] = [open, eventsUnder(open)];
  const ignored = [...new Set([open, ...mixed])].map((one) => asColumn('nothing', one.header));
  problems.ask(`Column ${quote(header)} has ${listSome(events, quote, 4)}. Which is this event?`, [
    ...events.map((name) => choice(`Only ${quote(name)}`, asOnly(header, name))),
    choice('Every ticket is for this event', ...ignored),
  ]);
  return rows;
}

/**
 * Choosing this event's rows gives the words of that file to other events. A word that turns up
 * later may be this event's in another spelling, and its guest would then be in none.
 * @type {(column: Column, sheet: Sheet) => void}
 */
function askAboutNewWords(column, { rows, answers, earlier = [], learnt, problems }) {
  const { header } = column;
  const only = allAbout(answers, 'only');
  const before = allAbout(earlier, 'only').filter(({ of }) => of === header);
  const others = meaningsUnder(answers, column, (is) => is === OTHER_EVENT);
  const isChosenNow = before.length === 0 || others.has(ANY);
  for (const [key, row] of new Map(rows.map((one) => [wordKey(textAt(one, column)), one]))) {
    if (others.has(key) || only.some(({ word }) => wordKey(word) === key)) continue;
    const text = textAt(row, column);
    const no = choice('No, leave them out', asValue(header, text, OTHER_EVENT));
    if (isChosenNow || before.some(({ word }) => wordKey(word) === key)) learnt.push(...no.answers);
    else {
      const question = `Are the rows with ${text ? quote(text) : 'nothing'} under ${quote(header)} for this event?`;
      const yes = choice('Yes', ...only, asOnly(header, text));
      problems.add(new Problem(question, [yes, no]), row.number, filledCells(row).join(', '));
    }
  }
}

/**
 * The rows that do not look like the guests around them. With made codes, only that tells a
 * footnote or a heading from a guest.
 * @param {Row[]} rows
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
    if (sizes[index] > 2 && sizes[index] * 2 > usualSize && addressIndex(row) >= 0) return false;
    const isWordy = areNamesPlain && isProse(row);
    if (index >= footer) return isWordy || sizes[index] === 1 || sizes[index] < usualSize;
    const isLast = index >= rows.length - LONGEST_FOOTNOTE;
    if (sizes[index] > 1) return isLast && isWordy && sizes[index] < usualSize;
    return isFull || (usualSize > 1 ? isProse(row) : isWordy && isLast);
  });
}

/** @type {(row: Row, sheet: Sheet) => boolean} */
export const hasCode = (row, { mapping }) => mapping.code.some((column) => textAt(row, column));

/**
 * Leaves out the rows that the organizer has said are no guests, and asks about other odd ones.
 * @param {Sheet} sheet
 */
export function withoutFootnotes(sheet) {
  const { rows, mapping, makesCodes, isGuestList, problems, rowMemory } = sheet;
  const odd = new Set(makesCodes || (isGuestList && !mapping.code[0]) ? oddRows(rows) : []);
  return rows.filter((row) => {
    const isOdd = odd.has(row) && !hasCode(row, sheet);
    const answer = rowMemory.answerAbout(row, isOdd);
    if (answer || !isOdd) return answer !== 'skip';
    const has = listSome(filledCells(row), quote, 3);
    problems.ask(`Is row ${row.number} a guest? It has only ${has}.`, [
      choice('No, leave it out', asRow(row.number, 'skip')),
      choice('Yes', asRow(row.number, 'guest')),
      ...(odd.size > 1 ? [choice('Yes, as is every such row', asRow(ANY, 'guest'))] : []),
    ]);
    return false;
  });
}

/**
 * Asks about rows that may be one family's, sent twice. A list with neither times of sending nor
 * seats has a row for each person, so namesakes are usual there.
 * @param {Sheet} sheet
 * @param {boolean} isForm It has the time at which each row was sent.
 */
export function askAboutRepeats(sheet, isForm) {
  const { holderName, partySize, companions, date, status, note } = sheet.mapping;
  const hasSeats = partySize.length + companions.length > 0;
  /** @type {(row: Row, ...columns: Column[][]) => string[]} */
  const cellsOf = (row, ...columns) => columns.flat().flatMap((one) => textAt(row, one) || []);
  const nameOf = (/** @type {Row} */ row) => cellsOf(row, ...holderName).join(' ');
  /** @type {Map<string, Row[]>} */
  const bySender = new Map();
  for (const row of isForm || hasSeats ? sheet.rows : []) {
    const address = row.cells[addressIndex(row)]?.trim().toLowerCase() ?? '';
    const name = wordKey(nameOf(row));
    const sender = isForm && hasSeats && address ? address : `${name}\n${address}`;
    if (name && (isForm || address) && !bySender.get(sender)?.push(row))
      bySender.set(sender, [row]);
  }
  const isOpen = (/** @type {Row} */ row) =>
    !hasCode(row, sheet) && !sheet.rowMemory.answerAbout(row, true);
  const repeats = [...bySender.values()].filter((same) => same[1] && same.filter(isOpen)[0]);

  for (const same of repeats.slice(0, 5 * LONGEST_LIST)) {
    const keep = (/** @type {Row} */ kept) => {
      const cells = [nameOf(kept), ...cellsOf(kept, partySize, companions, date, status, note)];
      const skips = same.filter((row) => row !== kept).map((row) => asRow(row.number, 'skip'));
      return choice(`Keep only row ${kept.number}: ${listSome(cells, quote)}`, ...skips);
    };
    const numbers = listSome(same.map(({ number }) => number));
    sheet.problems.ask(`Rows ${numbers} may all be from ${quote(nameOf(same[0]))}. Which count?`, [
      ...same.slice(-LONGEST_LIST).reverse().map(keep),
      choice('Each gets its own ticket', ...same.map((row) => asRow(row.number, 'guest'))),
      ...(repeats.length > 1 ? [choice('So does every such row', asRow(ANY, 'guest'))] : []),
    ]);
  }
}

/**
 * What the organizer says of single rows. "Skip" and "guest" are remembered by a hash of the row's
 * cells, so they hold when the row moves or the columns are in another order.
 * @param {{rows: Row[], header: Row, hash: (text: string) => string}
 *   & Record<'answers' | 'learnt', import('./answers.js').Answer[]>} file
 */
export function rowMemory({ rows, header, hash, answers, learnt }) {
  const all = allAbout(answers, 'row');
  const given = new Map(all.map(({ of, is }) => [Number(of), is]));
  const ofEveryRow = new Set(all.flatMap(({ of, is }) => (of === ANY ? is : [])));
  const known = new Map(allAbout(answers, 'knownRow').map(({ of, is }) => [of, is]));
  const columns = columnsOf(header).sort((a, b) =>
    wordKey(a.header) < wordKey(b.header) ? -1 : 1,
  );
  const hashOf = (/** @type {Row} */ row) =>
    hash(columns.flatMap((column) => textAt(row, column) || []).join('\n'));

  // Rows that are alike in every cell are told apart by their order.
  const [keys, seen] = [new Map(), new Map()];
  for (const row of known.size + all.length > 0 ? rows : []) {
    const key = hashOf(row);
    const before = seen.get(key) ?? 0;
    seen.set(key, before + 1);
    keys.set(row, before ? `${key}.${before}` : key);
  }

  /** @type {(row: Row, isInDoubt: boolean) => string | undefined} `guest` or `skip`. */
  function answerAbout(row, isInDoubt) {
    const [of, now] = [keys.get(row), given.get(row.number)];
    const usual = isInDoubt && ofEveryRow.has('guest') ? 'guest' : undefined;
    const is = now && now !== 'skip' ? 'guest' : (now ?? known.get(of) ?? usual);
    if (is && is !== known.get(of)) learnt.push({ about: 'knownRow', of, is });
    if (is) known.set(of, is);
    return is;
  }
  return { given, ofEveryRow, hashOf, answerAbout };
}
