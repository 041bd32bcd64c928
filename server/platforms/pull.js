/**
 * Takes a page of the platform's tickets in, with its ways in and out but not the echoes of ours. A ticket
 * that is missing there stays as it is, since no platform deletes a real one. A check-in that is missing is
 * undone, since pretix deletes one that is taken back.
 */
import { LISTED_CODE_MAX_LENGTH, NOTE_MAX_LENGTH } from '../../rules/limits.js';
import {
  deleteProblem,
  findHolders,
  findLinkedTickets,
  findProblems,
  saveProblems,
} from '../db/platformRecords.js';
import { disputeDoubles } from '../domain/ledger/review.js';
import { applyTickets, checkTicket } from '../domain/tickets/ticketSource.js';
import { keepLateScans } from './replacedCodes.js';
import { asLabel, cut } from './setUp.js';

/** @import {Adapter, Passage, PlatformTicket} from './adapters.js' */
/** @import {KnownSetUp} from './setUp.js' */
/** @import {LinkedEvent} from '../db/platforms.js' */
/** @import {LinkedEntry} from '../db/platformRecords.js' */
/** @import {SourceEntry} from '../domain/tickets/ticketSource.js' */
/** @import {SourceTicket} from '../domain/tickets/ticketNews.js' */

const UNREADABLE = `its code is not 1 to ${LISTED_CODE_MAX_LENGTH} printable characters, or is another ticket's`;

/**
 * Splits a page of tickets among a connection's events.
 * @param {import('../db/queries.js').Queries} db
 * @param {LinkedEvent[]} events
 * @param {PlatformTicket[]} page
 * @returns Each event that it bears on, with its `tickets` and the codes that it `has` for them.
 */
export async function splitByEvent(db, events, page) {
  if (events.length === 0 || page.length === 0) return [];
  const holders = await findHolders(
    db,
    events[0].connectionId,
    page.map(({ ref }) => ref),
  );
  return events.flatMap((event) => {
    const held = holders.filter(({ eventId }) => eventId === event.eventId);
    /** @type {PlatformTicket[]} */
    const tickets = page.flatMap(({ dateIds = [''], ...ticket }) => {
      if (dateIds.includes(event.dateId)) return ticket;
      return held.some(({ ref }) => ref === ticket.ref) ? { ref: ticket.ref, status: 'void' } : [];
    });
    return tickets.length > 0 ? { event, tickets, has: held.map(({ code }) => code) } : [];
  });
}

/**
 * @param {import('../db/connection.js').Database} db
 * @param {PlatformTicket[]} page
 * @param {{eventId: string, adapter: Adapter, setUp: KnownSetUp, written: number, now: () => number,
 *   readSetUpAgain?: () => Promise<KnownSetUp>}} context The page was asked for after the doors'
 *   entries up to `written` had gone to the platform.
 * @returns {ReturnType<typeof applyTickets>}
 */
