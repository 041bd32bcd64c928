import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setSession } from '../../server/domain/events/sessions.js';
import { seedDoor } from '../support/server.js';
import { ADA, BOB, CY, decision, HOUR, iso, MINUTE, startApp } from './harness.js';

const { db, clock, now, night, phone } = await startApp();

async function ruling(door, scan) {
  const { outcome, reason } = (await door.validate(scan)).body;
  return reason ? `${outcome}: ${reason}` : outcome;
}

test('a door for some types refuses the others with their type, and leaves them unspent', async () => {
  const { main, side } = await night([ADA, BOB], { doors: { side: { admits: ['vip'] } } });
  const { body } = await side.validate(BOB.code);
  assert.deepEqual(
    [body.outcome, body.reason, body.ticket.ticketType],
    ['wrong_event', 'wrong_door', 'Guest'],
  );
  assert.equal(await ruling(main, BOB.code), 'admitted');
  const [uploaded] = await side.upload(side.scan(BOB.code));
  assert.deepEqual([uploaded.serverOutcome, uploaded.reason], ['wrong_event', 'wrong_door']);
  assert.equal(await ruling(side, ADA.code), 'admitted');
});

test('a ticket gets in once at each checkpoint, whichever of its doors it comes to', async () => {
  const event = await night([ADA], { doors: { side: { checkpoint: 'Sunday' } } });
  const { main, side, scanner } = event;
  const gate = await seedDoor(db, event, { doorLabel: 'Gate', checkpoint: 'sunday' });
  const saturday = main.scan(ADA.code);
  assert.equal(await ruling(main, saturday), 'admitted');
  clock.time += MINUTE;
  const sunday = side.scan(ADA.code);
  assert.equal(await ruling(side, sunday), 'admitted');

  const { body } = await (await phone(scanner, gate)).validate(ADA.code);
  const entry = { scanId: sunday.scanId, doorLabel: 'Side door' };
  assert.deepEqual(body.firstScan, { ...entry, scannedAt: sunday.scannedAt });
  assert.equal(body.ticket.checkedInAt, sunday.scannedAt);
  assert.equal(body.listed.checkedInAt, saturday.scannedAt);
  assert.deepEqual(
    body.listed.log.map(({ id, checkpoint }) => [id, checkpoint]),
    [
      [saturday.scanId, ''],
      [sunday.scanId, 'Sunday'],
    ],
  );
  assert.equal((await main.validate(ADA.code)).body.firstScan.scanId, saturday.scanId);
});

test('an offline green is no conflict with an entry at another checkpoint', async () => {
  const event = await night([ADA], { doors: { side: { checkpoint: 'Sunday' } } });
  await event.main.validate(ADA.code);
  await event.side.upload(event.side.scan(ADA.code));
  const { counts } = await event.counts(event.sideDoor);
  assert.deepEqual(counts, { admitted: 1, duplicate: 0, rejected: 0, conflict: 0 });
});

test('a late upload counts at the checkpoint where it was scanned, though its door has moved on', async () => {
  const { main, mainDoor, ticket } = await night();
  await setSession(db, mainDoor, { checkpoint: 'Saturday' });
  await setSession(db, mainDoor, { checkpoint: 'Sunday' });
  const checkpoints = { [ADA.code]: 'Saturday', [BOB.code]: '', [CY.code]: 'Never set' };
  await main.upload(
    ...Object.entries(checkpoints).map(([code, checkpoint]) => main.scan(code, { checkpoint })),
  );
  const entered = async ({ code }) => (await ticket(code)).entries.map((at) => at.checkpoint);
  assert.deepEqual(await Promise.all([ADA, BOB, CY].map(entered)), [
    ['Saturday'],
    [''],
    ['Sunday'],
  ]);
  assert.equal(await ruling(main, ADA.code), 'admitted');
});

test('a ticket is refused with its times outside them, and stays unspent', async () => {
  const [validFrom, validUntil] = [now() + HOUR, now() + 2 * HOUR];
  const { main } = await night([ADA, BOB].map((ticket) => ({ ...ticket, validFrom, validUntil })));
  const { body } = await main.validate(main.scan(ADA.code, { scannedAt: iso(validFrom) }));
  assert.deepEqual(
    [body.reason, body.ticket.validFrom, body.ticket.validUntil],
    ['not_yet_valid', iso(validFrom), iso(validUntil)],
  );
  clock.time = validUntil;
  assert.equal(await ruling(main, ADA.code), 'admitted');
  clock.time += 1;
  const backdated = main.scan(BOB.code, { scannedAt: iso(validFrom) });
  assert.equal(await ruling(main, backdated), 'wrong_event: expired');
});

test('a late upload is judged by when it was scanned', async () => {
  const { main } = await night([
    { ...ADA, validUntil: now() + MINUTE },
    { ...BOB, validFrom: now() + MINUTE },
  ]);
  const queue = [main.scan(ADA.code), main.scan(BOB.code)];
  clock.time += HOUR;
  assert.deepEqual(
    (await main.upload(...queue)).map(({ verdict, reason }) => [verdict, reason]),
    [
      ['admitted', undefined],
      ['wrong_event', 'not_yet_valid'],
    ],
  );
});

test('a void ticket says so, and a note comes with its ticket', async () => {
  const note = 'Table 14\nParty of 3';
  const { main } = await night([
    { ...ADA, note },
    { ...BOB, status: 'void' },
  ]);
  const { ticket, listed } = (await main.validate(ADA.code)).body;
  assert.deepEqual([ticket.note, listed.note], [note, note]);
  assert.equal(await ruling(main, BOB.code), 'revoked: void');
});

test('a barcode template finds the code, and the bare code is the same ticket', async () => {
  const { main, scans } = await night([ADA], { barcode: '*security_code={code}&*' });
  const wrapped = (code) => `https://example.org/${'x'.repeat(200)}?security_code=${code}&v=1`;
  assert.equal(await ruling(main, wrapped(ADA.code)), 'admitted');
  assert.equal(await ruling(main, ADA.code), 'duplicate');
  assert.equal((await main.upload(main.scan(wrapped(ADA.code))))[0].verdict, 'duplicate');
  assert.equal(await ruling(main, '?security_code=NOBODY&'), 'unknown');
  assert.deepEqual(
    (await scans()).map(({ code }) => code),
    [ADA.code, ADA.code, ADA.code, 'NOBODY'],
  );
});

test("a ticket of the organizer's other event is told apart, and names that event but not its guest", async () => {
  const { main, orgId } = await night([ADA]);
  const other = await night([{ code: 'JAZZ-0001', holderName: 'Noor' }], { orgId });
  await night([{ code: 'RIVAL-001' }]);

  const { body } = await main.validate('JAZZ-0001');
  const { otherEvent, ...told } = decision(body);
  assert.deepEqual(told, { outcome: 'unknown', reason: 'other_event' });
  assert.deepEqual(Object.keys(otherEvent), ['name', 'startsAt', 'timezone']);
  assert.equal(body.listed, undefined);
  assert.equal(await ruling(main, 'RIVAL-001'), 'unknown');
  assert.equal(await ruling(other.main, 'JAZZ-0001'), 'admitted');
});
