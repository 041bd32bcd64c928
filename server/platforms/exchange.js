/** One exchange with a connection's platform: read what has changed, send the doors' entries, and go on reading in full. */
import { randomUUID } from 'node:crypto';
import { listDueEvents } from '../db/platformRecords.js';
import { findConnection, listLinkedEvents, updateConnection } from '../db/platforms.js';
import { notifyDoors } from '../domain/timeline/setUpChanges.js';
import { Refusal } from '../refusal.js';
import { ADAPTERS } from './adapters.js';
import { createClient, PlatformFailure, REAL_CLOCK } from './client.js';
import { dropDeletedDates, followOrganizer, followShop, isUnchanged } from './following.js';
import { splitByEvent, takeTickets } from './pull.js';
import { sendEntries } from './sending.js';

/** @import {Database, Transaction} from '../db/connection.js' */
/** @import {Connection, LinkedEvent} from '../db/platforms.js' */
/** @import {Link, PlatformTicket} from './adapters.js' */

/**
 * How far a connection's tickets have been read. The first three are by the platform's clock.
 * @typedef {object} Reading
 * @property {number} asOf Changes are known up to here.
 * @property {number} checkedAsOf What `asOf` was after the last thorough read.
 * @property {number} checkFrom What it was after the one before. A thorough read begins here, and so
 *   finds a change that the platform was slow to commit, or that an empty answer hid.
 * @property {number} checkedAt When the last thorough read was, which also reads the set-up.
 * @property {{next: any} | null} sweep Where a read of all tickets has got to.
 * @property {number} sweptAt
 * @property {Count} [counted] Of the orders that are older than the next thorough read looks back.
 */

/** @typedef {{before: number, count: number}} Count How many orders the platform had from before a time. */

/**
 * @typedef {object} ExchangeOptions
 * @property {boolean} [isThorough] By default, once a minute.
 * @property {boolean} [readsAll] Begins a read of all tickets.
 * @property {(connection: Connection) => boolean} [isWanted] Asked once nobody else can begin one.
 * @property {Record<string, any>} [memory]
 * @property {(share: number) => void} [onProgress]
 * @property {AbortSignal} [signal]
 * @property {import('./client.js').Clock} [clock]
 */

/** An exchange holds its connection this long at a time, so a killed one is soon taken over. */
const HOLD = 9000;
const THOROUGH_EVERY = 60_000;

/**
 * A hold that ends too far ahead was taken before the clock was put back.
 * @param {Pick<Connection, 'heldUntil'>} connection
 * @param {number} now
 */
export const isHeld = ({ heldUntil }, now) => heldUntil > now && heldUntil <= now + 10 * HOLD;

export const notConnected = () =>
  new Refusal('not_found', 'That event is not connected to a platform.');

/**
 * Any other error's message might quote a name or a code.
 * @param {any} error
 */
export const describeFailure = (error) =>
  error instanceof PlatformFailure || error instanceof Refusal
    ? error.message
    : `The exchange failed on this server (${error.code ?? error.name}).`;

/**
 * @param {Database} db
 * @param {string} id The connection's.
 * @param {ExchangeOptions} [options]
 * @returns What it did, or null if another exchange is under way. A failure is stored, and thrown.
 */
