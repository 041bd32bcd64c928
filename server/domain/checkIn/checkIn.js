/** The one check-in, for a guest who is waiting and for an upload alike. */
import { isInUndoWindow } from '../../../rules/limits.js';
import { namesOtherEvent, readCodes } from '../../../rules/ticketCode.js';
import { isGreen, judgeTicket, makesEntry, rulingFor } from '../../../rules/verdict.js';
import { findCodesElsewhere } from '../../db/tickets.js';
import { openLedger } from './ledger.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Ruling} from '../../../rules/verdict.js' */
/** @import {ParsedCode} from '../../../rules/ticketCode.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/** @import {Ledger} from './ledger.js' */

/**
 * What the door showed for a scan that it uploads.
 * @typedef {object} Shown
 * @property {import('../../../rules/verdict.js').Outcome} outcome
 * @property {import('../../../rules/verdict.js').Reason} [reason]
 * @property {'online' | 'offline'} mode
 * @property {boolean} unconfirmed
 * @property {boolean} isResent A server has answered it before.
 * @property {number | null} undoneAt
 */

/**
 * One showing of a ticket at a door.
 * @typedef {object} Presentation
 * @property {string} scanId
 * @property {string} rawCode
 * @property {string} deviceId
 * @property {number} scannedAt
 * @property {Scan['source']} source
 * @property {import('../../db/access.js').SessionRules} session
 * @property {string | null} userId Who scanned. Null when their account is gone.
 * @property {string | null} deliveredBy
 * @property {'granted' | 'door_closed' | 'access_revoked'} access As it was for this scan.
 * @property {Shown | null} shown Null while the guest waits for the server.
 */

/**
 * @typedef {object} Recorded
 * @property {Scan} scan
 * @property {Ticket} [ticket] As it is now.
 * @property {string} cursor
 */

/**
 * @param {Transaction} tx
 * @param {Presentation[]} presentations Those of one event are decided in this order.
 * @param {number} now
 * @returns {Promise<Map<Presentation, Recorded>>} It lacks any whose scan id is another user's.
 */
export async function recordScans(tx, presentations, now) {
  const records = [];
  for (const eventId of new Set(presentations.map(({ session }) => session.eventId))) {
    const ofEvent = presentations.filter(({ session }) => session.eventId === eventId);
    records.push(...(await recordAtEvent(tx, ofEvent, now)));
  }
  return new Map(records);
}

/** @type {(...args: Parameters<typeof recordScans>) => Promise<[Presentation, Recorded][]>} */
async function recordAtEvent(tx, presentations, now) {
  const { session } = presentations[0];
  const readings = presentations.map(({ rawCode }) => readCodes(rawCode, session.barcode));
  const codes = readings.flat().map(({ code }) => code);
  const ledger = await openLedger(tx, session.eventId, {
    scanIds: presentations.map(({ scanId }) => scanId),
    codes,
    isLive: presentations.every(({ shown }) => !shown),
    now,
  });
  const missing = codes.filter((code) => !ledger.ticket(code));
  const elsewhere = new Set(await findCodesElsewhere(tx, session, missing));

  const taken = presentations.filter((presentation, index) => {
    const known = ledger.scan(presentation.scanId);
    if (known && !isMakerOf(known, presentation)) return false;
    const found = lookUp(ledger, presentation, readings[index], elsewhere);
    if (known) recordAgain(ledger, known, presentation, found);
    else recordNew(ledger, presentation, found, now);
    recordUndo(ledger, presentation, known);
    return true;
  });
  await ledger.save();
  return taken.map((presentation) => [presentation, recordedIn(ledger, presentation.scanId)]);
}

/**
 * @param {Ledger} ledger
 * @param {string} scanId One that it has.
 * @returns {Recorded}
 */
export function recordedIn(ledger, scanId) {
  const scan = /** @type {Scan} */ (ledger.scan(scanId));
  return { scan, ticket: ledger.ticketOf(scan), cursor: ledger.cursor() };
}

/**
 * A colleague speaks for a stored scan only from the phone that made it.
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
function isMakerOf(scan, { userId, deliveredBy, deviceId, session }) {
  if (scan.userId !== userId) return false;
  const isFromPhone = scan.userId === null || scan.deviceId === deviceId;
  return !deliveredBy || (scan.sessionId === session.sessionId && isFromPhone);
}

/** @typedef {{code: string | null} & ({ticket: Ticket, ruling?: undefined} | {ticket?: undefined, ruling: Ruling})} Found */

/**
 * The steps of a decision that come before the ticket is judged: parse, prefix, access, look-up.
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {ParsedCode[]} reading
 * @param {Set<string>} elsewhere Codes of the organizer's other events.
 * @returns {Found} The ticket, or the ruling that there is none to judge.
 */
