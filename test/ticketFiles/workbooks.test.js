import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { assertRefused, fixture, read, readField } from './files.js';

const SHEET = 'xl/worksheets/sheet1.xml';

/** Written by another library than the one that reads it. */
const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const withCodes = (...cells) =>
  workbook({ List: [['Name', 'Code'], ...cells.map((cell) => ['Ann', cell])] });

function edit(bytes, part, change) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [part]: strToU8(change(strFromU8(parts[part]))) }, { level: 0 });
}

test('a workbook with a title reads like the CSV', async () => {
  for (const name of ['pretix', 'hi-events', 'eventbrite']) {
    const rows = Papa.parse(fixture(name).trim()).data;
    const bytes = await workbook({ List: [['Spring Gala'], [], ...rows] });
    assert.deepEqual(await read(bytes), await read(fixture(name)), name);
  }
});

test('a number cell is a code as far as it is exact, with the zeros that its format shows', async () => {
  const padded = { value: 4217, format: '00000000' };
  const grouped = { value: 1234567, format: '#,##0' };
  assert.deepEqual(await readField('code', await withCodes(999999999999999, padded, grouped)), [
    '999999999999999',
    '00004217',
    '1234567',
  ]);
});

const DESTROYED = {
  'a number of 16 digits': 1234567890123456,
  'a number in scientific form': { value: 123400000, format: '0.00E+00' },
  'a date': { value: new Date('2025-03-04'), format: 'd-mmm' },
  'a formula that was never calculated': { type: 'Formula', value: 'Vm4+c8' },
};
for (const [kind, cell] of Object.entries(DESTROYED)) {
  test(`${kind} is refused as a code`, async () =>
    assertRefused(await withCodes('ABC123', cell), /spreadsheet has turned.*\n {2}row 3: /));
}

test('a formula gives its result, and an error is refused rather than skipped', async () => {
  const bytes = await withCodes('ABC123');
  const withCell = (cell) => edit(bytes, SHEET, (xml) => xml.replace(/<c r="B2".*?<\/c>/, cell));
  const result = withCell('<c r="B2" t="str"><f>"XYZ"&amp;789</f><v>XYZ789</v></c>');
  assert.deepEqual(await readField('code', result), ['XYZ789']);
  const error = withCell('<c r="B2" t="e"><f>Vm4+c8</f><v>#NAME?</v></c>');
  await assertRefused(error, /row 2: "#NAME\?"/);
});

test("date cells are in the event's zone, and FALSE is no check-in", async () => {
  const time = { value: new Date('2025-03-04T19:15:30Z'), format: 'mm/dd/yyyy hh:mm' };
  const rows = [
    ['Code', 'Checked in'],
    ['ABC121', time],
    ['ABC122', false],
    ['ABC123', true],
  ];
  assert.deepEqual(await readField('checkedInAt', await workbook({ List: rows })), [
    Date.parse('2025-03-04T18:15:30Z'),
    null,
    'undated',
  ]);
});

test('a status merged over several rows holds for each', async () => {
  const rows = [
    ['Code', 'Status'],
    ['ABC121', { value: 'Refunded', rowSpan: 2 }],
    ['ABC122', null],
  ];
  assert.deepEqual(await readField('status', await workbook({ List: rows })), [
    'refunded',
    'refunded',
  ]);
});

test('the one visible sheet with codes is read, and two need a choice', async () => {
  const bytes = await workbook({
    Summary: [['Sold', 2]],
    Friday: [['Code'], ['FRI-001']],
    Saturday: [['Code'], ['SAT-001']],
  });
  await assertRefused(bytes, /"Friday", "Saturday"\. Name one with --sheet/);
  await assertRefused(bytes, /No sheet is named "Sunday"/, { sheet: 'Sunday' });
  assert.deepEqual(await readField('code', bytes, { sheet: 'friday' }), ['FRI-001']);

  const hide = (xml) => xml.replace('name="Friday"', '$& state="hidden"');
  assert.deepEqual(await readField('code', edit(bytes, 'xl/workbook.xml', hide)), ['SAT-001']);
});

test('other archives, and a workbook cut short, are refused', async () => {
  const ods = zipSync({ 'content.xml': strToU8('<office:document-content/>') });
  await assertRefused(ods, /not CSV, TSV or \.xlsx/);
  await assertRefused((await withCodes('ABC123')).subarray(0, 900), /damaged or cut short/);
});

test('empty cells far to the right, and a link over the whole sheet, cost nothing', async () => {
  const codes = Array.from({ length: 5000 }, (_, n) => `ABC${1000 + n}`);
  const stray = (xml) =>
    xml
      .replace(/<row r="(\d+)".*?(?=<\/row>)/g, '$&<c r="XFD$1" s="0"/>')
      .replace(
        '</sheetData>',
        '$&<hyperlinks><hyperlink ref="C1:Z1048576" location="A1"/></hyperlinks>',
      );
  assert.deepEqual(await readField('code', edit(await withCodes(...codes), SHEET, stray)), codes);
});

test('a workbook with too many columns or cells is refused', async () => {
  const withRows = (rows) => zipSync({ [SHEET]: strToU8(rows) }, { level: 0 });
  await assertRefused(
    withRows('<row r="2"><c r="XFD2"><v>1</v></c></row>'),
    /500 columns: cell XFD2/,
  );
  await assertRefused(
    withRows('<row><c r="SF1"><v>1</v></c></row>'.repeat(40_001)),
    /20,000,000 cells/,
  );
});

test('a date cell with no time is valid through its day', async () => {
  const rows = [
    ['Code', 'Valid until'],
    ['ABC121', { value: new Date('2026-06-12'), format: 'dd/mm/yyyy' }],
  ];
  assert.deepEqual(await readField('validUntil', await workbook({ List: rows })), [
    Date.parse('2026-06-12T23:59:59.999+02:00'),
  ]);
});

test('a workbook past the limits is refused before it is parsed', async () => {
  const tall = zipSync({ [SHEET]: strToU8('<row><c/></row>'.repeat(1_048_576)) }, { level: 0 });
  await assertRefused(tall, /more than 1,000,000 rows/);

  const large = Buffer.from(zipSync({ [SHEET]: strToU8('<worksheet/>') }, { level: 0 }));
  const unpackedSizeField = large.indexOf('PK\x01\x02') + 24;
  large.writeUInt32LE(200 * 1024 * 1024 + 1, unpackedSizeField);
  await assertRefused(large, /more than 200 MB/);
});
