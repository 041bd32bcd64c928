/**
 * One event's tickets on disk: a log of numbered pages, in which a later copy of a ticket replaces
 * an earlier one. The head names the pages and holds the cursor, and is written last. So whenever
 * the app dies, the stored cursor is not ahead of the stored tickets.
 */

/** @import {ListedTicket} from '../../../../rules/api.js' */
/** @import {Storage} from '../storage.js' */

/**
 * @typedef {object} Head
 * @property {number} from The first page.
 * @property {number} to The page after the last.
 * @property {ListedTicket[]} tail The newest changes, too few yet for a page.
 * @property {number} outdatedBefore The versions in earlier pages are of another timeline.
 * @property {string | null} cursor Null until a whole list of this timeline has come.
 * @property {string | null} takenAt When the list was last known to be current.
 */

export const LIST_PREFIX = 'list:';
/** The version of an outdated ticket. It is below all others, so any copy from the server replaces it. */
export const NO_VERSION = -1;
/** @type {Head} */
export const EMPTY_HEAD = {
  from: 0,
  to: 0,
  tail: [],
  outdatedBefore: 0,
  cursor: null,
  takenAt: null,
};

/** With every field at its longest, a page stays under the 2 MB that Android allows a value. */
const PAGE_SIZE = 250;
const ENTRIES_PER_TICKET = 4;

/** @param {string} eventId */
export const headKey = (eventId) => `${LIST_PREFIX}${eventId}:head`;

/**
 * @param {string} eventId
 * @param {number} from
 * @param {number} to
 */
export const pageKeys = (eventId, from, to) =>
  Array.from({ length: to - from }, (_, index) => `${LIST_PREFIX}${eventId}:${from + index}`);

/** @param {ListedTicket[]} tickets */
export function inPages(tickets) {
  /** @type {ListedTicket[][]} */
  const pages = [];
  let room = 0;
  for (const ticket of tickets) {
    if (room <= 0) {
      pages.push([]);
      room = PAGE_SIZE;
    }
    pages[pages.length - 1].push(ticket);
    room -= 1 + (ticket.log?.length ?? 0) / ENTRIES_PER_TICKET;
  }
  return pages;
}

/**
 * Adds pages at `head.to`, then writes the head. Each is a write of its own, so that a scan never
 * queues behind more than one.
 * @param {Storage} storage
 * @param {string} eventId
 * @param {{head: Head, pages: ListedTicket[][]}} change
 * @param {(share: number) => boolean} [mayGoOn] Asked before each write.
 * @returns {Promise<Head | null>} The stored head. Null if what was stored before still stands.
 */
export async function appendPages(storage, eventId, { head, pages }, mayGoOn = () => true) {
  const next = { ...head, to: head.to + pages.length };
  const keys = pageKeys(eventId, head.to, next.to);
  for (const [index, key] of [...keys, headKey(eventId)].entries()) {
    if (!mayGoOn(index / (keys.length + 1))) return null;
    if (await storage.write([[key, pages[index] ?? next]])) continue;
    // On a full disk, the room is better spent on scans.
    await storage.remove(keys.slice(0, index));
    return null;
  }
  return next;
}

/**
 * Reads every whole list, and removes what belongs to none.
 * @param {Storage} storage
 */
export async function readLists(storage) {
  const strays = new Set(await storage.keys(LIST_PREFIX));
  const stored = await storage.read([...strays]);
  /** @type {{eventId: string, head: Head, pages: ListedTicket[][]}[]} */
  const lists = [];
  for (const [key, head] of stored) {
    const eventId = key.split(':')[1];
    if (key !== headKey(eventId) || !Array.isArray(head?.tail)) continue;
    const keys = pageKeys(eventId, head.from, head.to);
    const pages = keys.map((pageKey) => stored.get(pageKey));
    if (!pages.every(Array.isArray)) continue;
    lists.push({ eventId, head, pages });
    for (const used of [key, ...keys]) strays.delete(used);
  }
  if (strays.size > 0) storage.remove([...strays]);
  return lists;
}
