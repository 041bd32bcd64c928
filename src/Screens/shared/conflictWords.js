import { conflictOf } from '../../../rules/conflict.js';
import { formatTime } from '../../component/base/format.js';
import { whereOf } from '../../component/scan/results.js';

/**
 * A conflict of this phone or of another, as far as words need it.
 * @typedef {Pick<import('../../../rules/api.js').SessionConflict,
 *   'conflict' | 'scannedAt' | 'verdict' | 'reason' | 'firstScan'> &
 *   {followUp?: keyof typeof FOLLOW_UPS, staff?: string | null, doorLabel?: string}} Disagreement
 */

const FOLLOW_UPS = {
  scan_again: 'A valid guest may have been turned away. Scan the ticket again to admit them.',
  unconfirmed:
    'A valid guest may have been turned away: the app closed mid-scan. If still outside, let them in.',
};

/**
 * Why the server rejects the ticket: in a word or two, and to follow "but".
 * @type {Record<Exclude<Disagreement['verdict'], 'admitted'> | NonNullable<Disagreement['reason']>, [string, string]>}
 */
const REJECTIONS = {
  duplicate: ['scanned twice', 'the ticket was also scanned elsewhere'],
  refunded: ['refunded', 'the ticket was refunded'],
  revoked: ['revoked', 'the ticket was revoked'],
  void: ['not valid', 'the ticket is unpaid, or was taken off the list'],
  unknown: ['not on the list', 'the ticket is not on the list'],
  wrong_event: ['wrong event', 'the ticket is for another event'],
  other_event: ['wrong event', 'the ticket is for another event'],
  wrong_door: ['wrong door', 'this door does not take that ticket type'],
  not_yet_valid: ['not valid yet', 'the ticket was not valid yet'],
  expired: ['expired', 'the ticket had expired'],
  session_closed: ['door closed', 'the door was not open'],
  access_revoked: ['not checked', 'the scanner had been taken off the door'],
};

/** @param {Disagreement} disagreement */
const rejectionOf = ({ verdict, reason }) =>
  (reason && REJECTIONS[reason]) || REJECTIONS[verdict === 'admitted' ? 'unknown' : verdict];

/**
 * @param {import('../../redux/scan/row.js').Scan} scan
 * @returns {Disagreement | null}
 */
export function disagreementOf(scan) {
  const conflict = conflictOf(scan);
  const { scannedAt, verdict, verdictReason: reason, firstScan } = scan;
  if (!conflict || !verdict) return null;
  const followUp = scan.unconfirmed ? 'unconfirmed' : 'scan_again';
  return { conflict, scannedAt, verdict, reason, firstScan, followUp };
}

/**
 * Short enough for a row.
 * @param {Disagreement} disagreement
 */
export function summarizeConflict(disagreement) {
  if (disagreement.conflict === 'let_in') return `Let in, but ${rejectionOf(disagreement)[0]}`;
  return 'May have been turned away';
}

/**
 * What went wrong, and what to do about it.
 * @param {Disagreement} disagreement
 * @param {string} timezone
 * @param {number} now
 */
export function explainConflict(disagreement, timezone, now) {
  const { conflict, followUp, verdict, scannedAt, firstScan, staff, doorLabel } = disagreement;
  if (conflict === 'turned_away') {
    if (followUp) return FOLLOW_UPS[followUp];
    return staff
      ? `A valid guest may have been turned away at ${doorLabel}. Ask ${staff}.`
      : `A valid guest may have been turned away at ${doorLabel}.`;
  }
  if (verdict !== 'duplicate' || !firstScan) {
    return `Let in, but ${rejectionOf(disagreement)[1]}.`;
  }
  // The scan that reached the server first need not be the one that was made first.
  const times = [scannedAt, firstScan.scannedAt];
  const oneMinute = new Set(times.map((at) => formatTime(at, timezone, now))).size === 1;
  const [here, there] = times.map((at) =>
    formatTime(at, timezone, now, oneMinute ? 'seconds' : 'clock'),
  );
  return Date.parse(scannedAt) < Date.parse(firstScan.scannedAt)
    ? `Let in here at ${here}, then scanned again at ${there} ${whereOf(firstScan)}.`
    : `Already scanned at ${there} ${whereOf(firstScan)}, then let in here at ${here}.`;
}
