import { LABEL_MAX_LENGTH } from '../../rules/limits.js';
import { Refusal } from '../refusal.js';

/**
 * Control characters and lone surrogates. PostgreSQL refuses NUL and a terminal obeys ESC, so text
 * that has any is refused, has them spelled out, or loses them.
 */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;
const UNPRINTABLE_OR_BREAKS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]+/gu;

/** Also the marks with which a name could turn round the rest of a row. */
const UNSAFE_TO_PRINT = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066\u2067]/gu;

/** @param {string} character */
const spelledOut = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** @param {string} text */
export const isPrintable = (text) => text.search(UNPRINTABLE) === -1;

/**
 * Spells them out, as in `\u001b`.
 * @param {string} text
 */
export const plainText = (text) => text.replace(UNPRINTABLE, spelledOut);

/**
 * @param {string} text
 * @param {string} kept Those that stay as they are, such as the line feed.
 */
export function plainExcept(text, kept) {
  // Searching is much faster than replacing nothing, which an export of a million cells shows.
  if (text.search(UNSAFE_TO_PRINT) === -1) return text;
  return text.replace(UNSAFE_TO_PRINT, (found) =>
    kept.includes(found) ? found : spelledOut(found),
  );
}

/** @param {string} text */
export const oneLine = (text) => text.replace(UNPRINTABLE_OR_BREAKS, ' ').trim();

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
