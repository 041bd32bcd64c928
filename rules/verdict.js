import { hasRoom } from './entries.js';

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
 * All that a verdict reads of a ticket. Times are epoch milliseconds.
 * @typedef {object} JudgedTicket
 * @property {TicketStatus} status
 * @property {readonly import('./entries.js').Entry[]} entries
 * @property {string} [ticketType]
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil] It is valid up to, and at, this time.
 */

/**
 * @typedef {object} DoorRules
 * @property {readonly string[]} [admits] The ticket types that the door lets in. None means all.
 * @property {string} [checkpoint] Where it counts entries. Empty for the event's main one.
 */

/**
 * @param {Reason} reason
 * @returns {Ruling}
 */
export const rulingFor = (reason) => ({ outcome: REASONS[reason], reason });

/**
 * Ticket types, like checkpoint names, compare without case or outer spaces.
 * @param {string} a
 * @param {string} b
 */
export const isSameLabel = (a, b) => labelKey(a) === labelKey(b);

/** @param {string} label */
const labelKey = (label) => label.trim().normalize().toLowerCase();

/**
 * What a door makes of a ticket. The server, an offline phone, Find, `ticket show` and an import's
 * dry run all ask this.
 * @param {JudgedTicket} ticket
 * @param {DoorRules} door
 * @param {number} at When the ticket was shown.
 * @returns {Ruling}
 */
export function judgeTicket(ticket, { admits = [], checkpoint = '' }, at) {
  const { status, validFrom, validUntil, ticketType = '', entries } = ticket;
  if (status === 'void') return rulingFor('void');
  if (status !== 'valid') return { outcome: status };
  if (at < (validFrom ?? -Infinity)) return rulingFor('not_yet_valid');
  if (at > (validUntil ?? Infinity)) return rulingFor('expired');
  if (!admitsType(admits, ticketType)) return rulingFor('wrong_door');
  return { outcome: hasRoom(entries, 1, { checkpoint, people: 1, at }) ? 'admitted' : 'duplicate' };
}

/**
 * @param {readonly string[]} admits
 * @param {string} ticketType
 */
export const admitsType = (admits, ticketType) =>
  admits.length === 0 || admits.some((type) => isSameLabel(type, ticketType));

/**
 * Whether an outcome lets the guest in.
 * @param {Outcome | null} outcome
 */
export function isGreen(outcome) {
  return outcome === 'admitted' || outcome === 'provisional';
}

/**
 * Whoever was shown green went through the door, whatever the server's verdict. Only a scanner
 * whose access had been revoked cannot add to the record.
 * @param {Outcome | null} outcome What the door showed.
 * @param {Reason | null} [reason] Of the server's verdict.
 */
export const makesEntry = (outcome, reason) => isGreen(outcome) && reason !== 'access_revoked';
