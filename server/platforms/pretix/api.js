/** Where an event is in pretix's API, and how its lists of records are read. */

/** @import {Client, Query} from '../client.js' */
/** @typedef {import('../adapters.js').Place & {account: string, organizer: string, event: string | null,
 *   date: number | null, withoutWristband?: number[]}} Place The organizer lets those products in with none.
 */
/** @typedef {{page: number, seen: number, count: number}} Position `count` is how many there were in all. */

export const RIGHTS = 'Under Orders, give its team "View all and check-in".';
export const MAY_NOT_CHECK_IN = `The token may not check guests in. ${RIGHTS}`;

/** @param {Place} place */
export const eventPath = ({ organizer, event }) => `${organizer}/events/${event}/`;

/** @param {Place} place Its address in the shop, by which a connection is known. */
export const addressOf = ({ api, organizer, event, date }) =>
  `${[new URL(api).origin, organizer, event, date].filter(Boolean).join('/')}/`;

/**
 * Pages are asked for by number. A `next` link may name any host, so it only says that there is more.
 * @param {Client} client
 * @param {string} path
 * @param {Query} query
 * @param {Position | null} position
 * @returns {Promise<{results: any[], next: Position | null, share: number, headers: Headers}>}
 */
export async function readResults(client, path, query, position) {
  const { page, seen: before, count } = position ?? { page: 1, seen: 0, count: 0 };
  const { body, headers } = await client.call(path, { query: { ...query, page } });
  client.expect(Array.isArray(body.results));
  // When a record goes, the later ones move up, and one may now be on a page that has been read.
  if (body.count < count) return readResults(client, path, query, null);
  const seen = before + body.results.length;
  client.expect(body.next ? seen > before && seen < body.count : seen >= body.count);
  return {
    results: body.results,
    next: body.next ? { page: page + 1, seen, count: body.count } : null,
    share: body.next ? seen / body.count : 1,
    headers,
  };
}

/**
 * @param {Client} client
 * @param {string} path
 * @param {Query} [query]
 * @param {string} [key] The field that tells records apart.
 */
export async function readAll(client, path, query = {}, key = 'id') {
  let page = await readResults(client, path, query, null);
  const all = page.results;
  while (page.next) all.push(...(page = await readResults(client, path, query, page.next)).results);
  return [...new Map(all.map((record) => [record[key], record])).values()];
}
