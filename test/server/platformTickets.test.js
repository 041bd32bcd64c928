import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_LIMIT } from '../../server/domain/organizerApi/reading.js';
import { PUSH_LIMIT } from '../../server/domain/organizerApi/pushedTickets.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { ADA, BOB, CY, HOUR, iso, manyTickets, startApp } from './harness.js';
import { connectPlatform, readEverything } from './platform.js';

const server = await startApp();
const { db, now } = server;

async function night(tickets = [], options) {
  const event = await server.night(tickets, options);
  const platform = await connectPlatform(server, event.orgId);
  return {
    ...event,
    push: (items) => platform.push(event.eventId, items),
    feed: (after) => platform.scans(event.eventId, after),
  };
}

test('pushed tickets scan, and a repeat changes nothing', async () => {
  const { push, main } = await night();
  const tickets = [
    { ...ADA, note: 'Table 14' },
    { ...BOB, status: 'refunded' },
  ];
  assert.deepEqual((await push(tickets)).body, {
    added: 2,
    changed: 0,
    unchanged: 0,
    stillRefused: [],
  });
  const before = await readEverything(db);
  assert.equal((await push(tickets)).body.unchanged, 2);
  assert.deepEqual(await readEverything(db), before);
  assert.equal((await main.validate(ADA.code)).body.ticket.note, 'Table 14');
  assert.equal((await main.validate(BOB.code)).body.outcome, 'refunded');
});

test('an absent field stays as it is, and null clears', async () => {
  const { push, ticket } = await night([], { timezone: 'Europe/Berlin' });
  const { code } = ADA;
  await push([{ ...ADA, note: 'Table 14', validFrom: '2031-05-17', validUntil: '2031-05-17' }]);
  await push([{ code, status: 'refunded' }]);
  const { holderName, note, validFrom, validUntil } = await ticket(code);
  assert.deepEqual(
    [holderName, note, iso(validFrom), iso(validUntil)],
    [ADA.holderName, 'Table 14', '2031-05-16T22:00:00.000Z', '2031-05-17T21:59:59.999Z'],
  );
  await push([{ code, note: null, validUntil: null }]);
  const cleared = await ticket(code);
  assert.deepEqual([cleared.note, cleared.validUntil, cleared.status], ['', null, 'refunded']);
});

test("repeating a status does not overrule the organizer's later word", async () => {
  const { push, ticket, eventId } = await night();
  const { code } = ADA;
  await push([{ code, status: 'valid' }]);
  await setTicket(db, { eventId, code, status: 'revoked' }, now());
  assert.deepEqual((await push([{ code, status: 'valid' }])).body.stillRefused, [code]);
  assert.equal((await ticket(code)).status, 'revoked');
  await push([{ code, status: 'refunded' }]);
  assert.equal((await ticket(code)).status, 'refunded');
});

test('one bad item refuses the batch, and every bad item is named', async () => {
  const { push, tickets } = await night();
  const bad = [
    [{ code: 'short' }, /6 to 128/],
    [{ code: 'TICKET-\0' }, /printable/],
    [{ code: 123456 }, /code must be string/],
    [null, /must be object/],
    [{ code: 'TICKET-1', status: 'paid' }, /valid, refunded, revoked, void/],
    [{ code: 'TICKET-2', state: 'refunded' }, /"state" is not one of/],
    [{ code: 'TICKET-3', validFrom: 'Friday' }, /not a time/],
    [{ code: 'TICKET-4', validFrom: '2040-01-02', validUntil: '2040-01-01' }, /expire before/],
    [{ code: 'TICKET-5', holderName: 'x'.repeat(201) }, /200 characters/],
    [{ code: 'EV:other|TICKET-6' }, /another event/],
    [{ code: ` ${ADA.code}` }, /also that of tickets\[0\]/],
  ];
  const { status, body } = await push([ADA, ...bad.map(([item]) => item), BOB]);
  assert.equal(status, 400);
  assert.deepEqual(
    body.problems.map(({ index }) => index - 1),
    [...bad.keys()],
  );
  bad.forEach(([, message], index) => assert.match(body.problems[index].message, message));
  assert.deepEqual(await tickets(), []);
});

test('a full batch is one commit, and a larger one is refused', async () => {
  const { push, tickets, eventId } = await night();
  const commits = async () =>
    (await db.all('SELECT 1 AS one FROM commits WHERE event_id = ?', eventId)).length;
  const before = await commits();
  assert.match((await push(manyTickets(PUSH_LIMIT + 1))).body.message, /more than 1000 items/);
  assert.equal((await push('none')).status, 400);
  const wordy = {
    holderName: '名'.repeat(200),
    ticketType: '名'.repeat(200),
    note: '名'.repeat(300),
  };
  await push(manyTickets(PUSH_LIMIT).map((ticket) => ({ ...ticket, ...wordy })));
  assert.deepEqual([(await tickets()).length, await commits()], [PUSH_LIMIT, before + 1]);
});

test('control characters in a name never reach the database', async () => {
  const { push, ticket } = await night();
  await push([{ code: ADA.code, holderName: 'Ada\0\u001b[2J', note: 'A\0B' }]);
  const { holderName, note } = await ticket(ADA.code);
  assert.doesNotMatch(holderName + note, /\p{Cc}/u);
});

test('the cursor brings each scan once, then its undo, and a late upload', async () => {
  const { feed, main, side, push } = await night([ADA, BOB, CY]);
  let cursor;
  async function news() {
    const { body } = await feed(cursor);
    cursor = body.cursor;
    return body.scans.map((scan) => [scan.code, scan.conflict, scan.undoneAt]);
  }
  assert.deepEqual(await news(), []);
  const bob = main.scan(BOB.code);
  await main.validate(ADA.code);
  await main.validate(bob);
  assert.deepEqual(await news(), [
    [ADA.code, null, null],
    [BOB.code, null, null],
  ]);

  await main.validate(bob);
  await push([{ code: ADA.code, holderName: 'Ada King' }]);
  assert.deepEqual(await news(), []);

  await main.call('POST', `/scans/${bob.scanId}/undo`, {});
  await side.batch(side.scan(ADA.code, { scannedAt: iso(now() - HOUR), outcome: 'provisional' }));
  assert.deepEqual(await news(), [
    [BOB.code, null, iso(now())],
    [ADA.code, 'let_in', null],
  ]);
  assert.deepEqual(await news(), []);
});

test('pages that end inside a commit miss nothing and repeat nothing', async () => {
  const { feed, main } = await night();
  const sent = Array.from({ length: PAGE_LIMIT + 29 }, () => main.scan('NEVER-SOLD'));
  for (let start = 0; start < sent.length; start += 49)
    await main.batch(...sent.slice(start, start + 49));
  const first = (await feed()).body;
  const second = (await feed(first.cursor)).body;
  assert.deepEqual([first.more, second.more], [true, false]);
  assert.deepEqual(
    [...first.scans, ...second.scans].map(({ scanId }) => scanId),
    sent.map(({ scanId }) => scanId),
  );
});

test("a cursor of another history, or another event's, is gone", async () => {
  const [one, other] = [await night(), await night()];
  const { cursor } = (await one.feed()).body;
  for (const after of [`${cursor}x`, 'nonsense', (await other.feed()).body.cursor]) {
    const { status, body } = await one.feed(after);
    assert.deepEqual([status, body.code], [410, 'other_history']);
  }
});
