/**
 * Records as an organization's platform names them: by a `ref` of its own, or by our id. Whatever
 * belongs to another organization is not found.
 */
import { findEvent, findEventByRef } from '../../db/events.js';
import { findSession, findSessionByRef } from '../../db/sessions.js';
import { findUser } from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { cursorAt, headOf, versionOf } from '../changes/cursors.js';
import { scanChanges } from '../checkIn/scanReports.js';
import { inTurn } from '../people/hashQueue.js';
import { hashPassword, verifyPassword } from '../people/passwords.js';
import { checkEmail, checkPassword, writeStaff } from '../people/staff.js';
import { isPrintable } from '../text.js';
import { changeEvent, createEvent } from './events.js';
import { writeSession } from './sessions.js';
import { existing, requireEvent } from './setUpChanges.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Database} from '../../db/connection.js' */

const REF_MAX_LENGTH = 200;
export const SCAN_PAGE_LIMIT = 1000;

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {string} ref
 */
export const eventOf = async (db, orgId, ref) =>
  existing(await findOwnEvent(db, orgId, ref), 'event');

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} ref
 */
export const sessionOf = async (db, eventId, ref) =>
  existing(await findOwnSession(db, eventId, ref), 'session');

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {string} email
 */
export const staffOf = async (db, orgId, email) =>
  existing(await findOwnStaff(db, orgId, email), 'account');

/**
 * @param {Database} db
 * @param {{orgId: string, ref: string}} name
 * @param {Omit<import('./events.js').NewEvent, 'id' | 'orgId' | 'ref'>} fields
 */
export function putEvent(db, { orgId, ref }, fields) {
  return db.transaction(async (tx) => {
    const event = await findOwnEvent(tx, orgId, ref);
    return event ? changeEvent(tx, event.id, fields) : createEvent(tx, { ...fields, orgId, ref });
  });
}

/**
 * @param {Database} db
 * @param {{eventId: string, ref: string}} name
 * @param {import('./sessions.js').SessionChanges} changes
 * @param {number} now
 */
export function putSession(db, { eventId, ref }, changes, now) {
  return db.transaction(async (tx) => {
    const event = await requireEvent(tx, eventId);
    const session = await findOwnSession(tx, eventId, ref);
    return writeSession(tx, { event, session }, session ? changes : { ...changes, ref }, now);
  });
}

/**
 * The password that the account already has is no change, and signs nobody out.
 * @param {Database} db
 * @param {{orgId: string, email: string}} name
 * @param {{displayName: string, password?: string}} fields
 */
export async function putStaff(db, { orgId, email }, { displayName, password }) {
  const stored = (await findOwnStaff(db, orgId, email))?.passwordHash;
  const passwordHash =
    password === undefined ? undefined : await hashIfNew(checkPassword(password), stored);
  return db.transaction(async (tx) => {
    const user = await findOwnStaff(tx, orgId, email);
    await writeStaff(tx, user, { orgId, email, displayName, passwordHash });
    return staffOf(tx, orgId, email);
  });
}

/**
 * The scans that were made or changed after a cursor, in commit order.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} [after]
 */
export async function readScansAfter(db, eventId, after) {
  const limit = SCAN_PAGE_LIMIT;
  const from = after ? await versionOf(db, eventId, after) : 0;
  const upTo = (await headOf(db, eventId)).version;
  const found = await scanChanges(db, eventId, { after: from, upTo, limit: limit + 1 });
  const more = found.length > limit;
  const cursor = await cursorAt(db, eventId, more ? found[limit - 1].version : upTo);
  return { scans: found.slice(0, limit), cursor, more };
}

/** @type {(db: Queries, orgId: string, ref: string) => ReturnType<typeof findEvent>} */
async function findOwnEvent(db, orgId, ref) {
  const event =
    (await findEventByRef(db, orgId, checkRef(ref))) ?? (await findEvent(db, ref.toLowerCase()));
  return event && existing(event.orgId === orgId ? event : null, 'event');
}

/** @type {(db: Queries, eventId: string, ref: string) => ReturnType<typeof findSession>} */
async function findOwnSession(db, eventId, ref) {
  const session =
    (await findSessionByRef(db, eventId, checkRef(ref))) ??
    (await findSession(db, ref.toLowerCase()));
  return session && existing(session.eventId === eventId ? session : null, 'session');
}

/** @type {(db: Queries, orgId: string, email: string) => ReturnType<typeof findUser>} */
async function findOwnStaff(db, orgId, email) {
  const user = await findUser(db, checkEmail(email));
  return user && existing(user.orgId === orgId ? user : null, 'account');
}

/** @type {(password: string, stored?: string) => Promise<string | undefined>} */
const hashIfNew = (password, stored) =>
  inTurn(async () =>
    stored && (await verifyPassword(password, stored)) ? undefined : hashPassword(password),
  );

/** @param {string} ref */
function checkRef(ref) {
  if (ref.trim() && ref.length <= REF_MAX_LENGTH && isPrintable(ref)) return ref;
  throw new Refusal('invalid', `An id is 1 to ${REF_MAX_LENGTH} characters on one line.`);
}
