/** Parties, exits, re-entry and daily events, at the door API. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { partyAt } from '../../rules/verdict.js';
import { findTickets } from '../../server/db/tickets.js';
import { scanChanges } from '../../server/domain/reports/scans.js';
import { setEvent } from '../../server/domain/events/events.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { addTickets } from '../../server/domain/tickets/tickets.js';
import { withOwnScans } from '../../src/redux/scan/judge.js';
import { asJudged } from '../../src/redux/services/tickets/listedTicket.js';
import { runCheckin } from '../support/command.js';
import { DAYTIME_ZONE } from '../support/daytime.js';
import { seedDoor } from '../support/server.js';
import { ADA, BOB, HOUR, iso, MINUTE, startApp } from './harness.js';

const { db, dir, clock, now, night, phone } = await startApp();
const FAMILY = { code: 'FAMILY-OF-4', holderName: 'The Haddads', partySize: 4 };
const WITH_EXIT = { doors: { side: { exit: true } } };

async function pass(door, code, people) {
  const { body } = await door.validate(door.scan(code, { people }));
  return [body.outcome, body.direction, body.ticket?.inside]
    .filter((part) => part !== undefined)
    .join(' ');
}

test('a party comes in parts, and a call that names no number takes all who are outside', async () => {
  const { main, side, counts } = await night([FAMILY]);
  assert.equal(await pass(main, FAMILY.code, 1), 'admitted 1');
  assert.equal(await pass(side, FAMILY.code, 4), 'duplicate 1');
  const rest = main.scan(FAMILY.code);
  const { body } = await main.validate(rest);
  assert.deepEqual([body.people, body.ticket.partySize, body.ticket.inside], [3, 4, 4]);
  assert.equal(await pass(side, FAMILY.code), 'duplicate 4');
  assert.equal((await counts()).counts.admitted, 4);
  assert.equal((await main.undo(rest)).body.ticket.inside, 1);
  assert.equal((await main.validate(main.scan(FAMILY.code, { people: 0 }))).status, 400);
});

test('a guest who leaves can come back once, however often they were scanned out', async () => {
  const { main, side, sideDoor, counts } = await night([ADA], WITH_EXIT);
  const steps = [];
  for (const door of [main, side, side, main, main]) steps.push(await pass(door, ADA.code));
  assert.deepEqual(steps, [
    'admitted 1',
    'admitted out 0',
    'admitted out 0',
    'admitted 1',
    'duplicate 1',
  ]);
  assert.deepEqual((await counts(sideDoor)).shown, {
    admitted: 0,
    duplicate: 0,
    rejected: 0,
    left: 2,
  });
});

test("a phone's wrong clock cannot put a live return before its exit", async () => {
  const { main, side } = await night([ADA], WITH_EXIT);
  const early = () => main.scan(ADA.code, { scannedAt: iso(now() - HOUR) });
  await main.validate(early());
  await side.validate(ADA.code);
  const outcomes = [await main.validate(early()), await main.validate(early())];
  assert.deepEqual(
    outcomes.map(({ body }) => body.outcome),
    ['admitted', 'duplicate'],
  );
});

test('an exit refuses nobody, and counts when its way in arrives later', async () => {
  const { main, side, scans } = await night([ADA, { ...BOB, status: 'refunded' }], WITH_EXIT);
  const offline = main.scan(ADA.code);
  clock.time += MINUTE;
  assert.deepEqual(
    [await pass(side, ADA.code), await pass(side, BOB.code)],
    Array(2).fill('admitted out 0'),
  );
  clock.time += MINUTE;
  assert.equal(await pass(main, ADA.code), 'admitted 1');
  await main.upload(offline);
  assert.deepEqual(
    (await scans()).filter(({ conflict }) => conflict),
    [],
  );
});

test('a return that arrives before its offline exit is settled by it', async () => {
  const { main, side, counts } = await night([ADA], WITH_EXIT);
  await main.validate(ADA.code);
  clock.time += MINUTE;
  const exit = side.scan(ADA.code);
  clock.time += MINUTE;
  await main.upload(main.scan(ADA.code));
  assert.equal((await counts()).counts.conflict, 1);
  await side.upload(exit);
  assert.equal((await counts()).counts.conflict, 0);
});

test('an upload counts the way that its door scanned then, and an entrance cannot claim an exit', async () => {
  const { main, side, sideDoor, ticket } = await night([ADA], WITH_EXIT);
  const exit = side.scan(ADA.code, { direction: 'out' });
  await setSession(db, sideDoor, { exit: false }, now());
  await side.upload(exit);
  const [{ refused }] = await main.upload(main.scan(ADA.code, { direction: 'out' }));
  assert.deepEqual(
    [refused, (await ticket(ADA.code)).entries.map(({ direction }) => direction)],
    [true, ['out']],
  );
});

test('a re-entry door admits a valid ticket every time, and no other', async () => {
  const doors = { side: { checkpoint: 'Tent', reentry: true } };
  const { main, side } = await night([ADA, { ...BOB, status: 'refunded' }], { doors });
  const steps = [];
  for (const door of [side, side, main, side]) steps.push(await pass(door, ADA.code));
  assert.deepEqual(
    [...steps, await pass(side, BOB.code)],
    [...Array(4).fill('admitted 1'), 'refunded 0'],
  );
});

test('a daily pass gets in once a day, which turns at 06:00 where the event is', async () => {
  clock.time = Date.parse('2031-06-02T03:00:00+02:00');
  const event = await night([ADA], {
    daily: true,
    timezone: 'Europe/Berlin',
    closesAt: now() + 72 * HOUR,
  });
  const { main, side, eventId, scans } = event;
  assert.equal(await pass(main, ADA.code), 'admitted 1');
  clock.time += 3 * HOUR - 1;
  assert.equal(await pass(main, ADA.code), 'duplicate 1');
  const lateUpload = side.scan(ADA.code);
  clock.time += 1;
  const { cursor, tickets } = (await main.snapshot()).body;
  assert.equal(tickets[0].log, undefined);
  const stale = main.scan(ADA.code, { scannedAt: lateUpload.scannedAt });
  assert.equal((await main.validate(stale)).body.outcome, 'admitted');
  assert.equal(await pass(main, ADA.code), 'duplicate 1');
  await side.upload(lateUpload);
  assert.equal((await scans()).at(-1).conflict, 'let_in');

  await setEvent(db, eventId, { daily: false });
  const changes = await main.call('GET', `/sessions/${event.mainDoor}/changes?after=${cursor}`);
  assert.equal(changes.body.tickets[0].log.length, 3);
});

test('every order of arrival gives the same number inside, on the server and on a phone', async () => {
  const passage = fc.record({
    direction: fc.constantFrom('in', 'out'),
    people: fc.integer({ min: 1, max: 4 }),
    secondsAgo: fc.integer({ min: 1, max: 6 }),
    isUndone: fc.boolean(),
  });
  const arrivals = fc.array(passage, { minLength: 1, maxLength: 7 }).chain((passages) => {
    const steps = passages.flatMap(({ isUndone }, n) => (isUndone ? [[n], [n, 'undo']] : [[n]]));
    const order = fc.shuffledSubarray(steps, { minLength: steps.length });
    return fc.tuple(
      fc.constant(passages),
      fc.array(order, { minLength: 3, maxLength: 3 }),
      fc.nat(steps.length),
    );
  });
  const { side, eventId } = await night([], WITH_EXIT);
  let sold = 0;

  const property = fc.asyncProperty(arrivals, async ([passages, orders, heard]) => {
    const inTime = passages
      .filter(({ isUndone }) => !isUndone)
      .sort((a, b) => b.secondsAgo - a.secondsAgo || a.direction.localeCompare(b.direction));
    const step = (inside, { direction, people }) =>
      direction === 'in' ? Math.min(inside + people, 4) : Math.max(inside - people, 0);
    const expected = inTime.reduce(step, 0);

    for (const order of orders) {
      const code = `PARTY-${(sold += 1)}`;
      await addTickets(db, eventId, [{ code, partySize: 4 }], now());
      const scans = passages.map(({ direction, people, secondsAgo }) =>
        side.scan(code, { direction, people, scannedAt: iso(now() - secondsAgo * 1000) }),
      );
      const undoneAt = iso(now());
      const results = await side.upload(
        ...order.slice(0, heard).map(([n, undo]) => ({ ...scans[n], undoneAt: undo && undoneAt })),
      );
      // The phone has the ticket as it was part of the way through, and all of its own scans.
      const rows = scans.map(({ scanId: id, ...scan }, n) => ({
        id,
        ...scan,
        outcome: 'provisional',
        undoneAt: passages[n].isUndone ? undoneAt : undefined,
      }));
      const onPhone = withOwnScans(
        asJudged(results.at(-1)?.listed ?? { status: 'valid', partySize: 4 }),
        rows,
      );
      await side.upload(
        ...order.slice(heard).map(([n, undo]) => ({ ...scans[n], undoneAt: undo && undoneAt })),
      );
      const [onServer] = await findTickets(db, eventId, [code]);
      assert.deepEqual(
        [onServer, onPhone].map((ticket) => partyAt(ticket, {}, now()).inside),
        [expected, expected],
      );
    }
  });
  await fc.assert(property, { seed: 19, numRuns: 60 });
});

test('the reports say how many passed, which way, and whether anyone was let in', async () => {
  const { main, side, eventId } = await night([FAMILY], WITH_EXIT);
  const undone = main.scan(FAMILY.code, { people: 1 });
  await main.validate(undone);
  await main.undo(undone);
  for (const [door, people] of [
    [main, 4],
    [main, 1],
    [side, 3],
  ])
    await pass(door, FAMILY.code, people);
  const reports = await scanChanges(db, eventId, { after: 0, upTo: 1e6, limit: 10 });
  assert.deepEqual(
    reports.map(({ direction, people, letIn }) => `${direction} ${people} ${letIn}`),
    ['in 0 false', 'in 4 true', 'in 0 false', 'out 3 false'],
  );
});

test('list counts the people who came and who are inside at each checkpoint, and those that each door expects', async () => {
  clock.time = Date.now();
  const tomorrow = { ...BOB, validFrom: now() + 25 * HOUR };
  const event = await night([FAMILY, ADA, tomorrow], {
    name: 'Counted',
    timezone: DAYTIME_ZONE,
    ...WITH_EXIT,
  });
  const tent = await phone(
    event.lead,
    await seedDoor(db, event, { doorLabel: 'Tent', checkpoint: 'Tent', admits: ['VIP'] }),
  );
  await pass(event.main, FAMILY.code, 3);
  await pass(event.side, FAMILY.code, 1);
  await pass(tent, ADA.code);
  const { stdout } = await runCheckin(['--data', dir, 'list']);
  const [text] = /Event {2}Counted[^]*?Staff/.exec(stdout);
  assert.match(
    text,
    /checked in: 3 of 6 people on 3 valid\s+People inside: 2\s+At Tent: 1 of 6.*\s+People inside: 1/,
  );
  assert.match(
    text,
    /Main door[^]*?Today: 3 of 5 people checked in[^]*Tent[^]*Today: 1 of 1 people checked in/,
  );
});
