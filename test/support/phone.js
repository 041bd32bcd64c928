import { signIn } from '../../src/redux/account/signIn.js';
import { chooseSession } from '../../src/redux/list/opening.js';
import { closeCard, codeTyped } from '../../src/redux/scan/pacing.js';
import { oldestFirst } from '../../src/redux/scan/row.js';
import { findRow } from '../../src/redux/scan/rowsState.js';
import {
  selectAllScans,
  selectCard,
  selectDeciding,
  selectQueueSize,
} from '../../src/redux/scan/selectors.js';
import { createServices } from '../../src/redux/services/index.js';
import { start } from '../../src/redux/start.js';
import { createStore } from '../../src/redux/store.js';
import { syncNow } from '../../src/redux/sync/loop.js';
import { createFakeDevice } from './fakeDevice.js';
import { createMemoryDisk } from './memoryDisk.js';

export const SERVER = 'https://door.test';

/** The app's real store and services on a fake device, whose settings a test may change. */
export function createPhone(venue) {
  const { time } = venue;
  let run = { alive: false };

  const phone = {
    disk: createMemoryDisk(),
    credentials: null,
    radio: true,
    clockError: 0,
    timeAsleep: 0,
    network: () => undefined,
    hears: () => phone.radio,
    diskFails: () => false,
    keychainFails: false,
    latency: () => 0,
    onStep: () => {},
    /** Takes each card, and the state as it was when its code was read. */
    onCard: () => {},
    play: (kind) => phone.tones.push(kind),

    requests: [],
    tones: [],
    /** Every card that was shown, over all runs of the app, each with its `scan`. */
    cards: [],

    /** Stands for the present run of the app. */
    get run() {
      return run;
    },
    get alive() {
      return run.alive;
    },
    get state() {
      return run.store.getState();
    },
    get queueSize() {
      return selectQueueSize(phone.state);
    },
    get rows() {
      return selectAllScans(phone.state).sort(oldestFirst);
    },
    dispatch: (action) => run.alive && run.store.dispatch(action),

    /** Calls one of the app's functions on its store, unless the app has been killed. */
    call: (flow, ...args) => run.alive && flow(run.store, ...args),

    /** The same, and lets time pass until it has finished. */
    do: (flow, ...args) => time.finish(phone.call(flow, ...args)),

    kill() {
      run.alive = false;
    },
    /** Starts the app without waiting for it. */
    launch() {
      phone.kill();
      const thisRun = (run = { alive: true });
      const store = createStore(createServices(createFakeDevice(phone, venue, thisRun)));
      thisRun.store = store;
      let shown = null;
      let undecided;
      store.subscribe(() => {
        const state = store.getState();
        const card = selectCard(state);
        if (selectDeciding(state) && state.scanner.current !== undecided?.scanner.current)
          undecided = state;
        if (!thisRun.alive || !card || card === shown) return;
        shown = card;
        const scan = state.scanner.last && findRow(state.scans, state.scanner.last);
        phone.cards.push({ ...card, scan, at: time.now() });
        phone.onCard(phone.cards.at(-1), undecided);
      });
      return start(store);
    },
    start: () => time.finish(phone.launch()),

    setRadio(on) {
      phone.radio = on;
      if (run.alive) run.onRadio?.(on);
    },
    setForeground: (active) => run.alive && run.onForeground?.(active),
    async reconnect() {
      phone.network = () => undefined;
      phone.setRadio(true);
      await phone.do(syncNow);
    },

    async signIn({ email }) {
      const problem = await phone.do(signIn, { server: SERVER, email, password: venue.password });
      await time.until(() => !phone.state.connection.syncing);
      return problem;
    },
    choose: (sessionId) =>
      phone.do(
        chooseSession,
        phone.state.sessions.assignments.find(({ session }) => session.id === sessionId),
      ),

    /** Types a code, waits for its card and taps it away. */
    async scan(text) {
      const shown = phone.cards.length;
      phone.call(codeTyped, text);
      await time.until(() => phone.cards.length > shown);
      phone.call(closeCard);
      return phone.cards[shown];
    },
    result: async (text) => (await phone.scan(text)).result,

    sent: (url) => phone.requests.filter((request) => request.url.endsWith(url)),
    /** Applies a fault to the requests whose address ends in `url`. */
    fail(url, fault) {
      phone.network = (request) => (request.url.endsWith(url) ? fault : undefined);
    },
    stored: (prefix) => [...phone.disk.values.keys()].filter((key) => key.startsWith(prefix)),
  };
  return phone;
}

/** Puts `count` unsent copies of a row on a phone's disk, as if from a long spell offline. */
export function storeQueue(disk, template, count) {
  for (let n = 0; n < count; n += 1) {
    const code = `GUEST-${n}`;
    const scannedAt = new Date(Date.parse(template.scannedAt) - count + n).toISOString();
    const scan = { ...template, id: `${template.id}-${n}`, code, rawCode: code, scannedAt };
    disk.values.set(`scan:${scan.id}`, JSON.stringify(scan));
  }
}
