import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { ticketPages } from '../../server/db/exports.js';
import { writeImport } from '../../server/db/ticketImport.js';
import { countTickets } from '../../server/db/tickets.js';
import { planImport } from '../../server/ticketFiles/importPlan.js';
import { spawnCheckin, startServer } from '../support/server.js';
import { readList, save } from './files.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

const importInto = (event, text, ...args) =>
  server.checkin('import', event.eventId, save(text), ...args);
const statusesOf = async (event) =>
  (await server.tickets(event.eventId)).map(({ status }) => status);

async function asStaff(event, path, body) {
  const authorization = `Bearer ${await server.token(event.scanner)}`;
  const headers = { authorization, 'content-type': 'application/json' };
  const reply = await fetch(
    server.url + path,
    body ? { method: 'POST', headers, body: JSON.stringify(body) } : { headers },
  );
  return reply.json();
}

const scan = (event, rawCode) =>
  asStaff(event, '/scans/validate', {
    scanId: randomUUID(),
    sessionId: event.mainDoor,
    rawCode,
    deviceId: 'phone',
    scannedAt: new Date().toISOString(),
  });

test("a platform's export reaches the door, and the import says what it did", async () => {
  const event = await server.addEvent();
  const started = Date.now();
  assert.equal(
    await server.checkin('import', event.eventId, 'test/fixtures/eventbrite.csv'),
    [
      'Read 3 tickets from ascii text: 2 valid, 1 void, 1 already checked in.',
      '  code         "Barcode #"',
      '  holderName   "First Name" + "Last Name"',
      '  ticketType   "Ticket Type"',
      '  status       "Attendee Status"',
      '  checkedInAt  (no column)',
      'Added 3, changed 0, unchanged 0, skipped 0.',
      'Check-ins given the time of import, for want of a clear one: 1.',
    ].join('\n'),
  );
  const { tickets } = await asStaff(event, `/sessions/${event.mainDoor}/snapshot`);
  const replies = await Promise.all(tickets.map(({ code }) => scan(event, code)));
  assert.deepEqual(
    replies.map(({ outcome }) => outcome),
    ['admitted', 'duplicate', 'revoked'],
  );
  const checkedInAt = Date.parse(replies[1].firstScan.scannedAt);
  assert.ok(checkedInAt >= started && checkedInAt <= Date.now());
});

test('a fault in the last row changes nothing, and is one message on stderr', async () => {
  const event = await server.addEvent({ tickets: [{ code: 'ABC121' }] });
  const stored = await server.tickets(event.eventId);
  const file = save('Code,Status\nABC121,refunded\nABC122,valid\n1.23E+17,valid');
  const result = await spawnCheckin(['import', event.eventId, file, '--data', server.dataDir])
    .exited;
  assert.deepEqual([result.status, result.stdout], [1, '']);
  assert.match(result.stderr, /^error: Nothing was imported\.\n\n.*\n {2}row 4: "1\.23E\+17"\n$/);
  assert.deepEqual(await server.tickets(event.eventId), stored);
});

test('importing again writes nothing that the file leaves blank or has not changed', async () => {
  const event = await server.addEvent({
    tickets: [
      { code: 'ABC121', holderName: 'Ann', ticketType: 'VIP' },
      { code: 'ABC122', holderName: 'Bo', status: 'refunded' },
      { code: 'ABC123', checkedInAt: 1000 },
    ],
  });
  await scan(event, 'ABC121');
  const stored = await server.tickets(event.eventId);
  const list = 'Code,Name,Status,Checked in\nABC121,,valid,no\nABC122,Bo,,\nABC123,,,yes\n,Di,,';
  const report = await importInto(event, list);
  assert.deepEqual(await server.tickets(event.eventId), stored);
  assert.match(report, /Added 0, changed 0, unchanged 3, skipped 1\.\nSkipped .*: row 5\./);
  assert.match(report, /Still not valid.*"ABC122"/);
});

