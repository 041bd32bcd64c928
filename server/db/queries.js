/** @typedef {string | number | null} Value */

/**
 * Runs SQL with `?` placeholders. Rows come back with their column names in camelCase.
 * @typedef {object} Queries
 * @property {(sql: string, ...values: Value[]) => Promise<any>} get The first row, or null.
 * @property {(sql: string, ...values: Value[]) => Promise<any[]>} all
 * @property {(sql: string, ...values: Value[]) => Promise<number>} run The number of rows changed.
 * @property {(sql: string) => Promise<void>} exec Several statements, with no values.
 */

/**
 * @param {import('better-sqlite3').Database} sqlite
 * @returns {Queries}
 */
export function cachedQueries(sqlite) {
  /** @type {Map<string, {statement: import('better-sqlite3').Statement<Value[], any>, keys: string[]}>} */
  const cache = new Map();

  /** @param {string} sql */
  function prepare(sql) {
    let prepared = cache.get(sql);
    if (!prepared) {
      const statement = sqlite.prepare(sql);
      const columns = statement.reader ? statement.raw().columns() : [];
      prepared = { statement, keys: columns.map(({ name }) => camelCase(name)) };
      cache.set(sql, prepared);
    }
    return prepared;
  }

  return {
    async get(sql, ...values) {
      const { statement, keys } = prepare(sql);
      const cells = statement.get(...values);
      return cells ? toRow(keys, cells) : null;
    },
    async all(sql, ...values) {
      const { statement, keys } = prepare(sql);
      return statement.all(...values).map((cells) => toRow(keys, cells));
    },
    run: async (sql, ...values) => prepare(sql).statement.run(...values).changes,
    exec: async (sql) => void sqlite.exec(sql),
  };
}

/** @param {string} name */
const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * @param {string[]} keys
 * @param {Value[]} cells
 */
function toRow(keys, cells) {
  /** @type {Record<string, Value>} */
  const row = {};
  for (let index = 0; index < keys.length; index++) row[keys[index]] = cells[index];
  return row;
}
