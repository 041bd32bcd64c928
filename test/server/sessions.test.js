import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { parseCursor } from '../../rules/cursor.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { createSnapshots } from '../../server/http/snapshots.js';
import { ADA, BOB, HOUR, iso, manyTickets, startApp } from './harness.js';

const { db, url, now, night } = await startApp();

test('a scanner sees their sessions with each event, and no counts', async () => {
  const { main, orgId, eventId, mainDoor } = await night([], { timezone: 'Asia/Tokyo' });
  const { body } = await main.sessions();
  const [from, to] = [iso(now() - 2 * HOUR), iso(now() + 12 * HOUR)];
  assert.equal(body.length, 2);
  assert.deepEqual(body[0], {
    id: body[0].id,
    doorReceipt: body[0].doorReceipt,
    isLead: false,
    session: {
      id: mainDoor,
      eventId,
      doorLabel: 'Main door',
      opensAt: from,
      closesAt: to,
      status: 'open',
    },
    event: {
      id: eventId,
      orgId,
      name: 'Spring Gala',
      venueLabel: 'Town Hall',
      startsAt: from,
      endsAt: to,
      timezone: 'Asia/Tokyo',
      dayTurns: ['2031-04-10T21:00:00.000Z'],
    },
  });
});

test("a snapshot has the event's tickets, with their state, holder and door", async () => {
  const { main, side, ticket } = await night([ADA, { ...BOB, status: 'refunded' }]);
  const scan = side.scan(ADA.code);
  const { cursor } = (await side.validate(scan)).body;
  const row = async (guest, state) => ({
    ...guest,
    ticketId: (await ticket(guest.code)).id,
    version: (await ticket(guest.code)).version,
    ...state,
  });
  assert.deepEqual((await main.snapshot()).body, {
    takenAt: iso(now()),
    cursor,
    tickets: [
      await row(ADA, {
        status: 'valid',
        checkedInAt: iso(now()),
        doorLabel: 'Side door',
        log: [
          {
            id: scan.scanId,
            checkpoint: '',
            direction: 'in',
            people: 1,
            at: iso(now()),
            doorLabel: 'Side door',
          },
        ],
      }),
      await row(BOB, { status: 'refunded', checkedInAt: null, doorLabel: null }),
    ],
  });
});

test('a snapshot is whole with no tickets, with full pages and with a part of one', async () => {
  for (const count of [0, 2000, 2001]) {
    const tickets = manyTickets(count);
    const { body } = await (await night(tickets)).main.snapshot();
    assert.deepEqual(
      body.tickets.map(({ code }) => ({ code })),
      tickets,
    );
  }
});

test('a snapshot is gzipped only for a client that accepts that', async () => {
  const { main, mainDoor } = await night();
  const expected = (await main.snapshot()).body;
  for (const [accepted, encoding] of [
    ['gzip', 'gzip'],
    ['br;q=1.0, GZIP;q=0.5', 'gzip'],
    ['', undefined],
    ['identity', undefined],
    ['br, gzip;q=0', undefined],
  ]) {
    const headers = { authorization: `Bearer ${main.token}`, 'accept-encoding': accepted };
    const [response] = await once(
      get(`${url}/sessions/${mainDoor}/snapshot`, { headers }),
      'response',
    );
    const bytes = await buffer(response);
    assert.equal(response.headers['content-encoding'], encoding, accepted);
    assert.deepEqual(JSON.parse(encoding ? gunzipSync(bytes) : bytes), expected);
  }
});

test('downloads that overlap share their pages, and a later one has the latest changes', async () => {
  const tickets = manyTickets(20_000);
  const { main } = await night(tickets);
  const { eventId } = parseCursor((await main.validate('NO-SUCH-TICKET')).body.cursor);
  let pagesRead = 0;
  const counting = { ...db, all: (...query) => (pagesRead++, db.all(...query)) };
  const snapshotOf = createSnapshots({ db: counting, now });
  const read = async (stream) => JSON.parse(gunzipSync(await buffer(stream))).tickets;

  const stalled = await snapshotOf(eventId);
  while (pagesRead < 2) await setTimeout(1, stalled.read());
  await main.validate(tickets[0].code);
  assert.ok(pagesRead < 21, 'a download that nobody takes is built no further');

  const before = pagesRead;
  const later = await Promise.all(Array.from({ length: 10 }, () => snapshotOf(eventId).then(read)));
  stalled.destroy();
  for (const list of later)
    assert.deepEqual([list.length, list[0].checkedInAt], [20_000, iso(now())]);
  assert.ok(pagesRead - before <= 2 * 21, `ten downloads read ${pagesRead - before} pages`);
});

test('doors that closed over a week ago are left out', async () => {
  const { main, mainDoor, sideDoor } = await night([], { opensAt: now() - 200 * HOUR });
  await setSession(db, mainDoor, { closesAt: now() - 168 * HOUR }, now());
  await setSession(db, sideDoor, { closesAt: now() - 167 * HOUR }, now());
  assert.deepEqual(
    (await main.sessions()).body.map(({ session }) => session.id),
    [sideDoor],
  );
});
