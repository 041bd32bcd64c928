/** Greens that a restored database could not check in when they arrived, but can now. */
import { isGreen } from '../../../rules/verdict.js';
import { addAdmissions } from '../../db/entries.js';
import { listLaterScans, listUnknownGreens, saveScans } from '../../db/scans.js';
import { lockEvent } from '../changes/versions.js';

/** @typedef {import('../../db/connection.js').Transaction} Transaction */
/** @typedef {import('../../db/scans.js').Scan} Scan */

/**
 * A restore loses the sales since its backup, and phones may resend their scans before those are
 * repeated. The guests are inside, so their tickets must not come back unused.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {{id: string, code: string}[]} tickets They have just been written.
 */
export async function admitEarlierGreens(tx, eventId, tickets) {
  const greens = tickets.length > 0 ? await listUnknownGreens(tx, eventId) : [];
  if (greens.length === 0) return;
  const ids = new Map(tickets.map(({ code, id }) => [code, id]));
  for (const scan of greens) {
    const ticketId = ids.get(scan.code ?? '');
    if (ticketId) await admitStored(tx, scan, ticketId);
  }
}

/**
 * Another phone may already have resent the green that followed an undo, and found the ticket used.
 * @param {Transaction} tx
 * @param {Scan} undone
 * @param {string} ticketId
 * @param {number} undoneAt
 */
export async function admitSuccessor(tx, undone, ticketId, undoneAt) {
  const successor = (await listLaterScans(tx, undone)).find(
    (scan) => isGreen(scan.outcome) && scan.verdict === 'duplicate' && scan.scannedAt >= undoneAt,
  );
  if (successor) await admitStored(tx, successor, ticketId);
}

/**
 * @param {Transaction} tx
 * @param {Scan} stored
 * @param {string} ticketId
 */
async function admitStored(tx, stored, ticketId) {
  const { nextVersion } = await lockEvent(tx, stored.eventId);
  const entry = { ticketId, scanId: stored.id, checkedInAt: stored.scannedAt };
  const isFirst = await addAdmissions(tx, [{ ...stored, ...entry, version: nextVersion() }]);
  /** @type {Scan['verdict']} */
  const verdict = isFirst ? 'admitted' : 'duplicate';
  const decided = { ticketId, serverOutcome: verdict, verdict, reason: null };
  await saveScans(tx, [{ stored, scan: { ...stored, ...decided, version: nextVersion() } }]);
}
