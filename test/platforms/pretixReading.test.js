import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { client, HOUR, iso } from '../server/harness.js';
import { openShop } from './pretix/shop.js';
import { describeWithPretix, TOKEN } from './pretix/suite.js';
import { eventually, openOffice } from './support.js';

describeWithPretix('connecting and reading', ({ pretix, night }) => {
  test('three commands put a volunteer at the door, and pretix shows the guest as checked in', async (t) => {
    const [shop, office] = [await openShop(pretix.url), await openOffice(t)];
    const [ada] = await shop.sell([{ attendee_name: 'Ada Lovelace' }]);

    const { report } = await office.connect(TOKEN, 'pretix', `${shop.address}orders/?status=p`);
    const link = await office.checkin('invite', 'Entrance', '--url', 'https://doors.example.org');
    const { url } = await office.serve();

    assert.match(report, /Tickets: 1, of which 1 valid.\nDoors: "Entrance"./);
    const invite = new URL(link).hash.split('=')[1];
    const { token } = (
      await client(url).call('POST', '/auth/invite', { invite, displayName: 'Vi' })
    ).body;
    const [{ session }] = (await client(url, { token }).sessions()).body;
    const { body } = await client(url, { token, sessionId: session.id }).validate(ada.secret);
    assert.deepEqual([body.outcome, body.ticket.holderName], ['admitted', 'Ada Lovelace']);
    await eventually(async () => (await shop.checkins(ada)).length === 1);
    const listed = await office.checkin('list');
    assert.match(listed, /Organization {2}Town Hall.*Connected to pretix/s);
    assert.ok(!listed.includes(TOKEN));
  });

  test('a wrong address or token is named, and nothing is made', async (t) => {
    const [shop, office] = [await openShop(pretix.url), await openOffice(t)];
    for (const [token, address, cause] of [
      ['no-such-token', shop.address, /does not accept the token/],
      ['scanner-token', shop.address, /may not read orders.*View all and check-in/],
      ['reader-token', shop.address, /may not check guests in/],
      [TOKEN, `${pretix.url}/hall/other/`, /no event "other"/],
      [TOKEN, `${pretix.url}/other/`, /no organizer "other"/],
      [TOKEN, `${pretix.url}/control/`, /names no event/],
    ]) {
      const { status, stderr } = await office.tryConnect(token, 'pretix', address);
      assert.equal(status, 1);
      assert.match(stderr, cause);
    }
    assert.match(await office.checkin('list'), /There is nothing/);
    assert.equal((await shop.api('GET', 'checkins/')).count, 0);
  });

  test('a date that is connected alone admits other dates only at a list for all dates', async (t) => {
    const [shop, office] = [
      await openShop(pretix.url, { has_subevents: true, timezone: 'Europe/Berlin' }),
      await openOffice(t),
    ];
    const tonight = await shop.addDate(Date.now());
    const later = await shop.addDate(Date.parse('2099-06-12T17:30Z'));
    await shop.api('PATCH', `checkinlists/${shop.list}/`, { subevent: tonight });
    await shop.addQuota({ subevent: later });
    await shop.addList('Later only', { subevent: later });
    await shop.addList('Season', { limit_products: [shop.vip] });
    const [stays, moves, other, pass] = await shop.sell([
      { subevent: tonight },
      { subevent: tonight },
      { subevent: later },
      { subevent: later, item: shop.vip },
    ]);

    const refused = await office.tryConnect(TOKEN, 'pretix', shop.address, '--date', '2001-01-01');
    assert.match(refused.stderr, /no such date. Choose one with --date: .*2099-06-12T19:30/);
    assert.match(await office.checkin('list'), /There is nothing/);

    const event = await office.connect(
      TOKEN,
      'pretix',
      `${pretix.url}/hall/${shop.slug}/${tonight}/`,
    );
    assert.deepEqual(
      (await event.doors()).map((door) => door.doorLabel),
      ['Entrance', 'Season'],
    );
    await office.checkin('disconnect', event.id);
    await shop.api('PATCH', `orderpositions/${moves.id}/`, { subevent: later });
    await office.connect(TOKEN, 'pretix', shop.address, '--date', String(tonight));
    const phone = await event.phone('Entrance');
    assert.equal(await phone.show(stays.secret), 'admitted');
    assert.equal(await phone.show(moves.secret), 'void');
    assert.equal(await phone.show(other.secret), 'unknown');
    assert.equal(await phone.show(pass.secret), 'wrong_event');
    assert.equal(await (await event.phone('Season')).show(pass.secret), 'admitted');

    const second = await office.connect(TOKEN, 'pretix', shop.address, '--date', '2099-06-12');
    assert.equal((await second.tickets()).length, 3);
  });

  test('each list becomes a door with its products and re-entry', async (t) => {
    const [shop, office] = [await openShop(pretix.url), await openOffice(t)];
    const lounge = await shop.addList('Lounge', {
      limit_products: [shop.vip],
      allow_multiple_entries: true,
    });
    const [regular, vip] = await shop.sell([{}, { item: shop.vip }]);
    const event = await office.connect(TOKEN, 'pretix', shop.address);
    assert.deepEqual(
      (await event.doors()).map((door) => [
        door.doorLabel,
        door.admits,
        door.reentry,
        door.checkpoint,
      ]),
      [
        ['Entrance', [], false, ''],
        ['Lounge', ['VIP'], true, 'Lounge'],
      ],
    );

    const phone = await event.phone('Lounge');
    assert.equal(await phone.show(regular.secret), 'wrong_door');
    assert.deepEqual(
      [await phone.show(vip.secret), await phone.show(vip.secret)],
      ['admitted', 'admitted'],
    );
    await shop.api('PATCH', `checkinlists/${lounge}/`, {
      limit_products: [shop.vip, shop.regular],
    });
    await event.sync();
    assert.deepEqual(
      (await shop.checkins(vip)).map(({ list }) => list),
      [lounge, lounge],
    );
    assert.equal(await phone.show(regular.secret), 'admitted');
  });

  test('merchandise, test orders and unpaid orders never get in', async (t) => {
    const { shop, event, phone } = await night(t);
    const [shirt] = await shop.sell([{ item: shop.shirt }]);
    const [trial] = await shop.sell([{}], { testmode: true });
    const [unpaid] = await shop.sell([{}], { status: 'n' });
    const [trusted] = await shop.sell([{}], { status: 'n', valid_if_pending: true });
    const [unapproved] = await shop.sell([{}], {
      status: 'n',
      valid_if_pending: true,
      require_approval: true,
    });
    await event.sync();
    const verdicts = () =>
      Promise.all(
        [shirt, trial, unpaid, trusted, unapproved].map(({ secret }) => phone.show(secret)),
      );
    assert.deepEqual(await verdicts(), ['unknown', 'unknown', 'unpaid', 'admitted', 'unpaid']);

    await shop.addList('Shirt desk', { limit_products: [shop.shirt] });
    await event.sync();
    assert.equal(await phone.show(shirt.secret), 'wrong_door');
    assert.equal(await (await event.phone('Shirt desk')).show(shirt.secret), 'admitted');
  });

  test('codes of any length work, and names, new products and validity times arrive', async (t) => {
    const { shop, event, phone, sold } = await night(t);
    const item = await shop.addProduct('Late release');
    const [long, short, early] = await shop.sell(
      [
        { secret: 'aB+/='.repeat(40), item },
        { secret: 'x7' },
        { valid_from: iso(Date.now() + HOUR) },
      ],
      { invoice_address: { name: 'Bea Buyer' } },
    );
    await shop.api('PATCH', `orderpositions/${sold[0].id}/`, { attendee_name: 'N'.repeat(250) });
    await event.sync({ isThorough: false });

    assert.deepEqual(
      await Promise.all([long, short, early].map(({ secret }) => phone.show(secret))),
      ['admitted', 'admitted', 'not_yet_valid'],
    );
    const { ticketType, buyerName, order } = await event.ticket(long.secret);
    assert.deepEqual([ticketType, buyerName, order], ['Late release', 'Bea Buyer', long.order]);
    assert.equal((await event.ticket(sold[0].secret)).holderName, `${'N'.repeat(199)}…`);
    await event.sync();
    assert.equal((await shop.checkins(long)).length, 1);
  });

  test("a revert in the back office undoes pretix's check-ins and ours", async (t) => {
    const { shop, event, phone, sold } = await night(t, 2);
    await shop.scan(sold[0].secret, shop.list);
    await phone.show(sold[1].secret);
    await event.sync();
    assert.equal(await phone.show(sold[0].secret), 'duplicate');

    for (const position of sold) await shop.revert(position, shop.list);
    await event.sync();
    for (const { secret } of sold) assert.equal(await phone.show(secret), 'admitted');
  });

  test('orders that pretix stamped long before their commit all arrive', async (t) => {
    const { shop, event } = await night(t);
    const [late] = await shop.sell();
    await pretix.backdate(late.order);
    await event.sync();
    assert.equal((await event.ticket(late.secret)).status, 'valid');
  });

  test('a check-in that pretix annuls is undone here', async (t) => {
    const { shop, event, phone, sold } = await night(t);
    const nonce = randomUUID();
    await shop.scan(sold[0].secret, shop.list, { nonce });
    await event.sync();
    await shop.annul(nonce, shop.list);
    await event.sync();
    assert.deepEqual(
      (await event.ticket(sold[0].secret)).log.map(({ undoneAt }) => undoneAt !== null),
      [true],
    );
    assert.equal(await phone.show(sold[0].secret), 'admitted');
  });
});
