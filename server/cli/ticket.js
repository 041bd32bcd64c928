import { Option } from 'commander';
import { standingAt } from '../../rules/entries.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { partyAt } from '../../rules/verdict.js';
import { undoerOf } from '../domain/reports/scans.js';
import { undoEntries } from '../domain/checkIn/undo.js';
import { findShutOutTypes } from '../domain/events/doorTraps.js';
import { resolveEvent } from '../domain/events/lookUp.js';
import { eraseTicket } from '../domain/erasure/guests.js';
import { addGuest, changeGuest, findGuests, reissueTicket } from '../domain/tickets/guests.js';
import { inspectTicket, resolveTicket } from '../domain/tickets/tickets.js';
import { GIVEN_STATUSES } from '../domain/tickets/ticketSource.js';
import { formatTime } from '../domain/times.js';
import { ERASED_GUEST } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { print, warn, warnOfAll } from './terminal.js';
import { addTicketSheetCommand } from './ticketSheet.js';

/** @import {Database} from '../db/connection.js' */
/** @typedef {Awaited<ReturnType<typeof resolveEvent>>} Event */
/** @typedef {Awaited<ReturnType<typeof resolveTicket>>} Ticket */

const MOST_FOUND = 50;

/** @param {import('commander').Command} program */
export function addTicketCommands(program) {
  const group = program.command('ticket').description('single tickets');
  const command = (
    /** @type {string} */ name,
    /** @type {string} */ description,
    code = '<code>',
  ) =>
    group
      .command(name)
      .description(description)
      .argument('<event>', "the event's name or id")
      .argument(code, "the ticket's code");

  const withDetails = (/** @type {import('commander').Command} */ each) =>
    each
      .option('--name <name>', "the holder's name")
      .option('--type <type>', 'the ticket type')
      .option('--note <text>', 'shown on the card after what a list says, such as "Paid cash"')
      .option('--party <people>', 'how many people it lets in', Number)
      .option('--day <date>', 'the one day of the event that it is for, or "" for every day')
      .option('--attention', 'its green stops the volunteer, and shows the note')
      .option('--no-attention', 'its green is an ordinary one')
      .addOption(new Option('--status <status>').choices(GIVEN_STATUSES));

  withDetails(
    command(
      'add',
      'add a ticket and print its id, or with no code, make one and print that',
      '[code]',
    ),
  )
    .option('--valid-from <time>', 'refuse it before this time')
    .option('--valid-until <time>', 'refuse it after this time, or after this day')
    .action(withDatabase(add));

  addTicketSheetCommand(group);

  withDetails(command('set', 'change a ticket; its entries stay')).action(withTicket(set));

  command('reissue', 'replace a lost ticket, and print its new code').action(
    withTicket(async (db, event, { code }) =>
      print(await reissueTicket(db, event, code, Date.now())),
    ),
  );

  group
    .command('find')
    .description('search the tickets as a door does, and print their whole codes')
    .argument('<event>', "the event's name or id")
    .argument('<text...>', 'part of a name, a buyer, an order, a note or a code')
    .action(withDatabase(find));

  command('erase', "erase a guest's name, notes, buyer and order, here and on the phones")
    .option('--yes', 'it cannot be undone')
    .action(withTicket(erase));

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

/** @param {Record<string, any>} options */
const detailsOf = ({ name, type, party, ...others }) => ({
  ...others,
  holderName: name,
  ticketType: type,
  partySize: party,
});

/**
 * @param {Database} db
 * @param {string} eventName
 * @param {string | undefined} code
 * @param {Record<string, any>} options
 */
async function add(db, eventName, code, options) {
  const event = await resolveEvent(db, eventName);
  const added = await addGuest(db, event, { code, ...detailsOf(options) }, Date.now());
  print(code === undefined ? added.code : added.id);
  warnOfAll(await findShutOutTypes(db, event.id, [options.type ?? '']));
}

/** @type {Parameters<typeof withTicket>[0]} */
async function set(db, event, { code }, options) {
  if (Object.keys(options).length === 0)
    throw new Error('Give --status, --name, --type, --note, --party, --day or --attention.');
  await changeGuest(db, event, code, detailsOf(options), Date.now());
  if (options.type !== undefined) warnOfAll(await findShutOutTypes(db, event.id, [options.type]));
}

/**
 * @param {Database} db
 * @param {string} eventName
 * @param {string[]} words
 */
async function find(db, eventName, words) {
  const event = await resolveEvent(db, eventName);
  const found = await findGuests(db, event, words.join(' '), {
    now: Date.now(),
    limit: MOST_FOUND + 1,
  });
  if (found.length === 0)
    throw new Error(`No ticket of ${event.name} matches "${words.join(' ')}".`);
  for (const ticket of found.slice(0, MOST_FOUND)) {
    const { partySize, inside } = ticket;
    const facts = [
      ...[ticket.code, ticket.holderName, ticket.ticketType, ticket.status],
      partySize > 1 ? `${inside} of ${partySize} in` : inside > 0 && 'in',
      ticket.buyerName && `bought by ${ticket.buyerName}`,
      ticket.order && `order ${ticket.order}`,
      ticket.note.replaceAll('\n', ', '),
    ];
    print(facts.filter(Boolean).join('  '));
  }
  if (found.length > MOST_FOUND)
    warn(`These are the best ${MOST_FOUND}. Type more to narrow them down.`);
}

/** @type {Parameters<typeof withTicket>[0]} */
async function erase(db, { id: eventId }, { code, holderName }, { yes }) {
  if (yes) return eraseTicket(db, { eventId, code }, Date.now());
  throw new Error(
    `This erases what is known of ${holderName || 'this guest'} for good. The ticket stays. Add --yes.`,
  );
}

/**
 * @param {Ticket['entries'][number]} entry
 * @param {string} timezone
 */
function describeEntry({ checkpoint, at, doorLabel, people }, timezone) {
  const where = doorLabel ? `at ${doorLabel}` : 'on the ticketing platform';
  return `${formatTime(at, timezone)} ${where}${checkpoint && ` (${checkpoint})`}${people > 1 ? `, ${people} people` : ''}`;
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
    const label = entry.direction === 'in' ? 'Checked in' : 'Left';
    return [label, describeEntry(entry, timezone) + (isOneOfSeveral ? `, entry ${entry.id}` : '')];
  });
  const undone = byTime.flatMap((entry) =>
    undoers.filter((undoer) => undoer.id === entry.id).map((undoer) => ({ ...entry, ...undoer })),
  );
  const facts = [
    ['Code', ticket.code],
    ["The platform's id", ticket.ref],
    ['Name', ticket.erased ? ERASED_GUEST : ticket.holderName],
    ['Buyer', ticket.buyerName],
    ['Order', ticket.order],
    [
      'Party',
      ticket.partySize > 1 && `${partyAt(ticket, event, now).inside} of ${ticket.partySize} in`,
    ],
    ['Type', ticket.ticketType],
    ['Status', ticket.status],
    ['Replaced by', ticket.replacedBy],
    ['Needs attention', ticket.attention && 'yes'],
    ...ticket.note.split('\n').map((line) => ['Note', line]),
    ['Valid from', at(ticket.validFrom)],
    ['Valid until', at(ticket.validUntil)],
    ...(entries.length > 0 ? entries : [['Checked in', 'no']]),
    ...undone.map((entry) => [
      'Undone',
      `${describeEntry(entry, timezone)}, by ${undoerOf(entry)} at ${at(entry.undoneAt)}`,
    ]),
    ...sessions.map(
      ({ doorLabel, opensAt, closesAt, exit, ruling: { outcome, reason, failure } }) => [
        `${doorLabel} (${sessionStatus(opensAt, closesAt, now)})`,
        outcome === 'admitted'
          ? exit
            ? 'would let out'
            : 'would admit'
          : `would refuse (${reason ?? outcome}${failure ? `: ${failure.kind}` : ''})`,
      ],
    ),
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
  for (const entry of undone)
    print(
      `Undid the ${entry.direction === 'in' ? 'check-in' : 'exit'} of ${describeEntry(entry, timezone)}.`,
    );
  if (undone.length > 0) return;
  if (entryId !== undefined) throw new Error('The ticket has no such entry that stands.');
  const there = checkpoint === undefined ? '' : ' at that checkpoint';
  print(`Nothing to undo: the ticket is not checked in${there}.`);
}
