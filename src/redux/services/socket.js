import { io } from 'socket.io-client';

/**
 * @typedef {object} Room
 * @property {string} server
 * @property {string | undefined} token
 * @property {string} sessionId
 * @property {(checkin: import('../../../rules/api.js').CheckinEvent) => void} onCheckin
 */

/**
 * Listens to the check-ins of a session's event, joining again after every drop.
 * @param {Room} room
 * @returns {{joined: Promise<void>, join: () => void, close: () => void}} `joined` resolves after
 *   the first attempt.
 */
export function listenToRoom({ server, token, sessionId, onCheckin }) {
  const socket = io(server, {
    auth: { token },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
  });
  socket.on('checkin', onCheckin);
  const joined = new Promise((resolve) => {
    socket.on('connect', () => socket.emit('join', { sessionId }, resolve));
    socket.on('connect_error', resolve);
  });
  const join = () => socket.connected && socket.emit('join', { sessionId }, () => {});
  return { joined, join, close: () => socket.close() };
}
