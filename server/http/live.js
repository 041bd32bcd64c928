import { Server } from 'socket.io';
import { findOpenDoor, hashToken, SIGN_IN_AGAIN } from '../domain/access.js';
import { findTokenOwner } from '../db/tokens.js';

/** @typedef {import('../../rules/api.js').CheckinEvent} CheckinEvent */
/** @typedef {import('socket.io').Socket} Socket */

/**
 * Tells the doors of an event about each other's check-ins, over Socket.IO.
 * @param {import('node:http').Server} httpServer
 * @param {object} options
 * @param {import('../db/connection.js').Database} options.db
 * @param {import('./app.js').Context['now']} options.now
 * @param {(request: import('node:http').IncomingMessage) => boolean} options.isAllowed
 * @param {(error: unknown) => void} options.onError
 */
export function attachLive(httpServer, { db, now, isAllowed, onError }) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 4096,
    allowRequest: (request, answer) => answer(null, isAllowed(request)),
  });

  /**
   * @param {Socket} socket
   * @param {string} sessionId
   */
  const openDoorOf = (socket, sessionId) =>
    findOpenDoor(db, socket.data.tokenHash, sessionId, now());

  /** @param {Socket} socket */
  function leave(socket) {
    if (socket.data.joined) socket.leave(socket.data.joined.eventId);
    socket.data.joined = null;
  }

  /**
   * @param {Socket} socket
   * @param {unknown} sessionId
   */
  async function join(socket, sessionId) {
    const door = typeof sessionId === 'string' ? await openDoorOf(socket, sessionId) : null;
    leave(socket);
    if (!door) return false;
    socket.data.joined = { sessionId, eventId: door.eventId };
    await socket.join(door.eventId);
    return true;
  }

  /** @param {Socket} socket */
  async function leaveUnlessAllowed(socket) {
    const { joined } = socket.data;
    const door = await openDoorOf(socket, joined.sessionId);
    if (!door && socket.data.joined === joined) leave(socket);
  }

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    socket.data.tokenHash = hashToken(typeof token === 'string' ? token : '');
    const owner = await findTokenOwner(db, socket.data.tokenHash, now()).catch(onError);
    next(owner ? undefined : new Error(SIGN_IN_AGAIN));
  });

  io.on('connection', (socket) => {
    writeBurstsAtOnce(socket.conn);
    // Joins take turns, so that the last one sent is the one that holds.
    let joining = Promise.resolve();
    socket.on('join', (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.at(-1) : undefined;
      joining = joining
        .then(() => join(socket, args[0]?.sessionId))
        .then((ok) => acknowledge?.({ ok }))
        .catch(onError);
    });
  });

  /** @type {Map<string, CheckinEvent[]>} */
  const unsent = new Map();

  /**
   * Access is read again before each delivery, so it does not matter how or in which process it
   * ended. Check-ins that were committed together share one such reading.
   * @param {string} eventId
   */
  async function deliver(eventId) {
    const checkins = unsent.get(eventId) ?? [];
    unsent.delete(eventId);
    for (const id of io.sockets.adapter.rooms.get(eventId) ?? []) {
      const socket = io.sockets.sockets.get(id);
      if (socket) await leaveUnlessAllowed(socket);
    }
    for (const checkin of checkins) io.to(eventId).emit('checkin', checkin);
  }

  return {
    /** @type {import('./app.js').Context['announce']} */
    announce(eventId, checkin) {
      if (!io.sockets.adapter.rooms.has(eventId)) return;
      if (!unsent.has(eventId)) {
        unsent.set(eventId, []);
        setImmediate(() => deliver(eventId).catch(onError));
      }
      unsent.get(eventId)?.push(checkin);
    },

    /** Closes the transports and not the sockets, so that phones connect again by themselves. */
    close() {
      io.engine.close();
    },
  };
}

/**
 * Socket.IO makes one system call for each message, which is most of what a check-in costs when
 * many doors listen.
 * @param {Socket['conn']} connection
 */
function writeBurstsAtOnce(connection) {
  const { socket } = connection.request;
  connection.on('flush', () => {
    socket.cork();
    process.nextTick(() => socket.uncork());
  });
}
