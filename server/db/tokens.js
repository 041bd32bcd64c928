import { TOKEN_LIFETIME } from '../../rules/limits.js';

/** @import {Queries} from './queries.js' */

/**
 * Whether token `t` works at a time, which it takes twice. An invited volunteer has no password to
 * sign in again with, so their token's days also count from each of their doors' openings, and it
 * lasts for as long as they have all events.
 */
export const IS_LIVE = `(t.expires_at > ? OR EXISTS (
  SELECT 1 FROM users regular
  WHERE regular.id = t.user_id AND regular.invited = 1 AND regular.leads_all_events IS NOT NULL
) OR EXISTS (
  SELECT 1 FROM users holder
  JOIN assignments held ON held.user_id = holder.id JOIN sessions door ON door.id = held.session_id
  WHERE holder.id = t.user_id AND holder.invited = 1 AND held.revoked_at IS NULL
    AND door.opens_at + ${TOKEN_LIFETIME} > ?))`;

/**
 * @param {Queries} tx
 * @param {{hash: string, userId: string, expiresAt: number}} token
 */
export async function insertToken(tx, { hash, userId, expiresAt }) {
  const sql = 'INSERT INTO tokens (hash, user_id, expires_at) VALUES (?, ?, ?)';
  await tx.run(sql, hash, userId, expiresAt);
}

/** @type {(tx: Queries, hash: string, now: number) => Promise<number>} */
export const renewToken = (tx, hash, now) =>
  tx.run('UPDATE tokens SET expires_at = ? WHERE hash = ?', now + TOKEN_LIFETIME, hash);

/**
 * @param {Queries} db
 * @param {string} hash
 * @param {number} now
 * @returns {Promise<{userId: string, orgId: string, orgActive: number, isPending: number} | null>}
 */
export function findLiveToken(db, hash, now) {
  return db.get(
    `SELECT t.user_id, u.org_id, u.is_pending, o.active AS org_active
     FROM tokens t JOIN users u ON u.id = t.user_id JOIN orgs o ON o.id = u.org_id
     WHERE t.hash = ? AND ${IS_LIVE}`,
    ...[hash, now, now],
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
 * Keeps the hashes of the tokens of an account that is being deleted, so that its phones can be told why.
 * @param {Queries} tx
 * @param {string} userId
 */
export async function keepTokensOfDeleted(tx, userId) {
  await tx.run('INSERT INTO buried_tokens SELECT hash FROM tokens WHERE user_id = ?', userId);
}

/**
 * @param {Queries} db
 * @param {string} hash
 */
export async function isOfDeletedAccount(db, hash) {
  return (await db.get('SELECT hash FROM buried_tokens WHERE hash = ?', hash)) !== null;
}
