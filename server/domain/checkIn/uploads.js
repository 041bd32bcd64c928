/** Scans that a door decided alone. Their guests are inside, so the door need not be open now. */
import { isSameLabel } from '../../../rules/verdict.js';
import { findAccess, findSessionRules, listAccess, listPastRevocations } from '../../db/access.js';
import { listCheckpoints } from '../../db/sessions.js';
import { findUserById } from '../../db/users.js';
import { wasEverExit } from '../ledger/pastRules.js';
import { mayFetchList, mayScan } from '../people/access.js';
import { plainText } from '../text.js';
import { requireSameTimeline } from '../timeline/cursors.js';
import { believableTime } from '../times.js';
import { recordScans } from './checkIn.js';
import { nameFirstScanners } from './liveScans.js';
import { receiptsOf } from './receipts.js';
import { findLiveEvent, recoverDoor } from './recovery.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Access} from '../../db/access.js' */
/** @import {BatchItem} from '../../../rules/api.js' */
/** @import {Presentation} from './checkIn.js' */
/** @import {Answered} from './liveScans.js' */

/**
 * Who made some scans at a session, and the periods in which their access was revoked.
 * @typedef {object} Origin
 * @property {Presentation['session']} session
 * @property {string | null} userId
 * @property {string | null} deliveredBy
 * @property {{revokedAt: number, restoredAt: number}[]} revocations
 * @property {boolean} hasDoorReceipt
 * @property {boolean} isClosed The session is the caller's own, and they can no longer scan there.
 */

/**
 * @param {import('../../db/connection.js').Database} db
 * @param {{userId: string, orgId: string}} caller
 * @param {(BatchItem | null)[]} items Null for one that is malformed.
 * @param {{now: () => number, seen?: string | string[]}} context
 * @returns {Promise<{answers: (Answered | null)[], closedSessionIds: string[]}>} An answer is null
 *   where nothing was stored.
 */
export async function uploadScans(db, caller, items, { now: clock, seen }) {
  const receipts = await receiptsOf(db);
  return db.transaction(async (tx) => {
    const now = clock();
    await requireSameTimeline(tx, caller.orgId, seen);

    const held = await listAccess(tx, caller.userId);
    const origins = await originsOf(tx, items, { ...caller, held, receipts, now });
    const listable = held.filter((own) => mayFetchList(own, now)).map(({ eventId }) => eventId);
    const presentations = items.map((item, place) => {
      const origin = origins[place];
      if (!item || !origin) return null;
      return { ...present(item, origin, now), mayList: listable.includes(origin.session.eventId) };
    });

    const records = await recordScans(
      tx,
      presentations.filter((one) => one !== null),
      now,
    );
    const answers = presentations.map((presentation) => {
      const recorded = presentation && records.get(presentation);
      return recorded ? { ...recorded, mayList: presentation.mayList } : null;
    });
    const led = held.filter(({ isLead }) => isLead).map(({ sessionId }) => sessionId);
    await nameFirstScanners(
      tx,
      answers.flatMap((answer) => (answer && led.includes(answer.scan.sessionId) ? answer : [])),
    );
    const closed = origins.flatMap((origin) => (origin?.isClosed ? origin.session.sessionId : []));
    return { answers, closedSessionIds: [...new Set(closed)] };
  });
}

/** @typedef {{userId: string, orgId: string, held: Access[], receipts: import('./receipts.js').Receipts, now: number}} Uploader */

/**
 * @param {Transaction} tx
 * @param {(BatchItem | null)[]} items
 * @param {Uploader} uploader
 */
async function originsOf(tx, items, uploader) {
  /** @type {Map<string, Origin | null>} */
  const found = new Map();
  const origins = [];
  for (const item of items) {
    const { madeBy, sessionId, checkpoint, direction, doorReceipt } = item ?? {};
    const key = JSON.stringify([madeBy, sessionId, checkpoint, direction, doorReceipt]);
    if (!found.has(key)) found.set(key, item && (await findOrigin(tx, item, uploader)));
    origins.push(found.get(key) ?? null);
  }
  return origins;
}

/**
 * Anyone may deliver their own scans, and whoever now works at an event those of a colleague. Where a
 * restore has lost the door, the account or the assignment, the door's receipt stands in for them.
 * @param {Transaction} tx
 * @param {BatchItem} item
 * @param {Uploader} uploader
 * @returns {Promise<Origin | null>}
 */
