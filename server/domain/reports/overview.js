import { PAST_AFTER } from '../../../rules/limits.js';
import { listAssignmentsAt } from '../../db/assignments.js';
import { listEvents } from '../../db/events.js';
import { countUnspentInvitations } from '../../db/invitations.js';
import { listKeys } from '../../db/keys.js';
import { listOrgs } from '../../db/orgs.js';
import { listSessions, listSessionsOf } from '../../db/sessions.js';
import { listUsers } from '../../db/users.js';
import { recentPhones } from '../people/phones.js';
import { countGuests } from './guestCounts.js';

/** @import {Event} from '../../db/events.js' */
/** @import {Queries} from '../../db/queries.js' */
/** @typedef {Awaited<ReturnType<typeof readEvent>>} EventOverview */

/**
 * All that is set up, by organization.
 * @param {Queries} db
 * @param {{now: number, withPast?: boolean}} options Without `withPast`, events whose doors have all
 *   been closed for a week are only counted.
 */
export async function readOverview(db, { now, withPast = false }) {
  const [staff, keys, allSessions] = await Promise.all([
    listUsers(db),
    listKeys(db),
    listSessions(db),
  ]);
  const inUse = new Set(
    allSessions.filter(({ closesAt }) => now < closesAt + PAST_AFTER).map(({ eventId }) => eventId),
  );
  const phones = await recentPhones(db, now);
  const all = await listEvents(db);
  const isShown = (/** @type {Event} */ event) =>
    withPast || now < event.endsAt + PAST_AFTER || inUse.has(event.id);
  /** @type {EventOverview[]} */
  const events = [];
  for (const event of all.filter(isShown)) events.push(await readEvent(db, event, now));
  const onDuty = new Set(
    events.flatMap(({ sessions }) =>
      sessions.flatMap(({ assignments }) => assignments.map(({ userId }) => userId)),
    ),
  );

  return (await listOrgs(db)).map((org) => {
    const isOwn = (/** @type {{orgId: string}} */ { orgId }) => orgId === org.id;
    return {
      ...org,
      events: events.filter(isOwn),
      pastEvents: all.filter((event) => isOwn(event) && !isShown(event)).length,
      staff: staff.filter(
        (user) => isOwn(user) && (withPast || !user.invited || onDuty.has(user.id)),
      ),
      phones: phones.filter(isOwn),
      keys: keys.filter(isOwn),
    };
  });
}

/**
 * @param {Queries} db
 * @param {Event} event
 * @param {number} now
 */
async function readEvent(db, event, now) {
  const assignments = await listAssignmentsAt(db, event.id);
  const { doors, ...guests } = await countGuests(
    db,
    event,
    await listSessionsOf(db, event.id),
    now,
  );
  const sessions = doors.map(async (session) => ({
    ...session,
    assignments: assignments.filter(({ sessionId }) => sessionId === session.id),
    invitations: await countUnspentInvitations(db, session.id),
  }));

  return { ...event, sessions: await Promise.all(sessions), guests };
}
