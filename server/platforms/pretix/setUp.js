/** Reads the event, its products and its check-in lists. */
import { isSameLabel } from '../../../rules/verdict.js';
import { asLabel } from '../setUp.js';
import { eventPath, readAll } from './api.js';

/** @import {Adapter, List} from '../adapters.js' */
/** @import {Client} from '../client.js' */
/** @import {Place} from './api.js' */
/** @typedef {{type: string, isTicket: boolean, note: string, variations: Record<string, string>}} Product */
/** @typedef {{products: Record<string, Product>, countsExits: Record<string, boolean>}} Terms */

/** @param {string | Record<string, string> | null} text One for each of the shop's languages. */
const inOneLanguage = (text) =>
  asLabel(
    typeof text === 'string' ? text : text?.en || Object.values(text ?? {}).find(Boolean) || '',
  );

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
    .filter(({ subevent }) => !subevent || subevent === place.date)
    .sort((a, b) => a.id - b.id);
}

/**
 * @param {Client} client
 * @param {Place} place
 * @param {Terms} [last]
 * @returns {ReturnType<Adapter['readSetUp']>}
 */
export async function readSetUp(client, place, last) {
  const path = eventPath(place);
  const { body: series } = await client.call(path);
  const event = place.date ? (await client.call(`${path}subevents/${place.date}/`)).body : series;
  const items = await readAll(client, `${path}items/`);
  const lists = await readLists(client, place);
  const questions = await readAll(client, `${path}questions/`, { ask_during_checkin: 'true' });

  const named = lists.flatMap((list) => (list.all_products ? [] : list.limit_products));
  const products = { ...last?.products };
  for (const item of items) {
    const name = inOneLanguage(item.name);
    const isTaken = Object.values(products).some(({ type }) => isSameLabel(type, name));
    products[item.id] = {
      // Doors admit by type, so a new name would refuse tickets until each had been read again.
      type: products[item.id]?.type ?? (isTaken || !name ? asLabel(name, `#${item.id}`) : name),
      isTicket: item.admission || named.includes(item.id),
      note: item.checkin_text ?? '',
      variations: Object.fromEntries(
        (item.variations ?? []).map((/** @type {any} */ { id, value }) => [
          id,
          inOneLanguage(value),
        ]),
      ),
    };
  }
  const isExtraListed = items.some((item) => !item.admission && products[item.id].isTicket);

  /** @returns {List} */
  function toList(/** @type {any} */ list) {
    /** @type {number[]} */
    const ids = list.all_products
      ? items.filter((item) => item.admission).map(({ id }) => id)
      : list.limit_products;
    client.expect(Array.isArray(ids) && ids.every((id) => products[id]));
    const types = ids.length > 0 ? ids.map((id) => products[id].type) : ['No product'];
    const isAsked = (/** @type {any} */ question) =>
      question.ask_during_checkin && ids.some((id) => question.items.includes(id));
    const obstacles = {
      'custom rules': Object.keys(list.rules ?? {}).length > 0,
      'questions at check-in': questions.some(isAsked),
      'add-ons that are checked in by their main ticket': list.addon_match,
      'tickets that are exchanged for a wristband or card': items.some(
        (item) => item.media_policy && ids.includes(item.id),
      ),
    };
    return {
      id: String(list.id),
      name: asLabel(list.name),
      admits: list.all_products && !isExtraListed ? [] : types,
      reentry: Boolean(list.allow_multiple_entries),
      obstacles: Object.entries(obstacles).flatMap(([words, applies]) => (applies ? words : [])),
    };
  }

  const optionalTime = (/** @type {string | null} */ text) => (text ? client.time(text) : null);
  return {
    event: {
      name: inOneLanguage(event.name),
      venueLabel: inOneLanguage(event.location) || null,
      startsAt: client.time(event.date_from),
      endsAt: optionalTime(event.date_to),
      timezone: series.timezone,
    },
    admissionAt: optionalTime(event.date_admission),
    lists: lists.map(toList),
    leftOut: items.flatMap(({ id }) => (products[id].isTicket ? [] : products[id].type)),
    terms: {
      products,
      countsExits: Object.fromEntries(
        lists.map((list) => [list.id, list.allow_entry_after_exit !== false]),
      ),
    },
  };
}
