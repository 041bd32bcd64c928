/** Gives a meaning to each word in the columns of statuses and check-ins, or asks for one. */
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { LONGEST_LIST, quote } from '../wording.js';
import { checkInReader } from './checkIns.js';
import { textAt } from './headers.js';
import { option } from './optionText.js';
import { choice, Problem } from './problems.js';
import { answerOf, standingOf, statusReader } from './statuses.js';
import { wordKey } from './vocabulary.js';

/** @import {Column} from './headers.js' */
/** @import {Value} from './answers.js' */
/** @typedef {import('./statuses.js').Standing | import('./checkIns.js').Mark[] | Problem} Reading */
/** @typedef {(text: string) => Reading | undefined} WordReader Undefined for an unknown word. */
/** @typedef {{column: Column, isCheckIn: boolean, readings: Map<string, Reading | undefined>}} Words */

export const MEANINGS = /** @type {const} */ ([...TICKET_STATUSES, 'checkedIn']);
export const MEANING_HINT = `For MEANING, write one of ${MEANINGS.join(', ')}.`;
/** In a value, stands for all that is written in a column and has no other meaning. */
const ANY = '*';
/** @type {Record<import('./answers.js').Meaning, string>} */
const MEANING_LABELS = {
  valid: 'The ticket is valid',
  void: 'It is unpaid or cancelled',
  refunded: 'It is refunded',
  revoked: 'It is blocked',
  checkedIn: 'The guest is already checked in',
};

/**
 * One star stands for a column's dates, and one word for its other spellings.
 * @param {string[]} words
 */
function distinct(words) {
  const isNumbered = (/** @type {string} */ word) => /[1-9]/.test(word);
  const areDates = words.some((word) => isNumbered(word) && /\d{4}|\d\D\d/.test(word));
  const listed = areDates ? [ANY, ...words.filter((word) => !isNumbered(word))] : words;
  const unique = [...new Map(listed.map((word) => [wordKey(word), word])).values()];
  const blanks = unique.filter((word) => !wordKey(word));
  const filled = unique.filter((word) => wordKey(word));
  const longest = 2 * LONGEST_LIST;
  return [...filled.slice(0, longest), ...(filled.length > longest ? [ANY] : []), ...blanks];
}

/**
 * The options that would give these words a meaning.
 * @param {Column} column
 * @param {string[]} words
 */
export function valueOptions({ header }, words) {
  return distinct(words)
    .map((word) => option('--value', `${header}:${word}=MEANING`))
    .join(' ');
}

/**
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {{readingsOf: (row: import('./headers.js').Row) => Reading[], values: Value[]}} The
 *   values come back each with the header that it was applied under.
 */
export function readWords(sheet) {
  const { rows, mapping, answers, problems } = sheet;
  /** @type {Words[]} */
  const all = [...mapping.status, ...mapping.checkedInAt].map((column) => {
    const isCheckIn = mapping.checkedInAt.includes(column);
    const read = isCheckIn ? checkInReader(column, sheet) : statusReader(column);
    const texts = new Set(rows.map((row) => textAt(row, column)));
    return { column, isCheckIn, readings: new Map([...texts].map((text) => [text, read(text)])) };
  });

  const placed = answers.values.flatMap((value) =>
    value.header ? value : place(value, all, problems),
  );
  const values = [
    ...new Map(placed.map((value) => [`${value.header}\n${wordKey(value.word)}`, value])).values(),
  ];
  for (const words of all) {
    const own = values.filter(({ header }) => header === words.column.header);
    settle(words, new Map(own.map(({ word, meaning }) => [wordKey(word), meaning])));
  }

  const readingsOf = (/** @type {import('./headers.js').Row} */ row) =>
    all.map(({ column, readings }) => {
      const text = textAt(row, column);
      const reading = readings.get(text) ?? 'unstated';
      if (reading instanceof Problem) problems.add(reading, row.number, text);
      return reading;
    });
  return { readingsOf, values };
}

/**
 * Finds the column that a value with no header is meant for. "Ja" may stand under both "paid" and
 * "blocked": it is then applied to neither.
 * @param {Value} value
 * @param {Words[]} all
 * @param {import('./problems.js').Problems} problems
 * @returns {Value[]}
 */
