import assert from 'node:assert/strict';
import { test } from 'node:test';
import { admitGuest } from '../../src/redux/scan/pacing.js';
import { codeSchema } from '../../src/redux/scan/presentation.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { openVenue } from '../support/venue.js';

const HOUR = 3_600_000;

/** Runs a test online and offline. Either way, the server must agree with every card. */
function bothWays(name, options, check) {
  for (const radio of [true, false]) {
    test(`${name}, ${radio ? 'online' : 'offline'}`, async () => {
      const venue = await openVenue(options);
      const phone = await venue.openDoor();
      const say = async (text) => {
        const { result, reason } = await phone.scan(text);
        return reason ?? (result === (radio ? 'admitted' : 'provisional') ? 'green' : result);
      };
      await check({ venue, phone, say, begin: () => phone.setRadio(radio) });
      await phone.reconnect();
      assert.deepEqual(new Set(phone.rows.map(syncStateOf)), new Set(['synced']));
      for (const { outcome, verdict, reason, verdictReason } of phone.rows) {
        assert.deepEqual(
          [verdict, verdictReason],
          [outcome.replace('provisional', 'admitted'), reason],
        );
      }
    });
  }
}

bothWays(
  'a door for some types refuses the others unspent, and names their type',
  {
    doors: { main: { admits: ['vip'] } },
    tickets: [
      { code: 'VIP-GUEST', ticketType: 'VIP' },
      { code: 'PARKING-1', ticketType: 'Parking' },
    ],
  },
  async ({ venue, phone, say, begin }) => {
    begin();
    assert.deepEqual([await say('VIP-GUEST'), await say('PARKING-1')], ['green', 'wrong_door']);
    assert.equal(phone.cards[1].ticketType, 'Parking');
    await phone.choose(venue.sideDoor);
    await venue.time.advance(1);
    assert.equal(await say('PARKING-1'), 'green');
  },
);

bothWays(
  'a ticket gets in once at each checkpoint',
  { doors: { side: { checkpoint: 'Sunday' } } },
  async ({ venue, phone, say, begin }) => {
    begin();
    assert.deepEqual([await say('GUEST-1'), await say('GUEST-1')], ['green', 'duplicate']);
    await phone.choose(venue.sideDoor);
    assert.deepEqual([await say('GUEST-1'), await say('GUEST-1')], ['green', 'duplicate']);
    assert.equal(phone.cards[3].firstScan.doorLabel, 'Side door');
  },
);

bothWays(
  'a ticket is good only between its times, however late it is uploaded',
  {},
  async ({ venue, phone, say, begin }) => {
    const validFrom = venue.time.now() + HOUR;
    const times = { validFrom, validUntil: validFrom + HOUR };
    await venue.sell({ code: 'EVENING-1', ...times }, { code: 'EVENING-2', ...times });
    await venue.time.advance(100);
    begin();
    assert.equal(await say('EVENING-1'), 'not_yet_valid');
    assert.equal(Date.parse(phone.cards[0].validFrom), validFrom);
    venue.time.skip(HOUR);
    assert.equal(await say('EVENING-1'), 'green');
    venue.time.skip(HOUR);
    assert.equal(await say('EVENING-2'), 'expired');
  },
);

bothWays(
  'a code is found inside a barcode of any length, and is the same ticket as when bare',
  { barcode: '*security_code={code}&*' },
  async ({ phone, say, begin }) => {
    begin();
    const wrapped = (code) => `https://example.com/?security_code=${code}&p=${'x'.repeat(200)}`;
    const results = [await say(wrapped('GUEST-1')), await say('GUEST-1')];
    assert.deepEqual(
      [...results, await say(wrapped('NO-SUCH'))],
      ['green', 'duplicate', 'unknown'],
    );
    const isValid = (code) => phone.call(codeSchema).isValidSync({ code });
    assert.deepEqual([wrapped('GUEST-2'), 'x'.repeat(200)].map(isValid), [true, false]);
  },
);

bothWays(
  'a guest found by a search is an ordinary scan, with their note and its source',
  { tickets: [{ code: 'GUEST-1', holderName: 'Ada', note: 'Table 14' }] },
  async ({ venue, phone, say, begin }) => {
    begin();
    phone.call(admitGuest, 'GUEST-1');
    await venue.time.advance(2000);
    assert.deepEqual([phone.cards[0].note, phone.rows[0].note], ['Table 14', 'Table 14']);
    assert.equal(await say('GUEST-1'), 'duplicate');
    await phone.reconnect();
    assert.deepEqual(
      (await venue.scans()).map(({ source }) => source),
      ['search', 'typed'],
    );
  },
);

test('an offline green counts at the checkpoint that its door had then', async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor();
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  await venue.setDoor(venue.mainDoor, { checkpoint: 'Sunday' });
  await phone.reconnect();
  assert.equal(await phone.result('GUEST-1'), 'admitted');
  assert.equal((await venue.ticket('GUEST-1')).entries.length, 2);
});

test('a date that is put back while the app is closed gives a daily pass no second entry', async () => {
  const venue = await openVenue({ daily: true });
  const phone = await venue.openDoor();
  assert.equal(await phone.result('GUEST-1'), 'admitted');
  await venue.time.advance(5000);
  Object.assign(phone, { radio: false, clockError: -20 * HOUR });
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'duplicate');
});
