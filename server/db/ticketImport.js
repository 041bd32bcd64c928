import { inSlices, marks } from './placeholders.js';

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

/** @typedef {Pick<SourcedTicket, 'id' | 'code' | 'status' | 'fileSaid'>} FileWord */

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
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string[]} codes
 * @returns {Promise<SourcedTicket[]>}
 */
export async function findSourcedTickets(tx, eventId, codes) {
  const found = await inSlices(codes, (slice) =>
    tx.all(`${SELECT_SOURCED} AND t.code IN (${marks(slice.length)})`, eventId, ...slice),
  );
  return found.flat();
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {AsyncGenerator<FileWord[]>}
 */
export async function* fileWordPages(db, eventId) {
  const sql = `SELECT id, code, status, file_said FROM tickets
    WHERE event_id = ? AND code > ? ORDER BY code LIMIT ${PAGE_SIZE}`;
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
export const putTickets = (tx, eventId, rows, now) =>
  inSlices(rows, (slice) => {
    const cells = [];
    for (const { id, code, version, values: v } of slice) {
      cells.push(id, eventId, code, version, now, v.status, v.holderName, v.ticketType, v.note);
      cells.push(v.validFrom, v.validUntil, v.fileSaid, v.platformStatus);
    }
    return tx.run((putStatements[slice.length] ??= putStatement(slice.length)), ...cells);
  });

/** @type {string[]} */
const putStatements = [];
/** @param {number} rows */
const putStatement = (rows) => `
  INSERT INTO tickets (id, event_id, code, version, updated_at, status, holder_name, ticket_type,
    note, valid_from, valid_until, file_said, platform_status)
  VALUES ${Array(rows)
    .fill(`(${marks(13)})`)
    .join(', ')}
  ON CONFLICT (id) DO UPDATE SET version = excluded.version,
    updated_at = CASE WHEN tickets.version = excluded.version
      THEN tickets.updated_at ELSE excluded.updated_at END,
    status = excluded.status, holder_name = excluded.holder_name,
    ticket_type = excluded.ticket_type, note = excluded.note,
    valid_from = excluded.valid_from, valid_until = excluded.valid_until,
    file_said = excluded.file_said, platform_status = excluded.platform_status`;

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
