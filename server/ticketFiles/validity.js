import { dayAround } from '../../rules/days.js';
import { daysOf } from '../domain/tickets/days.js';
import { dayOfDate } from '../domain/times.js';
import { listSome, quote } from '../wording.js';
import { asColumn, settingOf } from './answers.js';
import { meaningsUnder, wordQuestions } from './cellWords.js';
import { dateReader, isDuring } from './dates.js';
import { textAt } from './headers.js';
import { choice, Problem } from './problems.js';
import { standingOf } from './statuses.js';
import { wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Moment} from './dates.js' */
/** @import {Sheet} from './ticketRow.js' */
/** @typedef {{from?: number, until?: number}} Span */

/** The meaning of a word that limits a ticket to no day. It is also known as a word. */
export const EVERY_DAY = 'everyDay';

const BACKWARDS = new Problem(
  'These tickets would expire before they become valid. Correct their times.',
);
const TWO_DATES = new Problem('Day and month could be either way round in these dates.', [
  choice('The day comes first', { about: 'dateOrder', is: 'dmy' }),
  choice('The month comes first', { about: 'dateOrder', is: 'mdy' }),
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
  const dayOf = dayFinder(sheet.event.timezone);
  const spanOf = date.length > 0 ? seriesReader(date, sheet, dayOf) : undefined;
  /** @param {Moment | undefined} moment In a daily event, a date with no time is that day. */
  const wholeDay = (moment) =>
    sheet.event.daily && moment && !moment.hasTime ? dayOf(moment) : undefined;

  return (row) => {
    const span = spanOf?.(row);
    const from = narrowest(
      Math.max,
      starts.map((read) => read(row)).map((moment) => wholeDay(moment)?.from ?? moment?.at),
    );
    const until = narrowest(
      Math.min,
      ends.map((read) => read(row)).map((moment) => wholeDay(moment)?.until ?? lastInstant(moment)),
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

/**
 * @param {string} timezone
 * @returns {(moment: Moment) => Required<Span>} The day of a date, or the one that a time lies in.
 */
function dayFinder(timezone) {
  /** @type {Map<number, Required<Span>>} */
  const spans = new Map();
  return ({ at, dayStart }) => {
    const known = spans.get(at);
    if (known) return known;
    const { from, to } = (at === dayStart ? dayOfDate : dayAround)(at, timezone);
    spans.set(at, { from, until: to - 1 });
    return { from, until: to - 1 };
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
    (shown.size === 1 ? [...shown][0] : settingOf(answers, 'dateOrder')) ??
    all[0]?.find(isThisEvent)?.order;

  const noDate = new Problem(
    `Column ${quote(header)} has cells that are no date, or more than one. Write each as ` +
      "2027-06-12 19:30 in the event's time zone, or as 2027-06-12T19:30-04:00.",
    [choice('Only if it does not limit when a ticket is valid', asColumn('nothing', header))],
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
 * The day of each cell that is no whole date, such as "Friday 8 January" or "Saturday".
 * @param {Column} column
 * @param {Sheet} sheet
 * @returns {Map<string, Span | Problem>} By the cell's text.
 */
function dayWords(column, { rows, event, answers, isGuestList }) {
  const days = daysOf(event);
  const readDate = dateReader('utc');
  const given = meaningsUnder(
    answers,
    column,
    (is) => is === EVERY_DAY || days.some(({ date }) => date === is),
  );
  /** @param {string} text With the year of one of the event's days, it may be that day. */
  const dayNamed = (text) =>
    days.find(({ date, label }) => {
      const weekday = /^(mon|tue|wed|thu|fri|sat|sun)/i.exec(text)?.[0] ?? '';
      const isThatDate = readDate(`${text} ${date.slice(0, 4)}`)[0]?.at === Date.parse(date);
      return isThatDate && wordKey(label).startsWith(wordKey(weekday));
    });

  /** @type {Map<string, Span | Problem>} */
  const spans = new Map();
  const unknown = [];
  for (const text of new Set(rows.map((row) => textAt(row, column)))) {
    const meaning = wordKey(text) === wordKey(EVERY_DAY) ? EVERY_DAY : given.get(wordKey(text));
    const mayBeBlank = standingOf(text) === 'unstated' && !(isGuestList && days.length > 1);
    if (!meaning && (mayBeBlank || readDate(text).length > 0)) continue;
    const day = meaning ? days.find(({ date }) => date === meaning) : dayNamed(text);
    if (!meaning && !day) unknown.push(text);
    spans.set(text, day && days.length > 1 ? { from: day.validFrom, until: day.validUntil } : {});
  }
  const questionOf = wordQuestions(column, unknown, {
    kind: 'day of this event',
    hint: `For MEANING, write one of ${listSome(days, ({ date }) => date)}, or ${EVERY_DAY}.`,
    meanings: [
      ...days.map(({ date, label }) => /** @type {[string, string]} */ ([date, label])),
      [EVERY_DAY, 'Every day'],
    ],
  });
  for (const text of unknown) spans.set(text, questionOf(text));
  return spans;
}

/**
 * In a series, a ticket for a date outside this event is refused. Where the event itself has
 * several of the dates, each ticket is for its day.
 * @param {Column[]} columns The start, and perhaps the end.
 * @param {Sheet} sheet
 * @param {ReturnType<typeof dayFinder>} dayOf
 * @returns {(row: Row) => Span}
 */
function seriesReader([startColumn, endColumn], sheet, dayOf) {
  const { event, problems } = sheet;
  const starts = momentReader(startColumn, sheet);
  const ends = endColumn && momentReader(endColumn, sheet);
  const during = starts.moments.filter((moment) => isDuring(moment, event));
  const days = new Set(during.map(({ dayStart }) => dayStart)).size;
  // A platform writes a festival's first day on every ticket. A guest who names a day means it.
  const isWholeEvent = days === 1 && !(sheet.isGuestList && daysOf(event).length > 1);
  const words = startColumn.named ? dayWords(startColumn, sheet) : undefined;

  if (!startColumn.named && starts.moments.length > 0 && !isWholeEvent) {
    const { header } = startColumn;
    const text =
      `Column ${quote(header)} has ${['no date', 'one day'][days] ?? 'several days'} of this event: ` +
      `${listSome(starts.texts, quote, 4)}.`;
    problems.ask(
      new Problem(text, [
        choice('A ticket is valid only on its date', asColumn('date', header)),
        choice('It is valid throughout this event', asColumn('nothing', header)),
      ]),
    );
  }

  return (row) => {
    const text = textAt(row, startColumn);
    const said = words?.get(text);
    if (said instanceof Problem) problems.add(said, row.number, text);
    if (said) return said instanceof Problem ? {} : said;
    const start = starts.momentOf(row);
    if (!start || (isWholeEvent && isDuring(start, event))) return {};
    const end = ends?.momentOf(row);
    if (isDuring(start, event)) {
      const { from, until } = dayOf(start);
      return { from, until: Math.max(until, lastInstant(end) ?? 0) };
    }
    return start.at > event.startsAt ? { from: start.at } : { until: lastInstant(end ?? start) };
  };
}
