import { hash, randomBytes } from 'node:crypto';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { findDoor } from '../db/assignments.js';
import { addToken, findTokenOwner } from '../db/tokens.js';

/** @typedef {import('../db/queries.js').Queries} Queries */
/** @typedef {import('../db/assignments.js').Door} Door */

export const SIGN_IN_AGAIN = 'You are signed out. Sign in again.';

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/**
 * @param {import('../db/connection.js').Database} db
 * @param {{id: string, passwordHash?: string}} user
 * @param {number} now
 * @returns {Promise<string | null>} Null if the user, or that password, has gone meanwhile.
 */
export async function issueToken(db, { id, passwordHash }, now) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = now + TOKEN_LIFETIME;
  const record = { hash: hashToken(token), userId: id, expiresAt, passwordHash };
  return (await addToken(db, record, now)) ? token : null;
}

/**
 * @param {Door} door
 * @param {number} now
 */
export function canScan({ orgActive, revokedAt, opensAt, closesAt }, now) {
  return orgActive === 1 && revokedAt === null && sessionStatus(opensAt, closesAt, now) === 'open';
}

/**
 * @param {Queries} db
 * @param {string} tokenHash
 * @param {string} sessionId
 * @param {number} now
 * @returns {Promise<Door | null>} The door, if the holder of the token may scan there now.
 */
export async function findOpenDoor(db, tokenHash, sessionId, now) {
  const owner = await findTokenOwner(db, tokenHash, now);
  const door = owner && (await findDoor(db, owner.userId, sessionId));
  return door && canScan(door, now) ? door : null;
}
