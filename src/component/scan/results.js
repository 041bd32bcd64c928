import { formatTime } from '../base/format.js';

/** @typedef {import('../../../rules/verdict.js').Outcome} Outcome */
/** @typedef {Outcome | 'not_saved' | 'no_list' | 'queue_full'} Result */

/**
 * @typedef {object} Look
 * @property {import('../theme/theme.js').Signal} signal
 * @property {import('../base/Icon.js').IconName} icon
 * @property {string} word
 * @property {string} [aside] Follows the word, smaller.
 * @property {(eventName: string) => string} [advice]
 */

const ADMIT = /** @type {const} */ ({ signal: 'admit', icon: 'check-bold', word: 'Admit' });
const REJECT = /** @type {const} */ ({ signal: 'reject', icon: 'close-octagon' });

/** @type {Look} */
const NO_VERDICT = { signal: 'neutral', icon: 'help-circle-outline', word: 'Not checked' };

/** @type {Record<Result, Look>} */
export const RESULTS = {
  admitted: ADMIT,
  provisional: { ...ADMIT, aside: '(provisional)' },
  duplicate: { signal: 'duplicate', icon: 'alert', word: 'Duplicate' },
  refunded: { ...REJECT, word: 'Refunded', advice: () => 'No entry. The ticket was paid back.' },
  revoked: { ...REJECT, word: 'Revoked', advice: () => 'No entry. The organizer cancelled it.' },
  wrong_event: {
    ...REJECT,
    word: 'Wrong event',
    advice: (eventName) => `No entry. This door checks ${eventName}.`,
  },
  unknown: {
    ...REJECT,
    word: 'Unknown ticket',
    advice: (eventName) => `No entry. It is not on the list for ${eventName}.`,
  },
  session_closed: {
    ...REJECT,
    icon: 'door-closed-lock',
    word: 'Session closed',
    advice: () => 'This ticket was not checked. Send the guest to an open door.',
  },
  not_saved: {
    ...NO_VERDICT,
    advice: () => 'This phone could not save the scan. Free some storage, then scan again.',
  },
  no_list: {
    ...NO_VERDICT,
    advice: () => 'Offline, and this phone has no ticket list. Reconnect or use another phone.',
  },
  queue_full: {
    ...NO_VERDICT,
    advice: () => 'The queue is full. Reconnect to sync, or use another phone.',
  },
};

/** @param {Look} look */
export const titleOf = ({ word, aside }) => (aside ? `${word} ${aside}` : word);

/** @param {Outcome | null} outcome What the door was shown, if anything. */
export const lookOf = (outcome) => (outcome ? RESULTS[outcome] : NO_VERDICT);

/**
 * When and where a ticket was first let in.
 * @param {import('../../../rules/api.js').FirstScan} firstScan
 * @param {string} timezone
 * @param {number} now
 */
export const describeFirstScan = ({ scannedAt, doorLabel }, timezone, now) =>
  `${formatTime(scannedAt, timezone, now)} ${doorLabel === null ? 'on the ticketing platform' : `at ${doorLabel}`}`;
