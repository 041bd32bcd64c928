/** Connects an event, a series or an organizer, and follows its dates and events as they come and go. */
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { PAST_AFTER } from '../../rules/limits.js';
import { isInUse } from '../db/platformRecords.js';
import {
  deleteConnection,
  findConnectionAt,
  insertConnection,
  insertLinkedEvent,
  listConnections,
  listLinkedEvents,
  updateConnection,
  updateLinkedEvent,
} from '../db/platforms.js';
import { deleteEvent } from '../domain/erasure/erasures.js';
import { createEvent } from '../domain/events/events.js';
import { resolveOrg } from '../domain/events/lookUp.js';
import { createOrg, hasOrgs } from '../domain/events/orgs.js';
import { Refusal } from '../refusal.js';
import { ADAPTERS } from './adapters.js';
import { createClient, PlatformFailure, REAL_CLOCK } from './client.js';
import { eventFields, followSetUp } from './setUp.js';

/** @import {Database, Transaction} from '../db/connection.js' */
/** @import {Queries} from '../db/queries.js' */
/** @import {Connection, LinkedEvent} from '../db/platforms.js' */
/** @import {Adapter, Place, SetUp} from './adapters.js' */
/** @typedef {Awaited<ReturnType<Adapter['readSetUp']>>} Reported */
/** @typedef {{org?: string, clock?: import('./client.js').Clock, signal?: AbortSignal}} Options With the adapter's own. */

const TOKEN = /^[!-~]{1,512}$/;
/** @type {Reported} An organizer has no tickets or doors of its own. */
const NOTHING = { shop: { terms: {}, leftOut: [] }, events: [] };

/** @type {(endsAt: number, now: number) => boolean} Such an event is not made, and no longer read. */
export const isLongPast = (endsAt, now) => now - endsAt > PAST_AFTER;

/**
 * Checks what the address names, and then makes its events with their doors. Their tickets come with the
 * first exchange. Connecting it again replaces the token, and makes any events and doors that are missing.
 * @param {Database} db
 * @param {{platform: string, place: Place, token: string, parentId?: string}} wanted
 * @param {Options} options
 * @returns {Promise<Pick<Connection, 'id' | 'place'>>}
 */
export async function connect(db, { platform, place: located, token, parentId }, options) {
  if (!TOKEN.test(token))
    throw new Refusal('invalid', 'A token is one word of letters and digits.');
  const { clock = REAL_CLOCK, org, signal } = options;
  const adapter = ADAPTERS[platform];
  const client = createClient(db, adapter, { place: located, token, clock, signal });
  const { place, address, orgName, asOf } = await adapter.inspect(client, located, options);
  const isOrganizer = place.whole === 'organizer';
  const terms = (await findConnectionAt(db, address))?.shop.terms;
  const reported = isOrganizer ? NOTHING : await adapter.readSetUp(client, place, terms);
  const counted = isOrganizer
    ? undefined
    : await adapter.countOrders?.(client, place, asOf - adapter.overlap);

  const connection = await db.transaction(async (tx) => {
    const [known, now] = [await findConnectionAt(tx, address), clock.now()];
    const orgId =
      known?.orgId ??
      ((await hasOrgs(tx)) ? (await resolveOrg(tx, org)).id : await createOrg(tx, org ?? orgName));
    if (org !== undefined && (await resolveOrg(tx, org)).id !== orgId)
      throw new Refusal('conflict', 'That event is already connected for another organization.');
    const whole = (await listConnections(tx)).find(
      (other) => other.place.whole === 'series' && address.startsWith(other.address),
    );
    if (!known && whole) {
      throw new Refusal(
        'conflict',
        `That date comes with its series. Connect ${whole.address} instead.`,
      );
    }

    const event =
      !known &&
      !place.whole &&
      (await createEvent(tx, { orgId, ...eventFields(reported.events[0]) }));
    const id = known?.id ?? (event ? event.id : randomUUID());
    const begun = {
      counted,
      asOf,
      checkedAsOf: asOf,
      checkFrom: asOf,
      checkedAt: now,
      sweptAt: now,
    };
    const reading = { ...(known?.reading ?? begun), sweep: isOrganizer ? null : { next: null } };
    // With no holder, an exchange that is under way with the old token ends at its next step.
    const fields = { token, place, shop: reported.shop, reading, made: [], holder: null };
    const eventId = place.whole ? null : id;
    if (known) await updateConnection(tx, id, fields);
    else
      await insertConnection(tx, {
        id,
        orgId,
        eventId,
        parentId: parentId ?? null,
        platform,
        address,
        heardAt: now,
        ...fields,
      });
    const stored = /** @type {Connection} */ (await findConnectionAt(tx, address));
    await updateConnection(tx, id, await followShop(tx, stored, reported, now));
    return stored;
  });

  if (isOrganizer) {
    for (const child of await childrenOf(db, connection.id))
      await db.transaction((tx) => updateConnection(tx, child.id, { token }));
    const saveMade = (/** @type {string[]} */ made) =>
      db.transaction((tx) => updateConnection(tx, connection.id, { made }));
    await followOrganizer(db, connection, { ...options, client, saveMade });
  }
  return connection;
}

/**
 * The events that are new, or of which the platform now says something else. A date that is connected
 * alone is left to that connection, and a series has an event of its own only for lists for all dates.
 * @param {Queries} db
 * @param {Connection} connection
 * @param {LinkedEvent[]} events
 * @param {Reported} reported
 * @param {number} now
 */
