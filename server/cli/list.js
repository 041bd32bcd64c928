import { sessionStatus } from '../../rules/sessionStatus.js';
import { listAssignments } from '../db/assignments.js';
import { listEvents } from '../db/events.js';
import { hasDatabase } from '../db/open.js';
import { listOrgs } from '../db/orgs.js';
import { listSessions } from '../db/sessions.js';
import { countTickets } from '../db/tickets.js';
import { listUsers } from '../db/users.js';
import { dataFolder, withDatabase } from './dataFolder.js';
import { formatTime } from './times.js';

/** @typedef {import('../db/queries.js').Queries} Queries */

/** @param {import('commander').Command} program */
export function addListCommand(program) {
  program
    .command('list')
    .description('show organizations, events, sessions and staff, with their ids')
    .action(async (_options, command) => {
      const dir = dataFolder(command);
      const nothing = `There is nothing in ${dir} yet. Begin with "checkin org add".`;
      if (!hasDatabase(dir)) return console.log(nothing);
      await withDatabase(async (db) => {
        console.log((await db.readTransaction(describeOrgs)).join('\n') || nothing);
      })(command);
    });
}

/** @param {Queries} db */
async function describeOrgs(db) {
  const events = await listEvents(db);
  const users = await listUsers(db);
  const doors = { sessions: await listSessions(db), assignments: await listAssignments(db) };
  const lines = [];
  for (const org of await listOrgs(db)) {
    lines.push(`Organization  ${org.name} (${org.active ? 'active' : 'inactive'})  ${org.id}`);
    for (const event of events.filter(({ orgId }) => orgId === org.id)) {
      const { tickets, checkedIn } = await countTickets(db, event.id);
      const when = `${span(event.startsAt, event.endsAt, event.timezone)} ${event.timezone}`;
      lines.push(
        `  Event  ${event.name}  ${event.id}`,
        `    ${event.venueLabel ? `${event.venueLabel}, ${when}` : when}`,
        `    Tickets: ${tickets}, checked in: ${checkedIn}`,
        ...describeDoors(event, doors),
      );
    }
    for (const user of users.filter(({ orgId }) => orgId === org.id)) {
      lines.push(`  Staff  ${user.displayName} <${user.email}>  ${user.id}`);
    }
  }
  return lines;
}

/**
 * @param {import('../db/events.js').Event} event
 * @param {{sessions: import('../db/sessions.js').Session[],
 *   assignments: Awaited<ReturnType<typeof listAssignments>>}} doors
 */
function describeDoors(event, { sessions, assignments }) {
  return sessions
    .filter(({ eventId }) => eventId === event.id)
    .flatMap(({ id, doorLabel, opensAt, closesAt }) => [
      `    Session  ${doorLabel} (${sessionStatus(opensAt, closesAt, Date.now())})  ${id}`,
      `      ${span(opensAt, closesAt, event.timezone)}`,
      ...assignments
        .filter(({ sessionId }) => sessionId === id)
        .map(({ email, isLead, revokedAt }) => {
          const role = isLead ? 'lead' : 'scanner';
          return `      ${email} (${revokedAt === null ? role : 'revoked'})`;
        }),
    ]);
}

/**
 * @param {number} from
 * @param {number} to
 * @param {string} timezone
 */
const span = (from, to, timezone) => `${formatTime(from, timezone)} to ${formatTime(to, timezone)}`;
