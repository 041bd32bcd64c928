/**
 * A gzip stream from parts that are compressed once and sent to many. Browsers read only the first
 * member of a gzip file, so the parts must be blocks of one member (RFC 1952).
 */
import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync, gzipSync } from 'node:zlib';

/** @typedef {{blocks: Buffer, length: number, crc: number, zerosCrc: number}} Part */

const HEADER = gzipSync('').subarray(0, 10);
const LAST_BLOCK = deflateRawSync('');
const deflate = promisify(deflateRaw);

/**
 * @param {string} text
 * @returns {Promise<Part>}
 */
export async function compressPart(text) {
  const bytes = Buffer.from(text);
  const blocks = await deflate(bytes, {
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: 64 * 1024,
  });
  const { length } = bytes;
  return { blocks, length, crc: crc32(bytes), zerosCrc: crc32(Buffer.alloc(length)) };
}

/** @param {AsyncIterable<Part>} parts */
export async function* gzipOf(parts) {
  let crc = 0;
  let length = 0;
  yield HEADER;
  for await (const part of parts) {
    // A CRC is linear, so it can be carried over a part without that part's text.
    crc = (crc32(Buffer.alloc(part.length), crc) ^ part.zerosCrc ^ part.crc) >>> 0;
    length = (length + part.length) >>> 0;
    yield part.blocks;
  }
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc);
  trailer.writeUInt32LE(length, 4);
  yield Buffer.concat([LAST_BLOCK, trailer]);
}
