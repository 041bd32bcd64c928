import { randomUUID } from 'node:crypto';
import { findAssignment, insertPastRevocation, saveAssignment } from '../../db/assignments.js';
import { findUserById } from '../../db/users.js';
import { existing, requireSession, saveIfChanged } from '../events/setUpChanges.js';

/** @import {Database} from '../../db/connection.js' */
/** @typedef {import('../../db/assignments.js').Assignment} Assignment */

/**
 * Assigns a user to a session, changes their role there, or gives revoked access back.
 * @param {Database} db
 * @param {{userId: string, sessionId: string, isLead?: boolean}} assignment
 * @param {number} now
 * @returns {Promise<string>} The assignment's id.
 */
export function assign(db, { userId, sessionId, isLead = false }, now) {
  return db.transaction(async (tx) => {
    const { event, session } = await requireSession(tx, sessionId);
    const user = await findUserById(tx, userId);
    existing(user?.orgId === event.orgId ? user : null, "account in the event's organization");
    return (await grant(tx, session, { userId, isLead }, now)).id;
  });
}

/**
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {import('../../db/sessions.js').Session} session
 * @param {{userId: string, isLead: boolean}} staff Of the event's organization.
 * @param {number} now
 * @returns {Promise<Assignment>}
 */
export async function grant(tx, session, { userId, isLead }, now) {
  const pair = { userId, sessionId: session.id };
  const before = await findAssignment(tx, pair);
  if (before && before.revokedAt !== null) await insertPastRevocation(tx, before, now);
  const after = {
    id: before?.id ?? randomUUID(),
    ...pair,
    isLead: Number(isLead),
    revokedAt: null,
  };
  return saveIfChanged(tx, session.eventId, { before, after, save: saveAssignment });
}

/**
 * Revoking twice keeps the first time.
 * @param {Database} db
 * @param {{userId: string, sessionId: string}} pair
 * @param {number} now
 * @returns {Promise<boolean>} False when there is no such assignment.
 */
export function revoke(db, pair, now) {
  return db.transaction(async (tx) => {
    const { event } = await requireSession(tx, pair.sessionId);
    const before = await findAssignment(tx, pair);
    if (!before) return false;
    const after = { ...before, revokedAt: before.revokedAt ?? now };
    await saveIfChanged(tx, event.id, { before, after, save: saveAssignment });
    return true;
  });
}
