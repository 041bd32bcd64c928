import { randomUUID } from 'node:crypto';
import { listEventIdsOfOrg } from '../../db/events.js';
import { findOrg, insertOrg, listOrgs, updateOrgActive } from '../../db/orgs.js';
import { checkLabel } from '../text.js';
import { tellDoors } from '../timeline/setUpChanges.js';

/** @import {Database} from '../../db/connection.js' */

/**
 * @param {Database} db
 * @param {string} name
 * @returns {Promise<string>} Its id.
 */
export async function addOrg(db, name) {
  const org = { id: randomUUID(), name: checkLabel(name, "An organization's name") };
  await db.transaction((tx) => insertOrg(tx, org));
  return org.id;
}

/**
 * @param {Database} db
 * @param {string} id
 * @param {boolean} active
 */
export function setOrgActive(db, id, active) {
  return db.transaction(async (tx) => {
    if (await updateOrgActive(tx, id, active)) await tellDoors(tx, await listEventIdsOfOrg(tx, id));
  });
}

/** @param {Database} db */
export const hasOrgs = async (db) => (await listOrgs(db)).length > 0;

/** @type {(db: Database, id: string) => Promise<boolean>} */
export const hasOrg = async (db, id) => (await findOrg(db, id)) !== null;
