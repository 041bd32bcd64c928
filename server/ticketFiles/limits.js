import { count } from './wording.js';

export const MAX_ROWS = 1_000_000;
/** For a workbook, this is its size once unpacked. */
export const MAX_BYTES = 200 * 1024 * 1024;
/** The header is among the first rows that are not empty. */
export const HEADER_SEARCH_ROWS = 50;

const SPLIT = 'Split it, and import each part with --missing keep.';

export const tooManyRows = () =>
  new Error(`The file has more than ${count(MAX_ROWS, 'row')}. ${SPLIT}`);

export const tooLarge = () =>
  new Error(`The file holds more than ${MAX_BYTES / 1024 / 1024} MB of data. ${SPLIT}`);
