import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { newEntry } from '../../../rules/entries.js';
import { NOTE_MAX_LENGTH } from '../../../rules/limits.js';
import { addOnFor } from '../../../rules/policy.js';
import { CODE_RULE, namesOtherEvent, pickCode, readingsOf } from '../../../rules/ticketCode.js';
import { judgeTicket } from '../../../rules/verdict.js';
import { listUndoers, saveEntries } from '../../db/entries.js';
import { listSessionsOf } from '../../db/sessions.js';
import { listImportedValues } from '../../db/ticketImport.js';
import {
  ALL_ENTRIES,
  findTickets,
  listTickets,
  newTicketId,
  saveTickets,
} from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { pauseForDoors, timelineOf } from '../timeline/versions.js';
import { foldEntries, needsFolding } from '../ledger/folding.js';
import { keepPastRules } from '../ledger/pastRules.js';
import { reviewScans } from '../ledger/review.js';
import { withChanges } from '../timeline/setUpChanges.js';
import { joinNotes, notesOf } from './importedValues.js';

/** @import {Database} from '../../db/connection.js' */
/** @import {Queries} from '../../db/queries.js' */
/** @typedef {import('../../db/tickets.js').Ticket} Ticket */

/** @typedef {Omit<Ticket, 'version' | 'entries' | 'foldedUntil'>} TicketValues */
/** @typedef {{code: string, checkedInAt?: number | null} & Partial<Omit<TicketValues, 'id'>>} NewTicket */

export const NOTE_RULE = `A ticket's notes have at most ${NOTE_MAX_LENGTH} characters in all.`;

/** All that a ticket says of its guest. An erased or reissued ticket keeps none of it, and is given none again. */
const NO_GUEST = {
  holderName: '',
  note: '',
  buyerName: '',
  order: '',
  otherName: '',
  slipGroup: '',
};

const ON_SLIP = /** @type {const} */ ([
  'holderName',
  'ticketType',
  'partySize',
  'validFrom',
  'validUntil',
]);

/** @typedef {Pick<Ticket, (typeof ON_SLIP)[number]>} Slip */
/** @type {(a: Slip, b: Slip) => boolean} */
export const isSameSlip = (a, b) => ON_SLIP.every((field) => a[field] === b[field]);

/** @param {Pick<Ticket, 'erased' | 'buyerErased' | 'replacedBy'>} [ticket] */
export const erasedFields = (ticket) =>
  ticket?.erased || ticket?.replacedBy ? NO_GUEST : ticket?.buyerErased ? { buyerName: '' } : null;

/** @type {Omit<TicketValues, 'id' | 'code'>} */
export const BLANK_TICKET = {
  ...NO_GUEST,
  ref: null,
  formerRef: null,
  replacedBy: null,
  printed: 0,
  platformFacts: null,
  status: 'valid',
  ticketType: '',
  partySize: 1,
  attention: 0,
  erased: 0,
  buyerErased: 0,
  validFrom: null,
  validUntil: null,
};

/**
 * V8 copies a parsed object quickly. Adding this many fields one by one, or after a spread, is
 * several times slower, which a large import shows.
 * @type {typeof BLANK_TICKET}
 */
export const BLANK_ROW = JSON.parse(
  JSON.stringify({ ...BLANK_TICKET, id: '', code: '', eventId: '', version: 0, updatedAt: 0 }),
);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} code
 */
export async function requireTicket(db, eventId, code) {
  const [ticket] = await findTickets(db, eventId, [code]);
  if (ticket) return ticket;
  throw new Refusal('not_found', `The event has no ticket with the code "${code}".`);
}

/**
 * The ticket that a door would find for a code or for the whole text of a barcode.
 * @param {Queries} db
 * @param {{id: string, name: string, barcode: string | null}} event
 * @param {string} text
 */
export async function resolveTicket(db, event, text) {
  const codes = readingsOf(text, event.barcode).possible.map(({ code }) => code);
  const found = new Map((await findTickets(db, event.id, codes)).map((one) => [one.code, one]));
  const parsed = pickCode(text, event.barcode, (code) => found.has(code));
  if (!parsed) throw new Refusal('invalid', CODE_RULE);
  if (namesOtherEvent(parsed, event.id))
    throw new Refusal('invalid', 'That code names another event.');
  const ticket = found.get(parsed.code);
  if (ticket) return ticket;
  throw new Refusal('not_found', `${event.name} has no ticket with the code "${parsed.code}".`);
}

/**
 * Who undid a ticket's entries, and what each door would say to it if it were open. Nothing is spent.
 * @param {Queries} db
 * @param {import('../../db/events.js').Event} event
 * @param {Ticket} ticket
 * @param {number} at
 */
export async function inspectTicket(db, { id, daily, timezone }, ticket, at) {
  const sessions = [];
  for (const session of await listSessionsOf(db, id)) {
    // A platform's list may take the ticket's code for one of its add-ons.
    const code = addOnFor(ticket, session.policy, at);
    const [judged = ticket] = code ? await findTickets(db, id, [code]) : [];
    sessions.push({ ...session, ruling: judgeTicket(judged, { ...session, daily, timezone }, at) });
  }
  return { sessions, undoers: await listUndoers(db, ticket.id) };
}

