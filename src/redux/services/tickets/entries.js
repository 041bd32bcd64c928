/**
 * A ticket's standing admission at one checkpoint.
 * @param {import('../../../../rules/api.js').ListedTicket} ticket
 * @param {string} [checkpoint] The event's main one when left out.
 * @returns {Omit<import('../../../../rules/api.js').Entry, 'checkpoint'> | null}
 */
export function entryAt(ticket, checkpoint) {
  if (checkpoint) return ticket.entries?.find((entry) => entry.checkpoint === checkpoint) ?? null;
  const { checkedInAt, doorLabel, scanId } = ticket;
  return checkedInAt ? { checkedInAt, doorLabel, scanId } : null;
}
