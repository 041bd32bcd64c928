import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf } from '../../rules/conflict.js';
import { setEvent } from '../../server/domain/events/events.js';
import { scanChanges } from '../../server/domain/reports/scans.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { ADA, BOB, CY, HOUR, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, phone } = await startApp();
const EVERYTHING = { after: 0, upTo: Number.MAX_SAFE_INTEGER, limit: 100 };

/** The main door's conflicts by the count, the lead's list and the export, which must agree. */
async function conflictsAt({ lead, mainDoor, eventId, counts }) {
  const listed = (await (await phone(lead, mainDoor)).conflicts()).body.conflicts;
  const reported = (await scanChanges(db, eventId, EVERYTHING)).filter(
    ({ conflict, sessionId }) => conflict && sessionId === mainDoor,
  );
  const named = (scans) => scans.map(({ scanId, conflict }) => `${scanId} ${conflict}`).sort();
  assert.deepEqual(named(reported), named(listed));
  assert.equal((await counts()).counts.conflict, listed.length);
  return listed.map(({ conflict, holderName }) => `${holderName}: ${conflict}`);
}

/** The server admits, the reply is lost, and the door shows Unknown. */
async function turnAway(door, code) {
  const scan = door.scan(code);
  await door.validate(scan);
  const [result] = await door.upload({ ...scan, outcome: 'unknown' });
  return { scan, result };
}

test('a guest turned away by a lost reply is one conflict everywhere', async () => {
  const event = await night();
  const { result } = await turnAway(event.main, ADA.code);
  assert.equal(conflictOf({ outcome: 'unknown', verdict: result.verdict }), 'turned_away');
  assert.deepEqual(await conflictsAt(event), ['Ada Lovelace: turned_away']);
  assert.deepEqual(await event.counts(), {
    counts: { admitted: 0, duplicate: 0, rejected: 0, conflict: 1 },
    shown: { admitted: 0, duplicate: 0, rejected: 1 },
  });
});

test('an offline Unknown whose ticket is valid is a conflict with a name, and stays unused', async () => {
  const event = await night();
  const { main, side } = event;
  await side.validate(BOB.code);
  const [valid, used, none] = await main.upload(
    ...[ADA.code, BOB.code, ''].map((code) => main.scan(code, { outcome: 'unknown' })),
  );
  assert.deepEqual(
    [valid.serverOutcome, valid.verdict, valid.ticket.holderName, used.verdict, none.verdict],
    ['unknown', 'admitted', ADA.holderName, 'duplicate', 'unknown'],
  );
  assert.deepEqual(await conflictsAt(event), ['Ada Lovelace: turned_away']);
  assert.equal((await event.ticket(ADA.code)).checkedInAt, null);
});

test('nobody learns a name by uploading a code after their access has ended', async () => {
  const event = await night([ADA, BOB], { closesAt: now() + HOUR });
  const { main, side, scanner, mainDoor, sideDoor } = event;
  const guesses = (door) =>
    [{ outcome: 'unknown' }, { outcome: 'admitted', resent: { mode: 'online' } }].map((fields) =>
      door.scan(ADA.code, fields),
    );
  const made = [guesses(main), guesses(side)];
  clock.time += MINUTE;
  for (const sessionId of [mainDoor, sideDoor]) {
    await revoke(db, { userId: scanner.id, sessionId }, now());
  }
  const heard = async (door, scans) =>
    JSON.stringify([await door.upload(...scans), (await door.validate(scans[1])).body]);

  assert.doesNotMatch(await heard(main, made[0]), /Lovelace|"listed"/);
  clock.time += HOUR;
  assert.doesNotMatch(await heard(side, made[1]), /Lovelace|"listed"/);
});

test('"Session closed" is a conflict only if the door was in fact open', async () => {
  const event = await night([ADA, BOB], { closesAt: now() + HOUR });
  const early = event.main.scan(ADA.code, { outcome: 'session_closed' });
  clock.time += HOUR;
  await event.main.upload(early, event.main.scan(BOB.code, { outcome: 'session_closed' }));
  assert.deepEqual(await conflictsAt(event), [': turned_away']);
});

test('a green that may never have been shown is a conflict, online or offline', async () => {
  const event = await night();
  const { main } = event;
  const online = main.scan(ADA.code);
  await main.validate(online);
  clock.time += MINUTE;
  await main.upload(
    { ...online, outcome: 'admitted', unconfirmed: true, resent: { mode: 'online' } },
    main.scan(BOB.code, { unconfirmed: true }),
  );
  assert.deepEqual(await conflictsAt(event), [
    'Bob Marley: turned_away',
    'Ada Lovelace: turned_away',
  ]);
});

test('a guest turned away by a lost reply is not in, and is settled by their green at any door', async () => {
  const event = await night();
  const { scan } = await turnAway(event.main, ADA.code);
  assert.equal((await event.ticket(ADA.code)).checkedInAt, null);
  assert.equal((await event.side.validate(ADA.code)).body.outcome, 'admitted');
  assert.deepEqual(await conflictsAt(event), []);
  assert.ok((await event.main.upload({ ...scan, outcome: 'unknown' }))[0].settledAt);
  assert.equal((await event.main.validate(ADA.code)).body.outcome, 'duplicate');
});

