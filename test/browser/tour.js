/** Walks through every screen and state, for the accessibility test and for screenshots. */
import { randomUUID } from 'node:crypto';
import { QUEUE_LIMIT, QUEUE_WARNING } from '../../rules/limits.js';
import { seedStaff } from '../support/server.js';
import { addScans, ageList, writeStorage } from './storage.js';
import { TICKETS } from './venue.js';

const LONG_NAME = 'Maria-Magdalena Wolfeschlegelsteinhausen y Fernández de Córdoba';
const GUESTS = [
  ...TICKETS,
  {
    code: 'LONG-NAME',
    holderName: LONG_NAME,
    ticketType: 'Gold sponsor, with dinner and cloakroom',
  },
  { code: 'ARABIC-1', holderName: 'عبد الرحمن بن خالد', ticketType: 'VIP' },
  {
    code: 'JAPANESE-1',
    holderName: '佐々木 さくら',
    ticketType: '一般',
    checkedInAt: Date.now() - 864e5,
  },
  { code: 'NO-NAME-1' },
];

/** Runs in the page. Stops the 2 s and 3 s timers, so that a card or a wait stays to be looked at. */
function holdStill() {
  const { setTimeout: real } = window;
  window.setTimeout = (run, delay, ...rest) =>
    real(run, delay === 2000 || delay === 3000 ? 1e8 : delay, ...rest);
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

async function signingIn(venue, event, stop) {
  const phone = await venue.phone();
  const at = (name) => stop(name, phone);
  await phone.sees('Check-In Scanner');
  await at('sign-in');
  await phone.tap('sign-in');
  await phone.sees('Enter your e-mail.');
  await at('sign-in-errors');
  await phone.signIn(event.inactive);
  await phone.sees('Organizer account inactive');
  await at('sign-in-inactive');

  const newcomer = await seedStaff(venue.server.db, { orgId: event.orgId, name: 'Noor Newcomer' });
  await phone.signIn(newcomer);
  await phone.sees('No sessions assigned to you.');
  await at('sessions-empty');
  await phone.tap('tab-scan');
  await at('scan-no-door');
  await phone.tap('tab-history');
  await at('history-empty');

  await venue.server.db.run('DELETE FROM tokens WHERE user_id = ?', newcomer.id);
  await phone.tap('tab-sessions');
  await phone.sees('Sign in again');
  await at('sessions-expired');

  const second = await phone.context.newPage();
  await second.goto(venue.server.url);
  await second.getByText('open in another tab').waitFor();
  await stop('second-tab', { page: second });
  await second.close();

  await writeStorage(phone, [['format', 999]]);
  await phone.page.reload();
  await phone.sees('Update the app');
  await at('storage-too-new');
}

async function withoutCameraOrList(venue, event, stop) {
  const phone = await venue.phone({ prepare: holdStill, serviceWorkers: 'block' });
  const at = (name) => stop(name, phone);
  await phone.signIn(event.scanner);
  const download = new Promise((held) => phone.page.route('**/snapshot', held, { times: 1 }));
  await phone.tap(`session-${event.sideDoor}`);
  const route = await download;
  await at('sessions-downloading');
  await phone.page.route('**/snapshot', (later) => later.abort());
  await route.abort();
  await phone.sees('Allow the camera');
  await at('scan-no-camera-no-list');
  await phone.tap('camera-settings');
  await phone.id('code-input').fill('abc');
  await phone.id('code-input').press('Enter');
  await at('scan-settings-bad-code');

  await phone.setOnline(false);
  await phone.scan('ADA-0001');
  await at('card-no-list');
  await phone.tap('result-card');
  await phone.setOnline(true);
  await venue.server.checkin('revoke', event.scanner.email, event.sideDoor);
  await phone.scan('ADA-0001');
  await phone.isOn('sessions');
  await at('sessions-closed-card');
  await phone.tap('result-card');
  await at('sessions-closed-notice');
}

async function aLongNight(venue, event, stop) {
  const phone = await venue.phone({ prepare: holdStill, permissions: ['camera'] });
  const at = (name) => stop(name, phone);
  async function card(name, code) {
    await phone.scan(code);
    if (name) await at(`card-${name}`);
    await phone.tap('result-card');
  }

  await phone.signIn(event.lead);
  await phone.sees('Choose your door');
  await at('sessions');
  await phone.tap(`session-${event.mainDoor}`);
  await phone.sees('Hold a ticket');
  await at('scan');
  await card('admit', 'ADA-0001');
  await card('duplicate', 'ADA-0001');
  await card('refunded', 'REFUNDED-4');
  await card('unknown', 'NOT-ON-THE-LIST');
  await card('wrong-event', `EV:${randomUUID()}|ADA-0001`);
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

  await phone.isInstalled();
  await phone.setOnline(false);
  await card('provisional', 'LONG-NAME');
  await venue.server.checkin('ticket', 'set', event.eventId, 'LONG-NAME', '--status', 'refunded');
  await phone.setOnline(true);
  await phone.tap('conflict-banner');
  await at('history');
  await phone.id('scan-row').first().click();
  await phone.sees('Device ID');
  await at('scan-detail');
  await phone.press('Close');
  await phone.tap('tab-status');
  await phone.sees('Whole session');
  await at('status');
  await phone.tap('delete-data');
  await at('status-delete');

  await phone.setOnline(false);
  await ageList(phone, 45);
  await addScans(phone, QUEUE_WARNING, {
    outcome: 'provisional',
    serverOutcome: null,
    local: false,
  });
  await phone.page.reload();
  await phone.sees('nearly full');
  await at('scan-banners');
  await card('banners', 'JAPANESE-1');
  await phone.tap('tab-status');
  await phone.tap('sign-out');
  await at('status-blocked');
  await phone.tap('leave-anyway');
  await at('status-warning');

  await addScans(phone, QUEUE_LIMIT - QUEUE_WARNING, {
    outcome: 'provisional',
    serverOutcome: null,
    local: false,
  });
  await phone.page.reload();
  await card('queue-full', 'BEN-0002');
}

/**
 * @param {object} venue See venue.js.
 * @param {(name: string, phone: {page: import('playwright-core').Page}) => Promise<void>} stop
 */
export async function tour(venue, stop) {
  const event = await venue.addEvent({ tickets: GUESTS, name: 'Riverside Hospice Spring Gala' });
  const { checkin } = venue.server;
  const opens = new Date(Date.now() + 5 * 36e5).toISOString();
  const label = 'After-party entrance, behind the orangery';
  const later = await checkin('session', 'add', event.eventId, label, '--opens', opens);
  await checkin('assign', event.lead.email, later);
  for (const part of [signingIn, withoutCameraOrList, aLongNight]) await part(venue, event, stop);
}
