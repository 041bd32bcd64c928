import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { shellWord } from '../../server/ticketFiles/answers.js';
import { assertRefused, listWith, read, readList } from './files.js';

const DOUBTFUL = {
  Gesperrt: ['', 'Ja'],
  Betaald: ['1', '0'],
  Estado: ['Pagada', 'Anulada'],
  Zwrot: ['', '2025-12-03'],
  Erstattet: ['0,00', '25,00'],
  Storno: ['', '25.00'],
  入場: ['未', '済'],
  Einlass: ['', '18:42'],
  Termin: ['12.06.2026 19:30', '10.07.2026 19:30'],
  'Is cancelled': ['No', 'Yes'],
  'Ticket used?': ['', 'x'],
  'Has paid': ['TRUE', 'FALSE'],
  'Paid on': ['2025-12-03', ''],
  'Refund amount': ['0.00', '25.00'],
  'Scan count': ['0', '2'],
  Quantity: ['1', '2'],
  Guests: ['', '4'],
  'Plus ones': ['0', '1'],
  Personen: Array.from({ length: 20 }, (_, n) => String(n + 1)),
  Payment: ['OK', ''],
  Session: ['Fri 12 June 2026, 7pm-9pm', 'Fri 10 July 2026, 7pm-9pm'],
  Stage: ['Won', 'Declined'],
  Notes: ['Aisle seat', 'Refunded on 3 May'],
  'Show date': ['12 Jun 2026', '10 Jul 2026'],
};
for (const [header, cells] of Object.entries(DOUBTFUL)) {
  test(`"${header}" with ${cells.join(' | ')} is asked about`, async () => {
    const list = listWith(header, cells);
    await assert.rejects(readList(list), ({ message }) => message.includes(`--ignore "${header}"`));
    assert.equal((await read(list, { ignored: [header] })).length, cells.length);
  });
}

const ORDINARY = {
  Vegetarian: ['yes', 'no'],
  'T-shirt size': ['M', 'XL'],
  'GDPR consent': ['TRUE', 'FALSE'],
  'Favourite colour': ['Red', ''],
  Qty: ['1', '1'],
  'Attendee #': ['2345678901.0', '2.35E+09'],
  State: ['OK', 'NY'],
  'Total paid': ['0.00', '25.00'],
  'Discount code used': ['EARLY', ''],
  'Payment method': ['Card', 'Cash'],
  'Refund amount': ['0.00', ''],
  'Order date': ['2025-11-03', '2025-12-24'],
  'Arrival date': ['2026-06-11', '2026-06-12'],
  Comments: ['Non-refundable', 'Wheelchair'],
  Bestellnummer: ['K7HQ2', 'P3XZ9'],
};
for (const [header, cells] of Object.entries(ORDINARY)) {
  test(`"${header}" with ${cells.join(' | ')} needs no question`, async () => {
    const tickets = await read(listWith(header, cells), { named: { holderName: [''] } });
    assert.equal(tickets.length, cells.length);
  });
}

test('an English-looking header among foreign ones is asked about', () =>
  assertRefused('Code;Vorname;Nachname;Firma;Stand\nABC121;;;;offen', /"Stand" holds "offen"/));

test('a word beside the list, under no header, is asked about', () =>
  assertRefused('Code,Name,\nABC121,Ann,\nABC122,Bo,cancelled', /"Column 3" holds "cancelled"/));

test('with no known header at all, the one refusal still has every question', async () => {
  const list = [
    'Lista de asistentes',
    'Nombre;Código;Estado;Acceso',
    'Ana Gil;ES-10001;Pagada;',
    'Luis Paz;ES-10002;Anulada;',
    'Eva Sol;ES-10003;Pagada;30/12/2025 19:02',
  ].join('\n');
  await assertRefused(
    list,
    /"code=Header".*"holderName=Nombre".*"Estado:Anulada=.*"checkedInAt=Acceso"/s,
  );
  const named = { code: ['Código'], holderName: ['Nombre'], checkedInAt: ['Acceso'] };
  const values = { 'Estado:Pagada': 'valid', 'Estado:Anulada': 'void' };
  assert.deepEqual((await read(list, { named, values })).map(Object.values), [
    ['ES-10001', 'Ana Gil', null, 'valid', null],
    ['ES-10002', 'Luis Paz', null, 'void', null],
    ['ES-10003', 'Eva Sol', null, 'valid', Date.parse('2025-12-30T18:02Z')],
  ]);
});

test('one answer gives a meaning to every date of a column', async () => {
  const list = listWith('Storniert am', ['', '03.12.2025']);
  await assertRefused(list, /--value "Storniert am:<date>=MEANING"/);
  const tickets = await read(list, { values: { 'Storniert am:<date>': 'void' } });
  assert.deepEqual(
    tickets.map(({ status }) => status),
    [null, 'void'],
  );
});

test(
  'an offered option reaches the command as it is written',
  { skip: process.platform === 'win32' },
  () => {
    for (const header of ['Paid $5?', 'Guest\'s "state"', 'a`b` \\ !']) {
      const script = `printf '%s|' --ignore ${shellWord(header)}`;
      assert.equal(execFileSync('sh', ['-c', script], { encoding: 'utf8' }), `--ignore|${header}|`);
    }
  },
);
