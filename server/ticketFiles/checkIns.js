/** Reads the check-ins that a ticketing platform made, and finds the checkpoint of each. */
import { dayAround } from '../../rules/days.js';
import { cached } from '../cached.js';
import { quote } from '../wording.js';
import { allAbout, asColumn } from './answers.js';
import { dateReader, mentionedDates, ZONE_SPREAD } from './dates.js';
import { textAt } from './headers.js';
import { choice, Problem } from './problems.js';
import { answerOf, standingOf, wordKey } from './vocabulary.js';

/** @import {Column, Row} from './headers.js' */
/** @import {Sheet} from './readTicketFile.js' */
/** @import {CheckIn} from '../domain/tickets/fileCheckIns.js' */
/**
 * What one cell says of a check-in. `places` is the 4 of "1 of 4", also when nobody is in.
 * @typedef {{at: CheckIn['at'], list?: string, people?: number, places?: number}} Mark
 */

/** Such as "No show" or "Not checked in (day 1)". */
const DENIAL = /^not?\s/i;
const COUNT = /^(\d{1,3})(?:\.0)?(?:\s*(?:\/|of)\s*(\d{1,3}))?$/i;
const YEAR = /[12]\d{3}/;
const TIME_OF_DAY = /^\d\d?([:.h]\d\d|\s?[ap]\.?m)/i;
/** Hi.Events writes each check-in as "List (time)", in UTC. */
const LIST_AND_TIME = /(\S.{0,200}?) ?\((\d[^()]{5,40})\)[,;]?\s*/gy;
/** A list whose name has only these words is the way into the event. */
const MAIN_LIST = /^(main|default|general|front|entrance|entry|admission|door|gate|checkin|list)+$/;
const FIVE_MINUTES = 5 * 60 * 1000;
/** What `--checkpoint` takes besides a checkpoint's name. */
const [MAIN, NONE] = ['main', 'none'];

/** @type {(column: Column, sheet: Sheet) => import('./statuses.js').WordReader} */
export function checkInReader(column, { rows, event, now }) {
  const { header, role, named } = column;
  const inUtc = dateReader('utc');
  const inZone = /\bUTC\b/i.test(header) ? inUtc : dateReader(event.timezone);
  const maybeSlot = role === 'checkInOrSlot';
  const slots = choice('They are entry slots', asColumn('nothing', header));
  const future = new Problem(
    `Column ${quote(header)} has times that are still to come, so they are no check-ins.`,
    [slots],
  );
  const slot = new Problem(`Column ${quote(header)} may give entry slots rather than check-ins.`, [
    slots,
    choice('These guests are already inside', asColumn('checkedInAt', header)),
  ]);
  const isRound = (/** @type {Row} */ row) =>
    inZone(textAt(row, column))[0]?.at % FIVE_MINUTES === 0;
  const isTimetable = maybeSlot && !named && rows.length > 1 && rows.every(isRound);

  /** @type {(text: string, readDate: typeof inZone) => Mark['at'] | Problem} */
  function timeOf(text, readDate) {
    const moments = readDate(text);
    const days = moments.length > 0 ? moments : mentionedDates(text, readDate);
    // Under a header that says "checked in", a time a little ahead is one from another zone.
    const latest = now + (maybeSlot ? 0 : ZONE_SPREAD);
    if (days.length > 0 && days.every(({ at }) => at > latest)) return future;
    const isUnclear = moments.length === 0 && (maybeSlot || (!days[0] && TIME_OF_DAY.test(text)));
    if (isTimetable || (isUnclear && !named)) return slot;
    return moments.length === 1 && moments[0].at > 0 ? moments[0].at : 'undated';
  }

  return (text) => {
    const [, people, places] = COUNT.exec(text)?.map((part) => Number(part ?? 0)) ?? [];
    if (people || places) return [{ at: 'undated', people, places }];
    const answer = YEAR.test(text) ? undefined : answerOf(text);
    if (answer === false || DENIAL.test(text)) return 'unstated';
    if (answer) return 'checkedIn';
    if (!/\d/.test(text)) {
      const standing = standingOf(text);
      return standing === 'valid' ? undefined : standing;
    }

    const listed =
      text.includes('(') && !/^\d{4}/.test(text) ? [...text.matchAll(LIST_AND_TIME)] : [];
    if (listed.length === 0 && /^\p{L}/u.test(text) && inZone(text).length === 0) return undefined;
    /** @type {Mark[]} */
    const marks = [];
    for (const [, name = '', time] of listed.length > 0 ? listed : [['', '', text]]) {
      const list = answerOf(name) || standingOf(name) ? undefined : name;
      const at = timeOf(time, list ? inUtc : inZone);
      if (at instanceof Problem) return at;
      marks.push({ at, list });
    }
    return marks;
  };
}

