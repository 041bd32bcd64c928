import { namesOtherEvent, parseCode } from '../../rules/ticketCode.js';
import { verdict } from '../../rules/verdict.js';
import { addScan, findScan, markDecidedOffline } from '../db/scans.js';
import { findTicket, findTicketById, markCheckedIn } from '../db/tickets.js';
import { isoTime } from '../http/wire.js';

/** @typedef {import('../db/queries.js').Queries} Queries */
/** @typedef {import('../db/scans.js').Scan} Scan */
/** @typedef {import('../db/tickets.js').Ticket} Ticket */

/**
 * @typedef {object} Presentation
 * @property {import('../../rules/api.js').ScanRequest} request
 * @property {string} userId
 * @property {import('../db/assignments.js').Door} door
 * @property {boolean} hasAccess
 * @property {import('../../rules/verdict.js').Outcome} [shown] What the door showed, if it decided.
 * @property {number} now
 */

/**
 * @typedef {object} Recorded
 * @property {Scan} scan
 * @property {Ticket | null} ticket
 * @property {import('../../rules/api.js').CheckinEvent} [checkin] Set if this call checked it in.
 */

/** A scan that claims to be older than this comes from a phone whose clock was reset. */
const OLDEST_BELIEVABLE = 365 * 24 * 60 * 60 * 1000;

/**
 * The one check-in, for validate and batch alike.
 * @param {Queries} tx
 * @param {Presentation} presentation
 * @returns {Promise<Recorded | null>} Null when the scan id is another user's.
 */
export async function recordScan(tx, presentation) {
  const { request, userId, shown } = presentation;
  const scan = await findScan(tx, request.scanId);
  if (!scan) return recordNewScan(tx, presentation);
  if (scan.userId !== userId) return null;

  const ticket = scan.ticketId === null ? null : await findTicketById(tx, scan.ticketId);
  if (!shown || scan.mode === 'offline') return { scan, ticket };
  await markDecidedOffline(tx, scan.id, shown);
  return { scan: { ...scan, outcome: shown, mode: 'offline' }, ticket };
}

/**
 * @param {Queries} tx
 * @param {Presentation} presentation
 * @returns {Promise<Recorded>}
 */
async function recordNewScan(tx, presentation) {
  const { request, userId, door, hasAccess, shown, now } = presentation;
  const { scanId, sessionId, deviceId } = request;
  const { eventId, doorLabel } = door;
  const scannedAt = believableTime(request.scannedAt, now);
  const parsed = parseCode(request.rawCode);
  const looksUp = hasAccess && parsed && !namesOtherEvent(parsed, eventId);
  const ticket = looksUp ? await findTicket(tx, eventId, parsed.code) : null;

  // A guest who was not shown green is still outside, so their ticket must stay unused.
  const echoes = hasAccess && shown !== undefined && shown !== 'provisional';
  const state = ticket && { status: ticket.status, isUsed: ticket.checkedInAt !== null };
  const serverOutcome = echoes
    ? shown
    : verdict({ parsed, eventId, hasAccess, at: now, ticket: state }).outcome;
  const checksIn = !echoes && serverOutcome === 'admitted' && ticket && parsed;

  const checkedIn = { sessionId, scanId, checkedInAt: scannedAt };
  if (checksIn && !(await markCheckedIn(tx, ticket.id, checkedIn, now))) {
    throw new Error('A ticket changed while it was being checked in.');
  }

  /** @type {Scan} */
  const scan = {
    id: scanId,
    sessionId,
    userId,
    deviceId,
    code: parsed?.code ?? null,
    ticketId: ticket?.id ?? null,
    scannedAt,
    outcome: shown ?? serverOutcome,
    serverOutcome,
    mode: shown ? 'offline' : 'online',
    checkedIn: checksIn ? 1 : 0,
  };
  await addScan(tx, scan);
  if (!checksIn) return { scan, ticket };

  const checkedInAt = isoTime(scannedAt);
  return {
    scan,
    ticket: { ...ticket, checkedInAt: scannedAt, checkedInScanId: scanId, doorLabel },
    checkin: { ticketId: ticket.id, code: parsed.code, checkedInAt, sessionId, doorLabel, scanId },
  };
}

/**
 * @param {string} claimed
 * @param {number} now
 */
function believableTime(claimed, now) {
  const time = Date.parse(claimed);
  return time <= now && time > now - OLDEST_BELIEVABLE ? time : now;
}
