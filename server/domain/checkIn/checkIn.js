/** The one check-in, for a guest who is waiting and for an upload alike. */
import { namesOtherEvent, readCodes } from '../../../rules/ticketCode.js';
import { isGreen, refusalFor, verdict } from '../../../rules/verdict.js';
import { admissionAt, atCheckpoint } from '../tickets/tickets.js';
import { openLedger } from './ledger.js';

/** @typedef {import('../../../rules/verdict.js').Ruling} Ruling */
/** @typedef {import('../../../rules/ticketCode.js').ParsedCode} ParsedCode */
/** @typedef {import('../../db/scans.js').Scan} Scan */
/** @typedef {import('../../db/tickets.js').Ticket} Ticket */
/** @typedef {import('./ledger.js').Ledger} Ledger */

/**
 * What the door made of a scan that it uploads.
 * @typedef {object} Shown
 * @property {import('../../../rules/verdict.js').Outcome} outcome
 * @property {import('../../../rules/verdict.js').Reason} [reason]
 * @property {'online' | 'offline'} mode
 * @property {boolean} unconfirmed
 * @property {boolean} isResent A server that has since been restored answered it.
 * @property {number | null} undoneAt When that server undid it.
 * @property {string | null} readmits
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
 * @property {'granted' | 'closed' | 'revoked'} access As it was for this scan.
 * @property {Shown | null} shown Null while the guest waits for the server.
 */

/**
 * @typedef {object} Recorded
 * @property {Scan} scan
 * @property {Ticket} [ticket] As it is now.
 * @property {string} cursor
 * @property {boolean} isNew
 */

/**
 * @param {import('../../db/connection.js').Transaction} tx
 * @param {Presentation[]} presentations Of one event. They are decided in this order.
 * @param {number} now
 * @returns {Promise<(Recorded | null)[]>} Null where the scan id is another user's.
 */
export async function recordScans(tx, presentations, now) {
  const { barcode } = presentations[0].session;
  const readings = presentations.map(({ rawCode }) => readCodes(rawCode, barcode));
  const ledger = await openLedger(tx, presentations[0].session, {
    scanIds: presentations.flatMap(({ scanId, shown }) => [scanId, shown?.readmits ?? scanId]),
    codes: readings.flat().map(({ code }) => code),
  });

  const results = presentations.map((presentation, index) => {
    const known = ledger.scan(presentation.scanId);
    if (known && !isMakerOf(known, presentation)) return null;
    const scan = known
      ? recordAgain(ledger, known, presentation)
      : recordNew(ledger, presentation, readings[index], now);
    return { scan, ticket: ledger.ticketOf(scan), isNew: !known };
  });
  await ledger.save();
  const cursor = ledger.cursor();
  return results.map((result) => result && Object.assign(result, { cursor }));
}

/**
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
const isFromPhone = (scan, { deviceId }) => scan.userId === null || scan.deviceId === deviceId;

/**
 * A colleague speaks for a stored scan only from the phone that made it.
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
function isMakerOf(scan, presentation) {
  const { userId, deliveredBy, session } = presentation;
  if (scan.userId !== userId) return false;
  return !deliveredBy || (scan.sessionId === session.sessionId && isFromPhone(scan, presentation));
}

/**
 * A known scan checks nothing in. Until its door says otherwise, it is taken to have shown the
 * server's answer.
 * @param {Ledger} ledger
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
function recordAgain(ledger, scan, presentation) {
  const { session, shown, deliveredBy } = presentation;
  if (!shown || scan.sessionId !== session.sessionId) return scan;
  const { outcome, mode } = scan.mode === 'online' ? shown : scan;
  const unconfirmed = scan.unconfirmed || Number(shown.unconfirmed);
  const mayReadmit = isGreen(outcome) && scan.verdict === 'duplicate';
  const readmitted = mayReadmit && readmit(ledger, presentation, ledger.ticketOf(scan));
  const isSame = outcome === scan.outcome && mode === scan.mode && unconfirmed === scan.unconfirmed;
  if (isSame && !readmitted) return scan;
  return ledger.write({ ...scan, outcome, mode, unconfirmed, deliveredBy, ...readmitted });
}

/**
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {ParsedCode[]} reading
 * @param {number} now
 */