test('what the file does say replaces what is stored, in this event only', async () => {
  const tickets = [
    { code: 'ABC121', holderName: 'Ann' },
    { code: 'ABC122', status: 'void' },
  ];
  const [event, other] = [await server.addEvent({ tickets }), await server.addEvent({ tickets })];
  const name = "Robert'); DROP TABLE tickets;--";
  const list = `Ref,Name,Status\nABC121,${name},refunded\nABC122,,paid`;
  const report = await importInto(event, list, '--column', 'code=Ref');
  assert.match(report, /Added 0, changed 2.*\nValid again.*"ABC122"/);
  assert.equal((await server.ticket(event.eventId, 'ABC121')).holderName, name);
  assert.deepEqual(await statusesOf(event), ['refunded', 'valid']);
  assert.deepEqual(await statusesOf(other), ['valid', 'void']);
});

test('valid tickets that the file lacks need --missing', async () => {
  const event = await server.addEvent({
    tickets: [
      { code: 'ABC121', checkedInAt: 1000 },
      { code: 'ABC122', status: 'refunded' },
    ],
  });
  const list = 'Code\nABC123';
  await assert.rejects(importInto(event, list), /1 valid ticket .*"ABC121"\.\n.*--missing keep/);
  assert.deepEqual(await statusesOf(event), ['valid', 'refunded']);

  await importInto(event, list, '--missing', 'keep');
  assert.deepEqual(await statusesOf(event), ['valid', 'refunded', 'valid']);

  assert.match(await importInto(event, list, '--missing', 'void'), /now void \(1\): "ABC121"/);
  assert.deepEqual(await statusesOf(event), ['void', 'refunded', 'valid']);
  assert.equal((await server.ticket(event.eventId, 'ABC121')).checkedInAt, 1000);
});

test('a malformed --column is refused with the fields', async () => {
  const event = await server.addEvent();
  await assert.rejects(importInto(event, 'Code\nABC123', '--column', 'seat=Row'), /holderName/);
  await assert.rejects(importInto(event, 'Code\nABC123', '--column', 'code='), /exactly one/);
});

test('a check-in or a revocation made while an import runs outlasts it', async () => {
  const event = await server.addEvent({
    tickets: [{ code: 'ABC121' }, { code: 'ABC122', status: 'void' }],
  });
  const list = await readList('Code,Name,Status\nABC121,Ann,checked in\nABC122,Bo,valid');
  const plan = await planImport(list.tickets, ticketPages(server.db, event.eventId), 1000);

  const { ticket } = await scan(event, 'ABC121');
  await server.checkin('ticket', 'set', event.eventId, 'ABC122', '--status', 'revoked');
  await writeImport(server.db, event.eventId, plan, () => {});

  const [ann, bo] = await server.tickets(event.eventId);
  assert.deepEqual(
    [ann.holderName, ann.checkedInAt, ann.checkedInSessionId],
    ['Ann', Date.parse(ticket.checkedInAt), event.mainDoor],
  );
  assert.deepEqual([bo.holderName, bo.status], ['Bo', 'revoked']);
});

test('a long import shows progress, lets doors scan, and after a kill is finished by a rerun', async () => {
  const total = 150_000;
  const event = await server.addEvent();
  const file = save(
    ['Code', ...Array.from({ length: total }, (_, n) => `T${total + n}`)].join('\n'),
  );
  const stored = async () => (await countTickets(server.db, event.eventId)).tickets;

  const running = spawnCheckin(['import', event.eventId, file, '--data', server.dataDir]);
  while (!running.output.stderr.includes('Saved 50,000 of 150,000')) {
    await once(running.child.stderr, 'data');
  }
  assert.equal((await scan(event, `T${total}`)).outcome, 'admitted');
  running.child.kill('SIGKILL');
  await running.exited;
  assert.ok((await stored()) < total, 'the door was answered before the import ended');

  await server.checkin('import', event.eventId, file);
  assert.deepEqual(await countTickets(server.db, event.eventId), { tickets: total, checkedIn: 1 });
});
