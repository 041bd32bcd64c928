import { isGreen } from './verdict.js';

/** @import {Outcome} from './verdict.js' */

/**
 * `turned_away`: the guest could enter, and the door may not have said so.
 * `let_in`: the door showed green to a guest whom the server refuses.
 * @typedef {'turned_away' | 'let_in'} Conflict
 */

/**
 * Whether a scan's door and the server disagree on whether the guest may enter, and that is still
 * to be followed up. The banner, History, a lead's counts and the export all ask this.
 * @param {object} scan
 * @param {Outcome | null} scan.outcome What the door showed. Null when it showed no verdict.
 * @param {import('./verdict.js').Verdict | null} [scan.verdict] What the server itself made of the
 *   scan, which is never an echo of the door. Absent until it has said.
 * @param {boolean | number} [scan.unconfirmed] The app died between saving a green and showing it.
 * @param {'in' | 'out'} [scan.direction] An exit refuses nobody, so there is nothing to disagree on.
 * @param {unknown} [scan.undoneAt]
 * @param {unknown} [scan.settledAt] When it was settled, as when the guest got in after all.
 * @returns {Conflict | null}
 */
export function conflictOf({ outcome, verdict, unconfirmed, direction, undoneAt, settledAt }) {
  if (!verdict || direction === 'out' || undoneAt || settledAt) return null;
  if (verdict !== 'admitted') return isGreen(outcome) ? 'let_in' : null;
  return isGreen(outcome) && !unconfirmed ? null : 'turned_away';
}

/**
 * The History filter, and the lead's count, that a scan falls under. One that was undone has none.
 * @param {{outcome: Outcome | null, direction?: 'in' | 'out', undoneAt?: unknown}} scan
 * @returns {'admitted' | 'duplicate' | 'rejected' | 'left' | 'undone'}
 */
export function groupOf({ outcome, direction, undoneAt }) {
  if (isGreen(outcome)) return undoneAt ? 'undone' : direction === 'out' ? 'left' : 'admitted';
  return outcome === 'duplicate' ? 'duplicate' : 'rejected';
}
