import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { findConnection } from '../../server/db/platforms.js';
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
