/** Reads the event with its dates, products, questions and check-in lists. */
import { isSameLabel } from '../../../rules/verdict.js';
import { formatTime } from '../../domain/times.js';
import { PlatformFailure } from '../client.js';
import { asLabel, eventFields } from '../setUp.js';
import { addressOf, eventPath, readAll } from './api.js';
import { offsetsOf, toList } from './lists.js';

/** @import {SetUp} from '../adapters.js' */
/** @import {Client} from '../client.js' */
/** @import {Place} from './api.js' */
/** @typedef {{note: string, attention: boolean}} Flags */
/** @typedef {Flags & {type: string, isTicket: boolean, variations: Record<string, Flags & {name: string}>}} Product */

/**
 * @typedef {object} Terms
 * @property {Record<string, Product>} products
 * @property {{id: number, text: string, isShown: boolean, isYesNo: boolean, askedOf: number[]}[]} questions
 * @property {number[]} forAllDates The products that a series' lists for all dates admit.
 * @property {boolean} matchesAddOns
 */
/** @typedef {Omit<import('../adapters.js').Shop, 'terms'> & {terms: Terms, dateIds: string[], listIds: string[]}} Shop */

/** @param {string | Record<string, string> | null} text One for each of the shop's languages. */
const inOneLanguage = (text) =>
  asLabel(
    typeof text === 'string' ? text : text?.en || Object.values(text ?? {}).find(Boolean) || '',
  );

/** @type {(record: any) => Flags} */
const flagsOf = (record) => ({
  note: record.checkin_text ?? '',
  attention: Boolean(record.checkin_attention),
});

/**
 * @param {Client} client
 * @param {Place} place
 */
export async function readLists(client, place) {
  const lists = await readAll(client, `${eventPath(place)}checkinlists/`, {
    subevent_match: place.date,
    exclude: ['checkin_count', 'position_count'],
  });
  return lists
    .filter(({ subevent }) => !subevent || !place.date || subevent === place.date)
    .sort((a, b) => a.id - b.id);
}

/**
 * @param {any[]} items
 * @param {any[]} lists
 * @param {Terms['products']} [last]
 */
function toProducts(items, lists, last) {
  const named = lists.flatMap((list) => (list.all_products ? [] : list.limit_products));
  const products = { ...last };
  for (const item of items) {
    const name = inOneLanguage(item.name);
    const isTaken = Object.values(products).some(({ type }) => isSameLabel(type, name));
    products[item.id] = {
      // Doors admit by type, so a new name would refuse tickets until each had been read again.
      type: products[item.id]?.type ?? (isTaken || !name ? asLabel(name, `#${item.id}`) : name),
      isTicket: item.admission || named.includes(item.id),
      ...flagsOf(item),
      variations: Object.fromEntries(
        (item.variations ?? []).map((/** @type {any} */ variation) => [
          variation.id,
          { name: inOneLanguage(variation.value), ...flagsOf(variation) },
        ]),
      ),
    };
  }
  return products;
}

/**
 * @param {Client} client
 * @param {Place} place
 * @param {Terms} [last]
 * @returns {Promise<{shop: Shop, events: SetUp[]}>}
 */
export async function readSetUp(client, place, last) {
  const path = eventPath(place);
  const { body: series } = await client.call(path);
  const dates = series.has_subevents ? await readAll(client, `${path}subevents/`) : [];
  const items = await readAll(client, `${path}items/`);
  const lists = await readLists(client, place);
  const questions = await readAll(client, `${path}questions/`);

  const products = toProducts(items, lists, last?.products);
  const ticketIds = items.map(({ id }) => id).filter((id) => products[id].isTicket);
  const dateless = lists.filter(({ subevent }) => !subevent);
  /** @type {Shop} */
  const shop = {
    terms: {
      products,
      questions: questions
        .filter((question) => question.show_during_checkin || question.ask_during_checkin)
        .map((question) => ({
          id: question.id,
          text: inOneLanguage(question.question),
          // A file's answer is an address that only the token can open.
          isShown: Boolean(question.show_during_checkin) && question.type !== 'F',
          isYesNo: question.type === 'B',
          askedOf: question.ask_during_checkin ? question.items : [],
        })),
      forAllDates: ticketIds.filter(
        (id) =>
          series.has_subevents &&
          dateless.some((list) => list.all_products || list.limit_products.includes(id)),
      ),
      matchesAddOns: lists.some((list) => list.addon_match),
    },
    leftOut: items.flatMap(({ id }) => (products[id].isTicket ? [] : products[id].type)),
    isTestMode: Boolean(series.testmode),
    dateIds: dates.map(({ id }) => String(id)),
    listIds: lists.map(({ id }) => String(id)),
  };

  const optionalTime = (/** @type {string | null} */ text) => (text ? client.time(text) : null);
  const starts = [series, ...dates].map((record) => client.time(record.date_from));
  const offsets = offsetsOf(series.timezone, [...starts, Date.now()]);
  const context = {
    client,
    place,
    items,
    products,
    offsets,
    dates: dates.length > 0 ? dates : [{ ...series, id: '' }],
  };
  /** @type {(record: any, own: any[]) => SetUp} */
  const toSetUp = (record, own) => ({
    event: {
      name: inOneLanguage(record.name),
      venueLabel: inOneLanguage(record.location) || null,
      startsAt: client.time(record.date_from),
      endsAt: optionalTime(record.date_to),
      timezone: series.timezone,
    },
    admissionAt: optionalTime(record.date_admission),
    lists: own.map((list) => toList(list, context)),
  });

  if (!place.whole) {
    const record = place.date ? dates.find(({ id }) => id === place.date) : series;
    if (!record) throw new PlatformFailure('pretix no longer has this date.');
    return { shop, events: [toSetUp(record, lists)] };
  }

  const shows = dates.map((date) => {
    const setUp = toSetUp(
      date,
      lists.filter(({ subevent }) => subevent === date.id),
    );
    const { startsAt, timezone } = eventFields(setUp);
    setUp.event.name = asLabel(setUp.event.name, formatTime(startsAt, timezone));
    return { ...setUp, dateId: String(date.id), address: addressOf({ ...place, date: date.id }) };
  });
  // A list for all dates counts a ticket once for the whole season, so it is one door for all of it.
  const season = toSetUp(series, dateless);
  if (shows.length > 0) {
    const first = shows.reduce((a, b) => (b.event.startsAt < a.event.startsAt ? b : a));
    season.admissionAt = first.admissionAt;
    season.event.startsAt = first.event.startsAt;
    season.event.endsAt = Math.max(...shows.map((show) => eventFields(show).endsAt));
  }
  return { shop, events: [season, ...shows] };
}
