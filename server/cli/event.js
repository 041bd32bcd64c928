import { deleteEvent } from '../domain/erasure/erasures.js';
import { findEventTraps } from '../domain/events/doorTraps.js';
import { addEvent, copyEvent, setEvent } from '../domain/events/events.js';
import { resolveEvent, resolveOrg } from '../domain/events/lookUp.js';
import { parseTimezone } from '../domain/events/timezones.js';
import { countGuests } from '../domain/reports/guestCounts.js';
import { parseTime } from '../domain/times.js';
import { count } from '../wording.js';
import { withDatabase } from './dataFolder.js';
import { warnOfAll } from './terminal.js';

const EVENT = /** @type {const} */ (['<event>', "the event's name or id"]);
const STARTS = "such as 2027-06-12T19:30, in the event's time zone, or now";

/** @param {import('commander').Command} command */
const withDetails = (command) =>
  command
    .option('--venue <name>', 'where it takes place')
    .option(
      '--barcode <template>',
      'where a barcode holds the code: one {code}, and * for any other text',
    )
    .option('--daily', 'a ticket gets in once a day, and the day turns at 06:00')
    .option('--no-daily', 'a ticket gets in once');

/** @param {import('commander').Command} program */
export function addEventCommands(program) {
  const group = program.command('event').description('events');

  withDetails(group.command('add'))
    .description('add an event, and print its id')
    .argument('<org>', "the organization's name or id")
    .argument('<name>', "the event's name")
    .requiredOption('--starts <time>', STARTS)
    .requiredOption('--ends <time>', 'likewise')
    .requiredOption('--timezone <zone>', 'such as Europe/Berlin')
    .action(
      withDatabase(
        async (db, org, name, { starts, ends, timezone: zone, venue, barcode, daily }) => {
          const timezone = parseTimezone(zone);
          const times = {
            startsAt: parseTime(starts, timezone),
            endsAt: parseTime(ends, timezone),
          };
          const orgId = (await resolveOrg(db, org)).id;
          console.log(
            await addEvent(db, {
              orgId,
              name,
              venueLabel: venue,
              timezone,
              barcode,
              daily,
              ...times,
            }),
          );
        },
      ),
    );

  withDetails(group.command('set'))
    .description(
      'change an event; its doors follow it to another date, and usual hours follow its times',
    )
    .argument(...EVENT)
    .option('--name <name>', 'a new name')
    .option('--starts <time>', STARTS)
    .option('--ends <time>', 'likewise')
    .option('--timezone <zone>', 'the zone that times are shown and read in; it moves none')
    .option('--no-venue', 'name no venue')
    .option('--no-barcode', 'a barcode is the code alone')
    .action(withDatabase(changeEvent));

  group
    .command('copy')
    .description('copy an event with its doors and staff but no tickets, and print the new id')
    .argument(...EVENT)
    .argument('<name>', "the copy's name")
    .requiredOption('--starts <time>', 'when the copy starts; its end and its doors move along')
    .action(
      withDatabase(async (db, eventName, name, { starts }) => {
        const { id, timezone } = await resolveEvent(db, eventName);
        const startsAt = parseTime(starts, timezone);
        console.log((await copyEvent(db, id, { name, startsAt }, Date.now())).id);
      }),
    );

  group
    .command('delete')
    .description("erase an event with its doors, its scans and its guests' names and codes")
    .argument(...EVENT)
    .option('--yes', 'it cannot be undone')
    .action(
      withDatabase(
        async (db, eventName, { yes }) => {
          const event = await resolveEvent(db, eventName);
          if (yes) return deleteEvent(db, event.id);
          const tickets = count((await countGuests(db, event, [], Date.now())).tickets, 'ticket');
          throw new Error(
            `This erases ${event.name}, its ${tickets} and its scans for good. Export what you need, then add --yes.`,
          );
        },
        { erases: 'event' },
      ),
    );
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {string} eventName
 * @param {{name?: string, starts?: string, ends?: string, timezone?: string,
 *   venue?: string | false, barcode?: string | false, daily?: boolean}} options
 */
async function changeEvent(db, eventName, options) {
  if (Object.keys(options).length === 0) {
    throw new Error('Give --name, --starts, --ends, --timezone, --venue, --barcode or --daily.');
  }
  const event = await resolveEvent(db, eventName);
  const { name, starts, ends, venue, barcode, daily } = options;
  const timezone =
    options.timezone === undefined ? event.timezone : parseTimezone(options.timezone);
  const changed = await setEvent(db, event.id, {
    name,
    timezone,
    startsAt: starts === undefined ? undefined : parseTime(starts, timezone),
    endsAt: ends === undefined ? undefined : parseTime(ends, timezone),
    venueLabel: venue === false ? null : venue,
    barcode: barcode === false ? null : barcode,
    daily,
  });
  warnOfAll(await findEventTraps(db, event, changed, Date.now()));
}
