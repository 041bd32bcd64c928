import assert from 'node:assert/strict';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openDatabase } from '../../server/db/open.js';
import { addOrg } from '../../server/domain/events/orgs.js';
import { makeTempDir, removeDir, seedEvent, spawnCheckin, SQLITE_ONLY } from '../support/server.js';

const modeOf = (...path) => statSync(join(...path)).mode & 0o777;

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
  assert.deepEqual(await db.get('PRAGMA fullfsync'), { fullfsync: 1 });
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

test(
  'a read-only folder can be read, refuses a change, and is left as it was',
  SQLITE_ONLY,
  async (t) => {
    const dir = newFolder();
    const db = await openDatabase(dir);
    const { eventId } = await seedEvent(db, { tickets: [{ code: 'TICKET-1' }] });
    await db.close();
    chmodSync(join(dir, 'checkin.db'), 0o444);
    chmodSync(dir, 0o555);
    t.after(() => chmodSync(dir, 0o700));
    const checkin = (...args) => spawnCheckin(['--data', dir, ...args]).exited;

    assert.match((await checkin('export', 'tickets', eventId)).stdout, /TICKET-1/);
    const { stderr } = await checkin('ticket', 'set', eventId, 'TICKET-1', '--status', 'void');
    assert.match(stderr, /Nothing can be saved: the database is read-only/);
    assert.deepEqual([modeOf(dir), modeOf(dir, 'checkin.db')], [0o555, 0o444]);
    assert.deepEqual(readdirSync(dir), ['checkin.db']);
  },
);

test('on a full disk a transaction leaves nothing, and writes resume once there is room', async (t) => {
  const db = await open(t);
  const limit = (pages) => db.get(`PRAGMA max_page_count = ${pages}`);
  const insert = (tx, id, name) =>
    tx.run('INSERT INTO orgs (id, name, active) VALUES (?, ?, 1)', id, name);
  await limit((await db.get('PRAGMA page_count')).pageCount + 2);

  const full = db.transaction((tx) =>
    Promise.all([insert(tx, 'large', 'x'.repeat(1e6)), insert(tx, 'small', 'x')]),
  );
  await assert.rejects(full, /disk is full/);
  assert.deepEqual(await db.all('SELECT id FROM orgs'), []);
  await assert.rejects(db.checkWritable(), /disk is full/);

  await limit(1e6);
  await db.checkWritable();
});

test('what is deleted and scrubbed is in no file, though a server has the folder open', async (t) => {
  const dir = newFolder();
  const [server, command] = [await open(t, dir), await open(t, dir)];
  const tickets = Array.from({ length: 3000 }, (_, index) => ({
    code: `SECRET-${(index * 7919) % 3001}`,
    holderName: `Secret Guest ${index}`,
  }));
  await seedEvent(server, { tickets });
  const holdsSecret = () =>
    readdirSync(dir).some((name) =>
      /SECRET-|Secret Guest/.test(readFileSync(join(dir, name), 'latin1')),
    );
  await command.run('DELETE FROM tickets');
  assert.equal(holdsSecret(), true);
  await command.engine.vacuum();
  assert.equal(holdsSecret(), false);
  await addOrg(server, 'Choir');
});
