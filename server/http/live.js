import { setTimeout } from 'node:timers/promises';
import { Server } from 'socket.io';
import { eventToHear } from '../domain/checkIn/listeners.js';
import { hashToken, identify } from '../domain/people/tokens.js';
import { plainText } from '../domain/text.js';
import { Refusal } from '../refusal.js';
import { createRooms } from './rooms.js';

/** @import {Socket} from 'socket.io' */

const LOOK_INTERVAL = 50;
/** Under load looks grow rarer, up to this, so that they take a small share of the time. */
const LONGEST_INTERVAL = 250;
const WAIT_PER_WORK = 8;
/** What may wait for one socket that has stopped reading. It catches up by its cursor instead. */
const BACKLOG_LIMIT = 8 * 1024 * 1024;
const JOINS_WAITING = 20;

const NO_UPGRADE =
  'A proxy is not passing WebSockets on, so doors hear of changes seconds late. ' +
  'Let it forward the Upgrade and Connection headers for /socket.io/.';

/**
 * Tells doors what happens in their event, over Socket.IO.
 * @param {import('node:http').Server} httpServer
 * @param {import('./app.js').Context} context
 * @param {object} options
 * @param {import('./feed.js').Feed} options.feed
 * @param {(request: import('node:http').IncomingMessage) => boolean} options.isAllowed
 * @param {(error: unknown) => void} options.onError
 * @param {(text: string) => void} options.note
 */
export function attachLive(httpServer, context, { feed, isAllowed, onError, note }) {
  const { db, now } = context;
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 4096,
    allowRequest: (request, answer) => answer(null, isAllowed(request)),
  });
  io.engine.on('connection_error', ({ context }) => {
    if (context?.name === 'TRANSPORT_HANDSHAKE_ERROR') note(NO_UPGRADE);
  });
  const rooms = createRooms(io, feed, context);

  /**
   * @param {Socket} socket
   * @param {any} message
   */
  async function join(socket, message) {
    // What happened before this goes to the room that the socket was in.
    await feed.look();
    const seen = typeof message?.seen === 'string' ? message.seen : undefined;
    /** @type {import('../domain/checkIn/listeners.js').Listener} */
    const listener = {
      tokenHash: socket.data.tokenHash,
      sessionId: typeof message?.sessionId === 'string' ? plainText(message.sessionId) : '',
      topic: message?.feed === true ? 'changes' : 'checkin',
    };
    const eventId = await eventToHear(db, { ...listener, seen }, now());
    await (eventId ? rooms.join(socket, eventId, listener) : rooms.leave(socket));
    return eventId !== null;
  }

  /** @param {unknown} error */
  const failed = (error) => (onError(error), false);

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    socket.data.tokenHash = hashToken(typeof token === 'string' ? token : '');
    const caller = await identify(db, socket.data.tokenHash, now(), { evenIfInactive: true }).catch(
      failed,
    );
    if (!caller) next(new Error('The server cannot answer now. Try again.'));
    else next(caller instanceof Refusal ? new Error(caller.message) : undefined);
  });

  io.on('connection', (socket) => {
    writeBurstsAtOnce(socket.conn);
    closeWhenStalled(socket.conn);
    socket.on('disconnect', () => rooms.leave(socket));
    // Joins take turns, so that the last one sent is the one that holds.
    let joining = Promise.resolve();
    let waiting = 0;
    socket.on('join', (...args) => {
      if (++waiting > JOINS_WAITING) return void socket.conn.close(true);
      const acknowledge = typeof args.at(-1) === 'function' ? args.at(-1) : undefined;
      joining = joining.then(async () => {
        const ok = await join(socket, args[0]).catch(failed);
        waiting--;
        acknowledge?.({ ok });
      });
    });
  });

  let isClosed = false;
  let watching = Promise.resolve();
  httpServer.once('listening', async () => {
    while (!isClosed) {
      const start = performance.now();
      await (watching = feed.look().catch(onError));
      const wait = Math.max(LOOK_INTERVAL, (performance.now() - start) * WAIT_PER_WORK);
      await setTimeout(Math.min(wait, LONGEST_INTERVAL), null, { ref: false });
    }
  });

  return {
    /** Closes the transports and not the sockets, so that phones connect again by themselves. */
    async close() {
      isClosed = true;
      io.engine.close();
      await watching;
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

/**
 * Engine.IO flushes again only when its last write is through, and meanwhile buffers without limit.
 * @param {Socket['conn']} connection
 */
function closeWhenStalled(connection) {
  let backlog = 0;
  connection.on('flush', () => (backlog = 0));
  connection.on('packetCreate', ({ data = '' }) => {
    backlog += data.length;
    if (backlog > BACKLOG_LIMIT) process.nextTick(() => connection.close(true));
  });
}
