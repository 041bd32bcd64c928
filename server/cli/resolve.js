import { listEvents } from '../db/events.js';
import { listOrgs } from '../db/orgs.js';
import { listSessions } from '../db/sessions.js';
import { listUsers } from '../db/users.js';

/** @typedef {import('../db/queries.js').Queries} Queries */

/**
 * @param {Queries} db
 * @param {string} nameOrId
 */
export async function resolveOrg(db, nameOrId) {
  return pickOne('organization', nameOrId, await listOrgs(db), (org) => org.name);
}

/**
 * @param {Queries} db
 * @param {string} nameOrId
 */
export async function resolveEvent(db, nameOrId) {
  return pickOne('event', nameOrId, await listEvents(db), (event) => event.name);
}

/**
 * @param {Queries} db
 * @param {string} nameOrId A session's name is its door.
 * @param {string} [orgId] The organization to look in.
 */
export async function resolveSession(db, nameOrId, orgId) {
  const sessions = await listSessions(db);
  return pickOne(
    orgId ? "session of this person's organization" : 'session',
    nameOrId,
    sessions.filter((session) => !orgId || session.orgId === orgId),
    (session) => session.doorLabel,
    (session) => `${session.id} (${session.eventName})`,
  );
}

/**
 * @param {Queries} db
 * @param {string} emailOrId
 */
export async function resolveUser(db, emailOrId) {
  return pickOne('staff account', emailOrId, await listUsers(db), (user) => user.email);
}

/**
 * @template {{id: string}} T
 * @param {string} kind
 * @param {string} nameOrId
 * @param {T[]} records
 * @param {(record: T) => string} nameOf
 * @param {(record: T) => string} [describe]
 */
function pickOne(kind, nameOrId, records, nameOf, describe = (record) => record.id) {
  const wanted = nameOrId.trim();
  const matches = [
    records.filter((record) => record.id === wanted.toLowerCase()),
    records.filter((record) => nameOf(record) === wanted),
    records.filter((record) => nameOf(record).toLowerCase() === wanted.toLowerCase()),
  ].find((found) => found.length > 0);

  if (!matches) throw new Error(`No ${kind} matches "${wanted}". See "checkin list".`);
  if (matches.length > 1) {
    const ids = matches.map(describe).join(', ');
    throw new Error(`More than one ${kind} is named "${wanted}". Use its id: ${ids}.`);
  }
  return matches[0];
}
