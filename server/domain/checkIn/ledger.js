/**
 * The one writer of scans and of the entries that they make. What a group of scans needs is read at
 * once and written at once, so fifty scans cost as few statements as one.
 */
import { conflictOf } from '../../../rules/conflict.js';
import { newEntry } from '../../../rules/entries.js';
import { isGreen, judgeTicket, makesEntry } from '../../../rules/verdict.js';
import { saveEntries } from '../../db/entries.js';
import { findScans, findUnsettledScans, saveScans } from '../../db/scans.js';
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets } from '../../db/tickets.js';
import { timelineOf } from '../changes/versions.js';
import { readPastRules } from './pastRules.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Entry} from '../../db/entries.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/** @typedef {import('../../../rules/verdict.js').DoorRules & {doorLabel: string}} Door */
/** @typedef {Awaited<ReturnType<typeof openLedger>>} Ledger */

/**
 * The entries that can leave a scan with no room. Of two greens for one place the later commit is
 * the conflict, so ways in that were committed after the scan's own are left out.
 * @param {Ticket} ticket
 * @param {Scan} scan
 */
function rivalsOf({ entries }, scan) {
  const own = entries.findIndex(({ id, undoneAt }) => id === scan.id && undoneAt === null);
  return entries.filter(
    ({ id, direction }, place) => id !== scan.id && (own < 0 || place < own || direction === 'out'),
  );
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{scanIds?: string[], codes?: string[], isLive?: boolean, now: number}} wanted The tickets
 *   of those scans are read too. With `isLive`, all the new scans have their guests waiting.
 */
