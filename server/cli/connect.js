import { text } from 'node:stream/consumers';
import { resolveEvent } from '../domain/events/lookUp.js';
import { countGuests } from '../domain/reports/guestCounts.js';
import { formatTime } from '../domain/times.js';
import { ADAPTERS } from '../platforms/adapters.js';
import { disconnect, eventsOf, resolveConnection, sync } from '../platforms/connections.js';
import { describeFailure } from '../platforms/exchange.js';
import { connect } from '../platforms/following.js';
import { describeLimits, readPlatformStatus } from '../platforms/status.js';
import { count, listSome } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { print, warn } from './terminal.js';

/** @import {Database} from '../db/connection.js' */

const EVENT = /** @type {const} */ ([
  '<event>',
  "the event's name or id, or the address that was connected",
]);
const BAR_WIDTH = 30;
const DOORS_NAMED = 20;

/** @param {import('commander').Command} program */
export function addConnectCommands(program) {
  const group = program
    .command('connect')
    .description("make events and their doors from a ticketing platform's, and print their ids");

  for (const [platform, adapter] of Object.entries(ADAPTERS)) {
    const command = group
      .command(platform)
      .description(adapter.summary)
      .argument('<address>', 'the address, as it stands in your browser')
      .option('--token-stdin', 'read the token from standard input instead of asking')
      .option('--org <org>', "the organization's name or id, if there are several");
    for (const [flags, description] of adapter.options) command.option(flags, description);
    command.action(async (address, options) => {
      const place = adapter.locate(address, options);
      const token = await readToken(options, adapter.tokenAdvice(place));
      const action = (/** @type {Database} */ db) =>
        connectAndReport(db, { platform, place, token }, options);
      await withDatabase(action, { create: true })(command);
    });
  }

  program
    .command('sync')
    .description("read all of an event's tickets from its platform, and send it the check-ins")
    .argument(...EVENT)
    .action(
      withDatabase(async (db, name) => {
        const { id, platform } = await resolveConnection(db, name);
        const { added, changed, sent, refused } = await syncWithProgress(db, id, {
          readsAll: true,
        });
        print(`Tickets: ${count(added)} new, ${count(changed)} changed.`);
        if (!ADAPTERS[platform].writing) return;
        const remedy = refused > 0 ? ' See "checkin list".' : '';
        print(`Check-ins and undos: ${count(sent)} sent, ${count(refused)} refused.${remedy}`);
      }),
    );

  program
    .command('disconnect')
    .description("stop following an event's platform, and forget its token")
    .argument(...EVENT)
    .action(
      withDatabase(async (db, name) => {
        const { id, platform, address, eventId } = await resolveConnection(db, name);
        const { title } = ADAPTERS[platform];
        const { unsent, parent } = await disconnect(db, id);
        if (!eventId) warn(`Disconnected all of ${address}`);
        if (parent) warn(`${parent.address} is still connected, and keeps its token.`);
        if (unsent)
          warn(`${title} lacks ${count(unsent, 'check-in')}. Connect again to send them.`);
      }),
    );
}

/**
 * @param {Database} db
 * @param {Parameters<typeof connect>[1]} wanted
 * @param {Parameters<typeof connect>[2]} options
 */
async function connectAndReport(db, wanted, options) {
  const { id, place } = await connect(db, wanted, options);
  await syncWithProgress(db, id, { isThorough: false }).catch((error) => {
    throw new Error(
      `It is connected, but its first exchange stopped part-way. ${describeFailure(error)} Run this again to finish, or leave it to "checkin serve".`,
      { cause: error },
    );
  });

  const ids = (await eventsOf(db, id)).map(({ eventId }) => eventId);
  /** @type {string[]} */
  const names = [];
  const [doors, limits] = [new Set(), new Set()];
  const guests = { tickets: 0, valid: 0 };
  for (const eventId of ids) {
    const event = await resolveEvent(db, eventId);
    const { name, startsAt, timezone } = event;
    names.push(
      place.whole ? `"${name}"` : `${name}, ${formatTime(startsAt, timezone)} ${timezone}`,
    );
    const { tickets, valid } = await countGuests(db, event, [], Date.now());
    guests.tickets += tickets;
    guests.valid += valid;
    const status = await readPlatformStatus(db, eventId);
    for (const list of status?.lists ?? []) doors.add(`"${list.name}"`);
    for (const line of status ? describeLimits(status) : []) limits.add(line);
  }
  const { title, writing } = ADAPTERS[wanted.platform];
  const lines = [
    place.whole
      ? `Events: ${listSome(names) || 'none yet'}. Further ones come by themselves`
      : names[0],
    `Tickets: ${count(guests.tickets)}, of which ${count(guests.valid)} valid`,
    `Doors: ${listSome([...doors], String, DOORS_NAMED) || 'none'}`,
    ...limits,
    ...(writing ? [] : [`Check-ins do not go back to ${title}`]),
  ];
  // On stderr, since stdout is for the ids alone.
  warn(lines.map((line) => `${line}.`).join('\n'));
  for (const eventId of ids) console.log(eventId);
}

/**
 * Draws a bar on a terminal, and elsewhere a line for each tenth.
 * @param {Database} db
 * @param {string} id
 * @param {import('../platforms/exchange.js').ExchangeOptions} [options]
 */
async function syncWithProgress(db, id, options) {
  const { isTTY } = process.stderr;
  let tenths = 0;
  /** @param {number} share */
  function onProgress(share) {
    const bar = '#'.repeat(Math.floor(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '-');
    const line = `Reading tickets [${bar}] ${Math.floor(share * 100)}%`;
    if (isTTY) process.stderr.write(`\r${line}`);
    else if (Math.floor(share * 10) > tenths) warn(line);
    tenths = Math.floor(share * 10);
  }
  try {
    return await sync(db, id, { ...options, onProgress });
  } finally {
    if (isTTY) process.stderr.write('\r\x1b[K');
  }
}

/**
 * @param {{tokenStdin?: boolean}} options
 * @param {string} advice
 */
async function readToken({ tokenStdin }, advice) {
  if (tokenStdin) return (await text(process.stdin)).trim();
  if (!process.stdin.isTTY) {
    throw new Error(`There is no terminal to ask for the token on. Use --token-stdin. ${advice}`);
  }
  warn(advice);
  const { default: prompt } = await import('@inquirer/password');
  return (await prompt({ message: 'Token:', mask: true }, { output: process.stderr })).trim();
}
