import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTypedLine } from '../../src/component/entry/typedLine.js';
import { describeInBrowser } from './venue.js';

describeInBrowser('typing codes in a browser', (venue) => {
  const namesOn = (cards) => cards.map(({ text }) => /Ada|Ben|Cleo/.exec(text)?.[0]);

  it('takes a reader’s codes at machine speed, with no tap first', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.page.keyboard.type('ADA-0001\n\nabc\nBEN-0002\nCLEO-0003\n');
    assert.deepEqual(namesOn(await phone.cards(3)), ['Ada', 'Ben', 'Cleo']);
    assert.equal(await phone.id('code-input').inputValue(), '');
  });

  it('still hears the reader after a tap elsewhere or a visit to another tab', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await phone.tap('tab-scan');
    await phone.page.keyboard.type('BEN-0002\n');
    await phone.cards(2);
    await phone.id('result-card').waitFor({ state: 'detached' });
    await phone.tap('tab-status');
    await phone.tap('tab-scan');
    await phone.page.keyboard.type('CLEO-0003\n');
    assert.deepEqual(namesOn(await phone.cards(3)), ['Ada', 'Ben', 'Cleo']);
  });

  it('shows text that is no code as a form error, and scans nothing', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.page.keyboard.type('abc\n\n');
    await phone.sees('“abc” was not checked. A ticket code is 6 to 128 printable characters.');
    assert.deepEqual(await phone.cards(), []);
  });

  it('keeps the soft keyboard down until the field is touched', async () => {
    const phone = await venue.door(await venue.addEvent(), { hasTouch: true });
    await phone.page.locator('input:focus[inputmode="none"]').waitFor();
    await phone.id('code-input').tap();
    await phone.page.locator('input:focus[inputmode="text"]').waitFor();
    await phone.press('Hide keyboard');
    await phone.page.locator('input:focus[inputmode="none"]').waitFor();
  });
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