async function changedEvents(db, { place, made }, events, reported, now) {
  /** @type {{reported: SetUp, event?: LinkedEvent}[]} */
  const changed = [];
  for (const setUp of reported.events) {
    const { dateId = '', address = '', lists } = setUp;
    const event = events.find((one) => one.dateId === dateId);
    const isChanged = event
      ? !isDeepStrictEqual({ ...setUp, places: event.setUp.places }, event.setUp)
      : !place.whole ||
        (!made.includes(dateId) &&
          !isLongPast(eventFields(setUp).endsAt, now) &&
          (dateId ? !(await findConnectionAt(db, address)) : lists.length > 0));
    if (isChanged) changed.push({ reported: setUp, event });
  }
  return changed;
}

/** @type {(...args: Parameters<typeof changedEvents>) => Promise<boolean>} */
export const isUnchanged = async (db, connection, events, reported, now) =>
  isDeepStrictEqual(reported.shop, connection.shop) &&
  (await changedEvents(db, connection, events, reported, now)).length === 0;

/**
 * @param {Transaction} tx
 * @param {Connection} connection
 * @param {Reported} reported
 * @param {number} now
 * @returns {Promise<Partial<Connection>>} What to store with it.
 */
export async function followShop(tx, connection, reported, now) {
  const { id: connectionId, orgId, shop: last, reading } = connection;
  const events = await listLinkedEvents(tx, connectionId);
  const made = new Set([...connection.made, ...events.map(({ dateId }) => dateId)]);
  let needsFullRead = !isDeepStrictEqual(reported.shop.terms, last.terms);
  for (const { reported: next, event } of await changedEvents(
    tx,
    connection,
    events,
    reported,
    now,
  )) {
    const { dateId = '' } = next;
    const eventId =
      event?.eventId ??
      connection.eventId ??
      (await createEvent(tx, { orgId, ...eventFields(next) })).id;
    const setUp = await followSetUp(tx, eventId, { last: event?.setUp ?? null, reported: next });
    if (event) await updateLinkedEvent(tx, eventId, { setUp });
    else await insertLinkedEvent(tx, { eventId, connectionId, dateId, setUp });
    made.add(dateId);
    // The tickets of a date that is new all come as changes. Those of an older one have been passed over.
    needsFullRead ||= !event && (!dateId || last.dateIds.includes(dateId));
  }
  return {
    shop: reported.shop,
    made: [...made],
    reading: needsFullRead ? { ...reading, sweep: { next: null } } : reading,
  };
}

/**
 * A platform deletes nothing that it has sold tickets for. So an event that is in use stays, and a false
 * answer costs no record.
 * @param {Database} db
 * @param {string} eventId
 * @returns {Promise<boolean>} Whether it is gone.
 */
async function dropUnused(db, eventId) {
  if (await isInUse(db, eventId)) return false;
  await deleteEvent(db, eventId);
  return true;
}

/**
 * @param {Database} db
 * @param {Connection} series
 * @param {LinkedEvent[]} events
 * @returns {Promise<string[]>} What it has made, and still has.
 */
export async function dropDeletedDates(db, { shop, made }, events) {
  const kept = new Set(made);
  for (const { eventId, dateId } of events) {
    if (dateId && !shop.dateIds.includes(dateId) && (await dropUnused(db, eventId)))
      kept.delete(dateId);
  }
  return [...kept];
}

/** @type {(db: Queries, id: string) => Promise<Connection[]>} */
export const childrenOf = async (db, id) =>
  (await listConnections(db)).filter(({ parentId }) => parentId === id);

/**
 * Connects each of an organizer's events that is new, and drops those that it has deleted. One that was
 * connected alone keeps its own token. One that cannot be connected is named once the others are.
 * @param {Database} db
 * @param {Connection} organizer
 * @param {Options & {client: import('./client.js').Client, saveMade: (made: string[]) => Promise<unknown>}} options
 */
export async function followOrganizer(db, organizer, { client, saveMade, ...options }) {
  const { id: parentId, platform, orgId } = organizer;
  const token = /** @type {string} */ (organizer.token);
  const listed = (await ADAPTERS[platform].listEvents?.(client, organizer.place)) ?? [];
  const now = (options.clock ?? REAL_CLOCK).now();
  const made = new Set(organizer.made);
  /** @type {string | undefined} */
  let failure;

  for (const { place, address, endsAt } of listed) {
    if (made.has(address) || isLongPast(endsAt ?? now, now)) continue;
    const known = await findConnectionAt(db, address);
    try {
      if (!known || known.parentId === parentId)
        await connect(db, { platform, place, token, parentId }, { ...options, org: orgId });
      await saveMade([...made.add(address)]);
    } catch (error) {
      const isItsOwn =
        error instanceof Refusal ||
        (error instanceof PlatformFailure && [403, 404].includes(error.status ?? 0));
      if (!isItsOwn) throw error;
      failure ??= `${address} is not connected. ${error.message}`;
    }
  }

  for (const { id, address } of await childrenOf(db, parentId)) {
    if (listed.some((event) => event.address === address)) continue;
    for (const { eventId } of await listLinkedEvents(db, id)) await dropUnused(db, eventId);
    if ((await listLinkedEvents(db, id)).length > 0) continue;
    await db.transaction((tx) => deleteConnection(tx, id));
    made.delete(address);
    await saveMade([...made]);
  }
  if (failure) throw new PlatformFailure(failure);
}
