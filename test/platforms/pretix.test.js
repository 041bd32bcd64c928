import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { updateConnection } from '../../server/db/platforms.js';
import { client, HOUR, iso, MINUTE } from '../server/harness.js';
import { makeTempDir } from '../support/server.js';
import { NEEDS_PRETIX, startPretix } from './pretix/server.js';
import { openShop } from './pretix/shop.js';
import { eventually, openOffice, startRelay } from './support.js';

const TOKEN = 'door-token';
const isRedeem = ({ url }) => url.pathname.endsWith('/redeem/');
const passages = (checkins) => checkins.map(({ type, datetime }) => [type, Date.parse(datetime)]);

describe('with a real pretix', NEEDS_PRETIX, () => {
  let pretix;
  before(async () => (pretix = await startPretix()));
  after(() => pretix.stop());

  /** An event with some tickets, connected through a relay, and a phone at its door. */
  async function night(t, size = 1) {
    const [shop, office] = await Promise.all([openShop(pretix.url), openOffice(t)]);
    const relay = await startRelay(t, pretix.url);
    const sold = await shop.sell(Array(size).fill({}));
    const event = await office.connect(
      TOKEN,
      'pretix',
      shop.address.replace(pretix.url, relay.url),
    );
    return { shop, office, relay, sold, event, phone: await event.phone('Entrance') };
  }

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
      [TOKEN, `${pretix.url}/control/`, /names no event/],
    ]) {
      const { status, stderr } = await office.tryConnect(token, 'pretix', address);
      assert.equal(status, 1);
      assert.match(stderr, cause);
    }
    assert.match(await office.checkin('list'), /There is nothing/);
    assert.equal((await shop.api('GET', 'checkins/')).count, 0);
  });

  test('a series needs its date, and other dates never get in', async (t) => {
    const [shop, office] = [
      await openShop(pretix.url, { has_subevents: true }),
      await openOffice(t),
    ];
    const addDate = async (name, at) =>
      (
        await shop.api('POST', 'subevents/', {
          name: { en: name },
          date_from: iso(at),
          active: true,
          meta_data: {},
        })
      ).id;
    const [tonight, later] = [
      await addDate('Tonight', Date.now()),
      await addDate('Later', Date.parse('2099-06-12T17:30Z')),
    ];
    await shop.addQuota({ subevent: later });
    await shop.addList('Later only', { subevent: later });
    const [stays, moves, other] = await shop.sell([
      { subevent: tonight },
      { subevent: tonight },
      { subevent: later },
    ]);

    const refused = await office.tryConnect(TOKEN, 'pretix', shop.address);
    assert.match(refused.stderr, /is a series. Choose one with --date: .*2099-06-12T19:30/);
    assert.match(await office.checkin('list'), /There is nothing/);

    const event = await office.connect(
      TOKEN,
      'pretix',
      `${pretix.url}/hall/${shop.slug}/${tonight}/`,
    );
    assert.deepEqual(
      (await event.doors()).map((door) => door.doorLabel),
      ['Entrance'],
    );
    await office.checkin('disconnect', event.id);
    await shop.api('PATCH', `orderpositions/${moves.id}/`, { subevent: later });
    await office.connect(TOKEN, 'pretix', shop.address, '--date', String(tonight));
    const phone = await event.phone('Entrance');
    assert.equal(await phone.show(stays.secret), 'admitted');
    assert.equal(await phone.show(moves.secret), 'void');
    assert.equal(await phone.show(other.secret), 'unknown');

    const second = await office.connect(TOKEN, 'pretix', shop.address, '--date', '2099-06-12');
    assert.equal((await second.tickets()).length, 2);
  });

  test('each list becomes a door with its products and re-entry, and one with rules only with --yes', async (t) => {
    const [shop, office] = [await openShop(pretix.url), await openOffice(t)];
    const lounge = await shop.addList('Lounge', {
      limit_products: [shop.vip],
      allow_multiple_entries: true,
    });
    await shop.addList('Timed', { rules: { '<': [{ var: 'entries_number' }, 3] } });
    const survey = await shop.addProduct('Survey');
    await shop.addList('Survey desk', { limit_products: [survey] });
    const [regular, vip] = await shop.sell([{}, { item: shop.vip }]);
    const doorsOf = async (event) =>
      (await event.doors()).map(({ doorLabel, admits, reentry, checkpoint }) => [
        doorLabel,
        admits,
        reentry,
        checkpoint,
      ]);

    const event = await office.connect(TOKEN, 'pretix', shop.address);
    assert.match(event.report, /"Timed" has custom rules.*--yes/);
    assert.deepEqual(await doorsOf(event), [
      ['Entrance', [], false, ''],
      ['Lounge', ['VIP'], true, 'Lounge'],
      ['Survey desk', ['Survey'], false, 'Survey desk'],
    ]);
    await shop.api('POST', 'questions/', {
      question: { en: 'Why?' },
      identifier: 'why',
      type: 'S',
      required: false,
      items: [survey],
      ask_during_checkin: true,
    });
    const again = await office.connect(TOKEN, 'pretix', shop.address, '--yes');
    assert.equal(again.id, event.id);
    assert.equal((await doorsOf(event)).length, 4);
    assert.match(again.report, /"Survey desk" has questions at check-in, which its door ignores/);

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
    assert.deepEqual(await verdicts(), ['unknown', 'unknown', 'void', 'admitted', 'void']);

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

  test('entries, exits and undos go to pretix in order with their true times, and their echoes add nothing', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 2);
    const [ada, bob] = sold;
    await office.checkin('session', 'add', event.id, 'Way out', '--exit');
    const exit = await event.phone('Way out');
    const times = [30, 20, 10].map((minutes) => Date.now() - minutes * MINUTE);
    for (const [index, door] of [phone, exit, phone].entries())
      await door.upload(
        door.scan(ada.secret, { scannedAt: iso(times[index]), outcome: 'provisional' }),
      );
    const mistake = phone.scan(bob.secret);
    await phone.validate(mistake);

    assert.match(await office.checkin('sync', event.id), /4 sent, 0 refused/);
    assert.deepEqual(passages(await shop.checkins(ada)), [
      ['entry', times[0]],
      ['exit', times[1]],
      ['entry', times[2]],
    ]);
    await phone.undo(mistake);
    await event.sync();
    assert.deepEqual(await shop.checkins(bob), []);
    await event.sync();
    assert.equal((await event.ticket(ada.secret)).log.length, 3);
    assert.equal((await event.ticket(bob.secret)).log.length, 1);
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

  test('a green from before a new secret reaches pretix, and spends the new code', async (t) => {
    const { shop, event, phone, sold } = await night(t);
    const { secret } = await shop.api('POST', `orderpositions/${sold[0].id}/regenerate_secrets/`);
    await event.sync();
    await phone.upload(phone.scan(sold[0].secret, { outcome: 'provisional' }));
    await event.sync();
    await event.sync();
    assert.equal((await shop.checkins(sold[0])).length, 1);
    assert.equal((await event.ticket(secret)).log.length, 1);
    assert.deepEqual(
      [await phone.show(sold[0].secret), await phone.show(secret)],
      ['revoked', 'duplicate'],
    );
  });

  test('what pretix refuses is listed, stays on our record, and holds nothing up', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const [cancelled, undoneLate, next] = sold;
    await phone.upload(
      phone.scan(undoneLate.secret, { scannedAt: iso(Date.now() - HOUR), outcome: 'provisional' }),
    );
    await event.sync();
    await phone.show(cancelled.secret);
    await shop.api('DELETE', `orderpositions/${cancelled.id}/`);
    await office.checkin('ticket', 'undo', event.id, undoneLate.secret);
    await phone.show(next.secret);
    await event.sync();
    await event.sync();

    const listed = await office.checkin('list');
    assert.match(
      listed,
      new RegExp(`1 check-in not recorded there, as the ticket is cancelled.*order ${next.order}`),
    );
    assert.match(
      listed,
      /1 undo not recorded there, as pretix takes an undo only within 15 minutes/,
    );
    assert.equal((await event.ticket(cancelled.secret)).entries.length, 1);
    assert.equal((await event.ticket(undoneLate.secret)).entries.length, 0);
    assert.equal((await shop.checkins(next)).length, 1);
  });

  test('an entry reaches pretix although its secret is replaced just as it is sent', async (t) => {
    const { shop, relay, event, phone, sold } = await night(t);
    await phone.show(sold[0].secret);
    relay.intercept = async (call) => {
      if (!isRedeem(call)) return;
      relay.intercept = null;
      await shop.api('POST', `orderpositions/${sold[0].id}/regenerate_secrets/`);
    };
    assert.equal((await event.sync()).sent, 1);
    assert.equal((await shop.checkins(sold[0])).length, 1);
  });

  test('entries and undos wait while the token lacks its right, but not for a deleted list', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const mistake = phone.scan(sold[0].secret);
    await phone.validate(mistake);
    await event.sync();
    for (const act of [() => phone.undo(mistake), () => phone.show(sold[1].secret)]) {
      await updateConnection(office.db, event.id, { token: 'reader-token' });
      await act();
      await assert.rejects(event.sync(), /may not check guests in/);
      await updateConnection(office.db, event.id, { token: TOKEN });
      assert.equal((await event.sync()).sent, 1);
    }
    assert.deepEqual(
      [(await shop.checkins(sold[0])).length, (await shop.checkins(sold[1])).length],
      [0, 1],
    );

    await shop.api('DELETE', `checkinlists/${shop.list}/`);
    await phone.show(sold[2].secret);
    await event.sync({ isThorough: false });
    assert.match(
      await office.checkin('list'),
      /1 check-in not recorded there, as the list is deleted/,
    );
    assert.equal(await phone.show(sold[1].secret), 'duplicate');
  });

  test('a server that is killed in mid-write sends each entry and undo once', async (t) => {
    const { shop, office, relay, event, phone, sold } = await night(t, 4);
    const scans = sold.map(({ secret }) => phone.scan(secret));
    for (const scan of scans) await phone.validate(scan);

    /** Kills a server at its next such call, before or after pretix has acted on it. */
    async function killAt(isWanted, isPassedOn) {
      const starting = office.serve();
      relay.intercept = async (call, passOn) => {
        if (!isWanted(call)) return undefined;
        relay.intercept = null;
        if (isPassedOn) await passOn(call);
        await (await starting).stop('SIGKILL');
        return { isCut: true };
      };
      await (
        await starting
      ).exited;
    }
    await killAt((call) => isRedeem(call) && call.body.nonce === scans[1].scanId, true);
    await phone.undo(scans[0]);
    await killAt((call) => isRedeem(call) && call.body.nonce === scans[2].scanId, false);
    await killAt(({ url }) => url.pathname.endsWith('/annul/'), true);
    await event.sync();
    await event.sync();

    const all = (await shop.api('GET', 'checkins/')).results;
    assert.deepEqual(
      all.map(({ position, successful }) => [position, successful]),
      sold.map(({ id }, index) => [id, index > 0]),
    );
    assert.deepEqual(
      (await event.tickets()).map(({ log }) => log.length),
      [1, 1, 1, 1],
    );
    assert.doesNotMatch(await office.checkin('list'), /Refused|Waiting/);
  });

  test('a pretix that is killed in mid-write gets each entry once, and doors go on meanwhile', async (t) => {
    const { shop, office, relay, event, phone, sold } = await night(t, 12);
    for (const { secret } of sold.slice(0, -1)) await phone.show(secret);
    const server = await office.serve();

    // The kills fall early, midway and late in a call, going by how long the call before took.
    for (const share of [0.3, 0.7, 0.95]) {
      let duration;
      await new Promise((killed) => {
        relay.intercept = async (call, passOn) => {
          if (!isRedeem(call)) return undefined;
          const [start, answer] = [performance.now(), passOn(call)];
          if (duration === undefined)
            return answer.finally(() => (duration = performance.now() - start));
          relay.intercept = () => ({ isCut: true });
          setTimeout(() => pretix.kill().then(killed), duration * share);
          return answer.then(() => ({ isCut: true }));
        };
      });
      if (share === 0.3) assert.equal(await phone.show(sold.at(-1).secret), 'admitted');
      await pretix.start();
      if (share === 0.95) relay.intercept = null;
    }

    await eventually(async () => (await shop.api('GET', 'checkins/')).count >= sold.length);
    await event.sync();
    const all = (await shop.api('GET', 'checkins/')).results;
    assert.deepEqual(
      all.map(({ position }) => position),
      sold.map(({ id }) => id),
    );
    assert.ok(
      (await event.tickets()).every(({ log, entries }) => log.length === 1 && entries.length === 1),
    );
    assert.match(server.output.stderr, /pretix, event \S+ No whole answer came/);
    for (const secret of [TOKEN, sold[0].secret]) assert.ok(!server.output.stderr.includes(secret));
  });

  test('after a restore, scans that phones send again count once on both sides', async (t) => {
    const { shop, office, event, phone, sold } = await night(t, 3);
    const [lost, undone, early] = sold;
    const inBackup = phone.scan(undone.secret);
    await phone.validate(inBackup);
    const folder = makeTempDir();
    await office.checkin('backup', join(folder, 'checkin.db'));

    // This phone's clock is ahead, so the server records an earlier time than it will on the second go.
    const resent = [
      phone.scan(lost.secret, { scannedAt: iso(Date.now() + 2000) }),
      phone.scan(early.secret),
    ];
    for (const scan of resent) await phone.validate(scan);
    await event.sync();
    await phone.undo(inBackup);
    await event.sync();

    const restored = await openOffice(t, folder);
    const again = restored.eventOf(event.id);
    const samePhone = client(restored.url, { token: phone.token, sessionId: phone.sessionId });
    await samePhone.upload({ ...resent[1], outcome: 'admitted' });
    await again.sync();
    await samePhone.upload({ ...resent[0], outcome: 'admitted' });
    await again.sync({ isThorough: false });

    assert.deepEqual(
      await Promise.all(sold.map(async (one) => (await shop.checkins(one)).length)),
      [1, 0, 1],
    );
    const standing = async ({ secret }) => (await again.ticket(secret)).entries.map(({ id }) => id);
    assert.deepEqual(await Promise.all(sold.map(standing)), [
      [resent[0].scanId],
      [],
      [resent[1].scanId],
    ]);
    assert.deepEqual(
      (await again.scans()).filter(({ conflict }) => conflict),
      [],
    );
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
