import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { findConnection, saveAllowances } from '../../server/db/platforms.js';
import { resolveConnection } from '../../server/platforms/connections.js';
import { eventbrite } from '../../server/platforms/eventbrite.js';
import { followPlatforms } from '../../server/platforms/loop.js';
import { HOUR, iso, MINUTE } from '../server/harness.js';
import { startEventbrite, startLittlePretix, TOKEN } from './standIns.js';
import { eventually, openOffice } from './support.js';

const isOrders = ({ url }) => url.pathname.endsWith('/orders/');

/** Runs loops on a clock that only `pass` moves. It returns once they have done what then fell due. */
async function follow(t, office, event, { servers = 1 } = {}) {
  let [time, ticks] = [Date.now(), 0];
  const clock = { now: () => time, sleep: () => (ticks++, setTimeout(2)) };
  const logged = [];
  const stops = Array.from({ length: servers }, () =>
    followPlatforms(office.db, { clock, log: (line) => logged.push(line) }),
  );
  const stop = () => Promise.all(stops.map((stopOne) => stopOne()));
  t.after(stop);
  async function pass(duration) {
    time += duration;
    for (let round = 0; round < 2; round++) {
      const until = ticks + 3 * servers;
      while (ticks < until || (await findConnection(office.db, event.id)).holder)
        await setTimeout(2);
    }
  }
  return { pass, logged, stop };
}

async function night(t, size = 2) {
  const [platform, office] = [await startLittlePretix(t, { size }), await openOffice(t)];
  const event = await office.connect(TOKEN, ...platform.args);
  return { platform, office, event, phone: await event.phone('Entrance') };
}

test('serve follows an event that is connected while it runs, and stops with a call unanswered', async (t) => {
  const [platform, office] = [await startLittlePretix(t, { size: 3 }), await openOffice(t)];
  const server = await office.serve();
  const event = await office.connect(TOKEN, ...platform.args);
  const phone = await event.phone('Entrance');
  await phone.show('secret-0');
  Object.assign(platform.orders[1], { status: 'c', modified: Date.now() });
  await eventually(() => platform.checkins().length === 1);
  await eventually(async () => (await event.ticket('secret-1')).status === 'void');

  await new Promise((asked) => (platform.intercept = () => (asked(), new Promise(() => {}))));
  assert.equal(await phone.show('secret-2'), 'admitted');
  const { status, stderr } = await server.stop();
  assert.equal(status, 0);
  assert.doesNotMatch(stderr, /pretix/);
  assert.equal((await findConnection(office.db, event.id)).holder, null);
});

test('after two minutes with no platform, doors and the list say since when, and then it catches up', async (t) => {
  const { platform, office, event, phone } = await night(t);
  const { heardAt } = await findConnection(office.db, event.id);
  const silentSince = async () => (await phone.sessions()).body[0].platformSilentSince;
  platform.intercept = () => ({ isCut: true });
  const { pass, logged } = await follow(t, office, event);

  await pass(MINUTE);
  assert.equal(await phone.show('secret-0'), 'admitted');
  assert.equal(await silentSince(), undefined);
  await pass(MINUTE);
  assert.equal(await silentSince(), iso(heardAt));
  assert.match(
    await office.checkin('list'),
    /No word from pretix since \d.*\n.*No whole answer.*\n.*Waiting to be sent: 1 check-in/,
  );

  platform.intercept = null;
  await pass(15_000);
  assert.equal(await silentSince(), undefined);
  assert.equal(platform.checkins().length, 1);
  assert.deepEqual(
    logged.map((line) => line.replace(`pretix, event ${event.id}: `, '').slice(0, 15)),
    ['No whole answer', 'It answers agai'],
  );
});

test('the platform is asked seldom until a door is near, and again once all have closed', async (t) => {
  const office = await openOffice(t);
  const platform = await startEventbrite(t, { startsAt: Date.now() + 4 * HOUR });
  const event = await office.connect(TOKEN, ...platform.args);
  const { pass } = await follow(t, office, event);
  async function readsIn(steps, step) {
    const before = platform.calls.length;
    for (let index = 0; index < steps; index++) await pass(step);
    return platform.calls.slice(before).filter(({ url }) => url.searchParams.has('changed_since'))
      .length;
  }
  assert.equal(await readsIn(10, MINUTE), 2);
  await pass(HOUR);
  assert.equal(await readsIn(12, 5000), 6);
  await pass(10 * HOUR);
  assert.equal(await readsIn(12, 10 * MINUTE), 2);
});

test("a past event waits while the account's calls are needed, and is left alone after a week", async (t) => {
  const office = await openOffice(t);
  const platform = await startEventbrite(t, { startsAt: Date.now() - 48 * HOUR });
  const event = await office.connect(TOKEN, ...platform.args);
  const account = eventbrite.accountOf({ api: platform.url }, TOKEN);
  const spent = { account, spentUntil: Date.now() + 2 * HOUR + 20 * MINUTE, pausedUntil: 0 };
  await office.db.transaction((tx) => saveAllowances(tx, [spent]));
  let before = platform.calls.length;
  const { pass } = await follow(t, office, event);
  await pass(2 * HOUR);
  assert.equal(platform.calls.length, before);
  await pass(10 * MINUTE);
  assert.ok(platform.calls.length > before);
  before = platform.calls.length;
  await pass(6 * 24 * HOUR);
  assert.equal(platform.calls.length, before);
});

