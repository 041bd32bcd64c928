import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCursor } from '../../rules/cursor.js';
import { listChangedTickets } from '../../server/db/tickets.js';
import { headOf } from '../../server/domain/timeline/cursors.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { seedScans } from '../support/server.js';
import { ADA, BOB, CY, iso, manyTickets, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, stranger } = await startApp();

const conflictsAt = async (door) =>
  (await door.conflicts()).body.conflicts.map(({ holderName }) => holderName);

const CHANGES = {
  'its door becomes VIP-only': ({ sideDoor }) =>
    setSession(db, sideDoor, { admits: ['VIP'] }, now()),
  'its ticket is made void': ({ eventId }) =>
    setTicket(db, { eventId, code: BOB.code, status: 'void' }, now()),
};
const MENDS = {
  'its door becomes VIP-only': ({ sideDoor }) => setSession(db, sideDoor, { admits: [] }, now()),
  'its ticket is made void': ({ eventId }) =>
    setTicket(db, { eventId, code: BOB.code, status: 'valid' }, now()),
};
for (const [name, change] of Object.entries(CHANGES)) {
  test(`a green is an entry and no conflict if, before it syncs, ${name}`, async () => {
    const event = await night();
    const green = event.side.scan(BOB.code);
    clock.time += MINUTE;
    await change(event);
    assert.equal((await event.side.upload(green))[0].verdict, 'admitted');
    await MENDS[name](event);
    assert.equal((await event.main.validate(BOB.code)).body.outcome, 'duplicate');
  });

  test(`a green after ${name} is an entry too, and a conflict until that is taken back`, async () => {
    const event = await night();
    await change(event);
    clock.time += MINUTE;
    await event.side.upload(event.side.scan(BOB.code));
    assert.deepEqual(await conflictsAt(event.side), [BOB.holderName]);
    clock.time += MINUTE;
    await MENDS[name](event);
    assert.deepEqual(await conflictsAt(event.side), []);
    assert.equal((await event.main.validate(BOB.code)).body.outcome, 'duplicate');
  });
}

test('a rejection that was right when it was made is no conflict', async () => {
  const { main, side, eventId } = await night([ADA, { ...BOB, status: 'void' }]);
  const mistake = main.scan(ADA.code);
  await main.validate(mistake);
  const rejections = [
    side.scan(ADA.code, { outcome: 'duplicate' }),
    side.scan(BOB.code, { outcome: 'revoked', reason: 'void' }),
  ];
  clock.time += MINUTE;
  await main.undo(mistake);
  await setTicket(db, { eventId, code: BOB.code, status: 'valid' }, now());
  await side.upload(...rejections);
  assert.deepEqual(await conflictsAt(side), []);
});

test('undoing the first of three greens leaves the others standing, and settles only the second', async () => {
  const { main, side, ticket, scans } = await night();
  const [mistake, holder, copy] = [main.scan(ADA.code), side.scan(ADA.code), side.scan(ADA.code)];
  await main.validate(mistake);
  await side.upload(holder, copy);
  await main.undo(mistake);
  assert.deepEqual(
    (await ticket(ADA.code)).entries.map(({ id }) => id),
    [holder.scanId, copy.scanId],
  );
  assert.deepEqual(
    (await scans()).filter(({ conflict }) => conflict).map(({ id }) => id),
    [copy.scanId],
  );
  assert.equal((await side.upload(holder))[0].settledAt, iso(now()));
  assert.equal((await main.validate(ADA.code)).body.outcome, 'duplicate');
});

test('a green whose live answer was a lost rejection is an entry', async () => {
  const { main, ticket } = await night([{ ...ADA, status: 'refunded' }, BOB], {
    closesAt: now() + MINUTE,
  });
  const [refunded, closed] = [main.scan(ADA.code), main.scan(BOB.code)];
  await main.validate(refunded);
  clock.time += MINUTE;
  await main.validate(closed);
  await main.upload(refunded, closed);
  assert.deepEqual(
    [(await ticket(ADA.code)).checkedInScanId, (await ticket(BOB.code)).checkedInScanId],
    [refunded.scanId, closed.scanId],
  );
});

test('scans that arrive together each get their own answer, whoever else is refused', async () => {
  const [one, other] = [await night(), await night([{ ...ADA, status: 'refunded' }])];
  const replies = await Promise.all([
    one.main.validate(ADA.code),
    stranger.validate(one.main.scan(BOB.code)),
    other.main.validate(ADA.code),
    other.main.validate(one.main.scan(BOB.code)),
    one.side.validate(BOB.code),
  ]);
  assert.deepEqual(
    replies.map(({ status, body }) => body.outcome ?? status),
    ['admitted', 401, 'refunded', 403, 'admitted'],
  );
});

test('a replay takes no version, and gives the ticket as it is now', async () => {
  const { main, eventId } = await night();
  const scan = main.scan(ADA.code);
  const first = (await main.validate(scan)).body;
  const refund = () => setTicket(db, { eventId, code: ADA.code, status: 'refunded' }, now());
  await refund();
  const { version } = await headOf(db, eventId);
  await refund();

  const { outcome, listed, cursor } = (await main.validate(scan)).body;
  assert.deepEqual([outcome, listed.status], ['admitted', 'refunded']);
  assert.ok(first.listed.version < listed.version);
  assert.deepEqual([listed.version, parseCursor(cursor).version], [version, version]);
});

test('changed tickets come once each, in the order of their last changes, over many pages', async () => {
  const tickets = manyTickets(2500);
  const event = await night([...tickets, ADA, BOB, CY]);
  const { eventId, main } = event;
  const admitted = tickets.filter((_, index) => index % 5 > 0).reverse();
  await seedScans(
    db,
    event,
    admitted.map(({ code }) => ({ rawCode: code })),
    now(),
  );
  const undone = main.scan(BOB.code);
  for (const scan of [undone, ADA.code, CY.code]) await main.validate(scan);
  await setTicket(db, { eventId, code: ADA.code, status: 'refunded' }, now());
  await main.undo(undone);

  const { version: upTo } = await headOf(db, eventId);
  const seen = [];
  for (let page; page?.length !== 0; seen.push(...page)) {
    const after = seen.at(-1)?.version ?? 0;
    page = await listChangedTickets(db, eventId, { after, upTo, limit: 700 });
  }
  const untouched = tickets.filter((_, index) => index % 5 === 0);
  assert.deepEqual(
    seen.map(({ code }) => code),
    [...untouched, ...admitted, CY, ADA, BOB].map(({ code }) => code),
  );
});

test('control characters in ids are stored spelled out, and the scan is still one scan', async () => {
  const { main, side, scans } = await night();
  const scan = main.scan(ADA.code, { scanId: 'a\0b\u001b[2J\ud800', deviceId: '\0\u009b' });
  assert.equal((await main.validate(scan)).body.outcome, 'admitted');
  const [result, odd] = await main.upload(
    scan,
    main.scan(BOB.code, { sessionId: '\0', madeBy: '\0' }),
  );
  assert.deepEqual([result.scanId, result.verdict, odd.refused], [scan.scanId, 'admitted', true]);
  assert.deepEqual(
    (await scans()).map(({ id, deviceId }) => [id, deviceId]),
    [['a\\u0000b\\u001b[2J\\ud800', '\\u0000\\u009b']],
  );

  const longest = side.scan(BOB.code, { scanId: '\0/'.padEnd(128, 'é') });
  await side.validate(longest);
  assert.equal((await side.undo(longest)).status, 200);
});
