import { inserter, replacing } from './placeholders.js';

/** @import {Queries} from './queries.js' */
/** @typedef {{orgId: string, id: string, userId: string, heardAt: number, unsent: number}} Phone */

const CHANGING = /** @type {const} */ (['userId', 'heardAt', 'unsent']);

/** @type {ReturnType<typeof inserter<Phone>>} */
export const savePhones = inserter(
  'phones',
  ['orgId', 'id', ...CHANGING],
  replacing('org_id, id', CHANGING),
);

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {string} id
 * @returns {Promise<Pick<Phone, (typeof CHANGING)[number]> | null>}
 */
export function findPhone(db, orgId, id) {
  return db.get(
    'SELECT user_id, heard_at, unsent FROM phones WHERE org_id = ? AND id = ?',
    orgId,
    id,
  );
}

/**
 * @param {Queries} db
 * @param {number} since
 * @returns {Promise<(Phone & {displayName: string})[]>} Those heard since then, or that held scans.
 */
export function listPhones(db, since) {
  return db.all(
    `SELECT p.org_id, p.id, p.user_id, p.heard_at, p.unsent, u.display_name
     FROM phones p JOIN users u ON u.id = p.user_id
     WHERE p.heard_at >= ? OR p.unsent > 0 ORDER BY u.display_name, p.heard_at DESC`,
    since,
  );
}
