import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { openDatabase, openPostgres } from '../../server/db/open.js';
import { findTickets } from '../../server/db/tickets.js';
import { addOrg } from '../../server/domain/events/orgs.js';
import { postgresUrl } from '../support/engines.js';
import * as support from '../support/server.js';
import { ADA, BOB, client, CY, manyTickets } from './harness.js';

const { POSTGRES_ONLY } = support;

const folders = [];
after(() => folders.forEach(support.removeDir));
const newFolder = () => (folders.push(support.makeTempDir()), folders.at(-1));

const checkin = (...args) =>
  support.spawnCheckin(args, { env: { CHECKIN_DATABASE_URL: '' } }).exited;

async function serve(t, ...args) {
  const env = { CHECKIN_DATABASE_URL: '' };
  const server = await support.spawnListening(['serve', '--port', '0', ...args], { env });
  t.after(() => server.stop());
  return server;
}

test("no mistake shows a database's password", async (t) => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(notPostgres, 'listening');
  t.after(() => notPostgres.close());
  const host = `127.0.0.1:${notPostgres.address().port}`;
  const url = `postgres://ada:hunter2@${host}/checkin`;
  const mistakes = [
    [['--database', url, 'list'], /Cannot open the PostgreSQL database/],
    [['--database', `postgres://ada:hunter2#1@${host}/checkin`, 'list'], /write # as %23/],
    [['--database', `mysql://ada:hunter2@${host}/checkin`, 'list'], /has the form postgres:/],
    [['--data', url, 'list'], /use --database/],
    [[`--databse=${url}`, 'list'], /unknown option/],
    [[`postgres://${host}/checkin?password=hunter2`], /unknown command/],
  ];
  for (const [args, message] of mistakes) {
    const { status, stdout, stderr } = await checkin(...args);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /hunter2/);
  }
});

test('with --database, a command makes no data folder', POSTGRES_ONLY, async () => {
  const dir = join(newFolder(), 'data');
  const where = ['--data', dir, '--database', postgresUrl(dir)];
  await checkin(...where, 'org', 'add', 'Choir');
  assert.match((await checkin('list', ...where)).stdout, /Choir/);
  assert.equal(existsSync(dir), false);
});

test('commits are flushed even where the default says not to', POSTGRES_ONLY, async (t) => {
  const url = new URL(postgresUrl(newFolder()));
  url.searchParams.set('options', `${url.searchParams.get('options')} --synchronous_commit=off`);
  const db = await openPostgres(url.href);
  t.after(() => db.close());
  const setting = async (q) => (await q.get('SHOW synchronous_commit')).synchronousCommit;
  assert.deepEqual([await setting(db), await db.transaction(setting)], ['off', 'on']);
});

test(
  'a server that falls silent in mid-commit holds up no other, and loses nothing',
  POSTGRES_ONLY,
  async (t) => {
    const url = postgresUrl(newFolder());
    const [silent, other] = [await openPostgres(url), await openPostgres(url)];
    t.after(() => Promise.all([silent.close(), other.close()]));
    let otherWrite;
    await silent.transaction(async (tx) => {
      await tx.run("INSERT INTO orgs (id, name, active) VALUES ('1', 'Silent', 1)");
      await (otherWrite ??= addOrg(other, 'Other'));
      await tx.get('SELECT 1');
    });
    const orgs = await other.all('SELECT name FROM orgs ORDER BY name');
    assert.deepEqual(orgs, [{ name: 'Other' }, { name: 'Silent' }]);
  },
);

