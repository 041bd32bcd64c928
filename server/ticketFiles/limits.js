import { getHeapStatistics } from 'node:v8';
import { Refusal } from '../refusal.js';
import { count } from '../wording.js';

export const MAX_ROWS = 1_000_000;
export const MAX_COLUMNS = 500;
/** Each row counts up to its last filled cell. */
export const MAX_CELLS = 20_000_000;
/** For a workbook, this is its size once unpacked. */
export const MAX_BYTES = 200 * 1024 * 1024;
/** A row of 16,384 quoted cells fits in this many characters. */
export const MAX_ROW_LENGTH = 2_000_000;
/** The header is among the first rows that are not empty. */
export const HEADER_SEARCH_ROWS = 50;
/** The bytes of memory that a whole import takes for a row, besides its cells. */
export const ROW_COST = 1200;

const HEAP_LIMIT = getHeapStatistics().heap_size_limit;
const SPLIT = 'Split it, and import each part with --missing keep.';
const EXCESS = {
  rows: `has more than ${count(MAX_ROWS, 'row')}. ${SPLIT}`,
  cells: `has more than ${count(MAX_CELLS, 'cell')}. ${SPLIT}`,
  bytes: `holds more than ${MAX_BYTES / 2 ** 20} MB of data. ${SPLIT}`,
  memory:
    `is too large for the ${count(Math.round(HEAP_LIMIT / 2 ** 20))} MB of memory that Node has here. ` +
    `${SPLIT} Or give Node more, as with NODE_OPTIONS=--max-old-space-size=4096.`,
};

/** @param {keyof typeof EXCESS} limit */
export const pastLimit = (limit) => new Refusal('invalid', `The file ${EXCESS[limit]}`);

/** @param {number} bytes An estimate. Node aborts when its heap is full, so a file is refused first. */
export function needMemory(bytes) {
  if (bytes > HEAP_LIMIT * 0.75) throw pastLimit('memory');
}

/** @param {string} place */
export const tooWide = (place) =>
  new Refusal(
    'invalid',
    `The file has more than ${count(MAX_COLUMNS, 'column')}: ${place} is filled beyond them. ` +
      'Delete the columns that the import does not need.',
  );
