import { codesInside } from './barcodeTemplate.js';
import { CODE_MAX_LENGTH, CODE_MIN_LENGTH, LISTED_CODE_MAX_LENGTH } from './limits.js';

export const CODE_RULE = `A ticket code is ${CODE_MIN_LENGTH} to ${CODE_MAX_LENGTH} printable characters.`;

const EVENT_PREFIX = /^EV:([^|\p{Cc}\p{Cs}]{1,64})\|/u;
/** What some readers put in front: the kind of barcode, as in `]Q1`, and its character set, as in `\000026`. */
const READER_PREFIX = /^(\][A-Za-z]\d)?(\\\d{6})?/;
/** No barcode holds more. */
const LONGEST_TEXT = 8192;

/** @type {(shortest: number, longest: number) => RegExp} */
const printable = (shortest, longest) =>
  new RegExp(`^[^\\u0000-\\u001f\\u007f-\\u009f\\ud800-\\udfff]{${shortest},${longest}}$`, 'u');
const TICKET_CODE = printable(CODE_MIN_LENGTH, CODE_MAX_LENGTH);
const LISTED_CODE = printable(1, LISTED_CODE_MAX_LENGTH);

/**
 * @typedef {object} ParsedCode
 * @property {string} code The ticket code, without its prefix.
 * @property {string | null} eventId The event that the prefix names, in lower case.
 */

/**
 * @param {string} text
 * @returns {ParsedCode}
 */
function withoutPrefix(text) {
  const prefix = EVENT_PREFIX.exec(text);
  return { code: text.slice(prefix?.[0].length ?? 0), eventId: prefix?.[1].toLowerCase() ?? null };
}

/**
 * What scanned or typed text may stand for, with or without an `EV:<eventId>|` prefix.
 * @param {string} text
 * @param {string | null} [template]
 * @returns {{plain: ParsedCode[], possible: ParsedCode[]}} `plain` has the text itself, and then the
 *   code that the event's barcode template finds first. `possible` also has those that it finds in
 *   other ways, or behind a reader's prefix. Their lengths are not held to the rule.
 */
export function readingsOf(text, template) {
  const trimmed = text.length > LONGEST_TEXT ? '' : text.trim();
  /** @param {string} form */
  function read(form) {
    const { code: bare, eventId } = withoutPrefix(form);
    return [bare, ...(template ? codesInside(template, bare) : [])].map((code) => ({
      code,
      eventId,
    }));
  }
  const asItIs = read(trimmed);
  const stripped = trimmed.replace(READER_PREFIX, '');
  const all = stripped === trimmed ? asItIs : [...asItIs, ...read(stripped)];
  return { plain: asItIs.slice(0, 2), possible: all.filter(({ code }) => LISTED_CODE.test(code)) };
}

/**
 * The code that a door takes text for: a plain reading that is on the list, else the only other
 * reading that is, else the last plain one that keeps to the rule for codes.
 * @param {string} text
 * @param {string | null | undefined} template
 * @param {(code: string) => unknown} isListed
 * @returns {(ParsedCode & {isListed: boolean}) | null} Null when the text is no ticket code.
 */
export function pickCode(text, template, isListed) {
  const { plain, possible } = readingsOf(text, template);
  const listed = possible.filter(({ code }) => isListed(code));
  const isClear = plain.includes(listed[0]) || listed.every(({ code }) => code === listed[0].code);
  if (listed[0] && isClear) return { ...listed[0], isListed: true };
  const unlisted = plain.filter(({ code }) => TICKET_CODE.test(code)).pop();
  return unlisted ? { ...unlisted, isListed: false } : null;
}

/**
 * Reads text that is a ticket code as it stands.
 * @param {string} text
 * @param {{anyLength?: boolean}} [options] For a code that a platform has issued.
 * @returns {ParsedCode | null}
 */
export function parseCode(text, { anyLength = false } = {}) {
  const parsed = withoutPrefix(text.trim());
  return (anyLength ? LISTED_CODE : TICKET_CODE).test(parsed.code) ? parsed : null;
}

/**
 * @param {ParsedCode} parsed
 * @param {string} eventId
 */
export function namesOtherEvent(parsed, eventId) {
  return parsed.eventId !== null && parsed.eventId !== eventId.toLowerCase();
}

/**
 * Enough of a code to tell tickets apart by, and too little to use it.
 * @param {string} code
 */
export const codeEndOf = (code) => code.slice(code.length - Math.min(4, code.length >> 1));
