import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { assign, revoke } from '../../server/domain/people/assignments.js';
import { ADA, BOB, CY, decision, HOUR, iso, manyTickets, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, phone } = await startApp();
async function upload(door, ...scans) {
  const { body } = await door.batch(...scans);
  return { ...body, results: body.results.map(decision) };
}
const agreed = ({ scanId }, verdict, more) => ({
  scanId,
  serverOutcome: verdict,
  verdict,
  ...more,
});
const outcomes = ({ results }) => results.map(({ serverOutcome }) => serverOutcome);
const shownAndDecided = (scans) =>
  scans.map((scan) => [scan.outcome, scan.serverOutcome, scan.mode]);

test('a provisional scan checks its ticket in at the time of the scan, once', async () => {
  const { main, ticket, scans } = await night();
  const scan = main.scan(ADA.code);
  clock.time += 10 * MINUTE;
  const expected = {
    results: [agreed(scan, 'admitted')],
    closedSessionIds: [],
  };
  assert.deepEqual(await upload(main, scan), expected);
  assert.deepEqual(await upload(main, scan), expected);
  assert.equal(iso((await ticket(ADA.code)).checkedInAt), scan.scannedAt);
  assert.deepEqual(shownAndDecided(await scans()), [['provisional', 'admitted', 'offline']]);
});

test('the later commit is the conflict, even if its scan was the first way in', async () => {
  const { main, side, mainDoor, ticket } = await night();
  const offline = main.scan(ADA.code);
  clock.time += MINUTE;
  const online = side.scan(ADA.code);
  await side.validate(online);

  const firstScan = { scanId: online.scanId, scannedAt: online.scannedAt, doorLabel: 'Side door' };
  const expected = [agreed(offline, 'duplicate', { firstScan })];
  assert.deepEqual((await upload(main, offline)).results, expected);
  assert.deepEqual((await upload(main, offline)).results, expected);
  assert.equal((await ticket(ADA.code)).checkedInSessionId, mainDoor);
});

test('a scan that was not green is recorded and echoed, and checks nothing in', async () => {
  const { main, ticket, scans } = await night();
  const shown = ['unknown', 'refunded', 'duplicate', 'wrong_event'];
  const reply = await upload(main, ...shown.map((outcome) => main.scan(ADA.code, { outcome })));
  assert.deepEqual(outcomes(reply), shown);
  assert.equal((await scans()).length, 4);
  assert.equal((await ticket(ADA.code)).checkedInAt, null);
});

test('a scan whose reply was lost is admitted on upload, with what the door showed', async () => {
  const { main, scans } = await night();
  const scan = main.scan(ADA.code);
  await main.validate(scan);
  const { results } = await upload(main, { ...scan, outcome: 'provisional' });
  assert.deepEqual(results, [agreed(scan, 'admitted')]);
  assert.deepEqual(shownAndDecided(await scans()), [['provisional', 'admitted', 'offline']]);
});

test('a door that turned away a guest whom the server admitted learns who it was', async () => {
  const { main, scans } = await night();
  const scan = main.scan(ADA.code);
  const { ticket } = (await main.validate(scan)).body;
  const expected = [
    agreed(scan, 'admitted', { ticket: { ...ticket, checkedInAt: null, inside: 0 } }),
  ];
  assert.deepEqual((await upload(main, { ...scan, outcome: 'unknown' })).results, expected);

  assert.deepEqual((await upload(main, { ...scan, outcome: 'provisional' })).results, expected);
  assert.deepEqual(shownAndDecided(await scans()), [['unknown', 'admitted', 'offline']]);
});

test('a validate that arrives after its own upload gets the stored result', async () => {
  const { main, ticket, scans } = await night();
  const [green, red] = [main.scan(ADA.code), main.scan(BOB.code, { outcome: 'unknown' })];
  await upload(main, green, red);
  assert.equal((await main.validate(green)).body.outcome, 'admitted');
  assert.equal((await main.validate(red)).body.outcome, 'unknown');
  assert.equal((await ticket(BOB.code)).checkedInAt, null);
  assert.equal((await scans()).length, 2);
});

test('a validate and an upload of one scan, in flight at once, make one check-in', async () => {
  const { main, scans } = await night();
  const scan = main.scan(ADA.code);
  const [live, uploaded] = await Promise.all([main.validate(scan), upload(main, scan, scan)]);
  assert.deepEqual([live.body.outcome, ...outcomes(uploaded)], Array(3).fill('admitted'));
  assert.equal((await scans()).length, 1);
});

test('a bad item of any shape is unknown, and does not fail the rest', async () => {
  const { main, scans } = await night();
  const foreign = await night();
  const bad = [
    null,
    7,
    'text',
    [],
    {},
    main.scan(CY.code, { scanId: 12 }),
    main.scan(CY.code, { scanId: 'x'.repeat(500) }),
    main.scan(12345678),
    main.scan(CY.code, { scannedAt: 'last night' }),
    main.scan(CY.code, { outcome: 'toString' }),
    main.scan(CY.code, { sessionId: randomUUID() }),
    main.scan(CY.code, { sessionId: foreign.mainDoor }),
  ];
  const reply = await upload(main, main.scan(ADA.code), ...bad, main.scan(BOB.code));
  assert.deepEqual(outcomes(reply), ['admitted', ...bad.map(() => 'unknown'), 'admitted']);
  assert.deepEqual(
    reply.results.slice(1, -1).map(({ scanId }) => scanId),
    bad.map((item) => item?.scanId ?? null),
  );
  assert.ok(reply.results.slice(1, -1).every(({ refused }) => refused));
  assert.deepEqual([(await scans()).length, (await foreign.scans()).length], [2, 0]);
});

