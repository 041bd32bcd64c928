import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { isPrintable } from './plainText.js';
import { Refusal } from '../refusal.js';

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
