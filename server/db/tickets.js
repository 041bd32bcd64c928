import { randomUUID } from 'node:crypto';
import { inserter, inSlices, marks, replacing } from './placeholders.js';
import { snakeCase } from './queries.js';

/** @import {Queries} from './queries.js' */
/** @import {TicketStatus} from '../../rules/verdict.js' */

/**
 * @typedef {object} TicketFields
 * @property {string} id
 * @property {string} code
 * @property {string | null} ref The ticketing platform's own id for it.
 * @property {string | null} formerRef That id, once the platform has given the ticket another code.
 * @property {number} version
 * @property {TicketStatus} status
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} note
 * @property {number} partySize
 * @property {number} attention 1 if its green is to stop the volunteer.
 * @property {string} buyerName
 * @property {string} order
 * @property {string} otherName The holder's name in another script, for the search.
 * @property {string} slipGroup What printed slips are sorted by, such as a class.
 * @property {number} printed 1 while its last printed slip says what the ticket does.
 * @property {string | null} replacedBy The code that the organizer has given it instead.
 * @property {string | null} platformFacts JSON: what a connected platform's rules read of it.
 * @property {number} erased 1 once its guest's details have been erased.
 * @property {number} buyerErased 1 once its buyer's name has been, with another ticket of the order.
 * @property {number | null} validFrom
 * @property {number | null} validUntil
 */

/** @typedef {import('./entries.js').Entry} Entry */
/** @typedef {TicketFields & {entries: Entry[], foldedUntil: number | null}} Ticket Its standing entries are in the
 *   order in which they were first recorded. */

/**
 * Which of a ticket's entries to read.
 * @typedef {object} Scope
 * @property {number} since Earlier ones are left out.
 * @property {number} from The earliest time that will be judged. Entries that are folded come as
 *   their summaries, unless this lies among them.
 */

const ID_PREFIX = randomUUID().slice(0, -8);
let idsMade = 0;

/**
 * A UUID that is random for this process and ends in a counter. Ticket ids are no secret, and
 * wholly random ones do not compress: they would add 1.7 MB to a snapshot of 100,000 tickets.
 */
export function newTicketId() {
  return ID_PREFIX + (idsMade++).toString(16).padStart(8, '0');
}

/** What can change about a ticket. */
const FIELDS = /** @type {const} */ ([
  'code',
  'ref',
  'formerRef',
  'version',
  'status',
  'holderName',
  'ticketType',
  'note',
  'partySize',
  'attention',
  'buyerName',
  'order',
  'otherName',
  'slipGroup',
  'printed',
  'replacedBy',
  'platformFacts',
  'erased',
  'buyerErased',
  'validFrom',
  'validUntil',
]);

/**
 * Adds or replaces whole tickets.
 * @type {(tx: Queries, tickets: (TicketFields & {eventId: string, updatedAt: number})[]) => Promise<number>}
 */
export const saveTickets = inserter(
  'tickets',
  ['id', 'eventId', 'updatedAt', ...FIELDS],
  replacing('id', ['updatedAt', ...FIELDS]),
);

/**
 * One statement, so that a ticket's version and its entries are of the same moment. Its first values,
 * after any in `tickets`, are those of `valuesOf`.
 * @param {string} tickets
 */
const withEntries = (tickets) => `
  SELECT t.id, ${FIELDS.map((field) => `t.${snakeCase(field)}`)}, t.folded, t.folded_until,
    e.id AS entry_id, e.version AS entry_version, e.checkpoint, e.direction, e.people, e.reentry, e.at,
    e.session_id, e.undone_at, e.recorded_at, s.door_label
  FROM ${tickets} t
  LEFT JOIN entries e ON e.ticket_id = t.id AND e.at >=
    CASE WHEN t.folded_until >= ? AND t.folded_until < ? THEN t.folded_until + 1 ELSE ? END
  LEFT JOIN sessions s ON s.id = e.session_id`;

/** @param {Scope} scope */
const valuesOf = ({ since, from }) => [since, from, since];

const WHOLE_TICKETS = withEntries('tickets');
const PAGE_BY_CODE = `${withEntries(
  '(SELECT * FROM tickets WHERE event_id = ? AND code > ? ORDER BY code LIMIT ?)',
)} ORDER BY t.code`;
const IN_SPAN = 'event_id = ? AND version > ? AND version <= ?';
const TOUCHED_IN_SPAN = `${WHOLE_TICKETS} WHERE t.id IN (
  SELECT id FROM tickets WHERE ${IN_SPAN} UNION ALL SELECT ticket_id FROM entries WHERE ${IN_SPAN})`;
const VERSIONS_A_SPAN = 1000;
/** @type {Scope} */
export const ALL_ENTRIES = { since: Number.MIN_SAFE_INTEGER, from: Number.MIN_SAFE_INTEGER };
/** @type {Scope} */
export const NO_ENTRIES = { since: Number.MAX_SAFE_INTEGER, from: Number.MAX_SAFE_INTEGER };

/** V8 copies an object much faster than it adds this many fields to a new one. */
const EMPTY_TICKET = Object.fromEntries(
  ['id', 'entries', 'foldedUntil', ...FIELDS].map((field) => [field, null]),
);

/**
 * A check-in leaves the ticket's row alone, which halves the pages that it writes. So a ticket's
 * version is the highest of its row's and its entries'.
 * @param {any[]} rows One for each entry, or one for a ticket with none.
 * @param {Scope} scope
 */