export async function openLedger(tx, eventId, { scanIds = [], codes = [], isLive = false, now }) {
  const timeline = await timelineOf(tx, eventId);
  const known = await findScans(tx, scanIds);
  const allCodes = [...codes, ...known.flatMap(({ code }) => code ?? [])];
  const [found, unsettled] = await Promise.all([
    findTickets(tx, eventId, allCodes),
    findUnsettledScans(tx, eventId, allCodes),
  ]);
  // Live scans are judged by the present alone, unless they bear on an earlier conflict.
  const looksBack = !isLive || unsettled.length > 0;
  const sessions = looksBack ? await listSessionsOf(tx, eventId) : [];
  const records = looksBack ? [...sessions, ...found] : [];
  const rulesAt = await readPastRules(
    tx,
    eventId,
    records.map(({ id }) => id),
  );

  const tickets = new Map(found.map((ticket) => [ticket.code, ticket]));
  const stored = new Map([...known, ...unsettled].map((scan) => [scan.id, scan]));
  /** @type {Map<string, Scan>} */
  const written = new Map();
  /** @type {Map<Entry, import('../../db/entries.js').EntryRow>} */
  const entryRows = new Map();
  /** Those that a later change of this ledger may settle. */
  const watched = [...unsettled];

  /** @param {string} id */
  const scanOf = (id) => written.get(id) ?? stored.get(id);

  /** @param {Scan} scan */
  const ticketOf = (scan) =>
    scan.ticketId && scan.eventId === eventId ? tickets.get(scan.code ?? '') : undefined;

  /**
   * @param {Ticket} ticket
   * @param {Entry} entry One of its entries, new or just undone.
   * @param {string | null} undoneBy
   */
  function noteEntry(ticket, entry, undoneBy) {
    const version = (ticket.version = timeline.nextVersion());
    entryRows.set(entry, { ...entry, eventId, version, ticketId: ticket.id, undoneBy });
  }

  /**
   * Stores a scan, and brings its entry into line with it.
   * @param {Scan} scan A new object, which is given its version here.
   * @param {string} [doorLabel]
   */
  function put(scan, doorLabel = doorOf(scan).doorLabel) {
    const ticket = ticketOf(scan);
    const wentIn = makesEntry(scan.outcome, scan.reason);
    let entry = ticket?.entries.find(({ id }) => id === scan.id);
    if (ticket && !entry && wentIn) {
      const { id, checkpoint, scannedAt: at, sessionId } = scan;
      entry = { ...newEntry({ id, checkpoint, at, doorLabel }), sessionId };
      ticket.entries.push(entry);
      noteEntry(ticket, entry, null);
    }
    if (ticket && entry?.undoneAt === null && (!wentIn || scan.undoneAt !== null)) {
      // With no green, the server had admitted a guest whom the door then turned away.
      entry.undoneAt = scan.undoneAt ?? now;
      noteEntry(ticket, entry, wentIn ? scan.undoneBy : (scan.deliveredBy ?? scan.userId ?? ''));
    }
    scan.conflict = conflictOf(scan);
    scan.version = timeline.nextVersion();
    written.set(scan.id, scan);
  }

  /**
   * @param {Scan} scan
   * @returns {Door} Its door as it is now, but for the checkpoint at which the scan counted.
   */
  function doorOf({ sessionId, checkpoint }) {
    return { doorLabel: '', ...sessions.find(({ id }) => id === sessionId), checkpoint };
  }

  /**
   * The server's verdict on what a door decided alone. The door is right if the ticket bears it out
   * either as it is now or as it was at the scan.
   * @param {Scan} scan
   * @param {Ticket} ticket
   */
  function review(scan, ticket) {
    const { scannedAt: at, outcome } = scan;
    const [door, entries] = [doorOf(scan), rivalsOf(ticket, scan)];
    const present = judgeTicket({ ...ticket, entries }, door, at);
    if (isGreen(present.outcome) === isGreen(outcome)) return present;
    const stoodThen = (/** @type {Entry} */ entry) =>
      (entry.undoneAt ?? 0) > at ? { ...entry, undoneAt: null } : entry;
    return judgeTicket(
      {
        ...ticket,
        ...rulesAt(ticket.id, at),
        entries: isGreen(outcome) ? entries : entries.map(stoodThen),
      },
      { ...door, ...rulesAt(scan.sessionId, at) },
      at,
    );
  }

  /**
   * Looks again at a ticket's conflicts. One is settled once its guest is in or its cause has gone.
   * A green that came before its ticket, as after a restore has lost the sale, gets its entry now.
   * @param {Ticket} ticket
   */
  function settle(ticket) {
    const current = () =>
      watched
        .filter(({ code }) => code === ticket.code)
        .map(({ id }) => /** @type {Scan} */ (scanOf(id)));
    for (const scan of current()) {
      if (!scan.ticketId && makesEntry(scan.outcome, scan.reason))
        put({ ...scan, ticketId: ticket.id });
    }
    for (const scan of current().filter(({ conflict, ticketId }) => conflict && ticketId)) {
      const { outcome: verdict, reason = null } = review(scan, ticket);
      if (conflictOf({ ...scan, verdict }) !== scan.conflict) put({ ...scan, settledAt: now });
      else if (verdict !== scan.verdict || reason !== scan.reason)
        put({ ...scan, verdict, reason });
    }
  }

  return {
    cursor: timeline.cursor,
    scan: scanOf,
    /** @param {string} code */
    ticket: (code) => tickets.get(code),
    ticketOf,
    review,
    settle,

    /** @type {typeof put} */
    write(scan, doorLabel) {
      put(scan, doorLabel);
      if (scan.conflict && !watched.some(({ id }) => id === scan.id)) watched.push(scan);
      const ticket = ticketOf(scan);
      if (ticket && watched.length > 0) settle(ticket);
    },

    /**
     * The organizer's undo. The entry's scan, if it has one, must have been read.
     * @param {Ticket} ticket
     * @param {Entry} entry
     */
    undo(ticket, entry) {
      const scan = scanOf(entry.id);
      if (scan) put({ ...scan, undoneAt: now, undoneBy: null });
      else noteEntry(ticket, Object.assign(entry, { undoneAt: now }), null);
    },

    async save() {
      const replaced = [...written.keys()].flatMap((id) => stored.get(id) ?? []);
      await Promise.all([
        saveEntries(tx, [...entryRows.values()]),
        saveScans(tx, [...written.values()], replaced),
      ]);
    },
  };
}

/**
 * Settles what a change to some tickets, or to their door, has put right.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {string[]} changedCodes
 * @param {number} now
 */
export async function settleConflicts(tx, eventId, changedCodes, now) {
  const unsettled = await findUnsettledScans(tx, eventId, changedCodes);
  const codes = [...new Set(unsettled.flatMap(({ code }) => code ?? []))];
  if (codes.length === 0) return;
  const ledger = await openLedger(tx, eventId, { codes, now });
  codes.flatMap((code) => ledger.ticket(code) ?? []).forEach(ledger.settle);
  await ledger.save();
}
