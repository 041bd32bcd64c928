import assert from 'node:assert/strict';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { openDatabase } from '../../server/db/open.js';
import { addOrg, listOrgs } from '../../server/db/orgs.js';
import { makeTempDir, removeDir } from '../support/server.js';
import { ADA, startApp } from './harness.js';

const server = await startApp();
const modeOf = (...path) => statSync(join(...path)).mode & 0o777;
const orgNames = async (db) => (await listOrgs(db)).map(({ name }) => name);

const folders = [];
after(() => folders.forEach(removeDir));
const newFolder = () => (folders.push(makeTempDir()), folders.at(-1));

async function open(t, dir = newFolder()) {
  const db = await openDatabase(dir);
  t.after(() => db.close());
  return db;
}

test('commits are flushed to disk, also when a database is opened again', async (t) => {
  const dir = newFolder();
  await (await openDatabase(dir)).close();
  const db = await open(t, dir);
  assert.deepEqual(await db.get('PRAGMA journal_mode'), { journalMode: 'wal' });
  assert.deepEqual(await db.get('PRAGMA synchronous'), { synchronous: 2 });
});

test('only its owner can read the data folder and its files', async (t) => {
  const premade = newFolder();
  chmodSync(premade, 0o755);
  for (const dir of [premade, join(newFolder(), 'data')]) {
    await addOrg(await open(t, dir), 'Choir');
    assert.equal(modeOf(dir), 0o700);
    assert.deepEqual(
      readdirSync(dir).map((name) => modeOf(dir, name)),
      [0o600, 0o600, 0o600],
    );
  }
});

test('a folder that holds other things keeps its mode', async (t) => {
  const dir = newFolder();
  chmodSync(dir, 0o755);
  writeFileSync(join(dir, 'notes.txt'), '');
  await open(t, dir);
  assert.deepEqual([modeOf(dir), modeOf(dir, 'checkin.db')], [0o755, 0o600]);
});

test('a database from a newer version is refused', async (t) => {
  const dir = newFolder();
  await (await open(t, dir)).run('INSERT INTO migrations (version) VALUES (999)');
  await assert.rejects(openDatabase(dir), /newer version of checkin/);
});

test('a transaction that fails is undone, and those that shared its commit are not', async (t) => {
  const db = await open(t);
  const failing = async (tx) => {
    await addOrg(tx, 'Undone');
    throw new Error('No.');
  };
  const results = await Promise.allSettled([
    addOrg(db, 'A'),
    db.transaction(failing),
    addOrg(db, 'B'),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await orgNames(db), ['A', 'B']);
});

test('a reader never sees a transaction half done', async (t) => {
  const db = await open(t);
  let begun;
  const seen = new Promise((resolve) => (begun = resolve)).then(() => orgNames(db));
  await db.transaction(async (tx) => {
    begun(await addOrg(tx, 'A'));
    await setImmediate();
    await addOrg(tx, 'B');
  });
  assert.deepEqual(await seen, ['A', 'B']);
});

test('while another program holds the write lock, the server answers and a scan waits', async (t) => {
  const { main } = await server.night();
  const importer = await open(t, server.dir);
  let validated;
  let isAnswered = false;
  await importer.transaction(async () => {
    validated = main.validate(ADA.code).finally(() => (isAnswered = true));
    for (let call = 0; call < 10; call++) assert.equal((await main.sessions()).status, 200);
    assert.equal(isAnswered, false);
  });
  assert.equal((await validated).body.outcome, 'admitted');
});
