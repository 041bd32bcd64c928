import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import selfsigned from 'selfsigned';
import { requireEncryption } from '../../server/cli/serve.js';
import { GUESS_LIMIT } from '../../server/domain/people/throttle.js';
import { runCheckin } from '../support/command.js';
import {
  makeTempDir,
  PASSWORD,
  removeDir,
  spawnCheckin,
  spawnListening,
  startServer,
} from '../support/server.js';
import { ADA, BOB, client, connectSocket, manyTickets } from './harness.js';

const folder = makeTempDir();
after(() => removeDir(folder));

const pem = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const [certFile, keyFile] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
writeFileSync(certFile, pem.cert);
writeFileSync(keyFile, pem.private);

async function openDoor(t, { tickets = [ADA, BOB], args } = {}) {
  const server = await startServer({ args, run: runCheckin });
  t.after(() => server.stop());
  const event = await server.addEvent({ tickets });
  const token = await server.token(event.scanner);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return { server, event, headers, main: client(server.url, { token, sessionId: event.mainDoor }) };
}

describe('checkin serve', { concurrency: 3 }, () => {
  test('speaks HTTPS and WSS with a given certificate, and no plain HTTP', async (t) => {
    const args = ['--tls-cert', certFile, '--tls-key', keyFile];
    const { server, event, headers, main } = await openDoor(t, { args });
    assert.match(server.url, /^https:\/\/127\.0\.0\.1:\d+$/);
    const side = await connectSocket(t, server.url, main.token, { ca: pem.cert });
    await side.join(event.sideDoor);

    const request = httpsRequest(`${server.url}/scans/validate`, {
      method: 'POST',
      headers,
      ca: pem.cert,
    });
    const [response] = await once(request.end(JSON.stringify(main.scan(ADA.code))), 'response');
    assert.equal((await json(response)).outcome, 'admitted');
    assert.match(response.headers['strict-transport-security'], /max-age/);
    assert.equal((await side.hear(1))[0].code, ADA.code);
    await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));
  });

  test('allows plain HTTP on loopback only, or behind a declared proxy', () => {
    const check = (host, settings) => () => requireEncryption({ host, hasTls: false, ...settings });
    for (const host of [
      '0.0.0.0',
      '::',
      '',
      '192.0.2.1',
      'localhost.example',
      '127.0.0.1.example',
    ]) {
      assert.throws(check(host), /Plain HTTP is for loopback only/);
      assert.doesNotThrow(check(host, { hasTls: true }));
      assert.doesNotThrow(check(host, { behindProxy: true }));
    }
    for (const host of ['127.0.0.1', 'localhost', '::1']) assert.doesNotThrow(check(host));
  });

  test('says where its data is, and when there is none', async () => {
    const cwd = realpathSync(folder);
    const options = { cwd, env: { CHECKIN_DATABASE_URL: '' } };
    const logOfRun = async () =>
      (await (await spawnListening(['serve', '--port', '0'], options)).stop()).stderr;
    const empty = await logOfRun();
    assert.ok(empty.includes(`with its data in ${join(cwd, 'data')}.`), empty);
    assert.match(empty, /There is no data there yet.*--data or CHECKIN_DATA/);
    await spawnCheckin(['org', 'add', 'Choir'], options).exited;
    assert.doesNotMatch(await logOfRun(), /no data/);
  });

  test('logs its start, a lock-out, dropped WebSockets and its stop, each once', async (t) => {
    const { server, event, main } = await openDoor(t);
    for (let guess = 0; guess < GUESS_LIMIT + 2; guess++) {
      await main.login(event.scanner.email, 'a wrong guess');
      // What a proxy makes of an upgrade when it drops the headers.
      await main.call('GET', '/socket.io/?EIO=4&transport=websocket');
    }
    const { stderr } = await server.process.stop();
    const lines = stderr.match(/(?<=^\d{4}-\S+Z ).*/gm);
    const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
    assert.deepEqual(
      lines.map((line) => line.split(',')[0]),
      [
        `Started checkin ${version}`,
        'There is no data there yet',
        'A proxy is not passing WebSockets on',
        'An account is locked out after too many wrong passwords.',
        'Stopped by SIGTERM.',
      ],
    );
    assert.doesNotMatch(stderr, /staff-|Sam Scanner|wrong guess|postgres:/);
  });

  test('says in one line why it cannot start', async (t) => {
    const { server } = await openDoor(t);
    // No folder can be made inside a file, so none of these could get as far as listening.
    const nowhere = ['--data', join(certFile, 'data')];
    const { port } = new URL(server.url);
    for (const [args, message] of [
      [['--host', '0.0.0.0', ...nowhere], /loopback only.*--tls-cert/],
      [['--tls-cert', certFile, ...nowhere], /together/],
      [['--tls-cert', keyFile, '--tls-key', certFile, ...nowhere], /PEM certificate/],
      [['--behind-proxy', '--tls-cert', certFile, ...nowhere], /cannot be used with/],
      [['--port', '70000', ...nowhere], /0 to 65535/],
      [[...nowhere, '--database', ''], /Cannot open the data folder/],
      [['--port', port, '--data', server.dataDir], /already in use.*--port/],
    ]) {
      const { status, stdout, stderr } = await spawnCheckin(['serve', ...args]).exited;
      assert.deepEqual([status, stdout, stderr.trim().split('\n').length], [1, '', 1]);
      assert.match(stderr, message);
    }
  });

  test('silences a door that is revoked from the command line', async (t) => {
    const { server, event, main } = await openDoor(t);
    const side = await connectSocket(t, server.url, await server.token(event.lead));
    await side.join(event.sideDoor);
    await main.validate(ADA.code);
    await side.hear(1);
    await server.checkin('revoke', event.lead.email, 'Side door');
    await main.validate(BOB.code);
    assert.deepEqual(
      (await side.leaveAndDrain()).map(({ code }) => code),
      [ADA.code],
    );
  });

  test('logs no code, name, password or token, even when it fails', async (t) => {
    const { server, event, main } = await openDoor(t);
    await main.login(event.scanner.email);
    await main.call('POST', '/auth/login', `{"password":"${PASSWORD}"`);
    await main.validate(ADA.code);
    await main.snapshot();
    await server.db.exec('DROP TABLE scans');
    assert.equal((await main.validate(BOB.code)).status, 500);

    const { stdout, stderr } = await server.process.stop();
    assert.match(stderr, /no such table|does not exist/);
    for (const secret of ['TICKET-', 'Lovelace', PASSWORD, main.token, event.scanner.email]) {
      assert.equal((stdout + stderr).includes(secret), false, secret);
    }
  });

  test('on SIGTERM, answers the scan that it has begun and leaves doors to reconnect', async (t) => {
    const { server, headers, main } = await openDoor(t);
    const { socket } = await connectSocket(t, server.url, main.token);
    const request = httpRequest(`${server.url}/scans/validate`, {
      method: 'POST',
      headers: { ...headers, expect: '100-continue' },
    });
    await once(request, 'continue');

    const stopped = server.process.stop('SIGTERM');
    assert.equal((await once(socket, 'disconnect'))[0], 'transport close');
    const [response] = await once(request.end(JSON.stringify(main.scan(ADA.code))), 'response');
    assert.equal((await json(response)).outcome, 'admitted');
    assert.equal((await stopped).status, 0);
  });

  test('loses no scan that it had acknowledged when it is killed under load', async (t) => {
    const tickets = manyTickets(3000);
    const { server, event, main } = await openDoor(t, { tickets });
    // With no other connection open, the next start has to recover the journal.
    await server.db.close();
    const acknowledged = [];
    const scanUntilKilled = async () => {
      for (;;) {
        const scan = main.scan(tickets.pop().code);
        await (tickets.length % 2 ? main.validate(scan) : main.batch(scan));
        if (acknowledged.push(scan) === 300) server.process.stop('SIGKILL');
      }
    };
    await Promise.allSettled(Array.from({ length: 32 }, scanUntilKilled));
    assert.equal((await server.process.exited).status, null);

    const restarted = await spawnListening(['serve', '--port', '0', '--data', server.dataDir]);
    const door = client(restarted.url, { token: main.token, sessionId: event.mainDoor });
    try {
      for (const { scanId, rawCode } of acknowledged) {
        assert.equal((await door.validate(rawCode)).body.firstScan?.scanId, scanId);
      }
    } finally {
      await restarted.stop();
    }
  });

  test('serves a backup that was taken while it ran', async (t) => {
    const { server, event, main } = await openDoor(t);
    const restored = makeTempDir();
    const file = join(restored, 'checkin.db');
    await main.validate(ADA.code);
    await server.checkin('backup', file);
    await main.validate(BOB.code);
    assert.deepEqual(readdirSync(restored), ['checkin.db']);
    await assert.rejects(server.checkin('backup', file), /already exists/);

    const second = await spawnListening(['serve', '--port', '0', '--data', restored]);
    t.after(() => second.stop().then(() => removeDir(restored)));
    const door = client(second.url, { token: main.token, sessionId: event.mainDoor });
    assert.equal((await door.validate(ADA.code)).body.outcome, 'duplicate');
    assert.equal((await door.validate(BOB.code)).body.outcome, 'admitted');
  });
});
