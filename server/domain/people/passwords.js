import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

/** @typedef {{N: number, r: number, p: number}} Cost */

/** One of OWASP's scrypt settings: the one that takes 16 MB, as many phones sign in at once. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_LENGTH = 32;

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 1024;

/** @type {(password: string, salt: string, length: number, cost: Cost) => Promise<Buffer>} */
const scryptAsync = promisify(scrypt);

/**
 * @param {string} password
 * @param {Cost} [cost] It is kept in the hash, so a later release can raise it.
 */
export async function hashPassword(password, cost = COST) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

/**
 * @param {string} password
 * @param {string | undefined} hash With none it takes as long, so as not to tell who has an account.
 */
export async function verifyPassword(password, hash) {
  if (hash === undefined) return derive(password, 'no account', COST).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

/**
 * @param {string} password
 * @param {string} salt
 * @param {Cost} cost
 */
function derive(password, salt, cost) {
  // A terminal and a phone keyboard may encode one accented letter differently.
  return scryptAsync(password.normalize('NFKC'), salt, KEY_LENGTH, cost);
}
