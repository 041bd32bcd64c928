import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

/** @type {import('zxing-wasm/reader').ReaderOptions} */
const OPTIONS = {
  // The ordinary QR and Aztec codes only. Their small relatives are seen in random patterns too.
  formats: ['QRCodeModel2', 'Code128', 'PDF417', 'AztecCode', 'DataMatrix'],
  // The default rewrites the text for people to read, and a ticket code must stay exact.
  textMode: 'Plain',
};

const reportFailure = () => postMessage(null);

// Without `locateFile` the library would fetch its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).catch(
  reportFailure,
);

/** @type {OffscreenCanvasRenderingContext2D | null} */
let context = null;

/** @param {ImageBitmap} frame */
async function read(frame) {
  const { width, height } = frame;
  if (context?.canvas.width !== width || context.canvas.height !== height) {
    context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  }
  if (!context) throw new Error('No canvas.');
  context.drawImage(frame, 0, 0);
  frame.close();
  const codes = await readBarcodes(context.getImageData(0, 0, width, height), OPTIONS);
  return codes.map(({ text }) => text);
}

addEventListener('message', ({ data }) =>
  read(data).then((texts) => postMessage(texts), reportFailure),
);
