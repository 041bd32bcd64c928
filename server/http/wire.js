/** Turns stored records into the shapes of rules/api.js. */

import { sessionStatus } from '../../rules/sessionStatus.js';

/** @typedef {import('../db/tickets.js').Ticket} Ticket */

/** @param {number} time Epoch milliseconds. */
export const isoTime = (time) => new Date(time).toISOString();

/** @param {number | null} time */
export const isoTimeOrNull = (time) => (time === null ? null : isoTime(time));

/**
 * @param {import('../db/users.js').User} user
 * @returns {import('../../rules/api.js').StaffUser}
 */
export function toStaffUser({ id, email, displayName, orgId, orgActive }) {
  return { id, email, displayName, orgId, orgActive: orgActive === 1 };
}

/**
 * @param {Awaited<ReturnType<typeof import('../db/assignments.js').listAssignmentsOf>>[number]} row
 * @param {number} now
 * @returns {import('../../rules/api.js').Assignment}
 */
export function toAssignment(row, now) {
  return {
    id: row.id,
    isLead: row.isLead === 1,
    session: {
      id: row.sessionId,
      eventId: row.eventId,
      doorLabel: row.doorLabel,
      opensAt: isoTime(row.opensAt),
      closesAt: isoTime(row.closesAt),
      status: sessionStatus(row.opensAt, row.closesAt, now),
    },
    event: {
      id: row.eventId,
      orgId: row.orgId,
      name: row.name,
      venueLabel: row.venueLabel,
      startsAt: isoTime(row.startsAt),
      endsAt: isoTime(row.endsAt),
      timezone: row.timezone,
    },
  };
}

/**
 * @param {Ticket} ticket
 * @returns {import('../../rules/api.js').TicketDetails}
 */
export function toTicketDetails({ id, holderName, ticketType, status, checkedInAt }) {
  return { id, holderName, ticketType, status, checkedInAt: isoTimeOrNull(checkedInAt) };
}

/**
 * @param {import('../domain/checkIn.js').Recorded} recorded
 * @returns {import('../../rules/api.js').FirstScan | undefined} Only for a duplicate.
 */
export function toFirstScan({ scan, ticket }) {
  if (scan.serverOutcome !== 'duplicate' || !ticket || ticket.checkedInAt === null) return;
  const { checkedInScanId, checkedInAt, doorLabel } = ticket;
  return { scanId: checkedInScanId, scannedAt: isoTime(checkedInAt), doorLabel };
}
