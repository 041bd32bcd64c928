/** @import {Queries} from './queries.js' */
/**
 * @typedef {{hash: string, sessionId: string, isLead: number, isCancelled: number,
 *   userId: string | null}} Invitation
 */

const UNSPENT = `is_cancelled = 0 AND (user_id IS NULL
  OR EXISTS (SELECT 1 FROM users u WHERE u.id = invitations.user_id AND u.is_pending = 1))`;

/**
 * @param {Queries} tx
 * @param {Pick<Invitation, 'hash' | 'sessionId' | 'isLead'>} invitation
 */
export async function insertInvitation(tx, { hash, sessionId, isLead }) {
  const sql = 'INSERT INTO invitations (hash, session_id, is_lead) VALUES (?, ?, ?)';
  await tx.run(sql, hash, sessionId, isLead);
}

/**
 * @param {Queries} db
 * @param {string} hash
 * @returns {Promise<Invitation | null>}
 */
export function findInvitation(db, hash) {
  return db.get(
    'SELECT hash, session_id, is_lead, is_cancelled, user_id FROM invitations WHERE hash = ?',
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
 * @returns {Promise<boolean>} False when its token has been used, or it is deleted.
 */
export async function retakePendingUser(tx, { id, email, displayName }) {
  const sql = 'UPDATE users SET email = ?, display_name = ? WHERE id = ? AND is_pending = 1';
  return (await tx.run(sql, email, displayName, id)) === 1;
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
 * @returns {Promise<{userId: string | null}[]>} Each, with its account if it has been accepted.
 */
export function cancelUnspentInvitations(tx, sessionId) {
  return tx.all(
    `UPDATE invitations SET is_cancelled = 1 WHERE session_id = ? AND ${UNSPENT} RETURNING user_id`,
    sessionId,
  );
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
