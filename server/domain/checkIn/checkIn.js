/** Decides and records scans. A live scan and an uploaded one go through the same steps. */
import { isInUndoWindow } from '../../../rules/limits.js';
import { addOnFor, checkpointFor } from '../../../rules/policy.js';
import { namesOtherEvent, pickCode, readingsOf } from '../../../rules/ticketCode.js';
import {
  entriesAt,
  isGreen,
  judgeTicket,
  makesEntry,
  partyAt,
  rulingFor,
} from '../../../rules/verdict.js';
import { findCodesElsewhere } from '../../db/tickets.js';
import { scopeAt } from '../ledger/folding.js';
import { openLedger } from '../ledger/ledger.js';
import { reviewScans } from '../ledger/review.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Ruling} from '../../../rules/verdict.js' */
/** @import {Scan} from '../../db/scans.js' */
/** @import {Ticket} from '../../db/tickets.js' */
/** @import {Ledger} from '../ledger/ledger.js' */

/**
 * What the door showed for a scan that it uploads.
 * @typedef {object} Shown
 * @property {import('../../../rules/verdict.js').Outcome} outcome
 * @property {'online' | 'offline'} mode
 * @property {boolean} unconfirmed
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
 * @property {number} [people]
 * @property {import('../../db/access.js').SessionRules} session
 * @property {string | null} userId Who scanned. Null when their account is gone.
 * @property {string | null} deliveredBy
 * @property {boolean} [hasDoorReceipt] It comes with proof that its maker worked that door on this phone.
 * @property {'granted' | 'door_closed' | 'access_revoked'} access As it was for this scan.
 * @property {boolean} mayList Whoever sends it may fetch the event's ticket list now.
 * @property {boolean} [mayWait] If its code is unknown it is left unrecorded, to be presented again.
 * @property {Shown | null} shown Null while the guest waits for the server.
 */

/**
 * @typedef {object} Recorded
 * @property {Scan} scan
 * @property {Ticket} [ticket] As it is now.
 * @property {import('../../../rules/verdict.js').DoorRules} door Where the scan counted.
 * @property {string} cursor
 * @property {{name: string, startsAt: number, timezone: string}} [otherEvent] The one whose ticket it is.
 */

/**
 * @param {Transaction} tx
 * @param {Presentation[]} presentations Those of one event are decided in this order.
 * @param {number} now
 * @returns {Promise<Map<Presentation, Recorded>>} It lacks any whose scan id is another user's, and any left out by `mayWait`.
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
  const codes = presentations.flatMap(({ rawCode }) =>
    readingsOf(rawCode, session.barcode).possible.map(({ code }) => code),
  );
  const ledger = await openLedger(tx, session.eventId, {
    scanIds: presentations.map(({ scanId }) => scanId),
    codes,
    earliest: presentations.reduce(
      (at, one) => (one.shown ? Math.min(at, one.scannedAt) : at),
      now,
    ),
    isLive: presentations.every(({ shown }) => !shown),
    now,
  });
  const missing = codes.filter((code) => !ledger.ticket(code));
  const distance = (/** @type {{startsAt: number}} */ event) => Math.abs(event.startsAt - now);
  // Of several events with one code, the map keeps the last, which is the nearest.
  const elsewhere = new Map(
    (await findCodesElsewhere(tx, session, missing))
      .sort((a, b) => distance(b) - distance(a))
      .map((found) => [found.code, found]),
  );

  const taken = presentations.filter((presentation) => {
    const known = ledger.scan(presentation.scanId);
    if (known && !isMakerOf(known, presentation)) return false;
    const found = lookUp(ledger, presentation, elsewhere, now);
    if (!known && presentation.mayWait && found.code && found.ruling?.outcome === 'unknown')
      return false;
    if (known) recordAgain(ledger, known, presentation, found);
    else recordNew(ledger, presentation, found, now);
    recordUndo(ledger, presentation, known);
    return true;
  });
  const scanIds = taken.map(({ scanId }) => scanId);
  const records = await closeLedger(tx, session.eventId, ledger, { scanIds, now });
  for (const record of records) {
    if (record.scan.reason === 'other_event')
      record.otherEvent = elsewhere.get(record.scan.code ?? '');
  }
  return taken.map((presentation, place) => [presentation, records[place]]);
}

