/** Our side of a connection, and loopback servers that stand on the other. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { listSessionsOf } from '../../server/db/sessions.js';
import { findEvent } from '../../server/db/events.js';
import { buildApp } from '../../server/http/app.js';
import { resolveConnection, sync } from '../../server/platforms/connections.js';
import { client } from '../server/harness.js';
import { runCheckin } from '../support/command.js';
import * as support from '../support/server.js';

/** Asks until the answer is true. The limit only ends a test that has failed. */
export async function eventually(isDone) {
  for (let tries = 0; !(await isDone()); tries++) {
    if (tries > 1200) throw new Error(`It never came true: ${isDone}`);
    await setTimeout(50);
  }
}

/**
 * A data folder with the door API on it, but no loop: the test says when to exchange.
 * @param {{after: (work: () => unknown) => void}} t
 */
export async function openOffice(t, dir = support.makeTempDir()) {
  const db = await support.openTestDatabase(dir);
  const app = buildApp({ db });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await db.close();
    support.removeDir(dir);
  });

  /** Gives `{status, stdout, stderr}`. */
  const run = (args, input) => runCheckin(['--data', dir, ...args], { input });
  async function checkin(...args) {
    const { status, stdout, stderr } = await run(args);
    if (status !== 0) throw new Error(stderr.trim());
    return stdout.trim();
  }
  const tryConnect = (token, ...args) => run(['connect', ...args, '--token-stdin'], `${token}\n`);

  function eventOf(id) {
    const doors = () => listSessionsOf(db, id);
    return {
      id,
      doors,
      sync: async (options) => sync(db, (await resolveConnection(db, id)).id, options),
      ticket: (code) => support.readTicket(db, id, code),
      tickets: () => support.readTickets(db, id),
      scans: () => support.readScans(db, id),
      /** A new volunteer's phone at a door. `show` gives the reason of a verdict, or else its outcome. */
      async phone(doorLabel) {
        const { id: sessionId } = (await doors()).find((door) => door.doorLabel === doorLabel);
        const { orgId } = await findEvent(db, id);
        const user = await support.seedStaff(db, { orgId, sessionIds: [sessionId] });
        const phone = client(url, { token: await support.mintToken(db, user), sessionId });
        async function show(code) {
          const { body } = await phone.validate(code);
          return body.reason ?? body.outcome;
        }
        return { ...phone, show, sessionId };
      },
    };
  }

  return {
    dir,
    url,
    db,
    run,
    checkin,
    tryConnect,
    eventOf,
    async connect(token, ...args) {
      const { status, stdout, stderr } = await tryConnect(token, ...args);
      if (status !== 0) throw new Error(stderr.trim());
      const events = stdout.split('\n').filter(Boolean).map(eventOf);
      return { ...events[0], events, report: stderr };
    },
    /** `checkin serve` as a process of its own, which ends with the test. */
    async serve() {
      const server = await support.spawnListening(['serve', '--port', '0', '--data', dir]);
      t.after(() => server.stop('SIGKILL'));
      return server;
    },
  };
}

/**
 * A server that keeps each call in `calls`. A function in `intercept` may answer in its place.
 * @param {(call: {method: string, url: URL, headers: object, body: any}) => Promise<Reply> | Reply} answer
 * @typedef {{status?: number, headers?: object, body?: unknown, raw?: string, isCut?: boolean}} Reply
 */
export async function startLoopback(t, answer) {
  const loopback = { calls: [], intercept: null };
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const sent = await text(request).catch(() => '');
    const call = {
      method,
      headers,
      url: new URL(request.url, loopback.url),
      body: sent && JSON.parse(sent),
    };
    loopback.calls.push(call);
    const reply = (await loopback.intercept?.(call, answer)) ?? (await answer(call));
    const content = reply.raw ?? JSON.stringify(reply.body ?? {});
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    if (reply.isCut)
      response.write(content.slice(0, content.length >> 1), () => response.destroy());
    else response.end(content);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => (server.closeAllConnections(), server.close()));
  return Object.assign(loopback, { url: `http://127.0.0.1:${server.address().port}` });
}

/** Passes each call on to another loopback server, so that a test can watch or step in. */
export const startRelay = (t, target) =>
  startLoopback(t, async ({ method, url, headers, body }) => {
    const response = await fetch(target + url.pathname + url.search, {
      method,
      headers: { authorization: headers.authorization, 'content-type': 'application/json' },
      body: body ? JSON.stringify(body) : undefined,
    }).catch(() => null);
    const raw = await response?.text().catch(() => undefined);
    if (raw === undefined) return { isCut: true };
    const generated = response.headers.get('x-page-generated');
    return {
      status: response.status,
      raw,
      headers: generated ? { 'x-page-generated': generated } : {},
    };
  });

/** A clock on which waiting takes no time. */
export function skippingClock(time = Date.now()) {
  const clock = {
    time,
    now: () => clock.time,
    sleep: async (duration) => void (clock.time += duration),
  };
  return clock;
}
