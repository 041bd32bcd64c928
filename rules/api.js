/** The shapes that cross the wire. Times are ISO 8601 in UTC. See docs/api.md. */

/** On every reply: the server's clock, by which phones correct their own. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** @typedef {import('./verdict.js').Outcome} Outcome */
/** @typedef {import('./verdict.js').Verdict} Verdict */
/** @typedef {import('./verdict.js').TicketStatus} TicketStatus */

/** @typedef {{id: string, email: string, displayName: string, orgId: string, orgActive: boolean}} StaffUser */
/** @typedef {{token: string | null, user: StaffUser}} LoginReply */

/**
 * @typedef {object} Assignment
 * @property {string} id
 * @property {boolean} isLead
 * @property {{id: string, eventId: string, doorLabel: string, opensAt: string, closesAt: string,
 *   status: import('./sessionStatus.js').SessionStatus}} session
 * @property {{id: string, orgId: string, name: string, venueLabel: string | null, startsAt: string,
 *   endsAt: string, timezone: string}} event
 * @property {{admitted: number, duplicate: number, rejected: number, conflict: number}} [counts]
 */

/**
 * @typedef {object} SnapshotTicket
 * @property {string} code
 * @property {string} ticketId
 * @property {TicketStatus} status
 * @property {string | null} checkedInAt
 * @property {string} holderName Empty when the ticket has no name.
 * @property {string} ticketType
 * @property {string | null} doorLabel Null until a door checks the ticket in.
 */
/** @typedef {{takenAt: string, tickets: SnapshotTicket[]}} Snapshot */

/** @typedef {{scanId: string, sessionId: string, rawCode: string, deviceId: string, scannedAt: string}} ScanRequest */
/** @typedef {ScanRequest & {outcome?: Outcome}} BatchItem */

/** @typedef {{id: string, holderName: string, ticketType: string, status: TicketStatus, checkedInAt: string | null}} TicketDetails */

/**
 * The check-in that came first. It has no scan id or door when the ticketing platform made it.
 * @typedef {{scanId: string | null, scannedAt: string, doorLabel: string | null}} FirstScan
 */

/** @typedef {{outcome: Verdict, ticket?: TicketDetails, firstScan?: FirstScan}} ValidateReply */

/**
 * `ticket` comes only with a scan that the server admitted although its door did not show green.
 * @typedef {{scanId: string, serverOutcome: Verdict, firstScan?: FirstScan, ticket?: TicketDetails}} BatchResult
 */
/** @typedef {{results: BatchResult[], closedSessionIds: string[]}} BatchReply */

/** @typedef {{ticketId: string, code: string, checkedInAt: string, sessionId: string, doorLabel: string, scanId: string}} CheckinEvent */
