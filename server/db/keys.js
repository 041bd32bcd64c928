/** @import {Queries} from './queries.js' */
/** @typedef {{id: string, orgId: string, label: string | null, createdAt: number, revokedAt: number | null}} Key */

/**
 * @param {Queries} tx
 * @param {Omit<Key, 'revokedAt'> & {hash: string}} key
 */
export async function insertKey(tx, { id, hash, orgId, label, createdAt }) {
  await tx.run(
    'INSERT INTO api_keys (id, hash, org_id, label, created_at) VALUES (?, ?, ?, ?, ?)',
    ...[id, hash, orgId, label, createdAt],
  );
}

/**
 * @param {Queries} db
 * @param {string} hash
 * @returns {Promise<{orgId: string, orgActive: number} | null>} Null once it is revoked.
 */
export function findKeyOwner(db, hash) {
  return db.get(
    `SELECT k.org_id, o.active AS org_active FROM api_keys k JOIN orgs o ON o.id = k.org_id
     WHERE k.hash = ? AND k.revoked_at IS NULL`,
    hash,
  );
}

/**
 * @param {Queries} tx
 * @param {{id: string, hash: string}} key Either may match.
 * @param {number} now
 * @returns {Promise<boolean>} False when there is no such key.
 */
export async function markKeyRevoked(tx, { id, hash }, now) {
  const sql = 'UPDATE api_keys SET revoked_at = COALESCE(revoked_at, ?) WHERE id = ? OR hash = ?';
  return (await tx.run(sql, now, id, hash)) > 0;
}

/**
 * @param {Queries} db
 * @returns {Promise<Key[]>}
 */
export function listKeys(db) {
  return db.all(
    'SELECT id, org_id, label, created_at, revoked_at FROM api_keys ORDER BY created_at, id',
  );
}

/** @type {(db: Queries) => Promise<string>} */
export const findReceiptKey = async (db) =>
  (await db.get('SELECT secret FROM receipt_keys')).secret;
