import { inChunks } from '../storage.js';

/** @typedef {import('../../../../rules/api.js').ListedTicket} ListedTicket */
/** @typedef {Pick<ListedTicket, 'status'> & Partial<ListedTicket> & {scanId?: string | null}} KnownTicket */
/** @typedef {{id: string, eventId: string, takenAt: string, count: number}} ListHead */

const PREFIX = 'list:';
const HEAD = 'list:head';
const CHANGE = 'list:change:';
/** Keeps a page of the longest tickets under the 2 MB that Android allows a value. */
const PAGE_SIZE = 500;

/** @param {ListHead} head */
const pageKeys = ({ id, count }) =>
  Array.from({ length: Math.ceil(count / PAGE_SIZE) }, (_, page) => `list:page:${id}:${page}`);

/**
 * @param {string} eventId
 * @param {string} code
 */
const changeKey = (eventId, code) => `${CHANGE}${eventId}|${code}`;

/** @param {ListedTicket[][]} pages */
function indexByCode(pages) {
  /** @type {Map<string, ListedTicket>} */
  const tickets = new Map();
  for (const page of pages) for (const ticket of page) tickets.set(ticket.code, ticket);
  return tickets;
}

/**
 * The snapshot of one event, and what the phone has learned since. It stays out of Redux, where
 * one update of a large list costs tens of milliseconds. Pages are written once; each later
 * change has a key of its own. The head is written last, so a half-saved list is never used.
 * @param {import('../storage.js').Storage} storage
 */
export function createTicketList(storage) {
  /** @type {ListHead | null} */
  let head = null;
  let tickets = indexByCode([]);
  /** @type {Map<string, KnownTicket>} */
  let changes = new Map();
  /** @type {Set<string>} */
  const unsaved = new Set();
  let saving = false;

  // One write at a time, so a burst of check-ins elsewhere never queues ahead of this door's scan.
  async function saveChanges() {
    if (saving) return;
    saving = true;
    while (unsaved.size > 0) {
      const keys = [...unsaved].filter((key) => changes.has(key));
      unsaved.clear();
      await storage.write(keys.map((key) => [key, changes.get(key)]));
    }
    saving = false;
  }

  /**
   * A check-in is never undone, so one that the new list lacks is kept.
   * @param {Map<string, KnownTicket>} older The changes as they were when the download began.
   * @param {string} eventId
   */
  function dropOutdated(older, eventId) {
    const ofEvent = changeKey(eventId, '');
    const keys = [...older.keys()].filter((key) => {
      if (!key.startsWith(ofEvent)) return true;
      if (changes.get(key) !== older.get(key)) return false;
      return !older.get(key)?.checkedInAt || !!tickets.get(key.slice(ofEvent.length))?.checkedInAt;
    });
    for (const key of keys) changes.delete(key);
    return keys;
  }

  return {
    async load() {
      const stored = await storage.readAll(PREFIX);
      /** @type {ListHead | undefined} */
      const storedHead = stored.get(HEAD);
      const keys = storedHead ? pageKeys(storedHead) : [];
      if (storedHead && keys.every((key) => stored.has(key))) {
        head = storedHead;
        tickets = indexByCode(keys.map((key) => stored.get(key)));
        for (const key of [HEAD, ...keys]) stored.delete(key);
      }
      changes = new Map([...stored].filter(([key]) => key.startsWith(CHANGE)));
      storage.remove([...stored.keys()].filter((key) => !changes.has(key)));
      return head;
    },

    /**
     * @param {string} eventId
     * @param {string} code
     * @returns {KnownTicket | undefined}
     */
    get(eventId, code) {
      const listed = head?.eventId === eventId ? tickets.get(code) : undefined;
      const change = changes.get(changeKey(eventId, code));
      return change ? { ...listed, ...change } : listed;
    },

    /**
     * @param {string} eventId
     * @param {string} code
     * @param {KnownTicket} change
     */
    learn(eventId, code, change) {
      const key = changeKey(eventId, code);
      changes.set(key, { ...changes.get(key), ...change });
      unsaved.add(key);
      saveChanges();
    },

    /**
     * Call this before the download starts, and what it returns with the result. That resolves to
     * whether the list was replaced; if not, the old one stands.
     * @param {AbortSignal} signal
     */
    beginRefresh(signal) {
      const older = new Map(changes);
      /**
       * @param {ListHead} next
       * @param {ListedTicket[]} list
       * @param {(share: number) => void} onProgress
       */
      return async (next, list, onProgress) => {
        const keys = pageKeys(next);
        const pages = inChunks(list, PAGE_SIZE);
        /** @type {[string, unknown][]} */
        const entries = keys.map((key, page) => [key, pages[page]]);
        entries.push([HEAD, next]);
        for (const [index, entry] of entries.entries()) {
          if (signal.aborted || !(await storage.write([entry])) || signal.aborted) {
            await storage.remove(keys);
            return false;
          }
          onProgress((index + 1) / entries.length);
        }
        const oldPages = head ? pageKeys(head) : [];
        head = next;
        tickets = indexByCode(pages);
        storage.remove([...oldPages, ...dropOutdated(older, next.eventId)]);
        return true;
      };
    },

    clear() {
      head = null;
      tickets = indexByCode([]);
      changes = new Map();
      storage.remove([HEAD]);
      storage.removeAll(PREFIX);
    },
  };
}
