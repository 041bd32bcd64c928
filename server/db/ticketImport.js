import { marks, rowMarks } from './placeholders.js';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {import('../../rules/verdict.js').TicketStatus} TicketStatus */

/**
 * @typedef {object} TicketValues
 * @property {TicketStatus} status
 * @property {string} holderName
 * @property {string} ticketType
 * @property {string} note
 * @property {number | null} validFrom
 * @property {number | null} validUntil
 * @property {string | null} fileSaid
 * @property {TicketStatus | null} platformStatus
 */
/** @typedef {{id: string, code: string, version: number, values: TicketValues}} TicketRow */

/**
 * `isUsed` and `undoneAt`, its latest undo, are of the main checkpoint.
 * @typedef {TicketValues & {id: string, code: string, version: number, isUsed: number,
 *   undoneAt: number | null}} SourcedTicket
 */

/** Statements come in these sizes only, since each one stays prepared. */
const BATCH_SIZES = [250, 25, 5, 1];
const PAGE_SIZE = 2000;

const SELECT_SOURCED = `
  SELECT t.id, t.code, t.version, t.status, t.holder_name, t.ticket_type, t.note, t.valid_from,
    t.valid_until, t.file_said, t.platform_status,
    (SELECT COUNT(*) FROM admissions a
     WHERE a.ticket_id = t.id AND a.checkpoint = '' AND a.undone_at IS NULL) AS is_used,
    (SELECT MAX(a.undone_at) FROM admissions a
     WHERE a.ticket_id = t.id AND a.checkpoint = '' AND a.undone_at IS NOT NULL) AS undone_at
  FROM tickets t WHERE t.event_id = ?`;

/**
 * @template T
 * @param {T[]} items
 */
function batchesOf(items) {
  const batches = [];
  let done = 0;
  for (const size of BATCH_SIZES) {
    while (items.length - done >= size) batches.push(items.slice(done, (done += size)));
  }
  return batches;
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string[]} codes
 * @returns {Promise<SourcedTicket[]>}
 */
export async function findSourcedTickets(tx, eventId, codes) {
  const found = batchesOf(codes).map((batch) =>
    tx.all(`${SELECT_SOURCED} AND t.code IN (${marks(batch.length)})`, eventId, ...batch),
  );
  return (await Promise.all(found)).flat();
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {AsyncGenerator<SourcedTicket[]>}
 */
export async function* sourcedTicketPages(db, eventId) {
  const sql = `${SELECT_SOURCED} AND t.code > ? ORDER BY t.code LIMIT ${PAGE_SIZE}`;
  for (let page = await db.all(sql, eventId, ''); page.length > 0;) {
    yield page;
    page = await db.all(sql, eventId, page[page.length - 1].code);
  }
}

/**
 * Adds or replaces whole tickets. The event is locked, and was so when they were read.
 * @param {Queries} tx
 * @param {string} eventId
 * @param {TicketRow[]} rows
 * @param {number} now
 */
export async function putTickets(tx, eventId, rows, now) {
  const writes = batchesOf(rows).map((batch) => {
    const cells = [];
    for (const { id, code, version, values: v } of batch) {
      cells.push(id, eventId, code, version, now, v.status, v.holderName, v.ticketType, v.note);
      cells.push(v.validFrom, v.validUntil, v.fileSaid, v.platformStatus);
    }
    return tx.run(
      `INSERT INTO tickets (id, event_id, code, version, updated_at, status, holder_name,
         ticket_type, note, valid_from, valid_until, file_said, platform_status)
       VALUES ${rowMarks(batch.length, cells.length / batch.length)}
       ON CONFLICT (id) DO UPDATE SET version = excluded.version,
         updated_at = CASE WHEN tickets.version = excluded.version
           THEN tickets.updated_at ELSE excluded.updated_at END,
         status = excluded.status, holder_name = excluded.holder_name,
         ticket_type = excluded.ticket_type, note = excluded.note,
         valid_from = excluded.valid_from, valid_until = excluded.valid_until,
         file_said = excluded.file_said, platform_status = excluded.platform_status`,
      ...cells,
    );
  });
  await Promise.all(writes);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<{headersHash: string, answers: string}[]>}
 */
export const listImportAnswers = (db, eventId) =>
  db.all('SELECT headers_hash, answers FROM import_answers WHERE event_id = ?', eventId);

/**
 * @param {Queries} tx
 * @param {{eventId: string, headersHash: string, answers: string}} record
 */
export const putImportAnswers = (tx, { eventId, headersHash, answers }) =>
  tx.run(
    `INSERT INTO import_answers (event_id, headers_hash, answers) VALUES (?, ?, ?)
     ON CONFLICT (event_id, headers_hash) DO UPDATE SET answers = excluded.answers`,
    ...[eventId, headersHash, answers],
  );
