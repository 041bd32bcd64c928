import { hash } from 'node:crypto';
import { deleteExpiredTokens, deleteToken } from '../../db/tokens.js';
import { findUser, normalEmail } from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { inTurn } from './hashQueue.js';
import { verifyPassword } from './passwords.js';
import { countGuess, findLockOut } from './throttle.js';
import { issueToken } from './tokens.js';

/** @import {Database} from '../../db/connection.js' */
/** @typedef {{token: string | null, user: import('../../db/users.js').User}} SignedIn */

/** An account's newest tokens are kept even if expired, since a clock that runs ahead for a while would delete live ones. */
export const TOKENS_SPARED = 1000;

/**
 * @param {Database} db
 * @param {{email: string, password: string, left?: AbortSignal}} attempt
 * @param {() => number} now Read again after the wait for the password's turn.
 * @param {(tx: import('../../db/connection.js').Transaction, userId: string, now: number) => Promise<string>} [issue]
 * @returns {Promise<SignedIn>} An inactive organizer's staff get no token.
 */
export async function signIn(db, { email, password, left }, now, issue = issueToken) {
  const passwordHash = (await findUser(db, email))?.passwordHash;
  // With the password's hash in it, an organizer can end a lock-out by setting a new password.
  const account = hash('sha256', `${normalEmail(email)} ${passwordHash}`, 'base64url');
  const lockOut = await findLockOut(db, account, now());
  if (lockOut) throw lockOut;

  const isRight = await inTurn(() => verifyPassword(password, passwordHash), left);
  const result = await db.transaction(async (tx) => {
    const refusal = await countGuess(tx, { account, isRight }, now());
    if (refusal) return refusal;
    const user = await findUser(tx, email);
    if (!isRight || !user || user.passwordHash !== passwordHash) {
      return new Refusal('unauthorized', 'Wrong e-mail or password', { code: 'wrong_password' });
    }
    if (!user.orgActive) return { token: null, user };
    await deleteExpiredTokens(tx, user.id, { before: now(), spared: TOKENS_SPARED });
    return { token: await issue(tx, user.id, now()), user };
  });
  if (result instanceof Refusal) throw result;
  return result;
}

/**
 * @param {Database} db
 * @param {string} tokenHash
 */
export const signOut = (db, tokenHash) => db.transaction((tx) => deleteToken(tx, tokenHash));
