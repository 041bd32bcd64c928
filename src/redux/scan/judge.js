/** The verdict that the phone reaches alone: the ticket list, with its own scans laid over it. */
import { asFirstScan, newEntry, firstWayIn } from '../../../rules/entries.js';
import { judgeTicket, makesEntry } from '../../../rules/verdict.js';
import { asJudged, parseTime } from '../services/tickets/listedTicket.js';
import { isPending } from './life.js';
import { factsOf, holdsEntry } from './row.js';

/** @import {Scan} from './row.js' */
/** @import {ListedTicket} from '../../../rules/api.js' */
/** @import {JudgedTicket} from '../../../rules/verdict.js' */

/**
 * A ticket with the entries that the server will have once it has this phone's scans. Each green is
 * one. A scan that showed no green is none, even if the server admitted it and the reply was lost.
 * @param {JudgedTicket} ticket
 * @param {Scan[]} scans This phone's scans of it.
 * @returns {JudgedTicket}
 */
export function withOwnScans(ticket, scans) {
  const entries = new Map(ticket.entries.map((entry) => [entry.id || entry, entry]));
  for (const scan of scans) {
    const { id, checkpoint = '', doorLabel } = scan;
    if (makesEntry(scan.outcome, scan.verdictReason)) {
      const entry =
        entries.get(id) ?? newEntry({ id, checkpoint, doorLabel, at: Date.parse(scan.scannedAt) });
      entries.set(id, { ...entry, undoneAt: entry.undoneAt ?? parseTime(scan.undoneAt) });
    } else if (isPending(scan) || !scan.settledAt) {
      // An older list may know of a guest's later green only as the entry of their first scan.
      entries.delete(id);
    }
  }
  return { ...ticket, entries: [...entries.values()] };
}

/**
 * @param {Scan} scan At a door that the user may scan at.
 * @param {object} known
 * @param {ListedTicket | undefined} known.listed
 * @param {Scan[]} known.scans This phone's scans of the code, with this one if it has been saved.
 * @param {string[]} [known.admits]
 * @returns {Partial<Scan> & {outcome: import('../../../rules/verdict.js').Outcome}}
 */
export function judge(scan, { listed, scans, admits }) {
  const { checkpoint = '' } = scan;
  // Without the list, a ticket is known only for as long as this phone's green has used it up.
  const green = scans.find(
    (row) => row.ticketId && row.checkpoint === scan.checkpoint && holdsEntry(row),
  );
  const known = listed ?? green;
  if (!known) return { outcome: 'unknown' };

  const ticket = withOwnScans(listed ? asJudged(listed) : { status: 'valid', entries: [] }, scans);
  const door = { admits: listed && admits, checkpoint };
  const { outcome, reason } = judgeTicket(ticket, door, Date.parse(scan.scannedAt));
  if (outcome === 'admitted') return { ...factsOf(known), outcome: 'provisional' };
  const first = outcome === 'duplicate' ? firstWayIn(ticket.entries, checkpoint) : undefined;
  return { ...factsOf(known), outcome, reason, firstScan: first && asFirstScan(first) };
}
