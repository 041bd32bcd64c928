import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { barTilt } from './barTilt.js';

/** @type {import('zxing-wasm/reader').ReaderOptions} */
const OPTIONS = {
  // The ordinary QR and Aztec codes only. Their small relatives are seen in random patterns too.
  formats: ['QRCodeModel2', 'Code128', 'PDF417', 'AztecCode', 'DataMatrix'],
  // The default rewrites the text for people to read, and a ticket code must stay exact.
  textMode: 'Plain',
};

/**
 * The library reads these only within a few degrees of level, and only dark on light.
 * @type {import('zxing-wasm/reader').ReaderOptions}
 */
const BARS = { ...OPTIONS, formats: ['Code128', 'PDF417'], tryInvert: false, tryRotate: false };
/** Turning blurs thin bars, unless they are drawn wider. Their height can spare some. */
const STRETCH = { x: 1.5, y: 0.8 };
/** In milliseconds. Looking in every frame would keep the next ticket waiting for the decoder. */
const LOOK_BESIDE_EVERY = 250;

const reportFailure = () => postMessage(null);

// Without `locateFile` the library would fetch its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).catch(
  reportFailure,
);

const canvases = { plain: new OffscreenCanvas(1, 1), levelled: new OffscreenCanvas(1, 1) };
/** @type {string[]} What the last frame gave. */
let lastTexts = [];
/** When bars were last looked for beside a code that reads as it is, with nothing more found. */
let lookedAt = -Infinity;

/**
 * A frame's pixels, turned back by `tilt` radians with none of it cut off.
 * @param {OffscreenCanvas} canvas
 * @param {ImageBitmap} frame
 */
function pixelsOf(canvas, frame, tilt = 0, stretch = { x: 1, y: 1 }) {
  const [sin, cos] = [Math.abs(Math.sin(tilt)), Math.abs(Math.cos(tilt))];
  const width = Math.round(stretch.x * (frame.width * cos + frame.height * sin));
  const height = Math.round(stretch.y * (frame.width * sin + frame.height * cos));
  // Setting the size also clears what the last frame left in the corners.
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas.');
  context.translate(width / 2, height / 2);
  context.scale(stretch.x, stretch.y);
  context.rotate(-tilt);
  context.drawImage(frame, -frame.width / 2, -frame.height / 2);
  return context.getImageData(0, 0, width, height);
}

/** @type {(image: ImageData, options: typeof OPTIONS) => Promise<string[]>} */
const textsIn = async (image, options) =>
  (await readBarcodes(image, options)).map(({ text }) => text);

/**
 * Reads bars that are tilted, or light on dark.
 * @param {ImageBitmap} frame
 * @param {number} tilt
 */
async function readLevelled(frame, tilt) {
  const image = pixelsOf(canvases.levelled, frame, tilt, STRETCH);
  const texts = await textsIn(image, BARS);
  if (texts.length > 0) return texts;
  const pixels = new Uint32Array(image.data.buffer);
  for (let at = 0; at < pixels.length; at += 1) pixels[at] ^= 0xffffff;
  return textsIn(image, BARS);
}

/** @param {ImageBitmap} frame */
async function read(frame) {
  const image = pixelsOf(canvases.plain, frame);
  const texts = await textsIn(image, OPTIONS);
  // A code that has just come into view does not wait for a second look at the frame.
  const isNew = texts.some((text) => !lastTexts.includes(text));
  const looks = texts.length === 0 || (!isNew && performance.now() - lookedAt > LOOK_BESIDE_EVERY);
  const tilt = looks ? barTilt(image) : null;
  const more = tilt === null ? [] : await readLevelled(frame, tilt);
  frame.close();
  lastTexts = [...new Set([...texts, ...more])];
  if (looks && texts.length > 0 && lastTexts.length === texts.length) lookedAt = performance.now();
  return lastTexts;
}

addEventListener('message', ({ data }) =>
  read(data).then((texts) => postMessage(texts), reportFailure),
);
