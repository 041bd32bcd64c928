/** A ticket for one day of an event is valid from 06:00 on that date until 06:00 on the next. */
import { DateTime } from 'luxon';
import { dayOfDate } from '../times.js';

/** @typedef {{date: string, label: string, validFrom: number, validUntil: number}} Day */

const MOST_DAYS = 366;

/**
 * @param {{startsAt: number, endsAt: number, timezone: string}} event
 * @returns {Day[]} A night that ends by 06:00 is one day.
 */
export function daysOf({ startsAt, endsAt, timezone }) {
  const first = DateTime.fromMillis(startsAt, { zone: timezone, locale: 'en-GB' });
  const days = [];
  for (let date = first; days.length < MOST_DAYS; date = date.plus({ days: 1 })) {
    const { from, to } = dayOfDate(date.toMillis(), timezone);
    const label = date.toFormat('cccc d MMMM yyyy');
    days.push({ date: date.toFormat('yyyy-MM-dd'), label, validFrom: from, validUntil: to - 1 });
    if (to >= endsAt) break;
  }
  return days;
}

/**
 * The day that a ticket is for, if its validity is just that.
 * @param {{validFrom: number | null, validUntil: number | null}} ticket
 * @param {Day[]} days
 */
export const dayOfTicket = ({ validFrom, validUntil }, days) =>
  days.find((day) => day.validFrom === validFrom && day.validUntil === validUntil);

/**
 * The event's day that it is now, if it is any.
 * @type {(event: Parameters<typeof daysOf>[0], now: number) => Day | undefined}
 */
export const todayOf = (event, now) =>
  daysOf(event).find(({ validFrom, validUntil }) => validFrom <= now && now <= validUntil);
