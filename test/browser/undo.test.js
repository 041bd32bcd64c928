import assert from 'node:assert/strict';
import { it } from 'node:test';
import { UNDO_WINDOW } from '../../rules/limits.js';
import { describeAgainInBrowser } from './venue.js';

describeAgainInBrowser('taking a scan back', (venue) => {
  it('undoes a check-in from the last scan’s sheet, behind a confirmation', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await phone.sees(/Ada Okafor.*Admit/, 'last-scan');
    await phone.tap('last-scan');
    await phone.tap('undo');
    await phone.press('Cancel');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);

    await phone.tap('undo');
    await phone.tap('confirm-undo');
    await phone.sees('Undone', 'sheet');
    assert.equal(await phone.id('undo').count(), 0);
    await phone.sees('Synced', 'sheet');
    assert.deepEqual(await venue.checkedIn(event), []);
    await phone.press('Close');
    await phone.sees(/Ada Okafor.*Undone/, 'last-scan');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
  });

  it('offers no undo for a rejection', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('REFUNDED-4');
    await phone.tap('last-scan');
    await phone.sees('Dev Rao', 'sheet');
    assert.equal(await phone.id('undo').count(), 0);
  });

  /** Opens the last scan's sheet, and asks for its undo. */
  async function askToUndo(phone) {
    await phone.tap('last-scan');
    await phone.tap('undo');
  }

  it('undoes, with no network, a guest who was found, who can then be found and admitted again', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    async function admitAda() {
      await phone.setOnline(false);
      await phone.tap('find-guest');
      await phone.id('guest-search').fill('ada');
      await phone.sees(/Ada Okafor.*Not arrived/, 'guest-row');
      await phone.tap('guest-admit');
      await phone.tap('close-search');
    }
    await admitAda();
    await askToUndo(phone);
    await phone.tap('confirm-undo');
    await phone.sees(/Undone.*Pending/, 'sheet');
    await phone.press('Close');

    await admitAda();
    assert.equal((await phone.cards(2))[1].colour, 'green');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('says that it is too late, when the ten minutes pass over the question', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await askToUndo(phone);
    await phone.setOnline(false);
    await phone.page.evaluate((later) => {
      const now = performance.now.bind(performance);
      performance.now = () => now() + later;
    }, UNDO_WINDOW);
    await phone.tap('confirm-undo');
    await phone.sees('It is too late to undo', 'prompt');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('leaves another door’s check-in alone, when its own green turns out the second', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await venue.admitAtSide(event, 'ADA-0001');
    await phone.scan('ADA-0001');
    await askToUndo(phone);
    await phone.setOnline(true);
    await phone.tap('confirm-undo');
    await phone.sees(/Undone.*Synced/, 'sheet');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('keeps an undo for the next sign-in, when this one has ended', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await venue.endSignIns(event.scanner);
    await phone.isOn('sessions');
    await phone.tap('tab-history');
    await phone.tap('scan-row');
    await phone.tap('undo');
    await phone.tap('confirm-undo');
    await phone.press('Close');
    await phone.tap('tab-sessions');
    await phone.sees('The server lacks 1 scan');
    await phone.tap('sign-in-again');
    await phone.enter(event.scanner, event.mainDoor);
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), []);
  });
});
