import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { breakWrites, makeTempDir, openTestDatabase, removeDir } from '../support/server.js';
import { ADA, BOB, startApp } from './harness.js';

const server = await startApp();
const root = makeTempDir();
after(() => removeDir(root));

const addOrg = (db, name) =>
  db.run('INSERT INTO orgs (id, name, active) VALUES (?, ?, 1)', name, name);
const orgNames = async (db) =>
  (await db.all('SELECT name FROM orgs ORDER BY name')).map(({ name }) => name);

let folders = 0;
const newFolder = () => `${root}/${++folders}`;

async function open(t, dir = newFolder()) {
  const db = await openTestDatabase(dir);
  t.after(() => db.close());
  return db;
}

/** Leaves a transaction open, until the function that it gives is called. */
async function hold(db) {
  let held;
  const isHeld = new Promise((resolve) => (held = resolve));
  const committed = db.transaction(async (tx) => {
    let isReleased = false;
    held(() => ((isReleased = true), committed));
    while (!isReleased) await setImmediate(await tx.get('SELECT 1'));
  });
  return isHeld;
}

test('a database from a newer version is refused', async (t) => {
  const dir = newFolder();
  await (await open(t, dir)).run('INSERT INTO migrations (version) VALUES (999)');
  await assert.rejects(openTestDatabase(dir), /newer version of checkin/);
});

test('servers that start together on a new database set it up once', async (t) => {
  const dir = newFolder();
  const all = await Promise.all([1, 2, 3, 4].map(() => open(t, dir)));
  await Promise.all(all.map((db, index) => addOrg(db, `Org ${index}`)));
  assert.equal((await orgNames(all[0])).length, 4);
});

test('times, counts and sums are numbers, and a question mark in quotes is text', async (t) => {
  const db = await open(t);
  const since = Date.parse('2031-05-17T18:00:00Z');
  await db.run(
    "INSERT INTO wrong_passwords (account, guesses, since) VALUES ('who?', 1, ?)",
    since,
  );
  assert.deepEqual(
    await db.get(
      `SELECT account, since, COUNT(*) AS row_count, SUM(since) AS total FROM wrong_passwords
       GROUP BY account, since`,
    ),
    { account: 'who?', since, rowCount: 1, total: since },
  );
});

test('text sorts by its bytes, and a look-up with a NUL in it finds nothing', async (t) => {
  const db = await open(t);
  const names = ['A-2', 'A1', 'B', 'Z', '_', 'a', 'é'];
  await Promise.all(names.toReversed().map((name) => addOrg(db, name)));
  assert.deepEqual(await orgNames(db), names);
  assert.equal(await db.get('SELECT id FROM orgs WHERE id = ?', 'B\0'), null);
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
    addOrg(db, 'A'),
    addOrg(db, 'B'),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await orgNames(db), ['A', 'B']);
});

test('work that shares a commit shares its values, and their last write is made once', async (t) => {
  const db = await open(t);
  const join = (name) =>
    db.transaction(async (tx) => {
      const names = await tx.once('names', async () => {
        tx.beforeCommit(() => addOrg(tx, names.join(' and ')));
        return [];
      });
      names.push(name);
    });
  await Promise.all([join('A'), join('B')]);
  await join('C');
  assert.deepEqual(await orgNames(db), ['A and B', 'C']);
});

test('using the database inside its own transaction throws, and later queries work', async (t) => {
  const db = await open(t);
  const misuses = [() => orgNames(db), () => addOrg(db, 'B'), () => db.readTransaction(orgNames)];
  for (const transact of [db.transaction, db.readTransaction]) {
    for (const misuse of misuses) {
      const work = async (tx) => (await setImmediate(await orgNames(tx)), misuse());
      await assert.rejects(transact(work), /use its `tx`/);
    }
  }
  await addOrg(db, 'A');
  assert.deepEqual(await orgNames(db), ['A']);
});

test('a transaction that has ended takes no more queries, even during the next one', async (t) => {
  const db = await open(t);
  const ended = await db.transaction(async (tx) => tx);
  await db.transaction(() => assert.rejects(addOrg(ended, 'Late'), /after the end/));
  assert.deepEqual(await orgNames(db), []);
});

test('a reader never sees a transaction half done', async (t) => {
  const db = await open(t);
  let begun;
  const seen = new Promise((resolve) => (begun = resolve)).then(() => orgNames(db));
  const undone = db.transaction(async (tx) => {
    begun(await addOrg(tx, 'Undone'));
    await setImmediate();
    throw new Error('No.');
  });
  await assert.rejects(undone, /No/);
  assert.deepEqual(await seen, []);
});

test('a read transaction keeps its view while another program writes', async (t) => {
  const dir = newFolder();
  const [reader, writer] = [await open(t, dir), await open(t, dir)];
  await reader.readTransaction(async (tx) => {
    assert.deepEqual(await orgNames(tx), []);
    await addOrg(writer, 'A');
    assert.deepEqual(await orgNames(tx), []);
  });
});

test('writers in different programs take turns, so none loses what another wrote', async (t) => {
  const dir = newFolder();
  const writers = [await open(t, dir), await open(t, dir), await open(t, dir)];
  async function addTen(db) {
    for (let turn = 0; turn < 10; turn++) {
      await db.transaction(async (tx) => addOrg(tx, `Org ${(await orgNames(tx)).length}`));
    }
  }
  await Promise.all(writers.map(addTen));
  assert.equal((await orgNames(writers[0])).length, 30);
});

test('while another program holds the write lock, the server answers and a scan waits', async (t) => {
  const { main } = await server.night();
  const commit = await hold(await open(t, server.dir));
  let isAnswered = false;
  const validated = main.validate(ADA.code).finally(() => (isAnswered = true));
  for (let call = 0; call < 10; call++) assert.equal((await main.sessions()).status, 200);
  await server.db.probeWrite();
  assert.equal(isAnswered, false);
  await commit();
  assert.equal((await validated).body.outcome, 'admitted');
});

test('a scan that cannot be saved is refused as such, and the server recovers by itself', async () => {
  const { main, scans } = await server.night();
  const mend = await breakWrites(server.db);
  const replies = await Promise.all([main.validate(ADA.code), main.validate(BOB.code)]);
  for (const { status, body } of replies)
    assert.deepEqual([status, body.code], [503, 'cannot_write']);
  await assert.rejects(server.db.checkWritable(), /Nothing can be saved/);

  await mend();
  await server.db.checkWritable();
  assert.deepEqual(await scans(), []);
  assert.equal((await main.validate(ADA.code)).body.outcome, 'admitted');
});

test('the probe finds out that nothing can be saved before any scan does', async (t) => {
  const db = await open(t);
  const mend = await breakWrites(db);
  await assert.rejects(db.probeWrite(), { kind: 'unavailable', details: { code: 'cannot_write' } });
  await mend();
  await db.probeWrite();
});
