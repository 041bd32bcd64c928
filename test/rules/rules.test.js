import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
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

test('the verdict checks code, prefix, access, ticket, status and check-in, in that order', () => {
  const scan = { parsed: null, eventId: 'GALA', hasAccess: false, ticket: null };
  const checkedInAt = '2027-01-05T18:00:00.000Z';
  const steps = [
    [{}, 'unknown'],
    [{ parsed: parseCode('EV:fair|abcdef') }, 'wrong_event'],
    [{ parsed: parseCode('EV:gala|abcdef') }, 'session_closed'],
    [{ hasAccess: true }, 'unknown'],
    [{ ticket: { status: 'refunded', checkedInAt } }, 'refunded'],
    [{ ticket: { status: 'revoked', checkedInAt } }, 'revoked'],
    [{ ticket: { status: 'void', checkedInAt } }, 'revoked'],
    [{ ticket: { status: 'valid', checkedInAt } }, 'duplicate'],
    [{ ticket: { status: 'valid', checkedInAt: null } }, 'admitted'],
  ];
  for (const [change, expected] of steps) {
    assert.equal(verdict(Object.assign(scan, change)), expected);
  }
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
