import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { whoIsInside } from '../../src/redux/list/roll.js';
import { previewTicket } from '../../src/redux/scan/judge.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { STORAGE_FORMAT } from '../../src/redux/services/migrations.js';
import { start } from '../../src/redux/start.js';
import { createMemoryDisk } from '../support/memoryDisk.js';
import { createPhone } from '../support/phone.js';
import { openVenue } from '../support/venue.js';

/** Each released format has a fixture, which is never edited. */
async function phoneWithFixture(format) {
  const stored = JSON.parse(readFileSync(`test/fixtures/phone-format-${format}.json`, 'utf8'));
  const entries = Object.entries(stored.disk).map(([key, value]) => [key, JSON.stringify(value)]);
  const venue = await openVenue();
  const phone = Object.assign(createPhone(venue), {
    disk: createMemoryDisk(new Map(entries)),
    credentials: stored.credentials,
    radio: false,
  });
  return { venue, phone };
}

async function assertOpensWhole(phone) {
  await phone.start();
  assert.equal(phone.disk.values.get('format'), String(STORAGE_FORMAT));
  assert.equal(phone.state.sessions.active.session.doorLabel, 'Main door');
  assert.deepEqual(phone.rows.map(syncStateOf), ['conflict', 'synced', 'local', 'pending']);
  for (const code of ['GUEST-0', 'GUEST-1', 'GUEST-2', 'GUEST-3']) {
    assert.equal(await phone.result(code), 'duplicate');
  }
  assert.equal(await phone.result('GUEST-4'), 'provisional');
}

for (const format of [1, 2, 3, 4]) {
  test(`what a phone stored in format ${format} opens whole`, async () => {
    await assertOpensWhole((await phoneWithFixture(format)).phone);
  });
}

test('format 3 keeps the language, and how many of a party a queued scan was for', async () => {
  const { phone } = await phoneWithFixture(3);
  await phone.start();
  const { partySize, inside } = phone.call(previewTicket, 'FAMILY-1');
  assert.deepEqual([phone.state.account.language, partySize, inside], ['de', 4, 3]);
});

test('format 4 keeps receipts, finer statuses and who was inside at a closed door', async () => {
  const { phone } = await phoneWithFixture(4);
  await phone.start();
  assert.ok(phone.rows[1].receipt && phone.rows[1].doorReceipt);
  assert.equal(phone.call(previewTicket, 'UNPAID-1').ruling.reason, 'unpaid');
  assert.equal(phone.call(previewTicket, 'STUDENT-1').attention, true);
  const matinee = phone.state.sessions.assignments.find(({ event }) => event.name === 'Matinee');
  assert.equal(phone.call(whoIsInside, matinee).guests[0].holderName, 'Mia Early');
});

const MISHAPS = {
  'the app is killed': (phone, isNow) => (phone.onStep = () => isNow() && phone.kill()),
  'the disk fails': (phone, isNow) => (phone.diskFails = isNow),
};
for (const [name, arrange] of Object.entries(MISHAPS)) {
  test(`a migration loses nothing, at whichever step ${name}`, async () => {
    for (let step = 1, happened = true; happened; step += 1) {
      const { venue, phone } = await phoneWithFixture(1);
      let left = step;
      arrange(phone, () => (left -= 1) === 0);
      phone.launch();
      await venue.time.advance(100);
      happened = left <= 0;
      left = -1;
      await assertOpensWhole(phone);
    }
  });
}

test("format 1's flags become states, and the server's echo is not taken for its verdict", async () => {
  const { phone } = await phoneWithFixture(1);
  const template = JSON.parse(phone.disk.values.get(phone.stored('scan:').at(-1)));
  const rows = {
    echo: { outcome: 'unknown', serverOutcome: 'unknown' },
    died: { outcome: null, mode: 'online' },
    missed: { outcome: 'unknown', serverOutcome: 'admitted', code: 'GUEST-4' },
    second: { serverOutcome: 'duplicate', readmits: 'missed', code: 'GUEST-4' },
    owed: { outcome: 'unknown', serverOutcome: 'admitted', code: 'GUEST-5' },
    unshown: { serverOutcome: 'admitted', unconfirmed: true, dismissed: true },
  };
  for (const [id, row] of Object.entries(rows)) {
    phone.disk.values.set(`scan:${id}`, JSON.stringify({ ...template, id, ...row }));
  }
  await phone.start();
  const migrated = phone.rows.filter(({ id }) => id in rows);
  assert.deepEqual(
    Object.fromEntries(migrated.map((row) => [row.id, `${syncStateOf(row)} ${row.verdict}`])),
    {
      echo: 'synced undefined',
      died: 'pending undefined',
      missed: 'synced admitted',
      second: 'synced admitted',
      owed: 'conflict admitted',
      unshown: 'conflict admitted',
    },
  );
  assert.equal(await phone.result('GUEST-4'), 'duplicate');
  assert.equal(await phone.result('GUEST-5'), 'provisional');
  assert.equal(await phone.result('GUEST-5'), 'duplicate');
});

test('a scan that format 2 took for delivered and undone, though it was refused, is queued again', async () => {
  const { phone } = await phoneWithFixture(2);
  const key = phone.stored('scan:')[1];
  const { cursor, ...row } = JSON.parse(phone.disk.values.get(key));
  phone.disk.values.set(key, JSON.stringify({ ...row, undoneAt: row.scannedAt }));
  await phone.start();
  const migrated = phone.rows.find(({ id }) => id === row.id);
  assert.deepEqual([syncStateOf(migrated), migrated.undoneAt], ['pending', undefined]);
});

test('data from a newer version is left untouched', async () => {
  const phone = await (await openVenue()).openDoor();
  assert.equal(phone.disk.values.get('format'), String(STORAGE_FORMAT));
  phone.disk.values.set('format', String(STORAGE_FORMAT + 1));
  const before = new Map(phone.disk.values);
  await phone.start();
  assert.equal(phone.state.account.storage, 'too_new');
  assert.deepEqual(phone.disk.values, before);
});

test('storage that cannot be read is reported, and opens whole on the next try', async () => {
  const phone = await (await openVenue()).openDoor();
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  phone.diskFails = (method) => method === 'getAllKeys';
  await phone.start();
  assert.equal(phone.state.account.storage, 'unreadable');
  phone.diskFails = () => false;
  await phone.do(start);
  assert.equal(phone.queueSize, 1);
  assert.equal(await phone.result('GUEST-2'), 'provisional');
});

test('a keychain that fails once costs nothing, and one that keeps failing asks for a sign-in', async () => {
  const phone = await (await openVenue()).openDoor();
  Object.assign(phone, { radio: false, keychainFails: true });
  await phone.start();
  assert.equal(phone.state.account.storage, 'unreadable');
  phone.keychainFails = false;
  await phone.do(start);
  assert.equal(await phone.result('GUEST-1'), 'provisional');

  phone.keychainFails = true;
  await phone.start();
  await phone.do(start);
  assert.deepEqual([phone.state.account.expired, phone.queueSize], [true, 1]);
});

test('the account and the door are saved once the disk works again', async () => {
  const venue = await openVenue();
  const diskFails = (_, entries) => Object.keys(entries ?? {})[0]?.startsWith('state:');
  const phone = await venue.openDoor({ diskFails });
  phone.setRadio(false);
  phone.diskFails = () => false;
  await venue.time.advance(2000);
  await phone.start();
  assert.equal(await phone.result('GUEST-1'), 'provisional');
});
