import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, fixture, read, readField } from './files.js';

const rowsOf = async (name) => (await read(fixture(name))).map(Object.values);

test('a pretix export is read by its Secret, not its order code', async () => {
  assert.deepEqual(await rowsOf('pretix'), [
    ['q7hd3kx9mv2tc8wn5rb4zy6fp3ju9eas', 'Zoë Lindqvist', 'Standard', null, null],
    ['t5gw8nc3ya7kd2xm9vh4qe6rz8bs3upf', 'Okafor, Ada', 'Patron', null, 'undated'],
    ['=Vm4+c8/Rk2TnY5dGlja2V0Zml4dHVyZQ', null, 'Crew', null, null],
  ]);
});

test('a Hi.Events export is read by its Public ID', async () => {
  assert.deepEqual(await rowsOf('hi-events'), [
    ['A-3FJ8RQ2', 'Inês Duarte', 'Day pass', 'valid', null],
    ['A-N5Y2K7W', 'Tom Baird', 'Day pass', 'void', null],
    ['A-G9D4X6M', 'Mei Tan', 'Weekend', 'unpaid', null],
    ['A-U2E7S5B', 'Raj Nair', 'Weekend', 'valid', Date.parse('2025-03-04T19:15:30Z')],
  ]);
});

test('an Eventbrite export keeps all 19 digits, under its older and newer headers', async () => {
  assert.deepEqual(await rowsOf('eventbrite'), [
    ['0770041223388104001', "Niamh O'Dea", 'Early Bird', 'valid', null],
    ['0770041223388104002', "Sean O'Dea", 'Supporter', 'valid', 'undated'],
    ['0770041229088104001', 'Lena Vogt', 'Early Bird', 'void', null],
  ]);
  const newer = fixture('eventbrite')
    .replace('Barcode #', 'Barcode number')
    .replace('First Name,Last Name', 'Attendee first name,Attendee last name');
  assert.deepEqual(await read(newer), await read(fixture('eventbrite')));
});

test('headers are known in any case and spelling', async () => {
  const [ticket] = await read(' BAR_CODE ,full-name,ticketType,Checked in?\nABC123,Ann,VIP,yes');
  assert.deepEqual(Object.values(ticket), ['ABC123', 'Ann', 'VIP', null, 'undated']);
});

test("the holder's name comes before the buyer's", async () => {
  const list = 'Code,Name,Attendee first name,Attendee last name\nABC123,Buyer,Ann,Lee';
  assert.deepEqual(await readField('holderName', list), ['Ann Lee']);
});

test("an empty cell gives way to the buyer's name, or to another column of types", async () => {
  const list = [
    'Code,Attendee name,Buyer first name,Buyer last name,Ticket tier,Ticket type',
    'ABC121,,Bo,Ek,,VIP',
    'ABC122,Ann Lee,Bo,Ek,Gold,',
  ].join('\n');
  assert.deepEqual(await readField('holderName', list), ['Bo Ek', 'Ann Lee']);
  assert.deepEqual(await readField('ticketType', list), ['VIP', 'Gold']);
});

test('an order number or a row id is never taken for the code', async () => {
  await assertRefused(
    'Guest list\nID,Order code,Order #,Ticket ID,Name\n100001,K7HQ2X,5550001,900001,Ann',
    /Cannot tell .* "ID", "Order code", "Order #", "Ticket ID", "Name"\.\n.*--column/,
  );
});

test('two columns that could hold the code need a choice', async () => {
  const list = 'Code,Barcode\nEARLYBIRD,ABC123';
  await assertRefused(list, /could be in "Code" or "Barcode"/);
  assert.deepEqual(await readField('code', list, { named: { code: ['barcode'] } }), ['ABC123']);
});

test('named columns may be in any language, and several make one name', async () => {
  const named = { code: ['Код'], holderName: ['Имя', 'Фамилия'], ticketType: [''] };
  const [ticket] = await read('Гости\nФамилия;Имя;Код;Type\nЛи;Анна;ABC123;Adult', { named });
  assert.deepEqual(Object.values(ticket), ['ABC123', 'Анна Ли', null, null, null]);
});

test('a row of words such as Guest and Paid is not taken for the named header', async () => {
  const list = 'Ref,Rolle,Zahlung\nABC123,Guest,Paid';
  const options = { named: { code: ['Ref'] }, ignored: ['Rolle'] };
  assert.deepEqual(await readField('code', list, options), ['ABC123']);
});

test('a named column that is absent, or there twice, is refused with the headers', async () => {
  const named = { code: ['Ref'] };
  await assertRefused('Code,Name\nABC123,Ann', /No column is headed "Ref".*"Name"/, { named });
  await assertRefused('Ref,Ref\nABC123,ABC124', /More than one column/, { named });
});

test('a name is kept on one line, and an overlong one is refused', async () => {
  assert.deepEqual(await readField('holderName', 'Code,Name\nABC123,"Ann\r\nLee"'), ['Ann Lee']);
  await assertRefused(`Code,Name\nABC123,${'n'.repeat(201)}`, /at most 200 characters.*\n.*row 2/);
});
