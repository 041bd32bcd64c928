/** The verdict that the phone reaches alone: the ticket list, with its own scans laid over it. */
import { asFirstScan, firstWayIn, insideAfter, newEntry } from '../../../rules/entries.js';
import { addOnFor, checkpointFor } from '../../../rules/policy.js';
import {
  doorRulesOf,
  entriesAt,
  judgeTicket,
  makesEntry,
  partyAt,
} from '../../../rules/verdict.js';
import { selectAssignment } from '../door/selectors.js';
import { asJudged, parseTime } from '../services/tickets/listedTicket.js';
import { isPending } from './life.js';
import { factsOf, holdsEntry, oldestFirst } from './row.js';
import { selectScansOfCode } from './selectors.js';

/** @import {ListedTicket} from '../../../rules/api.js' */
/** @import {DoorRules, JudgedTicket, Ruling} from '../../../rules/verdict.js' */
/** @import {Store} from '../store.js' */
/** @import {Scan} from './row.js' */
/** @typedef {import('./row.js').TicketFacts & ReturnType<typeof partyAt> & {ruling: Ruling}} Preview */

const PASSAGES_SHOWN = 4;

/**
 * A ticket with the entries that the server will have once it has this phone's scans. Each green is
 * one. A scan that showed no green is none, even if the server admitted it and the reply was lost.
 * @param {JudgedTicket} ticket
 * @param {Scan[]} scans This phone's scans of it.
 * @returns {JudgedTicket}
 */
export function withOwnScans(ticket, scans) {
  const entries = new Map(ticket.entries.map((entry) => [entry.id, entry]));
  for (const scan of scans) {
    const { id, checkpoint = '', direction, people, reentry, doorLabel } = scan;
    const isOld = Date.parse(scan.scannedAt) <= (ticket.foldedUntil ?? -Infinity);
    // A summary has counted this scan already.
    if (entries.has(id) ? entries.get(id)?.folds : isOld && scan.cursor) continue;
    if (makesEntry(scan.outcome, scan.verdictReason)) {
      const entry =
        entries.get(id) ??
        newEntry({
          id,
          checkpoint,
          direction,
          people,
          reentry,
          doorLabel,
          at: Date.parse(scan.scannedAt),
        });
      entries.set(id, { ...entry, undoneAt: entry.undoneAt ?? parseTime(scan.undoneAt) });
    } else if (isPending(scan) || !scan.settledAt) {
      // A settled scan keeps its entry: a list that is behind may have nothing else for the guest's later green.
      entries.delete(id);
    }
  }
  return { ...ticket, entries: [...entries.values()] };
}

/**
 * What a card tells of a ticket's other entries. A plain ticket at a plain door has nothing to tell.
 * @param {JudgedTicket} ticket Without this scan's entry.
 * @param {DoorRules} door
 * @param {Pick<Scan, 'scannedAt' | 'people'>} scan
 * @param {boolean} passes Whether the scan is green.
 * @returns {Pick<Scan, 'inside' | 'previous' | 'wasOutside'>}
 */
export function partyFacts(ticket, door, { scannedAt, people = 1 }, passes) {
  const { partySize, inside, entries } = partyAt(ticket, door, Date.parse(scannedAt));
  const hasBeenOut = entries.some(({ direction }) => direction === 'out');
  if (partySize === 1 && !door.exit && !door.reentry && !hasBeenOut) return {};
  const after = passes
    ? insideAfter(inside, { direction: door.exit ? 'out' : 'in', people, reentry: door.reentry })
    : inside;
  return {
    inside: partySize > 1 ? Math.min(Math.max(after, 0), partySize) : undefined,
    wasOutside: (door.exit && inside === 0) || undefined,
    previous: entries
      .filter(({ folds }) => !folds)
      .slice(-PASSAGES_SHOWN)
      .map(({ direction, people, at, doorLabel }) => ({
        ...{ direction, people, doorLabel },
        at: new Date(at).toISOString(),
      })),
  };
}

/**
 * A ticket's status, by what the server last said of it at an entrance.
 * @param {Scan[]} scans This phone's scans of it.
 */
function lastStatus(scans) {
  const answered = scans.filter(
    ({ verdict, direction }) => verdict && verdict !== 'session_closed' && direction !== 'out',
  );
  const { verdict, verdictReason: reason } = answered.sort(oldestFirst).pop() ?? {};
  return verdict === 'refunded' || verdict === 'revoked'
    ? { status: verdict, reason }
    : { status: 'valid' };
}

