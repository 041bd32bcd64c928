/** What is deleted leaves SQLite's files, whatever the rows have been through. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { listUnfinished, oweVacuum } from '../../server/db/erasure.js';
import { openDatabase } from '../../server/db/open.js';
import {
  deleteAccount,
  deleteEvent,
  finishErasures,
} from '../../server/domain/erasure/erasures.js';
import { clearFiles } from '../../server/domain/erasure/files.js';
import { eraseTicket } from '../../server/domain/erasure/guests.js';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { client, manyTickets } from './harness.js';
import { connectPlatform } from './platform.js';
import { runCheckin } from '../support/command.js';
import * as support from '../support/server.js';

const GUESTS = 6000;
const ERASED = /Erased-\d+/;

/** Another process reads them: closing a file here would drop this process's SQLite locks. */
const filesWithNames = (dir) =>
  spawnSync('grep', ['-rlaE', '--exclude=*.format-*', 'Erased-[0-9]+', dir]).stdout.toString();

/** Rows of two kinds side by side, which grow, shrink and move between pages. */
function churn(rounds = 8) {
  const name = `CASE WHEN rowid % 3 = 0 THEN 'Erased-' ELSE 'Kept-' END || rowid`;
  return Array.from({ length: rounds }, (_, round) => {
    const padding = `printf('%.*c', (rowid * ${7919 + round * 131}) % ${round % 2 ? 20 : 170}, 'x')`;
    return `UPDATE tickets SET holder_name = ${name} || ${padding} WHERE rowid % 7 <> ${round};`;
  }).join('\n');
}
const ERASE = "UPDATE tickets SET holder_name = '' WHERE holder_name LIKE 'Erased-%'";

function newFolder(t) {
  const dir = support.makeTempDir();
  const opened = [];
  t.after(async () => {
    for (const db of opened) await db.close();
    support.removeDir(dir);
  });
  return { dir, open: async () => (opened.push(await openDatabase(dir)), opened.at(-1)) };
}

async function scrub(db, now) {
  await db.transaction(oweVacuum);
  await clearFiles(db, now);
}

async function assertSound(db) {
  assert.deepEqual(await db.get('PRAGMA integrity_check'), { integrityCheck: 'ok' });
}

