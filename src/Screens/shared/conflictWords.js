import { conflictOf } from '../../../rules/conflict.js';
import { formatTime } from '../../component/base/format.js';
import { sentences, t } from '../../component/language/language.js';
import { lookOf } from '../../component/scan/results.js';

/**
 * A conflict of this phone or of another, as far as words need it.
 * @typedef {Pick<import('../../../rules/api.js').SessionConflict,
 *   'conflict' | 'scannedAt' | 'verdict' | 'reason' | 'firstScan' | 'people'> &
 *   {followUp?: keyof ReturnType<typeof followUps>, staff?: string | null, doorLabel?: string}} Disagreement
 */

const followUps = () => ({
  scan_again: t('conflict.scanAgain'),
  unconfirmed: t('conflict.appClosed'),
});

/**
 * Why the server rejects a guest who was let in, in the word that a card has for it.
 * @param {Disagreement} disagreement
 */
const rejectionOf = ({ verdict, reason }) => ({ verdict: lookOf(verdict, reason).word() });

/**
 * @param {import('../../redux/scan/row.js').Scan} scan
 * @returns {Disagreement | null}
 */
export function disagreementOf(scan) {
  const conflict = conflictOf(scan);
  const { scannedAt, verdict, verdictReason: reason, firstScan } = scan;
  if (!conflict || !verdict) return null;
  const followUp = scan.unconfirmed ? 'unconfirmed' : 'scan_again';
  const people = scan.partySize && (scan.people ?? 1);
  return { conflict, scannedAt, verdict, reason, firstScan, followUp, people };
}

/**
 * Short enough for a row.
 * @param {Disagreement} disagreement
 */
export function summarizeConflict(disagreement) {
  if (disagreement.conflict === 'let_in') return t('conflict.letIn', rejectionOf(disagreement));
  return t('conflict.mayTurnedAway');
}

/**
 * What went wrong, and what to do about it.
 * @param {Disagreement} disagreement
 * @param {string} timezone
 * @param {number} now
 * @returns {string}
 */
export function explainConflict(disagreement, timezone, now) {
  const { people } = disagreement;
  return sentences(
    whatHappened(disagreement, timezone, now),
    !!people && t('conflict.forCountPeople', { count: people }),
  );
}

/** @type {(...args: Parameters<typeof explainConflict>) => string} */
function whatHappened(disagreement, timezone, now) {
  const { conflict, followUp, verdict, scannedAt, firstScan, staff, doorLabel = '' } = disagreement;
  if (conflict === 'turned_away') {
    if (followUp) return followUps()[followUp];
    return sentences(
      t('conflict.turnedAwayAt', { door: doorLabel }),
      staff && t('conflict.askName', { name: staff }),
    );
  }
  // The card's words for this are addressed to the scanner, and a lead may be reading.
  if (disagreement.reason === 'access_revoked') return t('conflict.letInWhileRevoked');
  if (verdict !== 'duplicate' || !firstScan) {
    return t('conflict.letInDespite', rejectionOf(disagreement));
  }
  // The scan that reached the server first need not be the one that was made first.
  const times = [scannedAt, firstScan.scannedAt];
  const oneMinute = new Set(times.map((at) => formatTime(at, timezone, now))).size === 1;
  const [here, there] = times.map((at) =>
    formatTime(at, timezone, now, oneMinute ? 'seconds' : 'clock'),
  );
  const values = { here, there, door: firstScan.doorLabel ?? '' };
  const onPlatform = firstScan.doorLabel === null;
  if (Date.parse(scannedAt) < Date.parse(firstScan.scannedAt)) {
    return onPlatform ? t('conflict.letInHere', values) : t('conflict.letInHereAt', values);
  }
  return onPlatform
    ? t('conflict.alreadyScannedAt', values)
    : t('conflict.alreadyScannedAtThere', values);
}