function place(value, all, problems) {
  const key = wordKey(value.word);
  const found = all.flatMap(({ column, readings }) =>
    [...readings]
      .filter(([text]) => wordKey(text) === key)
      .map(([, reading]) => ({ column, reading })),
  );
  const open = found.filter(({ reading }) => reading === undefined);
  const headers = new Set((open.length > 0 ? open : found).map(({ column }) => column.header));
  // The next file may have the word.
  const statuses = all.filter(({ isCheckIn }) => !isCheckIn);
  if (headers.size === 0 && statuses.length === 1) headers.add(statuses[0].column.header);
  if (headers.size <= 1 || (key !== '' && standingOf(value.word))) {
    return [...headers].map((header) => ({ ...value, header }));
  }
  const options = [...headers].map((header) =>
    option('--value', `${header}:${value.word}=MEANING`),
  );
  problems.ask(
    new Problem(
      `${quote(value.word)} stands in several columns. In place of ` +
        `${option('--value', `${value.word}=${value.meaning}`)}, say what it means in each:\n` +
        `  ${options.join(' ')}`,
    ),
  );
  return [];
}

/**
 * Lays the given meanings over the known ones, and turns each word that has none into a problem.
 * @param {Words} words
 * @param {Map<string, import('./answers.js').Meaning>} given By `wordKey`.
 */
function settle({ column, isCheckIn, readings }, given) {
  for (const [text, known] of given.size > 0 ? readings : []) {
    const isAny = known === undefined && wordKey(text) !== '';
    const meaning = given.get(wordKey(text)) ?? (isAny ? given.get(ANY) : undefined);
    if (meaning) readings.set(text, isCheckIn && meaning === 'valid' ? 'unstated' : meaning);
  }
  const texts = [...readings.keys()];
  const open = texts.filter((text) => readings.get(text) === undefined);

  // Where a tick or a word of the organizer's own makes a ticket valid, an empty cell may be its no.
  const mayBeTick = (/** @type {string} */ text) =>
    answerOf(text) !== false && !standingOf(text) && (readings.get(text) ?? 'valid') === 'valid';
  const isTicked = [...given].some(([word, meaning]) => meaning === 'valid' && mayBeTick(word));
  if (!isCheckIn && !given.has('') && (isTicked || texts.some(mayBeTick))) {
    open.push(...texts.filter((text) => !wordKey(text) && readings.get(text) === 'unstated'));
  }
  if (open.length === 0) return;

  const problem = wordQuestion(column, open, isCheckIn);
  for (const text of open) readings.set(text, problem);
}

/**
 * A refusal lists all the words, and a terminal asks about the first.
 * @param {Column} column
 * @param {string[]} open
 * @param {boolean} isCheckIn
 */
function wordQuestion(column, open, isCheckIn) {
  const { header } = column;
  const words = distinct(open);
  const [word] = words;
  /** @type {(word: string, meaning: string) => import('./problems.js').Option} */
  const value = (text, meaning) => ['--value', `${header}:${text}=${meaning}`];
  const labels = isCheckIn
    ? { ...MEANING_LABELS, valid: 'The guest is not checked in' }
    : MEANING_LABELS;
  const choices = [
    ...Object.entries(labels).map(([meaning, label]) => choice(label, value(word, meaning))),
    ...(words.length > LONGEST_LIST
      ? [choice(`${labels.valid}, here and for every other unknown word`, value(ANY, 'valid'))]
      : []),
    choice('Nothing: leave the whole column unread', ['--ignore', header]),
  ];
  const example = open.find((text) => /\d/.test(text)) ?? word;
  const cell = word === ANY ? `a cell such as ${quote(example)}` : word && quote(word);
  return new Problem(`What does ${cell || 'an empty cell'} mean under ${quote(header)}?`, choices, {
    listed:
      `Column ${quote(header)} has cells that are no known status. Say what each means:\n` +
      `  ${valueOptions(column, open)}\n  ${MEANING_HINT}\n` +
      `  If it says nothing about entry: ${option('--ignore', header)}`,
  });
}
