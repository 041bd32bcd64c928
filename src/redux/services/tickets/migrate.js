import { appendPages, EMPTY_HEAD, inPages, LIST_PREFIX, NO_VERSION } from './pages.js';

const OLD_HEAD = 'list:head';
const OLD_KEY = /^list:(head$|page:|change:)/;
const OLD_PAGE_SIZE = 500;
const BLANK = { ticketId: '', holderName: '', ticketType: '', checkedInAt: null, doorLabel: null };

/**
 * Rewrites the one list of storage format 1, with what was learned after it. It had no versions
 * and no cursor, so it serves until a new list has come. This can be cut off and run again.
 * @param {import('../storage.js').Storage} storage
 */
export async function migrateLists(storage) {
  const stored = await storage.readAll(LIST_PREFIX);
  const { id, eventId, takenAt, count = 0 } = stored.get(OLD_HEAD) ?? {};
  const oldPages = Array.from({ length: Math.ceil(count / OLD_PAGE_SIZE) }, (_, page) =>
    stored.get(`list:page:${id}:${page}`),
  );
  if (eventId && oldPages.every(Array.isArray)) {
    const tickets = new Map(oldPages.flat().map((ticket) => [ticket.code, ticket]));
    const ofEvent = `list:change:${eventId}|`;
    for (const [key, change] of stored) {
      const code = key.slice(ofEvent.length);
      if (key.startsWith(ofEvent)) tickets.set(code, { code, ...tickets.get(code), ...change });
    }
    const pages = inPages(
      Array.from(tickets.values(), (ticket) => ({ ...BLANK, ...ticket, version: NO_VERSION })),
    );
    const head = { ...EMPTY_HEAD, takenAt, outdatedBefore: pages.length };
    if (!(await appendPages(storage, eventId, { head, pages }))) {
      throw new Error('The ticket list could not be saved.');
    }
  }
  await storage.remove([...stored.keys()].filter((key) => OLD_KEY.test(key)));
}

/**
 * A list that formats 1 and 2 downloaded has no `log`, only each checkpoint's first way in.
 * @param {any} old
 */
function withLog({ scanId, entries = [], ...ticket }) {
  const { checkedInAt, doorLabel } = ticket;
  const waysIn = [
    ...(checkedInAt ? [{ checkpoint: '', checkedInAt, doorLabel, scanId }] : []),
    ...entries,
  ];
  const log = waysIn.map(({ scanId: id, checkedInAt: at, ...place }) => ({
    ...{ id: id ?? `imported ${place.checkpoint}`, direction: 'in', people: 1, at },
    ...place,
  }));
  return ticket.log || log.length === 0 ? ticket : { ...ticket, log };
}

/**
 * Gives every stored ticket its `log`, a page at a time. This can be cut off and run again.
 * @param {import('../storage.js').Storage} storage
 */
export async function addLogs(storage) {
  for (const [key, stored] of await storage.readAll(LIST_PREFIX)) {
    const tickets = stored?.tail ?? stored;
    const lacksLog = (/** @type {any} */ ticket) =>
      !ticket?.log && (ticket?.checkedInAt || ticket?.entries);
    if (!Array.isArray(tickets) || !tickets.some(lacksLog)) continue;
    const value = stored.tail ? { ...stored, tail: tickets.map(withLog) } : tickets.map(withLog);
    if (!(await storage.write([[key, value]])))
      throw new Error('The ticket list could not be saved.');
  }
}
