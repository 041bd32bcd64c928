import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import 'reflect-metadata';
import { id_ce_nameConstraints as NAME_CONSTRAINTS } from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { renderUnicodeCompact } from 'uqr';
import { makeAuthority, makeServerCertificate, nameOf } from '../../server/tls/authority.js';
import { localCertificate } from '../../server/tls/localCertificate.js';
import { privateAddresses } from '../../server/tls/privateAddresses.js';
import { trustPages } from '../../server/tls/trustPage.js';
import { runCheckin } from '../support/command.js';
import {
  makeTempDir,
  openTestDatabase,
  removeDir,
  seedEvent,
  spawnCheckin,
  spawnListening,
} from '../support/server.js';

const DAY = 24 * 60 * 60 * 1000;
const ip = (value) => [{ type: 'ip', value }];

function tempDir() {
  const dir = makeTempDir();
  after(() => removeDir(dir));
  return dir;
}

async function fetchWith(url, options) {
  const [response] = await once(get(url, { agent: false, ...options }), 'response');
  const { fingerprint256 } = response.socket.getPeerCertificate();
  return { status: response.statusCode, fingerprint256, body: await buffer(response) };
}

async function printed({ child, output }, stream, pattern) {
  while (!pattern.test(output[stream])) await once(child[stream], 'data');
}

const canMakeNetworks = spawnSync('unshare', ['-n', 'ip', 'link', 'set', 'lo', 'up']).status === 0;

