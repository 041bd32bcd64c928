import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isGreen } from '../../rules/verdict.js';
import { mayHaveTurnedAway } from '../../src/redux/scan/row.js';
import { selectConflicts } from '../../src/redux/scan/selectors.js';
import { simulateNight } from './night.js';

/** Such as `NIGHTS=1-1000`, or `NIGHTS=17` for one seed. */
const [first, last = first] = (process.env.NIGHTS ?? '1-40').split('-').map(Number);

/** The row behind each green card, as it stands at the end of the night if the phone still has it. */
const greensOf = ({ cards, rows }) =>
  cards
    .filter(({ result }) => isGreen(result))
    .map(({ scan }) => rows.find(({ id }) => id === scan.id) ?? scan);

function check({ phones, scans, tickets }, seen) {
  const onServer = new Map(scans.map((scan) => [scan.id, scan]));
  // A turned-away guest's second try stands for the scan that used their ticket up.
  const recordOf = (green) => onServer.get(green.readmits ?? green.id);
  const accountedFor = new Set();

  for (const phone of phones) {
    assert.equal(phone.queueSize, 0, 'a queue is not empty');
    const conflicts = selectConflicts(phone.state);
    const letIn = new Set();
    for (const green of greensOf(phone)) {
      const record = recordOf(green);
      assert.ok(
        record && onServer.has(green.id),
        `a green card for ${green.code} never reached the server`,
      );
      assert.ok(!letIn.has(green.code), `one phone showed green twice for ${green.code}`);
      if (record.serverOutcome === 'admitted') {
        assert.ok(record.checkedIn, `${green.code} was admitted but not checked in`);
        letIn.add(green.code);
        accountedFor.add(record.id);
      } else {
        const shown = conflicts.some(({ id }) => id === green.id);
        assert.ok(shown, `the server refused ${green.code}, and the phone shows no conflict`);
        seen.add(`conflict: ${record.serverOutcome}`);
      }
      seen.add(green.readmits ? 'readmitted' : green.outcome);
    }
    for (const flagged of conflicts.filter(mayHaveTurnedAway)) {
      accountedFor.add(flagged.id);
      seen.add(`flagged: ${flagged.unconfirmed ? 'unconfirmed' : flagged.outcome}`);
    }
  }

  const admitted = scans.filter(({ serverOutcome }) => serverOutcome === 'admitted');
  for (const ticket of tickets) {
    const admissions = admitted.filter(({ code }) => code === ticket.code);
    assert.equal(admissions.length, ticket.checkedInAt ? 1 : 0, `admissions of ${ticket.code}`);
    assert.ok(
      admissions.every(({ id }) => accountedFor.has(id)),
      `${ticket.code} is used up, but no door showed green and no phone flags it`,
    );
  }
}

test(`no guest and no scan is lost in the simulated nights ${first} to ${last}`, async () => {
  const seen = new Set();
  for (let seed = first; seed <= last; seed += 1) {
    const night = await simulateNight(seed);
    try {
      check(night, seen);
    } catch (error) {
      throw new Error(`Night ${seed}: ${error.message}`, { cause: error });
    }
  }
  if (last - first < 39) return;
  // The nights prove something only if they reach the hard cases.
  const missing = [
    ...['admitted', 'provisional', 'readmitted'],
    ...['conflict: duplicate', 'conflict: refunded', 'conflict: session_closed'],
    ...['flagged: null', 'flagged: unknown', 'flagged: unconfirmed'],
  ].filter((kind) => !seen.has(kind));
  assert.deepEqual(missing, []);
});
