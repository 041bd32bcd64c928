import { namesOtherEvent } from './ticketCode.js';

export const TICKET_STATUSES = /** @type {const} */ (['valid', 'refunded', 'revoked', 'void']);

export const OUTCOMES = /** @type {const} */ ([
  'admitted',
  'duplicate',
  'wrong_event',
  'refunded',
  'revoked',
  'unknown',
  'session_closed',
  'provisional',
]);

/** Each reason with the outcome that it refines. A reason only words the card. */
export const REASONS = /** @type {const} */ ({
  wrong_door: 'wrong_event',
  not_yet_valid: 'wrong_event',
  expired: 'wrong_event',
  other_event: 'unknown',
  void: 'revoked',
  access_revoked: 'session_closed',
});

/** @typedef {(typeof TICKET_STATUSES)[number]} TicketStatus */
/** @typedef {(typeof OUTCOMES)[number]} Outcome */
/** @typedef {Exclude<Outcome, 'provisional'>} Verdict */
/** @typedef {keyof typeof REASONS} Reason */
/** @typedef {{outcome: Verdict, reason?: Reason}} Ruling */

/**
 * A ticket as one door sees it. Times are epoch milliseconds.
 * @typedef {object} TicketAtDoor
 * @property {TicketStatus} status
 * @property {boolean} isUsed It has a standing admission at this door's checkpoint.
 * @property {string} [ticketType]
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil] It is valid up to, and at, this time.
 */

/**
 * @param {Reason} reason
 * @returns {Ruling}
 */
export const refusalFor = (reason) => ({ outcome: REASONS[reason], reason });

/**
 * Ticket types, like checkpoint names, compare without case or outer spaces.
 * @param {string} a
 * @param {string} b
 */
export const isSameLabel = (a, b) => labelKey(a) === labelKey(b);

/** @param {string} label */
const labelKey = (label) => label.trim().normalize().toLowerCase();

/**
 * The one decision that the phone and the server both make.
 * @param {object} scan
 * @param {import('./ticketCode.js').ParsedCode | null} scan.parsed
 * @param {string} scan.eventId The event that this door checks.
 * @param {boolean} scan.hasAccess The door is open and the user may scan at it.
 * @param {number} scan.at When the ticket was shown.
 * @param {readonly string[]} [scan.admits] The door's ticket types. None means all.
 * @param {TicketAtDoor | null} [scan.ticket] The ticket with that code.
 * @returns {Ruling}
 */
export function verdict({ parsed, eventId, hasAccess, at, admits = [], ticket }) {
  if (!parsed) return { outcome: 'unknown' };
  if (namesOtherEvent(parsed, eventId)) return { outcome: 'wrong_event' };
  if (!hasAccess) return { outcome: 'session_closed' };
  if (!ticket) return { outcome: 'unknown' };
  const { status, validFrom, validUntil, ticketType = '' } = ticket;
  if (status === 'void') return refusalFor('void');
  if (status !== 'valid') return { outcome: status };
  if (at < (validFrom ?? -Infinity)) return refusalFor('not_yet_valid');
  if (at > (validUntil ?? Infinity)) return refusalFor('expired');
  if (admits.length > 0 && !admits.some((type) => isSameLabel(type, ticketType))) {
    return refusalFor('wrong_door');
  }
  return { outcome: ticket.isUsed ? 'duplicate' : 'admitted' };
}

/**
 * Whether an outcome lets the guest in.
 * @param {Outcome | null} outcome
 */
export function isGreen(outcome) {
  return outcome === 'admitted' || outcome === 'provisional';
}
