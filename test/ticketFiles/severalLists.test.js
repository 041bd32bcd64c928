import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { checkin, db, newEvent, newPath } from './command.js';

describe('a refusal', { concurrency: 3 }, () => {
  test('is not taken back by another list, however often that is imported', async () => {
    const event = await newEvent();
    await event.import('Code,Name,Status\nABC121,Ann,Unpaid');
    for (const list of ['Code,Refunded\nABC121,no', 'Code,Attending\nABC121,yes']) {
      await event.import(list);
      const stored = await event.tickets();
      assert.match(await event.import(list), /Still not valid.*"ABC121"/);
      assert.deepEqual(await event.tickets(), stored);
    }
    assert.deepEqual(await event.all('status'), ['unpaid']);
  });

  test('outlasts an emptied status beside "Refunded: no"', async () => {
    const event = await newEvent();
    await event.import('Code,Status,Refunded\nABC121,Unpaid,no');
    await event.import('Code,Status,Refunded\nABC121,,no');
    assert.deepEqual(await event.all('status'), ['unpaid']);
  });

  test('is taken back by its own list, also once that has another column', async () => {
    const event = await newEvent();
    await event.import('Code,Name,Status\nABC121,Ann,Unpaid');
    await event.import('Code,Name,Diet,Status\nABC121,Ann,Vegan,Paid');
    assert.deepEqual(await event.all('status'), ['valid']);
  });

  test("that is taken back uncovers another list's, or the organizer's", async () => {
    const event = await newEvent();
    await event.import('Code,Status\nABC121,Unpaid\nABC122,Paid');
    await event.ticket('set', 'ABC122', '--status', 'revoked');
    await event.import('Code,Refunded\nABC121,yes\nABC122,yes');
    assert.deepEqual(await event.all('status'), ['refunded', 'refunded']);
    await event.import('Code,Refunded\nABC121,no\nABC122,no', '--yes');
    assert.deepEqual(await event.all('status'), ['unpaid', 'revoked']);
  });

  test('for being missing outlasts a seating list, but not a return to its own', async () => {
    const event = await newEvent();
    await event.import('Code,Name\nABC121,Ann\nABC122,Bo');
    await event.import('Code,Name\nABC121,Ann', '--missing', 'void');
    await event.import('Code,Name,Table\nABC121,Ann,1\nABC122,Bo,2');
    await event.import(await checkin('export', 'tickets', event.eventId));
    assert.deepEqual(await event.all('status'), ['valid', 'void']);
    await event.import('Code,Name\nABC121,Ann\nABC122,Bo');
    assert.deepEqual(await event.all('status'), ['valid', 'valid']);
  });

  test('by a part that was imported as the whole is mended by the real list', async () => {
    const event = await newEvent();
    const whole = 'Code,Status\nABC121,Paid\nABC122,Paid';
    await event.import(whole);
    await event.import('Code,Table\nABC121,1', '--missing', 'void');
    await event.import(whole);
    assert.deepEqual(await event.all('status'), ['valid', 'valid']);
  });

  test("does not become a file's by passing through this program's export", async () => {
    const event = await newEvent();
    const paid = 'Code,Status\nABC121,Paid\nABC122,Paid';
    await event.import(paid);
    await event.ticket('set', 'ABC121', '--status', 'revoked');
    const refund = [{ code: 'ABC122', status: 'refunded' }];
    await applyTickets(db, event.eventId, refund, { source: 'platform', now: Date.now });
    await event.import(await checkin('export', 'tickets', event.eventId));
    await event.import(paid);
    assert.deepEqual(await event.all('status'), ['revoked', 'refunded']);
  });

  test('from before lists were told apart is taken back by "Paid" alone', async () => {
    const event = await newEvent({ tickets: [{ code: 'ABC121', status: 'void' }] });
    await db.run(
      `INSERT INTO ticket_sources SELECT id, 'file', '["void"]' FROM tickets WHERE event_id = ?`,
      event.eventId,
    );
    await event.import('Code,Refunded\nABC121,no');
    assert.deepEqual(await event.all('status'), ['void']);
    await event.import('Code,Status\nABC121,Paid');
    assert.deepEqual(await event.all('status'), ['valid']);
  });
});

describe('an older export', { concurrency: 3 }, () => {
  const exportOf = (sold, refunded) => [
    'Code,Status',
    ...Array.from(
      { length: sold },
      (_, n) => `ABC${1000 + n},${n < refunded ? 'Refunded' : 'Paid'}`,
    ),
  ];

  test('is asked about, and changes nothing until the organizer insists', async () => {
    const event = await newEvent();
    await event.import(exportOf(500, 0));
    await event.import(exportOf(510, 3));
    await event.import('Code,Table\nABC1100,1', '--missing', 'keep');
    const stored = await event.tickets();
    await assert.rejects(
      event.import(exportOf(500, 0), '--missing', 'void'),
      /older than the last import.*late sales "ABC1500".*status of "ABC1000".*\n.*--yes/,
    );
    assert.deepEqual(await event.tickets(), stored);
    assert.match(
      await event.import(exportOf(500, 0), '--missing', 'void', '--yes'),
      /now void \(10\)/,
    );
  });

  test('is noticed by its refunds alone, and also after a first import', async () => {
    const event = await newEvent();
    await event.import(exportOf(50, 3));
    await assert.rejects(event.import(exportOf(45, 0), '--missing', 'keep'), /older than/);
  });

  test('is not suspected in payments, late sales and a cancellation', async () => {
    const event = await newEvent();
    await event.import('Code,Status\nABC121,Unpaid\nABC122,Unpaid');
    await event.import(
      'Code,Status\nABC121,Paid\nABC122,Paid\nABC123,Unpaid\nABC124,Unpaid\nABC125,Paid',
    );
    await event.import(
      'Code,Status\nABC121,Paid\nABC122,Paid\nABC123,Paid\nABC124,Paid',
      '--missing',
      'void',
    );
    assert.deepEqual(await event.all('status'), ['valid', 'valid', 'valid', 'valid', 'void']);
  });
});

test('--output writes the export itself, and one that PowerShell garbled is refused', async () => {
  const event = await newEvent({ tickets: [{ code: 'ABC121', holderName: 'Zoë Núñez' }] });
  const file = newPath('tickets.csv');
  writeFileSync(file, 'an older export');
  assert.equal(await checkin('export', 'tickets', event.eventId, '--output', file), '');
  const bytes = readFileSync(file);
  assert.equal(bytes.toString(), await checkin('export', 'tickets', event.eventId));

  for (const [codePage, start] of [
    ['cp437', 0],
    ['cp850', 3],
    ['cp1252', 0],
  ]) {
    const garbled = iconv.encode(iconv.decode(bytes.subarray(start), codePage), 'utf-16');
    await assert.rejects(event.import(garbled), /garbled.*--output/);
  }
  assert.match(await event.import(bytes), /unchanged 1/);
});

test('--output replaces no file of another kind, and names a folder that is missing', async () => {
  const { eventId } = await newEvent();
  const [database, lost] = [newPath('backup.db'), newPath('none/scans.csv')];
  writeFileSync(database, 'kept');
  await assert.rejects(checkin('export', 'scans', eventId, '--output', database), /already exists/);
  await assert.rejects(checkin('export', 'scans', eventId, '--output', lost), /folder is missing/);
  assert.equal(readFileSync(database, 'utf8'), 'kept');
});
