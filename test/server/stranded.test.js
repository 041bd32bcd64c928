/** Scans that one user made on a phone, and another uploads from it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { scanChanges } from '../../server/domain/reports/scans.js';
import { seedStaff } from '../support/server.js';
import { ADA, BOB, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, phone } = await startApp();

/** The scanner's queue at the main door, and a colleague who works only at the side door. */
async function handOver() {
  const event = await night();
  const { orgId, sideDoor, scanner, main, eventId } = event;
  const colleague = await seedStaff(db, { orgId, name: 'Cal', sessionIds: [sideDoor], now: now() });
  const everything = { after: 0, upTo: Number.MAX_SAFE_INTEGER, limit: 100 };
  return {
    ...event,
    colleague,
    theirs: await phone(colleague, sideDoor),
    left: (code, fields) => main.scan(code, { madeBy: scanner.id, ...fields }),
    credits: async () =>
      (await scanChanges(db, eventId, everything)).map((scan) => [scan.staff, scan.deliveredBy]),
  };
}

test("a colleague of the event delivers a scan as its maker's, and is named for it", async () => {
  const { main, theirs, left, credits, ticket, mainDoor } = await handOver();
  const scan = left(ADA.code);
  const { results, closedSessionIds } = (await theirs.batch(scan)).body;
  assert.deepEqual([results[0].serverOutcome, closedSessionIds], ['admitted', []]);
  assert.equal((await ticket(ADA.code)).checkedInSessionId, mainDoor);
  assert.equal((await main.upload(scan))[0].serverOutcome, 'admitted');
  assert.deepEqual(await credits(), [['Sam Scanner', 'Cal']]);
});

test('what a door showed for a stored scan is delivered only from the phone that made it', async () => {
  const { main, theirs, left, credits } = await handOver();
  const scan = left(ADA.code, { outcome: 'unknown' });
  await main.validate(scan);
  assert.equal((await theirs.upload({ ...scan, deviceId: 'phone-2' }))[0].refused, true);
  assert.deepEqual(await credits(), [['Sam Scanner', null]]);
  assert.equal((await theirs.upload(scan))[0].verdict, 'admitted');
  assert.deepEqual(await credits(), [['Sam Scanner', 'Cal']]);
});

test("a deleted user's scans are delivered with nothing of who made them", async () => {
  const { main, theirs, left, scanner, colleague, credits, scans } = await handOver();
  const queue = [left(ADA.code), left(BOB.code)];
  await main.validate(queue[0]);
  await deleteAccount(db, scanner.id);
  for (let attempt = 0; attempt < 2; attempt++) {
    const verdicts = (await theirs.upload(...queue)).map(({ verdict }) => verdict);
    assert.deepEqual(verdicts, ['admitted', 'admitted']);
  }
  assert.deepEqual(await credits(), Array(2).fill([null, 'Cal']));
  await deleteAccount(db, colleague.id);
  assert.deepEqual(await credits(), Array(2).fill([null, '(deleted account)']));
  assert.doesNotMatch(JSON.stringify(await scans()), new RegExp(`phone-1|${colleague.id}`));
});

test('nobody delivers without present access to the event, or for one who never had any', async () => {
  const { theirs, left, colleague, sideDoor, orgId, scans } = await handOver();
  const elsewhere = await night([], { orgId });
  const attempts = [left(ADA.code), left(ADA.code, { madeBy: 'a deleted user' })];
  const results = [
    ...(await elsewhere.main.upload(...attempts)),
    ...(await (await night()).main.upload(...attempts)),
    ...(await theirs.upload(left(ADA.code, { madeBy: elsewhere.scanner.id }))),
  ];
  clock.time += MINUTE;
  await revoke(db, { userId: colleague.id, sessionId: sideDoor }, now());
  results.push(...(await theirs.upload(...attempts)));
  assert.deepEqual(
    results.map(({ refused }) => refused),
    Array(7).fill(true),
  );
  assert.deepEqual(await scans(), []);
});

test("a delivered scan is judged by its maker's access when it was made", async () => {
  const { theirs, left, scanner, mainDoor } = await handOver();
  const before = left(ADA.code);
  clock.time += MINUTE;
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  assert.deepEqual(
    (await theirs.upload(before, left(BOB.code))).map(({ verdict, reason }) => [verdict, reason]),
    [
      ['admitted', undefined],
      ['session_closed', 'access_revoked'],
    ],
  );
});
