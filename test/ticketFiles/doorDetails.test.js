import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, EVENT, listWith, readField, readList } from './files.js';

const berlin = (time) => Date.parse(`${time}+02:00`);
const spansOf = async (list, options) =>
  (await readList(list, options)).tickets.map(({ validFrom, validUntil }) => [
    validFrom,
    validUntil,
  ]);

describe('notes', () => {
  const guests = [
    'Name,Code,Table number,Seat,Party size,Diet,Requires special attention',
    'Ann,ABC121,14.0,B12,3,Nut allergy,Yes',
    'Bo,ABC122,Top table,,1,,No',
    'Cy,ABC123,-,,,Vegan,',
  ].join('\n');

  test('seat, table and special attention are read unasked, and nothing else', async () => {
    assert.deepEqual(await readField('note', guests), [
      'Table 14\nSeat B12\nRequires special attention',
      'Top table',
      '',
    ]);
  });

  test('a named column joins them, and an empty name leaves only the named', async () => {
    const notesWith = async (note) => (await readField('note', guests, { named: { note } }))[1];
    assert.equal(await notesWith(['Party size']), 'Top table\nParty size 1');
    const [first] = await readField('note', guests, { named: { note: ['', 'Diet'] } });
    assert.equal(first, 'Diet: Nut allergy');
  });

  test("a seat's whole name stands for its parts", async () => {
    const list = 'Code,Seat name,Seat row,Seat number\nABC121,"Row 3, Seat 12",3,12\nABC122,,3,13';
    assert.deepEqual(await readField('note', list), ['Row 3, Seat 12', 'Seat row 3\nSeat 13']);
  });

  test('that do not fit are refused rather than cut', () =>
    assertRefused(listWith('Diet', ['n'.repeat(300)]), /at most 300/, {
      named: { note: ['Diet'] },
    }));
});

describe('validity', () => {
  test('a date with no time lasts its whole day, and an empty cell is no limit', async () => {
    const list =
      'Code,Valid from,Valid until\nABC121,2026-06-12,2026-06-13\nABC122,,2026-06-12 21:00';
    assert.deepEqual(await spansOf(list), [
      [berlin('2026-06-12T00:00'), berlin('2026-06-13T23:59:59.999')],
      [null, berlin('2026-06-12T21:00')],
    ]);
  });

  test('in a daily event, a date with no time runs from 06:00 to 06:00', async () => {
    const list = 'Code,Valid from,Valid until\nABC121,2026-06-12,2026-06-13';
    assert.deepEqual(await spansOf(list, { event: { ...EVENT, daily: true } }), [
      [berlin('2026-06-12T06:00'), berlin('2026-06-14T06:00') - 1],
    ]);
  });

  test('day and month are told apart by the rest of the column, or by the organizer', async () => {
    const firstOf = async (cells, options) =>
      (await readField('validFrom', listWith('Valid from', cells), options))[0];
    assert.equal(await firstOf(['06/07/2026', '06/13/2026']), berlin('2026-06-07T00:00'));
    await assertRefused(listWith('Valid from', ['06/07/2026']), /--date-order dmy/);
    assert.equal(await firstOf(['06/07/2026'], { dateOrder: 'dmy' }), berlin('2026-07-06T00:00'));
  });

  test('a time is read whole, as people and programs write it', async () => {
    const cells = ['12.06.2026 14.30', '2026-06-12 14h30', 'Fri, June 12th, 2026 2.30 p.m.'];
    cells.push(
      '2026-06-12 14:30 CEST',
      '2026-06-12T08:30-04:00',
      '2026-06-12 08:30:00-04',
      '12-Jun-26 14:30',
    );
    assert.deepEqual(
      await readField('validFrom', listWith('Valid from', cells)),
      cells.map(() => berlin('2026-06-12T14:30')),
    );
  });

  const PARTLY = [
    '10:00-11:00',
    '10:00 - 11:00',
    '10:00-11',
    '10:00:00-11:00:00',
    '10-11',
    '7pm-9pm',
  ];
  PARTLY.push(
    '19:30 EDT',
    '19:30 CET',
    '14.3',
    '1430',
    'evening',
    '25:00',
    '19:60',
    'to 2026-06-13',
  );
  for (const tail of PARTLY) {
    test(`a day followed by "${tail}" is not read in part`, () =>
      assertRefused(listWith('Valid from', [`2026-06-12 ${tail}`]), /no date.*row 2/s));
  }

  test('a ticket that would expire before it is valid is refused', () =>
    assertRefused(
      'Code,Valid from,Valid until\nABC121,2026-06-12 14:30,2026-06-12 14:00',
      /expire before.*\n {2}row 2/,
    ));

  test('a column with days first and months first settles nothing', () =>
    assertRefused(
      listWith('Valid from', ['13/06/2026', '06/13/2026', '06/07/2026']),
      /date-order/,
    ));

  test('a cell that is no date stops the import', () =>
    assertRefused(listWith('Valid until', ['end of May']), /no date.*row 2/s));

  test("in a series, only this event's tickets are left with no limit", async () => {
    const starts = ['2026-06-12 19:30', '2026-06-12 14:00', '2026-07-10 19:30'];
    assert.deepEqual(await spansOf(listWith('Start date', starts)), [
      [null, null],
      [null, berlin('2026-06-12T14:00')],
      [berlin('2026-07-10T19:30'), null],
    ]);
    assert.deepEqual(await spansOf(listWith('Event date', ['06/12/2026'])), [[null, null]]);
  });

  test("a file with none of this event's dates is asked about", () =>
    assertRefused(
      listWith('Start date', ['2026-07-10']),
      /no date of this event.*"date=Start date"/s,
    ));

  test('several days of one event are asked about, and each then lasts into its night', async () => {
    const event = { ...EVENT, endsAt: berlin('2026-06-13T23:30') };
    const list = listWith('Start date', ['2026-06-12 19:30', '2026-06-13 19:30']);
    await assertRefused(list, /several days/, { event });
    assert.deepEqual(await spansOf(list, { event, named: { date: ['Start date'] } }), [
      [berlin('2026-06-12T06:00'), berlin('2026-06-13T06:00') - 1],
      [berlin('2026-06-13T06:00'), berlin('2026-06-14T06:00') - 1],
    ]);
  });
});
