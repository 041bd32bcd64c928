import { PARTY_LIMIT } from '../../rules/limits.js';
import { cellReader, meaningsUnder, wordQuestions } from './cellWords.js';
import { textAt } from './headers.js';
import { answerOf, isBlank, wordKey } from './vocabulary.js';

/** Such as 4, 4.0, +1 or "4 people". */
const PEOPLE = /^\+?(\d+)([.,]0+)?( \p{L}+)?$/u;
const ASKING = {
  kind: 'number of people',
  hint: 'For MEANING, write a number.',
  meanings: [...Array.from({ length: 10 }, (_, n) => [`${n + 1}`, `${n + 1}`]), ['0', 'Nobody']],
};

/**
 * Makes the function that gives how many people a row's ticket admits, where the file says so.
 * None is for a guest who is not coming, which needs their row's status or the organizer's word.
 * @param {import('./readTicketFile.js').Sheet} sheet
 * @returns {(row: import('./headers.js').Row, isRefused: boolean) => number | undefined}
 */
export function partyReader(sheet) {
  const { mapping, answers, problems, isGuestList } = sheet;
  const readers = [...mapping.partySize, ...mapping.companions].map((column) => {
    const given = meaningsUnder(answers, column, (meaning) => /^\d+$/.test(meaning));
    const countOf = cellReader(sheet, column, ASKING, (text) => {
      const isNone = isBlank(text) || answerOf(text) === false;
      return given.get(wordKey(text)) ?? (isNone ? '0' : PEOPLE.exec(text.normalize('NFKC'))?.[1]);
    });
    return { column, given, countOf };
  });
  // A guest who writes "None" under the seats does not ask for one.
  const isEmpty = isGuestList ? (/** @type {string} */ text) => !wordKey(text) : isBlank;

  return (row, isRefused) => {
    if (readers.length === 0) return undefined;
    // Several columns add up, as adults and children do.
    let people = mapping.partySize.every((column) => isEmpty(textAt(row, column))) ? 1 : 0;
    for (const { countOf } of readers) people += Number(countOf(row));
    if (people > PARTY_LIMIT)
      problems.add(`A party is 1 to ${PARTY_LIMIT} people.`, row.number, String(people));
    if (people !== 0) return people <= PARTY_LIMIT ? people : undefined;
    const { column, given } = readers.find((r) => !isEmpty(textAt(row, r.column))) ?? readers[0];
    const text = textAt(row, column);
    if (!isRefused && !given.has(wordKey(text)))
      problems.add(wordQuestions(column, [text], ASKING)(text), row.number, text);
    return 0;
  };
}
