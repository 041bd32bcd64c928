import { listAssignmentsAt, listEventIdsOfUser } from '../../db/assignments.js';
import { deleteRecords, eraseCodesElsewhere, RECORD_TABLES } from '../../db/eventRecords.js';
import { deleteDoorAccess, deleteEventRows } from '../../db/events.js';
import { pauseForDoors } from '../changes/versions.js';
import { deleteAccount } from '../people/staff.js';
import { touchEvents } from './setUpChanges.js';

/** @import {Transaction} from '../../db/connection.js' */

const ROWS_PER_TRANSACTION = 2000;

/**
 * Erases an event with its doors, tickets and scans, and the accounts that were invited only to it.
 * Its doors are shut first. The rest goes in short transactions, so other events' doors are
 * answered meanwhile, and if that is interrupted, deleting again finishes it.
 * @param {import('../../db/connection.js').Database} db
 * @param {string} id
 */
export async function deleteEvent(db, id) {
  for (const { userId, invited } of await listAssignmentsAt(db, id)) {
    if (!invited || (await listEventIdsOfUser(db, userId)).length !== 1) continue;
    await deleteAccount(db, userId);
    await pauseForDoors();
  }
  await db.transaction(async (tx) => {
    await touchEvents(tx, [id]);
    await deleteDoorAccess(tx, id);
    await eraseCodesElsewhere(tx, id);
  });
  while (await db.transaction((tx) => eraseSome(tx, id))) await pauseForDoors();
  await db.scrub();
}

/**
 * @param {Transaction} tx
 * @param {string} id
 * @returns {Promise<boolean>} Whether anything is left.
 */
async function eraseSome(tx, id) {
  for (const table of RECORD_TABLES) {
    if ((await deleteRecords(tx, table, id, ROWS_PER_TRANSACTION)) > 0) return true;
  }
  await deleteEventRows(tx, id);
  return false;
}
