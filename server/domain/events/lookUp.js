/** Finds records by what an organizer types: a name or an id. */
import { listUserIdsOnDuty } from '../../db/assignments.js';
import { listEvents } from '../../db/events.js';
import { listOrgs } from '../../db/orgs.js';
import { listSessions } from '../../db/sessions.js';
import { listUsers } from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { formatTime } from '../times.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Event} from '../../db/events.js' */

/**
 * @param {Queries} db
 * @param {string} nameOrId
 */
export async function resolveOrg(db, nameOrId) {
  return pickOne(nameOrId, await listOrgs(db), { kind: 'organization', nameOf: (org) => org.name });
}

/**
 * @param {Queries} db
 * @param {string} nameOrId
 */
export async function resolveEvent(db, nameOrId) {
  return pickEvent(nameOrId, await listEvents(db));
}

/**
 * @param {Queries} db
 * @param {string} nameOrId A session's name is its door.
 * @param {{orgId?: string, event?: string}} [scope] Where to look. `event` is a name or an id.
 * @returns {Promise<import('../../db/sessions.js').Session & {event: Event}>}
 */
export async function resolveSession(db, nameOrId, { orgId, event: eventName } = {}) {
  const ofOrg = (await listEvents(db)).filter((event) => !orgId || event.orgId === orgId);
  const events = eventName === undefined ? ofOrg : [pickEvent(eventName, ofOrg)];
  const eventById = new Map(events.map((event) => [event.id, event]));
  const sessions = (await listSessions(db)).flatMap((session) => {
    const event = eventById.get(session.eventId);
    return event ? [{ ...session, event }] : [];
  });
  const owner = eventName === undefined ? orgId && "this person's organization" : events[0].name;
  return pickOne(nameOrId, sessions, {
    kind: owner ? `session of ${owner}` : 'session',
    nameOf: (session) => session.doorLabel,
    hint: (session) => session.event.name,
    remedy: eventName === undefined ? 'Add --event, or use its id' : undefined,
  });
}

/**
 * @param {Queries} db
 * @param {string} emailOrId An invited account, whose address is made up, also goes by its name.
 * @param {number} now
 */
export async function resolveUser(db, emailOrId, now) {
  const users = await listUsers(db);
  const onDuty = new Set(await listUserIdsOnDuty(db, now));
  const isAddress = emailOrId.includes('@');
  return pickOne(emailOrId, users, {
    kind: 'staff account',
    nameOf: (user) => (user.invited && !isAddress ? user.displayName : user.email),
    hint: (user) => user.email,
    // Each invitation makes an account, so a regular volunteer's name is on many.
    prefer: (user) => onDuty.has(user.id),
  });
}

/**
 * @param {string} nameOrId
 * @param {Event[]} events
 */
function pickEvent(nameOrId, events) {
  return pickOne(nameOrId, events, {
    kind: 'event',
    nameOf: (event) => event.name,
    hint: (event) => formatTime(event.startsAt, event.timezone),
  });
}

/**
 * @template {{id: string}} T
 * @param {string} nameOrId
 * @param {T[]} records
 * @param {{kind: string, nameOf: (record: T) => string, hint?: (record: T) => string,
 *   prefer?: (record: T) => boolean, remedy?: string}} words
 */
function pickOne(nameOrId, records, { kind, nameOf, hint, prefer, remedy = 'Use its id' }) {
  const wanted = nameOrId.trim();
  const matches = [
    records.filter((record) => record.id === wanted.toLowerCase()),
    records.filter((record) => nameOf(record) === wanted),
    records.filter((record) => nameOf(record).toLowerCase() === wanted.toLowerCase()),
  ].find((found) => found.length > 0);

  if (!matches) {
    throw new Refusal('not_found', `No ${kind} matches "${wanted}". See "checkin list".`);
  }
  const preferred = prefer ? matches.filter(prefer) : [];
  if (preferred.length === 1) return preferred[0];
  if (matches.length > 1) {
    const ids = matches.map((record) => (hint ? `${record.id} (${hint(record)})` : record.id));
    const message = `More than one ${kind} is named "${wanted}". ${remedy}: ${ids.join(', ')}.`;
    throw new Refusal('conflict', message);
  }
  return matches[0];
}
