import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser } from './venue.js';

describeInBrowser('an invitation in a browser', (venue) => {
  async function accept(phone, name = 'Vera Volunteer') {
    await phone.id('display-name').fill(name);
    await phone.tap('accept-invitation');
  }

  it('leads from a name to the door, and leaves the address bar', async () => {
    const event = await venue.addEvent();
    const phone = await venue.phone({ url: await venue.invite(event.sideDoor) });
    await phone.tap('accept-invitation');
    await phone.page.locator('[data-testid="display-name"][aria-invalid="true"]').waitFor();
    assert.equal(phone.page.url(), `${venue.server.url}/`);
    await accept(phone);
    await phone.isOn('scan');
    await phone.sees('Side door');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');

    await phone.tap('tab-status');
    await phone.sees('Vera Volunteer');
    await phone.tap('sign-out');
    await phone.sees('you will need a new invitation', 'prompt');
    await phone.tap('confirm-leave');
    await phone.id('sign-in').waitFor();
  });

  it('asks whoever is signed in, and changes nothing unless it is taken', async () => {
    const event = await venue.addEvent();
    const link = await venue.invite(event.sideDoor);
    const phone = await venue.door(event);
    await phone.page.goto(link);
    await phone.sees('Sam Scanner is signed in here');
    await phone.press('Go on as Sam Scanner');
    await phone.isOn('scan');
    await phone.sees('Main door');

    await phone.page.goto(link);
    await accept(phone);
    await phone.isOn('scan');
    await phone.sees('Side door');
  });

  it('can be tried again after a lost reply, and then works for nobody else', async () => {
    const url = await venue.invite((await venue.addEvent()).mainDoor);
    const phone = await venue.phone({ url, serviceWorkers: 'block' });
    const loseReply = async (route) => (await route.fetch(), route.abort());
    await phone.page.route('**/auth/invite', loseReply, { times: 1 });
    await accept(phone);
    await phone.sees('The server did not answer');
    await phone.tap('accept-invitation');
    await phone.isOn('scan');

    const latecomer = await venue.phone({ url });
    await accept(latecomer, 'Lou');
    await latecomer.sees('This invitation has been used');
    await latecomer.tap('leave-invitation');
    await latecomer.id('sign-in').waitFor();
  });

  it('says when it is cut short, and when its door has closed', async () => {
    const event = await venue.addEvent();
    const url = await venue.invite(event.mainDoor);
    const phone = await venue.phone({ url: url.slice(0, -5) });
    await accept(phone);
    await phone.sees('This invitation is not valid');

    await venue.server.checkin('session', 'set', event.mainDoor, '--closes', 'now');
    await phone.page.goto(url);
    await accept(phone);
    await phone.sees('This invitation has ended');
  });

  it('outlasts a reload until it is taken, and no longer', async () => {
    const phone = await venue.phone({ url: await venue.invite((await venue.addEvent()).mainDoor) });
    await phone.id('display-name').waitFor();
    await phone.page.reload();
    await accept(phone);
    await phone.isOn('scan');
    await phone.page.reload();
    await phone.isOn('scan');
    assert.doesNotMatch(await phone.page.evaluate(() => JSON.stringify(history.state)), /invite"/);
  });

  it('tells a volunteer who opens their own link again that they are still signed in', async () => {
    const url = await venue.invite((await venue.addEvent()).mainDoor);
    const phone = await venue.phone({ url });
    await accept(phone);
    await phone.isOn('scan');
    await phone.page.goto(url);
    await accept(phone);
    await phone.sees('you are still signed in');
    await phone.press('Go on as Vera Volunteer');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
  });
});
