import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

const HOUR = 3_600_000;

describeInBrowser('a door that has yet to open', (venue) => {
  async function acceptedAhead(hours, options) {
    const opensAt = Date.now() + hours * HOUR;
    const { mainDoor } = await venue.addEvent({ opensAt, closesAt: opensAt + HOUR });
    const phone = await venue.phone({ url: await venue.invite(mainDoor), ...options });
    await phone.id('display-name').fill('Vera Volunteer');
    await phone.tap('accept-invitation');
    return phone;
  }

  it('is ready 25 hours ahead, and then opens with no network', async () => {
    const phone = await acceptedAhead(25);
    await phone.sees('Ticket list ready', 'readiness');
    await phone.context.setOffline(true);
    await phone.page.reload();
    await phone.sees('Ticket list ready', 'readiness');
  });

  it('is not ready while the browser has not stored the app', async () => {
    const phone = await acceptedAhead(25, { serviceWorkers: 'block' });
    await phone.sees(
      /^.?Not ready to work offlineThis browser has not stored the app/u,
      'readiness',
    );
    assert.equal(await phone.page.getByText('Ticket list ready').count(), 0);
  });

  it('says from when its list can be had', async () => {
    const phone = await acceptedAhead(5 * 24);
    await phone.sees(/The ticket list comes from .*\d:\d\d\. Open the app again/, 'readiness');
  });
});
