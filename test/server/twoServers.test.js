import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { openPostgres } from '../../server/db/open.js';
import { hasPostgres, startCluster } from '../support/cluster.js';
import * as support from '../support/server.js';
import { client, connectSocket, manyTickets } from './harness.js';

const DOORS = 50;
const TICKETS = manyTickets(2000);
const OWN_CLUSTER = {
  skip: support.POSTGRES_ONLY.skip || (!hasPostgres && "needs PostgreSQL's own programs"),
  timeout: 300_000,
};

/** A phone behind a load balancer: each request goes to the next server, until one answers. */
async function openDoor(urls, settings, turn) {
  async function ask(request) {
    for (; ; await setTimeout(50)) {
      const reply = await request(client(urls[turn++ % urls.length], settings)).catch(() => null);
      if (reply?.status === 200) return reply.body;
      if (reply) assert.deepEqual([reply.status, reply.body.code], [503, 'cannot_write']);
    }
  }

  const snapshot = await ask((phone) => phone.snapshot());
  const list = new Map(snapshot.tickets.map((ticket) => [ticket.code, ticket]));
  let { cursor } = snapshot;
  return {
    list,
    async scan(code) {
      const scan = client('', settings).scan(code);
      return { ...scan, ...(await ask((phone) => phone.validate(scan))) };
    },
    async upload(codes) {
      const scans = codes.map((code) =>
        client('', settings).scan(code, { outcome: 'provisional' }),
      );
      const { results } = await ask((phone) => phone.batch(...scans));
      return scans.map((scan, index) => ({
        ...scan,
        outcome: results[index].serverOutcome,
        wasGreen: true,
      }));
    },
    async catchUp() {
      for (let more = true; more;) {
        const path = `/sessions/${settings.sessionId}/changes?after=${cursor}`;
        const changes = await ask((phone) => phone.call('GET', path));
        for (const ticket of changes.tickets) list.set(ticket.code, ticket);
        ({ cursor, more } = changes);
      }
    },
  };
}

async function assertNothingLost(db, { eventId, doors, answered }) {
  const scans = await support.readScans(db, eventId);
  assert.deepEqual(
    new Map(scans.map(({ id, serverOutcome }) => [id, serverOutcome])),
    new Map(answered.map(({ scanId, outcome }) => [scanId, outcome])),
  );
  const admitted = answered.filter(({ outcome }) => outcome === 'admitted');
  const scanned = new Set(answered.map(({ rawCode }) => rawCode));
  assert.deepEqual(admitted.map(({ rawCode }) => rawCode).sort(), [...scanned].sort());

  const stored = await support.readTickets(db, eventId);
  assert.deepEqual(
    stored.flatMap(({ entries }) => entries.map(({ id }) => id)).sort(),
    answered
      .filter(({ outcome, wasGreen }) => wasGreen || outcome === 'admitted')
      .map(({ scanId }) => scanId)
      .sort(),
  );
  for (const door of doors) {
    await door.catchUp();
    assert.deepEqual(
      [...door.list.values()]
        .map(({ code, version, log = [] }) => [code, version, log.map(({ id }) => id).sort()])
        .sort(),
      stored.map(({ code, version, entries }) => [
        code,
        version,
        entries.map(({ id }) => id).sort(),
      ]),
    );
  }
}

test(
  'two servers admit each ticket once and lose no scan, through a kill and a database crash',
  OWN_CLUSTER,
  async (t) => {
    const cluster = await startCluster();
    const serve = () => support.spawnListening(['serve', '--port', '0', '--database', cluster.url]);
    const servers = await Promise.all([serve(), serve()]);
    const urls = servers.map(({ url }) => url);
    const db = await openPostgres(cluster.url);
    let isScanning = true;
    t.after(async () => {
      isScanning = false;
      await Promise.all([db.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
      cluster.remove();
    });

    // Two events, so that commits in both servers span them in either order.
    async function openEvent(doorCount) {
      const { eventId, scanner, mainDoor } = await support.seedEvent(db, { tickets: TICKETS });
      const settings = { token: await support.mintToken(db, scanner), sessionId: mainDoor };
      const doors = await Promise.all(
        Array.from({ length: doorCount }, (_, turn) => openDoor(urls, settings, turn)),
      );
      return { eventId, settings, doors, answered: [] };
    }
    const events = [await openEvent(DOORS), await openEvent(10)];
    const [gala] = events;

    gala.answered.push(
      ...(await Promise.all(gala.doors.map((door) => door.scan(TICKETS[0].code)))),
    );
    assert.equal(gala.answered.filter(({ outcome }) => outcome === 'admitted').length, 1);

    let shown = 0;
    /** Each ticket is shown about three times at once. The last one is kept back. */
    const nextCode = () => TICKETS[Math.floor(shown++ / 3) % (TICKETS.length - 1)].code;
    async function work(door, answered) {
      for (let round = 1; isScanning; round++) {
        answered.push(await door.scan(nextCode()));
        if (round % 4 > 0) continue;
        answered.push(
          ...(await door.upload([nextCode(), nextCode(), nextCode(), nextCode()].reverse())),
        );
        await door.catchUp();
      }
    }
    const working = Promise.all(
      events.flatMap(({ doors, answered }) => doors.map((door) => work(door, answered))),
    );
    async function scanOn() {
      const goal = gala.answered.length + 400;
      while (gala.answered.length < goal) await Promise.race([working, setTimeout(10)]);
    }

    await scanOn();
    await servers[0].stop('SIGKILL');
    await scanOn();
    servers[0] = await serve();
    urls[0] = servers[0].url;
    const listener = await connectSocket(t, urls[0], gala.settings.token);
    await listener.join(gala.settings.sessionId);
    await scanOn();

    await cluster.crash();
    for (const url of urls) {
      while ((await client(url).call('GET', '/health')).status !== 503) await setTimeout(50);
    }
    await cluster.start();
    await scanOn();
    isScanning = false;
    await working;

    for (const url of urls) assert.equal((await client(url).call('GET', '/health')).status, 204);
    const last = client(urls[1], gala.settings).scan(TICKETS.at(-1).code);
    gala.answered.push({ ...last, ...(await client(urls[1], gala.settings).validate(last)).body });
    while (listener.checkins.at(-1)?.scanId !== last.scanId)
      await listener.hear(listener.checkins.length + 1);

    for (const event of events) await assertNothingLost(db, event);
    assert.doesNotMatch(cluster.log(), /deadlock|duplicate key/);
  },
);
