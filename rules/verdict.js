import { dayAround } from './days.js';
import { hasRoom, occupancy, standingAt } from './entries.js';
import { failureOf, platformFactsOf } from './policy.js';

export const TICKET_STATUSES = /** @type {const} */ (['valid', 'refunded', 'revoked', 'void']);

/** A ticket's own status may also be one of these. The APIs and exports give the status on the right, with this one as its reason. */
const FINER_STATUSES = /** @type {const} */ ({ unpaid: 'void', replaced: 'revoked' });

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
  rule: 'wrong_event',
  other_event: 'unknown',
  void: 'revoked',
  unpaid: 'revoked',
  replaced: 'revoked',
  access_revoked: 'session_closed',
});

/** @typedef {(typeof TICKET_STATUSES)[number] | keyof typeof FINER_STATUSES} TicketStatus */
/** @typedef {(typeof OUTCOMES)[number]} Outcome */
/** @typedef {Exclude<Outcome, 'provisional'>} Verdict */
/** @typedef {keyof typeof REASONS} Reason */
/** @typedef {{outcome: Verdict, reason?: Reason, failure?: import('./policy.js').Failure}} Ruling */

/**
 * All that a verdict reads of a ticket. Times are epoch milliseconds.
 * @typedef {object} JudgedTicket
 * @property {TicketStatus} status
 * @property {readonly import('./entries.js').Entry[]} entries
 * @property {number | null} [foldedUntil] Entries up to this time may come as summaries.
 * @property {string} [ticketType]
 * @property {number} [partySize] How many people it lets in. One, if absent.
 * @property {string | null} [platformFacts] JSON, for a door's `policy`.
 * @property {number | null} [validFrom]
 * @property {number | null} [validUntil] It is valid up to, and at, this time.
 */

/**
 * @typedef {object} DoorRules
 * @property {readonly string[]} [admits] The ticket types that the door lets in. None means all.
 * @property {string} [checkpoint] Where it counts entries. Empty for the event's main one.
 * @property {boolean} [exit] It scans guests out.
 * @property {boolean} [reentry] It admits a valid ticket again and again.
 * @property {import('./policy.js').Policy} [policy] What the platform's list at its checkpoint asks besides.
 * @property {boolean} [daily] The event's entries count for each day apart.
 * @property {string} [timezone] The event's.
 * @property {readonly number[]} [dayTurns] On a phone, they stand in for the time zone.
 */

/**
 * @param {Reason} reason
 * @returns {Ruling}
 */
export const rulingFor = (reason) => ({ outcome: REASONS[reason], reason });

/**
 * A status as the spec, the APIs and the exports have it.
 * @param {TicketStatus} status
 * @returns {{status: (typeof TICKET_STATUSES)[number], reason?: keyof typeof FINER_STATUSES}}
 */
export const publicStatus = (status) =>
  status === 'unpaid' || status === 'replaced'
    ? { status: FINER_STATUSES[status], reason: status }
    : { status };

/**
 * Ticket types, like checkpoint names, compare without case or outer spaces.
 * @param {string} a
 * @param {string} b
 */
export const isSameLabel = (a, b) => labelKey(a) === labelKey(b);

/** @param {string} label */
const labelKey = (label) => label.trim().normalize().toLowerCase();

/** @type {(door: DoorRules, at: number) => import('./days.js').Day} */
export const dayAt = ({ dayTurns, timezone = 'UTC' }, at) => dayAround(at, dayTurns ?? timezone);

/**
 * The entries that count at a door at some time: in a daily event, only that day's.
 * @template {import('./entries.js').Entry} T
 * @param {readonly T[]} entries
 * @param {DoorRules} door
 * @param {number} at
 */
export function entriesAt(entries, door, at) {
  const { checkpoint = '', daily } = door;
  const day = daily ? dayAt(door, at) : { from: -Infinity, to: Infinity };
  return standingAt(
    entries.filter((entry) => day.from <= entry.at && entry.at < day.to),
    checkpoint,
  );
}

/**
 * How a ticket's party stands at a door's checkpoint.
 * @param {JudgedTicket} ticket
 * @param {DoorRules} door
 * @param {number} at
 * @returns `entries` are those that count, by time. `most` is how many a scan there can be for, and
 *   is for when it names no number.
 */
export function partyAt(ticket, door, at) {
  const { partySize = 1 } = ticket;
  const entries = entriesAt(ticket.entries, door, at);
  const { inside, came } = occupancy(entries, door.checkpoint ?? '', partySize);
  const most = door.exit ? inside || partySize : door.reentry ? partySize : partySize - inside;
  return { partySize, inside, came, entries, most };
}

/**
 * What a door makes of a ticket. The server, an offline phone, Find, `ticket show` and an import's
 * dry run all ask this.
 * @param {JudgedTicket} ticket
 * @param {DoorRules} door
 * @param {number} at When the ticket was shown.
 * @param {number} [people] How many of its party want to pass.
 * @returns {Ruling}
 */
export function judgeTicket(ticket, door, at, people = 1) {
  const { status, validFrom, validUntil, partySize = 1 } = ticket;
  const { checkpoint = '', policy } = door;
  if (door.exit) return { outcome: 'admitted' };
  if (status === 'refunded' || status === 'revoked') return { outcome: status };
  if (status !== 'valid') return rulingFor(status);
  if (policy?.date && (platformFactsOf(ticket).date ?? policy.date) !== policy.date)
    return { outcome: 'wrong_event' };
  if (at < (validFrom ?? -Infinity)) return rulingFor('not_yet_valid');
  if (at > (validUntil ?? Infinity)) return rulingFor('expired');
  const entries = entriesAt(ticket.entries, door, at);
  const failure = policy && failureOf(ticket, policy, entries, at);
  // A ticket whose add-ons are for this door is at the right one.
  const isRightDoor =
    failure?.kind === 'add_ons' || admitsType(door.admits ?? [], ticket.ticketType ?? '');
  if (!isRightDoor) return rulingFor('wrong_door');
  if (failure) return { ...rulingFor('rule'), failure };
  const isUsed = policy?.noReturn
    ? entries.some(({ direction }) => direction === 'in')
    : !hasRoom(entries, partySize, { checkpoint, people, at });
  return { outcome: isUsed && !door.reentry ? 'duplicate' : 'admitted' };
}

/**
 * @param {readonly string[]} admits
 * @param {string} ticketType
 */
export const admitsType = (admits, ticketType) =>
  admits.length === 0 || admits.some((type) => isSameLabel(type, ticketType));

/**
 * @param {Pick<import('./api.js').Assignment, 'session' | 'event'>} assignment
 * @returns {DoorRules}
 */
export const doorRulesOf = ({
  session: { admits, checkpoint, exit, reentry, policy },
  event: { daily, timezone, dayTurns },
}) => ({
  admits,
  checkpoint,
  exit,
  reentry,
  policy,
  daily,
  timezone,
  dayTurns: dayTurns?.map(Date.parse),
});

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
