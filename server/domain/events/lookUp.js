/** Finds records by what an organizer types: a name or an id. */
import { listAssignmentsOf, listUserIdsOnDuty } from '../../db/assignments.js';
import { listEvents, listEventsOf } from '../../db/events.js';
import { listOrgs } from '../../db/orgs.js';
import { listSessions } from '../../db/sessions.js';
import { listUsers } from '../../db/users.js';
import { Refusal } from '../../refusal.js';
import { listSome } from '../../wording.js';
import { formatTime } from '../times.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Event} from '../../db/events.js' */
/** @import {Staff} from '../../db/users.js' */

/**
 * @param {Queries} db
 * @param {string} [nameOrId] With none, the only one is meant.
 */
export async function resolveOrg(db, nameOrId) {
  const orgs = await listOrgs(db);
  if (nameOrId === undefined) {
    if (orgs.length === 1) return orgs[0];
    const names = listSome(orgs, ({ name }) => name) || 'there is none yet';
    throw new Refusal('invalid', `Name the organization with --org: ${names}.`);
  }
  return pickOne(db, nameOrId, orgs, { kind: 'organization', nameOf: (org) => org.name });
}

/**
 * @param {Queries} db
 * @param {string} nameOrId
 */
export async function resolveEvent(db, nameOrId) {
  return pickEvent(db, nameOrId, await listEvents(db));
}

/**
 * @param {Queries} db
 * @param {string} nameOrId A session's name is its door.
 * @param {{orgId?: string, event?: string}} [scope] Where to look. `event` is a name or an id.
 * @returns {Promise<import('../../db/sessions.js').Session & {event: Event}>}
 */
export async function resolveSession(db, nameOrId, { orgId, event: eventName } = {}) {
  const ofOrg = await (orgId ? listEventsOf(db, orgId) : listEvents(db));
  const events = eventName === undefined ? ofOrg : [await pickEvent(db, eventName, ofOrg)];
  const eventById = new Map(events.map((event) => [event.id, event]));
  const sessions = (await listSessions(db)).flatMap((session) => {
    const event = eventById.get(session.eventId);
    return event ? [{ ...session, event }] : [];
  });
  const owner = eventName === undefined ? orgId && "this person's organization" : events[0].name;
  return pickOne(db, nameOrId, sessions, {
    kind: owner ? `session of ${owner}` : 'session',
    nameOf: (session) => session.doorLabel,
    hint: (session) => session.event.name,
    orgIdOf: (session) => session.event.orgId,
    remedy: eventName === undefined ? 'Add --event, or use its id' : undefined,
  });
}

/**
 * @param {Queries} db
 * @param {string} person An account's address, name or id.
 * @param {number} [now] With it, a name that several accounts have means the one with a door to
 *   come: a regular volunteer's name is on many.
 */
export const resolveUser = async (db, person, now) =>
  pickUser(db, person, await listUsers(db), now);

/**
 * @param {Queries} db
 * @param {string} person
 * @param {Staff[]} users
 * @param {number} [now]
 */
async function pickUser(db, person, users, now) {
  const onDuty = new Set(now === undefined ? [] : await listUserIdsOnDuty(db, now));
  return pickOne(db, person, users, {
    ...personLookUp(person),
    prefer: (user) => onDuty.has(user.id),
  });
}

/**
 * A person and one of their organization's doors. Each name settles the other: "Sam" at "Main
 * door" is the Sam who scans at a door of that name, and the door is the one that Sam has.
 * @param {Queries} db
 * @param {{person: string, door: string, event?: string}} names
 * @param {number} now
 * @returns {Promise<{user: Staff, sessionId: string}>}
 */
export async function resolveAssignment(db, { person, door, event }, now) {
  const words = personLookUp(person);
  const users = matching(person, await listUsers(db), words.nameOf);
  const assignments = (await Promise.all(users.map(({ id }) => listAssignmentsOf(db, id)))).flat();
  const ofEvent =
    event === undefined
      ? assignments
      : matching(
          event,
          assignments,
          (one) => one.eventName,
          (one) => one.eventId,
        );
  const held = matching(
    door,
    ofEvent,
    (one) => one.doorLabel,
    (one) => one.sessionId,
  );
  const standing = held.filter(({ revokedAt }) => revokedAt === null);
  const best = [standing.filter(({ closesAt }) => now < closesAt), standing, held].find(
    (some) => some.length > 0,
  );
  if (!best) return resolveNewAssignment(db, { person, door, event }, now);

  const user = await pickOne(
    db,
    person,
    users.filter(({ id }) => best.some(({ userId }) => userId === id)),
    words,
  );
  const doors = best.map(({ sessionId: id, doorLabel, eventName }) => ({
    id,
    doorLabel,
    eventName,
  }));
  const { id } = await pickOne(db, door, doors, {
    kind: 'session of this person',
    nameOf: (one) => one.doorLabel,
    hint: (one) => one.eventName,
    remedy: 'Add --event, or use its id',
  });
  return { user, sessionId: id };
}

