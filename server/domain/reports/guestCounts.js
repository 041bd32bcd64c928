import { checkpointsIn } from '../../../rules/entries.js';
import { expectedAt, partyAt } from '../../../rules/verdict.js';
import { presentScope, scopeAt } from '../ledger/folding.js';
import { everyTicket } from '../tickets/tickets.js';

/** @import {Queries} from '../../db/queries.js' */

const DAY = 24 * 60 * 60 * 1000;

/**
 * An event's people, as its doors count them. Before and after the event, its first and last days count.
 * @template {import('../../../rules/verdict.js').DoorRules} Door
 * @param {Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {Door[]} doors
 * @param {number} now
 * @returns `arrived` is the people of valid tickets who are in, and `inside` those of any ticket.
 */
export async function countGuests(db, event, doors, now) {
  const { daily, timezone, startsAt, endsAt } = event;
  const at = now < startsAt - DAY ? startsAt : now > endsAt + DAY ? endsAt - 1 : now;
  const totals = { tickets: 0, valid: 0, expected: 0 };
  const atDoors = doors.map((door) => ({ ...door, daily, timezone, expected: 0, arrived: 0 }));
  const checkpoints = new Map(
    ['', ...doors.map(({ checkpoint = '' }) => checkpoint)].map((name) => [
      name,
      { arrived: 0, inside: 0 },
    ]),
  );
  for await (const page of everyTicket(
    db,
    event.id,
    at < now ? scopeAt(event, at) : presentScope(event, now),
  )) {
    for (const ticket of page) {
      const isValid = ticket.status === 'valid';
      totals.tickets += 1;
      totals.valid += Number(isValid);
      totals.expected += isValid ? ticket.partySize : 0;
      for (const checkpoint of checkpointsIn(ticket.entries)) {
        const { inside } = partyAt(ticket, { checkpoint, daily, timezone }, at);
        const sums = checkpoints.get(checkpoint) ?? { arrived: 0, inside: 0 };
        checkpoints.set(checkpoint, {
          inside: sums.inside + inside,
          arrived: sums.arrived + (isValid ? inside : 0),
        });
      }
      for (const door of atDoors.filter((rules) => expectedAt(ticket, rules, at))) {
        door.expected += ticket.partySize;
        door.arrived += partyAt(ticket, door, at).inside;
      }
    }
  }
  return { ...totals, checkpoints, doors: atDoors };
}
