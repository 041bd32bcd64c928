import { DateTime, Info } from 'luxon';
import { cached } from '../cached.js';

/**
 * @typedef {object} Moment
 * @property {number} at Epoch milliseconds.
 * @property {number} dayStart
 * @property {number} nextDayStart
 * @property {boolean} hasTime
 * @property {'dmy' | 'mdy'} [order] For a date such as 03/04/2027, the order that gives it.
 */

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
/** No two clocks on Earth differ by more. */
export const ZONE_SPREAD = 26 * HOUR;

const WALL = { zone: 'utc', locale: 'en-US' };
const withYears = (/** @type {string[]} */ ...formats) =>
  formats.flatMap((format) => [`${format}yyyy`, `${format}yy`]);
/** @type {[Moment['order'], string[]][]} */
const DAY_FORMATS = [
  [undefined, ['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', "yyyy'年'M'月'd'日'"]],
  [undefined, withYears('d.M.', 'd-MMM-', 'd MMM ', 'd MMMM ', 'MMM d ', 'MMMM d ')],
  ['dmy', withYears('d/M/', 'd-M-')],
  ['mdy', withYears('M/d/', 'M-d-')],
];
const CLOCK_FORMATS = [
  ...['H:mm:ss', 'H:mm', 'H:mm:ss.u', 'H.mm', 'H.mm.ss', "H'h'mm"],
  ...['h:mma', 'h:mm:ssa', 'h.mma', 'ha'],
];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** Only cuts a cell into its day, clock and zone. Luxon reads each of them. */
const PARTS =
  /^(?<day>.+?)(?:(?<joint>T|,? (?:at |- )?)(?<clock>\d\d?(?:[:.h]\d[\d:.]*|(?= ?[ap]\.?m))(?: ?[ap]\.?m\.?)?)(?<zone> ?[A-Z+-].*)?)?$/i;
const LONGEST_DATE_TEXT = 200;

const parserOf = cached((/** @type {string} */ format) => DateTime.buildFormatParser(format, WALL));

/** @type {(text: string, formats: string[]) => DateTime | undefined} */
function parseWhole(text, formats) {
  for (const format of formats) {
    const time = DateTime.fromFormatParser(text, parserOf(format), WALL);
    if (time.isValid) return time;
  }
}

/** @type {(text: string) => {midnight: number, order?: Moment['order']}[]} Midnights are in UTC. */
function daysOf(text) {
  const bare = text.replace(/(?<=\d)(st|nd|rd|th)\b|(?<=[a-z])\.|,|(?<=sep)t\b/gi, '');
  const days = DAY_FORMATS.flatMap(([order, formats]) => {
    const day = parseWhole(bare, formats);
    return day && day.year >= 1900 && day.year <= 9000 ? { midnight: day.toMillis(), order } : [];
  });
  return days[1] && days[0].midnight === days[1].midnight ? [{ midnight: days[0].midnight }] : days;
}

/** @type {(text: string) => number | undefined} Milliseconds since midnight. */
function clockOf(text) {
  const bare = text.replace(/ ?([ap])\.?m\.?$/i, '$1m');
  const time = parseWhole(bare, CLOCK_FORMATS);
  if (!time) return undefined;
  return time.toMillis() - time.startOf('day').toMillis() + (text.startsWith('24') ? DAY : 0);
}

/**
 * @param {string} text Such as Z, +0530 or GMT-4.
 * @returns {number | undefined} Milliseconds ahead of UTC.
 */
function offsetOf(text) {
  const signed = text.trim().replace(/^(Z$|UTC ?|GMT ?)/i, '') || '+0';
  const time = parseWhole(`1970 ${signed}`, ['yyyy ZZZ', 'yyyy ZZ']);
  return time && Math.abs(time.toMillis()) <= 14 * HOUR ? -time.toMillis() : undefined;
}

/**
 * In "10:00-11:00" the end of a slot looks just like an offset. Programs write a negative offset
 * after a T, after seconds, or as in "10:00 -0400".
 * @param {Record<string, string>} parts
 */
const mayBeRange = ({ joint, clock, zone }) =>
  /^ ?-/.test(zone) && joint !== 'T' && !/^ -\d{4}$/.test(zone) && !/:.*:/.test(clock);

/**
 * Makes the function that reads a cell which is a date or a time, with nothing left over.
 * @param {string} timezone For a time with no offset.
 * @returns {(text: string) => Moment[]} None for other text, and two when day and month could swap.
 */
export function dateReader(timezone) {
  const zone = Info.normalizeZone(timezone);
  const [readDays, readClock] = [cached(daysOf), cached(clockOf)];
  const readOffset = cached(offsetOf);
  // Asking the zone is slow, and clocks change on the half hour.
  const slotOf = (/** @type {number} */ time) => time - (time % (HOUR / 2));
  const offsetIn = cached((slot) => zone.offset(Number(slot)) * 60_000);
  const namesIn = cached((slot) =>
    ['en-US', 'en-GB', 'en-AU'].map((locale) =>
      zone.offsetName(Number(slot), { format: 'short', locale }),
    ),
  );
  const fromWall = (/** @type {number} */ wall) =>
    wall - offsetIn(slotOf(wall - offsetIn(slotOf(wall))));

  /**
   * An abbreviation such as CST stands for several zones, so only the event's own is understood.
   * @param {number} wall
   * @param {Record<string, string>} parts
   */
  function instantOf(wall, parts) {
    const local = fromWall(wall);
    if (!parts.zone) return local;
    const offset = mayBeRange(parts) ? undefined : readOffset(parts.zone);
    if (offset !== undefined) return wall - offset;
    return namesIn(slotOf(local)).includes(parts.zone.trim()) ? local : undefined;
  }

  return (cell) => {
    if (cell.length > LONGEST_DATE_TEXT || !/\d/.test(cell)) return [];
    const text = cell.replace(/\s+/g, ' ').replace(WEEKDAY, '');
    const parts = PARTS.exec(text)?.groups ?? { day: text };
    const clock = parts.clock === undefined ? 0 : readClock(parts.clock);
    if (clock === undefined) return [];
    return readDays(parts.day).flatMap(({ midnight, order }) => {
      const at = instantOf(midnight + clock, parts);
      if (at === undefined) return [];
      const [dayStart, nextDayStart] = [fromWall(midnight), fromWall(midnight + DAY)];
      return { at, dayStart, nextDayStart, hasTime: parts.clock !== undefined, order };
    });
  };
}

/**
 * The days that a text names anywhere, as "June concert, 12.06.2027 19:30-22:00" does. They are a
 * reason to ask, and are never stored.
 * @param {string} text
 * @param {(text: string) => Moment[]} readDate
 */
export function mentionedDates(text, readDate) {
  const whole = readDate(text);
  if (whole.length > 0 || !/\d{4}|\d[-/.]\w+[-/.]\d/.test(text)) return whole;
  const words = text.slice(0, LONGEST_DATE_TEXT).split(/[\s()]+|(?<=\d)T/);
  const phrases = words.flatMap((word, index) => [word, words.slice(index, index + 3).join(' ')]);
  return phrases.map(readDate).find((moments) => moments.length > 0) ?? [];
}

/**
 * Whether a date falls in the event, counted from when its doors usually open.
 * @param {Moment} moment
 * @param {{startsAt: number, endsAt: number}} event
 */
export const isDuring = ({ at, dayStart, nextDayStart, hasTime }, { startsAt, endsAt }) =>
  hasTime && at !== dayStart
    ? at >= startsAt - 2 * HOUR && at <= endsAt
    : nextDayStart > startsAt && dayStart < endsAt;
