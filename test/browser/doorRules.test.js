import assert from 'node:assert/strict';
import { it } from 'node:test';
import { savePolicies } from '../../server/db/sessions.js';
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

  it('names the rule that a ticket fails, and tells a lead what the door cannot follow', async () => {
    const event = await venue.addEvent({ doors: { main: { reentry: true } } });
    const policy = JSON.stringify({
      logic: { '<': [{ var: 'entries_number' }, 1] },
      limits: ['wristbands'],
    });
    await venue.server.db.transaction((tx) =>
      savePolicies(tx, [{ eventId: event.eventId, checkpoint: '', policy }]),
    );
    const phone = await venue.door(event, { staff: event.lead });
    await phone.sees('refuses tickets that need a wristband', 'limits-banner');

    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
    for (const isOnline of [true, false]) {
      await phone.setOnline(isOnline);
      const { colour, text } = await phone.scan('ADA-0001');
      assert.equal(colour, 'red');
      assert.match(text, /Not allowed.*no entries left/s);
    }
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
