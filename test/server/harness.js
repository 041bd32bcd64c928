import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after } from 'node:test';
import { io } from 'socket.io-client';
import { buildApp } from '../../server/http/app.js';
import * as support from '../support/server.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const iso = (time) => new Date(time).toISOString();

export const ADA = { code: 'TICKET-ADA', holderName: 'Ada Lovelace', ticketType: 'VIP' };
export const BOB = { code: 'TICKET-BOB', holderName: 'Bob Marley', ticketType: 'Guest' };
export const CY = { code: 'TICKET-CY', holderName: 'Cy Young', ticketType: 'Guest' };

/** A reply without its cursor, its receipt and its listed ticket, which have tests of their own. */
export const decision = ({ cursor, listed, receipt, ...rest }) => rest;

export const manyTickets = (count) =>
  Array.from({ length: count }, (_, index) => ({ code: `MANY-${1_000_000 + index}` }));

/** A phone, as the server sees it. Each call gives `{status, headers, body}`. */
export function client(url, { token, sessionId, now = Date.now } = {}) {
  async function call(method, path, body, headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  const scan = (rawCode, fields) => ({
    scanId: randomUUID(),
    sessionId,
    rawCode,
    deviceId: 'phone-1',
    scannedAt: iso(now()),
    ...fields,
  });

  return {
    token,
    call,
    scan,
    login: (email, password = support.PASSWORD) => call('POST', '/auth/login', { email, password }),
    sessions: () => call('GET', '/sessions'),
    snapshot: () => call('GET', `/sessions/${sessionId}/snapshot`),
    /** Takes a scan, or the text to make one of. */
    validate: (item) => call('POST', '/scans/validate', item.scanId ? item : scan(item)),
    batch: (...scans) => call('POST', '/scans/batch', { scans }),
    /** The results of a batch. */
    upload: async (...scans) => (await call('POST', '/scans/batch', { scans })).body.results,
    undo: ({ scanId }) => call('POST', `/scans/${encodeURIComponent(scanId)}/undo`, {}),
    conflicts: () => call('GET', `/sessions/${sessionId}/conflicts`),
  };
}

/** Connects a socket that closes with the test. It rejects if the server refuses it. */
export async function connectSocket(t, url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  t.after(() => socket.close());
  const checkins = [];
  socket.on('checkin', (checkin) => checkins.push(checkin));
  await new Promise((connected, refused) =>
    socket.on('connect', connected).on('connect_error', refused),
  );
  return {
    socket,
    checkins,
    join: (sessionId) => socket.emitWithAck('join', { sessionId }),
    async hear(count) {
      while (checkins.length < count) await once(socket, 'checkin');
      return checkins;
    },
    /** A round trip: whatever the server sent before it has arrived by its end. */
    async leaveAndDrain() {
      await socket.emitWithAck('join', {});
      return checkins;
    },
  };
}

/** The server in this process, on loopback and on a clock that the test moves. */
export async function startApp(options) {
  const dir = support.makeTempDir();
  const db = await support.openTestDatabase(dir);
  const clock = { time: Date.parse('2031-05-17T18:00:00Z') };
  const now = () => clock.time;
  const app = buildApp({ db, now, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await db.close();
    support.removeDir(dir);
  });

  const phone = async (user, sessionId) =>
    client(url, { token: await support.mintToken(db, user, now()), sessionId, now });

  /** A new event, with the scanner's phone at the main door and the lead's at the side door. */
  async function night(tickets = [ADA, BOB, CY], eventOptions) {
    const event = await support.seedEvent(db, { tickets, now: now(), ...eventOptions });
    return {
      ...event,
      main: await phone(event.scanner, event.mainDoor),
      side: await phone(event.lead, event.sideDoor),
      ticket: (code) => support.readTicket(db, event.eventId, code),
      tickets: () => support.readTickets(db, event.eventId),
      scans: () => support.readScans(db, event.eventId),
      /** What a lead is told of one session. */
      async counts(sessionId = event.mainDoor) {
        const { body } = await (await phone(event.lead)).sessions();
        const { counts, shown } = body.find(({ session }) => session.id === sessionId);
        return { counts, shown };
      },
    };
  }

  return { app, db, dir, url, clock, now, phone, night, stranger: client(url, { now }) };
}
