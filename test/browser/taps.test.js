import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser, SMALL } from './venue.js';

/** Runs in the page. Both halves come in one go, so a busy machine cannot part them. */
async function doubleTapAt([x, y]) {
  const tap = () =>
    document
      .elementFromPoint(x, y)
      .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX: x, clientY: y }));
  tap();
  await new Promise((later) => setTimeout(later, 150));
  const second = document.elementFromPoint(x, y).dataset.testid;
  tap();
  return second;
}

const doubleTap = async (phone, control) =>
  phone.page.evaluate(doubleTapAt, await phone.spotOf(control));

const overlap = (a, b) => a.y < b.y + b.height && b.y < a.y + a.height;

describeInBrowser('a tap does only what was meant', (venue) => {
  it('opens no other door on a double tap on End session', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.tap('tab-status');
    assert.equal(await doubleTap(phone, phone.id('end-session')), 'tap-shield');
    await phone.rests();
    await phone.isOn('sessions');
    await phone.sees('No door chosen');
  });

  it('neither closes a sheet as it opens, nor changes tab as it closes', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('REFUNDED-4');
    await phone.tap('tab-history');
    await phone.id('result-card').waitFor({ state: 'detached' });
    assert.equal(await doubleTap(phone, phone.id('scan-row')), 'tap-shield');
    const close = phone.page.getByRole('button', { name: 'Close', exact: true });
    assert.equal(await doubleTap(phone, close), 'tap-shield');
    await phone.id('sheet').waitFor({ state: 'detached' });
    await phone.isOn('history');
  });

  it('never puts "Yes, delete" where Sync now was, however late the second tap', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { serviceWorkers: 'block' });
    let letThrough;
    const tapped = new Promise((resolve) => (letThrough = resolve));
    await phone.page.route('**/validate', (route) => route.abort());
    await phone.page.route('**/batch', (route) => tapped.then(() => route.continue()));
    await phone.scan('ADA-0001');
    await phone.tap('tab-status');
    await phone.tap('delete-data');
    const spot = await phone.spotOf(phone.id('sync-first'));
    await phone.page.mouse.click(...spot);
    letThrough();
    await phone.spotOf(phone.id('confirm-delete'));
    await phone.rests();
    await phone.page.mouse.click(...spot);
    await phone.id('prompt').waitFor({ state: 'detached' });
    assert.ok(!phone.requests.some((url) => url.endsWith('/me')));
  });

  it('keeps a lead’s last answer clear of every earlier one', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { staff: event.lead, ...SMALL });
    await phone.setOnline(false);
    await phone.scan('ADA-0001');
    await phone.id('result-card').waitFor({ state: 'detached' });
    await phone.tap('tab-status');
    await phone.tap('sign-out');
    await phone.spotOf(phone.id('leave-anyway'));
    const answers = await phone.id('prompt').getByRole('button').all();
    const earlier = await Promise.all(answers.map((answer) => answer.boundingBox()));
    assert.equal(earlier.length, 3);
    await phone.tap('leave-anyway');
    const last = await phone.id('confirm-leave').boundingBox();
    assert.ok(!earlier.some((box) => overlap(box, last)));
  });

  it('keeps the last answer clear of the button that asked, wherever that was', async () => {
    const phone = await venue.door(await venue.addEvent(), SMALL);
    await phone.tap('tab-status');
    await phone.setOnline(false);
    for (const control of ['sign-out', 'delete-data']) {
      const button = phone.id(control);
      await button.evaluate((node) => node.scrollIntoView());
      for (const y of [4, 26, 48]) {
        await button.click({ trial: true });
        const finger = { y: (await button.boundingBox()).y + y, height: 1 };
        await button.click({ position: { x: 40, y } });
        const last = phone.id(/^confirm-/);
        await last.click({ trial: true });
        assert.ok(!overlap(finger, await last.boundingBox()), `${control} at ${y}`);
        await phone.press('Cancel');
      }
    }
  });

  it('offers no Cancel once a deletion is on its way, and confirms it', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, { serviceWorkers: 'block' });
    const asked = new Promise((hold) => phone.page.route('**/me', hold));
    await phone.tap('tab-status');
    assert.equal(await doubleTap(phone, phone.id('delete-data')), 'tap-shield');
    await phone.tap('confirm-delete');
    const request = await asked;
    await phone.sees('Deleting your data', 'prompt');
    assert.equal(await phone.id('prompt').getByRole('button').count(), 0);
    await request.continue();
    await phone.sees('Your account has been deleted');
    await phone.signIn(event.scanner);
    await phone.sees('Wrong e-mail or password');
  });

  it('asks before signing out with no network', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.setOnline(false);
    await phone.tap('tab-status');
    await phone.tap('sign-out');
    await phone.sees('signing in again needs the network', 'prompt');
    await phone.press('Cancel');
    await phone.tap('sign-out');
    await phone.tap('confirm-leave');
    await phone.id('sign-in').waitFor();
  });
});
