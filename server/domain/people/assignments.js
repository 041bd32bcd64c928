import { randomUUID } from 'node:crypto';
import {
  findAssignment,
  insertPastRevocation,
  listOpenSessionIds,
  listAssignmentsOf,
  saveAssignment,
} from '../../db/assignments.js';
import { findUserById, listRegulars, updateAllEvents, updateIsOrganizer } from '../../db/users.js';
import { existing, requireSession, saveIfChanged, notifyDoors } from '../timeline/setUpChanges.js';
import { endTokens } from './tokens.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @typedef {import('../../db/assignments.js').Assignment} Assignment */

/**
 * Assigns a user to a session, changes their role there, or gives revoked access back.
 * @param {Database} db
 * @param {{userId: string, sessionId: string, isLead?: boolean}} assignment
 * @param {number} now
 * @returns {Promise<string>} The assignment's id.
 */
export const assign = (db, assignment, now) =>
  db.transaction(async (tx) => (await writeAssignment(tx, assignment, now)).id);

/**
 * @param {Transaction} tx
 * @param {{userId: string, sessionId: string, isLead?: boolean}} assignment
 * @param {number} now
 */
export async function writeAssignment(tx, { userId, sessionId, isLead = false }, now) {
  const { event, session } = await requireSession(tx, sessionId);
  const user = await findUserById(tx, userId);
  existing(user?.orgId === event.orgId ? user : null, "account in the event's organization");
  return grant(tx, session, { userId, isLead }, now);
}

/**
 * @param {Transaction} tx
 * @param {import('../../db/sessions.js').Session} session
 * @param {{userId: string, isLead: boolean}} staff Of the event's organization.
 * @param {number} now
 * @returns {Promise<Assignment>}
 */
export async function grant(tx, session, { userId, isLead }, now) {
  const pair = { userId, sessionId: session.id };
  const before = await findAssignment(tx, pair);
  if (before && before.revokedAt !== null) await insertPastRevocation(tx, before, now);
  const after = {
    id: before?.id ?? randomUUID(),
    ...pair,
    isLead: Number(isLead),
    revokedAt: null,
  };
  return saveIfChanged(tx, session.eventId, { before, after, save: saveAssignment });
}

/**
 * Gives a user every door of their organization that has not closed, and each one that is added.
 * @param {Database} db
 * @param {{userId: string, isLead?: boolean}} regular
 * @param {number} now
 */
export const assignAllEvents = (db, regular, now) =>
  db.transaction((tx) => writeAllEvents(tx, regular, now));

/**
 * @param {Transaction} tx
 * @param {{userId: string, isLead?: boolean}} regular
 * @param {number} now
 */
export async function writeAllEvents(tx, { userId, isLead = false }, now) {
  const { orgId } = existing(await findUserById(tx, userId), 'account');
  await updateAllEvents(tx, userId, Number(isLead));
  for (const sessionId of await listOpenSessionIds(tx, orgId, now)) {
    await writeAssignment(tx, { userId, sessionId, isLead }, now);
  }
}

/**
 * Gives a door to whoever has all events and has never had it, so a revocation there stands.
 * @param {Transaction} tx
 * @param {string} orgId
 * @param {import('../../db/sessions.js').Session} session
 * @param {number} now
 */
export async function grantToRegulars(tx, orgId, session, now) {
  for (const { id: userId, leadsAllEvents } of await listRegulars(tx, orgId)) {
    if (leadsAllEvents === null || (await findAssignment(tx, { userId, sessionId: session.id })))
      continue;
    await grant(tx, session, { userId, isLead: leadsAllEvents === 1 }, now);
  }
}

/**
 * @param {Database} db
 * @param {{userId: string, sessionId: string}} pair
 * @param {number} now
 * @returns {Promise<boolean>} False when there is no such assignment.
 */
export const revoke = (db, pair, now) => db.transaction((tx) => writeRevocation(tx, pair, now));

/**
 * Revoking twice keeps the first time.
 * @param {Transaction} tx
 * @param {{userId: string, sessionId: string}} pair
 * @param {number} now
 */
export async function writeRevocation(tx, pair, now) {
  const { event } = await requireSession(tx, pair.sessionId);
  const before = await findAssignment(tx, pair);
  if (!before) return false;
  const after = { ...before, revokedAt: before.revokedAt ?? now };
  await saveIfChanged(tx, event.id, { before, after, save: saveAssignment });
  return true;
}

/**
 * Ends every door and every sign-in of a user, with all events and the organizer's page.
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 */
export const shutOut = (db, userId, now) =>
  db.transaction(async (tx) => {
    const held = (await listAssignmentsOf(tx, userId)).filter(
      ({ revokedAt }) => revokedAt === null,
    );
    await Promise.all(held.map((one) => saveAssignment(tx, { ...one, revokedAt: now })));
    const eventIds = held.map(({ eventId }) => eventId);
    await notifyDoors(tx, eventIds);
    await updateAllEvents(tx, userId, null);
    await updateIsOrganizer(tx, userId, false);
    await endTokens(tx, userId);
  });

/**
 * The open and coming doors at which a user may scan.
 * @param {import('../../db/queries.js').Queries} db
 * @param {string} userId
 * @param {number} now
 */
export const doorsLeftTo = async (db, userId, now) =>
  (await listAssignmentsOf(db, userId)).filter(
    ({ revokedAt, closesAt }) => revokedAt === null && now < closesAt,
  );
