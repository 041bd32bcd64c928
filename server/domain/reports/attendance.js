import { DateTime } from 'luxon';
import { STATUS_LABELS } from '../../wording.js';
import { presenceOf } from '../tickets/guests.js';
import { everyTicket } from '../tickets/tickets.js';
import { countingTime } from '../times.js';
import { compareNames, sortGently } from './sorting.js';

const MINUTE = 60_000;

/**
 * Every valid ticket and any other that came, by name, for people to read.
 * @param {import('../../db/queries.js').Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {number} now
 */
export async function attendanceOf(db, event, now) {
  const at = countingTime(event, now);
  /** @type {Map<number, string>} Many guests share a minute, and a time is slow to write. */
  const times = new Map();
  /** @param {number} time */
  function timeOf(time) {
    const minute = time - (time % MINUTE);
    const text =
      times.get(minute) ??
      DateTime.fromMillis(minute, { zone: event.timezone, locale: 'en' }).toFormat(
        'ccc d LLL yyyy, HH:mm',
      );
    times.set(minute, text);
    return text;
  }

  const guests = [];
  for await (const page of everyTicket(db, event.id)) {
    for (const ticket of page) {
      const { came, inside, entries } = presenceOf(ticket, event, at);
      if (ticket.status !== 'valid' && came === 0) continue;
      const first = entries.find(({ direction }) => direction === 'in');
      guests.push({
        code: ticket.code,
        name: ticket.erased ? 'Erased guest' : ticket.holderName,
        type: ticket.ticketType,
        seats: ticket.partySize,
        came,
        inside,
        arrived: first ? timeOf(first.at) : '',
        status: STATUS_LABELS[ticket.status],
      });
    }
  }
  return sortGently(guests, (a, b) => compareNames(a.name, b.name));
}
