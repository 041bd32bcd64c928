import assert from 'node:assert/strict';
import { join } from 'node:path';
import { it } from 'node:test';
import { launchBrowser } from '../support/browser.js';
import { makeTempDir, removeDir } from '../support/server.js';
import { SWEEP } from '../support/sweep.js';
import { handCamera, hold } from './hand.js';
import { describeInBrowser, eventTime } from './venue.js';
import { FORMATS, writeVideo } from './video.js';

const ZOE = 'q7hd3kx9mv2tc8wn5rb4zy6fp3ju9eas';
const CREW = '=Vm4+c8/Rk2TnY5dGlja2V0Zml4dHVyZQ';

describeInBrowser('the camera in a browser', (venue) => {
  /** Options for a phone whose camera sees these codes, held steady. */
  async function cameraOn(t, codes) {
    const folder = makeTempDir();
    const browser = await launchBrowser({ video: writeVideo(join(folder, 'codes.y4m'), [codes]) });
    t.after(async () => {
      await browser.close();
      removeDir(folder);
    });
    return { browser, permissions: ['camera'] };
  }

  async function importedEvent() {
    const event = await venue.addEvent({ tickets: [] });
    await venue.server.checkin('import', event.eventId, 'test/fixtures/pretix.csv');
    return event;
  }

  it('reads a ticket in each format', async () => {
    const tickets = FORMATS.map((format) => ({ code: `TICKET-${format}`, holderName: format }));
    const phone = await venue.door(await venue.addEvent({ tickets }), { prepare: handCamera });
    for (const [n, format] of FORMATS.entries()) {
      await hold(phone, [[{ format, text: tickets[n].code }]]);
      assert.match((await phone.cards(n + 1))[n].text, new RegExp(`Admit\\s+${format}`));
    }
  });

  for (const format of FORMATS) {
    const options = format === 'qr' ? {} : SWEEP;
    it(
      `reads an imported ticket as ${format}: green, then amber at a second door`,
      options,
      async (t) => {
        const event = await importedEvent();
        const camera = await cameraOn(t, [{ format, text: ZOE }]);
        const main = await venue.door(event, camera);
        const [first] = await main.cards(1);
        assert.equal(first.colour, 'green');
        assert.match(first.text, /Admit\s+Zoë Lindqvist\s+Standard/);
        await main.context.close();

        const side = await venue.door(event, { ...camera, sessionId: event.sideDoor });
        const [second] = await side.cards(1);
        const { checkedInAt } = await venue.server.ticket(event.eventId, ZOE);
        assert.equal(second.colour, 'amber');
        assert.ok(second.text.includes(`${eventTime(checkedInAt)} at Main door`), second.text);
      },
    );
  }

  it('decides two tickets of different orders in one frame, each once and as exact text', async (t) => {
    const event = await importedEvent();
    const sheet = [`EV:${event.eventId}|${ZOE}`, CREW].map((text) => ({ format: 'qr', text }));
    const phone = await venue.door(event, await cameraOn(t, sheet));
    await phone.cards(2);
    await phone.id('result-card').waitFor({ state: 'detached' });
    assert.deepEqual(
      (await phone.cards()).map(({ colour }) => colour),
      ['green', 'green'],
    );
    assert.deepEqual(
      await venue
        .checkedIn(event)
        .then((codes) => codes.filter((code) => [ZOE, CREW].includes(code))),
      [CREW, ZOE],
    );
  });

  const ticket = { format: 'qr', text: 'ADA-0001' };
  const advert = { format: 'qr', text: 'https://example.org/beer' };
  for (const [name, sheet, options] of [
    ['an order’s barcode', [{ format: 'code128', text: 'ORDER-55120' }, ticket]],
    ['an advert on its left', [advert, ticket], SWEEP],
    ['an advert on its right', [ticket, advert], SWEEP],
  ]) {
    it(`shows green only for a ticket beside ${name}`, options, async (t) => {
      const event = await venue.addEvent();
      const phone = await venue.door(event, await cameraOn(t, sheet));
      await phone.cards(1);
      await phone.id('result-card').waitFor({ state: 'detached' });
      // Codes are decided in turn, so any card for the other one would come before this one.
      await phone.scan('BEN-0002');
      assert.deepEqual(
        (await phone.cards()).map(({ colour }) => colour),
        ['green', 'green'],
      );
      assert.equal((await venue.server.scans(event.eventId)).length, 2);
    });
  }

  it('does not dress control characters up as a ticket code', async (t) => {
    const event = await venue.addEvent({ tickets: [{ code: 'ABC<GS>123' }] });
    const phone = await venue.door(
      event,
      await cameraOn(t, [{ format: 'qr', text: 'ABC\x1d123' }]),
    );
    assert.match((await phone.cards(1))[0].text, /Unknown ticket.*Spring Gala/s);
  });

  it('reads codes after a reload with no network, having called no other host', async (t) => {
    const event = await venue.addEvent();
    const phone = await venue.door(event, await cameraOn(t, [{ format: 'qr', text: 'ADA-0001' }]));
    await phone.cards(1);
    await phone.isInstalled();
    assert.deepEqual(phone.errors, []);

    await phone.setOnline(false);
    await (await phone.context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
    await phone.page.reload();
    assert.equal((await phone.cards(1))[0].colour, 'amber');
    assert.equal(
      await phone.page.evaluate(
        async () => (await document.fonts.load('24px MaterialDesignIcons')).length,
      ),
      1,
    );
    const hosts = new Set(phone.requests.map((url) => new URL(url).host));
    assert.deepEqual([...hosts], [new URL(venue.server.url).host]);
  });
});
