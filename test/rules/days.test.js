import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { dayAround, dayTurnsIn } from '../../rules/days.js';

test('a day runs from 06:00 to 06:00 on the wall clock, also when the clocks change', () => {
  const zones = [
    'UTC',
    'Europe/Berlin',
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  ];
  const nearChanges = [
    '2027-03-14',
    '2027-03-28',
    '2027-04-04',
    '2027-10-03',
    '2027-10-31',
    '2027-11-07',
  ];
  const offsets = fc.integer({ min: -2 * 86_400_000, max: 2 * 86_400_000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom(...nearChanges),
      offsets,
      (zone, date, offset) => {
        const at = Date.parse(date) + offset;
        const wall = DateTime.fromMillis(at, { zone });
        const start = wall
          .minus({ days: wall.hour < 6 ? 1 : 0 })
          .set({ hour: 6 })
          .startOf('hour');
        const { from, to } = dayAround(at, zone);
        assert.deepEqual([from, to], [start.toMillis(), start.plus({ days: 1 }).toMillis()]);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

const ZONES = ['UTC', 'Europe/Kyiv', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

test('the turns that the server sends give each day of a year as its zone does', () => {
  const span = { from: Date.parse('2027-01-01'), to: Date.parse('2028-01-01') };
  for (const zone of ZONES) {
    const turns = dayTurnsIn(zone, span);
    assert.ok(turns.length <= 3);
    let start = DateTime.fromISO('2027-01-02T06:00', { zone });
    for (let days = 0; days < 360; days += 1) {
      const end = start.plus({ days: 1 });
      const [from, to] = [start.toMillis(), end.toMillis()];
      for (const at of [from, to - 1]) assert.deepEqual(dayAround(at, turns), { from, to }, zone);
      start = end;
    }
  }
});
