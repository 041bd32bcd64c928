import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { timelineOf } from '../../server/domain/timeline/versions.js';
import { startServer } from '../support/server.js';
import { connectSocket, startApp } from './harness.js';

const { app, db, url, night } = await startApp({ stallLimit: 1000 });

/** Tickets that fill a connection's buffers, since they are long and do not compress. */
const bulky = (count) =>
  Array.from({ length: count }, () => ({
    code: randomBytes(90).toString('base64url'),
    holderName: randomBytes(150).toString('base64url'),
    ticketType: randomBytes(150).toString('base64url'),
  }));

async function beginDownload(server, { mainDoor }, token, encoding) {
  const headers = { authorization: `Bearer ${token}`, 'accept-encoding': encoding };
  const request = get(`${server}/sessions/${mainDoor}/snapshot`, { headers, agent: false });
  const [response] = await once(request, 'response');
  return response.on('error', () => {});
}

test('a download that nobody reads is closed', async () => {
  const event = await night(bulky(40_000));
  const accepted = once(app.server, 'connection');
  const response = await beginDownload(url, event, event.main.token, 'gzip');
  const [connection] = await accepted;
  if (!connection.destroyed) await once(connection, 'close');
  await new Promise((closed) => response.resume().on('close', closed));
  assert.equal(response.complete, false);
});

test('a socket that has stopped reading is closed, and the others go on', async (t) => {
  const { main, mainDoor, eventId } = await night(bulky(900));
  const doors = [await connectSocket(t, url, main.token), await connectSocket(t, url, main.token)];
  const pushes = [0, 0];
  for (const [index, { socket }] of doors.entries()) {
    socket.on('changes', () => pushes[index]++);
    await socket.emitWithAck('join', { sessionId: mainDoor, feed: true });
  }
  const [stalled, reading] = doors.map(({ socket }) => socket);
  const { ws } = stalled.io.engine.transport;
  ws.pause();

  const rounds = 60;
  for (let round = 0; round < rounds; round++) {
    await db.transaction(async (tx) => {
      const { nextVersion } = await timelineOf(tx, eventId);
      await tx.run('UPDATE tickets SET version = version + 900 WHERE event_id = ?', eventId);
      const { newest } = await tx.get(
        'SELECT MAX(version) AS newest FROM tickets WHERE event_id = ?',
        eventId,
      );
      while (nextVersion() < newest);
    });
    await app.feed.look();
    while (pushes[1] <= round) await setTimeout(1);
  }
  ws.resume();
  await once(stalled, 'disconnect');
  assert.ok(pushes[0] < rounds && reading.connected);
});

test('a server that is stopped during snapshots logs no failure', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const event = await server.addEvent({ tickets: bulky(20_000) });
  const token = await server.token(event.scanner);
  const downloads = await Promise.all(
    ['gzip', 'identity'].map((encoding) => beginDownload(server.url, event, token, encoding)),
  );
  const stopped = server.process.stop('SIGTERM');
  for (const response of downloads) response.destroy();
  const { status, stderr } = await stopped;
  assert.deepEqual(
    [status, stderr.replace(/.*(not built|Started|no data there|Stopped).*\n/g, '')],
    [0, ''],
  );
});
