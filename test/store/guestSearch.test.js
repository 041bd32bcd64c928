import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setEvent } from '../../server/domain/events/events.js';
import { countGuests, findGuests } from '../../src/redux/list/guests.js';
import { createGuestSearch } from '../../src/redux/services/tickets/guestSearch.js';
import { seedDoor, seedScans } from '../support/server.js';
import { guests, openVenue } from '../support/venue.js';

async function search(venue, phone, query, options) {
  await venue.time.advance(0);
  return phone.call(findGuests, { query, limit: 50, ...options });
}
const namesOf = (found) => found.guests.map(({ holderName }) => holderName);

const HOUR = 3_600_000;
const QUERIES = {
  'José Álvarez': ['jose', 'ALVAREZ José', 'álv jo', 'Alvarez, Jose', 'vare', 'jose\u0301'],
  'Søren Weiß-Łukasz': ['soren weiss', 'lukasz', 'weiß-łuk'],
  'Niamh O’Brien': ["o'brien", 'obrien', 'brien'],
  'İpek Yıldız': ['ipek yildiz'],
  'Νίκος Παππάς': ['ΠΑΠΠΑΣ', 'νικοσ'],
  'Χρήστος Παπαδόπουλος': ['papadopoulos', 'christos', 'χρηστος'],
  'Мария Иванова': ['maria ivanova', 'mariya', 'иванова'],
  'Дмитрий Щукин': ['dmitry', 'dmitriy shchukin'],
  'Ђорђе Јовановић': ['jovanovic', 'djordje'],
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
  assert.deepEqual([phone.call(countGuests).expected, found.more], [2, false]);
  assert.equal((await search(venue, phone, '', { limit: 3 })).more, true);
});

