import { io } from 'socket.io-client';

/**
 * @typedef {object} Room
 * @property {string} server
 * @property {string | undefined} token
 * @property {string} sessionId
 * @property {() => string[]} seenCursors A server of another timeline refuses the join, so no push
 *   carries the phone over a restore.
 * @property {() => void} onConnect Changes from before this moment will not be pushed.
 * @property {(push: import('../../../rules/api.js').ChangesEvent) => void} onChanges
 */

const CONNECT_TIMEOUT = 5000;
const LONGEST_RECONNECT_DELAY = 3000;

/**
 * Listens to the changes of a session's event, joining again after every drop. It is WebSocket
 * only, since long polling would need a load balancer with sticky sessions.
 * @param {Room} room
 * @returns {{join: () => void, close: () => void}} `join` is for when the server may have put the
 *   socket out, or refused it.
 */
export function listenToRoom({ server, token, sessionId, seenCursors, onConnect, onChanges }) {
  const socket = io(server, {
    auth: { token },
    forceNew: true,
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT,
    reconnectionDelayMax: LONGEST_RECONNECT_DELAY,
  });
  /** @param {() => void} then */
  const join = (then) =>
    socket.emit('join', { sessionId, feed: true, seen: seenCursors().join() }, then);
  socket.on('connect', () => join(onConnect));
  socket.on('changes', onChanges);
  return {
    join() {
      if (socket.connected) join(() => {});
      else if (!socket.active) socket.connect();
    },
    close: () => void socket.close(),
  };
}
