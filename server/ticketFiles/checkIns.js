import { DateTime, FixedOffsetZone, Info } from 'luxon';
import { Problem } from './problems.js';
import { answerOf, standingOf } from './statuses.js';
import { quote } from './wording.js';

/** @typedef {'undated'} Undated Checked in, at a time that the file does not settle. */

/** Such as "0 of 2", "No show" or "Not checked in (day 1)". */
const DENIAL = /^(0\s*(\/|of)\s*\d+$|not?\s)/i;
const MONTHS = Info.months('short', { locale: 'en' }).map((name) => name.toLowerCase());
const MONTH = `(?<name>${MONTHS.join('|')})[a-z]*\\.?`;
const CLOCK =
  String.raw`(?:(?:T|,? (?:at )?)(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?` +
  String.raw` ?(?:(?<half>[ap])\.?m\.?)? ?(?<offset>Z|(?:UTC|GMT)? ?[+-]\d\d?(?::?\d\d)?|UTC|GMT)?)?`;

/** A date may stand in brackets after a check-in list's name, as Hi.Events writes it. */
const DATE_FORMS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})`,
  String.raw`(?<dayOrMonth>\d\d?)[-/](?<monthOrDay>\d\d?)[-/](?<year>\d{4})`,
  String.raw`(?<day>\d\d?)[- ]${MONTH}[- ](?<year>\d{4})`,
  String.raw`${MONTH} (?<day>\d\d?),? (?<year>\d{4})`,
].map((date) => new RegExp(String.raw`(?:^|\()${date}${CLOCK}(?:$|\))`, 'i'));

/**
 * @param {import('./columns.js').Column} column
 * @param {{timezone: string, now: number}} clock
 * @returns {(text: string) => number | Undated | null | Problem} Null for no check-in.
 */
export function checkInReader({ header }, { timezone, now }) {
  const unknown = new Problem(
    `Column ${quote(header)} does not say whether the ticket is checked in. Change it to yes, ` +
      'no or a time. If the column is not about check-ins, add --column checkedInAt=',
  );

  return (text) => {
    if (answerOf(text) === false || DENIAL.test(text)) return null;
    if (/\d/.test(text)) {
      const time = parseDate(text.replace(/\s+/g, ' '), timezone);
      return time > 0 && time <= now ? time : 'undated';
    }
    const standing = standingOf(text);
    if (answerOf(text) || standing === 'checkedIn') return 'undated';
    return standing === 'unstated' ? null : unknown;
  };
}

/**
 * @param {string} text
 * @param {string} timezone For a time with no offset.
 * @returns {number} NaN when the text is no date, or could be either of two.
 */
function parseDate(text, timezone) {
  const parts = DATE_FORMS.find((form) => form.test(text))?.exec(text)?.groups;
  if (!parts) return NaN;

  let day = Number(parts.day);
  let month = parts.name ? MONTHS.indexOf(parts.name.toLowerCase()) + 1 : Number(parts.month);
  if (parts.dayOrMonth) {
    [month, day] = [Number(parts.dayOrMonth), Number(parts.monthOrDay)].sort((a, b) => a - b);
    if (day <= 12 && day !== month) return NaN;
  }
  let hour = Number(parts.hour ?? 0);
  if (parts.half) hour = (hour % 12) + (parts.half.toLowerCase() === 'p' ? 12 : 0);

  const time = DateTime.fromObject(
    { year: Number(parts.year), month, day, hour, minute: Number(parts.minute ?? 0) },
    { zone: parts.offset ? offsetZone(parts.offset) : timezone },
  );
  return time.toMillis() + Math.round(Number(parts.second ?? 0) * 1000);
}

/** @param {string} offset */
function offsetZone(offset) {
  const [, hours = '+0', minutes = '00'] = /([+-]\d\d??):?(\d\d)?$/.exec(offset) ?? [];
  return FixedOffsetZone.parseSpecifier(`UTC${hours}:${minutes}`);
}
