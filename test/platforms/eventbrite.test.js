import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventbrite } from '../../server/platforms/eventbrite.js';
import { HOUR } from '../server/harness.js';
import { DAYTIME_ZONE } from '../support/daytime.js';
import { SQLITE_ONLY } from '../support/server.js';
import { startEventbrite, TOKEN } from './standIns.js';
import { openOffice, skippingClock } from './support.js';

async function night(t, size = 2) {
  const [platform, office] = [await startEventbrite(t), await openOffice(t)];
  const sold = Array.from({ length: size }, () => platform.sell());
  const event = await office.connect(TOKEN, ...platform.args);
  return { platform, office, sold, event, phone: await event.phone('Main door') };
}

test('connecting makes the organization, the event and a door, and pulls every page', async (t) => {
  const { office, event, phone, sold } = await night(t, 120);
  assert.match(
    event.report,
    new RegExp(`Reading tickets \\[#{30}\\] 100%\nSpring Gala, .* ${DAYTIME_ZONE}.`),
  );
  assert.match(event.report, /Tickets: 120, of which 120 valid.\nDoors: "Main door"./);
  assert.match(
    event.report,
    /not for admission: Parking.\nCheck-ins do not go back to Eventbrite./,
  );
  assert.equal(await phone.show(sold[119].code), 'admitted');
  const listed = await office.checkin('list');
  assert.match(listed, /Gala Society.*Spring Gala.*Opera House.*Connected to Eventbrite/s);
  assert.ok(!listed.includes(TOKEN));
});

test('an event is named by its id, its page or its dashboard', () => {
  for (const address of [
    '4242',
    'https://www.eventbrite.co.uk/e/top-10-of-2027-tickets-4242?aff=77',
    'https://www.eventbrite.com/e/4242',
    'https://www.eventbrite.com/myevent?eid=4242',
    'https://www.eventbrite.com/manage/events/4242/details',
  ]) {
    assert.equal(
      eventbrite.locate(address, {}).api,
      'https://www.eventbriteapi.com/v3/events/4242/',
    );
  }
  assert.throws(
    () => eventbrite.locate('https://www.eventbrite.com/o/society-77', {}),
    /names no event/,
  );
});

