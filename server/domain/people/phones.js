/** What the server has heard from each phone, so that an organizer can tell when all scans are in. */
import { SCAN_RETENTION } from '../../../rules/limits.js';
import { findPhone, listPhones, savePhones } from '../../db/phones.js';
import { findUserById } from '../../db/users.js';

/** A phone polls every few seconds. With nothing new to say, it is written down this often. */
export const HEARD_PRECISION = 60_000;

/**
 * @param {import('../../db/connection.js').Database} db
 * @param {import('./tokens.js').Caller} caller
 * @param {import('../../../rules/headers.js').PhoneReport} report
 * @param {number} now
 */
export async function recordPhoneReport(db, { userId, orgId }, { deviceId: id, unsent }, now) {
  const known = await findPhone(db, orgId, id);
  const isSame = known?.userId === userId && known.unsent === unsent;
  if (isSame && Math.abs(now - known.heardAt) < HEARD_PRECISION) return;
  await db.transaction(async (tx) => {
    if (await findUserById(tx, userId))
      await savePhones(tx, [{ orgId, id, userId, heardAt: now, unsent }]);
  });
}

/**
 * The phones of the last week, and older ones that still held scans.
 * @param {import('../../db/queries.js').Queries} db
 * @param {number} now
 */
export const recentPhones = (db, now) => listPhones(db, now - SCAN_RETENTION);
