/** Chooses the rows that are this event's tickets, and asks about those that may not be. */
import { listSome, LONGEST_LIST, quote } from '../wording.js';
import { addressIndex } from './addresses.js';
import {
  allAbout,
  ANY,
  asColumn,
  asOnly,
  asRow,
  asValue,
  headersFor,
  OTHER_EVENT,
} from './answers.js';
import { meaningsUnder } from './cellWords.js';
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
 * @param {boolean} makeCodes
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

  const { header } = open;
  const events = eventsUnder(open);
  const ignored = [...new Set([open, ...mixed])].map((column) =>
    asColumn('nothing', column.header),
  );
  problems.ask(
    new Problem(`Column ${quote(header)} has ${listSome(events, quote, 4)}. Which is this event?`, [
      ...events.map((name) => choice(`Only ${quote(name)}`, asOnly(header, name))),
      choice('Every ticket is for this event', ...ignored),
    ]),
  );
  return rows;
}

/**
 * Choosing this event's rows gives the words of that file to other events. A word that turns up
 * later may be this event's in another spelling, and its guest would then be in none.
 * @param {Column} column
 * @param {Sheet} sheet
 */
function askAboutNewWords(column, { rows, answers, earlier = [], learnt, problems }) {
  const { header } = column;
  const only = allAbout(answers, 'only');
  const before = allAbout(earlier, 'only').filter(({ of }) => of === header);
  const others = meaningsUnder(answers, column, (is) => is === OTHER_EVENT);
  const isChosenNow = before.length === 0 || others.has(ANY);
  const texts = new Map(rows.map((row) => [wordKey(textAt(row, column)), row]));
  for (const [key, row] of texts) {
    const text = textAt(row, column);
    if (others.has(key) || only.some(({ word }) => wordKey(word) === key)) continue;
    const elsewhere = asValue(header, text, OTHER_EVENT);
    if (isChosenNow || before.some(({ word }) => wordKey(word) === key)) learnt.push(elsewhere);
    else {
      const choices = [
        choice('Yes', ...only, asOnly(header, text)),
        choice('No, leave them out', elsewhere),
      ];
      const question = `Are the rows with ${text ? quote(text) : 'nothing'} under ${quote(header)} for this event?`;
      problems.add(new Problem(question, choices), row.number, filledCells(row).join(', '));
    }
  }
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
    if (sizes[index] > 2 && sizes[index] * 2 > usualSize && addressIndex(row) >= 0) return false;
    const isWordy = areNamesPlain && isProse(row);
    if (index >= footer) return isWordy || sizes[index] === 1 || sizes[index] < usualSize;
    const isLast = index >= rows.length - LONGEST_FOOTNOTE;
    if (sizes[index] > 1) return isLast && isWordy && sizes[index] < usualSize;
    return isFull || (usualSize > 1 ? isProse(row) : isWordy && isLast);
  });
}

/**
 * Leaves out the rows that the organizer has said are no guests, and asks about other odd ones.
 * @param {Sheet} sheet
 */
export function withoutFootnotes(sheet) {
  const { rows, mapping, answers, makesCodes, problems, rowAnswers, saidOfRow } = sheet;
  const [codeColumn] = mapping.code;
  const mayMakeCodes = makesCodes || (!codeColumn && !headersFor(answers, 'code'));
  const odd = new Set(mayMakeCodes ? oddRows(rows) : []);
  return rows.filter((row) => {
    const isOdd = odd.has(row) && !(codeColumn && textAt(row, codeColumn));
    const answer = saidOfRow(row, isOdd && Boolean(rowAnswers['*=guest']));
    if (answer || !isOdd) return answer !== 'skip';
    const text = `Is row ${row.number} a guest? It has only ${listSome(filledCells(row), quote, 3)}.`;
    problems.ask(
      new Problem(text, [
        choice('No, leave it out', asRow(row.number, 'skip')),
        choice('Yes', asRow(row.number, 'guest')),
        ...(odd.size > 1 ? [choice('Yes, as is every such row', asRow(ANY, 'guest'))] : []),
      ]),
    );
    return false;
  });
}

