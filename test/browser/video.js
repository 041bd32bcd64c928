import { writeFileSync } from 'node:fs';
import bwipjs from 'bwip-js';

export const WIDTH = 1280;
export const HEIGHT = 720;
export const FULL_SIZE = { width: WIDTH, height: HEIGHT };
const [INK, PAPER, TABLE] = [40, 215, 90];
const MARGIN = 40;

/** The encoder's name for each format, and the pixels that a module takes. */
const ENCODINGS = {
  qr: ['qrcode', 7],
  code128: ['code128', 3],
  pdf417: ['pdf417', 3],
  aztec: ['azteccode', 7],
  dataMatrix: ['datamatrix', 7],
};
export const FORMATS = Object.keys(ENCODINGS);

/** A barcode as rows of dark and light modules. */
function modulesOf({ format, text }) {
  const [{ sbs, pixs, pixx }] = bwipjs.raw(ENCODINGS[format][0], text, {});
  if (sbs) return Array(50).fill(sbs.flatMap((width, bar) => Array(width).fill(1 - (bar % 2))));
  const rows = Array.from({ length: pixs.length / pixx }, (_, y) =>
    pixs.slice(y * pixx, (y + 1) * pixx),
  );
  return format === 'pdf417' ? rows.flatMap((row) => [row, row, row]) : rows;
}

/**
 * The brightness of each pixel: printed codes side by side, with a sensor's grain. A code may have a
 * `tilt` in degrees, a `scale` in pixels for each module, and be `inverted`, as on a dark screen.
 */
export function picture(codes, frame = FULL_SIZE) {
  const luma = Buffer.alloc(frame.width * frame.height, TABLE);
  for (const [place, code] of codes.entries()) {
    const { tilt = 0, scale = ENCODINGS[code.format][1], inverted = false } = code;
    const modules = modulesOf(code);
    const [width, height] = [modules[0].length * scale, modules.length * scale];
    const centre = Math.round((frame.width * (place + 0.5)) / codes.length);
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of((tilt * Math.PI) / 180));
    for (let pixel = 0; pixel < luma.length; pixel += 1) {
      const right = (pixel % frame.width) - centre;
      const down = Math.floor(pixel / frame.width) - frame.height / 2;
      const x = right * cos + down * sin + width / 2;
      const y = down * cos - right * sin + height / 2;
      if (x < -MARGIN || x >= width + MARGIN || y < -MARGIN || y >= height + MARGIN) continue;
      const dark = !!modules[Math.floor(y / scale)]?.[Math.floor(x / scale)];
      luma[pixel] = dark === inverted ? PAPER : INK;
    }
  }
  for (let pixel = 0, seed = 1; pixel < luma.length; pixel += 1) {
    seed = (Math.imul(seed, 1103515245) + 12345) >>> 0;
    luma[pixel] += (seed >>> 29) - 4;
  }
  return luma;
}

/**
 * Writes a video for the browser's fake camera.
 * @param {string} path
 * @param {{format: keyof ENCODINGS, text: string}[][]} frames The codes in view in each frame.
 * @param {number} [framesPerSecond]
 */
export function writeVideo(path, frames, framesPerSecond = 10) {
  const grey = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${framesPerSecond}:1 Ip A1:1 C420jpeg\n`;
  const body = frames.flatMap((codes) => [Buffer.from('FRAME\n'), picture(codes), grey]);
  writeFileSync(path, Buffer.concat([Buffer.from(header), ...body]));
  return path;
}
