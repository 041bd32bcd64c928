/** Turns a check-in list into a door's settings, and a policy for what those cannot say. */
import { DateTime, Info } from 'luxon';
import { usesOf } from '../../../rules/policy.js';
import { asLabel } from '../setUp.js';

/** @import {Limit, Policy} from '../../../rules/policy.js' */

/** As many as a door can name. */
const TYPES_LIMIT = 100;
const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

/** Those that a policy's logic has as pretix does. */
const OPERATORS =
  '< <= > >= == != isBefore isAfter entries_since entries_before entries_days_since entries_days_before'.split(
    ' ',
  );
const VARIABLES =
  'product variation now now_isoweekday entries_number entries_today entries_days entry_status minutes_since_last_entry minutes_since_first_entry gate'.split(
    ' ',
  );
const OWN_TIMES = ['date_from', 'date_to', 'date_admission'];

/** @type {Record<Limit, string>} */
const DIFFERENCES = {
  wristbands:
    "has tickets that are exchanged for a wristband or card, which a door cannot do. Its door refuses them: scan them with pretix's app, or connect again with --yes to admit them as they are",
  wristbands_ignored:
    'has tickets that are exchanged for a wristband or card. Its door admits them as they are',
  gates: 'has a rule about gates. A door is at no gate, so it refuses whoever needs one',
  unknown_rule: 'has a rule that a door cannot read, so its door refuses everyone',
};

/** @param {any} item */
export const needsWristband = (item) => Boolean(item.media_policy && item.media_type);

/**
 * A zone's offsets, from the year before some times to the year after them.
 * @param {string} timezone
 * @param {number[]} times
 * @returns {NonNullable<Policy['offsets']>}
 */
export function offsetsOf(timezone, times) {
  const zone = Info.normalizeZone(Info.isValidIANAZone(timezone) ? timezone : 'UTC');
  const years = new Set(times.map((time) => new Date(time).getUTCFullYear()));
  const covered = [...new Set([...years].flatMap((year) => [year - 1, year, year + 1]))].sort();
  /** @type {NonNullable<Policy['offsets']>} */
  const offsets = [];
  for (const year of covered) {
    for (let at = Date.UTC(year); at < Date.UTC(year + 1) + WEEK; at += WEEK) {
      const offset = zone.offset(at);
      if (offsets.at(-1)?.[1] === offset * MINUTE + 0) continue;
      let [before, from] = [at - WEEK, at];
      while (from - before > 1000) {
        const middle = before + Math.floor((from - before) / 2000) * 1000;
        if (zone.offset(middle) === offset) from = middle;
        else before = middle;
      }
      // Adding 0 turns -0 into what JSON will give back.
      offsets.push([from, offset * MINUTE + 0]);
    }
  }
  return offsets;
}

/**
 * pretix's rules, with their ids and times resolved. It throws on whatever it does not know. So does
 * pretix on a time that it cannot read, and it then refuses the guest too.
 * @param {any} rule
 * @returns {unknown}
 */
function toLogic(rule) {
  if (rule === null || typeof rule !== 'object' || Array.isArray(rule)) return rule;
  const [operator] = Object.keys(rule);
  const values = [rule[operator]].flat();
  const [first, second] = values;
  if (operator === 'and' || operator === 'or')
    return values.length > 0 ? { [operator]: values.map(toLogic) } : operator === 'and';
  if (OPERATORS.includes(operator)) return { [operator]: values.map(toLogic) };
  if (operator === 'inList') return { in: values.map(toLogic) };
  if (operator === 'objectList') return values.map(toLogic);
  if (operator === 'lookup' && /^\d+$/.test(second)) return Number(second);
  if (operator === 'var' && VARIABLES.includes(first)) return { var: first };
  if (operator === 'buildTime') {
    if (OWN_TIMES.includes(first)) return { buildTime: [first] };
    const text = String(second).replace(' ', 'T').replace(/^\d:/, '0$&');
    const time = DateTime.fromISO(text, { zone: 'UTC', setZone: true });
    if (time.isValid && first === 'customtime')
      return { buildTime: [first, time.toMillis() - time.startOf('day').toMillis()] };
    if (time.isValid && first === 'custom' && /T.*(Z|[+-]\d\d)/.test(text))
      return { buildTime: [first, time.toMillis()] };
  }
  throw new RangeError('Not a rule that pretix is known to have.');
}

