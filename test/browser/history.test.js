import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findEvent } from '../../server/db/events.js';
import { insertConnection, insertLinkedEvent } from '../../server/db/platforms.js';
import { seedTickets } from '../support/server.js';
import { addScans } from './storage.js';
import { describeAgainInBrowser, eventTime, SMALL } from './venue.js';

const rowsOf = (phone) => phone.id('scan-row').allTextContents();

describeAgainInBrowser('History and conflicts', (venue) => {
  it('draws only the rows in view, yet one fling reaches the real end', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await addScans(phone, 2000, { outcome: 'refunded', verdict: 'refunded' });
    await phone.page.reload();
    await phone.tap('tab-history');
    await phone.sees('Earlier guest 5', 'scan-row');
    await phone.id('scan-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await phone.sees('Earlier guest 2000', 'scan-row');
    assert.ok((await phone.id('scan-row').count()) < 60);

    await phone.tap('filter-duplicate');
    await phone.sees('No duplicate scans');
    await phone.tap('filter-admitted');
    await phone.tap('scan-row');
    await phone.sees(/Ada Okafor.*Patron.*Main door.*ADA-0001/, 'sheet');
    const uuids = async () => (await phone.id('sheet').innerText()).match(/[\da-f-]{36}/g) ?? [];
    assert.deepEqual(await uuids(), []);
    await phone.tap('show-ids');
    await phone.sees(/Ticket ID.*Scan ID.*Session ID.*User ID.*Device ID/, 'sheet');
    assert.equal((await uuids()).length, 5);
    await phone.page.keyboard.press('Escape');
    await phone.id('sheet').waitFor({ state: 'detached' });
    assert.equal(await phone.id('scan-row').count(), 1);
  });

  it('searches, keeps its filter over a change of tab, and has one row of them', async () => {
    const phone = await venue.door(await venue.addEvent(), SMALL);
    for (const code of ['ADA-0001', 'BEN-0002', 'REFUNDED-4']) await phone.scan(code);
    await phone.tap('tab-history');
    await phone.id('result-card').waitFor({ state: 'detached' });
    const tops = await phone
      .id(/^filter-[a-z]+$/)
      .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().top));
    assert.deepEqual([tops.length, new Set(tops).size], [5, 1]);

    await phone.tap('filter-admitted');
    await phone.tap('tab-scan');
    await phone.tap('tab-history');
    await phone.sees('Ada Okafor', 'scan-row');
    assert.equal((await rowsOf(phone)).length, 2);
    await phone.id('history-search').fill('sato');
    assert.match((await rowsOf(phone)).join('\n'), /^.*Ben Sato.*$/);
  });

  it('lists what is queued from another door, with its label', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await phone.scan('ADA-0001');
    await phone.tap('tab-sessions');
    await phone.tap(`session-${event.sideDoor}`);
    await phone.isOn('scan');
    await phone.tap('tab-history');
    await phone.sees(/Ada Okafor.*Pending.*Main door/, 'scan-row');
  });

  /** Offline, turns a late sale away, and then lets a refunded ticket in. */
  async function withTwoConflicts(event, options) {
    const phone = await venue.door(event, options);
    await phone.setOnline(false);
    await seedTickets(venue.server.db, event.eventId, [
      { code: 'LATE-1', holderName: 'Lata Sale' },
    ]);
    await venue.server.checkin('ticket', 'set', event.eventId, 'ADA-0001', '--status', 'refunded');
    for (const code of ['LATE-1', 'ADA-0001', 'BEN-0002']) await phone.scan(code);
    await phone.setOnline(true);
    await phone.sees(/2 conflicts: Lata Sale.*may have been turned away/, 'conflict-banner');
    return phone;
  }

  it('opens the conflicts from the banner, with the turned-away guest first', async () => {
    const phone = await withTwoConflicts(await venue.addEvent(), SMALL);
    await phone.tap('tab-history');
    await phone.tap('filter-duplicate');
    await phone.id('history-search').fill('nobody');
    await phone.tap('conflict-banner');
    await phone.sees('Lata Sale', 'scan-row');
    await phone.page.waitForFunction(
      (chip) => chip.getBoundingClientRect().right <= innerWidth,
      await phone.id('filter-conflicts').elementHandle(),
    );
    assert.match(
      (await rowsOf(phone)).join('\n'),
      /^.*Lata Sale.*May have been turned away\n.*Ada Okafor.*Let in, but: Refunded$/,
    );

    await phone.id('scan-row').first().click();
    await phone.sees(/Shown at the doorUnknown ticketServer’s answerValid ticket/, 'sheet');
    await phone.press('Close');
    await phone.tap('dismiss-conflicts');
    await phone.id('conflict-banner').waitFor({ state: 'detached' });
    assert.equal((await rowsOf(phone)).length, 2);
  });

  it('shows a lead every phone’s counts and conflicts, also after the door closes', async () => {
    const event = await venue.addEvent();
    const lead = await venue.door(event, { staff: event.lead });
    await lead.tap('tab-status');
    const phone = await withTwoConflicts(event);
    for (const code of ['abcdef', 'EV:another-event|ADA-0001']) await phone.scan(code);
    const counts = /Admitted2 peopleDuplicates0Rejected3Conflicts2/;
    await lead.sees(counts, 'session-counts');

    await venue.server.checkin('session', 'set', event.mainDoor, '--closes', 'now');
    await lead.isOn('sessions');
    await lead.tap('tab-status');
    await lead.sees(counts, 'session-counts');
    await lead.tap('see-conflicts');
    await lead.sees(/Ada Okafor.*Scanned by Sam Scanner/, 'scan-row');
    await lead.id('scan-row').first().click();
    await lead.sees(/Lata Sale.*may have been turned away.*Sam Scanner/, 'sheet');
  });

  it('tells a lead on Scan of a guest whom another phone turned away, until it is settled', async () => {
    const event = await venue.addEvent();
    const lead = await venue.door(event, { staff: event.lead });
    const phone = await withTwoConflicts(event);
    await lead.sees(/1 conflict: Lata Sale.*at Main door. Ask Sam Scanner/, 'conflict-banner');
    await lead.isOn('scan');

    await lead.isInstalled();
    await lead.setOnline(false);
    await lead.page.reload();
    await lead.sees('Another phone may have turned a valid guest away', 'conflict-banner');
    await lead.setOnline(true);
    await lead.sees('Lata Sale', 'conflict-banner');

    await lead.tap('conflict-banner');
    await lead.sees('Ada Okafor', 'scan-row');
    await lead.id('history-search').fill('E-1');
    await lead.id('scan-row').filter({ hasText: 'Ada' }).waitFor({ state: 'detached' });
    await lead.tap('scan-row');
    await lead.sees(/Lata Sale.*Code ends inE-1/, 'sheet');
    await lead.context.setOffline(true);
    for (const control of ['settle', 'confirm-settle']) await lead.tap(control);
    await lead.sees('It is not settled yet', 'prompt');
    await lead.setOnline(true);
    await lead.press('Back');
    for (const control of ['settle', 'confirm-settle']) await lead.tap(control);
    await lead.sees('Nothing is left to follow up', 'sheet');
    await lead.id('conflict-banner').waitFor({ state: 'detached' });
    await phone.sees('1 conflict: Ada Okafor', 'conflict-banner');
  });

  it('shows a lead who made the first scan, and a closed door’s counts on Sessions', async () => {
    const event = await venue.addEvent();
    const lead = await venue.door(event, { staff: event.lead, sessionId: event.sideDoor });
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await lead.scan('ADA-0001');
    await phone.scan('ADA-0001');
    await phone.scan('BEN-0002');
    await phone.setOnline(true);
    await phone.hasQueued(0);
    await lead.scan('BEN-0002');
    await lead.tap('last-scan');
    await lead.sees(/Duplicate.*First scanned bySam Scanner/, 'sheet');
    await lead.press('Close');

    await venue.server.checkin('session', 'set', event.mainDoor, '--closes', 'now');
    await lead.page.reload();
    await lead.tap('tab-sessions');
    await lead.press('Counts and 1 conflict');
    await lead.sees(/Admitted2 people.*Conflicts1/, `closed-${event.mainDoor}`);
    await lead.tap('see-conflicts');
    await lead.sees(/Ada Okafor.*Main door/, 'scan-row');
    await lead.tap('scan-row');
    await lead.sees(/Scanned bySam ScannerFirst scanned byLee Lead/, 'sheet');
  });

  it('searches the scans of every door, and labels those of another', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.scan('ADA-0001');
    await phone.tap('tab-sessions');
    await phone.tap(`session-${event.sideDoor}`);
    await phone.isOn('scan');
    await phone.tap('tab-history');
    await phone.sees('No scans yet');
    await phone.id('history-search').fill('okafor');
    await phone.sees(/Ada Okafor.*Main door/, 'scan-row');
  });

  it('says since when the ticket platform has been silent, but only online', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    const { eventId } = event;
    const silentSince = Date.now();
    const connection = { id: eventId, platform: 'pretix', address: eventId, heardAt: silentSince };
    await venue.server.db.transaction(async (tx) => {
      const { orgId } = await findEvent(tx, eventId);
      await insertConnection(tx, {
        ...connection,
        orgId,
        place: {},
        shop: {},
        reading: {},
        silentSince,
      });
      await insertLinkedEvent(tx, { eventId, connectionId: eventId, dateId: '', setUp: {} });
    });
    await phone.sees(`made after ${eventTime(silentSince)} are not known`, 'platform-banner');
    await phone.setOnline(false);
    await phone.id('platform-banner').waitFor({ state: 'detached' });
  });

  it('tells two admissions in the order in which they happened', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await venue.admitAtSide(event, 'ADA-0001');
    await phone.page.waitForTimeout(1000);
    await phone.scan('ADA-0001');
    await phone.setOnline(true);
    await phone.sees(
      /Already scanned at \d.* at Side door, then let in here at \d/,
      'conflict-banner',
    );
  });

  it('does not say that the door had closed when the scanner was taken off it', async () => {
    const event = await venue.addEvent();
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await venue.server.checkin('revoke', event.scanner.email, event.mainDoor);
    await phone.page.waitForTimeout(1000);
    await phone.scan('ADA-0001');
    await phone.setOnline(true);
    await phone.sees('had been taken off the door', 'conflict-banner');
  });

  it('names no card to a lead that another phone did not show', async () => {
    const event = await venue.addEvent({ doors: { main: { admits: ['Patron'] } } });
    const lead = await venue.door(event, { staff: event.lead });
    const phone = await venue.door(event);
    await phone.setOnline(false);
    await venue.server.checkin('session', 'set', event.mainDoor, '--admits', 'Standard');
    assert.match((await phone.scan('BEN-0002')).text, /Wrong door/);
    await phone.setOnline(true);
    await lead.tap('tab-status');
    await lead.tap('see-conflicts');
    await lead.sees(/Ben Sato.*Not admitted/, 'scan-row');
    await lead.tap('scan-row');
    await lead.sees(/Shown at the doorNot admitted/, 'sheet');
  });

  it('does not call an online admission offline when a restored server refuses it', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.scan('ADA-0001');
    await addScans(phone, 1, { outcome: 'admitted', mode: 'online', verdict: 'unknown' });
    await phone.page.reload();
    await phone.sees('Let in, but the server’s answer is “Unknown ticket”.', 'conflict-banner');
  });
});
