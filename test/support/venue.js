/** The real server and database in this process, on virtual time, for phones to work against. */
import { after } from 'node:test';
import { buildApp } from '../../server/http/app.js';
import { assign, revoke } from '../../server/db/assignments.js';
import { openDatabase } from '../../server/db/open.js';
import { setSessionTimes } from '../../server/db/sessions.js';
import { addTickets, setTicketStatus } from '../../server/domain/tickets.js';
import { createPhone } from './phone.js';
import { makeTempDir, readScans, readTicket, readTickets, removeDir, seedEvent } from './server.js';
import { createVirtualTime } from './virtualTime.js';

const time = createVirtualTime(Date.parse('2027-03-06T18:00:00Z'));
const rooms = new Set();
const dataDir = makeTempDir();
const db = await openDatabase(dataDir);
const serverErrors = [];
const app = buildApp({
  db,
  now: time.now,
  onError: (error) => serverErrors.push(error),
  onCheckin: (eventId, checkin) => rooms.forEach((hear) => hear(eventId, checkin)),
});

after(async () => {
  await app.close();
  await db.close();
  removeDir(dataDir);
  if (serverErrors.length > 0) throw serverErrors[0];
});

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
  rooms.clear();
  const event = await seedEvent(db, { tickets, now: time.now(), ...options });
  const { eventId } = event;
  const venue = {
    ...event,
    db,
    time,
    rooms,
    inject: (request) => time.hold(app.inject(request)),
    ticket: (code) => readTicket(db, eventId, code),
    tickets: () => readTickets(db, eventId),
    scans: () => readScans(db, eventId),
    sell: (ticket) => addTickets(db, eventId, [ticket], time.now()),
    setStatus: (code, status) => setTicketStatus(db, { eventId, code, status }, time.now()),
    assign: (user, sessionId) => assign(db, { userId: user.id, sessionId }, time.now()),
    revoke: (user, sessionId) => revoke(db, { userId: user.id, sessionId }, time.now()),
    closeAt: (sessionId, closesAt = time.now()) => setSessionTimes(db, sessionId, { closesAt }),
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
