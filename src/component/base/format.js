import { currentLocale, t } from '../language/language.js';

/** @type {Record<'clock' | 'seconds' | 'day' | 'weekday' | 'exact', Intl.DateTimeFormatOptions>} */
const STYLES = {
  clock: { hour: 'numeric', minute: '2-digit' },
  seconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  exact: { hour: 'numeric', minute: '2-digit', second: '2-digit', timeZoneName: 'short' },
};

/**
 * Making a formatter costs far more than using one.
 * @type {Map<string, Intl.DateTimeFormat>}
 */
const formatters = new Map();

/**
 * @param {keyof typeof STYLES} style
 * @param {string | number} time
 * @param {string | undefined} timeZone The phone's own stands in for one that it does not know.
 */
function format(style, time, timeZone) {
  const locale = currentLocale();
  const key = `${locale} ${style} ${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    try {
      formatter = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
    } catch {
      formatter = new Intl.DateTimeFormat(locale, STYLES[style]);
    }
    formatters.set(key, formatter);
  }
  const date = new Date(time);
  // A formatter throws on a bad date, and one damaged row must not take History down.
  return Number.isNaN(date.getTime()) ? '?' : formatter.format(date);
}

/**
 * The time in the event's zone, with the date unless it falls on the same day as `now`.
 * @param {string | number} time
 * @param {string | undefined} timeZone
 * @param {string | number} now
 * @param {'clock' | 'seconds'} [precision]
 */
export function formatTime(time, timeZone, now, precision = 'clock') {
  const day = format('day', time, timeZone);
  const clock = format(precision, time, timeZone);
  return day === format('day', now, timeZone) ? clock : t('time.dayTime', { day, time: clock });
}

/**
 * @param {string} time
 * @param {string} timeZone
 */
export const formatExactTime = (time, timeZone) =>
  t('time.dayTime', { day: format('day', time, timeZone), time: format('exact', time, timeZone) });

/**
 * @param {string} from
 * @param {string} to
 * @param {string} timeZone
 * @param {number} now
 */
export const formatSpan = (from, to, timeZone, now) =>
  `${formatTime(from, timeZone, now)} – ${formatTime(to, timeZone, from)}`;

/**
 * As in "Saturday, June 5".
 * @param {string} time
 * @param {string} timeZone
 */
export const formatDay = (time, timeZone) => format('weekday', time, timeZone);