test("one Eventbrite account's 429 does not stop another's", async (t) => {
  const [office, platform] = [await openOffice(t), await startEventbrite(t)];
  const event = await office.connect(TOKEN, ...platform.args);
  platform.intercept = () => ({ status: 429, headers: { 'retry-after': '3600' } });
  await assert.rejects(event.sync(), /no calls until/);
  platform.intercept = (call, answer) =>
    answer({ ...call, headers: { authorization: `Bearer ${TOKEN}` } });
  assert.equal((await office.tryConnect(TOKEN, ...platform.args)).status, 1);
  assert.equal((await office.tryConnect('ANOTHERTOKEN', ...platform.args)).status, 0);
});

test('an Eventbrite change that appears five minutes late arrives, beside attendees that lack fields', async (t) => {
  const [office, platform] = [await openOffice(t), await startEventbrite(t)];
  const event = await office.connect(TOKEN, ...platform.args);
  platform.sell({ barcodes: undefined, profile: undefined, ticket_class_id: undefined });
  platform.sell({ id: undefined });
  const late = platform.sell({ status: 'Unpaid', changed: iso(Date.now() - 5 * MINUTE) });
  await event.sync({ isThorough: false });
  assert.deepEqual(
    (await event.tickets()).map(({ code }) => code),
    [late.code],
  );
  assert.equal(await (await event.phone('Main door')).show(late.code), 'unpaid');
});

test('with nothing changing, a series of 150 dates costs at most twice the calls of one event', async (t) => {
  const calls = [];
  for (const dates of [0, 150]) {
    const [platform, office] = [await startLittlePretix(t, { size: 0 }), await openOffice(t)];
    platform.event.has_subevents = dates > 0;
    for (let id = 1; id <= dates; id++) {
      platform.dates.push({ id, name: 'Ball', date_from: iso(Date.now() + (id - 1) * 24 * HOUR) });
      platform.lists[id - 1] = { id, name: 'Entrance', all_products: true, subevent: id };
    }
    const event = await office.connect(TOKEN, ...platform.args);
    assert.equal(event.events.length, dates || 1);
    const before = platform.calls.length;
    const { pass, stop } = await follow(t, office, await resolveConnection(office.db, event.id));
    for (let turn = 0; turn < 31; turn++) await pass(2000);
    await stop();
    calls.push(platform.calls.length - before);
  }
  assert.deepEqual(calls, [37, 42]);
});

test('an unknown code reads the sales at once, and no other scan waits for that', async (t) => {
  const { platform, event, phone } = await night(t);
  const sell = (id) =>
    platform.orders.push({
      code: `BOX${id}`,
      status: 'p',
      created: Date.now(),
      modified: Date.now(),
      positions: [{ id, secret: `box-office-${id}`, item: 1, checkins: [] }],
    });
  sell(10);
  assert.equal(await phone.show('box-office-10'), 'admitted');

  sell(11);
  const asked = new Promise((done) => (platform.intercept = () => (done(), new Promise(() => {}))));
  const answers = [];
  const waiting = phone.show('box-office-11').then((answer) => answers.push(answer));
  await asked;
  answers.push(await phone.show('secret-0'));
  await waiting;
  assert.deepEqual(answers, ['admitted', 'unknown']);
  assert.equal((await event.scans()).length, 3);
});

test('unknown codes make no call that the allowance has no room for', async (t) => {
  const { platform, office, phone } = await night(t);
  const account = `${new URL(platform.url).host}/hall`;
  const spent = { account, spentUntil: Date.now() + MINUTE, pausedUntil: 0 };
  await office.db.transaction((tx) => saveAllowances(tx, [spent]));
  const before = platform.calls.length;
  assert.equal(await phone.show('no-such-code'), 'unknown');
  assert.equal(platform.calls.length, before);
});

test('scans that come after closing time are still sent at once', async (t) => {
  const { platform, office, event, phone } = await night(t);
  const scan = phone.scan('secret-0', { outcome: 'provisional' });
  await office.checkin('session', 'set', 'Entrance', '--closes', 'now');
  const { pass } = await follow(t, office, event);
  await pass(2000);
  await phone.upload(scan);
  await pass(2000);
  assert.equal(platform.checkins().length, 1);
});

test('several servers make the calls of one, and never two at a time', async (t) => {
  const { platform, office, event, phone } = await night(t, 10);
  let [open, most] = [0, 0];
  platform.intercept = async () => {
    most = Math.max(most, ++open);
    await setTimeout(5);
    open--;
  };
  const before = platform.calls.filter(isOrders).length;
  const { pass } = await follow(t, office, event, { servers: 3 });
  for (let index = 0; index < 10; index++) {
    await phone.show(`secret-${index}`);
    await pass(2000);
  }
  assert.equal(most, 1);
  assert.equal(platform.calls.filter(isOrders).length - before, 10);
  assert.equal(platform.calls.filter(({ body }) => body.nonce).length, 10);
});

test('an exchange that has lost its turn applies nothing of its old answer', async (t) => {
  const { platform, event, phone } = await night(t);
  platform.orders[0].modified = Date.now();
  let answer;
  const asked = new Promise((done) => {
    platform.intercept = async (call, passOn) => {
      const old = structuredClone(await passOn(call));
      platform.intercept = null;
      done();
      return new Promise((give) => (answer = () => give(old)));
    };
  });
  const stalled = event.sync({ isThorough: false });
  await asked;

  platform.orders[0].status = 'c';
  await event.sync({ clock: { now: () => Date.now() + 20_000, sleep: setTimeout } });
  answer();
  await assert.rejects(stalled, /meanwhile/);
  assert.equal(await phone.show('secret-0'), 'void');
});
