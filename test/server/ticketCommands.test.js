import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCheckin } from '../support/command.js';
import { ADA, BOB, startApp } from './harness.js';

const { dir, night } = await startApp();
const run = (...args) => runCheckin(['--data', dir, 'ticket', ...args]);

async function ticketCommand(...args) {
  const { status, stdout, stderr } = await run(...args);
  assert.equal(status, 0, stderr);
  return stdout.trim();
}

async function assertRefused(args, message) {
  const { status, stdout, stderr } = await run(...args);
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, message);
}

test('a late sale prints its id and is admitted at once, and its code cannot be sold again', async () => {
  const { main, eventId } = await night([], { timezone: 'Europe/Berlin' });
  const details = ['--name', 'Noor', '--type', 'VIP', '--note', 'Table 14'];
  const id = await ticketCommand(
    'add',
    eventId,
    'LATE-001',
    ...details,
    '--valid-until',
    '2040-01-01T01:00',
  );
  await assertRefused(['add', eventId, 'LATE-001', '--name', 'Eve'], /already has a ticket/);
  await assertRefused(['add', eventId, 'short'], /6 to 128/);

  const { outcome, ticket } = (await main.validate('LATE-001')).body;
  assert.deepEqual(
    [outcome, ticket.id, ticket.holderName, ticket.ticketType, ticket.note, ticket.validUntil],
    ['admitted', id, 'Noor', 'VIP', 'Table 14', '2040-01-01T00:00:00.000Z'],
  );
});

test('a late sale for one day is valid for all of that day', async () => {
  const { main, eventId } = await night([], { timezone: 'Europe/Berlin' });
  const day = ['--valid-from', '2031-05-17', '--valid-until', '2031-05-17'];
  await ticketCommand('add', eventId, 'LATE-002', ...day);
  const { outcome, ticket } = (await main.validate('LATE-002')).body;
  assert.deepEqual([outcome, ticket.validUntil], ['admitted', '2031-05-17T21:59:59.999Z']);
});

test("show takes a whole barcode, gives each door's verdict, and spends nothing", async () => {
  const options = { now: Date.now(), barcode: '*?t={code}', doors: { side: { admits: ['VIP'] } } };
  const { eventId, ticket } = await night([{ ...BOB, note: 'Table 14' }], options);
  const before = await ticket(BOB.code);
  assert.deepEqual(
    (await ticketCommand('show', eventId, `https://x.example/?t=${BOB.code}`)).split('\n'),
    [
      'Code: TICKET-BOB',
      'Name: Bob Marley',
      'Type: Guest',
      'Status: valid',
      'Note: Table 14',
      'Checked in: no',
      'Main door (open): would admit',
      'Side door (open): would refuse (wrong_door)',
    ],
  );
  assert.deepEqual(await ticket(BOB.code), before);
  await assertRefused(['show', eventId, 'https://x.example/?t=NOBODY'], /no ticket .*"NOBODY"/);
  await assertRefused(['show', eventId, `EV:other|${BOB.code}`], /another event/);
});

test("the organizer undoes a door's or the platform's check-in, and show remembers it", async () => {
  const { main, side, eventId } = await night([ADA, { ...BOB, checkedInAt: 0 }]);
  await main.validate(ADA.code);
  assert.match(await ticketCommand('undo', eventId, ADA.code), /^Undid .* at Main door\.$/);
  assert.match(await ticketCommand('undo', eventId, ADA.code), /^Nothing to undo/);
  assert.match(await ticketCommand('undo', eventId, BOB.code), /on the ticketing platform/);
  for (const { code } of [ADA, BOB]) {
    assert.equal((await side.validate(code)).body.outcome, 'admitted');
  }
  assert.match(
    await ticketCommand('show', eventId, ADA.code),
    /Checked in: .* at Side door\nUndone: .* at Main door, by \(organizer\) at /,
  );
});

test('a ticket that is in at several checkpoints is undone only at the one named', async () => {
  const { main, side, eventId, ticket } = await night([ADA], {
    doors: { side: { checkpoint: 'Sunday' } },
  });
  const checkpoints = async () => (await ticket(ADA.code)).entries.map((at) => at.checkpoint);
  await main.validate(ADA.code);
  await side.validate(ADA.code);
  await assertRefused(['undo', eventId, ADA.code], /--checkpoint: .*"Sunday"/);
  await ticketCommand('undo', eventId, ADA.code, '--checkpoint', 'sunday');
  assert.deepEqual(await checkpoints(), ['']);
  await side.validate(ADA.code);
  await ticketCommand('undo', eventId, ADA.code, '--checkpoint', '');
  assert.deepEqual(await checkpoints(), ['Sunday']);
});
