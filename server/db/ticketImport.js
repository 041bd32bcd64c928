import { inserter, inSlices, marks, replacing } from './placeholders.js';
import { findTickets } from './tickets.js';

/** @import {Queries} from './queries.js' */
/** @typedef {'file' | 'platform'} Source */
/** @typedef {import('./tickets.js').Ticket & {imported: Partial<Record<Source, string>>}} SourcedTicket */
/** @typedef {Pick<SourcedTicket, 'id' | 'code' | 'status' | 'replacedBy'> & {imported: string | null}} LastImport */

/**
 * @typedef {{eventId: string, headersHash: string, list: string, answers: string,
 *   headers: string | null, changes: string | null}} AnswersRow
 */
/** @typedef {{eventId: string, holder: string, now: number, until: number}} Lease */

const PAGE_SIZE = 2000;

/**
 * Tickets with what each source last said of them.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} codes
 * @returns {Promise<SourcedTicket[]>}
 */
export async function findSourcedTickets(db, eventId, codes) {
  const tickets = await findTickets(db, eventId, codes);
  const byId = new Map(
    tickets.map((ticket) => [ticket.id, Object.assign(ticket, { imported: {} })]),
  );
  for (const { ticketId, source, imported } of await listImportedValues(db, [...byId.keys()])) {
    Object.assign(byId.get(ticketId)?.imported ?? {}, { [source]: imported });
  }
  return [...byId.values()];
}

/**
 * @param {Queries} db
 * @param {string[]} ticketIds
 * @returns {Promise<{ticketId: string, source: Source, imported: string}[]>}
 */
export async function listImportedValues(db, ticketIds) {
  const slices = await inSlices(ticketIds, (ids) =>
    db.all(`SELECT * FROM ticket_sources WHERE ticket_id IN (${marks(ids.length)})`, ...ids),
  );
  return slices.flat();
}

/** @type {(tx: Queries, values: {ticketId: string, source: Source, imported: string}[]) => Promise<number>} */
export const saveImportedValues = inserter(
  'ticket_sources',
  ['ticketId', 'source', 'imported'],
  replacing('ticket_id, source', ['imported']),
);

/**
 * @param {Queries} tx
 * @param {string} ticketId
 */
export const removeImportedValues = (tx, ticketId) =>
  tx.run('DELETE FROM ticket_sources WHERE ticket_id = ?', ticketId);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {AsyncGenerator<LastImport[]>}
 */
export async function* lastImportPages(db, eventId) {
  const sql = `SELECT t.id, t.code, t.status, t.replaced_by, w.said FROM tickets t
    LEFT JOIN ticket_sources w ON w.ticket_id = t.id AND w.source = 'file'
    WHERE t.event_id = ? AND t.code > ? ORDER BY t.code LIMIT ${PAGE_SIZE}`;
  for (let page = await db.all(sql, eventId, ''); page.length > 0;) {
    yield page;
    page = await db.all(sql, eventId, page[page.length - 1].code);
  }
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<AnswersRow[]>}
 */
export const listImportAnswers = (db, eventId) =>
  db.all('SELECT * FROM import_answers WHERE event_id = ? ORDER BY headers_hash', eventId);

/** @type {(tx: Queries, records: AnswersRow[]) => Promise<number>} */
export const putImportAnswers = inserter(
  'import_answers',
  ['eventId', 'headersHash', 'list', 'answers', 'headers', 'changes'],
  replacing('event_id, headers_hash', ['list', 'answers', 'headers', 'changes']),
);

/**
 * An event keeps its first key.
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} key
 */
export const addHashKey = (tx, eventId, key) =>
  tx.run(
    'INSERT INTO imports (event_id, hash_key) VALUES (?, ?) ON CONFLICT DO NOTHING',
    eventId,
    key,
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string | undefined>}
 */
export const findHashKey = async (db, eventId) =>
  (await db.get('SELECT hash_key FROM imports WHERE event_id = ?', eventId))?.hashKey;

/**
 * @param {Queries} tx
 * @param {Lease} lease
 * @returns {Promise<number>} None while another import holds the event.
 */
export const takeImport = (tx, { eventId, holder, now, until }) =>
  tx.run(
    `UPDATE imports SET holder = ?, held_until = ?
     WHERE event_id = ? AND (held_until <= ? OR held_until > ?)`,
    // A lease that ends far ahead was taken before the clock was set back.
    ...[holder, until, eventId, now, until + 60_000],
  );

/**
 * @param {Queries} tx
 * @param {Lease} lease
 * @returns {Promise<number>} None if another import has taken over.
 */
export const renewImport = (tx, { eventId, holder, until }) =>
  tx.run(
    'UPDATE imports SET held_until = ? WHERE event_id = ? AND holder = ?',
    until,
    eventId,
    holder,
  );

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} holder
 */
export const releaseImport = (tx, eventId, holder) =>
  tx.run(
    'UPDATE imports SET holder = NULL, held_until = 0 WHERE event_id = ? AND holder = ?',
    eventId,
    holder,
  );
