import { formatDay, formatTime } from '../base/format.js';
import { sentences, t } from '../language/language.js';

/** @import {Outcome} from '../../../rules/verdict.js' */
/** @typedef {Outcome | 'not_saved' | 'no_list' | 'queue_full'} Result */
/** @typedef {import('../../../rules/verdict.js').Reason | 'door_closed' | 'signed_out' | 'organizer_inactive' | 'door_changed'} Reason */

/** @typedef {{direction: 'in' | 'out', people: number, at: string, doorLabel: string | null}} Passage */

/**
 * All that a card can say.
 * @typedef {object} CardFacts
 * @property {Result} result
 * @property {Reason} [reason]
 * @property {import('../../../rules/policy.js').Failure} [failure]
 * @property {string} eventName
 * @property {string} timezone
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {boolean} [attention] The guest may enter, once the volunteer has seen to what the note says.
 * @property {string} [validFrom]
 * @property {string} [validUntil]
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 * @property {import('../../../rules/api.js').Answer['otherEvent']} [otherEvent]
 * @property {'out'} [direction]
 * @property {boolean} [reentry] The door admits a ticket again and again.
 * @property {number} [partySize]
 * @property {number} [people] How many of the party this scan was for. One, if absent.
 * @property {number} [inside] How many of the party are inside after it.
 * @property {Passage[]} [previous] The ticket's last few entries before it, oldest first.
 * @property {boolean} [wasOutside] At an exit: nobody was known to be inside.
 * @property {string} [typedText] What was typed, when no ticket has that code.
 * @property {boolean} [mayBeLayout] A reader typed that, perhaps with another keyboard layout.
 * @property {string} [listTakenAt] When this phone's list was current, if the list decided.
 */

/**
 * @typedef {object} Look
 * @property {import('../theme/theme.js').Signal} signal
 * @property {import('../base/Icon.js').IconName} icon
 * @property {boolean} [isFlagged] It has a frame in the warning colour.
 * @property {() => string} word
 * @property {() => string} [aside] Follows the word, smaller.
 * @property {(card: CardFacts, now: number) => string} [advice]
 */

/** @type {Look} */
const ADMIT = {
  signal: 'admit',
  icon: 'check-bold',
  word: () => t('card.admit'),
  advice: (card, now) => [whoIsToCome(card), lastPassage(card, now)].filter(Boolean).join('\n'),
};

/** @type {Partial<Look>} */
const ATTENTION = {
  icon: 'account-alert',
  isFlagged: true,
  aside: () => t('card.checkFirst'),
  advice: (card, now) =>
    [ADMIT.advice?.(card, now), t('card.tapWhenChecked')].filter(Boolean).join('\n'),
};

/** @type {Look} */
const EXIT = {
  signal: 'exit',
  icon: 'exit-run',
  word: () => t('card.out'),
  advice({ wasOutside, inside }) {
    if (wasOutside) return t('card.scannedOutBut');
    return sentences(
      t('card.scannedOut'),
      !!inside && t('card.countStillInside', { count: inside }),
    );
  },
};

/** @type {Look} */
const NO_TICKET_AT_EXIT = {
  signal: 'neutral',
  icon: 'help-circle-outline',
  word: () => t('card.notFound'),
  advice: ({ eventName }) => t('card.theyMayLeave', { event: eventName }),
};

const REJECT = /** @type {const} */ ({ signal: 'reject', icon: 'close-octagon' });

/** @type {Look} */
const NO_VERDICT = {
  signal: 'neutral',
  icon: 'help-circle-outline',
  word: () => t('card.notChecked'),
};

/** @type {Look} */
export const UNDONE = { signal: 'neutral', icon: 'undo', word: () => t('card.undone') };

/** @type {Look} */
export const NOT_ADMITTED = { ...REJECT, word: () => t('card.notAdmitted') };

/** @type {Look} */
const WRONG_EVENT = {
  ...REJECT,
  word: () => t('card.wrongEvent'),
  advice({ eventName, otherEvent }) {
    if (!otherEvent) return t('card.doorChecksEvent', { event: eventName });
    const { name: event, startsAt, timezone } = otherEvent;
    const time = formatTime(startsAt, timezone, startsAt);
    return t('card.ticketIsForEvent', { event, day: formatDay(startsAt, timezone), time });
  },
};

/**
 * @param {import('../language/language.js').Key} word
 * @param {import('../language/language.js').Key} advice
 * @returns {Look}
 */
