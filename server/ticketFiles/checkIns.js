import { dateReader, ZONE_SPREAD } from './dates.js';
import { textAt } from './headers.js';
import { Problem } from './problems.js';
import { answerOf, standingOf } from './statuses.js';
import { option, quote } from './wording.js';

/** Such as "0 of 2", "No show" or "Not checked in (day 1)". */
const DENIAL = /^(0\s*(\/|of)\s*\d+$|not?\s)/i;
const COUNT = /^\d\d?(\s*(\/|of)\s*\d+)?$/;
const YEAR = /[12]\d{3}/;
const TIME_OF_DAY = /^\d\d?([:.h]\d\d|\s?[ap]\.?m)/i;
/** Hi.Events writes each check-in as "List (time)", in UTC. */
const LIST_AND_TIME = /\(\d{4}-\d\d-\d\d \d\d:\d\d:\d\d\)/;
const FIVE_MINUTES = 5 * 60 * 1000;

/**
 * @param {import('./headers.js').Column} column
 * @param {import('./ticketRow.js').Sheet} sheet
 * @returns {import('./cellWords.js').WordReader}
 */
export function checkInReader(column, { rows, event, now }) {
  const { header, role, named } = column;
  const inUtc = dateReader('utc');
  const inZone = /\bUTC\b/i.test(header) ? inUtc : dateReader(event.timezone);
  const maybeSlot = role === 'checkInOrSlot';
  const ignore = option('--ignore', header);
  const future = new Problem(
    `Column ${quote(header)} has times that are still to come, so they are no check-ins.\n` +
      `  If they are entry slots, add ${ignore}`,
  );
  const slot = new Problem(
    `Column ${quote(header)} may give entry slots rather than check-ins.\n` +
      `  If it gives slots, add ${ignore}\n` +
      `  Only if these guests are already inside, add ${option('--column', `checkedInAt=${header}`)}`,
  );
  const isRound = (/** @type {import('./headers.js').Row} */ row) =>
    inZone(textAt(row, column))[0]?.at % FIVE_MINUTES === 0;
  const isTimetable = maybeSlot && !named && rows.length > 1 && rows.every(isRound);

  return (text) => {
    const answer = YEAR.test(text) ? undefined : answerOf(text);
    if (answer === false || DENIAL.test(text)) return 'unstated';
    if (answer || COUNT.test(text)) return 'checkedIn';
    if (!/\d/.test(text)) {
      const standing = standingOf(text);
      return standing === 'valid' ? undefined : standing;
    }
    const moments = (LIST_AND_TIME.test(text) ? inUtc : inZone)(text);
    if (moments.length === 0) {
      return !named && (maybeSlot || TIME_OF_DAY.test(text)) ? slot : 'checkedIn';
    }
    // Under a header that says "checked in", a time a little ahead is one from another zone.
    if (moments.every(({ at }) => at > now + (maybeSlot ? 0 : ZONE_SPREAD))) return future;
    if (isTimetable) return slot;
    const [{ at, isVague }] = moments;
    return moments.length > 1 || isVague || at <= 0 ? 'checkedIn' : at;
  };
}
