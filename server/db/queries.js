/** SQL is plain, on cached statements, since a query builder would be most of a check-in's cost. */
import { cached } from '../cached.js';

/** @typedef {string | number | null} Value */

/**
 * Runs SQL with `?` placeholders. Rows come back with their column names in camelCase. Statements
 * that a transaction starts together run in that order, and on PostgreSQL share one round trip.
 * @typedef {object} Queries
 * @property {(sql: string, ...values: Value[]) => Promise<any>} get The first row, or null.
 * @property {(sql: string, ...values: Value[]) => Promise<any[]>} all
 * @property {(sql: string, ...values: Value[]) => Promise<number>} run The number of rows changed.
 * @property {(sql: string) => Promise<void>} exec Several statements, with no values.
 */

/** @type {Record<string, string | undefined>} The columns of fields that are not named after them. */
const COLUMNS = {
  order: 'order_number',
  exit: 'is_exit',
  mayShowGuestName: 'may_name',
  imported: 'said',
};

/** @param {string} name */
export const camelCase = (name) =>
  Object.keys(COLUMNS).find((field) => COLUMNS[field] === name) ??
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** @param {string} name */
export const snakeCase = (name) => COLUMNS[name] ?? name.replace(/[A-Z]/g, '_$&').toLowerCase();

const compileRowMaker = cached((/** @type {string} */ json) => {
  const fields = /** @type {string[]} */ (JSON.parse(json)).map(
    (name, place) => `${JSON.stringify(camelCase(name))}: cells[${place}]`,
  );
  return /** @type {(cells: Value[]) => any} */ (new Function('cells', `return {${fields}};`));
});

/**
 * Gives the function that turns a query's cells into a row. It is compiled, since V8 makes a slow
 * dictionary of an object that gets a ticket's many fields one by one.
 * @param {{name: string}[]} columns
 */
export const rowMaker = (columns) =>
  compileRowMaker(JSON.stringify(columns.map(({ name }) => name)));

/**
 * PostgreSQL's text cannot hold NUL, and would fail the statement even for a look-up.
 * @param {Value} value
 */
export const storable = (value) =>
  typeof value === 'string' && value.includes('\0') ? value.replaceAll('\0', '\ufffd') : value;
