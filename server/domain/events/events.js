import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { templateProblem } from '../../../rules/barcodeTemplate.js';
import { cached } from '../../cached.js';
import { listAssignmentsAt } from '../../db/assignments.js';
import { listDatedCodes, saveEvent } from '../../db/events.js';
import { forgetEntriesKnown } from '../../db/scans.js';
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets, listEnteredTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { timelineOf } from '../timeline/versions.js';
import { grant } from '../people/assignments.js';
import { checkLabel, isPrintable } from '../text.js';
import { dayOfTicket, daysOf } from '../tickets/days.js';
import { copyImportAnswers } from '../tickets/importMemory.js';
import { rewriteTickets, writeTickets } from '../tickets/tickets.js';
import { dayOfDate, wallClockShift } from '../times.js';
import { followEventTimes, usualHours, writeSession } from './sessions.js';
import { requireEvent, saveIfChanged, withChanges } from '../timeline/setUpChanges.js';

/** @import {Database, Transaction} from '../../db/connection.js' */
/** @typedef {import('../../db/events.js').Event} Event */
/** @typedef {Partial<Omit<Event, 'id' | 'orgId' | 'ref'>>} EventChanges */
/** @typedef {Partial<Event> & Pick<Event, 'orgId' | 'name' | 'startsAt' | 'endsAt' | 'timezone'>} NewEvent */

/**
 * @param {Database} db
 * @param {NewEvent} fields
 * @returns {Promise<string>} Its id.
 */
export async function addEvent(db, fields) {
  return (await db.transaction((tx) => createEvent(tx, fields))).id;
}

/**
 * @param {Database} db
 * @param {string} id
 * @param {EventChanges} changes An empty `venueLabel` or `barcode` clears it.
 */
export function setEvent(db, id, changes) {
  return db.transaction((tx) => changeEvent(tx, id, changes));
}

/**
 * @param {Transaction} tx
 * @param {NewEvent} fields
 */
export async function createEvent(
  tx,
  { ref = null, venueLabel = null, barcode = null, daily = false, ...fields },
) {
  const after = checkEvent({ ...fields, id: randomUUID(), ref, venueLabel, barcode, daily });
  return saveIfChanged(tx, after.id, { before: null, after, save: saveEvent });
}

/**
 * @param {Transaction} tx
 * @param {string} id
 * @param {EventChanges} changes
 */
export async function changeEvent(tx, id, changes) {
  const before = await requireEvent(tx, id);
  const after = checkEvent(withChanges(before, changes));
  await followEventTimes(tx, before, after);
  const saved = await saveIfChanged(tx, id, { before, after, save: saveEvent });
  if (before.daily !== after.daily || (after.daily && before.timezone !== after.timezone)) {
    Object.assign((await timelineOf(tx, id)).days, {
      daily: after.daily,
      timezone: after.timezone,
    });
    await forgetEntriesKnown(tx, id);
    // Phones have only the entries that counted so far, and now others do.
    await rewriteTickets(tx, id, await listEnteredTickets(tx, id), Date.now());
  }
  if (before.daily !== after.daily) await moveWholeDays(tx, before, after);
  return saved;
}

/**
 * A validity that was given as dates runs from midnight to midnight, or in a daily event from 06:00
 * to 06:00. It goes on meaning those dates when the event becomes daily, or stops being so.
 * @param {Transaction} tx
 * @param {Event} before
 * @param {Event} after
 */
async function moveWholeDays(tx, before, after) {
  /** @type {(date: DateTime, daily: boolean) => {validFrom: number, validUntil: number}} */
  const boundsOf = (date, daily) => {
    const { from, to } = daily
      ? dayOfDate(date.toMillis(), before.timezone)
      : { from: date.startOf('day').toMillis(), to: date.endOf('day').toMillis() + 1 };
    return { validFrom: from, validUntil: to - 1 };
  };
  /** @param {'validFrom' | 'validUntil'} bound */
  const mover = (bound) =>
    cached((/** @type {number | null} */ time) => {
      if (time === null) return null;
      const day = DateTime.fromMillis(time, { zone: before.timezone });
      const date = [day, day.minus({ days: 1 })].find(
        (one) => boundsOf(one, before.daily)[bound] === time,
      );
      return date ? boundsOf(date, after.daily)[bound] : time;
    });
  const [moveStart, moveEnd] = [mover('validFrom'), mover('validUntil')];

  const tickets = await findTickets(tx, after.id, await listDatedCodes(tx, after.id));
  const days = daysOf(before);
  const changes = tickets.flatMap((ticket) => {
    // A ticket for one of the event's days runs from 06:00 to 06:00 in any event.
    if (dayOfTicket(ticket, days)) return [];
    const validUntil = moveEnd(ticket.validUntil);
    // A slot such as 06:00 to 08:00 only happens to start when a day does.
    if (validUntil !== null && validUntil === ticket.validUntil) return [];
    const validFrom = moveStart(ticket.validFrom);
    return { before: ticket, after: { ...ticket, validFrom, validUntil } };
  });
  await writeTickets(tx, after.id, changes, Date.now());
}

/**
 * Copies an event with its doors and their staff. Tickets stay behind, as do accounts that were
 * invited for that night.
 * @param {Database} db
 * @param {string} id
 * @param {{name: string, startsAt: number}} copy
 * @param {number} now
 */
export function copyEvent(db, id, { name, startsAt }, now) {
  return db.transaction(async (tx) => {
    const original = await requireEvent(tx, id);
    const shift = wallClockShift(original.startsAt, startsAt, original.timezone);
    const times = { startsAt, endsAt: shift(original.endsAt) };
    const event = await createEvent(tx, { ...original, ref: null, name, ...times });
    await copyImportAnswers(tx, id, event.id);

    const staff = (await listAssignmentsAt(tx, id)).filter(
      ({ revokedAt, invited }) => revokedAt === null && !invited,
    );
    for (const old of await listSessionsOf(tx, id)) {
      const { doorLabel, admits, checkpoint, exit, reentry } = old;
      const [opensAt, closesAt] = [shift(old.opensAt), shift(old.closesAt)];
      // A door that was called off has no hours to copy.
      const hours = opensAt < closesAt ? { opensAt, closesAt } : usualHours(event, old);
      const fields = { doorLabel, admits, checkpoint, exit, reentry, ...hours };
      const session = await writeSession(tx, { event, session: null }, fields);
      for (const { userId, isLead } of staff.filter(({ sessionId }) => sessionId === old.id)) {
        await grant(tx, session, { userId, isLead: isLead === 1 }, now);
      }
    }
    return event;
  });
}

/**
 * @param {Event} event
 * @returns {Event}
 */
function checkEvent(event) {
  checkEnd(event);
  return {
    ...event,
    name: checkLabel(event.name, "An event's name"),
    venueLabel: event.venueLabel ? checkLabel(event.venueLabel, "A venue's name") : null,
    barcode: event.barcode ? checkTemplate(event.barcode) : null,
  };
}

/** @param {Pick<Event, 'startsAt' | 'endsAt'>} event */
export function checkEnd({ startsAt, endsAt }) {
  if (endsAt <= startsAt) throw new Refusal('invalid', 'An event must end after it starts.');
}

/** @param {string} text */
function checkTemplate(text) {
  // Barcodes are trimmed before they meet it.
  const template = text.trim();
  const problem = isPrintable(template)
    ? templateProblem(template)
    : 'A barcode template is one line of text.';
  if (problem) throw new Refusal('invalid', problem);
  return template;
}
