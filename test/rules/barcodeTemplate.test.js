import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codesInside, templateProblem } from '../../rules/barcodeTemplate.js';
import { parseCode, pickCode, readingsOf } from '../../rules/ticketCode.js';

const codeInside = (template, text) => codesInside(template, text)[0] ?? null;

const codes = (text, template) =>
  readingsOf(text, template)
    .plain.map(({ code }) => code)
    .filter((code) => parseCode(code));

test('a template finds the code in a URL, in JSON and before a suffix', () => {
  const cases = [
    ['*security_code={code}&*', 'https://example.org/?id=4&security_code=9f3a7c21be&a=b&c=d'],
    ['*code={code}&*', 'https://example.org/?qr_code=1&security_code=9f3a7c21be&a=b'],
    ['*/{code}', 'https://example.org/tickets/9f3a7c21be'],
    ['{*"id":"{code}"*}', '{"seat":4,"id":"9f3a7c21be","row":"B"}'],
    ['{code}001', '9f3a7c21be001'],
    ['T:{code}:*', 'T:9f3a7c21be:1:2'],
  ];
  for (const [template, text] of cases) assert.equal(codeInside(template, text), '9f3a7c21be');
});

test('the length rule holds for the code inside, and a bare code still comes first', () => {
  const long = `https://example.org/?${'x'.repeat(200)}&code=9f3a7c21be`;
  assert.deepEqual(codes(long, '*code={code}'), ['9f3a7c21be']);
  assert.deepEqual(codes('9f3a7c21be', '*code={code}'), ['9f3a7c21be']);
  assert.deepEqual(codes('EV:gala|GALA27-1001', '{code}-*'), ['GALA27-1001', 'GALA27']);
  assert.deepEqual(codes(`${'x'.repeat(200)}code=abc`, '*code={code}'), []);
});

test('a template fits exactly the texts that its plain reading fits, and the code is one of them', () => {
  const side = fc.stringMatching(/^[ab*]{0,5}$/);
  const pattern = (part) => part.replaceAll('*', '.*');
  fc.assert(
    fc.property(side, side, fc.stringMatching(/^[ab]{0,10}$/), (before, after, text) => {
      const template = `${before}{code}${after}`;
      fc.pre(templateProblem(template) === null);
      const code = codeInside(template, text);
      const fits = (inside) => RegExp(`^${pattern(before)}${inside}${pattern(after)}$`).test(text);
      assert.equal(code !== null, fits('.+'));
      if (code !== null) assert.ok(code !== '' && fits(code));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a template that cannot say where the code is, is refused', () => {
  for (const template of ['*', '{code}-{code}', '*{code}', '{code}*', `${'x'.repeat(200)}{code}`]) {
    assert.match(templateProblem(template), /\S/, template);
  }
});

test('a door takes the one listed code that a text can stand for', () => {
  const uuid = '0b6f6c0e-6a55-4a0c-9d53-0d5d1f1d3c11';
  const pick = (text, template, ...list) =>
    pickCode(text, template, (code) => list.includes(code))?.code;
  assert.equal(pick(`${uuid}-2`, '{code}-*', uuid), uuid);
  assert.equal(pick(`${uuid}-2`, '{code}-*', uuid, uuid.slice(0, 13)), '0b6f6c0e');
  assert.equal(pick('\\000001GALA-1001', null, 'GALA-1001'), 'GALA-1001');
  assert.equal(pick(']Q2\\000026EV:gala|GALA-1001', null, 'GALA-1001'), 'GALA-1001');
  assert.equal(pick(']Q1-TICKET', null, ']Q1-TICKET', '-TICKET'), ']Q1-TICKET');
  for (const code of ['A1', 'x'.repeat(300)]) {
    assert.deepEqual([pick(code, null, code), pick(code, null)], [code, undefined]);
  }
});