/**
 * Makes the function that gives a row's check-ins, one for each checkpoint.
 * @param {Sheet} sheet
 * @returns {(row: Row, readings: (import('./statuses.js').Reading | undefined)[]) => CheckIn[]}
 */
export function checkInPlacer(sheet) {
  const { mapping, checkpoints, problems, event, now } = sheet;
  const columns = [...mapping.status, ...mapping.checkedInAt];
  const names = checkpoints.filter(Boolean);
  const hasMain = names.length === 0 || checkpoints.includes('');
  /** @type {Map<string, string | null>} Null is for a list that lets nobody in. */
  const known = new Map(Object.entries({ [NONE]: null, [MAIN]: '', '': '' }));
  for (const name of names) known.set(wordKey(name), name);
  const given = new Map(allAbout(sheet.answers, 'checkpoint').map((a) => [wordKey(a.of), a.is]));
  /** @type {(label: string, list: string, name: string) => import('./problems.js').Choice} */
  const madeAt = (label, of, is) => choice(label, { about: 'checkpoint', of, is });

  /** @param {boolean} isHeader The file names no list, so the column stands for it. */
  const checkpointOf = (isHeader) => (/** @type {string} */ list) => {
    const answer = given.get(wordKey(list));
    const place = known.get(wordKey(answer ?? list));
    if (place !== undefined) return place;
    const isMain = isHeader
      ? sheet.isOwnExport || names.length === 0
      : hasMain && MAIN_LIST.test(wordKey(list));
    if (isMain && answer === undefined) return '';

    const fault = answer === undefined ? '' : `The event has no checkpoint ${quote(answer)}. `;
    const which = `${isHeader ? 'under' : 'of the list'} ${quote(list)}`;
    return new Problem(`${fault}Where were the check-ins ${which} made?`, [
      madeAt("At the event's main way in", list, MAIN),
      ...names.map((name) => madeAt(`At the checkpoint ${quote(name)}`, list, name)),
      madeAt('Somewhere else, such as a wristband desk, so the tickets are unused', list, NONE),
    ]);
  };
  const [ofList, ofHeader] = [cached(checkpointOf(false)), cached(checkpointOf(true))];

  /** @param {string} list */
  function whichDay(list) {
    const text = `The event counts each day apart, and check-ins under ${quote(list)} have no clear day.`;
    return new Problem(text, [
      ...names.map((name) => madeAt(`They are today's, at ${quote(name)}`, list, name)),
      madeAt("They are today's, at the main way in", list, MAIN),
      madeAt("They are an earlier day's", list, NONE),
    ]);
  }

  /** @param {CheckIn['at']} at */
  const dayOf = (at) =>
    event.daily ? dayAround(at === 'undated' ? now : Math.min(at, now), event.timezone) : undefined;

  return (row, readings) => {
    /** @type {CheckIn[]} */
    const checkIns = [];
    const isDated = readings.some((r) => Array.isArray(r) && r.some(({ at }) => at !== 'undated'));
    for (const [index, reading] of readings.entries()) {
      if (reading !== 'checkedIn' && !Array.isArray(reading)) continue;
      const column = columns[index];
      /** @type {Mark[]} */
      const marks = reading === 'checkedIn' ? [{ at: 'undated' }] : reading;
      for (const { at, people, list: inCell } of marks) {
        const hasNoDay = event.daily && at === 'undated';
        if (people === 0 || (hasNoDay && isDated)) continue;
        const list = inCell || (mapping.checkInList[0] && textAt(row, mapping.checkInList[0]));
        const name = list || column.header;
        const checkpoint =
          hasNoDay && !given.has(wordKey(name)) ? whichDay(name) : (list ? ofList : ofHeader)(name);
        if (checkpoint instanceof Problem)
          problems.add(checkpoint, row.number, textAt(row, column));
        else if (checkpoint !== null) checkIns.push({ checkpoint, at, people, day: dayOf(at) });
      }
    }
    return oneForEachCheckpoint(checkIns);
  };
}

/**
 * Several columns or rows may tell of one way in. It gets their first time and their highest count.
 * @param {CheckIn[]} checkIns
 */
export function oneForEachCheckpoint(checkIns) {
  if (checkIns.length < 2) return checkIns;
  /** @type {Map<string, CheckIn>} */
  const merged = new Map();
  for (const checkIn of checkIns) {
    const { checkpoint, day, at, people = 0 } = checkIn;
    const key = `${checkpoint}\n${day?.from}`;
    const other = merged.get(key) ?? checkIn;
    const isFirst = other.at === 'undated' || (at !== 'undated' && at < other.at);
    const most = Math.max(people, other.people ?? 0) || undefined;
    merged.set(key, { ...checkIn, at: isFirst ? at : other.at, people: most });
  }
  return [...merged.values()];
}
