/** A camera in front of which a test holds printed barcodes, for as long as it likes. */
import { FULL_SIZE, picture } from './video.js';

/** Enough for plain QR codes, and a quarter of the decoder's work. */
const HALF_SIZE = { width: 640, height: 360 };

/** Runs in the page. The camera's frames come from a canvas, and go to the app's real decoder. */
export function handCamera() {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const hand = { held: null, framesRead: 0 };
  window.hand = hand;
  setInterval(() => {
    if (!hand.held) return context.fillRect(0, 0, canvas.width, canvas.height);
    const { width, height } = hand.held;
    if (canvas.width !== width) Object.assign(canvas, { width, height });
    context.putImageData(hand.held, 0, 0);
  }, 66);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  // The app takes a frame once it has read the one before.
  const takeFrame = createImageBitmap;
  window.createImageBitmap = (...args) => ((hand.framesRead += 1), takeFrame(...args));
}

/** Runs in the page. A busy machine may stretch a step, but never skips it. */
async function show(steps) {
  const pictures = steps.map(({ luma, width, height }) => {
    const bytes = atob(luma);
    const image = new ImageData(width, height);
    const pixels = new Uint32Array(image.data.buffer);
    pixels.forEach((_, at) => (pixels[at] = 0xff000000 + bytes.charCodeAt(at) * 0x010101));
    return image;
  });
  const { hand } = window;
  const wait = (time) => new Promise((next) => setTimeout(next, time));
  for (const [step, { time }] of steps.entries()) {
    hand.held = pictures[step];
    const enough = hand.framesRead + 3;
    await wait(time);
    while (time > 0 && hand.framesRead < enough && document.querySelector('video')) await wait(20);
  }
}

/**
 * Holds up each set of codes for its time, in milliseconds. The last stays in view.
 * @param {{page: import('playwright-core').Page}} phone One that was prepared with `handCamera`.
 * @param {...[codes: (string | {format: string, text: string})[], time?: number]} steps Text is a QR code.
 */
export async function hold({ page }, ...steps) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState >= 2 && window.hand.framesRead > 1,
  );
  const frames = steps.map(([codes, time = 0]) => {
    const size = codes.some(({ format }) => format) ? FULL_SIZE : HALF_SIZE;
    const printed = codes.map((code) =>
      code.format ? code : { format: 'qr', text: code, scale: 4 },
    );
    return { ...size, time, luma: picture(printed, size).toString('base64') };
  });
  await page.evaluate(show, frames);
}
