import { groupOf } from '../../rules/conflict.js';
import { inserter } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/** @import {Scan} from './scans.js' */
/** @typedef {{sessionId: string, kind: ReturnType<typeof groupOf>, isConflict: number, scans: number}} Tally */

/** @type {(tx: Queries, tallies: Tally[]) => Promise<number>} */
const addTallies = inserter(
  'tallies',
  ['sessionId', 'kind', 'isConflict', 'scans'],
  'ON CONFLICT (session_id, kind, is_conflict) DO UPDATE SET scans = tallies.scans + excluded.scans',
);

/**
 * @param {Queries} tx
 * @param {Scan[]} added
 * @param {Scan[]} removed
 */
export async function moveTallies(tx, added, removed) {
  /** @type {Map<string, Tally>} */
  const tallies = new Map();
  /** @param {number} step */
  const countBy = (step) => (/** @type {Scan} */ scan) => {
    const [kind, isConflict] = [groupOf(scan), Number(scan.conflict !== null)];
    const key = `${scan.sessionId} ${kind} ${isConflict}`;
    const scans = (tallies.get(key)?.scans ?? 0) + step;
    tallies.set(key, { sessionId: scan.sessionId, kind, isConflict, scans });
  };
  added.forEach(countBy(1));
  removed.forEach(countBy(-1));
  await addTallies(tx, [...tallies.values()]);
}

/**
 * @param {Queries} db
 * @param {string} sessionId
 * @returns {Promise<Tally[]>}
 */
export function listTallies(db, sessionId) {
  return db.all('SELECT * FROM tallies WHERE session_id = ?', sessionId);
}
