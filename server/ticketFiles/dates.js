import { FixedOffsetZone, Info } from 'luxon';

/**
 * @typedef {object} Moment
 * @property {number} at Epoch milliseconds.
 * @property {number} dayStart
 * @property {number} nextDayStart
 * @property {boolean} hasTime
 * @property {'dmy' | 'mdy'} [order] For a date such as 03/04/2027, the order that gives it.
 * @property {boolean} isVague More text follows it, such as a zone's abbreviation.
 */

export const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
/** No two clocks on Earth differ by more. */
export const ZONE_SPREAD = 26 * HOUR;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?<name>${MONTHS.join('|')})[a-z]*\\.?`;
const CLOCK =
  String.raw`(?:(?:T|,? (?:at |- )?)(?<hour>\d\d?)(?::(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?|(?= ?[ap]\.?m))` +
  String.raw` ?(?:(?<half>[ap])\.?m\.?)? ?(?<offset>Z|(?:UTC|GMT)? ?[+-]\d\d?(?::?\d\d)?|UTC|GMT)?)?`;
const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const FORMS = [
  String.raw`(?<year>\d{4})[-/.年](?<month>\d\d?)[-/.月](?<day>\d\d?)日?`,
  String.raw`(?<day>\d\d?)\.(?<month>\d\d?)\.${YEAR}`,
  String.raw`(?<first>\d\d?)[-/](?<other>\d\d?)[-/]${YEAR}`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?[- ]${MONTH},?[- ]${YEAR}`,
  String.raw`${MONTH} (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})`,
].map((date) => new RegExp(String.raw`(?:^|[ (])${date}(?!\d)${CLOCK}(?<next>[^)]?)`, 'i'));
const LONGEST_DATE_TEXT = 200;

/**
 * Makes the function that finds the first date in a cell.
 * @param {string} timezone For a time with no offset.
 * @returns {(text: string) => Moment[]} None for no date, and two when day and month could swap.
 */
export function dateReader(timezone) {
  const zone = Info.normalizeZone(timezone);
  /** @type {Map<number, number>} Asking the zone is slow, and clocks change on the half hour. */
  const offsets = new Map();
  const offsetAt = (/** @type {number} */ time) => {
    const slot = Math.floor(time / (HOUR / 2));
    if (!offsets.has(slot)) offsets.set(slot, zone.offset(time) * 60_000);
    return offsets.get(slot) ?? 0;
  };
  const fromWall = (/** @type {number} */ wall) => wall - offsetAt(wall - offsetAt(wall));

  return (cell) => {
    const text = cell.slice(0, LONGEST_DATE_TEXT).replace(/\s+/g, ' ');
    const parts = FORMS.find((form) => form.test(text))?.exec(text)?.groups;
    if (!parts) return [];
    const year = Number(parts.year.padStart(4, '20'));
    let hour = Number(parts.hour ?? 0);
    if (parts.half) hour = (hour % 12) + (parts.half.toLowerCase() === 'p' ? 12 : 0);
    const [minute, second] = [Number(parts.minute ?? 0), Number(parts.second ?? 0)];
    if (hour > 24 || minute > 59 || year < 1900 || year > 9000) return [];
    const clock = hour * HOUR + minute * 60_000 + Math.round(second * 1000);

    return daysOf(parts).flatMap(({ month, day, order }) => {
      const midnight = Date.UTC(year, month - 1, day);
      if (new Date(midnight).getUTCMonth() !== month - 1) return [];
      const wall = midnight + clock;
      return {
        at: parts.offset ? wall - offsetOf(parts.offset) : fromWall(wall),
        dayStart: fromWall(midnight),
        nextDayStart: fromWall(midnight + DAY),
        hasTime: parts.hour !== undefined,
        order,
        isVague: parts.next !== '',
      };
    });
  };
}

/**
 * @param {Record<string, string>} parts
 * @returns {{month: number, day: number, order?: Moment['order']}[]}
 */
function daysOf({ name, month, day, first, other }) {
  if (name) return [{ month: MONTHS.indexOf(name.toLowerCase()) + 1, day: Number(day) }];
  if (month) return [{ month: Number(month), day: Number(day) }];
  const [a, b] = [Number(first), Number(other)];
  if (a === b) return [{ month: a, day: b }];
  return [
    { month: b, day: a, order: 'dmy' },
    { month: a, day: b, order: 'mdy' },
  ];
}

/** @param {string} offset */
function offsetOf(offset) {
  const [, hours = '+0', minutes = '00'] = /([+-]\d\d??):?(\d\d)?$/.exec(offset) ?? [];
  return FixedOffsetZone.parseSpecifier(`UTC${hours}:${minutes}`).offset(0) * 60_000;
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
