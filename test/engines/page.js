import { HEIGHT, picture, WIDTH } from '../browser/video.js';
import { until } from './programs.js';

const KEYS = { '\n': '\uE007', '\t': '\uE004' };

/** Runs in the page. Notes the cards, tones and wake locks from now on. */
function watch() {
  Object.assign(window, { cards: [], tones: 0, locks: [] });
  const seen = new WeakSet();
  new MutationObserver(() => {
    const card = document.querySelector('[data-testid="result-card"]');
    if (card && !seen.has(card)) window.cards.push(card.innerText);
    if (card) seen.add(card);
  }).observe(document, { childList: true, subtree: true });

  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...args) {
    window.tones += 1;
    return start.apply(this, args);
  };
  const { request } = WakeLock.prototype;
  WakeLock.prototype.request = async function (type) {
    const lock = await request.call(this, type);
    window.locks.push(lock);
    return lock;
  };
}

/** Runs in the page. From its next start, the camera shows what is drawn on `window.scene`. */
function fitCamera(width, height) {
  const scene = Object.assign(document.createElement('canvas'), { width, height });
  const film = scene.cloneNode();
  window.scene = scene.getContext('2d');
  window.scene.fillRect(0, 0, width, height);
  setInterval(() => film.getContext('2d').drawImage(scene, 0, 0), 200);
  MediaDevices.prototype.getUserMedia = async () => (film.getContext('2d'), film.captureStream());
}

/** Runs in the page. */
function draw(base64, width, height) {
  const luma = atob(base64);
  const image = new ImageData(width, height);
  for (let byte = 0; byte < image.data.length; byte += 1) {
    image.data[byte] = byte % 4 === 3 ? 255 : luma.charCodeAt(byte >> 2);
  }
  window.scene.putImageData(image, 0, 0);
}

/** Runs in the page. */
function middleOf(testId) {
  const element = document.querySelector(`[data-testid="${testId}"]`);
  if (!element) return null;
  const { x, y, width, height } = element.getBoundingClientRect();
  const middle = { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  return element.contains(document.elementFromPoint(middle.x, middle.y)) && middle;
}

/** What a member of staff does, through the three WebDriver commands that both engines take. */
export function pageOf({ navigate, execute, perform }) {
  const run = (code, ...args) => execute(`return (${code})(...arguments)`, args);
  const page = {
    run,
    waitFor: (code, ...args) => until(`${code} ${args}`, () => run(code, ...args)),
    async open(url) {
      await navigate(url);
      await run(watch);
    },
    /** Does nothing while the part is absent or covered. */
    async tap(testId) {
      const place = await run(middleOf, testId);
      if (!place) return;
      const presses = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }));
      const actions = [{ type: 'pointerMove', ...place }, ...presses];
      await perform([{ type: 'pointer', id: 'finger', actions }]);
    },
    /** Taps until that brings up another part, since the app ignores a tap just after a change. */
    reach: (target, testId) =>
      until(`${target} after a tap on ${testId}`, async () => {
        if (await run(middleOf, target)) return true;
        await page.tap(testId);
      }),
    /** Puts text in a field at once, as a paste does. */
    fill: (testId, text) =>
      page.waitFor(
        (id, value) => {
          document.querySelector(`[data-testid="${id}"]`).focus();
          return document.execCommand('insertText', false, value);
        },
        testId,
        text,
      ),
    /** Types as a reader with no Enter, and with no gesture. All keys come at one moment. */
    burst: (text) =>
      run((keys) => {
        const moment = performance.now();
        performance.now = () => moment;
        document.querySelector('[data-testid="code-input"]').focus();
        for (const key of keys) document.execCommand('insertText', false, key);
        delete performance.now;
      }, text),
    press(key) {
      const actions = ['keyDown', 'keyUp'].map((type) => ({ type, value: KEYS[key] }));
      return perform([{ type: 'key', id: 'keys', actions }]);
    },
    sees: (text) => page.waitFor((wanted) => document.body.innerText.includes(wanted), text),
    fitCamera: () => run(fitCamera, WIDTH, HEIGHT),
    show: (codes) => run(draw, picture(codes).toString('base64'), WIDTH, HEIGHT),
    /** The text of the first card that names a guest. */
    cardOf: (name) =>
      page.waitFor((wanted) => window.cards.find((text) => text.includes(wanted)), name),
    hasQueued: (count) =>
      page.waitFor(
        (wanted) => document.querySelector('[data-testid="queue-count"]').innerText === wanted,
        String(count),
      ),
  };
  return page;
}
