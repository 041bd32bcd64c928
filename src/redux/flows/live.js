/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */
/** @typedef {import('../services/tickets/ticketList.js').KnownTicket} KnownTicket */
/** @typedef {import('../scan/row.js').Scan} Scan */

/**
 * The door whose event the phone keeps up with: the one being opened, else the active one.
 * @param {import('../store.js').State} state
 */
export const selectFollowedDoor = ({ sessions }) => sessions.download?.door ?? sessions.active;

/**
 * Listens to the followed door's event. With no door left, the ticket list is removed.
 * @returns {Thunk}
 */
export const followDoor =
  () =>
  (_, getState, { listenToRoom, runtime, ticketList }) => {
    const door = selectFollowedDoor(getState());
    runtime.room?.close();
    runtime.room = null;
    if (!door || !runtime.api) {
      ticketList.clear();
      return;
    }
    runtime.room = listenToRoom({
      server: runtime.api.server,
      token: runtime.api.token,
      sessionId: door.session.id,
      onCheckin: ({ code, ticketId, checkedInAt, doorLabel, scanId }) =>
        ticketList.learn(door.event.id, code, {
          status: 'valid',
          ticketId,
          checkedInAt,
          doorLabel,
          scanId,
        }),
    });
  };

/**
 * @param {Scan} scan
 * @returns {KnownTicket | null} What the server's answer says of the ticket.
 */
function ticketAfter({ serverOutcome, firstScan, id, scannedAt, doorLabel }) {
  if (serverOutcome === 'refunded' || serverOutcome === 'revoked') return { status: serverOutcome };
  const first = serverOutcome === 'admitted' ? { scanId: id, scannedAt, doorLabel } : firstScan;
  if (!first || (serverOutcome !== 'admitted' && serverOutcome !== 'duplicate')) return null;
  return {
    status: 'valid',
    checkedInAt: first.scannedAt,
    doorLabel: first.doorLabel,
    scanId: first.scanId ?? undefined,
  };
}

/**
 * Writes the server's answer to a scan into the ticket list.
 * @param {Scan} scan
 * @returns {Thunk}
 */
export const learnFrom =
  (scan) =>
  (_, getState, { ticketList }) => {
    const ticket = ticketAfter(scan);
    if (!ticket || selectFollowedDoor(getState())?.event.id !== scan.eventId) return;
    const { ticketId, holderName, ticketType } = scan;
    ticketList.learn(scan.eventId, scan.code, {
      ...ticket,
      ...(ticketId && { ticketId, holderName, ticketType }),
    });
  };
