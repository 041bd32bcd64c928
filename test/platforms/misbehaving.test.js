import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../server/platforms/client.js';
import { eventbrite } from '../../server/platforms/eventbrite.js';
import { exchange } from '../../server/platforms/exchange.js';
import { pretix } from '../../server/platforms/pretix/index.js';
import { HOUR, MINUTE } from '../server/harness.js';
import { startEventbrite, startLittlePretix, TOKEN } from './standIns.js';
import { openOffice, skippingClock, startLoopback } from './support.js';

const isOrders = ({ url }) => url.pathname.endsWith('/orders/');
const isRedeem = ({ body }) => Boolean(body.secret);

async function night(t, size = 2) {
  const clock = skippingClock();
  const platform = await startLittlePretix(t, { size, now: clock.now });
  const office = await openOffice(t);
  const event = await office.connect(TOKEN, ...platform.args);
  clock.time = Date.now();
  const sync = (options) => event.sync({ clock, ...options });
  const cancel = (index) =>
    Object.assign(platform.orders[index], { status: 'c', modified: clock.time });
  return { platform, office, event, clock, sync, cancel, phone: await event.phone('Entrance') };
}

test('plain HTTP to another machine is refused before any call', () => {
  assert.throws(
    () => pretix.locate('http://tickets.example.org/hall/ball/', {}),
    /only sent over https/,
  );
  assert.throws(
    () => eventbrite.locate('4242', { api: 'http://api.example.org/v3' }),
    /only sent over https/,
  );
  assert.equal(
    pretix.locate('tickets.example.org/hall/ball', {}).api,
    'https://tickets.example.org/api/v1/organizers/',
  );
});

test('the token follows neither a next link nor a redirect', async (t) => {
  const elsewhere = await startLoopback(t, () => ({}));
  const [platform, office] = [await startLittlePretix(t, { size: 120 }), await openOffice(t)];
  platform.nextOrigin = elsewhere.url;
  const event = await office.connect(TOKEN, ...platform.args);
  assert.equal((await event.tickets()).length, 120);

  platform.intercept = () => ({ status: 307, headers: { location: elsewhere.url } });
  await assert.rejects(event.sync(), /redirects to another address, where the token is not sent/);
  assert.deepEqual(elsewhere.calls, []);
});

test('an empty, refused or cut-short answer voids no ticket and loses no change', async (t) => {
  const { platform, event, clock, sync, cancel, phone } = await night(t, 3);
  await phone.show('secret-1');
  await sync();
  cancel(0);
  const edited = (edit) => async (call, passOn) => {
    const reply = structuredClone(await passOn(call));
    edit(reply.body);
    return reply;
  };
  for (const [misbehave, cause] of [
    [() => ({ status: 500 }), /status 500/],
    [() => ({ status: 401 }), /does not accept the token/],
    [() => ({ status: 403 }), /lacks a right/],
    [() => ({ raw: '' }), /cut short/],
    [() => ({ raw: '<h1>Sign in to the hotel Wi-Fi</h1>' }), /cut short/],
    [() => ({ body: {} }), /cut short/],
    [async (call, passOn) => ({ ...(await passOn(call)), isCut: true }), /No whole answer/],
    [edited((body) => body.results.pop()), /cut short/],
    [edited((body) => Object.assign(body, { results: [], next: 'more' })), /cut short/],
    [edited((body) => delete body.results[0].status), /cut short/],
    [edited((body) => delete body.results.at(-1).positions[0].checkins), /cut short/],
  ]) {
    clock.time += MINUTE;
    platform.intercept = (call, passOn) => (isOrders(call) ? misbehave(call, passOn) : undefined);
    await assert.rejects(sync(), cause);
    assert.deepEqual(
      (await event.tickets()).map(({ status, entries }) => [status, entries.length]),
      [
        ['valid', 0],
        ['valid', 1],
        ['valid', 0],
      ],
    );
  }
  platform.intercept = null;
  await sync({ isThorough: false });
  assert.equal(await phone.show('secret-0'), 'void');
});

test('answers that are well formed but empty change nothing, and what they hid is found a minute on', async (t) => {
  const { platform, event, clock, sync, cancel, phone } = await night(t);
  await phone.show('secret-1');
  await sync();
  cancel(0);
  clock.time += 10_000;
  platform.intercept = async (call, passOn) => {
    const reply = await passOn(call);
    return reply.body.results ? { ...reply, body: { count: 0, next: null, results: [] } } : reply;
  };
  await sync();
  assert.deepEqual(
    (await event.tickets()).map(({ status }) => status),
    ['valid', 'valid'],
  );

  platform.intercept = null;
  clock.time += MINUTE;
  await sync({ isThorough: undefined });
  assert.deepEqual(
    [await phone.show('secret-0'), await phone.show('secret-1')],
    ['void', 'duplicate'],
  );
  assert.equal((await event.doors()).length, 1);
});

