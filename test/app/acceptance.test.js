import { Linking } from 'react-native';
import { SIGNALS } from '../../src/component/theme/theme.js';
import { atDoor, switchOn, withServer } from './phone.js';

const addEvent = withServer([
  { code: 'VALID-1', holderName: 'Ada Okafor', ticketType: 'Donor' },
  { code: 'VALID-2', holderName: 'Ben Ito' },
  { code: 'VALID-3', holderName: 'Cy Novak' },
  { code: 'REFUNDED', holderName: 'Dee Ray', status: 'refunded' },
]);

const card = (signal, text) => ({
  colour: SIGNALS[signal].fill,
  text: expect.stringMatching(text),
});
const checkedInAt = async (event, code) =>
  (await event.server.ticket(event.eventId, code)).checkedInAt;

test('acceptance 1: inactive organizer account', async () => {
  const event = await addEvent();
  const phone = await switchOn(event);
  await phone.signIn(event.inactive);
  await phone.ui.findByText('Organizer account inactive');
  expect(phone.ui.queryAllByTestId(/^(session|tab)-/)).toEqual([]);
  expect(phone.hardware.keychain.size).toBe(0);
});

test('acceptance 2: valid ticket online', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  expect(await phone.scan('VALID-1')).toEqual(card('admit', /AdmitAda OkaforDonor$/));
  expect(await checkedInAt(event, 'VALID-1')).toBeGreaterThan(0);
});

test('acceptance 3: same ticket at another door', async () => {
  const event = await addEvent({ timezone: 'Asia/Kathmandu' });
  await (await atDoor(event)).scan('VALID-1');
  const second = await atDoor(event, { user: event.lead, door: event.sideDoor });
  const inKathmandu = new Date((await checkedInAt(event, 'VALID-1')) + 345 * 60_000);
  const minute = String(inKathmandu.getUTCMinutes()).padStart(2, '0');
  expect(await second.scan('VALID-1')).toEqual(
    card('duplicate', new RegExp(`Duplicate.*Ada Okafor.*\\d[:.]${minute}.* at Main door`)),
  );
});

test('acceptance 4: refunded ticket', async () => {
  const phone = await atDoor(await addEvent());
  expect(await phone.scan('REFUNDED')).toEqual(card('reject', /Refunded/));
});

async function wrongEvent(phone) {
  phone.setAirplaneMode(true);
  expect(await phone.scan('EV:another-event|VALID-1')).toEqual(card('reject', /Wrong event/));
  expect(phone.link.traffic).not.toContain('/scans/');
  await phone.shows('queue-count', '0');
}

async function offlineAdmit(phone) {
  phone.setAirplaneMode(true);
  await phone.shows('connection-badge', 'Offline');
  expect(await phone.scan('VALID-1')).toEqual(card('admit', /Admit \(provisional\)Ada Okafor/));
  await phone.shows('queue-count', '1');
}

async function syncOnReconnect(phone, event) {
  phone.setAirplaneMode(false);
  await phone.shows('queue-count', '0');
  await phone.shows('connection-badge', 'Online');
  await phone.press('tab-history');
  expect((await phone.ui.findAllByTestId('scan-row'))[0]).toHaveTextContent(/Ada Okafor.*Synced/);
  expect(await checkedInAt(event, 'VALID-1')).toBeGreaterThan(0);
}

test('acceptance 5: ticket for another event', async () => {
  await wrongEvent(await atDoor(await addEvent()));
});

test('acceptance 6: offline admit', async () => {
  await offlineAdmit(await atDoor(await addEvent()));
});

test('acceptance 7: sync on reconnect', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  await offlineAdmit(phone);
  await syncOnReconnect(phone, event);
});

test('acceptance 5, 6 and 7, one after the other on one device', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  await wrongEvent(phone);
  await offlineAdmit(phone);
  await syncOnReconnect(phone, event);
});

test('acceptance 8: offline conflict', async () => {
  const event = await addEvent();
  const b = await atDoor(event, { user: event.lead, door: event.sideDoor });
  // Presses reach only the phone that was switched on last.
  const a = await atDoor(event);
  await offlineAdmit(a);
  expect(await b.scan('VALID-1')).toEqual(card('admit', /Ada Okafor/));
  a.setAirplaneMode(false);
  await a.shows(
    'conflict-banner',
    /Ada Okafor.*Let in here at .*\d:\d\d.*, then scanned again at .*\d:\d\d.* at Side door/,
  );
  await a.press('conflict-banner');
  await a.shows('scan-row', /Ada Okafor.*Conflict/);
});

test('acceptance 9: camera permission denied', async () => {
  const phone = await atDoor(await addEvent(), { cameraAllowed: false });
  await phone.ui.findByText(/camera is needed to read ticket codes/);
  expect(phone.camera()).toBeNull();
  await phone.press('camera-settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await phone.type('VALID-1');
  expect(await phone.takeCard()).toEqual(card('admit', /Ada Okafor/));
});

test('acceptance 10: revoked assignment', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  await event.server.checkin('revoke', event.scanner.email, event.mainDoor);
  await phone.type('VALID-1');
  await phone.ui.findByTestId(`session-${event.sideDoor}`);
  expect(await phone.takeCard()).toEqual(card('reject', /Session closed.*not checked/));
  expect(phone.ui.queryByTestId('code-input')).toBeNull();
  expect(await event.server.scans(event.eventId)).toMatchObject([{ outcome: 'session_closed' }]);
  expect(await checkedInAt(event, 'VALID-1')).toBeNull();
});

test('acceptance 11: sign out with queued scans', async () => {
  const phone = await atDoor(await addEvent());
  phone.setAirplaneMode(true);
  for (const code of ['VALID-1', 'VALID-2', 'VALID-3']) await phone.scan(code);
  await phone.press('tab-status');
  await phone.press('sign-out');
  await phone.ui.findByText('Sync first');
  await phone.ui.findByText(/3 scans still queued/);
  expect(phone.ui.queryByTestId('leave-anyway')).toBeNull();
  expect(phone.hardware.keychain.size).toBe(1);
});
