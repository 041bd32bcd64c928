/**
 * What a platform's check-in list asks beyond a door's own settings. It belongs to the list's
 * checkpoint, so every door there follows it. A phone may not know the event's time zone, so all times
 * come resolved, and the zone comes as its offsets.
 */
import jsonLogic from 'json-logic-js';
import { DAY_TURNS_AFTER } from './days.js';
import { checkpointsIn, standingAt } from './entries.js';

/** @import {Entry} from './entries.js' */

/**
 * @typedef {object} Policy
 * @property {any} [logic] JSON logic that a way in must meet, in pretix's vocabulary. A `buildTime`
 *   has epoch milliseconds for `custom`, and milliseconds after midnight for `customtime`.
 * @property {[from: number, offset: number][]} [offsets] The wall clock's lead over UTC, oldest first.
 * @property {Record<string, Record<string, number>>} [dates] The times that `logic` names, for each date.
 * @property {number} [date] Only this date's tickets are on the list.
 * @property {number[]} [products] Only these are, where they are more than a door can name.
 * @property {number[] | 'all'} [addOns] A main ticket's code also stands for its add-ons of these products.
 * @property {number[]} [wristbands] Products that must first be exchanged, which a door cannot do.
 * @property {boolean} [noReturn] An exit does not let the guest in again.
 * @property {boolean} [exitsFollow] An exit here counts on the list that the guest came in by.
 * @property {Limit[]} [limits] What a door cannot follow.
 */

/** @typedef {'wristbands' | 'wristbands_ignored' | 'gates' | 'unknown_rule'} Limit */

/**
 * What a policy reads of a ticket. It is kept as JSON in the ticket's `platformFacts`.
 * @typedef {object} PlatformFacts
 * @property {number} [product]
 * @property {number} [variation]
 * @property {number} [date] Of a series.
 * @property {{code: string, product: number, validFrom?: number | null, validUntil?: number | null}[]} [addOns]
 */

/**
 * The condition that a ticket has failed. `at` is the time that it missed.
 * @typedef {{kind: (typeof KINDS)[number] | 'wristband' | 'add_ons', at?: number}} Failure
 */

/** @typedef {[first: number, last: number, waysIn: number, days: number]} Span Ways in that no rule tells apart. */
/** @typedef {Pick<import('./verdict.js').JudgedTicket, 'status' | 'platformFacts' | 'validFrom' | 'validUntil'>} Ticket */

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
/** Clocks differ a little, so an entry that seems this much later than a scan came before it. */
const CLOCK_SLACK = 5000;

/** From what a guest can most easily put right, to what they cannot. */
const KINDS = /** @type {const} */ ([
  'inside',
  'too_soon',
  'time_up',
  'days',
  'entries',
  'today',
  'time',
  'weekday',
  'other',
  'product',
]);

/**
 * @param {Pick<Ticket, 'platformFacts'>} ticket
 * @returns {PlatformFacts}
 */
export const platformFactsOf = ({ platformFacts }) => JSON.parse(platformFacts ?? '{}');

/** @param {Policy} policy */
function wallClock({ offsets = [[0, 0]] }) {
  /** @param {(from: number, place: number) => boolean} hasBegun */
  const offsetWhere = (hasBegun) =>
    offsets.reduce(
      (found, [from, offset], place) => (place > 0 && hasBegun(from, place) ? offset : found),
      offsets[0][1],
    );
  /** @param {number} at */
  const dayOf = (at) => Math.floor((at + offsetWhere((from) => from <= at)) / DAY);
  return {
    /** The number of an instant's calendar day. */
    dayOf,
    /**
     * A time on an instant's day. One that a change of the clocks skips or repeats has the offset before it.
     * @param {number} at
     * @param {number} afterMidnight
     */
    timeOn(at, afterMidnight) {
      const local = dayOf(at) * DAY + afterMidnight;
      const hasBegun = (/** @type {number} */ from, /** @type {number} */ place) =>
        from + Math.max(offsets[place - 1][1], offsets[place][1]) <= local;
      return local - offsetWhere(hasBegun);
    },
  };
}

/**
 * @param {readonly Entry[]} entries By time.
 * @returns {Span[]}
 */
const spansOf = (entries) =>
  entries.flatMap(({ direction, at, folds }) =>
    direction === 'in' ? (folds?.spans ?? [[at, at, folds?.waysIn ?? 1, 1]]) : [],
  );

/**
 * @param {Span[]} spans By time.
 * @param {(at: number) => number} dayOf
 */
function total(spans, dayOf) {
  let [waysIn, days] = [0, 0];
  spans.forEach(([first, , ownWaysIn, ownDays], place) => {
    waysIn += ownWaysIn;
    days += ownDays - Number(place > 0 && dayOf(spans[place - 1][1]) === dayOf(first));
  });
  return { waysIn, days };
}