describe('scrubbing', support.SQLITE_ONLY, () => {
  for (const whose of ['its own', "another's"]) {
    test(`clears the copies that secure_delete leaves, in ${whose} cache too`, async (t) => {
      const { dir, open } = newFolder(t);
      const db = await open();
      const writer = whose === 'its own' ? db : await open();
      await support.seedEvent(db, { tickets: manyTickets(GUESTS) });
      await db.exec(churn());
      await db.exec(ERASE);
      await db.get('PRAGMA wal_checkpoint(TRUNCATE)');
      assert.notEqual(filesWithNames(dir), '');
      assert.doesNotMatch(JSON.stringify(await writer.all('SELECT * FROM tickets')), ERASED);

      await scrub(db);
      await writer.exec('UPDATE tickets SET updated_at = updated_at + 1');
      assert.equal(filesWithNames(dir), '');
      await assertSound(writer);
    });
  }

  test('changes no record', async (t) => {
    const db = await newFolder(t).open();
    await support.seedEvent(db, { tickets: manyTickets(GUESTS) });
    await db.exec(churn());
    const before = await db.all('SELECT * FROM tickets');
    await scrub(db);
    assert.deepEqual(await db.all('SELECT * FROM tickets'), before);
    await assertSound(db);
  });

  for (const setting of [
    'secure_delete = FAST',
    'secure_delete = OFF',
    'auto_vacuum = INCREMENTAL',
  ]) {
    test(`reaches what an older version left behind with ${setting}`, async (t) => {
      const { dir, open } = newFolder(t);
      const old = new Sqlite(join(dir, 'checkin.db'));
      old.exec(`PRAGMA ${setting}; PRAGMA foreign_keys = OFF;
        ${readFileSync('test/fixtures/server-format-2.sql', 'utf8')}
        WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${4 * GUESTS})
        INSERT INTO tickets (id, event_id, code, version, status, updated_at)
          SELECT 'id-' || i, (SELECT MIN(id) FROM events), 'CODE-' || i, 0, 'valid', 0 FROM n;
        ${churn()}
        DELETE FROM tickets WHERE rowid > ${GUESTS}`);
      old.close();

      const db = await open();
      assert.equal(statSync(join(dir, 'checkin.db-wal')).size, 0);
      await db.exec(ERASE);
      await scrub(db);
      assert.equal(filesWithNames(dir), '');
      await assertSound(db);
    });
  }

  test("takes a deleted account's name, whoever deletes it", async (t) => {
    const server = await support.startServer({ run: runCheckin });
    t.after(() => server.stop());
    const { orgId } = await server.addEvent();
    const platform = await connectPlatform({ ...server, now: Date.now }, orgId);
    for (const remove of [
      (user) => server.checkin('staff', 'delete', user.id, '--yes'),
      (user) => platform.remove(`/staff/${user.email}`),
      async (user) => client(server.url, { token: await server.token(user) }).call('DELETE', '/me'),
    ]) {
      const { body: user } = await platform.put('/staff/e@example.org', {
        displayName: 'Erased-1',
      });
      assert.notEqual(filesWithNames(server.dataDir), '');
      await remove(user);
      assert.equal(filesWithNames(server.dataDir), '');
    }
  });

  test('a large file is vacuumed only once no door is busy', async (t) => {
    const { dir, open } = newFolder(t);
    const db = await open();
    const tickets = manyTickets(GUESTS);
    const event = await support.seedEvent(db, { tickets });
    await db.exec(`${churn()} ${ERASE}; INSERT INTO write_probe VALUES (zeroblob(20000000))`);
    const now = Date.now();
    await support.seedScans(db, event, [{ rawCode: tickets[0].code }], now);

    await scrub(db, now);
    await finishErasures(db, now + 20_000);
    assert.notEqual(filesWithNames(dir), '');
    await finishErasures(db, now + 40_000);
    assert.deepEqual([filesWithNames(dir), await listUnfinished(db)], ['', []]);
  });

  for (const [command, erase, idOf] of [
    ['staff', deleteAccount, ({ scanner }) => scanner.id],
    ['event', deleteEvent, ({ eventId }) => eventId],
  ]) {
    test(`${command} delete, cut off after any commit, is finished by a retry or by a server`, async (t) => {
      const { dir, open } = newFolder(t);
      const db = await open();
      const run = (...args) => runCheckin(['--data', dir, ...args]);
      for (let commits = 1; ; commits++) {
        const holderName = command === 'event' ? 'Erased-1' : 'Kept';
        const event = await support.seedEvent(db, { tickets: [{ code: 'TICKET', holderName }] });
        await support.seedScans(db, event, [{ rawCode: 'TICKET' }]);
        if (command === 'staff')
          await db.run("UPDATE users SET display_name = 'Erased-1' WHERE id = ?", idOf(event));
        let left = commits;
        const transaction = (work) =>
          left-- > 0 ? db.transaction(work) : Promise.reject(new Error('Killed.'));
        if (
          await erase({ ...db, transaction }, idOf(event)).then(
            () => true,
            () => false,
          )
        )
          break;

        if (commits % 2 === 0)
          assert.equal((await run(command, 'delete', idOf(event), '--yes')).status, 0);
        else {
          const server = await support.spawnListening(['serve', '--port', '0', '--data', dir]);
          while ((await listUnfinished(db)).length > 0) await setTimeout(20);
          await server.stop();
        }
        assert.deepEqual(
          [filesWithNames(dir), await listUnfinished(db)],
          ['', []],
          `after ${commits}`,
        );
      }
    });
  }

  test("a buyer's name leaves the order's other tickets, and no import brings it back", async (t) => {
    const { dir, open } = newFolder(t);
    const db = await open();
    const { eventId } = await support.seedEvent(db);
    const file = [
      ['BUYER-1', 'Erased-1', 'Erased-1', 'A'],
      ['CHILD-1', 'Kept Child', 'Erased-1', 'A'],
      ['SPARE-1', 'Erased-1', 'Erased-1', 'A'],
      ['OTHER-1', 'Kept Guest', 'Kept Buyer', 'B'],
    ].map(([code, holderName, buyerName, order]) => ({ code, holderName, buyerName, order }));
    const importFile = () => applyTickets(db, eventId, file, { source: 'file', now: Date.now });
    await importFile();
    await eraseTicket(db, { eventId, code: 'BUYER-1' }, Date.now());
    await importFile();
    assert.equal(filesWithNames(dir), '');
    assert.deepEqual(
      (await support.readTickets(db, eventId)).map(
        ({ holderName, buyerName }) => holderName + buyerName,
      ),
      ['', 'Kept Child', 'Kept GuestKept Buyer', ''],
    );
  });

  test('goes on beside a server that is scanning, which loses nothing', async (t) => {
    const server = await support.startServer({ run: runCheckin });
    t.after(() => server.stop());
    const { db, dataDir } = server;
    const tickets = manyTickets(GUESTS);
    const event = await server.addEvent({ tickets });
    await db.exec(churn(3));
    await db.exec(ERASE);
    const token = await server.token(event.scanner);
    const door = client(server.url, { token, sessionId: event.mainDoor });

    let admitted = 0;
    let isScrubbed = false;
    const scanning = Array.from({ length: 4 }, async () => {
      while (!isScrubbed) {
        assert.equal((await door.validate(tickets.pop().code)).body.outcome, 'admitted');
        admitted++;
      }
    });
    for (let round = 0; round < 5 || admitted < 50; round++) await scrub(db);
    isScrubbed = true;
    await Promise.all(scanning);
    assert.equal(filesWithNames(dataDir), '');
    assert.equal((await server.scans(event.eventId)).length, admitted);
    await assertSound(db);
  });
});
