/** The verdict that the phone reaches alone: the ticket list, with its own scans laid over it. */
import { isGreen, verdict } from '../../../rules/verdict.js';
import { entryAt } from '../services/tickets/entries.js';
import { isPending } from './life.js';
import { factsOf, isUnsentAdmission } from './row.js';

/** @typedef {import('./row.js').Scan} Scan */
/** @typedef {import('../../../rules/api.js').FirstScan} FirstScan */
/** @typedef {import('../../../rules/api.js').ListedTicket} ListedTicket */

/**
 * @param {Scan} scan
 * @returns {FirstScan}
 */
const asFirstScan = ({ id, scannedAt, doorLabel }) => ({ scanId: id, scannedAt, doorLabel });

/**
 * The admission that the server's answer to a scan spoke of.
 * @param {Scan} scan
 */
function admissionAnswered(scan) {
  if (scan.undoneAt) return undefined;
  if (scan.serverOutcome === 'admitted') return asFirstScan(scan);
  // A refusal's `firstScan` may be the phone's own, and out of date.
  return isGreen(scan.outcome) ? scan.firstScan : undefined;
}

/**
 * The ticket's standing admission, as the server last told this phone by any way.
 * @param {Scan} scan
 * @param {ListedTicket | undefined} listed
 * @param {Scan[]} earlier
 * @returns {FirstScan | undefined}
 */
function standingAdmission(scan, listed, earlier) {
  const entry = listed && entryAt(listed, scan.checkpoint ?? '');
  const newerThanList = earlier.filter(
    (row) => !isPending(row) && (row.version ?? 0) > (listed?.version ?? -1),
  );
  const undone = earlier.flatMap((row) => (row.undoneAt ? [row.readmits ?? row.id] : []));
  return [
    entry && {
      scanId: entry.scanId ?? null,
      scannedAt: entry.checkedInAt,
      doorLabel: entry.doorLabel,
    },
    ...newerThanList.map(admissionAnswered),
  ]
    .filter((first) => !!first)
    .find(({ scanId }) => scanId !== scan.id && !undone.includes(scanId ?? ''));
}

/**
 * The scan that used a ticket up without showing green, while its guest is still outside.
 * @param {Scan[]} earlier This phone's scans of the ticket.
 * @param {FirstScan} [standing]
 */
export const findMissedAdmission = (earlier, standing) =>
  earlier.find((row) => row.id === standing?.scanId && !isGreen(row.outcome) && !row.letInSince);

/** @param {string} [time] */
const parseTime = (time) => (time ? Date.parse(time) : null);

/**
 * @param {Scan} scan At a door that the user may scan at.
 * @param {object} known
 * @param {ListedTicket | undefined} known.listed
 * @param {Scan[]} known.earlier This phone's scans of the ticket at this checkpoint.
 * @param {string[]} [known.admits]
 * @returns {Partial<Scan> & {outcome: import('../../../rules/verdict.js').Outcome}}
 */
export function judge(scan, { listed, earlier, admits }) {
  const standing = standingAdmission(scan, listed, earlier);
  const unsent = earlier.find(isUnsentAdmission);
  const missed = unsent ? undefined : findMissedAdmission(earlier, standing);
  const firstScan = missed ? undefined : (standing ?? (unsent && asFirstScan(unsent)));
  // Without the list, a ticket is known only for as long as this phone's scan has used it up.
  const ticket = listed ?? unsent ?? (standing && earlier.find(({ ticketId }) => ticketId));

  const { outcome, reason } = verdict({
    parsed: { code: scan.code, eventId: null },
    eventId: scan.eventId,
    hasAccess: true,
    at: Date.parse(scan.scannedAt),
    admits,
    ticket: ticket && {
      status: listed?.status ?? 'valid',
      isUsed: !!firstScan,
      ticketType: ticket.ticketType,
      validFrom: parseTime(ticket.validFrom),
      validUntil: parseTime(ticket.validUntil),
    },
  });
  const facts = ticket && factsOf(ticket);
  if (outcome === 'admitted') return { ...facts, outcome: 'provisional', readmits: missed?.id };
  return { ...facts, outcome, reason, firstScan: outcome === 'duplicate' ? firstScan : undefined };
}