function recordNew(ledger, presentation, reading, now) {
  const { scanId, session, userId, shown, access } = presentation;
  const { parsed, ticket, ruling } = judge(ledger, presentation, reading, now);
  // A guest who was not shown green is still outside, so their ticket must stay unused.
  const letsIn = !shown || shown.outcome === 'provisional' || isResentGreen(shown);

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
    code: parsed?.code ?? null,
    ticketId: ticket?.id ?? null,
    scannedAt: presentation.scannedAt,
    source: presentation.source,
    mode: shown?.mode ?? 'online',
    isLive: Number(!shown),
    outcome: shown?.outcome ?? ruling.outcome,
    serverOutcome: ruling.outcome,
    verdict: ruling.outcome,
    reason: ruling.reason ?? null,
    unconfirmed: Number(shown?.unconfirmed ?? false),
    readmits: null,
    undoneAt: null,
    undoneBy: null,
  };

  if (letsIn && ticket && ruling.outcome === 'admitted') {
    ledger.admit(ticket, scan, session.doorLabel);
  } else if (shown && access === 'granted') {
    const readmitted =
      letsIn && ruling.outcome === 'duplicate' && readmit(ledger, presentation, ticket);
    Object.assign(scan, readmitted || asUploaded(shown, userId));
  }
  return ledger.write(scan);
}

/** @param {Shown} shown */
const isResentGreen = (shown) => shown.isResent && isGreen(shown.outcome);

/**
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {ParsedCode[]} reading
 * @param {number} now
 * @returns {{parsed: ParsedCode | null, ticket?: Ticket, ruling: Ruling}}
 */
function judge(ledger, { session, access, shown, scannedAt }, reading, now) {
  const { eventId, admits, checkpoint } = session;
  const hasAccess = access === 'granted';
  const candidates = hasAccess ? reading.filter((read) => !namesOtherEvent(read, eventId)) : [];
  const listed = candidates.find(({ code }) => ledger.ticket(code));
  const parsed = listed ?? reading.at(-1) ?? null;
  const ticket = listed && ledger.ticket(listed.code);
  if (!ticket && candidates.some(({ code }) => ledger.isElsewhere(code))) {
    return { parsed, ruling: refusalFor('other_event') };
  }

  const atDoor = ticket && atCheckpoint(ticket, checkpoint);
  // What let this guest in, such as a late payment, may be among what a restore has lost.
  if (atDoor && shown?.isResent && shown.outcome === 'admitted') {
    return { parsed, ticket, ruling: { outcome: atDoor.isUsed ? 'duplicate' : 'admitted' } };
  }
  const at = shown ? scannedAt : now;
  const ruling = verdict({ parsed, eventId, hasAccess, at, admits, ticket: atDoor });
  const wasRevoked = access === 'revoked' && ruling.outcome === 'session_closed';
  return { parsed, ticket, ruling: wasRevoked ? refusalFor('access_revoked') : ruling };
}

/**
 * A phone whose scan used a ticket up, but showed no green, lets that guest in once.
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Ticket} [ticket]
 * @returns {Partial<Scan> | null} Null unless this scan is that once.
 */
function readmit(ledger, presentation, ticket) {
  const { scanId, session, shown } = presentation;
  const first = shown?.readmits && ledger.scan(shown.readmits);
  const admission = ticket && admissionAt(ticket, session.checkpoint);
  if (!first || admission?.scanId !== first.id || admission.readmittedBy !== null) return null;
  if (!ticket || isGreen(first.outcome) || !isFromPhone(first, presentation)) return null;
  ledger.readmit(ticket, admission, scanId);
  return { verdict: 'admitted', readmits: first.id };
}

/**
 * How an upload that checks nothing in differs from the server's ruling. After a restore, other
 * phones may be yet to send what an old verdict rested on, so that verdict is believed.
 * @param {Shown} shown
 * @param {string | null} userId
 * @returns {Partial<Scan>}
 */
function asUploaded(shown, userId) {
  const { outcome, reason = null, mode, isResent, undoneAt } = shown;
  if (isResentGreen(shown) && undoneAt !== null) {
    const undoneBy = userId ?? '';
    return { serverOutcome: 'admitted', verdict: 'admitted', reason: null, undoneAt, undoneBy };
  }
  if (outcome === 'provisional' || isResentGreen(shown)) return {};
  const isOldVerdict = isResent && (mode === 'online' || outcome === 'duplicate');
  return { serverOutcome: outcome, ...(isOldVerdict && { verdict: outcome, reason }) };
}
