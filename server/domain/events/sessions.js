import { randomUUID } from 'node:crypto';
import { isSameLabel } from '../../../rules/verdict.js';
import { CONFLICT_LIMIT, listConflicts } from '../../db/scanReports.js';
import { listSessionsOf, saveSession } from '../../db/sessions.js';
import { Refusal } from '../../refusal.js';
import { spellCheckpoint } from '../ledger/checkpoints.js';
import { keepPastRules } from '../ledger/pastRules.js';
import { reviewScans } from '../ledger/review.js';
import { grantToRegulars } from '../people/assignments.js';
import { checkLabel } from '../text.js';
import {
  requireEvent,
  requireSession,
  saveIfChanged,
  withChanges,
} from '../timeline/setUpChanges.js';
import { formatTime, wallClockShift } from '../times.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @import {Event} from '../../db/events.js' */
/** @typedef {import('../../db/sessions.js').Session} Session */
/** @typedef {Partial<Omit<Session, 'id' | 'eventId'>>} SessionChanges */

const OPENS_BEFORE_START = 2 * 60 * 60 * 1000;
const EXIT_OPEN_AFTER_END = 2 * 60 * 60 * 1000;
const ADMITS_LIMIT = 100;

/**
 * @param {Pick<Event, 'startsAt' | 'endsAt'>} event
 * @param {{exit?: boolean}} [door] Guests leave after the end, so an exit stays open longer.
 */
export const usualHours = ({ startsAt, endsAt }, { exit } = {}) => ({
  opensAt: startsAt - OPENS_BEFORE_START,
  closesAt: endsAt + (exit ? EXIT_OPEN_AFTER_END : 0),
});

/**
 * @param {Database} db
 * @param {SessionChanges & {eventId: string, doorLabel: string}} fields
 * @returns {Promise<string>} Its id.
 */
export function addSession(db, { eventId, ...changes }) {
  return db.transaction(async (tx) => {
    const event = await requireEvent(tx, eventId);
    return (await writeSession(tx, { event, session: null }, changes)).id;
  });
}

/**
 * @param {Database} db
 * @param {string} id
 * @param {SessionChanges} changes An empty `admits` or `checkpoint` clears it.
 * @param {number} [now]
 */
export function setSession(db, id, changes, now) {
  return db.transaction(async (tx) => writeSession(tx, await requireSession(tx, id), changes, now));
}

/**
 * Adds or changes a door.
 * @param {Transaction} tx
 * @param {{event: Event, session: Session | null}} stored
 * @param {SessionChanges} changes
 * @param {number} [now] A door may be closed at this very time although it has not opened.
 * @returns {Promise<Session>}
 */
export async function writeSession(tx, { event, session: before }, changes, now = Date.now()) {
  const stored = before ?? newSession(event);
  const session = withChanges(stored, changes);
  if (changes.closesAt === undefined && stored.closesAt === usualHours(event, stored).closesAt) {
    session.closesAt = usualHours(event, session).closesAt;
  }
  const keepsOpening = session.opensAt === before?.opensAt;
  const isCalledOff = keepsOpening && [now, before.closesAt].includes(session.closesAt);
  if (!isCalledOff) requireOrder(session, event.timezone);
  if (session.exit && session.reentry) {
    throw new Refusal('invalid', 'A door is an exit or admits again and again, but not both.');
  }

  const after = {
    ...session,
    doorLabel: checkLabel(session.doorLabel, "A door's name"),
    admits: checkTypes(session.admits),
    checkpoint: await spellCheckpoint(tx, event.id, session.checkpoint),
  };
  await saveIfChanged(tx, event.id, { before, after, save: saveSession });
  // A door that had closed when someone was given all events may open again.
  if (!before || after.closesAt > before.closesAt) {
    await grantToRegulars(tx, event.orgId, after, now);
  }
  if (await keepPastRules(tx, event.id, [{ before, after }], now)) {
    const conflicts = await listConflicts(tx, after.id, CONFLICT_LIMIT);
    await reviewScans(tx, event.id, { changed: conflicts.flatMap(({ code }) => code ?? []) }, now);
  }
  return after;
}

/**
 * When an event's times change, each opening and closing that was the usual one stays so. When it
 * moves to another date altogether, the others move along, on the wall clock.
 * @param {Transaction} tx
 * @param {Event} before
 * @param {Event} event
 */
export async function followEventTimes(tx, before, event) {
  const [old, usual] = [usualHours(before), usualHours(event)];
  const isMoved = event.startsAt >= before.endsAt || event.endsAt <= before.startsAt;
  const shift = wallClockShift(
    before.startsAt,
    isMoved ? event.startsAt : before.startsAt,
    event.timezone,
  );
  for (const session of await listSessionsOf(tx, event.id)) {
    // A door that the organizer has already given the new date stays there.
    const isAhead = overlaps(session, usual) && !overlaps(session, old);
    const follow = (/** @type {'opensAt' | 'closesAt'} */ time) => {
      const kind = [session, {}].find((door) => usualHours(before, door)[time] === session[time]);
      if (kind) return usualHours(event, kind)[time];
      return isMoved && !isAhead ? shift(session[time]) : session[time];
    };
    const [opensAt, closesAt] = [follow('opensAt'), follow('closesAt')];
    if (opensAt < closesAt) await writeSession(tx, { event, session }, { opensAt, closesAt });
  }
}

/** @type {(a: ReturnType<typeof usualHours>, b: ReturnType<typeof usualHours>) => boolean} */
export const overlaps = (a, b) => a.opensAt < b.closesAt && b.opensAt < a.closesAt;

/**
 * @param {Event} event
 * @returns {Session}
 */
function newSession(event) {
  const rules = { admits: [], checkpoint: '', exit: false, reentry: false };
  return {
    id: randomUUID(),
    eventId: event.id,
    ref: null,
    doorLabel: '',
    ...usualHours(event),
    ...rules,
  };
}

/**
 * @param {Session} session
 * @param {string} timezone
 */
function requireOrder({ opensAt, closesAt }, timezone) {
  if (opensAt < closesAt) return;
  const [opens, closes] = [opensAt, closesAt].map((time) => formatTime(time, timezone));
  throw new Refusal(
    'invalid',
    `A door must close after it opens, and this one would open at ${opens} and close at ${closes}.`,
  );
}

/** @param {string[]} admits */
function checkTypes(admits) {
  if (admits.length > ADMITS_LIMIT) {
    throw new Refusal('invalid', `A door admits at most ${ADMITS_LIMIT} ticket types, or all.`);
  }
  return admits
    .map((type) => checkLabel(type, 'A ticket type'))
    .filter((type, index, all) => all.findIndex((other) => isSameLabel(type, other)) === index);
}
