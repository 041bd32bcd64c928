/** Cursors: places in an event's timeline, and whether they are of this database's. */
import { formatCursor, parseCursor } from '../../../rules/cursor.js';
import { SEEN_LIMIT } from '../../../rules/headers.js';
import { findHead, findStamp } from '../../db/versions.js';
import { Refusal } from '../../refusal.js';

/** @import {Queries} from '../../db/queries.js' */

/** @param {string[]} eventIds */
const otherTimeline = (eventIds) =>
  new Refusal('gone', "That cursor is not of this database's timeline. Start again without it.", {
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
export async function isInTimeline(db, place) {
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
  if (!head) throw new Refusal('not_found', 'The event no longer exists.');
  return head;
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} cursor
 * @returns {Promise<number>} Its version. It throws unless this event has been there.
 */
export async function versionOf(db, eventId, cursor) {
  const place = parseCursor(cursor);
  if (place?.eventId !== eventId || !(await isInTimeline(db, place)))
    throw otherTimeline([eventId]);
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
 * The events of which a phone has heard commits that this database lacks, as after a restore.
 * @param {Queries} db
 * @param {string | string[] | undefined} seen Cursors, with commas between.
 * @param {string} [orgId] With it, cursors of other organizations' events are passed over.
 */
export async function findLostEvents(db, seen, orgId) {
  const lost = [];
  for (const cursor of seen ? String(seen).split(',', SEEN_LIMIT) : []) {
    const place = parseCursor(cursor.trim());
    const found = place && (await findStamp(db, place.eventId, place.version));
    if (found && found.orgId === (orgId ?? found.orgId) && !isOurs(place, found))
      lost.push(place.eventId);
  }
  return lost;
}

/**
 * Refuses a phone that has seen commits which this database lacks. It must hand its scans back first.
 * @param {Queries} db
 * @param {string} orgId The caller's.
 * @param {string | string[]} [seen]
 * @returns {Promise<Refusal | null>}
 */
export async function checkSeen(db, orgId, seen) {
  const lost = await findLostEvents(db, seen, orgId);
  return lost.length > 0 ? otherTimeline(lost) : null;
}

/** @type {(...args: Parameters<typeof checkSeen>) => Promise<void>} */
export async function requireSameTimeline(db, orgId, seen) {
  const refusal = await checkSeen(db, orgId, seen);
  if (refusal) throw refusal;
}
