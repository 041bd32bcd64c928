import { Option } from 'commander';
import { findDoorTraps } from '../domain/events/doorTraps.js';
import { resolveEvent, resolveSession } from '../domain/events/lookUp.js';
import { addSession, setSession } from '../domain/events/sessions.js';
import { parseTime } from '../domain/times.js';
import { withDatabase } from './dataFolder.js';
import { warnOfAll } from './terminal.js';

/**
 * @typedef {{name?: string, opens?: string, closes?: string, admits?: string[] | false,
 *   checkpoint?: string | false, exit?: boolean, reentry?: boolean}} Options
 */

export const eventOption = () =>
  new Option('--event <event>', "the door's event, where several have a door of that name");

/** @param {import('commander').Command} command */
const withRules = (command) =>
  command
    .option('--admits <type>', 'let in only this ticket type; may be repeated', addType)
    .option('--checkpoint <name>', 'count entries apart: a ticket gets in once at each checkpoint')
    .option('--exit', 'scan guests out, so that they can come in again at that checkpoint')
    .option('--no-exit', 'scan guests in')
    .option('--reentry', 'admit a valid ticket every time, as at a tent or a lounge')
    .option('--no-reentry', 'admit a ticket only while it has room');

/** @type {(type: string, earlier: Options['admits']) => string[]} */
const addType = (type, earlier) => [...(earlier || []), type];

/** @param {import('commander').Command} program */
export function addSessionCommands(program) {
  const group = program.command('session').description('the doors of an event');

  withRules(group.command('add'))
    .description('add a door, and print its id')
    .argument('<event>', "the event's name or id")
    .argument('<door>', "the door's name")
    .option('--opens <time>', 'by default, two hours before the event starts')
    .option('--closes <time>', 'by default, when the event ends, or for an exit two hours later')
    .action(
      withDatabase(async (db, eventName, doorLabel, options) => {
        const event = await resolveEvent(db, eventName);
        const changes = readChanges(options, event.timezone, Date.now());
        const id = await addSession(db, { ...changes, eventId: event.id, doorLabel });
        console.log(id);
        warnOfAll(await findDoorTraps(db, event, id));
      }),
    );

  withRules(group.command('set'))
    .description("change a door's name, times or rules")
    .argument('<session>', "the door's name or id")
    .addOption(eventOption())
    .option('--name <name>', 'a new name')
    .option('--opens <time>', "in the event's time zone, or now")
    .option('--closes <time>', 'likewise; "now" closes the door')
    .option('--no-admits', 'let in every ticket type')
    .option('--no-checkpoint', "count entries with the event's other doors")
    .action(
      withDatabase(async (db, name, { event: eventName, ...options }) => {
        if (Object.keys(options).length === 0) {
          throw new Error(
            'Give --opens, --closes or both, or --name, --admits, --checkpoint, --exit or --reentry.',
          );
        }
        const { id, event, opensAt, closesAt } = await resolveSession(db, name, {
          event: eventName,
        });
        const now = Date.now();
        const changes = readChanges(options, event.timezone, now, { opensAt, closesAt });
        await setSession(db, id, changes, now);
        warnOfAll(await findDoorTraps(db, event, id));
      }),
    );
}

/**
 * @param {Options} options
 * @param {string} timezone
 * @param {number} now
 * @param {{opensAt?: number, closesAt?: number}} [stored]
 */
function readChanges(options, timezone, now, stored = {}) {
  const { name, opens, closes, admits, checkpoint, exit, reentry } = options;
  return {
    doorLabel: name,
    opensAt: opens === undefined ? undefined : parseTime(opens, timezone, now, stored.opensAt),
    closesAt: closes === undefined ? undefined : parseTime(closes, timezone, now, stored.closesAt),
    admits: admits === false ? [] : admits,
    checkpoint: checkpoint === false ? '' : checkpoint,
    exit,
    reentry,
  };
}
