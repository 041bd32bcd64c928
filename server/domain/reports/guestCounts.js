import { addHeadcounts, arrivalsAt, cameOnlyOf, headcountsOf } from '../../../rules/headcount.js';
import { sessionStatus } from '../../../rules/sessionStatus.js';
import { presentScope, scopeAt } from '../ledger/folding.js';
import { everyTicket } from '../tickets/tickets.js';
import { countingTime } from '../times.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Headcount} from '../../../rules/headcount.js' */

/**
 * An event's people, as its doors count them.
 * @template {import('../../../rules/verdict.js').DoorRules & {opensAt: number, closesAt: number}} Door
 * @param {Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {Door[]} doors All of the event's.
 * @param {number} now
 * @returns `checkpoints` has those that anyone came to, the one in use first, and always at least that
 *   one. Their `inside` is null where nobody can know it. In a daily event all figures are of one day.
 */
export async function countGuests(db, event, doors, now) {
  const days = { daily: event.daily, timezone: event.timezone };
  const isOpen = (/** @type {Door} */ door) =>
    !door.exit && sessionStatus(door.opensAt, door.closesAt, now) === 'open';
  const at = doors.some(isOpen) ? now : countingTime(event, now);
  const totals = { tickets: 0, valid: 0, expected: 0 };
  const atDoors = doors.map((door) => ({ ...door, ...days, expected: 0, came: 0 }));
  /** @type {Map<string, Headcount>} */
  const sums = new Map();

  for await (const page of everyTicket(
    db,
    event.id,
    at < now ? scopeAt(event, at) : presentScope(event, now),
  )) {
    for (const ticket of page) {
      const isValid = ticket.status === 'valid';
      const counts = headcountsOf(ticket, days, at);
      const awaited = event.daily
        ? arrivalsAt(ticket, days, at).expected
        : Number(isValid) * ticket.partySize;
      totals.tickets += 1;
      totals.valid += Number(isValid);
      totals.expected += Math.max(awaited, ...counts.map(({ came }) => came));
      addHeadcounts(sums, counts);
      for (const door of atDoors) {
        const { expected, came } = arrivalsAt(ticket, door, at);
        door.expected += expected;
        door.came += came;
      }
    }
  }

  const inUse = new Set(doors.filter(isOpen).map(({ checkpoint = '' }) => checkpoint));
  const cameOnly = cameOnlyOf(doors);
  const checkpoints = [
    ...(sums.size > 0 ? sums.values() : [{ checkpoint: '', came: 0, inside: 0 }]),
  ]
    .map((sum) => ({ ...sum, inside: cameOnly.includes(sum.checkpoint) ? null : sum.inside }))
    .sort(
      (a, b) =>
        Number(inUse.has(b.checkpoint)) - Number(inUse.has(a.checkpoint)) ||
        b.came - a.came ||
        a.checkpoint.localeCompare(b.checkpoint),
    );
  return { ...totals, checkpoints, doors: atDoors };
}
