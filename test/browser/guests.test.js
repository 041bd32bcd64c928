import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser, TICKETS } from './venue.js';

const ZOE = {
  code: 'ZOE-SECRET-77',
  holderName: 'Zoë Müller',
  ticketType: 'VIP',
  note: 'Table 14',
};

describeInBrowser('finding a guest', (venue) => {
  async function find(phone, query) {
    await phone.tap('find-guest');
    await phone.id('guest-search').fill(query);
    await phone.id('guest-row').first().waitFor();
  }

  it('finds a guest offline and admits them in one tap, never showing the code', async () => {
    const event = await venue.addEvent({ tickets: [...TICKETS, ZOE] });
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await find(phone, 'muller zoe');
    await phone.sees(/Zoë Müller.*VIP.*Table 14.*Not arrived/, 'guest-row');
    await phone.sees('0 of 4 in', 'guest-count');
    assert.ok(!(await phone.page.content()).includes(ZOE.code));

    await phone.tap('guest-admit');
    assert.match((await phone.cards(1))[0].text, /Admit \(provisional\)\s+Zoë Müller/);
    await phone.tap('close-search');
    await phone.tap('last-scan');
    await phone.sees(/Zoë Müller.*Table 14.*Search/, 'sheet');
    assert.ok(!(await phone.page.content()).includes(ZOE.code));
    await phone.press('Close');

    await find(phone, 'zoe');
    await phone.sees(/Zoë Müller.*In since \d.* at Main door/, 'guest-row');
    await phone.sees('1 of 4 in', 'guest-count');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), [ZOE.code]);
  });

  it('gives a refunded guest the same red card as their code would', async () => {
    const phone = await venue.door(await venue.addEvent());
    await find(phone, 'rao');
    await phone.sees(/Dev Rao.*Refunded/, 'guest-row');
    await phone.tap('guest-admit');
    assert.equal((await phone.cards(1))[0].colour, 'red');
  });

  it('lists who has not arrived, and disables a button whose guest has just changed', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    const side = await venue.door(event, { staff: event.lead, sessionId: event.sideDoor });
    await find(phone, '');
    await phone.tap('filter-not-arrived');
    await phone.sees('Ada Okafor', 'guest-row');
    await phone
      .id('guest-admit')
      .first()
      .evaluate((button) => {
        const watch = new MutationObserver(() => (window.disabledAtOnce ??= button.disabled));
        watch.observe(button, { attributeFilter: ['aria-label'] });
      });
    await side.scan('ADA-0001');
    await phone.sees('1 of 3 in', 'guest-count');
    assert.equal(await phone.page.evaluate(() => window.disabledAtOnce), true);
    assert.match((await phone.id('guest-row').allTextContents()).join('\n'), /^Ben.*\nCleo.*$/);
  });
});
