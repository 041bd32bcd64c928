import { conflictOf } from '../../../rules/conflict.js';
import { isGreen, makesEntry } from '../../../rules/verdict.js';
import { isPending } from './life.js';

/** @import {Reason, Verdict} from '../../../rules/verdict.js' */

/** @typedef {import('../door/lostAccess.js').WhyLost | 'door_changed'} Unchecked Why a ticket was not checked. */

/**
 * What a card and a row say of the ticket.
 * @typedef {object} TicketFacts
 * @property {string} [ticketId]
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {boolean} [attention]
 * @property {string} [validFrom]
 * @property {string} [validUntil]
 * @property {number} [partySize] Absent for one person.
 */

/**
 * Who read what, where and when. Only the server's first answer can correct its code and checkpoint.
 * @typedef {object} Reading
 * @property {string} id
 * @property {string} userId
 * @property {string} deviceId
 * @property {string} sessionId
 * @property {string} eventId
 * @property {string} doorLabel
 * @property {import('../../../rules/api.js').Answer['otherEvent']} [otherEvent]
 * @property {boolean} [erased] Its guest has been erased.
 * @property {string} [checkpoint] Where it counts. Absent for the event's main one.
 * @property {boolean} [reentry] The door admitted again and again.
 * @property {'out'} [direction] Absent for a way in.
 * @property {number} [people] How many of the party it was for. Absent for one.
 * @property {string} timezone The event's.
 * @property {string} closesAt The session's, which starts the row's 7 days.
 * @property {string} [doorReceipt] The assignment's.
 * @property {string} rawCode Empty for a read that is no ticket code.
 * @property {string} code The ticket code within `rawCode`.
 * @property {string} scannedAt
 * @property {import('../../../rules/api.js').ScanSource} [source]
 */

/** @typedef {{direction: 'in' | 'out', people: number, at: string, doorLabel: string | null}} Passage */

/**
 * What the door was shown.
 * @typedef {object} Shown
 * @property {import('../../../rules/verdict.js').Outcome | null} outcome Null for no verdict, say
 *   because the app died while it asked the server.
 * @property {Reason | Unchecked} [reason]
 * @property {import('../../../rules/policy.js').Failure} [failure] With the reason `rule`.
 * @property {'online' | 'offline'} mode
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 * @property {number} [inside] For a party: how many were inside after this scan.
 * @property {Passage[]} [previous] The last few entries before it, oldest first, where the card
 *   tells of them: for a party, at an exit or a re-entry door, and for a guest who has been out.
 * @property {boolean} [wasOutside] At an exit: nobody of the ticket was known to be inside.
 * @property {string} [listTakenAt] The time of the list that lacked the code.
 * @property {boolean} [unconfirmed] The app died between saving this green and showing it.
 */

/**
 * What the server said.
 * @typedef {object} Answered
 * @property {Verdict} [serverOutcome] It echoes a door's rejection, so it is not for showing.
 * @property {Verdict} [verdict] The server's own decision.
 * @property {Reason} [verdictReason]
 * @property {string} [cursor] A place in the event's timeline that has the scan. A restore clears it.
 * @property {string} [receipt]
 */

/**
 * What has happened since.
 * @typedef {object} LaterFacts
 * @property {string} [undoneAt]
 * @property {string} [settledAt] When its conflict was settled.
 * @property {boolean} [dismissed] Its conflict has left the banner.
 * @property {boolean} [disowned] Its maker's data was removed. It stays only until it is delivered.
 */

/**
 * One presentation of a ticket. The queue, History and the conflicts are all views of these rows.
 * @typedef {import('./life.js').WithState & Reading & Shown & TicketFacts & Answered & LaterFacts} Scan
 */

/** @typedef {'local' | 'pending' | 'synced' | 'conflict'} SyncState */

/**
 * @param {Scan} scan
 * @returns {SyncState}
 */
export function syncStateOf(scan) {
  if (isPending(scan)) return 'pending';
  if (conflictOf(scan)) return 'conflict';
  return scan.serverOutcome ? 'synced' : 'local';
}

/**
 * The door showed green, and that is in the record or on its way there.
 * @param {Scan} scan
 */
export const holdsEntry = ({ outcome, verdictReason, undoneAt }) =>
  makesEntry(outcome, verdictReason) && !undoneAt;

/**
 * The server has yet to hear of this scan's entry, or of its undo.
 * @param {Scan} scan
 */
export const isUnsentEntry = (scan) => isPending(scan) && isGreen(scan.outcome);

/**
 * @param {TicketFacts} ticket
 * @returns {TicketFacts}
 */
export const factsOf = ({
  ticketId,
  holderName,
  ticketType,
  note,
  attention,
  validFrom,
  validUntil,
  partySize = 1,
}) => ({
  ticketId,
  holderName,
  ticketType,
  note,
  attention,
  validFrom,
  validUntil,
  partySize: partySize > 1 ? partySize : undefined,
});

/**
 * @param {Scan} a
 * @param {Scan} b
 */
export const oldestFirst = (a, b) =>
  a.scannedAt < b.scannedAt ? -1 : +(a.scannedAt > b.scannedAt);

/** What is left of an erased guest in a row. */
export const NO_NAMES = { holderName: undefined, note: undefined, erased: true };

/** @param {Scan} scan */
export const isBlanked = ({ holderName, note, erased }) => !!erased && !holderName && !note;

/**
 * A restore may have lost it, and the server is yet to be handed its receipt.
 * @param {Scan} scan
 */
export const awaitsHandBack = ({ receipt, cursor }) => receipt !== undefined && !cursor;
