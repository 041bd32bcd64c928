/** @import {Queries} from './queries.js' */

/**
 * @param {Queries} tx
 * @param {{hash: string, userId: string, expiresAt: number}} token
 */
export async function insertToken(tx, { hash, userId, expiresAt }) {
  const sql = 'INSERT INTO tokens (hash, user_id, expires_at) VALUES (?, ?, ?)';
  await tx.run(sql, hash, userId, expiresAt);
}

/**
 * @param {Queries} db
 * @param {string} hash
 * @returns {Promise<{userId: string, orgId: string, orgActive: number, isPending: number,
 *   expiresAt: number} | null>}
 */
export function findToken(db, hash) {
  return db.get(
    `SELECT t.user_id, t.expires_at, u.org_id, u.is_pending, o.active AS org_active
     FROM tokens t JOIN users u ON u.id = t.user_id JOIN orgs o ON o.id = u.org_id
     WHERE t.hash = ?`,
    hash,
  );
}

/**
 * @param {Queries} db
 * @param {string} hash
 */
export async function deleteToken(db, hash) {
  await db.run('DELETE FROM tokens WHERE hash = ?', hash);
}

/**
 * @param {Queries} tx
 * @param {string} userId
 */
export async function deleteTokensOf(tx, userId) {
  await tx.run('DELETE FROM tokens WHERE user_id = ?', userId);
}

/**
 * @param {Queries} tx
 * @param {string} userId
 * @param {{before: number, spared: number}} which The newest `spared` stay, even if expired.
 */
export async function deleteExpiredTokens(tx, userId, { before, spared }) {
  await tx.run(
    `DELETE FROM tokens WHERE user_id = ? AND expires_at < ? AND expires_at <=
       (SELECT expires_at FROM tokens WHERE user_id = ? ORDER BY expires_at DESC LIMIT 1 OFFSET ?)`,
    ...[userId, before, userId, spared],
  );
}

/**
 * @param {Queries} tx
 * @param {string} userId
 */
export async function addBuriedTokens(tx, userId) {
  await tx.run('INSERT INTO buried_tokens SELECT hash FROM tokens WHERE user_id = ?', userId);
}

/**
 * @param {Queries} db
 * @param {string} hash
 */
export async function isBuried(db, hash) {
  return (await db.get('SELECT hash FROM buried_tokens WHERE hash = ?', hash)) !== null;
}
