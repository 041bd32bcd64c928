/** Taking a check-in back. The admission and its scans stay, marked with who undid them and when. */
import { UNDO_WINDOW } from '../../../rules/limits.js';
import { isSameLabel } from '../../../rules/verdict.js';
import { markUndone } from '../../db/entries.js';
import { findScans, saveScans } from '../../db/scans.js';
import { findTickets, updateTicket } from '../../db/tickets.js';
import { Refusal } from '../../refusal.js';
import { requireSameHistory } from '../changes/cursors.js';
import { lockEvent } from '../changes/versions.js';
import { mayFetchList, requireAssignment } from '../people/access.js';
import { plainText } from '../text.js';
import { admissionAt, requireTicket } from '../tickets/tickets.js';
import { admitSuccessor } from './lateAdmissions.js';

/** @typedef {import('../../db/connection.js').Database} Database */
/** @typedef {import('../../db/connection.js').Transaction} Transaction */
/** @typedef {import('../../db/scans.js').Scan} Scan */
/** @typedef {import('../../db/tickets.js').Ticket} Ticket */
/** @typedef {import('../../db/tickets.js').StandingAdmission} StandingAdmission */
/** @typedef {import('./checkIn.js').Recorded} Recorded */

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
    await requireSameHistory(tx, orgId, seen);
    const [own] = await findScans(tx, [plainText(scanId)]);
    if (own?.userId !== userId) {
      throw new Refusal('not_found', 'You have made no such scan.', { code: 'undo_refused' });
    }
    const access = await requireAssignment(tx, userId, own.sessionId);
    const mayList = mayFetchList(access, now);

    const recorded = await readAgain(tx, own);
    const { scan, ticket } = recorded;
    if (scan.undoneAt !== null) return { ...recorded, mayList };
    const admission = admissionOf(recorded);
    if (!ticket || !admission) {
      throw new Refusal('conflict', 'This scan checked nobody in.', { code: 'undo_refused' });
    }
    if (now > scan.scannedAt + UNDO_WINDOW) {
      const message = 'It is too late to undo this check-in. The organizer still can.';
      throw new Refusal('conflict', message, { code: 'undo_too_late' });
    }
    await takeBack(tx, { ...scan, ticket, admission }, { undoneAt: now, undoneBy: userId }, now);
    return { ...(await readAgain(tx, scan)), mayList };
  });
}

/**
 * The organizer takes a check-in back, whoever made it and whenever.
 * @param {Database} db
 * @param {{eventId: string, code: string, checkpoint?: string}} checkIn The checkpoint is needed
 *   only when the ticket is in at several. The main one's name is empty.
 * @param {number} now
 * @returns {Promise<StandingAdmission | undefined>} What was undone, if anything stood.
 */
export function undoCheckIn(db, { eventId, code, checkpoint }, now) {
  return db.transaction(async (tx) => {
    await lockEvent(tx, eventId);
    const ticket = await requireTicket(tx, eventId, code);
    const standing = ticket.admissions.filter(
      (admission) => checkpoint === undefined || isSameLabel(admission.checkpoint, checkpoint),
    );
    if (standing.length > 1) {
      const names = standing.map((admission) => `"${admission.checkpoint}"`).join(', ');
      const message = `The ticket is in at several checkpoints. Name one with --checkpoint: ${names}.`;
      throw new Refusal('invalid', message);
    }
    const [admission] = standing;
    const undo = { undoneAt: now, undoneBy: null };
    if (admission) await takeBack(tx, { eventId, ticket, admission }, undo, now);
    return admission;
  });
}

/**
 * Undoes again what a server had undone before it was restored. A stored scan is undone only as
 * it could have been at the door: from its own phone, and in time.
 * @param {Transaction} tx
 * @param {Recorded} recorded
 * @param {import('./checkIn.js').Presentation} presentation
 * @param {number} now
 * @returns {Promise<Recorded>}
 */
export async function repeatUndo(tx, recorded, presentation, now) {
  const { scan, ticket, isNew } = recorded;
  const undoneAt = presentation.shown?.undoneAt ?? null;
  const admission = undoneAt !== null && admissionOf(recorded);
  if (!ticket || !admission || presentation.access !== 'granted') return recorded;
  const isAllowed =
    scan.deviceId === presentation.deviceId && undoneAt <= scan.scannedAt + UNDO_WINDOW;
  if (!isNew && !isAllowed) return recorded;

  const undoneBy = presentation.deliveredBy ?? presentation.userId;
  await takeBack(tx, { ...scan, ticket, admission }, { undoneAt, undoneBy }, now);
  await admitSuccessor(tx, scan, ticket.id, undoneAt);
  return readAgain(tx, scan);
}

/**
 * The standing admission that a scan made, or let its guest in on.
 * @param {Recorded} recorded
 */
function admissionOf({ scan, ticket }) {
  const admission = ticket && admissionAt(ticket, scan.checkpoint);
  return [admission?.scanId, admission?.readmittedBy].includes(scan.id) ? admission : undefined;
}

/**
 * @param {Transaction} tx
 * @param {{eventId: string, ticket: Ticket, admission: StandingAdmission}} checkIn
 * @param {{undoneAt: number, undoneBy: string | null}} undo
 * @param {number} now
 */
async function takeBack(tx, { eventId, ticket, admission }, undo, now) {
  const { nextVersion } = await lockEvent(tx, eventId);
  const { checkpoint, scanId, readmittedBy } = admission;
  await markUndone(tx, { ticketId: ticket.id, checkpoint }, undo);
  await updateTicket(tx, { ...ticket, version: nextVersion() }, now);
  const scans = await findScans(tx, [scanId ?? [], readmittedBy ?? []].flat());
  await saveScans(
    tx,
    scans.map((stored) => ({ stored, scan: { ...stored, ...undo, version: nextVersion() } })),
  );
}

/**
 * A scan and its ticket as they are with the event locked.
 * @param {Transaction} tx
 * @param {Scan} scan
 * @returns {Promise<Recorded>}
 */
async function readAgain(tx, { id, eventId, code, ticketId }) {
  const history = await lockEvent(tx, eventId);
  const [scan] = await findScans(tx, [id]);
  const [ticket] = await findTickets(tx, eventId, ticketId && code ? [code] : []);
  return { scan, ticket, cursor: history.cursor(), isNew: false };
}
