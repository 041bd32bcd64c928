/** What an organizer does with one guest, from the command or the page. */
import { partyAt } from '../../../rules/verdict.js';
import { findSourcedTickets, removeImportedValues } from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import { listSome } from '../../wording.js';
import { countingTime, parseValidFrom, parseValidUntil } from '../times.js';
import { dayOfTicket, daysOf } from './days.js';
import { searchCodes } from './guestSearch.js';
import { newCode } from './madeCodes.js';
import { notesOf } from './importedValues.js';
import { addTickets, requireTicket, setTicket } from './tickets.js';
import { checkTicket, handOver, requireWellFormed } from './ticketSource.js';

/** @import {Database} from '../../db/connection.js' */
/** @import {Event} from '../../db/events.js' */

/**
 * @typedef {object} Details
 * @property {(typeof import('./ticketSource.js').GIVEN_STATUSES)[number]} [status]
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note] The organizer's own. What a list says of the guest stays.
 * @property {number} [partySize]
 * @property {boolean} [attention]
 * @property {string} [day] One of the event's dates, or empty for every day.
 */
/** @typedef {Awaited<ReturnType<typeof readGuest>>} Guest */

/**
 * How many of a party came and are inside, at the checkpoint that has counted most of them.
 * @param {import('../../db/tickets.js').Ticket} ticket
 * @param {Event} event
 * @param {number} at
 */
export function presenceOf(ticket, { daily, timezone }, at) {
  const checkpoints = new Set(['', ...ticket.entries.map(({ checkpoint }) => checkpoint)]);
  return [...checkpoints]
    .map((checkpoint) => partyAt(ticket, { checkpoint, daily, timezone }, at))
    .reduce((most, party) => (party.came > most.came ? party : most));
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {string[]} codes
 * @param {number} now
 */
async function guestsOf(db, event, codes, now) {
  const [days, at] = [daysOf(event), countingTime(event, now)];
  const tickets = await findSourcedTickets(db, event.id, codes);
  return tickets
    .sort((a, b) => codes.indexOf(a.code) - codes.indexOf(b.code))
    .map(({ imported, ...ticket }) => {
      const { came, inside } = presenceOf(ticket, event, at);
      const isLimited = ticket.validFrom !== null || ticket.validUntil !== null;
      const day = isLimited ? (dayOfTicket(ticket, days)?.date ?? null) : '';
      return { ...ticket, ...notesOf(ticket.note, Object.values(imported)), came, inside, day };
    });
}

/**
 * Searches as a door does.
 * @param {Database} db
 * @param {Event} event
 * @param {string} query An empty one lists the guests by name.
 * @param {{now: number, limit?: number}} options
 */
export const findGuests = async (db, event, query, { now, limit = 50 }) =>
  guestsOf(db, event, await searchCodes(db, event.id, query, limit), now);

/**
 * @param {Database} db
 * @param {Event} event
 * @param {string} code
 * @param {number} now
 */
export async function readGuest(db, event, code, now) {
  await requireTicket(db, event.id, code);
  return (await guestsOf(db, event, [code], now))[0];
}

/**
 * @param {Details} details
 * @param {Event} event
 */
function fieldsOf({ status, holderName, ticketType, note, partySize, attention, day }, event) {
  const fields = {
    ...{ status, holderName, ticketType, note, partySize },
    attention: attention === undefined ? undefined : Number(attention),
  };
  if (day === undefined) return fields;
  const days = daysOf(event);
  const found = days.find(({ date }) => date === day);
  if (day && !found) {
    throw new Refusal('invalid', `The event's days are ${listSome(days, ({ date }) => date)}.`);
  }
  return { ...fields, validFrom: found?.validFrom ?? null, validUntil: found?.validUntil ?? null };
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {Details & {code?: string, validFrom?: string, validUntil?: string}} guest With no code, one is made.
 * @param {number} now
 */
export async function addGuest(db, event, { code, validFrom, validUntil, ...details }, now) {
  const given = {
    ...{ code: code ?? newCode(), ...fieldsOf(details, event) },
    ...(validFrom !== undefined && { validFrom: parseValidFrom(validFrom, event, now) }),
    ...(validUntil !== undefined && { validUntil: parseValidUntil(validUntil, event, now) }),
  };
  const ticket = {
    ...requireWellFormed(given, event.id),
    status: details.status,
    checkedInAt: null,
  };
  const [id] = await addTickets(db, event.id, [ticket], now);
  return { id, code: ticket.code };
}

/**
 * @param {Database} db
 * @param {Event} event
 * @param {string} code
 * @param {Details} details A field that is absent stays as it is.
 * @param {number} now
 */
export async function changeGuest(db, event, code, details, now) {
  const given = fieldsOf(details, event);
  const checked = checkTicket({ code, ...given }, event.id, { anyLength: true });
  if (typeof checked === 'string') throw new Refusal('invalid', checked);
  const { holderName, ticketType, note } = checked;
  await setTicket(db, { eventId: event.id, code, ...given, holderName, ticketType, note }, now);
}

/**
 * Replaces a lost ticket. The old code keeps nothing of its guest, who is then erased in one place.
 * @param {Database} db
 * @param {Event} event
 * @param {string} oldCode
 * @param {number} now
 * @returns {Promise<string>} The new code.
 */
export async function reissueTicket(db, { id: eventId }, oldCode, now) {
  const code = newCode();
  await db.transaction(async (tx) => {
    await requireTicket(tx, eventId, oldCode);
    const [old] = await findSourcedTickets(tx, eventId, [oldCode]);
    if (old.status === 'replaced') {
      const by = old.replacedBy ? `, by ${old.replacedBy}` : '';
      throw new Refusal('conflict', `This ticket has been replaced already${by}.`);
    }
    if (old.imported.platform) {
      throw new Refusal(
        'conflict',
        'This ticket comes from a ticketing platform. Reissue it there.',
      );
    }
    await handOver(tx, eventId, { old, code, left: { replacedBy: code } }, now);
    await removeImportedValues(tx, old.id);
  });
  return code;
}
