/** A platform reads its records back, erases them, and sends its own entries. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { Settings } from 'luxon';
import { PAGE_LIMIT } from '../../server/domain/organizerApi/reading.js';
import { PUSH_ENTRY_LIMIT, PUSH_LIMIT } from '../../server/domain/organizerApi/pushedTickets.js';
import { parseTime } from '../../server/domain/times.js';
import { spawnListening } from '../support/server.js';
import { ADA, BOB, client, CY, HOUR, iso, manyTickets, MINUTE, startApp } from './harness.js';
import { connectPlatform, readEverything } from './platform.js';

const server = await startApp();
const { db, url, clock, now, stranger } = server;

async function night(tickets = [], options) {
  const event = await server.night(tickets, options);
  const platform = await connectPlatform(server, event.orgId);
  const path = `/events/${event.eventId}`;
  return {
    ...event,
    platform,
    path,
    push: (...items) => platform.push(event.eventId, items),
    read: async (after) =>
      (await platform.get(`${path}/tickets${after ? `?after=${after}` : ''}`)).body,
  };
}

test('a party goes in and out, and the scans say who passed', async () => {
  const { platform, path, push, main, side, sideDoor, eventId } = await night();
  const door = await platform.put(`${path}/sessions/${sideDoor}`, { doorLabel: 'Out', exit: true });
  assert.deepEqual([door.body.exit, door.body.reentry], [true, false]);
  await push({ ...ADA, partySize: 4, buyerName: 'Annabella', order: 'A-17' });
  const [listed] = (await main.snapshot()).body.tickets;
  assert.deepEqual([listed.partySize, listed.buyerName, listed.order], [4, 'Annabella', 'A-17']);

  await main.validate(main.scan(ADA.code, { people: 3 }));
  await main.validate(main.scan(ADA.code, { people: 2 }));
  clock.time += MINUTE;
  await side.validate(side.scan(ADA.code, { people: 1 }));
  assert.deepEqual(
    (await platform.scans(eventId)).body.scans.map(({ people, direction, letIn }) => [
      people,
      direction,
      letIn,
    ]),
    [
      [3, 'in', true],
      [0, 'in', false],
      [1, 'out', false],
    ],
  );

  await push({ code: ADA.code, partySize: null, buyerName: null, order: null });
  const [cleared] = (await main.snapshot()).body.tickets;
  assert.deepEqual(
    [cleared.partySize, cleared.buyerName, cleared.order],
    [undefined, undefined, undefined],
  );
});

test('an event reads back with its doors and staff, as they were put', async () => {
  const platform = await connectPlatform(server);
  const event = (await platform.put('/events/fair', { ...platform.gala, daily: true })).body;
  const door = (
    await platform.put('/events/fair/sessions/gate', { doorLabel: 'Gate', reentry: true })
  ).body;
  await platform.put('/staff/kim@fair.example', { displayName: 'Kim' });
  const held = (
    await platform.put('/events/fair/sessions/gate/staff/kim@fair.example', { isLead: true })
  ).body;
  assert.deepEqual([event.daily, door.reentry], [true, true]);
  assert.deepEqual((await platform.get('/events')).body, { events: [event] });
  assert.deepEqual((await platform.get('/events/fair')).body, {
    ...event,
    sessions: [door],
    staff: [held],
  });
  assert.equal((await platform.put('/events/fair', platform.gala)).body.daily, true);
  assert.equal(
    (await platform.put('/events/fair/sessions/gate', { ...door, exit: true })).status,
    400,
  );
});

test('tickets read back in pages, each once, and then only what has changed', async () => {
  const tickets = manyTickets(2 * PAGE_LIMIT + 5);
  const { read, main, mainDoor, push } = await night(tickets);
  const scan = main.scan(tickets[0].code);
  await main.validate(scan);
  const pages = [await read()];
  while (pages.at(-1).more) pages.push(await read(pages.at(-1).cursor));
  const all = pages.flatMap((page) => page.tickets);
  assert.deepEqual(
    pages.map((page) => page.tickets.length),
    [PAGE_LIMIT, PAGE_LIMIT, 5],
  );
  assert.deepEqual(
    all.map(({ code }) => code).sort(),
    tickets.map(({ code }) => code),
  );
  assert.deepEqual(all.at(-1).entries, [
    {
      id: scan.scanId,
      at: scan.scannedAt,
      checkpoint: null,
      direction: 'in',
      people: 1,
      isUndone: false,
      sessionId: mainDoor,
      doorLabel: 'Main door',
    },
  ]);

  assert.equal((await push(...pages[2].tickets)).body.unchanged, 5);
  await push({ code: tickets[7].code, status: 'refunded' });
  const since = await read(pages[2].cursor);
  assert.deepEqual(
    since.tickets.map(({ code, status }) => [code, status]),
    [[tickets[7].code, 'refunded']],
  );
});

test("a platform's entry counts at the doors, once, until it is undone", async () => {
  const { push, read, main } = await night([ADA]);
  const entry = { id: 'kiosk-1', at: iso(now() - MINUTE) };
  assert.equal((await push({ code: ADA.code, entries: [entry] })).body.changed, 1);
  assert.equal((await push({ code: ADA.code, entries: [entry] })).body.unchanged, 1);
  const { outcome, firstScan } = (await main.validate(ADA.code)).body;
  assert.deepEqual([outcome, firstScan.scannedAt], ['duplicate', entry.at]);

  await push({ code: ADA.code, entries: [{ id: entry.id, isUndone: true }] });
  await push({ code: ADA.code, entries: [entry] });
  assert.equal((await main.validate(ADA.code)).body.outcome, 'admitted');
  assert.deepEqual(
    (await read()).tickets[0].entries.map(({ isUndone }) => isUndone),
    [true, false],
  );
});

test('a bad entry refuses the batch, and is named', async () => {
  const { push, tickets } = await night();
  const bad = [
    { id: '' },
    { id: 'a', at: 'noon' },
    { id: 'a', people: 0 },
    { id: 'a', undone: true },
    { id: 'a', checkpoint: '\0' },
    {},
  ];
  const { body } = await push(
    ...bad.map((entry, index) => ({ code: `TICKET-${index}`, entries: [entry] })),
    CY,
  );
  assert.deepEqual(
    body.problems.map(({ index }) => index),
    [...bad.keys()],
  );
  assert.deepEqual(await tickets(), []);
});

test('an erased guest is in no reply, and a repeated push does not bring them back', async () => {
  const { platform, path, push, read, main, eventId } = await night();
  const ada = { ...ADA, note: 'Lovelace table', buyerName: 'Lord Lovelace' };
  await push(ada, BOB);
  await main.validate(ADA.code);
  const erase = async () =>
    (await platform.post(`${path}/tickets/erase`, { code: ADA.code })).status;
  assert.deepEqual(await Promise.all([erase(), erase(), erase()]), [204, 204, 204]);
  await push(ada);
  const replies = JSON.stringify([
    await read(),
    await platform.scans(eventId),
    await main.snapshot(),
  ]);
  assert.doesNotMatch(replies, /Lovelace/);
  assert.match(replies, /Marley.*"erased":true/);
  assert.equal((await platform.post(`${path}/tickets/erase`, { code: CY.code })).status, 404);
});

test('a deleted account leaves its scans nameless, and a deleted event leaves nothing', async () => {
  const { platform, path, main, side, scanner, eventId, tickets } = await night([ADA]);
  await main.validate(ADA.code);
  assert.equal((await platform.remove(`/staff/${scanner.email}`)).status, 204);
  assert.equal((await main.sessions()).body.code, 'account_deleted');
  const [scan] = (await platform.scans(eventId)).body.scans;
  assert.deepEqual([scan.staff, scan.staffEmail, scan.letIn], [null, null, true]);

  assert.equal((await platform.remove(path)).status, 204);
  assert.deepEqual([await tickets(), (await side.sessions()).body], [[], []]);
  assert.equal((await platform.remove(path)).status, 404);
});

test('an invitation gives its doors, until it is cancelled', async () => {
  const { platform, path, mainDoor, sideDoor } = await night();
  const asked = { sessions: [mainDoor, sideDoor], count: 2, isLead: true };
  const [first, second] = (await platform.post(`${path}/invitations`, asked)).body.invitations;
  assert.equal(first.path, `/#invite=${first.invite}`);
  const accept = ({ invite }) =>
    stranger.call('POST', '/auth/invite', { invite, displayName: 'Al' });
  const doors = (await client(url, (await accept(first)).body).sessions()).body;
  assert.deepEqual(doors.map(({ session, isLead }) => [session.doorLabel, isLead]).sort(), [
    ['Main door', true],
    ['Side door', true],
  ]);
  await platform.remove(`${path}/sessions/${mainDoor}/invitations`);
  assert.equal((await accept(second)).body.code, 'invite_ended');
  assert.equal((await platform.post(`${path}/invitations`, { ...asked, count: 501 })).status, 400);
});

test('"now" moves nothing when it is repeated later', async () => {
  const platform = await connectPlatform(server);
  async function sayItAll() {
    const replies = [
      await platform.put('/events/fair', { ...platform.gala, startsAt: 'now' }),
      await platform.put('/events/fair/sessions/in', { doorLabel: 'In', opensAt: 'now' }),
      await platform.put('/events/fair/sessions/shut', { doorLabel: 'Shut', closesAt: 'now' }),
      await platform.push('fair', [
        { ...ADA, validFrom: 'now' },
        { ...BOB, validUntil: 'now' },
      ]),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 200, 200],
    );
    return readEverything(db);
  }
  const before = await sayItAll();
  clock.time += MINUTE;
  assert.deepEqual(await sayItAll(), before);

  await platform.put('/events/fair/sessions/in', { doorLabel: 'In', opensAt: iso(now() + HOUR) });
  const { body } = await platform.put('/events/fair/sessions/in', {
    doorLabel: 'In',
    opensAt: 'now',
  });
  assert.equal(body.opensAt, iso(now()));
});

test('a time that comes alone cannot pass the stored other one', async () => {
  const { code } = ADA;
  const { push } = await night([{ code, validFrom: now(), validUntil: now() + HOUR }]);
  for (const lone of [{ validUntil: iso(now() - 1) }, { validFrom: iso(now() + 2 * HOUR) }]) {
    assert.match((await push({ code, ...lone })).body.problems[0].message, /cannot expire before/);
  }
  assert.equal((await push({ code, validFrom: null, validUntil: iso(now() - 1) })).body.changed, 1);
});

test('a time in the hour that repeats is the first, in whatever season it is typed', (t) => {
  const realNow = Settings.now;
  t.after(() => void (Settings.now = realNow));
  for (const today of ['2031-01-15', '2031-07-15']) {
    Settings.now = () => Date.parse(today);
    Settings.resetCaches();
    assert.equal(iso(parseTime('2031-10-26T02:30', 'Europe/Berlin')), '2031-10-26T00:30:00.000Z');
    assert.equal(
      iso(parseTime('2031-04-06T02:30', 'Australia/Sydney')),
      '2031-04-05T15:30:00.000Z',
    );
    assert.equal(
      iso(parseTime('2031-10-26T02:30+01:00', 'Europe/Berlin')),
      '2031-10-26T01:30:00.000Z',
    );
  }
});

test('the largest batch is taken, and one more entry is not', async () => {
  const { push, read } = await night();
  const entries = Array.from({ length: PUSH_ENTRY_LIMIT / PUSH_LIMIT }, (_, index) => ({
    id: `${index}`,
  }));
  await push(
    ...manyTickets(PUSH_LIMIT).map((ticket) => ({ ...ticket, note: '{[,"\\'.repeat(30), entries })),
  );
  const { tickets } = await read();
  assert.equal((await push(...tickets)).body.unchanged, PUSH_LIMIT);
  tickets[0].entries.push({ id: 'one more' });
  assert.match((await push(...tickets)).body.message, /at most 1000 tickets and 5000 entries/);
});

test('eight pushes of 6 MB of nothing are refused by a server with a small heap', async (t) => {
  const { platform, path, main, mainDoor } = await night([ADA]);
  const env = { NODE_OPTIONS: '--max-old-space-size=96' };
  const small = await spawnListening(['serve', '--port', '0', '--data', server.dir], { env });
  t.after(() => small.stop());
  const { call } = client(small.url, { token: platform.key });
  for (const filling of [Array(2_000_000).fill('{}').join(), '['.repeat(3e6) + ']'.repeat(3e6)]) {
    const replies = await Promise.all(
      Array.from({ length: 8 }, () =>
        call('POST', `/organizer${path}/tickets`, `{"tickets":[${filling}]}`),
      ),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      Array(8).fill(400),
    );
  }
  const door = client(small.url, { token: main.token, sessionId: mainDoor });
  assert.equal((await door.call('GET', '/health')).status, 204);
});

test("a push waits for its organization's last one, and for no other's", async () => {
  const [own, other] = [await night(), await night()];
  const slow = httpRequest(`${url}/organizer${own.path}/tickets`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${own.platform.key}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  }).on('error', () => {});
  await once(slow, 'continue');
  assert.equal((await other.push(ADA)).body.added, 1);
  const waiting = own.push(ADA);
  assert.equal((await other.push(BOB)).body.added, 1);
  await setTimeout(100);
  assert.deepEqual(await own.tickets(), []);
  slow.destroy();
  assert.equal((await waiting).body.added, 1);
});
