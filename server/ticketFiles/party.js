import { PARTY_LIMIT } from '../../rules/limits.js';
import { meaningsUnder, wordQuestions } from './cellWords.js';
import { textAt } from './headers.js';
import { Problem } from './problems.js';
import { answerOf, standingOf } from './statuses.js';
import { wordKey } from './vocabulary.js';

/** Such as 4, 4.0, +1 or "4 people". */
const PEOPLE = /^\+?(\d+)([.,]0+)?( \p{L}+)?$/u;
const NUMBERS_OFFERED = 10;
const TOO_MANY = new Problem(`A party is 1 to ${PARTY_LIMIT} people.`);

/** @param {string} meaning */
export const isNumber = (meaning) => /^\d+$/.test(meaning);
/** @param {string} text */
const isBlank = (text) => standingOf(text) === 'unstated';

/**
 * Makes the function that gives how many people a row's ticket admits, where the file says so.
 * None is for a guest who is not coming, which needs their row's status or the organizer's word.
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {(row: import('./headers.js').Row, isRefused: boolean) => number | undefined}
 */
export function partyReader({ rows, mapping: { partySize, companions }, answers, problems }) {
  /** @type {[string, string][]} */
  const meanings = Array.from({ length: NUMBERS_OFFERED }, (_, n) => [`${n + 1}`, `${n + 1}`]);
  meanings.push(['0', 'Nobody']);
  const readers = [...partySize, ...companions].map((column) => {
    const given = meaningsUnder(answers, column, isNumber);
    const numberOf = (/** @type {string} */ text) =>
      Number(
        given.get(wordKey(text)) ??
          (isBlank(text) || answerOf(text) === false
            ? 0
            : PEOPLE.exec(text.normalize('NFKC'))?.[1]),
      );
    const texts = [...new Set(rows.map((row) => textAt(row, column)))];
    const counts = new Map(texts.map((text) => [text, numberOf(text)]));
    const asking = { kind: 'number of people', hint: 'For MEANING, write a number.', meanings };
    const unknown = texts.filter((text) => Number.isNaN(counts.get(text)));
    return { column, given, counts, asking, questionOf: wordQuestions(column, unknown, asking) };
  });

  return (row, isRefused) => {
    if (readers.length === 0) return undefined;
    // Several columns add up, as adults and children do.
    let people = partySize.every((column) => isBlank(textAt(row, column))) ? 1 : 0;
    for (const { column, counts, questionOf } of readers) {
      const text = textAt(row, column);
      const number = counts.get(text) ?? 0;
      if (Number.isNaN(number)) problems.add(questionOf(text), row.number, text);
      people += number;
    }
    if (people > PARTY_LIMIT) problems.add(TOO_MANY, row.number, String(people));
    if (people !== 0) return people <= PARTY_LIMIT ? people : undefined;
    const { column, given, asking } =
      readers.find((r) => !isBlank(textAt(row, r.column))) ?? readers[0];
    const text = textAt(row, column);
    if (!isRefused && !given.has(wordKey(text))) {
      problems.add(wordQuestions(column, [text], asking)(text), row.number, text);
    }
    return 0;
  };
}
