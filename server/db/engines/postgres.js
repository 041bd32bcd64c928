import pg from 'pg';
import { CannotWriteError, LOCK_PATIENCE, transactionOver } from './engine.js';
import {
  EXPECT_LARGE_EVENTS,
  OWN_TABLES,
  PLAN_BY_INDEX,
  PLAN_FOR_BULK,
  renewPlans,
} from './postgresPlans.js';
import { postgresQueries, REPLY_PATIENCE, send, unreachable } from './postgresQueries.js';

/** @typedef {import('./engine.js').EngineQueries} EngineQueries */

const READERS = 8;
const CONNECT_PATIENCE = 10_000;
/** A server that freezes or vanishes in mid-commit keeps the others waiting only this long. */
const SILENT_WRITER = 2000;

const BEGIN_READ = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';

/**
 * One lock for all writes gives the rules what SQLite gives them, and leaves nothing to deadlock.
 * A lock for each event would gain little: a shared commit holds every event that is busy.
 * At this isolation level, what is read after the lock includes the previous holder's commit.
 */
const BEGIN_WRITE = `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL lock_timeout = ${LOCK_PATIENCE};
  SET LOCAL idle_in_transaction_session_timeout = ${SILENT_WRITER};
  SELECT set_config('synchronous_commit', 'on', true)
    WHERE current_setting('synchronous_commit') = 'off';
  SELECT pg_advisory_xact_lock(hashtext('checkin'), hashtext(current_schema()))`;

const FOREIGN_KEYS = `
  SELECT format('ALTER TABLE %s DROP CONSTRAINT %I;', conrelid::regclass, conname) AS remove,
    format('ALTER TABLE %s ADD CONSTRAINT %I %s;', conrelid::regclass, conname,
      pg_get_constraintdef(c.oid)) AS restore
  FROM pg_constraint c JOIN pg_namespace n ON n.oid = connamespace
  WHERE contype = 'f' AND nspname = current_schema()`;

const TABLE_NAMES = `SELECT string_agg(name, ', ') AS names FROM (${OWN_TABLES}) t`;

/**
 * @param {string} url
 * @param {number} max
 */
function createPool(url, max) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max,
    types,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_PATIENCE,
    connectionTimeoutMillis: CONNECT_PATIENCE,
    idleTimeoutMillis: 60_000,
    fallback_application_name: 'checkin',
    async onConnect(client) {
      // A lost connection fails its queries and leaves the pool. Unheard, it would end the process.
      client.on('error', () => {});
      await client.query(PLAN_BY_INDEX);
    },
  });
  return pool.on('error', () => {});
}

/**
 * @template T
 * @param {pg.Pool} pool
 * @param {(tx: EngineQueries, client: pg.PoolClient) => Promise<T>} use
 */
async function borrow(pool, use) {
  const client = await pool.connect().catch((error) => Promise.reject(unreachable(error)));
  let isBorrowed = true;
  let isSound = true;
  const tx = postgresQueries(client, () => {
    if (!isBorrowed) throw transactionOver();
  });
  try {
    return await use(tx, client);
  } catch (error) {
    isBorrowed = false;
    // After a failover, a new connection may find a database that this one never will.
    isSound = !(error instanceof CannotWriteError) && (await rollBack(client));
    throw error;
  } finally {
    isBorrowed = false;
    client.release(!isSound);
  }
}

/** @param {pg.PoolClient} client */
const rollBack = (client) =>
  send(client, { text: 'ROLLBACK', query_timeout: REPLY_PATIENCE }).then(
    () => true,
    () => false,
  );

/**
 * @param {pg.Pool} pool
 * @param {string} begin
 * @returns {import('./engine.js').Transact}
 */
const transactions = (pool, begin) => (work) =>
  borrow(pool, async (tx, client) => {
    await send(client, { text: begin, query_timeout: REPLY_PATIENCE });
    const result = await work(tx);
    const { command } = await send(client, { text: 'COMMIT', query_timeout: REPLY_PATIENCE });
    if (command !== 'COMMIT') throw new Error('A transaction went on after a statement failed.');
    return result;
  });

/**
 * A connection may have died unnoticed, or been cut because this process stalled. Before its commit
 * is sent, a transaction can safely start again on a new one.
 * @template T
 * @param {import('./engine.js').Transact} write
 * @param {(tx: EngineQueries) => Promise<T>} work
 */
function withSecondTry(write, work) {
  let mayHaveCommitted = false;
  return write((tx) => work(tx).then((result) => ((mayHaveCommitted = true), result))).catch(
    (error) =>
      error instanceof CannotWriteError && !mayHaveCommitted ? write(work) : Promise.reject(error),
  );
}

/**
 * @param {string} url
 * @returns {Promise<import('./engine.js').Engine>}
 */
export async function postgresEngine(url) {
  const readers = createPool(url, READERS);
  // A connection of its own, so that no check-in queues behind downloads.
  const writer = createPool(url, 1);
  const write = transactions(writer, BEGIN_WRITE);
  const plans = renewPlans((use) => borrow(readers, use));

  async function close() {
    await plans.finish();
    await Promise.all([readers.end(), writer.end()]);
  }

  try {
    await borrow(readers, requireUnicode);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    name: 'postgres',
    get: (sql, ...values) => borrow(readers, (tx) => tx.get(sql, ...values)),
    all: (sql, ...values) => borrow(readers, (tx) => tx.all(sql, ...values)),
    read: transactions(readers, BEGIN_READ),
    write: (work) => withSecondTry(write, work).finally(plans.afterWrite),
    load: (work) =>
      write(async (tx) => {
        await tx.exec(`SET LOCAL idle_in_transaction_session_timeout = 0; ${PLAN_FOR_BULK}`);
        const keys = await tx.all(FOREIGN_KEYS);
        await tx.exec(keys.map(({ remove }) => remove).join('\n'));
        const result = await work(tx);
        await tx.exec(`ANALYZE ${(await tx.get(TABLE_NAMES)).names}`);
        await tx.exec(keys.map(({ restore }) => restore).join('\n'));
        return result;
      }),
    // Text sorts by its bytes, as in SQLite, whatever the database's locale.
    schema: (sql) =>
      `${sql.replace(/(?<!AS )\bTEXT\b/g, 'TEXT COLLATE "C"')};${EXPECT_LARGE_EVENTS}`,
    scrub: () =>
      borrow(readers, async (tx) => tx.exec(`VACUUM ${(await tx.get(TABLE_NAMES)).names}`)),
    close,
  };
}

/** @param {EngineQueries} tx */
async function requireUnicode(tx) {
  const { serverEncoding } = await tx.get('SHOW server_encoding');
  if (['UTF8', 'SQL_ASCII'].includes(serverEncoding)) return;
  throw new Error(`Its encoding is ${serverEncoding}, which cannot hold every name. Use UTF8.`);
}
