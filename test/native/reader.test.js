import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { watchForBurst } from '../../src/component/entry/burst.js';
import { createTypedLine } from '../../src/component/entry/typedLine.js';

describe('keys with no Enter after them', () => {
  /** A field on a clock of the test's own. `codes` are the lines that were taken as a reader's. */
  function field(t) {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    let now = 0;
    let line = '';
    t.mock.method(performance, 'now', () => now);
    const codes = [];
    const burst = watchForBurst(() => {
      codes.push(burst.scanIn(line));
      line = '';
      burst.reset();
    });
    function wait(time) {
      for (let passed = 0; passed < time; passed += 1) {
        now += 1;
        t.mock.timers.tick(1);
      }
    }
    const become = (text, gap) => (wait(gap), burst.typed((line = text)));
    return {
      codes,
      wait,
      become,
      type: (keys, gap) => [...keys].forEach((key) => become(line + key, gap)),
      /** The app is busy, and runs its timer late. */
      stall: (time) => ((now += time), t.mock.timers.tick(160)),
    };
  }

  for (const gap of [0, 8, 45]) {
    it(`are a code each from a reader that takes ${gap} ms a key`, (t) => {
      const { type, wait, codes } = field(t);
      for (const code of ['ADA-0001', '100000', 'ADA-0001']) {
        type(code, gap);
        wait(250);
      }
      assert.deepEqual(codes, ['ADA-0001', '100000', 'ADA-0001']);
    });
  }

  for (const [name, interrupt] of Object.entries({
    'the reader hiccups': ({ wait }) => wait(150),
    'the app is busy for a second': ({ stall }) => stall(1000),
  })) {
    it(`stay one code when ${name}`, (t) => {
      const reader = field(t);
      reader.type('TICKET-0', 5);
      interrupt(reader);
      reader.type('42', 5);
      reader.wait(250);
      assert.deepEqual(reader.codes, ['TICKET-042']);
    });
  }

  it('are not joined to what a person had typed before', (t) => {
    const { type, wait, codes } = field(t);
    type('ADA-0', 200);
    wait(500);
    type('BEN-0002', 5);
    wait(250);
    assert.deepEqual(codes, ['BEN-0002']);
  });

  for (const [name, act] of Object.entries({
    'a quick typist': ({ type }) => type('CLEO-0003', 70),
    'a roll of the fingers': ({ type }) => (type('CLEO-', 300), type('1234', 15)),
    'a paste': ({ become }) => become('CLEO-0003', 0),
    'a key held down': ({ type }) => type('0'.repeat(30), 30),
    'Backspace held down': ({ become }) =>
      [12, 11, 10, 9, 8, 7, 6].forEach((end) => become('ABCDEFGHIJKL'.slice(0, end), 30)),
  })) {
    it(`wait for Enter after ${name}`, (t) => {
      const person = field(t);
      act(person);
      person.wait(1000);
      assert.deepEqual(person.codes, []);
    });
  }
});

describe('a phone’s field, which a fast reader keeps from clearing', () => {
  function typeInto(line, held, keys) {
    for (let typed = 1; typed <= keys.length; typed += 1) line.change(held + keys.slice(0, typed));
    return line.take();
  }

  for (const [name, held] of Object.entries({
    'never cleared': ['', 'CODE-1', 'CODE-1CODE-10'],
    'cleared in time': ['', '', ''],
    'rewritten just before Enter': ['', 'CODE-1', 'CODE-10'],
  })) {
    it(`gives each code once when it is ${name}`, (t) => {
      t.mock.method(performance, 'now', () => 0);
      const line = createTypedLine({ clearsLate: true });
      const codes = ['CODE-1', 'CODE-10', 'CODE-10'];
      assert.deepEqual(
        codes.map((code, index) => typeInto(line, held[index], code)),
        codes,
      );
    });
  }

  it('takes a code pasted later whole, although it begins with the last one', (t) => {
    const now = t.mock.method(performance, 'now', () => 0);
    const line = createTypedLine({ clearsLate: true });
    typeInto(line, '', 'CODE-1');
    now.mock.mockImplementation(() => 2000);
    assert.equal(line.change('CODE-10'), 'CODE-10');
  });
});
