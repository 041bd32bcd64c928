import { arrivalsAt } from '../../../rules/headcount.js';
import { cached } from '../../cached.js';
import { ERASED_GUEST, STATUS_LABELS } from '../../wording.js';
import { todayOf } from '../tickets/days.js';
import { presenceOf } from '../tickets/guests.js';
import { everyTicket } from '../tickets/tickets.js';
import { countingTime, readableTime } from '../times.js';
import { compareNames, sortGently } from './sorting.js';

const MINUTE = 60_000;

/**
 * Every valid ticket and any other that came, by name, for people to read.
 * @param {import('../../db/queries.js').Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {number} now
 * @returns `missing` is how many of a party have not come. While the figures are of one day, which is on
 *   each of an event's days and always in a daily event, the doors do not expect those `isForOtherDay`.
 */
export async function attendanceOf(db, event, now) {
  const { daily, timezone, startsAt } = event;
  const at = countingTime(event, now);
  const isOneDay = daily || todayOf(event, now) !== undefined;
  const timeOf = cached((/** @type {number} */ minute) => readableTime(minute, timezone));

  const guests = [];
  for await (const page of everyTicket(db, event.id)) {
    for (const ticket of page) {
      const { came, inside, entries } = presenceOf(ticket, event, at);
      const isValid = ticket.status === 'valid';
      if (!isValid && came === 0) continue;
      const first = entries.find(({ direction }) => direction === 'in');
      const missing = isValid ? Math.max(ticket.partySize - came, 0) : 0;
      guests.push({
        code: ticket.code,
        name: ticket.erased ? ERASED_GUEST : ticket.holderName,
        type: ticket.ticketType,
        seats: ticket.partySize,
        came,
        inside,
        missing,
        isForOtherDay:
          isOneDay &&
          missing > 0 &&
          arrivalsAt(ticket, { daily, timezone }, Math.max(at, startsAt)).expected === 0,
        arrived: first ? timeOf(first.at - (first.at % MINUTE)) : '',
        status: STATUS_LABELS[ticket.status],
      });
    }
  }
  return sortGently(guests, (a, b) => compareNames(a.name, b.name));
}
