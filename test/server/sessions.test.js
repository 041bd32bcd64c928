import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { setTicketStatus } from '../../server/db/tickets.js';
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
    },
  });
});

test("a snapshot has the event's tickets, with their state, holder and door", async () => {
  const { main, side, ticket } = await night([ADA, { ...BOB, status: 'refunded' }]);
  await side.validate(ADA.code);
  const row = async (guest, state) => ({
    ...guest,
    ticketId: (await ticket(guest.code)).id,
    ...state,
  });
  assert.deepEqual((await main.snapshot()).body, {
    takenAt: iso(now()),
    tickets: [
      await row(ADA, { status: 'valid', checkedInAt: iso(now()), doorLabel: 'Side door' }),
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

test('doors that ask during a build share the next one, which has the latest changes', async () => {
  const tickets = manyTickets(20_000);
  const { eventId } = await night(tickets);
  const snapshotOf = createSnapshots({ db, now });
  const firstStatus = (gzipped) => JSON.parse(gunzipSync(gzipped)).tickets[0].status;

  let isBuilt = false;
  const early = snapshotOf(eventId).finally(() => (isBuilt = true));
  for (let turn = 0; turn < 4; turn++) await db.run('UPDATE orgs SET active = active');
  await setTicketStatus(db, { eventId, code: tickets[0].code, status: 'refunded' }, now());
  assert.equal(isBuilt, false, 'a build leaves room for commits');

  const late = await Promise.all(Array.from({ length: 10 }, () => snapshotOf(eventId)));
  assert.deepEqual([firstStatus(await early), firstStatus(late[0])], ['valid', 'refunded']);
  assert.equal(new Set(late).size, 1);
});
