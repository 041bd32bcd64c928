/** A ticket may be at the door before the next read of changes, so an unknown code starts one at once. */
import { setTimeout } from 'node:timers/promises';
import { oneAtATime } from '../../rules/oneAtATime.js';
import { findConnection, listLinkedEvents } from '../db/platforms.js';
import { ADAPTERS } from './adapters.js';
import { createClient } from './client.js';
import { splitByEvent, takeTickets } from './pull.js';

/** @import {Database} from '../db/connection.js' */

const LONGEST_WAIT = 1000;

/**
 * @param {Database} db
 * @returns {(connectionId: string) => Promise<void>} It ends with the read, or after a second. Scans that
 *   wait together share one read.
 */
export function createNewTicketReader(db) {
  /** @type {Map<string, ReturnType<typeof oneAtATime>>} */
  const readers = new Map();
  return async (id) => {
    // The loop reports a platform that fails, and the guest gets the verdict of the list as it is.
    const reader = readers.get(id) ?? oneAtATime(() => readNewTickets(db, id).catch(() => {}));
    readers.set(id, reader);
    await Promise.race([reader.run(), setTimeout(LONGEST_WAIT, null, { ref: false })]);
  };
}

/**
 * It does not wait for an exchange that is under way, which may have a newer answer. So it takes only
 * the codes that no event has yet, and leaves all else to the loop.
 * @param {Database} db
 * @param {string} id
 */
async function readNewTickets(db, id) {
  const [connection, events] = [await findConnection(db, id), await listLinkedEvents(db, id)];
  if (!connection?.token) return;
  const { place, token, shop, reading } = connection;
  const adapter = ADAPTERS[connection.platform];
  const signal = AbortSignal.timeout(LONGEST_WAIT);
  const client = createClient(db, adapter, { place, token, signal, longestWait: LONGEST_WAIT / 2 });
  const link = { client, place, memory: {}, shop: () => shop, refresh: async () => {} };
  const page = await adapter.readPage(link, reading.asOf - adapter.overlap, null);
  for (const { event, tickets, has } of await splitByEvent(db, events, page.tickets)) {
    const unknown = tickets.filter(({ code }) => code && !has.includes(code));
    const context = {
      eventId: event.eventId,
      adapter,
      setUp: event.setUp,
      written: event.written,
      now: Date.now,
    };
    if (unknown.length > 0) await takeTickets(db, unknown, context);
  }
}
