/** Turns stored records into the shapes of rules/api.js. A field that is undefined is left out. */

import { firstWayIn } from '../../rules/entries.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { publicStatus } from '../../rules/verdict.js';
import { dayTurnsAround, isoTime } from '../domain/times.js';

/** @param {number | null} time */
export const optionalTime = (time) => (time === null ? undefined : isoTime(time));

/**
 * @param {import('../db/users.js').User} user
 * @returns {import('../../rules/api.js').StaffUser}
 */
export function toStaffUser({ id, email, displayName, orgId, orgActive, invited }) {
  return {
    id,
    email,
    displayName,
    orgId,
    orgActive: orgActive === 1,
    ...(invited && { invited: true }),
  };
}

/**
 * @param {import('../domain/checkIn/news.js').HeldDoor} door
 * @param {import('../domain/checkIn/receipts.js').Receipts} receipts
 * @param {number} now
 * @returns {import('../../rules/api.js').Assignment}
 */
export function toAssignment({ access, tallies, platformSilentSince, cameOnly }, receipts, now) {
  return {
    id: access.id,
    isLead: access.isLead === 1,
    session: {
      id: access.sessionId,
      eventId: access.eventId,
      doorLabel: access.doorLabel,
      opensAt: isoTime(access.opensAt),
      closesAt: isoTime(access.closesAt),
      status: sessionStatus(access.opensAt, access.closesAt, now),
      admits: access.admits.length > 0 ? access.admits : undefined,
      checkpoint: access.checkpoint || undefined,
      exit: access.exit || undefined,
      reentry: access.reentry || undefined,
      policy: access.policy,
    },
    event: {
      id: access.eventId,
      orgId: access.orgId,
      name: access.name,
      venueLabel: access.venueLabel,
      startsAt: isoTime(access.startsAt),
      endsAt: isoTime(access.endsAt),
      timezone: access.timezone,
      barcode: access.barcode ?? undefined,
      daily: access.daily || undefined,
      dayTurns: dayTurnsAround(now, access.timezone),
      cameOnly: cameOnly.length > 0 ? cameOnly : undefined,
    },
    doorReceipt: receipts.sealDoor(access),
    ...tallies,
    platformSilentSince: optionalTime(platformSilentSince),
  };
}

/**
 * @param {import('../db/tickets.js').Ticket} ticket
 * @returns {import('../../rules/api.js').ListedTicket}
 */
export function toListedTicket(ticket) {
  const { status, reason } = publicStatus(ticket.status);
  const main = firstWayIn(ticket.entries, '');
  return {
    code: ticket.code,
    ticketId: ticket.id,
    version: ticket.version,
    status,
    reason,
    attention: ticket.attention ? true : undefined,
    holderName: ticket.holderName,
    ticketType: ticket.ticketType,
    checkedInAt: main ? isoTime(main.at) : null,
    doorLabel: main?.doorLabel ?? null,
    log: ticket.entries.length > 0 ? ticket.entries.map(toListedEntry) : undefined,
    foldedUntil: optionalTime(ticket.foldedUntil),
    note: ticket.note || undefined,
    partySize: ticket.partySize > 1 ? ticket.partySize : undefined,
    platformFacts: ticket.platformFacts ?? undefined,
    buyerName: ticket.buyerName || undefined,
    order: ticket.order || undefined,
    otherName: ticket.otherName || undefined,
    erased: ticket.erased ? true : undefined,
    buyerErased: ticket.buyerErased ? true : undefined,
    validFrom: optionalTime(ticket.validFrom),
    validUntil: optionalTime(ticket.validUntil),
  };
}

/**
 * @param {import('../db/entries.js').Entry} entry
 * @returns {import('../../rules/api.js').ListedEntry}
 */
function toListedEntry({
  id,
  checkpoint,
  direction,
  people,
  reentry,
  at,
  doorLabel,
  undoneAt,
  folds,
}) {
  return {
    id,
    checkpoint,
    direction,
    people,
    reentry,
    at: isoTime(at),
    doorLabel,
    undoneAt: optionalTime(undoneAt),
    folds,
  };
}

/**
 * @param {import('../db/entries.js').Checkin} checkin
 * @returns {import('../../rules/api.js').CheckinEvent}
 */
export function toCheckinEvent({ checkpoint, checkedInAt, ...checkin }) {
  return { ...checkin, checkedInAt: isoTime(checkedInAt), ...(checkpoint && { checkpoint }) };
}