export async function exchange(db, id, options = {}) {
  const { clock = REAL_CLOCK, isWanted = () => true, signal } = options;
  const holder = randomUUID();
  const connection = await db.transaction(async (tx) => {
    const [found, now] = [await findConnection(tx, id), clock.now()];
    if (!found?.token) throw notConnected();
    if (isHeld(found, now) || !isWanted(found)) return null;
    await updateConnection(tx, id, { holder, heldUntil: now + HOLD, triedAt: now });
    return found;
  });
  if (!connection) return null;

  const ended = new AbortController();
  const end = () => ended.abort(signal?.reason);
  signal?.addEventListener('abort', end);
  if (signal?.aborted) end();

  /** @type {Save} */
  async function save(fields, alongside) {
    const saved = await db.transaction(async (tx) => {
      if (!(await updateConnection(tx, id, { heldUntil: clock.now() + HOLD }, holder)))
        throw new Refusal('conflict', 'The event was connected or disconnected meanwhile.');
      const all = { ...fields, ...(await alongside?.(tx)) };
      if (Object.keys(all).length > 0) await updateConnection(tx, id, all);
      return all;
    });
    Object.assign(/** @type {Connection} */ (connection), saved);
  }

  const renewal = setInterval(() => save({}).catch((error) => ended.abort(error)), HOLD / 3);
  const steps = exchangeSteps(db, connection, save, { ...options, clock, signal: ended.signal });
  /** @type {Partial<Connection>} */
  let outcome = { failures: connection.failures + 1 };
  try {
    await steps.readChanges();
    outcome = { failures: 0, heardAt: clock.now(), silentSince: null };
    // A platform that takes no entries must not keep the rest of its tickets from the doors.
    await steps.send().finally(steps.readAll);
    outcome.failure = null;
    return steps.done;
  } catch (error) {
    if (ended.signal.aborted) {
      outcome = {};
      throw ended.signal.reason;
    }
    outcome.failure = describeFailure(error);
    throw error;
  } finally {
    clearInterval(renewal);
    signal?.removeEventListener('abort', end);
    await db.transaction(async (tx) => {
      const wasSilent = (await findConnection(tx, id))?.silentSince;
      const fields = { ...outcome, holder: null, heldUntil: 0 };
      const isSaved = await updateConnection(tx, id, fields, holder);
      if (isSaved && wasSilent && outcome.heardAt) await notifyDoorsOfConnection(tx, id);
    });
  }
}

/** @type {(tx: Transaction, connectionId: string) => Promise<void>} */
export const notifyDoorsOfConnection = async (tx, connectionId) =>
  notifyDoors(
    tx,
    (await listLinkedEvents(tx, connectionId)).map(({ eventId }) => eventId),
  );

/**
 * Stores progress, with any other work in the same commit. It fails if the hold has been lost.
 * @typedef {(fields: Partial<Connection>, alongside?: (tx: Transaction) => Promise<Partial<Connection> | void>) => Promise<void>} Save
 */

/**
 * @param {Database} db
 * @param {Connection} connection
 * @param {Save} save
 * @param {ExchangeOptions & {clock: import('./client.js').Clock}} options
 */
