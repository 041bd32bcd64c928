/** E-mail addresses tell guests of one name apart, and never go to phones. */

const WHOLE_CELL = /^[^\s@]+@[^\s@]+$/;
/** It begins only where a word does, so that a long word is read once. */
const IN_TEXT =
  /[<(]?(?<![^\s<>(),;:])(?:mailto:)?[^\s<>(),;:@＠]+[@＠][\p{L}\p{N}.-]+\.\p{L}{2,}[>)]?/gu;

/** @param {string} text */
export function withoutAddresses(text) {
  if (!/[@＠]/.test(text)) return text;
  const rest = text.replace(IN_TEXT, '');
  return rest === text
    ? text
    : rest
        .replace(/ +/g, ' ')
        .replace(/^[\s,;]+|[ ,;]$/g, '')
        .trim();
}

/**
 * The first cell of a row that is an address, else -1.
 * @param {import('./headers.js').Row} row
 */
export const addressIndex = ({ cells }) =>
  cells.findIndex((cell) => cell.includes('@') && WHOLE_CELL.test(cell.trim()));
