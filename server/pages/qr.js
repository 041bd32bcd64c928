import { encode as encodePng } from 'fast-png';
import { encode } from 'uqr';

/**
 * A ticket's QR code with its margin, as rows in which a dark module is true.
 * @param {string} code
 */
export const modulesOf = (code) => encode(code, { ecc: 'M', border: 4 }).data;

/**
 * At one bit a pixel and eight pixels a module, each module is a byte in eight lines.
 * @param {string} code
 */
export function qrPicture(code) {
  const rows = modulesOf(code);
  const side = 8 * rows.length;
  const data = new Uint8Array(side * rows.length);
  for (let line = 0; line < side; line++) {
    data.set(
      rows[line >> 3].map((isDark) => (isDark ? 0 : 0xff)),
      line * rows.length,
    );
  }
  return encodePng({ width: side, height: side, depth: 1, channels: 1, data });
}
