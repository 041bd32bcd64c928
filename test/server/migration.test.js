/** What older formats kept of check-ins and scans, in the record of entries. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { formatCursor } from '../../rules/cursor.js';
import { openDatabase } from '../../server/db/open.js';
import { headOf, versionOf } from '../../server/domain/timeline/cursors.js';
import { readChanges } from '../../server/domain/checkIn/ticketList.js';
import { countsOf } from '../../server/domain/checkIn/counts.js';
import { scanChanges } from '../../server/domain/reports/scans.js';
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { makeTempDir, readScans, readTickets, removeDir } from '../support/server.js';

const EVENT = '3cc586b2-ab98-417f-8668-d6c84df06466';
const MAIN_DOOR = '5cb95003-ee91-41ec-a100-7972c51766c1';

/** The fixture, with a platform's check-in, a lost reply, an echoed refusal and an empty event. */
const MORE = `
  UPDATE tickets SET checked_in_at = 1000 WHERE code = 'GUEST-2';
  UPDATE tickets SET checked_in_at = 2000, checked_in_session_id = '${MAIN_DOOR}',
    checked_in_scan_id = 'lost' WHERE code = 'GUEST-3';
  INSERT INTO scans SELECT 'lost', '${MAIN_DOOR}', NULL, NULL, code, id, 2000, 'unknown', 'admitted',
    'offline', 1 FROM tickets WHERE code = 'GUEST-3';
  INSERT INTO scans VALUES ('echo', '${MAIN_DOOR}', NULL, NULL, NULL, NULL, 3000, 'unknown',
    'unknown', 'offline', 0);
  INSERT INTO events SELECT 'empty', org_id, 'Empty', NULL, 0, 1, 'UTC' FROM events;`;

async function openMigrated(t, format = 1, more = MORE) {
  const dir = makeTempDir();
  const dump = readFileSync(`test/fixtures/server-format-${format}.sql`, 'utf8');
  new Sqlite(join(dir, 'checkin.db')).exec(`PRAGMA foreign_keys = OFF; ${dump} ${more}`).close();
  const db = await openDatabase(dir);
  t.after(() => db.close().then(() => removeDir(dir)));
  return db;
}

test('check-ins become entries, but not one whose door turned the guest away', async (t) => {
  const db = await openMigrated(t);
  assert.deepEqual(
    (await readTickets(db, EVENT)).map((ticket) => [
      ticket.checkedInAt,
      ticket.checkedInSessionId,
      ticket.checkedInScanId,
    ]),
    [
      [1798912796000, MAIN_DOOR, 'scan-1'],
      [1000, null, null],
      [null, null, null],
    ],
  );
  await undoEntries(db, { eventId: EVENT, code: 'GUEST-1' }, 1798912800000);
  assert.equal((await countsOf(db, MAIN_DOOR)).counts.admitted, 0);
});

test('old scans count, and are conflicts, as new ones are', async (t) => {
  const db = await openMigrated(t);
  const scans = await scanChanges(db, EVENT, { after: 0, upTo: 100, limit: 100 });
  assert.deepEqual(
    scans.map(({ scanId, staff, verdict, conflict }) => [scanId, staff, verdict, conflict]),
    [
      ['lost', null, 'admitted', 'turned_away'],
      ['echo', null, null, null],
      ['scan-1', 'Sam Scanner', 'admitted', null],
      ['scan-2', 'Sam Scanner', 'duplicate', 'let_in'],
    ],
  );
  const { counts } = await countsOf(db, MAIN_DOOR);
  assert.deepEqual(counts, { admitted: 1, duplicate: 0, rejected: 1, conflict: 1 });
});

test("old tickets and scans each have a version of their own, within the event's timeline", async (t) => {
  const db = await openMigrated(t);
  const records = [...(await readTickets(db, EVENT)), ...(await readScans(db, EVENT))];
  assert.deepEqual(
    records.map(({ version }) => version),
    [9, 2, 8, 4, 5, 6, 7],
  );
  for (const [eventId, version] of Object.entries({ [EVENT]: 9, empty: 0 })) {
    assert.equal(await versionOf(db, eventId, formatCursor(await headOf(db, eventId))), version);
  }
});

test('a green that left its ticket unspent becomes an entry, which a phone hears of', async (t) => {
  const green = (id, code, verdict, reason) => `
    INSERT INTO scans (id, event_id, version, session_id, checkpoint, code, ticket_id, scanned_at,
      mode, is_live, outcome, server_outcome, verdict, reason)
    SELECT '${id}', event_id, 5, '${MAIN_DOOR}', '', code, iif('${verdict}' = 'session_closed', NULL, id),
      1000, 'offline', 0, 'provisional', '${verdict}', '${verdict}', '${reason}'
    FROM tickets WHERE code = '${code}';`;
  const more =
    green('wrong-door', 'GUEST-3', 'wrong_event', 'wrong_door') +
    green('revoked', 'GUEST-2', 'session_closed', 'access_revoked');
  const db = await openMigrated(t, 2, more);
  const before = await versionOf(db, EVENT, `${EVENT}.5.b20c4891904e23cb`);
  const { tickets } = await readChanges(db, await headOf(db, EVENT), before);
  assert.deepEqual(
    Object.fromEntries(tickets.map(({ code, entries }) => [code, entries.map(({ id }) => id)])),
    { 'GUEST-1': ['scan-1', 'scan-2'], 'GUEST-3': ['wrong-door'] },
  );
  assert.equal((await countsOf(db, MAIN_DOOR)).counts.conflict, 2);
});