/**
 * Saves a ledger, reviews the earlier scans that it affects, and gives the wanted scans as they then are.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {Ledger} ledger
 * @param {{scanIds: string[], now: number}} wanted
 */
export async function closeLedger(tx, eventId, ledger, wanted) {
  if (await reviewScans(tx, eventId, await ledger.save(), wanted.now)) {
    ledger = await openLedger(tx, eventId, wanted);
    // Saving folds the tickets that had to be read whole.
    await ledger.save();
  }
  return wanted.scanIds.map((scanId) => recordedIn(ledger, scanId));
}

/**
 * @param {Ledger} ledger
 * @param {string} scanId One that it has.
 * @returns {Recorded}
 */
function recordedIn(ledger, scanId) {
  const scan = /** @type {Scan} */ (ledger.scan(scanId));
  return {
    scan,
    ticket: ledger.ticketOf(scan),
    door: ledger.doorOf(scan),
    cursor: ledger.cursor(),
  };
}

/**
 * A colleague may send a stored scan again only from the phone that made it. A deleted account's scan no
 * longer names its phone, so `isFromItsPhone` guards it instead.
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
function isMakerOf(scan, { userId, deliveredBy, deviceId, session }) {
  if (scan.userId !== userId) return false;
  const mayBePhone = scan.userId === null || scan.deviceId === deviceId;
  return !deliveredBy || (scan.sessionId === session.sessionId && mayBePhone);
}

/**
 * Whether a caller whom `isMakerOf` has let through may also take the scan's entry back.
 * @param {Scan} scan
 * @param {Presentation} presentation
 */
const isFromItsPhone = (scan, { session, hasDoorReceipt }) =>
  scan.sessionId === session.sessionId && (scan.userId !== null || Boolean(hasDoorReceipt));

/** @typedef {{code: string | null} & ({ticket: Ticket, ruling?: undefined} | {ticket?: undefined, ruling: Ruling})} Found */

/**
 * The steps of a decision that come before the ticket is judged: parse, prefix, access, look-up.
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Map<string, unknown>} elsewhere Codes of the organizer's other events.
 * @param {number} now
 * @returns {Found} The ticket, or the ruling that there is none to judge.
 */
function lookUp(ledger, { session, access, rawCode, shown, scannedAt }, elsewhere, now) {
  const parsed = pickCode(
    rawCode,
    session.barcode,
    (code) => access === 'granted' && ledger.ticket(code),
  );
  if (!parsed) return { code: null, ruling: { outcome: 'unknown' } };
  const { code } = parsed;
  if (namesOtherEvent(parsed, session.eventId)) return { code, ruling: { outcome: 'wrong_event' } };
  if (access === 'access_revoked') return { code, ruling: rulingFor(access) };
  if (access === 'door_closed') return { code, ruling: { outcome: 'session_closed' } };
  const listed = ledger.ticket(code);
  if (listed) {
    // Whoever was let in before their code was replaced has used the new one's place. A code that was
    // shown afterwards is the seller's copy, and must not cost the buyer theirs.
    const isTakenOver = shown && isGreen(shown.outcome) && !ledger.wasReplaced(listed, scannedAt);
    const main = isTakenOver ? ledger.successorOf(listed) : listed;
    const ticket =
      ledger.ticket(addOnFor(main, session.policy, shown ? scannedAt : now) ?? '') ?? main;
    return { code: ticket.code, ticket };
  }
  const isElsewhere = pickCode(rawCode, session.barcode, (read) => elsewhere.has(read))?.isListed;
  return { code, ruling: isElsewhere ? rulingFor('other_event') : { outcome: 'unknown' } };
}

/** @param {Ruling} ruling */
const asVerdict = ({ outcome, reason }) => ({ verdict: outcome, reason: reason ?? null });

/**
 * A live scan comes after all that the record has, whatever its phone's clock says. Its entry keeps
 * the phone's time only where that changes nothing.
 * @param {Pick<Presentation, 'session' | 'scannedAt'>} presentation
 * @param {Ticket | undefined} ticket
 * @param {number} now
 */
function liveTimes({ session, scannedAt }, ticket, now) {
  const opposite = entriesAt(ticket?.entries ?? [], session, now).filter(
    ({ direction }) => (direction === 'out') !== session.exit,
  );
  const soonest = Math.max(
    (opposite.at(-1)?.at ?? -Infinity) + 1,
    (ticket?.foldedUntil ?? -Infinity) + 1,
    scopeAt(session, now).since,
  );
  return { judgedAt: Math.max(now, soonest), at: Math.max(scannedAt, soonest) };
}