const closed = (word, advice) => ({
  signal: 'reject',
  icon: 'door-closed-lock',
  word: () => t(word),
  advice: () => sentences(t('card.ticketNotChecked'), t(advice)),
});

/** @type {Record<Result, Look>} */
const RESULTS = {
  admitted: ADMIT,
  provisional: { ...ADMIT, aside: () => t('card.provisional') },
  duplicate: {
    signal: 'duplicate',
    icon: 'alert',
    word: () => t('card.duplicate'),
    advice: whoIsIn,
  },
  refunded: { ...REJECT, word: () => t('card.refunded'), advice: () => t('card.paidBack') },
  revoked: { ...REJECT, word: () => t('card.revoked'), advice: () => t('card.noEntryBlocked') },
  wrong_event: WRONG_EVENT,
  unknown: {
    ...REJECT,
    word: () => t('card.unknownTicket'),
    advice: ({ eventName, listTakenAt, timezone, mayBeLayout }, now) =>
      sentences(
        listTakenAt
          ? t('card.notOnPhone', { time: formatTime(listTakenAt, timezone, now), event: eventName })
          : t('card.notOnList', { event: eventName }),
        mayBeLayout && t('card.readerLayout'),
      ),
  },
  session_closed: closed('card.sessionClosed', 'card.cannotScanHere'),
  not_saved: { ...NO_VERDICT, advice: () => t('card.notSaved') },
  no_list: { ...NO_VERDICT, advice: () => t('card.noList') },
  queue_full: { ...NO_VERDICT, advice: () => t('card.queueFullReconnect') },
};

/** @type {Record<import('../../../rules/policy.js').Failure['kind'], () => string>} */
const FAILURES = {
  inside: () => t('card.notScannedOut'),
  too_soon: () => t('card.tooSoonAgain'),
  time_up: () => t('card.timeIsUp'),
  days: () => t('card.noDaysLeft'),
  entries: () => t('card.noEntriesLeft'),
  today: () => t('card.noMoreToday'),
  time: () => t('card.noEntryYet'),
  weekday: () => t('card.notThisWeekday'),
  other: () => t('card.rulesRefuse'),
  product: () => t('card.sendGuestDoor'),
  wristband: () => t('card.needsWristband'),
  add_ons: () => t('card.scanAddOn'),
};

/** @type {Record<Reason, Look>} */
const REASONS = {
  other_event: WRONG_EVENT,
  void: {
    ...REJECT,
    word: () => t('card.cancelled'),
    advice: () => t('card.takenOffList'),
  },
  unpaid: {
    ...REJECT,
    icon: 'cash-remove',
    word: () => t('card.unpaid'),
    advice: () => t('card.sendGuestToPay'),
  },
  replaced: { ...REJECT, word: () => t('card.replaced'), advice: () => t('card.askForNewTicket') },
  wrong_door: {
    ...REJECT,
    icon: 'sign-direction',
    word: () => t('card.wrongDoor'),
    advice: () => t('card.sendGuestDoor'),
  },
  not_yet_valid: {
    ...REJECT,
    icon: 'clock-alert-outline',
    word: () => t('card.notValidYet'),
    advice: (card, now) =>
      sentences(
        whichDay(card),
        card.validFrom
          ? t('card.validFromTime', { time: formatTime(card.validFrom, card.timezone, now) })
          : t('card.noEntryYet'),
      ),
  },
  expired: {
    ...REJECT,
    icon: 'clock-alert-outline',
    word: () => t('card.expired'),
    advice: (card, now) =>
      sentences(
        whichDay(card),
        card.validUntil
          ? t('card.validUntilTime', { time: formatTime(card.validUntil, card.timezone, now) })
          : t('card.noEntry'),
      ),
  },
  rule: {
    ...REJECT,
    icon: 'hand-back-left',
    word: () => t('card.notAllowed'),
    advice({ failure, timezone }, now) {
      if (failure?.at === undefined) return FAILURES[failure?.kind ?? 'other']();
      const time = formatTime(failure.at, timezone, now);
      return failure.at > now
        ? t('card.entryFromTime', { time })
        : t('card.entryWasUntil', { time });
    },
  },
  door_closed: closed('card.sessionClosed', 'card.sendGuestOpen'),
  access_revoked: closed('card.sessionClosed', 'card.organizerTookOff'),
  signed_out: closed('card.signinEnded', 'card.signInAgain'),
  organizer_inactive: closed('card.organizerInactive', 'card.nobodyCanScan'),
  door_changed: { ...NO_VERDICT, advice: () => t('card.leftDoorBefore') },
};

