import { isGreen, verdict } from '../../../rules/verdict.js';

/** @typedef {import('./row.js').Scan} Scan */
/** @typedef {import('../services/tickets/ticketList.js').KnownTicket} KnownTicket */

/**
 * The scan that let this ticket's guest in, unless the server has left the ticket unused.
 * @param {Scan[]} earlier
 */
export const findAdmission = (earlier) =>
  earlier.find(
    ({ outcome, serverOutcome }) =>
      isGreen(outcome) && [null, 'admitted', 'duplicate'].includes(serverOutcome),
  );

/**
 * The scan that used this ticket up without showing green, while its guest is still outside.
 * @param {Scan[]} earlier This phone's scans of the ticket.
 * @param {string | null} [firstScanId] The scan that the server says checked it in.
 */
export const findMissedAdmission = (earlier, firstScanId) =>
  findAdmission(earlier) || earlier.some((scan) => scan.readmitted)
    ? undefined
    : earlier.find((scan) => scan.serverOutcome === 'admitted' || scan.id === firstScanId);

/**
 * Decides a scan from the ticket list and this phone's own scans.
 * @param {Scan} scan
 * @param {object} known
 * @param {boolean} known.hasAccess
 * @param {KnownTicket | undefined} known.listed
 * @param {Scan[]} known.earlier
 * @returns {Scan}
 */
export function judge(scan, { hasAccess, listed, earlier }) {
  const admission = findAdmission(earlier);
  const missed = findMissedAdmission(earlier, listed?.scanId);
  const source = listed?.holderName === undefined ? (admission ?? missed ?? listed) : listed;

  /** @type {Scan['firstScan']} */
  let firstScan;
  if (listed?.checkedInAt && !missed && listed.scanId !== scan.id) {
    const { scanId = null, checkedInAt, doorLabel = null } = listed;
    firstScan = { scanId, scannedAt: checkedInAt, doorLabel };
  } else if (admission) {
    const { id, scannedAt, doorLabel } = admission;
    firstScan = { scanId: id, scannedAt, doorLabel };
  }

  const { outcome } = verdict({
    at: Date.parse(scan.scannedAt),
    parsed: { code: scan.code, eventId: null },
    eventId: scan.eventId,
    hasAccess,
    ticket: source && { status: listed?.status ?? 'valid', isUsed: !!firstScan },
  });
  /** @type {Scan} */
  const judged = { ...scan, mode: 'offline', outcome };
  if (outcome === 'session_closed') return judged;
  judged.ticketId = source?.ticketId;
  judged.holderName = source?.holderName;
  judged.ticketType = source?.ticketType;
  if (outcome === 'duplicate') return { ...judged, firstScan };
  return outcome === 'admitted' ? { ...judged, outcome: 'provisional' } : judged;
}
