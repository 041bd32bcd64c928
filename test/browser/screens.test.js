import assert from 'node:assert/strict';
import { it } from 'node:test';
import { colourOf } from './phone.js';
import { addScans, ageList } from './storage.js';
import { describeInBrowser } from './venue.js';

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

  it('draws only the visible rows of a long history, filters them and opens one', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await addScans(phone, 2000, { outcome: 'refunded', serverOutcome: 'refunded' });
    await phone.page.reload();
    await phone.tap('tab-history');
    await phone.sees('Earlier guest 5', 'scan-row');
    for (let guest = 10; guest <= 100; guest += 5) {
      await phone.page
        .getByText(`Earlier guest ${guest}`, { exact: true })
        .evaluate((row) => row.scrollIntoView());
    }
    assert.ok((await phone.id('scan-row').count()) < 60);

    await phone.tap('filter-duplicate');
    await phone.sees('No duplicate scans');
    await phone.tap('filter-admitted');
    await phone.tap('scan-row');
    await phone.sees(/Ada Okafor.*Patron.*Main door.*ADA-0001.*Device ID/, 'sheet');
    await phone.page.keyboard.press('Escape');
    await phone.id('sheet').waitFor({ state: 'detached' });
    assert.equal(await phone.id('scan-row').count(), 1);
  });

  it('warns of an old snapshot in orange, and refreshes it on a tap', async () => {
    const phone = await venue.door(await venue.addEvent());
    await ageList(phone, 31);
    await phone.page.reload();
    const banner = phone.id('stale-banner');
    assert.equal(
      colourOf(await banner.evaluate((node) => getComputedStyle(node).backgroundColor)),
      'orange',
    );
    await banner.click();
    await phone.id(/-banner$/).waitFor({ state: 'detached' });
  });

  it('lets a lead leave with a queue only past a warning that counts it', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { staff: event.lead });
    await phone.setOnline(false);
    await phone.scan('ADA-0001');
    await phone.tap('tab-status');
    await phone.tap('end-session');
    await phone.tap('leave-anyway');
    await phone.sees('End session with 1 scan unsent?');
    await phone.tap('confirm-leave');
    await phone.isOn('sessions');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('deletes an account after a confirmation, which a double tap does not give', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { viewport: { width: 390, height: 820 } });
    await phone.tap('tab-status');
    await phone.id('delete-data').dblclick({ delay: 50 });
    await phone.tap('delete-data');
    await phone.tap('confirm-delete');
    await phone.signIn(event.scanner);
    await phone.sees('Wrong e-mail or password');
  });

  it('offers to sign in again, with the e-mail filled in, when the token has ended', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await venue.server.db.run('DELETE FROM tokens WHERE user_id = ?', event.scanner.id);
    await phone.scan('ADA-0001');
    await phone.isOn('sessions');
    await phone.press('Sign in again');
    assert.equal(await phone.id('email').inputValue(), event.scanner.email);
  });
});