/**
 * @param {Result | null} result Null when the door was shown no verdict.
 * @param {Reason} [reason] One that this version does not know leaves the result to speak.
 */
export const lookOf = (result, reason) =>
  result ? (reason && REASONS[reason]) || RESULTS[result] : NO_VERDICT;

/**
 * The look of one scan, which also shows its direction and how many of a party it was for.
 * @param {Pick<CardFacts, 'reason' | 'direction' | 'people' | 'partySize' | 'attention'> & {result: Result | null}} scan
 * @returns {Look}
 */
export function lookFor({ result, reason, direction, people = 1, partySize = 1, attention }) {
  const plain = lookOf(result, reason);
  const look =
    attention && plain.signal === 'admit' && !direction ? { ...plain, ...ATTENTION } : plain;
  const isParty = partySize > 1 || people > 1;
  if (direction !== 'out') {
    return look.signal === 'admit' && isParty
      ? { ...look, word: () => t('card.admitPeople', { people }) }
      : look;
  }
  if (look.signal === 'admit')
    return { ...look, ...EXIT, ...(isParty && { word: () => t('card.peopleOut', { people }) }) };
  return result === 'unknown' || result === 'wrong_event' ? NO_TICKET_AT_EXIT : look;
}

/** A day on which the clocks go back has 25 hours. */
const LONGEST_DAY = 25 * 60 * 60_000;

/** @param {CardFacts} card */
function whichDay({ validFrom = '', validUntil = '', timezone }) {
  const isOneDay = Date.parse(validUntil) - Date.parse(validFrom) <= LONGEST_DAY;
  return isOneDay && t('card.ticketIsForDay', { day: formatDay(validFrom, timezone) });
}

/** @param {CardFacts} card */
function whoIsToCome({ partySize = 1, inside = partySize, reentry }) {
  if (partySize === 1 || reentry) return '';
  return inside < partySize
    ? t('card.countMoreCome', { count: partySize - inside })
    : t('card.allSizeIn', { size: partySize });
}

/** @type {(card: CardFacts, now: number) => string} */
function lastPassage({ previous, reentry, partySize = 1, timezone }, now) {
  const last = previous?.at(-1);
  if (!last) return '';
  const time = formatTime(last.at, timezone, now);
  if (last.direction === 'in') return reentry ? t('card.lastHereAt', { time }) : '';
  return partySize > 1
    ? t('card.countLeftAt', { count: last.people, time })
    : t('card.backInLeft', { time });
}

/** @type {(card: CardFacts, now: number) => string} */
function whoIsIn({ firstScan, previous = [], partySize = 1, inside = partySize, timezone }, now) {
  const last = previous.at(-1);
  if (partySize === 1 || !last) {
    // A guest who has been out is inside since their latest way in, not their first.
    const scan = last?.direction === 'in' ? { ...last, scannedAt: last.at } : firstScan;
    if (!scan) return t('card.alreadyScannedEarlier');
    const time = formatTime(scan.scannedAt, timezone, now);
    return scan.doorLabel === null
      ? t('card.scannedOnPlatform', { time })
      : t('card.scannedAtDoor', { time, door: scan.doorLabel });
  }
  const passages = previous.map(({ direction, people, at }) => {
    const time = formatTime(at, timezone, now);
    return direction === 'in'
      ? t('card.countCameAt', { count: people, time })
      : t('card.countLeftAt', { count: people, time });
  });
  const head =
    inside < partySize
      ? t('card.tooManyInside', { inside, size: partySize })
      : t('card.allSizeIn', { size: partySize });
  return [head, ...passages].join('\n');
}

/** @param {Look} look */
export const titleOf = ({ word, aside }) => (aside ? `${word()} ${aside()}` : word());

/** @param {string} [note] */
export const noteLine = (note) => note?.replaceAll('\n', ' · ');

/**
 * When and where a ticket was first let in.
 * @param {Omit<import('../../../rules/api.js').FirstScan, 'scanId'>} firstScan
 * @param {string} timezone
 * @param {number} now
 */
export function describeFirstScan({ scannedAt, doorLabel }, timezone, now) {
  const time = formatTime(scannedAt, timezone, now);
  return doorLabel === null
    ? t('card.timeOnTicketing', { time })
    : t('card.timeAtDoor', { time, door: doorLabel });
}
