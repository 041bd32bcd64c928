import { POLICY, toSession } from './sessions.js';
import { IS_LIVE } from './tokens.js';

/** @import {Queries} from './queries.js' */

/**
 * A session with its event: all that a verdict there depends on, apart from the ticket.
 * @typedef {object} SessionRules
 * @property {string} sessionId
 * @property {string} doorLabel
 * @property {number} opensAt
 * @property {number} closesAt
 * @property {string[]} admits
 * @property {string} checkpoint
 * @property {boolean} exit
 * @property {boolean} reentry
 * @property {import('../../rules/policy.js').Policy} [policy]
 * @property {boolean} daily
 * @property {string} eventId
 * @property {string} orgId
 * @property {number} orgActive
 * @property {string} name
 * @property {string | null} venueLabel
 * @property {number} startsAt
 * @property {number} endsAt
 * @property {string} timezone
 * @property {string | null} barcode
 */

/**
 * What decides whether a user may scan at a session. `id` is the assignment's, and `connectionId` that of
 * the event's platform while it answers.
 * @typedef {SessionRules & {id: string, userId: string, isLead: number, revokedAt: number | null, connectionId?: string | null}} Access
 */

const SESSION_COLUMNS = `s.id AS session_id, s.door_label, s.opens_at, s.closes_at, s.admits,
  s.checkpoint, s.is_exit, s.reentry, e.daily, s.event_id, e.org_id, o.active AS org_active, e.name, e.venue_label, e.starts_at,
  e.ends_at, e.timezone, e.barcode, ${POLICY}`;
const SESSIONS = 'sessions s JOIN events e ON e.id = s.event_id JOIN orgs o ON o.id = e.org_id';

/** @param {string} [more] Further columns. */
const selectAccess = (more = '') => `
  SELECT a.id, a.user_id, a.is_lead, a.revoked_at, ${more} ${SESSION_COLUMNS}
  FROM ${SESSIONS}
  JOIN assignments a ON a.session_id = s.id
  JOIN users u ON u.id = a.user_id AND u.org_id = e.org_id
  WHERE a.user_id = ?`;
const PLATFORM = `FROM platform_events l JOIN platform_connections c ON c.id = l.connection_id
  WHERE l.event_id = e.id`;
const ACCESS_TO_SESSION = `${selectAccess(
  `(SELECT c.id ${PLATFORM} AND c.token IS NOT NULL AND c.failures = 0) AS connection_id,`,
)} AND a.session_id = ?`;
const STANDING_ACCESS = `${selectAccess(`u.email, u.display_name, u.invited,
  (SELECT MAX(restored_at) FROM past_revocations WHERE assignment_id = a.id) AS granted_at,
  (SELECT 1 ${PLATFORM} AND (c.event_id IS NULL OR c.parent_id IS NOT NULL)) AS is_one_of_many,`)}
  AND a.revoked_at IS NULL AND s.closes_at > ? AND e.id = COALESCE(?, e.id)
  ORDER BY s.opens_at, e.name, s.door_label, s.id`;

/**
 * An assignment that is not revoked, with its holder. `grantedAt` is when it was last given back.
 * With `isOneOfMany`, its event came with a platform's whole series or organizer.
 * @typedef {Access & {email: string, displayName: string, invited: number, grantedAt: number | null, isOneOfMany: 1 | null}} StandingAccess
 */

/** @type {(row: any) => any} */
const withRules = (row) => row && Object.assign(toSession(row), { daily: row.daily === 1 });

/**
 * @param {Queries} db
 * @param {string} userId
 * @param {string} sessionId
 * @returns {Promise<Access | null>} Null unless the user holds or held this assignment.
 */
export async function findAccess(db, userId, sessionId) {
  return withRules(await db.get(ACCESS_TO_SESSION, userId, sessionId));
}

/**
 * @param {Queries} db
 * @param {string} userId
 * @param {{closedAfter?: number, eventId?: string}} [which] Doors that closed by then are left out.
 * @returns {Promise<StandingAccess[]>}
 */
export async function listAccess(
  db,
  userId,
  { closedAfter = Number.MIN_SAFE_INTEGER, eventId } = {},
) {
  return (await db.all(STANDING_ACCESS, userId, closedAfter, eventId ?? null)).map(withRules);
}

/**
 * @param {Queries} db
 * @param {string} sessionId
 * @returns {Promise<SessionRules | null>}
 */
export async function findSessionRules(db, sessionId) {
  return withRules(
    await db.get(`SELECT ${SESSION_COLUMNS} FROM ${SESSIONS} WHERE s.id = ?`, sessionId),
  );
}

/**
 * @param {Queries} db
 * @param {string} assignmentId
 * @returns {Promise<{revokedAt: number, restoredAt: number}[]>}
 */
export function listPastRevocations(db, assignmentId) {
  return db.all(
    'SELECT revoked_at, restored_at FROM past_revocations WHERE assignment_id = ?',
    assignmentId,
  );
}

/**
 * What decides access, for every live token of an event's staff at once.
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns {Promise<({tokenHash: string} & Pick<Access,
 *   'sessionId' | 'orgActive' | 'revokedAt' | 'opensAt' | 'closesAt'>)[]>}
 */
export function listAccessByToken(db, eventId, now) {
  return db.all(
    `SELECT t.hash AS token_hash, a.session_id, o.active AS org_active, a.revoked_at, s.opens_at, s.closes_at
     FROM sessions s
     JOIN events e ON e.id = s.event_id
     JOIN orgs o ON o.id = e.org_id
     JOIN assignments a ON a.session_id = s.id
     JOIN tokens t ON t.user_id = a.user_id
     WHERE s.event_id = ? AND ${IS_LIVE}`,
    ...[eventId, now, now],
  );
}
