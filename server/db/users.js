import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('./connection.js').Database} Database */
/**
 * @typedef {{id: string, orgId: string, email: string, displayName: string, passwordHash: string,
 *   orgActive: number}} User
 */

/** @param {string} email */
export const normalEmail = (email) => email.trim().toLowerCase();

/**
 * @param {Queries} db
 * @param {Omit<User, 'id' | 'orgActive'>} user
 */
export async function addUser(db, { orgId, email, displayName, passwordHash }) {
  const id = randomUUID();
  await db.run(
    'INSERT INTO users (id, org_id, email, display_name, password_hash) VALUES (?, ?, ?, ?, ?)',
    ...[id, orgId, normalEmail(email), displayName, passwordHash],
  );
  return id;
}

/**
 * @param {Queries} db
 * @param {string} email
 * @returns {Promise<User | null>}
 */
export function findUser(db, email) {
  return db.get(
    'SELECT u.*, o.active AS org_active FROM users u JOIN orgs o ON o.id = u.org_id WHERE u.email = ?',
    normalEmail(email),
  );
}

/**
 * @param {Queries} db
 * @returns {Promise<Omit<User, 'passwordHash' | 'orgActive'>[]>}
 */
export function listUsers(db) {
  return db.all('SELECT id, org_id, email, display_name FROM users ORDER BY email');
}

/**
 * Also ends the user's tokens.
 * @param {Database} db
 * @param {string} id
 * @param {string} passwordHash
 */
export function setPassword(db, id, passwordHash) {
  return db.transaction(async (tx) => {
    await tx.run('UPDATE users SET password_hash = ? WHERE id = ?', passwordHash, id);
    await tx.run('DELETE FROM tokens WHERE user_id = ?', id);
  });
}

/**
 * Tokens and assignments go with the user. The scans stay, with nothing of who made them.
 * @param {Database} db
 * @param {string} id
 */
export function deleteUser(db, id) {
  return db.transaction(async (tx) => {
    await tx.run('UPDATE scans SET user_id = NULL, device_id = NULL WHERE user_id = ?', id);
    await tx.run('DELETE FROM users WHERE id = ?', id);
  });
}
