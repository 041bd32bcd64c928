/** @typedef {import('./ticketRow.js').ListedTicket} ListedTicket */
/** @typedef {import('../db/ticketImport.js').TicketChange} TicketChange */
/** @typedef {import('../db/exports.js').StoredTicket} StoredTicket */

/**
 * @typedef {object} ImportPlan
 * @property {import('../db/tickets.js').NewTicket[]} additions
 * @property {TicketChange[]} changes
 * @property {StoredTicket[]} missing Valid tickets that the file lacks.
 * @property {string[]} stillRefused Codes listed with no status, which stay refunded, revoked or void.
 * @property {number} undated Check-ins that get the time of import.
 */

/**
 * Works out what a list would add to and change in an event, and writes nothing.
 * @param {Map<string, ListedTicket>} listed By code.
 * @param {AsyncIterable<StoredTicket[]>} storedPages
 * @param {number} now
 */
export async function planImport(listed, storedPages, now) {
  /** @type {ImportPlan} */
  const plan = { additions: [], changes: [], missing: [], stillRefused: [], undated: 0 };
  const unmatched = new Map(listed);

  /** @param {ListedTicket} ticket */
  function checkInTime({ checkedInAt }) {
    if (checkedInAt !== 'undated') return checkedInAt;
    plan.undated++;
    return now;
  }

  for await (const page of storedPages) {
    for (const stored of page) {
      const ticket = listed.get(stored.code);
      if (!ticket) {
        if (stored.status === 'valid') plan.missing.push(stored);
        continue;
      }
      unmatched.delete(stored.code);
      if (!ticket.status && stored.status !== 'valid') plan.stillRefused.push(stored.code);
      const news = {
        holderName: ifNew(ticket.holderName, stored.holderName),
        ticketType: ifNew(ticket.ticketType, stored.ticketType),
        status: ifNew(ticket.status, stored.status),
        checkedInAt: stored.checkedInAt === null ? checkInTime(ticket) : null,
      };
      if (Object.values(news).some((value) => value !== null)) {
        plan.changes.push({ stored, ...news });
      }
    }
  }

  // In the order of the index, each transaction touches few pages of it.
  const added = [...unmatched.values()].sort((a, b) => (a.code < b.code ? -1 : 1));
  plan.additions = added.map((ticket) => ({
    code: ticket.code,
    holderName: ticket.holderName ?? undefined,
    ticketType: ticket.ticketType ?? undefined,
    status: ticket.status ?? 'valid',
    checkedInAt: checkInTime(ticket),
  }));
  return plan;
}

/**
 * @template T
 * @param {T | null} listed
 * @param {T} stored
 */
const ifNew = (listed, stored) => (listed === stored ? null : listed);
