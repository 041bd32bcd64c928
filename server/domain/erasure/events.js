import { listAssignmentsAt, listEventIdsOfUser } from '../../db/assignments.js';
import {
  deleteRecords,
  eraseCodesElsewhere,
  noteDeletion,
  oweVacuum,
  RECORD_TABLES,
} from '../../db/erasure.js';
import { deleteDoorAccess, deleteEventRows, findEvent } from '../../db/events.js';
import { findUserById, listRecoveredUserIds } from '../../db/users.js';
import { eraseAccountInSteps } from '../people/staff.js';
import { notifyDoors } from '../timeline/setUpChanges.js';
import { pauseForDoors } from '../timeline/versions.js';

/** @import {Database, Transaction} from '../../db/connection.js' */

const ROWS_PER_TRANSACTION = 1000;

/**
 * @param {Database} db
 * @param {string} id
 */
export async function eraseEventInSteps(db, id) {
  // An invitation may be accepted at any moment until the doors are shut.
  for (let isShut = false; !isShut;) {
    for (const userId of await listOwnAccounts(db, id)) await eraseAccountInSteps(db, userId);
    isShut = await db.transaction(async (tx) => {
      if ((await listOwnAccounts(tx, id)).length > 0) return false;
      if (await findEvent(tx, id)) await notifyDoors(tx, [id]);
      await deleteDoorAccess(tx, id);
      await noteDeletion(tx, id);
      return true;
    });
  }
  while (await db.transaction((tx) => eraseSome(tx, id))) await pauseForDoors();
}

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {string} eventId
 */
async function listOwnAccounts(db, eventId) {
  const own = new Set(await listRecoveredUserIds(db, eventId));
  for (const { userId, invited } of await listAssignmentsAt(db, eventId)) {
    if (!invited || (await findUserById(db, userId))?.leadsAllEvents !== null) continue;
    if ((await listEventIdsOfUser(db, userId)).length === 1) own.add(userId);
  }
  return [...own];
}

/**
 * @param {Transaction} tx
 * @param {string} id
 * @returns {Promise<boolean>} Whether anything is left.
 */
async function eraseSome(tx, id) {
  for (const table of RECORD_TABLES) {
    if (table === 'tickets') await eraseCodesElsewhere(tx, id, ROWS_PER_TRANSACTION);
    if ((await deleteRecords(tx, table, id, ROWS_PER_TRANSACTION)) > 0) return true;
  }
  await deleteEventRows(tx, id);
  await oweVacuum(tx);
  return false;
}
