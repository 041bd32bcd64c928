import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { conflictOf } from '../../rules/conflict.js';
import { isLoopback } from '../../rules/loopback.js';
import { sessionStatus } from '../../rules/sessionStatus.js';
import { parseCode } from '../../rules/ticketCode.js';
import { verdict } from '../../rules/verdict.js';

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

test('the verdict checks code, prefix, access, ticket, status, times, type and use, in that order', () => {
  const scan = { parsed: null, eventId: 'GALA', hasAccess: false, at: 50, admits: ['VIP', 'Crew'] };
  const ticket = { status: 'refunded', validFrom: 51, validUntil: 49, isUsed: true };
  const steps = [
    [scan, {}, 'unknown'],
    [scan, { parsed: parseCode('EV:fair|abcdef') }, 'wrong_event'],
    [scan, { parsed: parseCode('EV:gala|abcdef') }, 'session_closed'],
    [scan, { hasAccess: true }, 'unknown'],
    [scan, { ticket }, 'refunded'],
    [ticket, { status: 'revoked' }, 'revoked'],
    [ticket, { status: 'void' }, 'revoked', 'void'],
    [ticket, { status: 'valid' }, 'wrong_event', 'not_yet_valid'],
    [ticket, { validFrom: 50 }, 'wrong_event', 'expired'],
    [ticket, { validUntil: 50 }, 'wrong_event', 'wrong_door'],
    [ticket, { ticketType: ' vip' }, 'duplicate'],
    [ticket, { isUsed: false }, 'admitted'],
  ];
  for (const [part, change, outcome, reason] of steps) {
    Object.assign(part, change);
    assert.deepEqual(verdict(scan), { outcome, ...(reason && { reason }) });
  }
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
