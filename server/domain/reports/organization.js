/** What an organizer sees of their own organization. */
import { listAssignmentsAt } from '../../db/assignments.js';
import { countUnspentInvitations } from '../../db/invitations.js';
import { CONFLICT_LIMIT, listConflicts } from '../../db/scanReports.js';
import { listSessionsOf } from '../../db/sessions.js';
import { findUserById, listRegulars } from '../../db/users.js';
import { recentPhones } from '../people/phones.js';
import { existing } from '../timeline/setUpChanges.js';

/** @import {Event} from '../../db/events.js' */
/** @import {Queries} from '../../db/queries.js' */

export { listEventsOf as eventsOf } from '../../db/events.js';
export { listSessionsOf as doorsOf, listTicketTypes as ticketTypesOf } from '../../db/sessions.js';

/** @type {(db: Queries, orgId: string) => ReturnType<typeof listRegulars>} */
export const organizersOf = async (db, orgId) =>
  (await listRegulars(db, orgId)).filter(({ isOrganizer }) => isOrganizer);

/**
 * @param {Queries} db
 * @param {string} orgId
 * @param {string} userId
 */
export async function memberOf(db, orgId, userId) {
  const user = await findUserById(db, userId);
  return existing(user?.orgId === orgId ? user : null, 'person');
}

/**
 * Everyone who has or had a door of the event, with their phones, and the unused invitations.
 * @param {Queries} db
 * @param {Event} event
 * @param {number} now
 */
export async function readTeam(db, { id, orgId }, now) {
  const doors = await listSessionsOf(db, id);
  const assignments = await listAssignmentsAt(db, id);
  const phones = await recentPhones(db, now);
  const userIds = new Set([
    ...assignments.map(({ userId }) => userId),
    ...(await listRegulars(db, orgId)).map((user) => user.id),
  ]);
  const people = [];
  for (const userId of userIds) {
    const held = assignments.filter((one) => one.userId === userId && one.revokedAt === null);
    people.push({
      ...(await memberOf(db, orgId, userId)),
      isLead: held.some(({ isLead }) => isLead),
      doors: doors.filter((door) => held.some(({ sessionId }) => sessionId === door.id)),
      phones: phones.filter((phone) => phone.userId === userId),
    });
  }
  const unused = [];
  for (const door of doors.filter(({ closesAt }) => now < closesAt)) {
    unused.push({ door, count: await countUnspentInvitations(db, door.id) });
  }
  unused.push({ door: null, count: await countUnspentInvitations(db, { orgId }) });
  return {
    people: people.sort((a, b) => a.displayName.localeCompare(b.displayName)),
    unused: unused.filter(({ count }) => count > 0),
  };
}

/**
 * Guests who may have been turned away come first, and then the newest.
 * @param {Queries} db
 * @param {string} eventId
 */
export async function openConflictsOf(db, eventId) {
  const conflicts = [];
  for (const { id } of await listSessionsOf(db, eventId, { withRecovered: true })) {
    conflicts.push(...(await listConflicts(db, id, CONFLICT_LIMIT)));
  }
  const rank = (/** @type {{conflict: unknown}} */ scan) => Number(scan.conflict === 'let_in');
  return conflicts.sort((a, b) => rank(a) - rank(b) || b.scannedAt - a.scannedAt);
}
