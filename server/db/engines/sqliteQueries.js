import { camelCase, toRow } from '../queries.js';

/** @import {Value} from '../queries.js' */

/**
 * Statements are prepared once for a connection.
 * @param {import('better-sqlite3').Database} sqlite
 * @returns {(check: () => void) => import('./engine.js').EngineQueries} `check` runs before each.
 */
export function sqliteQueries(sqlite) {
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

  return (check) => ({
    async get(sql, ...values) {
      check();
      const { statement, keys } = prepare(sql);
      const cells = statement.get(...values);
      return cells ? toRow(keys, cells) : null;
    },
    async all(sql, ...values) {
      check();
      const { statement, keys } = prepare(sql);
      return statement.all(...values).map((cells) => toRow(keys, cells));
    },
    async run(sql, ...values) {
      check();
      return prepare(sql).statement.run(...values).changes;
    },
    async exec(sql) {
      check();
      sqlite.exec(sql);
    },
    async *pages(sql, size) {
      check();
      const page = [];
      for (const cells of prepare(sql).statement.iterate()) {
        if (page.push(cells) === size) yield page.splice(0);
      }
      if (page.length > 0) yield page;
    },
  });
}
