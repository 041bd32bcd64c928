import assert from 'node:assert/strict';
import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, it } from 'node:test';
import { generateSW } from 'workbox-build';
import { launchBrowser } from '../support/browser.js';
import { makeTempDir, removeDir } from '../support/server.js';
import { SWEEP } from '../support/sweep.js';
import { openNetwork } from './network.js';
import { openPhone } from './phone.js';
import { describeInBrowser } from './venue.js';
import { writeVideo } from './video.js';

const EARLIER = 'An earlier version';

/** The app under other names, with the Workbox service worker that version 0.1.0 installs. */
async function writeEarlierBuild(folder) {
  cpSync('dist', folder, { recursive: true });
  rmSync(join(folder, 'sw.js'));
  const html = readFileSync('dist/index.html', 'utf8');
  const [script] = /assets\/index-[^"]+\.js/.exec(html);
  renameSync(join(folder, script), join(folder, 'assets/earlier.js'));
  writeFileSync(
    join(folder, 'index.html'),
    html.replace(script, 'assets/earlier.js').replace(/(?<=<title>)[^<]+/, EARLIER),
  );
  await generateSW({
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
    globPatterns: ['**/*.{html,js,wasm,woff2,wav,svg}'],
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/],
    cleanupOutdatedCaches: true,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** Runs in the page. Resolves to how a try at installing the server's worker ends. */
async function tryInstalling() {
  const registration = await navigator.serviceWorker.register('/sw.js');
  if (!registration.installing) await registration.update().catch(() => {});
  const worker = registration.installing ?? registration.waiting ?? registration.active;
  while (worker && !['activated', 'redundant'].includes(worker.state)) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve));
  }
  return worker?.state ?? 'redundant';
}

/** Runs in the page. */
async function holdsPortalPage() {
  for (const name of await caches.keys()) {
    for (const copy of await (await caches.open(name)).matchAll()) {
      if ((await copy.text()).includes('Accept the terms')) return true;
    }
  }
  return false;
}

describeInBrowser('the installed copy', (venue) => {
  let folder;
  let withCamera;
  before(async () => {
    folder = makeTempDir();
    await writeEarlierBuild(join(folder, 'earlier'));
    const video = writeVideo(join(folder, 'ada.y4m'), [[{ format: 'qr', text: 'ADA-0001' }]]);
    withCamera = await launchBrowser({ video });
  });
  after(async () => {
    await withCamera?.close();
    removeDir(folder);
  });

  /** A phone at a door, on a network in the given state. Its camera, if allowed, sees Ada's ticket. */
  async function arrive(t, state, options = { permissions: ['camera'] }) {
    const event = await venue.addEvent();
    const network = Object.assign(await openNetwork(venue.server.url), state);
    const phone = await openPhone(withCamera, network.url, options);
    t.after(() => phone.context.close().then(network.close));
    await phone.enter(event.scanner, event.mainDoor);
    return { event, network, phone };
  }

  for (const [name, portal, options] of [
    ['the decoder', /\.wasm$/],
    ['the decoder’s worker', /decoderWorker/, SWEEP],
    ['a tone or the icons', /\.(wav|woff2)$/, SWEEP],
  ]) {
    it(`never keeps a portal’s page as ${name}, and installs once past it`, options, async (t) => {
      const { network, phone } = await arrive(t, { portal }, {});
      assert.equal(await phone.page.evaluate(tryInstalling), 'redundant');
      assert.equal(await phone.page.evaluate(holdsPortalPage), false);

      network.portal = null;
      await phone.page.evaluate(() => dispatchEvent(new Event('online')));
      await phone.isInstalled();
      network.down = true;
      await phone.context.grantPermissions(['camera']);
      await phone.page.reload();
      assert.equal((await phone.cards(1))[0].colour, 'green');
      assert.equal(await phone.page.evaluate(holdsPortalPage), false);
    });
  }

  it('mends a decoder that an earlier version kept a portal’s page for', async (t) => {
    const { network, phone } = await arrive(t, {
      build: join(folder, 'earlier'),
      portal: /\.wasm$/,
    });
    await phone.isInstalled();
    await phone.sees('The camera is not working');
    assert.equal(await phone.page.evaluate(holdsPortalPage), true);

    Object.assign(network, { build: null, portal: null });
    assert.equal(await phone.page.evaluate(tryInstalling), 'activated');
    await phone.page.reload();
    assert.equal((await phone.cards(1))[0].colour, 'green');
    assert.equal(await phone.page.evaluate(holdsPortalPage), false);
  });

  it('updates from Workbox’s worker with scans queued, and shows it at the next load', async (t) => {
    const { event, network, phone } = await arrive(t, { build: join(folder, 'earlier') }, {});
    await phone.isInstalled();
    await phone.page.reload();
    network.portal = /^\/(scans|sessions|health)/;
    await phone.scan('BEN-0002');

    network.build = null;
    assert.equal(await phone.page.evaluate(tryInstalling), 'activated');
    await phone.scan('CLEO-0003');
    await phone.context.grantPermissions(['camera']);
    // The list of cards would not have outlived a reload.
    const colours = (await phone.cards(3)).map(({ colour }) => colour);
    assert.deepEqual(colours, ['green', 'green', 'green']);
    assert.equal(await phone.page.title(), EARLIER);

    await phone.context.clearPermissions();
    Object.assign(network, { down: true, portal: null });
    await phone.page.reload();
    assert.equal(await phone.page.title(), 'Check-In Scanner');
    await phone.hasQueued(3);
    network.down = false;
    await phone.page.evaluate(() => dispatchEvent(new Event('online')));
    await phone.hasQueued(0);
    assert.deepEqual(await venue.checkedIn(event), ['ADA-0001', 'BEN-0002', 'CLEO-0003']);
  });

  it('scans in a browser that refuses the worker', async (t) => {
    function prepare() {
      navigator.serviceWorker.register = () =>
        Promise.reject(new DOMException('An SSL certificate error occurred', 'SecurityError'));
    }
    const { network, phone } = await arrive(t, {}, { permissions: ['camera'], prepare });
    assert.equal((await phone.cards(1))[0].colour, 'green');
    network.down = true;
    assert.match((await phone.scan('BEN-0002')).text, /provisional/);
  });

  it('leaves every other address to the server', async () => {
    const phone = await venue.phone();
    await phone.isInstalled();
    for (const path of ['/sessions', '/trust', '/trust/authority.crt']) {
      const answered = phone.page.waitForResponse(venue.server.url + path);
      await phone.page.goto(venue.server.url + path).catch(() => {});
      assert.equal((await answered).fromServiceWorker(), false, path);
    }
  });

  it('hands an invitation’s link to the app whole', async () => {
    const prepare = () => (window.openedWith = location.hash);
    const phone = await venue.phone({ prepare });
    await phone.isInstalled();
    await phone.page.goto('about:blank');
    const reply = await phone.page.goto(`${venue.server.url}/#invite=Ab-9_x`);
    assert.equal(reply.fromServiceWorker(), true);
    assert.equal(await phone.page.evaluate(() => window.openedWith), '#invite=Ab-9_x');
  });
});
