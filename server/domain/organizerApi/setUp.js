/**
 * Records as an organization's platform names them: by a `ref` of its own, or by our id. Whatever
 * belongs to another organization is not found.
 */
import {
  findAssignment,
  findPlatformIsLead,
  saveAssignment,
  savePlatformIsLead,
} from '../../db/assignments.js';
import { findEvent, findEventByRef } from '../../db/events.js';
import { findSession, findSessionByRef } from '../../db/sessions.js';
import { findUser, updatePlatformPassword } from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { writeAssignment, writeRevocation } from '../people/assignments.js';
import { afterSignIns } from '../people/hashQueue.js';
import { hashPassword, verifyPassword } from '../people/passwords.js';
import { checkEmail, checkPassword, writeStaff } from '../people/staff.js';
import { isPrintable } from '../text.js';
import { changeEvent, createEvent } from '../events/events.js';
import { writeSession } from '../events/sessions.js';
import { existing, requireEvent, requireSession, saveIfChanged } from '../timeline/setUpChanges.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Database} from '../../db/connection.js' */

const REF_MAX_LENGTH = 200;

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
 * @param {Omit<import('../events/events.js').NewEvent, 'id' | 'orgId' | 'ref'>} fields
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
 * @param {import('../events/sessions.js').SessionChanges} changes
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
 * A password applies only if it differs from the one that the platform last gave, so one that was set
 * by the command stands. The password that the account already has signs nobody out.
 * @param {Database} db
 * @param {{orgId: string, email: string}} name
 * @param {{displayName: string, password?: string}} fields
 */
export async function putStaff(db, { orgId, email }, { displayName, password }) {
  const before = await findOwnStaff(db, orgId, email);
  const newHash =
    password === undefined ? null : await hashIfChanged(checkPassword(password), before);
  return db.transaction(async (tx) => {
    const user = await findOwnStaff(tx, orgId, email);
    const passwordHash = newHash && newHash !== user?.passwordHash ? newHash : undefined;
    const id = await writeStaff(tx, user, { orgId, email, displayName, passwordHash });
    if (newHash) await updatePlatformPassword(tx, id, newHash);
    return staffOf(tx, orgId, email);
  });
}

/**
 * Only what differs from the platform's last call applies, so a revocation by the command stands
 * until the platform has removed the assignment and given it again.
 * @param {Database} db
 * @param {{userId: string, sessionId: string, isLead?: boolean}} assignment
 * @param {number} now
 */
export function putAssignment(db, { isLead = false, ...pair }, now) {
  return db.transaction(async (tx) => {
    let held = await findAssignment(tx, pair);
    const lastGiven = held && (await findPlatformIsLead(tx, held.id));
    if (!held || lastGiven === null) {
      held = await writeAssignment(tx, { ...pair, isLead }, now);
    } else if (lastGiven !== Number(isLead)) {
      const { event } = await requireSession(tx, pair.sessionId);
      const after = { ...held, isLead: Number(isLead) };
      held = await saveIfChanged(tx, event.id, { before: held, after, save: saveAssignment });
    }
    if (lastGiven !== Number(isLead)) await savePlatformIsLead(tx, pair, Number(isLead));
    return { id: held.id, isLead: held.isLead === 1, revoked: held.revokedAt !== null };
  });
}

/**
 * @param {Database} db
 * @param {{userId: string, sessionId: string}} pair
 * @param {number} now
 */
export function removeAssignment(db, pair, now) {
  return db.transaction(async (tx) => {
    await writeRevocation(tx, pair, now);
    await savePlatformIsLead(tx, pair, null);
  });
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

/**
 * @param {string} password
 * @param {import('../../db/users.js').User | null} user
 * @returns {Promise<string | null>} The account's own hash if it has this password already, and
 *   null if the platform gave it last time.
 */
const hashIfChanged = (password, user) =>
  afterSignIns(async () => {
    const { passwordHash: own, platformPasswordHash: lastGiven } = user ?? {};
    if (lastGiven && (await verifyPassword(password, lastGiven))) return null;
    return own && own !== lastGiven && (await verifyPassword(password, own))
      ? own
      : hashPassword(password);
  });

/** @param {string} ref */
function checkRef(ref) {
  if (ref.trim() && ref.length <= REF_MAX_LENGTH && isPrintable(ref)) return ref;
  throw new Refusal('invalid', `An id is 1 to ${REF_MAX_LENGTH} characters on one line.`);
}