/**
 * The variables that the logic reads, with what its operations need.
 * @param {Policy} policy
 * @param {PlatformFacts} facts
 * @param {readonly Entry[]} entries Those that count at the checkpoint, by time.
 * @param {number} now
 */
function situation(policy, { product, variation, date }, entries, now) {
  const { dayOf, timeOn } = wallClock(policy);
  const spans = spansOf(entries);
  // An upload is judged long after its scan. Later entries use its ticket up, but were not "today".
  const since = (/** @type {number} */ from) =>
    total(
      spans.filter(([first]) => first >= from && dayOf(first) <= dayOf(now)),
      dayOf,
    );
  const past = entries.filter(({ at }) => at <= now + CLOCK_SLACK);
  const [last, pastSpans, all] = [past.at(-1), spansOf(past), total(spans, dayOf)];
  const minutesSince = (/** @type {number | undefined} */ at) =>
    at === undefined ? -1 : Math.max(0, Math.floor((now - at) / MINUTE));
  return {
    now,
    product,
    variation,
    // 1 January 1970 was a Thursday.
    now_isoweekday: ((dayOf(now) + 3) % 7) + 1,
    entries_number: all.waysIn,
    entries_days: all.days,
    entries_today: since(timeOn(now, 0)).waysIn,
    entry_status: last?.direction === 'in' && last.people > 0 ? 'present' : 'absent',
    minutes_since_first_entry: minutesSince(pastSpans.at(0)?.[0]),
    minutes_since_last_entry: minutesSince(pastSpans.at(-1)?.[1]),
    since,
    before: (/** @type {number} */ until) =>
      total(
        spans.filter(([first]) => first < until),
        dayOf,
      ),
    /** @type {(kind: string, value: number) => number} NaN, which meets no condition, if it is not known. */
    time: (kind, value) =>
      kind === 'custom'
        ? value
        : kind === 'customtime'
          ? timeOn(now, value)
          : (policy.dates?.[date ?? policy.date ?? '']?.[kind] ?? NaN),
  };
}

/** @typedef {ReturnType<typeof situation>} Situation */

/** @type {Record<string, (situation: Situation, ...values: any[]) => unknown>} */
const OPERATIONS = {
  buildTime: ({ time }, kind, value) => time(kind, value),
  isBefore: (_, a, b, minutes) => a < b + Number(minutes ?? 0) * MINUTE,
  isAfter: (_, a, b, minutes) => b < a + Number(minutes ?? 0) * MINUTE,
  entries_since: ({ since }, time) => since(time).waysIn,
  entries_before: ({ before }, time) => before(time).waysIn,
  entries_days_since: ({ since }, time) => since(time).days,
  entries_days_before: ({ before }, time) => before(time).days,
};
for (const [name, operation] of Object.entries(OPERATIONS)) {
  jsonLogic.add_operation(
    name,
    /** @this {Situation} */
    function (...values) {
      return operation(this, ...values);
    },
  );
}

/**
 * @param {any} logic
 * @returns {[operator: string, values: any[]]}
 */
function partsOf(logic) {
  const [[operator, values]] = jsonLogic.is_logic(logic)
    ? Object.entries(Object(logic))
    : [['', []]];
  return [operator, [values].flat()];
}

/**
 * Every use of an operator in some logic, each as its values.
 * @param {any} logic
 * @param {string} wanted
 * @returns {any[][]}
 */
export function usesOf(logic, wanted) {
  const [operator, values] = partsOf(logic);
  return operator === wanted ? [values] : values.flatMap((value) => usesOf(value, wanted));
}

/**
 * Why some logic is false. Of all that must hold, the card names what is hardest to put right. Of
 * several ways in, it names the nearest.
 * @param {any} logic
 * @param {Situation} data
 * @returns {{kind: (typeof KINDS)[number], at?: number}}
 */
function explain(logic, data) {
  const [operator, values] = partsOf(logic);
  if (operator === 'and' || operator === 'or') {
    const away = (/** @type {Failure} */ { at = data.now }) => Math.abs(at - data.now);
    const failures = values
      .filter((value) => !jsonLogic.apply(value, data))
      .map((value) => explain(value, data))
      .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || away(a) - away(b));
    return failures.at(operator === 'or' ? 0 : -1) ?? { kind: 'other' };
  }

  const [counter, [variable]] = partsOf(values[0]);
  const name = counter === 'var' ? variable : counter;
  const [value, bound, minutes] = jsonLogic.apply(/** @type {any} */ (values), data);
  if (name === 'now') {
    const at = bound + Number(minutes ?? 0) * (operator === 'isBefore' ? MINUTE : -MINUTE);
    return at ? { kind: 'time', at } : { kind: 'other' };
  }
  if (name === 'product' || name === 'variation') return { kind: 'product' };
  if (name === 'now_isoweekday') return { kind: 'weekday' };
  if (name === 'entry_status') return { kind: value === 'present' ? 'inside' : 'other' };
  const isOver = operator[0] === '<' || (operator === '==' && value > bound);
  if (name.startsWith('minutes') && value >= 0) {
    // A rule lets a first entry in by asking for -1, which a used ticket can never meet again.
    return { kind: !isOver ? 'too_soon' : bound > 0 ? 'time_up' : 'entries' };
  }
  if (!name.startsWith('entries') || !isOver) return { kind: 'other' };
  return { kind: name.includes('days') ? 'days' : name === 'entries_today' ? 'today' : 'entries' };
}

