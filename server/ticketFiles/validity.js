import { listSome, quote } from '../wording.js';
import { dateReader, HOUR, isDuring } from './dates.js';
import { textAt } from './headers.js';
import { asColumn, choice, Problem } from './problems.js';
import { standingOf } from './statuses.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Moment} from './dates.js' */
/** @import {Sheet} from './ticketRow.js' */
/** @typedef {{from?: number, until?: number}} Span */

/** A day's ticket lasts until six the next morning. */
const NIGHT = 6 * HOUR;

const BACKWARDS = new Problem(
  'These tickets would expire before they become valid. Correct their times.',
);
const TWO_DATES = new Problem('Day and month could be either way round in these dates.', [
  choice('The day comes first', ['--date-order', 'dmy']),
  choice('The month comes first', ['--date-order', 'mdy']),
]);

/**
 * Makes the function that gives a row's validity times: undefined where the file has no column for
 * one, and null where it has and sets no limit.
 * @param {Sheet} sheet
 * @returns {(row: Row) => {validFrom?: number | null, validUntil?: number | null}}
 */
export function validityReader(sheet) {
  const { validFrom, validUntil, date } = sheet.mapping;
  const starts = validFrom.map((column) => momentReader(column, sheet).momentOf);
  const ends = validUntil.map((column) => momentReader(column, sheet).momentOf);
  const spanOf = date.length > 0 ? seriesReader(date, sheet) : undefined;

  return (row) => {
    const span = spanOf?.(row);
    const from = narrowest(
      Math.max,
      starts.map((read) => read(row)?.at),
    );
    const until = narrowest(
      Math.min,
      ends.map((read) => lastInstant(read(row))),
    );
    if (from !== null && until !== null && from > until) {
      const [start, end] = [validFrom[0], validUntil[0]].map((column) => textAt(row, column));
      sheet.problems.add(BACKWARDS, row.number, start, `until ${quote(end)}`);
    }
    return {
      validFrom: span || starts.length > 0 ? narrowest(Math.max, [span?.from, from]) : undefined,
      validUntil: span || ends.length > 0 ? narrowest(Math.min, [span?.until, until]) : undefined,
    };
  };
}

/** @param {Moment | undefined} moment */
const lastInstant = (moment) => moment && (moment.hasTime ? moment.at : moment.nextDayStart - 1);

/**
 * @param {(...times: number[]) => number} pick
 * @param {(number | null | undefined)[]} times
 */
function narrowest(pick, times) {
  const stated = times.filter((time) => typeof time === 'number');
  return stated.length > 0 ? pick(...stated) : null;
}

/**
 * @param {Column} column
 * @param {Sheet} sheet
 */
function momentReader(column, { rows, event, answers, mapping, problems }) {
  const { header } = column;
  const readDate = dateReader(/\bUTC\b/i.test(header) ? 'utc' : event.timezone);
  const texts = [...new Set(rows.map((row) => textAt(row, column)))];
  const found = new Map(
    texts.filter((text) => standingOf(text) !== 'unstated').map((text) => [text, readDate(text)]),
  );
  const all = [...found.values()];
  const isThisEvent = (/** @type {Moment} */ moment) =>
    mapping.date.includes(column) && all.length === 1 && isDuring(moment, event);
  const shown = new Set(all.flatMap((moments) => (moments.length === 1 && moments[0].order) || []));
  const order =
    (shown.size === 1 ? [...shown][0] : answers.dateOrder) ?? all[0]?.find(isThisEvent)?.order;

  const noDate = new Problem(
    `Column ${quote(header)} has cells that are no date, or more than one. Write each as ` +
      "2027-06-12 19:30 in the event's time zone, or as 2027-06-12T19:30-04:00.",
    [choice('Only if it does not limit when a ticket is valid', ['--ignore', header])],
  );
  const pick = (/** @type {Moment[]} */ moments) =>
    moments.length === 1 ? moments[0] : moments.find((moment) => moment.order === order);

  return {
    moments: all.flatMap((moments) => pick(moments) ?? []),
    texts: [...found.keys()],
    momentOf(/** @type {Row} */ row) {
      const text = textAt(row, column);
      const moments = found.get(text);
      const moment = moments && pick(moments);
      if (moments && !moment) problems.add(moments.length ? TWO_DATES : noDate, row.number, text);
      return moment;
    },
  };
}

/**
 * In a series, a ticket for a date outside this event is refused. Where the event itself has
 * several of the dates, each ticket is for its day.
 * @param {Column[]} columns The start, and perhaps the end.
 * @param {Sheet} sheet
 * @returns {(row: Row) => Span}
 */
function seriesReader([startColumn, endColumn], sheet) {
  const { event, problems } = sheet;
  const starts = momentReader(startColumn, sheet);
  const ends = endColumn && momentReader(endColumn, sheet);
  const during = starts.moments.filter((moment) => isDuring(moment, event));
  const days = new Set(during.map(({ dayStart }) => dayStart)).size;

  if (!startColumn.named && starts.moments.length > 0 && days !== 1) {
    const { header } = startColumn;
    const text =
      `Column ${quote(header)} has ${days ? 'several days' : 'no date'} of this event: ` +
      `${listSome(starts.texts, quote, 4)}.`;
    problems.ask(
      new Problem(text, [
        choice('A ticket is valid only on its date', asColumn('date', header)),
        choice('It is valid throughout this event', ['--ignore', header]),
      ]),
    );
  }

  return (row) => {
    const start = starts.momentOf(row);
    if (!start || (days === 1 && isDuring(start, event))) return {};
    const end = ends?.momentOf(row);
    if (isDuring(start, event)) {
      const until = Math.max(start.nextDayStart + NIGHT, lastInstant(end) ?? 0);
      return { from: start.dayStart, until };
    }
    return start.at > event.startsAt ? { from: start.at } : { until: lastInstant(end ?? start) };
  };
}
