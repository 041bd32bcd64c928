/** Gives a meaning to each word in the columns of statuses and check-ins, or asks for one. */
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { checkInReader } from './checkIns.js';
import { textAt } from './headers.js';
import { Problem } from './problems.js';
import { answerOf, isRefusal, standingOf, statusReader } from './statuses.js';
import { LONGEST_LIST, option, quote, wordKey } from './wording.js';

/** @import {Column} from './headers.js' */
/** @import {Value} from './answers.js' */
/** @typedef {import('./statuses.js').Standing | number | Problem} Reading A number is a check-in's time. */
/** @typedef {(text: string) => Reading | undefined} WordReader Undefined for an unknown word. */
/** @typedef {{column: Column, isCheckIn: boolean, readings: Map<string, Reading | undefined>}} Words */

export const MEANINGS = /** @type {const} */ ([...TICKET_STATUSES, 'checkedIn']);
export const MEANING_HINT = `For MEANING, write one of ${MEANINGS.join(', ')}.`;
/** In a value, stands for all that is written in a column and has no other meaning. */
const ANY = '*';

/**
 * The options that would give these words a meaning.
 * @param {Column} column
 * @param {string[]} words
 */
export function valueOptions({ header }, words) {
  const areDates = words.some((word) => /\d{4}|\d\D\d/.test(word));
  const listed = areDates ? [ANY, ...words.filter((word) => !/\d/.test(word))] : words;
  return [...new Map(listed.map((word) => [wordKey(word), word])).values()]
    .slice(0, 2 * LONGEST_LIST)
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
    const read = (isCheckIn ? checkInReader : statusReader)(column, sheet);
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
    `${quote(value.word)} stands in several columns. In place of ` +
      `${option('--value', `${value.word}=${value.meaning}`)}, say what it means in each:\n` +
      `  ${options.join(' ')}`,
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
    const meaning = given.get(wordKey(text)) ?? (known === undefined ? given.get(ANY) : undefined);
    if (meaning) readings.set(text, isCheckIn && meaning === 'valid' ? 'unstated' : meaning);
  }
  const texts = [...readings.keys()];
  const open = texts.filter((text) => readings.get(text) === undefined);

  // Where a column only ever says yes, an empty cell may be its no.
  const filled = texts.filter(Boolean);
  const mayBeTick = (/** @type {string} */ text) =>
    answerOf(text) !== false && !standingOf(text) && (readings.get(text) ?? 'valid') === 'valid';
  const isOneWord = new Set(filled.map(wordKey)).size === 1 || given.has(ANY);
  if (!isCheckIn && readings.has('') && !given.has('') && isOneWord && filled.every(mayBeTick)) {
    if (![...readings.values()].some(isRefusal) && filled.length > 0) open.push('');
  }
  if (open.length === 0) return;

  const problem = new Problem(
    `Column ${quote(column.header)} has cells that are no known status. Say what each means:\n` +
      `  ${valueOptions(column, open)}\n  ${MEANING_HINT}`,
  );
  for (const text of open) readings.set(text, problem);
}
