import { sessionStatus } from '../../rules/sessionStatus.js';
import { readOverview } from '../domain/reports/overview.js';
import { formatTime } from '../domain/times.js';
import { describePlatform, readPlatformStatus } from '../platforms/status.js';
import { count } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { print } from './terminal.js';

/** @import {EventOverview as Event} from '../domain/reports/overview.js' */
/** @typedef {Map<string, import('../platforms/status.js').PlatformStatus>} Connections By event. */

/** @param {import('commander').Command} program */
export function addListCommand(program) {
  program
    .command('list')
    .description('show organizations, events, sessions, staff and keys, with their ids')
    .option('--all', 'also show events that ended over a week ago')
    .action(
      withDatabase(
        async (db, { all }) => {
          const orgs = await readOverview(db, { now: Date.now(), withPast: all });
          /** @type {Connections} */
          const connections = new Map();
          for (const event of orgs.flatMap(({ events }) => events)) {
            connections.set(event.id, await readPlatformStatus(db, event.id));
          }
          const lines = orgs.flatMap((org) => describeOrg(org, connections));
          print(lines.join('\n') || nothingIn('the database'));
        },
        { otherwise: (dir) => print(nothingIn(dir)) },
      ),
    );
}

/** @param {string} place */
const nothingIn = (place) => `There is nothing in ${place} yet. Begin with "checkin org add".`;

/**
 * @param {Awaited<ReturnType<typeof readOverview>>[number]} org
 * @param {Connections} connections
 */
function describeOrg({ id, name, active, events, pastEvents, staff, phones, keys }, connections) {
  const timezone = events.at(-1)?.timezone ?? 'UTC';
  return section(`Organization  ${name} (${active ? 'active' : 'inactive'})  ${id}`, [
    ...events.flatMap((event) => describeEvent(event, connections)),
    pastEvents > 0 && `${count(pastEvents, 'earlier event')}: add --all to see the past`,
    ...staff.map(
      (user) =>
        `Staff  ${user.displayName} <${user.email}>${user.invited ? ' (invited)' : ''}  ${user.id}`,
    ),
    ...phones.map(
      ({ id, displayName, heardAt, unsent }) =>
        `Phone  ${displayName}, last heard ${formatTime(heardAt, timezone)} ${timezone} with ${count(unsent, 'unsent scan')}  ${id}`,
    ),
    ...keys.map((key) => {
      const state =
        key.revokedAt === null ? `made ${formatTime(key.createdAt, 'UTC')} UTC` : 'revoked';
      return `Key  ${key.label ?? 'Unnamed'} (${state})  ${key.id}`;
    }),
  ]);
}

/**
 * @param {Event} event
 * @param {Connections} connections
 */
function describeEvent(event, connections) {
  const when = `${span(event.startsAt, event.endsAt, event.timezone)} ${event.timezone}`;
  return section(`Event  ${event.name}  ${event.id}`, [
    event.venueLabel ? `${event.venueLabel}, ${when}` : when,
    event.ref && `The platform's id: ${event.ref}`,
    event.barcode && `Barcode: ${event.barcode}`,
    event.daily && 'Daily: a ticket gets in once a day, and the day turns at 06:00',
    ...describePlatform(connections.get(event.id) ?? null, event.timezone),
    ...describeGuests(event),
    ...event.sessions.flatMap((session) => describeSession(session, event.timezone)),
  ]);
}

/** @param {Event} event */
function describeGuests({ daily, guests: { tickets, valid, expected, checkpoints } }) {
  const ofAll = daily
    ? `${expected} expected that day`
    : expected === valid
      ? `${valid} valid`
      : `${expected} people on ${valid} valid`;
  return checkpoints.flatMap(({ checkpoint, came, inside }, place) => [
    place === 0
      ? `Tickets: ${tickets}, checked in${checkpoint && ` at ${checkpoint}`}: ${came} of ${ofAll}`
      : `  At ${checkpoint || 'the main checkpoint'}: ${came} of ${ofAll}`,
    inside !== null && `${place === 0 ? '  ' : '    '}People inside: ${inside}`,
  ]);
}

/**
 * @param {Event['sessions'][number]} session
 * @param {string} timezone
 */
function describeSession(session, timezone) {
  const { id, doorLabel, opensAt, closesAt, admits, checkpoint, exit, reentry, invitations } =
    session;
  const status = sessionStatus(opensAt, closesAt, Date.now());
  return section(`Session  ${doorLabel} (${status})  ${id}`, [
    span(opensAt, closesAt, timezone),
    session.ref && `The platform's id: ${session.ref}`,
    admits.length > 0 && `Admits: ${admits.join(', ')}`,
    checkpoint && `Checkpoint: ${checkpoint}`,
    exit && 'An exit: it scans guests out',
    reentry && 'Re-entry: it admits a valid ticket every time',
    !exit && `Today: ${session.came} of ${session.expected} people checked in`,
    status !== 'closed' && invitations > 0 && `Unused invitations: ${invitations}`,
    ...session.assignments.map(({ email, isLead, revokedAt }) => {
      const role = isLead ? 'lead' : 'scanner';
      return `${email} (${revokedAt === null ? role : 'revoked'})`;
    }),
  ]);
}

/**
 * @param {string} heading
 * @param {(string | false | null)[]} lines Those that are empty are left out.
 */
const section = (heading, lines) => [heading, ...lines.filter(Boolean).map((line) => `  ${line}`)];

/**
 * @param {number} from
 * @param {number} to
 * @param {string} timezone
 */
const span = (from, to, timezone) => `${formatTime(from, timezone)} to ${formatTime(to, timezone)}`;
