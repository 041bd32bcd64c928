import { groupOf } from '../../rules/conflict.js';
import { inserter } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/** @import {Scan} from './scans.js' */
/** @typedef {{sessionId: string, kind: ReturnType<typeof groupOf>, conflict: string, scans: number, people: number}} Tally */

/** @type {(tx: Queries, tallies: Tally[]) => Promise<number>} */
const addTallies = inserter(
  'tallies',
  ['sessionId', 'kind', 'conflict', 'scans', 'people'],
  `ON CONFLICT (session_id, kind, conflict)
   DO UPDATE SET scans = tallies.scans + excluded.scans, people = tallies.people + excluded.people`,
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
    const [kind, conflict] = [groupOf(scan), scan.conflict ?? ''];
    const key = `${scan.sessionId} ${kind} ${conflict}`;
    const scans = (tallies.get(key)?.scans ?? 0) + step;
    const people = (tallies.get(key)?.people ?? 0) + step * scan.people;
    tallies.set(key, { sessionId: scan.sessionId, kind, conflict, scans, people });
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
