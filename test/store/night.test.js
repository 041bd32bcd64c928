import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf, groupOf } from '../../rules/conflict.js';
import { isGreen } from '../../rules/verdict.js';
import { conflictOfStored, countsOf } from '../../server/domain/checkIn/counts.js';
import { simulateNight } from './night.js';

/** Such as `NIGHTS=1-1000`, or `NIGHTS=17` for one seed. */
const [first, last = first] = (process.env.NIGHTS ?? '1-40').split('-').map(Number);

/** Every green is on the server, as an admission or as a conflict that its phone shows. */
function checkGreens({ cards, rows }, onServer, seen) {
  const letIn = new Set();
  for (const card of cards.filter(({ result }) => isGreen(result))) {
    const green = rows.find(({ id }) => id === card.scanId);
    const record = onServer.get(card.scanId);
    assert.ok(green && isGreen(record?.outcome), `a green for ${card.scan.code} was lost`);
    // A turned-away guest's second try stands for the scan that used their ticket up.
    const { checkedIn } = onServer.get(record.readmits ?? record.id);
    const entry = `${green.code} at ${record.checkpoint}`;
    if (record.verdict !== 'admitted') {
      assert.equal(conflictOf(green), 'let_in', `the phone shows no conflict for ${green.code}`);
      seen.add(`conflict: ${record.verdict}`);
    } else if (record.undoneAt === null) {
      assert.ok(checkedIn, `${green.code} was admitted but not checked in`);
      assert.ok(!letIn.has(entry), `one phone showed green twice for ${entry}`);
      letIn.add(entry);
    }
    seen.add(record.readmits ? 'readmitted' : green.outcome);
    if (record.undoneAt !== null) seen.add('undone');
    if (record.deliveredBy) seen.add('delivered');
    if (record.checkpoint) seen.add('checkpoint');
    if (green.outcome === 'admitted' && !record.isLive) seen.add('resent');
  }
}

/** Phone and server tell the same story of every scan. */
function checkRows({ rows }, onServer, seen) {
  for (const row of rows) {
    const record = onServer.get(row.id);
    assert.ok(row.state === 'answered' && record, `a scan of ${row.code} is still ${row.state}`);
    assert.equal(conflictOf(row), conflictOfStored(record), `the conflict of ${row.code}`);
    // A phone that dies with a failing disk can forget which refusal it showed.
    if (row.outcome) assert.equal(groupOf(row), groupOf(record), `the group of ${row.code}`);
    if (conflictOf(row) === 'turned_away') {
      seen.add(`flagged: ${row.unconfirmed ? 'unconfirmed' : row.outcome}`);
    }
  }
}

async function check({ venue, oracle, phones, doors }, seen) {
  const faults = [...oracle.faults, ...venue.serverErrors.splice(0)];
  assert.ok(faults.length === 0, faults.join('; '));
  for (const kind of oracle.kinds) seen.add(kind);
  const scans = await venue.scans();
  const onServer = new Map(scans.map((scan) => [scan.id, scan]));
  for (const phone of phones) {
    checkRows(phone, onServer, seen);
    checkGreens(phone, onServer, seen);
  }

  const rows = new Map(phones.flatMap((phone) => phone.rows.map((row) => [row.id, row])));
  const shown = phones.flatMap(({ cards }) => cards.filter(({ result }) => isGreen(result)));
  for (const { id, code } of scans.filter(({ checkedIn }) => checkedIn)) {
    assert.ok(
      shown.some(({ scanId }) => scanId === id) || (rows.has(id) && conflictOf(rows.get(id))),
      `${code} is used up, but no door showed green and no phone flags it`,
    );
  }

  // A refusal can upload without ever having been saved, and is then on the server alone.
  const unsaved = scans.filter(({ id }) => !rows.has(id));
  assert.ok(unsaved.every((scan) => !isGreen(scan.outcome) && !scan.isLive));
  const conflicts = [...[...rows.values()].filter(conflictOf), ...unsaved.filter(conflictOfStored)];
  for (const door of doors) {
    const { counts } = await countsOf(venue.db, door);
    const onPhones = conflicts.filter(({ sessionId }) => sessionId === door);
    assert.equal(counts.conflict, onPhones.length, "a lead's count of conflicts");
  }
}

test(`no guest and no scan is lost in the simulated nights ${first} to ${last}`, async () => {
  const seen = new Set();
  const failures = [];
  for (let seed = first; seed <= last; seed += 1) {
    await simulateNight(seed)
      .then((night) => check(night, seen))
      .catch((error) => failures.push(`Night ${seed}: ${error.message.replace(/\s+/g, ' ')}`));
  }
  assert.ok(failures.length === 0, failures.join('\n'));
  if (last - first < 39) return;
  // The nights prove something only if they reach the hard cases.
  const missing = [
    ...['admitted', 'provisional', 'readmitted', 'undone', 'delivered', 'checkpoint', 'resent'],
    ...['conflict: duplicate', 'conflict: refunded', 'conflict: session_closed'],
    ...['flagged: null', 'flagged: unknown', 'flagged: unconfirmed'],
    ...['duplicate', 'refunded', 'wrong_door', 'not_yet_valid', 'expired', 'session_closed'].map(
      (card) => `offline ${card}`,
    ),
  ].filter((kind) => !seen.has(kind));
  assert.deepEqual(missing, []);
});
