import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { start } from '../../src/redux/flows/start.js';
import { syncStateOf } from '../../src/redux/scan/row.js';
import { STORAGE_FORMAT } from '../../src/redux/services/storage.js';
import { createMemoryDisk } from '../support/memoryDisk.js';
import { createPhone } from '../support/phone.js';
import { openVenue } from '../support/venue.js';

// Each released format has a fixture, which is never edited.
for (let format = 1; format <= STORAGE_FORMAT; format += 1) {
  test(`what a phone stored in format ${format} opens whole`, async () => {
    const stored = JSON.parse(readFileSync(`test/fixtures/phone-format-${format}.json`, 'utf8'));
    const entries = Object.entries(stored.disk).map(([key, value]) => [key, JSON.stringify(value)]);
    const phone = Object.assign(createPhone(await openVenue()), {
      disk: createMemoryDisk(new Map(entries)),
      credentials: stored.credentials,
      radio: false,
    });
    await phone.start();
    assert.equal(phone.state.sessions.active.session.doorLabel, 'Main door');
    assert.deepEqual(phone.rows.map(syncStateOf), ['conflict', 'synced', 'local', 'pending']);
    assert.equal(await phone.result('GUEST-2'), 'duplicate');
    assert.equal(await phone.result('GUEST-3'), 'duplicate');
    assert.equal(await phone.result('GUEST-4'), 'provisional');
  });
}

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
  await phone.do(start());
  assert.equal(phone.queueSize, 1);
  assert.equal(await phone.result('GUEST-2'), 'provisional');
});

test('a keychain that fails once costs nothing, and one that keeps failing asks for a sign-in', async () => {
  const phone = await (await openVenue()).openDoor();
  Object.assign(phone, { radio: false, keychainFails: true });
  await phone.start();
  assert.equal(phone.state.account.storage, 'unreadable');
  phone.keychainFails = false;
  await phone.do(start());
  assert.equal(await phone.result('GUEST-1'), 'provisional');

  phone.keychainFails = true;
  await phone.start();
  await phone.do(start());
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