test(
  'after a move, phones carry on with their tokens, cursors and queues',
  POSTGRES_ONLY,
  async (t) => {
    const dir = newFolder();
    const db = await openDatabase(dir);
    const event = await support.seedEvent(db, { tickets: [ADA, BOB, CY, ...manyTickets(3000)] });
    const door = { token: await support.mintToken(db, event.scanner), sessionId: event.mainDoor };
    await db.close();
    const before = await serve(t, '--data', dir);
    const [sent, queued] = [ADA, BOB].map(({ code }) => client('', door).scan(code));
    await client(before.url, door).validate(sent);
    const list = (await client(before.url, door).snapshot()).body;
    await before.stop();

    const url = postgresUrl(dir);
    assert.match((await checkin('--data', dir, 'move', url)).stdout, /tickets: 3003, scans: 1\./);
    const phone = client((await serve(t, '--database', url)).url, door);
    assert.deepEqual((await phone.snapshot()).body.tickets, list.tickets);
    const { results } = (await phone.batch(sent, queued)).body;
    assert.deepEqual(
      results.map(({ serverOutcome }) => serverOutcome),
      ['admitted', 'admitted'],
    );
    assert.equal((await phone.validate(ADA.code)).body.outcome, 'duplicate');
    const changes = await phone.call(
      'GET',
      `/sessions/${door.sessionId}/changes?after=${list.cursor}`,
    );
    assert.deepEqual(
      changes.body.tickets.map(({ code }) => code),
      [BOB.code],
    );
    assert.equal((await phone.login(event.lead.email)).status, 200);

    assert.match((await checkin('--data', dir, 'move', url)).stderr, /already has records/);
  },
);

/** A data folder as the first release left it. */
function oldFolder() {
  const dir = newFolder();
  const dump = readFileSync('test/fixtures/server-format-1.sql', 'utf8');
  new Sqlite(join(dir, 'checkin.db')).exec(`PRAGMA foreign_keys = OFF; ${dump}`).close();
  return dir;
}

test("the first release's data moves, and a backup of it moves again", POSTGRES_ONLY, async () => {
  const [old, restored] = [oldFolder(), newFolder()];
  await checkin('--data', old, 'move', postgresUrl(old));
  await checkin('--database', postgresUrl(old), 'backup', join(restored, 'checkin.db'));
  await checkin('--data', restored, 'move', postgresUrl(restored));
  for (const what of ['tickets', 'scans']) {
    const original = await checkin('--data', old, 'export', what, 'Spring Gala');
    assert.match(original.stdout, /Zoë One/);
    assert.deepEqual(
      await checkin('--database', postgresUrl(restored), 'export', what, 'Spring Gala'),
      original,
    );
  }
});

test('a move that fails its check leaves the database empty', POSTGRES_ONLY, async (t) => {
  const dir = oldFolder();
  const db = await openPostgres(postgresUrl(dir));
  t.after(() => db.close());
  await db.exec(`
    CREATE FUNCTION shout() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN NEW.holder_name = upper(NEW.holder_name); RETURN NEW; END';
    CREATE TRIGGER shout BEFORE INSERT ON tickets FOR EACH ROW EXECUTE FUNCTION shout()`);
  assert.match((await checkin('--data', dir, 'move', postgresUrl(dir))).stderr, /tickets differs/);
  assert.deepEqual(await db.all('SELECT id FROM orgs'), []);
});

test('just after an import, finding tickets reads only those tickets', POSTGRES_ONLY, async (t) => {
  const url = postgresUrl(newFolder());
  const server = await openPostgres(url);
  t.after(() => server.close());
  const tickets = manyTickets(5000);
  const codes = tickets.slice(0, 20).map(({ code }) => code);
  const fetched = async (tx) =>
    (await tx.get('SELECT SUM(seq_tup_read + idx_tup_fetch) AS n FROM pg_stat_xact_user_tables')).n;

  // The second event is too small a change for the statistics to hear of it.
  for (const size of [5000, 1000]) {
    const command = await openPostgres(url);
    const { eventId } = await support.seedEvent(command, { tickets: tickets.slice(0, size) });
    await command.close();
    const read = await server.transaction(async (tx) => {
      const before = await fetched(tx);
      assert.equal((await findTickets(tx, eventId, codes)).length, codes.length);
      return (await fetched(tx)) - before;
    });
    assert.ok(read <= 2 * codes.length, `${read} rows were read`);
  }
});

test(
  'a process that stalls just before each commit still makes it, once',
  POSTGRES_ONLY,
  async (t) => {
    const db = await openPostgres(postgresUrl(newFolder()));
    t.after(() => db.close());
    await db.transaction(async (tx) => {
      await tx.run("INSERT INTO orgs (id, name, active) VALUES (?, 'Slow', 1)", randomUUID());
      await setTimeout(2500);
    });
    assert.deepEqual(await db.all('SELECT name FROM orgs'), [{ name: 'Slow' }]);
  },
);