function exchangeSteps(db, connection, save, options) {
  const { clock, signal, onProgress, memory = {} } = options;
  const { place } = connection;
  const adapter = ADAPTERS[connection.platform];
  const { now } = clock;
  const token = /** @type {string} */ (connection.token);
  const client = createClient(db, adapter, { place, token, signal, clock });
  /** Other work stops here, in time for the next read of changes. */
  let deadline = now() + adapter.pollEvery;
  const isOutOfTime = () => now() >= deadline;
  const done = { added: 0, changed: 0, sent: 0, refused: 0 };

  /** @type {() => Reading} */
  const reading = () => connection.reading;
  /** @param {Partial<Reading>} changes */
  const readingWith = (changes) => ({ reading: { ...reading(), ...changes } });

  if (place.whole === 'organizer') {
    const nothing = async () => {};
    const readChanges = () =>
      followOrganizer(db, connection, {
        client,
        clock,
        signal,
        saveMade: (made) => save({ made }),
      });
    return { readChanges, send: nothing, readAll: nothing, done };
  }

  /** @type {LinkedEvent[]} */
  let events = [];
  /** @type {Link} */
  const link = { client, place, memory, shop: () => connection.shop, refresh };

  async function refresh() {
    const reported = await adapter.readSetUp(client, place, connection.shop.terms);
    if (await isUnchanged(db, connection, events, reported, now())) return;
    await save({}, (tx) => followShop(tx, connection, reported, now()));
    // A step that is under way keeps its own event, so that must see the changes too.
    events = (await listLinkedEvents(db, connection.id)).map((event) =>
      Object.assign(events.find(({ eventId }) => eventId === event.eventId) ?? {}, event),
    );
  }

  /**
   * @param {LinkedEvent} event
   * @param {PlatformTicket[]} tickets
   * @param {number} [written]
   */
  async function takeFor(event, tickets, written = event.written) {
    // An answer that is older than another exchange's must not be applied.
    await save({});
    const { eventId, setUp } = event;
    const { added, changed } = await takeTickets(db, tickets, {
      eventId,
      adapter,
      setUp,
      written,
      now,
      readSetUpAgain: () => refresh().then(() => event.setUp),
    });
    done.added += added;
    done.changed += changed;
  }

  /** @param {PlatformTicket[]} page */
  async function take(page) {
    for (const { event, tickets } of await splitByEvent(db, events, page))
      await takeFor(event, tickets);
  }

  /**
   * A long transaction at the platform, such as an import, can commit orders that are older than any
   * read of changes looks back. Their count then differs, which starts a read of all tickets.
   * @param {number} before Where the next thorough read will begin.
   */
  async function checkCount(before) {
    // In this order, a commit between the two calls is noticed by the second.
    const next = await adapter.countOrders?.(client, place, before);
    const last = reading().counted;
    const again = last && (await adapter.countOrders?.(client, place, last.before));
    const isCountAsExpected = !next || (again && again.count === last.count);
    if (!isCountAsExpected) await save(readingWith({ sweep: { next: null }, counted: next }));
    return next;
  }

  async function readChanges() {
    events = await listLinkedEvents(db, connection.id);
    const { checkedAt, checkFrom, checkedAsOf } = reading();
    const isThorough = options.isThorough ?? Math.abs(now() - checkedAt) >= THOROUGH_EVERY;
    if (isThorough) {
      for (const name of Object.keys(memory)) delete memory[name];
      await refresh();
    }
    if (options.readsAll) await save(readingWith({ sweep: { next: null } }));
    const counted = isThorough ? await checkCount(checkedAsOf - adapter.overlap) : undefined;
    const since = (isThorough ? checkFrom : reading().asOf) - adapter.overlap;
    let page = await adapter.readPage(link, since, null);
    const { asOf } = page;
    await take(page.tickets);
    while (page.next) await take((page = await adapter.readPage(link, since, page.next)).tickets);
    const checked = isThorough && {
      checkedAt: now(),
      checkedAsOf: asOf,
      checkFrom: checkedAsOf,
      counted,
    };
    await save(readingWith({ asOf, ...checked }));
    if (isThorough && place.whole)
      await save({ made: await dropDeletedDates(db, connection, events) });
    deadline = Math.max(deadline, now() + adapter.pollEvery / 2);
  }

  async function readAll() {
    if (!reading().sweep && now() - reading().sweptAt >= (adapter.readAllEvery ?? Infinity))
      await save(readingWith({ sweep: { next: null } }));

    for (let begun; (begun = reading().sweep);) {
      const page = await adapter.readPage(link, null, begun.next).catch(async (error) => {
        // The place that it had got to may be gone.
        if ([400, 404].includes(error.status)) await save(readingWith({ sweep: { next: null } }));
        throw error;
      });
      await take(page.tickets);
      // Do not save progress if a change of set-up restarted the full read.
      if (reading().sweep === begun) {
        await save(readingWith({ sweep: page.next ? { next: page.next } : null, sweptAt: now() }));
        onProgress?.(page.share);
      }
      if (isOutOfTime()) return;
    }
  }

  async function send() {
    const due = await listDueEvents(db, connection.id, now());
    events = await listLinkedEvents(db, connection.id);
    const waiting = events.filter(
      ({ eventId, version, written }) => version > written || due.includes(eventId),
    );
    for (const event of waiting) {
      const take = takeFor.bind(null, event);
      await sendEntries(db, { event, adapter, link, save, take, done, now, isOutOfTime });
      if (isOutOfTime()) return;
    }
  }

  return { readChanges, send, readAll, done };
}
