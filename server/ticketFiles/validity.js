/** Reads from when and until when a ticket is valid, and the day that it is for. */
import { dayAround } from '../../rules/days.js';
import { cached } from '../cached.js';
import { daysOf } from '../domain/tickets/days.js';
import { dayOfDate } from '../domain/times.js';
import { listSome, quote } from '../wording.js';
import { asColumn, asSetting, EVERY_DAY, settingOf } from './answers.js';
import { cellReader, meaningsUnder } from './cellWords.js';
import { dateReader, isDuring } from './dates.js';
import { textAt, textsOf } from './headers.js';
import { choice, Problem } from './problems.js';
import { isBlank, wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Moment} from './dates.js' */
/** @import {Sheet} from './readTicketFile.js' */
/** @typedef {{from?: number, until?: number}} Span */
/** @typedef {(moment: Moment) => Required<Span>} DayOf The day of a date, or the one that a time lies in. */

const BACKWARDS = 'These tickets would expire before they become valid. Correct their times.';
const TWO_DATES = new Problem('Day and month could be either way round in these dates.', [
  choice('The day comes first', asSetting('dateOrder', 'dmy')),
  choice('The month comes first', asSetting('dateOrder', 'mdy')),
]);

/** @param {Moment | undefined} moment */
const lastInstant = (moment) => moment && (moment.hasTime ? moment.at : moment.nextDayStart - 1);

/** @type {(pick: typeof Math.min, times: (number | null | undefined)[]) => number | null} */
function narrowest(pick, times) {
  const stated = times.filter((time) => typeof time === 'number');
  return stated.length > 0 ? pick(...stated) : null;
}

/**
 * Makes the function that gives a row's validity times: undefined where the file has no column for
 * one, and null where it has and sets no limit.
 * @type {(sheet: Sheet) => (row: Row) => {validFrom?: number | null, validUntil?: number | null}}
 */
export function validityReader(sheet) {
  const { event, mapping, problems } = sheet;
  const [ofDate, around] = [dayOfDate, dayAround].map((find) =>
    cached((/** @type {number} */ at) => find(at, event.timezone)),
  );
  /** @type {DayOf} */
  function dayOf({ at, dayStart }) {
    const { from, to } = (at === dayStart ? ofDate : around)(at);
    return { from, until: to - 1 };
  }
  /** @type {(moment: Moment | undefined) => Span} In a daily event, a date with no time is that day. */
  const spanOf = (moment) =>
    event.daily && moment && !moment.hasTime
      ? dayOf(moment)
      : { from: moment?.at, until: lastInstant(moment) };
  const starts = mapping.validFrom.map((column) => momentReader(column, sheet).momentOf);
  const ends = mapping.validUntil.map((column) => momentReader(column, sheet).momentOf);
  const readDay = mapping.date.length > 0 ? dayReader(sheet, dayOf) : undefined;

  return (row) => {
    const day = readDay?.(row);
    const froms = starts.map((read) => spanOf(read(row)).from);
    const untils = ends.map((read) => spanOf(read(row)).until);
    if ((narrowest(Math.max, froms) ?? -Infinity) > (narrowest(Math.min, untils) ?? Infinity)) {
      const end = quote(textAt(row, mapping.validUntil[0]));
      problems.add(BACKWARDS, row.number, textAt(row, mapping.validFrom[0]), `until ${end}`);
    }
    return {
      validFrom: day || starts[0] ? narrowest(Math.max, [day?.from, ...froms]) : undefined,
      validUntil: day || ends[0] ? narrowest(Math.min, [day?.until, ...untils]) : undefined,
    };
  };
}

/**
 * @param {Column} column
 * @param {Sheet} sheet
 */
