import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ADA, BEN, CLEO, colours, describeAtDoor, UUID } from './atDoor.js';
import { hold } from './hand.js';
import { read } from './reader.js';

describeAtDoor('a barcode reader', (atDoor) => {
  it('does not join a reader’s code to half a typed one', async () => {
    const { phone } = await atDoor();
    await phone.page.keyboard.type('ADA-0', { delay: 150 });
    await hold(phone, [[ADA]]);
    await phone.cards(1);
    await read(phone, `${BEN}\n`);
    await phone.cards(2);
    await phone.page.keyboard.type('XY-1', { delay: 250 });
    await read(phone, `${CLEO}\n`);
    assert.deepEqual(await colours(phone, 3), ['green', 'green', 'green']);
  });

  it('gives one card for a reader pulled twice, on Find, History or a sheet', async () => {
    const { phone } = await atDoor();
    async function pullTwice(code, count) {
      await read(phone, `${code}\n${code}\n`);
      await phone.cards(count);
      await phone.id('result-card').waitFor({ state: 'detached' });
    }
    await phone.tap('find-guest');
    await phone.page.keyboard.type('cl', { delay: 250 });
    await pullTwice(ADA, 1);
    assert.equal(await phone.id('guest-search').inputValue(), 'cl');
    await phone.tap('tab-history');
    await pullTwice(BEN, 2);
    await phone.id('scan-row').first().click();
    await phone.id('sheet').waitFor();
    await pullTwice(CLEO, 3);
    assert.equal(await phone.id('sheet').count(), 0);
    await pullTwice('FORGED-1', 4);
    assert.deepEqual(await colours(phone), ['green', 'green', 'green', 'red']);
  });

  it('finds the ticket behind a reader’s prefix, a template and lower case', async () => {
    const { phone } = await atDoor({ barcode: '{code}-*' });
    await hold(phone, [[`${UUID}-01`]]);
    await phone.cards(1);
    await read(phone, `\\000001${ADA}\n`);
    await phone.cards(2);
    await phone.scan(BEN.toLowerCase());
    const names = (await phone.cards()).map(({ text }) => /Admit.*(Uma|Ada|Ben)/s.exec(text)?.[1]);
    assert.deepEqual(names, ['Uma', 'Ada', 'Ben']);
  });
});
