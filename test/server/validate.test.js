import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseCursor } from '../../rules/cursor.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { ADA, BOB, decision, HOUR, iso, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, phone } = await startApp();
const outcomeOf = async (door, scan) => (await door.validate(scan)).body.outcome;

test('a valid ticket is admitted with its holder, and the scan is recorded', async () => {
  const { main, eventId, mainDoor, scanner, ticket, scans } = await night();
  const scan = main.scan(ADA.code, { source: 'search' });
  const { body } = await main.validate(scan);

  const { id, checkedInAt, checkedInSessionId } = await ticket(ADA.code);
  assert.deepEqual([checkedInAt, checkedInSessionId], [now(), mainDoor]);
  assert.deepEqual(decision(body), {
    outcome: 'admitted',
    ticket: {
      id,
      holderName: ADA.holderName,
      ticketType: 'VIP',
      status: 'valid',
      partySize: 1,
      inside: 1,
      checkedInAt: iso(now()),
    },
  });
  assert.deepEqual(await scans(), [
    {
      id: scan.scanId,
      eventId,
      version: parseCursor(body.cursor).version,
      recordedAt: now(),
      entriesKnown: 0,
      reentry: 0,
      sessionId: mainDoor,
      checkpoint: '',
      deliveredBy: null,
      userId: scanner.id,
      deviceId: 'phone-1',
      code: ADA.code,
      ticketId: id,
      scannedAt: now(),
      outcome: 'admitted',
      serverOutcome: 'admitted',
      verdict: 'admitted',
      reason: null,
      source: 'search',
      mode: 'online',
      isLive: 1,
      mayShowGuestName: 1,
      unconfirmed: 0,
      direction: 'in',
      people: 1,
      conflict: null,
      settledAt: null,
      undoneAt: null,
      undoneBy: null,
      checkedIn: 1,
    },
  ]);
});

test('a second door is told the holder, and the first time and door', async () => {
  const { main, side } = await night();
  const first = main.scan(ADA.code);
  await main.validate(first);
  clock.time += MINUTE;
  const { body } = await side.validate(ADA.code);
  assert.equal(body.outcome, 'duplicate');
  assert.equal(body.ticket.holderName, ADA.holderName);
  const { scanId, scannedAt } = first;
  assert.deepEqual(body.firstScan, {
    scanId,
    scannedAt,
    doorLabel: 'Main door',
    staff: 'Sam Scanner',
  });
});

test('a ticket that the platform checked in is a duplicate with no scan or door', async () => {
  const { main } = await night([{ ...ADA, checkedInAt: 0 }]);
  const { body } = await main.validate(ADA.code);
  assert.equal(body.outcome, 'duplicate');
  assert.deepEqual(body.firstScan, { scanId: null, scannedAt: iso(0), doorLabel: null });
});

for (const [status, outcome] of Object.entries({
  refunded: 'refunded',
  revoked: 'revoked',
  void: 'revoked',
})) {
  test(`a ${status} ticket is ${outcome} each time, and stays unused`, async () => {
    const { main, ticket } = await night([{ ...ADA, status }]);
    assert.equal(await outcomeOf(main, ADA.code), outcome);
    assert.equal(await outcomeOf(main, ADA.code), outcome);
    assert.equal((await ticket(ADA.code)).checkedInAt, null);
  });
}

test('a refund outranks an earlier check-in', async () => {
  const { main, eventId } = await night();
  await main.validate(ADA.code);
  await setTicket(db, { eventId, code: ADA.code, status: 'refunded' }, now());
  assert.equal(await outcomeOf(main, ADA.code), 'refunded');
});

test('the bare and the prefixed code are one ticket, and codes compare exactly', async () => {
  const { main, eventId } = await night();
  assert.equal(await outcomeOf(main, ADA.code.toLowerCase()), 'unknown');
  assert.equal(await outcomeOf(main, ` EV:${eventId.toUpperCase()}|${ADA.code}\n`), 'admitted');
  assert.equal(await outcomeOf(main, ADA.code), 'duplicate');
});

test('one code in two events is two tickets, and a prefix picks between them', async () => {
  const [one, other] = [await night(), await night()];
  const { body } = await one.main.validate(`EV:${other.eventId}|${ADA.code}`);
  assert.deepEqual(decision(body), { outcome: 'wrong_event' });
  assert.equal(await outcomeOf(one.main, ADA.code), 'admitted');
  assert.equal(await outcomeOf(other.main, ADA.code), 'admitted');
});