test('a change that the platform is slow to commit is found a minute on', async (t) => {
  const { platform, office, event, clock, phone } = await night(t);
  const turn = (after) => ((clock.time += after), exchange(office.db, event.id, { clock }));
  const began = clock.time + 10_000;
  await turn(40_000);
  Object.assign(platform.orders[0], { status: 'c', modified: began });
  await turn(2000);
  assert.equal((await event.ticket('secret-0')).status, 'valid');
  await turn(MINUTE);
  assert.equal(await phone.show('secret-0'), 'void');
});

for (const finder of ['the count', 'sync']) {
  test(`an import that commits later than any look-back is found by ${finder}`, async (t) => {
    const { platform, office, event, clock, cancel } = await night(t);
    const turn = (after) => ((clock.time += after), exchange(office.db, event.id, { clock }));
    const stamped = clock.time + 1000;
    for (let minute = 0; minute < 5; minute++) await turn(MINUTE);
    if (finder === 'sync') {
      cancel(0).modified = stamped;
      assert.match(await office.checkin('sync', event.id), /0 new, 1 changed/);
      return;
    }
    const positions = [{ id: 9, secret: 'imported', item: 1, subevent: null, checkins: [] }];
    platform.orders.push({
      code: 'LATE',
      status: 'p',
      created: stamped,
      modified: stamped,
      positions,
    });
    await turn(MINUTE);
    assert.equal((await event.ticket('imported')).status, 'valid');
  });
}

test('a first pull that is cut short says so, and is finished from where it stopped', async (t) => {
  const [platform, office] = [await startLittlePretix(t, { size: 120 }), await openOffice(t)];
  platform.intercept = ({ url }) =>
    url.searchParams.get('page') === '3' ? { isCut: true } : undefined;
  await assert.rejects(office.connect(TOKEN, ...platform.args), /stopped part-way.*Run this again/);
  assert.match(await office.checkin('list'), /Not all tickets have been read yet/);
  platform.intercept = null;
  assert.match(await office.checkin('sync', 'Ball'), /Tickets: 20 new, 0 changed/);
});

test('an order that is deleted between two pages hides no other', async (t) => {
  const [platform, office] = [await startLittlePretix(t, { size: 120 }), await openOffice(t)];
  platform.orders[0].testmode = true;
  platform.intercept = ({ url }) => {
    if (url.searchParams.get('page') === '2' && platform.orders[0].testmode)
      platform.orders.shift();
  };
  const event = await office.connect(TOKEN, ...platform.args);
  assert.equal((await event.tickets()).length, 119);
});

async function twoScans(t) {
  const all = await night(t);
  const scans = ['secret-1', 'secret-0'].map((code) => all.phone.scan(code));
  for (const scan of scans) await all.phone.validate(scan);
  const nonces = () => all.platform.calls.filter(isRedeem).map(({ body }) => body.nonce);
  return { ...all, nonces, ids: scans.map(({ scanId }) => scanId) };
}

test('a write with no clear answer is sent again, in its place', async (t) => {
  for (const misbehave of [
    () => ({ status: 502 }),
    () => ({ body: {} }),
    () => ({ status: 404, raw: 'Not Found' }),
    async (call, passOn) => ({ ...(await passOn(call)), isCut: true }),
  ]) {
    const { platform, sync, nonces, ids } = await twoScans(t);
    platform.intercept = (call, passOn) =>
      isRedeem(call) && nonces().length <= 2 ? misbehave(call, passOn) : undefined;
    await sync();
    assert.deepEqual(nonces(), [...Array(3).fill(ids[0]), ids[1]]);
    assert.equal(platform.checkins().length, 2);
  }
});

test('entries keep their places while the token or the whole platform is failing', async (t) => {
  const { platform, office, sync, nonces, ids } = await twoScans(t);
  platform.intercept = () => (nonces().length > 0 ? { status: 500 } : undefined);
  await assert.rejects(sync(), /status 500/);
  platform.intercept = (call) => (isRedeem(call) ? { status: 403 } : undefined);
  await assert.rejects(sync());
  assert.match(
    await office.checkin('list'),
    /The token lacks a right.*\n.*Waiting to be sent: 2 check-ins/,
  );
  platform.intercept = null;
  await sync();
  assert.deepEqual(nonces(), [...Array(5).fill(ids[0]), ids[1]]);
});

test('an entry that keeps failing is set aside and named, and is tried again later', async (t) => {
  const { platform, office, event, clock, sync, nonces, ids } = await twoScans(t);
  platform.intercept = ({ body }) => (body.nonce === ids[0] ? { status: 500 } : undefined);
  await sync();
  assert.deepEqual(
    platform.checkins().map(({ nonce }) => nonce),
    [ids[1]],
  );
  assert.match(await office.checkin('list'), /1 check-in not recorded.*set aside.*order ORDER1/);

  const after = (time) => ((clock.time += time), exchange(office.db, event.id, { clock }));
  for (const wait of [2000, MINUTE, MINUTE]) await after(wait);
  assert.equal(nonces().length, 5);
  assert.equal((await event.ticket('secret-1')).entries.length, 1);
  platform.intercept = null;
  await after(MINUTE);
  assert.equal(platform.checkins().length, 2);
  assert.doesNotMatch(await office.checkin('list'), /set aside/);
});

