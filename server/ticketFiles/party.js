import { PARTY_LIMIT } from '../../rules/limits.js';
import { quote } from '../wording.js';
import { textAt } from './headers.js';
import { asColumn, choice, Problem } from './problems.js';
import { answerOf, standingOf } from './statuses.js';

/** Such as 4, 4.0, +1 or "4 people". */
const PEOPLE = /^\+?(\d+)([.,]0+)?( \p{L}+)?$/u;

/**
 * Makes the function that gives how many people a row's ticket admits, where the file says so.
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {(row: import('./headers.js').Row) => number | undefined}
 */
export function partyReader({ mapping: { partySize, companions }, problems }) {
  const columns = [...partySize, ...companions];
  const unclear = columns.map(
    ({ header }) =>
      new Problem(
        `Column ${quote(header)} has cells that give no party of 1 to ${PARTY_LIMIT} people. ` +
          'Write each as a number.',
        [
          choice(
            'Only if each ticket is for one person, and the card should show the text',
            ...[asColumn('partySize', ''), asColumn('note', header)],
          ),
        ].filter(() => columns.length === 1 && !columns[0].named && companions.length === 0),
      ),
  );

  return (row) => {
    if (columns.length === 0) return undefined;
    // Several columns add up, as adults and children do.
    const texts = columns.map((column) => textAt(row, column).normalize('NFKC'));
    const isBlank = (/** @type {string} */ text) => standingOf(text) === 'unstated';
    const counts = texts.map((text) =>
      isBlank(text) || answerOf(text) === false ? 0 : Number(PEOPLE.exec(text)?.[1]),
    );
    const guest = texts.slice(0, partySize.length).every(isBlank) ? 1 : 0;
    const people = counts.reduce((sum, number) => sum + number, guest);
    if (people >= 1 && people <= PARTY_LIMIT) return people;
    const index = Math.max(counts.findIndex(Number.isNaN), 0);
    problems.add(unclear[index], row.number, texts[index]);
    return undefined;
  };
}
