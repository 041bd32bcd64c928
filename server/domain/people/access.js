import { LIST_LEAD_TIME } from '../../../rules/limits.js';
import { sessionStatus } from '../../../rules/sessionStatus.js';
import { findAccess } from '../../db/access.js';
import { Refusal } from '../../refusal.js';
import { plainText } from '../text.js';

/** @import {Queries} from '../../db/queries.js' */
/** @typedef {import('../../db/access.js').Access} Access */
/** @typedef {Pick<Access, 'orgActive' | 'revokedAt' | 'opensAt' | 'closesAt'>} Standing */

export const noAccess = () =>
  new Refusal('forbidden', 'You have no access to this session.', { code: 'no_access' });

/** @param {Pick<Access, 'orgActive' | 'revokedAt'>} access */
const isAssigned = ({ orgActive, revokedAt }) => orgActive === 1 && revokedAt === null;

/**
 * @param {Standing} access
 * @param {number} now
 */
export function mayScan(access, now) {
  return isAssigned(access) && sessionStatus(access.opensAt, access.closesAt, now) === 'open';
}

/**
 * A phone may hold the list before its door opens, so that it can start with no network.
 * @param {Standing} access
 * @param {number} now
 */
export function mayFetchList(access, now) {
  const { opensAt, closesAt } = access;
  return isAssigned(access) && sessionStatus(opensAt - LIST_LEAD_TIME, closesAt, now) === 'open';
}

/**
 * @param {Queries} db
 * @param {string} userId
 * @param {string} sessionId
 * @returns {Promise<Access>} It throws unless the user holds the assignment now.
 */
export async function requireAssignment(db, userId, sessionId) {
  const access = await findAccess(db, userId, plainText(sessionId));
  if (!access || !isAssigned(access)) throw noAccess();
  return access;
}

/**
 * @param {Queries} db
 * @param {string} userId
 * @param {string} sessionId
 * @param {number} now
 */
export async function requireListAccess(db, userId, sessionId, now) {
  const access = await requireAssignment(db, userId, sessionId);
  if (mayFetchList(access, now)) return access;
  throw new Refusal('forbidden', 'This session is not open.', { code: 'door_closed' });
}
