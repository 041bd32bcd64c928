import { seedStaff } from '../../support/server.js';
import { writeStorage } from '../storage.js';
import { holdStill } from './holdStill.js';

const HOUR = 36e5;

export async function signingIn(venue, event, stop) {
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

  await venue.endSignIns(newcomer);
  await phone.tap('tab-sessions');
  await phone.sees('Sign in again');
  await at('sessions-expired');
  await phone.tap('remove-data');
  await at('sessions-remove-data');
  await phone.tap('confirm-remove');
  await phone.sees('has been removed');
  await at('sign-in-farewell');

  const second = await phone.context.newPage();
  await second.goto(venue.server.url);
  await second.getByText(phone.words('open in another tab')).waitFor();
  await stop('second-tab', { page: second });
  await second.close();

  await writeStorage(phone, [['format', 999]]);
  await phone.page.reload();
  await phone.sees('Update the app');
  await at('storage-too-new');
}

export async function joining(venue, event, stop) {
  const phone = await venue.phone({ permissions: ['camera'] });
  const at = (name) => stop(name, phone);
  async function accept() {
    await phone.id('display-name').fill('Vera Volunteer');
    await phone.tap('accept-invitation');
  }
  await phone.tap('scan-invitation');
  await phone.sees('Hold your invitation');
  await at('invitation-camera');

  const link = await venue.invite(event.sideDoor);
  await phone.page.goto(link);
  await phone.sees('Side door', 'invited-door');
  await at('invitation');
  await accept();
  await phone.isOn('scan');
  await phone.tap('tab-status');
  await phone.tap('sign-out');
  await at('status-invited');

  const opensAt = Date.now() + 5 * 24 * HOUR;
  const { orgId } = event;
  const later = await venue.addEvent({
    orgId,
    name: 'Sunday Matinee',
    opensAt,
    closesAt: opensAt + 4 * HOUR,
  });
  const allDoors = ['--event', later.eventId, '--all-doors', '--url', venue.server.url];
  await phone.page.goto(await venue.server.checkin('invite', ...allDoors));
  await phone.sees('is signed in here');
  await at('invitation-signed-in');
  await phone.tap('accept-invitation');
  await phone.sees('Added to your doors');
  await at('invitation-added');
  await phone.tap('leave-invitation');
  await phone.tap('tab-sessions');
  await phone.page
    .getByText(phone.words('The ticket list comes from'))
    .first()
    .scrollIntoViewIfNeeded();
  await at('sessions-not-ready');

  await phone.page.goto(await venue.invite((await venue.addEvent()).mainDoor));
  await phone.sees('from another organizer');
  await at('invitation-other-organizer');
  const cancelled = await venue.invite(later.mainDoor);
  await venue.server.checkin('invite', later.mainDoor, '--cancel');
  await phone.page.goto(cancelled);
  await phone.sees('was cancelled');
  await at('invitation-cancelled');
}

export async function withoutCameraOrList(venue, event, stop) {
  const phone = await venue.phone({ prepare: holdStill, serviceWorkers: 'block' });
  const at = (name) => stop(name, phone);
  const held = [];
  await phone.page.route('**/snapshot?*', (route) => void held.push(route));
  await phone.signIn(event.scanner);
  await phone.tap(`session-${event.sideDoor}`);
  await phone.sees('Downloading');
  await at('sessions-downloading');
  await phone.page.route('**/snapshot?*', (later) => later.abort());
  await Promise.all(held.map((route) => route.abort()));
  await phone.sees('Allow the camera');
  await at('scan-no-camera-no-list');
  await phone.tap('find-guest');
  await at('find-guest-no-list');
  await phone.tap('close-search');
  await phone.tap('camera-settings');
  await phone.id('code-input').fill('abc');
  await phone.id('code-input').press('Enter');
  await at('scan-settings-bad-code');

  await phone.setOnline(false);
  await phone.scan('ADA-0001');
  await at('card-no-list');
  await phone.tap('result-card');
  await phone.setOnline(true);
  await phone.page.route('**/validate', async (route) => {
    await venue.server.checkin('revoke', event.scanner.email, event.sideDoor);
    await route.continue();
  });
  await phone.scan('ADA-0001');
  await phone.isOn('sessions');
  await at('sessions-closed-card');
  await phone.tap('result-card');
  await at('sessions-closed-notice');
}
