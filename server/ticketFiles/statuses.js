import { vocabulary, wordKey } from './wording.js';

/** @import {TicketStatus} from '../../rules/verdict.js' */
/** @typedef {TicketStatus | 'checkedIn' | 'unstated'} Standing What one cell says of a ticket. */

/** @type {Map<string, Standing>} */
const STANDING_BY_WORD = vocabulary([
  ['valid', 'valid, active, paid, confirmed, complete, completed, attending, going, registered'],
  ['valid', 'approved, accepted, issued, booked, sold, ok, free, comp, complimentary'],
  ['valid', 'payment received, no payment required'],
  ['checkedIn', 'checked in, checked out, scanned, used, redeemed, admitted, attended, arrived'],
  ['refunded', 'refunded, refund, fully refunded, chargeback, charged back'],
  ['revoked', 'revoked, blocked, banned'],
  ['void', 'void, voided, cancelled, canceled, deleted, expired, invalid, inactive, abandoned'],
  ['void', 'unpaid, not paid, pending, pending payment, payment pending, failed, payment failed'],
  ['void', 'awaiting payment, awaiting offline payment, pending approval, rejected'],
  ['void', 'not attending, not going, declined, waitlist, waitlisted, waiting list'],
  ['unstated', ', n/a, null, none, not checked in, not scanned, not used, unused, not arrived'],
]);

const ANSWER_BY_WORD = vocabulary([
  [true, 'yes, y, true, t, x, 1, ✓, ✔, ☑, ✅, ja, oui, sí, sì, sim, wahr, vrai'],
  [false, 'no, n, false, f, 0, ✗, ✘, ❌, ×, ☐, never, nein, non, nee, não, falsch, faux'],
]);

/** @type {Record<string, {yes: Standing, no?: Standing}>} Only a header gives a yes its meaning. */
const ANSWERS = {
  validIf: { yes: 'valid', no: 'void' },
  paidIf: { yes: 'valid', no: 'void' },
  voidIf: { yes: 'void' },
  refundedIf: { yes: 'refunded' },
  revokedIf: { yes: 'revoked' },
};

/** @type {TicketStatus[]} */
const REFUSALS = ['refunded', 'revoked', 'void'];
const ONLY_ZEROS = /^[^\p{L}\d]*0[^\p{L}1-9]*$/u;
const DATE = /\d[-/.]\d+[-/.]\d|\p{L}{3}.{1,6}\d{4}/u;

/** @param {string} text */
export const standingOf = (text) => STANDING_BY_WORD.get(wordKey(text));

/**
 * @param {string} text
 * @returns {boolean | undefined} Undefined when the text is neither a yes nor a no.
 */
export const answerOf = (text) =>
  ONLY_ZEROS.test(text) ? false : ANSWER_BY_WORD.get(wordKey(text));

/**
 * @param {import('./headers.js').Column} column
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {import('./cellWords.js').WordReader}
 */
export function statusReader({ index, role = '' }, { rows, isRepeat }) {
  const answers = ANSWERS[role];
  const holdsAmounts = role === 'paidIf' && !holdsOnesAndZeros(rows, index);
  // "Refunded: no" takes back what such a file said before, but not another file's "unpaid".
  const no = answers?.no ?? (isRepeat ? 'valid' : 'unstated');

  return (text) => {
    if (!answers) return standingOf(text);
    // A free ticket has paid 0.
    if (holdsAmounts && /\d/.test(text)) return 'unstated';
    const answer = answerOf(text);
    if (answer !== undefined) return answer ? answers.yes : no;
    // The date of a refund or a cancellation.
    if (!answers.no && DATE.test(text)) return answers.yes;
    return standingOf(text);
  };
}

/**
 * @param {import('./headers.js').Row[]} rows
 * @param {number} index
 */
function holdsOnesAndZeros(rows, index) {
  const numbers = rows.map(({ cells }) => cells[index]?.trim()).filter((text) => /\d/.test(text));
  return numbers.includes('1') && numbers.every((text) => text === '0' || text === '1');
}

/** @param {unknown} standing */
export const isRefusal = (standing) => REFUSALS.some((refusal) => refusal === standing);

/**
 * A refusal in any column outweighs the others.
 * @param {unknown[]} standings Those of the status columns, and then of the check-in columns.
 * @param {number} statusColumns
 * @returns {TicketStatus | undefined} Undefined when no column says anything.
 */
export function statusFrom(standings, statusColumns) {
  const refusal = REFUSALS.find((status) => standings.includes(status));
  return (
    refusal ??
    (standings.slice(0, statusColumns).some((standing) => standing !== 'unstated')
      ? 'valid'
      : undefined)
  );
}
