import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { makeTempDir, removeDir, spawnCheckin, SQLITE_ONLY } from '../support/server.js';
import { db, newEvent } from './command.js';
import { save } from './files.js';

const push = ({ eventId }, ...tickets) =>
  applyTickets(db, eventId, tickets, { source: 'platform', now: Date.now });

const codes = (amount) =>
  ['Code', ...Array.from({ length: amount }, (_, n) => `ABC${100 + n}`)].join('\n');

test('the same file, or one with blanks, writes nothing', async () => {
  const event = await newEvent();
  const list = 'Code,Name,Status,Checked in\nABC121,Ann,paid,yes\nABC122,Bo,refunded,';
  await event.import(list);
  const stored = await event.tickets();
  await event.import(list);
  const report = await event.import('Code,Name,Status,Checked in\nABC121,,,no\nABC122,,,\n,Di,,');
  assert.deepEqual(await event.tickets(), stored);
  assert.match(report, /Added 0, changed 0, unchanged 2, skipped 1\..*\nSkipped .*: row 4\./s);
  assert.match(report, /Still not valid.*"ABC122"/);
});

test('what the file has changed is applied, with a new version', async () => {
  const event = await newEvent();
  await event.import('Code,Status,Table\nABC121,paid,1\nABC122,unpaid,2\nABC123,paid,3');
  const versions = await event.all('version');
  const report = await event.import(
    'Code,Status,Table\nABC121,refunded,1\nABC122,paid,\nABC123,paid,3',
  );
  assert.match(report, /changed 2.*No longer valid.*"ABC121".*Valid again.*"ABC122"/s);
  assert.deepEqual(await event.all('status'), ['refunded', 'valid', 'valid']);
  assert.deepEqual(await event.all('note'), ['Table 1', '', 'Table 3']);
  assert.deepEqual(
    (await event.all('version')).map((version, n) => version > versions[n]),
    [true, true, false],
  );
});

test('a "Cancelled" that turns to no makes the ticket valid again', async () => {
  const event = await newEvent();
  await event.import('Code,Cancelled\nABC121,yes');
  await event.import('Code,Cancelled\nABC121,no');
  assert.deepEqual(await event.all('status'), ['valid']);
});

test('a status set by hand outlasts a file that still says the same', async () => {
  const event = await newEvent();
  const list = 'Code,Status\nABC121,Paid\nABC122,Unpaid';
  await event.import(list);
  await event.ticket('set', 'ABC121', '--status', 'revoked');
  await event.ticket('set', 'ABC122', '--status', 'valid');
  await event.import(list);
  assert.deepEqual(await event.all('status'), ['revoked', 'valid']);
  await event.import('Code,Status\nABC121,Paid\nABC122,Refunded');
  assert.deepEqual(await event.all('status'), ['revoked', 'refunded']);
});

test('an undone check-in stays undone, but a later one counts', async () => {
  const event = await newEvent();
  const list = 'Code,Checked in\nABC121,yes\nABC122,2025-01-01 19:00';
  await event.import(list);
  for (const code of ['ABC121', 'ABC122']) await event.ticket('undo', code);
  await event.import(list);
  await event.import('Code,Checked in\nABC121,2025-01-01 19:00\nABC122,yes');
  assert.deepEqual(await event.all('checkedInAt'), [null, null]);
  const later = new Date();
  await event.import(`Code,Checked in\nABC121,${later.toISOString()}\nABC122,yes`);
  assert.deepEqual(await event.all('checkedInAt'), [later.getTime(), null]);
});

test("a file's missing tickets need --missing, and others' are left alone", async () => {
  const event = await newEvent();
  await event.import('Code\nABC121');
  await event.ticket('add', 'ABC122');
  await assert.rejects(event.import('Code\nABC123'), /1 valid ticket .*"ABC121"\./);
  await event.import('Code\nABC123', '--missing', 'keep');
  assert.deepEqual(await event.all('status'), ['valid', 'valid', 'valid']);
  assert.match(await event.import('Code\nABC123', '--missing', 'void'), /now void \(1\): "ABC121"/);
  assert.deepEqual(await event.all('status'), ['void', 'valid', 'valid']);
});

