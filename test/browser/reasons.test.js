import assert from 'node:assert/strict';
import { it } from 'node:test';
import { deleteEvent } from '../../server/domain/erasure/erasures.js';
import { QUEUE_LIMIT } from '../../rules/limits.js';
import { seedScans } from '../support/server.js';
import { addScans, QUEUED } from './storage.js';
import { describeInBrowser, SMALL } from './venue.js';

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

  it('lets no name turn a card or a terminal’s row round', async () => {
    const tickets = [{ code: 'TURN-001', holderName: 'Ann \u202eLee', ticketType: 'VIP' }];
    const event = await venue.addEvent({ tickets });
    const phone = await venue.door(event);
    assert.match((await phone.scan('TURN-001')).text, /Ann Lee/);
    assert.match(
      await venue.server.checkin('ticket', 'find', event.eventId, 'ann'),
      /Ann \\u202eLee/,
    );
  });

  it('does not say that scans are kept once their event is deleted', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await deleteEvent(venue.server.db, event.eventId);
    await phone.sees('has deleted the event, and its scans with it', 'lost-session');
  });

  it('says what undoing an exit does', async () => {
    const event = await venue.addEvent({ doors: { side: { exit: true } } });
    const phone = await venue.door(event, { sessionId: event.sideDoor });
    await phone.scan('ADA-0001');
    await phone.closeCard();
    await phone.tap('last-scan');
    await phone.tap('undo');
    await phone.sees('counts as inside again', 'prompt');
  });

  it('says for how many a conflict was, and has one label for its guest once erased', async () => {
    const event = await venue.addEvent({
      tickets: [{ code: 'PARTY-01', holderName: 'Okoro family', partySize: 4 }],
    });
    await seedScans(venue.server.db, event, [
      { rawCode: 'PARTY-01', people: 4 },
      { rawCode: 'PARTY-01', people: 3, outcome: 'provisional' },
    ]);
    const phone = await venue.door(event, { staff: event.lead });
    await phone.tap('find-guest');
    await venue.server.checkin('ticket', 'erase', event.eventId, 'PARTY-01', '--yes');
    await phone.sees('Erased guest', 'guest-row');
    await phone.tap('tab-status');
    await phone.tap('see-conflicts');
    await phone.sees('Erased guest', 'scan-row');
    await phone.tap('scan-row');
    await phone.sees(/Erased guest.*It was for 3 people/, 'sheet');
  });

  it('puts a full queue before a conflict', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await phone.isInstalled();
    await phone.setOnline(false);
    await addScans(phone, 1, { outcome: 'provisional', verdict: 'refunded' });
    await addScans(phone, QUEUE_LIMIT, QUEUED);
    await phone.page.reload();
    await phone.id('conflict-banner').waitFor();
    await phone.sees('The queue is full', 'queue-banner');
  });

  it('is not Online and out of reach at once', async () => {
    const phone = await venue.door(await venue.addEvent(), { serviceWorkers: 'block' });
    await phone.page.route('**/changes?*', (route) => route.abort());
    await phone.page.route('**/snapshot?*', (route) => route.abort());
    await phone.tap('tab-status');
    await phone.tap('refresh-snapshot');
    await phone.sees('The connection is unsteady');
  });

  it('does not blame the network for a refusal', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone({ serviceWorkers: 'block' });
    await phone.page.route('**/auth/login', (route) => route.continue({ postData: '{}' }));
    await phone.signIn(event.scanner);
    await phone.sees('The server refused this');
    await phone.page.setViewportSize(SMALL.viewport);
    await phone.tap('language');
    await phone.rests();
    assert.ok((await phone.id('language-de').boundingBox()).y >= 0, 'the languages stay in view');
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