function toTickets(rows, { since, from }) {
  /** @type {Map<string, Ticket>} */
  const tickets = new Map();
  for (const row of rows) {
    if (tickets.has(row.id)) continue;
    const { id, folded, foldedUntil } = row;
    /** @type {any} */
    const ticket = { ...EMPTY_TICKET };
    for (const field of FIELDS) ticket[field] = row[field];
    ticket.id = id;
    ticket.foldedUntil = foldedUntil;
    ticket.entries =
      folded && foldedUntil < from
        ? JSON.parse(folded).filter((/** @type {Entry} */ { at }) => at >= since)
        : [];
    tickets.set(id, ticket);
  }
  const entered = rows
    .filter(({ entryId }) => entryId !== null)
    .sort((a, b) => a.recordedAt - b.recordedAt || a.entryVersion - b.entryVersion);
  for (const row of entered) {
    const ticket = /** @type {Ticket} */ (tickets.get(row.id));
    ticket.version = Math.max(ticket.version, row.entryVersion);
    ticket.entries.push({
      id: row.entryId,
      reentry: row.reentry ? true : undefined,
      checkpoint: row.checkpoint,
      direction: row.direction,
      people: row.people,
      at: row.at,
      sessionId: row.sessionId,
      doorLabel: row.doorLabel,
      undoneAt: row.undoneAt,
      recordedAt: row.recordedAt,
    });
  }
  return [...tickets.values()];
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} keys
 * @param {{by?: 'code' | 'ref', scope?: Scope}} [options]
 */
export async function findTickets(db, eventId, keys, { by = 'code', scope = ALL_ENTRIES } = {}) {
  const rows = await inSlices([...new Set(keys)], (slice) =>
    db.all(
      `${WHOLE_TICKETS} WHERE t.event_id = ? AND t.${by} IS NOT NULL AND t.${by} IN (${marks(slice.length)})`,
      ...[...valuesOf(scope), eventId, ...slice],
    ),
  );
  return toTickets(rows, scope);
}

/**
 * The next tickets of an event, in the order of their codes.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{afterCode: string, limit: number, scope?: Scope}} page
 */
export async function listTickets(db, eventId, { afterCode, limit, scope = ALL_ENTRIES }) {
  return toTickets(
    await db.all(PAGE_BY_CODE, eventId, afterCode, limit, ...valuesOf(scope)),
    scope,
  );
}

/**
 * The tickets whose last change lies between two versions, in the order of those changes.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number, limit: number, scope?: Scope}} page
 */
export async function listChangedTickets(db, eventId, { after, upTo, limit, scope = ALL_ENTRIES }) {
  /** @type {Ticket[]} */
  const changed = [];
  for (let from = after; from < upTo && changed.length < limit; from += VERSIONS_A_SPAN) {
    const to = Math.min(from + VERSIONS_A_SPAN, upTo);
    const touched = toTickets(
      await db.all(TOUCHED_IN_SPAN, ...valuesOf(scope), eventId, from, to, eventId, from, to),
      scope,
    );
    changed.push(...touched.filter(({ version }) => from < version && version <= to));
  }
  return changed.sort((a, b) => a.version - b.version).slice(0, limit);
}

/**
 * Which of some codes are tickets of an organization's other events.
 * @param {Queries} db
 * @param {{orgId: string, eventId: string}} event
 * @param {string[]} codes
 * @returns {Promise<{code: string, name: string, startsAt: number, timezone: string}[]>} With each such event.
 */
export function findCodesElsewhere(db, { orgId, eventId }, codes) {
  return inSlices(codes, (slice) =>
    db.all(
      `SELECT t.code, e.name, e.starts_at, e.timezone FROM tickets t JOIN events e ON e.id = t.event_id
       WHERE t.code IN (${marks(slice.length)}) AND e.org_id = ? AND e.id <> ?`,
      ...[...slice, orgId, eventId],
    ),
  );
}

/**
 * @param {Queries} tx
 * @param {string[]} ids
 * @param {number} version A ticket that has changed since this stays unprinted.
 */
export const markPrinted = (tx, ids, version) =>
  inSlices(ids, (slice) =>
    tx.run(
      `UPDATE tickets SET printed = 1 WHERE version <= ? AND id IN (${marks(slice.length)})`,
      ...[version, ...slice],
    ),
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<{valid: number, unprinted: number}>} Of the tickets that can be handed out.
 */
export const countPrintable = (db, eventId) =>
  db.get(
    `SELECT COUNT(*) AS valid, COUNT(CASE WHEN printed = 0 THEN 1 END) AS unprinted
     FROM tickets WHERE event_id = ? AND status = 'valid' AND erased = 0`,
    eventId,
  );

/**
 * The tickets that have any entry.
 * @param {Queries} db
 * @param {string} eventId
 */
export async function listEnteredTickets(db, eventId) {
  const sql = `${WHOLE_TICKETS} WHERE e.event_id = ?`;
  return toTickets(await db.all(sql, ...valuesOf(ALL_ENTRIES), eventId), ALL_ENTRIES);
}

/**
 * @param {Queries} tx
 * @param {Pick<Ticket, 'id' | 'version' | 'foldedUntil'>} ticket Its version covers the entries that are folded.
 * @param {Entry[]} summaries
 */
export const saveFold = (tx, { id, version, foldedUntil }, summaries) =>
  tx.run(
    'UPDATE tickets SET folded = ?, folded_until = ?, version = ? WHERE id = ?',
    ...[foldedUntil === null ? null : JSON.stringify(summaries), foldedUntil, version, id],
  );
