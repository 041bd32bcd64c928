import { versionAt } from '../../../../rules/cursor.js';
import { sleep } from '../clock.js';
import { createListWriter } from './listWriter.js';
import { NO_VERSION } from './pages.js';

/** @import {ListedTicket} from '../../../../rules/api.js' */

/**
 * @typedef {object} Contents
 * @property {Map<string, ListedTicket>} tickets
 * @property {(code: string) => ListedTicket | undefined} get
 * @property {string | null} cursor Every change up to here is in the list.
 * @property {string | null} takenAt Null until a whole list has come.
 * @property {number} restores Counts the restores of the server that this list has met.
 */

/** How many tickets are taken in before a scan gets its turn. */
const SLICE = 2000;

/**
 * What the phone knows of one event's tickets. A fact is taken only if it is newer than the one in
 * hand, so facts may come in any order, from any source, and a download may stop at any point.
 * @param {Parameters<typeof createListWriter>[0]} services
 * @param {Parameters<typeof createListWriter>[1]} stored
 * @param {(codes: string[]) => void} onChange
 */
export function createEventList(services, stored, onChange) {
  /** @type {Map<string, ListedTicket>} */
  const tickets = new Map();
  /** @type {Set<string>} Codes of tickets from before a server's restore, which are used until the new list has come. */
  let outdated = new Set();
  const { cursor, takenAt, from, outdatedBefore, tail } = stored.head;
  [...stored.pages, tail].forEach((page, index) => {
    for (const ticket of page) {
      const isOutdated = from + index < outdatedBefore || ticket.version === NO_VERSION;
      if (isOutdated && cursor) continue;
      tickets.set(ticket.code, ticket);
      if (isOutdated) outdated.add(ticket.code);
      else if (!cursor) outdated.delete(ticket.code);
    }
  });

  /** @param {string} code */
  function get(code) {
    const ticket = tickets.get(code);
    return ticket && outdated.has(code) ? { ...ticket, version: NO_VERSION } : ticket;
  }

  /** @type {Contents} */
  const contents = { tickets, get, cursor, takenAt, restores: 0 };
  const writer = createListWriter(services, stored, contents, () => onChange([]));

  /**
   * @param {ListedTicket[]} facts
   * @returns {string[]} The codes of those that were news.
   */
  function takeNewer(facts) {
    const codes = [];
    for (const fact of facts) {
      const { code, version } = fact;
      if (!outdated.delete(code) && !(version > (tickets.get(code)?.version ?? NO_VERSION)))
        continue;
      tickets.set(code, fact);
      writer.noteChange(fact);
      codes.push(code);
    }
    return codes;
  }

  /**
   * Takes all that changed between the list's cursor and a later one.
   * @param {import('../../../../rules/api.js').Snapshot & {more?: boolean}} changes
   */
  function advance({ tickets: facts, cursor, takenAt, more }) {
    const codes = takeNewer(facts);
    if (versionAt(cursor) >= versionAt(contents.cursor)) {
      contents.cursor = cursor;
      if (!more) contents.takenAt = takenAt;
    }
    onChange(codes);
    writer.saveSoon();
  }

  return {
    /** @type {Readonly<Contents>} */
    contents,
    saveNow: writer.saveNow,
    isFailing: writer.isFailing,

    /** @param {ListedTicket} fact */
    learn(fact) {
      const codes = takeNewer([fact]);
      if (codes.length === 0) return;
      writer.saveSoon();
      onChange(codes);
    },

    advance,

    /**
     * Takes a whole list, a slice at a time. Follow it with `saveNow`.
     * @param {import('../../../../rules/api.js').Snapshot} snapshot
     * @param {AbortSignal} signal
     */
    async takeSnapshot(snapshot, signal) {
      for (let start = 0; start < snapshot.tickets.length; start += SLICE) {
        if (start > 0) await sleep(services.clock, 0);
        if (signal.aborted) return;
        onChange(takeNewer(snapshot.tickets.slice(start, start + SLICE)));
      }
      const gone = [...outdated];
      outdated = new Set();
      for (const code of gone) tickets.delete(code);
      onChange(gone);
      advance({ ...snapshot, tickets: [] });
    },

    /** Marks every ticket as outdated after a server's restore. Resolves to whether that is on disk. */
    async outdate() {
      outdated = new Set(tickets.keys());
      contents.cursor = null;
      contents.restores += 1;
      return (await writer.saveNow()) || writer.removeHead();
    },

    erase: writer.erase,
  };
}

/** @typedef {ReturnType<typeof createEventList>} EventList */