test("such a guest's second try is no conflict, though the server had called it a duplicate", async () => {
  const event = await night();
  const { main } = event;
  const [first, second] = [main.scan(ADA.code), main.scan(ADA.code)];
  for (const scan of [first, second]) await main.validate(scan);
  const [, { verdict }] = await main.upload({ ...first, outcome: 'unknown' }, second);
  assert.deepEqual([verdict, await conflictsAt(event)], ['admitted', []]);
});

test("a right Duplicate that arrives before the first door's scan is settled by it", async () => {
  const event = await night();
  const green = event.side.scan(ADA.code);
  clock.time += MINUTE;
  await event.main.upload(event.main.scan(ADA.code, { outcome: 'duplicate' }));
  assert.deepEqual(await conflictsAt(event), ['Ada Lovelace: turned_away']);
  await event.side.upload(green);
  assert.deepEqual(await conflictsAt(event), []);
});

test('a lead sees who, why and both times, turned-away guests first, also after closing', async () => {
  const event = await night([ADA, BOB, { ...CY, status: 'void' }]);
  const { main, side, lead, mainDoor } = event;
  await turnAway(main, BOB.code);
  const earlier = main.scan(ADA.code);
  clock.time += MINUTE;
  const later = side.scan(ADA.code);
  await side.validate(later);
  await main.upload(earlier, main.scan(CY.code));
  clock.time = event.closesAt;

  const { conflicts } = (await (await phone(lead, mainDoor)).conflicts()).body;
  assert.deepEqual(
    conflicts.map(({ holderName, reason }) => [holderName, reason]),
    [
      [BOB.holderName, undefined],
      [CY.holderName, 'void'],
      [ADA.holderName, undefined],
    ],
  );
  assert.deepEqual(conflicts[2], {
    scanId: earlier.scanId,
    sessionId: mainDoor,
    conflict: 'let_in',
    scannedAt: earlier.scannedAt,
    staff: 'Sam Scanner',
    outcome: 'provisional',
    verdict: 'duplicate',
    holderName: ADA.holderName,
    ticketType: 'VIP',
    codeEnd: '-ADA',
    firstScan: {
      scanId: later.scanId,
      scannedAt: later.scannedAt,
      doorLabel: 'Side door',
      staff: 'Lee Lead',
    },
  });
  assert.deepEqual((await side.conflicts()).body, { conflicts: [] });
});

test("only a door's present lead sees its conflicts", async () => {
  const [{ main, side, lead, sideDoor }, other] = [await night(), await night()];
  assert.equal((await main.conflicts()).status, 403);
  assert.equal((await (await phone(other.lead, sideDoor)).conflicts()).status, 403);
  await revoke(db, { userId: lead.id, sessionId: sideDoor }, now());
  assert.equal((await side.conflicts()).body.code, 'no_access');
});

test('a lead learns no name by uploading a code with an earlier time after closing', async () => {
  const { side } = await night([ADA, BOB], { closesAt: now() + HOUR });
  await side.upload(side.scan(ADA.code, { outcome: 'unknown' }));
  const guess = side.scan(BOB.code, { outcome: 'unknown' });
  clock.time += 2 * HOUR;
  await side.upload(guess);
  const { conflicts } = (await side.conflicts()).body;
  assert.deepEqual(conflicts.map(({ holderName }) => holderName).sort(), ['', ADA.holderName]);
});

test("only a lead of a conflict's door marks it as settled", async () => {
  const [event, other] = [await night(), await night()];
  const { scan } = await turnAway(event.main, ADA.code);
  const settle = async (door) =>
    (await door.call('POST', `/scans/${scan.scanId}/settle`, {})).status;
  assert.deepEqual([await settle(event.main), await settle(other.side)], [403, 403]);
  assert.equal((await conflictsAt(event)).length, 1);
  assert.deepEqual([await settle(event.side), await settle(event.side)], [204, 204]);
  assert.deepEqual(await conflictsAt(event), []);
});

test('a lead is told who made the first scan of a duplicate, and a scanner is not', async () => {
  const { main, side } = await night();
  await main.validate(ADA.code);
  assert.equal((await side.validate(ADA.code)).body.firstScan.staff, 'Sam Scanner');
  assert.equal((await side.upload(side.scan(ADA.code)))[0].firstScan.staff, 'Sam Scanner');
  assert.equal((await main.validate(ADA.code)).body.firstScan.staff, undefined);
  assert.equal((await main.upload(main.scan(ADA.code)))[0].firstScan.staff, undefined);
});

test("a second day's green is no conflict once the event is made daily", async () => {
  const event = await night([ADA], { closesAt: now() + 48 * HOUR });
  await event.main.validate(ADA.code);
  clock.time += 24 * HOUR;
  await event.main.upload(event.main.scan(ADA.code));
  assert.deepEqual(await conflictsAt(event), ['Ada Lovelace: let_in']);
  await setEvent(db, event.eventId, { daily: true });
  assert.deepEqual(await conflictsAt(event), []);
});
