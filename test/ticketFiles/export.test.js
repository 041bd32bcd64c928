import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseCode } from '../../rules/ticketCode.js';
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { openDatabase } from '../../server/db/open.js';
import { addScan } from '../../server/db/scans.js';
import { markCheckedIn } from '../../server/db/tickets.js';
import {
  makeTempDir,
  readTicket,
  readTickets,
  removeDir,
  seedEvent,
  spawnCheckin,
} from '../support/server.js';
import { save } from './files.js';

const dataDir = makeTempDir();
const db = await openDatabase(dataDir);
after(() => db.close().then(() => removeDir(dataDir)));

const start = (...args) => spawnCheckin([...args, '--data', dataDir]);
async function checkin(...args) {
  const { status, stdout, stderr } = await start(...args).exited;
  assert.equal(status, 0, stderr);
  return stdout;
}
const csv = (...lines) => `\ufeff${lines.join('\r\n')}\r\n`;
const recordsOf = (text) => Papa.parse(text.trim(), { header: true, delimiter: ',' }).data;

const SEVEN_PM = Date.parse('2025-03-04T19:00Z');
const scanAt = (sessionId, id, scannedAt, more) => ({
  ...{ id, sessionId, scannedAt, userId: null, deviceId: null, code: null, ticketId: null },
  ...{ outcome: 'unknown', serverOutcome: 'unknown', mode: 'online', checkedIn: 0, ...more },
});

test('tickets come out as CSV that Excel reads as UTF-8', async () => {
  const { eventId, sideDoor } = await seedEvent(db, {
    tickets: [
      { code: 'ABC122', holderName: 'Lee, "Ann"', status: 'refunded' },
      { code: 'ABC121', holderName: '李明', ticketType: 'VIP' },
    ],
  });
  const { id } = await readTicket(db, eventId, 'ABC121');
  await markCheckedIn(db, id, { sessionId: sideDoor, scanId: 's', checkedInAt: SEVEN_PM }, 0);
  assert.equal(
    await checkin('export', 'tickets', eventId),
    csv(
      'code,holderName,ticketType,status,checkedInAt,doorLabel',
      'ABC121,李明,VIP,valid,2025-03-04T19:00:00.000Z,Side door',
      'ABC122,"Lee, ""Ann""",,refunded,,',
    ),
  );
});

test('what a spreadsheet would run or change is guarded, and nothing else', async () => {
  const guarded = ['=1+1', '+44 20', '-Ann', '@Ann', '\t=1', '\r=1', ' =1', "'Ann", '007', '1-2'];
  guarded.push('0770041223388104001', '123456789012', '1234E5', '12.50', 'MAR-2027', '#N/A');
  const plain = ['Ann', "O'Dea", 'A-1', '12345678901', 'May', 'Table 7', 'a;=1+1'];
  const tickets = [...guarded, ...plain].map((holderName, n) => ({
    code: `ABC${100 + n}`,
    holderName,
  }));
  const text = await checkin('export', 'tickets', (await seedEvent(db, { tickets })).eventId);
  assert.deepEqual(
    recordsOf(text).map(({ holderName }) => holderName),
    [...guarded.map((name) => `'${name}`), ...plain],
  );
  assert.match(text, /,"a;=1\+1",/);
});

