import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, statSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { connect } from '../../server/db/connection.js';
import { postgresEngine } from '../../server/db/engines/postgres.js';
import { sqliteEngine } from '../../server/db/engines/sqlite.js';
import { formatOf, migrate, MIGRATIONS } from '../../server/db/migrate.js';
import { openDatabase } from '../../server/db/open.js';
import { databaseUrl } from '../support/engines.js';
import { runCheckin } from '../support/command.js';
import { makeTempDir, removeDir, spawnCheckin } from '../support/server.js';
import { ADA, BOB, manyTickets, startApp } from './harness.js';

const server = await startApp();
const event = await server.night([ADA, BOB, ...manyTickets(20_000)]);
await event.main.validate(ADA.code);

const root = makeTempDir();
after(() => removeDir(root));
function newFolder(name) {
  mkdirSync(join(root, name));
  return join(root, name);
}

const backUp = (file, dir = server.dir) => runCheckin(['--data', dir, 'backup', file]);
const spawnBackup = (file) => spawnCheckin(['--data', server.dir, 'backup', file]);

async function assertWhole(dir) {
  const copy = await openDatabase(dir);
  for (const table of ['tickets', 'entries', 'scans', 'commits']) {
    const sql = `SELECT * FROM ${table} ORDER BY version`;
    assert.deepEqual(await copy.all(sql), await server.db.all(sql));
  }
  await copy.close();
}

test('a backup is one private file with every record', async () => {
  const dir = newFolder('whole');
  assert.equal((await backUp(join(dir, 'checkin.db'))).status, 0);
  assert.deepEqual(readdirSync(dir), ['checkin.db']);
  assert.equal(statSync(join(dir, 'checkin.db')).mode & 0o777, 0o600);
  await assertWhole(dir);
});

test('a backup replaces no file, even one whose name differs by a trailing space', async () => {
  const dir = newFolder('taken');
  const old = join(dir, 'old.db');
  writeFileSync(old, 'last week');
  assert.match((await backUp(old)).stderr, /already exists/);
  assert.equal((await backUp(`${old} `)).status, 0);
  assert.deepEqual(readdirSync(dir), ['old.db', 'old.db ']);
  assert.equal(readFileSync(old, 'utf8'), 'last week');
});

test('of two backups to one name at once, one is made', async () => {
  const dir = newFolder('twice');
  const ends = await Promise.all([1, 2].map(() => spawnBackup(join(dir, 'checkin.db')).exited));
  assert.deepEqual(ends.map(({ status }) => status).sort(), [0, 1]);
  assert.deepEqual(readdirSync(dir), ['checkin.db']);
});

for (const signal of ['SIGINT', 'SIGKILL']) {
  test(`after ${signal} there is a whole backup or none`, async () => {
    const dir = newFolder(signal);
    const watcher = watch(dir);
    const { child, exited } = spawnBackup(join(dir, 'checkin.db'));
    await once(watcher, 'change');
    child.kill(signal);
    watcher.close();
    await exited;

    const drafts = readdirSync(dir).filter((name) => name !== 'checkin.db');
    if (signal === 'SIGINT') assert.deepEqual(drafts, []);
    for (const name of drafts) assert.match(name, /\.partial/);
    if (readdirSync(dir).includes('checkin.db')) await assertWhole(dir);
  });
}

test('damaged data gives an error, and no backup', async () => {
  const [damaged, dir] = [newFolder('damaged'), newFolder('none')];
  const file = join(damaged, 'checkin.db');
  await backUp(file);
  const bytes = readFileSync(file);
  bytes.write('NAMY', bytes.indexOf('MANY-1010000'));
  writeFileSync(file, bytes);

  const args = ['--data', damaged, 'backup', join(dir, 'copy.db')];
  assert.match((await runCheckin(args)).stderr, /The data is damaged/);
  assert.deepEqual(readdirSync(dir), []);
});

test('an older database is backed up as it is, and is kept as it was when it is migrated', async () => {
  const dir = newFolder('older');
  const url = databaseUrl(dir);
  const db = connect(url ? await postgresEngine(url) : sqliteEngine(join(dir, 'checkin.db')));
  await migrate(db, 1);
  await db.run("INSERT INTO orgs VALUES ('choir', 'Choir', 1)");
  function contentsOf(file) {
    const copy = new Sqlite(file);
    const read = (sql) => copy.prepare(sql).pluck().get();
    const contents = [read('SELECT MAX(version) FROM migrations'), read('SELECT name FROM orgs')];
    copy.close();
    return contents;
  }

  const backup = join(root, 'older.db');
  assert.equal((await backUp(backup, dir)).stderr, '');
  assert.deepEqual([await formatOf(db), contentsOf(backup)], [1, [1, 'Choir']]);

  const { stderr } = await runCheckin(['--data', dir, 'list']);
  const [, kept] = /kept as it was in (.*): delete/.exec(stderr);
  assert.deepEqual([await formatOf(db), contentsOf(kept)], [MIGRATIONS.length, [1, 'Choir']]);
  await db.close();
});
