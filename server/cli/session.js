import { addSession, setSessionTimes } from '../db/sessions.js';
import { withDatabase } from './dataFolder.js';
import { parseLabel } from './label.js';
import { resolveEvent, resolveSession } from './resolve.js';
import { formatTime, parseTime } from './times.js';

const OPENS_BEFORE_START = 2 * 60 * 60 * 1000;

/** @param {import('commander').Command} program */
export function addSessionCommands(program) {
  const session = program.command('session').description('the doors of an event');

  session
    .command('add')
    .description('add a door, and print its id')
    .argument('<event>', "the event's name or id")
    .argument('<door>', "the door's name", parseLabel)
    .option('--opens <time>', 'by default, two hours before the event starts')
    .option('--closes <time>', 'by default, when the event ends')
    .action(
      withDatabase(async (db, eventName, doorLabel, options) => {
        const { id, startsAt, endsAt, timezone } = await resolveEvent(db, eventName);
        const defaults = { opensAt: startsAt - OPENS_BEFORE_START, closesAt: endsAt };
        const times = readTimes(options, defaults, timezone);
        requireOrder(times, timezone);
        console.log(await addSession(db, { eventId: id, doorLabel, ...times }));
      }),
    );

  session
    .command('set')
    .description('change when a door opens or closes')
    .argument('<session>', "the door's name or id")
    .option('--opens <time>', "in the event's time zone, or now")
    .option('--closes <time>', 'likewise; "now" closes the door')
    .action(
      withDatabase(async (db, name, options) => {
        if (options.opens === undefined && options.closes === undefined) {
          throw new Error('Give --opens, --closes or both.');
        }
        const door = await resolveSession(db, name);
        const times = readTimes(options, door, door.timezone);
        // A door may be closed before it has opened.
        const callsOff = options.opens === undefined && options.closes.toLowerCase() === 'now';
        if (!callsOff) requireOrder(times, door.timezone);
        await setSessionTimes(db, door.id, times);
      }),
    );
}

/** @typedef {{opensAt: number, closesAt: number}} Times */

/**
 * @param {{opens?: string, closes?: string}} options
 * @param {Times} otherwise
 * @param {string} timezone
 */
function readTimes({ opens, closes }, otherwise, timezone) {
  return {
    opensAt: opens === undefined ? otherwise.opensAt : parseTime(opens, timezone),
    closesAt: closes === undefined ? otherwise.closesAt : parseTime(closes, timezone),
  };
}

/**
 * @param {Times} times
 * @param {string} timezone
 */
function requireOrder({ opensAt, closesAt }, timezone) {
  if (opensAt < closesAt) return;
  const [opens, closes] = [opensAt, closesAt].map((time) => formatTime(time, timezone));
  throw new Error(
    `A door must close after it opens, and this one would open at ${opens} and close at ${closes}.`,
  );
}
