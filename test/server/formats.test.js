import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '../../server/db/open.js';
import { readOverview } from '../../server/domain/reports/overview.js';
import { buildApp } from '../../server/http/app.js';
import { readPlatformStatus } from '../../server/platforms/status.js';
import { makeTempDir, PASSWORD, removeDir } from '../support/server.js';

const STORED_AT = Date.parse('2027-01-02T18:00:00Z');

/** Each released format has a fixture, which is never edited. */
async function serveFixture(t, format) {
  const dir = makeTempDir();
  const dump = readFileSync(`test/fixtures/server-format-${format}.sql`, 'utf8');
  new Sqlite(join(dir, 'checkin.db')).exec(`PRAGMA foreign_keys = OFF; ${dump}`).close();
  const db = await openDatabase(dir);
  const app = buildApp({ db, now: () => STORED_AT });
  t.after(async () => {
    await app.close();
    await db.close();
    removeDir(dir);
  });

  const headers = {};
  const call = async (url, payload) =>
    (await app.inject({ method: payload ? 'POST' : 'GET', url, headers, payload })).json();
  return { db, headers, call };
}

for (const format of [1, 2, 3, 4]) {
  test(`a database in format ${format} opens whole`, async (t) => {
    const { headers, call } = await serveFixture(t, format);
    const signIn = { email: 'scanner@example.com', password: PASSWORD };
    headers.authorization = `Bearer ${(await call('/auth/login', signIn)).token}`;
    const [{ session }] = await call('/sessions');
    const { tickets } = await call(`/sessions/${session.id}/snapshot`);
    assert.deepEqual(
      tickets.map(({ holderName, status, doorLabel }) => [holderName, status, doorLabel]),
      [
        ['Zoë One', 'valid', 'Main door'],
        ['Guest Two', 'refunded', null],
        ['Guest Three', 'valid', null],
      ],
    );

    const scannedAt = new Date(STORED_AT).toISOString();
    const scan = { sessionId: session.id, rawCode: 'GUEST-3', deviceId: 'phone', scannedAt };
    const scans = ['scan-1', 'scan-2', 'scan-3'].map((scanId) => ({ ...scan, scanId }));
    const { results } = await call('/scans/batch', { scans });
    assert.deepEqual(
      results.map(({ serverOutcome }) => serverOutcome),
      ['admitted', 'duplicate', 'admitted'],
    );
  });
}

test('format 2 keeps its keys, invitations, door rules, undos and cursors', async (t) => {
  const festival = '017e78de-1c6a-4457-8158-d49bfef2f115';
  const { headers, call } = await serveFixture(t, 2);
  headers.authorization = 'Bearer checkin_VYotfgb19cOyvo8fkxFwy7Liv4a-a7SOb-0pH4-4kSs';
  const { scans } = await call(`/organizer/events/${festival}/scans`);
  assert.deepEqual(
    scans.map(({ scanId, staff, undoneAt }) => [scanId, staff, undoneAt]),
    [
      ['fest-1', 'Val Volunteer', null],
      ['fest-2', 'Val Volunteer', '2027-01-02T17:59:00.000Z'],
    ],
  );

  const invitation = { invite: 'Z5Qtf6ApQJn7Q7sCrcX6U3-N-IVzHgFp', displayName: 'Kim' };
  headers.authorization = `Bearer ${(await call('/auth/invite', invitation)).token}`;
  headers['x-seen'] = `${festival}.13.c9GXiW91Rnc`;
  const [{ session, event }] = await call('/sessions');
  assert.deepEqual(
    [session.admits, session.checkpoint, event.barcode],
    [['VIP'], 'Sunday', '*code={code}'],
  );
  const { tickets } = await call(`/sessions/${session.id}/snapshot`);
  assert.deepEqual(
    tickets.map(({ status, note, validUntil, log }) => [
      status,
      note,
      validUntil,
      log?.find(({ checkpoint, undoneAt }) => checkpoint && !undoneAt)?.id,
    ]),
    [
      ['valid', 'Table 14', '2027-01-09T22:00:00.000Z', 'fest-1'],
      ['valid', undefined, undefined, undefined],
      ['revoked', undefined, undefined, undefined],
    ],
  );
});

test('format 3 keeps its parties, exits, days, erasures, invitations and platforms', async (t) => {
  const { db, headers, call } = await serveFixture(t, 3);
  const invitation = { invite: 'kdnhdB7GxlWxD9koXuv5iNI25pX-pOJ_', displayName: 'Kim' };
  headers.authorization = `Bearer ${(await call('/auth/invite', invitation)).token}`;
  const doors = await call('/sessions');
  assert.deepEqual(
    doors.map(({ session, event }) => [session.doorLabel, session.exit, event.daily]).sort(),
    [
      ['Main door', undefined, true],
      ['Side door', true, true],
    ],
  );
  const { tickets } = await call(`/sessions/${doors[0].session.id}/snapshot`);
  const [erased, family] = tickets;
  assert.deepEqual([erased.holderName, erased.erased], ['', true]);
  assert.deepEqual([family.partySize, family.buyerName, family.order], [4, 'Ada Okoro', 'A-17']);
  assert.deepEqual(family.log.map(({ direction, people }) => `${people} ${direction}`).sort(), [
    '1 out',
    '3 in',
  ]);

  const events = (await readOverview(db, { now: STORED_AT })).flatMap((org) => org.events);
  const platforms = await Promise.all(events.map(({ id }) => readPlatformStatus(db, id)));
  assert.deepEqual(
    platforms.filter(Boolean).map(({ title, isConnected }) => [title, isConnected]),
    [['Eventbrite', true]],
  );
});

test('format 4 keeps its organizers, finer statuses, summaries and the key to its receipts', async (t) => {
  const { headers, call } = await serveFixture(t, 4);
  const receipt = readFileSync('test/fixtures/server-format-4.receipt.txt', 'utf8').trim();
  const { results } = await call('/scans/receipts', { scans: [{ receipt }] });
  assert.deepEqual([results[0].scanId, results[0].verdict], ['after-backup', 'admitted']);

  const signIn = { email: 'olga@example.com', password: PASSWORD };
  headers.authorization = `Bearer ${(await call('/auth/login', signIn)).token}`;
  const [{ session, isLead }] = await call('/sessions');
  const { tickets } = await call(`/sessions/${session.id}/snapshot`);
  const [, lost, pass, unpaid] = tickets;
  assert.deepEqual(
    [isLead, lost.reason, unpaid.reason, pass.attention],
    [true, 'replaced', 'unpaid', true],
  );
  assert.equal(
    pass.log.reduce((sum, { folds }) => sum + (folds?.entries ?? 1), 0),
    16,
  );
});
