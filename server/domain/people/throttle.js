/** Limits wrong passwords by account, since a whole venue shares one address. */
import {
  addWrongPassword,
  findWrongPasswords,
  forgetWrongPasswords,
} from '../../db/wrongPasswords.js';
import { Refusal } from '../../refusal.js';

/** @import {Queries} from '../../db/queries.js' */

export const GUESS_LIMIT = 10;
export const GUESS_WINDOW = 5 * 60 * 1000;
/** Between servers. A count from further ahead was made before the clock was set back, and is void. */
const CLOCK_SKEW = 5000;

/** @param {number} now */
const windowAt = (now) => ({ from: now - GUESS_WINDOW, to: now + CLOCK_SKEW });

/**
 * @param {Queries} db
 * @param {string} account
 * @param {number} now
 * @returns {Promise<Refusal | null>}
 */
export async function findLockOut(db, account, now) {
  const wrong = await findWrongPasswords(db, account, windowAt(now));
  if (!wrong || wrong.guesses < GUESS_LIMIT) return null;
  const wait = Math.min(wrong.since + GUESS_WINDOW - now, GUESS_WINDOW);
  const message = `Too many wrong passwords. Try again in ${Math.ceil(wait / 60_000)} min.`;
  return new Refusal('throttled', message, {
    code: 'locked_out',
    retryAfter: Math.ceil(wait / 1000),
  });
}

/**
 * Counts a guess once it has been checked, and refuses it, right or wrong, if others have used up
 * the limit meanwhile. So guesses sent at once, to any number of servers, cannot outrun the count,
 * and right passwords are never refused for arriving together.
 * @param {Queries} tx
 * @param {{account: string, isRight: boolean}} guess
 * @param {number} now
 */
export async function countGuess(tx, { account, isRight }, now) {
  await forgetWrongPasswords(tx, windowAt(now));
  const lockOut = await findLockOut(tx, account, now);
  if (!lockOut && !isRight) await addWrongPassword(tx, account, now);
  return lockOut;
}
