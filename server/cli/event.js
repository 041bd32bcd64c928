import { addEvent } from '../db/events.js';
import { withDatabase } from './dataFolder.js';
import { parseLabel } from './label.js';
import { resolveOrg } from './resolve.js';
import { parseTime, parseTimezone } from './times.js';

/** @param {import('commander').Command} program */
export function addEventCommands(program) {
  program
    .command('event')
    .description('events')
    .command('add')
    .description('add an event, and print its id')
    .argument('<org>', "the organization's name or id")
    .argument('<name>', "the event's name", parseLabel)
    .requiredOption('--starts <time>', "such as 2027-06-12T19:30, in the event's time zone, or now")
    .requiredOption('--ends <time>', 'likewise')
    .requiredOption('--timezone <zone>', 'such as Europe/Berlin')
    .option('--venue <name>', 'where it takes place', parseLabel)
    .action(
      withDatabase(async (db, org, name, options) => {
        const timezone = parseTimezone(options.timezone);
        const startsAt = parseTime(options.starts, timezone);
        const endsAt = parseTime(options.ends, timezone);
        if (endsAt <= startsAt) throw new Error('An event must end after it starts.');
        const orgId = (await resolveOrg(db, org)).id;
        const venueLabel = options.venue ?? null;
        console.log(await addEvent(db, { orgId, name, venueLabel, startsAt, endsAt, timezone }));
      }),
    );
}
