import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseCode } from '../../rules/ticketCode.js';
import { TICKET_STATUSES } from '../../rules/verdict.js';
import { undoEntries, undoScan } from '../../server/domain/checkIn/undo.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { TICKET_COLUMNS } from '../../server/ticketFiles/csvExport.js';
import {
  makeTempDir,
  openTestDatabase,
  readTickets,
  removeDir,
  seedEvent,
  seedScans,
  spawnCheckin,
} from '../support/server.js';
import { save } from './files.js';

const dataDir = makeTempDir();
const db = await openTestDatabase(dataDir);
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
const after7 = (seconds) => new Date(SEVEN_PM + seconds * 1000).toISOString();
const LATER = SEVEN_PM + 60_000;

test('tickets come out as CSV that Excel reads as UTF-8', async () => {
  const event = await seedEvent(db, {
    tickets: [
      { code: 'ABC122', holderName: 'Lee, "Ann"', status: 'refunded', validFrom: SEVEN_PM },
      { code: 'ABC121', holderName: '李明', ticketType: 'VIP', note: 'Table 1\nVegan' },
    ],
    doors: { main: { checkpoint: 'Sunday' } },
  });
  const atSide = { rawCode: 'ABC121', sessionId: event.sideDoor, scannedAt: after7(0) };
  await seedScans(db, event, [atSide, { rawCode: 'ABC121' }], LATER);
  assert.equal(
    await checkin('export', 'tickets', event.eventId),
    csv(
      'code,holderName,ticketType,status,checkedInAt,doorLabel,note,validFrom,validUntil,checkpoints,partySize,buyerName,order,otherName,inside,entries,reason,attention,came',
      `ABC121,李明,VIP,valid,${after7(0)},Side door,"Table 1\nVegan",,,Sunday ${after7(60)},1,,,,1,"${after7(0)} in 1\n${after7(60)} in 1 Sunday",,false,1`,
      `ABC122,"Lee, ""Ann""",,refunded,,,,${after7(0)},,,1,,,,0,,,false,0`,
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
  const event = await seedEvent(db, {
    tickets: [
      { code: '=ABC121', holderName: 'Ann' },
      { code: 'ABC122', status: 'void' },
    ],
  });
  const scan = (scanId, seconds, rawCode) => ({ scanId, scannedAt: after7(seconds), rawCode });
  const scans = [
    { ...scan('scan-a', 2, '=ABC121'), source: 'search' },
    { ...scan('scan-b', 0, '=ABC121'), sessionId: event.sideDoor },
    { ...scan('scan-c', 1, 'ABC122'), outcome: 'unknown', madeBy: event.lead.id },
  ];
  await seedScans(db, event, scans, LATER);
  await seedScans(db, await seedEvent(db), [scan('scan-d', 0, '')], LATER);
  await deleteAccount(db, event.lead.id);
  assert.equal(
    await checkin('export', 'scans', event.eventId),
    csv(
      'scanId,scannedAt,doorLabel,staff,code,holderName,outcome,serverOutcome,mode,verdict,reason,conflict,source,checkpoint,deliveredBy,undoneAt,undoneBy,settledAt,direction,people,letIn',
      `scan-b,${after7(0)},Side door,Sam Scanner,'=ABC121,Ann,provisional,duplicate,offline,duplicate,,let_in,,,,,,,in,1,true`,
      `scan-c,${after7(1)},Main door,,ABC122,,unknown,unknown,offline,revoked,void,,,,Sam Scanner,,,,in,0,false`,
      `scan-a,${after7(2)},Main door,Sam Scanner,'=ABC121,Ann,provisional,admitted,offline,admitted,,,search,,,,,,in,1,true`,
    ),
  );
});

test('an undone scan says when and by whom, and at which checkpoint', async () => {
  const tickets = [{ code: 'ABC121' }, { code: 'ABC122' }];
  const event = await seedEvent(db, { tickets, doors: { main: { checkpoint: 'Sunday' } } });
  const { eventId, orgId, scanner } = event;
  const scans = [{ rawCode: 'ABC121', scanId: 'own' }, { rawCode: 'ABC122' }];
  await seedScans(db, event, scans, SEVEN_PM);
  await undoScan(db, { userId: scanner.id, orgId }, 'own', { now: () => LATER });
  await undoEntries(db, { eventId, code: 'ABC122' }, LATER);
  const records = recordsOf(await checkin('export', 'scans', eventId));
  assert.deepEqual(
    records.map(({ checkpoint, undoneAt, undoneBy }) => [checkpoint, undoneAt, undoneBy]),
    [
      ['Sunday', after7(60), 'Sam Scanner'],
      ['Sunday', after7(60), '(organizer)'],
    ],
  );
});

test('control characters come out as text, also those that an older version stored', async () => {
  const event = await seedEvent(db);
  await seedScans(
    db,
    event,
    ['a\0\u001b[2J', 'old'].map((scanId) => ({ scanId, rawCode: '' })),
  );
  await db.run("UPDATE scans SET id = ? WHERE id = 'old'", 'b\u001b]0;\u0007');
  assert.deepEqual(
    recordsOf(await checkin('export', 'scans', event.eventId)).map(({ scanId }) => scanId),
    ['a\\u0000\\u001b[2J', 'b\\u001b]0;\\u0007'],
  );
});

test('a long export has every scan once, and ends quietly when its reader leaves', async () => {
  const event = await seedEvent(db);
  const { eventId } = event;
  const ids = Array.from({ length: 10_001 }, (_, n) => `long-${100_000 + n}`);
  await seedScans(
    db,
    event,
    ids.map((scanId) => ({ scanId, rawCode: '' })),
  );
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
    buyerName: text,
    order: text,
    otherName: text,
    partySize: fc.integer({ min: 1, max: 9 }),
    note: fc.array(text, { maxLength: 3 }).map((lines) => lines.filter(Boolean).join('\n')),
    validFrom: fc.option(fc.integer({ min: 1, max: SEVEN_PM })),
    validUntil: fc.option(fc.integer({ min: SEVEN_PM, max: 2 * SEVEN_PM })),
    status: fc.constantFrom(...TICKET_STATUSES),
    checkedInAt: fc.option(fc.integer({ min: 1, max: SEVEN_PM })),
  });
  const lists = fc.uniqueArray(ticket, {
    selector: ({ code }) => code,
    minLength: 2500,
    maxLength: 2500,
  });
  const contents = async ({ eventId }) =>
    (await readTickets(db, eventId)).map((stored) =>
      TICKET_COLUMNS.map((field) =>
        field === 'entries' ? stored.entries.map(({ at, people }) => [at, people]) : stored[field],
      ),
    );

  const roundTrip = fc.asyncProperty(lists, async (tickets) => {
    const [source, copy] = [await seedEvent(db, { tickets }), await seedEvent(db)];
    await checkin('import', copy.eventId, save(await checkin('export', 'tickets', source.eventId)));
    assert.deepEqual(await contents(copy), await contents(source));
  });
  await fc.assert(roundTrip, { seed: 20250304, numRuns: 3, endOnFailure: true });
});
