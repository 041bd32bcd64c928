import { conflictOf } from '../../../rules/conflict.js';
import { isGreen } from '../../../rules/verdict.js';
import { isPending } from './life.js';

/** @typedef {import('../../../rules/verdict.js').Reason} Reason */
/** @typedef {import('../../../rules/verdict.js').Verdict} Verdict */

/**
 * Why a ticket was not checked. It goes with `session_closed`.
 * @typedef {'door_closed' | 'access_revoked' | 'signed_out' | 'organizer_inactive' | 'door_changed'} Unchecked
 */

/**
 * What a card and a row say of the ticket.
 * @typedef {object} TicketFacts
 * @property {string} [ticketId]
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {string} [validFrom]
 * @property {string} [validUntil]
 */

/**
 * Who read what, where and when. It never changes.
 * @typedef {object} Reading
 * @property {string} id
 * @property {string} userId
 * @property {string} deviceId
 * @property {string} sessionId
 * @property {string} eventId
 * @property {string} doorLabel
 * @property {string} [checkpoint] The session's. Absent for the event's main one.
 * @property {string} timezone The event's.
 * @property {string} closesAt The session's, which starts the row's 7 days.
 * @property {string} rawCode Empty for a read that is no ticket code.
 * @property {string} code The ticket code within `rawCode`.
 * @property {string} scannedAt
 * @property {import('../../../rules/api.js').ScanSource} [source]
 */

/**
 * What the door was shown.
 * @typedef {object} Shown
 * @property {import('../../../rules/verdict.js').Outcome | null} outcome Null for no verdict, say
 *   because the app died while it asked the server.
 * @property {Reason | Unchecked} [reason]
 * @property {'online' | 'offline'} mode
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 * @property {string} [listTakenAt] The time of the list that lacked the code.
 * @property {string} [readmits] This phone's scan that had used the ticket up with no green.
 * @property {boolean} [unconfirmed] The app died between saving this green and showing it.
 */

/**
 * What the server said.
 * @typedef {object} Answered
 * @property {Verdict} [serverOutcome] It echoes a door's refusal, so it is not for showing. It is
 *   `admitted` only if this scan checked the ticket in.
 * @property {Verdict} [verdict] The server's own decision.
 * @property {Reason} [verdictReason]
 * @property {number} [version] From this version on, the listed ticket reflects the scan.
 * @property {string} [cursor] A place in the event's history that has the scan.
 */

/**
 * What has happened since. None of it changes the row's state.
 * @typedef {object} Sequel
 * @property {string} [undoneAt]
 * @property {boolean} [letInSince] This phone has shown green for the ticket after this refusal.
 * @property {boolean} [dismissed] Its conflict has left the banner.
 * @property {boolean} [disowned] Its maker's data was removed. It stays only until it is delivered.
 */

/**
 * One presentation of a ticket. The queue, History and the conflicts are all views of these rows.
 * @typedef {import('./life.js').Living & Reading & Shown & TicketFacts & Answered & Sequel} Scan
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
 * What to do about a guest who may have been turned away.
 * @param {Scan} scan
 * @returns {'scan_again' | 'let_in_since' | 'unconfirmed'}
 */
export function followUpOf({ outcome, letInSince }) {
  if (isGreen(outcome)) return 'unconfirmed';
  return letInSince ? 'let_in_since' : 'scan_again';
}

/**
 * The door showed green, and that has not been taken back.
 * @param {Scan} scan
 */
const letGuestIn = ({ outcome, undoneAt }) => isGreen(outcome) && !undoneAt;

/** @param {Scan} scan */
export const isUnsentAdmission = (scan) => isPending(scan) && letGuestIn(scan);

/**
 * As far as the phone knows, the ticket is checked in for the guest whom this scan let in.
 * @param {Scan} scan
 */
export const holdsAdmission = (scan) =>
  letGuestIn(scan) && (scan.verdict ?? 'admitted') === 'admitted';

/**
 * @param {TicketFacts} ticket
 * @returns {TicketFacts}
 */
export const factsOf = ({ ticketId, holderName, ticketType, note, validFrom, validUntil }) => ({
  ticketId,
  holderName,
  ticketType,
  note,
  validFrom,
  validUntil,
});

/**
 * @param {Scan} a
 * @param {Scan} b
 */
export const oldestFirst = (a, b) =>
  a.scannedAt < b.scannedAt ? -1 : +(a.scannedAt > b.scannedAt);
