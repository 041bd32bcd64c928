/** The shapes that cross the wire. Times are ISO 8601 in UTC. See docs/api.md. */

/** On every reply: the server's clock. It also tells this server's replies from a gateway's. */
export const SERVER_TIME_HEADER = 'x-server-time';

/**
 * On a door's request: the newest cursor that the phone has heard of each event, with commas
 * between. If one is not of this database's timeline, the reply is 410 and nothing is changed.
 */
export const SEEN_HEADER = 'x-seen';
export const SEEN_LIMIT = 20;
/** How many events and accounts a phone may ask about at once, to learn what has been erased. */
export const ERASURE_LIMIT = 500;

export const SCAN_SOURCES = /** @type {const} */ (['camera', 'typed', 'search']);

/** @import {Outcome, Reason, TicketStatus, Verdict} from './verdict.js' */
/** @typedef {(typeof SCAN_SOURCES)[number]} ScanSource */

/**
 * @typedef {'signed_out' | 'account_deleted' | 'wrong_password' | 'organizer_inactive'
 *   | 'no_access' | 'door_closed' | 'other_history' | 'invite_invalid' | 'invite_used'
 *   | 'invite_ended' | 'undo_too_late' | 'undo_refused' | 'locked_out' | 'busy' | 'cannot_write'
 * } ErrorCode
 */
/** @typedef {{message: string, code?: ErrorCode, eventIds?: string[]}} ErrorReply `eventIds` names the events that a restore has set back. */

/**
 * @typedef {object} StaffUser
 * @property {string} id
 * @property {string} email
 * @property {string} displayName
 * @property {string} orgId
 * @property {boolean} orgActive
 * @property {true} [invited] The account came from an invitation, and has no password.
 */
/** @typedef {{token: string | null, user: StaffUser}} LoginReply */

/**
 * `admitted` and `left` are people, and the others are scans. `left` is absent while it is none.
 * @typedef {{admitted: number, duplicate: number, rejected: number, left?: number}} Tally
 */

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} eventId
 * @property {string} doorLabel
 * @property {string} opensAt
 * @property {string} closesAt
 * @property {import('./sessionStatus.js').SessionStatus} status
 * @property {string[]} [admits] The ticket types that it lets in. Absent for all.
 * @property {string} [checkpoint] Where it counts entries. Absent for the event's main one.
 * @property {true} [exit] It scans guests out.
 * @property {true} [reentry] It admits a valid ticket again and again.
 */

/**
 * @typedef {object} Assignment
 * @property {string} id
 * @property {boolean} isLead
 * @property {Session} session
 * @property {{id: string, orgId: string, name: string, venueLabel: string | null, startsAt: string,
 *   endsAt: string, timezone: string, barcode?: string, daily?: true}} event
 * @property {Tally & {conflict: number}} [counts] For leads. A conflict counts only as one.
 * @property {string} [platformSilentSince] The event's ticketing platform has not answered since then.
 * @property {number} [turnedAway] For leads: how many of those are guests who may still be outside.
 * @property {Tally} [shown] For leads: by the card that the door showed, as History's filters are.
 */

/**
 * @typedef {Omit<import('./entries.js').Entry, 'at' | 'undoneAt'> & {at: string, undoneAt?: string}} ListedEntry
 */
/** @typedef {{checkpoint: string, checkedInAt: string, doorLabel: string | null, scanId?: string}} WayIn */

/**
 * All that is known of a ticket at one version. A higher version replaces it whole.
 * @typedef {object} ListedTicket
 * @property {string} code
 * @property {string} ticketId
 * @property {number} version
 * @property {TicketStatus} status
 * @property {string} holderName Empty when the ticket has no name.
 * @property {string} ticketType
 * @property {ListedEntry[]} [log] Its entries, undone ones too. The next four fields follow from it.
 * @property {string} [foldedUntil]
 * @property {string | null} checkedInAt The first way in at the main checkpoint, as are the next two.
 * @property {string | null} doorLabel Null until a door checks the ticket in.
 * @property {string} [scanId]
 * @property {WayIn[]} [entries] The first way in at each named checkpoint.
 * @property {number} [partySize] Absent for one person.
 * @property {string} [buyerName]
 * @property {string} [order] The order's number.
 * @property {string} [otherName] The holder's name in another script, for the search.
 * @property {true} [erased] Its guest's details have been erased, and must go from the phone too.
 * @property {string} [note] Lines such as "Table 14", with a line feed between them.
 * @property {string} [validFrom]
 * @property {string} [validUntil]
 */