/**
 * @param {any} rules
 * @returns {{logic?: unknown, isUnknown?: boolean}}
 */
function readRules(rules) {
  if (Object.keys(rules ?? {}).length === 0) return {};
  try {
    return { logic: toLogic(rules) };
  } catch {
    return { logic: false, isUnknown: true };
  }
}

/**
 * @param {any} list
 * @param {object} shop
 * @param {import('../client.js').Client} shop.client
 * @param {import('./api.js').Place} shop.place
 * @param {any[]} shop.items
 * @param {import('./setUp.js').Terms['products']} shop.products
 * @param {Policy['offsets']} shop.offsets
 * @param {any[]} shop.dates Or else the event, with an empty id.
 * @returns {import('../adapters.js').List}
 */
export function toList(list, { client, place, items, products, offsets, dates }) {
  /** @type {number[]} */
  const ids = list.all_products
    ? items.filter((item) => item.admission).map(({ id }) => id)
    : list.limit_products;
  client.expect(Array.isArray(ids) && ids.every((id) => products[id]));
  const isExtraListed = items.some((item) => !item.admission && products[item.id].isTicket);
  const isForAll = list.all_products && !isExtraListed;
  const types = ids.length > 0 ? ids.map((id) => products[id].type) : ['No product'];

  const { logic, isUnknown } = readRules(list.rules);
  const named = OWN_TIMES.filter((name) =>
    usesOf(logic, 'buildTime').some(([kind]) => kind === name),
  );
  const timesOf = (/** @type {any} */ date) =>
    Object.fromEntries(named.map((name) => [name, client.time(date[name] ?? date.date_from)]));
  const ownDates = dates.filter(({ id }) => !list.subevent || id === list.subevent);

  const exchanged = items.filter((item) => needsWristband(item) && ids.includes(item.id));
  const wristbands = exchanged
    .map(({ id }) => id)
    .filter((id) => !place.withoutWristband?.includes(id));
  /** @type {Record<Limit, unknown>} */
  const applies = {
    wristbands: wristbands.length > 0,
    wristbands_ignored: wristbands.length < exchanged.length,
    gates: usesOf(logic, 'var').some(([name]) => name === 'gate'),
    unknown_rule: isUnknown,
  };
  const limits = /** @type {Limit[]} */ (Object.keys(applies)).filter((limit) => applies[limit]);

  /** @type {Policy} */
  const policy = {
    offsets,
    ...(logic !== undefined && { logic }),
    ...(named.length > 0 && {
      dates: Object.fromEntries(ownDates.map((date) => [date.id, timesOf(date)])),
    }),
    ...(list.subevent && { date: list.subevent }),
    ...(!isForAll && types.length > TYPES_LIMIT && { products: ids }),
    ...(list.addon_match && { addOns: list.all_products ? 'all' : ids }),
    ...(wristbands.length > 0 && { wristbands }),
    ...(list.allow_entry_after_exit === false && { noReturn: true }),
    ...(limits.length > 0 && { limits }),
  };
  return {
    id: String(list.id),
    name: asLabel(list.name),
    admits: isForAll || policy.products ? [] : types,
    reentry: Boolean(list.allow_multiple_entries),
    policy,
    differences: [
      ...limits.map((limit) => DIFFERENCES[limit]),
      ...(list.include_pending
        ? ['has unpaid orders, which its door refuses until they are paid']
        : []),
    ],
  };
}
