import { formatTime } from '../base/format.js';

/** @import {Outcome} from '../../../rules/verdict.js' */
/** @typedef {Outcome | 'not_saved' | 'no_list' | 'queue_full'} Result */
/** @typedef {import('../../../rules/verdict.js').Reason | 'door_closed' | 'signed_out' | 'organizer_inactive' | 'door_changed'} Reason */

/** @typedef {{direction: 'in' | 'out', people: number, at: string, doorLabel: string | null}} Passage */

/**
 * All that a card can say.
 * @typedef {object} CardFacts
 * @property {Result} result
 * @property {Reason} [reason]
 * @property {string} eventName
 * @property {string} timezone
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {string} [validFrom]
 * @property {string} [validUntil]
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 * @property {'out'} [direction]
 * @property {boolean} [reentry] The door admits a ticket again and again.
 * @property {number} [partySize]
 * @property {number} [people] How many of the party this scan was for. One, if absent.
 * @property {number} [inside] How many of the party are inside after it.
 * @property {Passage[]} [previous] The ticket's last few entries before it, oldest first.
 * @property {boolean} [wasOutside] At an exit: nobody was known to be inside.
 * @property {string} [typedText] What was typed, when no ticket has that code.
 * @property {string} [listTakenAt] When this phone's list was current, if the list decided.
 */

/**
 * @typedef {object} Look
 * @property {import('../theme/theme.js').Signal} signal
 * @property {import('../base/Icon.js').IconName} icon
 * @property {string} word
 * @property {string} [aside] Follows the word, smaller.
 * @property {(card: CardFacts, now: number) => string} [advice]
 */

/** @type {Look} */
const ADMIT = {
  signal: 'admit',
  icon: 'check-bold',
  word: 'Admit',
  advice: (card, now) => [whoIsToCome(card), lastPassage(card, now)].filter(Boolean).join('\n'),
};

/** @type {Look} */
const EXIT = {
  signal: 'exit',
  icon: 'exit-run',
  word: 'Out',
  advice({ wasOutside, inside }) {
    if (wasOutside) return 'Scanned out, but not known to be inside.';
    return inside ? `Scanned out. ${inside} still inside.` : 'Scanned out.';
  },
};

/** @type {Look} */
const NO_TICKET_AT_EXIT = {
  signal: 'neutral',
  icon: 'help-circle-outline',
  word: 'Not found',
  advice: ({ eventName }) => `They may leave. The code is not on the list for ${eventName}.`,
};

const REJECT = /** @type {const} */ ({ signal: 'reject', icon: 'close-octagon' });

/** @type {Look} */
const NO_VERDICT = { signal: 'neutral', icon: 'help-circle-outline', word: 'Not checked' };

/** @type {Look} */
export const UNDONE = { signal: 'neutral', icon: 'undo', word: 'Undone' };

/** @type {Look} */
export const NOT_ADMITTED = { ...REJECT, word: 'Not admitted' };

/** @type {Look} */
const WRONG_EVENT = {
  ...REJECT,
  word: 'Wrong event',
  advice: ({ eventName }) => `No entry. This door checks ${eventName}.`,
};

/**
 * @param {string} word
 * @param {string} advice
 * @returns {Look}
 */
const closed = (word, advice) => ({
  signal: 'reject',
  icon: 'door-closed-lock',
  word,
  advice: () => `This ticket was not checked. ${advice}`,
});

