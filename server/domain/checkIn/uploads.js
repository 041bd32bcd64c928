/** Scans that a door decided alone. Their guests are inside, so the door need not be open now. */
import { isSameLabel, REASONS } from '../../../rules/verdict.js';
import {
  findAccess,
  findSessionOfDeleted,
  listAccess,
  listPastRevocations,
} from '../../db/access.js';
import { findSession, listCheckpoints } from '../../db/sessions.js';
import { wasEverExit } from '../ledger/pastRules.js';
import { mayFetchList, mayScan } from '../people/access.js';
import { plainText } from '../text.js';
import { requireSameTimeline } from '../timeline/cursors.js';
import { believableTime } from '../times.js';
import { recordScans } from './checkIn.js';
import { nameFirstScanners } from './liveScans.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Access} from '../../db/access.js' */
/** @import {BatchItem} from '../../../rules/api.js' */
/** @import {Presentation} from './checkIn.js' */
/** @import {Answered} from './liveScans.js' */

/**
 * Who made some scans at a session, and the spells in which their access was revoked.
 * @typedef {object} Origin
 * @property {Presentation['session']} session
 * @property {string | null} userId
 * @property {string | null} deliveredBy
 * @property {{revokedAt: number, restoredAt: number}[]} revocations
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
export function uploadScans(db, caller, items, { now: clock, seen }) {
  return db.transaction(async (tx) => {
    const now = clock();
    await requireSameTimeline(tx, caller.orgId, seen);

    const held = await listAccess(tx, caller.userId);
    const origins = await originsOf(tx, items, { userId: caller.userId, held, now });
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

/** @typedef {{userId: string, held: Access[], now: number}} Uploader */

/**
 * @param {Transaction} tx
 * @param {(BatchItem | null)[]} items
 * @param {Uploader} uploader
 */
function originsOf(tx, items, uploader) {
  /** @type {Map<string, Promise<Origin | null>>} */
  const found = new Map();
  return Promise.all(
    items.map((item) => {
      if (!item) return null;
      const makerId = plainText(item.madeBy ?? uploader.userId);
      const key = JSON.stringify([makerId, item.sessionId, item.checkpoint, item.direction]);
      if (!found.has(key)) {
        const origin = sessionIdOf(tx, item, uploader)
          .then((sessionId) => findOrigin(tx, makerId, sessionId, uploader))
          .then((known) => known && doorAtScanTime(tx, known, item));
        found.set(key, origin);
      }
      return found.get(key) ?? null;
    }),
  );
}

/**
 * A door that a restore has lost comes back under another id when the organizer adds it again.
 * @param {Transaction} tx
 * @param {BatchItem} item
 * @param {Uploader} uploader
 */
async function sessionIdOf(tx, { sessionId, eventId, doorLabel = '' }, { held }) {
  const id = plainText(sessionId);
  if (held.some((door) => door.sessionId === id) || (await findSession(tx, id))) return id;
  const again = held.find(
    (door) => door.eventId === eventId && isSameLabel(door.doorLabel, doorLabel),
  );
  return again?.sessionId ?? id;
}

/**
 * Anyone may deliver their own scans, and whoever now works at an event those of a colleague.
 * @param {Transaction} tx
 * @param {string} makerId
 * @param {string} sessionId
 * @param {Uploader} uploader
 * @returns {Promise<Origin | null>}
 */
async function findOrigin(tx, makerId, sessionId, { userId, held, now }) {
  const deliveredBy = makerId === userId ? null : userId;
  const access = await findAccess(tx, makerId, sessionId);
  const session = access ?? (deliveredBy && (await findSessionOfDeleted(tx, makerId, sessionId)));
  if (!session) return null;
  if (deliveredBy && !held.some(({ eventId }) => eventId === session.eventId)) return null;
  if (!access) return { session, userId: null, deliveredBy, revocations: [], isClosed: false };

  const revocations = await listPastRevocations(tx, access.id);
  const { revokedAt } = access;
  if (revokedAt !== null) revocations.push({ revokedAt, restoredAt: Infinity });
  const isClosed = !deliveredBy && !mayScan(access, now);
  return { session, userId: makerId, deliveredBy, revocations, isClosed };
}

/**
 * A door may have moved on to the next day's checkpoint, or have turned from an exit into an
 * entrance, before its scans arrive. A checkpoint counts only if a door of the event has had it.
 * @param {Transaction} tx
 * @param {Origin} origin
 * @param {BatchItem} claimed
 * @returns {Promise<Origin | null>} Null for a way out at a door that never was an exit.
 */
async function doorAtScanTime(tx, origin, claimed) {
  const { session } = origin;
  const exit = claimed.direction ? claimed.direction === 'out' : session.exit;
  if (exit && !session.exit && !(await wasEverExit(tx, session))) return null;
  const { checkpoint: name = session.checkpoint } = claimed;
  const known =
    name === session.checkpoint ? [] : ['', ...(await listCheckpoints(tx, session.eventId))];
  const checkpoint = known.find((other) => isSameLabel(other, name)) ?? session.checkpoint;
  return { ...origin, session: { ...session, checkpoint, exit } };
}

/**
 * @param {BatchItem} item
 * @param {Origin} origin
 * @param {number} now
 * @returns {Omit<Presentation, 'mayList'>}
 */
function present(item, origin, now) {
  const { outcome = 'provisional', reason, resent } = item;
  const { session, userId, deliveredBy } = origin;
  const claimedUndo = item.undoneAt ?? resent?.undoneAt;
  const undoneAt = claimedUndo ? believableTime(claimedUndo, now) : null;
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
    access: accessWhenScanned(item, origin, now),
    shown: {
      outcome,
      reason: reason && REASONS[reason] === outcome ? reason : undefined,
      mode: resent?.mode ?? 'offline',
      unconfirmed: item.unconfirmed ?? false,
      isResent: resent !== undefined,
      undoneAt: undoneAt !== null && wasRevoked(origin, undoneAt) ? null : undoneAt,
    },
  };
}

/**
 * A phone's clock alone never refuses a scan, so the door's hours count only to bear out a phone
 * that itself said that the door was closed.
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
