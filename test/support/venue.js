/** The real server and database in this process, on virtual time, for phones to work against. */
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { migrate } from '../../server/db/migrate.js';
import { backUp } from '../../server/db/backup.js';
import { connect as connectDatabase } from '../../server/db/connection.js';
import { sqliteEngine } from '../../server/db/engines/sqlite.js';
import { DATABASE_FILE, openDatabase } from '../../server/db/open.js';
import { eventToHear } from '../../server/domain/checkIn/listeners.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { assign, revoke } from '../../server/domain/people/assignments.js';
import { hashToken } from '../../server/domain/people/tokens.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { buildApp } from '../../server/http/app.js';
import { lastPush } from '../../server/http/feed.js';
import { createPhone } from './phone.js';
import { createVirtualTime } from './virtualTime.js';
import * as support from './server.js';

const time = createVirtualTime(Date.parse('2027-03-06T18:00:00Z'), () => look());
const sockets = new Set();
const serverErrors = [];
/** The folders of the present event's backups. */
const backups = [];
/** The server that answers in its place, on an empty database. */
let stranger = null;

const serve = () => buildApp({ db, now: time.now, onError: (error) => serverErrors.push(error) });

let dataDir = support.makeTempDir();
let db = await support.openTestDatabase(dataDir);
let app = serve();

const look = () => time.hold(app.feed.look());

after(async () => {
  await app.close();
  await db.close();
  [dataDir, ...backups].forEach(support.removeDir);
  if (serverErrors.length > 0) throw serverErrors[0];
});

let empty;
async function openEmptyServer() {
  const emptyDb = connectDatabase(sqliteEngine(':memory:'));
  await migrate(emptyDb);
  return buildApp({ db: emptyDb, now: time.now, onError() {} });
}

async function inject(request) {
  const reply = await (stranger ?? app).inject(request);
  if (request.method !== 'get') await look();
  return reply;
}

/** The server's end of a socket. */
function connect({ onPush, onDrop }) {
  let leave = () => {};
  const socket = {
    onDrop,
    close: () => (leave(), sockets.delete(socket)),
    join: (request) => time.hold(enter(request)),
  };
  async function enter({ token, sessionId, seen }) {
    const listener = { tokenHash: hashToken(token), sessionId, topic: 'changes' };
    await look();
    const eventId = await eventToHear(db, { ...listener, seen }, time.now());
    leave();
    if (!eventId || stranger || !sockets.has(socket)) return;
    leave = app.feed.follow(eventId, {
      topic: 'changes',
      async hear(pushes) {
        if (await eventToHear(db, listener, time.now())) return pushes.forEach(onPush);
        leave();
        onPush(lastPush(eventId, time.now()));
      },
    });
    await look();
  }
  sockets.add(socket);
  return socket;
}

/** Stops the server, which drops every socket, and starts it on the database that `open` gives. */
async function restartServer(open = () => db) {
  await time.advance(0);
  for (const socket of [...sockets]) socket.close() && socket.onDrop();
  await app.close();
  db = await open();
  app = serve();
}

/** Valid tickets with the codes GUEST-0, GUEST-1 and so on. */
export const guests = (count) =>
  Array.from({ length: count }, (_, n) => ({
    code: `GUEST-${n}`,
    holderName: `Guest ${n}`,
    ticketType: 'General',
  }));

/** A new event, which also switches off every phone of the one before. */
export async function openVenue({ tickets = guests(10), ...options } = {}) {
  time.dropTimers();
  stranger = null;
  backups.splice(0).forEach(support.removeDir);
  for (const socket of sockets) socket.close();
  const event = await support.seedEvent(db, { tickets, now: time.now(), ...options });
  const { eventId } = event;
  const venue = {
    ...event,
    get db() {
      return db;
    },
    get dataDir() {
      return dataDir;
    },
    time,
    serverErrors,
    connect,
    inject: (request) => time.hold(inject(request)),
    ticket: (code) => support.readTicket(db, eventId, code),
    tickets: () => support.readTickets(db, eventId),
    scans: () => support.readScans(db, eventId),
    sell: (...sold) => support.seedTickets(db, eventId, sold, time.now()),
    setStatus: (code, status) => setTicket(db, { eventId, code, status }, time.now()),
    assign: (user, sessionId) => assign(db, { userId: user.id, sessionId }, time.now()),
    revoke: (user, sessionId) => revoke(db, { userId: user.id, sessionId }, time.now()),
    setDoor: (sessionId, changes) => setSession(db, sessionId, changes, time.now()),
    closeAt: (sessionId, closesAt = time.now()) => venue.setDoor(sessionId, { closesAt }),
    restartServer: () => restartServer(),
    /** Resolves to a function that brings the right server back. */
    async serveEmptyFolder() {
      stranger = await (empty ??= openEmptyServer());
      for (const socket of [...sockets]) socket.close() && socket.onDrop();
      return () => void (stranger = null);
    },

    async backUp() {
      backups.push(support.makeTempDir());
      const file = join(backups.at(-1), 'backup.db');
      await backUp(db, file);
      return file;
    },
    restore: (backup) =>
      restartServer(async () => {
        await db.close();
        support.removeDir(dataDir);
        dataDir = support.makeTempDir();
        copyFileSync(backup, join(dataDir, DATABASE_FILE));
        return openDatabase(dataDir);
      }),
    /** A phone that is signed in and at a door. */
    async openDoor({ user = event.scanner, door = event.mainDoor, ...settings } = {}) {
      const phone = Object.assign(createPhone(venue), settings);
      await phone.start();
      await phone.signIn(user);
      await phone.choose(door);
      return phone;
    },
  };
  return venue;
}
