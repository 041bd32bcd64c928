import { randomUUID } from 'node:crypto';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {{id: string, name: string, active: number}} Org */

/**
 * @param {Queries} db
 * @param {string} name
 */
export async function addOrg(db, name) {
  const id = randomUUID();
  await db.run('INSERT INTO orgs (id, name, active) VALUES (?, ?, 1)', id, name);
  return id;
}

/**
 * @param {Queries} db
 * @param {string} id
 * @param {boolean} active
 */
export async function setOrgActive(db, id, active) {
  await db.run('UPDATE orgs SET active = ? WHERE id = ?', Number(active), id);
}

/**
 * @param {Queries} db
 * @returns {Promise<Org[]>}
 */
export function listOrgs(db) {
  return db.all('SELECT * FROM orgs ORDER BY name, id');
}
