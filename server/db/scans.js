import { inserter, inSlices, marks, replacing } from './placeholders.js';
import { moveTallies } from './tallies.js';

/** @import {Queries} from './queries.js' */
/** @import {Outcome, Verdict} from '../../rules/verdict.js' */

/**
 * @typedef {object} Scan
 * @property {string} id
 * @property {string} eventId
 * @property {number} version
 * @property {string} sessionId
 * @property {string} checkpoint
 * @property {'in' | 'out'} direction
 * @property {number} reentry 1 if its door admitted again and again.
 * @property {number} people How many of the party it was for.
 * @property {string | null} userId Who made it.
 * @property {string | null} deviceId
 * @property {string | null} deliveredBy The colleague who uploaded it for them.
 * @property {string | null} code
 * @property {string | null} ticketId
 * @property {number} scannedAt
 * @property {number} recordedAt When a server first recorded it. A restore does not change that.
 * @property {number | null} entriesKnown How many entries its checkpoint had when it made its own.
 * @property {import('../../rules/api.js').ScanSource | null} source
 * @property {'online' | 'offline'} mode
 * @property {number} isLive 1 if the server decided it while the guest waited.
 * @property {number} mayShowGuestName 1 if whoever sent it could see the event's names at the time.
 * @property {Outcome} outcome What the door showed.
 * @property {Verdict} serverOutcome The first verdict, or the echo of a door's rejection.
 * @property {Verdict | null} verdict The server's own.
 * @property {import('../../rules/verdict.js').Reason | null} reason It goes with the verdict.
 * @property {number} unconfirmed 1 if nobody knows whether its green was shown.
 * @property {import('../../rules/conflict.js').Conflict | null} conflict Null once it is settled.
 * @property {number | null} settledAt
 * @property {number | null} undoneAt
 * @property {string | null} undoneBy Null for the organizer.
 */

const FIXED = /** @type {const} */ ([
  'id',
  'eventId',
  'sessionId',
  'checkpoint',
  'reentry',
  'userId',
  'deviceId',
  'scannedAt',
  'source',
  'isLive',
  'mayShowGuestName',
]);
const CHANGING = /** @type {const} */ ([
  'version',
  'deliveredBy',
  'code',
  'ticketId',
  'direction',
  'people',
  'mode',
  'outcome',
  'serverOutcome',
  'verdict',
  'reason',
  'unconfirmed',
  'conflict',
  'settledAt',
  'undoneAt',
  'undoneBy',
  'recordedAt',
  'entriesKnown',
]);

/** @type {(tx: Queries, scans: Scan[]) => Promise<number>} */
const putScans = inserter('scans', [...FIXED, ...CHANGING], replacing('id', CHANGING));

/**
 * The one writer of scans, so that the tallies cannot drift from them.
 * @param {Queries} tx
 * @param {Scan[]} scans
 * @param {Scan[]} replaced Those of them that the database has, as it has them.
 */
export async function saveScans(tx, scans, replaced) {
  await Promise.all([putScans(tx, scans), moveTallies(tx, scans, replaced)]);
}

/**
 * @param {Queries} db
 * @param {string[]} ids
 * @returns {Promise<Scan[]>}
 */
export function findScans(db, ids) {
  return inSlices([...new Set(ids)], (slice) =>
    db.all(`SELECT * FROM scans WHERE id IN (${marks(slice.length)})`, ...slice),
  );
}

/** It repeats the condition of the index `unsettled_scans`, so that the index is used. */
const UNSETTLED =
  "(conflict IS NOT NULL OR (ticket_id IS NULL AND outcome IN ('admitted', 'provisional')))";

/**
 * The scans of some codes that a change to their tickets may bear on: conflicts, and greens whose
 * ticket the event lacked.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} codes
 * @param {{onlyTurnedAway?: boolean}} [which]
 * @returns {Promise<Scan[]>}
 */
export function findUnsettledScans(db, eventId, codes, { onlyTurnedAway } = {}) {
  const kind = onlyTurnedAway ? "AND conflict = 'turned_away'" : '';
  return inSlices([...new Set(codes)], (slice) =>
    db.all(
      `SELECT * FROM scans WHERE event_id = ? AND code IN (${marks(slice.length)}) AND ${UNSETTLED} ${kind}`,
      ...[eventId, ...slice],
    ),
  );
}

/**
 * The next scans of a code that were turned away as duplicates, and that are no conflict so far.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{code: string, after: number, limit: number}} which
 * @returns {Promise<Scan[]>}
 */
export const findDuplicates = (db, eventId, { code, after, limit }) =>
  db.all(
    `SELECT * FROM scans WHERE event_id = ? AND code = ? AND verdict = 'duplicate' AND scanned_at > ?
       AND outcome = 'duplicate' AND settled_at IS NULL ORDER BY scanned_at LIMIT ?`,
    ...[eventId, code, after, limit],
  );

/**
 * One phone's scans that have been disputed, settled or undone between two versions, in that order.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{deviceId: string, after: number, upTo: number, limit: number}} page
 * @returns {Promise<Scan[]>}
 */
export const listRevisedScans = (db, eventId, { deviceId, after, upTo, limit }) =>
  db.all(
    `SELECT * FROM scans WHERE event_id = ? AND version > ? AND version <= ? AND device_id = ?
       AND (conflict IS NOT NULL OR settled_at IS NOT NULL OR undone_at IS NOT NULL)
     ORDER BY version LIMIT ?`,
    ...[eventId, after, upTo, deviceId, limit],
  );

/**
 * For when an event's days change: what its open conflicts counted by the old ones no longer compares.
 * @param {Queries} tx
 * @param {string} eventId
 */
export const forgetEntriesKnown = (tx, eventId) =>
  tx.run(`UPDATE scans SET entries_known = NULL WHERE event_id = ? AND ${UNSETTLED}`, eventId);
