/** @import {Queries} from './queries.js' */
/** @typedef {import('../../rules/cursor.js').Place & {setupVersion: number, daily: number, timezone: string}} Head */

/**
 * Moves an event's head, unless the same commit has deleted the event.
 * @param {Queries} tx
 * @param {Head} head
 */
export async function addCommit(tx, { eventId, version, stamp, setupVersion }) {
  const moved = await tx.run(
    'UPDATE events SET version = ?, stamp = ?, setup_version = ? WHERE id = ?',
    ...[version, stamp, setupVersion, eventId],
  );
  if (moved === 0) return;
  await tx.run(
    'INSERT INTO commits (event_id, version, stamp) VALUES (?, ?, ?)',
    ...[eventId, version, stamp],
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<Head | null>}
 */
export function findHead(db, eventId) {
  return db.get(
    'SELECT id AS event_id, version, stamp, setup_version, daily, timezone FROM events WHERE id = ?',
    eventId,
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} version
 * @returns {Promise<{orgId: string, stamp: string | null} | null>} The event's owner, and the stamp
 *   of the commit that has this version, if one does.
 */
export function findStamp(db, eventId, version) {
  return db.get(
    `SELECT org_id,
       (SELECT stamp FROM commits WHERE event_id = e.id AND version >= ? ORDER BY version LIMIT 1) AS stamp
     FROM events e WHERE id = ?`,
    ...[version, eventId],
  );
}
