/**
 * After a restore, phones hand back the receipts of scans that a server once answered. Each is recorded
 * as it was. It needs no sign-in, and no set-up but its event.
 */
import { isDeepStrictEqual } from 'node:util';
import { isGreen, makesEntry } from '../../../rules/verdict.js';
import { isDeleted } from '../../db/erasure.js';
import { findEvent } from '../../db/events.js';
import { findSession, insertRecoveredSession } from '../../db/sessions.js';
import { findCodesElsewhere } from '../../db/tickets.js';
import { findUser, findUserById, insertRecoveredUser } from '../../db/users.js';
import { spellCheckpoint } from '../ledger/checkpoints.js';
import { openLedger } from '../ledger/ledger.js';
import { closeLedger } from './checkIn.js';
import { receiptsOf } from './receipts.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ledger} from '../ledger/ledger.js' */
/** @import {DoorFact, ScanFact} from './receipts.js' */
/** @typedef {{scan: ScanFact, at: number, door: DoorFact | null}} Fact */

/**
 * @param {Database} db
 * @param {import('../../../rules/api.js').HandedBack[]} items
 * @param {() => number} now
 * @returns {Promise<(import('./checkIn.js').Recorded | null)[]>} Null where nothing could be stored.
 */
export async function recoverScans(db, items, now) {
  const receipts = await receiptsOf(db);
  const facts = items.map(({ receipt, doorReceipt }) => {
    const [fact, door] = [receipts.openScan(receipt), receipts.openDoor(doorReceipt)];
    const isItsDoor =
      door?.session.id === fact?.scan.sessionId && door?.staff.id === fact?.scan.userId;
    return fact && { ...fact, door: isItsDoor ? door : null };
  });
  const genuine = facts.filter((fact) => fact !== null);
  // Anyone can send a made-up receipt, and that must not cost the doors a write.
  if (genuine.length === 0) return facts.map(() => null);

  return db.transaction(async (tx) => {
    /** @type {Map<string, import('./checkIn.js').Recorded>} */
    const records = new Map();
    for (const eventId of new Set(genuine.map(({ scan }) => scan.eventId))) {
      const ofEvent = genuine.filter(({ scan }) => scan.eventId === eventId);
      for (const record of await recordFacts(tx, eventId, ofEvent, now()))
        records.set(record.scan.id, record);
    }
    return facts.map((fact) => records.get(fact?.scan.id ?? '') ?? null);
  });
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {Fact[]} facts
 * @param {number} now
 */
async function recordFacts(tx, eventId, facts, now) {
  const event = await findLiveEvent(tx, eventId);
  if (!event) return [];
  /** @type {Fact[]} */
  const placed = [];
  for (const fact of facts) {
    const scan = await fitToDatabase(tx, fact, event.orgId);
    if (scan) placed.push({ ...fact, scan });
  }

  const scanIds = placed.map(({ scan }) => scan.id);
  const ledger = await openLedger(tx, eventId, {
    scanIds,
    codes: placed.flatMap(({ scan }) => scan.code ?? []),
    earliest: placed.reduce((first, { scan }) => Math.min(first, scan.scannedAt), now),
    now,
  });
  const taken = placed.filter((fact) => recordFact(ledger, fact)).map(({ scan }) => scan.id);
  return await closeLedger(tx, eventId, ledger, { scanIds: taken, now });
}

/**
 * @param {Ledger} ledger
 * @param {Fact} fact
 * @returns {boolean} False if its id is another scan's.
 */
function recordFact(ledger, { scan, at }) {
  const known = ledger.scan(scan.id);
  if (known && known.sessionId !== scan.sessionId) return false;

  const listed = ledger.ticket(scan.code ?? '');
  const wasLookedUp = scan.verdict !== 'session_closed' || makesEntry(scan.outcome, scan.reason);
  const isTakenOver = isGreen(scan.outcome) && scan.reason !== 'replaced';
  const ticket = listed && isTakenOver ? ledger.successorOf(listed) : listed;
  const place =
    ticket && wasLookedUp ? { ticketId: ticket.id, code: ticket.code } : { ticketId: null };
  /** @type {Scan} */
  const fact = { ...scan, ...place, version: 0, conflict: null };
  if (!known) {
    ledger.writeRecovered(fact, at);
    return true;
  }

  // An older receipt must not remove an undo, a settlement or a report that is stored.
  const isReport = known.mode === 'online' && fact.mode === 'offline';
  // Nor may it settle a conflict that was raised since, over an entry that its server lacked.
  const isOutdated = (fact.entriesKnown ?? 0) < (known.entriesKnown ?? 0);
  const { userId, deviceId } = known;
  const merged = {
    ...(isReport ? { ...fact, userId, deviceId } : known),
    unconfirmed: known.unconfirmed || fact.unconfirmed,
    settledAt: known.settledAt ?? (isOutdated ? null : fact.settledAt),
    undoneAt: known.undoneAt ?? fact.undoneAt,
    undoneBy: (known.undoneAt === null ? fact : known).undoneBy,
  };
  if (!isDeepStrictEqual(merged, known)) ledger.writeRecovered(merged, at);
  return true;
}

/**
 * Makes sure that what a scan names is there, and leaves out of it what has been erased since.
 * @param {Transaction} tx
 * @param {Fact} fact
 * @param {string} orgId
 * @returns {Promise<ScanFact | null>} Null if its door is lost, and it came with no receipt of that.
 */
async function fitToDatabase(tx, { scan, door }, orgId) {
  const { eventId, sessionId, code } = scan;
  const userId = door
    ? await recoverDoor(tx, door)
    : ((await findUserById(tx, scan.userId ?? ''))?.id ?? null);
  if (!door && !(await findSession(tx, sessionId))) return null;
  /** @param {string | null} id */
  const colleague = async (id) =>
    id && id === scan.userId ? (userId ?? '') : id && (await isDeleted(tx, id)) ? '' : id;
  const isCodeErased =
    code &&
    scan.reason === 'other_event' &&
    (await findCodesElsewhere(tx, { orgId, eventId }, [code])).length === 0;
  return {
    ...scan,
    userId,
    deviceId: userId && scan.deviceId,
    deliveredBy: await colleague(scan.deliveredBy),
    undoneBy: await colleague(scan.undoneBy),
    code: isCodeErased ? null : code,
    checkpoint: await spellCheckpoint(tx, eventId, scan.checkpoint),
  };
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @returns Null also for an event that is half deleted.
 */
export const findLiveEvent = async (tx, eventId) =>
  (await isDeleted(tx, eventId)) ? null : findEvent(tx, eventId);

/**
 * Adds the door, its checkpoint and the account of a door receipt, where the database lacks them. They
 * only name scans: nobody gains a sign-in or an assignment by it.
 * @param {Transaction} tx
 * @param {DoorFact} door Of an event that is there.
 * @returns {Promise<string | null>} The account that has these scans now. Null if it has been deleted.
 */
export async function recoverDoor(tx, { session, staff }) {
  const checkpoint = await spellCheckpoint(tx, session.eventId, session.checkpoint);
  if (!(await findSession(tx, session.id)))
    await insertRecoveredSession(tx, { ...session, checkpoint });
  if (await findUserById(tx, staff.id)) return staff.id;
  if (await isDeleted(tx, staff.id)) return null;
  if (await insertRecoveredUser(tx, staff)) return staff.id;
  // The organizer has added the account again, under a new id.
  const again = await findUser(tx, staff.email);
  return again?.orgId === staff.orgId ? again.id : null;
}