describe('certificates', { concurrency: 3 }, () => {
  test('serve --local prints a QR code, hands out its authority and keeps it across restarts', async () => {
    const dir = tempDir();
    const args = ['serve', '--local', '--host', '127.0.0.1', '--port', '0', '--data', dir];
    const first = await spawnListening(args);
    const pastTheWarning = { rejectUnauthorized: false };
    const page = String((await fetchWith(`${first.url}/trust`, pastTheWarning)).body);
    const headers = { 'accept-language': 'hu,de-AT;q=0.9,en;q=0.8' };
    const german = String(
      (await fetchWith(`${first.url}/trust`, { ...pastTheWarning, headers })).body,
    );
    const download = await fetchWith(first.url + /href="(.*\.crt)"/.exec(page)[1], pastTheWarning);
    const authority = new X509Certificate(download.body);
    const { stdout } = await first.stop();
    assert.ok(stdout.includes(renderUnicodeCompact(first.url, { border: 2 })));
    assert.ok(stdout.includes(authority.fingerprint256) && page.includes(authority.fingerprint256));
    assert.ok(
      page.indexOf(authority.fingerprint256) < page.indexOf('.crt'),
      'it comes before the download',
    );
    assert.match(stdout, /The scanner: +\S+ {2}\(.+\)\n/);
    assert.match(page, /iPhone.*Android.*past the warning/s);
    assert.match(german, /<html lang="de-AT">.*Zertifikat/s);
    assert.ok(german.includes(authority.fingerprint256));

    const second = await spawnListening(args);
    const health = await fetchWith(`${second.url}/health`, { ca: authority.toString() });
    await second.stop();
    assert.deepEqual([health.status, health.fingerprint256], [204, download.fingerprint256]);
    if (process.platform === 'win32') return;
    assert.equal(statSync(join(dir, 'local-certificates.json')).mode & 0o077, 0);
  });

  test('deleting the certificate file under a running server changes what it offers too', async (t) => {
    const dir = tempDir();
    const server = await spawnListening([
      'serve',
      '--local',
      '--host',
      '127.0.0.1',
      '--port',
      '0',
      '--data',
      dir,
    ]);
    t.after(() => server.stop());
    rmSync(join(dir, 'local-certificates.json'));
    await printed(server, 'stdout', /must trust the laptop again.*new certificate/s);
    const { body } = await fetchWith(`${server.url}/trust/checkin.crt`, {
      rejectUnauthorized: false,
    });
    const offered = new X509Certificate(body);
    const page = await fetchWith(`${server.url}/trust`, { ca: offered.toString() });
    for (const text of [String(page.body), server.output.stdout])
      assert.ok(text.includes(offered.fingerprint256));
  });

  test('a slip for a private address leads to the trust page, and none speaks of an app', async () => {
    const dir = tempDir();
    const db = await openTestDatabase(dir);
    const { mainDoor } = await seedEvent(db);
    await db.close();
    const { root } = await localCertificate(dir, ['192.168.1.20'], Date.now());
    async function slipFor(host) {
      const file = join(dir, `${host}.html`);
      await runCheckin([
        '--data',
        dir,
        'invite',
        mainDoor,
        '--url',
        `${host}:8080`,
        '--sheet',
        file,
      ]);
      return readFileSync(file, 'utf8');
    }
    const [hall, hosted] = [await slipFor('192.168.1.20'), await slipFor('doors.example.org')];
    assert.ok(hall.includes('https://192.168.1.20:8080/trust'));
    assert.ok(hall.includes(new X509Certificate(root).fingerprint256));
    assert.doesNotMatch(hosted, /trust/);
    assert.doesNotMatch(hall + hosted, /\bapp\b/);
  });

  test("the real adapter comes before a VPN's or a virtual machine's", () => {
    const adapter = (address, mac = '3c:22:fb:01:02:03') => [{ address, mac }];
    const found = privateAddresses({
      lo: adapter('127.0.0.1'),
      'Ethernet 2': adapter('192.168.56.1', '0a:00:27:00:00:0c'),
      virbr0: adapter('192.168.122.1'),
      office: adapter('10.8.0.2', '00:00:00:00:00:00'),
      'vEthernet (WSL)': adapter('172.17.0.1'),
      'Wi-Fi': [...adapter('fe80::1'), ...adapter('172.20.10.2'), ...adapter('172.32.0.1')],
    });
    assert.deepEqual(found[0], { adapter: 'Wi-Fi', address: '172.20.10.2' });
    assert.deepEqual([found.length, found.at(-1).adapter], [6, 'lo']);
  });

  test('the authority can vouch for no host name and no public address', async () => {
    const { root, authority } = await makeAuthority(Date.now());
    async function problemWith(names) {
      const pair = await makeServerCertificate(authority, names, Date.now());
      const server = createServer(pair, (_, response) => response.end()).listen(0, '127.0.0.1');
      await once(server, 'listening');
      const options = { ca: root, checkServerIdentity: () => undefined };
      return fetchWith(`https://127.0.0.1:${server.address().port}`, options)
        .then(() => null)
        .catch((error) => error.message)
        .finally(() => server.close());
    }
    for (const address of ['192.168.1.20', '10.0.0.7', '172.20.10.2']) {
      assert.equal(await problemWith(ip(address)), null, address);
    }
    const outside = [
      ip('203.0.113.9'),
      ip('2001:db8::1'),
      [{ type: 'dns', value: 'bank.example' }],
    ];
    for (const names of outside) assert.match(await problemWith(names), /subtree violation/);
  });

  test("the only stored keys are under a constrained intermediate, since Android ignores a root's constraints", async () => {
    const dir = tempDir();
    const { root, authority } = await localCertificate(dir, ['10.0.0.7'], Date.now());
    const stored = readFileSync(join(dir, 'local-certificates.json'), 'utf8').replaceAll(
      '\\n',
      '\n',
    );
    const keys = stored.match(/-----BEGIN PRIVATE KEY[^]*?END PRIVATE KEY-----/g);
    const [trusted, signer] = [root, authority.cert].map((pem) => new X509Certificate(pem));
    assert.deepEqual(
      keys.map((key) => trusted.checkPrivateKey(createPrivateKey(key))),
      [false, false],
    );
    assert.ok(signer.verify(trusted.publicKey));
    assert.ok(new x509.X509Certificate(authority.cert).getExtension(NAME_CONSTRAINTS).critical);
  });

  test('a root whose key was stored is replaced, and phones are told to remove it', async () => {
    const dir = tempDir();
    const file = join(dir, 'local-certificates.json');
    const { authority: pair } = await makeAuthority(Date.now());
    writeFileSync(file, JSON.stringify({ authority: pair, server: pair, addresses: ['10.0.0.7'] }));
    const { root } = await localCertificate(dir, ['10.0.0.7'], Date.now());
    const later = await localCertificate(dir, ['10.0.0.8'], Date.now());
    assert.equal(later.root, root);
    assert.ok(!readFileSync(file, 'utf8').includes(pair.key.split('\n')[2]));
    assert.match(
      trustPages(() => later)['/trust'](['en']),
      RegExp(`remove the older <b><bdi>${nameOf(pair.cert)}`),
    );
  });

  test('a new address or an ending certificate needs no new trust, and an old address no new certificate', async () => {
    const dir = tempDir();
    const now = Date.now();
    const home = await localCertificate(dir, ['192.168.1.20'], now);
    const hall = await localCertificate(dir, ['10.0.0.7'], now);
    assert.ok(new X509Certificate(hall.server.cert).checkIP('10.0.0.7'));
    assert.deepEqual(await localCertificate(dir, ['192.168.1.20'], now + DAY), hall);

    const nextYear = await localCertificate(dir, ['10.0.0.7'], now + 360 * DAY);
    assert.ok(Date.parse(new X509Certificate(nextYear.server.cert).validTo) > now + 700 * DAY);
    assert.deepEqual([hall.authority, nextYear.authority], [home.authority, home.authority]);
  });

  const inNetwork = { skip: !canMakeNetworks && 'it needs root, unshare and ip' };
  test('serve --local follows a changed address, and serves no public one', inNetwork, async () => {
    const run = ['-n', process.execPath, 'test/server/changingNetwork.js', tempDir()];
    const { stdout } = await promisify(execFile)('unshare', run);
    assert.deepEqual(JSON.parse(stdout), { before: 204, after: 204, public: 'ECONNRESET' });
  });

  test('serve --local takes no other certificate, and no public address', async () => {
    const dir = tempDir();
    writeFileSync(join(dir, 'file'), '');
    // No folder can be made inside a file, so none of these could get as far as listening.
    const serve = ['serve', '--local', '--data', join(dir, 'file', 'data')];
    for (const [args, message] of [
      [['--behind-proxy'], /cannot be used with/],
      [['--host', '0.0.0.0'], /private address/],
    ]) {
      assert.match((await spawnCheckin([...serve, ...args]).exited).stderr, message);
    }
  });

  test('a renewed certificate is picked up with no restart, and half of one is not', async (t) => {
    const dir = tempDir();
    const { root, authority } = await makeAuthority(Date.now());
    const issue = () => makeServerCertificate(authority, ip('127.0.0.1'), Date.now());
    const [old, renewed] = [await issue(), await issue()];
    const [cert, key] = [join(dir, 'cert.pem'), join(dir, 'key.pem')];
    writeFileSync(cert, old.cert);
    writeFileSync(key, old.key);
    const tls = ['--tls-cert', cert, '--tls-key', key];
    const server = await spawnListening(['serve', '--port', '0', '--data', dir, ...tls]);
    t.after(() => server.stop());
    const served = async () =>
      (await fetchWith(`${server.url}/health`, { ca: root })).fingerprint256;

    writeFileSync(cert, renewed.cert);
    await printed(server, 'stderr', /old certificate stays/);
    assert.equal(await served(), new X509Certificate(old.cert).fingerprint256);
    writeFileSync(key, renewed.key);
    await printed(server, 'stdout', /new certificate/);
    assert.equal(await served(), new X509Certificate(readFileSync(cert)).fingerprint256);
  });
});
