/** PostgreSQL as hosts offer it: behind a pooler, with TLS, and shared with other applications. */
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import pg from 'pg';
import selfsigned from 'selfsigned';
import { openDatabase, openPostgres } from '../../server/db/open.js';
import * as support from '../support/server.js';
import { ADA, BOB, client } from './harness.js';

const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
const WITH_POOLER = {
  skip:
    support.POSTGRES_ONLY.skip ||
    (spawnSync('pgbouncer', ['-V'], { env }).status !== 0 && 'needs PgBouncer'),
};

const checkin = (url, ...args) => support.spawnCheckin(['--database', url, ...args]).exited;

async function connect(t, url) {
  const connection = new pg.Client(url).on('error', () => {});
  await connection.connect();
  t.after(() => connection.end());
  return connection;
}

function newFolder(t) {
  const dir = support.makeTempDir();
  t.after(() => support.removeDir(dir));
  return dir;
}

/** Gives its address. */
async function newDatabase(t) {
  const url = new URL(process.env.CHECKIN_TEST_POSTGRES);
  const name = `test_${randomUUID().slice(0, 8)}`;
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  t.after(() => admin.query(`DROP DATABASE ${name} WITH (FORCE)`).finally(() => admin.end()));
  url.pathname = name;
  return url.href;
}

/** Puts PgBouncer in front of a database, on loopback, and gives the address to use. */
async function startPooler(t, database, settings) {
  const dir = newFolder(t);
  const url = new URL(database);
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const files = {
    users: `"${url.username}" "${url.password}"`,
    'pgbouncer.ini': `[databases]\n* = host=${url.hostname} port=${url.port}\n[pgbouncer]
listen_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =
auth_type = scram-sha-256\nauth_file = users\n${settings.lines}\n`,
    ...settings.files,
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, name), text);
  // It refuses to run as root.
  chmodSync(dir, 0o755);
  const user = process.getuid() === 0 ? ['-u', 'nobody'] : [];
  const pooler = spawn('pgbouncer', [...user, 'pgbouncer.ini'], { cwd: dir, env });
  t.after(() => pooler.kill('SIGKILL'));
  let log = '';
  await new Promise((up, failed) => {
    pooler.stderr.on('data', (text) => /process up/.test((log += text)) && up());
    pooler.on('exit', () => failed(new Error(log)));
  });
  url.port = port;
  return { url: url.href, dir };
}

describe('behind PgBouncer', { ...WITH_POOLER, concurrency: 3 }, () => {
  test('a full pool is a 503 that says so, and the server recovers', async (t) => {
    const direct = await newDatabase(t);
    const db = await openPostgres(direct);
    const event = await support.seedEvent(db, { tickets: [ADA, BOB] });
    const token = await support.mintToken(db, event.scanner);
    await db.close();
    const { url } = await startPooler(t, direct, { lines: 'default_pool_size = 3' });
    const server = await support.spawnListening(['serve', '--port', '0', '--database', url]);
    t.after(() => server.stop());
    const door = client(server.url, { token, sessionId: event.mainDoor });

    // The server holds a reader, and has yet to open its writer.
    const others = [await connect(t, url), await connect(t, url)];
    await Promise.all(others.map((other) => other.query('SELECT 1')));
    const { status, body } = await door.validate(ADA.code);
    assert.deepEqual([status, body.code], [503, 'cannot_write']);
    assert.match(body.message, /pooler is full/);
    assert.match((await checkin(url, 'list')).stderr, /pooler has no free connection/);
    assert.match(server.output.stderr, /pooler has no free connection/);

    await Promise.all(others.map((other) => other.end()));
    assert.equal((await door.validate(ADA.code)).body.outcome, 'admitted');
  });

  for (const lines of [
    'pool_mode = transaction',
    'pool_mode = transaction\nserver_round_robin = 1\nmin_pool_size = 5',
    'pool_mode = transaction\nserver_round_robin = 1\nmin_pool_size = 2\ndefault_pool_size = 2',
    'pool_mode = statement',
  ]) {
    test(`${lines.replaceAll('\n', ', ')} is refused, and changes no setting`, async (t) => {
      const { url } = await startPooler(t, await newDatabase(t), { lines });
      const { status, stderr } = await checkin(url, 'org', 'add', 'Choir');
      assert.equal(status, 1);
      assert.match(
        stderr,
        /^error: .*pooler is in transaction or statement mode.*session mode.*\n$/,
      );
      const { rows } = await (await connect(t, url)).query('SHOW enable_seqscan');
      assert.deepEqual(rows, [{ enable_seqscan: 'on' }]);
    });
  }

  test('sslmode=require checks the certificate, and says what to do if it cannot', async (t) => {
    const pem = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
    });
    const direct = await newDatabase(t);
    const pooler = await startPooler(t, direct, {
      lines: 'client_tls_sslmode = require\nclient_tls_key_file = key\nclient_tls_cert_file = cert',
      files: { key: pem.private, cert: pem.cert },
    });
    const url = pooler.url.replace('127.0.0.1', 'localhost');
    for (const [address, message] of [
      [`${url}?sslmode=require`, /^error: .*No known authority.*sslrootcert.*no-verify.*\n$/],
      [url, /^error: .*add \?sslmode=verify-full.*\n$/],
      [`${direct}?sslmode=require`, /^error: .*Turn TLS on.*\n$/],
      [`${url}?sslmode=require&sslrootcert=${pooler.dir}/cert`, /^$/],
      [`${url}?sslmode=no-verify`, /^$/],
    ]) {
      assert.match((await checkin(address, 'list')).stderr, message);
    }
  });
});

