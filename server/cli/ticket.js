import { Option } from 'commander';
import { standingAt } from '../../rules/entries.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { undoerOf } from '../domain/checkIn/scanReports.js';
import { undoEntries } from '../domain/checkIn/undo.js';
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

/** @import {Database} from '../db/connection.js' */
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

  command('set', "change a ticket's status; its entries stay")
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
    .option('--entry <id>', 'only this one of its entries, as "ticket show" lists them')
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
 * @param {Ticket['entries'][number]} entry
 * @param {string} timezone
 */
function describeEntry({ checkpoint, at, doorLabel }, timezone) {
  const where = doorLabel ? `at ${doorLabel}` : 'on the ticketing platform';
  return `${formatTime(at, timezone)} ${where}${checkpoint && ` (${checkpoint})`}`;
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {Ticket} ticket
 */
async function show(db, event, ticket) {
  const { timezone } = event;
  const now = Date.now();
  const { sessions, undoers } = await inspectTicket(db, event, ticket, now);
  const at = (/** @type {number | null} */ time) => time !== null && formatTime(time, timezone);
  const byTime = ticket.entries.toSorted((a, b) => a.at - b.at);
  const standing = byTime.filter(({ undoneAt }) => undoneAt === null);
  const entries = standing.map((entry) => {
    const isOneOfSeveral = standingAt(standing, entry.checkpoint).length > 1;
    return describeEntry(entry, timezone) + (isOneOfSeveral ? `, entry ${entry.id}` : '');
  });
  const undone = byTime.flatMap((entry) =>
    undoers.filter((undoer) => undoer.id === entry.id).map((undoer) => ({ ...entry, ...undoer })),
  );
  const facts = [
    ['Code', ticket.code],
    ["The platform's id", ticket.ref],
    ['Name', ticket.holderName],
    ['Type', ticket.ticketType],
    ['Status', ticket.status],
    ...ticket.note.split('\n').map((line) => ['Note', line]),
    ['Valid from', at(ticket.validFrom)],
    ['Valid until', at(ticket.validUntil)],
    ...(entries.length > 0 ? entries : ['no']).map((entry) => ['Checked in', entry]),
    ...undone.map((entry) => [
      'Undone',
      `${describeEntry(entry, timezone)}, by ${undoerOf(entry)} at ${at(entry.undoneAt)}`,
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
 * @param {{checkpoint?: string, entry?: string}} options
 */
async function undo(db, { id: eventId, timezone }, { code }, { checkpoint, entry: entryId }) {
  const undone = await undoEntries(db, { eventId, code, checkpoint, entryId }, Date.now());
  for (const entry of undone) print(`Undid the check-in of ${describeEntry(entry, timezone)}.`);
  if (undone.length > 0) return;
  if (entryId !== undefined) throw new Error('The ticket has no such entry that stands.');
  const there = checkpoint === undefined ? '' : ' at that checkpoint';
  print(`Nothing to undo: the ticket is not checked in${there}.`);
}
