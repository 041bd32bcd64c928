import { DateTime, IANAZone } from 'luxon';

const CALENDAR_DATE = /^\d{4}-?\d\d-?\d\d(T|$)/i;

/** @param {string} name */
export function parseTimezone(name) {
  // Phones format times with the name, and cannot do so with a bare offset.
  if (!/^[a-z]/i.test(name) || !IANAZone.isValidZone(name)) {
    throw new Error(`"${name}" is not a time zone. Use a name such as Europe/Berlin.`);
  }
  const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  return known.toLowerCase() === name.toLowerCase() ? known : name;
}

/**
 * @param {string} text ISO 8601, or `now`.
 * @param {string} timezone For a time with no offset.
 * @returns {number} Epoch milliseconds.
 */
export function parseTime(text, timezone) {
  if (text.toLowerCase() === 'now') return Date.now();
  const iso = text.trim().replace(' ', 'T');
  const time = DateTime.fromISO(iso, { zone: timezone, setZone: true });
  if (!CALENDAR_DATE.test(iso) || !time.isValid) {
    throw new Error(`"${text}" is not a time. Write it as 2027-06-12T19:30, or as now.`);
  }
  const asWritten = DateTime.fromISO(iso, { zone: 'utc', setZone: true });
  if (iso.length > 10 && asWritten.toFormat('HH:mm') !== time.toFormat('HH:mm')) {
    throw new Error(`${text} does not exist in ${timezone}: the clocks go forward then.`);
  }
  return time.toMillis();
}

/**
 * @param {number} time Epoch milliseconds.
 * @param {string} timezone
 */
export function formatTime(time, timezone) {
  return DateTime.fromMillis(time, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm');
}