/** @type {Record<Result, Look>} */
const RESULTS = {
  admitted: ADMIT,
  provisional: { ...ADMIT, aside: '(provisional)' },
  duplicate: {
    signal: 'duplicate',
    icon: 'alert',
    word: 'Duplicate',
    advice: whoIsIn,
  },
  refunded: { ...REJECT, word: 'Refunded', advice: () => 'No entry. The ticket was paid back.' },
  revoked: { ...REJECT, word: 'Revoked', advice: () => 'No entry. It was cancelled or blocked.' },
  wrong_event: WRONG_EVENT,
  unknown: {
    ...REJECT,
    word: 'Unknown ticket',
    advice: ({ eventName, listTakenAt, timezone }, now) =>
      listTakenAt
        ? `It is not on this phone’s list from ${formatTime(listTakenAt, timezone, now)} for ${eventName}.`
        : `No entry. It is not on the list for ${eventName}.`,
  },
  session_closed: closed('Session closed', 'You can no longer scan at this door.'),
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

/** @type {Record<Reason, Look>} */
const REASONS = {
  other_event: WRONG_EVENT,
  void: {
    ...REJECT,
    word: 'Not valid',
    advice: () => 'No entry. It is unpaid, or was taken off the list.',
  },
  wrong_door: {
    signal: 'reject',
    icon: 'sign-direction',
    word: 'Wrong door',
    advice: () => 'Send the guest to a door for this ticket type.',
  },
  not_yet_valid: {
    signal: 'reject',
    icon: 'clock-alert-outline',
    word: 'Not valid yet',
    advice: ({ validFrom, timezone }, now) =>
      validFrom ? `It is valid from ${formatTime(validFrom, timezone, now)}.` : 'No entry yet.',
  },
  expired: {
    signal: 'reject',
    icon: 'clock-alert-outline',
    word: 'Expired',
    advice: ({ validUntil, timezone }, now) =>
      validUntil ? `It was valid until ${formatTime(validUntil, timezone, now)}.` : 'No entry.',
  },
  door_closed: closed('Session closed', 'Send the guest to an open door.'),
  access_revoked: closed('Session closed', 'The organizer took you off this door.'),
  signed_out: closed('Sign-in ended', 'Sign in again, then scan it.'),
  organizer_inactive: closed('Organizer inactive', 'Nobody can scan. Tell your organizer.'),
  door_changed: {
    ...NO_VERDICT,
    advice: () => 'You left the door before this code’s turn. Scan it again.',
  },
};

/**
 * @param {Result | null} result Null when the door was shown no verdict.
 * @param {Reason} [reason] One that this version does not know leaves the result to speak.
 */
export const lookOf = (result, reason) =>
  result ? (reason && REASONS[reason]) || RESULTS[result] : NO_VERDICT;

/**
 * The look of one scan, which also shows its direction and how many of a party it was for.
 * @param {Pick<CardFacts, 'reason' | 'direction' | 'people' | 'partySize'> & {result: Result | null}} scan
 * @returns {Look}
 */
export function lookFor({ result, reason, direction, people = 1, partySize = 1 }) {
  const look = lookOf(result, reason);
  const isParty = partySize > 1 || people > 1;
  if (direction !== 'out') {
    return look.signal === 'admit' && isParty ? { ...look, word: `Admit ${people}` } : look;
  }
  if (look.signal === 'admit')
    return { ...look, ...EXIT, ...(isParty && { word: `${people} out` }) };
  return result === 'unknown' || result === 'wrong_event' ? NO_TICKET_AT_EXIT : look;
}

/** @param {CardFacts} card */
function whoIsToCome({ partySize = 1, inside = partySize, reentry }) {
  if (partySize === 1 || reentry) return '';
  return inside < partySize ? `${partySize - inside} more to come.` : `All ${partySize} are in.`;
}

/** @type {(card: CardFacts, now: number) => string} */
function lastPassage({ previous, reentry, partySize = 1, timezone }, now) {
  const last = previous?.at(-1);
  if (!last) return '';
  const time = formatTime(last.at, timezone, now);
  if (last.direction === 'in') return reentry ? `Last here at ${time}.` : '';
  return partySize > 1 ? `${last.people} left at ${time}.` : `Back in. Left at ${time}.`;
}

/** @type {(card: CardFacts, now: number) => string} */
function whoIsIn({ firstScan, previous = [], partySize = 1, inside = partySize, timezone }, now) {
  const last = previous.at(-1);
  if (partySize === 1 || !last) {
    // A guest who has been out is inside since their latest way in, not their first.
    const scan = last?.direction === 'in' ? { ...last, scannedAt: last.at } : firstScan;
    return `Already scanned ${scan ? describeFirstScan(scan, timezone, now) : 'earlier'}`;
  }
  const passages = previous.map(({ direction, people, at }) => {
    const time = formatTime(at, timezone, now);
    return direction === 'in' ? `${people} came at ${time}.` : `${people} left at ${time}.`;
  });
  const head =
    inside < partySize
      ? `Too many: ${inside} of ${partySize} are in. Scan it again.`
      : `All ${partySize} are in.`;
  return [head, ...passages].join('\n');
}

/** @param {Look} look */
export const titleOf = ({ word, aside }) => (aside ? `${word} ${aside}` : word);

/** @param {string} [note] */
export const noteLine = (note) => note?.replaceAll('\n', ' · ');

/** @param {Pick<import('../../../rules/api.js').FirstScan, 'doorLabel'>} firstScan */
export const whereOf = ({ doorLabel }) =>
  doorLabel === null ? 'on the ticketing platform' : `at ${doorLabel}`;

/**
 * When and where a ticket was first let in.
 * @param {Omit<import('../../../rules/api.js').FirstScan, 'scanId'>} firstScan
 * @param {string} timezone
 * @param {number} now
 */
export const describeFirstScan = (firstScan, timezone, now) =>
  `${formatTime(firstScan.scannedAt, timezone, now)} ${whereOf(firstScan)}`;
