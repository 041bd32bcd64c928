import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeAgainInBrowser } from './venue.js';

const HINT = 'Hold a ticket’s code in view';

/** Runs in the page. Dresses the browser's fake camera as each of `cameras`, and keeps the tracks. */
function fitCameras(cameras) {
  const { mediaDevices } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  window.tracks = [];
  mediaDevices.enumerateDevices = async () =>
    cameras.map(({ deviceId }) => ({ kind: 'videoinput', deviceId }));
  mediaDevices.getUserMedia = async ({ video }) => {
    const fits = ({ deviceId, facingMode }) =>
      video.deviceId ? deviceId === video.deviceId.exact : facingMode === video.facingMode;
    const { torch, ...settings } = cameras.find(fits) ?? cameras[0];
    const stream = await open({ video: true });
    const track = Object.assign(stream.getTracks()[0], {
      name: settings.deviceId,
      getSettings: () => settings,
      getCapabilities: () => ({ torch }),
      async applyConstraints({ advanced: [wanted] }) {
        if (window.tooHot && wanted.torch) throw new Error('The torch is unavailable.');
        track.lit = wanted.torch;
      },
    });
    window.tracks.push(track);
    return stream;
  };
}

const PHONE = [
  { deviceId: 'selfie', facingMode: 'user' },
  { deviceId: 'wide', facingMode: 'environment', torch: true },
  { deviceId: 'telephoto', facingMode: 'environment', torch: true },
];
const LAPTOP = [{ deviceId: 'lid', facingMode: 'user' }, { deviceId: 'usb' }];

describeAgainInBrowser('the camera’s controls in a browser', (venue) => {
  async function doorWith(cameras) {
    const phone = await venue.door(await venue.addEvent(), {
      permissions: ['camera'],
      prepare: `(${fitCameras})(${JSON.stringify(cameras)})`,
    });
    await phone.sees(HINT);
    /** Waits until these, and no others, are on. */
    const runs = (wanted) =>
      phone.page.waitForFunction(
        (names) =>
          window.tracks
            .filter(({ readyState }) => readyState === 'live')
            .map(({ name, lit }) => (lit ? `${name}, lit` : name))
            .join() === names,
        wanted,
      );
    return { ...phone, runs };
  }

  it('runs the camera on Scan only, and comes back with the torch as it was', async () => {
    const phone = await doorWith(PHONE);
    await phone.press('Turn the torch on');
    await phone.runs('wide, lit');
    await phone.tap('tab-history');
    await phone.runs('');
    await phone.tap('tab-scan');
    await phone.runs('wide, lit');
    await phone.press('Turn the torch off');
    await phone.runs('wide');
  });

  it('goes on scanning when the torch will not light', async () => {
    const phone = await doorWith(PHONE);
    await phone.page.evaluate(() => (window.tooHot = true));
    await phone.press('Turn the torch on');
    await phone.page.getByLabel('Turn the torch on').waitFor();
    await phone.runs('wide');
  });

  for (const [name, cameras, [first, second]] of [
    ['a phone’s two sides', PHONE, ['wide', 'selfie']],
    ['a laptop’s cameras', LAPTOP, ['lid', 'usb']],
  ]) {
    it(`switches between ${name}`, async () => {
      const phone = await doorWith(cameras);
      await phone.runs(first);
      await phone.tap('camera-switch');
      await phone.runs(second);
      await phone.sees(HINT);
      assert.equal(await phone.id('camera-torch').count(), 0);
      await phone.tap('camera-switch');
      await phone.runs(first);
    });
  }

  it('offers neither button with one camera that has no torch', async () => {
    const phone = await doorWith([LAPTOP[0]]);
    assert.equal(await phone.id(/^camera-(torch|switch)$/).count(), 0);
  });

  it('says that a muted camera is paused, and resumes by itself', async () => {
    const phone = await doorWith(PHONE);
    const mute = (muted) =>
      phone.page.evaluate((value) => {
        Object.defineProperty(window.tracks[0], 'muted', { value, configurable: true });
        window.tracks[0].dispatchEvent(new Event(value ? 'mute' : 'unmute'));
        if (value) document.querySelector('video').pause();
      }, muted);
    await mute(true);
    await phone.sees('The camera is paused');
    assert.equal(await phone.page.getByText(HINT).count(), 0);
    await mute(false);
    await phone.sees(HINT);
    await phone.page.waitForFunction(() => !document.querySelector('video').paused);

    await mute(true);
    await phone.press('Try again');
    await phone.sees(HINT);
  });

  it('explains a camera that is taken away, and tries again', async () => {
    const phone = await doorWith(PHONE);
    await phone.page.evaluate(() => {
      window.tracks[0].stop();
      window.tracks[0].dispatchEvent(new Event('ended'));
    });
    await phone.sees('The camera is not working');
    await phone.id('camera-settings').waitFor();
    await phone.press('Try again');
    await phone.sees(HINT);
  });

  it('starts by itself once permission is given', async () => {
    const phone = await venue.door(await venue.addEvent());
    await phone.sees('Allow the camera');
    await phone.context.grantPermissions(['camera']);
    await phone.sees(HINT);
  });
});
