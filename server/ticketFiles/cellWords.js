/** Reads each different word of a column once, and asks what the unknown ones mean. */
import { count, LONGEST_LIST, quote } from '../wording.js';
import { allAbout, ANY_DATE, asColumn, asValue, keyOfWord, optionsText } from './answers.js';
import { textAt, textsOf } from './headers.js';
import { choice, Problem } from './problems.js';
import { wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/**
 * How to ask about a column's words. `wordOf` lets several texts share one answer.
 * @typedef {{kind: string, hint: string, meanings: string[][], wordOf?: (text: string) => string}} Asking
 */

const MOST_WORDS = 2 * LONGEST_LIST;

/** @param {string[]} words Each is kept in one of its spellings, and the empty one comes last. */
const distinct = (words) =>
  [...new Map(words.map((word) => [keyOfWord(word), word])).values()].sort(
    (a, b) => Number(!wordKey(a)) - Number(!wordKey(b)),
  );

/** @type {(column: Column, words: string[]) => string} The options that would give them meanings. */
export function valueOptions({ header }, words) {
  const shown = distinct(words).slice(0, MOST_WORDS);
  return optionsText(shown.map((word) => asValue(header, word, 'MEANING')));
}

/**
 * What the organizer has said of a column's words, by `keyOfWord`.
 * @param {import('./answers.js').Answer[]} answers
 * @param {Column} column
 * @param {(meaning: string) => boolean} isOfKind
 */
export const meaningsUnder = (answers, { header }, isOfKind) =>
  new Map(
    allAbout(answers, 'value')
      .filter(({ of, is }) => (of === header || !of) && isOfKind(is))
      .map(({ word, is }) => [keyOfWord(word), is]),
  );

/**
 * Makes a question for each unknown text of a column. A refusal lists them together.
 * @type {(column: Column, unknown: string[], asking: Asking) => (text: string) => Problem}
 */
export function wordQuestions(column, unknown, { kind, hint, meanings, wordOf = String }) {
  const { header } = column;
  const words = distinct(unknown.map(wordOf));
  const unread = choice('Nothing: leave the whole column unread', asColumn('nothing', header));
  const listed =
    `Column ${quote(header)} has cells that are no known ${kind}. Say what each means:\n` +
    `  ${valueOptions(column, words)}\n  ${hint}\n` +
    `  If it says nothing about entry: ${optionsText(unread.answers)}`;
  const more = `Column ${quote(header)} has ${count(words.length - MOST_WORDS)} more unknown words.`;
  const later = new Problem(more, [choice('Ask about them next'), unread], { listed });
  const byKey = new Map();
  for (const word of words.filter((text, place) => place < MOST_WORDS || !text)) {
    const cell = word === ANY_DATE ? 'a date' : word ? quote(word) : 'an empty cell';
    const choices = meanings.map(([is, label]) => choice(label, asValue(header, word, is)));
    const text = `What does ${cell} mean under ${quote(header)}?`;
    byKey.set(keyOfWord(word), new Problem(text, [...choices, unread], { listed }));
  }
  return (text) => byKey.get(keyOfWord(wordOf(text))) ?? later;
}

/**
 * Makes the function that gives what a row's cell means, or undefined once it has noted a problem.
 * @template T
 * @param {import('./readTicketFile.js').Sheet} sheet
 * @param {Column} column
 * @param {Asking} asking
 * @param {(text: string) => T | Problem | undefined} read Undefined is for an unknown word.
 * @returns {(row: Row) => T | undefined}
 */
export function cellReader({ rows, problems }, column, asking, read) {
  const readings = new Map(textsOf(rows, column).map((text) => [text, read(text)]));
  const unknown = [...readings.keys()].filter((text) => readings.get(text) === undefined);
  const questionOf = wordQuestions(column, unknown, asking);
  for (const text of unknown) readings.set(text, questionOf(text));
  return (row) => {
    const text = textAt(row, column);
    const reading = readings.get(text);
    if (!(reading instanceof Problem)) return reading;
    problems.add(reading, row.number, text);
  };
}
