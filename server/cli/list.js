import { sessionStatus } from '../../rules/sessionStatus.js';
import { readOverview } from '../domain/events/overview.js';
import { formatTime } from '../domain/times.js';
import { withDatabase } from './dataFolder.js';
import { print } from './terminal.js';

/** @import {EventOverview as Event} from '../domain/events/overview.js' */

/** @param {import('commander').Command} program */
export function addListCommand(program) {
  program
    .command('list')
    .description('show organizations, events, sessions, staff and keys, with their ids')
    .action(
      withDatabase(
        async (db) => {
          const lines = (await readOverview(db)).flatMap(describeOrg);
          print(lines.join('\n') || nothingIn('the database'));
        },
        { otherwise: (dir) => print(nothingIn(dir)) },
      ),
    );
}

/** @param {string} place */
const nothingIn = (place) => `There is nothing in ${place} yet. Begin with "checkin org add".`;

/** @param {Awaited<ReturnType<typeof readOverview>>[number]} org */
function describeOrg({ id, name, active, events, staff, keys }) {
  return section(`Organization  ${name} (${active ? 'active' : 'inactive'})  ${id}`, [
    ...events.flatMap(describeEvent),
    ...staff.map(
      (user) =>
        `Staff  ${user.displayName} <${user.email}>${user.invited ? ' (invited)' : ''}  ${user.id}`,
    ),
    ...keys.map((key) => {
      const state =
        key.revokedAt === null ? `made ${formatTime(key.createdAt, 'UTC')} UTC` : 'revoked';
      return `Key  ${key.label ?? 'Unnamed'} (${state})  ${key.id}`;
    }),
  ]);
}

/** @param {Event} event */
function describeEvent(event) {
  const when = `${span(event.startsAt, event.endsAt, event.timezone)} ${event.timezone}`;
  return section(`Event  ${event.name}  ${event.id}`, [
    event.venueLabel ? `${event.venueLabel}, ${when}` : when,
    event.ref && `The platform's id: ${event.ref}`,
    event.barcode && `Barcode: ${event.barcode}`,
    ...describeGuests(event),
    ...event.sessions.flatMap((session) => describeSession(session, event.timezone)),
  ]);
}

/** @param {Event} event */
function describeGuests({ guests: { tickets, valid, checkpoints }, sessions }) {
  const entries = new Map(checkpoints.map(({ checkpoint, validIn }) => [checkpoint, validIn]));
  const named = new Set([...sessions, ...checkpoints].map(({ checkpoint }) => checkpoint));
  named.delete('');
  const inAt = (/** @type {string} */ checkpoint) => entries.get(checkpoint) ?? 0;
  return [
    `Tickets: ${tickets}, checked in: ${inAt('')} of ${valid} valid`,
    ...[...named].map((name) => `  At ${name}: ${inAt(name)} of ${valid} valid`),
  ];
}

/**
 * @param {Event['sessions'][number]} session
 * @param {string} timezone
 */
function describeSession(session, timezone) {
  const { id, doorLabel, opensAt, closesAt, admits, checkpoint, invitations } = session;
  const status = sessionStatus(opensAt, closesAt, Date.now());
  return section(`Session  ${doorLabel} (${status})  ${id}`, [
    span(opensAt, closesAt, timezone),
    session.ref && `The platform's id: ${session.ref}`,
    admits.length > 0 && `Admits: ${admits.join(', ')}`,
    checkpoint && `Checkpoint: ${checkpoint}`,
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