test("who is in follows the list, this phone's unsent scans and the door's checkpoint", async () => {
  const venue = await openVenue({ tickets: guests(4), doors: { side: { checkpoint: 'Sunday' } } });
  const other = await venue.openDoor();
  const phone = await venue.openDoor();
  async function awaited() {
    const found = await search(venue, phone, '', { filter: 'not-arrived' });
    const { came, expected } = phone.call(countGuests);
    return [`${came} of ${expected}`, ...namesOf(found)];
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

/** What Find says above its rows, and whom it lists under a filter. */
async function figures(venue, phone, filter = 'not-arrived') {
  const names = namesOf(await search(venue, phone, '', { filter }));
  const { came, expected } = phone.call(countGuests);
  return [`${came} of ${expected}`, ...names];
}

/** Another phone's scan, which this one then hears of. */
async function pass(venue, rawCode, sessionId, people) {
  await seedScans(venue.db, venue, [{ rawCode, sessionId, people }], venue.time.now());
  await venue.time.advance(4000);
}

test('namesakes are told apart by buyer and order, offline and after a restart', async () => {
  const venue = await openVenue({
    tickets: [
      { code: 'SMITH-1', holderName: 'John Smith', buyerName: 'Ada King', order: 'K7Q2' },
      { code: 'SMITH-2', holderName: 'John Smith', buyerName: 'Bea Hall', order: 'M3X9' },
      { code: 'WANG-03', holderName: '王小明', otherName: 'Xiaoming Wang' },
    ],
  });
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await phone.start();
  const found = async (query) =>
    (await search(venue, phone, query)).guests.map(({ code, buyerName, order }) => [
      code,
      buyerName,
      order,
    ]);
  assert.deepEqual(await found('smith hall'), [['SMITH-2', 'Bea Hall', 'M3X9']]);
  assert.deepEqual(await found('k7q2'), [['SMITH-1', 'Ada King', 'K7Q2']]);
  assert.deepEqual(await found('wangxiao'), [['WANG-03', undefined, undefined]]);
});

test('only tickets that the door could admit today are expected, and the day turns at 06:00', async () => {
  const now = (await openVenue()).time.now();
  const midnight = new Date(now - 6 * HOUR).setUTCHours(24, 0, 0, 0);
  const venue = await openVenue({
    closesAt: midnight + 8 * HOUR,
    doors: { main: { admits: ['General'] } },
    tickets: [
      { code: 'TODAY-1', holderName: 'Today', validUntil: midnight - 1 },
      { code: 'LATER-1', holderName: 'Tonight', validFrom: midnight - 1000, partySize: 3 },
      { code: 'MORROW-1', holderName: 'Tomorrow', validFrom: midnight + 6 * HOUR },
      { code: 'PAST-001', holderName: 'Yesterday', validUntil: midnight - 25 * HOUR },
      { code: 'REFUND-1', holderName: 'Refunded', status: 'refunded' },
      { code: 'PARKING-1', holderName: 'Parking', ticketType: 'Parking' },
    ].map((ticket) => ({ ticketType: 'General', ...ticket })),
  });
  const phone = await venue.openDoor();
  assert.deepEqual(await figures(venue, phone), ['0 of 4', 'Today', 'Tonight']);
  await pass(venue, 'PARKING-1', venue.sideDoor);
  assert.deepEqual(await figures(venue, phone), ['0 of 4', 'Today', 'Tonight']);
  assert.equal(phone.call(countGuests).checkpoints.get('').inside, 1);
  phone.setRadio(false);
  await venue.time.advance(Math.max(0, midnight + HOUR - venue.time.now()));
  assert.deepEqual(await figures(venue, phone), ['0 of 4', 'Today', 'Tonight']);
  await venue.time.advance(midnight + 6 * HOUR + 60_000 - venue.time.now());
  assert.deepEqual(await figures(venue, phone), ['0 of 4', 'Tomorrow', 'Tonight']);
});

test('a party is counted in people, and whoever has left has still arrived', async () => {
  const family = { code: 'FAMILY-1', holderName: 'Family', partySize: 4 };
  const venue = await openVenue({
    tickets: [family, ...guests(1)],
    doors: { side: { exit: true } },
  });
  const tent = await seedDoor(venue.db, venue, {
    doorLabel: 'Tent',
    checkpoint: 'Tent',
    reentry: true,
  });
  const phone = await venue.openDoor();
  await pass(venue, 'FAMILY-1', venue.mainDoor, 2);
  await phone.scan('GUEST-0');
  assert.deepEqual(await figures(venue, phone), ['3 of 5', 'Family']);

  await pass(venue, 'GUEST-0', venue.sideDoor);
  await pass(venue, 'FAMILY-1', venue.sideDoor, 2);
  await pass(venue, 'FAMILY-1', venue.mainDoor, 2);
  await pass(venue, 'FAMILY-1', tent, 1);
  assert.deepEqual(await figures(venue, phone), ['3 of 5', 'Family']);
  assert.deepEqual(
    [...phone.call(countGuests).checkpoints.values()],
    [
      { checkpoint: '', came: 3, inside: 2 },
      { checkpoint: 'Tent', came: 1, inside: 1 },
    ],
  );
  const rows = async () =>
    (await search(venue, phone, '')).guests.map(({ partySize, inside, entry, ruling }) => [
      `${inside} of ${partySize}`,
      entry?.direction,
      ruling.outcome,
    ]);
  assert.deepEqual(await rows(), [
    ['2 of 4', 'in', 'admitted'],
    ['0 of 1', 'out', 'admitted'],
  ]);

  await pass(venue, 'FAMILY-1', venue.mainDoor, 2);
  assert.deepEqual(await figures(venue, phone), ['5 of 5']);
  assert.deepEqual((await rows())[0], ['4 of 4', 'in', 'duplicate']);
  await phone.choose(venue.sideDoor);
  assert.deepEqual(await figures(venue, phone, 'inside'), ['5 of 5', 'Family']);
  await phone.choose(tent);
  assert.deepEqual(await rows(), [
    ['1 of 4', 'in', 'admitted'],
    ['0 of 1', undefined, 'admitted'],
  ]);
});

test('in a daily event nobody has arrived once the day turns, offline too', async () => {
  const now = (await openVenue()).time.now();
  const turn = new Date(now - 6 * HOUR).setUTCHours(30, 0, 0, 0);
  const venue = await openVenue({ tickets: guests(2), closesAt: turn + HOUR });
  await setEvent(venue.db, venue.eventId, { daily: true }, now);
  const phone = await venue.openDoor();
  await phone.scan('GUEST-0');
  phone.setRadio(false);
  await venue.time.advance(turn - 60_000 - venue.time.now());
  assert.deepEqual(await figures(venue, phone), ['1 of 2', 'Guest 1']);
  await venue.time.advance(120_000);
  assert.deepEqual(await figures(venue, phone), ['0 of 2', 'Guest 0', 'Guest 1']);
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
    namesOf(await search(venue, phone, '1', { limit: 7 })),
    sorted.filter((name) => name.startsWith('Guest 1')).slice(0, 7),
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
    () => ({ expected: 1, came: 0, inside: 0, headcounts: [] }),
    () => (isReady = true),
  );
  assert.equal(now, 0);
  while (!isReady) {
    const start = now;
    turns.shift()();
    assert.ok(now - start <= 4);
  }
  assert.deepEqual(prepared.count(), { came: 0, expected: 1000, checkpoints: new Map() });
});
