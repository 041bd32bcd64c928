import { cached } from '../cached.js';
import { answerOf, isBlank } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */

/** Under these, the text speaks for itself. */
const BARE_HEADER = /^(notes?|comments?|remarks?|check.?in text)$/i;
/** "Table number" and "Seat name" are worded as "Table" and "Seat". */
const HEADER_TAIL = /(?<=^(table|seat))[ _]?(name|number|no\.?|#)$|(?<=^seating) location \d$|:$/i;
/** Data tools write 14 as 14.0. */
export const WHOLE_NUMBER_TAIL = /(?<=^\d+)\.0$/;
/** Such as 14, B or 12a, which follow their label with no colon. */
const PLACE = /^(\p{Lu}{0,2}-?\d+\p{L}?|\p{Lu})$/u;

/**
 * Makes the function that gives a row's notes, such as "Table 14", one a line.
 * @param {Column[]} columns
 * @param {(row: Row, column: Column) => string} cellOf
 * @returns {(row: Row) => string | undefined} Undefined when the file has no column of notes.
 */
export function noteReader(columns, cellOf) {
  if (columns.length === 0) return () => undefined;
  const inOrder = columns.toSorted((a, b) => a.index - b.index);
  const linesOf = inOrder.map((column) => cached(lineOf.bind(null, column)));
  const wholeSeat = columns.find(({ role }) => role === 'seatName');

  return (row) => {
    const hasWholeSeat = wholeSeat && cellOf(row, wholeSeat);
    const lines = inOrder.map((column, place) =>
      hasWholeSeat && column.role === 'seat' && !column.named
        ? ''
        : linesOf[place](cellOf(row, column)),
    );
    return lines.filter(Boolean).join('\n');
  };
}

/** @type {(column: Column, cell: string) => string} */
function lineOf({ header, role }, cell) {
  const text = cell.replace(/\s+/g, ' ').replace(WHOLE_NUMBER_TAIL, '');
  if (isBlank(text)) return '';
  if (role === 'attention') return answerOf(text) === false ? '' : header;
  const label = header.replace(/\s+/g, ' ').replace(HEADER_TAIL, '');
  const hasLabel = ` ${text} `.toLowerCase().includes(` ${label.toLowerCase()} `);
  if (hasLabel || BARE_HEADER.test(label)) return text;
  return `${label}${PLACE.test(text) || label.endsWith('?') ? '' : ':'} ${text}`;
}
