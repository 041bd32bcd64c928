import { oneAtATime } from '../../../../rules/oneAtATime.js';
import { backoffDelay } from '../loop.js';
import { appendPages, headKey, inPages, LIST_PREFIX, pageKeys } from './pages.js';

/** @import {ListedTicket} from '../../../../rules/api.js' */

/** The most tickets that the head holds. It is rewritten for every change. */
const TAIL_SIZE = 32;
/** How many replaced tickets may stay on disk: this share of the list, and this many more. */
const WASTE_SHARE = 0.3;
const WASTE_FLOOR = 250;
/** How many tickets one round of compaction looks at. */
const COMPACTION_SIZE = 2000;
/** A list that has only been found to be still current is not saved more often than this. */
const QUIET_INTERVAL = 30_000;

/** @param {ListedTicket} [ticket] The result grows with how much of it has been erased. */
const erasureOf = (ticket) => (ticket?.erased ? 2 : Number(ticket?.buyerErased ?? 0));

/**
 * Keeps one event's pages in step with the list in memory, one save at a time. It compacts as it
 * goes: the tickets of the oldest pages that are still current are appended again.
 * @param {{storage: import('../storage.js').Storage, clock: import('../clock.js').Clock}} services
 * @param {{eventId: string, head: import('./pages.js').Head, pages: ListedTicket[][]}} stored
 * @param {import('./eventList.js').Contents} list
 * @param {() => void} onHealthChange Saves have begun to fail, or work again.
 */
export function createListWriter(
  { storage, clock },
  { eventId, head, pages },
  list,
  onHealthChange,
) {
  /** @type {Set<string>} */
  let unsaved = new Set();
  let storedCount = pages.reduce((count, page) => count + page.length, 0);
  let storedRestores = list.restores;
  let failures = 0;
  let erased = false;
  /** Whether a page may hold an earlier copy of a ticket whose guest or buyer has since been erased. */
  let hasErasedCopies = [...pages, head.tail].some((page) => page.some(erasureOf));
  /** @type {(() => void) | null} */
  let cancelRetry = null;
  /** @type {((share: number) => void) | undefined} */
  let onProgress;

  const mustCompact = () =>
    list.cursor !== null &&
    pages.length > 0 &&
    (head.from < head.outdatedBefore ||
      storedCount > list.tickets.size * (1 + WASTE_SHARE) + WASTE_FLOOR);

  const isBehind = () =>
    unsaved.size > 0 ||
    hasErasedCopies ||
    storedRestores !== list.restores ||
    head.cursor !== list.cursor ||
    Date.parse(list.takenAt ?? '') - Date.parse(head.takenAt ?? '') >= QUIET_INTERVAL;

  /** The oldest pages, when they are due to go. */
  function pagesToCompact() {
    if (storedRestores !== list.restores || !mustCompact()) return [];
    let count = 0;
    for (let seen = 0; count < pages.length && seen < COMPACTION_SIZE; count += 1) {
      seen += pages[count].length;
    }
    return pages.slice(0, count);
  }

  /** Overwrites the pages that hold erased names, since compaction might not reach them for days. */
  async function replaceErasedCopies() {
    hasErasedCopies = false;
    let isClean = true;
    for (const [index, page] of pages.entries()) {
      const isStale = (/** @type {ListedTicket} */ old) =>
        erasureOf(old) < erasureOf(list.tickets.get(old.code));
      if (!page.some(isStale) || erased) continue;
      const clean = page.map((old) => (isStale(old) && list.tickets.get(old.code)) || old);
      const [key] = pageKeys(eventId, head.from + index, head.from + index + 1);
      if (await storage.write([[key, clean]])) pages[index] = clean;
      else isClean = false;
    }
    hasErasedCopies ||= !isClean;
    return isClean;
  }

  async function saveOnce() {
    const { cursor, takenAt, restores } = list;
    const codes = unsaved;
    unsaved = new Set();
    const compacted = pagesToCompact();
    for (const { code } of head.tail) codes.add(code);
    for (const page of compacted) {
      for (const ticket of page)
        if (list.tickets.get(ticket.code) === ticket) codes.add(ticket.code);
    }
    const tickets = Array.from(codes, list.get).filter((ticket) => ticket !== undefined);
    const tail = tickets.length > TAIL_SIZE ? [] : tickets;
    const added = tail === tickets ? [] : inPages(tickets);
    const outdatedBefore = restores === storedRestores ? head.outdatedBefore : head.to;
    const next = {
      ...head,
      from: head.from + compacted.length,
      tail,
      outdatedBefore,
      cursor,
      takenAt,
    };
    const saved = await appendPages(storage, eventId, { head: next, pages: added }, (share) => {
      onProgress?.(share);
      return !erased;
    });
    if (!saved) {
      for (const code of codes) unsaved.add(code);
      return false;
    }
    if (compacted.length > 0 && !erased) storage.remove(pageKeys(eventId, head.from, saved.from));
    for (const page of added) storedCount += page.length;
    for (const page of compacted) storedCount -= page.length;
    pages = pages.slice(compacted.length).concat(added);
    head = saved;
    storedRestores = restores;
    return !hasErasedCopies || replaceErasedCopies();
  }

  async function saveAll() {
    if (erased || !isBehind()) return !erased;
    let saved;
    do saved = await saveOnce();
    while (saved && (isBehind() || mustCompact()));
    if (!saved && !erased) {
      cancelRetry?.();
      cancelRetry = clock.after(backoffDelay(failures), save);
    }
    const hadFailed = failures > 0;
    failures = saved ? 0 : failures + 1;
    if (hadFailed === saved) onHealthChange();
    return saved;
  }

  const saves = oneAtATime(saveAll);

  /** Resolves to whether all that is known is on disk. */
  function save() {
    cancelRetry?.();
    cancelRetry = null;
    return saves.run();
  }

  return {
    isFailing: () => failures > 0,
    /** @param {ListedTicket} ticket */
    noteChange(ticket) {
      unsaved.add(ticket.code);
      hasErasedCopies ||= erasureOf(ticket) > 0;
    },
    /** After a failed save this waits for the retry, so that a full disk is left to the scans. */
    saveSoon: () => void (cancelRetry ?? save()),
    /** @param {(share: number) => void} [report] */
    saveNow(report) {
      onProgress = report;
      return save().finally(() => (onProgress = undefined));
    },
    /** Makes sure that a restart does not find the list as it was before the last failed save. */
    removeHead: () => storage.remove([headKey(eventId)]),
    erase() {
      erased = true;
      cancelRetry?.();
      storage.remove([headKey(eventId)]);
      storage.removeAll(`${LIST_PREFIX}${eventId}:`);
    },
  };
}