async function findOrigin(tx, item, { userId: callerId, orgId, held, receipts, now }) {
  const [claimedId, sessionId] = [item.madeBy ?? callerId, item.sessionId].map(plainText);
  const opened = receipts.openDoor(item.doorReceipt);
  const isItsDoor = opened?.session.id === sessionId && opened.staff.orgId === orgId;
  const door = isItsDoor && (await findLiveEvent(tx, opened.session.eventId)) ? opened : null;

  const userId = door
    ? await recoverDoor(tx, door)
    : ((await findUserById(tx, claimedId))?.id ?? null);
  const access = userId ? await findAccess(tx, userId, sessionId) : null;
  const session = access ?? ((door || !userId) && (await findSessionRules(tx, sessionId)));
  const deliveredBy = userId === callerId ? null : callerId;
  if (!session || (deliveredBy && !held.some(({ eventId }) => eventId === session.eventId)))
    return null;

  const atScanTime = await doorAtScanTime(tx, session, item, door?.session.exit);
  return (
    atScanTime && {
      session: atScanTime,
      userId,
      deliveredBy,
      revocations: access ? await revocationsOf(tx, access, door?.grantedAt) : [],
      hasDoorReceipt: door !== null,
      isClosed: !deliveredBy && !(access && mayScan(access, now)),
    }
  );
}

/**
 * @param {Transaction} tx
 * @param {Access} access
 * @param {number | null} [grantedAt] From a receipt. It may show that access was given back, where a restore has lost that.
 */
async function revocationsOf(tx, { id, revokedAt }, grantedAt) {
  const past = await listPastRevocations(tx, id);
  const all = revokedAt === null ? past : [...past, { revokedAt, restoredAt: Infinity }];
  return all.map((period) =>
    grantedAt && period.revokedAt < grantedAt && grantedAt < period.restoredAt
      ? { ...period, restoredAt: grantedAt }
      : period,
  );
}

/**
 * A door may have moved on to the next day's checkpoint, or have turned from an exit into an
 * entrance, before its scans arrive. A checkpoint counts only if a door of the event has had it.
 * @param {Transaction} tx
 * @param {Origin['session']} session
 * @param {BatchItem} claimed
 * @param {boolean} [wasExit] By its receipt.
 * @returns {Promise<Origin['session'] | null>} Null for a way out at a door that never was an exit.
 */
async function doorAtScanTime(tx, session, claimed, wasExit) {
  const exit = claimed.direction ? claimed.direction === 'out' : session.exit;
  if (exit && !session.exit && !wasExit && !(await wasEverExit(tx, session))) return null;
  const { checkpoint: name = session.checkpoint } = claimed;
  const known =
    name === session.checkpoint ? [] : ['', ...(await listCheckpoints(tx, session.eventId))];
  const checkpoint = known.find((other) => isSameLabel(other, name)) ?? session.checkpoint;
  return { ...session, checkpoint, exit };
}

/**
 * @param {BatchItem} item
 * @param {Origin} origin
 * @param {number} now
 * @returns {Omit<Presentation, 'mayList'>}
 */
function present(item, origin, now) {
  const { outcome = 'provisional', resent } = item;
  const { session, userId, deliveredBy, hasDoorReceipt } = origin;
  const undoneAt = item.undoneAt ? believableTime(item.undoneAt, now) : null;
  return {
    scanId: plainText(item.scanId),
    rawCode: item.rawCode,
    deviceId: plainText(item.deviceId),
    scannedAt: believableTime(item.scannedAt, now),
    source: item.source ?? null,
    people: item.people,
    session,
    userId,
    deliveredBy,
    hasDoorReceipt,
    access: accessWhenScanned(item, origin, now),
    shown: {
      outcome,
      mode: resent?.mode ?? 'offline',
      unconfirmed: item.unconfirmed ?? false,
      undoneAt: undoneAt !== null && wasRevoked(origin, undoneAt) ? null : undoneAt,
    },
  };
}

/**
 * A phone's clock alone never refuses a scan, so the door's hours are checked only when the
 * phone itself said that the door was closed.
 * @param {BatchItem} item
 * @param {Origin} origin
 * @param {number} now
 * @returns {Presentation['access']}
 */
function accessWhenScanned({ scannedAt, outcome }, origin, now) {
  const at = Math.min(Date.parse(scannedAt), now);
  if (wasRevoked(origin, at)) return 'access_revoked';
  const wasOpen = mayScan({ ...origin.session, revokedAt: null }, at);
  return outcome === 'session_closed' && !wasOpen ? 'door_closed' : 'granted';
}

/**
 * @param {Origin} origin
 * @param {number} at
 */
const wasRevoked = ({ revocations }, at) =>
  revocations.some(({ revokedAt, restoredAt }) => revokedAt <= at && at < restoredAt);
