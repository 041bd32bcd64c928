/**
 * Later facts bear on earlier scans. They settle a conflict, show that a guest who was turned away
 * could have entered, or bring the ticket of a green that came before it.
 */
import { conflictOf } from '../../../rules/conflict.js';
import { hasRoom, standingAt } from '../../../rules/entries.js';
import { entriesAt, makesEntry } from '../../../rules/verdict.js';
import { findDuplicates, findUnsettledScans } from '../../db/scans.js';
import { findTickets } from '../../db/tickets.js';
import { timelineOf } from '../timeline/versions.js';
import { countRecordedBefore, scopeAt } from './folding.js';
import { openLedger, competingEntries } from './ledger.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/** @import {Ledger} from './ledger.js' */

/**
 * What has happened to tickets, by their codes.
 * @typedef {object} Causes
 * @property {string[]} [changed] The ticket itself has changed, or its door has.
 * @property {string[]} [entered] It has a new way in, or a guest who may have been turned away.
 * @property {{code: string, at: number}[]} [freed] An exit or an undo made room at that time.
 * @property {{code: string, at: number}[]} [recovered] An entry of that time is back after a restore.
 */

/** The most scans of one ticket that are reviewed at a time, so that a code which is abused holds no other door up. */
const MOST_REVIEWED = 100;

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {Causes} causes
 * @param {number} now
 * @returns {Promise<boolean>} Whether any scan was looked at again.
 */
export async function reviewScans(tx, eventId, causes, now) {
  const { changed = [], entered = [], freed = [], recovered = [] } = causes;
  const isDoubled = await disputeSecondGreens(tx, eventId, recovered, now);
  const earliestFirst = freed.toSorted((a, b) => a.at - b.at);
  const found = await Promise.all([
    findUnsettledScans(tx, eventId, [...changed, ...freed.map(({ code }) => code)]),
    findUnsettledScans(tx, eventId, entered, { onlyTurnedAway: true }),
    ...earliestFirst
      .filter(({ code }, place) => earliestFirst.findIndex((one) => one.code === code) === place)
      .map(({ code, at }) =>
        findDuplicates(tx, eventId, { code, after: at, limit: MOST_REVIEWED }),
      ),
  ]);
  const scans = newestOfEach([...new Map(found.flat().map((scan) => [scan.id, scan])).values()]);
  if (scans.length === 0) return isDoubled;

  const ledger = await openLedger(tx, eventId, { scans, now });
  for (const scan of scans.toSorted((a, b) => a.recordedAt - b.recordedAt)) {
    // A green may be older than its ticket, as when a restore lost the ticket and it was added again.
    const ticket = !scan.ticketId && ledger.ticket(scan.code ?? '');
    if (ticket && makesEntry(scan.outcome, scan.reason))
      ledger.write({ ...scan, ticketId: ticket.id });
  }
  for (const { id } of scans) revise(ledger, /** @type {Scan} */ (ledger.scan(id)), now);
  await ledger.save();
  const attached = scans.flatMap(({ code, ticketId, scannedAt: at }) =>
    code && !ticketId ? { code, at } : [],
  );
  await disputeSecondGreens(tx, eventId, attached, now);
  return true;
}

/**
 * A restored server may have admitted a ticket that it had admitted before. The green that was recorded
 * later is then the conflict, even if another conflict of it has been settled. One whose server knew of all
 * the earlier entries is left as it is.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{code: string, at: number}[]} recovered
 * @param {number} now
 * @returns {Promise<boolean>} Whether it found any.
 */
async function disputeSecondGreens(tx, eventId, recovered, now) {
  if (recovered.length === 0) return false;
  const codes = recovered.map(({ code }) => code);
  const earliest = recovered.reduce((first, { at }) => Math.min(first, at), now);
  const scope = scopeAt((await timelineOf(tx, eventId)).days, earliest);
  const waysIn = (await findTickets(tx, eventId, codes, { scope })).flatMap(({ entries }) =>
    newestGreens(entries),
  );

  const ledger = await openLedger(tx, eventId, { scanIds: waysIn.map(({ id }) => id), now });
  const doubles = waysIn.flatMap((entry) => {
    const scan = ledger.scan(entry.id);
    const ticket = scan && scan.conflict !== 'let_in' && ledger.ticketOf(scan);
    if (!scan || !ticket || entry.reentry) return [];
    const door = ledger.doorOf(scan);
    const entriesKnown = countRecordedBefore(ticket, entry, door);
    if (entriesKnown <= (scan.entriesKnown ?? Infinity)) return [];
    const rivals = entriesAt(competingEntries(ticket, scan), door, entry.at);
    return hasRoom(rivals, ticket.partySize, entry) ? [] : { ...scan, entriesKnown };
  });
  for (const scan of doubles) ledger.write({ ...scan, verdict: 'duplicate', settledAt: null });
  await ledger.save();
  return doubles.length > 0;
}

