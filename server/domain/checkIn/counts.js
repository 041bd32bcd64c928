import { CONFLICT_LIMIT, listConflicts } from '../../db/scanReports.js';
import { findScans } from '../../db/scans.js';
import { listTallies } from '../../db/tallies.js';
import { ALL_ENTRIES, findTickets } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { openLedger } from '../ledger/ledger.js';
import { mayFetchList, noAccess, requireAssignment } from '../people/access.js';
import { plainText } from '../text.js';
import { staffOfEntries } from './liveScans.js';

/** @import {Queries} from '../../db/queries.js' */
/** @typedef {NonNullable<import('../../../rules/api.js').Assignment['shown']>} Tally */

/**
 * A session's scans from all phones, at a cost that does not grow with their number. In `counts`
 * a conflict is only that, and `shown` goes by the card alone. An undone green is in no group.
 * @param {Queries} db
 * @param {string} sessionId
 */
export async function countsOf(db, sessionId) {
  /** @type {Tally & {conflict: number}} */
  const counts = { admitted: 0, duplicate: 0, rejected: 0, conflict: 0 };
  /** @type {Tally} */
  const shown = { admitted: 0, duplicate: 0, rejected: 0 };
  let turnedAway = 0;
  for (const { kind, conflict, scans, people } of await listTallies(db, sessionId)) {
    if (kind === 'undone' || scans === 0) continue;
    const amount = kind === 'admitted' || kind === 'left' ? people : scans;
    shown[kind] = (shown[kind] ?? 0) + amount;
    if (conflict) counts.conflict += scans;
    else counts[kind] = (counts[kind] ?? 0) + amount;
    if (conflict === 'turned_away') turnedAway += scans;
  }
  return { counts, shown, ...(turnedAway > 0 && { turnedAway }) };
}

/**
 * A session's conflicts from all phones, for a lead, also once the door has closed. Guests who may
 * have been turned away come first, and then the newest.
 * @param {Queries} db
 * @param {{userId: string, sessionId: string}} lead
 * @param {number} now
 */
export const sessionConflicts = async (db, { userId, sessionId }, now) =>
  conflictsAt(db, await requireLead(db, userId, sessionId), now);

/**
 * @param {Queries} db
 * @param {import('../../db/access.js').Access} access A lead's.
 * @param {number} now
 */
export async function conflictsAt(db, access, now) {
  const scans = await listConflicts(db, access.sessionId, CONFLICT_LIMIT);
  const codes = scans.flatMap(({ code }) => code ?? []);
  const scope = { ...ALL_ENTRIES, from: now };
  const tickets = new Map(
    (await findTickets(db, access.eventId, codes, { scope })).map((t) => [t.id, t]),
  );
  const staffOf = await staffOfEntries(db, [...tickets.values()]);
  return scans.map((scan) => {
    const door = { ...access, checkpoint: scan.checkpoint };
    const ticket = tickets.get(scan.ticketId ?? '');
    // Otherwise a lead could upload any code with an earlier time, to learn whose it is.
    const isNamed = scan.mayShowGuestName === 1 || mayFetchList(access, now);
    return {
      scan: isNamed ? scan : { ...scan, holderName: null, ticketType: null },
      ticket,
      door,
      staffOf,
    };
  });
}

/**
 * A lead marks a conflict at their door as followed up. Asking again changes nothing.
 * @param {import('../../db/connection.js').Database} db
 * @param {string} userId
 * @param {string} scanId
 * @param {number} now
 */
export const markSettled = (db, userId, scanId, now) =>
  db.transaction(async (tx) => {
    const [scan] = await findScans(tx, [plainText(scanId)]);
    if (!scan) throw noAccess();
    await requireLead(tx, userId, scan.sessionId);
    if (!scan.conflict) return;
    const ledger = await openLedger(tx, scan.eventId, { scanIds: [scan.id], now });
    ledger.write({ ...scan, settledAt: now });
    await ledger.save();
  });

/** @type {typeof requireAssignment} */
async function requireLead(db, userId, sessionId) {
  const access = await requireAssignment(db, userId, sessionId);
  if (!access.isLead) throw new Refusal('forbidden', 'Only a lead can follow these conflicts up.');
  return access;
}
