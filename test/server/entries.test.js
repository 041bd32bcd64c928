import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCursor } from '../../rules/cursor.js';
import { addAdmissions } from '../../server/db/entries.js';
import { listChangedTickets } from '../../server/db/tickets.js';
import { headOf } from '../../server/domain/changes/cursors.js';
import { countsOf } from '../../server/domain/checkIn/counts.js';
import { createValidator } from '../../server/domain/checkIn/liveScans.js';
import { hashToken } from '../../server/domain/people/tokens.js';
import { setTicketStatus } from '../../server/domain/tickets/tickets.js';
import { seedScans } from '../support/server.js';
import { ADA, BOB, CY, manyTickets, startApp } from './harness.js';

const { db, now, night, stranger } = await startApp();

/** The database as a writer sees it whose first read of tickets came just before a rival's commit. */
function withStaleRead() {
  let isStale = true;
  const reading =
    (tx) =>
    async (sql, ...values) => {
      const rows = await tx.all(sql, ...values);
      if (!isStale || !sql.includes('JOIN admissions')) return rows;
      isStale = false;
      return rows.map((row) => ({ ...row, checkpoint: null }));
    };
  return { transaction: (work) => db.transaction((tx) => work({ ...tx, all: reading(tx) })) };
}

test('the database keeps a second standing admission out, at that checkpoint only', async () => {
  const { main, eventId, ticket } = await night();
  await main.validate(ADA.code);
  const { id: ticketId } = await ticket(ADA.code);
  const rival = { eventId, version: 0, ticketId, sessionId: null, scanId: null, checkedInAt: 0 };
  const add = (checkpoint) => db.transaction((tx) => addAdmissions(tx, [{ ...rival, checkpoint }]));
  assert.deepEqual([await add(''), await add('Sunday'), await add('Sunday')], [0, 1, 0]);
});

test('a writer that loses a race answers Duplicate, live and on upload', async () => {
  const event = await night();
  const { main, side, mainDoor, scans } = event;
  const winner = side.scan(ADA.code);
  await side.validate(winner);

  const validate = createValidator({ db: withStaleRead(), now });
  const live = await validate({ tokenHash: hashToken(main.token), request: main.scan(ADA.code) });
  const queue = [{ rawCode: BOB.code }, { rawCode: ADA.code }];
  const { answers } = await seedScans(withStaleRead(), event, queue, now());

  assert.deepEqual(
    [live, ...answers].map(({ scan }) => scan.verdict),
    ['duplicate', 'admitted', 'duplicate'],
  );
  assert.equal(live.ticket.admissions[0].scanId, winner.scanId);
  assert.equal((await scans()).length, 4);
  const { counts } = await countsOf(db, mainDoor);
  assert.deepEqual(counts, { admitted: 1, duplicate: 1, rejected: 0, conflict: 1 });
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
  const refund = () => setTicketStatus(db, { eventId, code: ADA.code, status: 'refunded' }, now());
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
  await setTicketStatus(db, { eventId, code: ADA.code, status: 'refunded' }, now());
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
