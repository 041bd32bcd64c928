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
import { findTickets, saveTickets } from '../../db/tickets.js';
import { countsSince } from '../changes/ticketList.js';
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
 * @param {object} wanted
 * @param {string[]} [wanted.scanIds] The tickets of those scans are read too.
 * @param {string[]} [wanted.codes]
 * @param {number} [wanted.earliest] The earliest time at which a new scan will be judged.
 * @param {boolean} [wanted.isLive] All the new scans have their guests waiting.
 * @param {number} wanted.now
 */
export async function openLedger(
  tx,
  eventId,
  { scanIds = [], codes = [], isLive = false, ...times },
) {
  const { now, earliest = now } = times;
  const timeline = await timelineOf(tx, eventId);
  const known = await findScans(tx, scanIds);
  const allCodes = [...codes, ...known.flatMap(({ code }) => code ?? [])];
  const unsettled = await findUnsettledScans(tx, eventId, allCodes);
  const first = [...known, ...unsettled].reduce(
    (at, scan) => Math.min(at, scan.scannedAt),
    earliest,
  );
  const since = countsSince(timeline.days, first);
  const listed = await findTickets(tx, eventId, allCodes, { since });
  const reissued = listed.flatMap(({ formerRef }) => formerRef ?? []);
  const successors = await findTickets(tx, eventId, reissued, { by: 'ref', since });
  const tickets = new Map([...successors, ...listed].map((ticket) => [ticket.code, ticket]));

  // Live scans are judged by the present alone, unless they bear on an earlier conflict.
  const looksBack = !isLive || unsettled.length > 0;
  const sessions = looksBack ? await listSessionsOf(tx, eventId) : [];
  const recordIds = looksBack ? [...sessions, ...tickets.values()].map(({ id }) => id) : [];
  const rulesAt = await readPastRules(tx, eventId, recordIds);

  const stored = new Map([...known, ...unsettled].map((scan) => [scan.id, scan]));
  /** @type {Map<string, Scan>} */
  const written = new Map();
  /** @type {Map<Entry, import('../../db/entries.js').EntryRow>} */
  const entryRows = new Map();
  /** @type {Parameters<typeof saveTickets>[1]} */
  const touched = [];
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
   * @param {{doorLabel: string, at: number}} [passage] For its entry, if that is new.
   */
  function put(scan, passage = { doorLabel: doorOf(scan).doorLabel, at: scan.scannedAt }) {
    const ticket = ticketOf(scan);
    const wentIn = makesEntry(scan.outcome, scan.reason);
    let entry = ticket?.entries.find(({ id }) => id === scan.id);
    if (ticket && !entry && wentIn) {
      const { id, checkpoint, direction, people, sessionId } = scan;
      entry = { ...newEntry({ id, checkpoint, direction, people, ...passage }), sessionId };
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
   * @returns {Door} Its door as it is now, but for where and which way the scan counted.
   */
  function doorOf({ sessionId, checkpoint, direction }) {
    const session = sessions.find(({ id }) => id === sessionId);
    return { doorLabel: '', ...session, ...timeline.days, checkpoint, exit: direction === 'out' };
  }

  /**
   * The server's verdict on what a door decided alone. The door is right if the ticket bears it out
   * either as it is now or as it was at the scan.
   * @param {Scan} scan
   * @param {Ticket} ticket
   */
  function review(scan, ticket) {
    const { scannedAt: at, outcome, people } = scan;
    const [door, entries] = [doorOf(scan), rivalsOf(ticket, scan)];
    const present = judgeTicket({ ...ticket, entries }, door, at, people);
    if (isGreen(present.outcome) === isGreen(outcome)) return present;
    const stoodThen = (/** @type {Entry} */ entry) =>
      (entry.undoneAt ?? 0) > at ? { ...entry, undoneAt: null } : entry;
    return judgeTicket(
      {
        ...ticket,
        ...rulesAt(ticket.id, at),
        entries: isGreen(outcome) ? entries : entries.map(stoodThen),
      },
      { ...door, ...rulesAt(scan.sessionId, at), exit: door.exit },
      at,
      people,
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
    /**
     * The ticket that has taken this one's place, if its code has been replaced.
     * @param {Ticket} ticket
     */
    successorOf: (ticket) =>
      tickets.get(successors.find(({ ref }) => ref === ticket.formerRef)?.code ?? ticket.code) ??
      ticket,
    ticketOf,
    doorOf,
    review,
    settle,

    /** @type {typeof put} */
    write(scan, passage) {
      put(scan, passage);
      if (scan.conflict && !watched.some(({ id }) => id === scan.id)) watched.push(scan);
      const ticket = ticketOf(scan);
      if (ticket && watched.length > 0) settle(ticket);
    },

    /**
     * The entry's scan, if it has one, must have been read.
     * @param {Ticket} ticket
     * @param {Entry} entry
     */
    undo(ticket, entry) {
      const scan = scanOf(entry.id);
      if (scan && entry.sessionId) put({ ...scan, undoneAt: now, undoneBy: null });
      else noteEntry(ticket, Object.assign(entry, { undoneAt: now }), null);
    },

    /** @param {Scan} scan Its ticket takes a new version too, by which its phone hears of this. */
    markSettled(scan) {
      put({ ...scan, settledAt: now });
      const ticket = ticketOf(scan);
      if (ticket)
        touched.push({ ...ticket, eventId, version: timeline.nextVersion(), updatedAt: now });
    },

    async save() {
      const replaced = [...written.keys()].flatMap((id) => stored.get(id) ?? []);
      await Promise.all([
        saveTickets(tx, touched),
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
    if (!ticket || !entry) continue;
    ledger.undo(ticket, entry);
    ledger.settle(ticket);
  }
  await ledger.save();
}
