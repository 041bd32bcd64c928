/** Each screen's main action, in an app that has just been opened again. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

describeInBrowser('after a reload', (venue) => {
  for (const online of [true, false]) {
    it(`every tab does its job, ${online ? 'online' : 'with no network'}`, async () => {
      const event = await venue.addEvent();
      const phone = await venue.door(event);
      await phone.scan('ADA-0001');
      await phone.isInstalled();
      await phone.setOnline(online);
      async function reloadOn(tab) {
        await phone.page.reload();
        await phone.tap(`tab-${tab}`);
      }

      await reloadOn('scan');
      await phone.tap('find-guest');
      await phone.id('guest-search').fill('sato');
      await phone.sees('Ben Sato', 'guest-row');
      await phone.tap('guest-admit');
      assert.equal((await phone.cards(1))[0].colour, 'green');

      await reloadOn('scan');
      assert.equal((await phone.scan('ADA-0001')).colour, 'amber');

      await reloadOn('history');
      await phone.id('scan-row').filter({ hasText: 'Ben Sato' }).click();
      await phone.sees('Standard', 'sheet');

      await reloadOn('sessions');
      await phone.tap(`session-${event.sideDoor}`);
      assert.equal((await phone.scan('CLEO-0003')).colour, 'green');

      await reloadOn('status');
      await phone.setOnline(true);
      await phone.tap('sync-now');
      await phone.hasQueued(0);
      assert.deepEqual(await venue.checkedIn(event), ['ADA-0001', 'BEN-0002', 'CLEO-0003']);
    });
  }
});
