import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { resolveEvent } from '../../server/domain/events/lookUp.js';
import { exportCsv } from '../../server/domain/reports/exports.js';
import { countSlips, printSlips } from '../../server/domain/reports/slips.js';
import { sortGently } from '../../server/domain/reports/sorting.js';
import { daysOf } from '../../server/domain/tickets/days.js';
import {
  addGuest,
  changeGuest,
  findGuests,
  readGuest,
  reissueTicket,
} from '../../server/domain/tickets/guests.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { seedScans } from '../support/server.js';
import { db, newEvent, newPath } from './command.js';

const now = Date.now();
const ANN = { code: 'ABC121', holderName: 'Ann Lee', partySize: 3 };
const BO = { code: 'ABC122', holderName: 'Bo Ek' };
const TWO_NIGHTS = {
  timezone: 'Europe/London',
  startsAt: Date.parse('2031-01-10T19:00Z'),
  endsAt: Date.parse('2031-01-12T01:00Z'),
};

async function eventWith(tickets) {
  const seeded = await newEvent({ tickets });
  return { seeded, event: await resolveEvent(db, seeded.eventId) };
}
async function textOf(pieces) {
  let text = '';
  for await (const piece of pieces) text += piece;
  return text;
}
const namesOn = async (event, which) =>
  [...(await textOf((await printSlips(db, event, which)).html)).matchAll(/<h2><bdi>(.*?)</g)].map(
    ([, name]) => name,
  );

test('a search follows additions, edits and erasures', async () => {
  const { event } = await eventWith([BO, ANN]);
  const find = async (query) =>
    (await findGuests(db, event, query, { now })).map(({ holderName }) => holderName);
  assert.deepEqual(await find(''), ['Ann Lee', 'Bo Ek']);
  await addGuest(db, event, { holderName: 'Cy Müller' }, now);
  await changeGuest(db, event, BO.code, { holderName: 'Bo Mueller' }, now);
  await eraseTicket(db, { eventId: event.id, code: ANN.code }, now);
  assert.deepEqual((await find('muller')).sort(), ['Bo Mueller', 'Cy Müller']);
  assert.deepEqual([await find('ann'), await find('bo ek')], [[], []]);
});

test("the organizer's note and a source's are kept apart", async () => {
  const { event } = await eventWith([]);
  for (const source of ['file', 'platform']) {
    const code = `OF-${source}`;
    const say = (note) => applyTickets(db, event.id, [{ code, note }], { source, now: Date.now });
    const notes = async () => {
      const { note, ownNote, listNote } = await readGuest(db, event, code, now);
      return [note, ownNote, listNote];
    };
    await say('Wheelchair');
    await changeGuest(db, event, code, { note: 'Owes 5' }, now);
    await changeGuest(db, event, code, { note: 'Paid cash' }, now);
    assert.deepEqual(await notes(), ['Wheelchair\nPaid cash', 'Paid cash', 'Wheelchair']);
    await say('Aisle');
    assert.equal((await notes())[0], 'Aisle\nPaid cash');
    await changeGuest(db, event, code, { note: '' }, now);
    assert.deepEqual(await notes(), ['Aisle', '', 'Aisle']);
  }
});

test('a day runs from 06:00 to 06:00, and is on its slip in place of the first night', async () => {
  const event = { ...(await eventWith([ANN])).event, ...TWO_NIGHTS };
  assert.deepEqual(
    daysOf(event).map(({ date }) => date),
    ['2031-01-10', '2031-01-11'],
  );
  await changeGuest(db, event, ANN.code, { day: '2031-01-11' }, now);
  const { validFrom, validUntil, day } = await readGuest(db, event, ANN.code, now);
  assert.deepEqual(
    [validFrom, validUntil + 1, day],
    [Date.parse('2031-01-11T06:00Z'), Date.parse('2031-01-12T06:00Z'), '2031-01-11'],
  );
  const html = await textOf((await printSlips(db, event, {})).html);
  assert.match(html, /Saturday,? 11 January 2031/);
  assert.doesNotMatch(html, /Fri|Sun/);
  await assert.rejects(changeGuest(db, event, ANN.code, { day: '2031-01-12' }, now), /days are/);
  await changeGuest(db, event, ANN.code, { day: '' }, now);
  assert.equal((await readGuest(db, event, ANN.code, now)).validFrom, null);
});

