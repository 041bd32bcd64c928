import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import fc from 'fast-check';
import { makeTempDir, removeDir } from '../support/server.js';
import { ADA, connectSocket, iso, startApp } from './harness.js';

const folder = makeTempDir();
const root = join(folder, 'dist');
after(() => removeDir(folder));
mkdirSync(join(root, 'assets'), { recursive: true });
for (const [name, content] of Object.entries({
  '../private.txt': 'not for the web',
  'index.html': '<title>Scanner</title>',
  'sw.js': '// worker',
  'assets/app-1a2b.js': '// app',
  'assets/app-1a2b.js.br': brotliCompressSync('// app'),
  'assets/reader-3c4d.wasm': '',
})) {
  writeFileSync(join(root, name), content);
}

const failures = [];
const onError = (error) => failures.push(error);
const { db, url, now, night, stranger } = await startApp({ site: { root }, onError });
const proxied = await startApp({ behindProxy: true });

const sendRaw = (bytes) => text(connect(new URL(url).port, '127.0.0.1').end(bytes));

test("a malformed request gets a 4xx with a message and the server's time", async () => {
  const { main, scans } = await night();
  const scan = (fields) => ['POST', '/scans/validate', main.scan(ADA.code, fields)];
  const requests = [
    [400, 'POST', '/scans/validate', '{"scanId":'],
    [400, 'POST', '/scans/validate', ''],
    [400, 'POST', '/scans/validate', 'null'],
    [400, 'POST', '/scans/validate'],
    [400, ...scan({ scanId: '' })],
    [400, ...scan({ rawCode: 12345678 })],
    [400, ...scan({ sessionId: ['a'] })],
    [400, ...scan({ deviceId: undefined })],
    [400, ...scan({ scannedAt: '2031-13-45T00:00:00Z' })],
    [413, ...scan({ rawCode: 'x'.repeat(70_000) })],
    [415, ...scan(), { 'content-type': 'application/xml' }],
    [400, 'POST', '/scans/batch', { scans: 'none' }],
    [400, 'POST', '/scans/batch', []],
    [400, 'POST', '/auth/login', { email: { $ne: '' }, password: 'x' }],
    [400, 'POST', '/auth/login', { email: 'a@example.com', password: 'x'.repeat(2000) }],
    [400, 'GET', '/sessions/%E0%A4%A/snapshot'],
    [403, 'GET', '/sessions/%00/snapshot'],
    [401, 'GET', '/sessions', undefined, { authorization: 'Basic abc' }],
    [401, 'POST', '/scans/validate', {}, { authorization: 'Bearer wrong' }],
    [404, 'GET', '/nothing'],
    [404, 'PUT', '/me'],
  ];
  for (const [expected, ...request] of requests) {
    const { status, headers, body } = await main.call(...request);
    const keys = [401, 403].includes(expected) ? ['message', 'code'] : ['message'];
    assert.deepEqual(
      [status, Object.keys(body), headers.get('x-server-time')],
      [expected, keys, iso(now())],
      JSON.stringify(request).slice(0, 200),
    );
  }
  assert.deepEqual(await scans(), []);
});

test('no value in any field of a scan makes the server fail', async () => {
  const { main } = await night();
  const fields = fc.constantFrom(...Object.keys(main.scan('')), 'outcome');
  const values = fc.oneof(fc.jsonValue(), fc.string16bits(), fc.date({ noInvalidDate: true }));
  await fc.assert(
    fc.asyncProperty(fields, values, async (field, value) => {
      const scan = main.scan(ADA.code, { [field]: value });
      assert.ok((await main.call('POST', '/scans/validate', scan)).status < 500);
      assert.equal((await main.batch(scan)).status, 200);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('bytes that are not HTTP get a message too', async () => {
  assert.match(await sendRaw('hello\r\n\r\n'), /^HTTP\/1.1 400 .*x-server-time: .*"message"/s);
});

test("the server's own failure is logged, and its reply gives nothing away", async () => {
  const { main, ticket } = await night();
  await db.exec('ALTER TABLE scans RENAME TO lost');
  const { status, body } = await main.validate(ADA.code);
  await db.exec('ALTER TABLE lost RENAME TO scans');
  assert.deepEqual([status, body], [500, { message: 'Something went wrong on the server.' }]);
  assert.match(failures.pop().message, /no such table|does not exist/);
  assert.equal((await ticket(ADA.code)).checkedInAt, null);
});

test("API replies carry the server's time, and are not to be cached or sniffed", async () => {
  const { main } = await night();
  const health = await stranger.call('GET', '/health');
  assert.equal(health.status, 204);
  for (const { headers } of [health, await main.snapshot(), await stranger.sessions()]) {
    assert.equal(headers.get('x-server-time'), iso(now()));
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});

test('the page may use the camera and WebAssembly, but no outside host and no frame', async () => {
  const { headers, body } = await stranger.call('GET', '/');
  const policy = headers.get('content-security-policy');
  const { host } = new URL(url);
  assert.equal(body, '<title>Scanner</title>');
  assert.match(policy, /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
  assert.match(policy, /frame-ancestors 'none'/);
  assert.deepEqual(policy.match(/\w+:\/\/[^ ;]+|https?:|\*/g), [`ws://${host}`, `wss://${host}`]);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  assert.match(headers.get('permissions-policy'), /camera=\(self\)/);
  assert.equal(headers.get('strict-transport-security'), null);
});

test('hashed files are cached for good, and the page and its worker are not', async () => {
  const headersOf = async (path) =>
    (await stranger.call('GET', path, undefined, { 'accept-encoding': 'gzip, br' })).headers;
  for (const path of ['/', '/index.html', '/sw.js']) {
    assert.equal((await headersOf(path)).get('cache-control'), 'no-cache, no-transform');
  }
  const script = await headersOf('/assets/app-1a2b.js');
  assert.match(script.get('cache-control'), /immutable/);
  assert.match(script.get('content-type'), /javascript/);
  assert.equal(script.get('content-encoding'), 'br');
  assert.equal(
    (await headersOf('/assets/reader-3c4d.wasm')).get('content-type'),
    'application/wasm',
  );
});

test('nothing outside the browser build is served', async () => {
  for (const path of [
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/assets/..%2f..%2fprivate.txt',
    '/%00',
    `/${'a'.repeat(5000)}`,
  ]) {
    const socket = connect(new URL(url).port, '127.0.0.1');
    socket.write(`GET ${path} HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\r\n`);
    assert.match(await text(socket), /^HTTP\/1.1 4\d\d .*"message"/s, path);
  }
});

test('behind a proxy, what came to it as plain HTTP is refused', async (t) => {
  const { main, mainDoor } = await proxied.night();
  for (const headers of [
    { 'x-forwarded-proto': 'http' },
    { 'x-forwarded-proto': 'https, HTTP' },
    { forwarded: 'for=_hidden;proto=http' },
  ]) {
    assert.equal((await main.call('GET', '/sessions', undefined, headers)).status, 403);
    await assert.rejects(connectSocket(t, proxied.url, main.token, { extraHeaders: headers }));
  }

  const secure = { 'x-forwarded-proto': 'https' };
  const { status, headers } = await main.call('GET', '/sessions', undefined, secure);
  assert.deepEqual([status, headers.get('strict-transport-security')], [200, 'max-age=31536000']);
  const door = await connectSocket(t, proxied.url, main.token, { extraHeaders: secure });
  assert.deepEqual(await door.join(mainDoor), { ok: true });
});