/** @typedef {{takenAt: string, cursor: string, tickets: ListedTicket[]}} Snapshot */
/** @typedef {Snapshot & {more: boolean, assignment: Assignment}} Changes */

/**
 * The socket's `changes`: what changed from version `after` up to `cursor`. With `more`, or when
 * the phone is not yet at `after`, it must ask for the rest.
 * @typedef {Snapshot & {after: number, more: boolean}} ChangesEvent
 */

/**
 * @typedef {object} ScanRequest
 * @property {string} scanId
 * @property {string} sessionId
 * @property {string} rawCode
 * @property {string} deviceId
 * @property {string} scannedAt
 * @property {ScanSource} [source]
 * @property {number} [people] How many of the party. Without it, all who can pass.
 */

/**
 * @typedef {object} Upload
 * @property {Outcome} [outcome] What the door showed.
 * @property {Reason} [reason]
 * @property {string} [checkpoint] Where the door counted entries when it scanned. Empty for the main one.
 * @property {'in' | 'out'} [direction] Which way the door scanned then.
 * @property {string} [madeBy] The id of the colleague who made it on this phone.
 * @property {string} [eventId] With `doorLabel`, it finds a door that was added again after a restore.
 * @property {string} [doorLabel]
 * @property {string} [undoneAt] When the door took its green back.
 * @property {boolean} [unconfirmed] Nobody knows whether its green was shown.
 * @property {{mode: 'online' | 'offline', undoneAt?: string}} [resent] A server has answered it
 *   before, though perhaps one that has since been restored.
 */
/** @typedef {ScanRequest & Upload} BatchItem */

/**
 * @typedef {{id: string, holderName: string, ticketType: string, status: TicketStatus,
 *   checkedInAt: string | null, partySize?: number, inside?: number, note?: string, validFrom?: string, validUntil?: string}} TicketDetails
 */

/**
 * The ticket's first other way in. It has no scan id or door when the ticketing platform made it.
 * @typedef {{scanId: string | null, scannedAt: string, doorLabel: string | null, staff?: string}} FirstScan
 */

/**
 * @typedef {object} Answer
 * @property {Reason} [reason]
 * @property {'out'} [direction] The scan was made at an exit.
 * @property {number} [people] For a party's green: how many it was for.
 * @property {TicketDetails} [ticket]
 * @property {FirstScan} [firstScan]
 * @property {ListedTicket} [listed] The ticket as it is now, for a caller who may fetch the list.
 * @property {string} [undoneAt]
 * @property {string} [settledAt] When its conflict was settled.
 * @property {string} [cursor] A place in the event's timeline that has this scan.
 */

/** @typedef {Answer & {outcome: Verdict}} ValidateReply */

/**
 * `serverOutcome` echoes a door's rejection. `verdict` is always the server's own, and `reason` goes
 * with it. With `refused`, nothing was stored.
 * @typedef {Answer & {scanId: string, serverOutcome: Verdict, verdict?: Verdict, refused?: true}} BatchResult
 */
/** @typedef {{results: BatchResult[], closedSessionIds: string[]}} BatchReply */

/** @typedef {Answer & {undoneAt: string}} UndoReply */

/**
 * @typedef {object} SessionConflict
 * @property {string} scanId
 * @property {import('./conflict.js').Conflict} conflict
 * @property {string} scannedAt
 * @property {string | null} staff Who scanned.
 * @property {Outcome} outcome
 * @property {Verdict} verdict
 * @property {Reason} [reason]
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} codeEnd The last few characters of the code.
 * @property {FirstScan} [firstScan] With who made it.
 */
/** @typedef {{conflicts: SessionConflict[]}} ConflictsReply */

/** @typedef {{ticketId: string, code: string, checkedInAt: string, sessionId: string, doorLabel: string, scanId: string, checkpoint?: string}} CheckinEvent */
