import assert from 'node:assert/strict';
import { it } from 'node:test';
import { QUEUE_WARNING } from '../../rules/limits.js';
import { seedDoor } from '../support/server.js';
import { colourOf } from './phone.js';
import { addScans, passTime, QUEUED } from './storage.js';
import { describeInBrowser, SMALL } from './venue.js';

describeInBrowser('the screens in a browser', (venue) => {
  it('announces each of two equal cards', async () => {
    const phone = await venue.door(await venue.addEvent());
    const cards = [await phone.scan('REVOKED-5'), await phone.scan('REVOKED-5')];
    for (const card of cards) {
      assert.match(card.text, /Revoked/);
      assert.ok(card.announced);
    }
  });

  it('shows a late answer on whichever tab is open', async () => {
    const phone = await venue.door(await venue.addEvent(), { serviceWorkers: 'block' });
    const asked = new Promise((hold) => phone.page.route('**/validate', hold));
    await phone.page.keyboard.type('REFUNDED-4\n');
    const request = await asked;
    await phone.tap('tab-status');
    await request.abort();
    assert.match((await phone.cards(1))[0].text, /Refunded/);
    await phone.isOn('status');
  });

  it('warns of an old snapshot in orange, until the phone is online again', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.isInstalled();
    await phone.setOnline(false);
    await passTime(phone, 31);
    await phone.page.reload();
    const banner = phone.id('stale-banner');
    assert.equal(
      colourOf(await banner.evaluate((node) => getComputedStyle(node).backgroundColor)),
      'orange',
    );
    await phone.setOnline(true);
    await phone.id(/-banner$/).waitFor({ state: 'detached' });
  });

  it('keeps three banners to the height of one at 320 dp, each a tap away', async () => {
    const phone = await venue.door(await venue.addEvent(), SMALL);
    await phone.scan('ADA-0001');
    await phone.isInstalled();
    await phone.setOnline(false);
    await addScans(phone, 1, { outcome: 'provisional', verdict: 'refunded' });
    await addScans(phone, QUEUE_WARNING, QUEUED);
    await passTime(phone, 31);
    await phone.page.reload();
    const ids = ['conflict-banner', 'queue-banner', 'stale-banner'];
    const boxes = await Promise.all(ids.map((id) => phone.id(id).boundingBox()));
    assert.equal(new Set(boxes.map(({ y }) => y)).size, 1);
    assert.ok(boxes.every(({ height }) => height <= 66));
    await phone.tap('stale-banner');
    await phone.sees('over 30 minutes old', 'stale-banner');
  });

  it('gives no size for a download until some of it has been counted', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone({ serviceWorkers: 'block' });
    await phone.page.route('**/snapshot?*', () => {});
    await phone.signIn(event.scanner);
    await phone.tap(`session-${event.mainDoor}`);
    await phone.sees('Downloading the ticket list', 'download-banner');
    assert.doesNotMatch(await phone.id('download-banner').innerText(), /kB/);
  });

  it('says that the ticket list is ready before a door opens', async () => {
    const event = await venue.addEvent({ opensAt: Date.now() + 3 * 36e5 });
    const phone = await venue.phone();
    await phone.signIn(event.scanner);
    await phone.sees(/Scheduled.*Ticket list ready/, `session-${event.mainDoor}`);
  });

  it('keeps a lost door’s notice in view, and drops it once the door is open again', async () => {
    const event = await venue.addEvent();
    for (const name of ['A', 'B', 'C', 'D']) {
      await seedDoor(venue.server.db, event, { doorLabel: `Gate ${name}` });
    }
    const phone = await venue.door(event, SMALL);
    await venue.server.checkin('revoke', event.scanner.email, event.mainDoor);
    await phone.isOn('sessions');
    await phone.sees(/no longer scan at Main door.*took you off this door/, 'lost-session');
    const refresh = phone.page.getByRole('button', { name: 'Refresh', exact: true });
    await refresh.scrollIntoViewIfNeeded();
    assert.ok((await phone.id('lost-session').boundingBox()).y > 0);

    await venue.server.checkin('assign', event.scanner.email, event.mainDoor);
    await refresh.click();
    await phone.sees('Open', `session-${event.mainDoor}`);
    assert.equal(await phone.id('lost-session').count(), 0);
  });

  it('offers no retry for the ticket list of a door that has just been lost', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await venue.server.checkin('revoke', event.scanner.email, event.sideDoor);
    await phone.page.evaluate(() => {
      const note = () =>
        (window.sawRetry ||= !!document.querySelector('[data-testid="no-list-banner"]'));
      new MutationObserver(note).observe(document, { childList: true, subtree: true });
    });
    await venue.server.checkin('session', 'set', event.mainDoor, '--closes', 'now');
    await phone.isOn('sessions');
    assert.equal(await phone.page.evaluate(() => window.sawRetry), false);
  });
});
