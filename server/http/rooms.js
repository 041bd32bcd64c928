import { listenerFilter } from '../domain/checkIn/listeners.js';
import { lastPush } from './feed.js';

/** @import {Socket} from 'socket.io' */
/** @import {Listener} from '../domain/checkIn/listeners.js' */
/** @typedef {{eventId: string, listeners: Map<Socket, Listener>, stop: () => void}} Room */

/**
 * The sockets that hear one topic of one event, and so share each message's encoding.
 * @param {import('socket.io').Server} io
 * @param {import('./feed.js').Feed} feed
 * @param {import('./app.js').Context} context
 */
export function createRooms(io, feed, { db, now }) {
  /** @type {Map<string, Room>} */
  const rooms = new Map();

  /** @param {Socket} socket */
  function leave(socket) {
    const name = socket.data.room;
    const room = rooms.get(name);
    if (!room?.listeners.delete(socket)) return;
    socket.leave(name);
    if (room.listeners.size > 0) return;
    room.stop();
    rooms.delete(name);
  }

  /**
   * @param {Room} room
   * @param {(listener: Listener) => boolean} stays
   */
  function keepOnly({ eventId, listeners }, stays) {
    for (const [socket, listener] of listeners) {
      if (stays(listener)) continue;
      leave(socket);
      if (listener.topic === 'changes') socket.emit('changes', lastPush(eventId, now()));
    }
  }

  /**
   * @param {string} name
   * @param {string} eventId
   * @param {Listener['topic']} topic
   */
  function open(name, eventId, topic) {
    /** @param {object[]} messages */
    async function hear(messages) {
      if (messages.length === 0) return;
      keepOnly(room, await listenerFilter(db, eventId, now()));
      for (const message of messages) io.to(name).emit(topic, message);
    }
    const onBreak = () => keepOnly(room, () => false);
    /** @type {Room} */
    const room = {
      eventId,
      listeners: new Map(),
      stop: feed.follow(eventId, { topic, hear, onBreak }),
    };
    rooms.set(name, room);
    return room;
  }

  return {
    leave,
    /**
     * Resolves once the socket is sure to hear whatever is committed next.
     * @param {Socket} socket
     * @param {string} eventId
     * @param {Listener} listener
     */
    async join(socket, eventId, listener) {
      const name = `${listener.topic} ${eventId}`;
      if (socket.data.room !== name) leave(socket);
      if (!socket.connected) return;
      (rooms.get(name) ?? open(name, eventId, listener.topic)).listeners.set(socket, listener);
      socket.data.room = name;
      socket.join(name);
      await feed.look();
    },
  };
}
