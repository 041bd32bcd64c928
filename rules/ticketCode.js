import { codeInside } from './barcodeTemplate.js';
import { CODE_MAX_LENGTH, CODE_MIN_LENGTH } from './limits.js';

export const CODE_RULE = `A ticket code is ${CODE_MIN_LENGTH} to ${CODE_MAX_LENGTH} printable characters.`;

const EVENT_PREFIX = /^EV:([^|\p{Cc}\p{Cs}]{1,64})\|/u;
const PRINTABLE_CODE = new RegExp(
  `^[^\\u0000-\\u001f\\u007f-\\u009f\\ud800-\\udfff]{${CODE_MIN_LENGTH},${CODE_MAX_LENGTH}}$`,
  'u',
);

/**
 * @typedef {object} ParsedCode
 * @property {string} code The ticket code, without its prefix.
 * @property {string | null} eventId The event that the prefix names, in lower case.
 */

/**
 * The ticket codes that scanned or typed text may stand for, with or without an `EV:<eventId>|`
 * prefix: the text itself, then the code that the event's barcode template finds in it. A door
 * takes the first that the event has a ticket for, else the last.
 * @param {string} text
 * @param {string | null} [template]
 * @returns {ParsedCode[]} Empty when the text is no ticket code.
 */
export function readCodes(text, template) {
  const trimmed = text.trim();
  const prefix = EVENT_PREFIX.exec(trimmed);
  const bare = prefix ? trimmed.slice(prefix[0].length) : trimmed;
  const eventId = prefix ? prefix[1].toLowerCase() : null;
  const inside = template ? codeInside(template, bare) : null;
  return (inside === null ? [bare] : [bare, inside])
    .filter((code) => PRINTABLE_CODE.test(code))
    .map((code) => ({ code, eventId }));
}

/**
 * Reads text that is a ticket code as it stands.
 * @param {string} text
 * @returns {ParsedCode | null}
 */
export const parseCode = (text) => readCodes(text)[0] ?? null;

/**
 * @param {ParsedCode} parsed
 * @param {string} eventId
 */
export function namesOtherEvent(parsed, eventId) {
  return parsed.eventId !== null && parsed.eventId !== eventId.toLowerCase();
}
