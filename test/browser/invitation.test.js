import assert from 'node:assert/strict';
import { it } from 'node:test';
import { seedDoor } from '../support/server.js';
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

  it('names its organizer and doors, and adds them to whoever is signed in only if it is taken', async () => {
    const event = await venue.addEvent();
    const next = await venue.addEvent({ orgId: event.orgId, name: 'Sunday Matinee' });
    const link = await venue.invite(next.sideDoor);
    const phone = await venue.door(event);
    await phone.page.goto(link);
    await phone.sees(/^Organizer \w+ asks you/);
    await phone.sees(/Side door.*Sunday Matinee/, 'invited-door');
    await phone.sees('Sam Scanner is signed in here');
    await phone.press('Not now');
    await phone.isOn('scan');
    await phone.sees('Main door');

    await phone.page.goto(`${link}.`);
    await phone.press('Add to my doors');
    await phone.sees('You are still scanning at Main door.');
    await phone.press('Move to Side door');
    await phone.isOn('scan');
    await phone.sees('Side door');
    await phone.tap('tab-sessions');
    await phone.id(`session-${event.mainDoor}`).waitFor();
  });

  it('is offered again after a sign-in with a password', async () => {
    const event = await venue.addEvent();
    const next = await venue.addEvent({ orgId: event.orgId, name: 'Sunday Matinee' });
    const phone = await venue.phone({ url: await venue.invite(next.sideDoor) });
    await phone.press('Sign in with a password');
    await phone.signIn(event.scanner);
    await phone.press('Add to my doors');
    await phone.isOn('scan');
    await phone.sees('Sunday Matinee');
  });

  it('opens in the language of its slip, with the name field in sight of eight doors', async () => {
    const event = await venue.addEvent();
    const doors = [];
    for (let n = 0; n < 8; n += 1)
      doors.push(await seedDoor(venue.server.db, event, { doorLabel: `Gate ${n}` }));
    const link = await venue.server.checkin('invite', ...doors, '--url', venue.server.url);
    const phone = await venue.phone({ url: `${link}&lang=es` });
    await phone.sees('Más puertas (6)');
    const { y, height } = await phone.id('display-name').boundingBox();
    assert.ok(y + height <= phone.page.viewportSize().height);
  });

  it('is offered when a reader scans its slip at the door, and leaves no scan', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.id('code-input').fill(await venue.invite(event.sideDoor));
    await phone.id('code-input').press('Enter');
    await phone.press('Add to my doors');
    await phone.sees('Added to your doors');
    await phone.press('Back to my doors');
    await phone.sees('Main door');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
    await phone.tap('tab-history');
    await phone.sees('Ada Okafor', 'scan-row');
    assert.equal(await phone.id('scan-row').count(), 1);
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
    await latecomer.sees('This invitation has been used');
    await latecomer.tap('leave-invitation');
    await latecomer.id('sign-in').waitFor();
  });

  it('says when it is cut short, cancelled or over, and can always be left', async () => {
    const event = await venue.addEvent();
    const [url, cancelled] = [
      await venue.invite(event.mainDoor),
      await venue.invite(event.sideDoor),
    ];
    const phone = await venue.phone();
    async function says(link, words) {
      await phone.page.goto(link);
      await phone.sees(words);
      await phone.page.reload();
      await phone.sees(words);
      await phone.tap('leave-invitation');
      await phone.page.reload();
      await phone.id('sign-in').waitFor();
    }
    await says(url.slice(0, -5), 'This invitation is not valid');
    await says(url.slice(0, -32), 'This invitation is not valid');
    await venue.server.checkin('invite', event.sideDoor, '--cancel');
    await says(cancelled, 'This invitation was cancelled');
    await venue.server.checkin('session', 'set', event.mainDoor, '--closes', 'now');
    await says(url, 'This invitation has ended');
  });

  it('waits for a network, and then shows its doors', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await phone.page.goto(await venue.invite(event.sideDoor));
    await phone.sees('The server did not answer');
    await phone.context.setOffline(false);
    await phone.sees('Side door', 'invited-door');
  });

  it('outlasts a reload until it is taken, and no longer', async () => {
    const phone = await venue.phone({ url: await venue.invite((await venue.addEvent()).mainDoor) });
    await phone.id('display-name').waitFor();
    await phone.page.reload();
    await accept(phone);
    await phone.isOn('scan');
    await phone.page.reload();
    await phone.isOn('scan');
    assert.doesNotMatch(await phone.page.evaluate(() => JSON.stringify(history.state)), /invite=/);
  });

  it('simply goes on for a volunteer who opens their own link again, offline too', async () => {
    const url = await venue.invite((await venue.addEvent()).mainDoor);
    const phone = await venue.phone({ url });
    await accept(phone);
    await phone.isOn('scan');
    await phone.isInstalled();
    await phone.setOnline(false);
    await phone.page.goto('about:blank');
    await phone.page.goto(url);
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
    assert.doesNotMatch(
      await phone.page.evaluate(() => location.href + JSON.stringify(history.state)),
      /invite=/,
    );
  });
});
