import { setTimeout } from 'node:timers/promises';
import { addTickets } from '../domain/tickets.js';

/** @typedef {import('./queries.js').Queries} Queries */

/**
 * A field that is null or absent stays as it is.
 * @typedef {object} TicketChange
 * @property {import('./exports.js').StoredTicket} stored The ticket as the import last saw it.
 * @property {string | null} [holderName]
 * @property {string | null} [ticketType]
 * @property {import('../../rules/verdict.js').TicketStatus | null} [status]
 * @property {number | null} [checkedInAt]
 */

const TICKETS_PER_TRANSACTION = 2000;
/** SQLite keeps no queue for its write lock, so the server gets it only if it is left free. */
const PAUSE_FOR_DOORS = 5;

/**
 * Writes in short transactions, refunds and other changes first. Each leaves whole tickets, so
 * an interrupted import is finished by running it again.
 * @param {import('./connection.js').Database} db
 * @param {string} eventId
 * @param {{changes: TicketChange[], additions: import('./tickets.js').NewTicket[]}} work
 * @param {(written: number, total: number) => void} onProgress
 */
export async function writeImport(db, eventId, { changes, additions }, onProgress) {
  const items = [...changes, ...additions];
  for (let start = 0; start < items.length; start += TICKETS_PER_TRANSACTION) {
    if (start > 0) await setTimeout(PAUSE_FOR_DOORS);
    const slice = items.slice(start, start + TICKETS_PER_TRANSACTION);
    await db.transaction(async (tx) => {
      const now = Date.now();
      for (const item of slice) {
        if ('stored' in item) await changeTicket(tx, item, now);
      }
    });
    await addTickets(
      db,
      eventId,
      slice.filter((item) => 'code' in item),
      Date.now(),
    );
    onProgress(start + slice.length, items.length);
  }
}

/**
 * A check-in or a change of status made since the import looked is newer than the file, and stays.
 * @param {Queries} db
 * @param {TicketChange} change
 * @param {number} now
 */
function changeTicket(db, change, now) {
  const {
    stored,
    holderName = null,
    ticketType = null,
    status = null,
    checkedInAt = null,
  } = change;
  return db.run(
    `UPDATE tickets
     SET holder_name = COALESCE(?, holder_name),
       ticket_type = COALESCE(?, ticket_type),
       status = CASE WHEN status = ? THEN COALESCE(?, status) ELSE status END,
       checked_in_at = COALESCE(checked_in_at, ?),
       updated_at = ?
     WHERE id = ?`,
    ...[holderName, ticketType, stored.status, status, checkedInAt, now, stored.ticketId],
  );
}
