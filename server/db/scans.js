import { inserter, inSlices, marks } from './placeholders.js';
import { moveTallies } from './tallies.js';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('../../rules/verdict.js').Outcome} Outcome */
/** @typedef {import('../../rules/verdict.js').Verdict} Verdict */

/**
 * @typedef {object} Scan
 * @property {string} id
 * @property {string} eventId
 * @property {number} version
 * @property {string} sessionId
 * @property {string} checkpoint
 * @property {string | null} userId Who made it.
 * @property {string | null} deviceId
 * @property {string | null} deliveredBy The colleague who uploaded it for them.
 * @property {string | null} code
 * @property {string | null} ticketId
 * @property {number} scannedAt
 * @property {import('../../rules/api.js').ScanSource | null} source
 * @property {'online' | 'offline'} mode
 * @property {number} isLive 1 if the server decided it while the guest waited.
 * @property {Outcome} outcome What the door showed.
 * @property {Verdict} serverOutcome The verdict, or the echo of a door's refusal.
 * @property {Verdict | null} verdict The server's own.
 * @property {import('../../rules/verdict.js').Reason | null} reason It goes with the verdict.
 * @property {number} unconfirmed 1 if nobody knows whether its green was shown.
 * @property {string | null} readmits
 * @property {number | null} undoneAt
 * @property {string | null} undoneBy Null for the organizer.
 */

/** @type {(tx: Queries, scans: Scan[]) => Promise<number>} */
const insertScans = inserter('scans', [
  'id',
  'eventId',
  'version',
  'sessionId',
  'checkpoint',
  'userId',
  'deviceId',
  'deliveredBy',
  'code',
  'ticketId',
  'scannedAt',
  'source',
  'mode',
  'isLive',
  'outcome',
  'serverOutcome',
  'verdict',
  'reason',
  'unconfirmed',
  'readmits',
  'undoneAt',
  'undoneBy',
]);

/**
 * @param {Queries} tx
 * @param {Scan} scan
 */
function updateScan(tx, scan) {
  return tx.run(
    `UPDATE scans SET version = ?, delivered_by = ?, mode = ?, outcome = ?, server_outcome = ?,
       ticket_id = ?, verdict = ?, reason = ?, unconfirmed = ?, readmits = ?, undone_at = ?,
       undone_by = ?
     WHERE id = ?`,
    ...[scan.version, scan.deliveredBy, scan.mode, scan.outcome, scan.serverOutcome],
    ...[scan.ticketId, scan.verdict, scan.reason, scan.unconfirmed, scan.readmits],
    ...[scan.undoneAt, scan.undoneBy, scan.id],
  );
}

/**
 * The one writer of scans, so that the tallies cannot drift from them.
 * @param {Queries} tx
 * @param {{scan: Scan, stored?: Scan}[]} changes `stored` is what the database has, if anything.
 */
export async function saveScans(tx, changes) {
  const scans = changes.map(({ scan }) => scan);
  const added = changes.flatMap(({ scan, stored }) => (stored ? [] : scan));
  const replaced = changes.flatMap(({ stored }) => stored ?? []);
  await Promise.all([
    insertScans(tx, added),
    ...changes.flatMap(({ scan, stored }) => (stored ? updateScan(tx, scan) : [])),
    moveTallies(tx, scans, replaced),
  ]);
}

/**
 * @param {Queries} db
 * @param {string[]} ids
 * @returns {Promise<Scan[]>}
 */
export async function findScans(db, ids) {
  const slices = await inSlices([...new Set(ids)], (slice) =>
    db.all(`SELECT * FROM scans WHERE id IN (${marks(slice.length)})`, ...slice),
  );
  return slices.flat();
}

/**
 * The scans of the same ticket at the same checkpoint that were stored after this one.
 * @param {Queries} db
 * @param {Scan} scan
 * @returns {Promise<Scan[]>}
 */
export function listLaterScans(db, { eventId, version, ticketId, checkpoint }) {
  return db.all(
    `SELECT * FROM scans WHERE event_id = ? AND version > ? AND ticket_id = ? AND checkpoint = ?
     ORDER BY version`,
    ...[eventId, version, ticketId, checkpoint],
  );
}

/**
 * The greens that would have checked a ticket in, had the event had it. The last condition is that
 * of their index.
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<Scan[]>} In the order in which they were stored.
 */
export function listUnknownGreens(db, eventId) {
  return db.all(
    `SELECT * FROM scans WHERE session_id IN (SELECT id FROM sessions WHERE event_id = ?)
       AND outcome IN ('admitted', 'provisional') AND verdict = 'unknown'
       AND server_outcome = 'unknown' AND (outcome <> verdict OR unconfirmed = 1)
     ORDER BY version`,
    eventId,
  );
}

/**
 * Leaves a user's scans, deliveries and undos with nothing of who made them.
 * @param {Queries} tx
 * @param {string} userId
 */
export async function anonymiseScans(tx, userId) {
  await tx.run(
    `UPDATE scans SET user_id = NULLIF(user_id, ?),
       device_id = CASE WHEN user_id = ? THEN NULL ELSE device_id END,
       delivered_by = REPLACE(delivered_by, ?, ''), undone_by = REPLACE(undone_by, ?, '')
     WHERE ? IN (user_id, delivered_by, undone_by)`,
    ...Array(5).fill(userId),
  );
  await tx.run(
    "UPDATE admissions SET undone_by = '' WHERE undone_at IS NOT NULL AND undone_by = ?",
    userId,
  );
}
