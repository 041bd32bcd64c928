import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, EVENT, listWith, read, readField } from './files.js';

const codeList = (codes) => ['Name,Code', ...codes.map((code) => `Ann,${code}`)].join('\n');

describe('codes', () => {
  test('stay exact text', async () => {
    const codes = ['000123', '12345678901234567890', '=1+1+1', "'ABC123", '1234E567', 'abc def'];
    assert.deepEqual(await readField('code', codeList([...codes, 'ABC DEF'])), [
      ...codes,
      'ABC DEF',
    ]);
  });

  test('lose only their padding, a text formula and this event’s prefix', async () => {
    const list = codeList([' ABC123 ', '="000123"', `EV:${EVENT.id.toUpperCase()}|ABC124`]);
    assert.deepEqual(await readField('code', list), ['ABC123', '000123', 'ABC124']);
  });

  test("lose an exporter's escaping, and invisible characters", async () => {
    const cells = [
      "'=ABC123",
      "'+ABC123",
      "'-AB\\|C123",
      "'%ABC123",
      "'000123",
      '\u200bAB\u00adC123\u202c',
    ];
    const codes = ['=ABC123', '+ABC123', '-AB|C123', '%ABC123', '000123', 'ABC123'];
    assert.deepEqual(await readField('code', codeList(cells)), codes);
  });

  const destroyed = ['1.23E+17', '"1,23E+17"', '1.2345e17', '1E+21', '#NAME?', '#N/A', 'Err:509'];
  destroyed.push('1.234.567', '1\u00a0234\u00a0567');
  for (const code of [...destroyed, '123456.0', '"1,234,567"', '1/2/2027', '12-Mar', '########']) {
    test(`${code} is refused as a spreadsheet's damage`, () =>
      assertRefused(codeList(['ABC123', code]), /spreadsheet has turned.*\n {2}row 3: /));
  }

  test('rounded to 15 digits are refused, but one that happens to end in zeros is not', async () => {
    await assertRefused(codeList(['770041223388104000', '770041229088105000']), /spreadsheet/);
    const chance = ['770041223388104000', '770041229088105001'];
    assert.deepEqual(await readField('code', codeList(chance)), chance);
  });

  test('that only look damaged can be written as a text formula', async () => {
    assert.deepEqual(await readField('code', codeList(['="12-Mar"'])), ['12-Mar']);
  });

  test('are 6 to 128 printable characters', async () => {
    const list = codeList(['SHORT', 'c'.repeat(128), 'c'.repeat(129), 'ABC\u001b[2J']);
    await assertRefused(list, /6 to 128.*\n.*row 2: "SHORT"\n.*row 4: .*\n.*row 5: "ABC\\u\{1b\}/);
  });

  test('given twice are refused with both rows, also when one has the prefix', () =>
    assertRefused(
      codeList(['ABC123', 'ABC124', `EV:${EVENT.id}|ABC123`]),
      /more than once.*\n {2}row 4: "ABC123", as in row 2/,
    ));

  test("with another event's prefix are refused", () =>
    assertRefused(codeList(['EV:another|ABC123']), /names another event/));

  test('with faults of several kinds are all reported, ten rows of each', () =>
    assertRefused(
      codeList([...Array(25).fill('no'), '#REF!']),
      /row 11: "no"\n {2}and 15 more\n\nA spreadsheet.*\n {2}row 27/,
    ));
});

describe('statuses', () => {
  const COLUMNS = [
    ['Status', { Valid: 'valid', PAID: 'valid', 'Checked in': 'valid', '': null, '–': null }],
    ['Status', { Refunded: 'refunded', revoked: 'revoked', Canceled: 'void', Pending: 'unpaid' }],
    ['Status', { not_attending: 'void', 'Unpaid.': 'unpaid', 'Not checked in': null }],
    ['Attending', { Yes: 'valid', No: 'void', '✔️': 'valid', '❌': 'void' }],
    ['Cancelled', { TRUE: 'void', FALSE: null, '2025-03-01 10:00': 'void', '': null }],
    ['Refunded', { yes: 'refunded', no: null, '0.00': null }],
    ['Paid', { Yes: 'valid', No: 'unpaid' }],
    [
      'Paid',
      { 1: 'valid', 25: 'valid', '$9.50': 'valid', '2025-03-01': 'valid', unpaid: 'unpaid' },
    ],
  ];
  for (const [header, expected] of COLUMNS) {
    test(`${header}: ${Object.keys(expected).join(' | ')}`, async () => {
      const list = listWith(header, Object.keys(expected));
      assert.deepEqual(await readField('status', list), Object.values(expected));
    });
  }

  test('a refusal in any column outweighs the others', async () => {
    const list = [
      'Code,Attendee status,Order status,Blocked',
      'ABC121,Attending,Refunded,No',
      'ABC122,Not attending,Paid,No',
      'ABC123,Checked in,Paid,Yes',
    ].join('\n');
    assert.deepEqual(await readField('status', list), ['refunded', 'void', 'revoked']);
  });

  for (const word of ['Partially refunded', 'Transferred', '?']) {
    test(`"${word}" stops the import`, () =>
      assertRefused(listWith('Status', ['valid', word]), /"Status" .* no known status.*row 3/s));
  }

  test('naming one column silences no other', async () => {
    const named = { status: ['State'] };
    const list = 'Code,State,Status\nABC121,valid,Gold\nABC122,valid,Cancelled';
    await assertRefused(list, /--value "Status:Gold=/, { named });
    await assertRefused(list, /"Status" holds "Cancelled"/, { named: { status: [''] } });
    const options = { named, values: { gold: 'valid' } };
    assert.deepEqual(await readField('status', list, options), ['valid', 'void']);
  });

  test('a yes has no meaning until its header or a value gives it one', async () => {
    const list = listWith('Gesperrt', ['Ja', '']);
    const named = { status: ['Gesperrt'] };
    await assertRefused(listWith('Status', ['Yes', 'No']), /"Status:Yes=MEANING"/);
    await assertRefused(list, /"Gesperrt:Ja=MEANING"/, { named });
    assert.deepEqual(await readField('status', list, { named, values: { Ja: 'void' } }), [
      'void',
      null,
    ]);
  });

  test('a word in two columns needs a value for each', async () => {
    const list = 'Code,Opłacone,Blokada\nABC121,Tak,Nie\nABC122,Tak,Tak';
    const options = {
      named: { status: ['Opłacone', 'Blokada'] },
      values: { Tak: 'valid', Nie: 'valid' },
    };
    await assertRefused(
      list,
      /several columns.*"Opłacone:Tak=MEANING" --value "Blokada:Tak=/s,
      options,
    );
    const values = { 'Opłacone:Tak': 'valid', 'Blokada:Tak': 'revoked', Nie: 'valid' };
    assert.deepEqual(await readField('status', list, { values }), ['valid', 'revoked']);
  });

  test('an empty cell among ticks is asked about', async () => {
    const list = listWith('Paid', ['x', '']);
    await assertRefused(list, /--value "Paid:=MEANING"/);
    assert.deepEqual(await readField('status', list, { values: { 'Paid:': 'void' } }), [
      'valid',
      'void',
    ]);
  });

  const UNCLEAR = [
    ['Paid', ['x', '', 'yes'], ''],
    ['Paid', ['Yes', 'No', ''], ''],
    ['Paid', ['2025-03-01', ''], ''],
    ['Paid', ['25.00', '-'], '-'],
    ['Paid', ['', ''], ''],
    ['Paid', ['0', '0'], '0'],
    ['Paid', ['1', '0'], '0'],
    ['Paid', ['25.00', '0.00'], '0.00'],
    ['Payment status', ['Paid', ''], ''],
    ['RSVP', ['Yes', 'n/a'], 'n/a'],
  ];
  for (const [header, cells, word] of UNCLEAR) {
    test(`"${word}" under ${header} is asked about, beside ${cells.join(' | ')}`, async () => {
      const list = listWith(header, cells);
      await assertRefused(list, new RegExp(`--value "${header}:${word}=MEANING"`));
      for (const meaning of ['valid', 'void']) {
        const statuses = await readField('status', list, {
          values: { [`${header}:${word}`]: meaning },
        });
        assert.equal(statuses.at(cells.indexOf(word)), meaning);
      }
    });
  }

  test("an empty cell beside the organizer's own word for paid is asked about", async () => {
    const values = { 'Pagado:Sí': 'valid', 'Pagado:No': 'void' };
    await assertRefused(listWith('Pagado', ['Sí', 'No', '']), /"Pagado:=MEANING"/, { values });
    await assertRefused(listWith('Pagado', ['No', '']), /"Pagado:=MEANING"/, { values });
  });

  test('a value overrules a known word', async () => {
    const list = listWith('Status', ['Pending', 'Cancelled']);
    assert.deepEqual(await readField('status', list, { values: { pending: 'valid' } }), [
      'valid',
      'void',
    ]);
  });
});

describe('check-ins', () => {
  const timesOf = (cells) => readField('checkedInAt', listWith('Checked in', cells));

  test('no, in any spelling, is no check-in', async () => {
    const cells = ['', 'No', 'FALSE', '0', '-', 'N/A', '0 of 2', '0000-00-00 00:00:00', 'No show'];
    cells.push('Not checked in (day 1)');
    assert.deepEqual(await timesOf(cells), Array(cells.length).fill(null));
  });

  test('a yes, or a date that is ambiguous or impossible, has no time of its own', async () => {
    const cells = ['Yes', 'x', '03/04/2025 7:15 p.m.', '2025-02-30 10:00', '2025-03-04 19:15 CST'];
    assert.deepEqual(await timesOf(cells), Array(cells.length).fill('undated'));
  });

  test("a clear time is kept, in the event's zone unless it has an offset", async () => {
    const cells = [
      '2025-07-24 19:15',
      '2025-07-24T17:15:00.000Z',
      '2025-07-24 22:45:00 +0530',
      '2025-07-24T13:15-04:00',
      '2025-07-24 17:15:00 UTC',
      '07/24/2025 7:15 p.m.',
      '24/07/2025 19:15',
      '24.07.2025, 19:15',
      '24 Jul 2025 19:15',
      'July 24, 2025 at 7:15\u202fPM',
      'Thu 24 Jul 2025, 7:15pm',
      '2025年7月24日 19:15',
      '2025-07-24 19:15:00 CEST',
      'Main list (2025-07-24 17:15:00), Front gate (2025-07-25 09:00:00)',
    ];
    const expected = Date.parse('2025-07-24T17:15Z');
    assert.deepEqual(await timesOf(cells), Array(cells.length).fill(expected));
  });

  test('a time is taken from whichever column has it', async () => {
    const [ticket] = await read('Code,Checked in,Check-in time\nABC123,Yes,2025-01-02 12:30 AM');
    assert.equal(ticket.checkedInAt, Date.parse('2025-01-01T23:30Z'));
  });

  test('a word that is neither yes nor no stops the import', () =>
    assertRefused(
      listWith('Checked in', ['maybe']),
      /--value "Checked in:maybe=.*row 2: "maybe"/s,
    ));

  test('an entry slot checks nobody in', async () => {
    const slots = [
      ['19:00', '7:30 pm'],
      ['2026-01-01 19:00', ''],
      ['2025-12-31 19:00', '2025-12-31 19:30'],
    ];
    for (const cells of slots) {
      const list = listWith('Check-in time', cells);
      await assertRefused(list, /slots.*--ignore "Check-in time"/s);
      assert.deepEqual(await readField('checkedInAt', list, { ignored: ['Check-in time'] }), [
        null,
        null,
      ]);
    }
  });

  test('a bare time is a check-in once its column is named, but a later day never is', async () => {
    const named = { checkedInAt: ['Checked in'] };
    await assertRefused(listWith('Checked in', ['18:42']), /already inside/);
    assert.deepEqual(await readField('checkedInAt', listWith('Checked in', ['18:42']), { named }), [
      'undated',
    ]);
    await assertRefused(listWith('Checked in', ['2026-01-03 19:00']), /still to come/, { named });
  });
});
