/** Set-ups that are allowed, but that would most likely turn valid guests away. */
import { dayAround } from '../../../rules/days.js';
import { admitsType, isSameLabel } from '../../../rules/verdict.js';
import { listSessionsOf, listTicketTypes } from '../../db/sessions.js';
import { listSome, quote } from '../../wording.js';
import { formatTime } from '../times.js';
import { overlaps, usualHours } from './sessions.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Event} from '../../db/events.js' */
/** @import {Session} from '../../db/sessions.js' */

/** @param {string[]} types */
const named = (types) => listSome(types, (type) => (type ? quote(type) : 'no type'));

/**
 * @param {Queries} db
 * @param {Event} event
 * @param {string} sessionId The door that has just been added or changed.
 * @returns {Promise<string[]>}
 */
export async function findDoorTraps(db, event, sessionId) {
  const doors = await listSessionsOf(db, event.id);
  const door = /** @type {Session} */ (doors.find(({ id }) => id === sessionId));
  const entrances = doors.filter(
    (other) => other !== door && !other.exit && other.checkpoint === door.checkpoint,
  );
  if (door.exit) {
    const advice = 'Give it the checkpoint of the doors that its guests come back through.';
    return entrances.length === 0
      ? [`No entrance counts at this exit's checkpoint. ${advice}`]
      : [];
  }

  const traps = [];
  const sold = door.admits.length > 0 ? await listTicketTypes(db, event.id) : [];
  const unsold = door.admits.filter((type) => !sold.some((other) => isSameLabel(type, other)));
  if (unsold.length > 0) {
    const types = sold.filter(Boolean).sort();
    const advice =
      types.length > 0 ? `Its types are ${named(types)}.` : 'Check the spelling after the import.';
    traps.push(
      `No ticket of ${event.name} has the type ${unsold.map((type) => quote(type)).join(' or ')}. ${advice}`,
    );
  }

  const hours = usualHours(event);
  const hasUsualHours = door.opensAt === hours.opensAt || door.closesAt === hours.closesAt;
  const isOvernight =
    dayAround(Math.max(door.opensAt, event.startsAt), event.timezone).to < door.closesAt;
  if (door.checkpoint && !door.reentry && !event.daily && hasUsualHours && isOvernight) {
    traps.push(
      `${door.doorLabel} is open on several days, from ${formatTime(door.opensAt, event.timezone)}, and a ticket gets in at ${door.checkpoint} only once. ` +
        'If it is for one day, give it that day’s hours. For one entry every day, make the event daily.',
    );
  }

  const gate = entrances.find(
    (other) => overlaps(door, other) && door.admits.some((type) => admitsType(other.admits, type)),
  );
  if (gate && !door.checkpoint && !door.reentry) {
    traps.push(
      `A guest who came in at ${gate.doorLabel} is a Duplicate at ${door.doorLabel}. That is right for a second entrance. ` +
        'For a lounge behind it, give it a checkpoint and perhaps re-entry.',
    );
  }
  return [...traps, ...(await findShutOutTypes(db, event.id, sold))];
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} types Of some of the event's tickets.
 */
export async function findShutOutTypes(db, eventId, types) {
  const entrances = (await listSessionsOf(db, eventId)).filter(({ exit }) => !exit);
  const shutOut = types.filter((type) => !entrances.some(({ admits }) => admitsType(admits, type)));
  if (entrances.length === 0 || shutOut.length === 0) return [];
  const admitted = [...new Set(entrances.flatMap(({ admits }) => admits))];
  return [
    `A ticket with ${named(shutOut.sort())} gets in at no door. The doors admit ${named(admitted)}.`,
  ];
}

/**
 * Doors whose hours lie outside their event's, as after a change of its times.
 * @param {Queries} db
 * @param {Event} event
 */
async function findStrayDoors(db, event) {
  const at = (/** @type {number} */ time) => formatTime(time, event.timezone);
  return (await listSessionsOf(db, event.id))
    .filter((door) => !overlaps(door, usualHours(event)))
    .map(
      ({ doorLabel, opensAt, closesAt }) =>
        `${doorLabel} is not open during the event: its hours are ${at(opensAt)} to ${at(closesAt)}. Change the door's hours.`,
    );
}

/**
 * @param {Queries} db
 * @param {Event} before
 * @param {Event} after The event that has just been changed.
 * @param {number} now
 */
export async function findEventTraps(db, before, after, now) {
  const isMoved = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  const traps = isMoved ? await findStrayDoors(db, after) : [];
  const isUnderWay = [before, after].some((event) =>
    overlaps(usualHours(event), { opensAt: now, closesAt: now + 1 }),
  );
  if (before.timezone === after.timezone || !isUnderWay) return traps;
  const turn = after.daily
    ? ` Its day now turns at 06:00 there, so some guests may get in twice today, and others be turned away.`
    : '';
  return [
    ...traps,
    `${after.name} is under way, and its time zone has changed. It now ends at ${formatTime(after.endsAt, after.timezone)} in ${after.timezone}.${turn}`,
  ];
}
