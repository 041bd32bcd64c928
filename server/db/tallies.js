import { inserter } from './placeholders.js';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('./scans.js').Scan} Scan */

/**
 * How many scans of a session are of one kind. The kind has all that decides how a scan counts.
 * @typedef {{sessionId: string, outcome: Scan['outcome'], verdict: NonNullable<Scan['verdict']> | '',
 *   unconfirmed: number, undone: number, scans: number}} Tally
 */

/** @type {(tx: Queries, tallies: Tally[]) => Promise<number>} */
const addTallies = inserter(
  'tallies',
  ['sessionId', 'outcome', 'verdict', 'unconfirmed', 'undone', 'scans'],
  `ON CONFLICT (session_id, outcome, verdict, unconfirmed, undone)
   DO UPDATE SET scans = tallies.scans + excluded.scans`,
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
    const { sessionId, outcome, unconfirmed } = scan;
    const verdict = scan.verdict ?? '';
    const undone = Number(scan.undoneAt !== null);
    const key = `${sessionId} ${outcome} ${verdict} ${unconfirmed} ${undone}`;
    const scans = (tallies.get(key)?.scans ?? 0) + step;
    tallies.set(key, { sessionId, outcome, verdict, unconfirmed, undone, scans });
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
  return db.all('SELECT * FROM tallies WHERE session_id = ? AND scans > 0', sessionId);
}
