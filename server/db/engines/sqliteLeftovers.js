/**
 * `secure_delete` zeroes a deleted row and a freed page. It misses the copy that stays in a page's
 * unused middle when SQLite moves rows between pages. No SQL reaches that space but VACUUM, which
 * holds the write lock while it rewrites the whole file. So it is zeroed here, in the file itself.
 * The offsets are those of https://www.sqlite.org/fileformat2.html#b_tree_pages.
 */
import { readSync, writeSync } from 'node:fs';

const PAGES_PER_SLICE = 2048;

/** By a b-tree page's first byte. */
const HEADER_SIZES = new Map([
  [2, 12],
  [5, 12],
  [10, 8],
  [13, 8],
]);

/**
 * Whether a page's first byte tells a b-tree page from any other. Others begin with a page number,
 * whose first byte is below 2 in a file of up to 128 GB, or are the maps that `auto_vacuum` keeps.
 * @param {import('better-sqlite3').Database} sqlite
 */
export const hasPlainPages = (sqlite) =>
  sqlite.pragma('auto_vacuum', { simple: true }) === 0 &&
  Number(sqlite.pragma('page_count', { simple: true })) < 2 ** 25;

/**
 * Zeroes the unused middles of some pages. Nothing else may write to the file meanwhile. Readers
 * may go on, and a crash does no harm, since SQLite never reads those bytes.
 * @param {number} fd
 * @param {number} pageSize
 * @param {number} slice From 0.
 * @returns {boolean} Whether the file may have a further slice.
 */
export function zeroLeftovers(fd, pageSize, slice) {
  // The first page has only the schema.
  const offset = (1 + slice * PAGES_PER_SLICE) * pageSize;
  const pages = Buffer.allocUnsafe(PAGES_PER_SLICE * pageSize);
  const length = readSync(fd, pages, 0, pages.length, offset);
  const zeros = Buffer.alloc(pageSize);
  for (let page = 0; page + pageSize <= length; page += pageSize) {
    const headerSize = HEADER_SIZES.get(pages[page]);
    if (!headerSize) continue;
    const start = page + headerSize + 2 * pages.readUInt16BE(page + 3);
    const end = page + Math.min(pages.readUInt16BE(page + 5) || 65536, pageSize);
    if (start < end && pages.compare(zeros, 0, end - start, start, end) !== 0) {
      writeSync(fd, zeros, 0, end - start, offset + start);
    }
  }
  return length === pages.length;
}
