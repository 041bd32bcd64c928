/** All that a phone has to hear of an event, in one call. */
import { formatCursor } from '../../../rules/cursor.js';
import { cameOnlyOf } from '../../../rules/headcount.js';
import { LIST_LEAD_TIME, PAST_AFTER } from '../../../rules/limits.js';
import { listAccess } from '../../db/access.js';
import { platformSilentSince } from '../../db/platforms.js';
import { listRevisedScans } from '../../db/scans.js';
import { listSessionsOf } from '../../db/sessions.js';
import { noAccess, requireAssignment, requireListAccess } from '../people/access.js';
import { headOf, versionOf } from '../timeline/cursors.js';
import { conflictsAt, countsOf } from './counts.js';
import { readChanges } from './ticketList.js';

/** @import {Queries} from '../../db/queries.js' */
/** @typedef {Awaited<ReturnType<typeof readDoors>>[number]} HeldDoor */

const SCANS_A_PAGE = 200;

/**
 * A user's doors, but for those that are long past. Of a whole season they are those of the next few
 * days, or else of the next event. Counts are for leads.
 * @param {Queries} db
 * @param {{userId: string, eventId?: string}} whose
 * @param {number} now
 */
export async function readDoors(db, { userId, eventId }, now) {
  const held = await listAccess(db, userId, { closedAfter: now - PAST_AFTER, eventId });
  const next = held.find(({ isOneOfMany, closesAt }) => isOneOfMany && closesAt > now);
  const shown = held.filter(
    (door) =>
      !door.isOneOfMany || door.opensAt <= now + LIST_LEAD_TIME || door.eventId === next?.eventId,
  );
  return Promise.all(
    shown.map(async (access) => ({
      access,
      cameOnly: cameOnlyOf(await listSessionsOf(db, access.eventId)),
      tallies: access.isLead ? await countsOf(db, access.sessionId) : null,
      platformSilentSince: await platformSilentSince(db, access.eventId),
    })),
  );
}

/**
 * @param {Queries} db
 * @param {object} asked
 * @param {string} asked.userId
 * @param {string} asked.sessionId
 * @param {string} [asked.after] The cursor of the phone's list. With none it gets no tickets, and so
 *   may ask through a door that has closed.
 * @param {number} [asked.known] The version up to which it has heard of scans and conflicts.
 * @param {string} [asked.deviceId]
 * @param {number} now
 */
export async function readNews(db, { userId, sessionId, after, known, deviceId }, now) {
  const requireAccess = after === undefined ? requireAssignment : requireListAccess;
  const { eventId, id } = await requireAccess(db, userId, sessionId, now);
  const from = after === undefined ? null : await versionOf(db, eventId, after);
  const head = await headOf(db, eventId);
  const { tickets, cursor, more } = await readChanges(db, head, from ?? head.version, now);

  // Read after the head, so that the doors are at least as new as the cursor.
  const doors = await readDoors(db, { userId, eventId }, now);
  const door = doors.find(({ access }) => access.id === id);
  if (!door) throw noAccess();
  const news = { tickets, cursor, more, door, doors };
  if (known === undefined) return { ...news, known, scans: undefined, conflicts: undefined };

  const page = { after: known, upTo: head.version, limit: SCANS_A_PAGE };
  const scans = deviceId ? await listRevisedScans(db, eventId, { ...page, deviceId }) : [];
  const isCut = scans.length === SCANS_A_PAGE;
  const disputed = doors.filter(({ tallies }) => tallies?.counts.conflict);
  const conflicts =
    known === 0 || known < head.setupVersion
      ? (await Promise.all(disputed.map(({ access }) => conflictsAt(db, access, now)))).flat()
      : undefined;
  return {
    ...news,
    more: more || isCut,
    known: isCut ? scans[SCANS_A_PAGE - 1].version : head.version,
    scans: scans.map((scan) => ({ scan, cursor: formatCursor(head) })),
    conflicts,
  };
}
