/** The words that the import knows in cells, and how it compares words. */

/** @import {TicketStatus} from '../../rules/verdict.js' */
/** @typedef {TicketStatus | 'checkedIn' | 'cleared' | 'unstated'} Standing What one cell says of a
 * ticket. `cleared` is a no under a header such as "Refunded", which does not make it paid. */

/**
 * Headers and status words compare without case, spacing or punctuation. A lone tick or cross is
 * a word, and a lone dash is a blank.
 * @param {string} text
 */
export function wordKey(text) {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\p{L}\s?)#/gu, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return key || text.replace(/[\s\p{Pd}\p{Variation_Selector}]/gu, '');
}

/**
 * Gives each meaning its words, parted by commas. The result is by `wordKey`.
 * @type {<T>(table: [meaning: T, words: string][]) => Map<string, T>}
 */
export const vocabulary = (table) =>
  new Map(table.flatMap(([is, words]) => words.split(',').map((word) => [wordKey(word), is])));

/** @type {Map<string, Standing>} */
const STANDING_BY_WORD = vocabulary([
  ['valid', 'valid, active, paid, confirmed, complete, completed, attending, going, registered'],
  ['valid', 'approved, accepted, issued, booked, sold, ok, free, comp, complimentary'],
  ['valid', 'payment received, no payment required'],
  ['checkedIn', 'checked in, checked out, scanned, used, redeemed, admitted, attended, arrived'],
  ['refunded', 'refunded, refund, fully refunded, chargeback, charged back'],
  ['revoked', 'revoked, blocked, banned'],
  ['void', 'void, voided, cancelled, canceled, deleted, expired, invalid, inactive, abandoned'],
  ['unpaid', 'unpaid, not paid, pending, pending payment, payment pending, failed, payment failed'],
  ['unpaid', 'awaiting payment, awaiting offline payment'],
  ['void', 'pending approval, rejected'],
  ['void', 'not attending, not going, declined, waitlist, waitlisted, waiting list'],
  ['unstated', ', n/a, null, none, not checked in, not scanned, not used, unused, not arrived'],
]);
const ANSWER_BY_WORD = vocabulary([
  [true, 'yes, y, true, t, x, 1, ✓, ✔, ☑, ✅, ja, oui, sí, sì, sim, wahr, vrai'],
  [false, 'no, n, false, f, 0, ✗, ✘, ❌, ×, ☐, never, nein, non, nee, não, falsch, faux'],
]);
export const ONLY_ZEROS = /^[^\p{L}\d]*0[^\p{L}1-9]*$/u;
/** @type {TicketStatus[]} Where a row has several, the first of these counts. */
export const REFUSALS = ['refunded', 'revoked', 'void', 'unpaid'];

/** @param {string} text */
export const standingOf = (text) => STANDING_BY_WORD.get(wordKey(text));

/** @param {string} text */
export const isBlank = (text) => standingOf(text) === 'unstated';

/** @type {(text: string) => boolean | undefined} Undefined if the text is neither a yes nor a no. */
export const answerOf = (text) =>
  ONLY_ZEROS.test(text) ? false : ANSWER_BY_WORD.get(wordKey(text));
