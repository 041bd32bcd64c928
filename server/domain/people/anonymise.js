import {
  anonymiseEntries,
  anonymiseScan,
  listScansNaming,
  noteDeletion,
} from '../../db/erasure.js';
import { notifyDoors } from '../timeline/setUpChanges.js';
import { pauseForDoors, timelineOf } from '../timeline/versions.js';

/** @import {Database, Transaction} from '../../db/connection.js' */

const SCANS_PER_TRANSACTION = 500;

/**
 * Each scan takes a new version, so that a platform that follows the scans hears of it.
 * @param {Transaction} tx
 * @param {string} userId
 * @returns {Promise<boolean>} Whether there may be more.
 */
async function anonymiseSome(tx, userId) {
  const scans = await listScansNaming(tx, userId, SCANS_PER_TRANSACTION);
  const eventIds = scans.map(({ eventId }) => eventId);
  const changes = [];
  for (const { id, eventId } of scans) {
    changes.push({ id, version: (await timelineOf(tx, eventId)).nextVersion() });
  }
  // A lead's phone has the name on any conflict.
  await notifyDoors(tx, eventIds);
  await Promise.all(changes.map((scan) => anonymiseScan(tx, scan, userId)));
  return scans.length === SCANS_PER_TRANSACTION;
}

/**
 * Does the bulk of `anonymiseScans` beforehand, in short transactions, so that no door waits.
 * @param {Database} db
 * @param {string} userId
 */
export async function anonymiseAhead(db, userId) {
  while (
    (await listScansNaming(db, userId, SCANS_PER_TRANSACTION)).length === SCANS_PER_TRANSACTION
  ) {
    await db.transaction((tx) => anonymiseSome(tx, userId));
    await pauseForDoors();
  }
}

/**
 * Leaves the scans, deliveries and undos of an account that is being deleted with nothing of it, and
 * notes the deletion for the phones that hold its scans.
 * @param {Transaction} tx
 * @param {string} userId
 */
export async function anonymiseScans(tx, userId) {
  while (await anonymiseSome(tx, userId));
  await anonymiseEntries(tx, userId);
  await noteDeletion(tx, userId);
}
