import { randomUUID } from 'node:crypto';
import { QUEUE_LIMIT, QUEUE_WARNING } from '../../../rules/limits.js';
import { seedDoor, seedScans, seedTickets } from '../../support/server.js';
import { addScans, passTime, QUEUED } from '../storage.js';
import { holdStill } from './holdStill.js';

export async function aLongNight(venue, event, stop) {
  const phone = await venue.phone({ prepare: holdStill, permissions: ['camera'] });
  const at = (name) => stop(name, phone);
  async function card(name, code) {
    await phone.scan(code);
    await at(`card-${name}`);
    await phone.tap('result-card');
  }
  for (const part of [cards, searchAndUndo, conflicts, aFullQueue]) {
    await part({ venue, event, phone, at, card });
  }
  await aFestival(venue, stop);
}

async function cards({ event, phone, at, card }) {
  await phone.signIn(event.lead);
  await phone.sees('Ticket list ready');
  await at('sessions');
  await phone.tap(`session-${event.mainDoor}`);
  await phone.sees(/Hold a ticket|Tap once/);
  await at('scan');
  await card('admit', 'ADA-0001');
  await card('duplicate', 'ADA-0001');
  await card('refunded', 'REFUNDED-4');
  await card('unpaid', 'UNPAID-1');
  await card('cancelled', 'CANCELLED-1');
  await card('replaced', 'REPLACED-1');
  await card('attention', 'STUDENT-1');
  await card('unknown', 'NO-SUCH-1');
  await card('wrong-event', `EV:${randomUUID()}|ADA-0001`);
  await card('wrong-door', 'PARKING-1');
  await card('not-valid-yet', 'SUNDAY-1');
  await card('expired', 'MATINEE-1');
  await card('platform', 'JAPANESE-1');
  await card('no-name', 'NO-NAME-1');

  const asked = new Promise((held) => phone.page.route('**/validate', held, { times: 1 }));
  await phone.id('code-input').fill('ARABIC-1');
  await phone.id('code-input').press('Enter');
  await phone.sees('Checking…');
  await at('scan-checking');
  await (await asked).continue();
  await phone.sees('VIP', 'result-card');
  await at('card-arabic');
  await phone.tap('result-card');
}

async function searchAndUndo({ phone, at }) {
  await at('scan-last');
  await phone.tap('last-scan');
  await phone.tap('undo');
  await at('undo');
  await phone.tap('confirm-undo');
  await phone.sees('Undone', 'sheet');
  await at('undone');
  await phone.press('Close');

  await phone.tap('find-guest');
  await phone.id('guest-row').first().waitFor();
  await at('find-guest');
  await phone.id('guest-search').fill('mar');
  await phone.sees('Maria', 'guest-row');
  await at('find-guest-long-name');
  await phone.id('guest-search').fill('xyz');
  await phone.sees('Nobody found');
  await at('find-guest-nobody');
  await phone.tap('close-search');
}

async function conflicts({ venue, event, phone, at, card }) {
  const refund = (code) =>
    venue.server.checkin('ticket', 'set', event.eventId, code, '--status', 'refunded');
  const other = await venue.door(event);
  await phone.isInstalled();
  await phone.setOnline(false);
  await other.setOnline(false);
  await seedTickets(venue.server.db, event.eventId, [
    { code: 'LATE-SALE', holderName: 'Lata Singh', ticketType: 'Patron' },
  ]);
  await card('provisional', 'LONG-NAME');
  await card('unknown-offline', 'LATE-SALE');
  await other.scan('LONG-NAME');
  await refund('BEN-0002');
  await other.scan('BEN-0002');
  await other.setOnline(true);
  await other.hasQueued(0);
  await other.context.close();
  await phone.setOnline(true);

  await phone.tap('conflict-banner');
  await phone.sees('Scanned by', 'scan-row');
  await at('history-conflicts');
  await phone.id('scan-row').filter({ hasText: 'Ben Sato' }).click();
  await at('conflict-detail');
  await phone.press('Close');
  await phone.id('scan-row').filter({ hasText: 'Maria' }).click();
  await phone.sees('IDs for the organizer');
  await at('scan-detail');
  await phone.tap('show-ids');
  await phone.page.getByText(phone.words('Device ID')).scrollIntoViewIfNeeded();
  await at('scan-detail-ids');
  await phone.press('Close');
  await phone.tap('filter-all');
  await at('history');
  await phone.tap('tab-status');
  await phone.id('see-conflicts').scrollIntoViewIfNeeded();
  await at('status');
  await phone.tap('delete-data');
  await at('status-delete');
}

