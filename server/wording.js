/** Parts of the messages that organizers read. */

const LONGEST_QUOTE = 60;
export const LONGEST_LIST = 10;

export const ERASED_GUEST = 'Erased guest';

/** @type {Record<import('../rules/verdict.js').TicketStatus, string>} */
export const STATUS_LABELS = {
  valid: 'Valid',
  unpaid: 'Unpaid',
  void: 'Cancelled',
  refunded: 'Refunded',
  revoked: 'Revoked',
  replaced: 'Replaced',
};

/**
 * A file's text for a message: short, and with nothing that a terminal would act on or hide.
 * @param {string} text
 */
export function quote(text) {
  const shown = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  const escape = (/** @type {string} */ char) => `\\u{${char.codePointAt(0)?.toString(16)}}`;
  return `"${shown.replace(/[\p{C}\p{Zl}\p{Zp}]/gu, escape)}"`;
}

/**
 * @param {number} amount
 * @param {string} [noun] One whose plural ends in s.
 */
export function count(amount, noun) {
  const digits = amount.toLocaleString('en');
  return noun ? `${digits} ${noun}${amount === 1 ? '' : 's'}` : digits;
}

/**
 * The first few items, and how many more there are.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => string} [describe]
 */
export function listSome(items, describe = String, longest = LONGEST_LIST) {
  const shown = items.slice(0, longest).map(describe).join(', ');
  return items.length > longest ? `${shown} and ${count(items.length - longest)} more` : shown;
}
