import { randomUUID } from 'node:crypto';
import { listEventIdsOfUser } from '../../db/assignments.js';
import { oweVacuum } from '../../db/erasure.js';
import { keepTokensOfDeleted } from '../../db/tokens.js';
import {
  deleteUserRow,
  findUser,
  insertUser,
  updateDisplayName,
  updatePassword,
} from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { checkLabel, isPrintable } from '../text.js';
import { notifyDoors } from '../timeline/setUpChanges.js';
import { anonymiseAhead, anonymiseScans } from './anonymise.js';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from './passwords.js';
import { endTokens } from './tokens.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @typedef {{orgId: string, email: string, displayName: string, passwordHash?: string}} NewStaff */

/** What a browser's e-mail field accepts, so that every account can be typed at sign-in. */
const EMAIL = /^(?=.{1,254}$)[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d]([a-z\d.-]*[a-z\d])?$/i;

/** @param {string} email */
const taken = (email) => new Refusal('conflict', `${email} already has an account.`);

/** @param {string} name */
export const checkDisplayName = (name) => checkLabel(name, "A person's name");

/** @param {string} email */
export function checkEmail(email) {
  if (EMAIL.test(email.trim())) return email;
  throw new Refusal('invalid', `"${email}" is not an e-mail address.`);
}

/** @param {string} password */
export function checkPassword(password) {
  const fits = password.length >= PASSWORD_MIN_LENGTH && password.length <= PASSWORD_MAX_LENGTH;
  if (fits && isPrintable(password)) return password;
  throw new Refusal(
    'invalid',
    `A password is ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters on one line.`,
  );
}

/**
 * Refuses what `addStaff` would, so that nobody types a password in vain.
 * @param {import('../../db/queries.js').Queries} db
 * @param {NewStaff} staff
 * @returns The account of that address that a restore had lost, and that has come back with its scans.
 */
export async function checkNewStaff(db, { orgId, email, displayName }) {
  checkDisplayName(displayName);
  const user = await findUser(db, checkEmail(email));
  if (user && !(user.isRecovered && user.orgId === orgId)) throw taken(email);
  return user;
}

/**
 * @param {Database} db
 * @param {NewStaff} staff With no password, they cannot sign in until they get one.
 * @returns {Promise<string>} The account's id.
 */
export const addStaff = (db, staff) =>
  db.transaction(async (tx) => writeStaff(tx, await checkNewStaff(tx, staff), staff));

/**
 * Adds an account, or changes its name and perhaps its password.
 * @param {Transaction} tx
 * @param {import('../../db/users.js').User | null} before
 * @param {NewStaff} staff
 * @returns {Promise<string>} The account's id.
 */
export async function writeStaff(tx, before, staff) {
  const displayName = checkDisplayName(staff.displayName);
  if (!before) {
    const user = {
      ...staff,
      id: randomUUID(),
      email: checkEmail(staff.email),
      displayName,
      invited: 0,
    };
    if (!(await insertUser(tx, user))) throw taken(staff.email);
    return user.id;
  }
  if (displayName !== before.displayName) await updateDisplayName(tx, before.id, displayName);
  if (staff.passwordHash) await replacePassword(tx, before.id, staff.passwordHash);
  return before.id;
}

/**
 * Also signs the account out everywhere.
 * @param {Database} db
 * @param {string} id
 * @param {string} passwordHash
 */
export const setPassword = (db, id, passwordHash) =>
  db.transaction((tx) => replacePassword(tx, id, passwordHash));

/**
 * @param {Transaction} tx
 * @param {string} id
 * @param {string} passwordHash
 */
async function replacePassword(tx, id, passwordHash) {
  await notifyDoors(tx, await listEventIdsOfUser(tx, id));
  await updatePassword(tx, id, passwordHash);
  await endTokens(tx, id);
}

/**
 * As `eraseAccount`, but no door waits however many scans it has.
 * @param {Database} db
 * @param {string} id
 */
export async function eraseAccountInSteps(db, id) {
  await anonymiseAhead(db, id);
  await db.transaction((tx) => eraseAccount(tx, id));
}

/**
 * Tokens and assignments go with the account. Its scans stay, with nothing of who made them.
 * @param {Transaction} tx
 * @param {string} id
 */
export async function eraseAccount(tx, id) {
  await notifyDoors(tx, await listEventIdsOfUser(tx, id));
  await keepTokensOfDeleted(tx, id);
  await anonymiseScans(tx, id);
  await deleteUserRow(tx, id);
  await oweVacuum(tx);
}