function lookUp(ledger, { session, access }, reading, elsewhere) {
  const parsed = reading.at(-1);
  if (!parsed) return { code: null, ruling: { outcome: 'unknown' } };
  const { code } = parsed;
  if (namesOtherEvent(parsed, session.eventId)) return { code, ruling: { outcome: 'wrong_event' } };
  if (access === 'access_revoked') return { code, ruling: rulingFor(access) };
  if (access === 'door_closed') return { code, ruling: { outcome: 'session_closed' } };
  const [ticket] = reading.flatMap((read) => ledger.ticket(read.code) ?? []);
  if (ticket) return { code: ticket.code, ticket };
  const isElsewhere = reading.some((read) => elsewhere.has(read.code));
  return { code, ruling: isElsewhere ? rulingFor('other_event') : { outcome: 'unknown' } };
}

/** @param {Ruling} ruling */
const asVerdict = ({ outcome, reason }) => ({ verdict: outcome, reason: reason ?? null });

/**
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Found} found
 * @param {number} now
 */
function recordNew(ledger, presentation, found, now) {
  const { scanId, session, userId, shown, access } = presentation;
  /** @type {Scan} */
  const scan = {
    id: scanId,
    eventId: session.eventId,
    version: 0,
    sessionId: session.sessionId,
    checkpoint: session.checkpoint,
    userId,
    deviceId: userId === null ? null : presentation.deviceId,
    deliveredBy: presentation.deliveredBy,
    code: found.code,
    ticketId: found.ticket?.id ?? null,
    scannedAt: presentation.scannedAt,
    source: presentation.source,
    mode: shown?.mode ?? 'online',
    isLive: Number(!shown),
    outcome: shown?.outcome ?? 'unknown',
    serverOutcome: 'unknown',
    verdict: null,
    reason: null,
    unconfirmed: Number(shown?.unconfirmed ?? false),
    conflict: null,
    settledAt: null,
    undoneAt: null,
    undoneBy: null,
  };
  let ruling;
  if (!shown) ruling = found.ruling ?? judgeTicket(found.ticket, session, now);
  else if (access === 'granted') ruling = reviewUpload(ledger, scan, shown, found);
  else ruling = /** @type {Ruling} */ (found.ruling);

  const isEcho = shown && access === 'granted' && !isGreen(shown.outcome);
  const serverOutcome = isEcho ? shown.outcome : ruling.outcome;
  Object.assign(scan, asVerdict(ruling), {
    outcome: shown?.outcome ?? ruling.outcome,
    serverOutcome,
  });
  ledger.write(scan, session.doorLabel);
}

/**
 * A restore may have lost what an earlier answer rested on, such as a late payment, a refund or
 * another phone's scan. So that answer is believed, except that a green still needs room.
 * @param {Ledger} ledger
 * @param {Scan} scan
 * @param {Shown} shown
 * @param {Found} found
 * @returns {Ruling}
 */
function reviewUpload(ledger, scan, { outcome, reason, mode, isResent }, { ticket, ruling }) {
  const isBelieved = isResent && (mode === 'online' || outcome === 'duplicate');
  if (isBelieved && outcome !== 'admitted' && outcome !== 'provisional') return { outcome, reason };
  if (!ticket) return ruling;
  if (!isBelieved) return ledger.review(scan, ticket);
  return judgeTicket({ status: 'valid', entries: ticket.entries }, scan, scan.scannedAt);
}

/**
 * A scan that the server decided is taken to have shown that answer, until its door reports that
 * it decided alone because the answer was lost. Its entry then follows what the door showed.
 * @param {Ledger} ledger
 * @param {Scan} known
 * @param {Presentation} presentation
 * @param {Found} found
 */
function recordAgain(ledger, known, { session, shown, deliveredBy }, found) {
  if (!shown || known.sessionId !== session.sessionId) return;
  const isReport = known.mode === 'online' && shown.mode === 'offline';
  const unconfirmed = known.unconfirmed || Number(shown.unconfirmed);
  if (!isReport && unconfirmed === known.unconfirmed) return;

  const { outcome, mode } = isReport ? shown : known;
  const scan = { ...known, outcome, mode, unconfirmed, deliveredBy };
  const isNewGreen = makesEntry(outcome, known.reason) && !isGreen(known.outcome);
  const ticket = ledger.ticketOf(known) ?? found.ticket;
  if (isNewGreen && ticket) {
    Object.assign(
      scan,
      { code: ticket.code, ticketId: ticket.id },
      asVerdict(ledger.review(scan, ticket)),
    );
  }
  ledger.write(scan);
}

/**
 * Only its maker undoes a scan that the server has, and only in time. With a scan that is new, any
 * undo is taken: its sender could as well have left the scan out.
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Scan} [known]
 */
function recordUndo(ledger, { scanId, session, shown, userId, deliveredBy }, known) {
  const undoneAt = shown?.undoneAt;
  const scan = /** @type {Scan} */ (ledger.scan(scanId));
  if (!undoneAt || scan.undoneAt !== null || !isGreen(scan.outcome)) return;
  const mayUndo = !deliveredBy && scan.sessionId === session.sessionId;
  if (known && !(mayUndo && isInUndoWindow(scan.scannedAt, undoneAt))) return;
  ledger.write({ ...scan, undoneAt, undoneBy: userId ?? '' });
}
