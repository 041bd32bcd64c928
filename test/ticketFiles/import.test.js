import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { recallImports } from '../../server/domain/tickets/importMemory.js';
import { planImport } from '../../server/domain/tickets/importPlan.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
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
      '  order        "Order #"',
      '  not read     "Order Date", "Email", "Quantity", "Attendee #", "Order Type"',
      'Added 3, changed 0, unchanged 0, skipped 0.',
      `New (3): "Niamh O'Dea" (0770041223388104001), "Sean O'Dea" (0770041223388104002), "Lena Vogt" (0770041229088104001).`,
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

test('a dry run shows the columns, the cards and the changes, and changes nothing', async () => {
  const event = await server.addEvent();
  await importInto(event, 'Code\nABC120\nABC122');
  const stored = await server.tickets(event.eventId);
  const list = 'Code,Name,Table,Status,Diet\nABC121,Ann,14,paid,Vegan\nABC122,Bo,,refunded,';
  const report = await importInto(event, list, '--dry-run');
  assert.match(report, /note +"Table"\n +not read +"Diet"/);
  assert.match(report, /"Ann" \(ABC121\): Valid, 1 seat, "Table 14".*"Bo" \(ABC122\): Refunded/s);
  assert.match(report, /Would add 1, change 1.*would ask.*lacks: "ABC120"/s);
  assert.deepEqual(await server.tickets(event.eventId), stored);
});

test("a series' other date and an expired pass are refused at the door, and notes reach it", async () => {
  const event = await server.addEvent();
  const [tonight, nextMonth, lastMonth] = [0, 30, -30].map((days) =>
    new Date(Date.now() + days * 86_400_000).toISOString(),
  );
  const list = [
    'Code,Start date,Valid until,Table',
    `ABC121,${tonight},,14`,
    `ABC122,${nextMonth},,`,
    `ABC123,${lastMonth},,`,
    `ABC124,${tonight},${lastMonth},`,
  ];
  await importInto(event, list.join('\n'));
  const replies = await Promise.all([1, 2, 3, 4].map((n) => scan(event, `ABC12${n}`)));
  assert.deepEqual(
    replies.map(({ outcome, reason }) => reason ?? outcome),
    ['admitted', 'not_yet_valid', 'expired', 'expired'],
  );
  assert.equal(replies[0].ticket.note, 'Table 14');
});

test('one refusal has every question, and the event remembers the answers', async () => {
  const [event, other] = [await server.addEvent(), await server.addEvent()];
  await importInto(event, 'Code\nABC120');
  const list = 'Code,Status,Gesperrt,Farbe\nABC121,bezahlt,Ja,rot\nABC122,bezahlt,,rot';
  await assert.rejects(
    importInto(event, list),
    /"Status:bezahlt=.*"Gesperrt:Ja=.*--ignore "Farbe".*--missing void/s,
  );
  const answers = [
    '--value',
    'bezahlt=valid',
    '--value',
    'Gesperrt:Ja=revoked',
    '--ignore',
    'Farbe',
  ];
  await importInto(event, list, ...answers, '--missing', 'void');

  assert.match(
    await importInto(event, `${list}\nABC123,bezahlt,Ja,blau`),
    /remembered +--ignore "Farbe"/,
  );
  assert.deepEqual(await statusesOf(event), ['void', 'revoked', 'valid', 'revoked']);
  await assert.rejects(importInto(event, `${list}\nABC124,storniert,,rot`), /"Status:storniert=/);
  await assert.rejects(importInto(other, list), /"Status:bezahlt=/);
});

test('a name stays text, and reaches this event only', async () => {
  const tickets = [{ code: 'ABC121', holderName: 'Ann' }];
  const [event, other] = [await server.addEvent({ tickets }), await server.addEvent({ tickets })];
  const name = "Robert'); DROP TABLE tickets;--";
  await importInto(event, `Ref,Name\nABC121,${name}`, '--column', 'code=Ref');
  assert.equal((await server.ticket(event.eventId, 'ABC121')).holderName, name);
  assert.equal((await server.ticket(other.eventId, 'ABC121')).holderName, 'Ann');
});

test('a malformed --column is refused with the fields', async () => {
  const event = await server.addEvent();
  await assert.rejects(importInto(event, 'Code\nABC123', '--column', 'seat=Row'), /holderName/);
  await assert.rejects(importInto(event, 'Code\nABC123', '--column', 'code='), /exactly one/);
});

test('a check-in or a revocation made while an import runs outlasts it', async () => {
  const event = await server.addEvent();
  await importInto(event, 'Code,Status\nABC121,paid\nABC122,unpaid');
  const list = await readList('Code,Name,Status\nABC121,Ann,checked in\nABC122,Bo,valid');
  const now = Date.now();
  const memory = await recallImports(server.db, event.eventId);
  const plan = await planImport(server.db, { ...list, event: { id: event.eventId }, now, memory });

  const { ticket } = await scan(event, 'ABC121');
  await server.checkin('ticket', 'set', event.eventId, 'ABC122', '--status', 'revoked');
  await applyTickets(server.db, event.eventId, plan.writes, { now: Date.now, source: 'file' });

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
  const stored = async () =>
    (
      await server.db.get(
        'SELECT COUNT(*) AS tickets FROM tickets WHERE event_id = ?',
        event.eventId,
      )
    ).tickets;

  const running = spawnCheckin(['import', event.eventId, file, '--data', server.dataDir]);
  while (!running.output.stderr.includes('Saved 50,000 of 150,000')) {
    await once(running.child.stderr, 'data');
  }
  assert.equal((await scan(event, `T${total}`)).outcome, 'admitted');
  running.child.kill('SIGKILL');
  await running.exited;
  assert.ok((await stored()) < total, 'the door was answered before the import ended');

  await server.checkin('import', event.eventId, file);
  assert.equal(await stored(), total);
  assert.equal((await scan(event, `T${total}`)).outcome, 'duplicate');
});
