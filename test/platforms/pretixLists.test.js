import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { client, HOUR, iso } from '../server/harness.js';
import { openShop } from './pretix/shop.js';
import { describeWithPretix, TOKEN } from './pretix/suite.js';
import { openOffice } from './support.js';

const DAY = 24 * HOUR;

describeWithPretix('lists, series and organizers', ({ pretix, night }) => {
  test('attention, answers, add-ons, a company and an open question reach the card', async (t) => {
    const { shop, event, phone } = await night(t);
    const ask = async (en, more) =>
      (
        await shop.api('POST', 'questions/', {
          question: { en },
          identifier: en.slice(0, 3),
          type: 'S',
          required: false,
          items: [shop.regular, shop.vip],
          ...more,
        })
      ).id;
    const diet = await ask('Diet', { show_during_checkin: true });
    const secret = await ask('Phone');
    await ask('Seen the ID?', { ask_during_checkin: true, items: [shop.vip] });
    const flagged = await shop.addProduct('Reduced', { checkin_attention: true });
    const { id: item, variations } = await shop.api('POST', 'items/', {
      name: { en: 'Camping' },
      default_price: '10',
      admission: true,
      variations: [
        { value: { en: 'Van' }, checkin_attention: true, checkin_text: 'Hand out a sticker' },
      ],
    });
    const answers = [
      { question: diet, answer: 'Vegan', options: [] },
      { question: secret, answer: '555', options: [] },
    ];
    const [plain] = await shop.sell(
      [
        { positionid: 1, attendee_name: 'Ada', answers },
        { positionid: 2, addon_to: 1, item: shop.shirt },
      ],
      { invoice_address: { is_business: true, company: 'Acme Ltd' } },
    );
    const others = await shop.sell([
      { item: shop.vip },
      { item: flagged },
      { item, variation: variations[0].id },
    ]);
    const [byOrder] = await shop.sell([{}], { checkin_attention: true, checkin_text: 'Press' });
    await event.sync();

    const cards = [];
    for (const { secret } of [plain, ...others, byOrder]) {
      const { outcome, attention, ticket } = (await phone.validate(secret)).body;
      cards.push([outcome, attention, ticket.note]);
    }
    assert.deepEqual(cards, [
      ['admitted', undefined, 'Diet: Vegan\n+ T-shirt\nAcme Ltd'],
      ['admitted', true, 'Seen the ID?'],
      ['admitted', true, undefined],
      ['admitted', true, 'Van\nHand out a sticker'],
      ['admitted', true, 'Press'],
    ]);
    assert.equal((await event.ticket(plain.secret)).buyerName, 'Acme Ltd');
  });

  test('wristbands that appear in mid-event are refused and named, until the organizer says --yes', async (t) => {
    const { shop, office, relay, event, phone, sold } = await night(t);
    await shop.api('PATCH', `items/${shop.regular}/`, {
      media_policy: 'new',
      media_type: 'barcode',
    });
    await event.sync();
    assert.equal(await phone.show(sold[0].secret), 'rule');
    assert.match(await office.checkin('list'), /"Entrance" has tickets .* wristband.*refuses them/);
    assert.deepEqual((await phone.sessions()).body[0].session.policy.limits, ['wristbands']);

    const again = await office.connect(
      TOKEN,
      'pretix',
      shop.address.replace(pretix.url, relay.url),
      '--yes',
    );
    assert.match(again.report, /admits them as they are/);
    assert.equal(await phone.show(sold[0].secret), 'admitted');
  });

  test('a shop in test mode says why it has no tickets', async (t) => {
    const [shop, office] = [await openShop(pretix.url, { testmode: true }), await openOffice(t)];
    await shop.sell([{}], { testmode: true });
    const { report } = await office.connect(TOKEN, 'pretix', shop.address);
    assert.match(report, /Tickets: 0.*test mode/s);
  });

  test("the main exit counts on today's list, so the guest can return", async (t) => {
    const { shop, office, event, sold } = await night(t);
    const [{ secret }] = sold;
    const today = await shop.addList('Day 2');
    await shop.scan(secret, shop.list, { datetime: iso(Date.now() - DAY - HOUR) });
    await event.sync();
    await office.checkin('session', 'add', event.id, 'Way out', '--exit');
    const [door, exit] = [await event.phone('Day 2'), await event.phone('Way out')];
    for (const phone of [door, exit, door]) assert.equal(await phone.show(secret), 'admitted');
    await event.sync();
    assert.deepEqual(
      (await shop.checkins(sold[0])).slice(1).map(({ list, type }) => [list, type]),
      [
        [today, 'entry'],
        [today, 'exit'],
        [today, 'entry'],
      ],
    );
  });

  test("a green of ours that doubles pretix's own is a conflict, until that one is deleted", async (t) => {
    const { shop, event, phone, sold } = await night(t, 3);
    await shop.scan(sold[0].secret, shop.list, { nonce: 'first' });
    for (const { secret } of sold) assert.equal(await phone.show(secret), 'admitted');
    await shop.scan(sold[1].secret, shop.list);
    await event.sync();
    const conflicts = async () =>
      (await event.scans())
        .filter(({ conflict }) => conflict)
        .map(({ code }) => code)
        .sort();
    assert.deepEqual(await conflicts(), [sold[0].secret, sold[1].secret].sort());
    await shop.annul('first', shop.list);
    await event.sync();
    assert.deepEqual(await conflicts(), [sold[1].secret]);

    // A further one, as from a pretixSCAN that was offline, raises the settled green again.
    await shop.scan(sold[0].secret, shop.list, { force: true });
    await event.sync();
    assert.deepEqual(await conflicts(), [sold[0].secret, sold[1].secret].sort());
  });

  test("the seller's copy is a conflict, also when it is shown before we hear of the resale", async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 2);
    const fresh = [];
    for (const { id } of sold)
      fresh.push(await shop.api('POST', `orderpositions/${id}/regenerate_secrets/`));
    await setTimeout(5);
    assert.equal(await phone.show(sold[0].secret), 'admitted');
    const offline = phone.scan(sold[1].secret, { outcome: 'provisional' });
    await event.sync();
    await phone.upload(offline);
    await event.sync();

    assert.deepEqual(
      (await event.scans()).map(({ code, reason, conflict }) => [code, reason, conflict]).sort(),
      sold.map(({ secret }) => [secret, 'replaced', 'let_in']).sort(),
    );
    assert.match(
      await office.checkin('list'),
      /2 check-ins not recorded there, as its code had been replaced/,
    );
    for (const { secret } of fresh) assert.equal(await phone.show(secret), 'admitted');
  });

  test('a whole series follows its dates as they are added, moved and deleted', async (t) => {
    const [shop, office] = [
      await openShop(pretix.url, { has_subevents: true, timezone: 'Europe/Berlin' }),
      await openOffice(t),
    ];
    await shop.api('DELETE', `checkinlists/${shop.list}/`);
    async function addShow(at) {
      const subevent = await shop.addDate(at);
      await shop.addList('Stalls', { subevent });
      await shop.addQuota({ subevent });
      return subevent;
    }
    await addShow(Date.now() - 30 * DAY);
    const [far, farther] = [
      await addShow(Date.parse('2099-06-12T17:30Z')),
      await addShow(Date.parse('2099-06-13T17:30Z')),
    ];
    const [moving] = await shop.sell([{ subevent: far }]);
    const series = await office.connect(TOKEN, 'pretix', shop.address);
    assert.match(series.report, /Events: "Hamlet 2099-06-12 19:30", "Hamlet 2099-06-13 19:30"\./);
    const link = await office.checkin(
      'invite',
      '--all-events',
      '--url',
      'https://doors.example.org',
    );
    const invite = new URL(link).hash.split('=')[1];
    const { token } = (
      await client(office.url).call('POST', '/auth/invite', { invite, displayName: 'Vi' })
    ).body;
    const rows = async () => (await client(office.url, { token }).sessions()).body;
    assert.deepEqual(
      (await rows()).map(({ event }) => event.name),
      ['Hamlet 2099-06-12 19:30'],
    );

    const tonight = await addShow(Date.now());
    const [ada] = await shop.sell([{ subevent: tonight }]);
    await shop.api('PATCH', `orderpositions/${moving.id}/`, { subevent: tonight });
    await series.sync({ isThorough: false });
    const [{ session }, ...rest] = await rows();
    assert.deepEqual(rest, []);
    for (const { secret } of [ada, moving]) {
      const { body } = await client(office.url, { token, sessionId: session.id }).validate(secret);
      assert.equal(body.outcome, 'admitted');
    }
    assert.equal((await series.ticket(moving.secret)).status, 'void');

    await shop.api('PATCH', `subevents/${far}/`, { date_from: '2099-07-01T18:00Z' });
    await shop.api('DELETE', `subevents/${farther}/`);
    await office.checkin('sync', shop.address);
    const listed = await office.checkin('list');
    assert.match(listed, /Hamlet 2099-07-01 20:00/);
    assert.doesNotMatch(listed, /2099-06/);
    assert.equal((await shop.checkins(ada)).length, 1);
    const alone = await office.tryConnect(TOKEN, 'pretix', shop.address, '--date', '2099-07-01');
    assert.match(alone.stderr, /comes with its series/);
  });

  test("a guest of a series is erased from their date's event and from the season's", async (t) => {
    const [shop, office] = [
      await openShop(pretix.url, { has_subevents: true }),
      await openOffice(t),
    ];
    const subevent = await shop.addDate(Date.now());
    const [{ secret }] = await shop.sell([{ subevent, attendee_name: 'Ada' }]);
    const { events } = await office.connect(TOKEN, 'pretix', shop.address);
    const names = () =>
      Promise.all(events.map(async (one) => (await one.ticket(secret)).holderName));
    assert.deepEqual(await names(), ['Ada', 'Ada']);
    await eraseTicket(office.db, { eventId: events[0].id, code: secret }, Date.now());
    await events[0].sync({ readsAll: true });
    assert.deepEqual(await names(), ['', '']);
  });

  test("an organizer's address follows its events as they are added and deleted", async (t) => {
    const [first, office] = [await openShop(pretix.url), await openOffice(t)];
    const past = await openShop(pretix.url, {
      date_from: iso(Date.now() - 30 * DAY),
      date_to: null,
    });
    const address = `${pretix.url}/control/organizer/hall/`;
    await office.connect(TOKEN, 'pretix', address);
    const added = await openShop(pretix.url);
    await added.sell();
    await first.api('DELETE', '');
    assert.match(await office.checkin('list'), new RegExp(first.slug));

    assert.match(await office.checkin('sync', address), /Tickets: 1 new/);
    const listed = await office.checkin('list');
    assert.match(listed, new RegExp(added.slug));
    assert.doesNotMatch(listed, new RegExp(`${first.slug}|${past.slug}`));
    await office.checkin('disconnect', address);
    assert.doesNotMatch(await office.checkin('list'), /Connected to/);
  });
});
