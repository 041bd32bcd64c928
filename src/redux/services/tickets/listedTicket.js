/** @import {ListedTicket} from '../../../../rules/api.js' */

/** @param {string} [time] */
export const parseTime = (time) => (time ? Date.parse(time) : null);

/**
 * A listed ticket as the verdict reads it.
 * @param {ListedTicket} listed
 * @returns {import('../../../../rules/verdict.js').JudgedTicket}
 */
export const asJudged = (listed) => ({
  status: listed.reason ?? listed.status,
  ticketType: listed.ticketType,
  partySize: listed.partySize,
  platformFacts: listed.platformFacts,
  validFrom: parseTime(listed.validFrom),
  validUntil: parseTime(listed.validUntil),
  entries: (listed.log ?? []).map((one) => ({
    ...one,
    at: Date.parse(one.at),
    undoneAt: parseTime(one.undoneAt),
  })),
  foldedUntil: parseTime(listed.foldedUntil),
});