/**
 * A person and any door of their organization. Namesakes in one that has no such door do not count.
 * @param {Queries} db
 * @param {{person: string, door: string, event?: string}} names
 * @param {number} now
 */
export async function resolveNewAssignment(db, { person, door, event }, now) {
  const users = matching(person, await listUsers(db), personLookUp(person).nameOf);
  const doors = matching(door, await listSessions(db), (session) => session.doorLabel);
  const eventIds = new Set(doors.map(({ eventId }) => eventId));
  const orgIds = new Set(
    (await listEvents(db)).filter(({ id }) => eventIds.has(id)).map(({ orgId }) => orgId),
  );
  const near = users.filter(({ orgId }) => orgIds.has(orgId));
  const user = await pickUser(db, person, near.length > 0 ? near : users, now);
  return { user, sessionId: (await resolveSession(db, door, { orgId: user.orgId, event })).id };
}

/** @param {string} person */
const personLookUp = (person) => ({
  kind: 'staff account',
  nameOf: (/** @type {Staff} */ user) => (person.includes('@') ? user.email : user.displayName),
  hint: (/** @type {Staff} */ user) => user.email,
  orgIdOf: (/** @type {Staff} */ user) => user.orgId,
});

/**
 * @param {Queries} db
 * @param {string} nameOrId
 * @param {Event[]} events
 */
function pickEvent(db, nameOrId, events) {
  return pickOne(db, nameOrId, events, {
    kind: 'event',
    nameOf: (event) => event.name,
    hint: (event) => formatTime(event.startsAt, event.timezone),
    orgIdOf: (event) => event.orgId,
  });
}

/**
 * @template {{id: string}} T
 * @param {Queries} db
 * @param {string} nameOrId
 * @param {T[]} records
 * @param {{kind: string, nameOf: (record: T) => string, hint?: (record: T) => string,
 *   orgIdOf?: (record: T) => string, prefer?: (record: T) => boolean, remedy?: string}} words
 */
async function pickOne(db, nameOrId, records, words) {
  const { kind, nameOf, hint, orgIdOf, prefer, remedy = 'Use its id' } = words;
  const wanted = nameOrId.trim();
  const matches = matching(wanted, records, nameOf);
  if (matches.length === 0) {
    throw new Refusal('not_found', `No ${kind} matches "${wanted}". See "checkin list".`);
  }
  const preferred = prefer ? matches.filter(prefer) : [];
  if (preferred.length === 1) return preferred[0];
  if (matches.length > 1) {
    const orgs =
      new Set(matches.map((record) => orgIdOf?.(record))).size > 1 ? await listOrgs(db) : [];
    const ids = matches.map((record) => {
      const org = orgs.find(({ id }) => id === orgIdOf?.(record));
      return hint ? `${record.id} (${hint(record)}${org ? `, of ${org.name}` : ''})` : record.id;
    });
    const message = `More than one ${kind} is named "${wanted}". ${remedy}: ${ids.join(', ')}.`;
    throw new Refusal('conflict', message);
  }
  return matches[0];
}

/**
 * The records with this id, or else with this exact name, or else with it in any case.
 * @template {{id: string}} T
 * @param {string} nameOrId
 * @param {T[]} records
 * @param {(record: T) => string} nameOf
 * @param {(record: T) => string} [idOf]
 */
function matching(nameOrId, records, nameOf, idOf = ({ id }) => id) {
  const wanted = nameOrId.trim();
  const ways = [
    records.filter((record) => idOf(record) === wanted.toLowerCase()),
    records.filter((record) => nameOf(record) === wanted),
    records.filter((record) => nameOf(record).toLowerCase() === wanted.toLowerCase()),
  ];
  return ways.find((found) => found.length > 0) ?? [];
}
