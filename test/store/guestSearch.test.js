import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findGuests } from '../../src/redux/list/guests.js';
import { createGuestSearch } from '../../src/redux/services/tickets/guestSearch.js';
import { guests, openVenue } from '../support/venue.js';

async function search(venue, phone, query, options) {
  await venue.time.advance(0);
  return phone.dispatch(findGuests({ query, limit: 50, ...options }));
}
const namesOf = (found) => found.guests.map(({ holderName }) => holderName);

const QUERIES = {
  'José Álvarez': ['jose', 'ALVAREZ José', 'álv jo', 'Alvarez, Jose', 'vare', 'jose\u0301'],
  'Søren Weiß-Łukasz': ['soren weiss', 'lukasz', 'weiß-łuk'],
  'Niamh O’Brien': ["o'brien", 'obrien', 'brien'],
  'İpek Yıldız': ['ipek yildiz'],
  'Νίκος Παππάς': ['ΠΑΠΠΑΣ', 'νικοσ'],
  '山田 太郎': ['山田太郎', '太郎 山田', '田'],
  'サトウ ハナコ': ['さとう', 'ﾊﾅｺ'],
  김민준: ['민준', '김 민준'],
  สมชายใจดี: ['ใจดี'],
  'مُحَمَّد علي': ['محمد'],
  'By Code': ['x7-k9', 'X7K9', 'code 2207'],
};

test('a guest is found whatever the case, accents, word order or script', async () => {
  const tickets = Object.keys(QUERIES).map((holderName, n) => ({
    holderName,
    code: holderName === 'By Code' ? 'AX7-K9-2207' : `00000-${n}`,
  }));
  const venue = await openVenue({ tickets });
  const phone = await venue.openDoor();
  for (const [name, queries] of Object.entries(QUERIES)) {
    for (const query of queries) {
      assert.deepEqual(namesOf(await search(venue, phone, query)), [name], query);
    }
  }
  for (const query of ['jose brien', '.*', 'x7']) {
    assert.deepEqual(namesOf(await search(venue, phone, query)), [], query);
  }
});

test('rows come by name, with what a scan would give and only the end of the code', async () => {
  const venue = await openVenue({
    doors: { main: { admits: ['VIP'] } },
    tickets: [
      { code: 'SECRET-0001', holderName: 'Zoe', ticketType: 'VIP', note: 'Table 14' },
      { code: 'SECRET-0002', holderName: '', ticketType: 'VIP' },
      { code: 'SECRET-0003', holderName: 'émile', ticketType: 'Parking' },
      { code: 'SHORT4', holderName: 'Ann', ticketType: 'VIP', status: 'refunded' },
    ],
  });
  const phone = await venue.openDoor();
  const found = await search(venue, phone, '');
  assert.deepEqual(
    found.guests.map(({ holderName, codeEnd, note, ruling }) => [
      holderName,
      codeEnd,
      note,
      ruling.reason ?? ruling.outcome,
    ]),
    [
      ['Ann', 'RT4', undefined, 'refunded'],
      ['émile', '0003', undefined, 'wrong_door'],
      ['Zoe', '0001', 'Table 14', 'admitted'],
      ['', '0002', undefined, 'admitted'],
    ],
  );
  assert.deepEqual([found.expected, found.more], [2, false]);
  assert.equal((await search(venue, phone, '', { limit: 3 })).more, true);
});

test("who is in follows the list, this phone's unsent scans and the door's checkpoint", async () => {
  const venue = await openVenue({ tickets: guests(4), doors: { side: { checkpoint: 'Sunday' } } });
  const other = await venue.openDoor();
  const phone = await venue.openDoor();
  async function awaited() {
    const found = await search(venue, phone, '', { notArrivedOnly: true });
    return [`${found.inside} of ${found.expected}`, ...namesOf(found)];
  }
  assert.deepEqual(await awaited(), ['0 of 4', 'Guest 0', 'Guest 1', 'Guest 2', 'Guest 3']);
  await other.scan('GUEST-0');
  await venue.setStatus('GUEST-3', 'refunded');
  await venue.sell({ code: 'SOLD-LATE', holderName: 'Ada Late' });
  assert.deepEqual(await awaited(), ['1 of 4', 'Ada Late', 'Guest 1', 'Guest 2']);

  phone.setRadio(false);
  await phone.scan('GUEST-1');
  assert.deepEqual(await awaited(), ['2 of 4', 'Ada Late', 'Guest 2']);
  const [{ entry, ruling }] = (await search(venue, phone, 'guest 1')).guests;
  assert.deepEqual([entry.doorLabel, ruling.outcome], ['Main door', 'duplicate']);
  await phone.reconnect();
  assert.deepEqual(await awaited(), ['2 of 4', 'Ada Late', 'Guest 2']);

  await phone.choose(venue.sideDoor);
  await phone.scan('GUEST-2');
  assert.deepEqual(await awaited(), ['1 of 4', 'Ada Late', 'Guest 0', 'Guest 1']);
});

test('the first rows of a long list are those that sorting every match would give', async () => {
  const tickets = guests(300).map((guest, n) => ({
    ...guest,
    holderName: `Guest ${(n * 7919) % 301}`,
  }));
  const venue = await openVenue({ tickets });
  const phone = await venue.openDoor();
  const sorted = tickets.map(({ holderName }) => holderName).sort();
  assert.deepEqual(namesOf(await search(venue, phone, '', { limit: 7 })), sorted.slice(0, 7));
  assert.deepEqual(
    namesOf(await search(venue, phone, '9', { limit: 7 })),
    sorted.filter((name) => name.includes('9')).slice(0, 7),
  );
});

test('the names are prepared in slices of a few milliseconds, with turns between them', () => {
  const tickets = new Map(guests(1000).map((one) => [one.code, { ...one, status: 'valid' }]));
  const turns = [];
  let now = 0;
  let isReady = false;
  const clock = { monotonic: () => now, after: (_, run) => (turns.push(run), () => {}) };
  const ticketList = {
    of: () => ({ contents: { tickets } }),
    get: (_, code) => ((now += 0.125), tickets.get(code)),
    subscribe: () => () => {},
  };
  const prepared = createGuestSearch(
    { ticketList, clock },
    'gala',
    () => 'awaited',
    () => (isReady = true),
  );
  assert.equal(now, 0);
  while (!isReady) {
    const start = now;
    turns.shift()();
    assert.ok(now - start <= 4);
  }
  assert.deepEqual(prepared.count(), { inside: 0, expected: 1000 });
});
