import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { newEntry } from '../../rules/entries.js';
import { failureOf, summarise } from '../../rules/policy.js';
import { offsetsOf } from '../../server/platforms/pretix/lists.js';

const [MINUTE, HOUR] = [60_000, 3_600_000];
/** The day before Berlin's clocks go forward. */
const START = Date.parse('2027-03-27T00:00Z');
const offsets = offsetsOf('Europe/Berlin', [START]);
const TICKET = { status: 'valid', platformFacts: '{"product":1}' };
const wayIn = (at) => newEntry({ id: String(at), checkpoint: '', at, doorLabel: 'Main' });
const failure = (logic, times, at) => failureOf(TICKET, { logic, offsets }, times.map(wayIn), at);

test("a time of day and a weekday are the zone's, through every change of its clocks", () => {
  for (const zone of [
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  ]) {
    const policy = { offsets: offsetsOf(zone, [START]) };
    for (let at = START; at < START + 365 * 24 * HOUR; at += 17 * HOUR) {
      const local = DateTime.fromMillis(at, { zone });
      const logic = {
        and: [
          { '==': [{ var: 'now_isoweekday' }, local.weekday] },
          {
            '==': [
              { buildTime: ['customtime', 9 * HOUR] },
              local.set({ hour: 9, minute: 0 }).toMillis(),
            ],
          },
        ],
      };
      assert.equal(failureOf(TICKET, { ...policy, logic }, [], at), null, local.toISO());
    }
  }
});

test("the list's day turns at midnight", () => {
  const once = { '<': [{ var: 'entries_today' }, 1] };
  const midnight = Date.parse('2027-03-29T00:00+02:00');
  assert.deepEqual(failure(once, [midnight - 23 * HOUR], midnight - 1), { kind: 'today' });
  assert.equal(failure(once, [midnight - 1], midnight), null);
  assert.equal(
    failure(once, [midnight], midnight - HOUR),
    null,
    'A late upload is of its own day.',
  );
});

test("of several ways in, the card names the nearest one that is for the ticket's product", () => {
  const window = (product, from, to) => ({
    and: [
      { in: [{ var: 'product' }, [product]] },
      { isAfter: [{ var: 'now' }, { buildTime: ['custom', START + from * HOUR] }, 10] },
      { isBefore: [{ var: 'now' }, { buildTime: ['custom', START + to * HOUR] }] },
    ],
  });
  const logic = { or: [window(2, 0, 48), window(1, 9, 17), window(1, 33, 41)] };
  assert.deepEqual(failure(logic, [], START + 18 * HOUR), { kind: 'time', at: START + 17 * HOUR });
  assert.deepEqual(failure(logic, [], START + 30 * HOUR), {
    kind: 'time',
    at: START + 33 * HOUR - 10 * MINUTE,
  });
  assert.deepEqual(failure({ or: [window(2, 0, 48)] }, [], START), { kind: 'product' });
});

test('a summary of a few spans gives every count that its entries give', () => {
  const time = fc.oneof(
    fc.nat(23).map((hour) => ['customtime', hour * HOUR]),
    fc.nat(96).map((hours) => ['custom', START + hours * HOUR]),
  );
  const counter = fc.oneof(
    fc
      .constantFrom('entries_number', 'entries_today', 'entries_days')
      .map((name) => ({ var: name })),
    fc
      .tuple(
        fc.constantFrom(
          'entries_since',
          'entries_before',
          'entries_days_since',
          'entries_days_before',
        ),
        time,
      )
      .map(([name, buildTime]) => ({ [name]: [{ buildTime }] })),
  );
  const hours = fc.array(fc.nat(96), { minLength: 2, maxLength: 30, size: 'max' });
  const property = fc.property(counter, hours, fc.nat(30), (count, some, later) => {
    const entries = some.toSorted((a, b) => a - b).map((hour) => wayIn(START + hour * HOUR));
    const at = entries.at(-1).at + later * HOUR;
    const policyFor = (value) => ({ offsets, logic: { '==': [count, value] } });
    const counted = (seen) =>
      [...Array(31).keys()].find((value) => !failureOf(TICKET, policyFor(value), seen, at));
    const summary = entries.reduce((folded, entry) => ({
      ...folded,
      folds: { spans: summarise(TICKET, policyFor(0), [folded, entry]) },
    }));
    assert.ok(summary.folds.spans.length <= 3);
    assert.equal(counted([summary]), counted(entries));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
