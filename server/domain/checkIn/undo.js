/** Taking an entry back. It stays in the record with its scan, marked with who undid it and when. */
import { isInUndoWindow } from '../../../rules/limits.js';
import { isSameLabel, makesEntry } from '../../../rules/verdict.js';
import { findScans } from '../../db/scans.js';
import { Refusal } from '../../refusal.js';
import { scopeAt } from '../ledger/folding.js';
import { openLedger } from '../ledger/ledger.js';
import { undoByOrganizer } from '../ledger/review.js';
import { mayFetchList, requireAssignment } from '../people/access.js';
import { plainText } from '../text.js';
import { requireTicket } from '../tickets/tickets.js';
import { requireSameTimeline } from '../timeline/cursors.js';
import { timelineOf } from '../timeline/versions.js';
import { closeLedger } from './checkIn.js';

/** @import {Database} from '../../db/connection.js' */

/**
 * Whoever admitted a guest takes that back. Asking again changes nothing.
 * @param {Database} db
 * @param {{userId: string, orgId: string}} caller
 * @param {string} scanId
 * @param {{now: () => number, seen?: string | string[]}} context
 * @returns {Promise<import('./liveScans.js').Answered>}
 */
export function undoScan(db, { userId, orgId }, scanId, { now: clock, seen }) {
  return db.transaction(async (tx) => {
    const now = clock();
    await requireSameTimeline(tx, orgId, seen);
    const [scan] = await findScans(tx, [plainText(scanId)]);
    if (scan?.userId !== userId) {
      throw new Refusal('not_found', 'You have made no such scan.', { code: 'undo_refused' });
    }
    const access = await requireAssignment(tx, userId, scan.sessionId);
    const ledger = await openLedger(tx, scan.eventId, { scanIds: [scan.id], now });
    if (scan.undoneAt === null) {
      if (!makesEntry(scan.outcome, scan.reason)) {
        throw new Refusal('conflict', 'This scan checked nobody in.', { code: 'undo_refused' });
      }
      if (!isInUndoWindow(scan.scannedAt, now)) {
        const message = 'It is too late to undo this check-in. The organizer still can.';
        throw new Refusal('conflict', message, { code: 'undo_too_late' });
      }
      ledger.write({ ...scan, undoneAt: now, undoneBy: userId });
    }
    const [recorded] = await closeLedger(tx, scan.eventId, ledger, { scanIds: [scan.id], now });
    return { ...recorded, mayList: mayFetchList(access, now) };
  });
}

/**
 * The organizer takes back one entry, or all that a ticket has at a checkpoint, whoever made them.
 * In a daily event, all means all of today's.
 * @param {Database} db
 * @param {{eventId: string, code: string, checkpoint?: string, entryId?: string}} which The
 *   checkpoint is needed only when the ticket is in at several. The main one's name is empty.
 * @param {number} now
 * @returns {Promise<import('../../db/entries.js').Entry[]>} What was undone.
 */
export function undoEntries(db, { eventId, code, checkpoint, entryId }, now) {
  return db.transaction(async (tx) => {
    const { since } = scopeAt((await timelineOf(tx, eventId)).days, now);
    const chosen = (await requireTicket(tx, eventId, code)).entries
      .filter(
        ({ id, at, undoneAt }) => undoneAt === null && (entryId ? id === entryId : at >= since),
      )
      .filter((entry) => isSameLabel(entry.checkpoint, checkpoint ?? entry.checkpoint));
    const names = [...new Set(chosen.map((entry) => `"${entry.checkpoint}"`))];
    if (names.length > 1) {
      const message = `The ticket is in at several checkpoints. Name one with --checkpoint: ${names.join(', ')}.`;
      throw new Refusal('invalid', message);
    }
    await undoByOrganizer(
      tx,
      eventId,
      chosen.map((entry) => ({ ...entry, code })),
      now,
    );
    return chosen;
  });
}
