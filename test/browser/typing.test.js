import assert from 'node:assert/strict';
import { it } from 'node:test';
import { read } from './reader.js';
import { describeInBrowser } from './venue.js';

describeInBrowser('typing codes in a browser', (venue) => {
  const namesOn = (cards) => cards.map(({ text }) => /Ada|Ben|Cleo/.exec(text)?.[0]);

  it('takes a reader’s codes at machine speed, with no tap first', async () => {
    const phone = await venue.door(await venue.addEvent());
    await read(phone, 'ADA-0001\n\nabc\nBEN-0002\nCLEO-0003\n');
    assert.deepEqual(namesOn(await phone.cards(3)), ['Ada', 'Ben', 'Cleo']);
    assert.equal(await phone.id('code-input').inputValue(), '');
  });

  it('takes the codes of a reader that ends with Tab, and keeps the focus', async () => {
    const phone = await venue.door(await venue.addEvent());
    await read(phone, 'ADA-0001\tBEN-0002\tCLEO-0003\t');
    assert.deepEqual(namesOn(await phone.cards(3)), ['Ada', 'Ben', 'Cleo']);
    await phone.id('code-input').and(phone.page.locator(':focus')).waitFor();
  });

  it('lets Tab leave the empty field', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.id('code-input').press('Tab');
    await phone.page.getByRole('button').and(phone.page.locator(':focus')).waitFor();
  });

  it('takes each code of a reader that ends with nothing', async () => {
    // A busy machine would stretch the keys out, so they all arrive at one moment of the page's.
    const phone = await venue.door(await venue.addEvent());
    for (const [index, code] of ['ADA-0001', 'BEN-0002', 'CLEO-0003'].entries()) {
      await phone.page.evaluate((text) => {
        const moment = performance.now();
        performance.now = () => moment;
        for (const key of text) document.execCommand('insertText', false, key);
        delete performance.now;
      }, code);
      await phone.cards(index + 1);
    }
    assert.deepEqual(namesOn(await phone.cards()), ['Ada', 'Ben', 'Cleo']);
  });

  it('waits for a person who stops to read the rest of a code', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.page.keyboard.type('CLEO-00', { delay: 120 });
    await phone.page.waitForTimeout(600);
    await read(phone, '03\n');
    assert.deepEqual(namesOn(await phone.cards(1)), ['Cleo']);
  });

  it('still hears the reader after a tap elsewhere or a visit to another tab', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await phone.tap('tab-scan');
    await read(phone, 'BEN-0002\n');
    await phone.cards(2);
    await phone.id('result-card').waitFor({ state: 'detached' });
    await phone.tap('tab-status');
    await phone.tap('tab-scan');
    await read(phone, 'CLEO-0003\n');
    assert.deepEqual(namesOn(await phone.cards(3)), ['Ada', 'Ben', 'Cleo']);
  });

  it('shows text that is no code as a form error, and scans nothing', async () => {
    const phone = await venue.door(await venue.addEvent());
    await read(phone, 'abc\n\n');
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
