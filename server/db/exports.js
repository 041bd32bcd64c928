import { listTickets } from './tickets.js';

/** @typedef {import('./queries.js').Queries} Queries */
/** @typedef {Awaited<ReturnType<typeof listTickets>>[number]} StoredTicket */

const PAGE_SIZE = 2000;

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {AsyncGenerator<StoredTicket[]>} In the order of their codes.
 */
export async function* ticketPages(db, eventId) {
  for (let afterCode = ''; ;) {
    const page = await listTickets(db, eventId, { afterCode, limit: PAGE_SIZE });
    if (page.length === 0) return;
    yield page;
    afterCode = page[page.length - 1].code;
  }
}

/**
 * No index has the scans in order of time, so they are sorted once, into a table that lasts as
 * long as the connection. A slow reader then holds no lock.
 * @param {import('./connection.js').Database} db
 * @param {string} eventId
 * @returns {AsyncGenerator<Record<string, string | number | null>[]>} Oldest first.
 */
export async function* scanPages(db, eventId) {
  await db.readTransaction(async (tx) => {
    await tx.exec(
      `DROP TABLE IF EXISTS scan_order;
       CREATE TEMPORARY TABLE scan_order (place INTEGER PRIMARY KEY, scan_id TEXT NOT NULL)`,
    );
    await tx.run(
      `INSERT INTO scan_order
       SELECT ROW_NUMBER() OVER (ORDER BY scans.scanned_at, scans.id), scans.id
       FROM scans JOIN sessions ON sessions.id = scans.session_id WHERE sessions.event_id = ?`,
      eventId,
    );
  });
  for (let done = 0; ; done += PAGE_SIZE) {
    const page = await db.all(
      `SELECT o.scan_id, s.scanned_at, d.door_label, u.display_name AS staff, s.code, t.holder_name,
         s.outcome, s.server_outcome, s.mode
       FROM scan_order o
       JOIN scans s ON s.id = o.scan_id
       JOIN sessions d ON d.id = s.session_id
       LEFT JOIN users u ON u.id = s.user_id
       LEFT JOIN tickets t ON t.id = s.ticket_id
       WHERE o.place > ? ORDER BY o.place LIMIT ?`,
      ...[done, PAGE_SIZE],
    );
    if (page.length === 0) return;
    yield page;
  }
}
