import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { setSession } from '../../server/domain/events/sessions.js';
import { spawnListening } from '../support/server.js';
import { openNetwork } from './network.js';
import { passTime } from './storage.js';
import { describeAgainInBrowser } from './venue.js';

const MINUTE = 60_000;

/** Runs in the page. Whether any stored value under a prefix holds every one of some texts. */
async function isStored([prefix, texts]) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const db = await done(indexedDB.open('checkin'));
  const [table] = db.objectStoreNames;
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const values = await done(db.transaction(table).objectStore(table).getAll(range));
  db.close();
  return texts.every((text) => values.some((value) => value.includes(text)));
}

/** Waits, with no tap and for far less than the phone's minute between syncs, for news to reach it. */
async function hears(phone, texts, prefix = 'list:') {
  const limit = Date.now() + 20_000;
  while (!(await phone.page.evaluate(isStored, [prefix, texts]))) {
    assert.ok(Date.now() < limit, `The phone never heard of ${texts}.`);
    await sleep(50);
  }
  await phone.sees('Online', 'connection-badge');
}

async function assertCard(phone, code, colour, text) {
  const card = await phone.scan(code);
  assert.equal(card.colour, colour);
  assert.match(card.text, text);
}

describeAgainInBrowser('an offline door knows what happened while it was online', (venue) => {
  /** A phone on a network of its own. */
  async function ownNetwork(t, settings, url = venue.server.url) {
    const event = await venue.addEvent();
    const network = Object.assign(await openNetwork(url), settings);
    t.after(network.close);
    return { event, network, phone: await venue.door(event, { url: network.url }) };
  }

  it('is online again after a portal has answered the API with pages that may be cached', async (t) => {
    const { event, network, phone } = await ownNetwork(t);
    network.portal = /^\/(sessions|health)/;
    await phone.sees('Offline', 'connection-badge');
    network.portal = null;
    await venue.admitAtSide(event, 'ADA-0001');
    await venue.server.checkin('ticket', 'set', event.eventId, 'BEN-0002', '--status', 'refunded');
    await phone.page.reload();
    await hears(phone, ['Side door', '"status":"refunded","holderName":"Ben']);
    await phone.setOnline(false);
    await assertCard(phone, 'ADA-0001', 'amber', /Side door/);
    await assertCard(phone, 'BEN-0002', 'red', /Refunded/);
  });

  async function assertDuplicateOffline(phone) {
    await hears(phone, ['Side door']);
    await phone.setOnline(false);
    await assertCard(phone, 'ADA-0001', 'amber', /Side door/);
  }

  it('a refund and a sale by the command come over the socket', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone();
    let frames = '';
    phone.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => (frames += payload)),
    );
    await phone.enter(event.scanner, event.mainDoor);
    await venue.server.checkin('ticket', 'set', event.eventId, 'ADA-0001', '--status', 'refunded');
    await venue.server.checkin('ticket', 'add', event.eventId, 'SOLD-LATE', '--name', 'Lea Late');
    await hears(phone, ['Lea Late']);
    assert.match(frames, /Lea Late|refunded/);
    await phone.setOnline(false);
    await assertCard(phone, 'ADA-0001', 'red', /Refunded/);
    await assertCard(phone, 'SOLD-LATE', 'green', /Lea Late/);
  });

  it('a door whose hours were extended goes on past the old time', async () => {
    const event = await venue.addEvent({ closesAt: Date.now() + 10 * MINUTE });
    const phone = await venue.door(event);
    const closesAt = event.closesAt + 60 * MINUTE;
    await setSession(venue.server.db, event.mainDoor, { closesAt });
    await hears(phone, [new Date(closesAt).toISOString()], 'state:');
    await phone.isInstalled();
    await phone.setOnline(false);
    await passTime(phone, 20);
    await phone.page.reload();
    await assertCard(phone, 'ADA-0001', 'green', /provisional/);
  });

  it('an admission just after a dropout', async (t) => {
    const { event, network, phone } = await ownNetwork(t);
    network.cut();
    await venue.admitAtSide(event, 'ADA-0001');
    await assertDuplicateOffline(phone);
  });

  it('an admission while the server restarts', async (t) => {
    const serve = () => spawnListening(['serve', '--port', '0', '--data', venue.server.dataDir]);
    let server = await serve();
    t.after(() => server.stop());
    const { event, network, phone } = await ownNetwork(t, {}, server.url);
    await server.stop();
    await venue.admitAtSide(event, 'ADA-0001');
    server = await serve();
    network.target = server.url;
    await assertDuplicateOffline(phone);
  });

  it('an admission while the app restarts', async (t) => {
    const { event, network, phone } = await ownNetwork(t);
    await phone.page.goto('about:blank');
    await venue.admitAtSide(event, 'ADA-0001');
    await phone.page.goto(network.url);
    await assertDuplicateOffline(phone);
  });

  it("another door's queue, uploaded first when the Wi-Fi came back", async (t) => {
    const { event, network, phone } = await ownNetwork(t);
    const side = await venue.door(event, { sessionId: event.sideDoor });
    network.down = true;
    network.cut();
    await side.setOnline(false);
    await phone.sees('Offline', 'connection-badge');
    for (const code of ['ADA-0001', 'BEN-0002']) await side.scan(code);
    await side.setOnline(true);
    await side.hasQueued(0);
    network.down = false;
    await assertDuplicateOffline(phone);
    await assertCard(phone, 'BEN-0002', 'amber', /Side door/);
  });

  it('an admission while the socket is silently dead', async (t) => {
    const { event, network, phone } = await ownNetwork(t);
    network.swallowsSockets = true;
    await venue.admitAtSide(event, 'ADA-0001');
    await assertDuplicateOffline(phone);
  });

  it('an admission on a network that swallows the upgrade', async (t) => {
    const { event, phone } = await ownNetwork(t, { swallowsSockets: true });
    await venue.admitAtSide(event, 'ADA-0001');
    await assertDuplicateOffline(phone);
  });
});
