/** What passes between a connected event and its platform: tickets by their ids there, entries, and what went wrong. */
import { inserter, inSlices, marks, replacing } from './placeholders.js';

/** @import {Queries} from './queries.js' */

/**
 * An entry with its ticket's code, and its id at the platform.
 * @typedef {Omit<import('./entries.js').Entry, 'doorLabel' | 'people'> & {version: number, code: string, ref: string | null,
 *   formerRef: string | null}} LinkedEntry
 */

/**
 * An entry or an undo that the platform does not have, or a ticket of the platform's that no door can read.
 * @typedef {object} Problem
 * @property {string} id
 * @property {'entry' | 'undo' | 'ticket'} kind
 * @property {string} reason
 * @property {string | null} ref
 * @property {number} [failures] How many times it has been set aside.
 * @property {number | null} [retryAt] When to send it again. Without it, the platform's refusal is final.
 */

const ENTRY =
  'e.id, e.version, e.checkpoint, e.direction, e.at, e.session_id, e.undone_at, t.code, t.ref, t.former_ref';
const UNSENT = 'e.event_id = ? AND e.version > ? AND e.session_id IS NOT NULL';

/**
 * Tickets by the platform's ids, each with all its entries.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} refs
 */
export async function findLinkedTickets(db, eventId, refs) {
  const rows = await inSlices(refs, (slice) =>
    db.all(
      `SELECT ${ENTRY} FROM tickets t LEFT JOIN entries e ON e.ticket_id = t.id
       WHERE t.event_id = ? AND t.ref IN (${marks(slice.length)})`,
      ...[eventId, ...slice],
    ),
  );
  /** @type {Map<string, {code: string, entries: LinkedEntry[]}>} */
  const tickets = new Map();
  for (const entry of rows) {
    if (!tickets.has(entry.ref)) tickets.set(entry.ref, { code: entry.code, entries: [] });
    if (entry.id !== null) tickets.get(entry.ref)?.entries.push(entry);
  }
  return tickets;
}

/**
 * The doors' entries that were made or undone after a version, in that order.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, limit: number}} page
 * @returns {Promise<LinkedEntry[]>}
 */
export const listUnsentEntries = (db, eventId, { after, limit }) =>
  db.all(
    `SELECT ${ENTRY} FROM entries e JOIN tickets t ON t.id = e.ticket_id
     WHERE ${UNSENT} ORDER BY e.version LIMIT ?`,
    ...[eventId, after, limit],
  );

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} after
 * @returns {Promise<number>}
 */
export const countUnsentEntries = async (db, eventId, after) =>
  (await db.get(`SELECT COUNT(*) AS unsent FROM entries e WHERE ${UNSENT}`, eventId, after)).unsent;

const PROBLEM_CHANGING = ['kind', 'reason', 'failures', 'retryAt'];
const putProblems = inserter(
  'platform_problems',
  ['eventId', 'id', 'ref', ...PROBLEM_CHANGING],
  replacing('event_id, id', PROBLEM_CHANGING),
);

/** @type {(tx: Queries, problems: (Problem & {eventId: string})[]) => Promise<number>} */
export const saveProblems = (tx, problems) =>
  putProblems(
    tx,
    problems.map((problem) => ({ failures: 0, retryAt: null, ...problem })),
  );

/**
 * The entries that were set aside, and whose next try is due.
 * @param {Queries} db
 * @param {string} eventId
 * @param {number} now
 * @returns {Promise<LinkedEntry[]>}
 */
export const listDueEntries = (db, eventId, now) =>
  db.all(
    `SELECT ${ENTRY} FROM platform_problems p JOIN scans s ON s.id = p.id
     JOIN tickets t ON t.id = s.ticket_id JOIN entries e ON e.ticket_id = t.id AND e.id = p.id
     WHERE p.event_id = ? AND p.retry_at <= ? ORDER BY p.retry_at, e.version`,
    ...[eventId, now],
  );

/**
 * @param {Queries} db
 * @param {string} connectionId
 * @param {number} now
 * @returns {Promise<string[]>} Its events that have such an entry.
 */
