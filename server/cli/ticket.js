import { Option } from 'commander';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { undoerOf } from '../domain/checkIn/scanReports.js';
import { undoCheckIn } from '../domain/checkIn/undo.js';
import { resolveEvent } from '../domain/events/lookUp.js';
import {
  addTickets,
  inspectTicket,
  resolveTicket,
  setTicketStatus,
} from '../domain/tickets/tickets.js';
import { requireWellFormed } from '../domain/tickets/ticketSource.js';
import { formatTime, parseDeadline, parseTime } from '../domain/times.js';
import { withDatabase } from './dataFolder.js';
import { print } from './terminal.js';

/** @typedef {import('../db/connection.js').Database} Database */
/** @typedef {Awaited<ReturnType<typeof resolveEvent>>} Event */
/** @typedef {Awaited<ReturnType<typeof resolveTicket>>} Ticket */

/** @param {import('commander').Command} program */
export function addTicketCommands(program) {
  const group = program.command('ticket').description('single tickets');
  const command = (/** @type {string} */ name, /** @type {string} */ description) =>
    group
      .command(name)
      .description(description)
      .argument('<event>', "the event's name or id")
      .argument('<code>', "the ticket's code");

  command('add', 'add a ticket, such as a late sale, and print its id')
    .option('--name <name>', "the holder's name")
    .option('--type <type>', 'the ticket type')
    .option('--note <text>', 'shown on the card, such as "Table 14"')
    .option('--valid-from <time>', 'refuse it before this time')
    .option('--valid-until <time>', 'refuse it after this time, or after this day')
    .action(withDatabase(add));

  command('set', "change a ticket's status; a check-in that it has stays")
    .addOption(new Option('--status <status>').choices(TICKET_STATUSES).makeOptionMandatory())
    .action(
      withTicket((db, event, { code }, { status }) =>
        setTicketStatus(db, { eventId: event.id, code, status }, Date.now()),
      ),
    );

  command('show', "show a ticket and each door's verdict on it, without using it").action(
    withTicket(show),
  );

  command('undo', "take a ticket's check-in back, so that it is unused again")
    .option('--checkpoint <name>', 'where it is in at several; "" is the main one')
    .action(withTicket(undo));
}

/** @param {(db: Database, event: Event, ticket: Ticket, options: any) => Promise<void>} action */
const withTicket = (action) =>
  withDatabase(async (db, eventName, text, options) => {
    const event = await resolveEvent(db, eventName);
    await action(db, event, await resolveTicket(db, event, text), options);
  });

/**
 * @param {Database} db
 * @param {string} eventName
 * @param {string} code
 * @param {Record<string, string | undefined>} options
 */
async function add(db, eventName, code, { name, type, note, validFrom, validUntil }) {
  const { id: eventId, timezone } = await resolveEvent(db, eventName);
  const times = {
    validFrom: validFrom === undefined ? null : parseTime(validFrom, timezone),
    validUntil: validUntil === undefined ? null : parseDeadline(validUntil, timezone),
  };
  const input = { code, holderName: name, ticketType: type, note, ...times };
  const ticket = requireWellFormed(input, eventId);
  const added = { ...ticket, status: /** @type {const} */ ('valid'), checkedInAt: null };
  print((await addTickets(db, eventId, [added], Date.now()))[0]);
}

/**
 * @param {{checkpoint: string, checkedInAt: number, doorLabel: string | null}} admission
 * @param {string} timezone
 */
function describeAdmission({ checkpoint, checkedInAt, doorLabel }, timezone) {
  const where = doorLabel ? `at ${doorLabel}` : 'on the ticketing platform';
  return `${formatTime(checkedInAt, timezone)} ${where}${checkpoint && ` (${checkpoint})`}`;
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {Ticket} ticket
 */
async function show(db, { id, timezone }, ticket) {
  const now = Date.now();
  const { sessions, undone } = await inspectTicket(db, id, ticket, now);
  const at = (/** @type {number | null} */ time) => time !== null && formatTime(time, timezone);
  const entries = ticket.admissions.map((admission) => describeAdmission(admission, timezone));
  const facts = [
    ['Code', ticket.code],
    ['Name', ticket.holderName],
    ['Type', ticket.ticketType],
    ['Status', ticket.status],
    ...ticket.note.split('\n').map((line) => ['Note', line]),
    ['Valid from', at(ticket.validFrom)],
    ['Valid until', at(ticket.validUntil)],
    ...(entries.length > 0 ? entries : ['no']).map((entry) => ['Checked in', entry]),
    ...undone.map((entry) => [
      'Undone',
      `${describeAdmission(entry, timezone)}, by ${undoerOf(entry)} at ${at(entry.undoneAt)}`,
    ]),
    ...sessions.map(({ doorLabel, opensAt, closesAt, ruling: { outcome, reason } }) => [
      `${doorLabel} (${sessionStatus(opensAt, closesAt, now)})`,
      outcome === 'admitted' ? 'would admit' : `would refuse (${reason ?? outcome})`,
    ]),
  ];
  for (const [label, value] of facts) if (value) print(`${label}: ${value}`);
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {Ticket} ticket
 * @param {{checkpoint?: string}} options
 */
async function undo(db, { id: eventId, timezone }, { code }, { checkpoint }) {
  const undone = await undoCheckIn(db, { eventId, code, checkpoint }, Date.now());
  const there = checkpoint === undefined ? '' : ' at that checkpoint';
  print(
    undone
      ? `Undid the check-in of ${describeAdmission(undone, timezone)}.`
      : `Nothing to undo: the ticket is not checked in${there}.`,
  );
}
