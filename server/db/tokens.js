/** @typedef {import('./queries.js').Queries} Queries */

/**
 * @param {import('./connection.js').Database} db
 * @param {{hash: string, userId: string, expiresAt: number, passwordHash?: string}} token
 *   With `passwordHash`, only if that is still the user's password.
 * @param {number} now
 * @returns {Promise<boolean>} Whether it was stored.
 */
export function addToken(db, { hash, userId, expiresAt, passwordHash }, now) {
  return db.transaction(async (tx) => {
    await tx.run('DELETE FROM tokens WHERE expires_at <= ?', now);
    const added = await tx.run(
      `INSERT INTO tokens (hash, user_id, expires_at)
       SELECT ?, id, ? FROM users WHERE id = ? AND password_hash = COALESCE(?, password_hash)`,
      ...[hash, expiresAt, userId, passwordHash ?? null],
    );
    return added === 1;
  });
}

/**
 * @param {Queries} db
 * @param {string} hash
 * @param {number} now
 * @returns {Promise<{userId: string, orgActive: number} | null>}
 */
export function findTokenOwner(db, hash, now) {
  return db.get(
    `SELECT t.user_id, o.active AS org_active
     FROM tokens t JOIN users u ON u.id = t.user_id JOIN orgs o ON o.id = u.org_id
     WHERE t.hash = ? AND t.expires_at > ?`,
    hash,
    now,
  );
}

/**
 * @param {Queries} db
 * @param {string} hash
 */
export async function deleteToken(db, hash) {
  await db.run('DELETE FROM tokens WHERE hash = ?', hash);
}
