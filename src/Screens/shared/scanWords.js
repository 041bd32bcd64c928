import { isGreen } from '../../../rules/verdict.js';
import { findAdmission } from '../../redux/scan/judge.js';
import { mayHaveTurnedAway } from '../../redux/scan/row.js';
import { selectScansOfTicket } from '../../redux/scan/selectors.js';

/** @typedef {import('../../redux/scan/row.js').Scan} Scan */

/** @type {Record<import('../../../rules/verdict.js').Verdict, string>} */
const REFUSALS = {
  admitted: 'is valid',
  duplicate: 'was already scanned',
  refunded: 'was refunded',
  revoked: 'was revoked',
  unknown: 'is not on the list',
  wrong_event: 'is for another event',
  session_closed: 'came after this door closed',
};

/** @param {Scan} scan */
export const nameOf = (scan) => scan.holderName || scan.code || 'Not a ticket code';

/**
 * What went wrong with a scan in conflict, and what to do about it.
 * @param {import('../../redux/store.js').State} state
 * @param {Scan} scan
 */
export function explainConflict(state, scan) {
  if (mayHaveTurnedAway(scan)) {
    if (isGreen(scan.outcome)) {
      return 'The app closed during this scan, so a valid guest may have been turned away. If still outside, let them in.';
    }
    return scan.readmitted || findAdmission(selectScansOfTicket(state, scan))
      ? 'A valid guest may have been turned away at first. They have been let in since.'
      : 'A valid guest may have been turned away. Scan the ticket again to admit them.';
  }
  const refusal = REFUSALS[scan.serverOutcome ?? 'unknown'];
  const door = scan.serverOutcome === 'duplicate' && scan.firstScan?.doorLabel;
  return `Let in offline, but the ticket ${refusal}${door ? ` at ${door}` : ''}.`;
}
