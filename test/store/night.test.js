import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conflictOf, groupOf } from '../../rules/conflict.js';
import { isGreen } from '../../rules/verdict.js';
import { countsOf } from '../../server/domain/checkIn/counts.js';
import { SWEEP } from '../support/sweep.js';
import { simulateNight } from './night.js';
import { overflowOf } from './nightOracle.js';

/** Such as `NIGHTS=1-1000`, or `NIGHTS=17` for one seed. */
const [first, last = first] = (process.env.NIGHTS ?? (SWEEP.skip ? '1-12' : '1-40'))
  .split('-')
  .map(Number);
/** The rarest hard case comes in about one night of forty, so fewer fresh nights can miss it by chance. */
const NIGHTS_FOR_EVERY_CASE = 1000;

/** Every green is a standing entry, unless it was undone or its maker's access had been revoked. */
function checkGreens({ cards, rows }, onServer, seen) {
  for (const card of cards.filter(({ result }) => isGreen(result))) {
    const green = rows.find(({ id }) => id === card.scanId);
    const record = onServer.get(card.scanId);
    assert.ok(green && isGreen(record?.outcome), `a green for ${card.scan.code} was lost`);
    // A restore can lose a sale, and the night does not repeat it.
    const makesEntry = record.reason !== 'access_revoked' && record.isSold;
    const stands = makesEntry && record.undoneAt === null;
    assert.equal(record.checkedIn, Number(stands), `the entry of ${green.code}`);
    seen.add(green.outcome);
    if (record.conflict) seen.add(`conflict: ${record.verdict}`);
    if (record.undoneAt !== null) seen.add('undone');
    if (record.deliveredBy) seen.add('delivered');
    if (record.checkpoint) seen.add('checkpoint');
    // What a server answered comes back as it was, and only a second green can be a conflict.
    if (green.outcome === 'admitted' && !green.unconfirmed) {
      assert.ok(
        record.isLive && ['admitted', 'duplicate'].includes(record.verdict),
        `the verdict of ${green.code}`,
      );
    }
  }
}

/** Phone and server tell the same story of every scan. */
function checkRows({ rows }, onServer, seen) {
  for (const row of rows) {
    const record = onServer.get(row.id);
    assert.ok(row.state === 'answered' && record, `a scan of ${row.code} is still ${row.state}`);
    assert.deepEqual(
      [record.userId, record.sessionId],
      [row.userId, row.sessionId],
      `who scanned ${row.code}`,
    );
    // A phone that dies with a failing disk can forget which rejection it showed.
    if (row.outcome) assert.equal(groupOf(row), groupOf(record), `the group of ${row.code}`);
    const isLetIn =
      row.settledAt && rows.some((other) => other.code === row.code && isGreen(other.outcome));
    if (!isLetIn) assert.equal(conflictOf(row), record.conflict, `the conflict of ${row.code}`);
    if (record.settledAt) seen.add(`settled: ${isGreen(row.outcome) ? 'let in' : 'turned away'}`);
    if (conflictOf(row) === 'turned_away') {
      seen.add(`flagged: ${row.unconfirmed ? 'unconfirmed' : row.outcome}`);
    }
  }
}

/** No ticket lets more people in than it is for, but by a conflict. */
function checkPlaces(tickets, onServer, { isSameDay, everUndone }, seen) {
  // A green that followed an organizer's undo was right, and a restore that loses the undo does not judge it again.
  const undone = everUndone();
  for (const { code, log, partySize } of tickets) {
    // A way in was right if a way out made room for it, even one that was later undone.
    const undisputed = log.filter(({ id, direction, undoneAt }) => {
      const scan = onServer.get(id);
      return (
        direction === 'out' ||
        (undoneAt === null && !undone.has(id) && scan && scan.conflict !== 'let_in')
      );
    });
    for (const entry of undisputed.filter(({ id }) => !onServer.get(id)?.isReentry)) {
      const rivals = undisputed.filter(
        ({ checkpoint, at }) => checkpoint === entry.checkpoint && isSameDay(at, entry.at),
      );
      assert.equal(overflowOf(rivals, partySize), 0, `${code} let too many in with no conflict`);
    }
    const waysIn = undisputed.filter(({ direction }) => direction === 'in');
    for (const [index, entry] of waysIn.entries()) {
      if (entry.people > 1) seen.add('party');
      const last = waysIn.slice(0, index).findLast((one) => one.checkpoint === entry.checkpoint);
      if (!last || partySize > 1) continue;
      if (onServer.get(entry.id).isReentry) seen.add('re-entered');
      else seen.add(isSameDay(last.at, entry.at) ? 'came back' : 'came on a new day');
    }
  }
}