export async function listDueEvents(db, connectionId, now) {
  const sql = `SELECT DISTINCT l.event_id FROM platform_events l
    JOIN platform_problems p ON p.event_id = l.event_id WHERE connection_id = ? AND retry_at <= ?`;
  return (await db.all(sql, connectionId, now)).map(({ eventId }) => eventId);
}

/** @type {(tx: Queries, eventId: string) => Promise<number>} */
export const makeRetriesDue = (tx, eventId) =>
  tx.run('UPDATE platform_problems SET retry_at = 0 WHERE event_id = ? AND retry_at > 0', eventId);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string[]} ids
 * @returns {Promise<Map<string, Problem>>}
 */
export async function findProblems(db, eventId, ids) {
  const rows = await inSlices(ids, (slice) =>
    db.all(
      `SELECT * FROM platform_problems WHERE event_id = ? AND id IN (${marks(slice.length)})`,
      ...[eventId, ...slice],
    ),
  );
  return new Map(rows.map((problem) => [problem.id, problem]));
}

/**
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} id
 */
export const deleteProblem = (tx, eventId, id) =>
  tx.run('DELETE FROM platform_problems WHERE event_id = ? AND id = ?', eventId, id);

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<(Problem & {order: string | null})[]>}
 */
export const listProblems = (db, eventId) =>
  db.all(
    `SELECT r.id, r.kind, r.reason, r.ref, t.order_number FROM platform_problems r
     LEFT JOIN tickets t ON t.event_id = r.event_id AND t.ref = r.ref
     WHERE r.event_id = ? ORDER BY r.kind, r.reason, r.ref`,
    eventId,
  );

/**
 * Which of a connection's events have tickets with some of the platform's ids.
 * @param {Queries} db
 * @param {string} connectionId
 * @param {string[]} refs
 * @returns {Promise<{eventId: string, ref: string, code: string}[]>}
 */
export function findHolders(db, connectionId, refs) {
  return inSlices(refs, (slice) =>
    db.all(
      `SELECT t.event_id, t.ref, t.code FROM platform_events l JOIN tickets t ON t.event_id = l.event_id
       WHERE l.connection_id = ? AND t.ref IS NOT NULL AND t.ref IN (${marks(slice.length)})`,
      ...[connectionId, ...slice],
    ),
  );
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<string[]>} The codes of the tickets whose older entries are summaries.
 */
export async function listFoldedCodes(db, eventId) {
  const sql = 'SELECT code FROM tickets WHERE event_id = ? AND folded_until IS NOT NULL';
  return (await db.all(sql, eventId)).map(({ code }) => code);
}

/**
 * Dates a ticket's last change back to when its platform made it.
 * @param {Queries} tx
 * @param {string} eventId
 * @param {string} ticketId
 * @param {number} at
 */
export function backdateChange(tx, eventId, ticketId, at) {
  const own = 'event_id = ? AND record_id = ?';
  return tx.run(
    `UPDATE past_rules SET until = ? WHERE ${own} AND until > ?
       AND until = (SELECT MAX(until) FROM past_rules WHERE ${own})
       AND NOT EXISTS (SELECT 1 FROM past_rules WHERE ${own} AND until = ?)`,
    ...[at, eventId, ticketId, at, eventId, ticketId, eventId, ticketId, at],
  );
}

/**
 * Hands one of a ticket's entries, and its scan, to another ticket.
 * @param {Queries} tx
 * @param {{id: string, ticketId: string}} entry
 * @param {{id: string, code: string}} to
 */
export async function moveEntry(tx, { id, ticketId }, to) {
  await tx.run('UPDATE scans SET ticket_id = ?, code = ? WHERE id = ?', to.id, to.code, id);
  await tx.run(
    'UPDATE entries SET ticket_id = ? WHERE ticket_id = ? AND id = ?',
    to.id,
    ticketId,
    id,
  );
}

/**
 * Whether an event has a scan or a valid ticket.
 * @param {Queries} db
 * @param {string} eventId
 */
export const isInUse = async (db, eventId) =>
  Boolean(
    await db.get(
      `SELECT 1 AS used WHERE EXISTS (SELECT 1 FROM scans WHERE event_id = ?)
         OR EXISTS (SELECT 1 FROM tickets WHERE event_id = ? AND status = 'valid')`,
      ...[eventId, eventId],
    ),
  );
