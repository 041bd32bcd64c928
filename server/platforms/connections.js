/** Connecting an event to a platform, one exchange on request, and disconnecting. */
import { randomUUID } from 'node:crypto';
import { oweVacuum } from '../db/erasure.js';
import { insertOrg, listOrgs } from '../db/orgs.js';
import {
  findConnection,
  findConnectionAt,
  insertConnection,
  listDueEntries,
  makeRetriesDue,
  updateConnection,
} from '../db/platforms.js';
import { findHead } from '../db/versions.js';
import { clearFiles } from '../domain/erasure/files.js';
import { createEvent } from '../domain/events/events.js';
import { resolveOrg } from '../domain/events/lookUp.js';
import { checkLabel } from '../domain/text.js';
import { requireEvent, tellDoors } from '../domain/timeline/setUpChanges.js';
import { Refusal } from '../refusal.js';
import { ADAPTERS } from './adapters.js';
import { createClient, REAL_CLOCK } from './client.js';
import { exchange, firstReading } from './exchange.js';
import { eventFields, followSetUp } from './setUp.js';

/** @import {Database, Transaction} from '../db/connection.js' */

const TOKEN = /^[!-~]{1,512}$/;
const RETRY_HOLD = 50;

/**
 * Checks the platform's event, and then makes ours with its doors. Its tickets come with the first
 * exchange. Connecting the same event again replaces the token, and makes any doors that are missing.
 * @param {Database} db
 * @param {{platform: string, place: import('./adapters.js').Place, token: string}} wanted
 * @param {{org?: string, yes?: boolean, clock?: import('./client.js').Clock}} options With the adapter's own.
 * @returns {Promise<string>} The event's id.
 */
export async function connectEvent(db, { platform, place: located, token }, options) {
  if (!TOKEN.test(token))
    throw new Refusal('invalid', 'A token is one word of letters and digits.');
  const { clock = REAL_CLOCK, org, yes: takesAll } = options;
  const adapter = ADAPTERS[platform];
  const client = createClient(db, adapter, { place: located, token, clock });
  const { place, address, orgName, asOf } = await adapter.inspect(client, located, options);
  const terms = (await findConnectionAt(db, address))?.setUp.terms;
  const said = await adapter.readSetUp(client, place, terms);
  const counted = await adapter.countOrders?.(client, place, asOf - adapter.overlap);

  return db.transaction(async (tx) => {
    const [known, now] = [await findConnectionAt(tx, address), clock.now()];
    const event = known
      ? await requireEvent(tx, known.eventId)
      : await createEvent(tx, { orgId: await chooseOrg(tx, org, orgName), ...eventFields(said) });
    if (known && org !== undefined && (await resolveOrg(tx, org)).id !== event.orgId) {
      throw new Refusal('conflict', 'That event is already connected for another organization.');
    }

    const eventId = event.id;
    const setUp = await followSetUp(tx, eventId, { last: known?.setUp ?? null, said, takesAll });
    const reading = known
      ? { ...known.reading, sweep: { next: null } }
      : firstReading(asOf, now, counted);
    // With no holder, an exchange that is under way with the old token ends at its next step.
    const fields = { token, place, setUp, reading, holder: null };
    if (known) await updateConnection(tx, eventId, fields);
    else await insertConnection(tx, { eventId, platform, address, heardAt: now, ...fields });
    return eventId;
  });
}

/**
 * @param {Transaction} tx
 * @param {string | undefined} wanted
 * @param {string} platformName What the platform calls the organizer.
 */
async function chooseOrg(tx, wanted, platformName) {
  const orgs = await listOrgs(tx);
  if (orgs.length === 0) {
    const org = {
      id: randomUUID(),
      name: checkLabel(wanted ?? platformName, "An organization's name"),
    };
    await insertOrg(tx, org);
    return org.id;
  }
  if (wanted !== undefined) return (await resolveOrg(tx, wanted)).id;
  if (orgs.length === 1) return orgs[0].id;
  const names = orgs.map(({ name }) => name).join(', ');
  throw new Refusal('invalid', `There are several organizations. Name one with --org: ${names}.`);
}

/**
 * Exchanges until all tickets are read and the entries made so far are sent. It takes turns with
 * any server that is doing the same.
 * @param {Database} db
 * @param {string} eventId
 * @param {import('./exchange.js').ExchangeOptions} [options]
 */
export async function syncEvent(db, eventId, { isThorough = true, readsAll, ...options } = {}) {
  const total = { added: 0, changed: 0, sent: 0, refused: 0 };
  const version = (await findHead(db, eventId))?.version ?? 0;
  const memory = options.memory ?? {};
  if (isThorough) await db.transaction((tx) => makeRetriesDue(tx, eventId));
  for (;;) {
    const done = await exchange(db, eventId, { ...options, isThorough, readsAll, memory });
    if (!done) {
      await (options.clock ?? REAL_CLOCK).sleep(RETRY_HOLD);
      continue;
    }
    isThorough = readsAll = false;
    for (const name of /** @type {(keyof typeof total)[]} */ (Object.keys(total)))
      total[name] += done[name];
    const { written = version, reading } = (await findConnection(db, eventId)) ?? {};
    const due = await listDueEntries(db, eventId, 0);
    if (written >= version && !reading?.sweep && due.length === 0) return total;
  }
}

/**
 * Forgets the token. The event, its tickets and how far each side has been heard all stay.
 * @param {Database} db
 * @param {string} eventId
 */
export async function disconnectEvent(db, eventId) {
  await db.transaction(async (tx) => {
    if (!(await findConnection(tx, eventId)))
      throw new Refusal('not_found', 'That event is not connected to a platform.');
    const atRest = { silentSince: null, failure: null, failures: 0 };
    await updateConnection(tx, eventId, { token: null, holder: null, ...atRest });
    await tellDoors(tx, [eventId]);
    await oweVacuum(tx);
  });
  await clearFiles(db);
}
