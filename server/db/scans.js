/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('../../rules/verdict.js').Outcome} Outcome */
/** @typedef {import('../../rules/verdict.js').Verdict} Verdict */

/**
 * @typedef {object} Scan
 * @property {string} id
 * @property {string} sessionId
 * @property {string | null} userId
 * @property {string | null} deviceId
 * @property {string | null} code
 * @property {string | null} ticketId
 * @property {number} scannedAt
 * @property {Outcome} outcome What the door showed.
 * @property {Verdict} serverOutcome
 * @property {'online' | 'offline'} mode
 * @property {number} checkedIn 1 if this scan used its ticket up.
 */

/**
 * @param {Queries} db
 * @param {string} id
 * @returns {Promise<Scan | null>}
 */
export function findScan(db, id) {
  return db.get('SELECT * FROM scans WHERE id = ?', id);
}

/**
 * @param {Queries} db
 * @param {Scan} scan
 */
export function addScan(db, scan) {
  return db.run(
    `INSERT INTO scans (id, session_id, user_id, device_id, code, ticket_id, scanned_at, outcome,
       server_outcome, mode, checked_in)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[scan.id, scan.sessionId, scan.userId, scan.deviceId, scan.code, scan.ticketId],
    ...[scan.scannedAt, scan.outcome, scan.serverOutcome, scan.mode, scan.checkedIn],
  );
}

/**
 * Records what a door showed when the server's reply did not reach it.
 * @param {Queries} db
 * @param {string} id
 * @param {Outcome} outcome
 */
export async function markDecidedOffline(db, id, outcome) {
  await db.run("UPDATE scans SET outcome = ?, mode = 'offline' WHERE id = ?", outcome, id);
}

/**
 * Each scan of a session, counted once. It reads only the index.
 * @param {Queries} db
 * @param {string} sessionId
 */
export async function countScans(db, sessionId) {
  const groups = await db.all(
    `SELECT checked_in, outcome, server_outcome, COUNT(*) AS scans FROM scans
     WHERE session_id = ? GROUP BY checked_in, outcome, server_outcome`,
    sessionId,
  );
  const counts = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
  for (const group of groups) counts[countedAs(group)] += group.scans;
  return counts;
}

/** @param {Pick<Scan, 'checkedIn' | 'outcome' | 'serverOutcome'>} scan */
function countedAs({ checkedIn, outcome, serverOutcome }) {
  if (checkedIn) return 'admitted';
  if (outcome === 'provisional') return 'conflict';
  return serverOutcome === 'duplicate' ? 'duplicate' : 'rejected';
}