/**
 * @param {Ticket} ticket
 * @param {Policy} policy
 * @param {readonly Entry[]} entries Those that count at the checkpoint, by time.
 * @param {number} at
 * @returns {Failure | null} Null if the list lets the ticket in, unless it is used up.
 */
export function failureOf(ticket, policy, entries, at) {
  const facts = platformFactsOf(ticket);
  const has = (/** @type {number[]} */ products) => products.includes(facts.product ?? NaN);
  if (policy.products && !has(policy.products)) return { kind: 'product' };
  if (matchesOf(ticket, policy, at).length > 1) return { kind: 'add_ons' };
  if (policy.logic !== undefined) {
    const data = situation(policy, facts, entries, at);
    if (!jsonLogic.apply(policy.logic, data)) return explain(policy.logic, data);
  }
  return policy.wristbands && has(policy.wristbands) ? { kind: 'wristband' } : null;
}

/**
 * A ticket's older entries, as few spans as the logic can still count from. Its times of day can only
 * fall among those of the last day, since whatever is judged later follows them all.
 * @param {Ticket} ticket
 * @param {Policy} policy
 * @param {readonly Entry[]} entries At one checkpoint, by time, with a way in among them.
 */
export function summarise(ticket, policy, entries) {
  const spans = spansOf(entries);
  const { time } = situation(policy, platformFactsOf(ticket), [], spans[spans.length - 1][1]);
  const cuts = [['customtime', 0], ...usesOf(policy.logic, 'buildTime')].map(([kind, value]) =>
    time(kind, value),
  );
  const sideOf = (/** @type {Span} */ [first]) => cuts.filter((cut) => cut <= first).length;
  return [...new Set(spans.map(sideOf))].map((side) => {
    const alike = spans.filter((span) => sideOf(span) === side);
    const { waysIn, days } = total(alike, wallClock(policy).dayOf);
    return /** @type {Span} */ ([alike[0][0], alike[alike.length - 1][1], waysIn, days]);
  });
}

/**
 * Which of a ticket and its add-ons a list would take its code for. The ticket itself has no `code`.
 * @param {Ticket} ticket
 * @param {Policy | undefined} policy
 * @param {number} at
 * @returns {{code?: string}[]}
 */
function matchesOf(ticket, policy, at) {
  const products = policy?.addOns;
  if (!products || ticket.status === 'replaced') return [];
  const { product = NaN, addOns = [] } = platformFactsOf(ticket);
  const { validFrom, validUntil } = ticket;
  const listed = [{ code: undefined, product, validFrom, validUntil }, ...addOns].filter(
    (one) => products === 'all' || products.includes(one.product),
  );
  const current = listed.filter(
    (one) => (one.validFrom ?? -Infinity) <= at && at < (one.validUntil ?? Infinity),
  );
  return current.length > 0 ? current : listed.slice(0, 1);
}

/**
 * The code of the add-on that a ticket stands for at a door, if it does.
 * @type {(...args: Parameters<typeof matchesOf>) => string | undefined}
 */
export function addOnFor(ticket, policy, at) {
  const matches = matchesOf(ticket, policy, at);
  return matches.length === 1 ? matches[0].code : undefined;
}

/**
 * The checkpoint at which a scan counts. That is its door's, but the event's main exit follows the
 * list that the guest came in by: of those that have them inside on their latest day, the main one,
 * or one that they have left by before, or else the first.
 * @param {readonly Entry[]} entries
 * @param {import('./verdict.js').DoorRules} door
 * @param {number} at
 */
export function checkpointFor(entries, { checkpoint = '', exit, policy }, at) {
  if (!exit || checkpoint || !policy?.exitsFollow) return checkpoint;
  const past = entries.filter((entry) => entry.at <= at + CLOCK_SLACK);
  const open = checkpointsIn(past).flatMap((name) => {
    const standing = standingAt(past, name);
    const last = standing.at(-1);
    if (last?.direction !== 'in' || last.people === 0) return [];
    const day = wallClock(policy).dayOf(last.at - DAY_TURNS_AFTER);
    const rank = name === '' ? 0 : standing.some(({ direction }) => direction === 'out') ? 1 : 2;
    return { name, day, rank, at: last.at };
  });
  return open.sort((a, b) => b.day - a.day || a.rank - b.rank || a.at - b.at).at(0)?.name ?? '';
}
