import { snakeCase } from './queries.js';

/** @import {Value} from './queries.js' */

/** Each length is a statement of its own to prepare and keep, so long lists go in slices. */
const SLICE = 100;

/** @param {number} count */
export const marks = (count) => '?' + ', ?'.repeat(count - 1);

/**
 * @param {number} rows
 * @param {number} width
 */
const rowMarks = (rows, width) =>
  Array(rows)
    .fill(`(${marks(width)})`)
    .join(', ');

/**
 * Runs one query for each slice of a list, and none for an empty list. It gives all their rows.
 * @template Item, Result
 * @param {Item[]} items
 * @param {(slice: Item[]) => Promise<Result[] | Result>} query
 * @returns {Promise<Result[]>}
 */
export async function inSlices(items, query) {
  const results = [];
  for (let start = 0; start < items.length; start += SLICE) {
    results.push(query(items.slice(start, start + SLICE)));
  }
  return /** @type {Result[]} */ ((await Promise.all(results)).flat());
}

/**
 * Makes a function that inserts any number of records.
 * @template {Record<string, any>} Row
 * @param {string} table
 * @param {(keyof Row & string)[]} fields Their columns have the same names, in snake_case.
 * @param {string} [onConflict]
 * @returns {(tx: import('./queries.js').Queries, rows: Row[]) => Promise<number>} How many went in.
 */
export function inserter(table, fields, onConflict = '') {
  const columns = fields.map(snakeCase).join(', ');
  /** @type {string[]} */
  const statements = [];
  return async (tx, rows) => {
    const counts = await inSlices(rows, (slice) => {
      const sql = (statements[slice.length] ??=
        `INSERT INTO ${table} (${columns}) VALUES ${rowMarks(slice.length, fields.length)} ${onConflict}`);
      /** @type {Value[]} */
      const values = [];
      for (const row of slice) for (const field of fields) values.push(row[field]);
      return tx.run(sql, ...values);
    });
    return counts.reduce((sum, count) => sum + count, 0);
  };
}

/**
 * For `inserter`: a record whose key is stored already gets these fields replaced.
 * @param {string} key
 * @param {readonly string[]} fields
 */
export const replacing = (key, fields) =>
  `ON CONFLICT (${key}) DO UPDATE SET ${fields.map(snakeCase).map((name) => `${name} = excluded.${name}`)}`;
