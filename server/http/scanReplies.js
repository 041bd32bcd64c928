/** What a door is told of a scan. */

import { asFirstScan, firstWayIn } from '../../rules/entries.js';
import { codeEndOf } from '../../rules/ticketCode.js';
import { entriesAt, isGreen, partyAt, publicStatus } from '../../rules/verdict.js';
import { isoTime, isoTimeOrNull } from '../domain/times.js';
import { optionalTime, toListedTicket } from './wire.js';

/** @import {Answered} from '../domain/checkIn/liveScans.js' */
/** @import {Receipts} from '../domain/checkIn/receipts.js' */
/** @typedef {Pick<Answered, 'scan' | 'ticket' | 'door' | 'staffOf'>} ScannedTicket */

/**
 * A time on the day for which a scan counted. A live one counts today, whatever its phone's clock says.
 * @type {(scan: Answered['scan'], ticket: NonNullable<Answered['ticket']>) => number}
 */
const timeOf = (scan, { entries }) =>
  (entries.find(({ id }) => id === scan.id) ?? (scan.isLive ? entries.at(-1) : null))?.at ??
  scan.scannedAt;

/**
 * Without access to the list, a caller gets only a name that the server has already given them.
 * Otherwise they could upload codes with earlier times to learn whose they are.
 * @param {Answered} answered
 * @returns {import('../../rules/api.js').Answer['ticket']}
 */
function toTicketDetails({ scan, ticket, door, mayList }) {
  if (!ticket || !(mayList || scan.isLive)) return;
  const { partySize, inside, entries } = partyAt(ticket, door, timeOf(scan, ticket));
  return {
    id: ticket.id,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
    ...publicStatus(ticket.status),
    attention: ticket.attention ? true : undefined,
    checkedInAt: isoTimeOrNull(firstWayIn(entries, scan.checkpoint)?.at ?? null),
    partySize,
    inside,
    note: ticket.note || undefined,
    validFrom: optionalTime(ticket.validFrom),
    validUntil: optionalTime(ticket.validUntil),
  };
}

/**
 * @param {ScannedTicket} scanned
 * @returns {import('../../rules/api.js').FirstScan | undefined} Only for a duplicate.
 */
function toFirstScan({ scan, ticket, door, staffOf }) {
  const isDuplicate = scan.serverOutcome === 'duplicate' || scan.verdict === 'duplicate';
  if (!isDuplicate || !ticket) return;
  const first = firstWayIn(
    entriesAt(ticket.entries, door, timeOf(scan, ticket)).filter(({ id }) => id !== scan.id),
    scan.checkpoint,
  );
  return first && { ...asFirstScan(first), staff: staffOf?.get(first.id) ?? undefined };
}

/**
 * @param {Pick<Answered, 'scan' | 'ticket' | 'cursor'>} recorded
 * @param {Receipts} receipts
 */
const toStanding = ({ scan, ticket, cursor }, receipts) => ({
  reason: scan.reason ?? undefined,
  undoneAt: optionalTime(scan.undoneAt),
  settledAt: optionalTime(scan.settledAt),
  cursor,
  receipt: receipts.sealScan(scan, ticket?.entries.find(({ id }) => id === scan.id)?.at),
});

/** @type {(...args: Parameters<typeof toStanding>) => import('../../rules/api.js').ScanResult} */
export function toScanResult(recorded, receipts) {
  const { id: scanId, serverOutcome, verdict } = recorded.scan;
  return {
    scanId,
    serverOutcome,
    verdict: verdict ?? undefined,
    ...toStanding(recorded, receipts),
  };
}

/**
 * @param {Answered} answered
 * @param {Receipts} receipts
 * @returns {import('../../rules/api.js').Answer}
 */
export function toAnswer(answered, receipts) {
  const { scan, ticket, mayList, otherEvent } = answered;
  return Object.assign(toStanding(answered, receipts), {
    direction: scan.direction === 'out' ? scan.direction : undefined,
    people: isGreen(scan.outcome) && (ticket?.partySize ?? 1) > 1 ? scan.people : undefined,
    attention: ticket?.attention && (mayList || scan.isLive) ? true : undefined,
    ticket: toTicketDetails(answered),
    firstScan: toFirstScan(answered),
    otherEvent:
      otherEvent && mayList
        ? {
            name: otherEvent.name,
            startsAt: isoTime(otherEvent.startsAt),
            timezone: otherEvent.timezone,
          }
        : undefined,
    listed: ticket && mayList ? toListedTicket(ticket) : undefined,
  });
}

/** @type {(...args: Parameters<typeof toAnswer>) => import('../../rules/api.js').ValidateReply} */
export function toValidateReply(answered, receipts) {
  const { serverOutcome: outcome, verdict } = answered.scan;
  const answer = toAnswer(answered, receipts);
  return Object.assign(answer, {
    outcome,
    reason: outcome === verdict ? answer.reason : undefined,
  });
}

/**
 * @param {any} sentId
 * @param {Answered | null} answered
 * @param {Receipts} receipts
 * @returns {import('../../rules/api.js').ScanResult}
 */
export function toBatchResult(sentId, answered, receipts) {
  // An id that is an object is not sent back, since it could be nested too deeply to serialize.
  const scanId = sentId === undefined || typeof sentId === 'object' ? null : sentId;
  if (!answered) return { scanId, serverOutcome: 'unknown', refused: true };
  const { serverOutcome, verdict, conflict } = answered.scan;
  const answer = toAnswer(answered, receipts);
  const ticket = conflict === 'turned_away' ? answer.ticket : undefined;
  return { scanId, serverOutcome, verdict: verdict ?? undefined, ...answer, ticket };
}

/**
 * @param {Awaited<ReturnType<typeof import('../domain/checkIn/counts.js').sessionConflicts>>[number]} found
 * @returns {import('../../rules/api.js').SessionConflict}
 */
export function toSessionConflict({ scan, ticket, door, staffOf }) {
  return {
    scanId: scan.id,
    sessionId: scan.sessionId,
    conflict: /** @type {NonNullable<typeof scan.conflict>} */ (scan.conflict),
    scannedAt: isoTime(scan.scannedAt),
    staff: scan.staff,
    outcome: scan.outcome,
    verdict: scan.verdict ?? scan.serverOutcome,
    reason: scan.reason ?? undefined,
    holderName: scan.holderName ?? '',
    ticketType: scan.ticketType ?? '',
    codeEnd: codeEndOf(scan.code ?? ''),
    people: (ticket?.partySize ?? 1) > 1 ? scan.people : undefined,
    erased: ticket?.erased ? true : undefined,
    firstScan: toFirstScan({ scan, ticket, door, staffOf }),
  };
}