/**
 * A ticket as this phone knows it, with the rules of the active door.
 * @param {Store} store
 * @param {Pick<Scan, 'eventId' | 'code' | 'checkpoint'> & {id?: string}} scan Its own entry is left out.
 * @param {ListedTicket} [newer] In place of the list's.
 * @returns {{ticket: JudgedTicket, door: DoorRules, facts: import('./row.js').TicketFacts} | null}
 */
export function lookUp({ getState, ticketList }, { id, eventId, code, checkpoint }, newer) {
  const assignment = selectAssignment(getState());
  const door = { ...(assignment && doorRulesOf(assignment)), checkpoint };
  const scans = selectScansOfCode(getState(), eventId, code);
  const listed = newer ?? ticketList.get(eventId, code);
  // Without the list, a ticket is known only for as long as this phone's green has used it up.
  // An exit lets any ticket out, so its green says nothing of whether the ticket is valid.
  const green = scans.find(
    (row) =>
      row.ticketId && row.direction !== 'out' && row.checkpoint === checkpoint && holdsEntry(row),
  );
  const known = listed ?? green;
  if (!known) return null;
  const facts = factsOf(known);
  const asKnown = listed ?? /** @type {ListedTicket} */ ({ ...facts, ...lastStatus(scans) });
  const { entries, ...ticket } = withOwnScans(asJudged(asKnown), scans);
  return {
    ticket: { ...ticket, entries: entries.filter((entry) => entry.id !== id) },
    door,
    facts,
  };
}

/**
 * The ticket and the checkpoint that a code counts for at the active door. By a platform's list these
 * may be one of its add-ons, or where the guest came in.
 * @param {Store} store
 * @param {Pick<Scan, 'eventId' | 'checkpoint'>} session
 * @param {string} code
 * @returns {Pick<Scan, 'eventId' | 'code' | 'checkpoint'>}
 */
export function placeOf(store, { eventId, checkpoint }, code) {
  const shown = { eventId, code, checkpoint };
  const known = selectAssignment(store.getState())?.session.policy && lookUp(store, shown);
  if (!known) return shown;
  const now = store.serverClock.now();
  const addOn = addOnFor(known.ticket, known.door.policy, now);
  if (addOn && store.ticketList.get(eventId, addOn)) return placeOf(store, shown, addOn);
  return {
    ...shown,
    checkpoint: checkpointFor(known.ticket.entries, known.door, now) || undefined,
  };
}

/**
 * @param {Store} store
 * @param {Parameters<typeof lookUp>[1] & Pick<Scan, 'scannedAt' | 'people'>} scan At the active door.
 * @param {ListedTicket} [newer]
 * @returns {Partial<Scan> & {outcome: import('../../../rules/verdict.js').Outcome}}
 */
export function judge(store, scan, newer) {
  const known = lookUp(store, scan, newer);
  if (!known) return { outcome: 'unknown' };
  const { ticket, door } = known;
  const at = Date.parse(scan.scannedAt);
  const { outcome, reason, failure } = judgeTicket(ticket, door, at, scan.people);
  const facts = { ...known.facts, ...partyFacts(ticket, door, scan, outcome === 'admitted') };
  if (outcome === 'admitted') return { ...facts, outcome: 'provisional' };
  const first =
    outcome === 'duplicate' &&
    firstWayIn(entriesAt(ticket.entries, door, at), door.checkpoint ?? '');
  return {
    ...facts,
    outcome,
    reason,
    ...(failure && { failure }),
    firstScan: first ? asFirstScan(first) : undefined,
  };
}

/**
 * What a scan of a code would give at the active door, by this phone's knowledge. Nothing is spent.
 * @param {Store} store
 * @param {string} code
 * @returns {Preview | null} Null when the phone knows no such ticket.
 */
export function previewTicket(store, code) {
  const { getState, serverClock } = store;
  const session = selectAssignment(getState())?.session;
  const known = session && lookUp(store, placeOf(store, session, code));
  if (!known) return null;
  const { ticket, door, facts } = known;
  const now = serverClock.now();
  return { ...facts, ...partyAt(ticket, door, now), ruling: judgeTicket(ticket, door, now) };
}
