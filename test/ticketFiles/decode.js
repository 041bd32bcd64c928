import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
/** With the decoder that the app has in browsers. */
export const decode = async (png) =>
  (await readBarcodes(png, { formats: ['QRCodeModel2'], textMode: 'Plain' })).map(
    ({ text }) => text,
  );
