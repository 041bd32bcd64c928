import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

/** Runs in the page. */
function watchConnections() {
  window.connections = [];
  const open = indexedDB.open.bind(indexedDB);
  indexedDB.open = (...args) => {
    const request = open(...args);
    request.addEventListener('success', () => window.connections.push(request.result));
    return request;
  };
}

describeInBrowser('the page', (venue) => {
  it('keeps offline admissions through a reload with no network', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    const codes = ['ADA-0001', 'BEN-0002', 'CLEO-0003'];
    await phone.isInstalled();
    await phone.setOnline(false);
    for (const code of codes) assert.equal((await phone.scan(code)).colour, 'green');

    await phone.page.reload();
    await phone.hasQueued(3);
    assert.equal((await phone.scan('BEN-0002')).colour, 'amber');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), codes);
    const scans = await venue.server.scans(event.eventId);
    assert.equal(scans.filter((scan) => scan.serverOutcome === 'admitted').length, 3);
  });

  it('scans in one tab at a time, and hands over when that one closes', async () => {
    const phone = await venue.door(await venue.addEvent());
    const second = await phone.context.newPage();
    await second.goto(venue.server.url);
    await second.getByText('The scanner is open in another tab').waitFor();
    assert.equal(await second.getByTestId('code-input').count(), 0);
    await phone.page.close();
    await second.getByTestId('code-input').waitFor();
  });

  it('saves scans again after the browser has dropped its storage connection', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { prepare: watchConnections });
    await phone.isInstalled();
    await phone.setOnline(false);
    for (const code of ['ADA-0001', 'BEN-0002']) {
      await phone.page.evaluate(() => window.connections.forEach((db) => db.close()));
      assert.equal((await phone.scan(code)).colour, 'green');
    }
    await phone.page.reload();
    await phone.hasQueued(2);
  });

  it('asks the browser to keep its storage', async () => {
    const prepare = () => (navigator.storage.persist = async () => (window.askedToPersist = true));
    const { page } = await venue.phone({ prepare });
    assert.equal(await page.evaluate(() => window.askedToPersist), true);
  });
});
