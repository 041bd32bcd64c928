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
 * Reads scanned or typed text as a ticket code, with or without an `EV:<eventId>|` prefix.
 * @param {string} text
 * @returns {ParsedCode | null} Null when the text is no ticket code.
 */
export function parseCode(text) {
  const trimmed = text.trim();
  const prefix = EVENT_PREFIX.exec(trimmed);
  const code = prefix ? trimmed.slice(prefix[0].length) : trimmed;
  if (!PRINTABLE_CODE.test(code)) return null;
  return { code, eventId: prefix ? prefix[1].toLowerCase() : null };
}

/**
 * @param {ParsedCode} parsed
 * @param {string} eventId
 */
export function namesOtherEvent(parsed, eventId) {
  return parsed.eventId !== null && parsed.eventId !== eventId.toLowerCase();
}
