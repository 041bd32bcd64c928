import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openNetwork } from '../browser/network.js';
import { FORMATS } from '../browser/video.js';
import { makeTempDir, PASSWORD, startServer } from '../support/server.js';
import { firefox } from './firefox.js';
import { pageOf } from './page.js';
import { until } from './programs.js';
import { webkit } from './webkit.js';

const ticketOf = (name) => ({ code: `TICKET-${name}`, holderName: `Guest ${name}` });
const GUESTS = [...FORMATS, 'tabbed', 'bare', 'offline', 'reloaded'];

// One evening in one browser, since starting it takes longer than the rest. Each step needs the last.
for (const [name, engine] of Object.entries({ WebKit: webkit, Firefox: firefox })) {
  const skip =
    engine.missing && process.env.CI !== 'true' ? `This needs ${engine.missing}.` : false;

  describe(`a door in ${name}`, { skip }, () => {
    const stops = [];
    const onStop = (stop) => stops.unshift(stop);
    // Firefox makes no sound without a sound card, and grants its wake lock unasked.
    const webkitOnly = { skip: engine !== webkit };
    let server, event, network, page;

    before(async () => {
      assert.equal(engine.missing, null, `This needs ${engine.missing}.`);
      const home = makeTempDir();
      onStop(() => rm(home, { recursive: true, maxRetries: 20 }));
      server = await startServer();
      onStop(server.stop);
      event = await server.addEvent({ tickets: GUESTS.map(ticketOf) });
      network = await openNetwork(server.url);
      onStop(network.close);
      page = pageOf(await engine.start(home, onStop));
    });
    after(async () => {
      for (const stop of stops) await stop();
    });

    async function type(guest, key) {
      await page.fill('code-input', ticketOf(guest).code);
      await page.press(key);
      return page.cardOf(`Guest ${guest}`);
    }

    it('signs in and reaches Scan', async () => {
      await page.open(network.url);
      await page.fitCamera();
      await page.fill('email', event.scanner.email);
      await page.fill('password', PASSWORD);
      await page.press('\n');
      await page.reach('code-input', `session-${event.mainDoor}`);
      await page.waitFor(() => navigator.serviceWorker.controller !== null);
    });

    it('reads every format', async () => {
      for (const format of FORMATS) {
        await page.show([{ format, text: ticketOf(format).code }]);
        assert.match(await page.cardOf(`Guest ${format}`), /Admit/);
      }
      await page.show([]);
    });

    it('takes a reader’s code that ends with Tab, or with nothing', async () => {
      assert.match(await type('tabbed', '\t'), /Admit/);
      await page.burst(ticketOf('bare').code);
      assert.match(await page.cardOf('Guest bare'), /Admit/);
    });

    it('admits offline after the storage connection is lost', async () => {
      await page.hasQueued(0);
      network.down = true;
      await page.run(() => {
        const { transaction } = IDBDatabase.prototype;
        IDBDatabase.prototype.transaction = function (...args) {
          IDBDatabase.prototype.transaction = transaction;
          this.close();
          return this.transaction(...args);
        };
      });
      assert.match(await type('offline', '\n'), /provisional/);
    });

    it('opens again with no network, with its queue and its icons', async () => {
      await page.open(network.url);
      await page.hasQueued(1);
      await page.waitFor(() => [...document.fonts].some(({ status }) => status === 'loaded'));
    });

    it('sounds a verdict after that reload, with no tap first', webkitOnly, async () => {
      await page.waitFor(() => document.querySelector('video').currentTime > 0);
      // A tone that a busy machine would make late is dropped, so there may be a second try.
      await until('a tone', async () => {
        await page.run(() => (window.cards = []));
        await page.burst(ticketOf('offline').code);
        assert.match(await page.cardOf('Guest offline'), /Duplicate/);
        await sleep(1000);
        return page.run(() => window.tones > 0);
      });
    });

    it('asks for the tap that its wake lock needs', webkitOnly, async () => {
      await page.sees('Tap once to keep the screen on');
      await page.tap('tab-scan');
      await page.waitFor(() => window.locks.some(({ released }) => !released));
      await page.sees('Hold a ticket’s code in view');
    });

    it(
      'lights the torch of its mock rear camera, and switches to the front',
      webkitOnly,
      async () => {
        const hasSetting = (key, value) =>
          document.querySelector('video').srcObject.getVideoTracks()[0].getSettings()[key] ===
          value;
        await page.tap('camera-torch');
        await page.waitFor(hasSetting, 'torch', true);
        await page.tap('camera-switch');
        await page.waitFor(hasSetting, 'facingMode', 'user');
      },
    );

    it('admits the next guest, still offline', async () => {
      assert.match(await type('reloaded', '\n'), /provisional/);
    });

    it('delivers the queue once the network is back', async () => {
      network.down = false;
      await page.run(() => dispatchEvent(new Event('online')));
      await page.hasQueued(0);
      const tickets = await server.tickets(event.eventId);
      assert.equal(tickets.filter(({ checkedInAt }) => checkedInAt).length, GUESTS.length);
    });
  });
}
