import pg from 'pg';
import { rowMaker, storable } from '../queries.js';
import {
  CannotWriteError,
  DatabaseBusyError,
  DISK_FAILING,
  DISK_FULL,
  LOCK_TIMEOUT,
  READ_ONLY,
} from './engine.js';

/** @import {Value} from '../queries.js' */

/** A database that is silent for this long has gone without closing its connections. */
export const REPLY_TIMEOUT = LOCK_TIMEOUT + 10_000;
/** Bulk writes come in too many sizes for the database to keep a plan of each. */
const MOST_PREPARED_VALUES = 200;
const LOCK_NOT_AVAILABLE = '55P03';
const UNREACHABLE = 'the database cannot be reached';
const UNKNOWN_OR_KNOWN_STATEMENT = ['26000', '42P05'];

export const NEEDS_SESSIONS =
  "Its connection pooler is in transaction or statement mode. Use session mode, or the database's direct address.";

/** @type {[RegExp, string][]} By SQLSTATE. */
const CANNOT_WRITE = [
  [/^53100/, DISK_FULL],
  [/^58/, DISK_FAILING],
  [/^25006/, READ_ONLY],
  [/^(08|53|57|25P03)/, UNREACHABLE],
];

/** @param {unknown} cause */
export const unreachable = (cause) => new CannotWriteError(UNREACHABLE, cause);

/** @param {unknown} error */
function explain(error) {
  if (!(error instanceof pg.DatabaseError)) return unreachable(error);
  if (error.code === LOCK_NOT_AVAILABLE) return new DatabaseBusyError();
  if (UNKNOWN_OR_KNOWN_STATEMENT.includes(error.code ?? ''))
    return unreachable(new Error(NEEDS_SESSIONS));
  const reason = CANNOT_WRITE.find(([codes]) => codes.test(error.code ?? ''))?.[1];
  return reason ? new CannotWriteError(reason, error) : error;
}

/** @type {Map<string, {text: string, name: string}>} */
const statements = new Map();

/** @param {string} sql */
function numberPlaceholders(sql) {
  let count = 0;
  return sql.replace(/'[^']*'|--.*|\?/g, (match) => (match === '?' ? `$${++count}` : match));
}

/**
 * @param {string} sql
 * @param {Value[]} values
 */
function statementOf(sql, values) {
  if (values.length > MOST_PREPARED_VALUES) return { text: numberPlaceholders(sql) };
  let statement = statements.get(sql);
  if (!statement) {
    statement = { text: numberPlaceholders(sql), name: `checkin_${statements.size}` };
    statements.set(sql, statement);
  }
  return statement;
}

/**
 * @param {pg.PoolClient} client
 * @param {pg.QueryConfig & {rowMode?: 'array', query_timeout?: number}} query
 * @returns {Promise<pg.QueryResult<any>>}
 */
export function send(client, query) {
  // Statements that start in one tick leave in one packet.
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return new Promise((resolve, reject) =>
    client.query(query, (error, result) => (error ? reject(explain(error)) : resolve(result))),
  );
}

/**
 * @param {pg.PoolClient} client
 * @param {() => void} check Runs before each statement.
 * @returns {import('./engine.js').EngineQueries}
 */
export function postgresQueries(client, check) {
  /**
   * @param {string} sql
   * @param {Value[]} values
   */
  function query(sql, values) {
    check();
    const { text, name } = /** @type {{text: string, name?: string}} */ (statementOf(sql, values));
    const cells = values.map(storable);
    return send(client, {
      text,
      name,
      values: cells,
      rowMode: 'array',
      query_timeout: REPLY_TIMEOUT,
    });
  }

  /** @param {pg.QueryResult<any>} result */
  const toRows = ({ fields, rows }) => (rows.length === 0 ? rows : rows.map(rowMaker(fields)));

  /** @param {string} text It may take any time, as a migration does. */
  function script(text) {
    check();
    return send(client, { text, rowMode: 'array' });
  }

  return {
    get: async (sql, ...values) => toRows(await query(sql, values))[0] ?? null,
    all: async (sql, ...values) => toRows(await query(sql, values)),
    run: async (sql, ...values) => (await query(sql, values)).rowCount ?? 0,
    exec: async (sql) => void (await script(sql)),
    async *pages(sql, size) {
      await script(`DECLARE pages NO SCROLL CURSOR FOR ${sql}`);
      for (let page; (page = (await script(`FETCH ${size} FROM pages`)).rows).length > 0;) {
        yield page;
      }
      await script('CLOSE pages');
    },
  };
}