/**
 * A platform's own scanner may have admitted a ticket that a door admitted too, before either heard of
 * the other. The door's green is then the conflict, even if an earlier conflict of it has been settled.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {string[]} codes Of tickets that have a new way in from the platform.
 * @param {number} now
 */
export async function disputeDoubles(tx, eventId, codes, now) {
  const scanIds = (await findTickets(tx, eventId, codes)).flatMap(({ entries }) =>
    newestGreens(entries).map(({ id }) => id),
  );
  const ledger = await openLedger(tx, eventId, { scanIds, now });
  for (const id of scanIds) {
    const scan = ledger.scan(id);
    const ticket = scan && scan.conflict !== 'let_in' && ledger.ticketOf(scan);
    if (!scan || !ticket) continue;
    const { outcome: verdict, reason = null } = ledger.review(scan, ticket);
    const entries = ticket.entries.filter(({ sessionId }) => sessionId !== null);
    if (
      verdict !== 'admitted' &&
      ledger.review(scan, { ...ticket, entries }).outcome === 'admitted'
    )
      ledger.write({ ...scan, verdict, reason, settledAt: null });
  }
  await ledger.save();
}

/** @param {Ticket['entries']} entries */
const newestGreens = (entries) =>
  entries
    .filter(
      ({ direction, sessionId, undoneAt, folds }) =>
        direction === 'in' && sessionId && !undoneAt && !folds,
    )
    .slice(-MOST_REVIEWED);

/**
 * @param {Scan[]} scans
 * @returns {Scan[]} In commit order. A green that lacks its entry is never left out.
 */
function newestOfEach(scans) {
  /** @type {Map<string | null, number>} */
  const counts = new Map();
  return scans
    .sort((a, b) => b.version - a.version)
    .filter(({ code, ticketId }) => {
      const count = (counts.get(code) ?? 0) + 1;
      counts.set(code, count);
      return count <= MOST_REVIEWED || !ticketId;
    })
    .reverse();
}

/**
 * @param {Ledger} ledger
 * @param {Scan} scan
 * @param {number} now
 */
function revise(ledger, scan, now) {
  const ticket = ledger.ticketOf(scan);
  if (!ticket || !(scan.conflict || scan.outcome === 'duplicate')) return;
  // After a restore, the entry that made this green a conflict may still be on its way back.
  const own = ticket.entries.find(({ id }) => id === scan.id);
  if (own && countRecordedBefore(ticket, own, ledger.doorOf(scan)) < (scan.entriesKnown ?? 0))
    return;
  const { outcome: verdict, reason = null } = ledger.review(scan, ticket);
  const conflict = conflictOf({ ...scan, verdict });
  const isOpen =
    conflict !== null && !(conflict === 'turned_away' && hasSinceEntered(ticket, scan));

  if (scan.conflict && !isOpen) ledger.write({ ...scan, settledAt: now });
  else if (isOpen && (verdict !== scan.verdict || reason !== scan.reason)) {
    ledger.write({ ...scan, verdict, reason });
  }
}

/**
 * Whether any of a ticket's party got in after a scan, at its checkpoint.
 * @param {Ticket} ticket
 * @param {Scan} scan
 */
const hasSinceEntered = ({ entries }, { id, checkpoint, scannedAt }) =>
  standingAt(entries, checkpoint).some(
    (entry) => entry.direction === 'in' && entry.id !== id && entry.at > scannedAt,
  );

/**
 * Undoes entries for the organizer or their platform, who may undo any at any time.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{code: string, id: string, at: number}[]} entries Each with its ticket's code.
 * @param {number} now
 */
export async function undoByOrganizer(tx, eventId, entries, now) {
  if (entries.length === 0) return;
  const ledger = await openLedger(tx, eventId, {
    scanIds: entries.map(({ id }) => id),
    codes: entries.map(({ code }) => code),
    earliest: entries.reduce((first, { at }) => Math.min(first, at), now),
    now,
  });
  for (const { code, id } of entries) {
    const ticket = ledger.ticket(code);
    const entry = ticket?.entries.find((one) => one.id === id && one.undoneAt === null);
    if (ticket && entry) ledger.undo(ticket, entry);
  }
  await reviewScans(tx, eventId, await ledger.save(), now);
}
