/**
 * Runs in an empty network namespace, as the host of a proxy with the service page's nginx settings.
 * It makes a second namespace for the server, and prints what came of each way of reaching it.
 */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import selfsigned from 'selfsigned';
import { io } from 'socket.io-client';
import { openDatabase } from '../../server/db/open.js';
import { addKey } from '../../server/domain/people/keys.js';
import { mintToken, seedEvent } from '../support/seed.js';

assert.deepEqual(networkInterfaces(), {}, 'this needs a network namespace of its own');
const [dir, serveCommand, site] = process.argv.slice(2);
const SERVER = 'http://10.77.0.2:9000';
const PROXY = 'https://127.0.0.1';

const db = await openDatabase(join(dir, 'data'));
const event = await seedEvent(db);
const [token, key] = [await mintToken(db, event.scanner), await addKey(db, event, Date.now())];
await db.close();

const env = {
  ...process.env,
  CHECKIN_DATABASE_URL: '',
  CHECKIN_DATA: join(dir, 'data'),
  PORT: '9000',
};
const startUp = `echo; read linked; ip address add 10.77.0.2/24 dev server; ip link set server up; exec ${serveCommand}`;
const server = spawn('unshare', ['-n', 'sh', '-ec', startUp], { env });
process.on('exit', () => server.kill());
let log = '';
server.stderr.on('data', (text) => (log += text));
await once(server.stdout, 'data');
for (const command of [
  'link set lo up',
  `link add proxy type veth peer name server netns ${server.pid}`,
  'address add 10.77.0.1/24 dev proxy',
  'link set proxy up',
]) {
  execFileSync('ip', command.split(' '));
}
server.stdin.end('\n');
await once(server.stdout, 'data');

const { cert: ca, private: privateKey } = await selfsigned.generate(
  [{ name: 'commonName', value: 'proxy' }],
  {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  },
);
const files = {
  'fullchain.pem': ca,
  'privkey.pem': privateKey,
  'nginx.conf': `daemon off; master_process off; pid pid; events {} http { access_log off;
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path temp;`).join(' ')}
    ${site
      .replace(/\/etc\/\S+\//g, '')
      .replace('http://127.0.0.1:8080', SERVER)
      .replace('listen 443 ssl;', '$& listen 80;')} }`,
};
for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, name), text);
const nginx = spawn('nginx', ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
process.on('exit', () => nginx.kill());
nginx.on('exit', () => process.exit(1));

const statusOf = async (url, headers) => (await fetch(url, { headers })).status;
while (!(await statusOf('http://127.0.0.1/').catch(() => false))) await setTimeout(20);

async function post(path, bearer, body) {
  const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
  const [response] = await once(
    request(PROXY + path, { method: 'POST', headers, ca }).end(body),
    'response',
  );
  return json(response);
}

async function connects(url) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, ca });
  await new Promise((done) => socket.on('connect', done).on('connect_error', done));
  return socket.connected;
}

const tickets = JSON.stringify({ tickets: [{ code: 'TICKET-ADA' }] }).padEnd(6 * 1024 * 1024);
const scan = {
  scanId: '1',
  sessionId: event.mainDoor,
  rawCode: 'TICKET-ADA',
  deviceId: '1',
  scannedAt: new Date(),
};
const results = {
  pushed: (await post(`/organizer/events/${event.eventId}/tickets`, key, tickets)).added,
  scanned: (await post('/scans/validate', token, JSON.stringify(scan))).outcome,
  socket: await connects(PROXY),
  plainToProxy: await statusOf('http://127.0.0.1/health', { 'x-forwarded-proto': 'https' }),
  unmarked: await Promise.all(
    ['/health', '/', '/socket.io/?EIO=4&transport=polling'].map((path) => statusOf(SERVER + path)),
  ),
  unmarkedSocket: await connects(SERVER),
  markedTwoWays: await statusOf(`${SERVER}/health`, {
    'x-forwarded-proto': 'https',
    forwarded: 'proto=http',
  }),
  markedByForwarded: await statusOf(`${SERVER}/health`, { forwarded: 'for=_a;proto=https' }),
  logged: log.match(/no "X-Forwarded-Proto: https"/g).length,
};
console.log(JSON.stringify(results));
process.exit();
