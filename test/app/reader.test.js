import { fireEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { hardware } from './hardware.js';
import { atDoor, withServer } from './phone.js';

const addEvent = withServer([
  { code: 'VALID-1', holderName: 'Ada Okafor' },
  { code: 'VALID-2', holderName: 'Ben Ito' },
]);

/** Types with no time between the keys, however busy the machine is. */
function burst(phone, code, field = 'code-input') {
  const { now } = performance;
  const moment = performance.now();
  performance.now = () => moment;
  for (let typed = 1; typed <= code.length; typed += 1) {
    fireEvent.changeText(
      phone.ui.getByTestId(field, { includeHiddenElements: true }),
      code.slice(0, typed),
    );
  }
  performance.now = now;
}

test('typed text that is no code is a form error, and Enter alone does nothing', async () => {
  const phone = await atDoor(await addEvent());
  await phone.type('');
  expect(phone.ui.queryByText(/printable characters/)).toBeNull();
  await phone.type('abc');
  await phone.ui.findByText(/6 to 128 printable characters/);
  expect(hardware.tones).toEqual([]);
  expect(phone.ui.getByTestId('code-input').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
  });
});

test('a form error goes when the next guest’s card comes', async () => {
  const phone = await atDoor(await addEvent());
  await phone.type('abc');
  await phone.ui.findByText(/was not checked/);
  await phone.scan('VALID-1');
  await waitFor(() => expect(phone.ui.queryByText(/was not checked/)).toBeNull());
});

test('a reader that ends with nothing gets a verdict for each code', async () => {
  const phone = await atDoor(await addEvent());
  burst(phone, 'VALID-1');
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
  burst(phone, 'VALID-2');
  expect((await phone.takeCard()).text).toMatch(/Ben Ito/);
});

test('a reader’s Tab, which moves the focus, ends the code and the focus comes back', async () => {
  const phone = await atDoor(await addEvent());
  burst(phone, 'VALID-1');
  TextInput.prototype.focus.mockClear();
  fireEvent(phone.ui.getByTestId('code-input'), 'endEditing');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
});

test('a reader’s Tab that arrives as text ends the code too', async () => {
  const phone = await atDoor(await addEvent());
  await phone.fill('code-input', 'VALID-1\t');
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
});

test('a reader is heard in Find’s search, and on a tab that has no field in focus', async () => {
  const phone = await atDoor(await addEvent());
  await phone.press('find-guest');
  burst(phone, 'VALID-1', 'guest-search');
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
  expect(phone.ui.getByTestId('guest-search').props.value).toBe('');
  await phone.press('tab-status');
  burst(phone, 'VALID-2', 'reader-keys');
  expect((await phone.takeCard()).text).toMatch(/Ben Ito/);
});
