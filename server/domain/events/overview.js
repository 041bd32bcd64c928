import { listAssignmentsAt } from '../../db/assignments.js';
import { listEvents } from '../../db/events.js';
import { countUnspentInvitations } from '../../db/invitations.js';
import { listKeys } from '../../db/keys.js';
import { listOrgs } from '../../db/orgs.js';
import { listSessionsOf } from '../../db/sessions.js';
import { listUsers } from '../../db/users.js';
import { countGuests } from '../checkIn/counts.js';

/** @import {Queries} from '../../db/queries.js' */
/** @typedef {Awaited<ReturnType<typeof readEvent>>} EventOverview */

/**
 * All that is set up, by organization.
 * @param {import('../../db/connection.js').Database} db
 */
export const readOverview = (db) =>
  db.readTransaction(async (tx) => {
    const events = await Promise.all((await listEvents(tx)).map((event) => readEvent(tx, event)));
    const [staff, keys] = await Promise.all([listUsers(tx), listKeys(tx)]);
    return (await listOrgs(tx)).map((org) => {
      const isOwn = (/** @type {{orgId: string}} */ { orgId }) => orgId === org.id;
      return {
        ...org,
        events: events.filter(isOwn),
        staff: staff.filter(isOwn),
        keys: keys.filter(isOwn),
      };
    });
  });

/**
 * @param {Queries} tx
 * @param {import('../../db/events.js').Event} event
 */
async function readEvent(tx, event) {
  const assignments = await listAssignmentsAt(tx, event.id);
  const sessions = (await listSessionsOf(tx, event.id)).map(async (session) => ({
    ...session,
    assignments: assignments.filter(({ sessionId }) => sessionId === session.id),
    invitations: await countUnspentInvitations(tx, session.id),
  }));
  return {
    ...event,
    sessions: await Promise.all(sessions),
    guests: await countGuests(tx, event.id),
  };
}
