/**
 * The one writer of scans and of the entries that they make. What a group of scans needs is read at
 * once and written at once, so fifty scans cost as few statements as one.
 */
import { conflictOf } from '../../../rules/conflict.js';
import { newEntry } from '../../../rules/entries.js';
import { platformFactsOf } from '../../../rules/policy.js';
import { isGreen, judgeTicket, makesEntry } from '../../../rules/verdict.js';
import { saveEntries } from '../../db/entries.js';
import { findScans, saveScans } from '../../db/scans.js';
import { listSessionsOf } from '../../db/sessions.js';
import { findTickets } from '../../db/tickets.js';
import { timelineOf } from '../timeline/versions.js';
import {
  countRecordedBefore,
  foldEntries,
  needsFolding,
  presentScope,
  scopeAt,
} from './folding.js';
import { policyId, readPastRules } from './pastRules.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Entry} from '../../db/entries.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/** @typedef {import('../../../rules/verdict.js').DoorRules & {doorLabel: string}} Door */
/** @typedef {Awaited<ReturnType<typeof openLedger>>} Ledger */

/**
 * The entries that compete with a scan for its ticket's places. Of two greens for one place the later commit is
 * the conflict, so doors' ways in that were committed after the scan's own are left out. A platform's
 * has no scan that could be the conflict, so it counts whenever it arrives.
 * @param {Ticket} ticket
 * @param {Scan} scan
 */
export function competingEntries({ entries }, scan) {
  const own = entries.findIndex(({ id, undoneAt }) => id === scan.id && undoneAt === null);
  return entries.filter(
    ({ id, direction, sessionId }, place) =>
      id !== scan.id && (own < 0 || place < own || direction === 'out' || sessionId === null),
  );
}

/**
 * A platform's replaced code keeps the ticket's id there. One that the organizer has reissued names the next
 * code, which may have been reissued in turn.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {Ticket[]} tickets
 * @param {import('../../db/tickets.js').Scope} scope
 * @returns {Promise<Map<string, Ticket>>} The newest ticket for each code that has been replaced.
 */