function momentReader(column, { rows, event, answers, mapping, problems }) {
  const { header } = column;
  const readDate = dateReader(/\bUTC\b/i.test(header) ? 'utc' : event.timezone);
  const texts = textsOf(rows, column).filter((text) => !isBlank(text));
  const all = texts.map(readDate);
  const isThisEvent = (/** @type {Moment} */ moment) =>
    mapping.date.includes(column) && all.length === 1 && isDuring(moment, event);
  const shown = new Set(all.flatMap((moments) => (moments.length === 1 && moments[0].order) || []));
  const order =
    (shown.size === 1 ? [...shown][0] : settingOf(answers, 'dateOrder')) ??
    all[0]?.find(isThisEvent)?.order;
  const moments = all.map((some) => some.find((one) => !some[1] || one.order === order));
  const places = new Map(texts.map((text, place) => [text, place]));

  const noDate = new Problem(
    `Column ${quote(header)} has cells that are no date, or more than one. Write each as ` +
      "2027-06-12 19:30 in the event's time zone, or as 2027-06-12T19:30-04:00.",
    [choice('Only if it does not limit when a ticket is valid', asColumn('nothing', header))],
  );
  function momentOf(/** @type {Row} */ row) {
    const place = places.get(textAt(row, column));
    if (place === undefined) return undefined;
    if (!moments[place]) problems.add(all[place][0] ? TWO_DATES : noDate, row.number, texts[place]);
    return moments[place];
  }
  return { texts, moments: moments.filter((moment) => moment !== undefined), momentOf };
}

/**
 * Reads the cells that are no whole date, such as "Friday 8 January" or "Saturday".
 * @type {(column: Column, sheet: Sheet) => (row: Row) => Span | 'date' | undefined}
 */
function dayWordReader(column, sheet) {
  const days = daysOf(sheet.event);
  const readDate = dateReader('utc');
  const meanings = [...days.map(({ date, label }) => [date, label]), [EVERY_DAY, 'Every day']];
  const given = meaningsUnder(sheet.answers, column, (is) => meanings.some(([one]) => one === is));
  const hint = `For MEANING, write one of ${listSome(days, ({ date }) => date)}, or ${EVERY_DAY}.`;

  return cellReader(sheet, column, { kind: 'day of this event', hint, meanings }, (text) => {
    const meaning = wordKey(text) === wordKey(EVERY_DAY) ? EVERY_DAY : given.get(wordKey(text));
    const mayBeBlank = isBlank(text) && !(sheet.isGuestList && days.length > 1);
    if (!meaning && (mayBeBlank || readDate(text).length > 0)) return 'date';
    const weekday = wordKey(/^(mon|tue|wed|thu|fri|sat|sun)/i.exec(text)?.[0] ?? '');
    /** @param {(typeof days)[number]} day The text is read with that day's year. */
    const isNamed = ({ date, label }) =>
      readDate(`${text} ${date.slice(0, 4)}`)[0]?.at === Date.parse(date) &&
      wordKey(label).startsWith(weekday);
    const day = days.find(meaning ? ({ date }) => date === meaning : isNamed);
    if (day && days.length > 1) return { from: day.validFrom, until: day.validUntil };
    return day || meaning ? {} : undefined;
  });
}

/**
 * In a series, a ticket for a date outside this event is refused. Where the event itself has
 * several of the dates, each ticket is for its day.
 * @type {(sheet: Sheet, dayOf: DayOf) => (row: Row) => Span}
 */
function dayReader(sheet, dayOf) {
  const { event, problems } = sheet;
  const [column, endColumn] = sheet.mapping.date;
  const starts = momentReader(column, sheet);
  const ends = endColumn && momentReader(endColumn, sheet);
  const during = starts.moments.filter((moment) => isDuring(moment, event));
  const days = new Set(during.map(({ dayStart }) => dayStart)).size;
  // A platform writes a festival's first day on every ticket. A guest who names a day means it.
  const isWholeEvent = days === 1 && !(sheet.isGuestList && daysOf(event).length > 1);
  const readDayWord = column.named ? dayWordReader(column, sheet) : undefined;

  if (!column.named && starts.moments.length > 0 && !isWholeEvent) {
    const { header } = column;
    const has = `${['no date', 'one day'][days] ?? 'several days'} of this event`;
    problems.ask(`Column ${quote(header)} has ${has}: ${listSome(starts.texts, quote, 4)}.`, [
      choice('A ticket is valid only on its date', asColumn('date', header)),
      choice('It is valid throughout this event', asColumn('nothing', header)),
    ]);
  }

  return (row) => {
    const word = readDayWord ? readDayWord(row) : 'date';
    if (word !== 'date') return word ?? {};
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
