import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { countsOf } from '../../server/domain/checkIn/counts.js';
import { deleteAccount, deleteEvent } from '../../server/domain/erasure/erasures.js';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { signOut } from '../../src/redux/account/leave.js';
import { guests, openVenue } from '../support/venue.js';

const GUEST = {
  code: 'ERASE-ME',
  holderName: 'Quilla Xanthos',
  note: 'Diet: Xanthan gum',
  buyerName: 'Xanthippe Buyer',
  order: 'XANTH-77',
};

const onPhone = (phone) => /xanth/i.test([...phone.disk.values.values()].join());
const inFiles = ({ dataDir }) =>
  readdirSync(dataDir).some((name) => /xanth/i.test(readFileSync(join(dataDir, name), 'latin1')));

async function withGuest() {
  const venue = await openVenue({ tickets: guests(600) });
  const tell = (source) =>
    applyTickets(venue.db, venue.eventId, [GUEST], { source, now: venue.time.now });
  await tell('file');
  await tell('platform');
  const phone = await venue.openDoor();
  await phone.scan(GUEST.code);
  const erase = () =>
    eraseTicket(venue.db, { eventId: venue.eventId, code: GUEST.code }, venue.time.now());
  return { venue, phone, tell, erase };
}

test("an erased guest is in no file of the server and nowhere in a phone's storage, and stays so", async () => {
  const { venue, phone, tell, erase } = await withGuest();
  assert.deepEqual([onPhone(phone), inFiles(venue)], [true, true]);
  await erase();
  await tell('file');
  await tell('platform');
  await venue.time.advance(100);
  assert.deepEqual([onPhone(phone), inFiles(venue)], [false, false]);
  assert.equal((await countsOf(venue.db, venue.mainDoor)).counts.admitted, 1);
  phone.setRadio(false);
  await phone.start();
  assert.deepEqual(
    [await phone.result(GUEST.code), await phone.result('GUEST-599')],
    ['duplicate', 'provisional'],
  );
});

test('a phone that is killed at any step of an erasure finishes it', async () => {
  for (let steps = 1, finished = false; !finished; steps += 1) {
    const { venue, phone, erase } = await withGuest();
    let left = steps;
    phone.onStep = () => --left === 0 && phone.kill();
    await erase();
    await venue.time.advance(100);
    finished = phone.alive;
    phone.onStep = () => {};
    await phone.start();
    await venue.time.advance(100);
    assert.equal(onPhone(phone), false, `killed at step ${steps}`);
  }
});

test('a phone that has signed out, and has no list, erases the guest from History too', async () => {
  const { venue, phone, erase } = await withGuest();
  await phone.do(signOut);
  await erase();
  await venue.time.advance(60_000);
  assert.deepEqual([onPhone(phone), phone.rows.length], [false, 1]);
});

test("a deleted event's scans leave the phone, the queued ones too", async () => {
  const { venue, phone } = await withGuest();
  phone.setRadio(false);
  await phone.scan('GUEST-1');
  await deleteEvent(venue.db, venue.eventId);
  await phone.reconnect();
  await venue.time.advance(100);
  assert.deepEqual([onPhone(phone), phone.stored('scan:'), phone.queueSize], [false, [], 0]);
});

test("a deleted account's scans leave a phone that it had signed out of, once they are delivered", async () => {
  const venue = await openVenue();
  const phone = await venue.openDoor({ user: venue.lead });
  await phone.scan('GUEST-1');
  phone.setRadio(false);
  await phone.scan('GUEST-2');
  await phone.do(signOut, { confirmed: true });
  await deleteAccount(venue.db, venue.lead.id);
  phone.setRadio(true);
  await venue.time.advance(100);
  assert.deepEqual(
    phone.rows.map(({ code }) => code),
    ['GUEST-2'],
  );
  await phone.signIn(venue.scanner);
  await venue.time.advance(100);
  assert.deepEqual([phone.rows, (await venue.scans()).length], [[], 2]);
});
