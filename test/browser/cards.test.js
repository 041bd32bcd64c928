import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { holdStill } from './tour/holdStill.js';
import { describeInBrowser, eventTime } from './venue.js';

const HOUR = 36e5;

describeInBrowser('what a card says', (venue) => {
  /** Scans a code, and taps its card away. */
  async function read(phone, code) {
    const card = await phone.scan(code);
    await phone.closeCard();
    return `${card.colour}: ${card.text.replace(/[^\p{L}\p{N}\p{P}]+/gu, ' ').trim()}`;
  }

  for (const online of [true, false]) {
    it(`gives each reason its own words, ${online ? 'online' : 'offline'}`, async () => {
      const [from, until] = [Date.now() + HOUR, Date.now() - HOUR];
      const event = await venue.addEvent({
        doors: { main: { admits: ['VIP'] } },
        tickets: [
          { code: 'PARKING-1', holderName: 'Pat', ticketType: 'Parking' },
          { code: 'SUNDAY-1', holderName: 'Sun', ticketType: 'VIP', validFrom: from },
          { code: 'MATINEE-1', holderName: 'Mat', ticketType: 'VIP', validUntil: until },
          { code: 'UNPAID-1', holderName: 'Una', ticketType: 'VIP', status: 'void' },
          { code: 'SEATED-1', holderName: 'Sia', ticketType: 'VIP', note: 'Table 14\nSeat 2' },
        ],
      });
      const phone = await venue.door(event);
      await phone.setOnline(online);
      const expected = {
        'PARKING-1': '^red: Wrong door Pat Parking ',
        'SUNDAY-1': `^red: Not valid yet Sun VIP It is valid from .*${eventTime(from)}`,
        'MATINEE-1': `^red: Expired Mat VIP It was valid until .*${eventTime(until)}`,
        'UNPAID-1': '^red: Cancelled Una VIP No entry. It was cancelled',
        'SEATED-1': '^green: Admit .*Sia VIP Table 14 · Seat 2$',
      };
      for (const [code, words] of Object.entries(expected)) {
        assert.match(await read(phone, code), new RegExp(words));
      }
      await phone.tap('tab-history');
      await phone.sees(/Sia.*Table 14 · Seat 2/, 'scan-row');
      await phone.sees(/Pat.*Wrong door/, 'scan-row');
    });
  }

  it('shows what was typed on an Unknown, and offline the time of the list', async () => {
    const phone = await venue.door(await venue.addEvent());
    assert.match(await read(phone, 'ada-0009'), /^red: Unknown ticket “ada-0009” No entry/);
    await phone.setOnline(false);
    assert.match(
      await read(phone, 'LATE-SALE'),
      /not on this phone’s list from \d+:\d\d for Spring Gala/,
    );
  });

  it('calls a ticket of the organizer’s other event Wrong event, and does not name its guest', async () => {
    const event = await venue.addEvent();
    const tickets = [{ code: 'AUTUMN-1', holderName: 'Otto' }];
    await venue.addEvent({ orgId: event.orgId, name: 'Autumn Fair', tickets });
    assert.match(
      await read(await venue.door(event), 'AUTUMN-1'),
      /^red: Wrong event No entry\. It is for Autumn Fair, [\w ]+, [\d:]+\.$/,
    );
  });

  const causes = {
    'Sign-in ended': (event) => venue.endSignIns(event.scanner),
    'Organizer inactive': (event) => setOrgActive(venue.server.db, event.orgId, false),
  };
  for (const [word, bringAbout] of Object.entries(causes)) {
    it(`says "${word}", and sends nobody to another door`, async () => {
      const event = await venue.addEvent();
      const phone = await venue.door(event, { serviceWorkers: 'block' });
      await phone.page.route('**/validate', async (route) => {
        await bringAbout(event);
        await route.continue();
      });
      const card = await read(phone, 'ADA-0001');
      assert.match(card, new RegExp(`^red: ${word} This ticket was not checked`));
      assert.doesNotMatch(card, /open door/);
    });
  }

  it('does not call a door closed for a typed code that waited over a change of door', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { prepare: holdStill });
    await phone.scan('REFUNDED-4');
    await phone.page.keyboard.type('ADA-0001\n');
    await phone.tap('tab-sessions');
    await phone.tap(`session-${event.sideDoor}`);
    await phone.isOn('scan');
    await phone.tap('result-card');
    await phone.sees(/Not checked.*You left the door/, 'result-card');
    assert.deepEqual(await venue.checkedIn(event), []);
  });
});
