/** What an organization's platform reads back, to compare it with its own records. */
import { setImmediate } from 'node:timers/promises';
import { listAssignmentsAt } from '../../db/assignments.js';
import { listSessionsOf } from '../../db/sessions.js';
import { listChangedTickets } from '../../db/tickets.js';
import { cursorAt, headOf, versionOf } from '../timeline/cursors.js';
import { scanChanges } from '../reports/scans.js';

/** @import {Queries} from '../../db/queries.js' */

export const PAGE_LIMIT = 1000;

/**
 * An event's doors, and those who are or were assigned to them.
 * @param {Queries} db
 * @param {string} eventId
 */
export const doorsAndStaffOf = async (db, eventId) => ({
  sessions: await listSessionsOf(db, eventId),
  assignments: await listAssignmentsAt(db, eventId),
});

/**
 * The tickets that were added, changed or scanned after a cursor, each once and as it is now.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} [cursor]
 */
export async function readTicketsAfter(db, eventId, cursor) {
  const limit = PAGE_LIMIT;
  let version = cursor ? await versionOf(db, eventId, cursor) : 0;
  const head = (await headOf(db, eventId)).version;
  const tickets = [];
  // A long night may lie between two tickets' versions, and doors are answered on the way.
  for (; version < head && tickets.length <= limit; await setImmediate()) {
    const upTo = Math.min(version + limit, head);
    tickets.push(...(await listChangedTickets(db, eventId, { after: version, upTo, limit })));
    version = upTo;
  }
  const more = tickets.length > limit;
  const end = await cursorAt(db, eventId, more ? tickets[limit - 1].version : head);
  return { tickets: tickets.slice(0, limit), cursor: end, more };
}

/**
 * The scans that were made or changed after a cursor, in commit order.
 * @param {Queries} db
 * @param {string} eventId
 * @param {string} [after]
 */
export async function readScansAfter(db, eventId, after) {
  const limit = PAGE_LIMIT;
  const from = after ? await versionOf(db, eventId, after) : 0;
  const upTo = (await headOf(db, eventId)).version;
  const found = await scanChanges(db, eventId, { after: from, upTo, limit: limit + 1 });
  const more = found.length > limit;
  const cursor = await cursorAt(db, eventId, more ? found[limit - 1].version : upTo);
  return { scans: found.slice(0, limit), cursor, more };
}