async function aFullQueue({ phone, at, card }) {
  await phone.setOnline(false);
  await passTime(phone, 45);
  await addScans(phone, QUEUE_WARNING, QUEUED);
  await phone.page.reload();
  await phone.id('queue-banner').waitFor();
  await at('scan-banners');
  await phone.tap('stale-banner');
  await card('banners', 'JAPANESE-1');
  await phone.tap('tab-status');
  await at('status-offline');
  await phone.tap('sign-out');
  await at('status-blocked');
  await phone.tap('leave-anyway');
  await at('status-warning');

  await addScans(phone, QUEUE_LIMIT - QUEUE_WARNING, QUEUED);
  await phone.page.reload();
  await card('queue-full', 'CLEO-0003');
  await phone.tap('tab-status');
  for (const control of ['sign-out', 'leave-anyway', 'confirm-leave']) await phone.tap(control);
  await phone.id('sign-in').waitFor();
  await at('sign-in-stranded');
}

/** A lead at an event with a party, an exit, a tent, and a door that has turned a guest away. */
async function aFestival(venue, stop) {
  const { db } = venue.server;
  const bought = { ticketType: 'Weekend', buyerName: 'Ngozi Okoro', order: 'K7Q2M' };
  const event = await venue.addEvent({
    name: 'Harbour Folk Festival',
    doors: { side: { doorLabel: 'Way out', exit: true } },
    tickets: [
      { code: 'FAMILY-7H2K', holderName: 'Okoro family', partySize: 4, ...bought },
      { code: 'CHIDI-P4M9', holderName: 'Chidi Okoro', ...bought },
      { code: 'AMARA-X3D8', holderName: 'Amara Okoro', ...bought },
      { code: 'LATE-W5N6', holderName: 'Lata Singh', ticketType: 'Weekend' },
    ],
  });
  const tent = await seedDoor(db, event, { doorLabel: 'Tent', checkpoint: 'Tent', reentry: true });
  await seedScans(db, event, [
    { rawCode: 'FAMILY-7H2K', people: 2 },
    { rawCode: 'CHIDI-P4M9' },
    { rawCode: 'CHIDI-P4M9', sessionId: tent },
    { rawCode: 'LATE-W5N6', sessionId: tent, outcome: 'unknown' },
  ]);
  const options = { prepare: holdStill, permissions: ['camera'] };
  const phone = await venue.door(event, {
    ...options,
    staff: event.lead,
    sessionId: event.sideDoor,
  });
  const at = (name) => stop(name, phone);

  await phone.tap('find-guest');
  await phone.press('Let out Chidi Okoro');
  await phone.sees('Left at', 'guest-row');
  await at('find-guest-exit');
  await phone.tap('result-card');
  await phone.tap('tab-history');
  await at('history-exit');
  await phone.tap('tab-sessions');
  await phone.tap(`session-${event.mainDoor}`);
  await phone.tap('find-guest');
  await phone.id('guest-search').fill('okoro');
  await phone.sees('2 of 4 in', 'guest-row');
  await at('find-guest-party');
  await phone.press('Admit Okoro family');
  await phone.id('party-1').waitFor();
  await at('find-guest-how-many');
  await phone.tap('party-1');
  await phone.tap('result-card');
  await phone.tap('close-search');

  await phone.sees('Lata Singh', 'conflict-banner');
  await at('scan-turned-away');
  await phone.tap('tab-status');
  await phone.id('guest-counts').scrollIntoViewIfNeeded();
  await at('status-people');
  await venue.server.checkin('session', 'set', tent, '--closes', 'now');
  await phone.tap('tab-sessions');
  await phone.tap('door-counts');
  await phone.id('see-conflicts').scrollIntoViewIfNeeded();
  await at('sessions-closed-door');
  await phone.tap('see-conflicts');
  await phone.tap('scan-row');
  await phone.tap('settle');
  await at('conflict-settle');
}