export async function takeTickets(db, page, { readSetUpAgain, ...context }) {
  const { eventId, adapter, setUp, written, now } = context;
  const byRef = new Map(page.map((ticket) => [ticket.ref, ticket]));
  const stored = await findLinkedTickets(db, eventId, [...byRef.keys()]);
  const problems = await findProblems(db, eventId, [
    ...[...byRef.keys()].map(ticketKey),
    ...[...stored.values()].flatMap(({ entries }) => entries.map(({ id }) => id)),
  ]);
  /** Whether the platform has had an entry, so that its absence there means that it was taken back. */
  const wasThere = (/** @type {LinkedEntry} */ { id, sessionId, version }) =>
    sessionId === null || (Boolean(adapter.writing) && version <= written && !problems.has(id));

  /** @type {Map<string, SourceTicket>} */
  const tickets = new Map();
  /** @type {string[]} */
  const unreadable = [];
  for (const { passages, changedAt, ...reported } of byRef.values()) {
    const known = stored.get(reported.ref);
    const code = reported.code ?? known?.code;
    if (code === undefined) continue;
    const entries =
      passages && entryChanges(passages, known?.entries ?? [], { adapter, setUp, wasThere });
    const ticket = checkTicket(withinLimits({ ...reported, code, entries }), eventId, {
      anyLength: true,
    });
    if (typeof ticket !== 'string' && !tickets.has(ticket.code)) tickets.set(ticket.code, ticket);
    else {
      unreadable.push(reported.ref);
      // Its earlier code has been replaced, and must not go on working.
      if (known && !tickets.has(known.code))
        tickets.set(known.code, { code: known.code, ref: reported.ref, status: 'revoked' });
    }
  }

  // An entry may only be missing because its list has just been deleted.
  const undoes = [...tickets.values()].some(({ entries }) => entries?.some((one) => one.isUndone));
  if (undoes && readSetUpAgain)
    return takeTickets(db, page, { ...context, setUp: await readSetUpAgain() });

  const result = await applyTickets(db, eventId, [...tickets.values()], {
    source: 'platform',
    now,
  });

  for (const { ref = '', code } of tickets.values()) {
    const [known, at] = [stored.get(ref), byRef.get(ref)?.changedAt];
    if (!known || known.code === code || at === undefined) continue;
    const lateIds = known.entries
      .filter((entry) => entry.sessionId !== null && entry.at > at && entry.version > written)
      .map(({ id }) => id);
    const replacement = { oldCode: known.code, code, at, lateIds };
    await db.transaction((tx) => keepLateScans(tx, eventId, replacement, now()));
  }

  // Where check-ins do not go back, organizers tick guests off by hand, and that doubles nothing.
  const doubled = [...tickets.values()].filter(
    ({ ref, entries }) =>
      adapter.writing &&
      entries?.some(({ direction }) => direction === 'in') &&
      stored.get(ref ?? '')?.entries.some(({ sessionId }) => sessionId !== null),
  );
  if (doubled.length > 0) {
    const codes = doubled.map(({ code }) => code);
    await db.transaction((tx) => disputeDoubles(tx, eventId, codes, now()));
  }

  const nowReadable = [...byRef.keys()].filter(
    (ref) => problems.has(ticketKey(ref)) && !unreadable.includes(ref),
  );
  if (unreadable.length + nowReadable.length > 0) {
    await db.transaction(async (tx) => {
      for (const ref of nowReadable) await deleteProblem(tx, eventId, ticketKey(ref));
      await saveProblems(
        tx,
        unreadable.map((ref) => ({
          eventId,
          id: ticketKey(ref),
          kind: 'ticket',
          reason: UNREADABLE,
          ref,
        })),
      );
    });
  }
  return result;
}

/** @param {string} ref */
const ticketKey = (ref) => `ticket ${ref}`;

/**
 * @param {SourceTicket} ticket
 * @returns {SourceTicket}
 */
function withinLimits(ticket) {
  const label = (/** @type {string | null | undefined} */ text) =>
    typeof text === 'string' ? asLabel(text) : undefined;
  return {
    ...ticket,
    holderName: label(ticket.holderName),
    buyerName: label(ticket.buyerName),
    ticketType: label(ticket.ticketType),
    order: label(ticket.order),
    note: ticket.note && cut(ticket.note, NOTE_MAX_LENGTH),
  };
}

/**
 * Pairs each passage with the entry that it is. A passage with none is new, and an entry with none
 * has been taken back there. Ours come first, so an echo that was once taken for new is undone again.
 * @param {Passage[]} passages
 * @param {LinkedEntry[]} entries
 * @param {{adapter: Adapter, setUp: KnownSetUp, wasThere: (entry: LinkedEntry) => boolean}} context
 * @returns {SourceEntry[]}
 */
function entryChanges(passages, entries, { adapter, setUp, wasThere }) {
  const checkpoints = new Map(setUp.lists.map(({ id }) => [id, setUp.places[id].checkpoint]));
  const unpaired = new Set(passages.filter(({ list }) => checkpoints.has(list)));
  const absent = new Set(entries);

  /** @type {((passage: Passage, entry: LinkedEntry) => boolean)[]} */
  const pairings = [
    (passage, entry) => passage.at === entry.at && adapter.isSame(passage, entry),
    adapter.isSame,
    (passage, entry) => passage.id === entry.id,
  ];
  for (const isPair of pairings) {
    for (const passage of unpaired) {
      const entry = [...absent].find(
        (entry) =>
          entry.checkpoint === checkpoints.get(passage.list) &&
          entry.direction === passage.direction &&
          isPair(passage, entry),
      );
      if (!entry) continue;
      absent.delete(entry);
      unpaired.delete(passage);
    }
  }

  // Deleting a list deletes its check-ins, but those guests are still inside.
  const followed = new Set(checkpoints.values());
  return [
    ...[...unpaired].map(({ id, at, direction, list }) => ({
      id,
      at,
      direction,
      checkpoint: checkpoints.get(list),
    })),
    ...[...absent]
      .filter(
        (entry) => entry.undoneAt === null && followed.has(entry.checkpoint) && wasThere(entry),
      )
      .map(({ id }) => ({ id, isUndone: true })),
  ];
}
