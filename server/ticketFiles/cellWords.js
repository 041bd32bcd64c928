/** Gives a meaning to each word in the columns of statuses and check-ins, and asks about unknown words in any column. */
import { GIVEN_STATUSES } from '../domain/tickets/ticketSource.js';
import { count, LONGEST_LIST, quote } from '../wording.js';
import { allAbout, ANY, ANY_DATE, ANY_NUMBER, asColumn, asValue, keyOfWord } from './answers.js';
import { checkInReader } from './checkIns.js';
import { dateReader } from './dates.js';
import { textAt } from './headers.js';
import { optionOf, optionsText } from './optionText.js';
import { choice, Problem } from './problems.js';
import { answerOf, standingOf, statusReader } from './statuses.js';
import { wordKey } from './vocabulary.js';

/** @import {Column} from './headers.js' */
/** @import {Answer} from './answers.js' */
/** @typedef {import('./statuses.js').Standing | import('./checkIns.js').Mark[] | Problem} Reading */
/** @typedef {(text: string) => Reading | undefined} WordReader Undefined for an unknown word. */
/** @typedef {{column: Column, isCheckIn: boolean, readings: Map<string, Reading | undefined>}} Words */

export const MEANINGS = /** @type {const} */ ([...GIVEN_STATUSES, 'checkedIn']);
export const MEANING_HINT = `For MEANING, write one of ${MEANINGS.join(', ')}.`;
/** @type {[meaning: (typeof MEANINGS)[number], label: string][]} */
const STATUS_CHOICES = [
  ['unpaid', 'It is unpaid'],
  ['void', 'It is cancelled, or the guest is not coming'],
  ['refunded', 'It is refunded'],
  ['revoked', 'It is blocked'],
  ['checkedIn', 'The guest is already checked in'],
];
const MOST_WORDS = 2 * LONGEST_LIST;

const readDate = dateReader('utc');

/** @param {string} meaning */
export const isStatusMeaning = (meaning) => MEANINGS.some((known) => known === meaning);

/** @param {string} text In a column of statuses, one answer serves all cells that are just a date. */
const statusWordOf = (text) => (readDate(text).length > 0 ? ANY_DATE : text);

/**
 * Each word in one of its spellings, and the empty one last.
 * @param {string[]} words
 */
const distinct = (words) =>
  [...new Map(words.map((word) => [keyOfWord(word), word])).values()].sort(
    (a, b) => Number(!wordKey(a)) - Number(!wordKey(b)),
  );

/** @type {(column: Column, words: string[]) => string} */
const valueOptions = ({ header }, words) =>
  optionsText(words.slice(0, MOST_WORDS).map((word) => asValue(header, word, 'MEANING')));

/** @type {(column: Column, texts: string[]) => string} The options that would make statuses of these. */
export const statusOptions = (column, texts) =>
  valueOptions(column, distinct(texts.map(statusWordOf)));

/**
 * What the organizer has said of a column's words.
 * @param {Answer[]} answers
 * @param {Column} column
 * @param {(meaning: string) => boolean} isOfKind
 * @returns {Map<string, string>} By `keyOfWord`.
 */
export const meaningsUnder = (answers, { header }, isOfKind) =>
  new Map(
    allAbout(answers, 'value')
      .filter(({ of, is }) => (of === header || !of) && isOfKind(is))
      .map(({ word, is }) => [keyOfWord(word), is]),
  );

/**
 * Makes a question for each unknown word of a column. A refusal lists them together.
 * @param {Column} column
 * @param {string[]} unknown
 * @param {{kind: string, hint: string, meanings: [meaning: string, label: string][]}} asking
 * @returns {(word: string) => Problem}
 */
export function wordQuestions(column, unknown, { kind, hint, meanings }) {
  const { header } = column;
  const words = distinct(unknown);
  const unread = choice('Nothing: leave the whole column unread', asColumn('nothing', header));
  const listed =
    `Column ${quote(header)} has cells that are no known ${kind}. Say what each means:\n` +
    `  ${valueOptions(column, words)}\n  ${hint}\n` +
    `  If it says nothing about entry: ${optionsText(unread.answers)}`;
  const byKey = new Map(
    words
      .filter((word, place) => place < MOST_WORDS || !word)
      .map((word) => {
        const cell = word === ANY_DATE ? 'a date' : word ? quote(word) : 'an empty cell';
        const choices = meanings.map(([meaning, label]) =>
          choice(label, asValue(header, word, meaning)),
        );
        const text = `What does ${cell} mean under ${quote(header)}?`;
        return [keyOfWord(word), new Problem(text, [...choices, unread], { listed })];
      }),
  );
  const more = `Column ${quote(header)} has ${count(words.length - MOST_WORDS)} more unknown words.`;
  const later = new Problem(more, [choice('Ask about them next'), unread], { listed });
  return (word) => byKey.get(keyOfWord(word)) ?? later;
}

/**
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {{readingsOf: (row: import('./headers.js').Row) => Reading[], values: Answer[]}} The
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

  const values = answers
    .filter(({ about, is }) => about === 'value' && isStatusMeaning(is))
    .flatMap((value) => (value.of ? value : place(value, all, problems)));
  for (const words of all) settle(words, meaningsUnder(values, words.column, isStatusMeaning));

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
 * @param {Answer} value
 * @param {Words[]} all
 * @param {import('./problems.js').Problems} problems
 * @returns {Answer[]}
 */
function place(value, all, problems) {
  const { word = '' } = value;
  const key = wordKey(word);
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
  if (headers.size <= 1 || (key !== '' && standingOf(word))) {
    return [...headers].map((of) => ({ ...value, of }));
  }
  const options = optionsText([...headers].map((header) => asValue(header, word, 'MEANING')));
  problems.ask(
    new Problem(
      `${quote(word)} stands in several columns. In place of ${optionOf(value)}, ` +
        `say what it means in each:\n  ${options}`,
    ),
  );
  return [];
}

/**
 * Lays the given meanings over the known ones, and turns each word that has none into a problem.
 * @param {Words} words
 * @param {Map<string, string>} given
 */
function settle({ column, isCheckIn, readings }, given) {
  for (const [text, known] of given.size > 0 ? readings : []) {
    const isOpen = known === undefined && wordKey(text) !== '';
    const kinds = isOpen ? [statusWordOf(text), /\d/.test(text) ? ANY_NUMBER : ANY, ANY] : [];
    const meaning = /** @type {(typeof MEANINGS)[number] | undefined} */ (
      [text, ...kinds].map((word) => given.get(keyOfWord(word))).find(Boolean)
    );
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

  const valid = isCheckIn ? 'The guest is not checked in' : 'The ticket is valid';
  const questionOf = wordQuestions(column, open.map(statusWordOf), {
    ...{ kind: 'status', hint: MEANING_HINT },
    meanings: [['valid', valid], ...STATUS_CHOICES],
  });
  for (const text of open) readings.set(text, questionOf(statusWordOf(text)));
}
