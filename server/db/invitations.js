import { inserter } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/**
 * An invitation is to some doors, or to all events of an organization until it expires.
 * @typedef {{isLead: number, isCancelled: number, userId: string | null} &
 *   ({sessionIds: string[]} | {orgId: string, expiresAt: number})} Invitation
 */

/** @typedef {string | {orgId: string}} Place A door's id, or an organization for all its events. */

const UNSPENT = `is_cancelled = 0 AND (user_id IS NULL
  OR EXISTS (SELECT 1 FROM users u WHERE u.id = user_id AND u.is_pending = 1))`;

/** @type {ReturnType<typeof inserter<{hash: string, sessionId: string, isLead: number}>>} */
export const insertInvitations = inserter('invitations', ['hash', 'sessionId', 'isLead']);

/** @type {ReturnType<typeof inserter<{hash: string, orgId: string, expiresAt: number, isLead: number}>>} */
export const insertOrgInvitations = inserter('org_invitations', [
  'hash',
  'orgId',
  'expiresAt',
  'isLead',
]);

/**
 * @param {Queries} db
 * @param {string} hash
 * @returns {Promise<Invitation | null>} Its doors are in the order of their opening.
 */
export async function findInvitation(db, hash) {
  const rows = await db.all(
    `SELECT i.session_id, i.is_lead, i.is_cancelled, i.user_id
     FROM invitations i JOIN sessions s ON s.id = i.session_id
     WHERE i.hash = ? ORDER BY s.opens_at, s.door_label`,
    hash,
  );
  if (rows.length > 0) return { ...rows[0], sessionIds: rows.map(({ sessionId }) => sessionId) };
  return db.get('SELECT * FROM org_invitations WHERE hash = ?', hash);
}

/**
 * @param {Queries} tx
 * @param {string} hash
 * @param {string} userId
 */
export async function linkInvitation(tx, hash, userId) {
  for (const table of ['invitations', 'org_invitations']) {
    await tx.run(`UPDATE ${table} SET user_id = ? WHERE hash = ?`, userId, hash);
  }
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
 * @param {Place} to
 * @returns {Promise<(string | null)[]>} For each, its account if it has been accepted.
 */
export async function cancelUnspentInvitations(tx, to) {
  const [table, column, id] = whereIs(to);
  const rows = await tx.all(
    `UPDATE ${table} SET is_cancelled = 1
     WHERE hash IN (SELECT hash FROM ${table} WHERE ${column} = ? AND ${UNSPENT})
     RETURNING hash, user_id`,
    id,
  );
  return [...new Map(rows.map(({ hash, userId }) => [hash, userId])).values()];
}

/**
 * @param {Queries} db
 * @param {Place} to
 * @returns {Promise<number>}
 */
export async function countUnspentInvitations(db, to) {
  const [table, column, id] = whereIs(to);
  const sql = `SELECT COUNT(*) AS unspent FROM ${table} WHERE ${column} = ? AND ${UNSPENT}`;
  return (await db.get(sql, id)).unspent;
}

/** @param {Place} to */
const whereIs = (to) =>
  typeof to === 'string'
    ? ['invitations', 'session_id', to]
    : ['org_invitations', 'org_id', to.orgId];