test("scans come out oldest first, with conflicts and deleted staff, and no other event's", async () => {
  const event = await seedEvent(db, { tickets: [{ code: '=ABC121', holderName: 'Ann' }] });
  const other = await seedEvent(db);
  const ticketId = (await readTicket(db, event.eventId, '=ABC121')).id;
  const ann = { code: '=ABC121', ticketId, userId: event.scanner.id };
  const conflict = { outcome: 'provisional', serverOutcome: 'duplicate', mode: 'offline' };
  const admitted = { outcome: 'admitted', serverOutcome: 'admitted', checkedIn: 1 };
  await addScan(db, scanAt(event.mainDoor, 'scan-a', SEVEN_PM + 2000, { ...ann, ...admitted }));
  await addScan(db, scanAt(event.sideDoor, 'scan-b', SEVEN_PM, { ...ann, ...conflict }));
  await addScan(db, scanAt(event.mainDoor, 'scan-c', SEVEN_PM + 1000));
  await addScan(db, scanAt(other.mainDoor, 'scan-d', SEVEN_PM));
  assert.equal(
    await checkin('export', 'scans', event.eventId),
    csv(
      'scanId,scannedAt,doorLabel,staff,code,holderName,outcome,serverOutcome,mode',
      "scan-b,2025-03-04T19:00:00.000Z,Side door,Sam Scanner,'=ABC121,Ann,provisional,duplicate,offline",
      'scan-c,2025-03-04T19:00:01.000Z,Main door,,,,unknown,unknown,online',
      "scan-a,2025-03-04T19:00:02.000Z,Main door,Sam Scanner,'=ABC121,Ann,admitted,admitted,online",
    ),
  );
});

test('a long export has every scan once, and ends quietly when its reader leaves', async () => {
  const { eventId, mainDoor } = await seedEvent(db);
  const ids = Array.from({ length: 10_001 }, (_, n) => `long-${100_000 + n}`);
  await Promise.all(ids.map((id) => addScan(db, scanAt(mainDoor, id, SEVEN_PM))));
  const records = recordsOf(await checkin('export', 'scans', eventId));
  assert.deepEqual(
    records.map(({ scanId }) => scanId),
    ids,
  );

  const running = start('export', 'scans', eventId);
  await once(running.child.stdout, 'data');
  running.child.stdout.destroy();
  const { status, stderr } = await running.exited;
  assert.deepEqual([status, stderr], [0, '']);
});

test('an unknown event prints nothing on stdout', async () => {
  const { status, stdout, stderr } = await start('export', 'tickets', 'No such gala').exited;
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /No event/);
});

test('any exported ticket list imports back to the same tickets', async () => {
  const awkward = [
    ...`''=+-@",;| #\\`,
    '0',
    '00000',
    '1234567',
    'E+17',
    '.',
    '/',
    '="',
    'Total',
    'Mar-27',
  ];
  const piece = fc.oneof({ arbitrary: fc.constantFrom(...awkward), weight: 4 }, fc.fullUnicode());
  const text = fc.array(piece, { maxLength: 8 }).map((pieces) =>
    pieces
      .join('')
      .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, '')
      .trim(),
  );
  const ticket = fc.record({
    code: text.filter((code) => parseCode(code)?.code === code),
    holderName: text,
    ticketType: text,
    status: fc.constantFrom(...TICKET_STATUSES),
    checkedInAt: fc.option(fc.integer({ min: 1, max: SEVEN_PM })),
  });
  const lists = fc.uniqueArray(ticket, {
    selector: ({ code }) => code,
    minLength: 2500,
    maxLength: 2500,
  });
  const contents = async ({ eventId }) =>
    (await readTickets(db, eventId)).map(({ id, eventId: _, updatedAt, ...rest }) => rest);

  const roundTrip = fc.asyncProperty(lists, async (tickets) => {
    const [source, copy] = [await seedEvent(db, { tickets }), await seedEvent(db)];
    await checkin('import', copy.eventId, save(await checkin('export', 'tickets', source.eventId)));
    assert.deepEqual(await contents(copy), await contents(source));
  });
  await fc.assert(roundTrip, { seed: 20250304, numRuns: 3, endOnFailure: true });
});

test("a platform's own file keeps an apostrophe that begins a code or a name", async () => {
  const { eventId } = await seedEvent(db);
  const report = await checkin('import', eventId, save("code,holderName\n'=ABC121,'t Hooft"));
  assert.equal((await readTicket(db, eventId, "'=ABC121")).holderName, "'t Hooft");
  assert.match(report, /apostrophe .*"'=ABC121"/);
});
