import { act, waitFor } from '@testing-library/react-native';
import { REPEAT_WINDOW } from '../../rules/limits.js';
import { atDoor, switchOn, withServer } from './phone.js';

const addEvent = withServer([
  { code: 'VALID-1', holderName: 'Ada Okafor', ticketType: 'Donor', note: 'Table 14' },
  { code: 'VALID-2', holderName: 'Ben Ito' },
]);

const show = (phone, rawValue) =>
  act(() => void phone.camera().props.outputs[0].onBarcodeScanned([{ rawValue }]));
const pause = (duration) => new Promise((later) => setTimeout(later, duration));

test('an invitation scanned from Sign-in leads to the door, with no address typed', async () => {
  const event = await addEvent();
  const link = await event.server.checkin('invite', event.mainDoor, '--url', event.server.url);
  const phone = await switchOn(event);
  await phone.press('scan-invitation');
  await waitFor(() => expect(phone.camera()).not.toBeNull());
  show(phone, 'VALID-1');
  await phone.ui.findByText('That is not an invitation');
  show(phone, link);
  await phone.fill('display-name', 'Vera Volunteer');
  await phone.press('accept-invitation');
  await phone.ui.findByTestId('code-input');
  expect((await phone.scan('VALID-1')).text).toMatch(/Admit.*Ada Okafor.*Table 14/);
});

test('the last scan stays as a line, which says when its code is in view', async () => {
  const phone = await atDoor(await addEvent());
  await phone.scan('VALID-1');
  await phone.shows('last-scan', /Ada Okafor/);
  await waitFor(() => {
    show(phone, 'VALID-1');
    expect(phone.ui.getByTestId('last-scan')).toHaveTextContent(/still in view|Same code again/);
  });
  await pause(REPEAT_WINDOW);
  await phone.shows('last-scan', /Ada Okafor(Admit|Duplicate) · /);
});

test('the line warns when the same code comes back, as with a shared screenshot', async () => {
  const phone = await atDoor(await addEvent());
  await phone.scan('VALID-1');
  const comesBack = () => {
    show(phone, 'VALID-1');
    expect(phone.ui.getByTestId('last-scan')).toHaveTextContent(/Ada OkaforSame code again/);
  };
  await waitFor(comesBack, { interval: REPEAT_WINDOW / 2 });
});

test('a guest found by name is admitted, and that can be undone', async () => {
  const event = await addEvent();
  const phone = await atDoor(event);
  await phone.press('find-guest');
  await phone.fill('guest-search', 'oka');
  await phone.shows('guest-row', /Ada Okafor.*Table 14/);
  expect(phone.camera()).toBeNull();
  await phone.press('guest-admit');
  expect((await phone.takeCard()).text).toMatch(/Admit.*Ada Okafor/);

  await phone.press('close-search');
  await phone.press('last-scan');
  await phone.press('undo');
  expect(phone.camera()).toBeNull();
  expect(phone.ui.getByTestId('confirm-undo')).toBeDisabled();
  await waitFor(() => expect(phone.ui.getByTestId('confirm-undo')).toBeEnabled());
  await phone.press('confirm-undo');
  await phone.shows('sheet', /Undone.*Synced/);
  expect((await event.server.ticket(event.eventId, 'VALID-1')).checkedInAt).toBeNull();
});

test.each([
  ['not-arrived', 'mainDoor', /Not arrived/],
  ['inside', 'sideDoor', /In since/],
])('under the filter %s, a scanned row keeps its Undo', async (filter, door, before) => {
  const checkedInAt = filter === 'inside' ? Date.now() - 60_000 : undefined;
  const event = await addEvent({
    tickets: [{ code: 'VALID-1', holderName: 'Ada Okafor', checkedInAt }],
    doors: { side: { exit: true } },
  });
  const phone = await atDoor(event, { door: event[door] });
  async function pressOnceEnabled(testID) {
    await waitFor(() => expect(phone.ui.getByTestId(testID)).toBeEnabled());
    await phone.press(testID);
  }
  async function scanFromRow() {
    await pressOnceEnabled('guest-admit');
    await phone.takeCard();
    await phone.shows('guest-count', /^(1 of 1 in|0 inside)$/);
  }
  await phone.press('find-guest');
  await phone.press(`filter-${filter}`);
  await scanFromRow();
  await pressOnceEnabled('guest-undo');
  await phone.shows('guest-row', before);

  await scanFromRow();
  await phone.fill('guest-search', 'ada');
  await phone.ui.findByText('Nobody found');
});
