import assert from 'node:assert/strict';
import { it } from 'node:test';
import { deleteEvent } from '../../server/domain/erasure/erasures.js';
import { describeInBrowser } from './venue.js';

const DAY = 24 * 3_600_000;
const dayOf = (time) =>
  new Date(time).toLocaleDateString('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

describeInBrowser('what a door is told', (venue) => {
  it('tells Unpaid, Cancelled and Replaced apart, with a network or none', async () => {
    const words = {
      unpaid: /Unpaid.*to pay/s,
      void: /Cancelled/,
      replaced: /Replaced.*new ticket/s,
    };
    const tickets = Object.keys(words).flatMap((status) =>
      [true, false].map((online) => ({ code: `${status}-${online}`, holderName: 'Ann', status })),
    );
    const phone = await venue.door(await venue.addEvent({ tickets }));
    for (const online of [true, false]) {
      await phone.setOnline(online);
      for (const [status, expected] of Object.entries(words))
        assert.match((await phone.scan(`${status}-${online}`)).text, expected);
    }
  });

  it('names the date of a ticket for another day or performance', async () => {
    const past = Date.now() - 3 * DAY;
    const tickets = [{ code: 'PAST-001', validFrom: past, validUntil: past + DAY - 1 }];
    const event = await venue.addEvent({ tickets, timezone: 'UTC' });
    const opensAt = Date.now() + 7 * DAY;
    await venue.addEvent({
      orgId: event.orgId,
      name: 'Matinee',
      timezone: 'UTC',
      opensAt,
      closesAt: opensAt + DAY,
      tickets: [{ code: 'MATINEE-1' }],
    });
    const phone = await venue.door(event);
    assert.ok((await phone.scan('PAST-001')).text.includes(`It is for ${dayOf(past)}.`));
    assert.ok((await phone.scan('MATINEE-1')).text.includes(`for Matinee, ${dayOf(opensAt)},`));
  });

  it('lets no name turn a card round', async () => {
    const tickets = [{ code: 'TURN-001', holderName: 'Ann \u202eLee', ticketType: 'VIP' }];
    const phone = await venue.door(await venue.addEvent({ tickets }));
    assert.match((await phone.scan('TURN-001')).text, /Ann Lee/);
  });

  it('does not say that scans are kept once their event is deleted', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await deleteEvent(venue.server.db, event.eventId);
    await phone.sees('has deleted the event, and its scans with it', 'lost-session');
  });

  it('does not blame the network for a refusal', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone({ serviceWorkers: 'block' });
    await phone.page.route('**/auth/login', (route) => route.continue({ postData: '{}' }));
    await phone.signIn(event.scanner);
    await phone.sees('The server refused this');
  });

  it('keeps the queue when a screen fails, and goes on', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await phone.scan('ADA-0001');
    await phone.page.evaluate(() => {
      const { sort } = Array.prototype;
      globalThis.mend = () => (Array.prototype.sort = sort);
      Array.prototype.sort = () => JSON.parse('A fault of the browser');
    });
    await phone.tap('tab-sessions');
    await phone.sees('Your scans are safe');
    await phone.page.evaluate(() => globalThis.mend());
    await phone.tap('go-on');
    await phone.hasQueued(1);
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });
});
