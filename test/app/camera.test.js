import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { hardware } from './hardware.js';
import { atDoor, withServer } from './phone.js';

const addEvent = withServer([
  { code: 'VALID-1', holderName: 'Ada Okafor' },
  { code: 'VALID-2', holderName: 'Ben Ito' },
]);

test('the camera reads five formats and keeps the screen awake, on Scan only', async () => {
  const phone = await atDoor(await addEvent());
  const [output] = phone.camera().props.outputs;
  expect(output.barcodeFormats).toEqual(['qr-code', 'code-128', 'pdf-417', 'aztec', 'data-matrix']);
  expect(hardware.awake).toBe(1);
  await phone.press('tab-history');
  await phone.ui.findByText('No scans yet');
  expect([phone.camera(), hardware.awake]).toEqual([null, 0]);
});

test('a permission given in the settings is seen on return', async () => {
  const phone = await atDoor(await addEvent(), { cameraAllowed: false });
  phone.setAppState('background');
  phone.hardware.cameraAllowed = true;
  phone.setAppState('active');
  expect((await phone.scan('VALID-1')).text).toMatch(/Ada Okafor/);
});

test('a camera that fails is treated like a denied one', async () => {
  const phone = await atDoor(await addEvent());
  act(() => phone.camera().props.onError(new Error('In use')));
  await phone.ui.findByTestId('camera-settings');
  await phone.type('VALID-1');
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
});

test('bad frames stop the camera only when they keep coming', async () => {
  const phone = await atDoor(await addEvent());
  const spoil = (frames) => {
    const [output] = phone.camera().props.outputs;
    act(() => Array.from({ length: frames }).forEach(() => output.onError(new Error('Blurred'))));
  };
  spoil(20);
  await phone.scan('VALID-1');
  spoil(20);
  expect(phone.camera()).not.toBeNull();
  spoil(20);
  await phone.ui.findByTestId('camera-settings');
});

test('a ticket is green only, when its frame holds an advert too', async () => {
  const phone = await atDoor(await addEvent());
  const frame = [{ rawValue: 'https://example.org/beer' }, { rawValue: 'VALID-1' }];
  act(() => void phone.camera().props.outputs[0].onBarcodeScanned(frame));
  expect((await phone.takeCard()).text).toMatch(/Ada Okafor/);
  expect(hardware.tones).toEqual(['admit.wav']);
});

test('two tickets in a frame are a choice, with its own tone', async () => {
  const phone = await atDoor(await addEvent());
  const frame = [{ rawValue: 'VALID-1' }, { rawValue: 'VALID-2' }];
  act(() => void phone.camera().props.outputs[0].onBarcodeScanned(frame));
  expect(await phone.ui.findAllByTestId('choice-row')).toHaveLength(2);
  fireEvent.press(phone.ui.getByLabelText('Admit Ben Ito'));
  expect((await phone.takeCard()).text).toMatch(/Ben Ito/);
  expect(hardware.tones).toEqual(['ask.wav', 'admit.wav']);
});

test('an interrupted camera says so until it is back', async () => {
  const phone = await atDoor(await addEvent());
  act(() => phone.camera().props.onInterruptionStarted('video-device-in-use-by-another-client'));
  await phone.ui.findByText('The camera is paused');
  expect(phone.ui.queryByText(/code in view/)).toBeNull();
  act(() => phone.camera().props.onInterruptionEnded());
  await phone.ui.findByText(/code in view/);
});

test('the torch lights, and the other camera has no button for one', async () => {
  const phone = await atDoor(await addEvent());
  await phone.press('camera-torch');
  await waitFor(() => expect(phone.hardware.torch).toBe('on'));
  await phone.press('camera-switch');
  await waitFor(() => expect(phone.camera().props.device.id).toBe('selfie'));
  expect(phone.ui.queryByTestId('camera-torch')).toBeNull();
  await phone.press('camera-switch');
  await waitFor(() => expect(phone.hardware.torch).toBe('off'));
  expect(phone.camera().props.device.id).toBe('wide');
});

test('a torch that will not light leaves the camera running', async () => {
  const phone = await atDoor(await addEvent(), { tooHot: true });
  await phone.press('camera-torch');
  await phone.ui.findByLabelText('Turn the torch on');
  expect((await phone.scan('VALID-1')).text).toMatch(/Ada Okafor/);
});

test('an iPhone with an ultra-wide lens uses it up close, at the main lens’s view', async () => {
  const joined = (id, types, zoomLensSwitchFactors) => ({
    id,
    position: 'back',
    physicalDevices: types.map((type) => ({ type })),
    zoomLensSwitchFactors,
  });
  const cameras = [
    joined('wide', [], []),
    joined('dual', ['wide-angle', 'telephoto'], [3]),
    joined('triple', ['ultra-wide-angle', 'wide-angle', 'telephoto'], [2, 6]),
  ];
  const phone = await atDoor(await addEvent(), { cameras });
  expect(phone.camera().props).toMatchObject({ device: { id: 'triple' }, zoom: 2 });
  expect(phone.ui.queryByTestId('camera-switch')).toBeNull();
});
