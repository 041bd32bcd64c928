/** Who may hear an event live, and what there is to hear. */
import { formatCursor } from '../../../rules/cursor.js';
import { findAccess, listAccessByToken } from '../../db/access.js';
import { findHead } from '../../db/versions.js';
import { Refusal } from '../../refusal.js';
import { mayFetchList, mayScan } from '../people/access.js';
import { identify } from '../people/tokens.js';
import { checkSeen, isInTimeline } from '../timeline/cursors.js';

export { listCheckins as readCheckins } from '../../db/entries.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Head} from '../../db/versions.js' */
/** @typedef {keyof typeof MAY_HEAR} Topic */
/** @typedef {{tokenHash: string, sessionId: string, topic: Topic}} Listener */

const MAY_HEAR = { checkin: mayScan, changes: mayFetchList };

/**
 * @param {Queries} db
 * @param {Listener & {seen?: string}} listener
 * @param {number} now
 * @returns {Promise<string | null>} The event, if the listener may hear it.
 */
export async function eventToHear(db, { tokenHash, sessionId, topic, seen }, now) {
  const caller = await identify(db, tokenHash, now);
  if (caller instanceof Refusal || (await checkSeen(db, caller.orgId, seen))) return null;
  const access = await findAccess(db, caller.userId, sessionId);
  return access && MAY_HEAR[topic](access, now) ? access.eventId : null;
}

/**
 * Asked again before each delivery, so it does not matter how, or in which process, access ended.
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns {Promise<(listener: Listener) => boolean>}
 */
export async function listenerFilter(db, eventId, now) {
  const rows = await listAccessByToken(db, eventId, now);
  const byToken = new Map(rows.map((access) => [access.tokenHash + access.sessionId, access]));
  return ({ tokenHash, sessionId, topic }) => {
    const access = byToken.get(tokenHash + sessionId);
    return access !== undefined && MAY_HEAR[topic](access, now);
  };
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {Head | null} before
 * @returns {Promise<{head: Head | null, followsOn: boolean}>} Where the event is now. It does not
 *   follow on if the event is gone, or the database was restored under a running server.
 */
export async function headSince(db, eventId, before) {
  const head = await findHead(db, eventId);
  if (!head || !before) return { head, followsOn: head !== null };
  const followsOn = formatCursor(head) === formatCursor(before) || (await isInTimeline(db, before));
  return { head, followsOn };
}
