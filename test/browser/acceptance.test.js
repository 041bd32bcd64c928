import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { describeInBrowser, eventTime } from './venue.js';

describeInBrowser('acceptance checks in a browser', (venue) => {
  async function refuseOtherEvent(phone) {
    phone.requests.length = 0;
    const card = await phone.scan(`EV:${randomUUID()}|ADA-0001`);
    assert.equal(card.colour, 'red');
    assert.match(card.text, /Wrong event/);
    assert.deepEqual(
      phone.requests.filter((url) => url.includes('/scans/')),
      [],
    );
    await phone.hasQueued(0);
  }

  async function admitOffline(phone) {
    const card = await phone.scan('ADA-0001');
    assert.equal(card.colour, 'green');
    assert.match(card.text, /Admit \(provisional\)\s+Ada Okafor/);
    await phone.hasQueued(1);
  }

  async function syncOnReconnect(phone, event) {
    await phone.tap('tab-history');
    await phone.sees(/Ada Okafor.*Pending/, 'scan-row');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    await phone.sees(/Ada Okafor.*Synced/, 'scan-row');
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  }

  async function offlineDoor() {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    return { event, phone };
  }

  it('acceptance 1: inactive organizer account', async () => {
    const { inactive } = await venue.addEvent();
    const phone = await venue.phone();
    await phone.signIn(inactive);
    await phone.sees('Organizer account inactive');
    assert.equal(await phone.id(/^session-|^tab-/).count(), 0);
  });

  it('acceptance 2: valid ticket online', async () => {
    const event = await venue.addEvent();
    const card = await (await venue.door(event)).scan('ADA-0001');
    assert.equal(card.colour, 'green');
    assert.match(card.text, /Admit\s+Ada Okafor\s+Patron/);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001']);
  });

  it('acceptance 3: same ticket at another door', async () => {
    const event = await venue.addEvent();
    await (await venue.door(event)).scan('ADA-0001');
    const side = await venue.door(event, { staff: event.lead, sessionId: event.sideDoor });
    const card = await side.scan('ADA-0001');
    const { checkedInAt } = await venue.server.ticket(event.eventId, 'ADA-0001');
    assert.equal(card.colour, 'amber');
    assert.match(card.text, /Duplicate\s+Ada Okafor\s+Patron\s+Already scanned/);
    assert.ok(card.text.includes(`${eventTime(checkedInAt)} at Main door`), card.text);
  });

  it('acceptance 4: refunded ticket', async () => {
    const card = await (await venue.door(await venue.addEvent())).scan('REFUNDED-4');
    assert.equal(card.colour, 'red');
    assert.match(card.text, /Refunded/);
  });

  it('acceptance 5: ticket for another event', async () => {
    await refuseOtherEvent((await offlineDoor()).phone);
  });

  it('acceptance 6: offline admit', async () => {
    await admitOffline((await offlineDoor()).phone);
  });

  it('acceptance 7: sync on reconnect', async () => {
    const { event, phone } = await offlineDoor();
    await admitOffline(phone);
    await syncOnReconnect(phone, event);
  });

  it('acceptance 5, 6 and 7 in a row on one device', async () => {
    const { event, phone } = await offlineDoor();
    await refuseOtherEvent(phone);
    await admitOffline(phone);
    await syncOnReconnect(phone, event);
  });

  it('acceptance 8: offline conflict', async () => {
    const { event, phone } = await offlineDoor();
    await admitOffline(phone);
    const side = await venue.door(event, { staff: event.lead, sessionId: event.sideDoor });
    assert.equal((await side.scan('ADA-0001')).colour, 'green');

    await phone.setOnline(true);
    await phone.sees(
      /Ada Okafor.*Let in here at \d.*, then scanned again at \d.* at Side door/,
      'conflict-banner',
    );
    await phone.tap('conflict-banner');
    await phone.sees(/Ada Okafor.*Conflict/, 'scan-row');
    await phone.tap('dismiss-conflicts');
    await phone.id('conflict-banner').waitFor({ state: 'detached' });
  });

  it('acceptance 9: camera permission denied', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.sees('Allow the camera');
    await phone.sees('The camera is needed to read ticket codes');
    await phone.press('Camera settings');
    await phone.sees('set Camera to Allow');
    assert.equal((await phone.scan('ADA-0001')).colour, 'green');
  });

  it('acceptance 10: revoked assignment', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await venue.server.checkin('revoke', event.scanner.email, event.mainDoor);
    assert.match((await phone.scan('ADA-0001')).text, /Session closed/);

    await phone.isOn('sessions');
    await phone.sees('This ticket was not checked', 'result-card');
    await phone.id(`session-${event.mainDoor}`).waitFor({ state: 'detached' });
    assert.deepEqual(await venue.checkedIn(event), []);
    await phone.tap(`session-${event.sideDoor}`);
    await phone.isOn('scan');
  });

  it('acceptance 11: sign out with queued scans', async () => {
    const { phone } = await offlineDoor();
    for (const code of ['ADA-0001', 'BEN-0002', 'CLEO-0003']) await phone.scan(code);
    await phone.tap('tab-status');
    await phone.tap('sign-out');
    await phone.sees(/Sync first.*3 scans/, 'prompt');
    await phone.hasQueued(3);
    assert.equal(await phone.id('leave-anyway').count(), 0);

    await phone.setOnline(true);
    await phone.tap('confirm-leave');
    await phone.id('sign-in').waitFor();
  });
});