async function check({ venue, oracle, phones, doors }, seen) {
  const faults = [...oracle.faults, ...venue.serverErrors.splice(0)];
  assert.ok(faults.length === 0, faults.join('; '));
  for (const kind of oracle.kinds) seen.add(kind);
  const [scans, tickets] = [await venue.scans(), await venue.tickets()];
  const sold = new Set(tickets.map(({ code }) => code));
  const lounge = await venue.db.get(
    'SELECT id FROM sessions WHERE event_id = ? AND reentry = 1',
    venue.eventId,
  );
  const onServer = new Map(
    scans.map((scan) => [
      scan.id,
      { ...scan, isSold: sold.has(scan.code), isReentry: scan.sessionId === lounge?.id },
    ]),
  );
  checkPlaces(tickets, onServer, oracle, seen);
  for (const phone of phones) {
    checkRows(phone, onServer, seen);
    checkGreens(phone, onServer, seen);
  }

  const rows = new Map(phones.flatMap((phone) => phone.rows.map((row) => [row.id, row])));
  const shown = phones.flatMap(({ cards }) => cards.filter(({ result }) => isGreen(result)));
  for (const { id, code } of scans.filter(({ checkedIn }) => checkedIn)) {
    assert.ok(
      shown.some(({ scanId }) => scanId === id) || rows.get(id)?.unconfirmed,
      `${code} is used up, but no door showed green and none may have`,
    );
  }

  // A rejection can upload without ever having been saved, and is then on the server alone.
  const unsaved = scans.filter(({ id }) => !rows.has(id));
  assert.ok(unsaved.every((scan) => !isGreen(scan.outcome) && !scan.isLive));
  for (const door of doors) {
    const { counts } = await countsOf(venue.db, door);
    const conflicts = scans.filter((scan) => scan.sessionId === door && conflictOf(scan));
    assert.equal(counts.conflict, conflicts.length, "a lead's count of conflicts");
  }
}

test(`no guest and no scan is lost in the simulated nights ${first} to ${last}`, async (t) => {
  const seen = new Set();
  const failures = [];
  for (let seed = first; seed <= last; seed += 1) {
    await simulateNight(seed)
      .then((night) => check(night, seen))
      .catch((error) => failures.push(`Night ${seed}: ${error.message.replace(/\s+/g, ' ')}`));
  }
  assert.ok(failures.length === 0, failures.join('\n'));
  // The nights prove something only if they reach the hard cases.
  const missing = [
    ...['admitted', 'provisional', 'undone', 'delivered', 'checkpoint', 'empty server'],
    ...['conflict: duplicate', 'conflict: refunded', 'conflict: session_closed'],
    ...['settled: let in', 'settled: turned away', 'handed back', 'handed back with no sign-in'],
    ...['party', 'came back', 're-entered', 'came on a new day', 'offline provisional party'],
    ...['flagged: null', 'flagged: unknown', 'flagged: unconfirmed'],
    ...['duplicate', 'refunded', 'wrong_door', 'not_yet_valid', 'expired', 'session_closed'].map(
      (card) => `offline ${card}`,
    ),
  ].filter((kind) => !seen.has(kind));
  const mustReachAll = process.env.NIGHTS ? last - first + 1 >= NIGHTS_FOR_EVERY_CASE : !SWEEP.skip;
  if (mustReachAll) assert.deepEqual(missing, []);
  else if (missing.length > 0) t.diagnostic(`Not reached in these nights: ${missing.join(', ')}`);
});