test('a reissued ticket keeps its entries, and its old code keeps nothing of the guest', async () => {
  const { event, seeded } = await eventWith([ANN]);
  await seedScans(db, seeded, [{ rawCode: ANN.code, people: 2 }]);
  const code = await reissueTicket(db, event, ANN.code, now);
  const [old, fresh] = await Promise.all([ANN.code, code].map((c) => readGuest(db, event, c, now)));
  assert.deepEqual([old.status, old.holderName, old.came], ['replaced', '', 0]);
  assert.deepEqual([fresh.status, fresh.holderName, fresh.came], ['valid', 'Ann Lee', 2]);
  await assert.rejects(reissueTicket(db, event, ANN.code, now), new RegExp(`already, by ${code}`));

  await applyTickets(db, event.id, [BO], { source: 'platform', now: Date.now });
  await assert.rejects(reissueTicket(db, event, BO.code, now), /Reissue it there/);
});

test('only slips that are new or say something else are printed as changed', async () => {
  const { event } = await eventWith([
    BO,
    ANN,
    { code: 'ABC123', holderName: 'Cy', status: 'unpaid' },
  ]);
  assert.deepEqual(await namesOn(event, {}), ['Ann Lee', 'Bo Ek']);
  await assert.rejects(namesOn(event, { changed: true }), /since the last printing/);
  await changeGuest(db, event, ANN.code, { note: 'Paid cash' }, now);
  await changeGuest(db, event, BO.code, { partySize: 2 }, now);
  await changeGuest(db, event, 'ABC123', { status: 'valid' }, now);
  assert.deepEqual({ ...(await countSlips(db, event.id)) }, { valid: 3, unprinted: 2 });
  assert.deepEqual(await namesOn(event, { changed: true }), ['Bo Ek', 'Cy']);
});

test('attendance is by name, in local time, and has no one who was not expected', async () => {
  const { event, seeded } = await eventWith([BO, ANN, { code: 'ABC123', status: 'void' }]);
  const at = Date.parse('2025-03-04T19:02:30Z');
  await seedScans(db, seeded, [{ rawCode: ANN.code, people: 2 }], at);
  assert.equal(
    await textOf(exportCsv(db, { ...event, timezone: 'Europe/Berlin' }, 'attendance', now)),
    '\ufeffName,Seats,Came,Arrived,Ticket type,Status\r\n' +
      'Ann Lee,3,2,"Tue 4 Mar 2025, 20:02",,Valid\r\nBo Ek,1,0,,,Valid\r\n',
  );
});

test('a list too long for one step is still sorted whole', async () => {
  const numbers = Array.from({ length: 25_000 }, (_, n) => (n * 7919) % 25_000);
  assert.ok(
    (await sortGently(numbers, (a, b) => a - b)).every((number, place) => number === place),
  );
});

test('the command makes a code, sets attention and unpaid, and spares a sheet that exists', async () => {
  const event = await newEvent();
  const code = (await event.ticket('add', '--name', 'Ann', '--attention')).trim();
  assert.match(await event.ticket('show', code), /Code: G-\w{10}\n.*Needs attention/s);
  const fresh = (await event.ticket('reissue', code)).trim();
  const file = newPath('tickets.html');
  writeFileSync(file, 'all the slips');
  await assert.rejects(event.ticket('sheet', file, '--code', fresh), /exists.*--yes/);
  await event.ticket('set', fresh, '--no-attention', '--status', 'unpaid');
  const shown = await event.ticket('show', fresh);
  assert.match(shown, /Status: unpaid/);
  assert.doesNotMatch(shown, /attention/);
});
