import { CannotWriteError, LOCK_TIMEOUT, transactionOver } from './engine.js';
import { connectionFailure, lost, PoolerFullError } from './postgresConnections.js';
import { postgresQueries, REPLY_TIMEOUT, send } from './postgresQueries.js';

/** @import pg from 'pg' */
/** @import {EngineQueries} from './engine.js' */

/** A server that freezes or vanishes in mid-commit keeps the others waiting only this long. */
const IDLE_WRITE_TIMEOUT = 2000;
/** A server that retries its write has shown that it is alive, so it gets longer. */
const IDLE_RETRY_TIMEOUT = 20_000;
const IDLE_TOO_LONG = '25P03';

export const BEGIN_READ = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';

/**
 * One lock for all writes gives the rules what SQLite gives them, and leaves nothing to deadlock.
 * A lock for each event would gain little: a shared commit holds every event that is busy.
 * At this isolation level, what is read after the lock includes the previous holder's commit.
 * @param {number} silence How long the transaction may be idle. 0 is for ever.
 */
export const beginWrite = (silence) => `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL lock_timeout = ${LOCK_TIMEOUT};
  SET LOCAL idle_in_transaction_session_timeout = ${silence};
  SELECT set_config('synchronous_commit', 'on', true)
    WHERE current_setting('synchronous_commit') = 'off';
  SELECT pg_advisory_xact_lock(hashtext('checkin'), hashtext(current_schema()))`;

/**
 * @template T
 * @param {pg.Pool} pool
 * @param {(tx: EngineQueries, client: pg.PoolClient) => Promise<T>} use
 */
export async function borrow(pool, use) {
  const client = await pool.connect().catch((error) => Promise.reject(connectionFailure(error)));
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
  send(client, { text: 'ROLLBACK', query_timeout: REPLY_TIMEOUT }).then(
    () => true,
    () => false,
  );

/**
 * @template T
 * @param {pg.Pool} pool
 * @param {string} begin
 * @param {(tx: EngineQueries) => Promise<T>} work
 * @param {() => void} [onDoubt] Told of a failure after which the work may have been committed.
 */
export const transact = (pool, begin, work, onDoubt) =>
  borrow(pool, async (tx, client) => {
    await send(client, { text: begin, query_timeout: REPLY_TIMEOUT });
    const result = await work(tx);
    const wasConnected = !lost.has(client);
    const commit = send(client, { text: 'COMMIT', query_timeout: REPLY_TIMEOUT });
    const { command } = await commit.catch((error) => {
      if (wasConnected && error.cause?.code !== IDLE_TOO_LONG) onDoubt?.();
      throw error;
    });
    if (command !== 'COMMIT') throw new Error('A transaction went on after a statement failed.');
    return result;
  });

/**
 * A connection may have died unnoticed, or been cut because this process stalled. A transaction
 * that is certainly not committed starts again on a new one.
 * @template T
 * @param {pg.Pool} pool
 * @param {(tx: EngineQueries) => Promise<T>} work
 */
export async function write(pool, work) {
  let isInDoubt = false;
  try {
    return await transact(pool, beginWrite(IDLE_WRITE_TIMEOUT), work, () => (isInDoubt = true));
  } catch (error) {
    const isWorthRetrying =
      error instanceof CannotWriteError && !(error instanceof PoolerFullError);
    if (isInDoubt || !isWorthRetrying) throw error;
    return transact(pool, beginWrite(IDLE_RETRY_TIMEOUT), work);
  }
}
