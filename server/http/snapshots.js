import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { formatCursor } from '../../rules/cursor.js';
import { headOf } from '../domain/timeline/cursors.js';
import { readTicketPage } from '../domain/checkIn/ticketList.js';
import { isoTime } from '../domain/times.js';
import { compressPart, gzipOf } from './gzipParts.js';
import { toListedTicket } from './wire.js';

/** @import {Head} from '../db/versions.js' */
/** @typedef {{version: number, part: import('./gzipParts.js').Part, lastCode: string | undefined}} Page */
/** @typedef {{downloads: number, pages: Map<string, Promise<Page>>}} Shared Pages by the code before them. */

/**
 * Makes a function that streams an event's snapshot as gzipped JSON, a page at a time and only as
 * fast as it is taken. Downloads that overlap share each page that is new enough for them, so no
 * door waits for another's, none is stale, and ten cost little more than one.
 * @param {import('./app.js').Context} context
 */
export function createSnapshots({ db, now }) {
  /** @type {Map<string, Shared>} */
  const byEvent = new Map();

  /**
   * @param {string} eventId
   * @param {string} afterCode
   * @returns {Promise<Page>}
   */
  async function buildPage(eventId, afterCode) {
    // Scans are answered between pages.
    await setImmediate();
    const { version, tickets } = await readTicketPage(db, eventId, afterCode, now());
    const items = JSON.stringify(tickets.map(toListedTicket)).slice(1, -1);
    const part = await compressPart(items ? (afterCode && ',') + items : ']}');
    return { version, part, lastCode: tickets.at(-1)?.code };
  }

  /**
   * @param {Shared['pages']} pages
   * @param {Head} head
   * @param {string} afterCode
   * @returns {Promise<Page>}
   */
  async function pageAfter(pages, head, afterCode) {
    const shared = pages.get(afterCode);
    const page = await shared?.catch(() => null);
    if (page && page.version >= head.version) return page;
    if (pages.get(afterCode) !== shared) return pageAfter(pages, head, afterCode);
    const built = buildPage(head.eventId, afterCode);
    pages.set(afterCode, built);
    return built;
  }

  /**
   * @param {Head} head
   * @param {string} takenAt
   */
  async function* partsOf(head, takenAt) {
    const shared = byEvent.get(head.eventId) ?? { downloads: 0, pages: new Map() };
    byEvent.set(head.eventId, shared);
    shared.downloads++;
    try {
      yield compressPart(`{"takenAt":"${takenAt}","cursor":"${formatCursor(head)}","tickets":[`);
      /** @type {string | undefined} */
      let afterCode = '';
      while (afterCode !== undefined) {
        /** @type {Page} */
        const page = await pageAfter(shared.pages, head, afterCode);
        yield page.part;
        afterCode = page.lastCode;
      }
    } finally {
      if (--shared.downloads === 0) byEvent.delete(head.eventId);
    }
  }

  return async (/** @type {string} */ eventId) => {
    const takenAt = isoTime(now());
    const parts = partsOf(await headOf(db, eventId), takenAt);
    return Readable.from(gzipOf(parts), { objectMode: false });
  };
}
