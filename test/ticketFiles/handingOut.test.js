import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { checkin, newEvent, newPath } from './command.js';
import { decode } from './decode.js';

const LIST = [
  'Spring Gala',
  'Name;E-mail;Phone;Comment;Paid',
  'Zoë Núñez;z@example.org;+34 600 123;"two; lines\nof it";Yes',
  'Bo Ek;;007;=1+1;No',
  '',
  'Total;2;;;',
];
const rowsOf = (file) => Papa.parse(readFileSync(file, 'utf8').trim(), { delimiter: ';' }).data;

test("--out has the organizer's rows whole with their codes, and --images the valid ones' pictures", async () => {
  const event = await newEvent();
  const [out, images] = [newPath('out.csv'), newPath('codes')];
  await event.import(LIST, '--make-codes', '--ignore', '*', '--out', out, '--images', images);
  const codes = await event.by('holderName', 'code');
  const [header, zoe, ...others] = rowsOf(out);
  assert.deepEqual(
    [header, zoe.slice(0, -1), ...others],
    [
      ['Name', 'E-mail', 'Phone', 'Comment', 'Paid', 'Code', 'QR image'],
      ['Zoë Núñez', 'z@example.org', '+34 600 123', 'two; lines\nof it', 'Yes', codes['Zoë Núñez']],
      ['Bo Ek', '', '007', "'=1+1", 'No', codes['Bo Ek'], ''],
      ['Total', '2', '', '', '', '', ''],
    ],
  );
  assert.deepEqual(await decode(readFileSync(zoe.at(-1))), [codes['Zoë Núñez']]);
  assert.equal(readdirSync(images).length, 1);
});

test('the written file is the next import, with no options, and may be written over', async () => {
  const event = await newEvent();
  const out = newPath('out.csv');
  const list = 'Gast;Bezahlt\nAnn Lee;Ja\nBo Ek;Nein';
  const answers = [
    '--column',
    'holderName=Gast',
    '--value',
    'Bezahlt:Ja=valid',
    '--value',
    'Bezahlt:Nein=void',
  ];
  await event.import(list, '--make-codes', ...answers, '--out', out);
  const codes = await event.by('holderName', 'code');
  const edited = readFileSync(out, 'utf8').replace('Bo Ek;Nein', 'Robert Oak;Ja');
  writeFileSync(out, `${edited}Cy Oh;Ja;\r\n`);
  assert.match(await checkin('import', event.eventId, out, '--out', out), /Added 1, changed 1/);
  const now = await event.by('holderName', 'code');
  assert.deepEqual(rowsOf(out).slice(1), [
    ['Ann Lee', 'Ja', codes['Ann Lee']],
    ['Robert Oak', 'Ja', codes['Bo Ek']],
    ['Cy Oh', 'Ja', now['Cy Oh']],
  ]);
  assert.deepEqual(await event.all('status'), ['valid', 'valid', 'valid']);
});

test("a workbook is written for .xlsx, and a platform's odd codes keep their text and get safe names", async () => {
  const event = await newEvent();
  const [out, images] = [newPath('out.xlsx'), newPath('codes')];
  const codes = [
    '../../up',
    '000123',
    '=Qk9+u3/Z',
    'ñandú-李-1',
    'abcdef',
    'ABCDEF',
    'a&amp;b<c>',
    'x_x0041_y',
  ];
  await event.import(['Code', ...codes], '--out', out, '--images', images);
  assert.match(await checkin('import', event.eventId, out), /Added 0, changed 0, unchanged 8/);
  const read = await Promise.all(
    readdirSync(images).map((name) => decode(readFileSync(`${images}/${name}`))),
  );
  assert.deepEqual(read.flat().sort(), codes.sort());
});

test('an --out that cannot be written, or would lose rows, stops the import first', async () => {
  const event = await newEvent();
  const [own, out] = [newPath('own.csv'), newPath('out.csv')];
  writeFileSync(own, LIST.join('\n'));
  const importOwn = (...args) =>
    checkin('import', event.eventId, own, '--make-codes', '--ignore', '*', ...args);
  await assert.rejects(importOwn('--out', newPath('none/out.csv')), /folder is missing/);
  await assert.rejects(importOwn('--out', own), /would lose/);
  await assert.rejects(importOwn('--images', newPath('codes')), /needs --out/);
  await importOwn('--out', out, '--dry-run');
  assert.deepEqual([await event.tickets(), existsSync(out)], [[], false]);
});