test('an undo that an old pretix cannot take is listed', async (t) => {
  const { office, sync, phone } = await night(t);
  const scan = phone.scan('secret-0');
  await phone.validate(scan);
  await sync();
  await phone.undo(scan);
  await sync();
  assert.match(
    await office.checkin('list'),
    /1 undo not recorded there, as this pretix is too old.*\(order ORDER0\)/,
  );
});

test('a short Retry-After is waited out, and a long one stops all calls until it has passed', async (t) => {
  const { platform, office, event, clock, sync } = await night(t);
  const times = [];
  const refuseOnce = (retryAfter) => {
    times.length = 0;
    platform.intercept = () =>
      times.push(clock.time) === 1
        ? { status: 429, headers: { 'retry-after': retryAfter } }
        : undefined;
  };
  refuseOnce('30');
  await sync();
  assert.equal(times[1] - times[0], 30_000);

  const until = Math.ceil((clock.time + HOUR) / 1000) * 1000;
  refuseOnce(new Date(until).toUTCString());
  await assert.rejects(sync(), /asked for no calls until/);
  await assert.rejects(office.checkin('sync', event.id), /asked for no calls until/);
  assert.equal(times.length, 1);
  clock.time = until - 1000;
  await sync();
  assert.equal(times[1], until);
});

for (const [adapter, address, half, window] of [
  [pretix, 'https://pretix.eu/hall/ball/', 180, MINUTE],
  [eventbrite, '4242', 1000, HOUR],
]) {
  test(`all calls for one ${adapter.title} account stay within half of its allowance`, async (t) => {
    const [clock, times, { db }] = [skippingClock(), [], await openOffice(t)];
    const { url } = await startLoopback(t, () => (times.push(clock.time), {}));
    const place = { ...adapter.locate(address, {}), api: `${url}/` };
    const clients = [1, 2].map(() => createClient(db, adapter, { place, token: TOKEN, clock }));
    for (let call = 0; call < half + 50; call++) await clients[call % 2].call('');
    assert.ok(times.slice(half).every((time, index) => time - times[index] >= window));
    assert.ok(times[half - 1] - times[0] <= window * 1.01, 'It uses what it may.');
  });
}

test('a long queue of entries does not hold up the reading of changes', async (t) => {
  const { platform, office, event, clock, cancel, phone } = await night(t, 40);
  for (let index = 1; index < 40; index++) await phone.show(`secret-${index}`);
  platform.intercept = () => void (clock.time += 400);
  await exchange(office.db, event.id, { clock });
  cancel(0);
  await exchange(office.db, event.id, { clock });
  assert.equal(await phone.show('secret-0'), 'void');
  assert.ok(platform.checkins().length > 0 && platform.checkins().length < 10);
});

test('with nothing changed, a large event costs as few calls as a small one', async (t) => {
  const calls = [];
  for (const size of [2, 600]) {
    const { platform, office, event, clock } = await night(t, size);
    const before = platform.calls.length;
    for (let turn = 0; turn < 40; turn++) {
      clock.time += 2000;
      await exchange(office.db, event.id, { clock });
    }
    calls.push(platform.calls.length - before);
  }
  assert.deepEqual(calls, [46, 46]);
});

test("the platform's news of the event and its lists is followed, and the organizer's own changes stay", async (t) => {
  const { platform, office, event, sync } = await night(t);
  await office.checkin('session', 'set', 'Entrance', '--name', 'North gate');
  await office.checkin('event', 'set', 'Ball', '--venue', 'Ballroom');
  Object.assign(platform.event, {
    timezone: 'Europe/Berlin',
    date_from: '2099-06-12T19:30:00+02:00',
  });
  platform.lists[0].allow_multiple_entries = true;
  platform.lists.push({ id: 2, name: 'Bar', all_products: false, limit_products: [] });
  await sync();

  assert.match(await office.checkin('list'), /Ballroom, 2099-06-12 19:30 to 2099-06-13 06:00/);
  const opens = Date.parse('2099-06-12T17:30:00+02:00');
  assert.deepEqual(
    (await event.doors()).map(({ doorLabel, reentry, admits, opensAt }) => [
      doorLabel,
      reentry,
      admits,
      opensAt,
    ]),
    [
      ['Bar', false, ['No product'], opens],
      ['North gate', true, [], opens],
    ],
  );
});

test('a continuation that never ends is a failure, and not a loop', async (t) => {
  const [platform, office] = [await startEventbrite(t), await openOffice(t)];
  const event = await office.connect(TOKEN, ...platform.args);
  const body = { attendees: [], pagination: { has_more_items: true, continuation: 'again' } };
  platform.intercept = ({ url }) => (url.pathname.endsWith('/attendees/') ? { body } : undefined);
  await assert.rejects(event.sync(), /cut short/);
});
