import { randomUUID } from 'node:crypto';
import { listEventsOf } from '../../db/events.js';
import { findOrg, insertOrg, listOrgs, updateOrgActive } from '../../db/orgs.js';
import { checkLabel } from '../text.js';
import { notifyDoors } from '../timeline/setUpChanges.js';

/** @import {Database} from '../../db/connection.js' */

/**
 * @param {Database} db
 * @param {string} name
 * @returns {Promise<string>} Its id.
 */
export const addOrg = (db, name) => db.transaction((tx) => createOrg(tx, name));

/** @param {string} name */
export const checkOrgName = (name) => checkLabel(name, "An organization's name");

/**
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {string} name
 */
export async function createOrg(tx, name) {
  const org = { id: randomUUID(), name: checkOrgName(name) };
  await insertOrg(tx, org);
  return org.id;
}

/**
 * @param {Database} db
 * @param {string} id
 * @param {boolean} active
 */
export function setOrgActive(db, id, active) {
  return db.transaction(async (tx) => {
    if (!(await updateOrgActive(tx, id, active))) return;
    const eventIds = (await listEventsOf(tx, id)).map((event) => event.id);
    await notifyDoors(tx, eventIds);
  });
}

/** @param {import('../../db/queries.js').Queries} db */
export const hasOrgs = async (db) => (await listOrgs(db)).length > 0;

/** @type {(db: Database, id: string) => Promise<boolean>} */
export const hasOrg = async (db, id) => (await findOrg(db, id)) !== null;
