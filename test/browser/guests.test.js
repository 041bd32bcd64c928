import assert from 'node:assert/strict';
import { it } from 'node:test';
import { seedDoor, seedScans } from '../support/server.js';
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

  const rowOf = (phone, text) => phone.id('guest-row').filter({ hasText: text });

  it('admits a family in one search of their buyer, offline and after a reload', async () => {
    const bought = { buyerName: 'Inés García López', order: 'K7Q2' };
    const event = await venue.addEvent({
      tickets: [
        { code: 'FAMILY-1', holderName: 'John Smith', ...bought },
        { code: 'FAMILY-2', holderName: 'Mia Smith', ...bought },
        { code: 'NAMESAKE', holderName: 'John Smith', buyerName: 'Bea Hall', order: 'M3X9' },
      ],
    });
    const phone = await venue.door(event);
    await phone.isInstalled();
    await phone.setOnline(false);
    await phone.page.reload();
    await find(phone, 'john smith');
    await phone.sees(/Bought by Bea HallOrder M3X9/, 'guest-row');
    await phone.id('guest-search').fill('garcia-lopez');
    await rowOf(phone, 'Bea Hall').waitFor({ state: 'detached' });
    for (const name of ['John', 'Mia']) {
      await rowOf(phone, name).getByTestId('guest-admit').click();
      await rowOf(phone, name).getByText('In since').waitFor();
    }
    assert.equal(await phone.id('guest-search').inputValue(), 'garcia-lopez');
    await phone.sees('2 of 3 in', 'guest-count');

    // A guest who is in has nothing to tap, so looking at them records no Duplicate.
    assert.equal(await phone.id('guest-admit').count(), 0);
    await rowOf(phone, 'John').click();
    await phone.tap('tab-status');
    await phone.sees('2 of 3 in', 'guest-counts');
    await phone.hasQueued(2);
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['FAMILY-1', 'FAMILY-2']);
  });

  it('shows who is inside and who has left, at an entrance, a tent and an exit', async () => {
    const event = await venue.addEvent({
      tickets: [{ code: 'PARTY-01', holderName: 'Okoro family', partySize: 4 }, ...TICKETS],
      doors: { side: { exit: true } },
    });
    const { db } = venue.server;
    const tent = await seedDoor(db, event, {
      doorLabel: 'Tent',
      checkpoint: 'Tent',
      reentry: true,
    });
    await seedScans(db, event, [
      { rawCode: 'PARTY-01', people: 2 },
      { rawCode: 'ADA-0001' },
      { rawCode: 'BEN-0002' },
      { rawCode: 'BEN-0002', sessionId: tent },
    ]);
    const phone = await venue.door(event, { staff: event.lead, sessionId: event.sideDoor });
    await phone.setOnline(false);
    await find(phone, '');
    await phone.sees('4 inside', 'guest-count');
    await phone.tap('filter-inside');
    await rowOf(phone, 'Cleo').waitFor({ state: 'detached' });
    await phone.press('Let out Ada Okafor');
    await phone.sees('3 inside', 'guest-count');

    async function goTo(door) {
      await phone.tap('tab-sessions');
      await phone.tap(`session-${door}`);
      await find(phone, '');
    }
    await goTo(event.mainDoor);
    await phone.sees(/Ada Okafor.*Left at \d.*Admit/, 'guest-row');
    await phone.sees(/Okoro family.*2 of 4 in.*Admit/, 'guest-row');
    await phone.sees('4 of 7 in', 'guest-count');
    await phone.sees('3 inside now');
    await goTo(tent);
    await phone.sees(/Ben Sato.*Last here at \d.*Admit/, 'guest-row');
    await phone.tap('tab-status');
    await phone.sees(/1 of 7 inMain checkpoint4 came, 3 inside/, 'guest-counts');

    await phone.setOnline(true);
    await phone.hasQueued(0);
    const listed = await venue.server.checkin('list');
    for (const figure of ['4 of 7', '1 of 7'])
      assert.ok(listed.includes(`${figure} people checked in`), listed);
  });

  it('asks how many of a party, keeps the search open, and has them in History', async () => {
    const party = { code: 'PARTY-01', holderName: 'Okoro family', partySize: 4 };
    const event = await venue.addEvent({ tickets: [party], doors: { side: { exit: true } } });
    const phone = await venue.door(event);
    await phone.isInstalled();
    await phone.setOnline(false);
    await find(phone, 'okoro');
    await phone.sees('Party of 4', 'guest-row');
    await phone.tap('guest-admit');
    await phone.tap('party-3');
    await phone.sees('3 of 4 in', 'guest-row');

    await phone.tap('tab-sessions');
    await phone.tap(`session-${event.sideDoor}`);
    await find(phone, 'okoro');
    await phone.tap('guest-admit');
    await phone.tap('party-2');
    await phone.sees(/1 of 4 in.*2 left at \d/, 'guest-row');

    await phone.page.reload();
    await phone.tap('tab-history');
    await phone.sees(/Okoro family.*Admit 3/, 'scan-row');
    await phone.tap('filter-left');
    await phone.id('scan-row').filter({ hasText: 'Admit 3' }).waitFor({ state: 'detached' });
    await phone.tap('scan-row');
    await phone.sees(/door2 out.*DirectionOutPeople2 of a party of 4/, 'sheet');
  });

  it('forgets the name of a guest who is erased', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await find(phone, '0001');
    await phone.sees('Ada Okafor', 'guest-row');
    await venue.server.checkin('ticket', 'erase', event.eventId, 'ADA-0001', '--yes');
    await phone.sees('Erased guest', 'guest-row');
    await phone.id('guest-search').fill('okafor');
    await phone.sees('Nobody found');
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
    await venue.admitAtSide(event, 'ADA-0001');
    await phone.sees('1 of 3 in', 'guest-count');
    assert.equal(await phone.page.evaluate(() => window.disabledAtOnce), true);
    assert.match((await phone.id('guest-row').allTextContents()).join('\n'), /^Ben.*\nCleo.*$/);
  });
});
