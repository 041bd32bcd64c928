import { act } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { atDoor, switchOn, withServer } from './phone.js';

const addEvent = withServer([{ code: 'VALID-1', holderName: 'Ada Okafor' }]);

async function withPastedLink(scopeOf = ({ mainDoor }) => [mainDoor]) {
  const event = await addEvent();
  const link = await event.server.checkin('invite', ...scopeOf(event), '--url', event.server.url);
  const phone = await switchOn(event);
  await phone.press('scan-invitation');
  await phone.fill('invitation-link', `Here is yours: ${link}. See you!`);
  await phone.ui.findAllByTestId('invited-door');
  return phone;
}

test('a pasted link names its organizer and door, and leads there', async () => {
  const phone = await withPastedLink();
  await phone.shows('invited-door', /Main door.*Spring Gala/);
  expect(phone.ui.getByText(/^Organizer \w+ asks you/)).toBeTruthy();
  expect(phone.ui.queryByTestId('invited-to-all')).toBeNull();
  await phone.fill('display-name', 'Vera Volunteer');
  await phone.press('accept-invitation');
  await phone.ui.findByTestId('code-input');
});

test('an invitation to all events says so', async () => {
  const phone = await withPastedLink(({ orgId }) => ['--all-events', '--org', orgId]);
  await phone.shows('invited-to-all', /all their events/);
});

test('someone who is signed in pastes a further link from Sessions', async () => {
  const event = await addEvent();
  const link = await event.server.checkin('invite', event.sideDoor, '--url', event.server.url);
  const phone = await atDoor(event);
  await phone.press('tab-sessions');
  await phone.press('scan-invitation');
  // A token goes only to the address that it came from, which here is the phone's own relay.
  await phone.fill('invitation-link', link.replace(/\/\/[^/]+/, `//${phone.link.address}`));
  await phone.shows('accept-invitation', /Add to my doors/);
  await phone.press('accept-invitation');
  await phone.press('move-to-door');
  await phone.ui.findByTestId('code-input');
  expect(phone.ui.getAllByText('Side door').length).toBeGreaterThan(0);
});

test("Android's Back leaves an invitation and not the app", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await withPastedLink();
  const [, onBack] = listen.mock.calls.at(-1);
  act(() => expect(onBack()).toBe(true));
  await phone.ui.findByTestId('sign-in');
});

test('a laptop that does not answer over HTTPS leads to its trust page', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const event = await addEvent();
  const phone = await switchOn(event);
  // The test's server speaks no TLS, which fails as an untrusted certificate does.
  const address = event.server.url.replace('http:', 'https:');
  await phone.fill('server', address);
  await phone.fill('email', event.scanner.email);
  await phone.fill('password', event.password);
  await phone.press('sign-in');
  await phone.press('open-trust');
  expect(open).toHaveBeenCalledWith(`${address}/trust`);
});
