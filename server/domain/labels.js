import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { Refusal } from './refusal.js';

/**
 * Whether text is one line that any database can store and any terminal can show.
 * @param {string} text
 */
export const isPrintable = (text) => !/[\p{Cc}\p{Cs}]/u.test(text);

/**
 * Reads a name that people will see on a screen.
 * @param {string} text
 * @param {string} what Begins the refusal, as in "A door's name".
 */
export function checkLabel(text, what) {
  const label = text.trim();
  if (label && label.length <= LABEL_MAX_LENGTH && isPrintable(label)) return label;
  throw new Refusal('invalid', `${what} is 1 to ${LABEL_MAX_LENGTH} characters on one line.`);
}
