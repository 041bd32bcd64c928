/** An event's tickets as a phone follows them: whole, and then by what has changed. */
import { formatCursor } from '../../../rules/cursor.js';
import { listChangedTickets, listTickets } from '../../db/tickets.js';
import { presentScope } from '../ledger/folding.js';
import { cursorAt, headOf } from '../timeline/cursors.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Head} from '../../db/versions.js' */

/** Few enough that neither the server nor a phone keeps a scan waiting over one page. */
const PAGE_SIZE = 1000;

/**
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} afterCode
 * @param {number} now
 * @returns The tickets that follow that code, with all changes up to `version` at least.
 */
export async function readTicketPage(db, eventId, afterCode, now) {
  const head = await headOf(db, eventId);
  const page = { afterCode, limit: PAGE_SIZE, scope: presentScope(head, now) };
  return { version: head.version, tickets: await listTickets(db, eventId, page) };
}

/**
 * The next tickets that changed after a version, each once and as it is now.
 * @param {Queries} db
 * @param {Head} head
 * @param {number} after
 * @param {number} now
 */
export async function readChanges(db, head, after, now) {
  const { eventId, version: upTo } = head;
  const range = { after, upTo, limit: PAGE_SIZE, scope: presentScope(head, now) };
  const tickets = after < upTo ? await listChangedTickets(db, eventId, range) : [];
  const version = tickets.length < PAGE_SIZE ? upTo : tickets[PAGE_SIZE - 1].version;
  const more = version < upTo;
  const cursor = more ? await cursorAt(db, eventId, version) : formatCursor(head);
  return { tickets, version, cursor, more };
}
