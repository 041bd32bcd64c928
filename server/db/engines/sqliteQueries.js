import { cached } from '../../cached.js';
import { rowMaker } from '../queries.js';

/**
 * Statements are prepared once for a connection.
 * @param {import('better-sqlite3').Database} sqlite
 * @returns {(check: () => void) => import('./engine.js').EngineQueries} `check` runs before each.
 */
export function sqliteQueries(sqlite) {
  const prepare = cached((/** @type {string} */ sql) => {
    /** @type {import('better-sqlite3').Statement<unknown[], any>} */
    const statement = sqlite.prepare(sql);
    const columns = statement.reader ? statement.raw().columns() : [];
    return { statement, toRow: rowMaker(columns) };
  });

  return (check) => ({
    async get(sql, ...values) {
      check();
      const { statement, toRow } = prepare(sql);
      const cells = statement.get(...values);
      return cells ? toRow(cells) : null;
    },
    async all(sql, ...values) {
      check();
      const { statement, toRow } = prepare(sql);
      return statement.all(...values).map(toRow);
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
