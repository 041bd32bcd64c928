import { count } from './wording.js';

export const MAX_ROWS = 1_000_000;
export const MAX_COLUMNS = 500;
/** Each row counts up to its last filled cell. */
export const MAX_CELLS = 20_000_000;
/** For a workbook, this is its size once unpacked. */
export const MAX_BYTES = 200 * 1024 * 1024;
/** The header is among the first rows that are not empty. */
export const HEADER_SEARCH_ROWS = 50;

const SPLIT = 'Split it, and import each part with --missing keep.';

export const tooManyRows = () =>
  new Error(`The file has more than ${count(MAX_ROWS, 'row')}. ${SPLIT}`);

export const tooLarge = () =>
  new Error(`The file holds more than ${MAX_BYTES / 1024 / 1024} MB of data. ${SPLIT}`);

export const tooManyCells = () =>
  new Error(`The file has more than ${count(MAX_CELLS, 'cell')}. ${SPLIT}`);

/** @param {string} place */
export const tooWide = (place) =>
  new Error(
    `The file has more than ${count(MAX_COLUMNS, 'column')}: ${place} is filled beyond them. ` +
      'Delete the columns that the import does not need.',
  );
