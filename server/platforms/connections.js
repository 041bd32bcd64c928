/** What the organizer does with a connection: one exchange on request, and disconnecting. */
import { oweVacuum } from '../db/erasure.js';
import { countUnsentEntries, listDueEvents, makeRetriesDue } from '../db/platformRecords.js';
import {
  findConnection,
  findLinkedEvent,
  listConnections,
  listLinkedEvents,
  updateConnection,
} from '../db/platforms.js';
import { clearFiles } from '../domain/erasure/files.js';
import { resolveEvent } from '../domain/events/lookUp.js';
import { Refusal } from '../refusal.js';
import { ADAPTERS } from './adapters.js';
import { REAL_CLOCK } from './client.js';
import { exchange, notConnected, notifyDoorsOfConnection } from './exchange.js';
import { childrenOf } from './following.js';

/** @import {Database} from '../db/connection.js' */
/** @import {Queries} from '../db/queries.js' */

const RETRY_HOLD = 50;

/**
 * @param {Queries} db
 * @param {string} name Of one of its events, or its address as `connect` takes it.
 */
export async function resolveConnection(db, name) {
  if (/^https?:\/\//.test(name)) {
    const found = (await listConnections(db)).find(({ platform, address }) => {
      const { locate } = ADAPTERS[platform];
      try {
        return JSON.stringify(locate(name, {})) === JSON.stringify(locate(address, {}));
      } catch {
        // It is another platform's.
        return false;
      }
    });
    if (found) return found;
    throw new Refusal('not_found', 'Nothing is connected at that address.');
  }
  const event = await findLinkedEvent(db, (await resolveEvent(db, name)).id);
  const connection = event && (await findConnection(db, event.connectionId));
  if (connection) return connection;
  throw notConnected();
}

/** @type {(db: Queries, id: string) => Promise<string[]>} A connection's id, and those of an organizer's events. */
const withChildren = async (db, id) => [id, ...(await childrenOf(db, id)).map((child) => child.id)];

/**
 * @param {Queries} db
 * @param {string} id
 */
export async function eventsOf(db, id) {
  const ids = await withChildren(db, id);
  return (await Promise.all(ids.map((one) => listLinkedEvents(db, one)))).flat();
}

/**
 * Exchanges until all tickets are read and the entries made so far are sent. It takes turns with
 * any server that is doing the same.
 * @param {Database} db
 * @param {string} id The connection's.
 * @param {import('./exchange.js').ExchangeOptions} [options]
 * @param {{added: number, changed: number, sent: number, refused: number}} [total] Counted up.
 */
export async function sync(
  db,
  id,
  options = {},
  total = { added: 0, changed: 0, sent: 0, refused: 0 },
) {
  const { isThorough = true, memory = {}, clock = REAL_CLOCK } = options;
  const versions = new Map(
    (await listLinkedEvents(db, id)).map((one) => [one.eventId, one.version]),
  );
  if (isThorough) {
    await db.transaction(async (tx) => {
      for (const eventId of versions.keys()) await makeRetriesDue(tx, eventId);
    });
  }
  for (let next = { ...options, isThorough, memory }, isDone = false; !isDone;) {
    const done = await exchange(db, id, next);
    if (!done) {
      await clock.sleep(RETRY_HOLD);
      continue;
    }
    next = { ...next, isThorough: false, readsAll: false };
    for (const name of /** @type {(keyof typeof total)[]} */ (Object.keys(total)))
      total[name] += done[name];
    const events = await listLinkedEvents(db, id);
    isDone =
      events.every(({ eventId, written }) => written >= (versions.get(eventId) ?? 0)) &&
      !(await findConnection(db, id))?.reading.sweep &&
      (await listDueEvents(db, id, 0)).length === 0;
  }
  for (const child of await childrenOf(db, id)) {
    if (child.token) await sync(db, child.id, { ...options, memory: {} }, total);
  }
  return total;
}

/**
 * Forgets the token. The events, their tickets and how far each side has been heard all stay.
 * @param {Database} db
 * @param {string} id The connection's.
 * @returns How many check-ins the platform lacks, and any organizer's connection that still has the token.
 */
export async function disconnect(db, id) {
  const left = await db.transaction(async (tx) => {
    const atRest = { silentSince: null, failure: null, failures: 0 };
    for (const one of await withChildren(tx, id)) {
      await updateConnection(tx, one, { token: null, holder: null, ...atRest });
      await notifyDoorsOfConnection(tx, one);
    }
    await oweVacuum(tx);
    const { platform = '', parentId } = (await findConnection(tx, id)) ?? {};
    const parent = parentId ? await findConnection(tx, parentId) : null;
    let unsent = 0;
    for (const { eventId, written } of ADAPTERS[platform].writing ? await eventsOf(tx, id) : [])
      unsent += await countUnsentEntries(tx, eventId, written);
    return { unsent, parent: parent?.token ? parent : null };
  });
  await clearFiles(db);
  return left;
}
