import { isGreen } from '../../../rules/verdict.js';

/**
 * One presentation of a ticket. The queue, History and the conflicts are all views of these rows.
 * @typedef {object} Scan
 * @property {string} id
 * @property {string} userId
 * @property {string} deviceId
 * @property {string} sessionId
 * @property {string} eventId
 * @property {string} doorLabel
 * @property {string} timezone The event's.
 * @property {string} closesAt The session's, which starts the row's 7 days.
 * @property {string} rawCode Empty for a read that is no ticket code.
 * @property {string} code `rawCode` without its prefix.
 * @property {string} scannedAt
 * @property {'online' | 'offline'} mode
 * @property {import('../../../rules/verdict.js').Outcome | null} outcome What the door was shown.
 *   Null when it was shown no verdict, say because the app died while it asked the server.
 * @property {import('../../../rules/verdict.js').Verdict | null} serverOutcome
 * @property {string} [ticketId]
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 * @property {boolean} [local] It stays on this phone and is never queued.
 * @property {string} [readmits] This phone's own scan that had used the ticket up with no green.
 * @property {boolean} [readmitted] Its guest was let in since, by a scan that has been deleted.
 * @property {boolean} [unconfirmed] Saved as green, but the app died before noting that the card
 *   had been shown, so nobody knows whether it was.
 * @property {boolean} [dismissed] Its conflict has left the banner.
 */

/** @typedef {'local' | 'pending' | 'synced' | 'conflict'} SyncState */

/**
 * The server used the ticket up, but the door may never have shown green.
 * @param {Scan} scan
 */
export const mayHaveTurnedAway = (scan) =>
  scan.serverOutcome === 'admitted' && (!isGreen(scan.outcome) || scan.unconfirmed === true);

/**
 * @param {Scan} scan
 * @returns {SyncState}
 */
export function syncStateOf(scan) {
  if (scan.local) return 'local';
  if (!scan.serverOutcome) return 'pending';
  const overruled =
    scan.outcome === 'provisional' && scan.serverOutcome !== 'admitted' && !scan.readmits;
  return overruled || mayHaveTurnedAway(scan) ? 'conflict' : 'synced';
}

/** @param {Scan} scan */
export const isPending = (scan) => syncStateOf(scan) === 'pending';

/**
 * The History filter that a scan falls under.
 * @param {Scan} scan
 * @returns {'admitted' | 'duplicate' | 'rejected'}
 */
export function groupOf({ outcome }) {
  if (isGreen(outcome)) return 'admitted';
  return outcome === 'duplicate' ? 'duplicate' : 'rejected';
}

/**
 * @param {Scan} a
 * @param {Scan} b
 */
export const oldestFirst = (a, b) =>
  a.scannedAt < b.scannedAt ? -1 : +(a.scannedAt > b.scannedAt);

/**
 * @param {Scan} scan
 * @returns {import('../../../rules/api.js').ScanRequest}
 */
export const toRequest = ({ id, sessionId, rawCode, deviceId, scannedAt }) => ({
  scanId: id,
  sessionId,
  rawCode,
  deviceId,
  scannedAt,
});

/**
 * Notes the server's answer on a scan. What the door was shown is left alone.
 * @param {Scan} scan
 * @param {Omit<import('../../../rules/api.js').BatchResult, 'scanId'>} answer
 * @returns {Scan}
 */
export const withAnswer = (scan, { serverOutcome, ticket, firstScan }) => ({
  ...scan,
  serverOutcome,
  ...(firstScan && { firstScan }),
  ...(ticket && {
    ticketId: ticket.id,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
  }),
});
