import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { act, configure, fireEvent, render, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { App } from '../../src/App.js';
import { createDevice } from '../../src/redux/services/device.js';
import { createServices } from '../../src/redux/services/index.js';
import { start } from '../../src/redux/start.js';
import { createStore } from '../../src/redux/store.js';
import { startServer } from '../support/server.js';
import { createHardware, hardware } from './hardware.js';

configure({ asyncUtilTimeout: 15_000 });

const cleanUps = [];
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Starts the real server for a test file, and gives a function that adds an event to it. */
export function withServer(tickets) {
  let server;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.stop());
  // The store changes when the real network answers, which no act() can wrap.
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    Object.assign(hardware, { tones: [], haptics: [] });
  });
  afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));
  return async (options) => ({ server, ...(await server.addEvent({ tickets, ...options })) });
}

/** One phone's way to the server, which airplane mode cuts. */
async function openLink(url, phone) {
  const sockets = new Set();
  const link = { traffic: '', cut: () => sockets.forEach((socket) => socket.destroy()) };
  const relay = createServer((near) => {
    const far = phone.connected ? connect(new URL(url).port, '127.0.0.1') : null;
    for (const socket of [near, far].filter(Boolean)) sockets.add(socket.on('error', () => {}));
    near.on('data', (data) => ((link.traffic += data), far || near.destroy()));
    far?.on('data', (data) => (link.traffic += data));
    if (far) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  cleanUps.push(() => (relay.close(), link.cut()));
  return Object.assign(link, { address: `127.0.0.1:${relay.address().port}` });
}

/** Runs the app as index.js does, but so that its timers and socket can be stopped. */
function launch() {
  const device = createDevice();
  const stops = [];
  let running = true;
  const store = createStore(
    createServices({
      ...device,
      clock: {
        ...device.clock,
        after(delay, run) {
          const cancel = running ? device.clock.after(delay, run) : () => {};
          stops.push(cancel);
          return cancel;
        },
      },
      listenToRoom(room) {
        const listening = device.listenToRoom(room);
        stops.push(listening.close);
        return listening;
      },
    }),
  );
  start(store);
  const ui = render(<App store={store} />);
  function quit() {
    if (running) ui.unmount();
    running = false;
    stops.forEach((stop) => stop());
  }
  cleanUps.push(quit);
  return { ui, quit };
}

export async function switchOn(event, settings) {
  const own = (hardware.current = Object.assign(createHardware(), settings));
  const link = await openLink(event.server.url, own);
  const phone = {
    ...launch(),
    link,
    hardware: own,
    restart() {
      phone.quit();
      hardware.current = own;
      Object.assign(phone, launch());
    },
    press: async (testID) => fireEvent.press(await phone.ui.findByTestId(testID)),
    fill: async (testID, text) => fireEvent.changeText(await phone.ui.findByTestId(testID), text),
    shows: (testID, text) =>
      waitFor(() => expect(phone.ui.getByTestId(testID)).toHaveTextContent(text)),

    async signIn({ email }, password = event.password) {
      await phone.fill('server', link.address);
      await phone.fill('email', email);
      await phone.fill('password', password);
      await phone.press('sign-in');
    },
    camera: () => phone.ui.UNSAFE_queryByType('NativeCamera'),
    /** Shows a code to the camera, and gives its card. */
    scan(rawValue) {
      act(() => void phone.camera().props.outputs[0].onBarcodeScanned([{ rawValue }]));
      return phone.takeCard();
    },
    async type(text) {
      await phone.fill('code-input', text);
      fireEvent(phone.ui.getByTestId('code-input'), 'submitEditing');
    },
    /** Reads the next card, and taps it away. */
    async takeCard() {
      const card = await phone.ui.findByTestId('result-card');
      const seen = {
        colour: StyleSheet.flatten(card.props.style).backgroundColor,
        text: textOf(card),
      };
      fireEvent.press(card);
      return seen;
    },
    setAirplaneMode(on) {
      own.connected = !on;
      if (on) link.cut();
      act(() => own.onRadio());
    },
    setAppState(state) {
      AppState.currentState = state;
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    },
  };
  return phone;
}

export async function atDoor(event, options = {}) {
  const { user = event.scanner, door = event.mainDoor, ...settings } = options;
  const phone = await switchOn(event, settings);
  await phone.signIn(user);
  await phone.press(`session-${door}`);
  await phone.ui.findByTestId('code-input');
  return phone;
}
