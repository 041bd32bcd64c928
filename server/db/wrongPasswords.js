/** @import {Queries} from './queries.js' */
/** @typedef {{from: number, to: number}} Window Counts that began outside it are over. */

/**
 * @param {Queries} db
 * @param {string} account
 * @param {Window} window
 * @returns {Promise<{guesses: number, since: number} | null>}
 */
export function findWrongPasswords(db, account, { from, to }) {
  return db.get(
    'SELECT guesses, since FROM wrong_passwords WHERE account = ? AND since > ? AND since <= ?',
    ...[account, from, to],
  );
}

/**
 * @param {Queries} tx
 * @param {Window} window
 */
export async function forgetWrongPasswords(tx, { from, to }) {
  await tx.run('DELETE FROM wrong_passwords WHERE since <= ?', from);
  await tx.run('DELETE FROM wrong_passwords WHERE since > ?', to);
}

/**
 * @param {Queries} tx
 * @param {string} account
 * @param {number} now
 */
export async function addWrongPassword(tx, account, now) {
  await tx.run(
    `INSERT INTO wrong_passwords (account, guesses, since) VALUES (?, 1, ?)
     ON CONFLICT (account) DO UPDATE SET guesses = wrong_passwords.guesses + 1`,
    ...[account, now],
  );
}
