/** A scan row as the server is told of it, and the server's answer as the row keeps it. */
import { REASONS } from '../../../rules/verdict.js';
import { factsOf } from './row.js';

/** @import {Scan} from './row.js' */

/**
 * If the phone has found the ticket, its bare code is sent, so a change of the event's barcode
 * template cannot lose its check-in.
 * @param {Scan} scan
 * @returns {import('../../../rules/api.js').ScanRequest}
 */
export const toRequest = (scan) => ({
  scanId: scan.id,
  sessionId: scan.sessionId,
  rawCode: scan.ticketId ? scan.code : scan.rawCode,
  deviceId: scan.deviceId,
  scannedAt: scan.scannedAt,
  source: scan.source,
  // Always sent. Without it, a ticket that has become a party's since the list was fetched would be used up whole.
  people: scan.people ?? 1,
});

/**
 * @param {Scan['reason']} reason
 * @returns {reason is import('../../../rules/verdict.js').Reason}
 */
const isSharedReason = (reason) => reason !== undefined && reason in REASONS;

/**
 * @param {Scan} scan
 * @param {string | undefined} senderId
 * @returns {import('../../../rules/api.js').BatchItem}
 */
export const toUpload = (scan, senderId) => ({
  ...toRequest(scan),
  // A scan that was shown no verdict must not check its ticket in.
  outcome: scan.outcome ?? 'unknown',
  reason: isSharedReason(scan.reason) ? scan.reason : undefined,
  madeBy: scan.userId === senderId ? undefined : scan.userId,
  checkpoint: scan.checkpoint ?? '',
  direction: scan.direction ?? 'in',
  doorReceipt: scan.doorReceipt,
  undoneAt: scan.undoneAt,
  unconfirmed: scan.unconfirmed,
  resent: scan.serverOutcome && { mode: scan.mode },
});

/**
 * What a row keeps of an answer. What the door was shown is left alone.
 * @param {Omit<import('../../../rules/api.js').ScanResult, 'scanId'>} answer
 * @returns {Partial<Scan>}
 */
export function fromAnswer(answer) {
  const { serverOutcome, verdict, reason, undoneAt, settledAt, cursor, receipt } = answer;
  const { ticket, listed, firstScan, otherEvent } = answer;
  const facts = ticket ? { ...ticket, ticketId: ticket.id } : listed;
  return {
    serverOutcome,
    verdict,
    verdictReason: reason,
    undoneAt,
    settledAt,
    cursor,
    receipt,
    ...(facts && factsOf(facts)),
    ...(firstScan && { firstScan }),
    ...(otherEvent && { otherEvent }),
  };
}