async function findSuccessors(tx, eventId, tickets, scope) {
  const successors = new Map();
  for (const old of tickets) {
    let newest = old;
    for (const seen = new Set(); !seen.has(newest.code);) {
      seen.add(newest.code);
      const key = newest.formerRef ?? newest.replacedBy;
      const by = newest.formerRef ? 'ref' : 'code';
      if (key) newest = (await findTickets(tx, eventId, [key], { by, scope }))[0] ?? newest;
    }
    if (newest !== old) successors.set(old.code, newest);
  }
  return successors;
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {object} wanted
 * @param {string[]} [wanted.scanIds] The tickets of those scans are read too.
 * @param {string[]} [wanted.codes]
 * @param {number} [wanted.earliest] The earliest time at which a new scan will be judged.
 * @param {Scan[]} [wanted.scans] Stored ones that have been read already.
 * @param {boolean} [wanted.isLive] All the new scans have their guests waiting.
 * @param {number} wanted.now
 */
export async function openLedger(tx, eventId, wanted) {
  const { scanIds = [], scans = [], codes = [], isLive = false, now, earliest = now } = wanted;
  const timeline = await timelineOf(tx, eventId);
  const known = [...scans, ...(await findScans(tx, scanIds))];
  const allCodes = [...codes, ...known.flatMap(({ code }) => code ?? [])];
  const first = known.reduce((at, scan) => Math.min(at, scan.scannedAt), earliest);
  const scope =
    isLive && known.length === 0 ? presentScope(timeline.days, now) : scopeAt(timeline.days, first);
  const listed = await findTickets(tx, eventId, allCodes, { scope });
  const successors = await findSuccessors(tx, eventId, listed, scope);
  const addOnCodes = [...listed, ...successors.values()].flatMap(
    (one) => platformFactsOf(one).addOns?.map(({ code }) => code) ?? [],
  );
  const addOns = await findTickets(tx, eventId, addOnCodes, { scope });
  const tickets = new Map(
    [...successors.values(), ...addOns, ...listed].map((ticket) => [ticket.code, ticket]),
  );

  // Live scans are judged by the present alone.
  const sessions = isLive ? [] : await listSessionsOf(tx, eventId, { withRecovered: true });
  const recordIds = isLive ? [] : [...sessions, ...tickets.values()].map(({ id }) => id);
  const policyIds = sessions.flatMap(({ checkpoint, policy }) =>
    policy ? policyId(checkpoint) : [],
  );
  const rulesAt = await readPastRules(tx, eventId, [...recordIds, ...policyIds]);

  const stored = new Map(known.map((scan) => [scan.id, scan]));
  /** @type {Map<string, Scan>} */
  const written = new Map();
  /** @type {Map<Entry, import('../../db/entries.js').EntryRow>} */
  const entryRows = new Map();
  /** @type {Required<Pick<import('./review.js').Causes, 'entered' | 'freed' | 'recovered'>>} */
  const causes = { entered: [], freed: [], recovered: [] };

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
    entryRows.set(entry, {
      recordedAt: now,
      ...entry,
      reentry: Number(entry.reentry ?? 0),
      eventId,
      version,
      ticketId: ticket.id,
      undoneBy,
    });
    const { code } = ticket;
    if (entry.direction === 'in' && entry.undoneAt === null) causes.entered.push(code);
    // A live exit comes after every other scan, and so bears on none.
    else if (!isLive) causes.freed.push({ code, at: entry.undoneAt ?? entry.at });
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
    // Servers' clocks differ a little, and the order of commits must hold all the same.
    scan.recordedAt ||= (ticket?.entries ?? []).reduce(
      (at, one) => Math.max(at, one.recordedAt ?? 0),
      now,
    );
    if (ticket && !entry && wentIn) {
      const { id, checkpoint, direction, people, sessionId, recordedAt } = scan;
      entry = {
        ...newEntry({ id, checkpoint, direction, people, reentry: scan.reentry === 1, ...passage }),
        sessionId,
        recordedAt,
      };
      scan.entriesKnown ??= countRecordedBefore(ticket, entry, { ...timeline.days, checkpoint });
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
    if (scan.conflict || scan.settledAt || scan.undoneAt) timeline.announce();
    written.set(scan.id, scan);
    if (ticket && scan.conflict === 'turned_away') causes.entered.push(ticket.code);
  }

  /**
   * @param {Scan} scan
   * @returns {Door} Its door as it is now, but for where and which way the scan counted.
   */
  function doorOf({ sessionId, checkpoint, direction }) {
    const session = sessions.find(({ id }) => id === sessionId);
    const policy = sessions.find((other) => other.checkpoint === checkpoint)?.policy;
    return {
      doorLabel: '',
      ...session,
      ...timeline.days,
      checkpoint,
      policy,
      exit: direction === 'out',
    };
  }

  /**
   * The server's verdict on what a door decided alone. The door is right if the ticket gives
   * the same answer either as it is now or as it was at the scan.
   * @param {Scan} scan
   * @param {Ticket} ticket
   */
  function review(scan, ticket) {
    const { scannedAt: at, outcome, people } = scan;
    const [door, entries] = [doorOf(scan), competingEntries(ticket, scan)];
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
      {
        ...door,
        ...rulesAt(scan.sessionId, at),
        ...rulesAt(policyId(scan.checkpoint), at),
        exit: door.exit,
      },
      at,
      people,
    );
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
    successorOf: (ticket) => tickets.get(successors.get(ticket.code)?.code ?? '') ?? ticket,
    /** @type {(ticket: Ticket, at: number) => boolean} */
    wasReplaced: (ticket, at) => ({ ...ticket, ...rulesAt(ticket.id, at) }).status === 'replaced',
    ticketOf,
    doorOf,
    review,
    write: put,

    /**
     * Stores a scan that a restore had lost, with the verdict that it had.
     * @param {Scan} scan
     * @param {number} at The time of its entry.
     */
    writeRecovered(scan, at) {
      put(scan, { doorLabel: doorOf(scan).doorLabel, at });
      const ticket = ticketOf(scan);
      if (ticket && ticket.entries.length > 1 && isGreen(scan.outcome))
        causes.recovered.push({ code: ticket.code, at });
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

    /** @returns What has happened that may bear on other scans. */
    async save() {
      const replaced = [...written.keys()].flatMap((id) => stored.get(id) ?? []);
      const long = [...tickets.values()].filter((ticket) => needsFolding(ticket, scope));
      await Promise.all([
        saveEntries(tx, [...entryRows.values()]),
        saveScans(tx, [...written.values()], replaced),
        ...long.map((ticket) => foldEntries(tx, ticket, timeline.days)),
      ]);
      return causes;
    },
  };
}
