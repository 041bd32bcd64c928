import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

describeInBrowser('an organizer’s rules at the door', (venue) => {
  it('lets a ticket in once at each checkpoint, over a change of door with no network', async () => {
    const event = await venue.addEvent({ doors: { side: { checkpoint: 'Sunday' } } });
    const phone = await venue.door(event);
    await phone.setOnline(false);
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
    await phone.tap('tab-sessions');
    await phone.tap(`session-${event.sideDoor}`);
    await phone.tap('find-guest');
    await phone.sees('0 of 3 in', 'guest-count');
    await phone.tap('close-search');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
    assert.match((await phone.scan('ADA-0001')).text, /Duplicate.*at Side door/s);

    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.equal(await phone.id('conflict-banner').count(), 0);
  });

  it('takes a typed barcode of any length, and its bare code, as one ticket', async () => {
    const event = await venue.addEvent({ barcode: '*security_code={code}&*' });
    const phone = await venue.door(event);
    await phone.setOnline(false);
    const wrapped = `https://tickets.example/?security_code=ADA-0001&sig=${'a'.repeat(200)}`;
    assert.match((await phone.scan(wrapped)).text, /Admit.*Ada Okafor/s);
    assert.equal((await phone.scan('ADA-0001')).colour, 'amber');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });
});
