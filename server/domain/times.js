import { DateTime } from 'luxon';
import { dayAround, dayTurnsIn } from '../../rules/days.js';
import { Refusal } from '../refusal.js';

const CALENDAR_DATE = /^\d{4}-?\d\d-?\d\d(T|$)/i;
const LONGEST_TIME = 64;

/** @param {string} text */
const notATime = (text) =>
  new Refusal('invalid', `"${text}" is not a time. Write it as 2027-06-12T19:30, or as now.`);

/** @param {string} text */
const isBareDate = (text) => /^[\d-]+$/.test(text.trim());

/** @param {string} text */
export const isNow = (text) => text.toLowerCase() === 'now';

/**
 * @param {string} text ISO 8601, or `now`.
 * @param {string} timezone For a time with no offset. Of an hour that it repeats, the first is meant.
 * @param {number} [now]
 * @param {number | null} [stored] The time that this one replaces. `now` keeps one that has passed,
 *   so that saying it again changes nothing.
 * @returns {number} Epoch milliseconds.
 */
export function parseTime(text, timezone, now = Date.now(), stored = null) {
  if (isNow(text)) return Math.min(now, stored ?? now);
  if (text.length > LONGEST_TIME) throw notATime(`${text.slice(0, LONGEST_TIME)}…`);
  const iso = text.trim().replace(' ', 'T');
  const time = DateTime.fromISO(iso, { zone: timezone, setZone: true });
  if (!CALENDAR_DATE.test(iso) || !time.isValid) throw notATime(text);
  const asWritten = DateTime.fromISO(iso, { zone: 'utc', setZone: true });
  if (iso.length > 10 && asWritten.toFormat('HH:mm') !== time.toFormat('HH:mm')) {
    throw new Refusal(
      'invalid',
      `${text} does not exist in ${timezone}: the clocks go forward then.`,
    );
  }
  return Math.min(...time.getPossibleOffsets().map((reading) => reading.toMillis()));
}

/**
 * As `parseTime`, but a date alone means the end of that day.
 * @type {typeof parseTime}
 */
function parseDeadline(text, timezone, now, stored) {
  const time = parseTime(text, timezone, now, stored);
  if (!isBareDate(text)) return time;
  return DateTime.fromMillis(time, { zone: timezone }).endOf('day').toMillis();
}

/**
 * @param {number} time Epoch milliseconds.
 * @param {string} timezone
 */
export function formatTime(time, timezone) {
  return DateTime.fromMillis(time, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm');
}

/** @type {typeof formatTime} For the organizer's page and the attendance list: Sat 12 Jun 2027, 19:30. */
export const readableTime = (time, zone) =>
  DateTime.fromMillis(time, { zone, locale: 'en' }).toFormat('ccc d LLL yyyy, HH:mm');

/**
 * Makes the function that moves any time as far, on the wall clock, as `from` is from `to`. So a
 * door that opened at 18:00 still does after the clocks have changed.
 * @param {number} from
 * @param {number} to
 * @param {string} timezone
 */
export function wallClockShift(from, to, timezone) {
  const onWall = (/** @type {number} */ time) =>
    DateTime.fromMillis(time, { zone: timezone }).setZone('utc', { keepLocalTime: true });
  const distance = onWall(to).diff(onWall(from));
  return (/** @type {number} */ time) =>
    onWall(time).plus(distance).setZone(timezone, { keepLocalTime: true }).toMillis();
}

let lastWritten = { time: 0, text: new Date(0).toISOString() };

/** @param {number} time Epoch milliseconds. A reply or an exported row has the same one several times. */
export function isoTime(time) {
  if (time !== lastWritten.time) lastWritten = { time, text: new Date(time).toISOString() };
  return lastWritten.text;
}

/** @param {number | null} time */
export const isoTimeOrNull = (time) => (time === null ? null : isoTime(time));

/** A phone that claims a time older than this has had its clock reset. */
const OLDEST_BELIEVABLE = 365 * 24 * 60 * 60 * 1000;

/**
 * @param {string} claimed When a phone says that something happened.
 * @param {number} now
 */
export function believableTime(claimed, now) {
  const time = Date.parse(claimed);
  return time <= now && time > now - OLDEST_BELIEVABLE ? time : now;
}

/**
 * The day of a calendar date, which runs from 06:00 to 06:00.
 * @param {number} time Any time on that date.
 * @param {string} timezone
 */
export const dayOfDate = (time, timezone) =>
  dayAround(DateTime.fromMillis(time, { zone: timezone }).set({ hour: 12 }).toMillis(), timezone);

/**
 * Reads the start of a ticket's validity. In a daily event a date alone means when that day begins.
 * @type {(text: string, event: {timezone: string, daily: boolean}, now?: number, stored?: number | null) => number}
 */
export function parseValidFrom(text, { timezone, daily }, now, stored) {
  const time = parseTime(text, timezone, now, stored);
  return daily && isBareDate(text) ? dayOfDate(time, timezone).from : time;
}

/**
 * Reads the end of a ticket's validity. In a daily event a date alone lasts until the next day begins.
 * @type {typeof parseValidFrom}
 */
export function parseValidUntil(text, { timezone, daily }, now, stored) {
  const time = parseDeadline(text, timezone, now, stored);
  return daily && isBareDate(text) ? dayOfDate(time, timezone).to - 1 : time;
}

const DAY = 24 * 60 * 60 * 1000;
const MONTH = 30 * DAY;

/** @type {Map<string, {month: number, turns: string[]}>} By time zone. */
const dayTurns = new Map();

/**
 * When a zone's days turn, from a month ago until over a year on.
 * @param {number} now
 * @param {string} timezone
 */
export function dayTurnsAround(now, timezone) {
  const month = Math.floor(now / MONTH);
  const known = dayTurns.get(timezone);
  if (known?.month === month) return known.turns;
  const turns = dayTurnsIn(timezone, { from: (month - 1) * MONTH, to: (month + 14) * MONTH }).map(
    isoTime,
  );
  dayTurns.set(timezone, { month, turns });
  return turns;
}

/**
 * The time whose day an event's figures are of. Long before the event that is its first day, and
 * after its end it is its last.
 * @param {{startsAt: number, endsAt: number}} event
 * @param {number} now
 */
export const countingTime = ({ startsAt, endsAt }, now) =>
  now < startsAt - DAY ? startsAt : Math.min(now, endsAt - 1);
