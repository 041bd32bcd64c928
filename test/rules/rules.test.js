import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { conflictOf } from '../../rules/conflict.js';
import { occupancy } from '../../rules/entries.js';
import { isLoopback } from '../../rules/loopback.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { parseCode } from '../../rules/ticketCode.js';
import { judgeTicket } from '../../rules/verdict.js';

test('a code is trimmed and loses its prefix before its length is checked', () => {
  assert.deepEqual(parseCode(' abcDEF\r\n'), { code: 'abcDEF', eventId: null });
  assert.deepEqual(parseCode('EV:AB-12|abcDEF'), { code: 'abcDEF', eventId: 'ab-12' });
  assert.equal(parseCode(`EV:ab-12|${'x'.repeat(128)}`).code.length, 128);
  assert.equal(parseCode('😀'.repeat(128)).code, '😀'.repeat(128));
  for (const text of ['', 'abcde', 'EV:ab-12|abcde', 'x'.repeat(129), 'abc\ndef', 'abc\ud800def']) {
    assert.equal(parseCode(text), null, JSON.stringify(text));
  }
});

test('the bare and the prefixed form are one code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-{][ -{]{4,100}[!-{]$/), fc.uuid(), (code, eventId) => {
      assert.equal(parseCode(code).code, code);
      assert.deepEqual(parseCode(`EV:${eventId.toUpperCase()}|${code}`), { code, eventId });
    }),
    { seed: 1 },
  );
});

const entry = (direction, at, more) => ({
  checkpoint: '',
  direction,
  people: 1,
  at,
  undoneAt: null,
  ...more,
});

test('a ticket is judged by its status, times, type and entries, in that order', () => {
  const ticket = { status: 'refunded', validFrom: 51, validUntil: 49, entries: [entry('in', 1)] };
  const steps = [
    [{}, 'refunded'],
    [{ status: 'revoked' }, 'revoked'],
    [{ status: 'void' }, 'revoked', 'void'],
    [{ status: 'valid' }, 'wrong_event', 'not_yet_valid'],
    [{ validFrom: 50 }, 'wrong_event', 'expired'],
    [{ validUntil: 50 }, 'wrong_event', 'wrong_door'],
    [{ ticketType: ' vip' }, 'duplicate'],
    [
      { entries: [entry('in', 1, { undoneAt: 2 }), entry('in', 1, { checkpoint: 'Tent' })] },
      'admitted',
    ],
  ];
  for (const [change, outcome, reason] of steps) {
    const ruling = judgeTicket(Object.assign(ticket, change), { admits: ['VIP', 'Crew'] }, 50);
    assert.deepEqual(ruling, { outcome, ...(reason && { reason }) });
  }
});

test('how many are inside stays between none and the party, so two exits buy one return', () => {
  const entries = [
    entry('in', 5),
    entry('out', 3),
    entry('in', 1),
    entry('out', 2),
    entry('in', 4),
  ];
  assert.deepEqual(occupancy(entries, '', 1), { came: 1, inside: 1, excess: 1 });
  assert.deepEqual(occupancy(entries, '', 4), { came: 2, inside: 2, excess: 0 });
});

test('a conflict is a disagreement on whether the guest may enter, in either direction', () => {
  const cases = [
    [{ outcome: 'provisional' }, null],
    [{ outcome: 'provisional', verdict: 'admitted' }, null],
    [{ outcome: 'provisional', verdict: 'duplicate' }, 'let_in'],
    [{ outcome: 'admitted', verdict: 'refunded' }, 'let_in'],
    [{ outcome: 'unknown', verdict: 'admitted' }, 'turned_away'],
    [{ outcome: null, verdict: 'admitted' }, 'turned_away'],
    [{ outcome: 'admitted', verdict: 'admitted', unconfirmed: true }, 'turned_away'],
    [{ outcome: 'duplicate', verdict: 'refunded' }, null],
    [{ outcome: 'unknown', verdict: 'admitted', settledAt: 1 }, null],
    [{ outcome: 'provisional', verdict: 'duplicate', undoneAt: 1 }, null],
  ];
  for (const [scan, conflict] of cases) assert.equal(conflictOf(scan), conflict);
});

test('a session is open from its opening time until its closing time', () => {
  assert.deepEqual(
    [9, 10, 19, 20].map((now) => sessionStatus(10, 20, now)),
    ['scheduled', 'open', 'open', 'closed'],
  );
  assert.equal(sessionStatus(10, 5, 7), 'closed');
});

test('only this device counts as loopback', () => {
  for (const host of ['localhost', 'LOCALHOST', '127.0.0.1', '127.8.9.10', '::1', '[::1]']) {
    assert.ok(isLoopback(host), host);
  }
  for (const host of ['0.0.0.0', '::', 'localhost.example', '127.0.0.1.example', '127.0.0.999']) {
    assert.ok(!isLoopback(host), host);
  }
});