test(
  'a pooler that begins to share sessions later is named too',
  support.POSTGRES_ONLY,
  async (t) => {
    const db = await support.openTestDatabase(newFolder(t));
    const forgetful = db.readTransaction(async (tx) => {
      await tx.get('SELECT 1');
      await tx.exec('DEALLOCATE ALL');
      await tx.get('SELECT 1');
    });
    await assert.rejects(
      forgetful.finally(db.close),
      ({ kind, cause }) => kind === 'unavailable' && /session mode/.test(cause.message),
    );
  },
);

describe("beside another application's tables", support.POSTGRES_ONLY, () => {
  const THEIRS = `
    SELECT c.relname, c.reltuples, c.xmin::text,
      (SELECT array_agg(a.xmin::text) FROM pg_attribute a WHERE attrelid = c.oid) AS columns,
      (SELECT array_agg(k.oid) FROM pg_constraint k WHERE conrelid = c.oid) AS constraints
    FROM pg_class c WHERE relnamespace = 'public'::regnamespace AND relname LIKE $1 ORDER BY 1`;

  test('moving in and deleting an event leave them as they are', async (t) => {
    const url = await newDatabase(t);
    const other = await connect(t, url);
    await other.query(`
      CREATE TABLE shop_shows (id int PRIMARY KEY) WITH (autovacuum_enabled = off);
      CREATE TABLE shop_sales (event_id int REFERENCES shop_shows) WITH (autovacuum_enabled = off);
      INSERT INTO shop_shows SELECT generate_series(1, 5000);
      INSERT INTO shop_sales SELECT id FROM shop_shows`);
    const theirs = async () => (await other.query(THEIRS, ['shop%'])).rows;
    const before = await theirs();

    const dir = newFolder(t);
    const db = await openDatabase(dir);
    const { eventId } = await support.seedEvent(db, { tickets: [ADA] });
    await db.close();
    assert.equal((await checkin('', '--data', dir, 'move', url)).status, 0);
    assert.equal((await checkin(url, 'event', 'delete', eventId, '--yes')).status, 0);
    assert.deepEqual(await theirs(), before);
  });

  for (const tables of [
    'CREATE TABLE users (id int)',
    'CREATE TABLE migrations (id int, name text)',
    'CREATE TABLE migrations (version int)',
    'CREATE TABLE migrations AS SELECT 1 AS version; CREATE TABLE events (id int)',
  ]) {
    test(`after ${tables}, only a schema of its own is used`, async (t) => {
      const url = await newDatabase(t);
      const other = await connect(t, url);
      await other.query(tables);
      const theirs = async () => (await other.query(THEIRS, ['%'])).rows;
      const before = await theirs();
      const { stderr } = await checkin(url, 'org', 'add', 'Choir');
      assert.match(
        stderr,
        /Another application uses a name.*"(users|migrations)".*schema of its own/,
      );

      await other.query('CREATE SCHEMA AUTHORIZATION CURRENT_USER');
      await checkin(url, 'org', 'add', 'Choir');
      assert.match((await checkin(url, 'list')).stdout, /Choir/);
      assert.deepEqual(await theirs(), before);
    });
  }
});
