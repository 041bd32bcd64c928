/** @import {Queries} from './queries.js' */
/** @typedef {{id: string, name: string, active: number}} Org */

/**
 * @param {Queries} tx
 * @param {Omit<Org, 'active'>} org
 */
export async function insertOrg(tx, { id, name }) {
  await tx.run('INSERT INTO orgs (id, name, active) VALUES (?, ?, 1)', id, name);
}

/**
 * @param {Queries} tx
 * @param {string} id
 * @param {boolean} active
 * @returns {Promise<boolean>} Whether that was a change.
 */
export async function updateOrgActive(tx, id, active) {
  const flag = Number(active);
  return (
    (await tx.run('UPDATE orgs SET active = ? WHERE id = ? AND active <> ?', flag, id, flag)) > 0
  );
}

/**
 * @param {Queries} db
 * @param {string} id
 * @returns {Promise<{id: string, name: string, active: number} | null>}
 */
export function findOrg(db, id) {
  return db.get('SELECT id, name, active FROM orgs WHERE id = ?', id);
}

/**
 * @param {Queries} db
 * @returns {Promise<Org[]>}
 */
export function listOrgs(db) {
  return db.all('SELECT id, name, active FROM orgs ORDER BY name, id');
}