test('hostile JSON in one item does not fail the rest', async () => {
  const { main } = await night();
  const deep = `{"scanId":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  const items = [deep, '{"__proto__":{"scanId":"x"}}', JSON.stringify(main.scan(ADA.code))];
  const { body } = await main.call('POST', '/scans/batch', `{"scans":[${items}]}`);
  assert.deepEqual(outcomes(body), ['unknown', 'unknown', 'admitted']);
});

test('a batch holds up to 50 scans', async () => {
  const tickets = manyTickets(51);
  const { main, scans } = await night(tickets);
  const items = tickets.map(({ code }) => main.scan(code));
  assert.equal((await main.batch(...items)).status, 400);
  assert.deepEqual(await scans(), []);
  assert.deepEqual(outcomes(await upload(main, ...items.slice(1))), Array(50).fill('admitted'));
  assert.deepEqual(await upload(main), { results: [], closedSessionIds: [] });
});

test('uploads are taken after closing time, and say that the door has closed', async () => {
  const { main, mainDoor } = await night([ADA, BOB], { closesAt: now() + HOUR });
  const before = main.scan(ADA.code);
  clock.time += 2 * HOUR;
  const reply = await upload(main, before, main.scan(BOB.code));
  assert.deepEqual(outcomes(reply), ['admitted', 'admitted']);
  assert.deepEqual(reply.closedSessionIds, [mainDoor]);
});

test('uploads are taken while the organizer is inactive', async () => {
  const { main, mainDoor, orgId } = await night();
  await setOrgActive(db, orgId, false);
  const reply = await upload(main, main.scan(ADA.code));
  assert.deepEqual([outcomes(reply), reply.closedSessionIds], [['admitted'], [mainDoor]]);
});

test('scans from before a revocation count, and later ones are not even looked up', async () => {
  const { main, mainDoor, scanner, ticket, scans } = await night();
  const before = main.scan(ADA.code);
  clock.time += MINUTE;
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  const after = [main.scan(BOB.code), main.scan(ADA.code, { outcome: 'duplicate' })];
  clock.time += MINUTE;
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());

  const reply = await upload(main, before, ...after);
  assert.deepEqual(reply, {
    results: [
      agreed(before, 'admitted'),
      ...after.map((scan) => agreed(scan, 'session_closed', { reason: 'access_revoked' })),
    ],
    closedSessionIds: [mainDoor],
  });
  assert.deepEqual(
    (await scans()).slice(1).map(({ ticketId }) => ticketId),
    [null, null],
  );
  assert.equal((await ticket(BOB.code)).checkedInAt, null);
  const replayed = (await main.validate(before)).body;
  assert.deepEqual(decision(replayed), { outcome: 'admitted' });
});

test('assigning someone again does not make good the scans from while they were revoked', async () => {
  const { main, mainDoor, scanner } = await night();
  const pair = { userId: scanner.id, sessionId: mainDoor };
  const made = [main.scan(ADA.code)];
  for (const [change, code] of [
    [revoke, BOB.code],
    [assign, CY.code],
    [revoke, BOB.code],
  ]) {
    clock.time += MINUTE;
    await change(db, pair, now());
    made.push(main.scan(code));
  }
  clock.time += MINUTE;
  await assign(db, pair, now());

  const reply = await upload(main, ...made);
  assert.deepEqual(outcomes(reply), ['admitted', 'session_closed', 'admitted', 'session_closed']);
  assert.deepEqual(reply.closedSessionIds, []);
});

test("a lead's counts cover every phone of the session, each scan once", async () => {
  const tickets = manyTickets(6);
  const { main, side, lead, mainDoor, sideDoor } = await night(tickets);
  const second = await phone(lead, mainDoor);
  const [a, b, c, d, e, f] = tickets.map(({ code }) => code);

  const lostReply = main.scan(a);
  for (const scan of [lostReply, b, c, 'NO-SUCH-CODE']) await main.validate(scan);
  await second.validate(a);
  await side.validate(f);
  const queue = [lostReply, main.scan(d), main.scan(e), main.scan(f)];
  queue.push(main.scan(f, { outcome: 'admitted' }), main.scan(b, { outcome: 'duplicate' }));
  await upload(main, ...queue);
  await upload(main, ...queue);

  const counts = Object.fromEntries(
    (await side.sessions()).body.map(({ session, counts }) => [session.id, counts]),
  );
  assert.deepEqual(counts, {
    [mainDoor]: { admitted: 5, duplicate: 2, rejected: 1, conflict: 2 },
    [sideDoor]: { admitted: 1, duplicate: 0, rejected: 0, conflict: 0 },
  });
});
