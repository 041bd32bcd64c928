import { inserter } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/**
 * One door of an invitation. All but the door is the same in each of its rows.
 * @typedef {{sessionId: string, isLead: number, isCancelled: number, userId: string | null}} InvitedDoor
 */

const UNSPENT = `is_cancelled = 0 AND (user_id IS NULL
  OR EXISTS (SELECT 1 FROM users u WHERE u.id = invitations.user_id AND u.is_pending = 1))`;

/** @type {ReturnType<typeof inserter<{hash: string, sessionId: string, isLead: number}>>} */
export const insertInvitations = inserter('invitations', ['hash', 'sessionId', 'isLead']);

/**
 * @param {Queries} db
 * @param {string} hash
 * @returns {Promise<InvitedDoor[]>} In the order of their opening.
 */
export function listInvitedDoors(db, hash) {
  return db.all(
    `SELECT i.session_id, i.is_lead, i.is_cancelled, i.user_id
     FROM invitations i JOIN sessions s ON s.id = i.session_id
     WHERE i.hash = ? ORDER BY s.opens_at, s.door_label`,
    hash,
  );
}

/**
 * @param {Queries} tx
 * @param {string} hash
 * @param {string} userId
 */
export async function linkInvitation(tx, hash, userId) {
  await tx.run('UPDATE invitations SET user_id = ? WHERE hash = ?', userId, hash);
}

/**
 * Renames an invited account for whoever accepts its invitation again.
 * @param {Queries} tx
 * @param {{id: string, email: string, displayName: string}} user
 */
export async function retakePendingUser(tx, { id, email, displayName }) {
  const sql = 'UPDATE users SET email = ?, display_name = ? WHERE id = ? AND is_pending = 1';
  await tx.run(sql, email, displayName, id);
}

/**
 * @param {Queries} db
 * @param {string} tokenHash Of a token that is being used.
 */
export async function spendInvitation(db, tokenHash) {
  await db.run(
    'UPDATE users SET is_pending = 0 WHERE id = (SELECT user_id FROM tokens WHERE hash = ?)',
    tokenHash,
  );
}

/**
 * @param {Queries} tx
 * @param {string} sessionId
 * @returns {Promise<(string | null)[]>} For each, its account if it has been accepted.
 */
export async function cancelUnspentInvitations(tx, sessionId) {
  const rows = await tx.all(
    `UPDATE invitations SET is_cancelled = 1
     WHERE hash IN (SELECT hash FROM invitations WHERE session_id = ? AND ${UNSPENT})
     RETURNING hash, user_id`,
    sessionId,
  );
  return [...new Map(rows.map(({ hash, userId }) => [hash, userId])).values()];
}

/**
 * @param {Queries} db
 * @param {string} sessionId
 * @returns {Promise<number>}
 */
export async function countUnspentInvitations(db, sessionId) {
  const sql = `SELECT COUNT(*) AS unspent FROM invitations WHERE session_id = ? AND ${UNSPENT}`;
  return (await db.get(sql, sessionId)).unspent;
}
