import { encode as encodePng } from 'fast-png';
import { encode } from 'uqr';

/**
 * A reader takes any of the eight masks, and on small, blurred and tilted pictures none read worse
 * than the one that the encoder would choose. Trying them all takes seven times as long.
 */
const MASK = 3;

/** The light modules on each side. They are added in drawing, since the encoder is slow at it. */
const MARGIN = 4;

/**
 * A ticket's QR code, as rows in which a dark module is true.
 * @param {string} code
 */
const modulesOf = (code) => encode(code, { ecc: 'M', border: 0, maskPattern: MASK }).data;

/**
 * An SVG path with one stroke for each run of dark modules, which keeps a page of thousands small.
 * @param {string} code
 * @returns `size` is in modules, with the margin.
 */
export function qrPath(code) {
  const rows = modulesOf(code);
  const runs = [];
  for (const [y, row] of rows.entries()) {
    for (let start = row.indexOf(true), end; start >= 0; start = row.indexOf(true, end)) {
      for (end = start; row[end];) end++;
      runs.push(`M${start + MARGIN} ${y + MARGIN}.5h${end - start}`);
    }
  }
  return { path: runs.join(''), size: rows.length + 2 * MARGIN };
}

/**
 * A PNG. At one bit a pixel and eight pixels a module, each module is a byte in eight lines.
 * @param {string} code
 */
export function qrPicture(code) {
  const rows = modulesOf(code);
  const size = rows.length + 2 * MARGIN;
  const data = new Uint8Array(8 * size * size).fill(0xff);
  for (const [y, row] of rows.entries()) {
    const bytes = row.map((isDark) => (isDark ? 0 : 0xff));
    for (let line = 0; line < 8; line++) data.set(bytes, (8 * (y + MARGIN) + line) * size + MARGIN);
  }
  return encodePng({ width: 8 * size, height: 8 * size, depth: 1, channels: 1, data });
}
