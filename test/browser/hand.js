/** A camera in front of which a test holds printed barcodes, for as long as it likes. */
import { HEIGHT, picture, WIDTH } from './video.js';

/** Runs in the page. The camera's frames come from a canvas, and go to the app's real decoder. */
export function handCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
  const context = canvas.getContext('2d');
  window.hand = { held: null };
  setInterval(() => {
    if (window.hand.held) context.putImageData(window.hand.held, 0, 0);
    else context.fillRect(0, 0, canvas.width, canvas.height);
  }, 66);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

/**
 * Holds up each set of codes for its time, in milliseconds. The last stays in view.
 * @param {{page: import('playwright-core').Page}} phone One that was prepared with `handCamera`.
 * @param {...[codes: (string | {format: string, text: string})[], time?: number]} steps Text is a QR code.
 */
export async function hold({ page }, ...steps) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  const lumas = steps.map(([codes]) =>
    picture(codes.map((code) => (code.format ? code : { format: 'qr', text: code }))),
  );
  await page.evaluate(
    async ({ frames, times, width, height }) => {
      const pictures = frames.map((frame) => {
        const luma = atob(frame);
        const image = new ImageData(width, height);
        const pixels = new Uint32Array(image.data.buffer);
        pixels.forEach((_, at) => (pixels[at] = 0xff000000 + luma.charCodeAt(at) * 0x010101));
        return image;
      });
      for (const [step, image] of pictures.entries()) {
        window.hand.held = image;
        await new Promise((next) => setTimeout(next, times[step]));
      }
    },
    {
      frames: lumas.map((luma) => luma.toString('base64')),
      times: steps.map(([, time = 0]) => time),
      width: WIDTH,
      height: HEIGHT,
    },
  );
}
