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

/** @typedef {(typeof TICKET_STATUSES)[number]} TicketStatus */
/** @typedef {(typeof OUTCOMES)[number]} Outcome */
/** @typedef {Exclude<Outcome, 'provisional'>} Verdict */

/** @type {Record<TicketStatus, Verdict | null>} */
const REFUSAL_BY_STATUS = {
  valid: null,
  refunded: 'refunded',
  revoked: 'revoked',
  void: 'revoked',
};

/**
 * The one decision that the phone and the server both make.
 * @param {object} scan
 * @param {import('./ticketCode.js').ParsedCode | null} scan.parsed
 * @param {string} scan.eventId The event that this door checks.
 * @param {boolean} scan.hasAccess The door is open and the user may scan at it.
 * @param {{status: TicketStatus, checkedInAt?: unknown} | null} [scan.ticket] The ticket with that code.
 * @returns {Verdict}
 */
export function verdict({ parsed, eventId, hasAccess, ticket }) {
  if (!parsed) return 'unknown';
  if (namesOtherEvent(parsed, eventId)) return 'wrong_event';
  if (!hasAccess) return 'session_closed';
  if (!ticket) return 'unknown';
  return REFUSAL_BY_STATUS[ticket.status] ?? (ticket.checkedInAt ? 'duplicate' : 'admitted');
}

/**
 * Whether an outcome lets the guest in.
 * @param {Outcome | null} outcome
 */
export function isGreen(outcome) {
  return outcome === 'admitted' || outcome === 'provisional';
}
