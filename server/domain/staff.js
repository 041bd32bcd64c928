import { randomUUID } from 'node:crypto';
import { listEventIdsOfUser } from '../db/assignments.js';
import { deleteUserRow, findUser, insertUser, updatePassword } from '../db/users.js';
import { checkLabel, isPrintable } from './labels.js';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from './passwords.js';
import { Refusal } from './refusal.js';
import { touchEvents } from './setUpChanges.js';

/** @typedef {import('../db/connection.js').Database} Database */
/** @typedef {import('../db/connection.js').Transaction} Transaction */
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
 * @param {import('../db/queries.js').Queries} db
 * @param {NewStaff} staff
 */
export async function checkNewStaff(db, { email, displayName }) {
  checkDisplayName(displayName);
  if (await findUser(db, checkEmail(email))) throw taken(email);
}

/**
 * @param {Database} db
 * @param {NewStaff} staff With no password, they cannot sign in until they get one.
 * @returns {Promise<string>} The account's id.
 */
export async function addStaff(db, staff) {
  const id = randomUUID();
  const user = {
    ...staff,
    id,
    email: checkEmail(staff.email),
    displayName: checkDisplayName(staff.displayName),
    invited: 0,
  };
  if (!(await db.transaction((tx) => insertUser(tx, user)))) throw taken(staff.email);
  return id;
}

/**
 * Also signs the account out everywhere.
 * @param {Database} db
 * @param {string} id
 * @param {string} passwordHash
 */
export function setPassword(db, id, passwordHash) {
  return db.transaction(async (tx) => {
    await touchEvents(tx, await listEventIdsOfUser(tx, id));
    await updatePassword(tx, id, passwordHash);
  });
}

/**
 * Tokens and assignments go with the account. Its scans stay, with nothing of who made them.
 * @param {Database} db
 * @param {string} id
 */
export function deleteAccount(db, id) {
  return db.transaction((tx) => removeAccount(tx, id));
}

/**
 * @param {Transaction} tx
 * @param {string} id
 */
export async function removeAccount(tx, id) {
  await touchEvents(tx, await listEventIdsOfUser(tx, id));
  await deleteUserRow(tx, id);
}
