import { HttpError } from '../http/httpError.js';

export const GUESS_LIMIT = 10;
export const GUESS_WINDOW = 5 * 60 * 1000;

/**
 * Limits wrong passwords by account, since a whole venue shares one address. Attempts on one account
 * take turns: guesses sent at once cannot outrun the count, and right passwords are never refused
 * for arriving together.
 * @param {() => number} now
 */
export function createThrottle(now) {
  /** @type {Map<string, {count: number, until: number}>} Oldest first. */
  const failures = new Map();
  /** @type {Map<string, Promise<boolean>>} */
  const latestAttempt = new Map();

  /**
   * @param {string} account
   * @param {() => Promise<boolean>} verify
   */
  async function attempt(account, verify) {
    for (const [key, { until }] of failures) {
      if (until > now()) break;
      failures.delete(key);
    }
    const failed = failures.get(account) ?? { count: 0, until: now() + GUESS_WINDOW };
    if (failed.count >= GUESS_LIMIT) throw tooManyGuesses(failed.until - now());

    const isRight = await verify();
    if (!isRight) failures.set(account, { ...failed, count: failed.count + 1 });
    return isRight;
  }

  /** @type {typeof attempt} */
  return async (account, verify) => {
    const run = () => attempt(account, verify);
    const turn = latestAttempt.get(account)?.then(run, run) ?? run();
    latestAttempt.set(account, turn);
    try {
      return await turn;
    } finally {
      if (latestAttempt.get(account) === turn) latestAttempt.delete(account);
    }
  };
}

/** @param {number} wait In milliseconds. */
function tooManyGuesses(wait) {
  const message = `Too many wrong passwords. Try again in ${Math.ceil(wait / 60_000)} min.`;
  return new HttpError(429, message, { 'retry-after': Math.ceil(wait / 1000) });
}