/**
 * An entry that the ticketing platform made. By default it is one person's way in at the main checkpoint.
 * @param {number} at
 * @param {Partial<Pick<import('../../db/entries.js').Entry, 'id' | 'checkpoint' | 'direction' | 'people'>>} [fields]
 * @returns {import('../../db/entries.js').Entry}
 */
export const platformEntry = (at, { id = randomUUID(), checkpoint = '', ...fields } = {}) => ({
  ...newEntry({ ...fields, id, checkpoint, at, doorLabel: null }),
  sessionId: null,
});

/**
 * The one writer of tickets, which tells the doors and settles what each change puts right.
 * @param {import('../../db/connection.js').Transaction} tx The one in which `before` was read.
 * @param {string} eventId
 * @param {{before?: Ticket, after: TicketValues, entries?: Ticket['entries']}[]} changes `entries`
 *   are those that a platform adds.
 * @param {number} now
 */
export async function writeTickets(tx, eventId, changes, now) {
  const { nextVersion, days } = await timelineOf(tx, eventId);
  const rows = changes.map(({ before, after }) =>
    Object.assign({ ...BLANK_ROW }, after, erasedFields(after), {
      eventId,
      printed: before && isSameSlip(before, after) ? before.printed : 0,
      version: nextVersion(),
      updatedAt: now,
    }),
  );
  const entries = rows.flatMap(({ id: ticketId, version }, index) =>
    (changes[index].entries ?? []).map((entry) => ({
      ...entry,
      eventId,
      version,
      ticketId,
      reentry: 0,
      undoneBy: null,
      recordedAt: now,
    })),
  );
  await Promise.all([
    saveTickets(tx, rows),
    saveEntries(tx, entries),
    keepPastRules(tx, eventId, changes, now),
  ]);
  // A summary depends on the party's size and on the event's days too, so any change makes it anew.
  const long = changes.filter(
    ({ before, entries: added = [] }) =>
      (before || added.length > 0) &&
      needsFolding(
        { foldedUntil: null, ...before, entries: [...(before?.entries ?? []), ...added] },
        ALL_ENTRIES,
      ),
  );
  for (const ticket of await findTickets(
    tx,
    eventId,
    long.map(({ after }) => after.code),
  )) {
    await foldEntries(tx, ticket, days);
  }
  await reviewScans(tx, eventId, { changed: rows.map(({ code }) => code) }, now);
}

/**
 * Writes tickets as they are. Phones then get them again, and their summaries are made anew.
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {Ticket[]} tickets
 * @param {number} now
 */
export function rewriteTickets(tx, eventId, tickets, now) {
  const changes = tickets.map((ticket) => ({ before: ticket, after: ticket }));
  return writeTickets(tx, eventId, changes, now);
}

/**
 * Adds tickets that are known to be well formed, and gives their ids.
 * @param {Database} db
 * @param {string} eventId
 * @param {NewTicket[]} tickets
 * @param {number} now
 */
export function addTickets(db, eventId, tickets, now) {
  return db.transaction(async (tx) => {
    const [taken] = await findTickets(
      tx,
      eventId,
      tickets.map(({ code }) => code),
    );
    if (taken) {
      throw new Refusal(
        'conflict',
        `The event already has a ticket with the code "${taken.code}".`,
      );
    }
    const changes = tickets.map(({ checkedInAt = null, ...fields }) => ({
      after: withChanges({ ...BLANK_TICKET, id: newTicketId(), code: fields.code }, fields),
      entries: checkedInAt === null ? [] : [platformEntry(checkedInAt)],
    }));
    await writeTickets(tx, eventId, changes, now);
    return changes.map(({ after }) => after.id);
  });
}

/**
 * The organizer's own change to a ticket. Its entries stay.
 * @param {Database} db
 * @param {{eventId: string} & NewTicket} change Well formed. A field that is absent stays as it is,
 *   and `note` is the organizer's own, which follows what the ticket's sources say.
 * @param {number} now
 */
export function setTicket(db, { eventId, ...changes }, now) {
  return db.transaction(async (tx) => {
    const before = await requireTicket(tx, eventId, changes.code);
    if (before.erased && Object.keys(NO_GUEST).some((field) => Object(changes)[field])) {
      throw new Refusal(
        'conflict',
        "This ticket's guest has been erased, and it keeps no name or note.",
      );
    }
    const after = withChanges(before, changes);
    if (changes.note !== undefined) {
      const stored = (await listImportedValues(tx, [before.id])).map(({ imported }) => imported);
      after.note = joinNotes(notesOf(before.note, stored).listNote, changes.note);
      if (after.note.length > NOTE_MAX_LENGTH) throw new Refusal('invalid', NOTE_RULE);
    }
    if (!isDeepStrictEqual(before, after))
      await writeTickets(tx, eventId, [{ before, after }], now);
  });
}

/**
 * All of an event's tickets, a page at a time, in the order of their codes. Doors get a turn after each.
 * @param {Queries} db
 * @param {string} eventId
 * @param {import('../../db/tickets.js').Scope} [scope]
 */
export async function* everyTicket(db, eventId, scope) {
  for (let afterCode = ''; ;) {
    const page = await listTickets(db, eventId, { afterCode, limit: 2000, scope });
    if (page.length === 0) return;
    yield page;
    afterCode = page[page.length - 1].code;
    await pauseForDoors();
  }
}
