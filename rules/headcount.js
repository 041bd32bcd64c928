/** Who is expected, who came and who is inside. A phone, `checkin list` and the organizer's page all count so. */
import { DAY_TURNS_AFTER } from './days.js';
import { checkpointsIn } from './entries.js';
import { admitsType, dayAt, partyAt } from './verdict.js';

/** @import {DoorRules, JudgedTicket} from './verdict.js' */

/**
 * Whether a ticket's validity is for the day of some time.
 * @param {Pick<JudgedTicket, 'validFrom' | 'validUntil'>} ticket
 * @param {DoorRules} door
 * @param {number} at
 */
function isForDay({ validFrom, validUntil }, door, at) {
  const [start, end] = [validFrom ?? -Infinity, validUntil ?? Infinity];
  if (start === -Infinity && end === Infinity) return true;
  const { from, to } = dayAt(door, at);
  // A ticket that starts in the small hours, and lasts into the next day, is that day's.
  const isTomorrows = start > at && start >= to - DAY_TURNS_AFTER && end >= to;
  return start < to && end >= from && !isTomorrows;
}

/**
 * A ticket's people in a door's "N of M": those of the day's tickets that the door takes. Whoever came is
 * also expected, even if their ticket has been refunded since.
 * @param {JudgedTicket} ticket
 * @param {DoorRules} door
 * @param {number} at
 * @returns {{expected: number, came: number}}
 */
export function arrivalsAt(ticket, door, at) {
  const { status, ticketType = '', partySize = 1, entries } = ticket;
  if (!admitsType(door.admits ?? [], ticketType) || !isForDay(ticket, door, at))
    return { expected: 0, came: 0 };
  const came = entries.length > 0 ? partyAt(ticket, door, at).came : 0;
  return { expected: status === 'valid' ? partySize : came, came };
}

/** @typedef {{checkpoint: string, came: number, inside: number}} Headcount */

/**
 * A ticket's people at each checkpoint that any of them came to.
 * @param {JudgedTicket} ticket
 * @param {DoorRules} event Only its rules for days are used.
 * @param {number} at
 * @returns {Headcount[]}
 */
export const headcountsOf = (ticket, event, at) =>
  checkpointsIn(ticket.entries).flatMap((checkpoint) => {
    const { came, inside } = partyAt(ticket, { ...event, checkpoint }, at);
    return came > 0 ? { checkpoint, came, inside } : [];
  });

/**
 * Adds a ticket's people to the sums of each checkpoint, or takes them off again.
 * @param {Map<string, Headcount>} sums It keeps only the checkpoints that anyone came to.
 * @param {Headcount[]} counts
 * @param {1 | -1} [sign]
 */
export function addHeadcounts(sums, counts, sign = 1) {
  for (const { checkpoint, came, inside } of counts) {
    const sum = sums.get(checkpoint) ?? { came: 0, inside: 0 };
    sums.set(checkpoint, {
      checkpoint,
      came: sum.came + sign * came,
      inside: sum.inside + sign * inside,
    });
    if (sum.came + sign * came === 0) sums.delete(checkpoint);
  }
}

/**
 * The checkpoints with re-entry and no exit. Guests leave those unseen, so only who came is shown.
 * @param {DoorRules[]} doors All of an event's.
 */
export function cameOnlyOf(doors) {
  /** @param {'exit' | 'reentry'} rule */
  const having = (rule) =>
    new Set(doors.flatMap((door) => (door[rule] ? (door.checkpoint ?? '') : [])));
  const exits = having('exit');
  return [...having('reentry')].filter((checkpoint) => !exits.has(checkpoint)).sort();
}
