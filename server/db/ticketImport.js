import { inserter, inSlices, marks, replacing } from './placeholders.js';
import { findTickets } from './tickets.js';

/** @import {Queries} from './queries.js' */
/** @typedef {'file' | 'platform'} Source */
/** @typedef {import('./tickets.js').Ticket & {said: Partial<Record<Source, string>>}} SourcedTicket */
/** @typedef {Pick<SourcedTicket, 'id' | 'code' | 'status'> & {said: string | null}} FileWord */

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
  const byId = new Map(tickets.map((ticket) => [ticket.id, Object.assign(ticket, { said: {} })]));
  const words = await inSlices([...byId.keys()], (ids) =>
    db.all(`SELECT * FROM ticket_sources WHERE ticket_id IN (${marks(ids.length)})`, ...ids),
  );
  for (const { ticketId, source, said } of words.flat()) {
    Object.assign(byId.get(ticketId)?.said ?? {}, { [source]: said });
  }
  return [...byId.values()];
}

/** @type {(tx: Queries, words: {ticketId: string, source: Source, said: string}[]) => Promise<number>} */
export const saveSourceWords = inserter(
  'ticket_sources',
  ['ticketId', 'source', 'said'],
  replacing('ticket_id, source', ['said']),
);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {AsyncGenerator<FileWord[]>}
 */
export async function* fileWordPages(db, eventId) {
  const sql = `SELECT t.id, t.code, t.status, w.said FROM tickets t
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
 * @returns {Promise<{headersHash: string, answers: string}[]>}
 */
export const listImportAnswers = (db, eventId) =>
  db.all('SELECT headers_hash, answers FROM import_answers WHERE event_id = ?', eventId);

/** @type {(tx: Queries, records: {eventId: string, headersHash: string, answers: string}[]) => Promise<number>} */
export const putImportAnswers = inserter(
  'import_answers',
  ['eventId', 'headersHash', 'answers'],
  replacing('event_id, headers_hash', ['answers']),
);
