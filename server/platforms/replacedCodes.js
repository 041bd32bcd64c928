/** A server may hear late that a platform has replaced a code. */
import { backdateChange, moveEntry } from '../db/platformRecords.js';
import { findTickets } from '../db/tickets.js';
import { openLedger } from '../domain/ledger/ledger.js';
import { rewriteTickets } from '../domain/tickets/tickets.js';

/**
 * A new code has taken all of a ticket's entries over. But whoever showed the old one after the platform
 * had replaced it held the seller's copy, and must not cost the buyer their place.
 * @param {import('../db/connection.js').Transaction} tx
 * @param {string} eventId
 * @param {{oldCode: string, code: string, at: number, lateIds: string[]}} replacement `lateIds` are the
 *   doors' entries since `at` that the platform does not have.
 * @param {number} now
 */
export async function keepLateScans(tx, eventId, { oldCode, code, at, lateIds }, now) {
  const both = await findTickets(tx, eventId, [oldCode, code]);
  const [old, successor] = [oldCode, code].map((key) => both.find((one) => one.code === key));
  if (old?.status !== 'replaced' || !successor) return;
  await backdateChange(tx, eventId, old.id, at);
  if (lateIds.length === 0) return;

  for (const id of lateIds) await moveEntry(tx, { id, ticketId: successor.id }, old);
  await rewriteTickets(tx, eventId, both, now);
  const ledger = await openLedger(tx, eventId, { scanIds: lateIds, now });
  for (const scan of lateIds.flatMap((id) => ledger.scan(id) ?? [])) {
    if (scan.direction === 'in') ledger.write({ ...scan, verdict: 'revoked', reason: 'replaced' });
  }
  await ledger.save();
}
