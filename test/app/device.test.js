import NetInfo from '@react-native-community/netinfo';
import { fireEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AccessibilityInfo } from 'react-native';
import { hardware } from './hardware.js';
import { atDoor, switchOn, withServer } from './phone.js';

const addEvent = withServer([
  { code: 'VALID-1', holderName: 'Ada Okafor', ticketType: 'Donor' },
  { code: 'VALID-2', holderName: 'Ben Ito' },
  { code: 'USED-UP', holderName: 'Cy Novak', checkedInAt: Date.parse('2020-02-03T10:00:00Z') },
]);

test('admit, duplicate and reject each have their tone, haptic and announcement', async () => {
  const phone = await atDoor(await addEvent());
  AccessibilityInfo.announceForAccessibility.mockClear();
  for (const code of ['VALID-1', 'USED-UP', 'NO-SUCH-TICKET']) await phone.scan(code);
  expect(hardware.tones).toEqual(['admit.wav', 'duplicate.wav', 'reject.wav']);
  expect(new Set(hardware.haptics).size).toBe(3);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Admit. Ada Okafor. Donor',
    expect.stringMatching(/^Duplicate\. Cy Novak.*Feb.* on the ticketing platform$/),
    expect.stringMatching(/^Unknown ticket.*Spring Gala/),
  ]);
});

test('a restart with no network reaches Scan, with the token from the keychain', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  phone.setAirplaneMode(true);
  await phone.scan('VALID-1');
  phone.restart();
  await phone.shows('queue-count', '1');
  expect((await phone.scan('VALID-1')).text).toMatch(/Duplicate/);
  phone.setAirplaneMode(false);
  await phone.shows('queue-count', '0');
  expect([...phone.hardware.keychain.values()][0].accessible).toMatch(/ThisDeviceOnly/);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test("another door's check-in arrives over the socket, also after a drop", async () => {
  const event = await addEvent();
  const other = await atDoor(event, { user: event.lead, door: event.sideDoor });
  const phone = await atDoor(event);
  phone.link.traffic = '';
  phone.link.cut();
  await waitFor(() => expect(phone.link.traffic).toContain('{"ok":true}'));
  await other.scan('VALID-2');
  await phone.press('find-guest');
  await phone.shows('guest-count', '2 of 3 in');
  await phone.press('close-search');
  expect(phone.link.traffic).toMatch(/\["changes",.*VALID-2/);
  phone.setAirplaneMode(true);
  expect((await phone.scan('VALID-2')).text).toMatch(/Duplicate.*Ben Ito.*Side door/);
});

test('a door that lost access for a moment hears check-ins again after its next sync', async () => {
  const event = await addEvent();
  const headers = { authorization: `Bearer ${await event.server.token(event.lead)}` };
  const scan = { sessionId: event.sideDoor, deviceId: 'other', scannedAt: new Date() };
  const scanElsewhere = (rawCode) =>
    axios.post(
      `${event.server.url}/scans/validate`,
      { ...scan, scanId: rawCode, rawCode },
      { headers },
    );
  const phone = await atDoor(event);
  await event.server.checkin('revoke', event.scanner.email, event.mainDoor);
  await scanElsewhere('VALID-1');
  await event.server.checkin('assign', event.scanner.email, event.mainDoor);
  phone.link.traffic = '';
  await phone.press('tab-status');
  await phone.press('sync-now');
  await waitFor(() => expect(phone.link.traffic).toContain('{"ok":true}'));
  await scanElsewhere('VALID-2');
  await waitFor(() => expect(phone.link.traffic).toContain('VALID-2'));
});

test('sign-in refuses plain HTTP and a wrong password, and remembers the server', async () => {
  const event = await addEvent();
  const phone = await switchOn(event);
  await phone.fill('server', 'http://door.example.org');
  await phone.press('sign-in');
  await phone.ui.findByText(/Enter a secure address/);
  await phone.signIn(event.scanner, 'not the password');
  await phone.ui.findByText('Wrong e-mail or password');
  await phone.signIn({ email: ` ${event.scanner.email.toUpperCase()} ` });
  await phone.press('tab-status');
  await phone.press('sign-out');
  await phone.ui.findByTestId('sign-in');
  phone.restart();
  expect((await phone.ui.findByTestId('server')).props.value).toBe(`http://${phone.link.address}`);
});

test('History filters by outcome, and a row opens its details', async () => {
  const phone = await atDoor(await addEvent());
  await phone.scan('USED-UP');
  await phone.scan('NO-SUCH-TICKET');
  phone.setAirplaneMode(true);
  await phone.scan('VALID-1');
  await phone.press('tab-history');
  expect(await phone.ui.findAllByTestId('scan-row')).toHaveLength(3);
  const only = { Duplicate: /Cy Novak/, Rejected: /NO-SUCH-TICKET/, Admitted: /Ada.*Pending/ };
  for (const [filter, row] of Object.entries(only)) {
    fireEvent.press(phone.ui.getAllByText(filter)[0]);
    await phone.shows('scan-row', row);
  }
  await phone.press('scan-row');
  await phone.ui.findByText('VALID-1');
});
