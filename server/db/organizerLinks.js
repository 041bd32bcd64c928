import { inserter } from './placeholders.js';

/** @import {Queries} from './queries.js' */

/** @type {ReturnType<typeof inserter<{hash: string, orgId: string | null, invitedBy: string | null, expiresAt: number}>>} */
export const insertOrganizerLinks = inserter('organizer_links', [
  'hash',
  'orgId',
  'invitedBy',
  'expiresAt',
]);

/**
 * A link ends when whoever made it stops being an organizer. One that would make the first
 * organization ends once there is any.
 * @param {Queries} db
 * @param {string} hash
 * @param {number} now
 * @returns {Promise<{orgId: string | null, orgName: string | null} | null>}
 */
export function findOrganizerLink(db, hash, now) {
  return db.get(
    `SELECT l.org_id, o.name AS org_name FROM organizer_links l
     LEFT JOIN orgs o ON o.id = l.org_id LEFT JOIN users u ON u.id = l.invited_by
     WHERE l.hash = ? AND l.expires_at > ? AND (l.invited_by IS NULL OR u.is_organizer = 1)
       AND (l.org_id IS NOT NULL OR NOT EXISTS (SELECT 1 FROM orgs))`,
    ...[hash, now],
  );
}

/**
 * Deletes a link, and all that have expired.
 * @type {(tx: Queries, hash: string, now: number) => Promise<number>}
 */
export const deleteOrganizerLink = (tx, hash, now) =>
  tx.run('DELETE FROM organizer_links WHERE hash = ? OR expires_at <= ?', hash, now);
