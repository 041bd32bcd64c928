import { InvalidArgumentError } from 'commander';
import { LABEL_MAX_LENGTH } from '../../rules/limits.js';

/**
 * Reads a name that people will see on a screen.
 * @param {string} text
 */
export function parseLabel(text) {
  const label = text.trim();
  if (label && label.length <= LABEL_MAX_LENGTH && !/\p{Cc}/u.test(label)) return label;
  throw new InvalidArgumentError(`A name is 1 to ${LABEL_MAX_LENGTH} characters on one line.`);
}