/**
 * Asks about rows that may be one family's, sent twice. A list with neither times of sending nor
 * seats has a row for each person, so namesakes are usual there.
 * @param {Sheet} sheet
 * @param {boolean} isForm It has the time at which each row was sent.
 */
export function askAboutRepeats({ rows, mapping, problems, rowAnswers, saidOfRow }, isForm) {
  const hasSeats = mapping.partySize.length + mapping.companions.length > 0;
  if (!isForm && !hasSeats) return;
  const nameOf = (/** @type {Row} */ row) =>
    mapping.holderName
      .flat()
      .map((column) => textAt(row, column))
      .join(' ')
      .trim();
  /** @type {Map<string, Row[]>} */
  const bySender = new Map();
  for (const row of rows) {
    const address = row.cells[addressIndex(row)]?.trim().toLowerCase() ?? '';
    const name = wordKey(nameOf(row));
    const sender = isForm && hasSeats && address ? address : `${name}\n${address}`;
    if (name && (isForm || address) && !bySender.get(sender)?.push(row))
      bySender.set(sender, [row]);
  }
  const needsCode = (/** @type {Row} */ row) => !mapping.code.some((column) => textAt(row, column));
  const repeats = [...bySender.values()].filter(
    (same) =>
      same.length > 1 &&
      same.filter((row) => needsCode(row) && !saidOfRow(row, Boolean(rowAnswers['*=guest'])))
        .length > 0,
  );
  const shown = [
    mapping.partySize,
    mapping.companions,
    mapping.date,
    mapping.status,
    mapping.note,
  ].flat();
  for (const same of repeats.slice(0, 5 * LONGEST_LIST)) {
    const keep = (/** @type {Row} */ kept) =>
      choice(
        `Keep only row ${kept.number}: ${listSome([nameOf(kept), ...shown.map((column) => textAt(kept, column))].filter(Boolean), quote)}`,
        ...same.filter((row) => row !== kept).map((row) => asRow(row.number, 'skip')),
      );
    const text = `Rows ${listSome(same, ({ number }) => String(number))} may all be from ${quote(nameOf(same[0]))}. Which count?`;
    problems.ask(
      new Problem(text, [
        ...same.slice(-LONGEST_LIST).reverse().map(keep),
        choice('Each gets its own ticket', ...same.map((row) => asRow(row.number, 'guest'))),
        ...(repeats.length > 1 ? [choice('So does every such row', asRow(ANY, 'guest'))] : []),
      ]),
    );
  }
}

/**
 * Makes the function that gives the organizer's word on a row. It is remembered by the row's hash,
 * so it holds when the row moves.
 * @param {Pick<Sheet, 'rows' | 'answers' | 'rowAnswers' | 'rowHash' | 'learnt'>} sheet
 * @returns {Sheet['saidOfRow']}
 */
export function rowMemory({ rows, answers, rowAnswers, rowHash, learnt }) {
  const known = new Map(allAbout(answers, 'knownRow').map(({ of, is }) => [of, is]));
  if (known.size + Object.keys(rowAnswers).length === 0) return () => undefined;
  // Rows that are alike in every cell are told apart by their order.
  const seen = new Map();
  const keys = new Map(
    rows.map((row) => {
      const hash = rowHash(row);
      const before = seen.get(hash) ?? 0;
      seen.set(hash, before + 1);
      return [row, before ? `${hash}.${before}` : hash];
    }),
  );
  return (row, isGuestUnlessKnown) => {
    const [of = '', given] = [keys.get(row), rowAnswers[row.number]];
    const is = given
      ? given === 'skip'
        ? given
        : 'guest'
      : (known.get(of) ?? (isGuestUnlessKnown ? 'guest' : undefined));
    if (is && is !== known.get(of)) learnt.push({ about: 'knownRow', of, is });
    if (is) known.set(of, is);
    return is;
  };
}
