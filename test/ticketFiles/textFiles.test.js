import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { checkin, newEvent } from './command.js';
import { assertRefused, fixture, read, readField, readList, save } from './files.js';

const importPath = async (path) => checkin('import', (await newEvent()).eventId, path);
const parse = (text) => Papa.parse(text.trim()).data;
const resave = (text, options) => Papa.unparse(parse(text), options);
const eachLine = (text, change) =>
  parse(text)
    .map((cells) => change(Papa.unparse([cells]), cells))
    .join('\n');
const spaced = (cells) => cells.map((cell) => Papa.unparse([[cell]])).join(', ');

const FORMS = {
  semicolons: (text) => resave(text, { delimiter: ';' }),
  tabs: (text) => resave(text, { delimiter: '\t' }),
  bars: (text) => resave(text, { delimiter: '|' }),
  'a space after each comma': (text) => eachLine(text, (_, cells) => spaced(cells)),
  'every cell quoted': (text) => resave(text, { quotes: true }),
  'a sep= line': (text) => `sep=;\r\n${resave(text, { delimiter: ';' })}`,
  'carriage returns only': (text) => text.replaceAll('\n', '\r'),
  'mixed line ends': (text) => text.replace('\n', '\r\n'),
  'a title and notes above': (text) => `Spring Gala; guests; final\nCode,GALA-2025\n\n${text}`,
  'a total and a note below': (text) => `${text}Total,3\nPrinted on 4 March\n`,
  'empty rows': (text) => eachLine(text, (line) => `${line}\n\n,,,`),
  'empty cells out to the last column': (text) =>
    eachLine(text, (line, cells) => line + ','.repeat(16_384 - cells.length)),
  'the header again': (text) => text + text.split('\n')[0],
  'a separator ending each ticket': (text) =>
    eachLine(text, (line) => `${line},`).replace(',\n', '\n'),
  'empty last cells left out': (text) => eachLine(text, (line) => line.replace(/,+$/, '')),
  'a byte order mark': (text) => `\ufeff${text}`,
  'Windows-1252': (text) => iconv.encode(text, 'windows-1252'),
  'UTF-16, as Excel saves Unicode text': (text) =>
    iconv.encode(resave(text, { delimiter: '\t' }), 'utf-16'),
  'UTF-16 with no mark': (text) => iconv.encode(text, 'utf-16be'),
};

for (const [form, change] of Object.entries(FORMS)) {
  test(`a list with ${form} reads like the clean one`, async () => {
    for (const name of ['pretix', 'hi-events', 'eventbrite']) {
      assert.deepEqual(await read(change(fixture(name))), await read(fixture(name)), name);
    }
  });
}

test('names survive in the code page that Windows saved them in', async () => {
  const lists = [
    ['windows-1252', ['Müller']],
    ['windows-1252', ['João O’Brien']],
    ['windows-1252', [...Array(20_000).fill('Ann Lee'), 'Søren Kjær']],
    ['windows-1251', ['Иван Петров', 'Анна Смирнова', 'Ольга Кузнецова']],
    ['shift_jis', ['山田 太郎', '佐藤 花子', '鈴木 一郎']],
    ['windows-1250', ['Łukasz Wąsowski'], { encoding: 'windows-1250' }],
  ];
  for (const [codePage, names, options] of lists) {
    const text = ['Code,Name', ...names.map((name, index) => `ABC12${index},${name}`)].join('\r\n');
    assert.deepEqual(await readField('holderName', iconv.encode(text, codePage), options), names);
  }
});

test('an unknown encoding is refused', () =>
  assertRefused('Code\nABC123', /"klingon" is no known encoding/, { encoding: 'klingon' }));

test('a list may be one column', async () => {
  assert.deepEqual(await readField('code', 'Code\nAB;C123\nABC 124\n'), ['AB;C123', 'ABC 124']);
});

test('rows with no code are skipped, and rows are numbered as a spreadsheet shows them', async () => {
  const event = await newEvent();
  const report = await event.import(
    'Gala\n\nCode,Name\nABC123,"Ann\nLee"\n,Bo\nABC124\nABC125,Cy\nAll done',
  );
  assert.deepEqual(await event.all('code'), ['ABC123', 'ABC124', 'ABC125']);
  assert.match(report, /no code: row 5, row 8\.\nShorter than the header.*: row 6\./);
});

const MISSHAPEN = {
  'an unclosed quote': ['Code,Name\nABC121,"Ann\nABC122,Bo\n', /Row 2 has a quotation mark/],
  'an unclosed quote before a quoted cell': ['Code,Name\nABC121,"Ann\nABC122,"Bo, Jr."\n', /Row 2/],
  'two stray quotes': ['Code,Note\nABC121,"tall\nABC122,6 ft 2"\n', /stray quotation.*\n.*row 2/],
  'an unquoted comma': [fixture('pretix').replace('Zoë L', 'Zoë, L'), /more cells.*\n.*row 2/],
  'a cell left out': [fixture('pretix').replace('18.00,', ''), /fewer cells.*\n.*row 2/],
  'a status under the wrong header': ['Code,Name,Type,Status\nABC121,Ann,Cancelled\n', /fewer/],
  'its end cut off in a code': [fixture('eventbrite').replace(/4001,[^\n]*\n$/, ''), /cut short/],
};
for (const [fault, [content, message]] of Object.entries(MISSHAPEN)) {
  test(`a list with ${fault} is refused`, () => assertRefused(content, message));
}

test('a file that holds no ticket list is refused, with the cause', async () => {
  const oldExcel = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  await assertRefused('', /is empty/);
  await assertRefused('\ufeff\r\n,,\r\n', /is empty/);
  await assertRefused('Code,Name\n', /has no tickets/);
  await assertRefused('%PDF-1.7\n', /not CSV, TSV or \.xlsx/);
  await assertRefused(oldExcel, /not CSV, TSV or \.xlsx/);
  await assert.rejects(importPath('no-such.csv'), /no-such\.csv: there is no such/);
  await assert.rejects(importPath('test'), /it is a folder/);
});

test('a file past the limits is refused', async () => {
  await assertRefused(`Code\n${'ABC123\n'.repeat(1_000_001)}`, /more than 1,000,000 rows/);
  await assertRefused(`Code,Name\nABC123${',x'.repeat(500)}`, /more than 500 columns: row 2/);
  await assertRefused(
    `Code,Name\n${`ABC123${','.repeat(399)}x\n`.repeat(50_001)}`,
    /20,000,000 cells/,
  );
  const large = save('Code\n');
  truncateSync(large, 200 * 1024 * 1024 + 1);
  await assert.rejects(importPath(large), /more than 200 MB/);
});

test('a file is read alike wherever its pieces are cut', async () => {
  const names = Array.from({ length: 40_000 }, (_, n) => `Zoë "${'é'.repeat(n % 7)}", 李\r\nLee`);
  const text = Papa.unparse([
    ['Code', 'Name'],
    ...names.map((name, n) => [`ABC${1000 + n}`, name]),
  ]);
  for (const encoding of ['utf-8', 'utf-16']) {
    const { tickets } = await readList(iconv.encode(text, encoding));
    assert.deepEqual(
      tickets.map(({ row, holderName }) => [row, holderName]),
      names.map((name, n) => [n + 2, name.replace('\r\n', ' ')]),
    );
  }
});