test('text that is no ticket code is unknown, and is not kept', async () => {
  const { main, scans } = await night();
  for (const text of ['', 'short', 'x'.repeat(3000), '@\nANSI 636000\u001eDAQ123456789']) {
    assert.deepEqual(decision((await main.validate(text)).body), { outcome: 'unknown' });
  }
  assert.deepEqual(
    (await scans()).map(({ code }) => code),
    [null, null, null, null],
  );
});

test('codes and names that look like SQL or markup stay text', async () => {
  const odd = { code: "'; DROP TABLE tickets; --", holderName: '<b>"李\\ 😀</b>' };
  const { main } = await night([odd]);
  assert.equal(await outcomeOf(main, "' OR '1'='1"), 'unknown');
  assert.equal((await main.validate(odd.code)).body.ticket.holderName, odd.holderName);
});

test('50 scans of one ticket at once admit exactly one', async () => {
  const { main, side, scans } = await night();
  const outcomes = await Promise.all(
    Array.from({ length: 50 }, (_, index) => outcomeOf(index % 2 ? main : side, ADA.code)),
  );
  assert.deepEqual(outcomes.sort(), ['admitted', ...Array(49).fill('duplicate')]);
  assert.equal((await scans()).length, 50);
});

test('one scan id sent twice at once gets one answer twice, and one row', async () => {
  const { main, scans } = await night();
  const scan = main.scan(ADA.code);
  const [first, second] = await Promise.all([main.validate(scan), main.validate(scan)]);
  assert.equal(first.body.outcome, 'admitted');
  assert.deepEqual(second.body, first.body);
  assert.equal((await scans()).length, 1);
});

test("another user's scan id is refused, and changes nothing", async () => {
  const { main, side, ticket, scans } = await night();
  const scan = main.scan(ADA.code);
  await main.validate(scan);
  const before = await scans();

  const stolen = side.scan(BOB.code, { scanId: scan.scanId });
  const { status, body } = await side.validate(stolen);
  assert.deepEqual([status, Object.keys(body)], [409, ['message']]);
  const { results } = (await side.batch(stolen)).body;
  assert.deepEqual(results, [{ scanId: scan.scanId, serverOutcome: 'unknown', refused: true }]);
  assert.deepEqual(await scans(), before);
  assert.equal((await ticket(BOB.code)).checkedInAt, null);
});

test("a door is open by the server's clock, whatever the phone's says", async () => {
  const times = { opensAt: now() + HOUR, closesAt: now() + 2 * HOUR };
  const { main, ticket } = await night([ADA, BOB], times);
  const whileOpen = { scannedAt: iso(times.opensAt + MINUTE) };
  const status = async () => (await main.sessions()).body[0].session.status;

  assert.equal(await status(), 'scheduled');
  assert.equal(await outcomeOf(main, main.scan(ADA.code, whileOpen)), 'session_closed');
  clock.time = times.opensAt;
  assert.equal(await status(), 'open');
  assert.equal(await outcomeOf(main, ADA.code), 'admitted');
  clock.time = times.closesAt;
  assert.equal(await status(), 'closed');
  assert.equal(await outcomeOf(main, main.scan(BOB.code, whileOpen)), 'session_closed');
  assert.equal((await ticket(BOB.code)).checkedInAt, null);
});

test('a revoked scanner is told so, and does not use the ticket up', async () => {
  const { main, side, scanner, mainDoor } = await night();
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  const reply = (await main.validate(ADA.code)).body;
  assert.deepEqual(decision(reply), { outcome: 'session_closed', reason: 'access_revoked' });
  assert.equal(await outcomeOf(side, ADA.code), 'admitted');
});

test('a session that does not exist is forbidden', async () => {
  const { scanner } = await night();
  assert.equal((await (await phone(scanner, randomUUID())).validate(ADA.code)).status, 403);
});

test("a phone's wrong clock is no reason to refuse, and does not date the check-in", async () => {
  for (const scannedAt of ['2099-01-01T00:00:00Z', iso(0), '+275760-09-13T00:00:00.000Z']) {
    const { main, ticket } = await night();
    assert.equal(await outcomeOf(main, main.scan(ADA.code, { scannedAt })), 'admitted');
    assert.equal((await ticket(ADA.code)).checkedInAt, now());
  }
});