/**
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Found} found
 * @param {number} now
 */
function recordNew(ledger, presentation, found, now) {
  const { scanId, userId, shown, access, scannedAt } = presentation;
  const { ticket } = found;
  const door = presentation.session;
  const checkpoint = checkpointFor(ticket?.entries ?? [], door, shown ? scannedAt : Infinity);
  const session = checkpoint === door.checkpoint ? door : { ...door, checkpoint };
  const { judgedAt, at } = shown
    ? { judgedAt: scannedAt, at: scannedAt }
    : liveTimes({ session, scannedAt }, ticket, now);
  const people = presentation.people ?? ((ticket && partyAt(ticket, session, judgedAt).most) || 1);
  /** @type {Scan} */
  const scan = {
    id: scanId,
    eventId: session.eventId,
    version: 0,
    sessionId: session.sessionId,
    checkpoint: session.checkpoint,
    direction: session.exit ? 'out' : 'in',
    reentry: Number(session.reentry && !session.exit),
    people,
    userId,
    deviceId: userId === null ? null : presentation.deviceId,
    deliveredBy: presentation.deliveredBy,
    code: found.code,
    ticketId: found.ticket?.id ?? null,
    scannedAt,
    recordedAt: 0,
    entriesKnown: null,
    source: presentation.source,
    mode: shown?.mode ?? 'online',
    isLive: Number(!shown),
    mayShowGuestName: Number(presentation.mayList),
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
  const ruling =
    found.ruling ??
    (shown
      ? ledger.review(scan, found.ticket)
      : judgeTicket(found.ticket, session, judgedAt, people));

  const isEcho = shown && access === 'granted' && !isGreen(shown.outcome);
  const serverOutcome = isEcho ? shown.outcome : ruling.outcome;
  Object.assign(scan, asVerdict(ruling), {
    outcome: shown?.outcome ?? ruling.outcome,
    serverOutcome,
  });
  ledger.write(scan, { doorLabel: session.doorLabel, at });
}

/**
 * A scan that the server decided is taken to have shown that answer, until its door reports that
 * it decided alone because the answer was lost. Its entry then follows what the door showed.
 * @param {Ledger} ledger
 * @param {Scan} known
 * @param {Presentation} presentation
 * @param {Found} found
 */
function recordAgain(ledger, known, presentation, found) {
  const { session, shown, deliveredBy, people } = presentation;
  if (!shown || known.sessionId !== session.sessionId) return;
  if (!isGreen(shown.outcome) && !isFromItsPhone(known, presentation)) return;
  const isReport = known.mode === 'online' && shown.mode === 'offline';
  const unconfirmed = known.unconfirmed || Number(shown.unconfirmed);
  if (!isReport && unconfirmed === known.unconfirmed) return;

  const { outcome, mode } = isReport ? shown : known;
  const scan = { ...known, outcome, mode, unconfirmed, deliveredBy };
  const isNewGreen = makesEntry(outcome, known.reason) && !isGreen(known.outcome);
  const ticket = found.ticket ?? ledger.ticketOf(known);
  if (isNewGreen && ticket) {
    scan.people = people ?? known.people;
    scan.recordedAt = 0;
    Object.assign(
      scan,
      { code: ticket.code, ticketId: ticket.id },
      asVerdict(ledger.review(scan, ticket)),
    );
  }
  ledger.write(scan);
}

/**
 * A scan that the server has is undone only by its maker or from its phone, and only in time.
 * With a scan that is new, any undo is accepted, since its sender could as well have left the scan out.
 * @param {Ledger} ledger
 * @param {Presentation} presentation
 * @param {Scan} [known]
 */
function recordUndo(ledger, presentation, known) {
  const { scanId, shown, userId } = presentation;
  const undoneAt = shown?.undoneAt;
  const scan = /** @type {Scan} */ (ledger.scan(scanId));
  if (!undoneAt || scan.undoneAt !== null || !isGreen(scan.outcome)) return;
  if (known && !(isFromItsPhone(known, presentation) && isInUndoWindow(scan.scannedAt, undoneAt)))
    return;
  ledger.write({ ...scan, undoneAt, undoneBy: userId ?? '' });
}