test('a wrong token, event or right is named, and nothing is made', async (t) => {
  const [platform, office] = [await startEventbrite(t), await openOffice(t)];
  const refusal = async (token, args = platform.args) => {
    const { status, stdout, stderr } = await office.tryConnect(token, ...args);
    assert.deepEqual([status, stdout], [1, '']);
    return stderr;
  };
  assert.match(await refusal('wrong'), /does not accept the token/);
  assert.doesNotMatch(await refusal('two\nlines'), /two/);
  assert.match(await refusal(TOKEN, platform.args.with(1, '99')), /no event 99/);
  platform.sell({ barcodes: [{ barcode: null, status: 'unused' }] });
  assert.match(await refusal(TOKEN), /may not read this event's orders and barcodes/);
  platform.event.is_series_parent = true;
  assert.match(await refusal(TOKEN), /is a series/);
  assert.match(
    (await office.run(['connect', ...platform.args])).stderr,
    /--token-stdin. Copy your private token/,
  );
  assert.match(await office.checkin('list'), /There is nothing/);
});

test('with several organizations, --org says whose the event is', async (t) => {
  const [platform, office] = [await startEventbrite(t), await openOffice(t)];
  for (const name of ['Choir', 'Theatre']) await office.checkin('org', 'add', name);
  await assert.rejects(office.connect(TOKEN, ...platform.args), /--org: Choir, Theatre/);
  await office.connect(TOKEN, ...platform.args, '--org', 'theatre');
  assert.match(await office.checkin('list'), /Theatre .*\n {2}Event {2}Spring Gala/);
});

test('sales, refunds, cancellations, new names and new barcodes reach the door, and add-ons do not', async (t) => {
  const { platform, office, event, phone, sold } = await night(t, 4);
  const [refunded, cancelled, renamed, reissued] = sold;
  platform.change(refunded, { refunded: true });
  platform.change(cancelled, { cancelled: true, barcodes: [] });
  platform.change(renamed, { profile: { name: 'Ada\u001b Lovelace' } });
  const barcodes = [
    { barcode: reissued.code, status: 'refunded' },
    { barcode: '99001', status: 'unused' },
  ];
  platform.change(reissued, { barcodes });
  const later = [platform.sell(), platform.sell({ ticket_class_id: '2' }), { code: '99001' }];

  assert.match(await office.checkin('sync', 'Spring Gala'), /^Tickets: 1 new, \d changed.$/);
  assert.deepEqual(await Promise.all([...sold, ...later].map(({ code }) => phone.show(code))), [
    'refunded',
    'void',
    'admitted',
    'replaced',
    'admitted',
    'unknown',
    'admitted',
  ]);
  assert.equal((await event.ticket(renamed.code)).holderName, 'Ada  Lovelace');
});

test("Eventbrite's own check-in counts once, can be taken back and made again, and leaves ours alone", async (t) => {
  const { platform, event, phone, sold } = await night(t);
  const [theirs, ours] = sold;
  await phone.show(ours.code);
  const standingAfter = async (fields, minute) => {
    platform.change(theirs, { ...fields, changed: `2099-01-01T00:0${minute}:00Z` });
    await event.sync();
    return (await event.ticket(theirs.code)).entries.length;
  };
  assert.equal(await standingAfter({ checked_in: true }, 1), 1);
  assert.equal(await standingAfter({ profile: { name: 'Renamed' } }, 2), 1);
  assert.equal(await standingAfter({ checked_in: false }, 3), 0);
  assert.equal(await standingAfter({ checked_in: true }, 4), 1);
  assert.deepEqual(
    [await phone.show(theirs.code), await phone.show(ours.code)],
    ['duplicate', 'duplicate'],
  );
  assert.ok(platform.calls.every(({ method }) => method === 'GET'));
});

test('a change that Eventbrite does not report is found by the next full read', async (t) => {
  const { event, phone, sold } = await night(t);
  Object.assign(sold[0], { refunded: true, changed: '2001-01-01T00:00:00Z' });
  await event.sync();
  assert.equal((await event.ticket(sold[0].code)).status, 'valid');
  await event.sync({ clock: skippingClock(Date.now() + 2 * HOUR) });
  assert.equal(await phone.show(sold[0].code), 'refunded');
});

test('a code that no door can read is listed, and the rest of its page is taken', async (t) => {
  const { platform, office, event, phone, sold } = await night(t);
  platform.change(sold[0], { barcodes: [{ barcode: '1'.repeat(2000), status: 'unused' }] });
  const next = platform.sell();
  await event.sync();
  assert.match(
    await office.checkin('list'),
    /Refused: 1 ticket left out, as its code is not 1 to 1024/,
  );
  assert.deepEqual(
    [await phone.show(sold[0].code), await phone.show(next.code)],
    ['revoked', 'admitted'],
  );

  platform.change(sold[0], { barcodes: [{ barcode: '123456789', status: 'unused' }] });
  await event.sync();
  assert.equal(await phone.show('123456789'), 'admitted');
  assert.doesNotMatch(await office.checkin('list'), /Refused/);
});

test("an erased guest stays erased, and the organizer's own block stays", async (t) => {
  const { platform, office, event, phone, sold } = await night(t);
  await office.checkin('ticket', 'erase', event.id, sold[0].code, '--yes');
  await office.checkin('ticket', 'set', event.id, sold[1].code, '--status', 'revoked');
  for (const attendee of sold) platform.change(attendee, { profile: { name: 'New Name' } });
  await event.sync();
  assert.deepEqual((await event.tickets()).map(({ holderName }) => holderName).sort(), [
    '',
    'New Name',
  ]);
  assert.equal(await phone.show(sold[1].code), 'revoked');
});

test('disconnecting keeps the tickets, and connecting again carries on with the same event', async (t) => {
  const { platform, office, event, phone, sold } = await night(t);
  await office.checkin('disconnect', event.id);
  await assert.rejects(office.checkin('sync', event.id), /not connected/);
  assert.match(await office.checkin('list'), /Disconnected from Eventbrite/);
  assert.equal(await phone.show(sold[0].code), 'admitted');

  const later = platform.sell();
  assert.equal((await office.connect(TOKEN, ...platform.args)).id, event.id);
  assert.equal((await event.doors()).length, 1);
  assert.deepEqual(
    [await phone.show(sold[0].code), await phone.show(later.code)],
    ['duplicate', 'admitted'],
  );
});

for (const command of [['disconnect'], ['event', 'delete', '--yes']]) {
  test(`"${command.join(' ')}" leaves the token in no file`, SQLITE_ONLY, async (t) => {
    const { office, event } = await night(t);
    const hasToken = () =>
      readdirSync(office.dir).some((file) => readFileSync(join(office.dir, file)).includes(TOKEN));
    await office.checkin(...command, event.id);
    assert.equal(hasToken(), false);
  });
}