test('a cut-short file needs --yes, and the whole one repairs it', async () => {
  const event = await newEvent();
  const valid = async () =>
    (await event.all('status')).filter((status) => status === 'valid').length;
  await event.import(codes(100));
  await assert.rejects(event.import(codes(79), '--missing', 'void'), /void 21 of .*100.*--yes/s);
  await event.import(codes(80), '--missing', 'void');
  await event.import(codes(1), '--missing', 'void', '--yes');
  assert.equal(await valid(), 1);
  await event.ticket('set', 'ABC150', '--status', 'revoked');
  await event.import(codes(100));
  assert.equal(await valid(), 99);
});

test('over tickets from before files were remembered, a file refuses but does not restore', async () => {
  const statuses = ['revoked', 'void', 'valid', 'valid'];
  const event = await newEvent({
    tickets: statuses.map((status, n) => ({ code: `ABC12${n}`, status })),
  });
  await db.run(
    "INSERT INTO ticket_sources SELECT id, 'file', '[]' FROM tickets WHERE event_id = ?",
    event.eventId,
  );
  const list = 'Code,Status\nABC120,Paid\nABC121,Paid\nABC122,Refunded';
  assert.match(
    await event.import(list, '--missing', 'void'),
    /Still not valid.*"ABC120", "ABC121"/,
  );
  await event.import(list);
  assert.deepEqual(await event.all('status'), ['revoked', 'void', 'refunded', 'void']);
});

test("an old file does not undo the platform's news, nor a repeated push the organizer's", async () => {
  const event = await newEvent();
  const list = 'Code,Name,Status,Table\nABC121,Ann,Paid,\nABC122,Bo,Unpaid,';
  await event.import(list);
  const paid = { code: 'ABC122', status: 'valid' };
  await push(event, { code: 'ABC121', holderName: 'Cy', status: 'refunded', note: 'VIP' }, paid);
  await event.import(list);
  assert.deepEqual(
    (await event.tickets()).map(({ holderName, status, note }) => [holderName, status, note]),
    [
      ['Cy', 'refunded', 'VIP'],
      ['Bo', 'valid', ''],
    ],
  );
  await event.ticket('set', 'ABC122', '--status', 'revoked');
  assert.deepEqual(await push(event, paid), {
    added: 0,
    changed: 0,
    unchanged: 1,
    stillRefused: ['ABC122'],
  });
});

test('two writers of the same tickets add each once', async () => {
  const event = await newEvent();
  const list = codes(3000);
  await Promise.all([
    event.import(list),
    event.import(list),
    push(event, { code: 'ABC100', note: 'VIP' }),
  ]);
  assert.equal(new Set(await event.all('version')).size, 3000);
  assert.equal((await event.all('note'))[0], 'VIP');
});

test('a made code stays with its guest through edits, sorting and namesakes', async () => {
  const event = await newEvent();
  const header = 'Name,E-mail,Table,Status';
  const codeByNote = async () =>
    Object.fromEntries((await event.tickets()).map(({ note, code }) => [note.slice(6), code]));
  const guests = [
    'Ann Lee,a@example.org,1,',
    'Ann Lee,b@example.org,2,',
    'Bo Ek,,3,',
    'Bo Ek,,4,',
    'Cy Oh,,5,',
  ];
  await assert.rejects(event.import([header, ...guests].join('\n')), /--make-codes/);
  await event.import([header, ...guests].join('\n'), '--make-codes');
  const made = await codeByNote();
  assert.equal(new Set(Object.values(made)).size, 5);

  const edited = [
    'cy oh,c@example.org,15,',
    'Bo Ek,,4,cancelled',
    'Bo Ek,,13,',
    'Ann Lee,b@example.org,12,',
    'Ann Lee,a@example.org,11,',
  ];
  assert.match(await event.import([header, ...edited].join('\n')), /Added 0, changed 5/);
  assert.deepEqual(await codeByNote(), {
    11: made[1],
    12: made[2],
    13: made[3],
    4: made[4],
    15: made[5],
  });
});

test('tickets stored in format 1 count as listed by a file', SQLITE_ONLY, async (t) => {
  const dir = makeTempDir();
  t.after(() => removeDir(dir));
  const old = new Sqlite(join(dir, 'checkin.db'));
  old.exec(
    `PRAGMA foreign_keys = OFF; ${readFileSync('test/fixtures/server-format-1.sql', 'utf8')}`,
  );
  const eventId = old.prepare("SELECT event_id FROM tickets WHERE status = 'valid'").pluck().get();
  old.close();
  const { stderr } = await spawnCheckin(['import', eventId, save(codes(1)), '--data', dir]).exited;
  assert.match(stderr, /valid tickets? that the file lacks/);
});
