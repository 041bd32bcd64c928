/** Cursors: places in an event's history, and whether they are of this database's. */
import { SEEN_LIMIT } from '../../../rules/api.js';
import { formatCursor, parseCursor } from '../../../rules/cursor.js';
import { findHead, findStamp } from '../../db/versions.js';
import { eventGone, Refusal } from '../../refusal.js';

/** @typedef {import('../../db/queries.js').Queries} Queries */

/** @param {string[]} eventIds */
const otherHistory = (eventIds) =>
  new Refusal('gone', "That cursor is not of this database's history. Start again without it.", {
    code: 'other_history',
    eventIds,
  });

/**
 * @param {import('../../../rules/cursor.js').Place} place
 * @param {{stamp: string | null}} found
 */
const isOurs = (place, found) => place.version === 0 || place.stamp === found.stamp;

/**
 * @param {Queries} db
 * @param {import('../../../rules/cursor.js').Place} place
 */
export async function isInHistory(db, place) {
  const found = await findStamp(db, place.eventId, place.version);
  return found !== null && isOurs(place, found);
}

/**
 * Read this before the rows that it is to cover.
 * @param {Queries} db
 * @param {string} eventId
 */
export async function headOf(db, eventId) {
  const head = await findHead(db, eventId);
  if (!head) throw eventGone();
  return head;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} cursor
 * @returns {Promise<number>} Its version. It throws unless this event has been there.
 */
export async function placeOf(db, eventId, cursor) {
  const place = parseCursor(cursor);
  if (place?.eventId !== eventId || !(await isInHistory(db, place))) throw otherHistory([eventId]);
  return place.version;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} version One that has been committed.
 */
export async function cursorAt(db, eventId, version) {
  const stamp = (await findStamp(db, eventId, version))?.stamp ?? '0';
  return formatCursor({ eventId, version, stamp });
}

/**
 * A phone that has heard of commits that this database lacks, as after a restore, holds scans that
 * must come back before it may rely on the server again.
 * @param {Queries} db
 * @param {string} orgId The caller's. Cursors of other organizations' events are passed over.
 * @param {string | string[]} [seen] Cursors, with commas between.
 * @returns {Promise<Refusal | null>}
 */
export async function checkSeen(db, orgId, seen) {
  if (!seen) return null;
  const lost = [];
  for (const cursor of String(seen).split(',', SEEN_LIMIT)) {
    const place = parseCursor(cursor.trim());
    const found = place && (await findStamp(db, place.eventId, place.version));
    if (place && found?.orgId === orgId && !isOurs(place, found)) lost.push(place.eventId);
  }
  return lost.length > 0 ? otherHistory(lost) : null;
}

/** @type {(...args: Parameters<typeof checkSeen>) => Promise<void>} */
export async function requireSameHistory(db, orgId, seen) {
  const refusal = await checkSeen(db, orgId, seen);
  if (refusal) throw refusal;
}
